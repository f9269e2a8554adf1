import { Cell, Disclosure, Group } from "../controls/Group";

const SOURCES = [
  {
    name: "FreeStyle Libre (LibreView)",
    steps:
      "In a browser, sign in at libreview.com with your Libre account. Open Glucose History, then Download Glucose Data.",
  },
  {
    name: "Dexcom and Stelo (Clarity)",
    steps:
      "In a browser, sign in with your Dexcom account: at clarity.dexcom.com in the US, and at clarity.dexcom.eu elsewhere. Choose Export, pick the days of your test, and save the CSV file.",
  },
  {
    name: "Apple Health",
    steps:
      "If your sensor's app writes to Health: in the Health app, tap your picture, then Export All Health Data, and save the ZIP file to Files. Pick it here as it is. Only glucose is read from it.",
  },
  {
    name: "Samsung Health",
    steps:
      "In its settings, choose Download personal data. In the folder that it saves, pick the CSV file with blood_glucose in its name.",
  },
  {
    name: "Other sensor and meter apps",
    steps:
      "Look for an export in the app's settings. A CSV file, an Excel workbook or a ZIP file of CSV files works if each row has a time and a glucose value, up to 100 MB. So does Nightscout's entries.csv.",
  },
];

export function FileHelp() {
  return (
    <Group>
      <Disclosure label="How to get your sensor's file">
        {SOURCES.map(({ name, steps }) => (
          <Cell key={name}>
            <div>
              <strong>{name}</strong>
              <p>{steps}</p>
            </div>
          </Cell>
        ))}
        <Cell>
          <p className="detail">Only times and glucose values are kept. Names and notes stay in the file.</p>
        </Cell>
      </Disclosure>
    </Group>
  );
}

import { Cell, Disclosure, Group } from "../ui/Group";

const SOURCES = [
  {
    name: "FreeStyle Libre (LibreView)",
    steps:
      "In a browser, sign in at libreview.com with your Libre account. Open Glucose History, then Download Glucose Data.",
  },
  {
    name: "Dexcom (Clarity)",
    steps:
      "In a browser, sign in to Dexcom Clarity with your Dexcom account. Choose Export, pick the days of your test, and save the CSV file.",
  },
  {
    name: "Lingo and meter apps",
    steps:
      "Look for an export to CSV in the app's settings. Any CSV file with a time and a glucose value in each row works, up to 5 MB.",
  },
];

export function FileHelp() {
  return (
    <Group
      title="How to get your sensor's file"
      note="Only times and glucose values are kept. Names and notes stay in the file."
    >
      {SOURCES.map(({ name, steps }) => (
        <Disclosure key={name} label={name}>
          <Cell>{steps}</Cell>
        </Disclosure>
      ))}
    </Group>
  );
}

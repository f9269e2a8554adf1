import * as m from "#messages";
import { Cell, Disclosure, Group } from "../controls/Group";
import { Instructions } from "../controls/Instructions";

const SOURCES = [
  {
    name: m.file_help_libre_name,
    steps: m.file_help_libre_steps,
  },
  {
    name: m.file_help_dexcom_name,
    steps: m.file_help_dexcom_steps,
  },
  {
    name: m.file_help_apple_name,
    steps: m.file_help_apple_steps,
  },
  {
    name: m.file_help_samsung_name,
    steps: m.file_help_samsung_steps,
  },
  {
    name: m.file_help_other_name,
    steps: m.file_help_other_steps,
  },
];

export function FileHelp() {
  return (
    <Group>
      <Disclosure label={m.file_help_title()}>
        <Instructions sources={SOURCES} />
        <Cell>
          <p className="detail">{m.file_help_privacy()}</p>
        </Cell>
      </Disclosure>
    </Group>
  );
}

import * as m from "#messages";
import { Cell, Disclosure, Group } from "../controls/Group";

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
        {SOURCES.map(({ name, steps }) => (
          <Cell key={name()}>
            <div>
              <strong>{name()}</strong>
              <p>{steps()}</p>
            </div>
          </Cell>
        ))}
        <Cell>
          <p className="detail">{m.file_help_privacy()}</p>
        </Cell>
      </Disclosure>
    </Group>
  );
}

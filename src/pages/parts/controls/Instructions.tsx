import { Cell } from "./Group";

/** The rows of a Group: for each source of a file, the steps that export it. */
export const Instructions = ({ sources }: { sources: readonly { name: () => string; steps: () => string }[] }) =>
  sources.map(({ name, steps }) => (
    <Cell key={name()}>
      <div>
        <strong>{name()}</strong>
        <p>{steps()}</p>
      </div>
    </Cell>
  ));

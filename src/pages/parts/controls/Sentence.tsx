import { Fragment, type ReactNode } from "react";

/** No message holds this character, which Unicode keeps for an embedded object. */
const MARK = "\ufffc";

interface Props<Name extends string> {
  message: (values: Record<Name, string>) => string;
  values: Record<Name, ReactNode>;
}

/** A whole message whose values are elements, such as a link or bold text. */
export function Sentence<Name extends string>({ message, values }: Props<Name>) {
  const marks = Object.fromEntries(Object.keys(values).map((name) => [name, MARK + name + MARK]));
  return message(marks as Record<Name, string>)
    .split(MARK)
    .map((piece, index) => <Fragment key={index}>{index % 2 === 0 ? piece : values[piece as Name]}</Fragment>);
}

import * as m from "#messages";
import { emergencySigns } from "../../../data/headache/text/emergency";
import { Cell, Disclosure } from "../controls/Group";

export const EmergencySigns = () => (
  <Disclosure
    label={
      <>
        <span>{m.emergency_signs_label()}</span>
        <span className="detail">{m.emergency_signs_summary()}</span>
      </>
    }
  >
    {emergencySigns().map(({ title, signs, whomToCall }) => (
      <Cell key={title}>
        <strong>{title}</strong>
        <ul className="bullets">
          {signs.map((sign) => (
            <li key={sign}>{sign}</li>
          ))}
        </ul>
        {whomToCall && <p>{whomToCall}</p>}
      </Cell>
    ))}
  </Disclosure>
);

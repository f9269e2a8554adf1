import { EMERGENCY_SIGNS } from "../../../data/headache/text/emergency";
import { Cell, Disclosure } from "../controls/Group";

export const EmergencySigns = () => (
  <Disclosure
    label={
      <>
        <span>Emergency signs</span>
        <span className="detail">Sudden and extreme, or with weakness, confusion or a stiff neck? Get help now.</span>
      </>
    }
  >
    {EMERGENCY_SIGNS.map(({ title, signs }) => (
      <Cell key={title}>
        <strong>{title}</strong>
        <ul className="bullets">
          {signs.map((sign) => (
            <li key={sign}>{sign}</li>
          ))}
        </ul>
      </Cell>
    ))}
  </Disclosure>
);

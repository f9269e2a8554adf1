import * as m from "#messages";
import { group } from "d3-array";
import { createOutline, medkitOutline, moonOutline } from "ionicons/icons";
import { useClock } from "../../data/clock";
import { dayName, formatTimeOfDay } from "../../data/format/dates";
import { endAttack, setAttackAside } from "../../data/headache/attack";
import type { Attack } from "../../data/headache/rules/attack";
import { dayDetails, dayTitle } from "../../data/headache/text/headache";
import { useMedicines } from "../../data/medicine/medicines";
import { medicineKey, mostPressing } from "../../data/medicine/rules/medicineDays";
import { dosesText } from "../../data/medicine/text/doses";
import { medicineUseText } from "../../data/medicine/text/medicines";
import { addDays } from "../../data/time/calendar";
import { Button } from "../parts/controls/Button";
import { Cell, Group, Row } from "../parts/controls/Group";
import { Notice } from "../parts/controls/States";
import { useAttempt, useToast } from "../parts/feedback/feedback";
import { EmergencySigns } from "../parts/headache/EmergencySigns";
import { AnotherDose } from "../parts/medicine/AnotherDose";
import { MedicineRow } from "../parts/medicine/MedicineRow";
import { useOpenSheet } from "../parts/sheets/sheets";

/** Yesterday's doses too: a leaflet's limits go by 24 hours, not by the date. */
function Taken() {
  const { today } = useClock();
  const yesterday = addDays(today, -1);
  const [ofYesterday, ofToday] = [useMedicines(yesterday), useMedicines(today)];
  const open = useOpenSheet();
  const openMedicines = () => open({ sheet: "medicine", date: today });
  if (!ofYesterday || !ofToday) return null;

  const medicines = [...group([...ofYesterday.taken, ...ofToday.taken], ({ name }) => medicineKey(name))];
  const pressing = mostPressing(ofToday.uses);
  return (
    <Group title={m.attack_taken_heading()} note={medicines.length > 0 && m.attack_taken_note()}>
      {medicines.map(([key, intakes]) => (
        <div key={key} className="cell taken">
          <div className="row-text">
            <strong>{intakes[0]!.name}</strong>
            {intakes.map((intake) => (
              <span key={intake.id}>
                {m.attack_doses_on_day({
                  day: dayName(intake.date, today),
                  doses: dosesText(intake) || m.doses_no_times(),
                })}
              </span>
            ))}
          </div>
          <AnotherDose date={today} medicine={intakes[0]!.name} />
        </div>
      ))}
      {ofYesterday.taken.length > 0 && (
        <Row icon={createOutline} onClick={() => open({ sheet: "medicine", date: yesterday })}>
          {m.attack_yesterday_link()}
        </Row>
      )}
      {medicines.length === 0 ? (
        <MedicineRow date={today} onOpen={openMedicines} />
      ) : (
        <Row icon={medkitOutline} onClick={openMedicines}>
          <span>{ofToday.taken.length > 0 ? m.attack_medicines_link() : m.attack_other_medicine_link()}</span>
          {pressing && <span className="detail">{medicineUseText(pressing)}</span>}
        </Row>
      )}
    </Group>
  );
}

/** Home while an attack lasts. It asks nothing but, after midnight, whether the new day belongs to it. */
export function DuringAttack({ attack }: { attack: Attack }) {
  const { day, isOvernight, isLong } = attack;
  const { today } = useClock();
  const open = useOpenSheet();
  const attempt = useAttempt();
  const toast = useToast();
  const editToday = () => open({ sheet: "migraine", date: today });

  async function end() {
    const { endTime, undo } = await endAttack(attack);
    toast(endTime ? m.attack_over_saved_at({ time: formatTimeOfDay(endTime) }) : m.attack_over_saved(), { undo });
  }

  return (
    <>
      <Group>
        {isOvernight ? (
          <Cell>
            <h2 className="title">{m.attack_overnight_question()}</h2>
            <p className="detail">{m.attack_overnight_reason()}</p>
            <div className="side-by-side">
              <Button kind="secondary" onClick={editToday}>
                {m.yes()}
              </Button>
              <Button kind="secondary" onClick={() => attempt(end())}>
                {m.no()}
              </Button>
            </div>
          </Cell>
        ) : (
          <>
            <Row icon={moonOutline} onClick={editToday}>
              <strong className="migraine">{dayTitle(day)}</strong>
              <span className="detail">{dayDetails(day).join(" · ")}</span>
            </Row>
            <Cell>
              <p>{m.attack_nothing_needed()}</p>
              <Button kind="secondary" onClick={() => attempt(end())}>
                {m.attack_over_button()}
              </Button>
            </Cell>
          </>
        )}
      </Group>
      {isLong && <Notice>{m.attack_long()}</Notice>}
      <Taken />
      <Group>
        <EmergencySigns />
      </Group>
      <Button kind="quiet" onClick={() => setAttackAside(true)}>
        {m.attack_usual_home_button()}
      </Button>
    </>
  );
}

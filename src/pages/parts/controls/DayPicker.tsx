import * as m from "#messages";
import { calendarOutline, chevronBack, chevronForward } from "ionicons/icons";
import { useState } from "react";
import { useClock } from "../../../data/clock";
import { useLastDiaryDate } from "../../../data/diary/places";
import { dayName } from "../../../data/format/dates";
import { addDays, EARLIEST_DATE } from "../../../data/time/calendar";
import { IconButton } from "./Button";
import { Icon } from "./Icon";

/** While today is chosen, the choice moves on at midnight. */
export function useChosenDay() {
  const { today } = useClock();
  const [chosen, setChosen] = useState<string | null>(null);
  return [chosen ?? today, (date: string) => setChosen(date === today ? null : date)] as const;
}

export function DayPicker({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { today } = useClock();
  const last = useLastDiaryDate();
  // While a year is being typed it is no day to show yet, but it must stay in the field.
  const [typed, setTyped] = useState<string | null>(null);

  function take(value: string) {
    const isDay = value.length === today.length && value >= EARLIEST_DATE && value <= last;
    setTyped(isDay ? null : value);
    if (isDay) onChange(value);
  }

  return (
    <div className="day-picker">
      <IconButton
        icon={chevronBack}
        label={m.day_picker_previous()}
        data-repeatable
        onClick={() => onChange(addDays(date, -1))}
      />
      <div className="day-name">
        <h2 aria-live="polite">{dayName(date, today)}</h2>
        <Icon icon={calendarOutline} />
        <input
          type="date"
          aria-label={m.day_picker_field_label()}
          value={typed ?? date}
          max={last}
          onChange={({ target }) => take(target.value)}
          onBlur={() => setTyped(null)}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
        />
      </div>
      {date !== today && (
        <button type="button" className="link" aria-label={m.day_picker_go_to_today()} onClick={() => onChange(today)}>
          {m.date_today()}
        </button>
      )}
      <IconButton
        icon={chevronForward}
        label={m.day_picker_next()}
        data-repeatable
        disabled={date >= last}
        onClick={() => onChange(addDays(date, 1))}
      />
    </div>
  );
}

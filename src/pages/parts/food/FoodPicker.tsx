import * as m from "#messages";
import { useEffect, useRef, type KeyboardEvent } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { Cell, Group } from "../controls/Group";
import { Field } from "../forms/Fields";

const FOODS_SHOWN = 5;

interface Answer {
  label: string;
  pick: () => unknown;
}

interface Props {
  question: string;
  note: string;
  /** The foods to choose from for a search, which at first is empty. */
  foodsFor: (search: string) => Answer[];
  /** Offered below the foods, whatever is searched for. */
  others: Answer[];
}

/** Asks what a word stands for. One tap answers. */
export function FoodPicker({ question, note, foodsFor, others }: Props) {
  // The search is no part of the form around it: it is not kept, and Enter in it saves nothing.
  const form = useForm({ defaultValues: { foodSearch: "" } });
  const ignoreEnter = (event: KeyboardEvent) => event.key === "Enter" && event.preventDefault();
  const search = useWatch({ control: form.control, name: "foodSearch" }).trim();
  const foods = foodsFor(search).slice(0, FOODS_SHOWN);
  const frame = useRef<HTMLDivElement>(null);
  useEffect(() => void frame.current?.scrollIntoView({ block: "nearest" }), []);
  return (
    <div ref={frame}>
      <Group title={question} note={note}>
        <Cell>
          <FormProvider {...form}>
            <Field name="foodSearch" label={m.food_search()} enterkeyhint="search" onKeyDown={ignoreEnter} />
          </FormProvider>
          {search && foods.length === 0 && <p className="detail">{m.food_search_empty()}</p>}
        </Cell>
        {[...foods, ...others].map(({ label, pick }) => (
          <button key={label} type="button" className="row" onClick={pick}>
            <span className="row-text">{label}</span>
          </button>
        ))}
      </Group>
    </div>
  );
}

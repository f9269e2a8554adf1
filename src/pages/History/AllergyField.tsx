import * as m from "#messages";
import { useState } from "react";
import { useController } from "react-hook-form";
import { COMMON_ALLERGENS, explained, NOT_A_FOOD, UNLISTED_FOOD } from "../../data/food/rules/allergens";
import { unclearAllergies } from "../../data/food/rules/allergies";
import { foodKey } from "../../data/food/rules/foodName";
import { searchable, searchAmong, searchFoods } from "../../data/food/rules/search";
import { shownName } from "../../data/food/rules/shownName";
import { foundFoodLabel } from "../../data/food/text/foods";
import { splitList } from "../../data/forms/typed";
import { allergyLabel, storedAllergy } from "../../data/history/text/allergies";
import { Chip } from "../parts/controls/Chip";
import { FoodPicker } from "../parts/food/FoodPicker";
import { LongField } from "../parts/forms/LongField";

function WhatIsIt({ allergy, onAnswer }: { allergy: string; onAnswer: (meaning: string) => void }) {
  const answer = (label: string, meaning: string) => ({ label, pick: () => onAnswer(meaning) });
  function foodsFor(search: string) {
    const allergens = searchable(COMMON_ALLERGENS.map((one) => ({ name: allergyLabel(one) })));
    const common = searchAmong(search || allergy, allergens).map(({ name }) => name);
    const foods = searchFoods(search || allergy).filter(({ name }) => !common.some((one) => isSame(one, name)));
    return [
      ...common.map((name) => answer(name, name)),
      ...foods.map((found) => answer(foundFoodLabel(found), shownName(found.food))),
    ];
  }
  return (
    <FoodPicker
      question={m.allergy_question({ allergy })}
      note={m.allergy_question_note()}
      foodsFor={foodsFor}
      others={[
        answer(m.allergy_answer_another_food(), UNLISTED_FOOD),
        answer(m.allergy_answer_not_a_food(), NOT_A_FOOD),
      ]}
    />
  );
}

const isSame = (one: string, other: string) => foodKey(one) === foodKey(other);

/** The choices write into the text, so that one list holds all that the patient's doctor will read. */
export function AllergyField({ name }: { name: string }) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const allergies = splitList(field.value).map(storedAllergy);
  const write = (list: string[]) => field.onChange(list.map(allergyLabel).join(", "));

  // A word that is still being typed is not asked about, only one that was stored or that Next has refused.
  const [opened] = useState(allergies);
  const unclear = unclearAllergies(allergies).find((one) => fieldState.invalid || opened.includes(one));

  return (
    <>
      <fieldset className="field">
        <legend>{m.allergy_common_label()}</legend>
        <p className="detail">{m.allergy_common_hint()}</p>
        <div className="chips">
          {COMMON_ALLERGENS.map((allergen) => (
            <Chip
              key={allergen}
              isOn={allergies.some((one) => isSame(one, allergen))}
              onChange={(isOn) =>
                write(isOn ? [...allergies, allergen] : allergies.filter((one) => !isSame(one, allergen)))
              }
            >
              {allergyLabel(allergen)}
            </Chip>
          ))}
        </div>
      </fieldset>
      <LongField name={name} label={m.allergy_field_label()} hint={m.allergy_field_hint()} />
      {unclear && (
        <WhatIsIt
          key={unclear}
          allergy={unclear}
          onAnswer={(meaning) => write(allergies.map((one) => (one === unclear ? explained(one, meaning) : one)))}
        />
      )}
    </>
  );
}

import { useState } from "react";
import { useController } from "react-hook-form";
import { COMMON_ALLERGENS, explained, NOT_A_FOOD, UNLISTED_FOOD } from "../../data/food/rules/allergens";
import { unclearAllergies } from "../../data/food/rules/allergies";
import { foodKey } from "../../data/food/rules/foodName";
import { searchable, searchAmong, searchFoods } from "../../data/food/rules/search";
import { foundFoodLabel } from "../../data/food/text/foods";
import { splitList } from "../../data/forms/typed";
import { Chip } from "../parts/controls/Chip";
import { FoodPicker } from "../parts/food/FoodPicker";
import { LongField } from "../parts/forms/LongField";

const allergens = searchable(COMMON_ALLERGENS);

function WhatIsIt({ allergy, onAnswer }: { allergy: string; onAnswer: (meaning: string) => void }) {
  const answer = (label: string, meaning: string) => ({ label, pick: () => onAnswer(meaning) });
  function foodsFor(search: string) {
    const common = searchAmong(search || allergy, allergens).map(({ name }) => name);
    const foods = searchFoods(search || allergy).filter(({ name }) => !common.some((one) => isSame(one, name)));
    return [
      ...common.map((name) => answer(name, name.toLowerCase())),
      ...foods.map((found) => answer(foundFoodLabel(found), found.food.name)),
    ];
  }
  return (
    <FoodPicker
      question={`What is “${allergy}”?`}
      note="Until the app knows, it suggests no food to you."
      foodsFor={foodsFor}
      others={[
        answer("A food that the search does not find", UNLISTED_FOOD),
        answer("Not a food, such as a medicine or pollen", NOT_A_FOOD),
      ]}
    />
  );
}

const isSame = (one: string, other: string) => foodKey(one) === foodKey(other);

/** The choices write into the text, so that one list holds all that the patient's doctor will read. */
export function AllergyField({ name }: { name: string }) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const allergies = splitList(field.value);
  const write = (list: string[]) => field.onChange(list.join(", "));

  // A word that is still being typed is not asked about, only one that was stored or that Next has refused.
  const [opened] = useState(allergies);
  const unclear = unclearAllergies(allergies).find((one) => fieldState.invalid || opened.includes(one));

  return (
    <>
      <fieldset className="field">
        <legend>Common allergens</legend>
        <p className="detail">Tap any that you must avoid.</p>
        <div className="chips">
          {COMMON_ALLERGENS.map((allergen) => (
            <Chip
              key={allergen}
              isOn={allergies.some((one) => isSame(one, allergen))}
              onChange={(isOn) =>
                write(isOn ? [...allergies, allergen] : allergies.filter((one) => !isSame(one, allergen)))
              }
            >
              {allergen}
            </Chip>
          ))}
        </div>
      </fieldset>
      <LongField
        name={name}
        label="Food allergies"
        hint="Add any others, with commas between. Leave it empty if you have none."
      />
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

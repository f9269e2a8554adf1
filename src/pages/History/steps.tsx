import type { ReactNode } from "react";
import { labelled } from "../../data/format/words";
import type { Question } from "../../data/history/rules/historyForm";
import { CONTRACEPTION_LABELS } from "../../data/medicine/text/medicines";
import { SEXES } from "../../data/schema/headacheVocabulary";
import { DIET_TYPES } from "../../data/schema/vocabulary";
import { ChoiceField } from "../parts/forms/ChoiceField";
import { Field, PickerField } from "../parts/forms/Fields";
import { LongField } from "../parts/forms/LongField";
import type { HistoryPart } from "../parts/sheets/sheets";
import { AllergyField } from "./AllergyField";

const YES_OR_NO = { yes: "Yes", no: "No" };

type Asked = Partial<Record<Question, (name: Question) => ReactNode>>;

const yesOrNo = (label: string, hint?: string) =>
  function YesOrNo(name: Question) {
    return <ChoiceField name={name} label={label} hint={hint} options={YES_OR_NO} />;
  };

const OPTIONAL = {
  name: (name) => (
    <Field name={name} label="Name (optional)" hint="For the top of your doctor's PDF." autocomplete="name" />
  ),
  birthDate: (name) => <PickerField name={name} type="date" label="Date of birth (optional)" />,
  sex: (name) => <ChoiceField name={name} label="Sex (optional)" options={{ ...labelled(SEXES), "": "Not given" }} />,
  otherHeadacheDaysPerMonth: (name) => (
    <Field
      name={name}
      label="Days with another headache (optional)"
      hint="Per month, on top of the migraine days."
      inputmode="numeric"
    />
  ),
  acuteMeds: (name) => (
    <LongField
      name={name}
      label="Medicines for attacks (optional)"
      hint="With commas between, and the usual one first. You can then log it with one tap."
    />
  ),
  earlierPreventives: (name) => (
    <LongField name={name} label="Preventives that you tried before (optional)" hint="With commas between." />
  ),
  contraception: (name) => (
    <ChoiceField
      name={name}
      label="Hormonal contraception (optional)"
      hint="Some kinds do not go with an aura."
      options={CONTRACEPTION_LABELS}
    />
  ),
  caffeineDrinksPerDay: (name) => (
    <Field
      name={name}
      label="Drinks with caffeine a day (optional)"
      hint="Coffee, black or green tea, cola and energy drinks."
      inputmode="numeric"
    />
  ),
} satisfies Asked;

const { otherHeadacheDaysPerMonth, acuteMeds, contraception, ...personal } = OPTIONAL;

interface Step {
  title: string;
  asked: Asked;
}

const allergies = (name: Question) => <AllergyField name={name} />;

/** For a history that was given before these questions were asked as they are now. */
export const PARTS: Record<HistoryPart, Step> = {
  optional: { title: "More for your doctor", asked: OPTIONAL },
  allergies: { title: "Your allergies", asked: { allergies } },
};

/** Contraception matters for safety only with an aura, and is then asked beside it. */
export const allSteps = (hasAura: boolean, showsMore: boolean): Step[] => [
  {
    title: "Your migraine",
    asked: {
      doctorDiagnosis: yesOrNo("Has a doctor confirmed that you have migraine?"),
      migraineDaysPerMonth: (name) => (
        <Field
          name={name}
          label="Migraine days per month"
          hint="On average, in the three months before you first used this app."
          inputmode="numeric"
        />
      ),
      otherHeadacheDaysPerMonth,
      aura: yesOrNo("Do you get an aura?", "Such as flickering lines, blind spots or tingling before an attack."),
      ...(hasAura && { contraception }),
    },
  },
  {
    title: "Your health",
    asked: {
      diabetes: yesOrNo("Do you have diabetes?"),
      pregnant: yesOrNo("Are you pregnant?"),
      eatingDisorder: yesOrNo("Do you have an eating disorder?"),
      preventiveMeds: (name) => (
        <LongField
          name={name}
          label="Preventive medication"
          hint="What you take regularly against migraine, with commas between. Leave it empty if there is none."
        />
      ),
      acuteMeds,
    },
  },
  {
    title: "How you eat",
    asked: {
      dietType: (name) => (
        <ChoiceField
          name={name}
          label="Diet"
          hint="Omnivores eat meat and fish; pescatarians eat fish but no meat."
          options={labelled(DIET_TYPES)}
        />
      ),
      allergies,
    },
  },
  {
    title: "About you",
    asked: {
      heightCm: (name) => <Field name={name} label="Height in cm" inputmode="decimal" />,
      weightKg: (name) => (
        <Field
          name={name}
          label="Weight in kg"
          hint="Only for your doctor's report. The app sets no weight goal."
          inputmode="decimal"
        />
      ),
      ...(showsMore && personal),
      ...(showsMore && !hasAura && { contraception }),
    },
  },
];

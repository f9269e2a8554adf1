import type { ReactNode } from "react";
import type { Question } from "../../data/forms/history";
import { DIET_TYPES } from "../../data/schema/vocabulary";
import { labelled } from "../../data/text/words";
import { ChoiceField } from "../parts/ui/ChoiceField";
import { Field } from "../parts/ui/Fields";
import { LongField } from "../parts/ui/LongField";

const YES_OR_NO = { yes: "Yes", no: "No" };

type Asked = Partial<Record<Question, (name: Question) => ReactNode>>;

const yesOrNo = (label: string, hint?: string) =>
  function YesOrNo(name: Question) {
    return <ChoiceField name={name} label={label} hint={hint} options={YES_OR_NO} />;
  };

export const STEPS: { title: string; asked: Asked }[] = [
  {
    title: "Your migraine",
    asked: {
      doctorDiagnosis: yesOrNo("Has a doctor confirmed that you have migraine?"),
      migraineDaysPerMonth: (name) => (
        <Field
          name={name}
          label="Migraine days per month"
          hint="On average, over the last three months."
          inputmode="numeric"
        />
      ),
      aura: yesOrNo("Do you get an aura?", "Such as flickering lines, blind spots or tingling before an attack."),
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
      allergies: (name) => (
        <LongField
          name={name}
          label="Food allergies"
          hint="With commas between, in the words that you use for meals. Leave it empty if you have none."
        />
      ),
    },
  },
  {
    title: "Height and weight",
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
    },
  },
];

import * as m from "#messages";
import type { ReactNode } from "react";
import type { Question } from "../../data/history/rules/historyForm";
import { contraceptionLabels, dietLabels, sexLabels } from "../../data/history/text/choices";
import { ChoiceField } from "../parts/forms/ChoiceField";
import { Field, PickerField } from "../parts/forms/Fields";
import { LongField } from "../parts/forms/LongField";
import type { HistoryPart } from "../parts/sheets/sheets";
import { AllergyField } from "./AllergyField";

type Asked = Partial<Record<Question, (name: Question) => ReactNode>>;

const yesOrNo = (label: string, hint?: string) =>
  function YesOrNo(name: Question) {
    return <ChoiceField name={name} label={label} hint={hint} options={{ yes: m.yes(), no: m.no() }} />;
  };

const OPTIONAL = {
  name: (name) => <Field name={name} label={m.history_name_label()} hint={m.history_name_hint()} autocomplete="name" />,
  birthDate: (name) => <PickerField name={name} type="date" label={m.history_birth_date_label()} />,
  sex: (name) => (
    <ChoiceField
      name={name}
      label={m.history_sex_label()}
      options={{ ...sexLabels(), "": m.history_sex_not_given() }}
    />
  ),
  otherHeadacheDaysPerMonth: (name) => (
    <Field
      name={name}
      label={m.history_other_headache_days_label()}
      hint={m.history_other_headache_days_hint()}
      inputmode="numeric"
    />
  ),
  acuteMeds: (name) => (
    <LongField name={name} label={m.history_acute_medicines_label()} hint={m.history_acute_medicines_hint()} />
  ),
  earlierPreventives: (name) => (
    <LongField name={name} label={m.history_earlier_preventives_label()} hint={m.history_earlier_preventives_hint()} />
  ),
  contraception: (name) => (
    <ChoiceField
      name={name}
      label={m.history_contraception_label()}
      hint={m.history_contraception_hint()}
      options={contraceptionLabels()}
    />
  ),
  caffeineDrinksPerDay: (name) => (
    <Field name={name} label={m.history_caffeine_label()} hint={m.history_caffeine_hint()} inputmode="numeric" />
  ),
} satisfies Asked;

const { otherHeadacheDaysPerMonth, acuteMeds, contraception, ...personal } = OPTIONAL;

interface Step {
  title: () => string;
  asked: Asked;
}

const allergies = (name: Question) => <AllergyField name={name} />;

/** For a history that was given before these questions were asked as they are now. */
export const PARTS: Record<HistoryPart, Step> = {
  optional: { title: m.history_step_optional, asked: OPTIONAL },
  allergies: { title: m.history_step_allergies, asked: { allergies } },
};

/** Contraception matters for safety only with an aura, and is then asked beside it. */
export const allSteps = (hasAura: boolean, showsMore: boolean, isFirst: boolean): Step[] => [
  {
    title: m.history_step_migraine,
    asked: {
      doctorDiagnosis: yesOrNo(m.history_diagnosis_question()),
      migraineDaysPerMonth: (name) => (
        <Field
          name={name}
          label={m.history_migraine_days_label()}
          hint={m.history_migraine_days_hint()}
          inputmode="numeric"
        />
      ),
      otherHeadacheDaysPerMonth,
      aura: yesOrNo(m.history_aura_question(), m.history_aura_hint()),
      ...(hasAura && { contraception }),
    },
  },
  {
    title: m.history_step_health,
    asked: {
      diabetes: yesOrNo(m.history_diabetes_question()),
      pregnant: yesOrNo(m.history_pregnant_question()),
      eatingDisorder: yesOrNo(m.history_eating_disorder_question()),
      // A later change needs its date, which a list of names has no place for.
      preventiveMeds: (name) =>
        isFirst ? (
          <LongField name={name} label={m.history_preventives_label()} hint={m.history_preventives_hint()} />
        ) : (
          <p className="detail">{m.preventives_elsewhere_hint()}</p>
        ),
      acuteMeds,
    },
  },
  {
    title: m.history_step_eating,
    asked: {
      dietType: (name) => (
        <ChoiceField name={name} label={m.history_diet_label()} hint={m.history_diet_hint()} options={dietLabels()} />
      ),
      allergies,
    },
  },
  {
    title: m.history_step_about_you,
    asked: {
      heightCm: (name) => <Field name={name} label={m.history_height_label()} inputmode="decimal" />,
      weightKg: (name) => (
        <Field name={name} label={m.history_weight_label()} hint={m.history_weight_hint()} inputmode="decimal" />
      ),
      ...(showsMore && personal),
      ...(showsMore && !hasAura && { contraception }),
    },
  },
];

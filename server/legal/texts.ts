import type { Locale } from "#language";
import * as m from "#messages";
import type { CrashCollector } from "../../src/data/schema/replies";
import { IDLE_LIFETIME_MIN } from "../accounts/sessions";
import type { LegalDetails } from "../config/settings";
import { MINUTES_PER_DAY } from "../database/database";
import { KEPT_ASIDE_MIN } from "../photos/photoStore";
import type { Section } from "./page";

/** Who runs this server, and what it does. */
export interface Service extends LegalDetails {
  trial: boolean;
  supportEmail: string;
  takesMessages: boolean;
  crashCollector?: CrashCollector;
}

function operatorOf({ name, address, phone, supportEmail, trial }: Service, locale: Locale) {
  if (trial && !name) return [m.legal_operator_trial({}, { locale })];
  const lines = [
    name,
    address,
    m.legal_email({ address: supportEmail }, { locale }),
    phone && m.legal_phone({ number: phone }, { locale }),
  ];
  return [!name && m.legal_operator_unnamed({}, { locale }), lines.filter(Boolean).join("\n")];
}

const whatRemains = ({ backupDays: days }: Service, locale: Locale) => [
  days > 0 ? m.privacy_retention_backups({ days }, { locale }) : m.privacy_retention_no_backups({}, { locale }),
  m.privacy_retention_marks({}, { locale }),
];

export const imprint = (service: Service, locale: Locale): Section[] => [
  {
    heading: m.imprint_operator_title({}, { locale }),
    paragraphs: [...operatorOf(service, locale), service.details?.split(/\s*;\s*/).join("\n")],
  },
];

/** Follows the list in Article 13 of the GDPR. */
export function privacy(service: Service, locale: Locale): Section[] {
  const { trial, privacyOfficer: contact, processors, crashCollector, takesMessages, supportEmail } = service;
  const options = { locale };
  const periods = { photoDays: KEPT_ASIDE_MIN / MINUTES_PER_DAY, sessionDays: IDLE_LIFETIME_MIN / MINUTES_PER_DAY };
  return [
    { paragraphs: [m.privacy_summary({}, options)] },
    {
      heading: m.privacy_operator_title({}, options),
      paragraphs: [...operatorOf(service, locale), contact && m.privacy_officer({ contact }, options)],
    },
    {
      heading: m.privacy_data_title({}, options),
      paragraphs: [
        m.privacy_data_diary({}, options),
        m.privacy_data_account({}, options),
        takesMessages && m.privacy_data_support({}, options),
        m.privacy_data_abuse({}, options),
        m.privacy_data_phone({}, options),
        m.privacy_data_voluntary({}, options),
      ],
    },
    {
      heading: m.privacy_recipients_title({}, options),
      paragraphs: [
        m.privacy_recipients_staff({}, options),
        processors
          ? m.privacy_recipients_processors({ processors }, options)
          : !trial && m.privacy_recipients_hosting({}, options),
        !trial && m.privacy_recipients_mail({}, options),
        m.privacy_recipients_push({}, options),
        crashCollector && m.privacy_recipients_crashes({ host: new URL(crashCollector.endpoint).host }, options),
      ],
    },
    {
      heading: m.privacy_retention_title({}, options),
      paragraphs: [
        m.privacy_retention_account({}, options),
        ...whatRemains(service, locale),
        m.privacy_retention_others(periods, options),
      ],
    },
    {
      heading: m.privacy_rights_title({}, options),
      paragraphs: [
        m.privacy_rights_withdraw({}, options),
        m.privacy_rights_list({ address: supportEmail }, options),
        m.privacy_rights_complaint({}, options),
      ],
    },
  ];
}

export function deleteAccount(service: Service, locale: Locale): Section[] {
  const options = { locale };
  const buttons = { deleteButton: m.account_delete({}, options), confirmButton: m.account_delete_confirm({}, options) };
  return [
    { paragraphs: [m.deletion_summary({ app: m.app_name({}, options) }, options)] },
    {
      heading: m.deletion_steps_title({}, options),
      steps: [
        m.deletion_step_sign_in({}, options),
        m.deletion_step_export({}, options),
        m.deletion_step_delete(buttons, options),
      ],
      paragraphs: [m.deletion_help({ address: service.supportEmail }, options)],
    },
    { heading: m.deletion_remains_title({}, options), paragraphs: whatRemains(service, locale) },
    { heading: m.imprint_operator_title({}, options), paragraphs: operatorOf(service, locale) },
  ];
}

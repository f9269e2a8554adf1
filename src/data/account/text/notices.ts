export const APP_NAME = "Migraine Nutrition Therapy";

/** Raise it whenever the wording that the patient agrees to changes: everyone is then asked again. */
export const CONSENT_VERSION = 1;

export const DISCLAIMER =
  "This app makes no diagnosis and does not replace a doctor's advice. Talk to your doctor before any medical decision, " +
  "and before changing your medication. It is designed as a low-risk medical device but is not certified, and it has " +
  "not been shown to prevent migraine.";

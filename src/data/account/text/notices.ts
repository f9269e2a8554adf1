export const APP_NAME = "Migraine Nutrition Therapy";

/** Raise it whenever the wording that the patient agrees to changes: everyone is then asked again. */
export const CONSENT_VERSION = 1;

export const INTENDED_USE =
  "For 14 days you log your meals and glucose readings. The app rates each meal by the rise in glucose that follows, " +
  "suggests foods from those ratings, and writes a report for your doctor. It is meant to support migraine prevention " +
  "in adults whose migraine a doctor has diagnosed.";

export const DISCLAIMER =
  "This app makes no diagnosis and does not replace a doctor's advice. Talk to your doctor before any medical decision, " +
  "and before changing your medication. It is designed as a low-risk medical device but is not certified, and it has " +
  "not been shown to prevent migraine.";

export const URGENT_CARE =
  "Get emergency help for a sudden, very severe headache, or one with weakness, confusion, fever or a stiff neck.";

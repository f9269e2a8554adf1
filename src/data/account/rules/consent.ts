/** Raise it whenever the wording that the patient agrees to changes: everyone is then asked again. */
export const CONSENT_VERSION = 2;

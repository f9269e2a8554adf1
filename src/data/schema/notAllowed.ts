/** An action that the app's own rules do not allow. Its message tells the patient why. */
export class NotAllowed extends Error {}

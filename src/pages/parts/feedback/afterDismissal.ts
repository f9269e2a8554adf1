/**
 * Ionic reports a dismissal, takes the overlay out of the page, and puts it back a moment later. If React removed it in
 * between, as it does when the returning focus has something drawn at once, the whole app would fail.
 */
export const afterDismissal = (unmount: () => void) => void setTimeout(unmount);

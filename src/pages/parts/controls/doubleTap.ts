const DOUBLE_TAP_MS = 450;

const CONTROLS = "button, a, ion-button, ion-tab-button, ion-checkbox, ion-radio, ion-toggle, ion-backdrop";

const passes = (event: Event, selector: string) =>
  event.composedPath().some((target) => target instanceof Element && target.matches(selector));

/**
 * Makes a double tap one action. For a moment after a control is tapped, a patch the size of a fingertip covers that
 * spot, so a second tap reaches neither the control nor whatever has taken its place. The rest of the screen stays
 * live. A control that is meant to be tapped again and again, such as Previous day, has `data-repeatable`.
 */
export function absorbDoubleTaps() {
  const patch = Object.assign(document.createElement("div"), { className: "tap-patch" });
  let lifting: ReturnType<typeof setTimeout> | undefined;

  function liftSoon() {
    clearTimeout(lifting);
    lifting = setTimeout(() => patch.remove(), DOUBLE_TAP_MS);
  }

  // A finger that came down in time must still find the patch when it lifts, and must not take the focus away.
  patch.addEventListener("pointerdown", liftSoon);
  patch.addEventListener("mousedown", (event) => event.preventDefault());

  function cover(tap: MouseEvent) {
    const isByKeyboard = tap.detail === 0;
    if (isByKeyboard || !passes(tap, CONTROLS) || passes(tap, "[data-repeatable]")) return;
    Object.assign(patch.style, { left: `${tap.clientX}px`, top: `${tap.clientY}px` });
    document.body.append(patch);
    liftSoon();
  }

  addEventListener("click", cover, { capture: true });
}

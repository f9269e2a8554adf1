import { createAnimation, type AnimationBuilder } from "@ionic/react";

// Sliding surfaces are hard on a headache, so pages only fade, and briefly.
const fade = (element: Element, from: number, to: number) =>
  createAnimation().addElement(element).duration(90).fromTo("opacity", from, to);

export const pageFade: AnimationBuilder = (
  _outlet,
  options: { enteringEl: Element; leavingEl?: Element; direction: string },
) => {
  const { enteringEl, leavingEl, direction } = options;
  const show = createAnimation().addElement(enteringEl).beforeRemoveClass("ion-page-invisible");
  return (direction === "back" && leavingEl ? fade(leavingEl, 1, 0) : fade(enteringEl, 0, 1)).addAnimation(show);
};

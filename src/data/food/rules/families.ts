import type { Food } from "./types";

const among = (families: string) => {
  const names = new Set(families.split(" "));
  return ({ family }: Food) => names.has(family);
};

export const isDrink = among("water hot-drink soft-drink juice milk alcohol");

/** Made of several foods, and eaten as a course. */
export const isDish = among("salad soup sandwich pizza pie main curry asian mexican pasta");

/** Eaten with other foods, and never for its own sake. */
export const isCondiment = among("fat sauce seasoning cream sugar");

/** Eaten between meals. */
export const isNibble = among("cheese nut cracker snack bar fruit");

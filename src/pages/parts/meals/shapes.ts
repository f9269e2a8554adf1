/** Paths in a box of 12 by 12, so that no rating is told by its colour alone. */
export const SHAPES = {
  green: "M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1z",
  amber: "M6 0l6 6-6 6-6-6z",
  red: "M6 .5 12 11H0z",
  unrated: "M2 2h8v8H2z",
};

import type { Picture } from "../../../data/diet/recipes/types";

/** A path on a square of 48, and its fill. A "stroke" has none. */
type Shape = [fill: "ware" | "leaf" | "crust" | "ripe" | "stroke", path: string];

const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

const BOWL: Shape = ["ware", "M5 25h38c0 8-5 13-12 15v2H17v-2C10 38 5 33 5 25z"];
const PLATE: Shape = ["ware", oval(24, 24, 21)];
const HEAP = "M8 25c1-7 8-10 16-10s15 3 16 10z";
const STEAM: Shape = ["stroke", "M17 15c-3-4 3-5 0-9M24 15c-3-4 3-5 0-9M31 15c-3-4 3-5 0-9"];
const leafAt = (x: number, y: number) => `M${x} ${y}c-1-6 3-9 8-9 1 6-3 9-8 9z`;

/** From the back to the front. */
export const DRAWINGS: Record<Picture, Shape[]> = {
  porridge: [["stroke", "M31 19l10-13"], ["crust", HEAP], ["ripe", oval(18, 16, 3) + oval(25, 14, 3)], BOWL],
  yoghurt: [
    ["ripe", oval(19, 11, 3.5) + oval(27, 10, 3.5)],
    ["ware", "M11 13h26l-3 29H14z"],
    ["ripe", "M13 31c7-4 14 4 22-1l-1 12H14z"],
    ["crust", "M11 13h26l-.700 6c-8 3-16-2-24.600 1z"],
  ],
  pancakes: [
    ["ware", oval(24, 35, 21, 7)],
    ["crust", oval(24, 31, 16, 6)],
    ["crust", oval(24, 26, 16, 6)],
    ["crust", oval(24, 21, 16, 6)],
    ["ripe", oval(21, 18, 3) + oval(28, 19, 3)],
  ],
  eggs: [
    PLATE,
    ["leaf", leafAt(27, 39)],
    ["ware", "M10 22c-1-9 8-13 14-11s12 3 11 11-7 12-14 11-10-5-11-11z"],
    ["crust", oval(22, 22, 5)],
  ],
  toast: [
    ["crust", "M10 21C2 17 6 7 16 7h16c10 0 14 10 6 14v20H10z"],
    ["leaf", "M14 26c0-8 6-12 12-11s9 6 8 13-6 9-11 9-9-4-9-11z"],
    ["ripe", oval(21, 23, 3) + oval(28, 30, 3)],
  ],
  sandwich: [
    ["crust", "M6 32h36v4c0 2-2 3-4 3H10c-2 0-4-1-4-3z"],
    ["ripe", "M7 27h34v5H7z"],
    ["leaf", "M4 23h40c0 5-5 7-8 4-3 3-6 3-8 0-3 3-6 3-8 0-3 3-6 3-8 0-3 3-8 1-8-4z"],
    ["crust", "M6 23c0-8 8-12 18-12s18 4 18 12z"],
  ],
  wrap: [
    ["leaf", leafAt(25, 13)],
    ["ripe", oval(36, 16, 5)],
    ["leaf", leafAt(36, 25)],
    ["crust", "M24 10c1 8 7 14 16 15L19 43C11 45 3 37 5 30z"],
    ["stroke", "M15 19c2 7 6 13 12 17"],
  ],
  pizza: [
    ["crust", oval(24, 24, 20)],
    ["ripe", oval(24, 24, 15.5)],
    ["ware", oval(18, 18, 3.5) + oval(30, 30, 3.5)],
    ["leaf", leafAt(25, 22) + leafAt(14, 34)],
  ],
  soup: [STEAM, BOWL, ["ripe", oval(24, 25, 19, 4.5)]],
  salad: [
    ["leaf", "M9 26C3 16 12 11 17 16c0-10 14-11 15-1 7-5 14 3 7 11z"],
    ["stroke", "M24 25V14M16 25l-4-6"],
    ["ripe", oval(32, 23, 4)],
    BOWL,
  ],
  stew: [
    STEAM,
    ["stroke", "M8 28H3M40 28h5"],
    ["ware", "M8 23h32v12c0 4-3 7-7 7H15c-4 0-7-3-7-7z"],
    ["crust", oval(24, 23, 16, 4)],
    ["ripe", oval(19, 22, 2.5)],
    ["leaf", oval(29, 22, 2.5)],
  ],
  pasta: [
    PLATE,
    ["crust", oval(24, 24, 14)],
    ["stroke", "M14 26c-2-9 8-15 15-11M34 22c2 9-8 15-15 11"],
    ["ripe", oval(24, 24, 6)],
    ["leaf", leafAt(24, 24)],
  ],
  stirFry: [
    ["stroke", "M26 19L42 5M29 21l16-11"],
    ["crust", HEAP],
    ["leaf", leafAt(11, 23) + leafAt(25, 24)],
    ["ripe", oval(22, 18, 3)],
    BOWL,
  ],
  plate: [
    PLATE,
    ["ripe", "M11 21c1-7 8-11 16-10l2 9z"],
    ["crust", oval(17, 30, 5, 4) + oval(25, 35, 4, 3.5)],
    ["leaf", leafAt(28, 30) + leafAt(31, 23)],
  ],
  bake: [STEAM, ["crust", "M8 26c0-6 6-7 9-4 3-4 11-4 14 0 3-3 9-2 9 4z"], ["ware", "M3 26h42v3h-3l-2 10H8L6 29H3z"]],
  fruit: [
    ["ripe", "M24 16c-9-5-17 1-15 12s9 16 15 13c6 3 13-2 15-13s-6-17-15-12z"],
    ["stroke", "M24 16c0-4-1-7-3-9"],
    ["leaf", leafAt(25, 13)],
  ],
  dip: [
    ["ripe", "M25 23l7-17 5 2-7 17z"],
    ["leaf", "M31 24l9-13 4 3-8 12z"],
    ["crust", "M8 25c1-5 8-7 16-7s15 2 16 7z"],
    BOWL,
  ],
  nuts: [
    ["crust", oval(14, 22, 5, 4) + oval(34, 22, 5, 4)],
    ["crust", oval(24, 21, 5, 4) + oval(19, 15, 5, 3.5) + oval(30, 15, 4, 3.5)],
    BOWL,
  ],
};

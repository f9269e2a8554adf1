// What Home needs of the food table now and then. It loads as one file, through `import()`.
export { unclearAllergies } from "./food/allergies";
export { changeToday } from "./report/pickedChange";
export { formDishes } from "./therapy/results/assessDiary";

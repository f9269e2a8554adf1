import { contextOf } from "../../../testing/foodContexts";

export const EATERS = [
  ["an omnivore", contextOf()],
  ["a vegan without nuts", contextOf({ dietType: "vegan", allergies: ["Tree nuts", "Peanuts"] })],
  ["someone without gluten and milk", contextOf({ allergies: ["Gluten", "Milk"] })],
  ["a vegetarian without egg and soya", contextOf({ dietType: "vegetarian", allergies: ["Egg", "Soya"] })],
  ["a vegan without gluten and soya", contextOf({ dietType: "vegan", allergies: ["Gluten", "Soya"] })],
];

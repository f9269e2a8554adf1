export const contextOf = (personal = {}) => ({
  dietType: "omnivore",
  allergies: [],
  medicines: [],
  corrections: [],
  ...personal,
});

export const names = (text) => text.split("|");

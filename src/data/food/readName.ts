import type { DietType } from "../schema/vocabulary";
import { usualContents } from "./contents";
import { foodInAnyOrder, isFamiliar, termsOf, withoutTypo, type Term } from "./lexicon";
import { spelt } from "./spelling";
import { foodById } from "./table";
import type { Food } from "./types";

/** One thing on the plate. "2 slices of toast with blueberry yoghurt" has two. */
export interface Dish {
  /** Missing for a medicine, and for words that match nothing. */
  main?: Food;
  /** Named beside the main food: its filling or flavour. */
  extras: Food[];
  amount: string[];
  medicine: boolean;
  /** Every word is accounted for. */
  sure: boolean;
  /** The diet that its name claims to suit, whatever the usual recipe holds: "vegan lasagne". */
  madeFor?: DietType;
}

const has = (terms: readonly Term[], ...kinds: Term["is"][]) => terms.some((term) => kinds.includes(term.is));
const wordsIn = (terms: readonly Term[]) => terms.flatMap((term) => term.words);

/** Cuts at commas, brackets and joiners. A run that only describes the one before it goes back to that: "rice, brown". */
function runsOf(words: string[]) {
  const runs: Term[][] = [];
  let run: Term[] = [];
  let openedBy = "";
  function close(mark: string) {
    const describes =
      run[0]?.is === "negation" ||
      (!has(run, "food") && openedBy === "(") ||
      (!has(run, "food", "medicineForm") && openedBy === "," && wordsIn(run).every(isFamiliar)) ||
      run.every((term) => term.is === "harmless" || term.is === "amount");
    if (describes && runs.length > 0) runs.at(-1)!.push(...run);
    else if (run.length > 0) runs.push(run);
    [run, openedBy] = [[], mark];
  }
  for (const term of termsOf(words)) {
    const first = term.words[0]!;
    if (first === "or" && has(run, "negation")) run.push({ ...term, is: "negation" });
    else if (term.is === "joiner" || ",()".includes(first)) close(first);
    else run.push(term);
  }
  close("");
  return runs;
}

/** Parts what is there from what is said to be missing: "no sugar", "gluten-free". */
function withoutNegated(terms: Term[]) {
  const present: Term[] = [];
  const missing: Term[] = [];
  let negated = false;
  for (const term of terms) {
    if (term.is === "negation") negated = true;
    else if (term.is === "withoutSugar") missing.push(term);
    else if (term.is === "free") missing.push(present.pop() ?? term);
    else if (negated && term.is !== "harmless" && term.is !== "amount") {
      missing.push(term);
      negated = false;
    } else present.push(term);
  }
  return { present, missing };
}

const isSugar = (term: Term) => term.is === "withoutSugar" || (term.is === "food" && term.food.id === "sugar");
const isSweetened = (food: Food) => food.traits.includes("sweet") || food.traits.includes("sugary");

/** "Coffee, no sugar" is plain coffee, but "burger, no bun" is not the table's burger. */
function isChangedBy(missing: Term, food: Food) {
  if (isSugar(missing)) return isSweetened(food) || usualContents(food.id).has("sugar");
  return (
    missing.is !== "food" ||
    missing.ambiguous ||
    usualContents(food.id).has(missing.food.id) ||
    food.recipe.usually.length > 1
  );
}

const dietVersionOf = (food: Food) =>
  food.family === "soft-drink" && isSweetened(food)
    ? foodById(food.traits.includes("caffeine") ? "diet-cola" : "diet-soft-drink")!
    : food;

/** "Stilton cheese" and "minestrone soup" name one food twice. */
const isKindOf = (food: Food, general: Food) =>
  food.family === general.family && (general.traits.includes("varied") || usualContents(food.id).has(general.id));

/** A base comes last, after its filling. Other foods side by side are ordered by size: "steak teriyaki". */
function mainOf(foods: readonly Food[]) {
  const last = foods.at(-1);
  return last?.traits.includes("base") ? last : foods.toSorted((a, b) => a.servingG - b.servingG).at(-1);
}

/** A second try for words that matched nothing: in another order, and then without their typos. */
function reread(terms: Term[]) {
  if (!has(terms, "unknown")) return { terms, respelt: false };
  const telling: Term[] = terms.filter((term) => term.is === "food" || term.is === "unknown");
  const reordered = foodInAnyOrder(wordsIn(telling));
  if (reordered) return { terms: [...terms.filter((term) => !telling.includes(term)), reordered], respelt: false };
  const words = terms.flatMap((term) => (term.is === "unknown" ? term.words.map(withoutTypo) : term.words));
  return { terms: termsOf(words), respelt: true };
}

/** "Rizatriptan wafer", "CBD oil", "melatonin gummies". */
const CARRY_MEDICINES = ["wafer", "oil", "gummy-bears", "maple-syrup"];

/** In "jackfruit tacos" the filling stands in place of the table's beef, not beside it. */
const replacesMeat = (extra: Food, main: Food) =>
  ["plant-protein", "pulse", "cheese"].includes(extra.family) && usualContents(main.id).has("meat");

function toDish(run: Term[], ownMedicines: ReadonlySet<string>): Dish {
  const { present, missing } = withoutNegated(run);
  const { terms, respelt } = reread(
    present.map((term) =>
      term.is === "unknown" && ownMedicines.has(term.words[0]!) ? { ...term, is: "medicine" } : term,
    ),
  );
  const medicine = has(terms, "medicine", "medicineForm") || wordsIn(present).some((word) => ownMedicines.has(word));
  const named = has(terms, "medicineForm")
    ? []
    : terms.filter((term) => term.is === "food").filter(({ food }) => !(medicine && CARRY_MEDICINES.includes(food.id)));
  const foods = named
    .map(({ food }) => food)
    .filter((food, index, all) => index === 0 || !isKindOf(all[index - 1]!, food));
  const main = mainOf(foods);
  const extras = foods.filter((food) => main && !usualContents(main.id).has(food.id));
  const amount = wordsIn(terms.filter((term) => term.is === "amount" || term.words[0] === "x"));
  // The words beside a medicine's name are its brand, salt or strength.
  if (!main) return { extras, amount, medicine, sure: medicine };
  return {
    main: missing.some(isSugar) ? dietVersionOf(main) : main,
    extras,
    amount,
    medicine,
    madeFor: (["vegan", "vegetarian"] as const).find((diet) => has(terms, diet)),
    sure:
      !respelt &&
      !medicine &&
      !has(terms, "vegan", "vegetarian") &&
      !named.some((term) => term.ambiguous) &&
      !extras.some((extra) => replacesMeat(extra, main)) &&
      !missing.some((term) => isChangedBy(term, main)) &&
      (extras.length === 0 || main.traits.includes("base")),
  };
}

/** Never empty: a name without a single word is one unknown dish. */
export function readName(name: string, ownMedicines: ReadonlySet<string>): Dish[] {
  const words = spelt(name);
  const runs = runsOf(words);
  // An amount or a brand that stands first belongs to what follows: "200 g, rice", "(Babybel) cheese".
  const isPreface = words[0] === "(" || !has(runs[0] ?? [], "food", "medicine", "medicineForm", "unknown");
  if (isPreface) runs.splice(0, 2, runs.slice(0, 2).flat());
  return runs.map((run) => toDish(run, ownMedicines));
}

import { foodById } from "../table/foods";
import { usualContents } from "./contents";
import { isCondiment, isDish, isDrink } from "./families";
import { foodInAnyOrder, termsOf, type Lexicon, type OwnPhrases, type Term } from "./lexicon";
import type { Food } from "./types";

/** One thing on the plate. "2 slices of toast with blueberry yoghurt" has two. */
export interface Component {
  /** Missing for a medicine, and for words that match nothing. */
  main?: Food;
  /** Named beside the main food: its filling or flavour. */
  extras: Food[];
  amount: string[];
  medicine: boolean;
  /** Every word is accounted for. */
  sure: boolean;
}

/** What this patient's words mean in one language: the table's, and beyond those her own. */
export interface OwnWords {
  lexicon: Lexicon;
  medicines: ReadonlySet<string>;
  phrases: OwnPhrases;
}

const has = (terms: readonly Term[], ...kinds: Term["is"][]) => terms.some((term) => kinds.includes(term.is));
const wordsIn = (terms: readonly Term[]) => terms.flatMap((term) => term.words);

/** The counted amount that a run ends in, if a food stands before it. */
function amountAfterFood(run: readonly Term[]) {
  const start = run.findLastIndex((term) => term.is !== "amount" && term.is !== "harmless") + 1;
  const amount = run.slice(start);
  return run[start - 1]?.is === "food" && wordsIn(amount).some((word) => /\d/.test(word)) ? amount : [];
}

/** "Ohne Milch und Zucker" leaves out both, but "ohne Zucker und ein Croissant" does not. English says "or". */
function continuesNegation(joiner: string, next: Term | undefined, { language }: Lexicon) {
  const isAddition = next?.is === "food" && (isCondiment(next.food) || next.food.family === "milk");
  return joiner === "or" || (joiner === "and" && language === "de" && isAddition);
}

/**
 * Cuts at commas, brackets and joiners, and where an amount stands between two foods. A run that only describes the one
 * before it goes back to that: "rice, brown".
 */
function runsOf(terms: Term[], lexicon: Lexicon) {
  const runs: Term[][] = [];
  let run: Term[] = [];
  let openedBy = "";
  const amountsFollowFoods = terms.at(-1)?.is === "amount";
  function close(mark: string) {
    const describes =
      run[0]?.is === "negation" ||
      (!has(run, "food") && openedBy === "(") ||
      (!has(run, "food", "medicineForm") && openedBy === "," && wordsIn(run).every(lexicon.isFamiliar)) ||
      run.every((term) => term.is === "harmless" || term.is === "amount");
    if (describes && runs.length > 0) runs.at(-1)!.push(...run);
    else if (run.length > 0) runs.push(run);
    [run, openedBy] = [[], mark];
  }
  for (const [index, term] of terms.entries()) {
    const first = term.words[0]!;
    if (has(run, "negation") && continuesNegation(first, terms[index + 1], lexicon))
      run.push({ ...term, is: "negation" });
    else if (term.is === "joiner" || ",()".includes(first)) close(first);
    else {
      const amount = term.is === "food" ? amountAfterFood(run) : [];
      if (amount.length > 0) {
        const carried = amountsFollowFoods ? [] : run.splice(-amount.length);
        close("");
        run.push(...carried);
      }
      run.push(term);
    }
  }
  close("");
  return runs;
}

/** Parts what is there from what is said to be missing: "no sugar", "gluten-free". */
function withoutNegated(terms: Term[]) {
  const present: Term[] = [];
  const missing: Term[] = [];
  let negated = false;
  for (const [index, term] of terms.entries()) {
    const next = terms[index + 1];
    if (term.is === "link" && (negated || next?.is === "free")) continue;
    if (term.is === "negation") negated = true;
    else if (term.is === "withoutSugar") missing.push(term);
    else if (term.is === "free") missing.push(present.pop() ?? term);
    else if (negated && term.is !== "harmless" && term.is !== "amount") {
      missing.push(term);
      negated = next?.is === "link";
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

/** "Lasagne salad" is a list, as no dish fills another. */
const mayFill = (food: Food) => !isDish(food) && food.family !== "bread" && food.family !== "grain";

/** Rotweinkuchen is a cake, but "Kaffee Kuchen" is a list, and a Spinatkuchen is not sweet. */
const isOddFilling = (extra: Food, main: Food, isInCompound: boolean) =>
  isDrink(extra) ? !isInCompound : isSweetened(main) && ["vegetable", "meat", "fish"].includes(extra.family);

const largestOf = (foods: readonly Food[]) => foods.toSorted((a, b) => a.servingG - b.servingG).at(-1);

/**
 * A base comes last, after its filling, but outside a compound German has it either way: "Muffin Schoko". Other foods
 * side by side are ordered by size: "steak teriyaki".
 */
function mainOf(foods: readonly Food[], { hasCompounds }: Lexicon) {
  const base = largestOf(foods.slice(hasCompounds ? 0 : -1).filter(({ traits }) => traits.includes("base")));
  return base && !foods.toSpliced(foods.lastIndexOf(base), 1).some(isDish) ? base : largestOf(foods);
}

/** The foods that only say what kind a compound's later food is: the Tomaten of Tomatenbutter. */
function modifiersAmong(terms: readonly Term[]) {
  const leadsToFood = (index: number): boolean =>
    terms[index + 1]?.is === "link" && (terms[index + 2]?.is === "food" || leadsToFood(index + 2));
  return terms.flatMap((term, index) => (term.is === "food" && leadsToFood(index) ? term.food : []));
}

/** In a list without commas, "pasta sauce" may be pasta and a sauce. "Almond milk" holds its almonds either way. */
function mayBeTwoFoods({ food, words }: Term & { is: "food" }, lexicon: Lexicon) {
  const [first, ...others] = words.map((word) => termsOf([word], lexicon)[0]!);
  return first?.is === "food" && has(others, "food") && !usualContents(food.id).has(first.food.id);
}

/** A second try for words that matched nothing: in another order, and then without their typos. */
function reread(terms: Term[], { lexicon, phrases }: OwnWords) {
  if (!has(terms, "unknown")) return { terms, respelt: false };
  const telling: Term[] = terms.filter((term) => term.is === "food" || term.is === "unknown");
  const reordered = foodInAnyOrder(wordsIn(telling), lexicon);
  if (reordered) return { terms: [...terms.filter((term) => !telling.includes(term)), reordered], respelt: false };
  // What is left of a compound is seldom a word: a Chinapfanne holds no chia.
  const isTypo = (term: Term, index: number) => term.is === "unknown" && terms[index + 1]?.is !== "link";
  const words = terms.flatMap((term, index) =>
    isTypo(term, index) ? term.words.map(lexicon.withoutTypo) : term.words,
  );
  return { terms: termsOf(words, lexicon, phrases), respelt: true };
}

/** "Rizatriptan wafer", "CBD oil", "melatonin gummies". */
const CARRY_MEDICINES = ["wafer", "oil", "gummy-bears", "maple-syrup"];

/** In "jackfruit tacos" the filling stands in place of the table's beef, not beside it. */
const replacesMeat = (extra: Food, main: Food) =>
  ["plant-protein", "pulse", "cheese"].includes(extra.family) && usualContents(main.id).has("meat");

function toComponent(run: Term[], own: OwnWords): Component {
  const { present, missing } = withoutNegated(run);
  const { terms, respelt } = reread(
    present.map((term) =>
      term.is === "unknown" && own.medicines.has(term.words[0]!) ? { ...term, is: "medicine" } : term,
    ),
    own,
  );
  const medicine = has(terms, "medicine", "medicineForm") || wordsIn(present).some((word) => own.medicines.has(word));
  // A capsule of ginger is no food, but a tablet of sugar raises glucose as sugar does.
  const isEaten = (food: Food) =>
    !(medicine && CARRY_MEDICINES.includes(food.id)) && (!has(terms, "medicineForm") || isSweetened(food));
  const named = terms.filter((term) => term.is === "food").filter(({ food }) => isEaten(food));
  const foods = named
    .map(({ food }) => food)
    .filter((food, index, all) => index === 0 || !isKindOf(all[index - 1]!, food));
  const modifiers = modifiersAmong(terms);
  const main =
    mainOf(
      foods.filter((food) => !modifiers.includes(food)),
      own.lexicon,
    ) ?? mainOf(foods, own.lexicon);
  const extras = foods.filter((food) => main && !usualContents(main.id).has(food.id));
  const isInCompound = (food: Food) => modifiers.includes(food);
  const amount = wordsIn(terms.filter((term) => term.is === "amount" || term.words[0] === "x"));
  // The words beside a medicine's name are its brand, salt or strength.
  if (!main) return { extras, amount, medicine, sure: medicine };
  return {
    main: missing.some(isSugar) ? dietVersionOf(main) : main,
    extras,
    amount,
    medicine,
    sure:
      !respelt &&
      !medicine &&
      !has(terms, "vegan", "vegetarian", "unlisted") &&
      !named.some((term) => term.ambiguous) &&
      !extras.some((extra) => replacesMeat(extra, main)) &&
      !missing.some((term) => isChangedBy(term, main)) &&
      (extras.every((extra) => isInCompound(extra) && isCondiment(extra)) ||
        (main.traits.includes("base") &&
          extras.every(mayFill) &&
          !(own.lexicon.hasCompounds && extras.some((extra) => isOddFilling(extra, main, isInCompound(extra)))) &&
          !named.some((term) => mayBeTwoFoods(term, own.lexicon)))),
  };
}

/** Never empty: a name without a single word is one unknown component. */
export function readName(name: string, own: OwnWords): Component[] {
  const words = own.lexicon.spelt(name);
  const runs = runsOf(termsOf(words, own.lexicon, own.phrases), own.lexicon);
  // An amount or a brand that stands first belongs to what follows: "200 g, rice", "(Babybel) cheese".
  const isPreface = words[0] === "(" || !has(runs[0] ?? [], "food", "medicine", "medicineForm", "unknown", "unlisted");
  if (isPreface) runs.splice(0, 2, runs.slice(0, 2).flat());
  return runs.map((run) => toComponent(run, own));
}

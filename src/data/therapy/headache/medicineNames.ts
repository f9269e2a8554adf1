import type { MedicineClass } from "../../schema/headacheVocabulary";
import { medicineKey } from "./medicineDays";

const words = (list: string) => list.trim().split(/\s+/);

/**
 * Model-labelled. A brand is listed only if it means the same in the countries that sell it. Families such as Anadin,
 * Migraleve or Dolormin hold several formulas, so the patient is asked.
 */
const NAMES: Partial<Record<MedicineClass, string[]>> = {
  triptan: words(`triptan sumatriptan rizatriptan zolmitriptan naratriptan eletriptan almotriptan frovatriptan imigran
    imitrex maxalt zomig ascotop naramig amerge formigran relpax almogran axert migard frova tosymra zembrace`),
  simple: words(`paracetamol acetaminophen aspirin ass acetylsalicylic ibuprofen naproxen diclofenac ketoprofen
    dexketoprofen ketorolac indometacin indomethacin celecoxib etoricoxib mefenamic tolfenamic metamizole metamizol
    dipyrone novalgin tylenol panadol doliprane dafalgan advil motrin nurofen brufen aleve naprosyn voltaren voltarol
    cambia elyxyb toradol`),
  combination: words(`excedrin thomapyrin neuralgin saridon solpadeine syndol cocodamol codydramol fioricet fiorinal
    butalbital percocet vicodin`),
  opioid: words(`codeine dihydrocodeine tramadol tilidine tapentadol morphine oxycodone hydrocodone butorphanol`),
  ergot: words(`ergotamine dihydroergotamine dhe cafergot migranal trudhesa ergomar`),
  gepant: words(`rimegepant ubrogepant zavegepant atogepant nurtec vydura ubrelvy zavzpret`),
  ditan: words(`lasmiditan reyvow rayvow`),
  other: words(`metoclopramide mcp domperidone prochlorperazine ondansetron dimenhydrinate promethazine cyclizine
    motilium reglan buccastem zofran vomex`),
};

/** Words that describe a form or a dose, and leave the class as it is. */
const NEUTRAL = new Set(
  words(`mg g ml mcg x tablet tablets tab tabs capsule capsules pill pills nasal spray injection pen melt melts odt
    soluble effervescent drops suppository oral acid sodium potassium lysine succinate and with`),
);

const PAINKILLERS = ["simple", "opioid", "combination"];

const classOfWord = (word: string) =>
  (Object.keys(NAMES) as MedicineClass[]).find((medicineClass) => NAMES[medicineClass]!.includes(word));

/** Null unless every word is understood: "Panadol Extra" and "Nurofen Plus" are not what "Panadol" and "Nurofen" are. */
export function recogniseMedicine(name: string): MedicineClass | null {
  const named =
    medicineKey(name)
      .replace(/\bco-/g, "co")
      .match(/\p{L}+/gu) ?? [];
  const active = named.filter((word) => !NEUTRAL.has(word));
  const substances = active.filter((word) => word !== "caffeine");
  const classes = [...new Set(substances.map(classOfWord))];
  if (classes.length === 0 || classes.includes(undefined)) return null;

  const arePainkillers = classes.every((found) => PAINKILLERS.includes(found!));
  if (arePainkillers && (classes.length > 1 || substances.length < active.length)) return "combination";
  // Two simple painkillers may be a brand with its substance, or a combination.
  const isOneMedicine = classes.length === 1 && (classes[0] !== "simple" || substances.length === 1);
  return isOneMedicine ? classes[0]! : null;
}

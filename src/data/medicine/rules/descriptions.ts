// Words on a pack that leave a medicine's class as it is. Model-labelled. "Extra", "plus", "comp", "duo", "night" and the
// like are left out on purpose: they often stand for a second substance.
import { entriesOf } from "./names";

const MAKERS = `
ratiopharm, ratio, Hexal, Stada, AL, Aliud, 1A, A Pharma, pharma, AbZ, beta, betapharm, CT, dura, Heumann, Aristo, Puren,
Zentiva, Winthrop, Lichtenstein, Hormosan, neuraxpharm, Glenmark, Aurobindo, Bluefish, Basics, TAD, Dexcel, axicur, ADGC,
Denk, Mundipharma, Schwörer, acis, axcount, Mibe, Wolff, Knoll, Kabi, Medice, Sanofi, Schollpharm, Doc Morris, Zeller, biomo, Hennig, Fair-Med, Holsten, Juta, Micro Labs, Atid, Berlin-Chemie, Sanavita, Apotheker, apodiscounter,
Redcare, Genericon, G.L., Gerot, Lannacher, Kwizda, Krka, Arcana, Interpharm, pharmacy, Mepha, Sandoz, Spirig, Spirig HC,
Helvepharm, Streuli, Axapharm, Nobel, Coop Vitality, Amavita, Sun Store, Teva, Mylan, Viatris, Actavis, Accord, Almus,
Milpharm, Bristol, Sun, Cipla, Dr Reddy's, Apotex, Apo, Pfizer, GSK, Boots, Superdrug, Lloyds, Numark, Galpharm,
Bell's, Tesco, Sainsbury's, Asda, Morrisons, Waitrose, Wilko, Aldi, Lidl, CVS, CVS Health, Walgreens, Walmart, Equate,
Kirkland, Kirkland Signature, Up and Up, Rite Aid, Kroger, GoodSense, Amazon Basic Care, Member's Mark, generic, own brand`;

const FORMS = `
tablet, tablets, tab, tabs, tbl, caplet, caplets, capsule, capsules, caps, pill, pills, gelcap, gelcaps, softgel, softgels,
liquigel, liquigels, liquicaps, liquid, minis, gel, gels, geltabs, gelatin, packet, packets, stick, sticks, powder, powders, granules, sachet, sachets, soluble,
dispersible, effervescent, chewable, coated, film, enteric, gastro-resistant, oral, orodispersible, disintegrating,
dissolvable, sublingual, buccal, melt, melts, meltlets, wafer, wafers, solution, suspension, syrup, drops, nasal, nose,
spray, injection, injections, injector, autoinjector, auto, shot, pen, subcutaneous, infusion, IM, IV, SC, NS, inj, quick dissolve, lyophilisate, suppository, suppositories, patch,
ODT, MLT, RPD, ZMT, Rapimelt, Rapitab, lingua, lingual, Radis, Recovery, STATdose, Subject, SymTouch, Xsail, Inject,
Tabletten, Tabl, FTA, Ampulle, Ampullen, Lösung, Suppositorien, Direktgranulat, magensaftresistente, Filmtablette, Filmtabletten, Schmerztablette, Schmerztabletten, Schmelztablette, Schmelztabletten,
Brausetablette, Brausetabletten, Brause, Kautablette, Kautabletten, Retardtabletten, Kapsel, Kapseln, Weichkapseln,
Dragees, Lactab, Tropfen, Saft, Granulat, Pulver, Zäpfchen, Supp, Nasenspray, Spritze, Fertigpen, Odis, oro, direkt, Liqua`;

const STRENGTHS = `
mg, g, gram, ml, mcg, μg, x, hr, hour, dose, half, one, two, regular, strength, extra strength, max, maximum, double,
low dose, forte, mite, retard, SR, ER, XR, XL, MR, EC, IB, DS, ES, LA, direct, clear, instants, N, T, L, S, K, rapid, release, extended, prolonged, modified, slow,
delayed, long, lasting, baby, junior, children's, adult, rapide, express, fast,
fast acting, ActiFast, advance, Optizorb, original, classic, intensiv, medium, akut, acute, dolo, Immedia, effect, uno,
dispers, migraine, Migräne, headache, Kopfschmerzen, pain, relief, reliever, arthritis, back, muscle, joint, period, fever, reducer, Schmerzen, Fieber, for, bei, gegen, as needed, prn`;

/** Naloxone is added to opioids only against misuse. */
const SALTS = `
acid, sodium, Natrium, Kalium, lysine, lysinate, arginine, succinate, benzoate, hydrobromide, hydrochloride,
HCl, phosphate, sulfate, sulphate, tartrate, mesylate, maleate, citrate, glycinate, oxide, succ, HBr, tromethamine, trometamol, naloxone`;

export const DESCRIPTIONS = entriesOf([MAKERS, FORMS, STRENGTHS, SALTS].join(","));

export const CAFFEINE = entriesOf(`caffeine, Coffein, Koffein`);

export const JOINERS = entriesOf(`and, with, w, plus, +, und, mit`);

export const NEGATIONS = entriesOf(`no, not, without, instead, or, kein, keine, nicht, ohne, statt, oder`);

// Medicines and supplements of the US, the UK, Germany, Austria and Switzerland, by generic and brand name.
// Model-labelled. Case, accents, spaces, hyphens and a last "e" make no difference, and the longest name that fits holds.
import type { MedicineClass } from "../../schema/headacheVocabulary";

const TRIPTANS = `
triptan, triptans, sumatriptan, rizatriptan, zolmitriptan, naratriptan, eletriptan, almotriptan, frovatriptan, Imigran,
Imitrex, Migraitan, Tosymra, Zembrace, Onzetra, Sumavel, Alsuma, Treximet, Suvexx, Maxalt, RizaFilm, Symbravo, Zomig,
AscoTop, Naramig, Amerge, Formigran, Relpax, Almogran, Axert, Dolortriptan, Frova, Migard, Mylatrip, Allegro, Menamig,
Eumitan, Frovalan, Tigreat, Relert, Frovex, Sumigran, Suminat, Zolmiles`;

const ERGOTS = `
ergotamine, dihydroergotamine, DHE, Cafergot, Migergot, Ergomar, Migranal, Trudhesa, Atzumi, Brekiya, Migril,
Ergo-Kranit, Dihydergot, Avamigran`;

const GEPANTS = `gepant, rimegepant, ubrogepant, zavegepant, atogepant, Nurtec, Vydura, Ubrelvy, Zavzpret, Qulipta, Aquipta`;

const DITANS = `lasmiditan, Reyvow, Rayvow`;

/** Two of these in one tablet are still one class (ICHD-3 8.2.5). */
const SIMPLE = `
paracetamol, acetaminophen, APAP, Tylenol, Tylenol Extra, Mapap, FeverAll, Panadol, Calpol, Hedex, Disprol, Paramed,
Anadin Paracetamol, ben-u-ron, Mexalen, Dafalgan, Doliprane, Efferalgan, Acetalgin, Zolben, Dolprone, Perfalgan,
aspirin, acetylsalicylic, Acetylsalicylsäure, Acetylsalizylsäure, ASS, ASA, Bayer, Bufferin, Ecotrin, Vazalore, Disprin,
Aspro, Aspégic, Alcacyl, Godamed, Togal ASS, Thrombo ASS, Aspirin C, Aspirin + C, Aspirin plus C, ASS + C, ASS plus C, Aspro C,
ibuprofen, ibuprophen, Ibu, Advil, Motrin, Nurofen, Brufen, Calprofen, Cuprofen, Flarin, Ibucalm, Ibular, Anadin Ibuprofen,
Anadin Ultra, Anadin Joint Pain, Feminax Express, Dolormin, Dolormin Extra, Aktren, Ibuflam, Ibubeta, Ibudolor, Ibutop,
Ibu-Lysin, Ibumetin, Imbun, Dolgit, Tispol, Neuralgin extra, Eudorlin Extra, Eudorlin Migräne, Spalt, Spalt Mobil,
ratioDolor, Irfen, Algifor, Dismenol, Spedifen, Spidifen, Optifen, Grefen, Iproben, Dolocyl, Treupel Dolo, Saridon neo,
dexibuprofen, Seractil, Deltaran, Advil Dual Action, Motrin Dual Action, Nuromol, Combogesic, Synofen, Duoval,
naproxen, Aleve, Naprosyn, Anaprox, Naprelan, Vimovo, Feminax Ultra, Dolormin für Frauen, Dolormin GS, Proxen, Apranax,
Miranax, Naprobene, diclofenac, diclofenac potassium, Diclo, Voltaren, Voltarol, Cambia, Cataflam, Zipsor, Zorvolex, Arthrotec, Diclomax,
Dicloflex, Motifene, Diclac, Diclobene, Deflamat, Voltfast, Olfen, Ecofenac, Flector, Inflamac, Tonopan, aceclofenac,
ketoprofen, Oruvail, Orudis, dexketoprofen, Keral, Sympal, Ketesse, flurbiprofen, Froben, Ansaid, ketorolac, Toradol,
Sprix, indometacin, indomethacin, Indocin, Indocid, Indomet, acemetacin, Tilur, Rantudil, meloxicam, Mobic, piroxicam,
Feldene, lornoxicam, Xefo, nabumetone, Relafen, etodolac, Lodine, sulindac, diflunisal, oxaprozin, nimesulide, Aulin,
celecoxib, Celebrex, Elyxyb, etoricoxib, Arcoxia, mefenamic, Mefenaminsäure, Ponstan, Ponstel, Parkemed, Mefenacid,
Mephadolor, Spiralgin, tolfenamic, Clotam, metamizole, dipyrone, Novaminsulfon, Novalgin, Minalgin, Analgin, Berlosin,
Metagelan, Nalfon, Daypro, Tivorbex, Lofena, Duexis, Vivlodex, Ofirmev, Caldolor, Doan's, salsalate, Surgam,
Momendol, Opturem, Paracetamol BC, Aspirin + Vitamin C, Aspirin plus Vitamin C, phenazone, propyphenazone, Migräne-Kranit`;

const OPIOIDS = `
codeine, dihydrocodeine, DHC, DF118, Codicontin, Codidol, tramadol, Ultram, ConZip, Zydol, Zamadol, Marol, Tramal,
Tramadolor, Tramagit, Tramabene, Tramundin, Tradolan, tilidine, Tilidin comp, Tilidin AL comp, Valoron, tapentadol, Nucynta, Palexia, morphine,
Oramorph, Sevredol, Zomorph, MST, MS Contin, oxycodone, OxyContin, OxyNorm, Oxygesic, Roxicodone, Shortec, Longtec, Targin,
Targinact, hydrocodone, hydromorphone, Dilaudid, Palladon, Hydal, oxymorphone, butorphanol, Stadol, nalbuphine, pethidine,
meperidine, Demerol, meptazinol, buprenorphine, Temgesic, Butrans, fentanyl, methadone`;

/** A painkiller with caffeine, an opioid or a barbiturate. Butalbital is sold in no other way. */
const COMBINATIONS = `
Excedrin, Excedrin Tension Headache, Anacin, Vanquish, BC powder, BC Max, BC Original, BC Arthritis, Goody's powder, Goody's headache powder,
Goody's Extra Strength, Stanback, Midol Complete, Pamprin Max, Bayer Back and Body, Tylenol Ultra, Norgesic, butalbital,
Fioricet, Fiorinal, Esgic, Zebutal, Bupap, Phrenilin, Allzital, Tencon, Ascomp, Midrin, Nodolor, Prodrin, Percocet,
Percodan, Endocet, Roxicet, Vicodin, Vicoprofen, Norco, Lortab, Lorcet, Ultracet, Trezix,
co-codamol, co-dydramol, co-codaprin, co-proxamol, Zapain, Solpadol, Kapake, Tylex, Codipar, Emcozin, Remedeine, Paramol,
Paracodol, Codis, Tramacet, Migraleve, Migraleve Pink, Migraleve Yellow, Migraleve Complete, Panadeine, Mersyndol, Solpadeine, Solpadeine Plus, Syndol, Propain,
Veganin, Nurofen Plus, Cuprofen Plus, Anadin Extra, Anadin Original, Panadol Extra, Panadol Ultra, Panadol Period Pain,
Hedex Extra, Paracetamol Extra, Beechams Powders,
Thomapyrin, Thomapyrin Tension Duo, Neuralgin, Neuranidal, Titralgan, Dolopyrin, Ratiopyrin, Melabon, Octadon,
Prontopyrin, Coffetylin, Copyrkal, Doppel Spalt, Doppel Spalt compact, Vivimed mit Coffein, Togal Classic Duo, Contra-Schmerz plus, Gelonida,
Talvosilen, Titretta, Dolomo, Dolomo TN, Dolviran, Azur compositum, Paracetamol comp, Paracetamol AL comp, Voltaren plus,
Co-Dafalgan, Zaldiar, Skudexa, Migradon, Irocophan`;

/** Families of several formulas, and mixtures that the classification does not place. The patient is asked. */
const UNSURE = `
Anadin, Feminax, Midol, Pamprin, Saridon, Eudorlin, Togal, Vivimed, Optalidon, Tempil, Adolorin, Contra-Schmerz,
Tylenol Migraine, Tylenol Headache, Tylenol Back, Robaxacet, Excedrin Back, Bayer Back, Bayer Migraine, Bayer Headache, Panadol Migraine, Panadol Extra Strength,
Paracetamol Extra Strength, Aspirin forte, migraine relief, headache relief, Paramax, Migramax, Migränerton,
Migraeflux, Buscopan plus, Alka-Seltzer, Lemsip, Beechams, Night Nurse, Day Nurse, NyQuil, DayQuil, Theraflu, Sudafed,
Mucinex, Grippostad, BoxaGrippal, MediNait, NeoCitran, Pretuval, nefopam, suzetrigine, Journavx, Pro Plus, NoDoz,
cough syrup, cough medicine`;

const FOR_NAUSEA = `
metoclopramide, MCP, Reglan, Maxolon, Paspertin, Primperan, domperidone, Motilium, prochlorperazine, Buccastem,
Buccastem M, Stemetil, Compazine, chlorpromazine, promethazine, Phenergan, Avomine, Atosil, ondansetron, Zofran, cyclizine,
Valoid, meclizine, Itinerol, dimenhydrinate, Dramamine, Gravol, Vomex, Vomex A, Vomacur, Vertirosan, cinnarizine, Stugeron`;

const PREVENTIVES = `
topiramate, Topamax, Trokendi, Qudexy, valproate, valproic acid, Valproinsäure, divalproex, Depakote, Depakine, Epilim,
Orfiril, Ergenyl, propranolol, Inderal, Bedranol, Dociton, Obsidan, metoprolol, Lopressor, Toprol, Beloc, bisoprolol,
Concor, Tenormin, amitriptyline, nortriptyline, Elavil, Saroten, Syneudon, Pamelor, candesartan, Atacand, Amias, Blopress,
flunarizine, Sibelium, Natil, pizotifen, Sanomigran, venlafaxine, Effexor, Trevilor, duloxetine, Cymbalta, verapamil,
gabapentin, Neurontin, pregabalin, Lyrica, lamotrigine, Lamictal, levetiracetam, Keppra, zonisamide, memantine,
cyproheptadine, clonidine, dosulepin, opipramol, Botox, Aimovig, Ajovy, Emgality, Vyepti, Dolovent, Migravent, MigreLief,
Petadolex`;

const OTHER_MEDICINES = `
cyclobenzaprine, Flexeril, tizanidine, Sirdalud, methocarbamol, Ortoton, baclofen, Buscopan, naltrexone, Euminz,
metformin, Glucophage, insulin, gliclazide, glipizide, Ozempic, Wegovy, Mounjaro, Zepbound, Jardiance, levothyroxine,
thyroxine, L-Thyroxin, Synthroid, Euthyrox, liothyronine, Lipitor, Crestor, ezetimibe, hydrochlorothiazide, HCTZ,
bendroflumethiazide, indapamide, furosemide, spironolactone, diltiazem, warfarin, Marcumar, clopidogrel, Eliquis, Xarelto,
sertraline, Zoloft, Prozac, citalopram, escitalopram, Lexapro, Cipralex, Celexa, bupropion, Wellbutrin, mirtazapine,
trazodone, buspirone, lithium, quetiapine, olanzapine, Xanax, Valium, Ativan, Tavor, Temesta, Klonopin, zolpidem, Ambien,
zopiclone, Nytol, Unisom, doxylamine, Adderall, Ritalin, Medikinet, Concerta, Vyvanse, Elvanse, methylphenidate, modafinil,
cetirizine, Zyrtec, loratadine, Claritin, Clarityn, Lorano, fexofenadine, Allegra, diphenhydramine, Benadryl, Piriton,
hydroxyzine, montelukast, Singulair, salbutamol, albuterol, Ventolin, Flonase, pseudoephedrine, Sinupret, Strepsils,
Prilosec, Nexium, Pantozol, famotidine, Pepcid, Zantac, Gaviscon, Rennie, Tums, Talcid, Iberogast, Pepto, Pepto-Bismol,
loperamide, Imodium, Miralax, Movicol, Laxido, senna, lactulose, prednisone, prednisolone, dexamethasone, cortisone,
Kortison, hydrocortisone, methotrexate, hydroxychloroquine, allopurinol, tamoxifen, trimethoprim, nitrofurantoin,
aciclovir, acyclovir, Valtrex, isotretinoin, finasteride, sildenafil, estradiol, oestrogen, estrogen, progesterone,
desogestrel, Cerazette, Microgynon, Yasmin, HRT, birth control, nicotine, Nicorette, cough drops, cough sweet`;

const SUPPLEMENTS = `
vitamin, vit, multivitamin, multivit, prenatal, B2, B6, B12, D3, K2, B complex, riboflavin, thiamine, niacin, biotin,
folic acid, Folsäure, folate, magnesium, calcium, zinc, Zink, iron, ferrous, potassium, selenium, iodine, chromium, CoQ10,
Q10, coenzyme, ubiquinol, melatonin, feverfew, Mutterkraut, butterbur, Pestwurz, omega, omega 3, fish oil, cod liver oil,
krill oil, evening primrose, probiotic, prebiotic, collagen, creatine, glucosamine, chondroitin, curcumin, ashwagandha,
valerian, Baldrian, ginkgo, ginseng, echinacea, St John's wort, Johanniskraut, milk thistle, spirulina, chlorella,
psyllium, Metamucil, Fybogel, Benefiber, berberine, theanine, taurine, glycine, inositol, 5-HTP, BCAA, CBD, Berocca,
Centrum, Emergen-C, Dioralyte, pre-workout`;

export const entriesOf = (list: string) => list.split(",").map((entry) => entry.trim());

export const PREVENTIVES_AND_SUPPLEMENTS = entriesOf([PREVENTIVES, SUPPLEMENTS].join(","));

export const NAMES: Record<MedicineClass, string[]> = {
  triptan: entriesOf(TRIPTANS),
  simple: entriesOf(SIMPLE),
  combination: entriesOf(COMBINATIONS),
  opioid: entriesOf(OPIOIDS),
  ergot: entriesOf(ERGOTS),
  gepant: entriesOf(GEPANTS),
  ditan: entriesOf(DITANS),
  other: entriesOf([FOR_NAUSEA, PREVENTIVES, OTHER_MEDICINES, SUPPLEMENTS].join(",")),
  unknown: entriesOf(UNSURE),
};

/** The endings that international generic names share, as patterns. Each stands for one kind of drug. */
export const ENDINGS: Partial<Record<MedicineClass, string>> = {
  triptan: "triptan",
  gepant: "gepant",
  simple: "profen|coxib|oxicam|fenac",
  other:
    "[uio]mab|olol|dilol|pril|sartan|statin|dipine?|azole?|cillin|mycin|cycline?|floxacin|oxetine?|faxine?|" +
    "triptyline?|ipramine?|azepam|azolam|azepine?|glutide?|gliptin|gliflozin|tinib|setron|xaban",
};

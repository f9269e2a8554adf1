// Medicines and supplements, by generic and brand name. Model-labelled, and used only to keep them out of food advice.

const FOR_MIGRAINE = `
topiramate, Topamax, Trokendi, Qudexy, valproate, valproic acid, divalproex, Depakote, Epilim, Inderal, Bedranol,
Lopressor, Toprol, Tenormin, Elavil, Pamelor, Atacand, Amias, flunarizine, Sibelium, cinnarizine, pizotifen, Sanomigran,
Effexor, Cymbalta, verapamil, gabapentin, Neurontin, pregabalin, Lyrica, lamotrigine, Lamictal, levetiracetam, Keppra,
zonisamide, memantine, cyproheptadine, clonidine, dosulepin, Botox, Aimovig, Ajovy, Emgality, Vyepti, Nurtec, Vydura,
Qulipta, Aquipta, Ubrelvy, Zavzpret, lasmiditan, Reyvow, Rayvow, triptan, Imigran, Imitrex, Maxalt, Zomig, Relpax,
Naramig, Amerge, Frova, Migard, Almogran, Axert, Treximet, Tosymra, ergotamine, dihydroergotamine, Cafergot, Migranal,
Migraleve, Migril, Excedrin, Fioricet, Fiorinal, butalbital, Midrin, Cambia, metoclopramide, Reglan, Maxolon,
domperidone, Motilium, prochlorperazine, Buccastem, Stemetil, Compazine, promethazine, Phenergan, ondansetron, Zofran,
cyclizine, meclizine, Dramamine, Dolovent, Migravent, MigreLief, Petadolex`;

const FOR_PAIN = `
paracetamol, acetaminophen, Tylenol, Panadol, Calpol, Anadin, aspirin, Disprin, Advil, Motrin, Nurofen, Brufen, naproxen,
Aleve, Naprosyn, diclofenac, Voltaren, Voltarol, ketorolac, Toradol, indomethacin, indometacin, meloxicam, Celebrex,
mefenamic acid, tolfenamic acid, metamizole, Novalgin, Thomapyrin, codeine, co-codamol, co-dydramol, dihydrocodeine,
Solpadeine, Syndol, tramadol, morphine, oxycodone, hydrocodone, Percocet, Vicodin, Midol, BC powder, Goody's powder,
cyclobenzaprine, Flexeril, tizanidine, baclofen, Buscopan, naltrexone`;

const OTHER_MEDICINES = `
metformin, Glucophage, insulin, gliclazide, glipizide, Ozempic, Wegovy, Mounjaro, Zepbound, Jardiance, levothyroxine,
thyroxine, Synthroid, Euthyrox, liothyronine, Lipitor, Crestor, ezetimibe, hydrochlorothiazide, HCTZ, bendroflumethiazide,
indapamide, furosemide, spironolactone, diltiazem, warfarin, clopidogrel, Eliquis, Xarelto, sertraline, Zoloft, Prozac,
citalopram, escitalopram, Lexapro, Celexa, bupropion, Wellbutrin, mirtazapine, trazodone, buspirone, lithium, quetiapine,
olanzapine, Xanax, Valium, Ativan, Klonopin, zolpidem, Ambien, zopiclone, Nytol, Unisom, Adderall, Ritalin, Concerta,
Vyvanse, Elvanse, methylphenidate, modafinil, cetirizine, Zyrtec, loratadine, Claritin, Clarityn, fexofenadine, Allegra,
diphenhydramine, Benadryl, Piriton, hydroxyzine, montelukast, Singulair, salbutamol, albuterol, Ventolin, Flonase,
Sudafed, pseudoephedrine, Mucinex, NyQuil, DayQuil, Lemsip, Beechams, Strepsils, Prilosec, Nexium, famotidine, Pepcid,
Zantac, Gaviscon, Rennie, Tums, Pepto, Pepto-Bismol, Alka-Seltzer, loperamide, Imodium, Miralax, Movicol, Laxido, senna,
lactulose, prednisone, prednisolone, dexamethasone, hydrocortisone, methotrexate, hydroxychloroquine, allopurinol,
tamoxifen, trimethoprim, nitrofurantoin, aciclovir, acyclovir, Valtrex, isotretinoin, finasteride, sildenafil, estradiol,
oestrogen, estrogen, progesterone, desogestrel, Cerazette, Microgynon, Yasmin, HRT, birth control, nicotine, Nicorette,
Pro Plus, NoDoz, cough syrup, cough drops, cough sweet, cough medicine`;

const SUPPLEMENTS = `
vitamin, vit, multivitamin, multivit, prenatal, B2, B6, B12, D3, K2, B complex, riboflavin, thiamine, niacin, biotin,
folic acid, folate, magnesium, calcium, zinc, iron, ferrous, potassium, selenium, iodine, chromium, CoQ10, Q10, coenzyme,
ubiquinol, melatonin, feverfew, butterbur, omega, omega 3, fish oil, cod liver oil, krill oil, evening primrose,
probiotic, prebiotic, collagen, creatine, glucosamine, chondroitin, curcumin, ashwagandha, valerian, ginkgo, ginseng,
echinacea, St John's wort, milk thistle, spirulina, chlorella, psyllium, Metamucil, Fybogel, Benefiber, berberine,
theanine, taurine, glycine, inositol, 5-HTP, BCAA, CBD, Berocca, Centrum, Emergen-C, Dioralyte, pre-workout`;

export const MEDICINES = [FOR_MIGRAINE, FOR_PAIN, OTHER_MEDICINES, SUPPLEMENTS].join(",");

/** With one of these, even a food's name is a medicine: "ginger capsules". */
export const MEDICINE_FORMS = `
tablet, tab, pill, capsule, caplet, softgel, lozenge, injection, inhaler, nasal spray, suppository, supplement, medicine,
medication, meds, drug, dose, painkiller, pain relief, antibiotic, antihistamine, antacid, antidepressant, laxative,
beta blocker, statin, NSAID, contraceptive, preventive, preventative, prescription, vitamin gummies, 💊`;

export const DOSE_UNITS = `mg, mcg, ug, μg, iu, milligram, microgram`;

/** The endings that international generic names share, each of which stands for a class of drugs. */
export const GENERIC_ENDING =
  /.(triptan|gepant|[uio]mab|olol|dilol|pril|sartan|statin|dipine|azole|cillin|mycin|cycline|floxacin|oxetine|faxine|triptyline|ipramine|azepam|azolam|azepine|profen|coxib|glutide|gliptin|gliflozin|tinib|setron|xaban)$/;

/** Words of a history's list of medicines that name none. */
export const ABOUT_MEDICINES = `
none, nothing, daily, day, night, nightly, morning, evening, bedtime, week, weekly, month, monthly, once, twice, time,
every, when, needed, required, for, migraine, headache, attack, pain, sleep, take, taking, sometimes, before, after,
meal, food, slow, release, high, low, powder, liquid, spray, drop, complex, extract, root, blood, pressure`;

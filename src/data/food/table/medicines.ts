// Words that tell a medicine from a food, beside the names in `medicine/`. Model-labelled.

/** With one of these, even a food's name is a medicine: "ginger capsules". */
export const MEDICINE_FORMS = `
tablet, tab, pill, capsule, caplet, softgel, lozenge, injection, inhaler, nasal spray, suppository, supplement, medicine,
medication, meds, drug, dose, painkiller, pain relief, antibiotic, antihistamine, antacid, antidepressant, laxative,
beta blocker, statin, NSAID, contraceptive, preventive, preventative, prescription, vitamin gummies, 💊`;

export const DOSE_UNITS = `mg, mcg, ug, μg, iu, milligram, microgram`;

/** Words of a history's list of medicines that name none. */
export const ABOUT_MEDICINES = `
none, nothing, daily, day, night, nightly, morning, evening, bedtime, week, weekly, month, monthly, once, twice, time,
every, when, needed, required, for, migraine, headache, attack, pain, sleep, take, taking, sometimes, before, after,
meal, food, slow, release, high, low, powder, liquid, spray, drop, complex, extract, root, blood, pressure`;

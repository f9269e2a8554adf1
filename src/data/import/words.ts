// Units, positions and contents find the columns in any language. These model-labelled words decide what those leave
// open. A word that is missing here leads to a question.

/** Without a bare "sugar", which in a food diary is something else. */
export const GLUCOSE =
  /gl[uyi][ckz](?!ag)|blood.?sugar|sugar.?(level|reading)|blutzucker|bloedsuiker|blods[ou][ck]ker|verensokeri|vércukor|глюк|血糖|葡萄糖|혈당|cgm|(?<![a-z])(bg|bz|sgv|egv|cbg|smbg)(?![a-z])/i;

export const SENSOR = /cgm|sensor|sgv/i;

/** As Nightscout and xDrip name the sensor's column. */
export const SENSOR_AS_SENT = /sgv|udt_cgms/i;

export const ANY_VALUE = /^(value|reading|result|measurement|level|(mess)?wert|val(eu|o)re?)$/i;

export const OTHER_SUBSTANCE =
  /(k|ch?)[eé]too?n|кетон|酮|ケトン|케톤|[ck]h?olest|[lh]dl|trigl|la[ck]tat|uric|urea|creatinin|sodium|potassium|calcium|alcohol|a1c|[ck]ontrol/i;

export const DERIVED_FIGURE =
  /target|ziel|goal|limit|threshold|delta|change|slope|trend|\brate\b|\/\s?(min|u\b)|sensitivity|predict|forecast|index|(?<![a-z])(load|id|sd)(?![a-z])/i;

export const OTHER_UNIT =
  /[([_ ](g|gr|grams?|gramm|kg|lbs?|kcal|kj|%|percent|u|iu|ie|units|ml|bpm|mmhg|count|minutes|mg)[)\]]?$/i;

/** Counts only in a header that does not also name glucose. */
export const OTHER_QUANTITY =
  /carb|kohlenh|insul|bolus|basal|calor|step|heart|pulse|weight|pressure|serial|^(#|nr|no)\.?$/i;

/** Glucose, but perhaps not single readings. */
export const SUMMARY = /average|median|durchschnitt|(?<![a-z])(avg|mean|min|max|minimum|maximum)(?![a-z])/i;

/** The header of a column that says what a row is. */
export const ROW_KIND = /^(?!.*(food|meal)).*(typ|kind|categor|class|metric|event|parameter)/i;

export const FREE_TEXT = /not[aei]|comment|remark|bemerk|descr|food|meal/i;

/** Kinds of row that have a glucose value and are no reading. */
export const NO_READING = /[ck]alibr|alert|alarm|target|average/i;

export const LOW = /^([<≤]|(low?|niedrig|bas|(nivel )?bajo|basso|baixo|laag|låg|lav|matala|niski)$)/i;

export const HIGH = /^([>≥]|(hi(gh)?|hoch|haut|élevé|(nivel )?alto|hoog|hög|høy|høj|korkea|wysoki)$)/i;

/** What a device or a spreadsheet writes for a reading that failed. */
export const NO_VALUE = /^(#|e-?\d|(n\/?an?|null|none)$)|err|fehl|fault|signal/i;

/** The header of a column that names the app which wrote a row to a health store. */
export const WRITING_APP = /^(source.?name|sources|pkg_name)$/i;

/** Only such a header tells a time from other numbers: 46094 from a serial number, or 5.40 from a value. */
export const TIME =
  /time|dat[aeou]|day|hour|epoch|zeit|fecha|ora|heure|tij?d|aika|klo|czas|время|дата|時|时|日|시간|^ts$/i;

/** When a record was made, changed or closed, which can be hours after the reading. */
export const BOOKKEEPING =
  /creat|updat|modif|upload|download|sync|export|birth|submi|entered|(?<![a-z])end(ed|date|time)?(?![a-z])|finish/i;

export const MEASURED = /measur|occurr|taken|reading|messzeit/i;

export const DURATION = /dura[tcd]|durée|dauer|length|elapsed/i;

export const ZONE =
  /time.?zone|(?<![a-z])tz(?![a-z])|zeitzone|tijdzone|tidszon|fuseau|fuso|zona hor|strefa|пояс|时区|時區/i;

export const OFFSET = /offset/i;

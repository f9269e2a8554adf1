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
  /[([_ ](g|gr|grams?|gramm|kg|lbs?|kcal|kj|%|percent|u|u\/h|iu|ie|units|ml|bpm|mmhg|count|minutes|mg)[)\]]?$/i;

/** Counts only in a header that does not also name glucose. */
export const OTHER_QUANTITY =
  /carb|kohlenh|insul|bolus|basal|calor|step|heart|pulse|weight|pressure|serial|^(#|nr|no)\.?$/i;

export const OTHER_UNIT_CELL =
  /^(g|grams?|gramm|kg|lbs?|kcal|kj|%|u|iu|ie|units?|be|ke|ml|bpm|mmhg|count|steps|mins?|minutes|°[cf])( \p{L}+)?$/iu;

/** What else people and devices note beside a reading, in numbers that could pass for glucose. */
export const OTHER_FIGURE =
  /average|mean|median|durchschnitt|mittel|sleep|schlaf|pain|schmerz|stress|mood|score|puls|systol|diastol|blutdruck|gewicht|height|temp|batter|oxygen|spo2|protein|fib(re|er)|exercise|activity|walk|dos[ei]|latitude|longitude|(?<![a-z])(avg|hr|hrv|bp|sys|dia|age|fat|fett|kh|cho|gi|gl|raw|code|lot)(?![a-z])/i;

/** Glucose, but perhaps not single readings. */
export const SUMMARY = /average|median|durchschnitt|(?<![a-z])(avg|mean|min|max|minimum|maximum)(?![a-z])/i;

/** The header of a column that says what a row is. */
export const ROW_KIND = /^(?!.*(food|meal)).*(typ|kind|categor|class|metric|event|ereignis|parameter)/i;

export const FREE_TEXT = /not[aei]|comment|remark|bemerk|descr|food|meal/i;

/** Kinds of row that have a glucose value and are no reading. */
export const NO_READING = /[ck]alibr|alert|alarm|target|average/i;

export const LOW = /^([<≤]|(low?|niedrig|bas|(nivel )?bajo|basso|baixo|laag|låg|lav|matala|niski)$)/i;

export const HIGH = /^([>≥]|(hi(gh)?|hoch|haut|élevé|(nivel )?alto|hoog|hög|høy|høj|korkea|wysoki)$)/i;

/** What a device or a spreadsheet writes for a reading that failed. */
export const NO_VALUE = /^(#|e-?\d|(n\/?an?|null|none)$)|err|fehl|fault|signal/i;

/** The header of a column that ticks the rows which do not count. */
export const LEFT_OUT = /[ck]ontrol|exclu|delet|invalid|gelöscht|ungültig/i;

/** Says in any column that its row was not measured in blood. */
export const NO_READING_TAG = /^([ck]ontroll?[ -]?(solution|test|lösung)?|predicted|forecast|interpolated)$/i;

export const PERSON = /^(id|name|who|wer)$|^(patient|subject|participant|person|user|pt)[ _]?(id|name|\d+)?(\.\w+)?$/i;

/** The header of a column that names the app which wrote a row to a health store. */
export const WRITING_APP = /^(source.?name|sources|pkg_name)$/i;

/** Only such a header tells a time from other numbers: 46094 from a serial number, or 5.40 from a value. */
export const TIME =
  /time|dat[aeou]|day|hour|epoch|zeit|fecha|ora|heure|tij?d|aika|klo|czas|время|дата|時|时|日|시간|^ts$/i;

/** Stricter, for telling a header from a remark: the first or the second word of a cell, and then the last. */
export const TIME_HEADING =
  /^(\p{L}+[ _](?=\p{L}+( ?\(.*)?$))?(date|time|timestamp|datetime|datum|(uhr)?zeit|zeitstempel|fecha|hora|heure|tijd)(?!\p{L})/iu;

export const END = /^(end|finish|stop|until|to|ende|bis|fin)[ _]?(date|time|datum|zeit)?( ?\(.*)?$/i;

export const MEAL = /meal|mahlzeit|essen|repas/i;

export const HOURS = /(?<!\p{L})(?:h|hrs?|hours?|std|stunden?|heures?|horas?|ore|uur)(?!\p{L})/iu;

export const MINUTES = /(?<!\p{L})(?:m|mins?|minut\p{L}*)(?!\p{L})/iu;

export const AFTER = /after|since|post|later|nach|seit|später|après|después|dopo|(?<![a-z])(pp|na)(?![a-z])/i;

export const BEFORE =
  /before|fasting|baseline|start|nüchtern|vorher|davor|avant|antes|(?<![a-z])(pre|vor|ago)(?![a-z])/i;

/** A word of a title that divides one log, and begins no other table. */
export const PART_OF_LOG =
  /^(week|woche|kw|page|seite|of|von|st|nd|rd|th|(mon|tues|wednes|thurs|fri|satur|sun)?day|(mon|diens|donners|frei|sams|sonn)?tag|mittwoch|breakfast|lunch|dinner|snack|morning|evening|frühstück|\p{L}+essen)$/u;

/** When a record was made, changed or closed, which can be hours after the reading. */
export const BOOKKEEPING =
  /creat|updat|modif|upload|download|sync|export|birth|submi|entered|(?<![a-z])end(ed|date|time)?(?![a-z])|finish/i;

export const MEASURED = /measur|occurr|taken|reading|messzeit/i;

export const DURATION = /dura[tcd]|durée|dauer|length|elapsed/i;

export const ZONE =
  /time.?zone|(?<![a-z])tz(?![a-z])|zeitzone|tijdzone|tidszon|fuseau|fuso|zona hor|strefa|пояс|时区|時區/i;

export const OFFSET = /offset/i;

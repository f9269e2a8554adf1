// Model-labelled words, in lower case and without accents. A dot or two stand for an umlaut, which may be written "ae"
// or be lost with the file's encoding. A word that is missing here leads to a question, or leaves a detail out.

export const plain = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/\p{M}|\p{Cf}/gu, "")
    .replace(/(?<=\p{Ll})(?=\p{Lu})/gu, " ")
    .toLowerCase()
    .replace(/[\s_]+/g, " ")
    .trim();

export const MIGRAINE = /migr.{1,2}n|\bmig\b|emicran|enxaqueca|\battacks?\b|attacken?\b|anfall|\bcrise\b/;
export const HEADACHE =
  /head ?ache|kopf ?(schm|weh)|\b(ks|ha)\b|hoofdpijn|c[ei]phal|cefal|de tete|de cabe[zc]a|di testa/;
export const OTHER_HEADACHE =
  /\btensi|spanning|spannung|\b(sks|tth)\b|cluster|sinus|grappe|racimo|grappolo|hangover|\bkater|rebound|\b(other|ander\w*|sonstig\w*|normal\w*) (head|kopf)/;
export const FREE = /(pain|headache|symptom)[ -]?free|(schmerz|beschwerde)frei|^(frei|free|clear)$/;
export const NEGATION =
  /\b(no|not|non|without|kein\w*|nicht|ohne|geen|aucun\w*|pas de|sans|sin|sem|nessun\w*|ning\w+)\b/;
/** In a note, where "tension" and "headache" alone say nothing against a migraine. */
export const NOTED_AS_OTHER =
  /tension([ -]type)? headache|cluster headache|(spannungs|cluster-?)kopf|keine migr|not? (a )?migraine|(only|just) a headache|nur kopf/;

export const YES = /^(y|yes|j|ja|x+|\++|true|wahr|oui|si|sim|[✓✔✗✘✅☑●•*]\p{Variation_Selector}?)($|[ ,.(!-])/u;
export const NO =
  /^(n|no|none|nope|nein|nee|non|nao|kein\w*|nichts|nix|nothing|nil|false|falsch|0|[-–—/☐]+)($|[,.!]| \()/;
export const STRENGTH =
  /^(sehr |very )?(mild|moderate|medium|severe|strong|bad|slight|light|high|low|leicht|mittel|m.{1,2}(ss|ß|\W)ig|stark|schwer|heftig)/;
export const UNSURE = /^(\?+|not sure|unsure|unknown|unclear|unklar|unsicher|unbekannt|wei.{1,2} nicht)$/;
export const NO_ENTRY = /^(n\/?a|k\. ?a\.?|null|na ?n)$/;

/** How a header's first words name the day of a row. */
export const DATE_HEADING =
  /^(\p{L}+ )?(date|datum|day|tag|when|wann|start(ed|date|datum)?|begin[ns]?|began|onset|von|from|timestamp|zeitpunkt|fecha|data|jour)( ?[(/&+:].*| (and|und|of|des|der) .*| time| uhrzeit)?\??$/u;

/** The first that matches a header says what its column holds. */
export const HEADINGS = {
  note: /\bnot(e|es|iz\w*|itie\w*)\b|comment|kommentar|remark|merkung|descri|beschreib|besonder|details/,
  unused:
    /#|\b(id|nr)\b|geohash|offset|creat|updat|modif|export|erstellt|birth|geburt|prophyla|prevent|vorbeug|non.?(drug|medic)|nicht.?medik|trigger|ausl.{1,2}ser|locat|posit|lokalis|ort\b|\bside\b|seite|charakter|qualit|stress|sleep|schlaf|mood|stimmung|energ|we[at]+h?er|neck|nacken|\bback\b|joint|knee|stomach|bauch|gelenk|r.{1,2}cken|weekday|wochentag|since|\bseit\b|total|summe|\bdays (per|this|in)\b/,
  person: /^(patient(in)?|person|who|wer|user|participant|subject)( ?(id|name))?$|^name$/,
  effect: /^(?!.*(helpful|effective) medi).*(wirk(ung|sam)|effect|help|geholfen|relief|linderung|besserung)/,
  medicine:
    /medi[ckz]|\bmeds?\b|drug|pain ?killer|tablet|\b(pills?|tbl)\b|arznei|schmerzmittel|^mittel$|pr.{1,2}parat|farmac|treatment|behandlung|therapie|einnahme|eingenommen|\btaken\b|\btook\b/,
  duration: /durat|duree|dauer|lasted|length|l.{1,2}nge\b|\b(hours|hrs|stunden|std|minutes|minuten)\b|^(days|tage)$/,
  end: /\b(end(e|ed|datum|zeit|date|time)?|finish\w*|stop\w*|resolved|vorbei|until|bis|fin)\b|^to$|\Bende$/,
  start: /start|begin|began|onset|anfang|\b(von|from|ab|time|hora|heure)\b|zeit/,
  type: /\b(types?|typ|kind|category|kategorie|event|ereignis|art|diagnos\w+|status)\b|schmerz(art|typ|form)/,
  symptoms: /sympt|sintom|begleit|beschwerden$/,
  free: /(pain|headache)[ -]?free|schmerzfrei|^(no headache|keine? kopf)/,
  otherHeadache: OTHER_HEADACHE,
  migraine: MIGRAINE,
  pain: /pain|(?<!kopf)schmerz|intens|sever|st.{1,2}rke|schwere|strength|dou?l(eu|o)r|pijn|\b(nrs|vas|scale|skala|level|score|rating|grad)\b|[01] ?(-|to|bis) ?10/,
  headache: HEADACHE,
};

/** All that a header of an attack's time or strength is made of. "Work hours" and "Anxiety level" have other words. */
export const WORDS_OF_AN_ATTACK =
  /migr.{1,2}ne?|head ?ache|kopf|schmerz(en)?|pain|atta?cke?n?|anfalls?|episode|durat\w*|duree|dauer|lasted|length|l.{1,2}nge|hours?|stunden?|minute[ns]?|days?|tage?|end(ed|e)?|finish\w*|stop\w*|resolved|vorbei|until|start(ed)?|beg[ia]nn?|onset|anfang|time|uhr|zeit(raum|punkt)?|heure|hora|intens\w*|sever\w*|st.{1,2}rke|schwere|strength|scale|skala|level|score|rating|grad|max\w*|peak|worst|highest|overall|approx\w*|morning|noon|evening|night|morgens|mittags|abends|nachts|from|\b(\w{1,3}|mins|hh:mm)\b|\P{L}/gu;

export const PAIN = /pain|schmerz|head ?ache|kopfweh|dou?l(eu|o)r|pijn/;

/** In a header whose numbers are no strengths. */
export const COUNT_OF = /number|count|anzahl|nummer/;

/** In a header whose numbers sum up a week or a month. */
export const COUNT_OF_DAYS = /\bdays\b|tage\b/;

/** Headers whose columns together are one day's answer. */
export const PART_OF_DAY =
  /^(morning|(after)?noon|midday|evening|night|am|pm|fr.{1,2}h|(morgen|(vor|nach)?mittag|abend|nacht)s?)$/;

export const NOT_TAKEN = /(\bnot|n.?t) (take|need|use)|nicht (ein)?genommen|skipped|forgot|vergessen/;

/** A form's own column, which says when a row was entered. */
export const ENTERED_AT = /^(timestamp|zeitstempel)$/;

/** In a list of what was done against an attack. */
export const NO_MEDICINE =
  /\b(nothing|nichts|sleep|nap|rest|ice|cold|heat|dark|water|coffee|tea|massage|bath|shower|ruhe|eis|wasser|kaffee|tee)\b|schlaf(en)?\b|dunkel|\bk.{1,2}hl/;

export const DATE_PARTS = { year: /^(year|jahr)$/, month: /^(month|monat)$/ };

export const SYMPTOMS = {
  aura: /\baura\b/,
  nausea: /nause|belkeit|\b.{1,2}bel\b|misselijk/,
  vomiting: /vomit|erbr[eo]ch|threw up|braken/,
  light: /(?<!traffic )\blight\b(?![ -]?head)|licht|[pf]h?otos?[pf]h?ob|\bluz\b|\bluce\b|lumiere/,
  noise: /noise|sound|\bl.{1,2}rm|ger.{1,2}usch|[pf]h?ono[pf]h?ob|ruido|rumore|bruit|geluid/,
  period: /^(periode?|regel\w*)\b|menstr|menses/,
  dayLost: /missed (work|school)|off work|day lost|arbeitsausfall|arbeitsunf|krankgeschr|fehltag/,
};

/** In a cell, or in the header of a column of medicines. The first that matches counts. */
export const RELIEF = {
  unsure: /unsure|not sure|unsicher|unklar|\?$/,
  partly: /somewhat|part|a (bit|little)|\bsome\b|etwas|teil|wenig|kaum|\bmittel\b|m.{1,2}(ss|ß)ig/,
  no: /unhelpful|ineffective|\b(no|not|none|nein|nicht|keine?|schlecht)\b/,
  yes: /helpful|helped|effective|geholfen|\b(yes|ja|good|gut)\b/,
};

export const DURATION_UNITS = {
  days: /^(d|days?|t|tag(en?)?|j|jours?|dias?|g|giorn[oi]|dag(en)?)$/,
  hours: /^(h|hrs?|hours?|std|stunden?|heures?|horas?|or[ae]|u|uur)$/,
  minutes: /^(m|mins?|minut\w+)$/,
};

/** No length, and no mistake either. */
export const OPEN_END =
  /ongoing|andauernd|laufend|en cours|in corso|en curso|ganz\w* ?(tag|t.{1,2}g)|(all|whole|half) (a )?day|halber tag/;

export const SUM = /^(sum|total|gesamt|insgesamt|average|mean|durchschnitt|mittelwert|anzahl|count)/;

export const GLUCOSE = /gl[uy][ck]o|blutzucker|blood sugar|mg\/dl|mmol/;

/** A word in the name of a sheet that is one part of a diary, beside numbers and months. */
export const PART_OF_DIARY =
  /^(sheet|tabelle|blatt|year|jahr|week|woche|kw|q|quartal|part|teil|diary|tagebuch|kalender|csv)$/;

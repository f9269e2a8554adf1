// German words of a typed name that are not foods. All lists are model-labelled, and one form of each word is enough.

/** They change neither what a food may contain nor, by much, its carbohydrate. */
export const HARMLESS = `
der, die, das, dem, den, des, vom, von, aus, zum, zur, für, als, mein, etwas, wenig, bisschen, einige, viel, ca, circa,
etwa, ungefähr, nur, noch, je, allem, alles, Art, nach Art, normal, klassisch, einfach, pur, selbstgemacht, selbst gemacht,
selbstgebacken, selbstgekocht, hausgemacht, Reste, Rest, übrig, gestern, Vortag, frisch, frischgepresst, gepresst, reif, roh,
tiefgekühlt, gefroren, gekocht, hartgekocht, weichgekocht, gedünstet, gedämpft, gegart, gegrillt, gebraten, angebraten,
geröstet, getoastet, geschmort, pochiert, blanchiert, geräuchert, geschmolzen, aufgewärmt, warm, heiß, kalt, geschnitten,
gehackt, gewürfelt, gerieben, geraspelt, gemahlen, geschrotet, geschält, zerdrückt, ganz, mager, dünn, dick, weich, hart,
zart, kernig, knusprig, mild, scharf, würzig, jung, mittelalt, stark, schwach, still, trocken, gesalzen, ungesalzen, gewürzt,
fettarm, fettreduziert, laktosefrei, Fett, gemischt, bunt, rot, grün, gelb, weiß, schwarz, blau, dunkel, dunkle, hell, nature,
Kohlensäure, Geschmack, Frühstück, Mittag, Mittagessen, Abendessen, Abendbrot, Znüni, Zvieri, Zmittag, Znacht, Jause,
morgens, mittags, abends, unterwegs, to go, Kantine, Mensa, Bäcker, Bäckerei, Metzger, Metzgerei, Imbiss, bei, beim, Ikea, Basler, Tiroler, Elsässer, Zuger, schwäbisch, bayerisch, steirisch, italienisch, grilliert,
naturtrüb, al forno, Landliebe, gegessen, getrunken, belegt, bestrichen, Hausfrauenart, Müllerin, Italiener, Oma,
Omas, Mama, Mamas, Rewe, Edeka, Netto, Penny, Kaufland, Hofer, Billa, Spar, Migros, Denner, Alnatura, dm, Iglo, Kölln,
Dr. Oetker, Ehrmann, Zott, Seitenbacher`;

/** Harmless too, and unlike those above also inside a compound: a Rotbarsch is not just red, nor a Weißwurst white. */
export const HARMLESS_PARTS = `
Bio, Brat, Grill, Ofen, Dampf, Räucher, Tiefkühl, TK, Natur, Land, Bauern, Haus, Frühstücks, Beilage, Sommer, Winter, Herbst,
Frühlings, Garten, Filet, Streifen, Würfel, Sticks, Stifte, Spalten, Schnitze, Röschen, Blätter, Raspel, Hälfte, Platte, Mix,
Mischung, Schrot, Spieß`;

/** Foods that are adjectives before another food: "helles Toastbrot" holds no beer. */
export const ALSO_ADJECTIVES = `
Helles, Süßes, Gehacktes, Gehacktem, Wiener, Frankfurter, Nürnberger, Thüringer, Berliner, Hamburger, Krakauer, Harzer`;

/** In an English line these are English, and not a sign that it is German. */
export const ALSO_ENGLISH = `rind, mate, hack, limo, mix, most, rest, land, art, still, hand`;

/** Amounts that can be part of a compound: "Pizzastück", "Minisalami". */
export const AMOUNT_PARTS = `Stück, Stückchen, Scheibe, Teller, Schale, Becher, Portion, Dose, Mini, Riesen`;

/** `English | German`. Amounts and joiners are read as the English words for which the rules are written. */
export const IN_ENGLISH = `
and | und, u, sowie, dazu, danach
with | mit, m
or | oder
on | auf, an, über
in | im, ins
x | mal
a | ein
one | eins
two | zwei, Paar, doppelt
three | drei
four | vier
five | fünf
six | sechs
7 | sieben
eight | acht
9 | neun
ten | zehn
dozen | zwölf, Dutzend
half | halb
third | Drittel
quarter | Viertel
3/4 | dreiviertel
1.5 | anderthalb, eineinhalb
2.5 | zweieinhalb
g | Gramm
kg | Kilogramm
l | Liter, Ltr
dl | Deziliter, Dezi
dag | Deka, dkg, Dekagramm
halfkilo | Pfund
slab | Tafel
stein | Maß
cup | Tasse, Tässchen, Haferl, Häferl
mug | Pott, Kännchen
bowl | Schüssel, Schale, Schälchen, Schüsselchen
tbsp | EL, Esslöffel, Essl, Löffel, Klecks
tsp | TL, Teelöffel, Teel, KL, Kaffeelöffel
slice | Scheibe, Scheibchen, Sch, Schb, Tranche
piece | Stück, Stückchen, Stk, Stck, St, Zehe, Stange
scoop | Kugel, Messlöffel
handful | Handvoll, Hand, Hände
splash | Schuss, Schluck, Spritzer, Bissen
pinch | Prise, Messerspitze, Msp
can | Dose, Büchse
bottle | Flasche, Fl
shot | Stamperl, Schnapsglas
glass | Glas, Gläschen, Achtel, Achterl
serving | Portion, Port., Teller, Kelle, Becher, Packung, Päckchen, Pck, Tüte, Beutel, Sackerl, Rippe
mini | Mini, winzig
small | klein, kl
medium | mittel, mittlere, mittelgroß, gestrichen, voll
large | groß, riesig, Riesen, gehäuft
% | Prozent
`;

/** They take out the food that follows. */
export const NEGATIONS = `ohne, kein, nicht, statt, anstatt, anstelle`;

export const WITHOUT_SUGAR = `zuckerfrei, ungesüßt, ungezuckert, ohne Zuckerzusatz`;

export const VEGAN = `vegan, pflanzlich`;

export const VEGETARIAN = `vegetarisch, Veggie, Vegi, fleischlos`;

/** With one of these, even a food's name is a medicine: "Ingwerkapseln". */
export const MEDICINE_FORMS = `
Tablette, Tbl, Brausetablette, Pille, Kapsel, Dragee, Zäpfchen, Nasenspray, Tropfen, Medikament, Medizin,
Arznei, Dosis, Schmerzmittel, Migränemittel, Abführmittel, Antibiotikum, Antibiotika, Antidepressivum, Betablocker,
Prophylaxe, Nahrungsergänzung, Nahrungsergänzungsmittel, Präparat, Hustensaft, Vitamine, Eisen, Kalzium, Kalium, Selen, Jod,
Fischöl, Lebertran, Kollagen, Kreatin, Probiotika, Flohsamen, Flohsamenschalen, Milligramm`;

/** What else an ambiguous name may mean, as `name | ids`. They are offered first when the patient corrects it. */
export const OTHER_MEANINGS = `
Bohnen | kidney-beans white-beans
Chili | chilli-pepper vegetarian-chilli
Eiweiß | protein-shake protein-powder
Fondue | mixed-meat
Gebäck | bread-roll danish-pastry
Gemüsenudeln | courgette
Hähnchensalat | grilled-chicken-salad
Kraut | sauerkraut white-cabbage-salad red-cabbage
Most | apple-juice
Peperoni | chilli-pepper pepperoni
Popcorn | sweet-popcorn
Riegel | chocolate protein-bar
Rüben | carrot beetroot swede
Schorle | apple-spritzer wine-spritzer
Sirup | cordial
Weizen | alcohol-free-beer spelt
`;

/** Words of a history's list of medicines that name none. */
export const ABOUT_MEDICINES = `
keine, nichts, täglich, tgl, Tag, Nacht, nachts, Morgen, Abend, Woche, wöchentlich, Monat, monatlich, einmal, zweimal, bei,
Bedarf, gegen, Migräne, Kopfschmerzen, Attacke, Schmerzen, Schlaf, manchmal, selten, vor, nach, Essen, retard, akut, Pulver,
Extrakt, Komplex, Blutdruck`;

/**
 * `usual | others`: regional words and spellings that make no other food, in a compound too. So the Marillenknödel is
 * found under its name, and as an Aprikosenkloß. They are patterns for words without dots and ß.
 */
export const VARIANTS = `
sosse | sauce, sose
kartoffel | erdapfel, h[ae]rdopfel
tomaten | tomaten?, paradeis(?:er)?
karotten | karotten?, mohrruben?, mohren?, rubli
aprikosen | aprikosen?, marillen?
pflaumen | pflaumen?, zwetsch[gk]?en?
heidelbeer | blaubeer, schwarzbeer
blumenkohl | karfiol
brokkoli | broccoli
lauch | porree
holunder | holler
pilz | pilze, schwammerln?, champignons?
hahnchen | hendl, poulet, huhnchen, huhner, huhn
puten | puten?, truthahn, truten
schweine | schweins
rinder | rinds
hack | hackfleisch
thunfisch | tunfisch
brotchen | semmeln?, semmerl, weckerl, brotli, schrippen?
brezel | brezeln?, brezen?, brezn, brezl
nudeln | nudeln?, teigwaren, pasta
knodel | klosse?
puree | puree?
spaghetti | spagetti
quark | topfen
kase | chas(?!ch)
sahne | rahm, obers
joghurt | jogurt, yogh?urt
creme | kreme?
marmelade | konfiture
schoko | schokoladen?, schoggi
`;

// German words of an allergy, beside the names of foods and the commonest ones in `../allergyWords.ts`. All lists are
// model-labelled. Each entry is one word, which may also be a part of a compound.

/** `ids | words`. They hold before a food of the same name. */
export const ALLERGY_WORDS = `
milk | Milch, Milchzucker, Milcheiweiß, Kuhmilcheiweiß, Molkeneiweiß, Molke, Kasein, Laktose, Lactose, laktosefrei, Molkereiprodukte
egg | Ei, Eier, Eiweiß, Hühnerei, Hühnereiweiß
gluten | Gluten, Klebereiweiß, Weizen, Weizeneiweiß, Roggen, Gerste, Dinkel, Getreide, Malz, Zöliakie, Sprue, Kamut
soy | Soja, Sojaeiweiß, Sojabohnen, Lezithin
tree-nuts peanuts | Nuss
tree-nuts | Schalenfrüchte, Schalenobst, Baumnüsse
crustaceans molluscs | Meeresfrüchte, Meerestiere, Schalentiere
crustaceans | Krebs, Krebstiere, Krustentiere
molluscs | Weichtiere, Muscheln, Schnecken
fish | Fisch, Fischeiweiß, Fischöl, Lebertran
celery celeriac | Sellerie
lupin | Lupinen
sulphites | Sulfite, Schwefel, Schwefeldioxid, geschwefelt
bean green-beans | Bohnen
bell-pepper chilli-pepper spices | Paprika, Peperoni, scharf
chilli-pepper | Chili
pumpkin courgette | Kürbis, Kürbisgewächse
legume | Hülsenfrüchte, Leguminosen
fruit | Obst, Früchte, Frucht
citrus | Zitrus, Citrus, Zitrusfrüchte, Citrusfrüchte
citrus banana pineapple mango kiwi papaya | Südfrüchte
berry | Beeren, Beerenobst
stone-fruit | Steinobst, Steinfrüchte
apple pear | Kernobst
vegetable | Gemüse
nightshade | Nachtschatten, Nachtschattengewächse
allium | Lauchgewächse, Zwiebelgewächse
brassica | Kohl, Kohlgemüse, Kreuzblütler
celery celeriac carrot fennel parsnips parsley dill coriander cumin | Doldenblütler
seeds | Samen, Saaten, Kerne, Körner
sunflower-seeds | Sonnenblumen
hemp-seeds | Hanf
meat | Fleisch
poultry | Geflügel
liver | Innereien
gelatine | Gelatine
yeast | Hefe
msg | Glutamat, Geschmacksverstärker
nitrites | Nitrit, Nitrat, Pökelsalz, Nitritpökelsalz, gepökelt
spice | Gewürze, Pfeffer, Curry
cocoa | Kakao, Schokolade
wine beer vodka | Alkohol
coffee tea cola | Koffein, Coffein
fruit honey agave sugar | Fruchtzucker, Fruktose, Fructose
sweetener stone-fruit apple pear | Sorbit, Zuckeraustauschstoffe
`;

export const NOT_FOODS = `
kein, nein, nichts, Heuschnupfen, Pollen, Blütenstaub, Birke, Haselpollen, Erle, Esche, Beifuß, Ambrosia, Gräser, Gras,
Frühblüher, Hausstaub, Staub, Milben, Schimmel, Schimmelpilze, Katzen, Hunde, Pferde, Tierhaare, Haare, Federn, Wolle, Bienen,
Wespen, Insekten, Gift, Stiche, Nickel, Pflaster, Duftstoffe, Parfüm, Sonne, Asthma, Neurodermitis, Penizillin, Penicillin,
Kontrastmittel, Narkosemittel`;

/** Words around an allergy or a dislike that do not say what it is to. */
export const ALLERGY_FILLERS = `
Allergie, Alergie, Allergien, Allergiker, Allergikerin, allergisch, Unverträglichkeit, unverträglich, Intoleranz, intolerant,
Malabsorption, Sensitivität, Empfindlichkeit, Überempfindlichkeit, empfindlich, Reaktion, Anaphylaxie, Abneigung, Ekel, Verdacht,
ich, bin, habe, mag, esse, essen, vertrage, meide, verzichte, reagiere, darf, kann, gern, schlecht, gut, gegen, bei, von, vor, zu,
leicht, schwer, sehr, mäßig, eventuell, evtl, vermutlich, möglicherweise, vielleicht, bekannt, alle, auch, andere, besonders,
einige, manche, diverse, verschiedene, bzw, usw, v, z, b, Arten, Sorten, Produkte, Erzeugnisse, haltig, Spuren, Protein, Lebensmittel, Speisen`;

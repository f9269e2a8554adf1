// What an allergy may be typed as, besides the names of the table's foods. All lists are model-labelled.

/** `ids | words`. After English come German, French, Spanish, Italian, Portuguese, Dutch, Nordic, Polish and others. */
export const ALLERGY_WORDS = `
milk | milk, dairy, diary, lactose, casein, whey, CMPA, Milch, Kuhmilch, Laktose, Milcheiweiß, Milchprodukte, lait, laitiers, leche, lácteos, lactosa, latte, lattosio, latticini, leite, melk, zuivel, mjölk, mælk, laktos, maito, mleko, laktoza, nabiał, mléko, tej, lapte, süt, молоко, лактоза, γάλα, fromage, queso, formaggio, kaas, 牛奶
egg | albumen, Ei, Eier, Hühnerei, Eiweiß, œuf, oeuf, huevo, uovo, uova, ovo, eieren, ägg, æg, kananmuna, jajka, jaja, vejce, tojás, ouă, yumurta, яйца, яйцо, αυγά, 鸡蛋
gluten | gluten, coeliac, celiac, NCGS, wheat, barley, rye, grains, cereals, Zöliakie, Weizen, Roggen, Gerste, Dinkel, Getreide, blé, cœliaque, seigle, trigo, celiaquía, celíaco, glutine, grano, frumento, celiachia, tarwe, coeliakie, vete, hvede, hvete, vehnä, pszenica, lepek, buğday, глютен, пшеница
peanuts | arachis, Erdnuss, Erdnüsse, arachide, cacahuète, cacahuete, cacahuate, maní, arachidi, noccioline, amendoim, pinda, jordnöt, jordnötter, jordnødder, peanøtter, maapähkinä, orzeszki ziemne, orzechy ziemne, arašídy, yer fıstığı, арахис, 花生
tree-nuts peanuts | nuts, Nuss, Nüsse, Nuesse, noix, fruits à coque, nuez, nueces, frutos secos, noce, noci, frutta secca, frutta a guscio, noz, nozes, noten, nötter, nødder, nøtter, pähkinä, orzechy, orzeszki, ořechy, dió, nuci, fıstık, kuruyemiş, орехи, ξηροί καρποί, 坚果
tree-nuts | tree nuts, Schalenfrüchte, Haselnuss, Haselnüsse, Walnuss, Walnüsse, Mandel, Mandeln, Pistazien, noisette, amande, cajou, pistache, avellana, almendra, anacardo, pistacho, nocciola, nocciole, mandorla, mandorle, pistacchio, amêndoa, avelã, hazelnoot, hazelnoten, walnoten, amandelen, hasselnöt, migdały, fındık, ceviz, badem
soy | soy, Soja, Sojabohnen, soia, soija, lecithin, соя, 大豆
sesame | Sesam, sésamo, ajonjolí, gergelim, sesamzaad, sezam, susam, кунжут, 芝麻
fish | finfish, Fisch, poisson, pescado, pesce, peixe, vis, fisk, kala, ryba, ryby, hal, balık, рыба, ψάρι, Lachs, Thunfisch, saumon, thon, atún, tonno, 鱼
crustaceans molluscs | shellfish, Meeresfrüchte, Schalentiere, fruits de mer, marisco, frutos do mar, zeevruchten, skaldjur, skaldyr, skalldyr, owoce morza, морепродукты, 海鲜
crustaceans molluscs fish | seafood
crustaceans | crustaceans, crustacea, Krebstiere, Krustentiere, Garnelen, Krabben, crustacés, crevette, crustáceos, gamba, camarón, camarones, crostacei, gamberi, camarão, schaaldieren, garnalen, räkor, skorupiaki, krewetki, 虾
molluscs | molluscs, mollusks, Weichtiere, Muscheln, mollusques, moluscos, molluschi, cozze, weekdieren, mięczaki
celery | Sellerie, céleri, apio, sedano, aipo, selderij, selleri, seler
mustard | Senf, moutarde, mostaza, senape, mostarda, mosterd, senap, sennep, gorczyca, musztarda
lupin | lupin, lupine, Lupinen, altramuz, altramuces, lupino, tremoço, łubin
sulphites | sulphites, sulfites, sulphur dioxide, sulfur dioxide, metabisulphite, metabisulfite, Sulfit, sulfitos, solfiti, sulfiet, siarczyny
oats | oats, Hafer, avoine, avena, aveia, haver, havre
apple | Apfel, Äpfel, pomme, manzana, mela, mele, maçã, appel, äpple, jabłko, jabłka
strawberries | Erdbeere, Erdbeeren, fraise, fresa, fragola, fragole, morango, aardbei, aardbeien, jordgubbar, truskawki
tomato | Tomate, Tomaten, pomodoro, pomodori, tomaat, tomat, pomidor, pomidory
banana | Banane, Bananen, plátano, banaan, banan
peach | Pfirsich, pêche, melocotón, pesca, pêssego, perzik
cherries | Kirsche, Kirschen, cerise, cereza, ciliegie
pineapple | Ananas, piña
carrot | Karotte, Karotten, Möhren, carotte, zanahoria, carota
garlic | Knoblauch, ail, ajo, aglio, alho, knoflook, vitlök, czosnek
onion | Zwiebel, Zwiebeln, oignon, cebolla, cipolla, cebola, ui, uien, lök, cebula
sweetcorn | Mais, maíz, milho, kukurydza
mushrooms | fungi, Pilze, champignon, setas, funghi, cogumelos, grzyby
chickpeas | gram flour, besan, Kichererbsen, pois chiches, ceci
lentils | Linsen, lentilles, lentejas, lenticchie
cocoa | cocoa, Kakao, Schokolade, chocolat, cioccolato
bean green-beans | beans, Bohnen, haricots, frijoles, fagioli
bell-pepper chilli-pepper spices | peppers, capsaicin, paprika
chilli-pepper | chilli
pumpkin courgette | squash
legume | legumes, pulses, Hülsenfrüchte, légumineuses, legumbres, legumi
fruit | fruit, Obst
citrus | citrus, citrus fruit, Zitrusfrüchte, agrumes, cítricos, agrumi
berry | berries, Beeren
stone-fruit | stone fruit, Steinobst
apple pear | Kernobst
vegetable | vegetables
nightshade | nightshades, solanaceae
allium | alliums
brassica | brassicas, cruciferous
seeds | seeds
sunflower-seeds | sunflower
hemp-seeds | hemp, poppy
meat | meat, Fleisch, viande, carne
red-meat gelatine | red meat, alpha-gal, mammalian meat
pork | Schwein, Schweinefleisch, porc, cerdo, maiale
poultry | poultry
venison | Wild
gelatine | gelatine, gelatin
yeast | yeast, Hefe, levure, levadura, lievito
msg | MSG, glutamate, monosodium glutamate, Glutamat
nitrites | nitrites, nitrates, cured meat, processed meat
spice | spices, spicy, black pepper, curry powder, garam masala
wine beer vodka | alcohol
herbs | herbs
coffee tea cola | caffeine, Koffein
fruit honey agave sugar | fructose, Fruktose
sweetener stone-fruit apple pear | sorbitol, polyols
cheese cured fish crustaceans molluscs sauerkraut kimchi soy-sauce gluten-free-soy-sauce miso tempeh vinegar tomato spinach aubergine avocado | histamine, Histamin, tyramine, amines
allium wheat rye legume milk apple pear stone-fruit mango watermelon honey mushrooms cauliflower cashews pistachios | FODMAP, fructans
banana avocado kiwi chestnuts | latex
`;

/** Allergies that rule out no food, and ways to say that there is none. */
export const NOT_FOODS = `
none, no, nil, na, n/a, nothing, nope, nka, nkda, keine, aucune, ninguna, nessuna, penicillin, sulfa, sulpha, sulfonamides,
NSAIDs, opiates, opioids, anaesthetic, anesthetic, contrast, contrast dye, pollen, hay fever, grass, tree pollen, birch,
ragweed, seasonal, dust, house dust, mites, mould, mold, cats, dogs, horses, pets, animals, dander, fur, hair, feathers,
wool, bees, wasps, insects, stings, venom, nickel, plasters, adhesive, perfume, fragrance, smoke, sun, asthma, eczema,
Heuschnupfen, Hausstaub, Katzen, Gräser`;

/** Words around an allergy that do not say what it is to. */
export const ALLERGY_FILLERS = `
allergy, allergic, allergen, intolerance, intolerant, sensitivity, sensitive, reaction, anaphylaxis, anaphylactic,
disease, syndrome, severe, severely, very, slight, slightly, moderate, possible, possibly, suspected, maybe, known, I, am,
Im, have, has, is, are, to, all, any, also, other, especially, including, eg, etc, such as, like, cant, cannot, dont, eat,
avoid, foods, products, protein, containing, traces, cow, hen, kinds, most, certain, rash, hives, EpiPen, Allergie,
Allergien, allergisch, gegen, auf, und, Unverträglichkeit, Intoleranz, allergique, au, aux, et, de, la, le, les, al, alla,
alle, los, las, y, alergia, allergia, allergi, intolerancia, intolleranza, intolerantie, uczulenie`;

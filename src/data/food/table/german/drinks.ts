// The columns are explained in names.ts.
export default `
water | Wasser, Eiswürfel, Wasser mit Eis, Leitungswasser, stilles Wasser, Hahnenwasser
sparkling-water | Mineralwasser, Sprudel, Sprudelwasser, Selters, Soda, Sodawasser, Mineral, Wasser mit Kohlensäure, Wasser medium
flavoured-water | Wasser mit Geschmack
lemon-water | Zitronenwasser, Soda Zitron, heiße Zitrone
coffee | Kaffee, Filterkaffee, Verlängerter, Café crème, Kafi, Schümli, Bohnenkaffee, Kapselkaffee
espresso | Espresso, Ristretto, ~Mokka, kleiner Schwarzer
decaf-coffee | koffeinfreier Kaffee, entkoffeinierter Kaffee, Kaffee koffeinfrei, Kaffee entkoffeiniert, Kaffee ohne Koffein
white-coffee | heller Kaffee, Kaffee verkehrt
macchiato | Espresso macchiato, kleiner Brauner, großer Brauner
latte | Milchkaffee, Latte macchiato, Café au lait
cappuccino | Cappuccino, Melange, Wiener Melange, Capuccino
decaf-latte | koffeinfreier Milchkaffee, koffeinfreier Cappuccino, entkoffeinierter Cappuccino
oat-latte | Hafermilchkaffee, Hafercappuccino, Haferlatte, Sojalatte
flavoured-latte | Milchkaffee mit Sirup, Karamell-Latte, Vanille-Latte
mocha | Schokokaffee, Mochaccino
frappuccino | Frappé
tea | Tee, Schwarztee, schwarzer Tee, Ostfriesentee
green-tea | Grüntee, grüner Tee, Jasmintee, Matetee, weißer Tee
decaf-tea | koffeinfreier Tee
herbal-tea | Kräutertee, Früchtetee, Pfefferminztee, Kamillentee, Fencheltee, Ingwertee, Rooibostee, Hagebuttentee, Minztee, Salbeitee, Brennnesseltee, Melissentee, Rotbuschtee, Lindenblütentee, Ingwerwasser, Apfeltee, Yogitee, Ingwer-Zitronen-Tee, Zitronentee, Beerentee, Himbeertee, Orangentee, Holundertee, Holunderblütentee, Anistee, Kümmeltee, Eisenkrauttee, Verveinetee, Zitronengrastee, Kurkumatee, Zimttee, Thymiantee, Rooibos Vanille
chai | Chai Latte, Chai
hot-chocolate | Kakao, heiße Schokolade, Trinkschokolade, Kaba
horlicks | Ovomaltine, Ovo, Ovi
golden-milk | Kurkumamilch, goldene Milch
chicory-coffee | Getreidekaffee, Malzkaffee, Caro-Kaffee, Muckefuck
broth | Brühe, Fleischbrühe, Hühnerbrühe, Rinderbrühe, Bouillon, Rindsuppe, klare Suppe
vegetable-broth | Gemüsebrühe, Gemüsebouillon
cola | Cola, Cola mit Eis, Coca-Cola, Fritz-Kola
diet-cola | Cola light, Cola Zero, Coca-Cola Zero, Cola ohne Zucker
soft-drink | Limonade, Limo, Brause, Almdudler, Bionade, Kracherl, Fassbrause, Orangenlimonade, Bitter Lemon, Softdrink
diet-soft-drink | Light-Limonade, Fanta Zero, Sprite Zero
mountain-dew | Koffeinlimonade, Club-Mate, Mate
lemonade | Zitronenlimonade, Citro
ginger-ale | Ginger Ale, Ingwerlimonade
tonic-water | Tonic Water
cordial | Sirupwasser, Dicksaft, Himbeersirup, Holundersirup, Holunderblütensirup, Skiwasser, Verdünnungssaft, Soda Himbeer, Himbeersoda
sugar-free-squash | zuckerfreier Sirup
sweet-tea | Eistee
unsweetened-iced-tea | ungesüßter Eistee
bubble-tea | Bubble Tea
kombucha | Kombucha
energy-drink | Energydrink, Energy
sugar-free-energy-drink | zuckerfreier Energydrink
sports-drink | Sportgetränk, Isodrink, isotonisches Getränk
gatorade-zero | zuckerfreies Sportgetränk
vitamin-water | Vitaminwasser
slushie | Slush-Eis
coconut-water | Kokoswasser
alcohol-free-beer | alkoholfreies Bier, alkoholfreies Weizen, alkoholfreies Weißbier, Bier alkoholfrei, Weizen alkoholfrei, alkoholfreies Radler, alkoholfreies Hefeweizen, alkoholfreies Pils, alkoholfreies Weizenbier, alkoholfreies Helles, Hefeweizen alkoholfrei, Weißbier alkoholfrei, Radler alkoholfrei, Pils alkoholfrei, Bier ohne Alkohol
alcohol-free-wine | alkoholfreier Wein, alkoholfreier Sekt
cola-mix | Cola-Mix, Spezi, Mezzo Mix, Schwip Schwap
whey-drink | Rivella, Lattella
malt-drink | Malzbier, Vitamalz, Karamalz
orange-juice | Orangensaft, O-Saft, Orangenjus
apple-juice | Apfelsaft, Süßmost, A-Saft
juice | Saft, Fruchtsaft, Multivitaminsaft, Nektar, Multisaft, Capri-Sonne, Johannisbeersaft, Kirschsaft, Birnensaft, Maracujasaft, Bananensaft, Rhabarbersaft, Aprikosensaft, Pfirsichsaft, Holundersaft, Beerensaft, Kinderpunsch
cranberry-juice | Cranberrysaft
grape-juice | Traubensaft
grapefruit-juice | Grapefruitsaft
pineapple-juice | Ananassaft
pomegranate-juice | Granatapfelsaft
prune-juice | Pflaumensaft
mango-juice | Mangosaft
tomato-juice | Tomatensaft, Gemüsesaft
carrot-juice | Karottensaft
beetroot-juice | Rote-Bete-Saft
green-juice | Selleriesaft, grüner Saft
smoothie | Smoothie
green-smoothie | Gemüsesmoothie, grüner Smoothie
acai-bowl | Smoothie-Bowl
milkshake | Milchshake, Bananenmilch, Erdbeermilch, Müllermilch, Eisschokolade
chocolate-milk | Schokomilch, kalter Kakao, Kakaomilch
lassi | Lassi
horchata | Horchata
eggnog | Eierpunsch
apple-spritzer | Apfelschorle, Apfelsaftschorle, Apfelsaft gespritzt, Apfelspritzer
juice-spritzer | Saftschorle, ~Schorle, Fruchtschorle, Rhabarberschorle, Johannisbeerschorle, Traubenschorle, Maracujaschorle, Holunderschorle, Kirschschorle, Orangenschorle, Birnenschorle, Holundersaft gespritzt
ice-cream-coffee | Eiskaffee
protein-shake | Eiweißshake, Proteinshake, Eiweißdrink
protein-powder | Eiweißpulver, Proteinpulver
vegan-protein-powder | Erbsenprotein, veganes Proteinpulver
meal-replacement | Trinkmahlzeit, Yfood, Almased
beer | Bier, Pils, Helles, Kölsch, Altbier, Pilsner, Märzen, Kellerbier, Schwarzbier, Bockbier, Seidl, Krügerl, Seiterl
light-beer | Leichtbier
shandy | Radler, Alster, Alsterwasser, Panaché
cider | Apfelwein, Cidre, Äppler, ~Most
hard-seltzer | Hard Seltzer
alcopop | Alkopop
wine | Wein, Federweißer, Sturm, Sauser
red-wine | Rotwein, Spätburgunder, Zweigelt, Dornfelder
white-wine | Weißwein, Riesling, Grauburgunder, Grüner Veltliner, Weißburgunder
rose-wine | Roséwein, Rosé
sparkling-wine | Sekt, Champagner, Schaumwein, Cüpli
port | Portwein, Wermut
mulled-wine | Glühwein, Punsch
sangria | Sangria
sake | Sake, Reiswein
whisky | Whisky
vodka | Wodka
gin | Gin
rum | Rum
brandy | Weinbrand, Kognak
tequila | Tequila
liqueur | Likör, Jägermeister, Kräuterlikör, Ramazzotti
baileys | Sahnelikör
gin-and-tonic | Gin Tonic
rum-and-coke | Cuba Libre, Rum-Cola
cocktail | Cocktail, Longdrink
margarita | Margarita
martini | Martini
bloody-mary | Bloody Mary
wheat-beer | Weizenbier, Weißbier, Hefeweizen, ~Weizen, Hefe dunkel, Hefe hell
wine-spritzer | Weinschorle, Weißweinschorle, Gespritzter, weißer Spritzer, Gspritzter, Sommerspritzer
spritz | Aperol Spritz, Hugo, Lillet, Aperol
fruit-brandy | Schnaps, Obstler, Doppelkorn, Grappa, Kirschwasser, Ouzo
`;

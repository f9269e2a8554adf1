// The columns are explained in names.ts.
export default `
pumpernickel | Pumpernickel, Roggenvollkornbrot, Roggenschrotbrot
multigrain-bread | Mehrkornbrot, Körnerbrot, Sonnenblumenbrot, Sonnenblumenkernbrot, Kürbiskernbrot, Leinsamenbrot, Saatenbrot, Kernenbrot, Haferbrot, Mehrkorntoast
rye-bread | Roggenbrot, Schwarzbrot
bread | Brot, Stulle, Schnitte, Bemme
white-bread | Weißbrot, helles Brot, Weizenbrot
toast | Toast, Toastbrot, Weizentoast
wholemeal-bread | Vollkornbrot, Grahambrot, Weizenvollkornbrot, VK-Brot
wholemeal-toast | Vollkorntoast, Vollkorntoastbrot
sourdough | Sauerteigbrot
sprouted-bread | Keimbrot, Essener Brot
gluten-free-bread | glutenfreies Brot, glutenfreies Brötchen, glutenfreier Toast, Brot glutenfrei
baguette | Baguette, Stangenbrot, Pariserbrot
ciabatta | Ciabatta
focaccia | Focaccia
soda-bread | Sodabrot
garlic-bread | Knoblauchbrot, Knoblauchbaguette, Kräuterbaguette, Pizzabrot
raisin-bread | Rosinenbrot, Rosinenbrötchen, Rosinenstuten, Früchtebrot
brioche | Hefezopf, Zopf, Butterzopf, Brioche, Milchbrötchen, Striezel, Stuten, Züpfe
bread-roll | Brötchen, Semmel, Schrippe, Weckerl, Weggli, Brötli, Wecken, Weckle, Bürli, Mutschli, Kaisersemmel, Weizenbrötchen, Rundstück, Baguettebrötchen, Salzstangerl, Aufbackbrötchen, helles Brötchen
wholemeal-roll | Vollkornbrötchen, Dinkelbrötchen, Grahamweckerl, Dinkelvollkornbrötchen
burger-bun | Burgerbrötchen
bagel | Bagel
wholemeal-bagel | Vollkornbagel
cinnamon-raisin-bagel | Zimt-Rosinen-Bagel
bagel-thin | flacher Bagel
english-muffin | Toastbrötchen
crumpet | Crumpet
pitta | Pitabrot, Pita
wholemeal-pitta | Vollkornpita
flatbread | Fladenbrot, Pide, Yufka
naan | Naan, Naanbrot
chapati | Chapati
paratha | Paratha
puri | Puri
tortilla | Weizentortilla, Tortilla
wholemeal-tortilla | Vollkornwrap, Vollkorntortilla
corn-tortilla | Maistortilla
cornbread | Maisbrot
buttermilk-biscuit | Buttermilchbrötchen
biscuits-and-gravy | Biscuits mit Wurstsoße
soft-pretzel | Brezel, Laugenbrezel, Breze, Laugenstange, Laugenbrötchen, Laugengebäck, Laugenecke, Silserli, Silserbrötli
breadsticks | Grissini
bruschetta | Bruschetta
croutons | Croûtons, Backerbsen
stuffing | Brotfüllung
yorkshire-pudding | Yorkshire-Pudding
injera | Injera
arepa | Arepa
dosa | Dosa
idli | Idli
mixed-bread | Mischbrot, Graubrot, Bauernbrot, Landbrot, Roggenmischbrot, Weizenmischbrot, Ruchbrot, Hausbrot, Krustenbrot, Feinbrot, Halbweißbrot, Kartoffelbrot
spelt-bread | Dinkelbrot, Dinkelvollkornbrot
protein-bread | Eiweißbrot, Proteinbrot, Low-Carb-Brot, Eiweißbrötchen
rye-roll | Roggenbrötchen, Vinschgerl, Röggelchen
seeded-roll | Körnerbrötchen, Mehrkornbrötchen, Kornspitz, Kürbiskernbrötchen, Sonnenblumenbrötchen, Weltmeisterbrötchen, Kornweckerl
cheese-topped-roll | Käsebrötchen, Käsestange, Käselaugenstange, Käsebrezel
buttered-pretzel | Butterbrezel
bread-dumpling | Semmelknödel, Serviettenknödel, Brezenknödel, Kaspressknödel, Böhmische Knödel, Tiroler Knödel, Spinatknödel, Speckknödel, Käseknödel
breading | Panade, paniert, Paniermehl, Semmelbrösel, Brösel
crispbread | Knäckebrot, Knäcke, Wasa, Vollkornknäckebrot, Roggenknäckebrot
oatcakes | Hafercracker
crackers | Cracker, Kräcker
wholegrain-crackers | Vollkorncracker, Dar-Vida
saltines | Salzcracker
ritz-crackers | Buttercracker, Tuc
cheese-crackers | Käsecracker, Käsegebäck
peanut-butter-crackers | Erdnusscracker
rice-cakes | Reiswaffeln, Maiswaffeln
rice-crackers | Reiscracker
matzo | Matze
melba-toast | Zwieback
poppadom | Papadam
porridge | Haferbrei, Porridge, Haferschleim, Haferflockenbrei
muesli | Müsli, Früchtemüsli, Nussmüsli, Vollkornmüsli, Hafermüsli, Basismüsli
bran-cereal | Kleiemüsli
oats | Haferflocken, Hafer, Haferkleie, Schmelzflocken, Haferflöckli
instant-oatmeal | Fertigporridge
overnight-oats | Birchermüsli, Overnight Oats, Bircher
chia-pudding | Chiapudding
granola | Knuspermüsli, Granola, Schokomüsli, Schokoknuspermüsli
cereal | Frühstücksflocken, Cerealien, Dinkelpops
cornflakes | Cornflakes
frosted-flakes | Frosties
crunchy-nut | Honig-Nuss-Flakes
bran-flakes | Kleieflakes, Vollkornflakes, Dinkelflakes
raisin-bran | Kleieflakes mit Rosinen
weetabix | Weetabix
shredded-wheat | Weizenkissen
frosted-mini-wheats | Toppas
shreddies | Shreddies
cheerios | Cheerios
honey-nut-cheerios | Honig-Nuss-Cheerios
rice-krispies | Puffreis
coco-pops | Schokoflakes, Choco Krispies, Schokopops
special-k | Special K
froot-loops | Froot Loops, Smacks
cinnamon-toast-crunch | Cini Minis, Zimtflakes
honey-bunches-of-oats | Honigflakes
corn-chex | Maiskissen
grits | Maisgrütze
semolina | Grießbrei, Grieß, Grießkoch, Grießpudding
congee | Reissuppe
flour | Mehl, Weizenmehl, Dinkelmehl, Vollkornmehl
almond-flour | Mandelmehl, gemahlene Mandeln
wheat-germ | Weizenkeime, Weizenkleie, Kleie
pancakes | Pfannkuchen, Eierkuchen, Palatschinken, Eierpfannkuchen, Plinsen
crepe | Crêpe
waffle | Waffel
french-toast | Arme Ritter, Pofesen, Fotzelschnitte
kaiserschmarrn | Kaiserschmarrn, Kaiserschmarren, Schmarrn
pearl-barley | Graupen, Gerste, Rollgerste, Perlgraupen
quinoa | Quinoa
bulgur | Bulgur
brown-rice | Naturreis, Vollkornreis, brauner Reis, Vollreis
white-rice | Reis, weißer Reis, Jasminreis, Langkornreis, Duftreis, Trockenreis
basmati-rice | Basmatireis
wild-rice | Wildreis
sticky-rice | Klebreis, Sushireis
pilau-rice | Pilaw, Curryreis
fried-rice | Bratreis, gebratener Reis, Eierreis, Reispfanne
chicken-fried-rice | Bratreis mit Hähnchen, gebratener Reis mit Hähnchen
special-fried-rice | Nasi Goreng
coconut-rice | Kokosreis
mexican-rice | Tomatenreis, Djuvecreis
rice-and-beans | Reis mit Bohnen
risotto | Risotto, Pilzrisotto
couscous | Couscous
spelt | Dinkel, Grünkern, Ebly, Dinkelflocken, Emmer
buckwheat | Buchweizen
millet | Hirse, Amaranth, Hirsebrei
polenta | Polenta, Maisgrieß, Sterz
upma | Upma
khichdi | Khichdi
wholewheat-pasta | Vollkornnudeln, Vollkornspaghetti, Vollkornpenne, Dinkelvollkornnudeln, VK-Nudeln
lentil-pasta | Linsennudeln, Kichererbsennudeln, Erbsennudeln
pasta | Nudeln, Spaghetti, Teigwaren, Penne, Makkaroni, Hörnli, Bandnudeln, Spirelli, Dinkelnudeln, Fleckerl, Spagetti, Spaghetti Aglio e Olio
gluten-free-pasta | glutenfreie Nudeln, Maisnudeln
noodles | Eiernudeln, Mie-Nudeln, Suppennudeln
udon | Udonnudeln
soba | Sobanudeln, Buchweizennudeln
rice-noodles | Reisnudeln
glass-noodles | Glasnudeln
instant-noodles | Instantnudeln, 5-Minuten-Terrine
spaetzle | Spätzle, Knöpfle, Spätzli, Knöpfli, Nockerl, Eierspätzle, Eiernockerl
gnocchi | Gnocchi
pasta-with-tomato-sauce | Nudeln mit Tomatensoße, Spaghetti mit Tomatensoße, Spaghetti Napoli, Penne Arrabbiata, Spaghetti Pomodoro
spaghetti-bolognese | Spaghetti Bolognese, Nudeln Bolognese, Nudeln mit Bolognese, Spaghetti Bolo, Nudeln mit Hackfleischsoße, Pasta asciutta, Ghackets mit Hörnli
spaghetti-and-meatballs | Spaghetti mit Hackbällchen
carbonara | Spaghetti Carbonara, Carbonara, Nudeln Carbonara
pasta-alfredo | Nudeln mit Sahnesoße
chicken-alfredo | Hähnchennudeln
pesto-pasta | Nudeln mit Pesto, Spaghetti mit Pesto, Pestonudeln, Spaghetti Pesto
seafood-pasta | Nudeln mit Meeresfrüchten
vegetable-pasta | Nudeln mit Gemüse, ~Gemüsenudeln, ~Nudelpfanne
pasta-bake | Nudelauflauf, Nudelgratin
tuna-pasta | Thunfischnudeln
macaroni-cheese | Käsenudeln, Käsemakkaroni
lasagne | Lasagne
vegetable-lasagne | Gemüselasagne, Spinatlasagne, vegetarische Lasagne
ravioli | Ravioli, Schlutzkrapfen, Kärntner Kasnudeln, Kärntner Nudeln
tortellini | Tortellini
cannelloni | Cannelloni
pasta-salad | Nudelsalat, Hörnlisalat
chow-mein | Bratnudeln, gebratene Nudeln, Asianudeln, Bami Goreng, Chinanudeln
chicken-chow-mein | Bratnudeln mit Hähnchen, gebratene Nudeln mit Hähnchen
pad-thai | Pad Thai
cheese-spaetzle | Käsespätzle, Kässpätzle, Kässpatzen, Kasnocken, Käsknöpfle, Kasspatzn
maultaschen | Maultaschen
alpine-macaroni | Älplermagronen, Älplermakkaronen
`;

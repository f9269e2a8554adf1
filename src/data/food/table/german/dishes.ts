// The columns are explained in names.ts.
export default `
lentil-soup | Linsensuppe, Linseneintopf, rote Linsensuppe
vegetable-soup | Gemüsesuppe, Kohlsuppe, Krautsuppe
soup | Suppe, Tagessuppe, Süppchen, Tütensuppe
tomato-soup | Tomatensuppe
cream-of-tomato-soup | Tomatencremesuppe
chicken-soup | Hühnersuppe, Hühnereintopf
chicken-noodle-soup | Hühnernudelsuppe, Hühnersuppe mit Nudeln
cream-of-chicken-soup | Geflügelcremesuppe
noodle-soup | Nudelsuppe, Buchstabensuppe, Nudeleintopf
mushroom-soup | Pilzsuppe, Champignoncremesuppe, Schwammerlsuppe
minestrone | Minestrone
pea-soup | Erbsensuppe, Erbseneintopf
pea-and-ham-soup | Erbsensuppe mit Speck
bean-soup | Bohnensuppe
potato-soup | Kartoffelsuppe, Kartoffeleintopf, Kartoffel-Lauch-Suppe, Kartoffelcremesuppe
pumpkin-soup | Kürbissuppe, Kürbiscremesuppe
carrot-soup | Karottensuppe, Karotten-Ingwer-Suppe, Möhreneintopf
broccoli-soup | Brokkolicremesuppe, Brokkolisuppe
french-onion-soup | Zwiebelsuppe
beef-soup | Rindfleischsuppe, Ochsenschwanzsuppe
clam-chowder | Muschelsuppe
corn-chowder | Maissuppe
fish-soup | Fischsuppe
lobster-bisque | Hummersuppe, Krabbensuppe
miso-soup | Misosuppe
ramen | Ramen
pho | Pho
laksa | Laksa
tom-yum | Tom Yum, Thaisuppe
wonton-soup | Wan-Tan-Suppe
hot-and-sour-soup | Pekingsuppe, Sauer-scharf-Suppe
egg-drop-soup | Eierflockensuppe
gazpacho | Gazpacho
borscht | Borschtsch, Rote-Bete-Suppe
tortilla-soup | Tortillasuppe
matzo-ball-soup | Matzeknödelsuppe
mulligatawny | Currysuppe
cream-soup | Cremesuppe, Rahmsuppe
asparagus-soup | Spargelcremesuppe, Spargelsuppe
goulash-soup | Gulaschsuppe, ~Soljanka
pancake-soup | Flädlesuppe, Frittatensuppe, Pfannkuchensuppe, Flädlisuppe, Rindsuppe mit Frittaten, Frittaten
dumpling-soup | Klößchensuppe, Grießnockerlsuppe, Leberknödelsuppe, Grießklößchensuppe, Hochzeitssuppe
barley-soup | Graupensuppe, Gerstensuppe, Bündner Gerstensuppe
cheese-and-leek-soup | Käse-Lauch-Suppe
sandwich | Sandwich, belegtes Brot, Pausenbrot, Panini, Tramezzini, Jausenbrot, Eingeklemmtes
wrap | Wrap
cheese-sandwich | Käsebrot, Käsesandwich, Käsestulle
cheese-toastie | Käsetoast, Käseschnitte
ham-sandwich | Schinkenbrot, Schinkenbrötchen, Schinkensandwich, ~Strammer Max
ham-and-cheese-sandwich | Schinken-Käse-Toast, Schinken-Käse-Brot, Schinken-Käse-Sandwich
turkey-sandwich | Putensandwich
chicken-sandwich | Hähnchensandwich
chicken-salad-sandwich | Geflügelsalatsandwich
tuna-sandwich | Thunfischsandwich
tuna-melt | Thunfischtoast
egg-sandwich | Eierbrot, Eibrötchen, Eiersandwich, Eibrot
prawn-sandwich | Krabbenbrötchen
blt | BLT-Sandwich
bacon-sandwich | Speckbrot
sausage-sandwich | Bratwurstbrötchen, Bratwurst im Brötchen, Bosna
leberkaese-roll | Leberkäsebrötchen, Leberkäsbrötchen, Fleischkäsebrötchen
club-sandwich | Clubsandwich
roast-beef-sandwich | Roastbeefsandwich
cheesesteak | Steaksandwich
reuben | Reuben-Sandwich
meatball-sub | Hackbällchensandwich
pulled-pork-sandwich | Pulled-Pork-Burger
italian-sub | Salamisandwich, Salamibaguette
banh-mi | Banh Mi
fish-sandwich | Backfischbrötchen, Fischburger
vegetable-sandwich | Gemüsesandwich
peanut-butter-sandwich | Erdnussbutterbrot
peanut-butter-and-jelly-sandwich | Erdnussbutter-Marmeladen-Brot
jam-sandwich | Marmeladenbrot, Konfibrot
breakfast-sandwich | Frühstücksburger
beans-on-toast | Bohnen auf Toast
avocado-toast | Avocadobrot, Avocadotoast
chicken-wrap | Hähnchenwrap
veggie-wrap | Gemüsewrap, vegetarischer Wrap
lettuce-wrap | Salatwrap
ploughmans-lunch | Käsebrotzeit, ~Brotzeit, ~Brettljause
coronation-chicken | Curry-Geflügelsalat
falafel-wrap | Falafelwrap, Falafeldürüm, Falafeltasche, Falafeldöner
doner-kebab | Döner, Döner Kebab, Kebab, Dürüm, Kebap, Dürüm Döner, Gyros Pita
hamburger | Hamburger, Burger
cheeseburger | Cheeseburger
big-mac | Doppelburger
chicken-burger | Hähnchenburger, Chickenburger
turkey-burger | Putenburger
veggie-burger | Veggieburger, Gemüseburger, vegetarischer Burger, veganer Burger, Tofuburger
hot-dog | Hotdog
corn-dog | Corn Dog
filled-roll | belegtes Brötchen, belegtes Baguette
toast-hawaii | Toast Hawaii, Hawaiitoast
herring-roll | Fischbrötchen, Matjesbrötchen
pizza | Pizza, Pinsa
cheese-pizza | Pizza Margherita, Käsepizza, Pizza Quattro Formaggi
pepperoni-pizza | Salamipizza, Pizza Salami, Pizza Diavolo
meat-pizza | Schinkenpizza, Pizza Schinken, Pizza Prosciutto, Pizza Hawaii, Pizza Speciale
vegetable-pizza | Gemüsepizza, Pizza Funghi, Pizza Vegetaria, vegetarische Pizza
vegan-pizza | vegane Pizza
gluten-free-pizza | glutenfreie Pizza
calzone | Calzone, Pizzatasche
flammkuchen | Flammkuchen
lahmacun | Lahmacun, türkische Pizza
pie | Pie, Tarte
meat-pie | Fleischpastete
chicken-pie | Hähnchenpastete, Königinpastete, Pastetli
vegetable-pie | Gemüsestrudel, Gemüsepastete, Krautstrudel
pork-pie | Schweinefleischpastete
sausage-roll | Würstchen im Schlafrock, Wurstweggen, Schinkengipfeli
vegan-sausage-roll | vegane Blätterteigrolle
cornish-pasty | Fleischtasche
shepherds-pie | Hackauflauf mit Püree, Kartoffel-Hack-Auflauf
fish-pie | Fischauflauf
beef-wellington | Filet Wellington
toad-in-the-hole | Würstchen im Teig
empanada | Empanada
spanakopita | Börek, Spinatstrudel, Spinattasche
pierogi | Piroggen, Pelmeni
onion-tart | Zwiebelkuchen, Zwiebelwähe
stew | Eintopf, Ragout, Schmortopf
beef-stew | Rindfleischeintopf, Pichelsteiner, Kartoffelgulasch, Gaisburger Marsch
lamb-stew | Lammeintopf
chicken-stew | Schmorhähnchen, Paprikahendl
vegetable-stew | Gemüseeintopf, Steckrübeneintopf
bean-stew | Bohneneintopf, Kichererbseneintopf
sausage-casserole | Bohneneintopf mit Wurst
tagine | Tajine
chilli-con-carne | Chili con Carne, ~Chili
vegetarian-chilli | Chili sin Carne, vegetarisches Chili, Bohnenchili, veganes Chili
chicken-chilli | Hähnchenchili
roast-dinner | Sonntagsbraten
full-english | englisches Frühstück
fish-and-chips | Backfisch mit Pommes
bangers-and-mash | Bratwurst mit Püree
corned-beef-hash | Labskaus
stroganoff | Bœuf Stroganoff, Stroganoff
chicken-and-dumplings | Hähnchen mit Klößchen
chicken-and-rice | Hähnchen mit Reis, Hähnchen-Reis-Pfanne
chicken-in-cream-sauce | Hühnerfrikassee, Frikassee, Hähnchen in Sahnesoße
salisbury-steak | Hacksteak mit Soße
sauerbraten | Sauerbraten
moussaka | Moussaka
aubergine-parmigiana | Auberginenauflauf, Parmigiana
stuffed-peppers | gefüllte Paprika, gefüllte Paprikaschoten
cabbage-rolls | Kohlrouladen, Krautwickel, Krautrouladen, Wirsingrouladen, Sarma
stuffed-vine-leaves | gefüllte Weinblätter
kofta | Köfte, Ćevapčići, Bifteki
chicken-kebab | Hähnchenspieß, Schaschlik, Souvlaki, Fleischspieß
ful-medames | Ful Medames
paella | Paella
jambalaya | Jambalaya, ~Reisfleisch
gumbo | Gumbo
shrimp-and-grits | Garnelen mit Maisgrütze
kedgeree | Kedgeree
arancini | Arancini
buddha-bowl | Buddha-Bowl, Gemüsebowl
poke-bowl | Poke-Bowl
ready-meal | Fertiggericht
oven-bake | Auflauf, Gratin
vegetable-bake | Gemüseauflauf, Gemüsegratin
goulash | Gulasch, Rindergulasch, Schweinegulasch, Szegediner Gulasch, Saftgulasch, Voressen
beef-roulade | Rinderroulade, Roulade, Fleischvogel
caper-meatballs | Königsberger Klopse, Kochklopse
creamed-meat-strips | Geschnetzeltes, Zürcher Geschnetzeltes, Rahmgeschnetzeltes, Putengeschnetzeltes, Hähnchengeschnetzeltes, Züri Gschnätzlets, Geschnetzeltem, Kalbsgeschnetzeltes, Schweinegeschnetzeltes
mustard-eggs | Senfeier, Eier in Senfsoße
farmers-breakfast | Bauernfrühstück, Gröstl, Tiroler Gröstl
curry | Curry
chicken-curry | Hähnchencurry, Curryhuhn, ~Riz Casimir
chicken-tikka-masala | Chicken Tikka Masala
chicken-korma | Chicken Korma
tandoori-chicken | Tandoori-Hähnchen
lamb-curry | Lammcurry
beef-curry | Rindfleischcurry
fish-curry | Fischcurry
prawn-curry | Garnelencurry
vegetable-curry | Gemüsecurry
chickpea-curry | Kichererbsencurry
dal | Dal, Linsendal, Linsencurry
dal-makhani | Dal Makhani
sambar | Sambar
saag-paneer | Palak Paneer
paneer-curry | Paneercurry
aloo-gobi | Kartoffelcurry
tofu-curry | Tofucurry
thai-curry | Thaicurry, rotes Curry, grünes Curry
katsu-curry | Katsu-Curry
biryani | Biryani
lamb-biryani | Lamm-Biryani
vegetable-biryani | Gemüse-Biryani
samosa | Samosa
pakora | Pakora
vada | Vada
stir-fry | Pfannengericht, Pfanne, Wok, Wokpfanne, Asiapfanne, Chinapfanne
chicken-stir-fry | Hähnchenpfanne, Hähnchen-Gemüse-Pfanne
beef-stir-fry | Rindfleischpfanne
pork-stir-fry | Schweinefleischpfanne
prawn-stir-fry | Garnelenpfanne
tofu-stir-fry | Tofupfanne
mapo-tofu | Mapo Tofu
sweet-and-sour-chicken | Hähnchen süßsauer
sweet-and-sour-pork | Schweinefleisch süßsauer
orange-chicken | Orangenhähnchen
kung-pao-chicken | Kung-Pao-Hähnchen
teriyaki-chicken | Teriyaki-Hähnchen
crispy-duck | Pekingente, knusprige Ente, Ente kross
teriyaki-salmon | Teriyaki-Lachs
satay | Satéspieße
bulgogi | Bulgogi
bibimbap | Bibimbap
chicken-adobo | Hähnchen-Adobo
dumplings | Teigtaschen, Gyoza, Wan Tan
vegetable-dumplings | Gemüseteigtaschen
bao | Bao
spring-roll | Frühlingsrolle
egg-roll | Frühlingsrolle mit Fleisch
summer-roll | Sommerrolle
prawn-toast | Garnelentoast
crab-rangoon | frittierte Wan Tan
tempura | Tempura
sushi | Sushi
california-roll | California Roll
vegetable-sushi | Gemüsesushi, vegetarisches Sushi
onigiri | Onigiri
tteokbokki | Tteokbokki
taco | Taco
chicken-taco | Hähnchentaco
fish-taco | Fischtaco
bean-taco | Bohnentaco
burrito | Burrito
chicken-burrito | Hähnchenburrito
bean-burrito | Bohnenburrito
breakfast-burrito | Frühstücksburrito
burrito-bowl | Burrito-Bowl
quesadilla | Quesadilla
chicken-quesadilla | Hähnchenquesadilla
enchiladas | Enchiladas
fajitas | Fajitas
nachos | Nachos mit Käse, überbackene Nachos
tamales | Tamales
taquitos | Taquitos
chilaquiles | Chilaquiles
chiles-rellenos | gefüllte Chilischoten
pupusa | Pupusa
chicken-mole | Hähnchen mit Mole
`;

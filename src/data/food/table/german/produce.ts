// The columns are explained in names.ts.
export default `
apple | Apfel, Boskop, Elstar, Braeburn
berries | Beeren, Beerenmischung, Waldbeeren, Waldfrüchte, Beerenobst, rote Früchte
pear | Birne
orange | Orange, Apfelsine, Blutorange
strawberries | Erdbeeren
raspberries | Himbeeren
blueberries | Heidelbeeren, Blaubeeren, Schwarzbeeren
blackberries | Brombeeren
blackcurrants | Johannisbeeren, Ribisel, schwarze Johannisbeeren, Meertrübeli, Träuble
cranberries | Cranberrys, Moosbeeren
banana | Banane
clementine | Clementine, Klementine
tangerine | Mandarine, Mandarinli
grapefruit | Grapefruit, Pampelmuse, Pomelo
lemon | Zitrone
lime | Limette, Limone
kumquat | Kumquat, ~Physalis
apricot | Aprikose, Marille
peach | Pfirsich, Plattpfirsich, Weinbergpfirsich
nectarine | Nektarine
plum | Pflaume, Zwetschge, Zwetschke, Mirabelle, Reneklode, Ringlotte
cherries | Kirschen, Sauerkirschen, Süßkirschen, Weichseln, Chriesi, Schattenmorellen
grapes | Weintrauben, Trauben
kiwi | Kiwi
mango | Mango
papaya | Papaya
pineapple | Ananas
melon | Melone, Zuckermelone, Netzmelone, Galiamelone
honeydew-melon | Honigmelone
watermelon | Wassermelone
fig | Feige
guava | Guave
lychees | Litschis
passion-fruit | Maracuja, Passionsfrucht
persimmon | Kaki, Sharonfrucht, Khaki
pomegranate | Granatapfel, Granatapfelkerne
dragon-fruit | Drachenfrucht
star-fruit | Sternfrucht
rhubarb | Rhabarber
baked-apple | Bratapfel
applesauce | Apfelmus, Apfelkompott, Apfelbrei, Quetschie
unsweetened-applesauce | Apfelmark, ungesüßtes Apfelmus, Apfelmus ohne Zucker
mixed-fruit | Obst, Früchte, Obstsalat, Fruchtsalat, Obstteller
tinned-fruit | Dosenobst, Fruchtcocktail, Obst aus der Dose
tinned-peaches | Dosenpfirsiche, Pfirsiche aus der Dose
dried-fruit | Trockenobst, Trockenfrüchte, Dörrobst, Backobst, getrocknete Früchte
raisins | Rosinen, Sultaninen, Korinthen, Weinbeeren
dates | Datteln, getrocknete Datteln
prunes | Trockenpflaumen, Backpflaumen, Dörrpflaumen, getrocknete Pflaumen
dried-apricots | Trockenaprikosen, getrocknete Aprikosen, Dörraprikosen
dried-cranberries | getrocknete Cranberrys
dried-figs | Trockenfeigen, getrocknete Feigen
dried-mango | getrocknete Mango
dried-apple | Apfelringe, getrocknete Äpfel
apple-crisps | Apfelchips
banana-chips | Bananenchips
gooseberries | Stachelbeeren
compote | Kompott, Zwetschkenröster, Röster
mixed-vegetables | Gemüse, Mischgemüse, Kaisergemüse, Erbsen und Möhren, Leipziger Allerlei, Suppengemüse, Wurzelgemüse, Sommergemüse
roasted-vegetables | Ofengemüse, Grillgemüse, Antipasti, Röstgemüse
raw-vegetables | Rohkost, Gemüsesticks, Gemüserohkost
stir-fried-vegetables | Gemüsepfanne, Wokgemüse, Pfannengemüse, Asiagemüse
avocado | Avocado
artichoke | Artischocke
asparagus | Spargel, Stangenspargel, Grünspargel
aubergine | Aubergine, Melanzani
bamboo-shoots | Bambussprossen
bean-sprouts | Mungobohnensprossen, Sojasprossen, Sprossen
alfalfa-sprouts | Alfalfasprossen
beetroot | Rote Bete, Rote Beete, Rote Rüben, Randen, Rohnen
bell-pepper | Paprika, Paprikaschote, Spitzpaprika, Gemüsepaprika, Snackpaprika, ~Peperoni
broccoli | Brokkoli
brussels-sprouts | Rosenkohl, Kohlsprossen
cabbage | Weißkohl, Weißkraut, Spitzkohl, Kohl, ~Kraut, Kabis, Schmorkohl, Bayrisch Kraut
red-cabbage | Rotkohl, Rotkraut, Blaukraut, Rotkabis, Apfelrotkohl
pak-choi | Pak Choi, Chinakohl
carrot | Karotte, Möhre, Mohrrübe, Rüebli, gelbe Rüben, Möhrchen, Karottengemüse
baby-carrots | Babykarotten, Snackmöhren
cauliflower | Blumenkohl, Karfiol, Romanesco
cauliflower-rice | Blumenkohlreis
cauliflower-mash | Blumenkohlpüree
celery | Staudensellerie, Stangensellerie, Bleichsellerie
celeriac | Knollensellerie, Sellerie, Zeller
chard | Mangold, Krautstiel
chilli-pepper | Chilischote, Pfefferoni, Peperoncini
collard-greens | Blattkohl, Stielmus
courgette | Zucchini, Zucchetti, Zucchininudeln, Zucchinispaghetti, Zoodles, Zucchinigemüse
cucumber | Gurke, Salatgurke, Schlangengurke, Snackgurke, Schmorgurke
fennel | Fenchel, Fenchelgemüse
garlic | Knoblauch, Knoblauchzehe, Knobi
green-beans | Brechbohnen, grüne Bohnen, Fisolen, Prinzessbohnen, Buschbohnen, Stangenbohnen, ~Bohnen
kale | Grünkohl, Federkohl, Braunkohl
kohlrabi | Kohlrabi, Kohlrabigemüse
leek | Lauch, Porree, Lauchgemüse
lettuce | Kopfsalat, Eisbergsalat, Römersalat, Romanasalat, Häuptelsalat, Salatblatt, Salatherzen, Eissalat
salad-leaves | Blattsalat, Pflücksalat, Wildkräutersalat
mushrooms | Pilze, Champignons, Schwammerl, Pfifferlinge, Eierschwammerl, Steinpilze, Austernpilze, Kräuterseitlinge, Waldpilze, Pilzpfanne
okra | Okra
olives | Oliven
onion | Zwiebel, Schalotte, Gemüsezwiebel, Schmorzwiebeln
spring-onion | Frühlingszwiebel, Lauchzwiebel, Jungzwiebel
palm-hearts | Palmherzen
parsnips | Pastinaken, Petersilienwurzel
peas | Erbsen
mushy-peas | Erbspüree, Erbsenpüree
mangetout | Zuckerschoten, Zuckererbsen, Kaiserschoten, Kefen
pumpkin | Kürbis, Hokkaido, Hokkaidokürbis, Kürbisgemüse
butternut-squash | Butternutkürbis, Butternusskürbis
spaghetti-squash | Spaghettikürbis
radish | Radieschen, Rettich, Radi, Radiesli
rocket | Rucola, Rauke, Rucolasalat
seaweed | Algen, Seetang
spinach | Spinat, Blattspinat, Babyspinat
swede | Steckrübe, Kohlrübe
sweetcorn | Mais, Maiskolben, Zuckermais, Kukuruz
tomato | Tomate, Paradeiser, Fleischtomate, Rispentomate, Strauchtomate
cherry-tomatoes | Kirschtomaten, Cherrytomaten, Cocktailtomaten, Datteltomaten
tinned-tomatoes | Dosentomaten, passierte Tomaten, stückige Tomaten
sun-dried-tomatoes | getrocknete Tomaten
turnip | Mairübe, ~Rüben, Räben
water-chestnuts | Wasserkastanien
watercress | Kresse, Brunnenkresse
jicama | Yambohne
bitter-melon | Bittermelone
sauerkraut | Sauerkraut, Weinsauerkraut
kimchi | Kimchi
gherkins | Gewürzgurken, Essiggurken, saure Gurken, Cornichons, Essiggurkerl, Gürkchen, Salzgurken
creamed-spinach | Rahmspinat, Cremespinat
creamed-corn | Rahmmais
cauliflower-cheese | Blumenkohlauflauf, Blumenkohlgratin, Brokkoliauflauf, Brokkoligratin
green-bean-casserole | Bohnenauflauf
ratatouille | Ratatouille, Letscho
onion-rings | Zwiebelringe
stuffed-mushrooms | gefüllte Champignons, Knoblauchchampignons
fried-okra | frittierte Okra
lambs-lettuce | Feldsalat, Vogerlsalat, Nüsslisalat, Nüssler, Ackersalat, Rapunzelsalat
chicory | Chicorée, Radicchio, Endivie, Endiviensalat
savoy-cabbage | Wirsing, Wirz, Wirsingkohl
salsify | Schwarzwurzeln
crispy-onions | Röstzwiebeln
kale-with-sausage | Grünkohleintopf, Grünkohl mit Pinkel, Kohl und Pinkel
salad | Salat, gemischter Salat, grüner Salat, Beilagensalat, Salatteller, Rohkostsalat
greek-salad | Bauernsalat, griechischer Salat, Hirtensalat, Schopskasalat
caesar-salad | Caesarsalat, Cäsarsalat
chicken-caesar-salad | Caesarsalat mit Hähnchen
cobb-salad | Chefsalat
spinach-salad | Spinatsalat
kale-salad | Grünkohlsalat
tomato-salad | Tomatensalat, Tomaten-Gurken-Salat
cucumber-salad | Gurkensalat
caprese | Tomate-Mozzarella, Tomaten-Mozzarella-Salat, Caprese
coleslaw | Coleslaw, amerikanischer Krautsalat
carrot-salad | Karottensalat, Möhrensalat, Rüeblisalat
waldorf-salad | Waldorfsalat
broccoli-salad | Brokkolisalat
bean-salad | Bohnensalat, Käferbohnensalat, Fisolensalat
chickpea-salad | Kichererbsensalat
lentil-salad | Linsensalat
quinoa-salad | Quinoasalat
couscous-salad | Couscoussalat
tabbouleh | Bulgursalat, Taboulé
fattoush | Fattusch
chicken-salad | Geflügelsalat, ~Hähnchensalat
grilled-chicken-salad | Salat mit Hähnchen, Fitnesssalat, Fitnessteller
tuna-salad | Thunfischsalat, Thonsalat, Thunfischaufstrich, Thunfischcreme
salade-nicoise | Nizzasalat
egg-salad | Eiersalat, Eiaufstrich
prawn-cocktail | Krabbencocktail, Krabbensalat, Crevettencocktail
seafood-salad | Meeresfrüchtesalat
taco-salad | Tacosalat
sausage-salad | Wurstsalat, Schweizer Wurstsalat, Wurst-Käse-Salat, Essigwurst
meat-salad | Fleischsalat
herring-salad | Heringssalat, Matjessalat, Sahnehering, Heringsstipp
white-cabbage-salad | Krautsalat, Weißkrautsalat, Kabissalat, Weißkohlsalat
new-potatoes | Frühkartoffeln, neue Kartoffeln, Drillinge, heurige Erdäpfel
sweet-potato | Süßkartoffel, Batate
potato | Kartoffeln, Salzkartoffeln, Pellkartoffeln, Erdäpfel, Gschwellti, Petersilienkartoffeln, Petersilerdäpfel, Härdöpfel
baked-potato | Ofenkartoffel, Folienkartoffel, Backkartoffel, Kumpir
roast-potatoes | Rosmarinkartoffeln, Blechkartoffeln
mashed-potato | Kartoffelpüree, Kartoffelbrei, Kartoffelstock, Kartoffelstampf, Stampfkartoffeln, Püree, Stocki
fries | Pommes, Pommes frites, Fritten
cheesy-chips | Käsepommes
potato-wedges | Kartoffelspalten, Kartoffelecken
fried-potatoes | Bratkartoffeln, Röstkartoffeln, Kartoffelpfanne
hash-browns | Röstiecken, Röstitaler
tater-tots | Kartoffelbällchen
potato-gratin | Kartoffelgratin, Kartoffelauflauf
potato-salad | Kartoffelsalat, Erdäpfelsalat
potato-pancake | Kartoffelpuffer, Reibekuchen, Reiberdatschi, Puffer
potato-skins | Potato Skins
bubble-and-squeak | Kohlstampf
potato-dumpling | Kartoffelknödel, Kartoffelklöße, Klöße, Knödel, Thüringer Klöße
sweet-potato-fries | Süßkartoffelpommes
sweet-potato-mash | Süßkartoffelpüree, Süßkartoffelstampf
plantain | Kochbanane
cassava | Maniok
taro | Taro
fufu | Fufu
swiss-rosti | Rösti
potato-croquettes | Kroketten, Herzoginkartoffeln
potato-noodles | Schupfnudeln, Fingernudeln, Bubespitzle, Mohnnudeln
lentils | Linsen, Berglinsen, Belugalinsen, Tellerlinsen, Linsengemüse
red-lentils | rote Linsen, gelbe Linsen
split-peas | Schälerbsen
chickpeas | Kichererbsen
gram-flour | Kichererbsenmehl
beans | Bohnenkerne, Hülsenfrüchte
black-beans | schwarze Bohnen
kidney-beans | Kidneybohnen, rote Bohnen
pinto-beans | Wachtelbohnen, Borlottibohnen, Käferbohnen
white-beans | weiße Bohnen, Cannellinibohnen
butter-beans | Riesenbohnen, Limabohnen
broad-beans | Ackerbohnen, dicke Bohnen, Saubohnen
mung-beans | Mungobohnen
black-eyed-peas | Augenbohnen
edamame | Edamame, Sojabohnen
baked-beans | Baked Beans, Bohnen in Tomatensoße
refried-beans | Bohnenmus
pork-and-beans | Bohnen mit Würstchen
hummus | Hummus, Humus
falafel | Falafel
roasted-chickpeas | Knusperkichererbsen, geröstete Kichererbsen
lupini-beans | Lupinenkerne, Lupinen
mixed-nuts | Nüsse, Nussmischung, Nussmix
almonds | Mandeln, Mandelblättchen, Mandelsplitter
brazil-nuts | Paranüsse
cashews | Cashewkerne, Cashews, Cashewnüsse
chestnuts | Maronen, Maroni, Marroni, Esskastanien, ~Vermicelles
hazelnuts | Haselnüsse
macadamias | Macadamias, Macadamianüsse
peanuts | Erdnüsse, Erdnüssli, Aschanti
pecans | Pekannüsse
pine-nuts | Pinienkerne
pistachios | Pistazien
walnuts | Walnüsse, Baumnüsse
coconut | Kokos, Kokosnuss, Kokosraspel, Kokosflocken, Kokoschips
trail-mix | Studentenfutter
peanut-butter | Erdnussmus, Erdnussbutter, Erdnusscreme
almond-butter | Mandelmus
nut-butter | Nussmus, Cashewmus
mixed-seeds | Kernemix, Kerne, Körner, Saaten, Samen, Salatkerne
pumpkin-seeds | Kürbiskerne
sunflower-seeds | Sonnenblumenkerne
sesame | Sesam, Sesamsamen
flaxseed | Leinsamen, Leinsaat
chia-seeds | Chiasamen, Chia
hemp-seeds | Hanfsamen
tahini | Tahin, Sesammus, Sesampaste
poppy-seeds | Mohn
`;

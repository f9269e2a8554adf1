// The columns are explained in names.ts.
export default `
egg | Ei, Eier, Eiern, Frühstücksei, Hühnerei, gekochtes Ei
fried-egg | Spiegelei, Spiegeleier
scrambled-eggs | Rührei, Rühreier, Eierspeis
omelette | Omelett
cheese-omelette | Käseomelett
vegetable-omelette | Gemüseomelett, Frittata
spanish-omelette | Kartoffelomelett, spanische Tortilla
egg-whites | Eiklar, ~Eiweiß
egg-yolk | Eigelb, Dotter
devilled-eggs | gefüllte Eier, russische Eier
eggs-benedict | Eier Benedict
shakshuka | Shakshuka, Menemen
huevos-rancheros | Huevos Rancheros
scotch-egg | schottisches Ei
quiche | Quiche, Speckkuchen
vegetable-quiche | Gemüsequiche, Spinatquiche, Lauchquiche, Käsewähe, Chäschüechli, Gemüsekuchen, Lauchkuchen, Gemüsewähe, Spinatwähe, Lauchwähe
egg-foo-yung | chinesisches Omelett
milk | Milch, fettarme Milch, H-Milch, Kuhmilch, Frischmilch, Milchschaum
whole-milk | Vollmilch
skimmed-milk | Magermilch
lactose-free-milk | laktosefreie Milch
goats-milk | Ziegenmilch, Schafmilch
buttermilk | Buttermilch, Ayran, Dickmilch, Sauermilch, Molke
kefir | Kefir
soya-milk | Sojadrink, Sojamilch
almond-milk | Mandeldrink, Mandelmilch
oat-milk | Haferdrink, Hafermilch
rice-milk | Reisdrink, Reismilch
coconut-milk | Kokosdrink
plant-milk | Pflanzendrink, Pflanzenmilch, pflanzliche Milch, Erbsendrink
evaporated-milk | Kondensmilch, Dosenmilch
milk-powder | Milchpulver
cream | Sahne, Rahm, Obers, Kochsahne, süße Sahne, Halbrahm
double-cream | Crème double, Doppelrahm, Vollrahm
half-and-half | Kaffeesahne, Kaffeerahm
whipped-cream | Schlagsahne, Schlagobers, Schlagrahm, Sprühsahne
sour-cream | Schmand, saure Sahne, Sauerrahm, Crème fraîche
coffee-creamer | Kaffeeweißer
coconut-cream | Kokoscreme
tinned-coconut-milk | Kokosmilch
plant-cream | Pflanzensahne, Hafersahne, Sojasahne, Hafercuisine, Sojacuisine, vegane Sahne
greek-yoghurt | Joghurt griechischer Art, griechischer Joghurt, Skyr, Sahnejoghurt
plain-yoghurt | Naturjoghurt, Joghurt natur, Joghurt nature, Magerjoghurt
yoghurt | Joghurt
fruit-yoghurt | Fruchtjoghurt, Erdbeerjoghurt, Kirschjoghurt, Himbeerjoghurt, Heidelbeerjoghurt, Pfirsichjoghurt, Mangojoghurt, Aprikosenjoghurt, Zitronenjoghurt, Bananenjoghurt, Maracujajoghurt, Waldfruchtjoghurt, Stracciatellajoghurt
vanilla-yoghurt | Vanillejoghurt
fruit-greek-yoghurt | Fruchtskyr, Skyr Vanille, Vanilleskyr
yoghurt-drink | Trinkjoghurt, Joghurtdrink
yoghurt-parfait | Knusperjoghurt
soya-yoghurt | Sojajoghurt, Sojaquark
plain-soya-yoghurt | Sojajoghurt natur, ungesüßter Sojajoghurt
coconut-yoghurt | Kokosjoghurt
vegan-yoghurt | Pflanzenjoghurt, veganer Joghurt, Haferjoghurt, Mandeljoghurt
quark | Quark, Magerquark, Topfen, Speisequark, Sahnequark
raita | Raita
herb-quark | Kräuterquark, Schnittlauchquark, Frühlingsquark, Topfenaufstrich, Quarkdip
fruit-quark | Fruchtquark, Quarkspeise, Erdbeerquark, Vanillequark, Topfencreme, Fruchtzwerge
cheese | Käse, Schnittkäse, Scheibenkäse, Reibekäse, Käs, Käseaufschnitt, überbacken, gratiniert
cheddar | Cheddar
mozzarella | Mozzarella, Büffelmozzarella, Burrata
string-cheese | Käsestick
parmesan | Parmesan, Sbrinz, Parmesankäse
feta | Feta, Schafskäse, Hirtenkäse, Schafkäse, Fetakäse
halloumi | Halloumi, Grillkäse
brie | Brie, Weichkäse
camembert | Camembert, Ofenkäse
blue-cheese | Blauschimmelkäse, Gorgonzola, Schimmelkäse
goats-cheese | Ziegenkäse, Ziegenfrischkäse
gouda | Gouda, Edamer, Leerdammer, Maasdamer
swiss-cheese | Emmentaler, Schweizer Käse
gruyere | Bergkäse, Gruyère, Greyerzer, Appenzeller, Hartkäse, Alpkäse, Raclettekäse
havarti | Butterkäse, Tilsiter, Limburger, Esrom
monterey-jack | Monterey Jack
provolone | Provolone
american-cheese | Scheibletten, Toastkäse
cheese-spread | Schmelzkäse, Streichkäse, Käseaufstrich, Liptauer
cream-cheese | Frischkäse, Kräuterfrischkäse, Doppelrahmfrischkäse
mascarpone | Mascarpone
cottage-cheese | Hüttenkäse, körniger Frischkäse
ricotta | Ricotta, Ziger
paneer | Paneer
queso-fresco | Queso Fresco
mozzarella-sticks | Mozzarellasticks
cheese-fondue | Käsefondue, ~Fondue
sour-milk-cheese | Harzer Käse, Harzer, Handkäse, Harzer Roller, Quargel, Graukäse, Sauermilchkäse
obatzda | Obatzda, Obazda, Obatzter
raclette | Raclette
fried-cheese | Backcamembert, gebackener Camembert, gebackener Emmentaler
mixed-meat | Fleisch, Braten, Grillfleisch, Grillteller
beef | Rindfleisch, Rind, Rinderbraten, Roastbeef, Schmorbraten, Rostbraten, Zwiebelrostbraten
steak | Steak, Rindersteak, Rumpsteak, Rinderfilet, Hüftsteak, Entrecôte, Filetsteak
minced-beef | Rinderhackfleisch, Rinderhack, Tatar
burger-patty | Burgerpatty, Hacksteak
brisket | Tafelspitz, Rinderbrust, Siedfleisch, Suppenfleisch
corned-beef | Corned Beef
pastrami | Pastrami, Bündnerfleisch, Rinderschinken, Bresaola, Mostbröckli
beef-jerky | Dörrfleisch, Trockenfleisch
veal | Kalbfleisch, Kalb, Kalbsbraten, Kalbssteak
pork | Schweinefleisch, Schwein, Schweinebraten, Krustenbraten, Spanferkel, Schäufele, Rollbraten, Spießbraten
pork-fillet | Schweinefilet, Schweinelende, Schweinemedaillons, Lungenbraten, Schweinelendchen
pork-chop | Kotelett, Schweinekotelett, Schweinesteak, Nackensteak, Schnitzel natur, Naturschnitzel, Minutensteak, Plätzli
pork-belly | Schweinebauch, Bauchfleisch
minced-pork | Schweinehackfleisch
pulled-pork | Pulled Pork
ribs | Rippchen, Spareribs, Ripperl
pork-knuckle | Schweinshaxe, Haxe, Eisbein, Stelze
ham | Schinken, Kochschinken, gekochter Schinken, Beinschinken, Hinterschinken
gammon | Schinkenbraten, Rollschinken
prosciutto | Rohschinken, roher Schinken, Parmaschinken, Serranoschinken, Schwarzwälder Schinken, Lachsschinken, Räucherschinken
bacon | Speck, Frühstücksspeck, Schinkenspeck, Bauchspeck
sausage | Würstchen, Würstel, Würstl, Würstli, Nürnberger, Pinkel
bratwurst | Bratwurst, Rostbratwurst, Thüringer, Grillwurst, Bratwürstchen, Rostbratwürstchen, Kalbsbratwurst, Bratwürstel, Nürnberger Bratwurst, Thüringer Bratwurst, Nürnberger Rostbratwürstchen, Thüringer Rostbratwurst
currywurst | Currywurst
chicken-sausage | Geflügelwürstchen, Geflügelbratwurst
frankfurter | Wiener Würstchen, Wiener, Frankfurter, Wienerle, Wienerli, Saitenwürstle, Frankfurter Würstchen
chorizo | Chorizo, Sucuk
salami | Salami, Landjäger, Kabanossi, Cervelatwurst, Kaminwurzen, Bifi, Salsiz, Pfefferbeißer
pepperoni | Peperoniwurst
mortadella | Fleischwurst, Lyoner, Mortadella, Extrawurst, Gelbwurst, Jagdwurst, Bierschinken, Schinkenwurst, Bierwurst
luncheon-meat | Frühstücksfleisch
black-pudding | Blutwurst, Rotwurst, Blunzn, Grützwurst
pate | Leberpastete, Pastete
liver | Leber, Kalbsleber, Leberli
pork-scratchings | Schweinekrusten, Grieben, Grammeln
lamb | Lammfleisch, Lamm, Lammbraten, Lammkeule, Lammlachse
lamb-chop | Lammkotelett
goat-meat | Ziegenfleisch
venison | Wildfleisch, Wild, Reh, Hirsch, Wildschwein, Rehbraten, Hirschbraten, Rehrücken
rabbit | Kaninchen, Hase
chicken | Hähnchen, Huhn, Hühnchen, Hendl, Poulet, Brathähnchen, Hähnchenfleisch, Broiler, Geflügel, Grillhähnchen, halbes Hähnchen
chicken-breast | Hähnchenbrust, Hähnchenfilet, Hühnerbrust, Pouletbrust, Hähnchensteak
chicken-thigh | Hähnchenschenkel
chicken-leg | Hähnchenkeule
chicken-wings | Hähnchenflügel
fried-chicken | Backhendl, Backhähnchen, paniertes Hähnchen
chicken-nuggets | Chicken Nuggets, Hähnchennuggets
chicken-tenders | panierte Hähnchenstreifen
barbecue-chicken | Barbecue-Hähnchen
jerk-chicken | Jerk-Hähnchen
minced-chicken | Hähnchenhackfleisch, Geflügelhackfleisch
turkey | Pute, Putenbrust, Putenfleisch, Putensteak, Truthahn, Putenbraten
deli-turkey | Putenaufschnitt, Putenschinken, Putenbrustaufschnitt, Geflügelaufschnitt
minced-turkey | Putenhackfleisch
turkey-bacon | Putenspeck
duck | Ente, Entenbrust, Entenkeule, Entenbraten
pheasant | Fasan, Wachtel
meatballs | Hackbällchen, Fleischbällchen, Köttbullar, Fleischklößchen
meatloaf | Hackbraten, Falscher Hase, faschierter Braten
schnitzel | Schnitzel, Wiener Schnitzel, Schweineschnitzel, Kalbsschnitzel, Schnitzel Wiener Art, paniertes Schnitzel, Surschnitzel
chicken-kiev | Hähnchen Kiew
chicken-parmesan | Hähnchen Parmigiana, Piccata
leberkaese | Leberkäse, Fleischkäse, Leberkäs, Leberkas
rissole | Frikadelle, Bulette, Fleischpflanzerl, Fleischküchle, faschierte Laibchen, Fleischlaibchen, Fleischlaberl, Hacktätschli, Klops, Boulette
weisswurst | Weißwurst
cheese-sausage | Käsekrainer, Berner Würstel, Käsewurst
boiled-sausage | Bockwurst, Cervelat, Knackwurst, Knacker, Krakauer, Debreziner, Klöpfer, Burenwurst, Mettenden, Schüblig
cold-cuts | Wurst, Aufschnitt, Wurstaufschnitt, Geflügelwurst, Putenwurst
liver-sausage | Leberwurst, Kalbsleberwurst, Streichwurst
spreading-sausage | Teewurst, Mettwurst
raw-minced-pork | Mett, Hackepeter, Zwiebelmett
mixed-mince | Hackfleisch, Hack, Faschiertes, Gehacktes, Ghackets, Gehacktem, Faschiertem
brawn | Sülze, Presssack, Sulz
smoked-pork-loin | Kassler, Kasseler, Geselchtes, Selchfleisch, Rippli, Geselchtem
goose | Gans, Gänsebraten, Gänsekeule, Gansl, Martinsgans
gyros-meat | Gyrosfleisch, Gyros, Gyrospfanne
cordon-bleu | Cordon bleu
poultry-schnitzel | Putenschnitzel, Hähnchenschnitzel, Geflügelschnitzel
hunters-schnitzel | Jägerschnitzel, Rahmschnitzel, Zigeunerschnitzel, Paprikaschnitzel
fish | Fisch, Fischfilet, Weißfisch
salmon | Lachs, Lachsfilet, Wildlachs, Lachssteak
smoked-salmon | Räucherlachs, geräucherter Lachs, Rauchlachs, Graved Lachs
tuna | Thunfisch, Thon
tuna-steak | Thunfischsteak
cod | Kabeljau, Dorsch, Skrei
haddock | Schellfisch
plaice | Scholle, Seezunge, Flunder
halibut | Heilbutt, Steinbutt
sea-bass | Wolfsbarsch, Dorade, Branzino
snapper | Schnapper
tilapia | Tilapia, Pangasius
catfish | Wels, Waller
trout | Forelle, Saibling, Lachsforelle, Felchen, Renke, Forelle blau
mackerel | Makrele
smoked-mackerel | Räuchermakrele, geräucherte Makrele
sardines | Sardinen, Ölsardinen, Sprotten
herring | Hering, Matjes, Rollmops, Bismarckhering, Bückling
anchovies | Sardellen, Anchovis
swordfish | Schwertfisch
eel | Aal
caviar | Kaviar, Rogen
sashimi | Sashimi
battered-fish | Backfisch, panierter Fisch, Fischknusperli, ~Schlemmerfilet, Brathering
fish-fingers | Fischstäbchen, Fischstäbli
fishcake | Fischfrikadelle, Fischlaibchen
seafood | Meeresfrüchte
prawns | Garnelen, Shrimps, Krabben, Crevetten, Gambas, Scampi, Nordseekrabben
scampi | panierte Garnelen
crab | Krebsfleisch, Taschenkrebs
crab-cakes | Krebsfrikadelle
crab-sticks | Surimi
lobster | Hummer, Languste
crayfish | Flusskrebse
mussels | Miesmuscheln, Muscheln
clams | Venusmuscheln
oysters | Austern
scallops | Jakobsmuscheln
squid | Tintenfisch
calamari | Tintenfischringe, Calamari, Calamares
octopus | Oktopus, Pulpo
snails | Weinbergschnecken
ceviche | Ceviche
saithe | Seelachs, Alaska-Seelachs, Seehecht
pike-perch | Zander, Egli, Barsch, Hecht
redfish | Rotbarsch, Goldbarsch
carp | Karpfen
tofu | Tofu, Seidentofu, Räuchertofu
firm-tofu | Naturtofu
fried-tofu | Knuspertofu, frittierter Tofu
tofu-scramble | Rührtofu, Tofurührei, veganes Rührei
tempeh | Tempeh
seitan | Seitan
quorn | Quorn
soya-mince | Sojahack, Sojagranulat, Sojaschnetzel, Veggiehack, veganes Hack, Sojageschnetzeltes
vegan-chicken | Veggieschnitzel, Sojaschnitzel, veganes Schnitzel, vegetarisches Schnitzel, veganes Hähnchen, Fleischersatz
vegan-nuggets | Veggienuggets, vegane Nuggets
vegan-sausage | Veggiewürstchen, Tofuwürstchen, vegane Bratwurst, vegetarische Bratwurst, vegane Würstchen, Tofuwurst
vegan-bacon | Veggiespeck, veganer Speck
vegan-meatballs | Veggiebällchen, vegane Frikadellen, vegetarische Frikadellen, Gemüsebällchen
vegan-ham | Veggieaufschnitt, veganer Aufschnitt, vegane Wurst, vegetarische Wurst, Veggiewurst
veggie-patty | Bratling, Gemüsebratling, Gemüsefrikadelle, Gemüselaibchen, Grünkernbratling, Gemüseschnitzel, Grünkernküchle, Sellerieschnitzel
nut-roast | Nussbraten
jackfruit | Jackfrucht
vegan-cheese | Käseersatz, veganer Käse, veganer Frischkäse, Cashewkäse
nutritional-yeast | Hefeflocken
`;

// The columns are explained in names.ts.
export default `
butter | Butter, Anke, zerlassene Butter
ghee | Butterschmalz, Ghee, Bratbutter
margarine | Margarine, Rama, Lätta, Becel
vegan-butter | Pflanzenmargarine, vegane Butter, Alsan
olive-oil | Olivenöl
oil | Öl, Sonnenblumenöl, Pflanzenöl, Speiseöl
rapeseed-oil | Rapsöl
coconut-oil | Kokosöl, Kokosfett
sesame-oil | Sesamöl
peanut-oil | Erdnussöl
lard | Schmalz, Griebenschmalz, Schweineschmalz
herb-butter | Kräuterbutter, Knoblauchbutter
linseed-oil | Leinöl
pumpkin-seed-oil | Kürbiskernöl, Kernöl
sauce | Soße, Sauce, Tunke
ketchup | Ketchup, Tomatenketchup, Curryketchup
brown-sauce | Steaksoße
barbecue-sauce | Barbecuesoße, Grillsoße, BBQ-Soße
mustard | Senf, Dijonsenf, Mostrich
english-mustard | englischer Senf
honey-mustard | Honig-Senf-Soße, Honig-Senf-Dressing, Honigsenf
mayonnaise | Mayonnaise, Mayo, Majonäse, Majo
vegan-mayonnaise | vegane Mayonnaise, vegane Mayo
aioli | Aioli, Knoblauchsoße
tartare-sauce | Remoulade, Sauce tartare, Tartarsoße
hot-sauce | Chilisoße, Sambal Oelek, scharfe Soße
cocktail-sauce | Cocktailsoße
sweet-chilli-sauce | süße Chilisoße
sweet-and-sour-sauce | Süßsauersoße, süßsaure Soße
soy-sauce | Sojasoße
gluten-free-soy-sauce | glutenfreie Sojasoße
teriyaki-sauce | Teriyakisoße
hoisin-sauce | Hoisinsoße
oyster-sauce | Austernsoße
fish-sauce | Fischsoße
worcestershire-sauce | Worcestersoße
miso | Miso, Misopaste
peanut-sauce | Erdnusssoße
curry-sauce | Currysoße
tomato-sauce | Tomatensoße, Sugo, Tomatensugo
tomato-puree | Tomatenmark
bolognese-sauce | Bolognese, Hackfleischsoße, Bolognesesoße, Bolo, Fleischsoße
pesto | Pesto, Basilikumpesto, Bärlauchpesto, Pesto rosso
cheese-sauce | Käsesoße, Béchamelsoße, Béchamel, helle Soße, weiße Soße
alfredo-sauce | Käsesahnesoße
hollandaise | Hollandaise, Sauce hollandaise, Sauce béarnaise
gravy | Bratensoße, braune Soße, Bratensaft, Zwiebelsoße, dunkle Soße
vegetarian-gravy | vegetarische Bratensoße
salsa | Salsa
guacamole | Guacamole, Avocadocreme
tzatziki | Tsatsiki, Zaziki, Tzatziki, Cacik
baba-ganoush | Auberginencreme
dip | Dip, Kräuterdip, Sour Cream
taramasalata | Taramas
tapenade | Olivenpaste, Tapenade
chutney | Chutney
cranberry-sauce | Preiselbeeren, Cranberrysoße
mint-sauce | Minzsoße
horseradish | Meerrettich, Kren, Sahnemeerrettich, Apfelkren, Semmelkren
vinegar | Essig, Balsamico, Apfelessig, Weinessig
malt-vinegar | Malzessig
vinaigrette | Vinaigrette, Essig und Öl, Essig-Öl-Dressing, Balsamicodressing
salad-dressing | Dressing, Salatsoße, Salatdressing, Marinade
ranch-dressing | Ranchdressing
caesar-dressing | Caesardressing
blue-cheese-dressing | Roquefortdressing
thousand-island-dressing | Cocktaildressing
marmite | Hefeextrakt, Cenovis
creamy-sauce | Sahnesoße, Rahmsoße
mushroom-sauce | Pilzsoße, Jägersoße, Pilzrahmsoße, Schwammerlsoße, Rahmschwammerl, Pilzragout, Champignonrahm
green-sauce | Grüne Soße, Frankfurter Grüne Soße
vegetable-spread | Aufstrich, Brotaufstrich, Gemüseaufstrich, veganer Aufstrich, vegetarischer Aufstrich, Streichcreme, ~Ajvar
sweet-mustard | süßer Senf, Weißwurstsenf
salt | Salz, Pfeffer, Meersalz, Kräutersalz
mixed-herbs | Kräuter, Schnittlauch, Rosmarin, Bärlauch, Salbei, Majoran
basil | Basilikum
parsley | Petersilie, Peterli, Petersil
mint | Minze, Pfefferminze
dill | Dill
oregano | Oregano
thyme | Thymian
coriander | Koriander
ginger | Ingwer
cinnamon | Zimt
mixed-spices | Gewürze, Muskat, Muskatnuss, Kümmel
cumin | Kreuzkümmel
paprika | Paprikapulver
turmeric | Kurkuma
chilli-flakes | Chiliflocken, Chilipulver
curry-powder | Currypulver
garam-masala | Garam Masala
lemon-juice | Zitronensaft
lime-juice | Limettensaft
cocoa-powder | Kakaopulver, Backkakao, Kakaonibs
sweetener | Süßstoff, Erythrit, Xylit, Birkenzucker, Süßungsmittel
sugar | Zucker, Würfelzucker, Rohrzucker, Puderzucker, Kandis, brauner Zucker, Vanillezucker, Staubzucker, Kokosblütenzucker
honey | Honig, Waldhonig, Blütenhonig
maple-syrup | Ahornsirup, ~Sirup, Zuckerrübensirup, Rübenkraut
agave | Agavendicksaft, Agavensirup, Birnendicksaft
jam | Marmelade, Konfitüre, Konfi, Gelee, Fruchtaufstrich, Pflaumenmus, Powidl, Quittengelee, Gsälz
marmalade | Orangenmarmelade
lemon-curd | Zitronenaufstrich
chocolate-spread | Nuss-Nougat-Creme, Nutella, Schokocreme, Schokoaufstrich, Nougatcreme, Nudossi
biscoff-spread | Spekulatiuscreme
chocolate-sauce | Schokosoße
caramel-sauce | Karamellsoße
condensed-milk | gezuckerte Kondensmilch, Milchmädchen
icing | Zuckerguss, Glasur
`;

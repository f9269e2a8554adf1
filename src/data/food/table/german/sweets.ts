// The columns are explained in names.ts.
export default `
popcorn | Salzpopcorn, salziges Popcorn, ~Popcorn
air-popped-popcorn | Heißluftpopcorn
crisps | Kartoffelchips, Chips, Paprikachips, Pommes Chips, Chipsfrisch
pringles | Stapelchips
tortilla-chips | Tortillachips, Nachos, Maischips
doritos | Doritos
cheese-puffs | Käseflips
vegetable-crisps | Gemüsechips
lentil-chips | Linsenchips
sun-chips | Mehrkornchips
pitta-chips | Brotchips
plantain-chips | Kochbananenchips
prawn-crackers | Krabbenchips, Krupuk
pretzels | Salzstangen, Salzbrezeln, Soletti, Salzstängeli
snack-mix | Knabbergebäck, Knabberzeug, Salzgebäck
bombay-mix | Bombay-Mix
corn-nuts | Röstmais
peanut-puffs | Erdnussflips, Flips, Erdnusslocken
cereal-bar | Müsliriegel, ~Riegel, Corny, Getreideriegel, Getreidestängel
nutri-grain | gefüllter Getreideriegel
nut-bar | Nussriegel
nakd-bar | Fruchtriegel, Dattelriegel, Energiekugeln, Fruchtschnitte
protein-bar | Eiweißriegel, Proteinriegel
energy-bar | Energieriegel
flapjack | Haferriegel
cookie | Keks, Plätzchen, Guetzli, Guetsli, ~Gebäck, Weihnachtsplätzchen, Spritzgebäck, Teegebäck, Russisch Brot, Spitzbuben
chocolate-chip-cookie | Schokocookie
digestive | Vollkornkeks
chocolate-digestive | Schokokeks
oreo | Kakaokeks
custard-cream | Doppelkeks, Prinzenrolle
shortbread | Butterkeks, Buttergebäck, Vanillekipferl, Leibniz, Mailänderli
oatmeal-cookie | Haferkeks, Haferflockenkeks
peanut-butter-cookie | Erdnusskeks
ginger-biscuit | Spekulatius, Ingwerkeks
jaffa-cake | Soft Cake
fig-roll | Feigenkeks
wafer | Waffelkeks, Waffelröllchen
biscotti | Cantuccini
macaron | Makrone, Zimtsterne, Kokosmakrone, Luxemburgerli
graham-crackers | Grahamkeks
breakfast-biscuit | Frühstückskeks
fortune-cookie | Glückskeks
rice-krispie-treat | Puffreisriegel
cookie-dough | Keksteig
brownie | Brownie
millionaires-shortbread | Karamellschnitte
meringue | Baiser, Meringue
nut-wafer | Haselnusswaffel, Hanuta, Knoppers, Mannerschnitten, Neapolitaner, Duplo, Kinder Bueno
lebkuchen | Lebkuchen, Printen, Pfefferkuchen, Dominosteine, Läckerli, Biberli, Honigkuchen, Nürnberger Lebkuchen
cake | Kuchen, Blechkuchen, Geburtstagskuchen
sponge-cake | Biskuitkuchen, Biskuitrolle, Biskuit, Zitronenrolle
chocolate-cake | Schokokuchen, Sachertorte, Schokotorte, Donauwelle, Schwarzwälder Kirschtorte, Schwarzwäldertorte, Schwarzwälder Torte
carrot-cake | Karottenkuchen, Rüeblitorte
lemon-cake | Zitronenkuchen
pound-cake | Rührkuchen, Marmorkuchen, Gugelhupf, Sandkuchen, Napfkuchen, Baumkuchen
fruit-cake | Stollen, Christstollen, Früchtekuchen
coffee-cake | Streuselkuchen, Butterkuchen, Streuselschnecke, Streuseltaler
apple-cake | Apfelkuchen
banana-bread | Bananenbrot, Bananenkuchen
pumpkin-bread | Zucchinikuchen
cupcake | Cupcake, Törtchen, Amerikaner, Punschkrapfen, Punschkrapferl
snack-cake | Kuchenriegel, Yes-Torty
cheesecake | Käsekuchen, Quarkkuchen, Topfentorte, Eierschecke
muffin | Muffin
blueberry-muffin | Heidelbeermuffin
bran-muffin | Kleiemuffin
scone | Scone
doughnut | Berliner, Krapfen, Donut, Kreppel, Faschingskrapfen
doughnut-holes | Quarkbällchen, Schmalzkuchen, Mutzen
churros | Churros, Spritzkuchen
cinnamon-roll | Zimtschnecke, Franzbrötchen
hot-cross-bun | Osterbrot, Osterpinze
danish-pastry | Plunder, Plunderteilchen, Teilchen, süßes Stückchen, Rosinenschnecke, Apfeltasche, Puddingbrezel, Schweineohr, Golatsche, Schnecke, Kaffeestückchen
croissant | Croissant, Gipfeli, Kipferl, Hörnchen, Buttercroissant, Laugencroissant
pain-au-chocolat | Schokocroissant, Schokobrötchen, Schoggigipfeli
eclair | Windbeutel, Eclair
pop-tart | Pop-Tart
apple-pie | gedeckter Apfelkuchen, Apfeltarte, Apfelwähe
fruit-pie | Obsttarte
pumpkin-pie | Kürbiskuchen
pecan-pie | Pekannusskuchen
lemon-meringue-pie | Zitronentarte
banoffee-pie | Bananentorte
custard-tart | Puddingtörtchen
bakewell-tart | Mandeltarte
mince-pie | Mince Pie
apple-crumble | Crumble, Apfelcrumble
strudel | Apfelstrudel, Strudel
baklava | Baklava
nut-pastry | Nussgebäck, Nussecke, Nussschnecke, Nusshörnchen, Nussgipfel, Nusskipferl, Nusszopf, Mandelhörnchen, Nussstrudel
poppy-seed-cake | Mohnkuchen, Mohnschnecke, Mohnstrudel, Mohnzelten
nut-cake | Nusskuchen, Nusstorte, Linzer Torte, Mandelkuchen, Engadiner Nusstorte
bee-sting-cake | Bienenstich
cream-cake | Sahnetorte, Torte, Cremeschnitte, Käsesahnetorte, Buttercremetorte, Frankfurter Kranz, Kardinalschnitte, Esterhazytorte
fruit-flan | Obstkuchen, Pflaumenkuchen, Zwetschgendatschi, Erdbeerkuchen, Kirschkuchen, Rhabarberkuchen, Obsttorte, Aprikosenkuchen, Wähe, Früchtewähe, Ribiselkuchen
quark-pastry | Quarktasche, Topfenstrudel, Topfengolatsche, Quarkplunder, Milchrahmstrudel, Quarkkeulchen
ice-cream | Eis, Eiscreme, Speiseeis, Glace, Vanilleeis, Softeis, Milcheis, Schokoeis, Nusseis, Stracciatellaeis, Eiskugel
ice-cream-cone | Eis in der Waffel, Eistüte, Waffeleis, Cornet
ice-cream-bar | Eis am Stiel, Stieleis
sundae | Eisbecher, Spaghettieis, Coupe
vegan-ice-cream | veganes Eis
frozen-yoghurt | Joghurteis
sorbet | Sorbet, Fruchteis, Zitroneneis
ice-lolly | Wassereis
custard | Vanillepudding, Vanillesoße, Pudding, Vanillecreme
pudding | Nachtisch, Dessert, Nachspeise, Süßspeise, Mehlspeise
chocolate-pudding | Schokopudding
chocolate-mousse | Mousse au Chocolat, Schokomousse
rice-pudding | Milchreis, Reisbrei, Reisauflauf
bread-and-butter-pudding | Ofenschlupfer, Scheiterhaufen, Kirschmichel
sticky-toffee-pudding | Dattelkuchen
creme-brulee | Crème brûlée, Panna cotta, Karamellpudding, Caramelchöpfli
tiramisu | Tiramisu
trifle | Schichtdessert
jell-o | Götterspeise, Wackelpudding
sugar-free-jelly | zuckerfreie Götterspeise
gulab-jamun | Gulab Jamun
halva | Halva
mochi | Mochi
yeast-dumpling | Germknödel, Dampfnudel, Hefeklöße, Buchteln
fruit-dumpling | Obstknödel, Marillenknödel, Zwetschgenknödel, Topfenknödel, Powidltascherl, Topfennockerl
red-fruit-pudding | Rote Grütze, Grütze, heiße Kirschen
chocolate | Schokolade, Vollmilchschokolade, Schoggi, Schoki, Kinderschokolade, Kinderriegel, Milchschokolade, Yogurette, Schokoriegel, Überraschungsei, Riegel Schokolade, Schoggistängeli, Branchli, Riegel Kinderschokolade, Schokobons, Kinder Country
dark-chocolate | Zartbitterschokolade, Bitterschokolade, dunkle Schokolade, Zartbitter, Edelbitterschokolade, schwarze Schokolade
white-chocolate | weiße Schokolade
chocolate-chips | Schokostreusel, Schokotropfen, Schokoraspel, Schokostückchen
chocolate-truffles | Pralinen, Mon Chéri, Toffifee, Konfekt, Merci
nut-chocolate | Nussschokolade, Mozartkugel
chocolate-raisins | Schokorosinen
snickers | Snickers
mars-bar | Mars
kitkat | KitKat
bounty | Bounty
maltesers | Maltesers
m-ms | Schokolinsen
peanut-m-ms | Schokoerdnüsse
reeses | Erdnussbutterpralinen
sweets | Süßigkeiten, Süßes, Naschzeug, Süßkram
gummy-bears | Gummibärchen, Fruchtgummi, Weingummi, Gummibären, Gummibärli, Colafläschchen, Colaflaschen
boiled-sweets | Lutschbonbons, Bonbons, Zuckerl, Lutscher, Zältli, Lolli, Bonbon, Hustenbonbon, Nimm 2
mints | Pfefferminzbonbons
toffee | Karamellbonbons, Karamell, Kaubonbons
liquorice | Lakritz, Lakritzschnecken
marshmallows | Marshmallows, Mäusespeck
nougat | Nougat, Nugat, türkischer Honig
marzipan | Marzipan, Marzipankartoffeln, Marzipanbrot
fruit-leather | Fruchtleder
candy-floss | Zuckerwatte
sweet-popcorn | süßes Popcorn
chewing-gum | Kaugummi
glucose-tablets | Traubenzucker, Dextro Energy
milk-slice | Milchschnitte, Kinder Pingui
chocolate-kiss | Schokokuss, Schaumkuss, Schwedenbombe, Dickmann
candied-almonds | gebrannte Mandeln
`;

// The columns are explained in foods.precomputed.ts.
export default `
# snack
popcorn | popcorn, salted popcorn, microwave popcorn, SkinnyPop | 54403001 | 55 10 518 9.1 | 28 cup=14 | sweetcorn ? butter soy | poor
air-popped-popcorn | air-popped popcorn | 54403010 | 78 14 385 13 | 24 cup=8 | popcorn
crisps | crisps, potato chips, potato crisps, Walkers, Lay's, Kettle chips, Ruffles, ready salted crisps, salt and vinegar crisps, cheese and onion crisps | 71200010 | 54 3.1 532 6.4 | 30 cup=25 piece=2 | potato flavouring | base poor
pringles | Pringles, Hula Hoops, Quavers, Popchips | 71200300 | 55 2.9 543 4.6 | 30 cup=25 piece=2 | crisps wheat sweetcorn | poor
tortilla-chips | tortilla chips, corn chips, Fritos, Tostitos, nacho chips | 54401075 | 68 5.4 472 7.1 | 35 cup=30 piece=3 | sweetcorn ? flavouring | poor
doritos | Doritos, Takis | 54401110 | 61 5.1 519 7.4 | 35 cup=30 piece=2.5 | tortilla-chips cheese flavouring | poor
cheese-puffs | cheese puffs, Cheetos, Wotsits, Monster Munch, cheese curls | 54401055 | 54 0.8 567 5.5 | 28 cup=35 piece=1 | sweetcorn cheese flavouring | poor
vegetable-crisps | vegetable crisps, veggie chips, veggie straws, kale chips, sweet potato chips | 71220000 | 59 7.8 495 4.7 | 30 cup=30 | potato beetroot parsnips sweet-potato ? kale cashews flavouring | poor
lentil-chips | lentil chips, hummus chips, bean chips | 41310900 | 53 9.7 448 15 | 30 cup=30 | lentils chickpeas ? beans potato flavouring | poor
sun-chips | Sun Chips, multigrain chips, Sunbites | 54420210 | 67 8.8 491 8 | 30 cup=30 piece=2.5 | sweetcorn wheat oats flavouring | poor
pitta-chips | pitta chips, pita chips, bagel chips | 54402700 | 68 3.8 457 12 | 30 cup=60 | pitta flavouring | poor
plantain-chips | plantain chips | 71905410 | 64 3.5 531 2.3 | 38 cup=38 | plantain | poor
prawn-crackers | prawn crackers, shrimp chips | 54406200 | 59 5.6 426 7.1 | 25 cup=40 piece=3 | prawns cassava ? wheat peanuts soy egg | poor
pretzels | pretzels, pretzel sticks, Twiglets, pretzel rod | 54408000 | 80 3.4 384 10 | 28 cup=40 piece=3 | wheat yeast ? barley milk soy sesame | poor
snack-mix | snack mix, Chex Mix, party mix | 54402200 | 63 3.1 504 6.9 | 35 cup=60 | wheat sweetcorn flavouring ? mixed-nuts rye worcestershire-sauce | poor
bombay-mix | Bombay mix, chevda, sev, namkeen | ~42500000 | 51 6.4 454 11 | 35 cup=140 | chickpeas lentils peanuts spices ? cashews wheat sesame | poor
corn-nuts | corn nuts, roasted corn | 54401011 | 72 6.9 446 8.5 | 30 cup=95 | sweetcorn flavouring | poor
peanut-puffs | peanut puffs | ~54401055 | 54 0.8 567 5.5 | 35 cup=30 | sweetcorn peanuts flavouring | poor

# bar
cereal-bar | cereal bar, granola bar, muesli bar, ~bar, snack bar, oat bar, breakfast bar, Nature Valley, Nature Valley bar, Fiber One bar, Special K bar | 53712100 | 64 5.3 471 10 | 38 | granola ? chocolate egg | sweet base
nutri-grain | Nutri-Grain, Nutri-Grain bar, fruit bar | 53710500 | 68 3 365 4.2 | 37 | cereal-bar jam | sweet
nut-bar | nut bar, KIND bar, fruit and nut bar, Eat Natural bar | 53710810 | 44 5.8 502 14 | 40 | mixed-nuts dried-fruit honey ? chocolate oats soy | base poor
nakd-bar | Nakd bar, Larabar, date bar, energy ball, bliss ball, protein ball, RXBAR | ~53713010 | 44 5.8 502 14 | 38 | dates mixed-nuts ? cocoa coconut oats egg milk soy | poor
protein-bar | protein bar, Quest bar, Grenade bar, Atkins bar, Pure Protein bar | 53720610 | 38 7.3 412 30 | 55 | milk soy ? mixed-nuts chocolate wheat egg gelatine sweetener | base poor
energy-bar | energy bar, Clif bar, PowerBar, Luna bar, nutrition bar | 53720200 | 65 7.4 346 15 | 68 | oats soy sugar ? mixed-nuts chocolate dried-fruit | sweet base
flapjack | ~flapjack | ~53712000 | 76 4.6 389 6.7 | 70 | oats butter sugar ? wheat dried-fruit mixed-nuts | sweet

# biscuit
cookie | cookie, ~biscuit, keks, 🍪 | 53201000 | 65 2 492 5.1 | 30 piece=18 | cake-mix | sweet base
chocolate-chip-cookie | chocolate chip cookie, Chips Ahoy, Maryland cookie | 53206000 | 65 2 492 5.1 | 40 cup=81 piece=25 | cake-mix chocolate | sweet
digestive | digestive, digestive biscuit, Hobnob, Rich Tea, Rich Tea biscuit, Marie biscuit, malted milk biscuit, Nice biscuit | 53241510 | 70 3.5 406 7 | 28 piece=13 | wheat sugar ? milk oats barley soy coconut | sweet
chocolate-digestive | chocolate digestive, chocolate biscuit, chocolate Hobnob, Penguin bar, Tim Tam | 53209005 | 68 2.3 507 4.5 | 34 piece=17 | digestive chocolate | sweet
oreo | Oreo, bourbon biscuit, Oreo cookie, bourbon cream | 53209015 | 71 2.9 464 5.2 | 34 piece=12 | wheat sugar cocoa soy ? milk | sweet
custard-cream | custard cream, Jammie Dodger, sandwich cookie | 53243000 | 72 1.5 483 4.5 | 28 piece=14 | digestive milk ? jam egg | sweet
shortbread | shortbread, shortbread biscuit, butter cookie, sugar cookie | 53239000 | 64 1.3 514 5.4 | 35 piece=17 | wheat butter sugar ? egg tree-nuts | sweet
oatmeal-cookie | oatmeal cookie, oatmeal raisin cookie, oat biscuit, Anzac biscuit | 53233010 | 69 2.8 450 6.2 | 40 piece=25 | cake-mix oats ? raisins coconut cinnamon | sweet
peanut-butter-cookie | peanut butter cookie, Nutter Butter, Nutty Bar | 53234000 | 58 2.1 473 8.9 | 40 piece=25 | cake-mix peanut-butter | sweet
ginger-biscuit | ginger biscuit, ginger nut, gingersnap, gingerbread, Biscoff, speculoos, lebkuchen | 53223000 | 77 2.2 416 5.6 | 28 piece=10 | cake-mix ginger cinnamon ? honey | sweet
jaffa-cake | Jaffa cake | ~53208000 | 68 2 421 4 | 24 piece=12 | cake-mix chocolate orange | sweet
fig-roll | fig roll, Fig Newton, fig bar | 53220030 | 71 4.6 348 3.7 | 32 piece=16 | cake-mix fig | sweet
wafer | wafer, wafer biscuit, stroopwafel, vanilla wafer, Pocky | 53242000 | 71 1.6 502 3.8 | 30 piece=10 | cake-mix ? chocolate | sweet
biscotti | biscotti, amaretti, cantuccini | 53203500 | 67 1.4 373 7.6 | 30 | cake-mix almonds | sweet
macaron | macaron, macaroon | 53225000 | 61 5.1 460 3 | 35 piece=17 | almonds egg sugar ? coconut milk pistachios wheat | sweet
graham-crackers | graham crackers, animal crackers, Teddy Grahams | 54102010 | 78 3.4 430 6.7 | 28 cup=85 piece=14 | wheat sugar ? honey soy milk cinnamon | sweet
breakfast-biscuit | breakfast biscuit, Belvita | 54103000 | 71 7.3 427 7.1 | 50 piece=12 | wheat oats sugar ? milk soy barley tree-nuts egg rye | sweet
fortune-cookie | fortune cookie | 53222010 | 84 1.6 378 4.2 | 8 | cake-mix | sweet
rice-krispie-treat | Rice Krispie treat, crispy cake, Rice Krispies Squares | 53226500 | 80 0 417 3.4 | 30 | rice-krispies marshmallows butter ? chocolate | sweet
cookie-dough | cookie dough | 53200100 | 54 0.9 435 5 | 40 cup=250 | cake-mix ? chocolate | sweet
brownie | brownie, blondie, chocolate brownie | 53204000 | 64 2.1 405 4.8 | 60 | cake-mix chocolate | sweet
millionaires-shortbread | millionaire's shortbread, caramel slice, rocky road, tiffin | ~53205260 | 65 2 492 5.1 | 60 | shortbread chocolate ? marshmallows raisins | sweet
meringue | meringue, pavlova, Eton mess | 32401000 | 75 0 324 7.2 | 40 | egg sugar ? cream berries kiwi tree-nuts | sweet
nut-wafer | hazelnut wafer | ~53209010 | 66 3.4 526 3.5 | 25 piece=22 | wafer hazelnuts chocolate | sweet
lebkuchen | German gingerbread | ~53223000 | 77 2.2 416 5.6 | 50 piece=25 | cake-mix honey spices tree-nuts ? chocolate mixed-citrus | sweet

# cake
cake | cake, birthday cake, gateau, layer cake, kuchen, 🍰, torte, 🎂 | 53100100 | 54 1 352 2.8 | 95 cup=100 slice=95 | cake-mix ? chocolate jam | sweet base
sponge-cake | sponge cake, Victoria sponge, Swiss roll, angel food cake, Battenberg, lamington, shortcake | 53118100 | 61 0.5 290 5.4 | 70 cup=50 slice=70 | cake-mix ? jam | sweet
chocolate-cake | chocolate cake, Black Forest gateau, fudge cake, red velvet cake, Black Forest cake | 53105270 | 52 1.6 345 3.3 | 100 cup=100 slice=100 | cake-mix chocolate ? cherries | sweet
carrot-cake | carrot cake | 53104260 | 52 1.1 374 2.5 | 100 cup=120 slice=100 | cake-mix carrot walnuts cinnamon ? raisins cream-cheese | sweet
lemon-cake | lemon cake, lemon drizzle, lemon drizzle cake, lemon bar | 53114100 | 52 0.4 339 2.4 | 80 cup=100 slice=80 | cake-mix lemon | sweet
pound-cake | pound cake, Madeira cake, marble cake, loaf cake, madeleine | 53116000 | 54 0.6 353 5 | 65 cup=100 slice=65 | cake-mix ? cocoa lemon | sweet
fruit-cake | fruit cake, Christmas cake, Christmas pudding, stollen, panettone | 53110000 | 62 3.7 324 2.9 | 75 cup=120 slice=75 | cake-mix dried-fruit almonds mixed-citrus spices | sweet
coffee-cake | coffee cake, crumb cake, coffee and walnut cake | 53610100 | 51 1.4 396 6.5 | 65 slice=58 | cake-mix ? coffee walnuts cinnamon | sweet
apple-cake | apple cake | 53102200 | 52 0.9 376 2.4 | 100 cup=120 slice=100 | cake-mix apple cinnamon | sweet
banana-bread | banana bread, banana cake, banana loaf | 52405010 | 47 1.2 374 6 | 65 slice=65 | cake-mix banana ? walnuts | sweet
pumpkin-bread | pumpkin bread, zucchini bread | 52404060 | 43 1.4 305 5 | 60 slice=60 | cake-mix pumpkin courgette spices | sweet
cupcake | cupcake, fairy cake, 🧁 | 53120270 | 55 0.4 359 2.4 | 60 cup=100 | cake-mix ? chocolate | sweet base
snack-cake | snack cake, Twinkie, Little Debbie, mini roll, Mr Kipling | 53109200 | 64 1 374 3.5 | 45 | cake-mix ? chocolate beef | sweet
cheesecake | cheesecake | 53104500 | 35 0.5 399 5.3 | 120 cup=180 slice=120 | cream-cheese cake-mix ? gelatine berries lemon | sweet base
muffin | muffin | 52301000 | 53 1.1 375 4.5 | 105 | cake-mix ? chocolate berries | sweet base
blueberry-muffin | blueberry muffin | 52302010 | 53 1.1 375 4.5 | 105 | cake-mix blueberries | sweet
bran-muffin | bran muffin | 52304010 | 39 2.2 208 6.3 | 105 | cake-mix ? raisins | sweet
scone | scone, fruit scone | 52105100 | 48 1.2 382 6.7 | 70 | cake-mix ? raisins | sweet base
doughnut | doughnut, donut, Krispy Kreme, glazed doughnut, jam doughnut, beignet, 🍩 | 53520000 | 50 1.8 426 5.5 | 65 cup=60 | cake-mix yeast ? chocolate jam | sweet base
doughnut-holes | doughnut holes, Munchkins, Timbits | 53520170 | 50 1.8 426 5.5 | 60 piece=15 | doughnut | sweet
churros | churros | 53520200 | 49 2.6 419 6 | 80 piece=26 | cake-mix cinnamon ? chocolate | sweet
cinnamon-roll | cinnamon roll, cinnamon bun, cinnamon swirl, iced bun, Chelsea bun, sticky bun, honey bun, Cinnabon, sweet roll | 51160110 | 49 1.2 452 4.5 | 90 | cake-mix yeast cinnamon ? raisins pecans | sweet
hot-cross-bun | hot cross bun | ~51160000 | 54 3.1 321 10 | 70 | dough dried-fruit spices mixed-citrus ? egg butter | sweet
danish-pastry | Danish pastry, Danish, pastry, pain aux raisins, turnover, pan dulce, pain au raisin | 53510000 | 45 1.3 403 7 | 90 | cake-mix ? dried-fruit jam apple | sweet base
croissant | croissant | 51166000 | 46 2.6 406 8.2 | 60 | pastry yeast ? tree-nuts | sweet base
pain-au-chocolat | pain au chocolat, chocolate croissant | 51166200 | 49 3.3 421 7.4 | 70 | croissant chocolate | sweet
eclair | eclair, profiteroles, cream puff, cannoli, custard slice, vanilla slice | 53420200 | 37 0.9 334 4.4 | 70 | cake-mix cream chocolate | sweet
pop-tart | Pop-Tart, toaster pastry | 53530000 | 72 1.8 385 4 | 100 piece=50 | wheat sugar soy gelatine ? jam milk sweetcorn | sweet
apple-pie | apple pie | 53301000 | 38 1.8 296 2.7 | 125 cup=250 slice=125 | pastry apple sugar ? cinnamon | sweet
fruit-pie | fruit pie, cherry pie, blueberry pie, fruit tart, ~tart, jam tart | 53303500 | 40 3.6 306 3.2 | 125 cup=250 slice=125 | pastry mixed-fruit sugar ? almonds | sweet
pumpkin-pie | pumpkin pie, sweet potato pie | 53347000 | 36 1.7 249 4.8 | 130 cup=250 slice=130 | pastry pumpkin egg sugar spices ? sweet-potato | sweet
pecan-pie | pecan pie, treacle tart, butter tart | 53385000 | 50 1.9 449 6 | 115 cup=250 slice=115 | pastry pecans egg sugar | sweet
lemon-meringue-pie | lemon meringue pie, key lime pie, lemon tart | 53381000 | 44 1.1 294 4.5 | 125 cup=250 slice=125 | pastry lemon lime egg sugar | sweet
banoffee-pie | banoffee pie, cream pie | 53341000 | 32 0.7 284 2.4 | 125 cup=250 slice=125 | pastry cream sugar ? banana chocolate coconut | sweet
custard-tart | custard tart, egg tart, pastel de nata | 53344000 | 21 1.6 210 5.5 | 80 cup=250 | pastry custard | sweet
bakewell-tart | Bakewell tart, frangipane | ~53300200 | 43 2.6 316 3 | 70 | pastry almonds egg jam | sweet
mince-pie | mince pie | ~53300200 | 43 2.6 316 3 | 60 | pastry dried-fruit apple spices sugar | sweet
apple-crumble | apple crumble, crumble, apple crisp, cobbler, peach cobbler, rhubarb crumble | 53415100 | 30 2.7 215 2.8 | 150 cup=250 | wheat butter sugar apple ? oats mixed-fruit rhubarb tree-nuts cinnamon egg | sweet base
strudel | strudel, apple strudel, apfelstrudel | 53440000 | 37 0.8 281 2 | 125 | pastry apple raisins sugar cinnamon ? tree-nuts | sweet
baklava | baklava, kunafa | 53441110 | 38 2.5 440 6.6 | 55 | pastry pistachios walnuts honey ? peanuts sesame | sweet
nut-pastry | nut pastry | ~53510000 | 45 1.3 403 7 | 100 | cake-mix hazelnuts ? almonds walnuts chocolate jam yeast | sweet
poppy-seed-cake | poppy seed pastry | ~51161050 | 51 2.3 404 5.5 | 110 | cake-mix poppy-seeds ? yeast raisins quark | sweet
nut-cake | hazelnut cake | ~53116000 | 54 0.6 353 5 | 80 | cake-mix hazelnuts ? walnuts almonds chocolate cream | sweet
bee-sting-cake | bee sting cake | ~53106500 | 30 0.4 286 3.8 | 120 | cake-mix almonds custard honey yeast ? gelatine | sweet
cream-cake | cream torte | ~53106500 | 30 0.4 286 3.8 | 130 | cake-mix cream ? chocolate gelatine mixed-fruit berries quark | sweet base
fruit-flan | German fruit cake | ~53410100 | 34 1.6 217 2 | 130 | cake-mix mixed-fruit ? yeast plum cherries berries rhubarb apricot gelatine cinnamon | sweet base
quark-pastry | quark pastry | ~53511000 | 37 1 374 8 | 120 | cake-mix quark ? raisins lemon apricot | sweet

# dessert
ice-cream | ice cream, gelato, vanilla ice cream, Ben & Jerry's, Haagen-Dazs, soft serve, 🍦, 🍨 | 13110000 | 26 0.8 221 3.6 | 110 cup=135 slice=66 piece=65 | cream sugar ? egg mixed-nuts chocolate wheat | sweet base
ice-cream-cone | ice cream cone, Cornetto, ice cream sandwich | 13120740 | 28 0.9 229 3.8 | 100 | ice-cream wheat | sweet
ice-cream-bar | ice cream bar, Magnum, choc ice, Klondike bar | 13120100 | 24 0.8 331 4.1 | 85 | ice-cream chocolate | sweet
sundae | sundae, McFlurry, Blizzard, banana split, ice cream sundae | 13121000 | 32 1.1 243 3.7 | 180 cup=140 | ice-cream chocolate-sauce ? banana berries | sweet
vegan-ice-cream | vegan ice cream, dairy-free ice cream | 41480020 | 18 0.1 159 0.9 | 110 cup=165 | sugar ? soy coconut mixed-nuts oats peas | sweet
frozen-yoghurt | frozen yoghurt, froyo | 11459990 | 22 0 127 3 | 140 cup=175 | milk sugar ? egg mixed-fruit tree-nuts | sweet base
sorbet | sorbet, sherbet, granita, Italian ice | 63430150 | 27 0.5 110 0.8 | 130 cup=200 | sugar mixed-fruit ? milk egg | sweet base
ice-lolly | ice lolly, popsicle, ice pop, Calippo | 91610900 | 19 0 79 0 | 65 | sugar ? mixed-fruit milk | sweet
custard | custard | 13210300 | 11 0 97 5.1 | 130 cup=260 | milk egg sugar ? sweetcorn | sweet
pudding | ~pudding, dessert, vanilla pudding, Angel Delight, blancmange | 13210280 | 23 0 130 1.4 | 130 cup=260 | milk sugar | sweet varied base
chocolate-pudding | chocolate pudding | 13200110 | 23 0 142 2.1 | 130 cup=260 | milk chocolate ? cake-mix | sweet
chocolate-mousse | chocolate mousse, mousse | 13250000 | 16 0.6 212 4.2 | 85 cup=170 | cream chocolate egg ? gelatine | sweet
rice-pudding | rice pudding, kheer, milchreis, tapioca pudding | 13210410 | 18 0.3 108 3.2 | 170 cup=260 | white-rice milk sugar ? egg cinnamon tree-nuts raisins | sweet
bread-and-butter-pudding | bread and butter pudding, bread pudding | 13210110 | 24 1 156 5.6 | 150 cup=200 | bread custard butter raisins | sweet
sticky-toffee-pudding | sticky toffee pudding, sponge pudding, spotted dick | ~53119000 | 39 0.7 273 2.4 | 130 cup=120 | cake-mix dates ? raisins lard | sweet
creme-brulee | creme brulee, creme caramel, flan, panna cotta | 13210370 | 18 0 113 4.1 | 130 cup=260 | cream egg sugar ? gelatine | sweet
tiramisu | tiramisu | 13252600 | 29 0.6 353 5.7 | 130 cup=145 | cake-mix mascarpone coffee cocoa ? wine | sweet caffeine
trifle | trifle | 13252590 | 23 0.4 169 3.5 | 150 cup=145 | cake-mix custard cream berries gelatine ? wine | sweet
jell-o | Jell-O, jelly pot, gelatin dessert, fruit jelly, ~gelatine, ~gelatin | 91501010 | 14 0 60 1.2 | 120 cup=240 | gelatine sugar ? mixed-fruit | sweet
sugar-free-jelly | sugar-free jelly, sugar-free Jell-O | 91511010 | 4.2 0 20 0.8 | 120 cup=240 | gelatine sweetener | sweet
gulab-jamun | gulab jamun, jalebi, barfi, ladoo, laddu, rasgulla, mithai | 91718300 | 47 4 411 6.9 | 60 | milk sugar ? wheat chickpeas mixed-nuts coconut | sweet
halva | halva, halwa | ~91728000 | 73 3.6 444 8.4 | 35 cup=160 | sesame sugar ? mixed-nuts wheat milk egg | sweet
mochi | mochi | 55701000 | 54 0.7 279 2.5 | 45 | white-rice sugar ? beans milk soy sesame peanuts | sweet
yeast-dumpling | sweet yeast dumpling | ~51160000 | 54 3.1 321 10 | 170 | dough milk butter sugar egg ? plum poppy-seeds | sweet
fruit-dumpling | fruit dumpling | ~53410800 | 33 1.7 217 2.2 | 240 piece=80 | wheat quark egg butter sugar ? potato apricot plum strawberries breadcrumbs tree-nuts chocolate | sweet
red-fruit-pudding | red berry pudding | ~63113030 | 29 0.9 122 0.6 | 150 cup=250 | berries cherries sugar ? sweetcorn wheat | sweet

# confectionery
chocolate | chocolate, milk chocolate, chocolate bar, ~Dairy Milk, 🍫, Cadbury, Galaxy, Hershey's, Milka, candy bar, chocolate buttons, Hershey's Kisses, Aero, Easter egg, choco, schokolade, chocolat, Ghirardelli, Godiva, Ritter Sport, Rolo | 91705010 | 59 3.4 535 7.7 | 40 cup=160 piece=7 | cocoa milk sugar ? soy tree-nuts peanuts wheat | sweet base
dark-chocolate | dark chocolate, plain chocolate, bitter chocolate | 91705300 | 60 7.2 550 5.1 | 25 cup=160 piece=10 | cocoa sugar ? milk soy tree-nuts peanuts | sweet base
white-chocolate | white chocolate, Milkybar | 91705400 | 59 0.2 539 5.9 | 35 cup=160 piece=7 | chocolate | sweet
chocolate-chips | chocolate chips, dark chocolate chips | 91705200 | 64 5.9 480 4.2 | 15 cup=225 | chocolate | sweet
chocolate-truffles | chocolate truffles, truffles, Lindor, Lindt, pralines, Ferrero Rocher, Quality Street, Celebrations, Ferrero, bonbon | 91705480 | 80 2.1 366 2.2 | 36 cup=160 piece=12 | chocolate cream ? hazelnuts egg | sweet
nut-chocolate | nut chocolate, Toblerone, chocolate almonds, chocolate peanuts, chocolate covered almonds | 91705015 | 52 4.4 545 11 | 40 cup=160 | chocolate mixed-nuts ? honey egg raisins | sweet
chocolate-raisins | chocolate raisins, Raisinets, yoghurt raisins | 91705550 | 68 3.1 390 4.1 | 35 cup=160 | chocolate raisins | sweet
snickers | Snickers, Snickers bar, Baby Ruth, Butterfinger | 91705520 | 63 2.2 483 6.5 | 50 cup=160 | chocolate peanuts egg | sweet
mars-bar | Mars bar, Milky Way, 3 Musketeers, Creme Egg, Crunchie bar | 91705510 | 74 1.2 446 3.3 | 48 cup=160 | chocolate egg barley | sweet
kitkat | KitKat, Twix, Kinder Bueno, Kinder | 91705080 | 65 1 510 5.7 | 45 cup=160 | chocolate wheat ? hazelnuts barley | sweet
bounty | Bounty, Almond Joy, Mounds | 91705470 | 57 4.1 500 5.4 | 55 cup=160 | chocolate coconut ? almonds | sweet
maltesers | Maltesers, Crunch bar | 91705020 | 60 3.3 511 7.6 | 37 cup=160 piece=2 | chocolate barley wheat | sweet
m-ms | M&M's, Smarties, Minstrels, M&M | 91746100 | 71 2.8 492 4.3 | 45 cup=160 piece=1 | chocolate | sweet
peanut-m-ms | peanut M&M's | 91746110 | 60 3.4 506 11 | 45 cup=160 piece=2.5 | chocolate peanuts | sweet
reeses | Reese's, peanut butter cup, Reese's cup, Reese's peanut butter cup | 91705530 | 64 2.8 487 7.8 | 42 cup=160 piece=21 | chocolate peanut-butter | sweet
sweets | sweets, candy, pick and mix, Skittles, Starburst, jelly beans, candy corn, Swedish Fish, 🍬 | 91700010 | 87 0.9 429 1.9 | 40 cup=160 piece=4 | sugar ? gelatine milk wheat soy sweetcorn | sweet base
gummy-bears | gummy bears, Haribo, wine gums, gummies, jelly babies, fruit pastilles, gummy worms, fruit snacks, Sour Patch Kids | 91745010 | 99 0.1 396 0 | 40 cup=160 piece=3 | sugar gelatine ? wheat mixed-fruit sweetcorn | sweet
boiled-sweets | boiled sweets, hard candy, lollipop, Werther's, Jolly Rancher, Life Savers, lolly, 🍭 | 91745025 | 98 0 394 0 | 12 cup=160 piece=6 | sugar ? milk soy | sweet
mints | mints, ~peppermint, Polo, Tic Tac, Mentos, Altoids, breath mint, mint imperials | 91745000 | 98 0 394 0 | 4 piece=2 | sugar ? gelatine | sweet
toffee | toffee, Tootsie Roll, caramel, fudge, butterscotch, taffy | 91723030 | 82 0 384 3.1 | 30 cup=160 piece=9 | sugar butter ? tree-nuts peanuts soy | sweet
liquorice | liquorice, licorice, Twizzlers, liquorice allsorts | 91721000 | 99 0.1 396 0 | 40 cup=160 piece=10 | sugar wheat ? gelatine coconut | sweet
marshmallows | marshmallows, s'mores | 91723000 | 81 0.1 318 1.8 | 30 cup=40 piece=7 | sugar gelatine ? egg sweetcorn | sweet
nougat | nougat, Turkish delight, peanut brittle | 91728000 | 73 3.6 444 8.4 | 35 cup=160 | sugar mixed-nuts ? egg honey milk gelatine | sweet
marzipan | marzipan | 42200600 | 48 4.8 458 9 | 30 cup=227 | almonds sugar ? egg | sweet
fruit-leather | fruit leather, fruit roll-up | 91746350 | 86 0 371 0.1 | 15 | mixed-fruit sugar | sweet
candy-floss | candy floss, cotton candy | 91745050 | 100 0 401 0 | 30 cup=10 | sugar | sweet
sweet-popcorn | sweet popcorn, toffee popcorn, caramel corn, kettle corn, caramel popcorn | 54403110 | 78 5.2 428 3.8 | 35 cup=35 | popcorn sugar ? peanuts | sweet
chewing-gum | chewing gum, gum, sugar-free gum | 91802000 | 95 2.4 268 0 | 2 | sweetener ? soy | sweet
glucose-tablets | glucose tablets, glucose tabs, dextrose tablets, dextrose tabs, energy gel, glucose gel, dextrose, Dextro Energy, ~glucose | ~91745025 | 98 0 394 0 | 15 cup=160 piece=4 | sugar ? sweetcorn | sweet
milk-slice | Kinder milk slice | ~53108200 | 60 3.2 399 3.6 | 28 | milk cake-mix cocoa honey ? chocolate | sweet
chocolate-kiss | chocolate marshmallow | ~53208000 | 68 2 421 4 | 25 | sugar egg chocolate wheat ? coconut | sweet
candied-almonds | candied almonds | ~42101350 | 36 7.3 579 14 | 50 piece=2 | almonds sugar ? cinnamon | sweet
`;

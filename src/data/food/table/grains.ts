// The columns are explained in foods.precomputed.ts.
export default `
# bread
pumpernickel | pumpernickel, pumpernickel bread, vollkornbrot, schwarzbrot | 51404010 | 48 6.5 250 8.7 | 50 slice=40 piece=40 | rye dough ? mixed-seeds | gentle
multigrain-bread | multigrain bread, granary bread, seeded bread, wholegrain bread, multigrain toast, granary toast, seeded toast, wholegrain toast, multiseed bread | 51601020 | 43 7.4 265 13 | 72 slice=36 piece=36 | dough rye oats mixed-seeds ? tree-nuts | gentle
rye-bread | rye bread, rye toast, rye | 51401010 | 48 5.8 259 8.5 | 64 slice=32 piece=32 | rye dough ? mixed-seeds | gentle
bread | bread, loaf, brot, soldiers | 51000100 | 49 2.3 267 9.4 | 60 slice=30 piece=30 | dough | base
white-bread | white bread | 51101000 | 49 2.3 267 9.4 | 60 cup=40 slice=30 piece=30 | dough
toast | toast, white toast | 51000110 | 54 2.5 293 10 | 54 slice=27 piece=27 | dough | base
wholemeal-bread | wholemeal bread, whole wheat bread, brown bread, wheat bread, spelt bread | 51300110 | 43 6 254 12 | 72 slice=36 piece=36 | dough ? oats honey
wholemeal-toast | wholemeal toast, whole wheat toast, brown toast, wheat toast | 51300120 | 47 6.6 279 14 | 66 slice=33 piece=33 | wholemeal-bread
sourdough | sourdough, sourdough bread, sourdough toast | 51133010 | 52 2.2 272 11 | 80 slice=45 piece=45 | wheat yeast ? rye sesame barley
sprouted-bread | sprouted bread, Ezekiel bread | 51300300 | 34 5.3 188 13 | 68 slice=34 piece=34 | dough lentils soy barley
gluten-free-bread | gluten-free bread, gluten-free toast, gluten-free roll, GF bread, GF toast | 51808000 | 46 4.3 248 4.3 | 60 cup=40 slice=30 piece=30 | white-rice potato yeast ? sweetcorn egg soy milk mixed-seeds lupin buckwheat
baguette | baguette, French bread, French stick, crusty bread | 51107010 | 52 2.2 272 11 | 64 cup=45 slice=30 | dough
ciabatta | ciabatta, Italian bread | 51109010 | 48 2.1 259 9.5 | 70 slice=31 | dough
focaccia | focaccia | 51108010 | 36 1.8 249 8.8 | 57 slice=57 | dough herbs ? olives tomato garlic onion cheese
soda-bread | soda bread, Irish soda bread | 52408000 | 51 2.3 301 6.5 | 74 slice=45 | wheat milk ? egg oats raisins
garlic-bread | garlic bread, garlic knots, dough balls | 51121015 | 42 2.5 349 8.3 | 79 slice=35 piece=35 | dough garlic butter ? herbs cheese | poor
raisin-bread | raisin bread, fruit loaf, malt loaf, raisin toast, cinnamon raisin bread, teacake | 51129010 | 52 2.5 270 8.8 | 60 slice=32 piece=32 | dough dried-fruit ? cinnamon egg butter
brioche | brioche, challah, brioche bun | 51167000 | 36 1.5 427 9 | 50 | dough egg butter
bread-roll | bread roll, roll, bap, dinner roll, white roll, brotchen, barm, ~bun | 51000200 | 50 1.8 279 9.8 | 55 | dough ? egg | base
wholemeal-roll | wholemeal roll, whole wheat roll, brown roll, seeded roll | 51320500 | 46 3.8 273 8.6 | 60 | bread-roll ? mixed-seeds oats
burger-bun | burger bun, hamburger bun, hot dog bun | 51154100 | 49 2.3 267 9.4 | 52 | bread-roll sesame
bagel | bagel, plain bagel, everything bagel | 51180010 | 52 1.6 264 11 | 95 | dough ? egg onion garlic mixed-seeds | base
wholemeal-bagel | wholemeal bagel, whole wheat bagel | 51301750 | 49 4.1 250 10 | 95 | bagel
cinnamon-raisin-bagel | cinnamon raisin bagel | 51180030 | 55 1.9 268 9.8 | 95 | bagel raisins cinnamon
bagel-thin | bagel thin, sandwich thin, mini bagel | 51180010 | 52 1.6 264 11 | 45 | bagel
english-muffin | English muffin | 51186010 | 44 3.5 227 8.9 | 58 | dough milk ? sweetcorn egg
crumpet | crumpet, pikelet | ~51186010 | 44 3.5 227 8.9 | 55 | wheat yeast ? milk soy
pitta | pitta, pita, pitta bread, pita bread | 51109100 | 56 2.2 275 9.1 | 57 | dough
wholemeal-pitta | wholemeal pitta, whole wheat pita | 51301600 | 56 6.1 262 9.8 | 57 | dough
flatbread | flatbread, lavash, khubz | ~51109100 | 56 2.2 275 9.1 | 70 | dough ? plain-yoghurt
naan | naan, naan bread, garlic naan, nan bread, peshwari naan | 51108100 | 50 5.2 311 11 | 120 | dough plain-yoghurt butter ? egg garlic almonds coconut raisins
chapati | chapati, roti, chapatti, phulka | 51300175 | 46 9.7 299 7.8 | 80 piece=40 | wheat ? butter
paratha | paratha, aloo paratha | 51300185 | 45 9.6 326 6.4 | 70 | wheat butter ? potato spices
puri | puri, poori, bhatura | 51300180 | 39 3.5 409 6.8 | 36 | wheat ? milk | poor
tortilla | tortilla, flour tortilla, tortilla wrap | 52215200 | 49 3.5 306 8.2 | 56 | wheat ? soy milk pork sweetcorn
wholemeal-tortilla | wholemeal tortilla, whole wheat tortilla, wholemeal wrap, whole wheat wrap | 52215260 | 46 9.8 310 9.8 | 56 | tortilla
corn-tortilla | corn tortilla, taco shell, tostada | 52215100 | 45 6.3 218 5.7 | 56 piece=28 | sweetcorn ? wheat
cornbread | cornbread, corn muffin, hush puppies | 52201000 | 54 2.3 330 6.6 | 60 cup=89 | sweetcorn batter ? pork
buttermilk-biscuit | buttermilk biscuit, American biscuit | 52101000 | 43 2.5 370 7.1 | 45 | wheat milk butter ? egg soy pork | poor
biscuits-and-gravy | biscuits and gravy | 58128000 | 17 0.8 224 6.2 | 220 | buttermilk-biscuit sausage milk | poor
soft-pretzel | soft pretzel, brezel, pretzel roll, laugenbrezel, brezn | 54408400 | 69 1.7 345 8 | 90 cup=147 | dough ? butter pork
breadsticks | breadsticks, grissini | 51184000 | 68 3 412 12 | 20 cup=46 piece=6 | dough
bruschetta | bruschetta | 51136000 | 21 1.5 171 4.3 | 90 slice=43 piece=43 | baguette tomato garlic herbs ? cheese onion
croutons | croutons | 51185000 | 64 5 465 11 | 10 cup=40 | dough ? garlic cheese herbs
stuffing | stuffing | 51182010 | 22 0.9 177 3.1 | 100 cup=200 | bread onion herbs stock ? egg sausage chestnuts butter
yorkshire-pudding | Yorkshire pudding, popover, yorkie, Yorkshires | 52311010 | 35 1.1 268 11 | 31 | batter ? beef
injera | injera | 51807000 | 19 2.8 93 2.5 | 127 cup=68 | ? wheat barley
arepa | arepa | 52220110 | 30 2.4 267 5.7 | 115 | sweetcorn ? cheese
dosa | dosa, masala dosa, uttapam | 58174100 | 31 2.2 184 5.5 | 170 | white-rice lentils ? potato curry-base
idli | idli | 55702000 | 25 5.8 128 6.4 | 76 piece=38 | white-rice lentils ? wheat
mixed-bread | wheat and rye bread | ~51401010 | 48 5.8 259 8.5 | 90 slice=45 piece=45 | dough rye | base
spelt-bread | wholemeal spelt bread | ~51300110 | 43 6 254 12 | 90 slice=45 piece=45 | dough spelt ? mixed-seeds oats | base
protein-bread | low-carb protein bread | ~41812600 | 9 6.1 290 23 | 90 slice=45 piece=45 | wheat soy mixed-seeds sesame yeast ? lupin egg milk oats peas tree-nuts rye barley
rye-roll | rye roll | 51420000 | 48 5.8 259 8.5 | 65 | bread-roll rye
seeded-roll | multigrain roll | 51620000 | 45 3.8 263 9.6 | 75 | bread-roll mixed-seeds sesame ? oats poppy-seeds tree-nuts
cheese-topped-roll | cheese-topped roll | 51154600 | 50 1.9 315 12 | 85 | bread-roll cheese ? bacon
buttered-pretzel | buttered pretzel | 54408410 | 69 1.7 345 8 | 100 | soft-pretzel butter
bread-dumpling | bread dumpling | ~51182020 | 18 0.8 192 3.3 | 180 piece=90 | bread egg milk onion herbs ? bacon cheese | base
breading | breadcrumb coating | ~51101010 | 54 2.5 293 10 | 25 cup=110 | breadcrumbs

# cracker
crispbread | crispbread, Ryvita, rye crispbread, Wasa, rye crackers | 54305010 | 82 16 366 7.9 | 20 piece=10 | rye ? wheat sesame oats mixed-seeds milk | gentle
oatcakes | oatcakes | 54102050 | 71 6.9 455 7.3 | 22 piece=11 | oats ? wheat milk tree-nuts | gentle
crackers | crackers, cream crackers, water biscuits, water crackers, Jacob's | 54001000 | 61 2.3 510 6.6 | 24 cup=50 piece=6 | wheat ? milk soy sesame barley egg yeast | base
wholegrain-crackers | wholegrain crackers, Triscuits, Wheat Thins, whole wheat crackers, multigrain crackers, seeded crackers, wheat crackers | 54338000 | 70 8.6 441 8.9 | 28 cup=50 piece=3.5 | crackers ? mixed-seeds
saltines | saltines, saltine crackers, soda crackers, oyster crackers | 54325000 | 74 2.8 418 9.5 | 18 cup=50 piece=3 | crackers | poor
ritz-crackers | Ritz crackers, Ritz, butter crackers, Tuc, club crackers | 54301030 | 61 2.3 510 6.6 | 18 cup=50 piece=3.3 | crackers | poor
cheese-crackers | cheese crackers, Cheez-It, Goldfish, Mini Cheddars, Goldfish crackers, cheese straws | 54304000 | 59 2.3 489 11 | 30 cup=50 piece=1 | crackers cheese ? celery onion | poor
peanut-butter-crackers | peanut butter crackers | 54328100 | 58 2.3 494 12 | 39 cup=70 piece=6.5 | crackers peanut-butter | poor
rice-cakes | rice cakes, corn cakes, corn thins | 54318500 | 81 4.2 392 7.1 | 18 cup=30 piece=9 | white-rice ? sweetcorn sesame soy milk | poor
rice-crackers | rice crackers | 54319000 | 83 0 416 10 | 18 cup=40 piece=2 | white-rice ? soy-sauce sesame peanuts fish | poor
matzo | matzo, matzah | 54307000 | 84 3 395 10 | 28 | wheat ? egg
melba-toast | Melba toast, rusk | 51187000 | 77 6.3 390 12 | 18 cup=30 piece=5 | dough ? egg
poppadom | poppadom, papadum, papad, poppadum | 41311000 | 60 19 371 26 | 18 piece=9 | lentils ? chickpeas spices wheat peanuts | poor

# cereal
porridge | porridge, oatmeal, steel cut oats, steel cut oatmeal, oat porridge | 56202960 | 11 1.7 76 2.2 | 240 cup=240 | oats ? milk | gentle base
muesli | muesli, Alpen, musli | ~57301600 | 74 15 373 12 | 50 cup=50 | oats wheat dried-fruit mixed-nuts ? milk barley mixed-seeds | gentle
bran-cereal | bran cereal, All-Bran, Fiber One, bran | ~57207000 | 75 20 361 9.7 | 40 cup=50 | wheat barley | gentle
oats | oats, old fashioned oats, rolled oats, porridge oats, Quaker oats, jumbo oats, oat flakes, oat bran | 57602100 | 68 10 379 13 | 40 cup=80 | gluten ? wheat barley
instant-oatmeal | instant oatmeal, instant porridge, Oat So Simple, Ready Brek, instant oats, porridge pot | 56203130 | 20 1.9 102 2.4 | 240 cup=240 | oats sugar ? milk soy cinnamon apple tree-nuts
overnight-oats | overnight oats, bircher muesli, bircher | ~56203066 | 16 1.7 116 5.6 | 240 cup=240 | oats milk ? plain-yoghurt apple mixed-nuts chia-seeds berries honey | base
chia-pudding | chia pudding, chia seed pudding | ~42401200 | 13 1.5 128 3 | 170 cup=226 | chia-seeds ? milk coconut almonds soy honey
granola | granola, granola clusters | 57227000 | 67 7.4 420 9.8 | 50 cup=110 | oats sugar ? honey mixed-nuts dried-fruit mixed-seeds wheat milk soy coconut | base
cereal | cereal, breakfast cereal | 57100100 | 78 6.6 379 7.7 | 40 cup=35 | wheat sugar ? sweetcorn white-rice oats barley milk soy mixed-nuts honey dried-fruit | base poor
cornflakes | cornflakes | 57134000 | 80 3.5 365 6.4 | 30 cup=30 | sweetcorn barley sugar | poor
frosted-flakes | frosted flakes, Frosties | 57348000 | 85 2.6 375 4.8 | 40 cup=40 | cornflakes | poor
crunchy-nut | Crunchy Nut, Crunchy Nut cornflakes, honey nut cornflakes | ~57348000 | 85 2.6 375 4.8 | 40 cup=40 | cornflakes peanuts honey ? tree-nuts | poor
bran-flakes | bran flakes | 57207000 | 75 20 361 9.7 | 40 cup=50 | wheat barley sugar
raisin-bran | raisin bran, sultana bran, Fruit n Fibre | 57329000 | 79 12 353 8.1 | 50 cup=60 | bran-flakes raisins ? mixed-nuts coconut banana apple | poor
weetabix | Weetabix, Weet-Bix, wheat biscuits, Oatibix | ~57417000 | 74 13 358 12 | 38 cup=45 piece=19 | wheat barley ? oats
shredded-wheat | Shredded Wheat | 57417000 | 74 13 358 12 | 45 cup=45 piece=22 | wheat
frosted-mini-wheats | Frosted Mini-Wheats, Mini-Wheats, frosted wheats | 57214000 | 79 10 367 9.5 | 50 cup=50 | wheat sugar gelatine | poor
shreddies | Shreddies, Wheat Chex, Grape-Nuts, malted wheats | 57411000 | 75 14 356 10 | 45 cup=60 | wheat barley sugar
cheerios | Cheerios, multigrain Cheerios | 57123000 | 68 10 374 12 | 30 cup=30 | oats ? wheat barley sweetcorn white-rice tree-nuts
honey-nut-cheerios | Honey Nut Cheerios | 57241000 | 76 7.6 385 8.6 | 40 cup=40 | cheerios honey almonds | poor
rice-krispies | Rice Krispies, puffed rice, Rice Chex, rice pops | 57151000 | 80 0.4 358 7 | 30 cup=25 | white-rice barley sugar | poor
coco-pops | Coco Pops, Cocoa Puffs, Cocoa Krispies, chocolate cereal, Krave | 57126000 | 82 1.4 380 5.3 | 40 cup=40 | rice-krispies chocolate ? wheat sweetcorn | sweet
special-k | Special K, Special K red berries | 57344000 | 68 3.2 356 19 | 35 cup=35 | white-rice wheat barley sugar ? milk berries tree-nuts soy | poor
froot-loops | Froot Loops, Lucky Charms, Cap'n Crunch, Apple Jacks, Sugar Puffs, fruit loops, Fruity Pebbles | 57221700 | 82 5.4 383 5.1 | 30 cup=30 | cereal gelatine | sweet
cinnamon-toast-crunch | Cinnamon Toast Crunch, Curiously Cinnamon, Golden Grahams | 57125000 | 75 5.1 414 5.9 | 40 cup=40 | cereal cinnamon | sweet
honey-bunches-of-oats | Honey Bunches of Oats, Kashi, Life cereal | 57237100 | 76 4.6 392 7.4 | 45 cup=45 | cereal honey | poor
corn-chex | Corn Chex, Chex, Kix, Corn Pops | 57132000 | 77 5.4 369 7.9 | 30 cup=30 | sweetcorn sugar ? barley white-rice | poor
grits | grits | 56200990 | 12 0.7 71 1.2 | 240 cup=240 | sweetcorn ? butter cheese
semolina | semolina, cream of wheat, farina | 56206990 | 10 0.5 65 1.4 | 240 cup=240 | wheat ? milk
congee | congee, rice porridge, jook | 56205101 | 8.4 0.1 39 0.8 | 255 cup=255 | white-rice ? stock ginger soy-sauce sesame egg
flour | flour, wheat flour, breadcrumbs, panko | ~51187000 | 77 6.3 390 12 | 20 cup=30 | wheat
almond-flour | almond flour, ground almonds, almond meal | 42101000 | 20 11 626 21 | 28 cup=141 | almonds
wheat-germ | wheat germ, wheat bran | 57412000 | 50 15 382 29 | 15 cup=120 | wheat

# pancake
pancakes | pancakes, hotcakes, Scotch pancakes, buttermilk pancakes, drop scones | 55100005 | 35 2.1 282 7.4 | 120 piece=45 | batter sugar | base
crepe | crepe, galette | 55401000 | 22 0.6 224 8.8 | 65 | batter ? buckwheat | base
waffle | waffle, Belgian waffle, Eggo | 55200010 | 48 2.6 309 7.4 | 75 | batter sugar | base
french-toast | French toast, eggy bread | 55300010 | 32 1.2 273 10 | 130 piece=65 slice=65 | bread egg milk ? cinnamon
kaiserschmarrn | kaiserschmarrn | ~55101000 | 35 2.1 282 7.4 | 250 | batter sugar butter ? raisins almonds apple | sweet

# grain
pearl-barley | pearl barley, barley | 56200410 | 27 3.7 139 2.2 | 170 cup=170 | barley | gentle
quinoa | quinoa | 56204005 | 21 2.8 120 4.4 | 170 cup=170 | | gentle base
bulgur | bulgur, bulgur wheat, bulghur, freekeh, cracked wheat | 56207110 | 18 4.5 83 3.1 | 140 cup=140 | wheat | gentle
brown-rice | brown rice, wholegrain rice, red rice, black rice, brown basmati rice | 56205018 | 26 1 123 2.4 | 160 cup=195 | white-rice | gentle
white-rice | white rice, rice, jasmine rice, long grain rice, steamed rice | 56205008 | 28 0.4 129 2.7 | 160 cup=158 | | base
basmati-rice | basmati rice, basmati | ~56205008 | 28 0.4 129 2.7 | 160 cup=158 | white-rice
wild-rice | wild rice | 56205210 | 21 1.8 100 4 | 160 cup=164 | white-rice
sticky-rice | sticky rice, glutinous rice, sushi rice | 56205190 | 21 1 96 2 | 160 cup=174 | white-rice
pilau-rice | pilau rice, pilaf, rice pilaf, pulao, pilau, jeera rice, yellow rice | 58162310 | 24 0.4 137 3.3 | 180 cup=206 | white-rice spices stock ? butter tree-nuts raisins
fried-rice | fried rice, egg fried rice, vegetable fried rice | 58150110 | 32 1.1 174 3.8 | 220 cup=166 | white-rice egg peas wok ? carrot ham | base
chicken-fried-rice | chicken fried rice | 58150320 | 28 0.9 173 7.3 | 280 cup=198 | fried-rice chicken
special-fried-rice | special fried rice, nasi goreng, shrimp fried rice, prawn fried rice, pork fried rice | 58150310 | 32 1.1 174 3.8 | 280 cup=198 | fried-rice pork prawns chicken
coconut-rice | coconut rice | 58161200 | 27 1.9 267 3.6 | 150 cup=200 | white-rice coconut
mexican-rice | Mexican rice, Spanish rice, jollof rice, jollof, tomato rice | 58163420 | 20 1.1 101 2.9 | 182 cup=243 | white-rice texmex stock
rice-and-beans | rice and beans, rice and peas, red beans and rice, black beans and rice | 58160110 | 25 3.7 164 6.5 | 260 cup=170 | white-rice beans ? onion garlic coconut pork spices
risotto | risotto, mushroom risotto | ~58164510 | 20 0.3 152 5.3 | 300 cup=204 | white-rice parmesan butter stock ? wine mushrooms peas garlic | base
couscous | couscous | 56207160 | 23 1.4 111 3.8 | 160 cup=160 | wheat | base
spelt | spelt, farro, wheat berries | ~56132990 | 30 3.9 148 6 | 170 cup=170 | wheat
buckwheat | buckwheat, kasha | 56200510 | 19 2.6 118 3.2 | 170 cup=170
millet | millet, amaranth, sorghum | 56202000 | 24 1.3 118 3.5 | 170 cup=170
polenta | polenta, cornmeal, ugali | 56201516 | 12 0.6 58 1.1 | 240 cup=240 | sweetcorn ? butter cheese
upma | upma, poha | 58174000 | 14 1.3 87 2 | 170 cup=170 | wheat white-rice spices onion ? mustard peanuts cashews butter
khichdi | khichdi, kitchari, mujadara | 58160810 | 22 4.3 115 5.8 | 260 cup=198 | white-rice lentils spices ? butter onion

# pasta
wholewheat-pasta | wholewheat pasta, wholemeal pasta, wholegrain pasta, brown pasta, whole wheat spaghetti, wholemeal spaghetti | 56132990 | 30 3.9 148 6 | 180 cup=140 | wheat ? egg soy | gentle base
lentil-pasta | lentil pasta, chickpea pasta, red lentil pasta | ~41302020 | 27 7.6 163 8.8 | 180 cup=185 | lentils chickpeas ? peas soy | gentle base
pasta | pasta, spaghetti, penne, fusilli, macaroni, tagliatelle, linguine, fettuccine, rigatoni, farfalle, orzo, rotini, angel hair, pappardelle, ziti, penne pasta | 56130000 | 31 1.8 157 5.8 | 200 cup=140 | wheat ? egg soy | base
gluten-free-pasta | gluten-free pasta, gluten-free spaghetti, GF pasta | 56140100 | 38 1.4 179 3.2 | 200 cup=140 | white-rice sweetcorn ? soy lupin egg lentils | base
noodles | noodles, egg noodles | 56112000 | 25 1.2 137 4.5 | 160 cup=160 | wheat egg ? soy | base
udon | udon, udon noodles, wheat noodles | ~56130000 | 31 1.8 157 5.8 | 200 cup=140 | wheat ? soy egg | base
soba | soba noodles, soba, buckwheat noodles | ~56113000 | 30 3.9 148 6 | 160 cup=160 | buckwheat wheat ? soy
rice-noodles | rice noodles, vermicelli, rice vermicelli | 56117090 | 24 1 107 1.8 | 175 cup=175 | white-rice ? wheat | base
glass-noodles | glass noodles | 56116990 | 21 0.1 84 0 | 190 cup=190 | mung-beans ? sweet-potato
instant-noodles | instant noodles, Pot Noodle, ramen noodles, instant ramen, cup noodles, Super Noodles, Maggi | 58407030 | 9 0.4 66 1.5 | 350 cup=245 | noodles stock wok ? milk | poor
spaetzle | spaetzle, spatzle, kasespatzle | ~56112000 | 25 1.2 137 4.5 | 220 cup=160 | noodles ? cheese onion
gnocchi | gnocchi | 58122220 | 17 1 135 2.4 | 188 cup=188 | potato wheat ? egg milk sulphites | base
pasta-with-tomato-sauce | pasta with tomato sauce, tomato pasta, spaghetti with tomato sauce, pasta pomodoro, pasta marinara, spaghetti marinara, arrabbiata, penne arrabbiata, pasta arrabbiata, penne alla vodka, pasta puttanesca | 58146221 | 18 1.7 160 3.4 | 320 cup=250 | pasta sugo ? olives chilli-pepper seafood
spaghetti-bolognese | spaghetti bolognese, spag bol, pasta bolognese, spaghetti with meat sauce, pasta with meat sauce | 58146321 | 18 1.5 178 5.4 | 350 cup=250 | pasta bolognese-sauce
spaghetti-and-meatballs | spaghetti and meatballs, pasta and meatballs | 58304010 | 15 1.5 113 5.6 | 354 | pasta meatballs sugo
carbonara | carbonara, spaghetti carbonara, pasta carbonara | ~58146401 | 15 0.9 213 5.7 | 320 cup=250 | pasta egg bacon parmesan ? cream garlic
pasta-alfredo | pasta Alfredo, fettuccine Alfredo, creamy pasta, cacio e pepe | 58146381 | 16 0.9 204 3.7 | 300 cup=250 | pasta alfredo-sauce
chicken-alfredo | chicken Alfredo, chicken pasta | 58146421 | 15 0.9 206 5.8 | 330 cup=250 | pasta chicken alfredo-sauce ? sugo broccoli mushrooms
pesto-pasta | pesto pasta, pasta with pesto | ~58146381 | 16 0.9 204 3.7 | 280 cup=250 | pasta pesto
seafood-pasta | seafood pasta, spaghetti vongole, prawn linguine, shrimp pasta | 58146361 | 18 1.5 166 5.2 | 330 cup=250 | pasta seafood sugo
vegetable-pasta | vegetable pasta, pasta primavera, veggie pasta | 58146301 | 18 1.6 158 3.5 | 320 cup=250 | pasta mixed-vegetables sugo
pasta-bake | pasta bake, baked ziti | 58146150 | 15 1.7 119 3.7 | 320 cup=250 | pasta sugo cheese ? beef sausage chicken tuna
tuna-pasta | tuna pasta, tuna pasta bake, tuna casserole, tuna noodle casserole | 27250610 | 15 0.7 168 10 | 320 cup=224 | pasta tuna cheese-sauce ? sweetcorn sugo mushrooms peas mayonnaise
macaroni-cheese | macaroni cheese, mac and cheese, mac n cheese, macaroni and cheese | 58145110 | 23 1.2 223 8.7 | 260 cup=230 | pasta cheese-sauce
lasagne | lasagne, lasagna, beef lasagne, meat lasagna | 58130011 | 16 1.6 139 7.5 | 320 cup=250 | pasta bolognese-sauce cheese-sauce
vegetable-lasagne | vegetable lasagne, vegetarian lasagne, veggie lasagne | 58130320 | 14 1.2 188 11 | 320 cup=250 | pasta mixed-vegetables sugo cheese-sauce
ravioli | ravioli | 58131110 | 15 0.9 138 6.9 | 250 cup=250 | pasta egg cheese sugo ? beef pork spinach mushrooms tree-nuts pumpkin | base
tortellini | tortellini, tortelloni | 58134620 | 23 1.6 149 6.2 | 250 cup=250 | pasta egg cheese ? ham spinach sugo tree-nuts | base
cannelloni | cannelloni, manicotti, stuffed shells | 58133120 | 16 0.9 153 7.6 | 280 cup=235 | pasta cheese sugo ? spinach beef
pasta-salad | pasta salad, macaroni salad | 58148110 | 25 1.4 221 4.5 | 180 cup=204 | pasta mayonnaise ? salad cheese olives pesto
chow-mein | chow mein, lo mein, stir-fried noodles, fried noodles, yakisoba, Singapore noodles, vegetable chow mein, char kway teow, mee goreng, chow fun, yaki udon | 58136110 | 20 1.3 121 4.8 | 300 cup=200 | noodles mixed-vegetables wok ? chicken pork prawns | base
chicken-chow-mein | chicken chow mein, chicken lo mein, chicken noodles | 58136160 | 16 1 130 9.2 | 320 cup=200 | chow-mein chicken
pad-thai | pad thai, pad see ew | 58137210 | 14 1.2 154 8.1 | 320 cup=200 | rice-noodles egg peanuts fish-sauce wok bean-sprouts ? prawns chicken tofu lime | base
cheese-spaetzle | Swabian cheese noodles | ~58145110 | 23 1.2 223 8.7 | 350 cup=230 | spaetzle cheese onion butter ? cream bacon
maultaschen | Swabian ravioli | ~58131310 | 18 0.6 190 13 | 250 piece=60 | noodles pork spinach onion ? beef stock milk mustard
alpine-macaroni | Alpine macaroni | ~58145110 | 23 1.2 223 8.7 | 350 cup=230 | pasta potato cheese cream onion ? bacon
`;

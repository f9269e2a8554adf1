// The columns are explained in foods.precomputed.ts.
export default `
# egg
egg | egg, boiled egg, hard-boiled egg, soft-boiled egg, poached egg, eier, huevos, pickled egg, 🥚 | 31103010 | 1 0 143 12 | 100 cup=135 slice=5 piece=50
fried-egg | fried egg, 🍳 | 31105030 | 0.9 0 192 12 | 55 cup=135 piece=55 | egg ? butter
scrambled-eggs | scrambled eggs, eggs scrambled, egg scramble, ruhrei | 32130070 | 1 0 143 12 | 120 cup=135 piece=60 | egg milk ? butter | base
omelette | omelette, omelet | 32130070 | 1 0 143 12 | 130 cup=135 | egg ? milk butter | base
cheese-omelette | cheese omelette, ~souffle | 32130170 | 1.5 0 171 13 | 150 cup=135 | omelette cheese
vegetable-omelette | vegetable omelette, veggie omelette, frittata, egg muffins, egg bites | 32130700 | 2 0.2 155 12 | 180 cup=135 | omelette cheese mixed-vegetables ? ham potato | base
spanish-omelette | Spanish omelette, tortilla espanola, Spanish tortilla | 32131210 | 3.1 0.3 134 11 | 170 cup=135 | egg potato onion ? milk
egg-whites | egg whites | 31108110 | 2.4 0 52 11 | 66 cup=135 piece=33 | egg
egg-yolk | egg yolk, yolk | 31111010 | 1 0 327 16 | 17 cup=135 | egg
devilled-eggs | devilled eggs, deviled eggs | 32102000 | 1.1 0 198 12 | 60 piece=30 | egg mayonnaise ? spices
eggs-benedict | eggs Benedict, eggs royale, eggs Florentine | 32101500 | 8.5 0.6 288 14 | 260 | egg english-muffin hollandaise ham ? salmon spinach
shakshuka | shakshuka, shakshouka | ~32130410 | 1.6 0.2 127 11 | 280 cup=135 | egg sugo bell-pepper spices ? feta
huevos-rancheros | huevos rancheros | 32105180 | 8.8 1.7 121 6.7 | 236 cup=135 | egg corn-tortilla texmex beans ? cheese
scotch-egg | Scotch egg | ~27246300 | 2.6 0.2 262 21 | 115 cup=140 | egg sausage breadcrumbs | poor
quiche | quiche, quiche Lorraine | 58125110 | 12 0.7 387 16 | 150 cup=160 | egg pastry cream cheese bacon ? onion | poor
vegetable-quiche | vegetable quiche, spinach quiche, cheese quiche | 58125120 | 12 1 299 10 | 150 cup=160 | egg pastry cream cheese ? mixed-vegetables
egg-foo-yung | egg foo yung | 32105200 | 5.2 0.3 125 12 | 131 cup=175 | egg wok ? prawns chicken pork bean-sprouts

# milk
milk | milk, semi-skimmed milk, 2% milk, reduced fat milk, semi-skimmed, cow's milk, ~milky, milch, leche, 🥛 | 11112110 | 4.9 0 50 3.4 | 200 cup=244
whole-milk | whole milk, full fat milk, full cream milk | 11111000 | 4.6 0 61 3.3 | 200 cup=244 | milk
skimmed-milk | skimmed milk, skim milk, fat-free milk, nonfat milk, 1% milk, low fat milk, skim | 11113000 | 4.9 0 34 3.4 | 200 cup=244 | milk
lactose-free-milk | lactose-free milk, ~lactose-free, Lactaid, Fairlife, Lactaid milk | 11114330 | 4.9 0 50 3.4 | 200 cup=244 | milk
goats-milk | goat's milk | 11116000 | 4.5 0 69 3.6 | 200 cup=244 | milk
buttermilk | buttermilk, ayran | 11115300 | 4.8 0 43 3.5 | 244 cup=244 | milk
kefir | kefir | 11115400 | 7.5 0 52 3.6 | 200 cup=244 | milk | base
soya-milk | soya milk, soy milk, unsweetened soy milk | 11320100 | 1.3 0 38 3.5 | 200 cup=244 | soy
almond-milk | almond milk, unsweetened almond milk | 11350020 | 0.3 0 15 0.6 | 200 cup=244 | almonds ? soy
oat-milk | oat milk, Oatly, oat drink | 11360200 | 5.4 0.5 45 0.7 | 200 cup=244 | oats
rice-milk | rice milk | 11360000 | 9.2 0.3 47 0.3 | 200 cup=244 | white-rice
coconut-milk | coconut milk | 11370000 | 2.9 0 31 0.2 | 200 cup=244 | coconut ? soy tree-nuts
plant-milk | plant milk, non-dairy milk, cashew milk, nut milk, vegan milk, dairy-free milk, hemp milk, pea milk | 11300100 | 3 0.1 31 1.1 | 200 cup=244 | ? soy almonds cashews oats coconut peas mixed-seeds
evaporated-milk | evaporated milk | 11211050 | 10 0 134 6.8 | 16 cup=252 | milk
milk-powder | milk powder, dried milk | 11810000 | 52 0 362 36 | 15 cup=128 | milk ? soy

# cream
cream | cream, ~creamy, ~creamed, single cream, light cream, ~creme | 12110100 | 3.7 0 195 3 | 20 cup=240 | milk
double-cream | double cream, heavy cream, whipping cream, clotted cream, heavy whipping cream | 12130100 | 3.8 0 343 2 | 20 cup=240 | milk
half-and-half | half and half | 12120100 | 4.3 0 131 3.1 | 20 cup=240 | milk
whipped-cream | whipped cream, squirty cream, Cool Whip | 12140000 | 9.5 0 346 1.9 | 20 cup=40 | cream sugar
sour-cream | sour cream, soured cream, creme fraiche | 12310100 | 5.6 0 196 3.1 | 30 cup=240 | milk
coffee-creamer | coffee creamer, creamer, Coffee-Mate, non-dairy creamer, coffee whitener | 12200100 | 11 0 136 1 | 20 cup=240 | milk sugar ? soy sweetcorn coconut | base
coconut-cream | coconut cream | 42401010 | 5.5 2.2 230 2.3 | 30 | coconut
tinned-coconut-milk | tinned coconut milk, canned coconut milk | 42401010 | 5.5 2.2 230 2.3 | 60 cup=240 | coconut
plant-cream | plant cream, oat cream, soya cream | ~12210520 | 11 0 136 1 | 30 cup=240 | ? oats soy coconut almonds cashews lentils

# yoghurt
greek-yoghurt | Greek yoghurt, plain Greek yoghurt, Greek style yoghurt, Fage, skyr, natural Greek yoghurt | 11411400 | 4.8 0 94 8.8 | 150 cup=245 | milk | gentle base
plain-yoghurt | plain yoghurt, natural yoghurt, dahi, unsweetened yoghurt, lactose-free yoghurt | 11411010 | 7 0 63 5.2 | 150 cup=245 | milk | gentle base
yoghurt | yoghurt, live yoghurt | 11400000 | 10 0.1 94 6.7 | 150 cup=245 | milk ? sugar mixed-fruit | base
fruit-yoghurt | fruit yoghurt, Activia, Yoplait, Muller Corner, Mullerlight, flavoured yoghurt, fromage frais, Danone, Petits Filous | 11430000 | 16 0.2 93 4.6 | 150 cup=245 | milk sugar mixed-fruit ? gelatine wheat tree-nuts
vanilla-yoghurt | vanilla yoghurt | 11434090 | 13 0 82 4.5 | 150 cup=245 | milk sugar
fruit-greek-yoghurt | fruit Greek yoghurt, Chobani, Oikos | 11433990 | 11 0.1 91 9.1 | 150 cup=245 | fruit-yoghurt | base
yoghurt-drink | yoghurt drink, drinking yoghurt, Actimel, Yakult | 11436000 | 13 0.1 74 3.6 | 100 cup=245 | fruit-yoghurt | sugary
yoghurt-parfait | yoghurt parfait, parfait | 11446000 | 16 1.3 104 5.2 | 150 | plain-yoghurt granola berries
soya-yoghurt | soya yoghurt, soy yoghurt, Alpro, Alpro soya yoghurt | 41420380 | 12 0.9 90 4.8 | 150 cup=245 | soy ? mixed-fruit tree-nuts | base
plain-soya-yoghurt | plain soya yoghurt, unsweetened soya yoghurt | ~11320100 | 1.3 0 38 3.5 | 150 cup=245 | soya-milk ? tree-nuts | base
coconut-yoghurt | coconut yoghurt, coconut milk yoghurt | 42401100 | 13 1.2 108 2.4 | 150 cup=226 | coconut ? soy tree-nuts milk | base
vegan-yoghurt | vegan yoghurt, dairy-free yoghurt, plant yoghurt, almond yoghurt, oat yoghurt | 42401200 | 13 1.5 128 3 | 150 cup=226 | ? soy almonds cashews coconut oats mixed-fruit | base
quark | quark | ~11411420 | 3.6 0 59 10 | 150 cup=245 | milk | base
raita | raita | ~11440060 | 4.1 0.2 91 5.2 | 60 cup=240 | plain-yoghurt cucumber herbs ? onion spices
herb-quark | quark with herbs | ~14200100 | 4.3 0 82 11 | 100 cup=245 | quark herbs ? onion garlic cream
fruit-quark | sweetened quark | ~11434000 | 12 0.1 114 7.8 | 150 cup=245 | quark sugar mixed-fruit ? gelatine | base

# cheese
cheese | cheese, cheese curds, hard cheese, kase, ~cheesy, ~gratin, ~curd, 🧀 | 14010000 | 4.3 0 381 21 | 30 cup=113 slice=21 | milk
cheddar | cheddar, cheddar cheese, mature cheddar, sharp cheddar, red Leicester, double Gloucester, Wensleydale, Cheshire cheese | 14104100 | 2.4 0 409 23 | 30 cup=113 slice=21 | cheese
mozzarella | mozzarella, mozzarella cheese, burrata, bocconcini | 14107010 | 4.4 0 296 24 | 45 cup=113 slice=21 | cheese
string-cheese | string cheese, cheese stick, cheese string, Babybel | 14107030 | 4.4 0 296 24 | 24 cup=132 slice=21 | cheese
parmesan | parmesan, parmesan cheese, parmigiano, pecorino, grana padano, romano, asiago | 14108010 | 8.4 0 412 30 | 10 cup=100 | cheese ? egg
feta | feta, feta cheese | 14104400 | 5.6 0 273 20 | 40 cup=150 | cheese
halloumi | halloumi, halloumi cheese | ~14107010 | 4.4 0 296 24 | 70 cup=113 slice=25 | cheese
brie | brie, brie cheese | 14103020 | 0.5 0 334 21 | 30 cup=144 | cheese
camembert | camembert | 14103010 | 0.5 0 300 20 | 30 cup=246 | cheese
blue-cheese | blue cheese, stilton, gorgonzola, roquefort | 14101010 | 2.3 0 353 21 | 30 cup=135 slice=21 | cheese
goats-cheese | goat's cheese, chevre | 14104700 | 0.1 0 364 22 | 30 cup=140 | cheese
gouda | gouda, edam, gouda cheese | 14105010 | 2.2 0 356 25 | 30 cup=132 slice=21 | cheese ? egg
swiss-cheese | Swiss cheese, emmental, emmentaler, jarlsberg | 14109010 | 1.4 0 393 27 | 30 cup=108 slice=21 | cheese
gruyere | gruyere, comte, raclette, manchego, fontina | 14105200 | 0.4 0 413 30 | 30 cup=108 slice=21 | cheese
havarti | havarti, muenster, havarti cheese, muenster cheese | 14107200 | 1.1 0 368 23 | 30 cup=113 slice=21 | cheese
monterey-jack | Monterey Jack, pepper jack, Colby, Colby Jack, pepper jack cheese, Colby Jack cheese | 14106200 | 1.9 0 392 23 | 30 cup=113 slice=21 | cheese ? chilli-pepper
provolone | provolone, provolone cheese | 14108400 | 2.5 0 357 23 | 30 cup=132 slice=21 | cheese
american-cheese | American cheese, processed cheese, cheese slice, Velveeta, Kraft single | 14410110 | 7.2 0 340 17 | 21 cup=113 slice=21 | cheese ? soy
cheese-spread | cheese spread, Dairylea, Laughing Cow, pimento cheese | 14420100 | 8.7 0 290 16 | 21 cup=244 slice=21 | cheese ? bell-pepper mayonnaise
cream-cheese | cream cheese, Philadelphia, soft cheese, Boursin, labneh | 14301010 | 4.6 0 343 5.8 | 30 cup=240 | cheese ? garlic herbs
mascarpone | mascarpone | ~14301010 | 4.6 0 343 5.8 | 30 cup=240 | cheese
cottage-cheese | cottage cheese | 14200100 | 4.3 0 82 11 | 105 cup=210 | cheese | base
ricotta | ricotta, ricotta cheese | 14201500 | 6 0 148 9.6 | 60 cup=246 | cheese
paneer | paneer | ~14133000 | 3 0 298 19 | 90 cup=135 | cheese
queso-fresco | queso fresco, cotija | 14133000 | 3 0 298 19 | 21 cup=135 slice=21 | cheese
mozzarella-sticks | mozzarella sticks | 14660200 | 25 2 325 15 | 85 cup=115 piece=28 | mozzarella breadcrumbs | poor
cheese-fondue | cheese fondue, fondue | 14630100 | 1.9 0 276 19 | 150 cup=208 | cheese wine ? wheat garlic
sour-milk-cheese | sour milk cheese | ~14107060 | 3.5 1.8 141 32 | 50 piece=25 slice=25 | cheese ? cumin onion
obatzda | obatzda | ~14420200 | 3.5 0 295 7.1 | 60 cup=240 | camembert butter onion paprika ? cream-cheese beer cumin
raclette | melted raclette | ~14104600 | 1.6 0 389 26 | 150 slice=30 | cheese
fried-cheese | breaded camembert | ~14660200 | 25 2 325 15 | 120 piece=75 | cheese breadcrumbs | poor

# meat
mixed-meat | mixed meat, meat, cold meat, carne, fleisch, ~cutlet, ~tenderloin, 🍖 | 20000000 | 0 0 215 27 | 100 cup=135 | beef pork meat ? chicken lamb turkey
beef | beef, roast beef, beef joint, topside | 21401000 | 0 0 206 29 | 100 cup=135 slice=30 | red-meat meat
steak | steak, beef steak, sirloin, sirloin steak, rump steak, ribeye, ribeye steak, fillet steak, filet mignon, flank steak, T-bone, prime rib, carne asada, flat iron steak, 🥩 | 21101000 | 0 0 229 27 | 180 cup=135 | beef meat ? butter
minced-beef | minced beef, mince, ground beef, beef mince, hamburger meat | 21500100 | 0 0 261 26 | 110 cup=125 | beef meat
burger-patty | burger patty, beef patty, hamburger patty, bunless burger | 21500310 | 0 0 272 25 | 100 cup=125 | beef meat ? onion wheat egg soy sulphites
brisket | brisket, beef brisket, pot roast, short ribs, oxtail | 21417100 | 0 0 231 29 | 120 cup=135 | beef meat ? stock
corned-beef | corned beef, salt beef | 21416000 | 0.5 0 251 18 | 60 cup=135 | beef cured meat
pastrami | pastrami | 25221215 | 0.4 0 147 22 | 56 cup=140 | beef cured meat
beef-jerky | beef jerky, jerky, biltong, meat stick, Slim Jim, Peperami | 21602100 | 11 1.8 410 33 | 30 cup=90 | beef cured soy-sauce meat ? pork | poor
veal | veal | 23201010 | 0.1 0 158 30 | 120 cup=135 | beef meat
pork | pork, roast pork, pork loin, pork shoulder | 22400100 | 0 0 181 27 | 110 cup=135 | red-meat meat
pork-fillet | pork fillet, pork tenderloin | 22210300 | 0.1 0 134 25 | 110 cup=135 | pork meat
pork-chop | pork chop, pork steak | 22101010 | 0 0 195 27 | 120 cup=135 | pork meat
pork-belly | pork belly | 22708020 | 0 0 404 27 | 100 cup=135 | pork meat
minced-pork | minced pork, ground pork, pork mince | 22002000 | 0 0 299 27 | 85 cup=125 | pork meat
pulled-pork | pulled pork, barbecue pork, carnitas, char siu | 27120030 | 12 0.3 226 18 | 140 cup=240 slice=60 | pork barbecue-sauce meat ? soy-sauce orange
ribs | ribs, spare ribs, pork ribs, barbecue ribs, baby back ribs | 22700000 | 12 0.3 254 16 | 180 cup=135 piece=45 | pork barbecue-sauce meat ? beef
pork-knuckle | pork knuckle, schweinshaxe, ham hock, eisbein | 22708010 | 1.1 0 268 15 | 200 cup=140 | pork cured meat
ham | ham, deli ham, honey roast ham | 25230210 | 0.3 0 101 17 | 56 cup=140 slice=23 | pork cured meat ? honey
gammon | gammon, gammon steak, Canadian bacon | 22311000 | 1.6 0 117 19 | 120 cup=135 | pork cured meat
prosciutto | prosciutto, Parma ham, serrano ham, jamon, speck | 22311450 | 0.3 0 195 28 | 30 cup=56 slice=12 | pork meat
bacon | bacon, streaky bacon, back bacon, pancetta, lardons, bacon bits, 🥓 | 22600200 | 1.9 0 484 37 | 30 cup=80 piece=12 slice=12 | pork meat ? sulphites celery
sausage | sausage, pork sausage, bangers, chipolata, sausage link, sausage patty, breakfast sausage, Cumberland sausage | 25221400 | 1.4 0 325 18 | 90 cup=138 slice=15 piece=45 | pork cured meat ? beef egg onion
bratwurst | bratwurst, brat, wurst, weisswurst, kielbasa, Polish sausage, Italian sausage, smoked sausage | 25220350 | 2.9 0 333 14 | 100 | sausage meat
currywurst | currywurst | ~27120110 | 2.6 0.4 234 13 | 200 cup=248 | bratwurst ketchup spices meat | poor
chicken-sausage | chicken sausage, turkey sausage | 25221830 | 1.1 0 193 20 | 90 cup=138 slice=15 piece=45 | chicken turkey cured meat ? pork
frankfurter | frankfurter, wiener, Vienna sausage, saveloy, cocktail sausage | 25210110 | 2.9 0 310 12 | 57 cup=150 | sausage meat ? chicken turkey | poor
chorizo | chorizo | 25220710 | 2.6 0 341 19 | 40 cup=140 slice=15 | pork cured chilli-pepper bell-pepper meat
salami | salami | 25221500 | 0.7 0 378 21 | 30 cup=140 slice=8 | pork cured meat ? beef tree-nuts
pepperoni | pepperoni | 25221250 | 1.2 0 504 19 | 28 cup=140 slice=2 piece=2 | salami chilli-pepper meat | poor
mortadella | mortadella, bologna, leberkase | 25220410 | 6.3 0 281 10 | 57 cup=140 slice=28 | sausage meat ? pistachios chicken
luncheon-meat | luncheon meat, deli meat, cold cuts, lunch meat, Spam, charcuterie | 25230110 | 0.3 0 101 17 | 56 cup=140 slice=28 | mixed-meat cured meat ? pistachios
black-pudding | black pudding, blood sausage, haggis, white pudding | 25220210 | 1.3 0 379 15 | 60 cup=138 | pork oats cured meat ? lamb beef barley
pate | pate, liver pate, liverwurst, leberwurst, foie gras, chicken liver pate | 25112200 | 6.5 0 201 13 | 35 cup=210 | liver pork cured meat ? egg butter onion tree-nuts
liver | liver, liver and onions, kidneys, chicken liver, tripe, offal | 25110140 | 5.1 0 174 26 | 85 cup=125 | beef meat ? lamb chicken pork onion wheat
pork-scratchings | pork scratchings, pork rinds, crackling | 22709010 | 0 0 544 61 | 30 cup=30 | pork meat ? wheat soy msg | poor
lamb | lamb, roast lamb, mutton, lamb shank, leg of lamb, lamb mince | 23000100 | 0 0 292 24 | 110 cup=135 | red-meat meat
lamb-chop | lamb chop, lamb cutlet | 23101000 | 0 0 264 27 | 140 cup=135 piece=70 | lamb meat
goat-meat | goat meat | 23150100 | 0 0 142 27 | 85 cup=135 | red-meat meat
venison | venison, bison, elk | 23321000 | 0 0 167 28 | 120 cup=135 | red-meat meat
rabbit | rabbit | 23310000 | 0 0 204 30 | 120 cup=135 | meat
chicken | chicken, roast chicken, rotisserie chicken, chicken meat, poultry, pollo, hahnchen, 🍗 | 24102000 | 0 0 165 27 | 120 cup=135 slice=60 | poultry meat
chicken-breast | chicken breast, chicken fillet, grilled chicken | 24122131 | 0 0 161 30 | 130 cup=135 slice=60 | chicken meat
chicken-thigh | chicken thigh | 24152231 | 0 0 178 25 | 130 cup=135 piece=80 | chicken meat
chicken-leg | chicken leg, drumstick, chicken drumstick | 24142300 | 0 0 190 23 | 120 cup=135 piece=60 | chicken meat
chicken-wings | chicken wings, wings, buffalo wings, hot wings | 24168020 | 5.1 0.1 267 17 | 140 piece=35 | chicken meat ? hot-sauce butter wheat soy celery barbecue-sauce | poor
fried-chicken | fried chicken, KFC, southern fried chicken, breaded chicken, crispy chicken | 24107070 | 7.1 0.2 251 22 | 170 cup=135 slice=60 piece=100 | chicken breadcrumbs spices meat ? peanuts msg | poor
chicken-nuggets | chicken nuggets, nuggets, McNuggets, popcorn chicken, chicken McNuggets | 24198729 | 15 0.9 307 16 | 100 cup=140 piece=16 | fried-chicken meat | poor
chicken-tenders | chicken tenders, chicken strips, chicken goujons, chicken fingers | 24198739 | 17 1.2 271 19 | 130 cup=140 piece=40 | fried-chicken meat | poor
barbecue-chicken | barbecue chicken | 27146011 | 12 0.3 167 19 | 180 cup=240 | chicken barbecue-sauce meat
jerk-chicken | jerk chicken, peri peri chicken, piri piri chicken, cajun chicken | 24122160 | 0.3 0 204 25 | 160 cup=135 slice=60 | chicken spices garlic onion meat ? soy-sauce lemon
minced-chicken | minced chicken, ground chicken | 24198720 | 0 0 201 27 | 85 cup=130 | chicken meat
turkey | turkey, roast turkey, turkey breast | 24201000 | 0 0 139 29 | 110 cup=135 slice=28 | poultry meat
deli-turkey | deli turkey, turkey slices, turkey ham, smoked turkey | 25230780 | 2.2 0 106 15 | 56 cup=140 slice=20 | turkey cured meat
minced-turkey | minced turkey, ground turkey, turkey mince | 24207000 | 0 0 211 27 | 110 cup=130 | turkey meat
turkey-bacon | turkey bacon | 24208500 | 4.2 0 368 30 | 22 cup=82 piece=11 slice=11 | turkey cured meat
duck | duck, duck breast, goose | 24301010 | 0 0 336 19 | 120 cup=140 | poultry meat
pheasant | pheasant, quail, partridge, guinea fowl | 24404100 | 0 0 238 32 | 120 cup=135 | poultry meat
meatballs | meatballs, Swedish meatballs, frikadelle, rissoles, turkey meatballs | 27260050 | 6.3 0.4 143 12 | 150 cup=235 piece=28 | beef pork breadcrumbs onion meat ? turkey chicken lamb sugo cream
meatloaf | meatloaf | 27260010 | 7.2 0.4 202 18 | 140 cup=140 slice=108 | beef breadcrumbs onion meat ? pork ketchup celery worcestershire-sauce
schnitzel | schnitzel, Wiener schnitzel, escalope, pork schnitzel, chicken schnitzel, country fried steak, tonkatsu, chicken fried steak | 22201400 | 7.2 0.4 275 24 | 170 cup=135 | pork breadcrumbs meat ? veal chicken lemon
chicken-kiev | chicken Kiev, chicken Kyiv, cordon bleu, chicken cordon bleu | 27146400 | 5.5 0.1 280 21 | 160 | fried-chicken butter garlic meat ? ham cheese | poor
chicken-parmesan | chicken parmesan, chicken parmigiana, chicken parm, chicken parma | 27146300 | 8.3 0.8 174 16 | 209 cup=209 | fried-chicken sugo cheese meat
leberkaese | Bavarian meat loaf | ~25220410 | 6.3 0 281 10 | 130 slice=130 | pork beef cured onion meat ? liver mustard celery
rissole | German meat patty | ~27260080 | 7.2 0.4 196 17 | 150 piece=75 | pork beef breadcrumbs onion meat ? mustard milk
weisswurst | Bavarian white sausage | ~25220350 | 2.9 0 333 14 | 140 piece=70 | sausage veal herbs meat ? mustard celery lemon
cheese-sausage | cheese sausage | ~25221310 | 5 0 337 12 | 130 | sausage cheese meat ? mustard celery
boiled-sausage | bockwurst | ~25221110 | 3.2 0 307 11 | 110 slice=12 | sausage meat ? mustard celery
cold-cuts | sliced German sausage | ~25220410 | 6.3 0 281 10 | 40 slice=15 | sausage meat ? mustard celery pistachios chicken turkey
liver-sausage | German liver sausage | 25230560 | 3.1 0 327 14 | 30 cup=210 slice=18 | pork liver cured onion meat ? mustard celery
spreading-sausage | teewurst | ~25221500 | 0.7 0 378 21 | 30 cup=210 | pork cured meat ? beef mustard celery
raw-minced-pork | raw minced pork | ~22002000 | 0 0 299 27 | 60 cup=220 | pork meat ? onion mustard
mixed-mince | beef and pork mince | ~20000200 | 0 0 262 26 | 110 cup=125 | beef pork meat
brawn | brawn, head cheese | 25220910 | 0 0 157 14 | 100 slice=28 | pork gelatine cured meat ? mustard celery gherkins egg
smoked-pork-loin | smoked pork loin, kassler | ~22501010 | 1.8 0 146 28 | 130 slice=60 | pork cured meat
goose | Christmas goose | 24311010 | 0 0 304 25 | 150 cup=140 | poultry meat
gyros-meat | Greek pork strips | ~22000100 | 0 0 192 27 | 180 cup=135 | pork onion garlic spices meat ? chicken turkey plain-yoghurt
cordon-bleu | schnitzel cordon bleu | ~27146250 | 9.3 0.6 210 23 | 200 | schnitzel ham cheese meat
poultry-schnitzel | turkey schnitzel | ~24127200 | 6 0.2 243 22 | 160 | turkey chicken breadcrumbs meat
hunters-schnitzel | hunter's schnitzel | ~27113000 | 2.8 0 185 22 | 260 | pork mushroom-sauce meat ? breadcrumbs

# fish
fish | fish, white fish, fish fillet, pike, whitebait, saltfish, fisch, 🐟 | 26100120 | 0 0 208 23 | 130 cup=135
salmon | salmon, salmon fillet, lachs | 26137160 | 0 0 237 26 | 140 cup=135 | fish
smoked-salmon | smoked salmon, lox, gravlax | 26137190 | 0 0 117 18 | 60 cup=135 slice=20 | salmon ? mustard
tuna | tuna, tuna fish, tinned tuna, canned tuna | 26155110 | 0.1 0 85 19 | 85 cup=135 | fish ? soy
tuna-steak | tuna steak, ahi tuna, ahi | 26153120 | 0 0 176 30 | 130 cup=135 | tuna
cod | cod, pollock, hake, coley, whiting | 26109160 | 0 0 87 19 | 140 cup=135 | fish
haddock | haddock, smoked haddock | 26117160 | 0 0 87 21 | 140 cup=135 | fish
plaice | plaice, sole, flounder, lemon sole | 26115110 | 0 0 128 15 | 130 cup=135 | fish
halibut | halibut, turbot, monkfish | ~26109120 | 0 0 126 19 | 140 cup=135 | fish
sea-bass | sea bass, bass, sea bream, bream, branzino, barramundi | 26141110 | 0 0 161 23 | 130 cup=135 | fish
snapper | snapper, mahi mahi, grouper, red snapper, mahi | ~26141120 | 0 0 161 23 | 130 cup=135 | fish
tilapia | tilapia, basa, perch, carp | 26158000 | 0 0 160 25 | 120 cup=135 | fish
catfish | catfish | 26107120 | 0 0 189 19 | 120 cup=135 | fish
trout | trout, rainbow trout | 26151120 | 0 0 216 25 | 130 cup=135 | fish
mackerel | mackerel | 26121110 | 0 0 237 25 | 110 cup=135 | fish
smoked-mackerel | smoked mackerel | ~26121110 | 0 0 237 25 | 80 cup=135 | mackerel
sardines | sardines, pilchards, sprats | 26139180 | 0 0 208 25 | 85 piece=20 | fish ? tomato
herring | herring, kippers, rollmops, pickled herring | ~26121120 | 0 0 237 25 | 140 cup=135 | fish ? onion mustard vinegar
anchovies | anchovies | 26101110 | 0 0 210 29 | 15 piece=4 | fish
swordfish | swordfish | ~26153120 | 0 0 176 30 | 90 cup=135 | fish
eel | eel, unagi | 26113110 | 7.8 0.3 273 21 | 85 cup=135 | fish ? soy-sauce
caviar | caviar, roe, fish roe | 26211100 | 4 0 264 25 | 16 cup=256 | fish
sashimi | sashimi | 26137100 | 0 0 188 20 | 100 cup=135 piece=18 | fish salmon tuna ? seafood soy-sauce
battered-fish | battered fish, fried fish, breaded fish, battered cod, breaded cod, beer battered fish, beer battered cod | 26109140 | 12 0.5 217 14 | 160 cup=135 | fish breadcrumbs ? barley mustard | poor
fish-fingers | fish fingers, fish sticks | 26100270 | 22 1.5 277 11 | 110 piece=28 | fish breadcrumbs ? mustard
fishcake | fishcake, salmon cake, salmon patty, tuna patty | 27250050 | 10 1.2 212 14 | 85 | fish potato breadcrumbs ? onion mustard
seafood | seafood, shellfish, mixed seafood, frutti di mare | ~26319130 | 1.1 0 90 17 | 120 cup=135 | crustaceans molluscs prawns mussels squid ? fish crab clams
prawns | prawns, shrimp, king prawns, tiger prawns, gambas, 🦐, 🍤 | 26319130 | 1.1 0 90 17 | 100 cup=135 piece=9 | crustaceans ? sulphites
scampi | scampi, fried shrimp, breaded shrimp, tempura prawns, popcorn shrimp, coconut shrimp | 26319140 | 12 0.5 218 12 | 130 cup=135 piece=15 | prawns breadcrumbs ? coconut garlic fish | poor
crab | crab, crabmeat, crab legs | 26305160 | 0 0 83 18 | 85 cup=135 | crustaceans ? fish sulphites
crab-cakes | crab cakes | 27250040 | 4.5 0.3 214 14 | 85 | crab breadcrumbs mayonnaise ? celery fish bell-pepper
crab-sticks | crab sticks, surimi, imitation crab, seafood sticks | 27250520 | 15 0.5 95 7.6 | 85 cup=135 piece=16 | fish crab wheat egg ? soy
lobster | lobster, langoustine | 26311110 | 0 0 97 21 | 120 cup=135 | crustaceans ? butter sulphites
crayfish | crayfish, crawfish | 26309160 | 0 0 97 20 | 85 cup=135 | crustaceans
mussels | mussels, moules | 26313110 | 4.7 0 109 15 | 120 cup=135 piece=8 | molluscs ? wine cream garlic celery onion crustaceans
clams | clams, cockles, whelks | 26303160 | 4.5 0 109 19 | 85 cup=135 | molluscs ? crustaceans
oysters | oysters | 26315100 | 2.7 0 51 5.7 | 85 cup=225 piece=14 | molluscs
scallops | scallops | 26317121 | 4 0 108 15 | 85 cup=135 piece=17 | molluscs ? butter
squid | squid, cuttlefish | 26213120 | 3.8 0 155 19 | 85 cup=135 | molluscs
calamari | calamari, fried squid, squid rings | 26213140 | 14 0.5 234 14 | 120 cup=135 | squid batter | poor
octopus | octopus | ~26213120 | 3.8 0 155 19 | 85 cup=135 | molluscs
snails | snails, escargot | 26321110 | 2.5 0 158 20 | 85 | molluscs butter garlic
ceviche | ceviche, poke | 27151030 | 3.6 0.5 63 10 | 125 cup=250 | fish lime onion chilli-pepper ? seafood tomato soy-sauce sesame
saithe | saithe | ~26109120 | 0 0 126 19 | 140 cup=135 | fish
pike-perch | pike-perch, zander | ~26127120 | 0 0 139 19 | 140 cup=135 | fish
redfish | ocean perch | ~26127120 | 0 0 139 19 | 140 cup=135 | fish
carp | mirror carp | ~26127120 | 0 0 139 19 | 150 cup=135 | fish

# plant-protein
tofu | tofu, bean curd, silken tofu, smoked tofu | 41420010 | 1.2 0.2 61 7.2 | 120 cup=248 | soy ? sesame
firm-tofu | firm tofu, extra firm tofu | ~31103010 | 1 0 143 12 | 120 cup=248 | tofu
fried-tofu | fried tofu, crispy tofu, tofu puffs | 41421010 | 8.9 3.9 270 19 | 110 | tofu ? wheat sweetcorn soy-sauce
tofu-scramble | tofu scramble, scrambled tofu | ~32130070 | 1 0 143 12 | 160 cup=248 | tofu spices ? onion garlic yeast bell-pepper spinach
tempeh | tempeh, natto | ~41420200 | 13 5.4 211 19 | 100 cup=185 | soy ? barley white-rice
seitan | seitan | ~27145000 | 1.6 0 163 26 | 100 cup=168 | wheat ? soy-sauce garlic
quorn | Quorn, Quorn mince, Quorn pieces, mycoprotein | ~41420020 | 8.6 5 140 12 | 100 cup=168 | mushrooms egg ? milk wheat barley
soya-mince | soya mince, vegan mince, veggie mince, TVP, meatless crumbles, soya chunks | ~41811800 | 8 4.6 197 21 | 100 cup=144 | soy ? meat-free
vegan-chicken | vegan chicken, meatless chicken, plant-based chicken, veggie chicken | 41810600 | 3.6 3.6 224 24 | 84 cup=168 | meat-free
vegan-nuggets | vegan nuggets, veggie nuggets, plant-based nuggets | 41810610 | 8.5 4.3 234 21 | 84 cup=168 piece=18 | meat-free | poor
vegan-sausage | vegan sausage, veggie sausage, vegetarian sausage, plant-based sausage, Linda McCartney sausage | 41810400 | 8.1 2.8 255 20 | 90 slice=28 piece=45 | meat-free
vegan-bacon | vegan bacon, veggie bacon, facon, tempeh bacon | 41810200 | 5.3 2.6 309 12 | 30 piece=10 | meat-free
vegan-meatballs | vegan meatballs, veggie meatballs, veggie balls | 41811800 | 8 4.6 197 21 | 120 cup=144 piece=20 | meat-free
vegan-ham | vegan ham, vegan deli slices, Tofurky | 41811600 | 4.4 1.1 189 18 | 56 | meat-free
veggie-patty | veggie patty, vegan patty, bean patty | 41811890 | 14 4.9 177 16 | 100 cup=125 | meat-free beans
nut-roast | nut roast, nut loaf | ~41811890 | 14 4.9 177 16 | 150 cup=125 | mixed-nuts lentils onion wheat ? egg cheese celery mushrooms chestnuts
jackfruit | jackfruit | ~75208501 | 26 4.7 123 1 | 120 cup=170 | fruit ? barbecue-sauce
vegan-cheese | vegan cheese, dairy-free cheese, plant-based cheese, Violife, cashew cheese, vegan cream cheese | ~12220200 | 23 0 318 1.2 | 30 cup=113 | coconut ? cashews almonds soy potato oats yeast
nutritional-yeast | nutritional yeast, nooch | ~75236000 | 41 27 325 40 | 5 cup=192 | yeast
`;

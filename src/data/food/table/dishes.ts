// The columns are explained in foods.precomputed.ts.
export default `
# soup
lentil-soup | lentil soup, red lentil soup | 41603010 | 10 3.7 60 3.8 | 300 cup=255 | lentils stock ? tomato spices milk bacon | gentle
vegetable-soup | vegetable soup, veg soup, veggie soup | 75649110 | 5.1 1 27 0.8 | 300 cup=245 | mixed-vegetables stock ? potato milk barley beans | gentle
soup | soup | 58400000 | 6.1 1.8 49 3.5 | 300 cup=245 | stock | varied base
tomato-soup | tomato soup | 74602010 | 7.7 0.6 34 0.6 | 300 cup=245 | tomato stock ? cream sugar herbs
cream-of-tomato-soup | cream of tomato soup, tomato bisque | 74601010 | 6.4 1 70 1.2 | 300 cup=255 | tomato-soup cream
chicken-soup | chicken soup, chicken and vegetable soup | 28340660 | 4 0.8 40 3.4 | 300 cup=245 | chicken stock ? mixed-vegetables noodles milk
chicken-noodle-soup | chicken noodle soup | 58403040 | 6.2 0.7 53 3.8 | 300 cup=245 | chicken noodles stock
cream-of-chicken-soup | cream of chicken soup | 28345110 | 6.8 0.9 91 4 | 300 cup=255 | chicken cream wheat stock
noodle-soup | noodle soup | 58400100 | 10 0.8 90 5.5 | 300 cup=245 | noodles stock ? chicken wok
mushroom-soup | mushroom soup, cream of mushroom soup | 75607060 | 5.7 1.2 74 2.1 | 300 cup=255 | mushrooms cream stock
minestrone | minestrone, minestrone soup | 75651000 | 7.3 1.5 40 1.7 | 300 cup=245 | mixed-vegetables pasta beans sugo stock ? parmesan bacon
pea-soup | pea soup, split pea soup | 41602050 | 11 3.8 61 3.5 | 300 cup=255 | peas stock ? ham cream
pea-and-ham-soup | pea and ham soup | 41602030 | 9.1 3.3 80 5.6 | 300 cup=255 | pea-soup ham
bean-soup | bean soup, black bean soup | 41601010 | 12 4 67 3.8 | 300 cup=255 | beans stock ? tomato ham spices
potato-soup | potato soup, leek and potato soup | 71801000 | 10 1.2 90 1.5 | 300 cup=255 | potato leek stock cream ? bacon
pumpkin-soup | pumpkin soup, butternut squash soup, squash soup | 73502000 | 6.9 1.5 72 1.1 | 300 cup=245 | pumpkin stock ? cream coconut spices ginger
carrot-soup | carrot soup, carrot and coriander soup | ~73502000 | 6.9 1.5 72 1.1 | 300 cup=245 | carrot stock ? cream coriander potato ginger orange
broccoli-soup | broccoli soup, broccoli cheddar soup, broccoli and stilton soup, broccoli cheese soup | 72302100 | 6.1 1.3 82 4.3 | 300 cup=255 | broccoli cheese cream stock
french-onion-soup | French onion soup, onion soup | 75608100 | 12 1.1 108 5.5 | 300 cup=245 | onion beef stock cheese bread ? wine
beef-soup | beef soup, oxtail soup, Scotch broth, vegetable beef soup | 75652010 | 4 0.8 47 3.3 | 300 cup=245 | beef stock mixed-vegetables ? pearl-barley lamb potato
clam-chowder | clam chowder, chowder, Manhattan clam chowder, New England clam chowder | 28355110 | 9.2 1 93 3.1 | 300 cup=255 | clams potato cream stock ? bacon seafood sweetcorn
corn-chowder | corn chowder, sweetcorn soup | ~75611010 | 7.8 1.1 78 1.4 | 300 cup=255 | sweetcorn potato cream stock ? bacon chicken egg
fish-soup | fish soup, bouillabaisse, Cullen skink, fish stew | 27350110 | 1.6 0.3 67 8.2 | 300 cup=255 | fish seafood stock ? tomato cream potato wine
lobster-bisque | lobster bisque, bisque | 28355250 | 5.9 0.9 75 2.3 | 255 cup=255 | seafood lobster cream stock ? tomato wine
miso-soup | miso soup | 41601070 | 2.3 0.6 24 2.2 | 200 cup=245 | miso tofu seaweed fish ? spring-onion
ramen | ramen, ramen bowl | 58407034 | 14 0.9 127 7.1 | 500 cup=245 | noodles pork egg wok stock ? chicken miso seaweed | base
pho | pho, beef pho, chicken pho | 28310330 | 5.6 0.4 77 5.8 | 550 cup=245 | rice-noodles beef fish-sauce stock spices bean-sprouts ? chicken hoisin-sauce lime
laksa | laksa | ~58407046 | 15 1 112 5.8 | 500 cup=245 | rice-noodles coconut prawns thai-paste ? chicken egg tofu
tom-yum | tom yum, tom kha, tom yum soup | ~28355480 | 4 0.8 30 2.6 | 300 cup=245 | prawns thai-paste mushrooms ? coconut chicken milk
wonton-soup | wonton soup | 58408010 | 3 0.3 33 2.4 | 300 cup=245 | dumplings stock
hot-and-sour-soup | hot and sour soup | 28340750 | 4.3 0.5 39 2.6 | 245 cup=245 | tofu egg mushrooms wok stock ? pork vinegar
egg-drop-soup | egg drop soup | 32300100 | 4.3 0.4 27 1.2 | 245 cup=245 | egg chicken stock ? sweetcorn sesame
gazpacho | gazpacho | 75604600 | 4.5 1 26 0.8 | 245 cup=245 | tomato cucumber bell-pepper onion garlic vinegar ? bread almonds celery
borscht | borscht, beetroot soup | 75601100 | 3.9 0.8 20 0.5 | 300 cup=245 | beetroot cabbage stock ? beef sour-cream potato tomato
tortilla-soup | tortilla soup, pozole | 58421080 | 13 1.3 102 4.2 | 300 cup=245 | chicken corn-tortilla texmex stock ? cheese pork beans
matzo-ball-soup | matzo ball soup | 58404500 | 11 0.9 73 3.1 | 300 cup=245 | matzo egg chicken stock
mulligatawny | mulligatawny | 41603030 | 7 1.8 48 1.7 | 300 cup=245 | lentils chicken curry-base stock ? apple white-rice
cream-soup | cream soup | ~75611010 | 7.8 1.1 78 1.4 | 300 cup=245 | cream stock wheat | varied base
asparagus-soup | cream of asparagus soup | ~75611010 | 7.8 1.1 78 1.4 | 300 cup=245 | asparagus cream stock wheat
goulash-soup | Hungarian beef soup | ~75652010 | 4 0.8 47 3.3 | 300 cup=245 | beef potato bell-pepper onion stock spices ? pork tomato wine
pancake-soup | pancake soup | ~58400100 | 10 0.8 90 5.5 | 300 cup=245 | beef stock batter
dumpling-soup | dumpling soup | ~58404500 | 11 0.9 73 3.1 | 300 cup=245 | beef stock wheat egg butter ? liver pork
barley-soup | Grisons barley soup | ~58401010 | 6.7 1.1 58 3.3 | 300 cup=245 | pearl-barley stock carrot leek ? bacon beef cream
cheese-and-leek-soup | cheese and leek soup | ~72302100 | 6.1 1.3 82 4.3 | 300 cup=245 | leek cheese mixed-mince stock ? cream

# sandwich
sandwich | sandwich, sarnie, butty, sub, hoagie, panini, Subway, sub sandwich | 27500050 | 34 1.9 287 13 | 170 | bread | varied base
wrap | wrap | 27500300 | 23 1.5 232 13 | 190 | tortilla | varied base
cheese-sandwich | cheese sandwich, cheese roll, cheese and pickle sandwich, kasebrot | 14640008 | 30 1.4 325 15 | 125 | bread cheese butter ? chutney tomato onion mayonnaise
cheese-toastie | cheese toastie, grilled cheese, grilled cheese sandwich, toastie, toasted cheese sandwich, cheese on toast, Welsh rarebit | 14640100 | 28 1.2 343 11 | 130 | bread cheese butter ? mustard worcestershire-sauce | base
ham-sandwich | ham sandwich, ham roll | 27520210 | 26 1.2 187 13 | 135 | bread ham fillings
ham-and-cheese-sandwich | ham and cheese sandwich, ham and cheese toastie, croque monsieur | 27520220 | 22 1 213 14 | 160 | ham-sandwich cheese
turkey-sandwich | turkey sandwich, turkey sub | 27540010 | 26 1.2 189 12 | 160 | bread deli-turkey fillings
chicken-sandwich | chicken sandwich, chicken sub | 27540195 | 20 0.7 216 22 | 170 | bread chicken fillings
chicken-salad-sandwich | chicken salad sandwich, chicken mayo sandwich | 27540120 | 18 1 246 12 | 180 | bread chicken-salad
tuna-sandwich | tuna sandwich, tuna fish sandwich, tuna salad sandwich, tuna mayo sandwich | 27550720 | 18 1 218 9.9 | 180 | bread tuna-salad fillings
tuna-melt | tuna melt | 27550730 | 17 0.9 233 11 | 200 | tuna-sandwich cheese
egg-sandwich | egg sandwich, egg salad sandwich, egg mayo sandwich, egg and cress sandwich | 32203010 | 17 0.8 260 10 | 160 | bread egg fillings ? watercress
prawn-sandwich | prawn sandwich, prawn mayo sandwich, lobster roll | 27550800 | 17 1 216 9.9 | 180 | bread prawn-cocktail ? lobster
blt | BLT, BLT sandwich | 27520610 | 30 1.7 231 11 | 150 | bread bacon lettuce tomato mayonnaise
bacon-sandwich | bacon sandwich, bacon roll, bacon butty, bacon bap, bacon sarnie | ~27520610 | 30 1.7 231 11 | 130 | bread bacon ? butter ketchup brown-sauce | poor
sausage-sandwich | sausage sandwich, sausage bap, sausage biscuit | 27560710 | 24 0.8 300 14 | 160 | bread sausage ? butter ketchup | poor
leberkaese-roll | Bavarian meat loaf roll | ~27560710 | 24 0.8 300 14 | 160 | bread-roll leberkaese ? mustard ketchup | poor
club-sandwich | club sandwich, turkey club, chicken club | 27540123 | 23 1 222 15 | 230 | blt chicken turkey ? cheese ham
roast-beef-sandwich | roast beef sandwich, beef sandwich, steak sandwich | 27513010 | 26 1.2 194 14 | 170 | bread beef fillings ? horseradish
cheesesteak | cheesesteak, Philly cheesesteak | 27514030 | 22 1 270 18 | 260 | bread-roll beef cheese onion ? bell-pepper mushrooms | poor
reuben | Reuben, Reuben sandwich, pastrami sandwich | 27510950 | 16 2.2 282 10 | 215 | rye-bread corned-beef cheese sauerkraut thousand-island-dressing
meatball-sub | meatball sub, meatball sandwich | 27510700 | 21 1.2 207 11 | 260 | bread-roll meatballs sugo cheese | poor
pulled-pork-sandwich | pulled pork sandwich, barbecue sandwich, sloppy joe, pulled pork slider | 27520510 | 25 0.8 243 15 | 180 | bread-roll pulled-pork ? beef coleslaw
italian-sub | Italian sub, salami sandwich, deli sandwich | 27560630 | 16 0.7 313 16 | 195 | bread-roll salami ham cheese fillings
banh-mi | banh mi | ~27520520 | 25 1.2 226 18 | 230 | baguette pork pate mayonnaise carrot cucumber wok coriander
fish-sandwich | fish sandwich, fish finger sandwich, Filet-O-Fish, fish burger | 27550300 | 23 0.8 252 15 | 151 | bread-roll battered-fish tartare-sauce ? cheese | poor
vegetable-sandwich | vegetable sandwich, veggie sandwich, salad sandwich, cucumber sandwich | 58200210 | 22 1.6 120 3.9 | 165 | bread salad ? fillings hummus avocado
peanut-butter-sandwich | peanut butter sandwich | 42301010 | 40 3.2 382 14 | 92 | bread peanut-butter
peanut-butter-and-jelly-sandwich | peanut butter and jelly sandwich, PB&J, PBJ, peanut butter and jelly, peanut butter and jam sandwich, PB&J sandwich | 42302010 | 45 2.8 361 11 | 112 | bread peanut-butter jam
jam-sandwich | jam sandwich, jelly sandwich | 58201000 | 58 1.8 267 5.7 | 100 | bread jam ? butter | sweet
breakfast-sandwich | breakfast sandwich, Egg McMuffin, McMuffin, sausage McMuffin, bacon and egg sandwich, egg and cheese sandwich, bacon egg and cheese biscuit | 34001330 | 19 1.4 222 12 | 145 | english-muffin egg cheese bacon ? sausage ham | poor
beans-on-toast | beans on toast | ~58160120 | 22 3.8 137 4.7 | 330 cup=260 | toast baked-beans ? butter
avocado-toast | avocado toast, avocado on toast, avo toast | ~58200230 | 20 2.7 119 4.7 | 150 | bread avocado ? lemon lime chilli-pepper tomato mixed-seeds
chicken-wrap | chicken wrap, chicken Caesar wrap, turkey wrap, buffalo chicken wrap | 27540070 | 23 1.5 232 13 | 210 | tortilla chicken fillings ? turkey caesar-dressing
veggie-wrap | veggie wrap, vegetable wrap, hummus wrap | 58200250 | 20 1.8 160 5.4 | 200 | tortilla salad ? hummus fillings avocado
lettuce-wrap | lettuce wrap | ~27446310 | 2.6 0.8 66 11 | 180 cup=90 | lettuce | varied base
ploughmans-lunch | ploughman's lunch, ploughman's, cheese board | ~14640008 | 30 1.4 325 15 | 220 | bread cheese chutney ? ham apple celery grapes gherkins butter
coronation-chicken | coronation chicken | ~27446205 | 6.1 1 235 12 | 130 cup=226 | chicken mayonnaise spices raisins ? almonds dried-apricots cream
falafel-wrap | falafel wrap, falafel sandwich, falafel pitta | 41901030 | 27 2.5 265 6.2 | 215 | pitta falafel salad tahini ? plain-yoghurt
doner-kebab | doner kebab, ~kebab, doner, gyro, shawarma, chicken shawarma | 27516010 | 19 1 184 11 | 300 | pitta lamb salad garlic plain-yoghurt spices ? beef chicken tahini soy egg | poor
hamburger | hamburger, burger, beef burger, Whopper, slider, 🍔 | 27510521 | 21 0.7 288 18 | 190 | burger-bun burger-patty fillings ? ketchup gherkins | base poor
cheeseburger | cheeseburger, Quarter Pounder, bacon cheeseburger | 27510155 | 19 0.6 296 18 | 200 | hamburger cheese ? bacon | base poor
big-mac | Big Mac, double cheeseburger, McDouble | 27510389 | 22 1.4 261 12 | 205 | cheeseburger | poor
chicken-burger | chicken burger, McChicken, chicken biscuit, fried chicken sandwich, Chick-fil-A sandwich, Zinger burger | 27540175 | 28 1.7 269 12 | 190 | burger-bun fried-chicken fillings | poor
turkey-burger | turkey burger | 27545100 | 21 0.7 234 20 | 180 | burger-bun turkey fillings
veggie-burger | veggie burger, vegan burger, bean burger, black bean burger, Beyond burger, Impossible burger, plant-based burger, vegetarian burger, Beyond Meat burger | 41901010 | 31 3.5 224 13 | 190 | burger-bun veggie-patty ? fillings
hot-dog | hot dog, chilli dog, 🌭 | 27564000 | 24 0.8 296 11 | 102 | burger-bun frankfurter ? ketchup mustard onion | poor
corn-dog | corn dog | 27560300 | 27 1 250 8.6 | 88 | frankfurter sweetcorn batter | poor
filled-roll | filled roll | ~27500050 | 34 1.9 287 13 | 140 | bread-roll fillings | varied base
toast-hawaii | toast Hawaii | ~27520220 | 22 1 213 14 | 220 piece=110 slice=110 | toast ham pineapple cheese ? butter cherries
herring-roll | herring roll | ~27550510 | 22 1 234 18 | 160 | bread-roll herring onion ? gherkins mayonnaise salmon prawns battered-fish

# pizza
pizza | pizza, Domino's, Pizza Hut, 🍕 | 58106210 | 33 2.3 266 11 | 280 slice=105 piece=105 | dough sugo mozzarella ? salami ham mushrooms bell-pepper olives egg anchovies pineapple pesto | base poor
cheese-pizza | cheese pizza, margherita, margherita pizza, margarita pizza, four cheese pizza, quattro formaggi | 58106225 | 33 2.3 266 11 | 280 slice=105 piece=105 | dough sugo mozzarella ? egg pesto | poor
pepperoni-pizza | pepperoni pizza, salami pizza | 58106540 | 32 2.3 282 12 | 280 slice=110 piece=110 | pizza pepperoni | poor
meat-pizza | meat pizza, sausage pizza, ham pizza, Hawaiian pizza, supreme pizza, meat feast pizza | 58106610 | 31 2.3 280 12 | 300 slice=120 piece=120 | pizza sausage ham ? beef chicken | poor
vegetable-pizza | vegetable pizza, veggie pizza, vegetarian pizza, mushroom pizza | 58106325 | 31 2.2 242 10 | 300 slice=120 piece=120 | cheese-pizza mixed-vegetables ? olives | poor
vegan-pizza | vegan pizza, pizza marinara | 58107050 | 31 1.8 276 7.5 | 260 slice=90 piece=90 | dough sugo ? vegan-cheese mixed-vegetables | poor
gluten-free-pizza | gluten-free pizza | 58109100 | 26 2.5 264 8.7 | 238 slice=90 piece=90 | gluten-free-bread sugo mozzarella | poor
calzone | calzone, stromboli, Hot Pocket, pizza rolls | 58108010 | 31 1.4 343 15 | 200 | pizza ham | poor
flammkuchen | flammkuchen, tarte flambee | ~58107222 | 23 0.9 304 14 | 220 | dough sour-cream bacon onion | poor
lahmacun | lahmacun, Turkish pizza | ~58107050 | 31 1.8 276 7.5 | 250 | dough lamb beef sugo spices ? salad plain-yoghurt | poor

# pie
pie | pie | 53300100 | 38 1.8 296 2.7 | 150 cup=250 slice=150 | pastry | varied base sweet
meat-pie | meat pie, steak pie, steak and kidney pie, steak and ale pie, beef pie, steak bake | 27317010 | 24 2 271 8.9 | 220 cup=200 | pastry beef gravy ? liver mushrooms beer | poor
chicken-pie | chicken pie, chicken pot pie, pot pie, chicken and mushroom pie, chicken bake | 27347100 | 24 2 255 9.2 | 230 cup=200 | pastry chicken cream stock ? mushrooms peas leek ham | poor
vegetable-pie | vegetable pie, cheese and onion pie, cheese and onion pasty | 41812400 | 28 3.5 242 5.4 | 200 cup=200 | pastry mixed-vegetables cheese ? potato | poor
pork-pie | pork pie | ~58124230 | 31 1.1 341 12 | 120 | pastry pork cured gelatine | poor
sausage-roll | sausage roll, pigs in blankets | ~27560350 | 19 0.7 310 11 | 110 | pastry sausage ? bacon | poor
vegan-sausage-roll | vegan sausage roll | ~58126105 | 27 1.6 198 5.1 | 100 | wheat meat-free | poor
cornish-pasty | Cornish pasty, pasty | ~58116120 | 30 2 291 7.2 | 230 | pastry beef potato swede onion | poor
shepherds-pie | shepherd's pie, cottage pie | 27311510 | 8.7 1.5 123 7.6 | 350 cup=200 | mashed-potato lamb beef gravy ? peas carrot cheese worcestershire-sauce tomato
fish-pie | fish pie | ~27311510 | 8.7 1.5 123 7.6 | 350 cup=200 | mashed-potato fish cheese-sauce ? prawns egg peas leek
beef-wellington | beef Wellington | 27214300 | 10 0.4 368 19 | 200 slice=116 | pastry beef mushrooms egg ? ham mustard pate | poor
toad-in-the-hole | toad in the hole | ~27560350 | 19 0.7 310 11 | 250 | sausage batter ? gravy | poor
empanada | empanada, Jamaican patty | 58116100 | 30 2 291 7.2 | 105 | pastry beef texmex ? chicken cheese olives | poor
spanakopita | spanakopita, borek, spinach pie | 58124250 | 10 1 212 8.3 | 130 cup=120 | pastry spinach feta egg onion ? sesame | poor
pierogi | pierogi, pelmeni, maultaschen, vareniki | 58121610 | 30 0.9 195 5.3 | 180 cup=80 piece=38 | wheat egg potato cheese onion ? pork beef cabbage spinach
onion-tart | German onion tart | ~58107050 | 31 1.8 276 7.5 | 180 slice=180 piece=180 | dough onion bacon sour-cream egg ? cheese cumin | poor

# main
stew | stew, casserole, hotpot, Lancashire hotpot | 27360000 | 6.3 1.3 99 8.9 | 350 cup=255 | mixed-meat potato carrot gravy | varied base
beef-stew | beef stew, beef casserole, beef bourguignon, goulash, gulasch | 27311410 | 6.3 1.3 107 8.8 | 350 cup=255 | beef potato carrot gravy ? wine mushrooms tomato bell-pepper bacon cream
lamb-stew | lamb stew, Irish stew, lamb casserole | 27330210 | 6.3 1.3 117 8.2 | 350 cup=255 | lamb potato carrot gravy ? pearl-barley
chicken-stew | chicken stew, chicken casserole, coq au vin, chicken cacciatore, chicken chasseur | 27341520 | 6.3 1.3 84 9.2 | 350 cup=255 | chicken potato carrot gravy ? wine mushrooms tomato bacon cream
vegetable-stew | vegetable stew, vegetable casserole, veggie stew | 75439010 | 10 2.1 47 1.4 | 350 cup=255 | mixed-vegetables potato stock ? beans
bean-stew | bean stew, lentil stew, chickpea stew | ~41221020 | 19 6 119 6.3 | 330 cup=255 | beans lentils chickpeas sugo stock ? spices
sausage-casserole | sausage casserole, cassoulet | ~41206030 | 17 3.3 138 6.7 | 330 cup=260 | sausage beans sugo stock ? duck
tagine | tagine, lamb tagine, chicken tagine | ~27330210 | 6.3 1.3 117 8.2 | 350 cup=255 | lamb chicken chickpeas spices sugo ? dried-fruit almonds honey lemon olives
chilli-con-carne | chilli con carne, chilli, beef chilli, chilli with beans | 27111406 | 10 3 118 9.8 | 300 cup=255 | beef kidney-beans texmex stock ? chocolate
vegetarian-chilli | vegetarian chilli, veggie chilli, vegan chilli, bean chilli, chilli sin carne, vegetable chilli | 41221020 | 19 6 119 6.3 | 300 cup=255 | beans texmex stock ? soya-mince lentils
chicken-chilli | chicken chilli, turkey chilli, white chilli | 27141500 | 10 3 99 10 | 300 cup=255 | chicken turkey beans texmex stock ? cream
roast-dinner | roast dinner, Sunday roast, Sunday lunch, Christmas dinner, Thanksgiving dinner | ~28110510 | 6.6 0.7 125 8.1 | 500 | mixed-meat roast-potatoes mixed-vegetables gravy ? yorkshire-pudding stuffing
full-english | full English, full English breakfast, fry-up, cooked breakfast, English breakfast, full Irish | ~32105190 | 10 0.4 175 11 | 380 cup=164 | egg bacon sausage baked-beans toast ? mushrooms black-pudding hash-browns | poor
fish-and-chips | fish and chips, cod and chips | ~28140720 | 16 1.4 175 11 | 420 | battered-fish fries ? peas | poor
bangers-and-mash | bangers and mash, sausage and mash | ~27220510 | 12 0.9 126 5.4 | 380 cup=252 | sausage mashed-potato gravy
corned-beef-hash | corned beef hash, hash | 27211400 | 9.3 1.1 164 8.7 | 250 cup=220 | corned-beef potato onion ? egg
stroganoff | stroganoff, beef stroganoff | 27113100 | 6.2 0.7 150 10 | 250 cup=256 | beef mushrooms sour-cream gravy ? mustard wine
chicken-and-dumplings | chicken and dumplings | 27246100 | 8 0.3 144 16 | 330 cup=244 | chicken batter stock
chicken-and-rice | chicken and rice | 27243000 | 17 0.2 149 6.5 | 330 cup=196 | white-rice chicken ? stock spices
chicken-in-cream-sauce | chicken in cream sauce, chicken fricassee, chicken marsala, creamy chicken, chicken piccata | 27143000 | 2.8 0 157 20 | 241 cup=241 | chicken cream stock ? mushrooms wine mustard
salisbury-steak | Salisbury steak | 27112010 | 6.8 1 149 7 | 183 cup=244 | burger-patty gravy ? mushrooms
sauerbraten | sauerbraten, rouladen | ~27112000 | 1.6 0 156 22 | 220 cup=244 | beef gravy vinegar ? mustard bacon gherkins raisins
moussaka | moussaka | ~77316600 | 4.7 1.5 96 7.1 | 330 cup=203 | aubergine lamb sugo cheese-sauce egg ? potato beef cinnamon
aubergine-parmigiana | aubergine parmigiana, eggplant parmesan, melanzane, eggplant parm | 75412060 | 9 1.9 155 7 | 260 cup=198 | aubergine sugo cheese ? breadcrumbs
stuffed-peppers | stuffed peppers | 58162110 | 9.9 0.7 178 7.8 | 260 cup=198 | bell-pepper white-rice beef sugo ? cheese pork egg
cabbage-rolls | cabbage rolls, stuffed cabbage | 27315250 | 8.8 1.3 114 8.3 | 202 cup=162 | cabbage white-rice beef sugo ? pork egg
stuffed-vine-leaves | stuffed vine leaves, dolma, dolmades, stuffed grape leaves | 58161510 | 14 3.1 168 2.3 | 110 piece=28 | white-rice grapes onion herbs lemon ? pine-nuts lamb
kofta | kofta, kofte, shish kebab, lamb kebab, seekh kebab | 27430610 | 5.1 0.8 162 12 | 170 cup=154 | lamb onion garlic spices ? beef wheat egg plain-yoghurt bell-pepper pine-nuts
chicken-kebab | chicken kebab, chicken skewers, souvlaki, chicken shish, yakitori | 27440130 | 5.1 0.8 104 13 | 170 cup=154 | chicken onion garlic spices ? pork plain-yoghurt bell-pepper lemon soy-sauce
ful-medames | ful medames, ful | ~41202505 | 19 6.4 101 6.4 | 220 cup=255 | broad-beans garlic lemon spices ? tomato onion tahini
paella | paella | 27360090 | 16 0.6 169 9.5 | 350 cup=240 | white-rice seafood chicken bell-pepper sugo stock ? chorizo peas
jambalaya | jambalaya | 27363100 | 8.7 0.7 161 14 | 305 cup=244 | white-rice chicken sausage prawns celery texmex
gumbo | gumbo | 27363000 | 6.5 0.9 89 8.2 | 305 cup=244 | white-rice chicken sausage seafood okra celery wheat texmex
shrimp-and-grits | shrimp and grits | ~27350060 | 12 0.8 123 10 | 304 cup=243 | grits prawns ? bacon garlic onion
kedgeree | kedgeree | ~27250820 | 16 0.2 133 5.5 | 310 cup=248 | white-rice haddock egg butter spices onion ? peas
arancini | arancini | 58161710 | 20 0.9 154 3.4 | 130 piece=62 | risotto breadcrumbs ? beef | poor
buddha-bowl | buddha bowl, grain bowl, rice bowl | ~58161320 | 24 3.9 162 6.4 | 350 cup=170 | brown-rice mixed-vegetables | varied base
poke-bowl | poke bowl | ~58151420 | 13 0.6 107 8.9 | 380 cup=140 | white-rice ceviche soy-sauce sesame avocado edamame ? mayonnaise seaweed mango
ready-meal | ready meal, frozen dinner, TV dinner, Lean Cuisine, microwave meal, Healthy Choice | 28101000 | 11 1.2 146 6.8 | 312 | | varied base poor
oven-bake | oven bake | ~71305015 | 14 0.8 168 7.1 | 350 cup=250 | cheese cream egg | varied base
vegetable-bake | vegetable gratin | ~72202010 | 16 1.9 112 3.5 | 350 cup=230 | mixed-vegetables cheese cream egg ? potato wheat | base
goulash | Hungarian goulash | ~27112000 | 1.6 0 156 22 | 250 cup=250 | beef onion bell-pepper spices gravy ? pork wine tomato garlic sauerkraut sour-cream | base
beef-roulade | beef olive | ~27112000 | 1.6 0 156 22 | 250 piece=250 | beef bacon gherkins onion mustard gravy ? wine
caper-meatballs | meatballs in caper sauce | ~27113300 | 6.3 0.2 170 12 | 280 piece=90 | meatballs creamy-sauce ? anchovies lemon
creamed-meat-strips | sliced meat in cream sauce | ~27113000 | 2.8 0 185 22 | 250 cup=250 | mixed-meat creamy-sauce onion ? mushrooms
mustard-eggs | eggs in mustard sauce | ~32101000 | 5.5 0.1 148 7.8 | 220 | egg mustard creamy-sauce
farmers-breakfast | farmer's breakfast | ~71305040 | 13 0.7 173 7.4 | 350 cup=200 | potato egg bacon onion ? beef pork milk gherkins

# curry
curry | curry, Indian curry, madras, vindaloo, balti, bhuna, jalfrezi, dopiaza, dhansak | ~27146150 | 6.5 1.4 107 6.5 | 300 cup=240 | curry-base | varied base
chicken-curry | chicken curry, chicken madras, chicken jalfrezi, chicken balti, chicken vindaloo, chicken bhuna, chicken saag | 27146150 | 6.5 1.4 107 6.5 | 300 cup=240 | chicken curry-base ? bell-pepper spinach
chicken-tikka-masala | chicken tikka masala, tikka masala, butter chicken, murgh makhani | ~27146150 | 6.5 1.4 107 6.5 | 300 cup=240 | chicken curry-base cream cashews
chicken-korma | chicken korma, korma, pasanda | ~27146150 | 6.5 1.4 107 6.5 | 300 cup=240 | chicken curry-base cream almonds cashews coconut
tandoori-chicken | tandoori chicken, chicken tikka | ~24122160 | 0.3 0 204 25 | 180 cup=135 | chicken plain-yoghurt spices garlic ginger lemon
lamb-curry | lamb curry, rogan josh, lamb rogan josh, keema, goat curry, curry goat, mutton curry, saag gosht | ~27116100 | 6.5 1.4 113 7.6 | 300 cup=240 | lamb curry-base ? peas goat-meat
beef-curry | beef curry, rendang, beef rendang | 27116100 | 6.5 1.4 113 7.6 | 300 cup=240 | beef curry-base ? thai-paste
fish-curry | fish curry | 27150320 | 6.7 1.4 93 4.9 | 300 cup=240 | fish curry-base ? crustaceans
prawn-curry | prawn curry, shrimp curry | ~27150320 | 6.7 1.4 93 4.9 | 300 cup=240 | prawns curry-base ? fish
vegetable-curry | vegetable curry, veg curry, veggie curry, vegan curry, sabzi, sabji | 75440600 | 8.8 1.8 86 1.6 | 300 cup=240 | mixed-vegetables curry-base ? potato chickpeas
chickpea-curry | chickpea curry, chana masala, chole, chana saag | ~72125500 | 8.8 3 89 4.1 | 260 cup=245 | chickpeas curry-base ? spinach
dal | dal, dhal, daal, dahl, tarka dal, lentil curry, lentil dal, dal tadka, moong dal, tarka daal, tarka dhal | 41305050 | 19 7.5 145 8.6 | 240 cup=240 | lentils onion garlic ginger spices ? tomato butter mustard coconut mung-beans
dal-makhani | dal makhani, rajma | ~41311030 | 12 3.4 111 3.7 | 240 cup=240 | lentils kidney-beans curry-base cream
sambar | sambar, rasam | 41311020 | 12 4 86 4.3 | 200 cup=248 | lentils mixed-vegetables spices mustard ? coconut butter
saag-paneer | saag paneer, palak paneer | 72125310 | 4.3 0.9 101 5.4 | 240 cup=200 | paneer spinach curry-base
paneer-curry | paneer curry, paneer tikka, matar paneer, paneer masala, paneer tikka masala, paneer butter masala | ~72125310 | 4.3 0.9 101 5.4 | 240 cup=200 | paneer curry-base cream ? peas bell-pepper
aloo-gobi | aloo gobi, saag aloo, Bombay potatoes, Bombay aloo, potato curry | ~75440600 | 8.8 1.8 86 1.6 | 200 cup=240 | potato curry-base ? cauliflower spinach
tofu-curry | tofu curry | ~27146150 | 6.5 1.4 107 6.5 | 300 cup=240 | tofu curry-base ? mixed-vegetables thai-paste
thai-curry | Thai curry, green curry, red curry, Thai green curry, Thai red curry, massaman curry, massaman, panang curry, Thai green chicken curry, green chicken curry | ~27146150 | 6.5 1.4 107 6.5 | 300 cup=240 | coconut thai-paste chicken ? beef prawns mixed-vegetables potato | base
katsu-curry | katsu curry, chicken katsu, chicken katsu curry, Japanese curry | ~27146155 | 15 1 116 5 | 450 cup=200 | white-rice fried-chicken curry-base soy-sauce ? apple honey | poor
biryani | biryani, chicken biryani | 27243100 | 14 1.1 104 7.2 | 350 cup=196 | white-rice chicken curry-base plain-yoghurt ? egg raisins
lamb-biryani | lamb biryani, mutton biryani | 27213010 | 12 1 145 8.5 | 350 cup=196 | white-rice lamb curry-base plain-yoghurt ? egg raisins
vegetable-biryani | vegetable biryani, veg biryani | 58160000 | 18 1.2 109 1.9 | 330 cup=172 | white-rice mixed-vegetables curry-base plain-yoghurt ? raisins
samosa | samosa | 58124500 | 33 1.8 310 5.1 | 75 | wheat potato peas curry-base ? lamb chicken | base poor
pakora | pakora, bhaji, onion bhaji, bhajia | 75440400 | 16 3.2 125 4.9 | 90 piece=40 | chickpeas onion spices ? wheat egg potato spinach peanuts milk | poor
vada | vada, medu vada | 58175000 | 33 5.8 266 13 | 60 | lentils spices onion ? potato wheat peanuts | poor

# asian
stir-fry | stir-fry, chop suey | ~27460010 | 3.8 0.8 83 9.8 | 280 cup=220 | mixed-vegetables wok | varied base
chicken-stir-fry | chicken stir-fry, chicken in black bean sauce | 27446100 | 3.8 0.8 83 9.8 | 280 cup=220 | chicken mixed-vegetables wok
beef-stir-fry | beef stir-fry, beef and broccoli, beef in black bean sauce, Mongolian beef, pepper steak | 27416400 | 4.4 1 102 11 | 280 cup=162 | beef mixed-vegetables wok
pork-stir-fry | pork stir-fry, moo shu pork | 27420390 | 3.9 0.8 98 10 | 280 cup=220 | pork mixed-vegetables wok ? egg
prawn-stir-fry | prawn stir-fry, shrimp stir-fry | 27450040 | 4.3 0.8 69 8.8 | 280 cup=220 | prawns mixed-vegetables wok
tofu-stir-fry | tofu stir-fry, stir-fried tofu | 41812500 | 4.7 1.2 92 4.1 | 200 cup=220 | tofu wok ? mixed-vegetables
mapo-tofu | mapo tofu | ~27420120 | 3.4 0.5 190 15 | 250 cup=162 | tofu pork broad-beans wok ? beef
sweet-and-sour-chicken | sweet and sour chicken, chicken balls | 27146100 | 24 1 250 10 | 260 cup=252 | chicken batter sweet-and-sour-sauce wok | poor
sweet-and-sour-pork | sweet and sour pork | 27120060 | 26 1 260 8.9 | 260 cup=226 | pork batter sweet-and-sour-sauce wok | poor
orange-chicken | orange chicken, lemon chicken, General Tso's chicken, sesame chicken, General Tso | 27146350 | 22 0.8 262 14 | 230 cup=252 | chicken batter sugar wok orange ? lemon honey | poor
kung-pao-chicken | kung pao chicken, kung pao, cashew chicken | 27445220 | 6.9 1.5 129 9.8 | 250 cup=162 | chicken peanuts cashews bell-pepper wok ? celery
teriyaki-chicken | teriyaki chicken | 27145000 | 1.6 0 163 26 | 183 cup=244 | chicken teriyaki-sauce
crispy-duck | crispy duck, Peking duck, duck pancakes | 24302010 | 6.5 0.3 154 5.3 | 170 cup=140 | duck hoisin-sauce wheat cucumber spring-onion
teriyaki-salmon | teriyaki salmon, salmon teriyaki | ~24103070 | 7.3 0.2 180 22 | 160 cup=201 | salmon teriyaki-sauce
satay | satay, chicken satay | ~24103070 | 7.3 0.2 180 22 | 130 cup=165 piece=30 | chicken peanut-sauce spices
bulgogi | bulgogi, Korean barbecue | ~27115000 | 3.4 0.5 187 16 | 183 cup=244 | beef wok sesame ? pear
bibimbap | bibimbap | 58150100 | 8.1 1.1 76 5.5 | 420 cup=162 | white-rice beef egg mixed-vegetables wok sesame
chicken-adobo | chicken adobo, adobo | ~27145000 | 1.6 0 163 26 | 183 cup=244 | chicken soy-sauce vinegar garlic ? pork
dumplings | dumplings, gyoza, potstickers, wontons, dim sum, jiaozi, momos, siu mai | 58112510 | 11 1.2 113 6.9 | 150 cup=75 piece=25 | wheat pork cabbage wok ? prawns egg chicken | base
vegetable-dumplings | vegetable dumplings, vegetable gyoza, veggie dumplings | 58111120 | 14 1.5 192 8.8 | 140 cup=75 piece=23 | wheat mixed-vegetables wok ? egg tofu
bao | bao, bao bun, steamed bun, pork bun, baozi | 58123110 | 40 1.2 273 11 | 100 | dough pork wok
spring-roll | spring roll, vegetable spring roll | 58110110 | 30 2.3 270 5.6 | 90 piece=45 | wheat mixed-vegetables bean-sprouts wok ? egg pork prawns | poor
egg-roll | egg roll | 58110130 | 27 2 272 7.6 | 100 cup=125 | spring-roll pork egg | poor
summer-roll | summer roll, rice paper roll | 58110200 | 17 1.9 112 5.7 | 100 cup=83 piece=60 | rice-noodles prawns salad ? pork peanut-sauce fish-sauce
prawn-toast | prawn toast, sesame prawn toast | 27250450 | 12 0.8 222 8.5 | 48 | bread prawns sesame egg ? soy-sauce | poor
crab-rangoon | crab rangoon | 58111200 | 35 1.2 314 9.4 | 100 cup=77 piece=25 | wheat crab-sticks cream-cheese | poor
tempura | tempura, vegetable tempura | 75440200 | 20 1.6 239 3.8 | 120 cup=63 | mixed-vegetables batter ? seafood soy-sauce | poor
sushi | sushi, maki, sushi roll, nigiri, 🍣 | 58151100 | 18 1 94 2.9 | 220 cup=150 piece=30 | sticky-rice fish seaweed soy-sauce vinegar ? seafood sesame egg avocado cucumber mayonnaise | base
california-roll | California roll | 58151180 | 18 1 94 2.9 | 220 cup=150 piece=28 | sushi crab-sticks avocado
vegetable-sushi | vegetable sushi, avocado roll, cucumber roll, avocado maki, veggie sushi, vegan sushi | 58151230 | 18 1.4 93 1.8 | 180 cup=132 piece=22 | sticky-rice seaweed soy-sauce vinegar avocado cucumber ? sesame fish carrot
onigiri | onigiri, rice ball | ~58151230 | 18 1.4 93 1.8 | 110 cup=132 | sticky-rice seaweed fish ? sesame soy-sauce mayonnaise
tteokbokki | tteokbokki | 58150520 | 20 0.8 131 4.1 | 187 cup=250 | white-rice wok fish ? egg

# mexican
taco | taco, beef taco | 58102000 | 16 2.2 246 15 | 210 cup=120 piece=105 | corn-tortilla beef cheese texmex lettuce ? sour-cream tortilla | base
chicken-taco | chicken taco | 58102050 | 15 2.1 211 16 | 210 cup=120 piece=105 | corn-tortilla chicken cheese texmex lettuce ? tortilla
fish-taco | fish taco, shrimp taco | 58102210 | 23 2.5 275 12 | 200 cup=120 piece=100 | corn-tortilla battered-fish cabbage texmex ? prawns mayonnaise sour-cream
bean-taco | bean taco, veggie taco, vegan taco | 58102240 | 24 4.5 167 5 | 200 cup=120 piece=100 | corn-tortilla beans texmex ? avocado cheese tortilla
burrito | burrito, beef burrito, steak burrito, chimichanga | 58102300 | 24 2.5 219 11 | 330 cup=120 | tortilla white-rice beans beef cheese texmex ? pork sour-cream avocado | base
chicken-burrito | chicken burrito | 58102540 | 26 2 209 11 | 330 cup=120 | tortilla white-rice beans chicken cheese texmex ? sour-cream avocado
bean-burrito | bean burrito, veggie burrito, bean and cheese burrito | 58102620 | 32 3.2 202 6.9 | 260 cup=120 | tortilla beans cheese texmex ? white-rice avocado
breakfast-burrito | breakfast burrito, breakfast taco, breakfast wrap | 34003100 | 20 1.4 249 11 | 180 | tortilla egg cheese texmex bacon ? sausage potato beans
burrito-bowl | burrito bowl, Chipotle bowl | 58102780 | 11 1 145 13 | 420 cup=120 | white-rice beans chicken texmex cheese ? beef pork sour-cream avocado lettuce | base
quesadilla | quesadilla, cheese quesadilla | 58104710 | 29 2 316 13 | 160 cup=95 | tortilla cheese ? texmex | base
chicken-quesadilla | chicken quesadilla | 58104740 | 27 1.9 287 14 | 190 cup=95 | quesadilla chicken
enchiladas | enchiladas | 58102800 | 15 2.3 178 10 | 300 cup=170 piece=150 | corn-tortilla chicken cheese texmex ? beef beans tortilla sour-cream peanuts | base
fajitas | fajitas, chicken fajitas | 58105000 | 18 1.5 206 11 | 280 cup=120 piece=140 | tortilla chicken texmex ? beef cheese sour-cream avocado | base
nachos | nachos | 58104105 | 24 1.7 265 7.6 | 180 cup=135 | tortilla-chips cheese texmex ? beef beans sour-cream avocado | base poor
tamales | tamales | 58103100 | 16 2.4 174 7.4 | 140 cup=170 | sweetcorn pork texmex ? chicken cheese
taquitos | taquitos, flautas | 58104835 | 32 3.3 269 12 | 110 cup=120 piece=36 | corn-tortilla chicken texmex ? beef cheese | poor
chilaquiles | chilaquiles | 58100360 | 15 2.1 195 11 | 250 cup=170 | tortilla-chips texmex cheese ? egg chicken sour-cream | poor
chiles-rellenos | chiles rellenos, jalapeno poppers | 75410500 | 10 0.7 228 7.8 | 143 cup=176 | chilli-pepper cheese batter ? tomato bacon | poor
pupusa | pupusa, gordita | 58105100 | 22 2.9 256 12 | 100 cup=170 | sweetcorn cheese ? pork beans
chicken-mole | chicken mole, mole | 27146160 | 3.2 0.3 137 19 | 244 cup=244 | chicken texmex chocolate peanuts almonds sesame raisins
`;

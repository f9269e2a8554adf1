// The columns are explained in foods.precomputed.ts.
export default `
# fruit
apple | apple, green apple, red apple, granny smith, gala apple, fuji apple, honeycrisp apple, pink lady | 63101000 | 15 2.1 61 0.2 | 170 cup=125 slice=25 | fruit | gentle
berries | berries, mixed berries, forest fruits, summer fruits | 63200100 | 9.9 2 44 0.7 | 75 cup=150 | berry strawberries raspberries blueberries blackberries blackcurrants fruit | gentle
pear | pear | 63137010 | 15 3.1 59 0.4 | 180 cup=125 | fruit | gentle
orange | orange, navel orange, blood orange | 61119010 | 12 2.2 50 0.9 | 154 cup=180 | citrus fruit | gentle
strawberries | strawberries | 63223020 | 8 1.8 36 0.6 | 100 cup=150 piece=15 | berry fruit | gentle
raspberries | raspberries | 63219000 | 13 6.5 57 1 | 75 cup=150 piece=3 | berry fruit | gentle
blueberries | blueberries, bilberries | 63203010 | 15 2.4 64 0.7 | 75 cup=150 piece=1.5 | berry fruit | gentle
blackberries | blackberries, brambles, mulberries | 63201010 | 9.6 5.3 43 1.4 | 75 cup=150 piece=5 | berry fruit
blackcurrants | blackcurrants, redcurrants, gooseberries | ~63201010 | 9.6 5.3 43 1.4 | 75 cup=150 | berry fruit
cranberries | cranberries | 63207010 | 12 3.6 46 0.5 | 50 cup=100 | berry fruit
banana | banana | 63107010 | 23 1.7 97 0.7 | 118 cup=150 slice=6 | fruit
clementine | clementine, satsuma, mandarin, mandarin orange, easy peeler, cutie | 61100600 | 13 1.8 53 0.8 | 75 cup=200 | orange fruit
tangerine | tangerine | 61125010 | 13 1.8 53 0.8 | 109 cup=195 | orange fruit
grapefruit | grapefruit, pomelo | 61101010 | 11 1.6 42 0.8 | 154 cup=180 | citrus fruit
lemon | lemon | 61113010 | 9.3 2.8 29 1.1 | 15 cup=200 | citrus fruit
lime | lime | 61116010 | 10 2.8 30 0.7 | 15 cup=200 | citrus fruit
kumquat | kumquat | 61110010 | 16 6.5 71 1.9 | 19 cup=185 | citrus fruit
apricot | apricot | 63103010 | 11 2 48 1.4 | 70 cup=155 piece=35 | stone-fruit fruit
peach | peach | 63135010 | 10 1.5 46 0.9 | 150 cup=155 | stone-fruit fruit
nectarine | nectarine | 63131010 | 9.2 1.5 43 1.1 | 140 cup=155 | peach fruit
plum | plum, damson, greengage | 63143010 | 11 1.4 46 0.7 | 75 cup=155 | stone-fruit fruit
cherries | cherries, tart cherries | 63115010 | 16 2.1 71 1 | 75 cup=150 piece=8 | stone-fruit fruit
grapes | grapes, red grapes, green grapes | 63123000 | 19 0.9 83 0.9 | 90 cup=150 piece=5 | fruit
kiwi | kiwi, kiwi fruit | 63126500 | 14 3 64 1.1 | 75 cup=180 slice=7 | fruit
mango | mango | 63129010 | 15 1.6 60 0.8 | 83 cup=165 | fruit
papaya | papaya, pawpaw | 63133010 | 11 1.7 43 0.5 | 83 cup=165 | fruit
pineapple | pineapple | 63141010 | 14 0.9 60 0.5 | 83 cup=165 slice=56 | fruit
melon | melon, cantaloupe, rockmelon, galia melon, cantaloupe melon | 63109010 | 8.2 0.8 38 0.8 | 150 cup=155 | fruit
honeydew-melon | honeydew melon, honeydew | 63127010 | 9.1 0.8 36 0.5 | 150 cup=155 | melon fruit
watermelon | watermelon | 63149010 | 7.5 0.4 30 0.6 | 150 cup=155 | melon fruit
fig | fig | 63119010 | 19 2.9 74 0.8 | 50 | fruit
guava | guava | 63125010 | 14 5.4 68 2.5 | 55 cup=165 slice=15 | fruit
lychees | lychees | 63126510 | 16 1.3 66 0.8 | 95 cup=190 piece=10 | fruit
passion-fruit | passion fruit | 63134010 | 23 10 97 2.2 | 36 cup=236 piece=18 | fruit
persimmon | persimmon, sharon fruit, kaki | 63139010 | 19 3.6 70 0.6 | 170 slice=20 | fruit
pomegranate | pomegranate, pomegranate seeds | 63145010 | 19 4 83 1.7 | 88 cup=175 | fruit
dragon-fruit | dragon fruit | 63116010 | 16 1.8 68 0.7 | 75 cup=180 slice=7 | fruit
star-fruit | star fruit | 63109700 | 6.7 2.8 31 1 | 50 cup=100 slice=8 | fruit
rhubarb | rhubarb | 63147110 | 17 1.6 73 0.8 | 120 cup=240 | fruit
baked-apple | baked apple, stewed apple | 63101310 | 23 2.5 113 0.3 | 210 cup=190 | apple fruit ? cinnamon butter
applesauce | applesauce, apple puree, apple compote | 63101110 | 18 1 75 0.2 | 125 cup=250 | apple fruit ? cinnamon
unsweetened-applesauce | unsweetened applesauce | 63101120 | 12 1.1 52 0.3 | 120 cup=245 | apple fruit
mixed-fruit | mixed fruit, fruit, fruit salad, fruit cup, fruit bowl, fruit platter | 63311050 | 14 1.7 56 0.7 | 140 cup=150 | apple banana orange grapes melon fruit ? berries kiwi mango pineapple peach pear cherries watermelon papaya plum pomegranate
tinned-fruit | tinned fruit, fruit cocktail, fruit compote, compote, stewed fruit | 63311110 | 14 0.9 55 0.4 | 125 cup=250 | mixed-fruit sugar fruit
tinned-peaches | tinned peaches, canned peaches | 63135110 | 12 1.2 48 0.4 | 125 cup=250 | peach sugar fruit
dried-fruit | dried fruit, mixed dried fruit | 62101050 | 79 4.8 298 2.3 | 40 cup=160 | raisins fruit ? dried-apricots dates prunes dried-cranberries fig apple mango pineapple banana papaya tree-nuts
raisins | raisins, sultanas, currants | 62125100 | 79 4.5 299 3.3 | 30 cup=160 piece=0.5 | grapes fruit ? sulphites
dates | dates, medjool dates | 62110100 | 75 8 282 2.5 | 40 cup=160 piece=15 | fruit ? sulphites
prunes | prunes, dried plums | 62122100 | 64 7.1 240 2.2 | 40 cup=160 piece=10 | plum fruit ? sulphites
dried-apricots | dried apricots | 62104100 | 63 7.3 241 3.4 | 40 cup=160 piece=8 | apricot sulphites fruit
dried-cranberries | dried cranberries, craisins | 62109100 | 83 5.3 308 0.2 | 40 cup=160 | cranberries sugar fruit ? sulphites
dried-figs | dried figs | 62113100 | 64 9.8 277 3.3 | 40 cup=160 piece=15 | fig fruit ? sulphites
dried-mango | dried mango | 62114050 | 79 2.4 319 2.5 | 40 cup=160 | mango fruit ? sulphites
dried-apple | dried apple, apple rings | 62101100 | 66 8.7 243 0.9 | 40 cup=90 | apple fruit ? sulphites
apple-crisps | apple crisps, apple chips | ~62101100 | 66 8.7 243 0.9 | 20 cup=30 | dried-apple fruit | poor
banana-chips | banana chips | 62107200 | 58 7.7 519 2.3 | 40 cup=72 slice=2 | banana fruit ? coconut tree-nuts peanuts | poor
gooseberries | green gooseberries | ~63219000 | 13 6.5 57 1 | 100 cup=150 piece=5 | berry fruit
compote | stewed fruit in syrup | ~63311110 | 14 0.9 55 0.4 | 125 cup=250 | mixed-fruit sugar fruit | base

# vegetable
mixed-vegetables | mixed vegetables, vegetables, veg, veggies, mixed veg, mixed veggies, vegetable medley | 75311020 | 13 4.3 86 2.8 | 93 cup=185 | carrot peas green-beans sweetcorn vegetable ? broccoli cauliflower bell-pepper onion courgette tomato mushrooms cabbage celery spinach aubergine
roasted-vegetables | roasted vegetables, roast veg, roasted veg, roasted veggies, grilled vegetables, root vegetables | 75317020 | 16 2.1 69 1.5 | 130 cup=160 | mixed-vegetables vegetable ? parsnips potato garlic butternut-squash beetroot herbs
raw-vegetables | raw vegetables, crudites, vegetable sticks, veggie sticks | 75100250 | 5.8 2 30 1.2 | 60 cup=120 | carrot cucumber bell-pepper celery vegetable ? broccoli cauliflower tomato radish
stir-fried-vegetables | stir-fried vegetables, vegetable stir-fry, veggie stir-fry, veg stir-fry, stir-fried veg, stir-fried veggies | 75340010 | 9.9 2.9 50 2.1 | 150 cup=127 | mixed-vegetables wok vegetable
avocado | avocado, avo | 63105010 | 8.5 6.7 160 2 | 75 cup=150 slice=15 piece=150 | fruit vegetable
artichoke | artichoke, artichoke hearts | 75100750 | 12 5.7 53 2.9 | 75 cup=150 | vegetable
asparagus | asparagus | 75202011 | 4.2 2.3 21 2.4 | 90 cup=180 piece=15 | vegetable
aubergine | aubergine, eggplant, brinjal | 75217010 | 6.3 3.2 27 1.1 | 80 cup=95 slice=55 | nightshade vegetable
bamboo-shoots | bamboo shoots | 75203028 | 3.1 1.4 41 1.7 | 78 cup=155 | vegetable
bean-sprouts | bean sprouts | 75101000 | 5.9 1.8 30 3 | 45 cup=90 | mung-beans vegetable ? soy
alfalfa-sprouts | alfalfa sprouts, microgreens | 75100500 | 2.1 1.9 23 4 | 17 cup=33 | legume vegetable
beetroot | beetroot, beets | 75208011 | 9.9 2.9 45 1.7 | 85 cup=170 slice=10 | vegetable
bell-pepper | bell pepper, ~pepper, red pepper, green pepper, yellow pepper, sweet pepper, capsicum, red bell pepper, green bell pepper | 75122000 | 5.7 1 27 0.8 | 60 cup=150 | nightshade vegetable
broccoli | broccoli, tenderstem, broccolini, tenderstem broccoli, broccoli florets | 72201211 | 6.5 2.5 41 2.7 | 78 cup=155 | brassica vegetable
brussels-sprouts | Brussels sprouts, ~sprouts, brussel sprouts | 75209011 | 9.3 3.9 45 3.5 | 78 cup=155 piece=20 | brassica vegetable
cabbage | cabbage, white cabbage, green cabbage, savoy cabbage | 75211020 | 6.6 2.6 32 1 | 75 cup=150 | brassica vegetable
red-cabbage | red cabbage, rotkohl | 75105000 | 6.8 2.1 34 1.2 | 78 cup=155 | cabbage vegetable ? apple
pak-choi | pak choi, bok choy, Chinese cabbage, napa cabbage, choy sum, Chinese greens | 75210010 | 2.3 1 14 1.6 | 85 cup=170 | cabbage vegetable
carrot | carrot, carrot sticks | 73101010 | 9.7 2.9 44 0.9 | 70 cup=120 | vegetable
baby-carrots | baby carrots | 73101010 | 9.7 2.9 44 0.9 | 80 cup=120 piece=10 | carrot vegetable
cauliflower | cauliflower | 75214011 | 5.2 2.1 26 2 | 78 cup=155 | brassica vegetable
cauliflower-rice | cauliflower rice, riced cauliflower, cauli rice | 75214011 | 5.2 2.1 26 2 | 130 cup=155 | cauliflower vegetable
cauliflower-mash | cauliflower mash, mashed cauliflower | ~75214020 | 5 2 49 1.9 | 130 cup=160 | cauliflower vegetable ? milk
celery | celery, celery sticks | 75109000 | 3.3 1.6 17 0.5 | 60 cup=120 | vegetable
celeriac | celeriac | ~75234021 | 6.7 1.9 54 0.9 | 80 cup=160 | celery vegetable
chard | chard, Swiss chard | 72104220 | 3.9 1.7 44 1.9 | 75 cup=150 | vegetable
chilli-pepper | chilli pepper, jalapeno, hot pepper, green chilli, red chilli, Scotch bonnet, habanero | 75121000 | 7.7 2.2 34 1.4 | 10 cup=150 slice=5 | nightshade vegetable
collard-greens | collard greens, collards, spring greens, ~greens, turnip greens, mustard greens | 72107211 | 5.8 4.3 34 3.2 | 65 cup=130 | brassica vegetable ? mustard turnip pork
courgette | courgette, zucchini, summer squash, yellow squash, marrow, courgetti, zoodles, zucchini noodles | 75233011 | 4.1 1.2 21 1.3 | 90 cup=180 slice=10 | vegetable
cucumber | cucumber | 75111000 | 3 0.5 16 0.6 | 60 cup=120 slice=7 | vegetable
fennel | fennel | 75109010 | 7.3 3.1 31 1.2 | 80 | vegetable
garlic | garlic, garlic clove | 75111500 | 28 2.7 143 6.6 | 5 cup=135 | allium vegetable
green-beans | green beans, French beans, string beans, runner beans, fine beans | 75205021 | 7.7 3.1 42 2 | 70 cup=140 | legume vegetable
kale | kale, cavolo nero | 72119211 | 4.7 4.4 46 3.1 | 65 cup=130 | brassica vegetable
kohlrabi | kohlrabi | 75218011 | 6.3 3.6 51 1.7 | 85 cup=170 | brassica vegetable
leek | leek | ~75117020 | 8.5 1.7 38 0.9 | 85 cup=170 slice=7 | onion vegetable
lettuce | lettuce, butter lettuce, iceberg, iceberg lettuce, romaine, romaine lettuce, little gem, chicory, endive, radicchio | 75113000 | 3.7 1.3 20 0.9 | 35 cup=35 | vegetable
salad-leaves | salad leaves, mixed greens, mixed leaves, spring mix, salad greens, leafy greens | 75114000 | 3.4 1.4 21 1.3 | 40 cup=35 | lettuce vegetable ? spinach rocket chard
mushrooms | mushrooms, portobello, shiitake, portobello mushrooms, shiitake mushrooms, oyster mushrooms, chestnut mushrooms, button mushrooms | 75219011 | 5.2 2.2 39 3.6 | 78 cup=155 piece=15 | vegetable
okra | okra, bhindi | 75220011 | 8 3.4 35 2.1 | 80 cup=160 | vegetable
olives | olives, black olives, green olives, kalamata olives | 75510000 | 6 1.6 116 0.8 | 20 cup=135 piece=4 | olive vegetable ? sulphites
onion | onion, red onion, white onion, shallots, caramelised onion | 75117020 | 8.5 1.7 38 0.9 | 30 cup=160 slice=15 | allium vegetable
spring-onion | spring onion, scallions, green onion, chives | 75117010 | 7.3 2.6 32 1.8 | 15 cup=100 | onion vegetable
palm-hearts | palm hearts, hearts of palm | 75221160 | 25 1.5 134 2.6 | 73 cup=145 | vegetable
parsnips | parsnips | 75222020 | 16 3.5 92 1.3 | 80 cup=160 | vegetable
peas | peas, green peas, garden peas, petits pois | 75224022 | 14 4.5 78 5.1 | 80 cup=160 | legume vegetable
mushy-peas | mushy peas | ~75224030 | 14 4.4 98 5 | 120 cup=165 | peas vegetable
mangetout | mangetout, snow peas, sugar snap peas, sugar snaps, snap peas | 75231011 | 7.8 2.7 44 2.9 | 80 cup=160 piece=4 | peas vegetable
pumpkin | pumpkin | 73201020 | 6.8 0.5 52 1.1 | 115 cup=230 | vegetable
butternut-squash | butternut squash, butternut, ~squash, winter squash, acorn squash | 73303010 | 8.8 2.8 37 0.9 | 113 cup=225 | pumpkin vegetable
spaghetti-squash | spaghetti squash | 75233220 | 6.3 1.4 49 0.7 | 78 cup=155 | pumpkin vegetable
radish | radish, daikon, mooli | 75125000 | 3.4 1.6 16 0.7 | 58 cup=115 slice=1 piece=5 | brassica vegetable
rocket | rocket, arugula | 75113080 | 3.6 1.6 25 2.6 | 20 cup=20 | brassica vegetable
seaweed | seaweed, nori, seaweed snack | 75232000 | 52 5.6 298 32 | 5 cup=15 | vegetable ? sesame crustaceans fish
spinach | spinach, baby spinach | 72125100 | 2.4 1.6 27 2.9 | 50 cup=25 | vegetable
swede | swede, rutabaga, neeps | 75228020 | 9 2.4 63 1.1 | 88 cup=175 | brassica vegetable
sweetcorn | sweetcorn, corn, corn on the cob, baby corn, maize, corn kernels, elote | 75216112 | 19 2.4 81 2.5 | 83 cup=165 | vegetable
tomato | tomato, plum tomato, vine tomato | 74101000 | 4 1.2 20 0.8 | 90 cup=180 slice=20 | nightshade vegetable
cherry-tomatoes | cherry tomatoes, grape tomatoes | 74101000 | 4 1.2 20 0.8 | 90 cup=180 slice=20 piece=15 | tomato vegetable
tinned-tomatoes | tinned tomatoes, chopped tomatoes, canned tomatoes | ~74101000 | 4 1.2 20 0.8 | 200 cup=240 | tomato vegetable
sun-dried-tomatoes | sun-dried tomatoes | 74206000 | 56 12 258 14 | 28 cup=55 | tomato vegetable ? sulphites garlic
turnip | turnip | 75234021 | 6.7 1.9 54 0.9 | 80 cup=160 | brassica vegetable
water-chestnuts | water chestnuts | 75235000 | 19 3.9 78 1.4 | 79 cup=158 | vegetable
watercress | watercress, cress | 72130100 | 1.3 0.5 11 2.3 | 17 cup=34 | brassica vegetable ? mustard
jicama | jicama | 75111800 | 8.8 4.9 38 0.7 | 65 cup=130 slice=6 | vegetable
bitter-melon | bitter melon, bitter gourd, karela | 75208310 | 4.2 1.9 41 0.8 | 65 cup=130 | vegetable
sauerkraut | sauerkraut | 75230000 | 4.2 2.8 40 0.9 | 70 cup=140 | cabbage vegetable ? sulphites
kimchi | kimchi | 75502520 | 2.4 1.6 15 1.1 | 30 cup=150 | cabbage garlic chilli-pepper ginger onion fish-sauce vegetable ? crustaceans soy wheat sesame
gherkins | gherkins, pickles, dill pickles, cornichons, pickled onions, pickled vegetables, capers | 75503010 | 2 1 14 0.5 | 30 cup=155 slice=7 | cucumber vinegar vegetable ? mustard onion garlic celery
creamed-spinach | creamed spinach | 72125230 | 6.1 1.2 90 2.4 | 100 cup=200 | spinach cream vegetable ? wheat onion garlic
creamed-corn | creamed corn | 75216153 | 18 1.2 72 1.7 | 125 cup=250 | sweetcorn vegetable ? milk wheat
cauliflower-cheese | cauliflower cheese, broccoli cheese | ~75418040 | 9.3 1.2 92 3.7 | 180 cup=217 | cauliflower cheese-sauce vegetable ? broccoli
green-bean-casserole | green bean casserole | 75403020 | 7 1.9 56 2 | 115 cup=230 | green-beans mushrooms cream onion wheat vegetable ? soy
ratatouille | ratatouille | 75316050 | 5.8 1.9 67 1.1 | 200 cup=215 | aubergine courgette bell-pepper sugo vegetable
onion-rings | onion rings | 75415022 | 40 2.6 352 4.2 | 90 cup=50 piece=15 | onion batter vegetable | poor
stuffed-mushrooms | stuffed mushrooms, garlic mushrooms | 75414020 | 28 3 288 11 | 95 cup=190 | mushrooms garlic butter vegetable ? cheese breadcrumbs
fried-okra | fried okra | 75414500 | 22 1.6 219 3.9 | 45 cup=90 | okra batter sweetcorn vegetable | poor
lambs-lettuce | lamb's lettuce | ~75114000 | 3.4 1.4 21 1.3 | 50 cup=35 | lettuce vegetable
chicory | Belgian endive | ~72124100 | 4.5 0.9 23 1.4 | 80 cup=50 | lettuce vegetable
savoy-cabbage | Savoy | 75213020 | 6.2 3.1 51 2 | 120 cup=150 | cabbage vegetable ? cream
salsify | salsify | 75229011 | 15 3 89 2.6 | 120 cup=140 | vegetable
crispy-onions | crispy onions | ~75415022 | 40 2.6 352 4.2 | 15 cup=56 | onion wheat vegetable | poor
kale-with-sausage | north German kale stew | ~27221150 | 6.3 1.3 109 8.3 | 350 cup=170 | kale sausage onion vegetable ? oats mustard

# salad
salad | salad, green salad, side salad, garden salad, mixed salad, house salad, tossed salad, vegetable salad | 75143000 | 4.6 1.5 24 1.1 | 100 cup=73 | salad-leaves tomato cucumber vegetable ? carrot onion bell-pepper celery radish sweetcorn vinaigrette | base
greek-salad | Greek salad | 75146000 | 4.3 1.5 48 2.8 | 200 cup=105 | tomato cucumber feta olives onion vegetable ? bell-pepper lettuce vinaigrette
caesar-salad | Caesar salad, ~Caesar | 72116150 | 7.5 1.8 77 4 | 150 cup=79 | lettuce parmesan croutons caesar-dressing vegetable
chicken-caesar-salad | chicken Caesar salad, chicken Caesar | 27446360 | 3 1 63 8.5 | 311 cup=90 | chicken caesar-salad vegetable
cobb-salad | Cobb salad, chef salad | 75148010 | 2.6 1.2 93 11 | 280 cup=105 | chicken salad bacon egg avocado blue-cheese vegetable ? ham
spinach-salad | spinach salad | 75147000 | 2.1 1.2 84 7 | 74 cup=74 | spinach vegetable ? salad egg bacon mushrooms tree-nuts cheese
kale-salad | kale salad | ~75143100 | 5.5 2.7 54 1.3 | 74 cup=74 | kale vegetable ? salad tree-nuts cheese lemon mixed-seeds dried-cranberries
tomato-salad | tomato salad, tomato and cucumber salad, shirazi salad, kachumber | 74506000 | 6.3 0.6 122 0.5 | 120 cup=159 | tomato cucumber vegetable ? onion vinaigrette
cucumber-salad | cucumber salad | 75142600 | 6.8 0.5 34 0.5 | 80 cup=159 | cucumber vinegar vegetable ? onion cream sesame
caprese | caprese, caprese salad, tomato and mozzarella | 14670000 | 3.9 0.8 139 7.2 | 160 cup=160 | mozzarella tomato herbs vegetable ? pesto vinegar
coleslaw | coleslaw, slaw | 75141000 | 10 1.9 117 0.9 | 80 cup=220 | cabbage carrot mayonnaise vegetable ? onion milk celery
carrot-salad | carrot salad | 73101110 | 18 2.6 212 1.2 | 88 cup=175 | carrot vegetable ? raisins mayonnaise vinaigrette
waldorf-salad | Waldorf salad | 63401010 | 12 2 180 1.4 | 130 cup=137 | apple celery walnuts grapes mayonnaise vegetable
broccoli-salad | broccoli salad | 75140500 | 10 1.6 270 5.8 | 120 cup=154 | broccoli mayonnaise bacon cheese vegetable ? raisins mixed-seeds tree-nuts onion
bean-salad | bean salad, three bean salad, black bean salad | 41203030 | 13 3.4 94 3.1 | 160 cup=231 | beans vegetable ? salad chickpeas green-beans
chickpea-salad | chickpea salad | ~41221020 | 19 6 119 6.3 | 180 cup=231 | chickpeas vegetable ? salad feta tahini lentils
lentil-salad | lentil salad | ~41221020 | 19 6 119 6.3 | 180 cup=231 | lentils vegetable ? salad feta tahini chickpeas
quinoa-salad | quinoa salad, ~grain salad | ~58160120 | 22 3.8 137 4.7 | 200 cup=160 | quinoa vegetable ? couscous salad feta tree-nuts mixed-seeds chickpeas raisins
couscous-salad | couscous salad | ~58160120 | 22 3.8 137 4.7 | 200 cup=160 | couscous vegetable ? salad feta tree-nuts mixed-seeds chickpeas raisins
tabbouleh | tabbouleh, tabouli, tabouleh | 58175110 | 9.7 1.8 127 1.6 | 130 cup=160 | bulgur tomato herbs onion lemon vegetable ? cucumber
fattoush | fattoush | ~75143100 | 5.5 2.7 54 1.3 | 180 cup=87 | salad pitta lemon garlic vegetable ? sesame pomegranate
chicken-salad | chicken salad | 27446200 | 2.9 0.4 235 14 | 150 cup=226 | chicken mayonnaise celery vegetable ? salad tree-nuts grapes apple
grilled-chicken-salad | grilled chicken salad | 27446300 | 3 1 64 10 | 344 cup=90 | chicken salad vegetable ? cheese croutons
tuna-salad | tuna salad, tuna mayo, tuna mayonnaise | 27450060 | 2.9 0.4 194 10 | 119 cup=238 | tuna mayonnaise vegetable ? celery salad
salade-nicoise | salade nicoise, nicoise salad, tuna nicoise, nicoise | ~27450210 | 2.8 0.8 62 7.9 | 332 cup=95 | tuna egg green-beans potato olives salad vegetable ? anchovies
egg-salad | egg salad, egg mayo, egg mayonnaise | 32103000 | 1 0 257 10 | 111 cup=222 | egg mayonnaise vegetable ? celery onion
prawn-cocktail | prawn cocktail, shrimp cocktail, prawn salad, shrimp salad | 27450070 | 1.3 0.4 196 11 | 91 cup=182 | prawns mayonnaise vegetable ? ketchup lettuce celery worcestershire-sauce lemon
seafood-salad | seafood salad, crab salad | 27450080 | 1.2 0.4 190 10 | 104 cup=208 | seafood mayonnaise vegetable ? celery crab-sticks
taco-salad | taco salad | 58101930 | 16 2.9 179 7.5 | 300 cup=122 | beef texmex lettuce cheese tortilla-chips vegetable ? beans cream | poor
sausage-salad | sausage salad | ~25220410 | 6.3 0 281 10 | 200 cup=180 | mortadella onion gherkins vinaigrette ? cheese
meat-salad | meat salad | ~25240220 | 11 0 216 8.7 | 50 cup=220 | mortadella mayonnaise gherkins ? milk | poor
herring-salad | herring salad | ~27450060 | 2.9 0.4 194 10 | 120 cup=220 | herring mayonnaise gherkins onion ? beetroot apple cream celery walnuts
white-cabbage-salad | white cabbage salad | ~75141040 | 8.9 2.4 45 0.8 | 120 cup=150 | cabbage vinaigrette vegetable ? onion bacon cumin milk

# potato
new-potatoes | new potatoes, baby potatoes, salad potatoes | 71103125 | 21 2.2 93 2.5 | 150 cup=160 piece=40 | potato | gentle
sweet-potato | sweet potato, yam, kumara | 73405010 | 18 3.1 82 1.6 | 150 cup=250 | vegetable | gentle
potato | potato, boiled potatoes, spuds, white potato, red potatoes | 71103010 | 22 1.5 93 1.9 | 170 cup=160 | nightshade
baked-potato | baked potato, jacket potato, ~jacket | 71508001 | 21 2.2 93 2.5 | 250 cup=130 | potato ? butter
roast-potatoes | roast potatoes, roasted potatoes, roasties | 71104030 | 20 1.4 126 1.9 | 170 cup=160 piece=50 | potato ? wheat garlic herbs duck beef
mashed-potato | mashed potato, mash, creamed potatoes | 71501000 | 18 1.2 114 2.1 | 180 cup=250 | potato milk butter ? sulphites
fries | fries, French fries, ~chips, oven chips, steak fries, chunky chips, frites, curly fries, waffle fries | 71400990 | 23 1.8 225 2.5 | 130 cup=60 piece=5 | potato ? wheat soy peanuts sulphites milk | poor
cheesy-chips | cheesy chips, cheese fries, poutine, loaded fries | 71402500 | 30 2.6 260 3.3 | 220 cup=92 | fries cheese ? gravy bacon | poor
potato-wedges | potato wedges, wedges | ~71401020 | 26 2 158 2.8 | 150 cup=60 piece=20 | potato ? wheat spices
fried-potatoes | fried potatoes, home fries, sauteed potatoes, bratkartoffeln, breakfast potatoes, patatas bravas | 71403020 | 18 1.6 197 1.9 | 150 cup=200 | potato ? onion butter bacon bell-pepper tomato garlic | poor
hash-browns | hash browns, rosti, potato waffle | 71404000 | 28 3.2 217 2.6 | 80 cup=160 piece=55 | potato ? onion wheat milk egg sulphites | poor
tater-tots | tater tots, tots, potato croquettes, croquettes | 71505000 | 24 2.3 237 1.9 | 90 cup=130 piece=9 | potato ? wheat milk egg onion soy | poor
potato-gratin | potato gratin, dauphinoise, dauphinoise potatoes, scalloped potatoes, potato bake, au gratin potatoes | 71305015 | 14 0.8 168 7.1 | 180 cup=250 | potato cream cheese ? garlic onion wheat
potato-salad | potato salad, kartoffelsalat | 71603010 | 16 1.5 168 1.5 | 138 cup=275 | potato mayonnaise ? onion celery bacon gherkins milk
potato-pancake | potato pancake, latke, potato cake, potato scone, kartoffelpuffer | 71701000 | 21 2.2 196 4.5 | 70 | potato egg wheat onion ? milk | poor
potato-skins | potato skins | 71411100 | 16 1.5 199 6.1 | 88 | potato cheese ? bacon onion cream | poor
bubble-and-squeak | bubble and squeak, colcannon | ~71403500 | 16 1.5 173 1.7 | 160 cup=200 | potato cabbage butter ? onion
potato-dumpling | potato dumpling, knodel, kloss | ~58122220 | 17 1 135 2.4 | 150 cup=188 | potato ? wheat egg milk sulphites
sweet-potato-fries | sweet potato fries, sweet potato wedges | 73410200 | 38 6 192 2.3 | 90 cup=60 | sweet-potato ? wheat soy sweetcorn peanuts | poor
sweet-potato-mash | sweet potato mash, mashed sweet potato, sweet potato casserole | 73409000 | 17 2.4 99 1.9 | 160 cup=250 | sweet-potato butter ? pecans egg marshmallows
plantain | plantain | 71900100 | 32 1.7 122 1.3 | 100 cup=200 slice=25 | banana
cassava | cassava, yuca | 71930120 | 40 1.9 191 1.4 | 130 cup=160
taro | taro | 71962040 | 28 4.3 141 1.6 | 130 cup=160
fufu | fufu, pounded yam | 71970200 | 34 3.1 166 1.5 | 240 cup=240 | cassava ? plantain sweet-potato
swiss-rosti | Swiss rösti | ~71405010 | 19 1.6 190 1.9 | 220 cup=160 | potato butter ? onion bacon cheese | base
potato-croquettes | duchess potatoes | ~71505000 | 24 2.3 237 1.9 | 130 piece=25 | potato breadcrumbs ? milk sulphites | poor
potato-noodles | potato noodles, schupfnudeln | ~58122220 | 17 1 135 2.4 | 220 cup=188 | potato wheat egg ? milk sulphites | base

# pulse
lentils | lentils, green lentils, puy lentils | 41305000 | 20 7.9 115 9 | 130 cup=185 | legume | gentle
red-lentils | red lentils, split red lentils | 41305000 | 20 7.9 115 9 | 130 cup=185 | lentils legume
split-peas | split peas, yellow split peas, green split peas | 41303000 | 21 8.2 117 8.3 | 130 cup=185 | peas legume
chickpeas | chickpeas, garbanzo beans, garbanzos, chana | 41302080 | 22 7.3 146 8.2 | 120 cup=185 | legume | gentle
gram-flour | gram flour, chickpea flour, besan | ~41311000 | 60 19 371 26 | 30 cup=92 | chickpeas legume
beans | beans, mixed beans | 41101070 | 25 8.3 136 8 | 120 cup=185 | bean legume ? soy
black-beans | black beans | 41102020 | 24 8.6 131 8.8 | 120 cup=185 | bean legume
kidney-beans | kidney beans, red beans | 41106020 | 23 7.4 126 8.6 | 120 cup=185 | bean legume
pinto-beans | pinto beans, borlotti beans | 41104080 | 25 7.7 137 7.7 | 120 cup=185 | bean legume
white-beans | white beans, cannellini beans, haricot beans, navy beans, cannellini | 41101120 | 25 6.3 138 9.7 | 120 cup=185 | bean legume
butter-beans | butter beans, lima beans | ~41106020 | 23 7.4 126 8.6 | 120 cup=185 | bean legume
broad-beans | broad beans, fava beans | 41102210 | 18 5 161 7.1 | 92 cup=185 | bean legume
mung-beans | mung beans, adzuki beans | 41108010 | 18 7.1 156 6.5 | 92 cup=185 | bean legume
black-eyed-peas | black-eyed peas, black-eyed beans | 41300990 | 19 6 166 7.2 | 120 cup=185 | bean legume
edamame | edamame, soya beans, soybeans, edamame beans | 41420020 | 8.6 5 140 12 | 80 cup=160 | soy legume
baked-beans | baked beans, Heinz beans | 41201020 | 21 4.1 94 4.8 | 200 cup=260 | white-beans tomato sugar legume ? mustard onion pork wheat sweetcorn
refried-beans | refried beans | 41205010 | 14 3.7 90 5 | 130 cup=260 | pinto-beans legume ? pork onion garlic milk
pork-and-beans | pork and beans, beans and sausages | 41208030 | 22 4.4 105 4.5 | 200 cup=260 | baked-beans pork legume ? sausage
hummus | hummus, houmous, humous, hommus | 41205070 | 15 5.4 243 7.3 | 60 cup=240 | chickpeas tahini garlic lemon legume ? bell-pepper spices
falafel | falafel | ~58175000 | 33 5.8 266 13 | 100 piece=20 | chickpeas onion garlic spices herbs legume ? broad-beans wheat sesame
roasted-chickpeas | roasted chickpeas, wasabi peas | 41304000 | 62 3.8 432 14 | 30 cup=120 | chickpeas legume ? peas spices wheat soy peanuts
lupini-beans | lupini beans, lupini | ~41107010 | 7.8 5.6 218 17 | 60 cup=185 | lupin legume

# nut
mixed-nuts | mixed nuts, nuts, nut mix | 42110000 | 21 7.4 610 20 | 28 cup=142 piece=1.5 | tree-nuts almonds cashews walnuts hazelnuts peanuts ? brazil-nuts pecans pistachios macadamias sesame
almonds | almonds | 42100100 | 21 11 598 21 | 28 cup=141 piece=1.2 | tree-nuts ? peanuts
brazil-nuts | Brazil nuts | 42102000 | 12 7.5 659 14 | 28 cup=133 piece=5 | tree-nuts ? peanuts
cashews | cashews, cashew nuts | 42104000 | 33 3 574 15 | 28 cup=130 piece=1.5 | tree-nuts ? peanuts
chestnuts | chestnuts | 42105000 | 53 5.1 245 3.2 | 28 cup=143 piece=8 | tree-nuts
hazelnuts | hazelnuts, filberts | 42107000 | 17 9.7 628 15 | 28 cup=135 piece=1.4 | tree-nuts ? peanuts
macadamias | macadamias, macadamia nuts | 42109100 | 13 8 716 7.8 | 28 cup=132 piece=2.5 | tree-nuts ? peanuts
peanuts | peanuts, monkey nuts, groundnuts | 42111000 | 21 8.4 587 24 | 28 cup=146 piece=1 | legume ? tree-nuts
pecans | pecans, pecan nuts | 42112000 | 13 5.8 750 10 | 28 cup=100 piece=1.5 | tree-nuts ? peanuts
pine-nuts | pine nuts | 42113000 | 13 3.7 673 14 | 15 cup=135 | tree-nuts
pistachios | pistachios, pistachio nuts | 42114130 | 28 10 572 21 | 28 cup=128 piece=0.7 | tree-nuts ? peanuts
walnuts | walnuts | 42116000 | 11 5.2 730 15 | 28 cup=120 piece=3 | tree-nuts ? peanuts
coconut | coconut, desiccated coconut, coconut flakes | 42106000 | 15 9 354 3.3 | 28 cup=85 | ? sulphites
trail-mix | trail mix, fruit and nuts, fruit and nut mix, student mix | 42500000 | 51 6.4 454 11 | 40 cup=140 | mixed-nuts dried-fruit ? mixed-seeds chocolate wheat
peanut-butter | peanut butter, pb, crunchy peanut butter, Jif, Skippy | 42202000 | 22 5 598 22 | 32 cup=258 | peanuts ? soy
almond-butter | almond butter | 42200500 | 21 9.6 641 21 | 32 cup=256 | almonds
nut-butter | nut butter, cashew butter | 42201000 | 30 3 609 12 | 32 cup=256 | cashews ? mixed-nuts
mixed-seeds | mixed seeds, seed mix | 43107000 | 22 10 580 22 | 15 cup=145 | seeds pumpkin-seeds sunflower-seeds flaxseed ? sesame chia-seeds
pumpkin-seeds | pumpkin seeds, pepitas | 43101050 | 15 6.5 574 30 | 15 cup=144 | seeds ? sesame
sunflower-seeds | sunflower seeds, sunflower seed butter, sunbutter | 43102400 | 24 11 582 19 | 15 cup=144 | seeds ? sesame
sesame | sesame seeds, sesame | 43103000 | 12 12 631 20 | 9 cup=128 | seeds
flaxseed | flaxseed, linseed, flax, flax seeds | 43104000 | 34 23 545 18 | 9 cup=168 | seeds
chia-seeds | chia seeds, chia | 43108010 | 42 34 486 16 | 12 cup=168 | seeds
hemp-seeds | hemp seeds, hemp hearts, poppy seeds | ~43107000 | 22 10 580 22 | 10 cup=145 | seeds
tahini | tahini | 43103300 | 14 8.4 697 20 | 15 cup=240 | sesame
poppy-seeds | blue poppy seeds | ~43103000 | 12 12 631 20 | 9 cup=140 | seeds ? hemp-seeds sesame
`;

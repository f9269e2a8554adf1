// The columns are explained in foods.precomputed.ts.
export default `
# fat
butter | butter, ~buttered, salted butter, unsalted butter, Lurpak, Kerrygold | 81100500 | 0.1 0 743 0.8 | 10 cup=224 | milk
ghee | ghee | 81204000 | 0 0 876 0.3 | 14 cup=224 | butter
margarine | margarine, ~spread, Flora, sunflower spread, olive spread | 81102000 | 0.8 0 579 0.2 | 10 cup=224 | ? milk soy mixed-seeds olives
vegan-butter | vegan butter, vegan spread, plant butter, dairy-free spread | ~81102000 | 0.8 0 579 0.2 | 10 cup=224 | ? soy coconut cashews almonds mixed-seeds
olive-oil | olive oil, extra virgin olive oil, evoo | 82104000 | 0 0 900 0 | 14 cup=224 | olive
oil | oil, vegetable oil, sunflower oil, cooking oil, avocado oil | 82101000 | 0 0 900 0 | 14 cup=224 | ? soy peanuts sweetcorn mixed-seeds avocado rapeseed-oil
rapeseed-oil | rapeseed oil, canola oil | 82105500 | 0 0 900 0 | 14 cup=224
coconut-oil | coconut oil, MCT oil, MCT | 82101500 | 0.8 0 895 0 | 14 cup=224 | coconut
sesame-oil | sesame oil | 82107000 | 0 0 884 0 | 14 cup=224 | sesame
peanut-oil | peanut oil, groundnut oil | 82105000 | 0 0 900 0 | 14 cup=224 | peanuts
lard | lard, dripping, suet | 81202000 | 0 0 902 0 | 12 cup=192 | pork beef
herb-butter | herb butter | ~81100500 | 0.1 0 743 0.8 | 15 cup=224 | butter herbs garlic
linseed-oil | linseed oil | 82103500 | 0 0 884 0.1 | 10 cup=224 | flaxseed
pumpkin-seed-oil | pumpkin seed oil | ~82108500 | 0 0 900 0 | 10 cup=224 | pumpkin-seeds

# sauce
sauce | sauce | 81308200 | 13 0.2 109 1.6 | 40 cup=240 | | varied base
ketchup | ketchup, tomato ketchup, catsup | 74401010 | 27 0.3 109 1.1 | 17 cup=272 | tomato sugar vinegar ? celery onion garlic spices
brown-sauce | brown sauce, HP sauce, steak sauce, A1 sauce | 74406100 | 22 1.5 95 1.2 | 17 cup=272 | tomato vinegar dates barley ? rye soy spices raisins orange
barbecue-sauce | barbecue sauce | 74406010 | 41 0.9 172 0.8 | 34 cup=272 | ketchup ? mustard worcestershire-sauce soy honey
mustard | mustard, Dijon, Dijon mustard, wholegrain mustard, yellow mustard | 75506010 | 5.3 4.3 69 4.2 | 5 cup=240 | ? vinegar
english-mustard | English mustard | 75506010 | 5.3 4.3 69 4.2 | 5 cup=240 | mustard wheat
honey-mustard | honey mustard, honey mustard dressing | 83105500 | 23 0.4 464 0.9 | 31 cup=250 | mustard honey ? mayonnaise
mayonnaise | mayonnaise, mayo, Hellmann's, Miracle Whip, salad cream | 83107000 | 0.6 0 680 1 | 14 cup=220 | egg vinegar ? mustard soy lemon
vegan-mayonnaise | vegan mayonnaise, vegan mayo | 83108000 | 16 0 232 0.3 | 14 cup=225 | vinegar ? mustard soy peas chickpeas lemon
aioli | aioli, garlic mayo, garlic sauce | 81301000 | 2.9 0.3 683 1.4 | 20 cup=256 | mayonnaise garlic ? milk
tartare-sauce | tartare sauce, tartar sauce, remoulade | 81302050 | 13 0.5 211 1 | 28 cup=224 | mayonnaise gherkins
hot-sauce | hot sauce, Tabasco, sriracha, chilli sauce, harissa, sambal, buffalo sauce, chilli oil, gochujang | 75511010 | 0.8 0.6 12 1.3 | 8 cup=256 | chilli-pepper vinegar garlic ? soy wheat crustaceans fish milk
cocktail-sauce | cocktail sauce | 74406500 | 28 1.8 128 1.4 | 34 cup=272 | ketchup horseradish ? worcestershire-sauce
sweet-chilli-sauce | sweet chilli sauce | ~91361010 | 38 0.1 154 0.3 | 20 cup=256 | chilli-pepper sugar garlic vinegar ? fish
sweet-and-sour-sauce | sweet and sour sauce, plum sauce, duck sauce | 91361010 | 38 0.1 154 0.3 | 32 cup=256 | sugar vinegar ? pineapple tomato plum bell-pepper soy-sauce
soy-sauce | soy sauce, soya sauce, tamari, shoyu | 41420300 | 4.9 0.8 53 8.1 | 10 cup=256 | soy wheat
gluten-free-soy-sauce | gluten-free soy sauce, gluten-free tamari | ~41420300 | 4.9 0.8 53 8.1 | 10 cup=256 | soy
teriyaki-sauce | teriyaki sauce, teriyaki | 41420400 | 16 0.1 89 5.9 | 16 cup=256 | soy-sauce sugar garlic ginger ? sesame wine
hoisin-sauce | hoisin sauce, hoisin, black bean sauce | 41420250 | 44 2.8 220 3.3 | 16 cup=256 | soy-sauce sugar garlic ? sesame peanuts chilli-pepper
oyster-sauce | oyster sauce | 28520100 | 11 0.3 51 1.4 | 16 cup=256 | oysters soy-sauce ? fish msg
fish-sauce | fish sauce | 27150210 | 3.6 0 35 5.1 | 5 cup=256 | fish ? crustaceans molluscs
worcestershire-sauce | Worcestershire sauce, Worcester sauce | 41420450 | 19 0 77 0 | 5 cup=256 | anchovies vinegar barley onion garlic ? soy
miso | miso, miso paste | 41420110 | 25 5.4 198 13 | 12 cup=275 | soy ? barley white-rice wheat
peanut-sauce | peanut sauce, satay sauce | 42204050 | 22 1.8 257 6.3 | 32 cup=256 | peanuts soy-sauce coconut garlic chilli-pepper ? fish-sauce sesame
curry-sauce | curry sauce | 81312100 | 5 1.4 95 1.4 | 100 cup=256 | curry-base
tomato-sauce | tomato sauce, marinara, marinara sauce, pasta sauce, passata, spaghetti sauce | 74404010 | 8.1 1.8 51 1.4 | 110 cup=260 | sugo
tomato-puree | tomato purée, tomato paste | ~74404010 | 8.1 1.8 51 1.4 | 15 cup=260 | tomato
bolognese-sauce | bolognese sauce, bolognese, meat sauce, ragu | 27162040 | 6.5 1.5 90 5.9 | 180 cup=260 | beef sugo ? pork stock
pesto | pesto, green pesto, red pesto, basil pesto | 81302070 | 5.7 1 580 8.6 | 32 cup=256 | herbs pine-nuts parmesan garlic ? cashews peanuts tomato
cheese-sauce | cheese sauce, white sauce, bechamel, queso, cheese dip, nacho cheese | 14650100 | 7.9 0.3 163 3.1 | 60 cup=256 | cheese milk butter wheat ? mustard onion
alfredo-sauce | Alfredo sauce, cream sauce, Alfredo | 14650160 | 1.8 0 150 2.1 | 65 cup=260 | cream parmesan butter garlic ? wheat egg
hollandaise | hollandaise, bearnaise, hollandaise sauce | 81302010 | 1 0 546 5.4 | 32 cup=256 | egg butter lemon ? vinegar mustard
gravy | gravy, onion gravy | 28520010 | 4.8 0.4 53 3.8 | 60 cup=240 | stock beef wheat ? milk pork barley
vegetarian-gravy | vegetarian gravy, vegan gravy, mushroom gravy | 42204100 | 9.2 0.2 144 3.8 | 60 cup=240 | stock wheat ? mushrooms barley
salsa | salsa, pico de gallo, salsa verde, taco sauce | 74402100 | 6.7 1.8 34 1.4 | 40 cup=256 | tomato onion chilli-pepper coriander ? garlic lime bell-pepper
guacamole | guacamole, guac | 63409010 | 8.4 6.5 155 1.9 | 60 cup=240 | avocado lime onion ? tomato chilli-pepper coriander garlic milk
tzatziki | tzatziki | 11440060 | 4.1 0.2 91 5.2 | 40 cup=240 | plain-yoghurt cucumber garlic herbs
baba-ganoush | baba ganoush, moutabal, aubergine dip, baba ghanoush | 75412030 | 8.2 3.9 183 4.8 | 60 cup=240 | aubergine tahini garlic lemon ? plain-yoghurt
dip | dip, sour cream dip, onion dip, spinach dip, artichoke dip | 12350010 | 3.9 0.3 432 2.5 | 40 cup=240 | sour-cream mayonnaise onion garlic ? spinach artichoke | varied base
taramasalata | taramasalata | ~14620130 | 4.2 0.2 337 6.2 | 40 cup=240 | caviar bread lemon ? onion egg
tapenade | tapenade | 75510050 | 4.2 1.8 282 0.7 | 20 cup=256 | olives garlic anchovies
chutney | chutney, mango chutney, Branston pickle, piccalilli, relish, lime pickle | 63409020 | 61 1 246 0.3 | 20 cup=256 | sugar vinegar spices onion ? mango apple raisins barley tomato cauliflower lime
cranberry-sauce | cranberry sauce | 63207110 | 40 1.1 159 0.9 | 30 cup=280 slice=50 | cranberries sugar ? orange
mint-sauce | mint sauce, chimichurri | ~75503020 | 35 1.1 130 0.4 | 10 cup=240 | herbs vinegar ? garlic chilli-pepper
horseradish | horseradish, wasabi, horseradish sauce | 75503090 | 11 3.3 48 1.2 | 5 cup=240 | brassica ? mustard milk egg sulphites
vinegar | vinegar, balsamic vinegar, balsamic, apple cider vinegar, wine vinegar, red wine vinegar, cider vinegar, sherry vinegar, white wine vinegar, rice vinegar | 64401000 | 0.9 0 21 0 | 10 cup=240 | ? sulphites grapes apple
malt-vinegar | malt vinegar | 64401000 | 0.9 0 21 0 | 10 cup=240 | vinegar barley
vinaigrette | vinaigrette, French dressing, Italian dressing, balsamic dressing, balsamic vinaigrette, oil and vinegar | 83106000 | 12 0 240 0.4 | 25 cup=235 | vinegar olive-oil ? mustard garlic herbs honey lemon | base
salad-dressing | salad dressing, dressing | 83100100 | 5.9 0 430 1.3 | 25 cup=250 | vinaigrette ? mayonnaise milk anchovies sesame tree-nuts | base
ranch-dressing | ranch dressing, ranch, ranch dip | 83113500 | 5.9 0 430 1.3 | 30 cup=240 | mayonnaise milk garlic onion herbs ? msg
caesar-dressing | Caesar dressing | 83102000 | 3.3 0.5 542 2.2 | 29 cup=235 | mayonnaise parmesan anchovies garlic ? worcestershire-sauce
blue-cheese-dressing | blue cheese dressing | 83101000 | 4.8 0.4 484 1.4 | 31 cup=245 | mayonnaise blue-cheese
thousand-island-dressing | Thousand Island dressing, Thousand Island, burger sauce, Marie Rose sauce | 83114000 | 15 0.8 379 1.1 | 31 cup=250 | mayonnaise ketchup gherkins
marmite | Marmite, Vegemite, yeast extract | 75236500 | 20 6.5 185 24 | 5 | yeast barley wheat celery ? oats rye
creamy-sauce | cream gravy | ~13411000 | 9.2 0.2 144 3.8 | 80 cup=250 | cream stock wheat ? wine mustard | base
mushroom-sauce | hunter's sauce | ~13411000 | 9.2 0.2 144 3.8 | 100 cup=250 | mushrooms creamy-sauce onion ? bacon
green-sauce | Frankfurt green sauce | ~11440060 | 4.1 0.2 91 5.2 | 150 cup=240 | sour-cream herbs egg ? mustard mayonnaise
vegetable-spread | vegetable spread | ~41205070 | 15 5.4 243 7.3 | 25 cup=240 | sunflower-seeds ? mixed-vegetables soy lupin cashews mustard yeast lentils chickpeas garlic | varied base
sweet-mustard | sweet mustard | ~83300500 | 38 1.2 169 1.1 | 20 cup=250 | mustard sugar

# seasoning
salt | salt, sea salt, salt and pepper, black pepper | ~94000100 | 0 0 0 0 | 1 cup=240 | ? spices
mixed-herbs | mixed herbs, rosemary, sage | 75119000 | 6.3 3.3 36 3 | 3 cup=60 | herbs
basil | basil | 75109400 | 2.6 1.6 23 3.1 | 3 cup=24 | herbs
parsley | parsley | 75119000 | 6.3 3.3 36 3 | 3 cup=60 | herbs
mint | mint | ~75119000 | 6.3 3.3 36 3 | 3 cup=60 | herbs
dill | dill | ~75119000 | 6.3 3.3 36 3 | 3 cup=60 | herbs
oregano | dried oregano, oregano | ~11830150 | 58 37 228 20 | 1 cup=48 | herbs
thyme | dried thyme, thyme | ~11830150 | 58 37 228 20 | 1 cup=48 | herbs
coriander | coriander, cilantro | 75109550 | 3.7 2.8 23 2.1 | 1 cup=16 | herbs
ginger | ginger, root ginger, pickled ginger | 75503085 | 4.8 2.6 20 0.3 | 5 cup=240
cinnamon | cinnamon | ~11830150 | 58 37 228 20 | 2 cup=60 | spice ? sulphites
mixed-spices | mixed spices, seasoning, nutmeg, vanilla, vanilla extract | ~11830150 | 58 37 228 20 | 2 cup=60 | spices
cumin | ground cumin, cumin | ~11830150 | 58 37 228 20 | 2 cup=96 | spice
paprika | smoked paprika, paprika | ~11830150 | 58 37 228 20 | 2 cup=96 | bell-pepper spice ? chilli-pepper
turmeric | turmeric | ~11830150 | 58 37 228 20 | 2 cup=96 | spice
chilli-flakes | chilli flakes | ~11830150 | 58 37 228 20 | 1 cup=96 | chilli-pepper spice
curry-powder | curry powder | ~11830150 | 58 37 228 20 | 2 cup=96 | spices ? garlic onion wheat
garam-masala | garam masala | ~11830150 | 58 37 228 20 | 2 cup=96 | spices
lemon-juice | lemon juice | 61204000 | 6.9 0.3 22 0.3 | 8 | lemon ? sulphites
lime-juice | lime juice | 61207000 | 8.4 0.4 25 0.4 | 8 | lime ? sulphites
cocoa-powder | cocoa powder, cacao, cacao nibs, cacao powder | 11830150 | 58 37 228 20 | 5 cup=80 | cocoa ? milk soy tree-nuts
sweetener | sweetener, stevia, Splenda, sucralose, Canderel, Sweet'N Low, Truvia, erythritol, xylitol, monk fruit, saccharin, aspartame, artificial sweetener | 91200000 | 90 0 349 0.7 | 1 cup=160 | ? sweetcorn

# sugar
sugar | sugar, white sugar, brown sugar, cane sugar, sugar cube, demerara, jaggery, ~sweetened, ~candied | 91101000 | 100 0 401 0 | 8 cup=200 piece=4 | | sweet
honey | honey, manuka honey | 91302010 | 82 0.2 304 0.3 | 14 cup=320 | | sweet
maple-syrup | maple syrup, ~syrup, golden syrup, pancake syrup, treacle, molasses, corn syrup | 91300010 | 70 0 265 0 | 30 cup=320 | sugar ? sweetcorn | sweet base
agave | agave, agave syrup, agave nectar | 91302020 | 76 0.2 310 0.1 | 14 cup=320 | sugar | sweet
jam | jam, ~jelly, preserves, conserve, fruit spread, grape jelly | 91402000 | 69 1.1 278 0.4 | 20 cup=320 | sugar ? mixed-fruit apricot sulphites | sweet base
marmalade | marmalade | 91404000 | 66 0.7 246 0.3 | 20 cup=320 | sugar orange ? lemon lime grapefruit | sweet
lemon-curd | lemon curd | 61113500 | 69 0.4 354 4.7 | 20 cup=260 | sugar lemon egg butter | sweet
chocolate-spread | chocolate spread, Nutella, hazelnut spread | 91304090 | 62 5.4 539 5.4 | 25 cup=320 | chocolate hazelnuts | sweet
biscoff-spread | Biscoff spread, cookie butter | ~91304090 | 62 5.4 539 5.4 | 20 cup=320 | wheat soy sugar cinnamon | sweet
chocolate-sauce | chocolate sauce, chocolate syrup, hot fudge | 91301080 | 67 0 269 0 | 30 cup=320 | chocolate | sweet
caramel-sauce | caramel sauce, toffee sauce, dulce de leche, caramel syrup | 91304010 | 57 0 216 1.2 | 30 cup=320 | sugar milk | sweet
condensed-milk | condensed milk | 11220000 | 54 0 321 7.9 | 19 cup=304 | milk sugar | sweet
icing | icing, frosting, buttercream, sprinkles, ~frosted, ~glazed | 91305020 | 68 0 418 0 | 36 cup=290 | sugar butter ? egg soy | sweet
`;

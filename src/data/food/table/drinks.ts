// The columns are explained in foods.precomputed.ts.
export default `
# water
water | water, tap water, still water, mineral water, bottled water, ice water, H2O, Evian, Volvic, spring water, ice, ice cubes, wasser, agua, eau, acqua, Dasani, Aquafina, Smartwater, leitungswasser, 💧 | 94000100 | 0 0 0 0 | 300 cup=240
sparkling-water | sparkling water, fizzy water, soda water, club soda, seltzer, carbonated water, Perrier, San Pellegrino, seltzer water, Pellegrino, Topo Chico, mineralwasser, sprudel | 92410210 | 0 0 0 0 | 300
flavoured-water | flavoured water, LaCroix, Bubly, infused water | 92410250 | 0 0 0 0.1 | 330 | ? mixed-citrus berries sweetener
lemon-water | lemon water, lime water, cucumber water | ~94000100 | 0 0 0 0 | 300 cup=240 | lemon ? lime cucumber

# hot-drink
coffee | coffee, black coffee, filter coffee, Americano, instant coffee, Nescafe, long black, drip coffee, cold brew, iced coffee, kaffee, ☕, cold brew coffee | 92101000 | 0 0 1 0.1 | 250 cup=240 | | caffeine
espresso | espresso, double espresso, ristretto, Nespresso, Turkish coffee | 92101610 | 1.7 0 9 0.1 | 45 | coffee | caffeine
decaf-coffee | decaf coffee, decaf, decaf Americano, decaf espresso | 92111010 | 0 0 0 0.1 | 250 cup=240 | coffee
white-coffee | white coffee, milky coffee | 92130010 | 1.9 0 14 0.1 | 250 cup=240 | coffee milk | caffeine
macchiato | macchiato, cortado | 92101810 | 2.7 0 23 1.2 | 80 | coffee milk | caffeine
latte | latte, caffe latte, flat white, cafe au lait, cafe con leche, cafe latte, skinny latte, latte macchiato | 92101900 | 4.3 0 43 2.8 | 300 cup=240 | coffee milk | caffeine
cappuccino | cappuccino | 92161000 | 2.8 0 27 1.7 | 250 cup=240 | coffee milk | caffeine
decaf-latte | decaf latte, decaf cappuccino, decaf flat white | 92101910 | 4.4 0 43 2.8 | 300 cup=240 | coffee milk
oat-latte | oat latte, soy latte, almond latte, oat milk latte, soy milk latte, almond milk latte, oat flat white, oat cappuccino, oat milk flat white, oat milk cappuccino | 92101903 | 2.8 0.1 28 1 | 300 cup=240 | coffee plant-milk | caffeine
flavoured-latte | flavoured latte, vanilla latte, caramel latte, caramel macchiato, pumpkin spice latte, hazelnut latte | 92101904 | 7.5 0 55 2.7 | 372 cup=248 | latte sugar ? tree-nuts spices | caffeine sugary
mocha | mocha, cafe mocha, white mocha | 92101950 | 10 0 64 2.6 | 330 cup=248 | latte chocolate | caffeine sugary
frappuccino | Frappuccino, frappe | 92101920 | 13 0 68 1.6 | 372 cup=248 | latte sugar ? chocolate | caffeine sugary
tea | tea, black tea, Earl Grey, English breakfast tea, Earl Grey tea, breakfast tea, cuppa, oolong, oolong tea, Darjeeling, Assam, builder's tea | 92302000 | 0.3 0 1 0 | 250 cup=240 | | caffeine
green-tea | green tea, matcha, white tea, jasmine tea, yerba mate, matcha tea | 92303010 | 0 0 1 0.2 | 250 cup=240 | tea | caffeine
decaf-tea | decaf tea, decaf green tea | 92302500 | 0.3 0 1 0 | 250 cup=240 | tea
herbal-tea | herbal tea, peppermint tea, mint tea, chamomile tea, camomile tea, rooibos, fruit tea, redbush, ginger tea, chamomile, rooibos tea, hibiscus tea, fennel tea, herb tea, herbal infusion | 92306000 | 0.2 0 1 0 | 250 cup=240 | herbs ? ginger apple mixed-citrus berries fennel
chai | chai, chai latte, masala chai, chai tea, milk tea, matcha latte, chai tea latte | 92306800 | 8.9 0.1 51 1.6 | 280 cup=240 | tea milk sugar spices | caffeine sugary
hot-chocolate | hot chocolate, hot cocoa, ~cocoa, drinking chocolate | 11512005 | 14 0.2 72 1.8 | 248 cup=248 | milk chocolate | sugary
horlicks | Horlicks, Ovaltine, malted milk, Milo | 11526000 | 8.6 0 66 3.2 | 256 cup=256 | milk barley wheat sugar ? cocoa soy egg | sugary
golden-milk | golden milk, turmeric latte | ~11112110 | 4.9 0 50 3.4 | 244 cup=244 | milk spices ginger ? plant-milk honey
chicory-coffee | chicory coffee, barley coffee | 92201010 | 1.3 0.4 6 0.1 | 250 cup=240 | ? pearl-barley rye
broth | broth, stock, chicken stock, beef stock, bone broth, bouillon, chicken broth, beef broth, Bovril, consomme | 28340120 | 0.2 0 6 0.9 | 240 cup=240 | stock chicken beef
vegetable-broth | vegetable stock, vegetable broth | ~28340120 | 0.2 0 6 0.9 | 240 cup=240 | stock

# soft-drink
cola | cola, Coke, Coca-Cola, Pepsi, Dr Pepper, cherry Coke | 92410310 | 10 0 42 0 | 330 | sugar | sugary caffeine
diet-cola | diet cola, Diet Coke, Coke Zero, Pepsi Max, Diet Pepsi, Diet Dr Pepper, Diet Mountain Dew, Coca-Cola Zero, Pepsi Zero, Coke Zero Sugar | 92410320 | 0.3 0 2 0.1 | 330 | sweetener | caffeine poor
soft-drink | soft drink, soda, fizzy drink, ~pop, Sprite, 7 Up, Fanta, orangeade, Tango, Lilt, cream soda, root beer, Sierra Mist, orange soda, Orangina, Schweppes, 🥤 | 92400000 | 10 0 42 0 | 330 | sugar ? mixed-citrus | sugary
diet-soft-drink | diet soft drink, diet soda, Sprite Zero, diet lemonade, Fanta Zero, diet tonic, slimline tonic, Fresca, diet ginger ale, diet Sprite, 7 Up Free, 7 Up Zero | 92410520 | 0 0 0 0.1 | 330 | sweetener ? mixed-citrus | poor
mountain-dew | Mountain Dew, Irn-Bru, Mello Yello, Sunkist, Mtn Dew | 92410550 | 13 0 49 0 | 355 | sugar mixed-citrus | sugary caffeine
lemonade | lemonade, limeade, pink lemonade | 92510955 | 12 0 46 0 | 300 | sugar lemon ? lime | sugary
ginger-ale | ginger ale, ginger beer | 92410610 | 8.8 0 34 0 | 330 | sugar ginger | sugary
tonic-water | tonic water, tonic, bitter lemon | 92410110 | 8.8 0 34 0 | 200 | sugar ? mixed-citrus | sugary
cordial | cordial, orange squash, Ribena, fruit drink, Kool-Aid, fruit punch, Capri-Sun, Sunny D, Hi-C, elderflower cordial, Robinsons, J2O, Vimto, ~punch, ~elderflower | 92511015 | 16 0 64 0 | 248 | sugar mixed-fruit ? sulphites | sugary
sugar-free-squash | sugar-free squash, no added sugar squash, Crystal Light, diet squash | 92550620 | 1.4 0 4 0 | 240 | sweetener ? mixed-fruit sulphites barley | poor
sweet-tea | sweet tea, ~iced tea, ice tea, Snapple, Arnold Palmer, Lipton ice tea, sweet iced tea | 92308000 | 7.9 0 32 0 | 350 | tea sugar ? lemon peach | sugary caffeine
unsweetened-iced-tea | unsweetened iced tea, unsweet tea, unsweetened tea, diet iced tea | 92308020 | 0.3 0 1 0 | 360 | tea ? lemon sweetener | caffeine
bubble-tea | bubble tea, boba, boba tea | 92306910 | 10 0.1 55 0.4 | 435 cup=240 | tea milk sugar cassava | sugary caffeine
kombucha | kombucha | 92306920 | 4 0 16 0.1 | 300 | tea sugar ? ginger mixed-fruit | caffeine
energy-drink | energy drink, Red Bull, Monster, Rockstar, Monster Energy, Relentless | 95311000 | 10 0 43 0.5 | 300 cup=248 | sugar | sugary caffeine
sugar-free-energy-drink | sugar-free energy drink, sugar-free Red Bull, Monster Ultra, Celsius, Red Bull Zero | 95313200 | 0.7 0 4 0.2 | 300 cup=240 | sweetener | caffeine poor
sports-drink | sports drink, Gatorade, Powerade, Lucozade, Lucozade Sport, isotonic drink | 95321000 | 6.4 0 26 0 | 496 cup=248 | sugar ? mixed-citrus | sugary base
gatorade-zero | Gatorade Zero, Powerade Zero, Propel, electrolyte drink, electrolytes, electrolyte water | 95322500 | 0.1 0 0 0 | 480 cup=240 | sweetener ? mixed-citrus | poor
vitamin-water | vitamin water | 94200100 | 5.5 0 22 0 | 480 cup=240 | sugar ? mixed-fruit | sugary
slushie | slushie, slush, Slurpee, Icee | 92513000 | 7.7 0 28 0 | 350 cup=240 | sugar | sugary
coconut-water | coconut water | 42403010 | 4.2 0 18 0.2 | 240 | coconut | sugary
alcohol-free-beer | alcohol-free beer, non-alcoholic beer, zero beer, alcohol-free lager | 92803000 | 8.1 0 37 0.2 | 330 | pearl-barley wheat yeast | sugary
alcohol-free-wine | alcohol-free wine, non-alcoholic wine, mocktail | 92801000 | 1.1 0 6 0.5 | 180 | grapes sulphites ? mixed-fruit | sugary
cola-mix | cola and orange mix | ~92410310 | 10 0 42 0 | 330 | cola orange | sugary caffeine
whey-drink | Rivella | ~92410610 | 8.8 0 34 0 | 330 | milk sugar | sugary
malt-drink | malt beer | ~92410710 | 11 0 41 0 | 330 | pearl-barley sugar ? yeast wheat | sugary

# juice
orange-juice | orange juice, OJ, Tropicana, orangensaft | 61210000 | 10 0.3 47 0.8 | 220 | orange | sugary
apple-juice | apple juice, apfelschorle, Appletiser, apfelsaft | 64104010 | 11 0.2 48 0.1 | 220 | apple | sugary
juice | juice, fruit juice, nectar, tropical juice, saft, Minute Maid, 🧃 | 64100100 | 12 0.2 51 0.3 | 220 | mixed-fruit | sugary base
cranberry-juice | cranberry juice | 92530510 | 14 0 54 0 | 220 | cranberries sugar ? apple grapes | sugary
grape-juice | grape juice | 64116020 | 16 0.2 66 0.2 | 220 | grapes ? sulphites | sugary
grapefruit-juice | grapefruit juice | 61201020 | 8.3 0.2 40 0.6 | 220 | grapefruit | sugary
pineapple-juice | pineapple juice | 64124020 | 13 0.2 53 0.4 | 220 | pineapple | sugary
pomegranate-juice | pomegranate juice | 64126000 | 13 0.1 54 0.1 | 220 | pomegranate | sugary
prune-juice | prune juice | 64132010 | 17 1 71 0.6 | 200 | prunes | sugary
mango-juice | mango juice | 64204010 | 13 0.3 51 0.1 | 220 | mango ? apple | sugary
tomato-juice | tomato juice, V8, vegetable juice | 74303000 | 3.9 0.5 22 0.9 | 220 | tomato ? celery carrot beetroot spinach worcestershire-sauce | sugary
carrot-juice | carrot juice | 73105010 | 9.3 0.8 40 0.9 | 240 | carrot ? orange apple | sugary
beetroot-juice | beetroot juice, beet juice | 73105000 | 5.9 1.1 25 0.7 | 248 | beetroot ? apple | sugary
green-juice | green juice, celery juice | 75132000 | 6.3 1.2 28 0.7 | 240 cup=246 | celery spinach cucumber ? apple kale ginger lemon | sugary
smoothie | smoothie, fruit smoothie, Innocent smoothie | 11553100 | 12 1.1 66 2.3 | 300 cup=216 | mixed-fruit ? milk soy almonds peanuts oats honey | sugary base
green-smoothie | green smoothie, vegetable smoothie | 78101125 | 14 1 63 1.1 | 300 cup=216 | mixed-fruit spinach kale ? milk soy almonds celery ginger mixed-seeds avocado | sugary base
acai-bowl | acai bowl, smoothie bowl, acai | ~64134015 | 13 1.5 54 0.6 | 330 cup=216 | berries banana granola | sugary
milkshake | milkshake, ~shake, thick shake | 11542200 | 20 0.9 148 3.4 | 350 cup=224 | ice-cream milk ? banana berries | sugary base
chocolate-milk | chocolate milk, Nesquik, strawberry milk, flavoured milk | 11511000 | 11 0.1 65 3.4 | 248 cup=248 | milk sugar cocoa ? strawberries soy | sugary
lassi | lassi, mango lassi | ~11436000 | 13 0.1 74 3.6 | 280 cup=245 | plain-yoghurt sugar ? mango pistachios | sugary
horchata | horchata | 92610020 | 20 0.5 88 1.1 | 248 cup=248 | white-rice sugar cinnamon ? milk almonds | sugary
eggnog | eggnog | 11531000 | 8.1 0 88 4.5 | 256 cup=256 | milk egg sugar spices | sugary
apple-spritzer | apple spritzer | ~92550360 | 5.1 0 22 0 | 330 | apple-juice | sugary
juice-spritzer | juice spritzer | ~92550360 | 5.1 0 22 0 | 330 | juice ? sugar rhubarb | sugary base
ice-cream-coffee | coffee with ice cream | ~92101925 | 13 0 83 1.6 | 300 | coffee ice-cream cream | sugary caffeine

# supplement
protein-shake | protein shake, protein drink, whey shake, Premier Protein, Muscle Milk, protein smoothie | 95106010 | 2.1 0.2 38 4.8 | 330 cup=256 | milk ? soy cocoa peanuts tree-nuts sweetener egg | supplement base
protein-powder | protein powder, whey, whey powder, whey protein, casein, whey protein powder, ~protein | 95230000 | 6.2 3.1 352 78 | 30 cup=100 piece=30 | milk ? soy cocoa sweetener egg | supplement base
vegan-protein-powder | vegan protein powder, pea protein, soy protein, plant protein, vegan protein shake | 95230010 | 29 6.7 388 56 | 30 cup=100 piece=30 | peas soy ? white-rice mixed-seeds tree-nuts | supplement
meal-replacement | meal replacement, Huel, Ensure, Boost, SlimFast, Soylent, Complan, Glucerna, Fortisip, Carnation Instant Breakfast, meal replacement shake | 95120000 | 17 0 105 3.8 | 300 cup=248 | milk soy sugar ? oats peas cocoa sweetcorn | supplement base

# alcohol
beer | beer, lager, ale, IPA, pilsner, pale ale, stout, Guinness, ~bitter, porter, Heineken, Budweiser, Corona, Stella, Stella Artois, Peroni, wheat beer, craft beer, bier, 🍺, Carlsberg, pils, Coors, Michelob, Modelo, Becks, Amstel, Blue Moon, Sam Adams, Yuengling, cerveza, birra, weissbier, piwo, mead, 🍻 | 93101000 | 3.5 0 43 0.5 | 400 | pearl-barley yeast ? wheat sulphites | alcohol
light-beer | light beer, Bud Light, Coors Light, Miller Lite, Michelob Ultra | 93102000 | 1.6 0 29 0.2 | 360 | beer | alcohol
shandy | shandy, radler | ~93106000 | 10 0 68 0 | 360 | beer lemonade | alcohol
cider | ~cider, hard cider, Strongbow, Magners, perry | 93106500 | 5.9 0 56 0 | 450 | apple sulphites ? pear | alcohol
hard-seltzer | hard seltzer, White Claw | 93106600 | 0.6 0 24 0.1 | 360 | ? mixed-fruit barley | alcohol
alcopop | alcopop, wine cooler, Smirnoff Ice, WKD | 93106000 | 10 0 68 0 | 275 | sugar ? barley sulphites mixed-citrus | alcohol
wine | wine, vino, wein, 🍷, vin, wino, glass of red, glass of white | 93401010 | 2.6 0 85 0.1 | 175 | grapes sulphites | alcohol
red-wine | red wine, merlot, cabernet, cabernet sauvignon, pinot noir, shiraz, malbec, rioja, chianti, zinfandel, syrah, claret, Bordeaux, Burgundy, tempranillo, ~pinot, rotwein | 93401010 | 2.6 0 85 0.1 | 175 | wine | alcohol
white-wine | white wine, chardonnay, sauvignon blanc, pinot grigio, riesling, moscato, sauvignon, Chablis, weisswein | 93401020 | 2.6 0 82 0.1 | 175 | wine | alcohol
rose-wine | rose wine, rosé | 93401030 | 3.8 0 83 0.4 | 175 | wine | alcohol
sparkling-wine | sparkling wine, prosecco, champagne, cava, sekt, Bellini, 🥂, 🍾 | 93401005 | 2.3 0 75 0.1 | 125 | wine | alcohol
port | port, sherry, dessert wine, vermouth, Madeira wine | 93402000 | 14 0 160 0.2 | 60 | wine | alcohol
mulled-wine | mulled wine, gluhwein | 93406000 | 6.2 0.1 96 0.1 | 150 | wine sugar spices orange | alcohol
sangria | sangria, Pimm's, spritzer, Aperol spritz, spritz, mimosa, Buck's fizz | 93404550 | 7.2 0 85 0 | 228 | wine mixed-fruit | alcohol
sake | sake, soju, rice wine | 93401100 | 5 0 134 0.5 | 100 | white-rice | alcohol
whisky | whisky, whiskey, Scotch, bourbon, Jack Daniel's, Jim Beam, Jameson, hot toddy, highball, 🥃 | 93502000 | 0 0 231 0 | 42 | ? barley wheat rye sweetcorn | alcohol
vodka | vodka, spirits, liquor, schnapps, alcohol, booze, Smirnoff, Absolut, Grey Goose, absinthe, alcoholic | 93505000 | 0 0 231 0 | 42 | ? wheat potato | alcohol
gin | gin | 93503000 | 0 0 231 0 | 42 | ? wheat almonds mixed-citrus | alcohol
rum | rum, Bacardi, Malibu | 93504000 | 0 0 231 0 | 42 | | alcohol
brandy | brandy, cognac, grappa, Hennessy | 93501000 | 0 0 231 0 | 42 | grapes | alcohol
tequila | tequila, mezcal | 93505100 | 0 0 231 0 | 42 | | alcohol
liqueur | liqueur, amaretto, Kahlua, limoncello, Jagermeister, Cointreau, sambuca, ouzo, Aperol, Campari | 93201000 | 33 0 279 0 | 45 | sugar ? almonds coffee mixed-citrus | alcohol
baileys | Baileys, Irish cream, Irish coffee | 93201010 | 34 0 296 0.1 | 68 | cream whisky sugar ? coffee | alcohol
gin-and-tonic | gin and tonic, G&T, vodka tonic | 93301060 | 6.6 0 84 0 | 225 | gin tonic-water | alcohol
rum-and-coke | rum and Coke, whisky and Coke, vodka and Coke, Jack and Coke, Cuba libre | 93301190 | 7.8 0 89 0 | 225 | rum cola ? whisky | alcohol caffeine
cocktail | cocktail, mixed drink, mojito, daiquiri, cosmopolitan, pina colada, Moscow mule, Long Island iced tea, mai tai, whisky sour, caipirinha, 🍸, 🍹 | 93301000 | 7.8 0 89 0 | 225 | sugar | alcohol varied
margarita | margarita | 93301100 | 16 0 122 0.1 | 225 | tequila lime orange sugar | alcohol
martini | martini, negroni, Manhattan, ~old fashioned, espresso martini | 93301110 | 0.1 0 201 0.1 | 90 | gin port ? whisky olives coffee | alcohol
bloody-mary | Bloody Mary | 93301030 | 3.8 0.4 73 0.7 | 225 | vodka tomato-juice | alcohol
wheat-beer | Bavarian wheat beer | ~93101000 | 3.5 0 43 0.5 | 500 | beer wheat | alcohol
wine-spritzer | weinschorle | 93405000 | 1.6 0 49 0 | 250 | wine | alcohol
spritz | Hugo spritz | ~93404000 | 10 0 68 0 | 200 | sparkling-wine liqueur ? orange lime mint | alcohol
fruit-brandy | fruit brandy | ~93501000 | 0 0 231 0 | 20 | ? mixed-fruit wheat rye | alcohol
`;

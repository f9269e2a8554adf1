// Words of a typed name that are not foods. All lists are model-labelled.

/** They change neither what a food may contain nor, by much, its carbohydrate. */
export const HARMLESS = `
the, of, my, some, few, about, approx, approximately, around, just, only, extra, added, more, each, per, x, from, made,
style, type, regular, normal, standard, classic, original, traditional, plain, natural, simple, usual, real, pure,
homemade, home-made, home-cooked, leftover, organic, free-range, grass-fed, wild, fresh, freshly, ripe, raw, frozen,
tinned, canned, bottled, filtered, brewed, squeezed, cooked, baked, oven, boiled, steamed, grilled, chargrilled,
broiled, roast, roasted, dry-roasted, toasted, poached, braised, seared, pan-fried, pan-seared, air-fried, sauteed,
microwaved, blanched, wilted, smoked, melted, warm, hot, cold, iced, chilled, sliced, chopped, diced, cubed, grated,
shredded, crushed, crumbled, ground, mashed, peeled, unpeeled, shelled, pitted, seedless, skinless, boneless, skin,
drained, whole, lean, thin, thick, soft, firm, smooth, chunky, crunchy, mild, mature, sharp, aged, strong, weak, salted,
unsalted, lightly, low salt, low sodium, reduced sodium, low-fat, reduced-fat, fat-free, non-fat, full-fat, half-fat,
part-skim, fat, mixed, assorted, baby, red, green, yellow, white, black, purple, dark, spicy, smashed, platter, air fryer, skinny, mum's, mom's, seasoned, air-popped, fillet, filet, floret, chunk, strip,
cube, leaf, leaves, stalk, spear, segment, kernel, side, topping, topped, breakfast, lunch, dinner, supper,
snack, takeaway, takeout, restaurant, deli, flavour, flavoured, drink,
Tesco, Sainsbury's, Asda, Aldi, Lidl, Waitrose, Morrisons, M&S, Co-op, Kroger, Costco, Kirkland, Walmart, Great Value,
Trader Joe's, Whole Foods, Publix, Woolworths, Coles, Starbucks, Costa, Pret, Greggs, Dunkin, Tim Hortons, Panera,
McDonald's, Burger King, Wendy's, Taco Bell, Chick-fil-A, Nando's, Kellogg's, Quaker, General Mills, Nestle, Heinz,
Kraft, Campbell's, Hovis, Warburtons, Kingsmill, McVitie's, Nabisco, Birds Eye, Dannon, Muller, Lipton, Twinings, Silk
`;

/** Other spellings, each with the one that the table uses. */
export const SPELLINGS = `
yogurt yoghurt, yoghourt yoghurt, joghurt yoghurt, chili chilli, chile chilli, flavored flavoured, flavor flavour,
omelet omelette, omlet omelette, omlette omelette, donut doughnut, bbq barbecue, barbeque barbecue, choc chocolate,
lasagna lasagne, pita pitta, whiskey whisky, soya soy, fiber fibre, caramelized caramelised, decaffeinated decaf,
decaff decaf, expresso espresso, kabob kebab, kebap kebab, ceasar caesar, brocoli broccoli, avacado avocado,
sandwhich sandwich, tomatoe tomato, potatoe potato, wholewheat wholemeal, ww wholemeal, n and, pt pint, percent %, w with, plus and
`;

export const JOINERS = `and, with, +, on, in, over, or, mit, und, con, then, topped with, served with, followed by`;

/** They take out the food that follows. */
export const NEGATIONS = `no, not, non, without, minus, hold the, instead of`;

export const WITHOUT_SUGAR = `sugar-free, sugarless, unsweetened, unsweet, no added sugar, no sugar added, zero sugar, zero, diet`;

export const VEGAN = `vegan, plant-based`;

export const VEGETARIAN = `vegetarian, meatless, meat-free`;

/** What else an ambiguous name may mean, as `name | ids`. They are offered first when the patient corrects it. */
export const OTHER_MEANINGS = `
chips | crisps tortilla-chips
biscuit | buttermilk-biscuit digestive crackers
jelly | jell-o
pudding | chocolate-pudding sticky-toffee-pudding rice-pudding
squash | cordial courgette sugar-free-squash
cider | apple-juice
pepper | salt chilli-pepper
flapjack | pancakes
bar | protein-bar chocolate nut-bar
kebab | kofta chicken-kebab
iced tea | unsweetened-iced-tea
shake | protein-shake meal-replacement
bun | cinnamon-roll burger-bun
pop | ice-lolly diet-soft-drink
`;

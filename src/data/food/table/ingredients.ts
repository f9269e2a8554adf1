import { spaced } from "./cells";

/** Kinds of food that an allergy may name. An allergy to one member says nothing about the others. */
export const GROUPS = `fruit citrus berry stone-fruit vegetable nightshade allium brassica legume seeds meat red-meat
poultry spice`;

export const isGroup = (id: string) => spaced(GROUPS).includes(id);

/** What recipes name besides foods and groups, as `id | recipe`. Model-labelled. */
export const INGREDIENTS = `
gluten
crustaceans
molluscs
tree-nuts
sulphites
yeast
msg
nitrites
herbs
olive
cocoa
bean | legume
soy | legume
lupin | legume
wheat | gluten
barley | gluten
rye | gluten
gelatine | meat ? pork beef fish
spices | spice ? chilli-pepper bell-pepper mustard celery coriander ginger cinnamon fennel cumin turmeric paprika
mixed-citrus | ? orange lemon lime grapefruit
dough | wheat yeast ? soy milk sesame lupin barley rye
batter | wheat egg milk ? soy lupin
breadcrumbs | wheat egg ? dough sweetcorn
pastry | wheat butter ? egg soy lupin lard
cake-mix | wheat egg butter sugar ? soy lupin tree-nuts peanuts sweetcorn
stock | onion ? celery carrot garlic leek herbs chicken beef fish wheat barley soy milk yeast msg
sugo | tomato onion garlic herbs ? celery carrot bell-pepper wine milk
cured | nitrites ? sulphites garlic spices milk soy wheat
fillings | ? butter mayonnaise mustard cheese lettuce tomato cucumber onion
flavouring | ? milk wheat barley soy onion garlic tomato spices yeast msg peanuts
curry-base | onion garlic ginger tomato chilli-pepper spices ? butter plain-yoghurt cashews almonds peanuts coconut wheat sesame
thai-paste | chilli-pepper garlic onion ginger fish-sauce prawns lime coriander ? peanuts cashews soy-sauce spices
wok | soy-sauce garlic ginger onion ? sesame peanuts cashews oyster-sauce fish-sauce chilli-pepper sweetcorn msg
texmex | tomato onion garlic chilli-pepper bell-pepper spices ? sweetcorn wheat soy lime
meat-free | ? soy wheat peas lupin egg milk barley mushrooms onion garlic spices yeast coconut tree-nuts sulphites
`;

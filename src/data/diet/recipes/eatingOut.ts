import * as m from "#messages";

/** A kind of place to eat. All are model-written. */
export interface Place {
  id: string;
  name: () => string;
  /** Best first. `foods` has the table's ids of all that the text names. */
  orders: readonly { text: () => string; foods: readonly string[] }[];
  /** Each says to eat some foods of the table, and to have less of others. */
  changes: readonly { text: () => string; eat: readonly string[]; less: readonly string[] }[];
}

export const PLACES: readonly Place[] = [
  {
    id: "italian",
    name: m.place_italian,
    orders: [
      { text: m.place_italian_order_fish, foods: ["sea-bass", "roasted-vegetables"] },
      { text: m.place_italian_order_minestrone, foods: ["minestrone", "salad"] },
      { text: m.place_italian_order_beans, foods: ["white-beans", "tomato", "rocket", "olive-oil"] },
      { text: m.place_italian_order_chicken, foods: ["chicken-breast", "spinach", "potato"] },
      { text: m.place_italian_order_caprese, foods: ["caprese", "ciabatta"] },
      { text: m.place_italian_order_pasta, foods: ["pasta-with-tomato-sauce", "salad"] },
    ],
    changes: [
      { text: m.place_italian_change_pizza, eat: ["salad"], less: ["pizza"] },
      { text: m.place_italian_change_pasta, eat: ["mixed-vegetables"], less: ["pasta"] },
      { text: m.place_italian_change_bread, eat: [], less: ["bread"] },
    ],
  },
  {
    id: "indian",
    name: m.place_indian,
    orders: [
      { text: m.place_indian_order_dal, foods: ["dal", "tomato-salad"] },
      { text: m.place_indian_order_tandoori, foods: ["tandoori-chicken", "dal", "raita"] },
      { text: m.place_indian_order_chana, foods: ["chickpea-curry", "chapati"] },
      { text: m.place_indian_order_paneer, foods: ["saag-paneer", "chapati"] },
      { text: m.place_indian_order_fish, foods: ["fish-curry", "basmati-rice"] },
      { text: m.place_indian_order_vegetables, foods: ["vegetable-curry", "dal"] },
      { text: m.place_indian_order_chickpeas, foods: ["chickpeas", "mixed-spices", "tomato", "onion", "lemon"] },
    ],
    changes: [
      { text: m.place_indian_change_rice, eat: ["dal"], less: ["white-rice"] },
      { text: m.place_indian_change_naan, eat: ["chapati"], less: ["naan"] },
      { text: m.place_indian_change_starch, eat: [], less: ["white-rice", "bread"] },
    ],
  },
  {
    id: "chinese",
    name: m.place_chinese,
    orders: [
      { text: m.place_chinese_order_fish, foods: ["fish", "ginger", "pak-choi"] },
      { text: m.place_chinese_order_tofu, foods: ["tofu-stir-fry", "mixed-vegetables", "white-rice"] },
      { text: m.place_chinese_order_chicken, foods: ["chicken-stir-fry", "mixed-vegetables", "white-rice"] },
      { text: m.place_chinese_order_steamed, foods: ["tofu", "broccoli", "white-rice"] },
      { text: m.place_chinese_order_prawns, foods: ["prawn-stir-fry", "mangetout"] },
      { text: m.place_chinese_order_beef, foods: ["beef-stir-fry", "broccoli", "white-rice"] },
      { text: m.place_chinese_order_greens, foods: ["mixed-vegetables", "white-rice"] },
    ],
    changes: [
      { text: m.place_chinese_change_rice, eat: ["mixed-vegetables"], less: ["white-rice"] },
      { text: m.place_chinese_change_sauce, eat: [], less: ["sweet-and-sour-sauce", "hoisin-sauce"] },
    ],
  },
  {
    id: "thai",
    name: m.place_thai,
    orders: [
      { text: m.place_thai_order_tomYum, foods: ["tom-yum", "summer-roll"] },
      { text: m.place_thai_order_fish, foods: ["fish", "lime", "pak-choi"] },
      { text: m.place_thai_order_tofu, foods: ["tofu-stir-fry", "basil", "white-rice"] },
      { text: m.place_thai_order_curry, foods: ["thai-curry", "white-rice"] },
      { text: m.place_thai_order_pho, foods: ["pho", "bean-sprouts", "rice-noodles"] },
      { text: m.place_thai_order_steamed, foods: ["tofu", "mixed-vegetables", "white-rice"] },
      { text: m.place_thai_order_greens, foods: ["mixed-vegetables", "lime", "white-rice"] },
    ],
    changes: [
      { text: m.place_thai_change_rice, eat: ["mixed-vegetables"], less: ["white-rice"] },
      { text: m.place_thai_change_sauce, eat: [], less: ["sweet-chilli-sauce"] },
    ],
  },
  {
    id: "japanese",
    name: m.place_japanese,
    orders: [
      { text: m.place_japanese_order_sashimi, foods: ["sashimi", "edamame", "miso-soup"] },
      { text: m.place_japanese_order_mackerel, foods: ["mackerel", "radish", "white-rice"] },
      { text: m.place_japanese_order_tofu, foods: ["tofu", "edamame", "white-rice"] },
      { text: m.place_japanese_order_yakitori, foods: ["chicken-kebab", "cucumber-salad"] },
      { text: m.place_japanese_order_soba, foods: ["soba", "soy-sauce", "stir-fried-vegetables"] },
      { text: m.place_japanese_order_vegetables, foods: ["roasted-vegetables", "avocado", "white-rice"] },
    ],
    changes: [
      { text: m.place_japanese_change_sushi, eat: ["edamame"], less: ["sushi"] },
      { text: m.place_japanese_change_noodles, eat: ["soba"], less: ["udon"] },
      { text: m.place_japanese_change_rice, eat: [], less: ["white-rice"] },
    ],
  },
  {
    id: "mexican",
    name: m.place_mexican,
    orders: [
      { text: m.place_mexican_order_bowl, foods: ["black-beans", "chicken-breast", "lettuce", "salsa"] },
      { text: m.place_mexican_order_beans, foods: ["black-beans", "roasted-vegetables", "avocado", "salsa"] },
      { text: m.place_mexican_order_fajitas, foods: ["fajitas", "tortilla"] },
      { text: m.place_mexican_order_ceviche, foods: ["ceviche", "avocado"] },
      { text: m.place_mexican_order_soup, foods: ["bean-soup", "salad"] },
      { text: m.place_mexican_order_tacos, foods: ["bean-taco", "guacamole"] },
    ],
    changes: [
      { text: m.place_mexican_change_rice, eat: ["black-beans"], less: ["white-rice"] },
      { text: m.place_mexican_change_burrito, eat: [], less: ["burrito", "tortilla"] },
      { text: m.place_mexican_change_chips, eat: [], less: ["tortilla-chips"] },
    ],
  },
  {
    id: "greek",
    name: m.place_greek,
    orders: [
      { text: m.place_greek_order_skewers, foods: ["chicken-kebab", "bulgur", "salad"] },
      { text: m.place_greek_order_fish, foods: ["sea-bass", "green-beans"] },
      { text: m.place_greek_order_beans, foods: ["butter-beans", "tomato-sauce", "salad"] },
      { text: m.place_greek_order_soup, foods: ["lentil-soup", "greek-salad"] },
      { text: m.place_greek_order_meze, foods: ["hummus", "baba-ganoush", "tabbouleh"] },
      { text: m.place_greek_order_chickpeas, foods: ["chickpeas", "roasted-vegetables", "olive-oil"] },
    ],
    changes: [
      { text: m.place_greek_change_side, eat: ["bulgur", "salad"], less: ["fries"] },
      { text: m.place_greek_change_pitta, eat: ["cucumber"], less: ["pitta"] },
      { text: m.place_greek_change_doner, eat: ["salad"], less: ["doner-kebab", "bread"] },
    ],
  },
  {
    id: "pub",
    name: m.place_pub,
    orders: [
      { text: m.place_pub_order_trout, foods: ["trout", "new-potatoes", "green-beans"] },
      { text: m.place_pub_order_soup, foods: ["lentil-soup", "rye-bread"] },
      { text: m.place_pub_order_chicken, foods: ["chicken", "mixed-vegetables", "roast-potatoes"] },
      { text: m.place_pub_order_chilli, foods: ["vegetarian-chilli", "salad"] },
      { text: m.place_pub_order_omelette, foods: ["omelette", "mushrooms", "salad"] },
      { text: m.place_pub_order_pork, foods: ["pork", "sauerkraut", "potato"] },
      { text: m.place_pub_order_vegetables, foods: ["roasted-vegetables", "peas", "new-potatoes"] },
    ],
    changes: [
      { text: m.place_pub_change_fries, eat: ["new-potatoes"], less: ["fries", "mashed-potato"] },
      { text: m.place_pub_change_vegetables, eat: ["mixed-vegetables"], less: [] },
    ],
  },
  {
    id: "fastFood",
    name: m.place_fastFood,
    orders: [
      { text: m.place_fastFood_order_chicken, foods: ["chicken-breast", "sweetcorn"] },
      { text: m.place_fastFood_order_beans, foods: ["salad", "black-beans", "avocado"] },
      { text: m.place_fastFood_order_veggie, foods: ["veggie-burger", "burger-bun", "salad"] },
      { text: m.place_fastFood_order_wrap, foods: ["chicken-wrap"] },
      { text: m.place_fastFood_order_patty, foods: ["burger-patty", "salad", "apple"] },
    ],
    changes: [
      { text: m.place_fastFood_change_drink, eat: ["water"], less: ["cola", "lemonade"] },
      { text: m.place_fastFood_change_fries, eat: ["salad"], less: ["fries"] },
      { text: m.place_fastFood_change_bun, eat: [], less: ["burger-bun"] },
    ],
  },
  {
    id: "cafe",
    name: m.place_cafe,
    orders: [
      { text: m.place_cafe_order_eggs, foods: ["scrambled-eggs", "tomato", "rye-bread"] },
      { text: m.place_cafe_order_yoghurt, foods: ["plain-yoghurt", "berries", "mixed-nuts"] },
      { text: m.place_cafe_order_soup, foods: ["lentil-soup", "multigrain-bread"] },
      { text: m.place_cafe_order_avocado, foods: ["avocado-toast", "multigrain-bread"] },
      { text: m.place_cafe_order_salmon, foods: ["smoked-salmon", "cucumber", "pumpernickel"] },
      { text: m.place_cafe_order_porridge, foods: ["porridge", "berries"] },
      { text: m.place_cafe_order_salad, foods: ["salad", "chickpeas", "avocado"] },
    ],
    changes: [
      { text: m.place_cafe_change_bread, eat: ["rye-bread", "multigrain-bread"], less: ["bread-roll"] },
      { text: m.place_cafe_change_cake, eat: [], less: ["cake"] },
      { text: m.place_cafe_change_juice, eat: ["orange"], less: ["orange-juice"] },
    ],
  },
  {
    id: "canteen",
    name: m.place_canteen,
    orders: [
      { text: m.place_canteen_order_lentils, foods: ["lentil-salad", "apple"] },
      { text: m.place_canteen_order_chicken, foods: ["chicken", "broccoli", "brown-rice"] },
      { text: m.place_canteen_order_saladBar, foods: ["chickpeas", "egg", "salad"] },
      { text: m.place_canteen_order_beans, foods: ["kidney-beans", "sweetcorn", "salad"] },
      { text: m.place_canteen_order_soup, foods: ["vegetable-soup", "rye-bread", "cheese"] },
      { text: m.place_canteen_order_hummus, foods: ["hummus", "raw-vegetables", "crispbread"] },
      { text: m.place_canteen_order_sandwich, foods: ["tuna-sandwich", "multigrain-bread"] },
    ],
    changes: [
      { text: m.place_canteen_change_plate, eat: ["mixed-vegetables"], less: [] },
      { text: m.place_canteen_change_deal, eat: ["water", "apple"], less: ["juice", "crisps"] },
    ],
  },
];

- id: vegetables
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Plain vegetables like this are a safe, low-calorie treat. Skip butter and seasoning, and cut them small enough not to be a choking risk.
  substances:
    - carrots, carrot, baby carrot
    - green beans, green bean, runner bean
    - cucumber
    - zucchini, courgette
    - celery
    - lettuce, salad leaf, salad leaves, arugula
    - bell peppers, bell pepper, sweet pepper, red pepper, green pepper, capsicum
    - peas, pea, snap pea, edamame
    - asparagus
    - beets, beet, beetroot
    - parsnips, parsnip, turnip, swede
    - radishes, radish
    - okra
    - eggplant, aubergine
    - artichoke
    - bok choy, pak choi, watercress
    - store-bought mushrooms, store bought mushroom, button mushroom, cooked mushroom, portobello, portobello mushroom, chestnut mushroom, white mushroom, supermarket mushroom, shop bought mushroom, grocery store mushroom, shiitake
- id: leafy-vegetables
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - A few plain, bite-size pieces are safe. Larger amounts cause gas or an upset stomach.
    - {text: "With {name}’s kidney or urinary history, check with your vet first.", when: {conditions: [kidney, urinary]}}
  substances: [broccoli, cauliflower, cabbage, "Brussels sprouts, brussels sprout, brussel sprout, sprout", spinach, kale]
- id: pumpkin
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - It is safe when plain and cooked, and its fiber can help firm up stools. Avoid pie filling and anything sweetened or spiced.
  substances:
    - pumpkin, canned pumpkin, pumpkin puree
    - sweet potato, yam
    - squash, butternut squash
- id: potato
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Plain cooked potato is safe. Raw, green or sprouting potato is not, because it contains solanine.
  substances: ["cooked potato, potato, mashed potato, boiled potato"]
- id: tomato
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Ripe tomato is safe. The leaves, stems and green fruit can make a pet ill, and sauces often contain onion or garlic.
  substances: ["ripe tomato, tomato, cherry tomato, grape tomato"]
- id: corn
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Plain kernels and plain popped corn are safe. Never give the cob, which can block the gut, and skip butter, salt, sugar and hard, unpopped kernels.
  substances: ["corn, sweetcorn, sweet corn", popcorn]
- id: soft-fruit
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - A little fresh fruit like this is safe. Remove any peel, rind and seeds, which can choke a pet or block the gut. Keep portions small, because the sugar can upset the stomach.
  substances:
    - banana
    - blueberries, blueberry
    - strawberries, strawberry
    - raspberries, raspberry
    - blackberries, blackberry
    - cranberries, cranberry
    - watermelon, water melon
    - melon, cantaloupe, honeydew
    - pineapple
    - kiwi
    - papaya
    - oranges, an orange, orange slice, orange segment, clementine, tangerine, satsuma, mandarin
    - coconut, coconut water
    - dragon fruit
    - guava
    - blackcurrants, blackcurrant, black currant, redcurrant, red currant
- id: cored-fruit
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - The flesh is safe. Slice it and remove the core, seeds or pit, which can choke a pet or block the gut. Apple seeds and many pits also release cyanide when chewed.
  substances: ["apple, apple slice, applesauce", pear, mango, "peach, nectarine", plum, apricot, "lychees, lychee", persimmon, "olives, an olive, black olive, green olive"]
- id: cherries
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-food
  statements:
    - The flesh is not toxic, but the pits, stems and leaves release cyanide when chewed, and pits can block the gut.
  substances: ["cherries, cherry, cherry pit, cherry stone"]
- id: sour-fruit
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-food
  statements:
    - A taste is not dangerous, but it often causes vomiting or diarrhea, so it is best not offered.
  substances: [grapefruit, lemon, lime, "figs, fig", pomegranate, passion fruit, "pickles, a pickle, gherkin, sauerkraut", "medjool dates, medjool date, prune"]
- id: avocado
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-food
  statements:
    - A little of the flesh is unlikely to do harm, but its fat and a toxin called persin can upset the stomach. The pit can block the gut, and guacamole usually contains onion or garlic.
  substances: ["avocado, guacamole"]
- id: unripe-nightshade
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-plant
  statements:
    - This contains natural toxins. A nibble may cause drooling or an upset stomach, and a larger amount needs a vet.
  substances: ["raw potato, green potato, potato plant, potato peel", "tomato plants, tomato plant, green tomato, tomato leaf, tomato leaves", "rhubarb, rhubarb leaves"]
- id: herbs
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - A few fresh leaves are not toxic. Larger amounts can upset the stomach, and the concentrated oils are not safe.
  substances: ["parsley", "mint leaves, mint leaf, fresh mint, mint plant, spearmint", "sage leaves, sage leaf, fresh sage"]

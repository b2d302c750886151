- id: chocolate
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-chocolate
  statements:
    - text: Chocolate is toxic. Its theobromine and caffeine overstimulate the nervous system and speed up the heart.
      sources: [gwaltney-brant-2001-chocolate]
    - text: The risk rises with the cocoa content, so dark and baking chocolate are the worst.
      sources: [hayes-2024-chocolate-toxicosis]
    - The amount and {name}’s size matter too. Signs include vomiting, restlessness, tremors and seizures.
  substances:
    - chocolate, choc, choccy, chocolat, choclate, chocolote, chocalate, chocolate bar, chocolate chip, easter egg, advent calendar, chocolate coin, chocolate orange
    - dark chocolate, baking chocolate, bakers chocolate, semisweet chocolate, cooking chocolate, bournville, ghirardelli, green and blacks, dove dark, dark truffle
    - milk chocolate, galaxy bar, kinder egg, kinder bueno, creme egg, mini eggs, smarties, m&m, m and m, hershey, cadbury, dairy milk, kitkat, kit kat, snickers, reeses, malteser, lindt, lindor, toblerone, ferrero rocher, mars bar, twix, peanut butter cup, quality street, halloween candy, after eights, selection box, tim tam, tub of celebrations, box of celebrations
    - cocoa, cacao, cocoa powder, hot chocolate, cacao nib
    - chocolate baking, brownie, chocolate cake, chocolate chip cookie, chocolate cookie, chocolate biscuit, chocolate muffin, chocolate ice cream, fudge, tiramisu, devils food, yule log, black forest
    - chocolate spread, nutella
    - cocoa mulch, cocoa shell mulch
- id: low-cocoa
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-chocolate
  statements:
    - text: The danger of chocolate depends on its cocoa content.
      sources: [hayes-2024-chocolate-toxicosis]
    - This has little cocoa, but the fat and sugar can upset the stomach, and a large amount needs a call to a vet.
  substances:
    - white chocolate, milkybar
    - chocolate sandwich cookies, oreo
- id: caffeine
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - text: Caffeine is toxic. It can cause agitation, overheating and a racing heart, and a large amount can kill.
      sources: [tawde-2012-caffeine]
  substances:
    - coffee, espresso, coffee bean, coffee ground, coffee pod, k cup, nespresso
    - caffeine, caffeine pill, caffeine tablet, no doz, pro plus, guarana, pre workout, diet pill
    - energy drinks, energy drink, red bull, monster energy
    - tea bags, tea bag, teabag, matcha
- id: weak-caffeine
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-food
  statements:
    - text: These contain caffeine, which in large amounts causes agitation and a racing heart, so don’t offer them.
      sources: [tawde-2012-caffeine]
    - A lick or two is unlikely to do harm. More than that, or a sugar-free drink, needs a call to a vet.
  substances:
    - tea, green tea, black tea
    - cola, coke, pepsi, soda, fizzy drink
    - milky coffee, latte, cappuccino, frappuccino, frappe, frap
- id: grapes
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - text: Grapes and their dried forms (raisins, sultanas and currants) are toxic to pets.
      sources: [cortinovis-2016-toxic-foods]
    - text: They can cause sudden kidney injury in dogs.
      sources: [reich-2020-grapes-raisins]
    - No amount or form is known to be safe, whether peeled, seedless or cooked, so don’t wait for signs.
  substances:
    - grapes, grape, grape juice
    - raisins, raisin, rasin, raisen, sultana, currant, dried fruit, trail mix, sun maid
    - fruit cake, fruitcake, christmas cake, christmas pudding, mince pie, hot cross bun, raisin bread, raisin bagel, raisin cookie, raisin bran, stollen, panettone, malt loaf, fruit loaf, fruit scone, teacake, muesli, eccles cake, simnel cake, garibaldi biscuit, cinnamon raisin
- id: tartaric-acid
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - text: This contains tartaric acid, the likely poison in grapes, and has caused sudden kidney damage in dogs.
      sources: [wegenast-2022-tartaric-acid]
  substances: [tamarind, cream of tartar]
- id: allium
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - text: The onion and garlic family is toxic. It damages red blood cells and can cause life-threatening anemia, so avoid any food that contains it.
      sources: [salgado-2011-onion-garlic]
    - Cooked and powdered forms count too, and signs such as weakness or pale gums can take days to show.
  substances:
    - onions, onion, onion powder, onion ring, onion soup, onion gravy, onion bhaji, sage and onion
    - garlic, garlic powder, garlic bread, garlic clove, garlic butter, wild garlic
    - leeks, leek
    - chives, chive
    - shallots, shallot
    - green onions, green onion, spring onion, scallion
- id: xylitol
  kind: food
  dog: toxic
  cat: caution
  complaint: toxin-food
  statements:
    - text: The sweetener xylitol (birch sugar) can cause life-threatening low blood sugar and liver failure in dogs. It is found in sugar-free gum, candy, baked goods and toothpaste.
      sources: [piscitelli-2010-xylitol]
    - {text: "Cats seem less sensitive than dogs, but keep it away from {name} too.", when: {species: cat}}
  substances:
    - xylitol, birch sugar, zylitol, xilitol, e967
    - chewing gum, gum, bubble gum, sugar free gum, sugarless gum, ice breakers, trident, mentos gum
    - sugar-free sweets, sugar free sweet, sugar free candy, sugar free mint, sugar free gummy, sugar free peanut butter, sugar free cookie, sugar free syrup, sugar free pudding, keto candy
- id: sugar-free
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-food
  statements:
    - text: Check the label for xylitol (birch sugar), a sweetener that can be life-threatening for dogs.
      sources: [piscitelli-2010-xylitol]
    - If it is listed, or you can’t tell, treat any amount eaten as an emergency.
  substances:
    - sugar-free foods, sugar free, sugar free yogurt, sugar free yoghurt, sugar free ice cream, sugar free jam, sugar free cake, protein bar, sweetener
- id: toothpaste
  kind: chemical
  dog: caution
  cat: caution
  complaint: toxin-chemical
  statements:
    - text: Human toothpaste can contain xylitol, which is life-threatening for dogs.
      sources: [piscitelli-2010-xylitol]
    - Its fluoride and foaming agents aren’t meant to be swallowed. Use only toothpaste made for pets.
  substances:
    - human toothpaste, toothpaste, colgate, sensodyne
    - mouthwash, listerine
- id: macadamia
  kind: food
  dog: toxic
  cat: caution
  complaint: toxin-food
  statements:
    - text: Macadamia nuts are toxic to dogs, causing weakness, vomiting, wobbliness and tremors, usually within 12 hours.
      sources: [hansen-2000-macadamia]
  substances:
    - macadamia nuts, macadamia, macadamia nut, macademia
- id: alcohol
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-recreational
  statements:
    - text: Alcohol is toxic to pets.
      sources: [cortinovis-2016-toxic-foods]
    - Even a small drink can cause wobbliness, low blood sugar and slowed breathing.
  substances:
    - alcohol, booze, liquor, cocktail, vodka, whisky, whiskey, rum, gin, tequila, baileys irish cream, jello shot, eggnog
    - beer, lager
    - wine, prosecco, champagne
- id: dough
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - text: Raw bread dough is toxic to pets.
      sources: [cortinovis-2016-toxic-foods]
    - The yeast keeps rising in the stomach, causing dangerous bloating and alcohol poisoning.
  substances:
    - raw dough, bread dough, pizza dough, yeast dough, rising dough, sourdough starter, dough
- id: mold
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - Mold can make toxins that cause tremors and seizures within hours.
  substances:
    - moldy food, mouldy food, moldy bread, mouldy bread, moldy cheese, mouldy cheese, moldy walnut, mouldy walnut
    - compost, compost bin, compost heap
    - black walnuts, black walnut
- id: hops
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - Hops can drive a pet’s body temperature dangerously high within hours.
  substances:
    - brewing hops, spent hops, homebrew hops, hop pellet
- id: concentrated-salt
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-food
  statements:
    - This holds enough salt to cause salt poisoning, with vomiting, wobbliness and seizures.
  substances:
    - salt dough, homemade playdough, homemade play dough, salt dough ornament
    - paintballs, paintball, paint ball
- id: wild-mushrooms
  kind: food
  dog: toxic
  cat: toxic
  complaint: toxin-plant
  statements:
    - text: Poisonous mushrooms can affect the gut or nervous system or cause liver failure, and some can kill.
      sources: [puschner-2018-mushrooms]
    - Treat every wild mushroom as poisonous. Plain ones from the grocery store are not toxic.
    - avoid: Remove any that grow where {name} can reach them.
  substances:
    - wild mushrooms, wild mushroom, mushroom, toadstool, fungi, capped fungus
    - death caps, death cap, amanita, fly agaric

- id: lean-meat
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - It is safe when cooked plain, with no bones, skin, fat, onion or garlic. It is not a complete diet on its own.
  substances:
    - chicken, boiled chicken, cooked chicken, chicken breast, rotisserie chicken
    - turkey
    - beef, steak, ground beef, mince
    - lamb
    - pork
    - venison
    - cooked duck, duck meat, duck breast
    - chicken hearts, chicken heart, gizzard, tripe
- id: fish
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - It is safe as an occasional treat when cooked plain, with no bones or shell. If canned, choose it in water, with no added salt. It is not a complete diet on its own.
    - Don’t give it raw, since raw fish can carry parasites and bacteria.
    - {text: "Keep tuna to a treat, since a lot of it causes deficiencies and mercury builds up.", when: {species: cat}}
  substances: [salmon, "white fish, fish, cod, haddock", "sardines, sardine, mackerel", "shrimp, prawn", "crab meat, crab stick, lobster, mussel, scallop", "trout, tilapia, sprat, anchovy, anchovies", "tuna, canned tuna, tinned tuna"]
- id: liver
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - A little cooked liver is safe now and then. Fed often, it builds up too much vitamin A.
  substances: ["cooked liver, chicken liver, beef liver, liver treat"]
- id: egg
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Cooked egg is a safe source of protein, with no butter, salt or seasoning. Avoid raw egg, which can carry Salmonella.
  substances: ["egg, scrambled egg, boiled egg"]
- id: raw-animal-food
  kind: food
  dog: caution
  cat: caution
  complaint: harmless-ingestion
  statements:
    - text: Raw animal foods can carry Salmonella and other germs that infect pets and the people they live with.
      sources: [davies-2019-raw-diets]
    - One stolen bite rarely causes more than an upset stomach, but cook it before you offer it.
    - text: Raw salmon or trout from the Pacific Northwest is the exception. It can be fatal to dogs, so call a vet.
      when: {species: dog}
  substances: ["raw chicken, raw meat, raw beef, raw mince, raw pork, raw turkey, raw lamb, raw liver, raw steak", raw egg, "raw fish, raw salmon, raw tuna, raw shrimp, raw prawn, sushi"]
- id: grains
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - It is safe when plain and cooked, with no raisins, chocolate, onion, garlic or xylitol. It adds calories and little else.
  substances: ["rice, white rice, brown rice", "pasta, spaghetti, noodles", "oatmeal, oats, porridge", quinoa, "plain cereal, cereal, cheerios, cornflakes", "crackers, cracker, rice cake", tofu, "lentils, lentil, chickpea, black bean, cooked bean", "couscous, barley, weetabix", "chia seeds, chia seed, flaxseed, pumpkin seed, sunflower seed, sesame seed"]
- id: bread
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Plain baked bread is safe, though it adds calories and little else.
    - avoid: Never give raw yeast dough, or bread with raisins, onion, garlic, chocolate or xylitol.
      sources: [cortinovis-2016-toxic-foods]
  substances: ["bread, toast, bagel, tortilla, pizza crust"]
- id: peanut-butter
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Plain, unsalted peanut butter is fine in small amounts. It is high in fat and calories.
    - avoid: Check the label first, and never use one with xylitol (birch sugar), a sweetener that can be life-threatening for dogs.
      sources: [piscitelli-2010-xylitol]
  substances: ["peanut butter, peanutbutter", almond butter]
- id: nuts
  kind: food
  dog: caution
  cat: caution
  complaint: harmless-ingestion
  statements:
    - One or two plain ones are not toxic, but nuts are fatty and can choke a pet or block the gut.
    - text: Macadamia nuts are toxic to dogs, so avoid mixed nuts.
      sources: [hansen-2000-macadamia]
  substances: ["peanuts, peanut", "almonds, almond", "cashews, cashew", "walnuts, walnut", "pecans, pecan", "pistachios, pistachio", "hazelnuts, hazelnut", "nuts, mixed nut"]
- id: cultured-dairy
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - A small amount, plain and low in fat, is safe for most pets, though lactose gives some of them diarrhea, and cheese is high in fat, salt and calories. Avoid blue cheese and anything with xylitol, onion or garlic.
  substances: ["cheese, cheddar, mozzarella, string cheese", "cottage cheese, cream cheese", "plain yogurt, yogurt, yoghurt, greek yogurt, kefir"]
- id: milk
  kind: food
  dog: caution
  cat: caution
  complaint: harmless-ingestion
  statements:
    - It is not poisonous, but many dogs and cats can’t digest lactose and get diarrhea or gas. Water is the only drink that a weaned pet needs.
    - text: Dairy is also one of the more common food allergens in dogs.
      sources: [mueller-2016-food-allergens]
      when: {species: dog}
    - {text: "Cow’s milk is no substitute for a puppy or kitten milk replacer.", when: {under_age_months: 4}}
  substances: ["milk, cows milk, goat milk, goats milk", "whipped cream, saucer of cream, single cream, double cream, heavy cream", "puppuccinos, puppuccino, pup cup"]
- id: ice-cream
  kind: food
  dog: caution
  cat: caution
  complaint: harmless-ingestion
  statements:
    - A lick of plain vanilla is not poisonous, but the lactose, fat and sugar often upset the stomach. A little frozen plain yogurt is a better treat.
    - avoid: Never share one with chocolate, raisins, macadamia nuts or xylitol, which are toxic.
      sources: [cortinovis-2016-toxic-foods]
  substances: ["ice cream, icecream"]
- id: plant-milk
  kind: food
  dog: caution
  cat: caution
  complaint: harmless-ingestion
  statements:
    - A few laps of an unsweetened kind are not toxic, but it does no good and can upset the stomach. Check that it has no xylitol or chocolate.
  substances: ["plant milk, almond milk, oat milk, soy milk, coconut milk"]
- id: fatty-food
  kind: food
  dog: caution
  cat: caution
  complaint: harmless-ingestion
  statements:
    - A bite is not poisonous, but it is too fatty or salty to make a good treat, and may contain onion or garlic.
    - text: Some dogs get pancreatitis after fatty food.
      sources: [lem-2008-diet-pancreatitis]
      when: {species: dog}
  substances:
    - bacon, bacon grease
    - ham, deli meat, lunch meat
    - sausage, hot dog sausage, hotdog, salami, pepperoni, chorizo
    - butter, margarine
    - cooking fat, lard, grease, fat trimming, turkey skin, chicken skin, cooking oil, olive oil, vegetable oil
    - fries, french fry, chips, crisps, potato chip, pretzel
    - pizza
    - burgers, burger, hamburger, cheeseburger, chicken nugget, fried chicken
    - gravy, stuffing
    - mayonnaise, mayo, ketchup
    - hummus
    - baked beans, baked bean
    - jerky, corned beef, spam meat, smoked salmon, pork scratching, pork rind
    - pastry, croissant, yorkshire pudding, sausage roll, pork pie
    - marmite, vegemite
    - blue cheese, stilton, roquefort
- id: sweet-food
  kind: food
  dog: caution
  cat: caution
  complaint: harmless-ingestion
  statements:
    - Sugar is not poisonous, but it can upset the stomach and adds weight.
    - text: Check for chocolate, raisins, macadamia nuts and xylitol, which are toxic.
      sources: [cortinovis-2016-toxic-foods]
  substances: ["cake, cupcake, muffin, birthday cake", "cookies, a cookie, sugar cookie, shortbread, digestive biscuit", "candy, sweets, gummy bear, jelly bean, skittles, haribo, candy cane, lollipop", "marshmallows, marshmallow", "pancakes, pancake, donut, doughnut", "jam, maple syrup", "custard, jello, waffle", "licorice, liquorice", "fruit juice, orange juice, apple juice, gatorade"]
- id: honey
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - A lick of honey is safe for a healthy adult. It is all sugar, so don’t give it as a treat to a very young, overweight or diabetic pet.
  substances: [honey]
- id: spices
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-food
  statements:
    - A trace in food is not dangerous, but it does no good, and more can irritate the mouth and stomach. A large amount of nutmeg can cause tremors.
  substances: [nutmeg, cinnamon, "chili, chilli, chili pepper, jalapeno, hot sauce, spicy food, curry", "black pepper", "mustard, wasabi", "ginger root, fresh ginger"]
- id: salt
  kind: food
  dog: caution
  cat: caution
  complaint: toxin-food
  statements:
    - A lick is harmless, but a large amount causes salt poisoning.
    - text: Signs of salt poisoning include weakness, drooling, an abnormal walk, vomiting and diarrhea.
      sources: [gulersoy-2021-salt]
  substances: ["salt, table salt", "salt lamps, salt lamp", soy sauce, "seawater, sea water, salt water, saltwater, ocean water", "baking soda, bicarbonate of soda, baking powder", "play dough, playdough, play doh, playdoh"]
- id: broth
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Plain, unsalted broth or meat baby food is safe.
    - avoid: Check the label for onion and garlic, which damage red blood cells.
      sources: [salgado-2011-onion-garlic]
  substances: ["plain broth, broth, bone broth, chicken broth, chicken stock", baby food]
- id: ice
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Ice and ice water are safe, and do not cause bloat. Crush large cubes, which can crack a tooth.
  substances: ["ice cubes, ice cube, ice water, ice chip, crushed ice"]
- id: carob
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Carob looks like chocolate but has none of its toxic stimulants in a meaningful amount.
  substances: [carob]
- id: pet-milk
  kind: food
  dog: harmless
  cat: harmless
  statements:
    - Lactose-free milk is easier to digest, and is safe as an occasional treat. It adds calories, and doesn’t replace water or a milk replacer for newborns.
  substances: ["lactose-free milk, lactose free cat milk, cat milk, whiskas milk"]

# Each group shares a rating and a reason. A row is one ingredient: its name, then its aliases.
# `- dairy: whey` makes the row a source of the allergen "dairy"; `+` joins several allergens.
# A row with no key is its own allergen. Names match in any case, singular or plural.
#
#   source     named (the default); unnamed, for a possible allergy conflict; or flavoring, for a
#              trace of unnamed origin, which is a caution for an allergic pet
#   rules      the first one that fits the pet's species and concerns (concerns.yaml) replaces the rating
- id: meat
  rating: good
  reason: A named animal protein.
  rules:
    - {concern: growing, rating: good, reason: A named animal protein supports growth.}
    - {concern: senior, rating: good, reason: A named animal protein helps keep up muscle.}
    - {species: cat, rating: good, reason: "A named animal protein, which cats depend on."}
  ingredients:
    - chicken, hen, capon, broiler, poussin, poulet, chick, chickin, chkn
    - turkey
    - duck, duckling, mallard, muscovy
    - goose, geese
    - quail
    - pheasant
    - partridge
    - guinea fowl
    - pigeon
    - ostrich
    - emu
    - beef, bovine, cow, cattle, ox, veal, calf, angus, wagyu, steak, oxtail, brisket, sirloin
    - bison, buffalo, water buffalo
    - lamb, mutton, hogget, ewe, sheep, ovine
    - goat
    - pork, pig, porcine, swine, hog
    - pork: wild boar, boar
    - venison, deer
    - venison: elk
    - venison: reindeer, caribou
    - venison: moose
    - rabbit, hare
    - kangaroo, wallaby
    - horse, horsemeat
    - alligator, crocodile
    - brushtail, possum
    - camel
    - llama, alpaca
    - yak
- id: fish
  rating: good
  reason: A named fish protein.
  ingredients:
    - salmon
    - trout, steelhead
    - arctic char, char
    - tuna, skipjack, albacore, bonito, yellowfin
    - herring, kipper
    - sardine, pilchard
    - anchovy, shirasu, niboshi
    - mackerel
    - menhaden
    - sprat
    - capelin
    - smelt
    - cod, codfish
    - haddock
    - pollock, pollack, saithe, coley
    - hake
    - whiting
    - hoki
    - flounder, sole, plaice, halibut, turbot
    - carp
    - catfish, basa
    - tilapia
    - perch, walleye, pike, zander
    - bass, seabass, barramundi
    - bream, seabream, snapper
    - rockfish, redfish, monkfish
    - mahi mahi, mullet, kahawai, trevally, hamachi, yellowtail, amberjack, butterfish
    - eel
    - sturgeon
    - shark
    - shrimp, prawn
    - crab
    - lobster, crayfish, crawfish, langoustine, scampi
    - krill
    - mussel, green lipped mussel, perna canaliculus
    - clam
    - oyster
    - scallop
    - squid, calamari, octopus, cuttlefish
- id: mixed-fish
  rating: good
  reason: A fish protein, though the species isn’t named.
  ingredients:
    - fish, ocean fish, oily fish, fishmeal, whitebait, fish sauce, surimi
    - whitefish, white fish
    - shellfish
    - crustacean
    - mollusk, mollusc
    - seafood, sea food
    - fish: roe, caviar, fish egg
    - salmon: salmon egg, salmon roe
- id: insect
  rating: good
  reason: An insect protein.
  ingredients:
    - insect, insect larvae
    - insect: black soldier fly, black soldier fly larvae, hermetia illucens, grub
    - insect: cricket
    - insect: mealworm, tenebrio molitor
    - insect: silkworm, silkworm pupae
- id: egg
  rating: good
  reason: A highly digestible protein.
  ingredients:
    - egg, chicken egg, hen egg, duck egg, quail egg, omelet, omelette
    - egg: egg white, albumen, albumin, ovalbumin, egg albumin, lysozyme
    - egg: egg yolk, yolk
    - egg: eggshell, egg shell, eggshell membrane, egg shell membrane
- id: organ
  rating: good
  reason: Organ meat, rich in vitamins and minerals.
  ingredients:
    - beef + lamb: tripe, green tripe
    - beef: beef tripe, beef green tripe, bully stick
    - lamb: lamb tripe, lamb green tripe
    - venison: venison tripe
    - goat: goat tripe
    - pork: pork tripe
    - bison: bison tripe, buffalo tripe
- id: named-by-product
  rating: good
  reason: Organs and other parts of a named animal, and a source of protein.
- id: connective-tissue
  rating: good
  reason: A natural source of minerals and collagen.
- id: broth
  rating: good
  reason: Adds moisture and flavor.
- id: named-flavor
  rating: good
  reason: A flavoring from a named source.
- id: animal-fat
  rating: good
  reason: A named fat, for energy and a healthy coat.
  rules: &fat-rules
    - {concern: pancreatitis, species: dog, rating: caution, reason: Fatty food may bring on pancreatitis., sources: [lem-2008-diet-pancreatitis]}
    - {concern: overweight, rating: caution, reason: "Fat is dense in calories, so measure portions."}
  ingredients:
    - pork: lard
- id: fish-oil
  rating: good
  reason: Provides omega-3 fats.
  ingredients:
    - cod: cod liver oil
    - seafood: marine oil
- id: plant-oil
  rating: good
  reason: A source of energy and fatty acids.
  rules: *fat-rules
  ingredients:
    - canola, rapeseed, rape seed, colza
    - safflower
    - olive
    - palm, palm kernel
    - borage, starflower
    - evening primrose
    - camelina
    - cottonseed
    - medium chain triglyceride, mct
- id: cured-meat
  rating: caution
  reason: Cured or processed meat is high in salt and fat.
  rules: *fat-rules
  ingredients:
    - pork: bacon, pancetta
    - pork: ham, gammon, prosciutto
    - pork + beef: sausage, salami, pepperoni, hot dog, hotdog, bologna, meatball
    - beef: hamburger, burger, cheeseburger
    - chicken: chicken sausage, chicken nugget, chicken burger, mcnugget, kfc
    - turkey: turkey bacon, turkey sausage, turkey burger
- id: dairy
  rating: good
  reason: A dairy source of protein and calcium, and fine in small amounts.
  ingredients:
    - dairy: whey, whey protein, lactalbumin, lactoglobulin, lactoferrin
    - dairy: casein, caseinate, sodium caseinate, calcium caseinate, milk protein
    - dairy: cheese, cheddar, mozzarella, parmesan, cottage cheese, cream cheese, curd, ricotta, feta, brie, romano, quark, goat cheese, yak cheese
    - dairy: yogurt, yoghurt, kefir
    - dairy: colostrum
    - dairy + beef: bovine colostrum
- id: milk
  rating: caution
  reason: Many adult pets digest lactose poorly, so it can loosen stools.
  ingredients:
    - dairy, milk, cow milk, goat milk, sheep milk, yak milk, buffalo milk, buttermilk, lactose free milk
    - dairy: lactose
    - dairy: cream, sour cream, ice cream, whipped cream, custard, puppuccino, pup cup
- id: butter
  rating: caution
  reason: Almost pure fat, so keep it to a trace.
  rules: *fat-rules
  ingredients:
    - dairy: butter, ghee, butterfat, milkfat, milk fat
- id: poultry
  rating: caution
  reason: The bird isn’t named, so it can change between batches.
  ingredients:
    - poultry, fowl, game bird, avian
    - poultry: feather, giblet
- id: unnamed-animal
  rating: caution
  reason: The animal isn’t named, so it can change between batches.
  source: unnamed
  ingredients:
    - meat: meat and animal derivative, meat and meat derivative, meat and animal by product, animal derivative, animal by product, meat and bone meal, meat meal from animal
    - meat: animal protein, animal digest, animal plasma, animal liver
    - meat: animal fat
    - red meat, wild game, game meat
    - red meat: tallow, suet, dripping
    - beef: beef tallow, beef suet, beef dripping
    - lamb: lamb tallow
    - beef + pork: rawhide
    - meat + fish + soy: oil and fat, fat and oil

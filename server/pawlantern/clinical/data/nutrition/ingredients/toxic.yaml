# The format is described in animal.yaml.
- id: allium
  rating: avoid
  is_toxic: true
  reason: The onion and garlic family is toxic. It damages red blood cells.
  sources: [salgado-2011-onion-garlic]
  ingredients:
    - onion, spring onion, scallion, allium cepa
    - garlic, garlic clove, allium sativum, ramson
    - leek
    - chive
    - shallot
- id: grape
  rating: avoid
  is_toxic: true
  reason: Grapes and their dried forms are toxic to pets.
  sources: [cortinovis-2016-toxic-foods]
  ingredients:
    - grape, vine fruit
    - raisin
    - sultana
    - currant, zante currant
- id: tartaric-acid
  rating: avoid
  is_toxic: true
  reason: Tartaric acid, the likely poison in grapes, has caused sudden kidney damage in dogs.
  sources: [wegenast-2022-tartaric-acid]
  ingredients:
    - tamarind
    - cream of tartar, potassium bitartrate, tartaric acid, e334, e336
- id: xylitol
  rating: avoid
  is_toxic: true
  reason: This sweetener can cause life-threatening low blood sugar and liver failure in dogs.
  sources: [piscitelli-2010-xylitol]
  rules:
    - {species: cat, rating: avoid, reason: "This sweetener is life-threatening for dogs. Cats seem less sensitive, but keep it away."}
  ingredients:
    - xylitol, birch sugar, wood sugar, birch bark extract, e967
- id: chocolate
  rating: avoid
  is_toxic: true
  reason: Chocolate and cocoa are toxic. They overstimulate the heart and nerves.
  sources: [gwaltney-brant-2001-chocolate]
  ingredients:
    - chocolate, cocoa, cacao, theobromine, cocoa mass, cocoa liquor, chocolate liquor, cocoa butter
    - chocolate + dairy: milk chocolate
- id: caffeine
  rating: avoid
  is_toxic: true
  reason: Caffeine is toxic. It can cause agitation and a racing heart.
  sources: [tawde-2012-caffeine]
  ingredients:
    - caffeine, coffee, coffee bean, espresso, guarana, matcha
- id: macadamia
  rating: avoid
  is_toxic: true
  reason: Macadamia nuts are toxic to dogs, causing weakness and tremors.
  sources: [hansen-2000-macadamia]
  ingredients:
    - macadamia, macadamia nut
- id: alcohol
  rating: avoid
  is_toxic: true
  reason: Alcohol is toxic to pets.
  sources: [cortinovis-2016-toxic-foods]
  ingredients:
    - alcohol, ethanol, beer, wine, rum, brandy
- id: other-toxic
  rating: avoid
  is_toxic: true
  reason: This can poison dogs and cats.
  ingredients:
    - hops
    - nutmeg
    - black walnut
    - pennyroyal
    - tea tree, melaleuca
    - comfrey
    - ephedra, ma huang
    - castor bean
    - horse chestnut
    - rhubarb leaf
- id: lipoic-acid
  rating: good
  reason: An antioxidant, used in tiny amounts.
  rules:
    - {species: cat, rating: caution, reason: "Cats are far more sensitive to this antioxidant than dogs, so ask your vet."}
  ingredients:
    - lipoic acid
- id: propylene-glycol
  rating: caution
  reason: It keeps food moist. It is allowed for dogs, but is unsafe for any cat that shares the food.
  rules:
    - {species: cat, rating: avoid, reason: Propylene glycol damages cats’ red blood cells., sources: [bauer-1992-propylene-glycol-kittens]}
  ingredients:
    - propylene glycol, propanediol, e1520, e490

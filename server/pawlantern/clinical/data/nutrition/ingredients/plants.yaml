# The format is described in animal.yaml.
- id: whole-grain
  rating: good
  reason: A digestible source of energy.
  ingredients:
    - rice: brown rice, wholegrain rice, whole grain rice, wild rice, red rice
    - oat, oatmeal, oat groat, porridge, oat milk
    - barley
    - barley: malt, malted barley, barley malt
    - rye
    - wheat, durum, wholewheat, wheatgerm, wheatfeed
    - wheat: spelt, farro, emmer, einkorn, kamut, khorasan
    - wheat: bulgur, couscous, semolina, farina, freekeh
    - wheat + rye: triticale
    - corn, maize, sweetcorn, cornmeal, polenta, masa, masa harina, hominy, grits, popcorn
    # OCR often reads "corn" as "com".
    - corn: com meal, ground com, grain com, yellow com
    - sorghum, grain sorghum, milo
    - millet
    - teff
    - quinoa
    - amaranth
    - buckwheat, buck wheat
  rules:
    - &diabetic-cat {concern: diabetes, species: cat, rating: caution, reason: "This adds carbohydrate, and diabetic cats did better on low-carbohydrate food.", sources: [bennett-2006-low-carbohydrate-diabetes]}
- id: starch
  rating: good
  reason: An easily digested source of energy.
  rules: &starch-rules
    - *diabetic-cat
    - {concern: diabetes, rating: caution, reason: Refined starch raises blood sugar quickly.}
  ingredients:
    - rice, white rice, basmati, arborio, brewers rice, rice milk
    - corn: cornstarch, cornflour, com starch
    - potato, russet
    - sweet potato, yam, kumara
    - tapioca, cassava, manioc, yuca
    - arrowroot
    - sago
    - wheat: bread, toast, breadcrumb, rusk, cracker, bagel, pretzel, crouton
    - wheat: pasta, noodle, spaghetti, macaroni
    - wheat + dairy: mac and cheese
    - rice: rice noodle, rice cake, rice cracker
    - maltodextrin, dextrin
- id: plant-protein
  rating: good
  reason: A concentrated plant protein.
  ingredients:
    - gluten
    - wheat: wheat gluten, seitan
    - corn: corn gluten, maize gluten, com gluten, prairie meal
    - rice: rice gluten
    - soy, soya, soybean, soy bean, soya bean, soyabean, edamame, soy milk, soya milk, soy grits, soybean grits
    - soy: tofu, tempeh, miso, textured vegetable protein, tvp
- id: pulse
  rating: good
  reason: A source of plant protein and fiber.
  rules:
    - {concern: heart, species: dog, rating: caution, reason: "Pulse-rich foods have been linked with heart muscle disease in dogs, though not proven to cause it.", sources: [freeman-2022-diet-dilated-cardiomyopathy]}
  ingredients:
    - pea, split pea, field pea
    - chickpea, chick pea, garbanzo, garbanzo bean, gram flour
    - lentil
    - bean, navy bean, pinto bean, kidney bean, black bean, haricot bean, lima bean, butter bean, mung bean, adzuki bean
    - fava bean, faba bean, broad bean, field bean, fava, faba
    - lupin
    - legume, pulse
- id: vegetable
  rating: good
  reason: A vegetable that adds fiber and nutrients.
  ingredients:
    - carrot
    - pumpkin, pumpkin butter
    - squash, butternut, butternut squash, acorn squash, kabocha
    - zucchini, courgette
    - green bean, string bean
    - broccoli
    - cauliflower
    - cabbage, bok choy, pak choi
    - brussels sprout
    - kale
    - collard
    - celery, celeriac
    - cucumber
    - lettuce, romaine, lambs lettuce, arugula, rocket
    - watercress, cress
    - asparagus
    - artichoke, artichoke heart, jerusalem artichoke
    - tiger nut, tigernut, chufa
    - parsnip
    - turnip, swede, rutabaga
    - radish
    - bell pepper, red pepper, green pepper, sweet pepper, capsicum
    - tomato
    - eggplant, egg plant, aubergine
    - okra
    - fennel
    - alfalfa, lucerne
    - barley grass
    - wheat: wheatgrass, wheat grass
    - wheat + oat + barley: cat grass
    - duckweed, water lentil
    - mushroom, shiitake, reishi, maitake, cordyceps, chaga, turkey tail, lions mane, oyster mushroom
    - seaweed, kelp, ascophyllum nodosum, wakame, nori, dulse, bladderwrack, lithothamnium
    - algae, microalgae, algal, spirulina, chlorella, schizochytrium
    - bamboo
    - kohlrabi
    - mustard greens
    - timothy, timothy hay
    - plankton, phytoplankton
- id: high-oxalate-vegetable
  rating: good
  reason: A vegetable that adds fiber and nutrients.
  rules:
    - {concern: urinary, rating: caution, reason: "This is high in oxalate, which matters with some bladder stones."}
  ingredients:
    - spinach
    - chard, silverbeet
    - beet, beetroot
- id: fruit
  rating: good
  reason: A fruit that adds fiber and antioxidants.
  ingredients:
    - apple, granny smith, crab apple, apple butter, applesauce
    - pear
    - banana, plantain
    - blueberry, bilberry, huckleberry
    - cranberry, lingonberry, cowberry
    - raspberry
    - salmonberry
    - blackberry
    - strawberry
    - blackcurrant, black currant, redcurrant, red currant
    - elderberry
    - saskatoon berry, serviceberry
    - chokeberry, aronia
    - goji, goji berry
    - acai, acai berry
    - gooseberry
    - mulberry
    - sea buckthorn, seabuckthorn
    - rosehip, rose hip
    - pomegranate
    - papaya
    - mango
    - pineapple
    - melon, watermelon, cantaloupe
    - peach
    - apricot
    - plum, prune
    - cherry
    - kiwi, kiwifruit
    - fig
    - guava
    - persimmon
    - quince
    - acerola
    - rowan berry
    - boysenberry
    - date
    - orange, mandarin, citrus, lemon, lime, grapefruit
    - coconut, coconut milk, coconut cream, coconut butter, coconut meat, copra
    - carob, carob chip
    - fruit, berry
- id: seed
  rating: good
  reason: A source of fatty acids and fiber.
  ingredients:
    - flaxseed, flax, linseed
    - chia
    - hemp, hempseed, hemp heart
    - sunflower, sunflower heart, sunflower butter, sunflower seed butter
    - sesame, tahini
    - pumpkin: pumpkin seed
- id: nut
  rating: good
  reason: Fine in small amounts, but rich in fat.
  rules:
    - {concern: pancreatitis, species: dog, rating: caution, reason: Fatty food may bring on pancreatitis., sources: [lem-2008-diet-pancreatitis]}
    - {concern: overweight, rating: caution, reason: "This is dense in calories, so keep portions small."}
  ingredients:
    - peanut, groundnut, monkey nut, peanut butter, arachis
    - almond, almond butter, almond milk
    - cashew, cashew butter
    - hazelnut
    - chestnut
    - shea, shea butter
- id: fiber
  rating: good
  reason: A fiber that supports digestion.
  ingredients:
    - beet: beet pulp, sugar beet, sugarbeet, beet fiber
    - psyllium, plantago, ispaghula
    - chicory, endive
    - inulin
    - cellulose, lignocellulose, microcrystalline cellulose, sugar cane fiber, sugarcane fiber
    - miscanthus, miscanthus grass
    - fructooligosaccharide, fructo oligosaccharide, fructo oligo saccharide, fructose oligosaccharide, oligofructose, fos, scfos
    - mannanoligosaccharide, mannan oligosaccharide, mannan oligo saccharide, manno oligo saccharide, manno oligosaccharide, mannooligosaccharide, mos
    - xylooligosaccharide, xylo oligosaccharide, xos
    - galactooligosaccharide, galacto oligosaccharide, gos
    - beta glucan, betaglucan, glucan, beta glucane
    - prebiotic, oligosaccharide
    - pectin
- id: yeast
  rating: good
  reason: A source of B vitamins and flavor.
  ingredients:
    - yeast, brewers yeast, saccharomyces, saccharomyces cerevisiae, torula, yeast culture, yeast cell wall
- id: herb
  rating: good
  reason: An herb or plant extract, used in tiny amounts.
  ingredients:
    - rosemary
    - thyme
    - oregano
    - marjoram
    - sage
    - parsley
    - basil
    - dill
    - mint, peppermint, spearmint
    - coriander, cilantro
    - caraway
    - cumin
    - anise, aniseed
    - fenugreek
    - turmeric, curcumin, curcuma
    - ginger
    - cinnamon
    - paprika
    - vanilla, vanillin
    - chamomile, camomile
    - dandelion
    - nettle
    - licorice, liquorice
    - marigold, calendula, tagetes, tagetes erecta
    - cornflower
    - yucca, yucca schidigera, mojave yucca, schidigera
    - quillaja
    - milk thistle, silymarin
    - burdock
    - marshmallow root, althea, althaea
    - slippery elm
    - lavender
    - lemon balm, melissa
    - lemongrass, lemon grass
    - juniper, juniper berry
    - hawthorn, hawthorn berry
    - echinacea
    - ginseng
    - ginkgo, ginkgo biloba
    - valerian
    - catnip, catmint
    - silvervine, silver vine
    - sarsaparilla
    - boswellia, boswellia serrata
    - devils claw
    - yarrow
    - cleavers
    - chickweed
    - horsetail
    - hibiscus
    - moringa
    - ashwagandha
    - astragalus
    - aloe, aloe vera
    - green tea
    - clove
    - black pepper, peppercorn
    - cardamom
    - saffron
    - bay leaf
    - eucalyptus
    - mallow
    - meadowsweet
    - clover
    - gentian
    - angelica
    - passionflower, passion flower
    - linden
    - birch leaf
    - pine bark
    - oak bark
    - olive leaf
    - schisandra
    - eyebright
    - chervil
    - tarragon
    - lovage
    - herb, botanical
- id: doubtful-plant
  rating: caution
  reason: More than a trace can upset the stomach.
  ingredients:
    - avocado
    - walnut
    - pecan
    - pistachio
    - chili, chilli, cayenne
    - mustard
- id: grape-seed
  rating: caution
  reason: This comes from grapes. The seeds aren’t known to be toxic as the fruit is, but check with your vet.
  ingredients:
    - grape seed, grapeseed
- id: unnamed-plant
  rating: caution
  reason: The plant isn’t named, so it can change between batches.
  source: unnamed
  ingredients:
    - grain: cereal, grain, distillers grain, ancient grain
    - wheat: bakery product, bakery by product, bakery meal
    - grain + legume: derivative of vegetable origin, vegetable derivative, vegetable by product, by product of vegetable origin
    - wheat + corn + legume + potato: vegetable protein, plant protein
    - soy + corn + canola + sunflower + palm: vegetable oil, vegetable fat, plant oil
    - wheat + corn + potato + tapioca: modified starch, food starch, vegetable starch
    - nut, tree nut, nut butter
- id: mixed-vegetables
  rating: good
  reason: Vegetables add fiber, though these aren’t named.
  source: unnamed
  ingredients:
    - pea + carrot + potato + sweet potato + green bean: vegetable, veggie, veg
- id: unnamed-seasoning
  rating: caution
  reason: Unnamed seasoning can include onion or garlic, so ask the maker.
  ingredients:
    - spice, seasoning, bouillon, stock cube
    - wheat + dairy: pizza

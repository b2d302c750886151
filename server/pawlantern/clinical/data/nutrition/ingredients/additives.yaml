# The format is described in animal.yaml. The app folds the groups with `is_supplement` together.
- id: supplement-mix
  rating: good
  is_supplement: true
  reason: Added to make the food complete.
  ingredients:
    - vitamin, vit, provitamin, multivitamin
    - mineral, trace element, mineral substance
    - amino acid
    - nutritional additive
- id: vitamin
  rating: good
  is_supplement: true
  reason: An essential vitamin.
  ingredients:
    - vitamin a, vit a, retinol, retinyl, e672
    - thiamine, thiamin, b1
    - riboflavin, b2
    - niacin, niacinamide, nicotinic acid, nicotinamide, b3
    - pantothenate, pantothenic acid, calcium pantothenate, calcium d pantothenate, panthenol, b5
    - pyridoxine, b6
    - biotin, b7, vitamin h
    - folic acid, folate, b9
    - cobalamin, cyanocobalamin, b12
    - vitamin c, vit c, ascorbic acid, ascorbate, ascorbyl, ascorbyl polyphosphate, ascorbyl monophosphate, sodium ascorbate, e300
    - vitamin d, vit d, cholecalciferol, d3, d2, e671, activated animal sterol
    - vitamin e, vit e, alpha tocopherol, tocopheryl, tocopherol acetate
    - vitamin k, vit k, k1, k3, menadione, menadione sodium bisulfite, menadione dimethylpyrimidinol bisulfite, phylloquinone
    - choline
    - inositol
    - betaine
    - carotene, betacarotene, carotenoid
- id: mineral
  rating: good
  is_supplement: true
  reason: An essential mineral.
  ingredients:
    - zinc, e6
    - iron, ferrous, ferric, e1
    - manganese, manganous, e5
    - magnesium
    - potassium
    - sodium, sodium bicarbonate, baking soda
    - selenium, selenite, selenate, selenomethionine, selenium yeast, selenized yeast, e8
    - iodine, iodide, iodate, ethylenediamine dihydroiodide, ethylenediamine dihydriodide, eddi, e2
    - cobalt
    - chromium
    - molybdenum, molybdate
    - sulfur
- id: copper
  rating: good
  is_supplement: true
  reason: An essential mineral.
  rules:
    - {concern: liver, species: dog, rating: caution, reason: "Some liver diseases call for less copper, so ask your vet."}
  ingredients:
    - copper, cupric, e4
- id: calcium
  rating: good
  is_supplement: true
  reason: Calcium, for bones and teeth.
  rules:
    - {concern: large-breed-puppy, rating: caution, reason: "Too much calcium can disturb growing bones, so check that the food is made for large-breed growth.", sources: [dobenecker-2011-excess-calcium-puppies]}
  ingredients:
    - calcium carbonate, limestone, chalk, calcium sulfate, calcium chloride, calcium lactate, calcium citrate, calcium gluconate, e170
- id: calcium-salt
  rating: good
  is_supplement: true
  reason: An essential mineral.
  ingredients:
    - calcium
- id: phosphate
  rating: good
  is_supplement: true
  reason: A source of phosphorus.
  rules:
    - {concern: kidney, species: cat, rating: caution, reason: "Added phosphate is worth limiting, because the soluble kinds can strain cats’ kidneys.", sources: [laflamme-2020-dietary-phosphate-cats]}
    - {concern: kidney, rating: caution, reason: "This adds phosphorus, which kidney diets limit."}
  ingredients:
    - phosphate, phosphorus, monophosphate, diphosphate, triphosphate, orthophosphate
    - polyphosphate, tripolyphosphate, hexametaphosphate, pyrophosphate, sodium acid pyrophosphate, stpp, e450, e451, e452
    - phosphoric acid, e338
- id: amino-acid
  rating: good
  is_supplement: true
  reason: An amino acid that balances the protein.
  ingredients:
    - methionine, methionine hydroxy analogue
    - lysine
    - threonine
    - tryptophan
    - arginine
    - cysteine, cystine
    - glycine
    - tyrosine
    - leucine, isoleucine, valine
    - histidine
    - phenylalanine, alanine
    - glutamine
    - theanine
    - carnitine
- id: taurine
  rating: good
  reason: An amino acid that supports the heart.
  rules:
    - {species: cat, rating: good, reason: Cats need taurine for a healthy heart., sources: [pion-1987-taurine-cardiomyopathy]}
  ingredients:
    - taurine
- id: nutraceutical
  rating: good
  is_supplement: true
  reason: A supplement, added in small amounts.
  ingredients:
    - glucosamine
    - chondroitin
    - methylsulfonylmethane, methyl sulfonyl methane, msm
    - hyaluronic acid, hyaluronate
    - omega, fatty acid, dha, epa, docosahexaenoic acid, eicosapentaenoic acid, linoleic acid, arachidonic acid
    - lutein, zeaxanthin, lycopene, astaxanthin
    - polyphenol, flavonoid, bioflavonoid, quercetin
    - nucleotide
    - coenzyme q10, coq10
    - enzyme, amylase, protease, lipase, cellulase, hemicellulase, bromelain, papain
    - charcoal
- id: probiotic
  rating: good
  is_supplement: true
  reason: A probiotic or its fermentation product, added to support digestion.
  ingredients:
    - probiotic, microorganism, lactic acid bacteria, live culture, gut flora stabilizer
    - lactobacillus, acidophilus, casei, plantarum, reuteri, rhamnosus, helveticus, bulgaricus, fermentum, lactis, brevis
    - bifidobacterium, animalis, longum, bifidum, thermophilum
    - enterococcus, faecium, streptococcus, thermophilus
    - bacillus, coagulans, subtilis, licheniformis, velezensis
    - pediococcus, acidilactici
    - aspergillus, aspergillus niger, oryzae
    - trichoderma, longibrachiatum, reesei, rhizopus
- id: salt
  rating: good
  reason: Supplies sodium, which pets need in small amounts.
  rules:
    - {concern: heart, rating: caution, reason: Ask your vet how much salt is right.}
    - {concern: kidney, rating: caution, reason: Kidney diets usually limit salt.}
  ingredients:
    - salt, sodium chloride
    - soy + wheat: soy sauce
- id: water
  rating: good
  reason: Adds moisture.
  ingredients:
    - water, water sufficient for processing, water for processing, sufficient water for processing
- id: sugar
  rating: caution
  reason: Added sugar brings calories that {name} doesn’t need.
  rules:
    - {concern: diabetes, rating: avoid, reason: Added sugar raises blood sugar quickly.}
    - {concern: overweight, rating: caution, reason: Added sugar brings empty calories.}
  ingredients:
    - sugar, sucrose, cane sugar, caramel
    - dextrose, glucose, glucose syrup
    - fructose, xylose, maltose
    - corn: corn syrup, corn sugar
    - syrup, maple syrup, agave
    - molasses, treacle, cane molasses
    - honey
- id: sweetener
  rating: caution
  reason: A sweetener that can loosen stools. Check that the product has no xylitol.
  ingredients:
    - sorbitol, e420
    - maltitol, mannitol, erythritol, isomalt
    - stevia, sucralose, aspartame, saccharin, sweetener
- id: natural-preservative
  rating: good
  reason: Keeps the food fresh.
  ingredients:
    - tocopherol, e306, e307
    - citric acid, e330
    - lactic acid
    - malic acid, fumaric acid, acetic acid
    - vinegar, cider vinegar, wine vinegar
    - sorbic acid, sorbate, potassium sorbate, e200, e202
    - propionic acid, propionate, calcium propionate
    - erythorbate, sodium erythorbate
    - natamycin
    - sodium bisulfate
- id: synthetic-preservative
  rating: caution
  reason: A synthetic preservative. It is allowed within legal limits, though its long-term safety is debated.
  ingredients:
    - bha, butylated hydroxyanisole, e320
    - bht, butylated hydroxytoluene, e321
    - tbhq, tertiary butylhydroquinone, butyl hydroquinone
    - ethoxyquin, e324
    - propyl gallate, e310
    - nitrite, sodium nitrite, sodium nitrate, e250
    - benzoate, sodium benzoate, benzoic acid
- id: sulfite
  rating: caution
  reason: Sulfite preservatives can destroy the vitamin B1 in a food.
  ingredients:
    - sulfite, metabisulfite, sodium metabisulfite, sulfur dioxide, e220, e223
- id: unnamed-additive
  rating: caution
  reason: The label doesn’t say which one is used.
  ingredients:
    - preservative, antioxidant, ec additive, eec additive, permitted additive
- id: dye
  rating: caution
  reason: A coloring with no benefit for {name}.
  ingredients:
    - color, coloring, colorant, dye, caramel color, e150
    - red 40, red 3, allura red, erythrosine, e129, e127
    - yellow 5, yellow 6, tartrazine, sunset yellow, e102, e110
    - blue 1, blue 2, indigo carmine, e132, e133
    - titanium dioxide, e171
    - iron oxide, e172
    - carmine, cochineal, e120
- id: plant-color
  rating: good
  reason: A plant-based coloring, used in tiny amounts.
  ingredients:
    - annatto, annatto color
    - chlorophyll, chlorophyllin, sodium copper chlorophyllin
- id: texture
  rating: good
  reason: Gives the food its texture, and is used in small amounts.
  ingredients:
    - guar gum, guar, e412
    - xanthan gum, xanthan, e415
    - locust bean gum, locust bean, carob gum, carob bean gum, e410
    - cassia gum, cassia, e499
    - gum, gum arabic, acacia, gellan, tara gum, konjac, cellulose gum, carboxymethylcellulose, methylcellulose
    - agar
    - alginate, sodium alginate
    - glycerin, glycerine, glycerol, vegetable glycerin, vegetable glycerine, e422
    - monoglyceride, diglyceride, mono and diglyceride, glyceryl monostearate, glycerol monostearate, polysorbate
    - stearate, magnesium stearate, stearic acid
    - silicon dioxide, silica, silico aluminate, aluminosilicate, silicoaluminate
    - bentonite, montmorillonite, clay, zeolite, clinoptilolite, sepiolite, kaolin, diatomaceous earth
    - baking powder
    - beeswax
    - gelling agent, thickener, thickening agent, emulsifier, stabilizer, binder, humectant
- id: lecithin
  rating: good
  reason: Helps fat and water mix.
  source: unnamed
  ingredients:
    - soy + sunflower: lecithin, e322
- id: named-lecithin
  rating: good
  reason: Helps fat and water mix.
  ingredients:
    - soy: soy lecithin, soya lecithin, soybean lecithin
    - sunflower: sunflower lecithin
- id: carrageenan
  rating: caution
  reason: A seaweed thickener. It is allowed, though its effect on sensitive guts is debated.
  ingredients:
    - carrageenan, carrageen, e407
- id: unnamed-flavor
  rating: good
  reason: A flavoring, used in small amounts.
  source: flavoring
  ingredients:
    - meat + fish: natural flavor, natural flavoring, artificial flavor, artificial flavoring, palatant, palatability enhancer
- id: smoke
  rating: good
  reason: A flavoring, used in small amounts.
  ingredients:
    - smoke, hickory
    - monosodium glutamate, msg

- id: antifreeze
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - A few licks can cause fatal kidney failure, even if {name} seems to recover at first.
    - text: In cats, the antidote must be started within about three hours.
      sources: [connally-2010-ethylene-glycol]
      when: {species: cat}
    - do: Store it sealed, and clean up spills and leaks at once.
  substances: ["antifreeze, anti freeze, ethylene glycol, coolant, prestone, radiator fluid", brake fluid, "windshield de-icer, screenwash, screen wash, windshield washer fluid", "snow globes, snow globe"]
- id: rodenticide
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - text: Rat and mouse poisons come in three main types, and the bait’s color doesn’t tell them apart, so the vet needs the active ingredient.
      sources: [declementi-2018-rodenticides]
    - text: The anticoagulant type causes massive bleeding, and eating a poisoned rodent counts as exposure.
      sources: [valchev-2008-anticoagulant-rodenticides]
    - No rodent bait is safe for pets. Use enclosed traps and seal entry holes instead.
  substances: ["rat poison, mouse poison, rat bait, mouse bait, rodenticide, rodent bait, bait block, bait chunk, rat cube, tomcat bait, 1080 bait, d con, ratsak, brodifacoum, bromadiolone, bromethalin, difenacoum, diphacinone, difethialone, alphachloralose, cholecalciferol bait, rat killer, mouse killer, rat pellet, mouse pellet, tomcat poison, tomcat block, decon bait, just one bite bait, contrac blox, fastrac, neosorexa, roban, talon bait, racumin, rentokil bait", "mole bait, gopher bait, gopher pellet, zinc phosphide, strychnine"]
- id: slug-bait
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - text: Metaldehyde in slug bait causes drooling, wobbliness, tremors and convulsions, and can kill.
      sources: [dutil-2023-metaldehyde]
    - “Pet-safe” pellets made with iron (ferric phosphate) are less dangerous, but still toxic in quantity.
  substances: ["slug bait, slug pellet, snail bait, snail pellet, slug killer, snail killer, slug poison, snail poison, metaldehyde, methiocarb, sluggo, slugclear, slug clear, bug geta, deadline bullets, defender pellet, ferric phosphate"]
- id: permethrin
  kind: chemical
  dog: caution
  cat: toxic
  complaint: toxin-animal
  statements:
    - text: Dog flea products that contain permethrin must never be used on cats. They cause tremors and seizures, and can kill.
      sources: [sutton-2007-permethrin]
    - {text: "On dogs, use it exactly as labeled, and keep any cat away until it has dried.", when: {species: dog}}
  substances: ["permethrin, advantix, k9 advantix, frontline tri act, vectra 3d", "dog flea treatment, dog flea medicine, dog flea med, dog flea drop, dog spot on, dogs spot on, dog flea spray, dogs flea spray, dogs flea treatment, dogs flea medicine, dogs flea med"]
- id: corrosives
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - This can burn the mouth, throat and stomach, and burns again if it is vomited.
  substances: ["bleach, clorox, domestos", "drain cleaner, drano, caustic soda, lye", oven cleaner, "toilet cleaner, toilet bowl cleaner, toilet duck, descaler, limescale remover", "dishwasher tablets, dishwasher tablet, dishwasher pod, dishwasher detergent", "laundry pods, laundry pod, tide pod, detergent pod, laundry capsule, washing pod", "ammonia cleaner, wheel cleaner, battery acid, cillit bang, harpic, kettle descaler, patio cleaner", "pool chemicals, pool chemical, chlorine tablet, pool shock", "liquid potpourri"]
- id: solvents
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - This is toxic if swallowed, and can damage the lungs if it is breathed in or vomited.
  substances: ["gasoline, petrol, diesel fuel, kerosene, lighter fluid, lamp oil, tiki torch fluid, torch fuel, firelighter", "paint thinner, white spirit, turpentine, paint stripper", "rubbing alcohol, isopropyl alcohol, surgical spirit, methylated spirit", "nail polish remover, acetone"]
- id: pesticides
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - Some of these products cause vomiting, tremors or organ damage. The vet needs the label to know which.
  substances: ["mothballs, mothball, moth ball, naphthalene", "insecticide, pesticide, fly bait, bug bomb, organophosphate", "hand warmers, hand warmer"]
- id: expanding-glue
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - It swells into a hard mass in the stomach, which often needs surgery.
  substances: ["expanding glue, gorilla glue, polyurethane glue, expanding foam"]
- id: strong-essential-oils
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - Concentrated essential oils can poison pets.
    - text: Undiluted tea tree oil causes drooling, weakness, wobbliness and tremors, even through the skin.
      sources: [khan-2014-tea-tree-oil]
  substances: ["tea tree oil, tea tree, melaleuca", "pennyroyal oil, pennyroyal", "wintergreen oil, wintergreen", "eucalyptus oil, peppermint oil, clove oil, cinnamon oil, pine oil, citrus oil"]
- id: scented-products
  kind: chemical
  dog: caution
  cat: caution
  complaint: toxin-chemical
  statements:
    - Never put an essential oil on {name}.
    - text: Undiluted tea tree oil, for one, has poisoned pets through the skin alone.
      sources: [khan-2014-tea-tree-oil]
    - Scents can also irritate the airways, especially in cats. Use them only in an aired room that {they} can leave, out of reach of spills.
  substances: ["essential oils, essential oil, lavender oil", "diffusers, diffuser, reed diffuser, oil diffuser", "air fresheners, air freshener, febreze, incense, scented candle, wax melt"]
- id: cleaners
  kind: chemical
  dog: caution
  cat: caution
  complaint: toxin-chemical
  statements:
    - A lick of a diluted product usually causes only drooling or an upset stomach, but concentrates can burn the mouth. Keep {name} away until surfaces are rinsed and dry.
    - {text: "Phenol and pine disinfectants, such as Dettol, are toxic to cats, so choose another kind.", when: {species: cat}}
  substances: ["disinfectant, lysol, dettol, zoflora, pine sol, floor cleaner, fabuloso, swiffer, jeyes fluid, mr clean, flash cleaner, carpet cleaner, antibacterial wipe, disinfectant wipe", "laundry detergent, detergent, washing powder, fabric softener, dryer sheet", "dish soap, washing up liquid, fairy liquid", "soap, bar of soap, hand soap, bath bomb", "glass cleaner, windex", "hand sanitizer, hand sanitiser", "hydrogen peroxide, peroxide"]
- id: garden-products
  kind: chemical
  dog: caution
  cat: caution
  complaint: toxin-chemical
  statements:
    - A taste usually causes only an upset stomach, but a large amount, or a product with added insecticide or iron, can be dangerous. Follow the label’s waiting time before {name} goes near it.
  substances: ["fertilizer, fertiliser, plant food, miracle gro, lawn feed, bone meal, blood meal", "ant bait, ant trap, ant killer, roach bait, roach trap, terro, borax", "bug spray, insect repellent, deet, citronella, fly spray", "grass feed, weed and feed, moss killer"]
- id: ice-melt
  kind: chemical
  dog: caution
  cat: caution
  complaint: toxin-chemical
  statements:
    - Road salt and ice melt irritate paws, and cause vomiting or salt poisoning if enough is licked off. Rinse or wipe {name}’s paws after time outside.
  substances: ["ice melt, road salt, rock salt, de icing salt, road grit"]
- id: craft-products
  kind: chemical
  dog: caution
  cat: caution
  complaint: toxin-chemical
  statements:
    - A small taste usually causes only drooling or an upset stomach. A larger amount needs a call to a vet with the label in hand.
  substances: ["glow sticks, glow stick, glowstick", "wet paint, acrylic paint, wall paint, emulsion paint", "super glue, superglue", "sunscreen, sun cream, sunblock", "cosmetics, lotion, moisturizer, moisturiser, lipstick, deodorant, nail polish", "gel packs, gel pack, oxygen absorber", "motor oil, engine oil, wd 40", "hair dye, perfume, hairspray"]
- id: toads
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-animal
  statements:
    - Toad skin gives off a poison that causes foaming and vomiting. Cane toads and Colorado River toads can cause seizures and kill.
  substances: ["toads, toad, cane toad, bufo toad"]
- id: poisonous-animals
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-animal
  statements:
    - This animal carries a poison that can cause severe swelling, paralysis or seizures within hours.
  substances: ["pufferfish, puffer fish, toadfish", "salamanders, salamander, newt", "processionary caterpillars, processionary caterpillar"]
- id: batteries
  kind: object
  dog: toxic
  cat: toxic
  complaint: foreign-body
  statements:
    - text: A swallowed battery can burn through tissue. A coin battery lodged in the throat starts doing so within 15 minutes.
      sources: [tanaka-1998-button-batteries]
  substances: ["batteries, battery, button battery, coin battery, hearing aid"]
- id: linear-objects
  kind: object
  dog: toxic
  cat: toxic
  complaint: foreign-body
  statements:
    - text: String-like objects are more dangerous to swallow than compact ones, especially for cats.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
    - avoid: Never pull on a piece that hangs from the mouth or bottom.
  substances: ["yarn, sewing thread, twine", "dental floss", "ribbon, tinsel, easter grass", "fishing line", "hair ties, hair tie, hair elastic, hair band, hair bobble"]
- id: dangerous-objects
  kind: object
  dog: toxic
  cat: toxic
  complaint: foreign-body
  statements:
    - If swallowed, this can block, pierce or damage the gut, and may need surgery.
  substances: ["magnets, magnet", "water beads, water bead, orbeez", "skewers, skewer, kebab stick, toothpick", "fish hooks, fish hook, fishing hook, fishhook", "sewing needles, sewing needle, razor blade", "pennies, a penny", "fruit pits, peach pit, peach stone, avocado pit, avocado stone, mango pit, mango stone, mango seed, plum stone, plum pit, apricot pit, apricot stone, nectarine stone"]
- id: corn-cobs
  kind: object
  dog: toxic
  cat: toxic
  complaint: foreign-body
  statements:
    - A swallowed piece of cob can block the gut, and often needs surgery.
    - Plain kernels cut off the cob are safe in small amounts.
  substances: ["corn cobs, corn cob, corncob, corn on the cob"]
- id: cooked-bones
  kind: object
  dog: caution
  cat: caution
  complaint: foreign-body
  statements:
    - Cooked bones splinter, and can choke a pet or pierce or block the gut.
    - text: Bone was the object in 81% of dogs treated for something stuck in the esophagus.
      sources: [burton-2017-oesophageal-foreign-body]
      when: {species: dog}
    - {do: "Offer a rubber chew toy or a dental chew instead.", when: {species: dog}}
  substances: ["cooked bones, cooked bone, chicken bone, turkey bone, rib bone, pork bone, lamb bone, ham bone, steak bone, chop bone, beef bone, salmon bone, roast bone, fish bone, chicken wing, chicken carcass, turkey carcass"]
- id: low-risk-objects
  kind: object
  dog: harmless
  cat: harmless
  statements:
    - This is not poisonous, and a small piece usually passes. A large amount can block the gut, so call a vet if {name} vomits or stops eating.
  substances: ["paper, toilet paper, tissue paper, paper towel, kitchen roll, napkin, kleenex, a tissue", cardboard, "crayons, crayon", chalk, "silica gel, silica packet, silica gel packet", "candle wax", "school glue, pva glue, glue stick, elmers glue", "petroleum jelly, vaseline", "eggshells, eggshell, egg shell"]
- id: insects
  kind: object
  dog: harmless
  cat: harmless
  statements:
    - Eating an ordinary household insect is harmless. Stinging insects, hairy caterpillars and venomous spiders are the exceptions.
  substances: ["houseflies, a fly, housefly, house fly", "moths, moth", "crickets, a cricket, grasshopper", "earthworms, earthworm"]
- id: weed-killers
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-chemical
  statements:
    - Swallowing it, or licking wet spray, can cause drooling, vomiting or organ damage.
    - Keep {name} off treated ground until it is fully dry, or for as long as the label says.
  substances: ["weed killer, weedkiller, herbicide, roundup, glyphosate, paraquat, weedol, spectracide"]
- id: pine-cones
  kind: object
  dog: caution
  cat: caution
  complaint: foreign-body
  statements:
    - They are not poisonous, but swallowed pieces can splinter, choke a pet or block the gut.
  substances: ["pine cones, pine cone, fir cone", "wood chips, wood chip, bark mulch"]

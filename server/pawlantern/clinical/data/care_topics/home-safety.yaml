- id: holiday-hazards
  match:
    - christmas, xmas, thanksgiving, halloween, easter, holiday season + danger*, safe*, hazard, watch, toxic, avoid, careful
  strong_match:
    - christmas, xmas, thanksgiving, halloween, easter + food, dinner, leftovers, keep away, danger*, toxic, hazard, avoid
  direct_answers:
    - asked: turkey + can, ok, have
      text: A little plain, boneless, skinless turkey is fine, but no bones, skin, stuffing or gravy.
  openings:
    - The main holiday dangers are rich or toxic food, decorations, plants and doors left open.
  facts:
    - text: Chocolate, raisins, onions, macadamia nuts, alcohol and xylitol are toxic.
      sources: [cortinovis-2016-toxic-foods]
    - text: Swallowed string-like things, such as ribbon and tinsel, are especially dangerous.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
    - text: Lilies cause kidney failure in cats.
      sources: [fitzgerald-2010-lily]
      when: {species: cat}
    - Raisins are in mince pies, Christmas pudding and hot cross buns, and onions are in stuffing and gravy.
  steps:
    - do: Keep cooked bones, turkey skin and other fatty leftovers, batteries and the trash out of reach, and give {name} a quiet room.
    - do: Ask guests not to share food, and to keep bags and medicines shut away.
  go_now:
    - "{name} may have swallowed any of these."

- id: toxic-plants
  match:
    - plant, houseplant, flower, bouquet + which, toxic, poison*, safe, danger*, avoid, harm*
    - plant, houseplant, flower, bouquet + pet friendly, cat friendly, dog friendly, bad for, shouldnt, can i have, cant i, ok
  strong_match:
    - which plants, what plants, which houseplants, what houseplants, which flowers, what flowers
  direct_answers:
    - asked: stop, keep + eating, chewing, digging, away from, off + plant, houseplant
      text: Move plants out of reach, remove any toxic ones entirely, and offer more play, plus a pot of cat grass for a cat.
      selects_topic: true
  openings:
    - text: Lilies are the most dangerous plant for cats, so keep none in the home. Check any other against a reliable list, such as the ASPCA’s, or ask me about it.
      when: {species: cat}
    - Check each plant against a reliable list, such as the ASPCA’s, before bringing it home. You can ask me about a specific one.
  facts:
    - text: Lilies cause kidney failure in cats. Every part is poisonous, even the pollen.
      sources: [fitzgerald-2010-lily]
      when: {species: cat}
    - text: Sago palm can kill a dog.
      sources: [fatourechi-2013-sago-palm]
      when: {species: dog}
    - Also avoid oleander, azalea, foxglove, yew, lily of the valley and spring bulbs. Pothos, monstera and peace lily irritate the mouth.
    - text: Tulips, daffodils and sago palm are toxic too.
      when: {species: cat}
  steps:
    - do: Safe choices include spider plants, Boston ferns, orchids, roses and sunflowers.
    - do: Remove toxic plants and bouquets. A high shelf isn’t enough, and even vase water can be poisonous.
  go_now:
    - "{name} has chewed a toxic or unknown plant. Bring a piece or a photo."

- id: household-hazards
  match:
    - cleaning product, cleaner, household, chemicals, fumigat*, pest control, exterminator, termite, paint fumes, paint a, painting, mosquito repellent + safe, toxic, danger*, harm*, poison*
    - mopping, floor cleaner, exterminator, to paint + ok, safe, walk, precaution, pet
  strong_match:
    - bleach, disinfectant, dettol, lysol, zoflora + clean*, mop*
    - garden, yard, shed + dangers, hazards, check* for, proof*, make _ safe
  direct_answers:
    - asked: garden, yard, shed
      text: In a garden, check for toxic plants and bulbs, mushrooms, compost, slug and rodent bait, open water and gaps in the fence.
    - asked: poison, bait + mice, mouse, rat, rats, rodent + safe, use, put, friendly
      text: No rodent bait is safe around pets, and a poisoned rodent is a danger too. Use enclosed traps, and seal entry holes.
      selects_topic: true
    - asked: flea bomb, fogger, bug bomb, flea spray for _ house, household flea spray, indorex
      text: Take every pet out first, and cover fish tanks. Many contain permethrin, which is toxic to cats, so return only when the rooms are dry and aired.
      selects_topic: true
    - asked: paint* + fumes, room, walls, house, decorat*
      text: Keep {name} out until the paint is dry and the room is aired, and don’t sand old paint, which may hold lead.
      selects_topic: true
  openings:
    - Store chemicals and medicines behind closed doors, and keep {name} away from treated areas until they are dry and aired.
  facts:
    - The worst are antifreeze, rodent and slug bait, drain cleaner and detergent pods.
    - text: Pesticides, medicines and household products are leading causes of poisoning.
      sources: [caloni-2012-animal-poisoning]
  steps:
    - do: Dilute cleaners as labeled, and rinse floors and bowls. After pest control, follow the company’s waiting time.
    - avoid: Avoid phenol and pine disinfectants, which are especially toxic to cats.
      when: {species: cat}
  go_now:
    - "{name} has swallowed or walked through a chemical, or is drooling, coughing or trembling."

- id: falls
  species: cat
  strong_match:
    - balcon*, land on their feet, high rise, open window, survive fall*
  openings:
    - Cats don’t always land safely, and they do fall from balconies and windows.
  facts:
    - text: Of cats treated after a high fall, 46% had a broken leg and a third had chest injuries.
      sources: [vnuk-2004-high-rise-falls]
  steps:
    - do: Fit secure screens or netting, and keep {name} off an open balcony. Tilted windows can trap a cat.
  go_now:
    - "{name} has fallen from a height, even if {they} seems fine."

- id: smoke
  strong_match:
    - second hand, secondhand, smoking, smoker, i smoke, vaping + bad, safe, harm*, around, affect, near
    - vape, smokes, cigarette, smoke + around, indoors, near, fumes, in the house
  openings:
    - Smoke and vapor irritate pets’ airways, and residue settles on fur that they then lick.
  facts:
    - text: Cats living with a smoker had more than twice the risk of lymphoma in one study.
      sources: [bertone-2002-tobacco-smoke]
      when: {species: cat}
    - text: Cannabis poisons dogs, causing wobbliness, drowsiness and dribbling urine.
      sources: [amissah-2022-cannabis]
      when: {species: dog}
  steps:
    - do: Smoke or vape outdoors, and keep cigarettes, pouches and vape liquid locked away.
    - do: In wildfire smoke, keep {name} indoors with the windows shut. See your vet about any cough or wheeze.
  go_now:
    - "{name} has swallowed anything containing nicotine or cannabis."

- id: grass-seeds
  strong_match:
    - foxtail, grass seed, grass awn
  openings:
    - Barbed grass seeds can work into paws, ears, eyes and the nose, and keep moving inward.
  facts:
    - text: They most often lodge in a dog’s feet and ears, but can travel as far as the chest, spine or brain.
      sources: [combs-2017-grass-seeds]
  steps:
    - do: Avoid long, dry grass in summer, and check between the toes and around the ears afterward.
    - call: See a vet the same day for sudden head shaking, sneezing fits, squinting or a swelling between the toes.
    - avoid: Don’t dig for an embedded seed. It won’t come out by itself, so leave it to your vet.

- id: disaster-plan
  strong_match:
    - hurricane, evacuat*, wildfire, earthquake, disaster, go bag
  openings:
    - Plan to take {name} with you, and find pet-friendly shelters ahead of time.
  steps:
    - do: Pack a week of food, water and medicine, a carrier or leash, vaccine records and a recent photo.
    - do: Keep the microchip details current. A wrong phone number is the most common reason that owners can’t be found.
      sources: [lord-2009-microchips]
    - avoid: Leave early, and never leave {them} behind, tied up or caged.

- id: standing-water
  species: dog
  strong_match:
    - puddle, pond water, stagnant, toilet water, from the toilet, lake water, standing water + drink*, drank, lap*
    - puddle, pond, stream, the toilet, stagnant + water, drink* + bad, safe, ok, catch, can
  direct_answers:
    - asked: drink* + hose, hosepipe
      text: A drink from a hose is fine once the water runs cool, but don’t let {name} bite at the jet and swallow a lot.
      selects_topic: true
  openings:
    - It’s best not to let {name} drink from puddles, ponds or toilets. They can hold Leptospira, Giardia, antifreeze or cleaners.
  facts:
    - text: Some blue-green algae can kill a dog that drinks the water.
      sources: [backer-2013-blue-green-algae]
  steps:
    - do: Carry fresh water on walks.
    - do: Keep the yearly leptospirosis vaccine current.
      sources: [sykes-2023-leptospirosis-consensus]
    - call: Call your vet about vomiting, diarrhea or lethargy afterward.
  go_now:
    - "{name} may have drunk water with algae scum or antifreeze in it."

- id: christmas-tree
  strong_match:
    - christmas tree, xmas tree
    - pine needle, tree water
  openings:
    - Anchor the tree, cover its water, and close the room when you’re out. The needles and water can upset the stomach.
  steps:
    - avoid: Skip tinsel and ribbon. Swallowed string-like things are especially dangerous for cats.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
    - do: Keep glass ornaments, chocolate and cords out of reach, and offer a better place to climb or chew.
    - avoid: Put no additives in the water, and keep holly, mistletoe and lilies out of reach.
    - do: Unplug the lights when you’re out, and sweep up fallen needles.
  go_now:
    - "{name} may have swallowed tinsel, an ornament or chocolate, or has bitten a cord."

- id: essential-oils
  strong_match:
    - essential oil, diffuser, aromatherapy, scented candle, air freshener, incense, wax melt, plug in + safe, ok, okay, bad, toxic, harm*, use, around, near, danger*, alright
  openings:
    - text: Many essential oils are toxic to cats, so it is safest not to diffuse them around {name}.
      when: {species: cat}
    - Many essential oils are toxic to dogs if swallowed or put on the skin, and strong scents can irritate the airways.
  facts:
    - Tea tree, eucalyptus, peppermint, citrus, pine, cinnamon, clove and wintergreen are among the worst.
    - text: Undiluted tea tree oil can poison a pet through the skin.
      sources: [khan-2014-tea-tree-oil]
    - text: A cat’s liver can’t break them down well, and diffused droplets are inhaled or licked off the fur.
      when: {species: cat}
  steps:
    - avoid: Never put an oil on {name}. Use any diffuser, candle or air freshener only in an aired room that {they} stays out of.
  go_now:
    - "{name} has licked or been splashed with an oil, or is drooling, wobbly or breathing hard."

- id: cord-chewing
  strong_match:
    - chew*, bit*, gnaw* + cable, cord, wire, charger + stop, why, how, keeps, prevent
  openings:
    - A chewed cord can burn or electrocute, so unplug cords, hide them or cover them with tubing.
  steps:
    - do: Offer safe chew toys and more play instead, and don’t punish.
    - call: A new habit can be a sign of pain or illness, so mention it to your vet.
      sources: [camps-2019-medical-behaviour]
  go_now:
    - "{name} has bitten a live cord, even if {they} seems fine, or has swallowed a piece."

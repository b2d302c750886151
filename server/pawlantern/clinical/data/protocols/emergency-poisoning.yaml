# Poisoning and overdose. The assistant adds what it knows about the named substance.
- complaint: suspected-poisoning
  title: Suspected poisoning
  level: emergency
  sign: May have eaten something toxic
  confirmation_question: Could {name} have eaten, licked or breathed in something toxic?
  offers_poison_line: true
  reasons:
    - Many poisons cause no signs at first.
    - text: A vet can do most before a poison is absorbed, so don’t wait for signs.
      sources: [hackett-2000-intoxications]
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
      sources: [linklater-2021-emergency-care]
    - do: Move {name} away from it, and collect the packet or a sample.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
  tell_vet:
    - What it was, how much is missing and when it happened. Bring the packet.

- complaint: toxin-chocolate
  title: Ate chocolate or caffeine
  level: emergency
  sign: May have eaten chocolate or coffee
  confirmation_question: Has {name} eaten, or could {they} have eaten, chocolate, cocoa or coffee?
  offers_poison_line: true
  reasons:
    - text: Chocolate and caffeine overstimulate the nervous system and speed up the heart.
      sources: [gwaltney-brant-2001-chocolate]
    - text: The risk depends on the type and amount, and most treated dogs recover.
      sources: [weingart-2021-chocolate]
      when: { species: dog }
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - do: Put the rest out of reach, and keep {name} calm and cool.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
  tell_vet:
    - The type or cocoa percentage, how much is missing and when it happened. Bring the wrapper.

- complaint: toxin-food
  title: Ate a toxic food
  level: emergency
  sign: May have eaten a toxic food
  confirmation_question: Could {name} have eaten grapes, raisins, onion, garlic, xylitol, macadamias, alcohol or raw dough?
  offers_poison_line: true
  reasons:
    - text: Some everyday foods poison pets, and quick treatment greatly improves the outlook.
      sources: [cortinovis-2016-toxic-foods]
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - do: Put the rest out of reach, and check the ingredient list.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
  tell_vet:
    - What it was, how much is missing and when it happened. Bring the packet.

- complaint: toxin-medication
  title: Swallowed medicine
  level: emergency
  related: [doubled-dose]
  sign: May have swallowed medicine
  confirmation_question: Could {name} have swallowed, or been given, a medicine that wasn’t prescribed for {them}?
  offers_poison_line: true
  reasons:
    - text: Medicines that are safe for people can poison pets. Even common painkillers can do serious harm.
      sources: [cortinovis-2015-human-drugs, dunayer-2004-ibuprofen]
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - do: Pick up what’s left, and count how many are missing.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
  tell_vet:
    - The medicine’s name and strength, how many are missing and when it happened. Bring the packet.

- complaint: doubled-dose
  title: Too much medicine
  level: emergency
  related: [toxin-medication]
  sign: Had too much of a medicine
  confirmation_question: Has {name} had more of a medicine than was prescribed, or the same dose twice?
  offers_poison_line: true
  reasons:
    - Whether an extra dose is dangerous depends on the medicine and {name}’s weight, so a vet needs to work it out now.
    - text: Even a pet’s own anti-inflammatory painkillers can cause poisoning.
      sources: [khan-2012-nsaids]
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - avoid: Give no more of it until a vet tells you when.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
    - do: If it was insulin, offer food now. If {they} gets wobbly or drowsy, rub a little honey or sugar syrup on the gums.
  tell_vet:
    - The medicine’s name and strength, how much was given and at what times. Bring the packet.
  modifiers:
    - when: { conditions: [diabetes] }
      reason:
        text: Too much insulin can drop blood sugar with little warning.
        sources: [whitley-1997-insulin-overdose]

- complaint: toxin-plant
  title: Ate a toxic plant
  level: emergency
  related: [harmless-plant-exposure]
  sign: May have eaten a toxic plant or mushroom
  confirmation_question: Could {name} have chewed or licked a toxic or unknown plant, bulb or mushroom?
  offers_poison_line: true
  reasons:
    - text: Some common plants and mushrooms are poisonous to pets.
      sources: [bertero-2020-houseplants, puschner-2018-mushrooms]
    - text: A vet can do most before a poison is absorbed, so don’t wait for signs.
      sources: [hackett-2000-intoxications]
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - do: Take away any pieces, and wipe pollen or sap off the fur with a damp cloth.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
  tell_vet:
    - Which plant, which part, how much and when. Bring a piece of it or a photo.

- complaint: toxin-chemical
  title: Chemical or bait poisoning
  level: emergency
  sign: May have swallowed a chemical or bait
  confirmation_question: Could {name} have swallowed or been splashed with a chemical, antifreeze or pest bait?
  offers_poison_line: true
  reasons:
    - Chemicals and baits can do serious harm before any signs show.
    - text: A vet can do most before a poison is absorbed, so don’t wait for signs.
      sources: [hackett-2000-intoxications]
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - do: If it’s on the fur, put on gloves and wash it off with dish soap and lukewarm water. If it’s in an eye, rinse with plain water for 15 minutes.
    - avoid: Don’t try to make {them} vomit. Some chemicals burn on the way back up.
  tell_vet:
    - What it was, how much is missing and when it happened.
    - text: Bring the packet. With rat bait, the active ingredient matters and the color doesn’t reveal it.
      sources: [declementi-2018-rodenticides]

- complaint: toxin-recreational
  title: Cannabis, nicotine or drugs
  level: emergency
  sign: May have had cannabis, nicotine or drugs
  confirmation_question: Could {name} have had cannabis, nicotine or another recreational drug?
  offers_poison_line: true
  reasons:
    - These drugs can affect a pet’s brain, heart and breathing.
    - text: Cannabis typically causes wobbliness, drowsiness and dribbling urine.
      sources: [amissah-2022-cannabis]
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - do: Keep {name} quiet and away from stairs. Some drugs cause overheating, so cover {them} only if {they} feels cold.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
  tell_vet:
    - Exactly what it was, how much and when. The vet only wants to help. Bring the packet, as edibles can also contain chocolate or xylitol.

- complaint: toxin-animal
  title: Toad, algae, tick or flea product
  level: emergency
  sign: Toad, algae, paralysis tick or the wrong flea product
  confirmation_question: Has {name} mouthed a toad, been in scummy water, had a paralysis tick or been given another pet’s flea product?
  offers_poison_line: true
  reasons:
    - Toads, algae, paralysis ticks and the wrong flea product can all attack the nerves or heart quickly.
    - text: Some blue-green algae can kill dogs that swim in or drink the water.
      sources: [backer-2013-blue-green-algae]
      when: { species: dog }
    - text: Dog flea products with permethrin cause tremors and seizures in cats, and can be fatal.
      sources: [sutton-2007-permethrin]
      when: { species: cat }
  steps:
    - call: Call a vet or a poison line now, even if {name} seems fine.
    - do: For a toad, wipe the gums and tongue with a wet cloth, with the head pointing down.
    - do: For algae or a flea product, wash the coat with dish soap and lukewarm water. Remove any tick.
    - do: If {they} is shaking, weak or having a seizure, skip the washing and go.
    - avoid: Don’t hose the mouth, give food or water, or try to make {them} vomit.
  tell_vet:
    - What it was and when it happened. Bring the packet, the tick or a photo.

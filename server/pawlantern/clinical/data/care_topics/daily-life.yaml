- id: lost-pet
  strong_match:
    - gone missing, is missing, went missing, ran away, run away, hasnt come home, lost cat, lost dog + find, do, help, look
    - hasnt come back, missing cat, missing dog, gets lost, got lost, ran off, escaped + find, what, where, how, help, got out
  openings:
    - text: Search close to home first, especially at dusk. A lost cat is usually hiding within a few houses.
      when: {species: cat}
    - Search right away, starting where {name} was last seen and along your usual walks.
  steps:
    - do: Report it to the microchip registry and check your number there. A wrong number is the most common reason that owners aren’t found.
      sources: [lord-2009-microchips]
    - do: Call local vets and shelters, ask neighbors to check sheds and garages, and post a clear photo locally.
    - do: Leave familiar bedding by the door. If you spot {them}, crouch and call calmly rather than chasing.
    - do: Check every hiding place indoors and out, including under decks and in bushes, and search again with a flashlight at night.
      when: {species: cat}

- id: choosing-a-breeder
  strong_match:
    - breeder + health test*, choose, choosing, reputable, responsible, good, ask
    - puppy farm, puppy mill, kitten farm, backyard breeder
    - health test* + breeder, parents
  direct_answers:
    - asked: merle + breed*, two, double
      text: Never breed two merles together. About a quarter of the puppies are double merles, which are often deaf or blind.
      selects_topic: true
    - asked: teacup, micro puppy
      text: “Teacup” pets are bred to be abnormally small, and are prone to low blood sugar, fragile bones and liver, heart and dental problems.
      selects_topic: true
    - asked: mutt, mixed breed, crossbreed, mongrel, doodle + healthier
      text: Crossbreeds have fewer of some inherited diseases, but aren’t always healthier. The parents’ health matters most.
      selects_topic: true
  openings:
    - A good breeder shows you the mother with the litter, and the parents’ health test certificates.
  facts:
    - The tests depend on the breed, and commonly cover hips, elbows, eyes, heart and DNA. Ask me what a specific breed is prone to.
    - text: Life expectancy varies widely between breeds, so look into a breed’s health before choosing.
      sources: [teng-2022-dog-life-tables, teng-2024-cat-life-tables]
  steps:
    - do: Don’t take a puppy or kitten home before 8 weeks, and book a vet check in the first days.
    - avoid: Walk away from a seller who offers delivery, has many litters or has no vaccine records.

- id: wound-licking
  strong_match:
    - lick* + wound, cut, incision, stitches, sore, saliva heal*
    - saliva, spit + heal*, antiseptic, wound, cut
  openings:
    - Don’t let {name} lick a wound. Saliva doesn’t heal it, and licking brings infection and opens stitches.
  steps:
    - do: Use a cone or a recovery suit. If a cone rubs or stops {them} drinking, ask about an alternative.
      sources: [shenoda-2020-elizabethan-collars]
    - call: Rinse a minor wound with saline. See your vet if it is deep, swollen, oozing or smelly.
    - do: Keep it on until the wound has healed, including at night.

- id: collars
  match:
    - collar + wear, put, tight, safe, bell, need, fit, should
    - id tag, collar or harness, harness or collar
  direct_answers:
    - asked: seat belt, seatbelt + collar
      text: Never clip a seat belt to a collar, which can break the neck in a crash. Use a crash-tested harness.
      selects_topic: true
    - asked: retractable, flexi lead, extendable lead, extending lead
      text: Retractable leashes give little control near roads, reward pulling and can cause cuts. A fixed leash or a long line on a harness is safer.
      selects_topic: true
    - asked: airtag, gps collar, gps tracker, tractive
      text: A tracker on a collar can help you find {name}, but doesn’t replace a microchip. Secure it well, since a swallowed battery is dangerous.
      selects_topic: true
    - asked: invisible fence, electric fence, wireless fence
      text: Electric fences rely on shocks, can cause fear or aggression, and don’t keep other animals out. A physical fence is safer.
      when: {species: dog}
      selects_topic: true
  openings:
    - text: A collar with an ID tag is useful, as long as it is a quick-release (breakaway) one that opens if it snags.
      when: {species: cat}
    - A flat collar with an ID tag is useful, and a harness is kinder to the neck on walks.
  steps:
    - do: You should be able to fit two fingers under it. Check often while {name} is growing.
    - do: Back it up with a microchip. Shelters find the owners of most chipped strays.
      sources: [lord-2009-microchips]
    - avoid: Avoid choke, prong and shock collars.
      when: {species: dog}

- id: docking-and-cropping
  species: dog
  strong_match:
    - tail dock*, dock* _ tail, ear crop*, crop* _ ears, debark*
    - ears cropped, tail docked, docking
  openings:
    - Docking, cropping and debarking are painful surgeries with no health benefit for a pet. Veterinary bodies oppose them, and they are illegal in many places.
  facts:
    - text: Docking hinders a dog’s communication for life, and can cause lasting pain.
      sources: [mellor-2018-tail-docking]
  steps:
    - call: If you are worried about injuries, ear infections or barking, ask your vet about other options.

- id: accident-cleanup
  strong_match:
    - pee smell, urine smell, smell of pee, smell of wee, smell of urine, urine stain, enzyme cleaner
    - urine, pee, wee, accident + cleaner, bleach, out of _ carpet, out of _ mattress, out of _ sofa, clean up, odor, odour
  openings:
    - Blot up what you can, soak the spot with an enzyme cleaner and let it air dry. Bleach and ammonia can draw a pet back to it.
  steps:
    - call: Accidents can have a medical cause, so see your vet if they are new or repeated.
      sources: [camps-2019-medical-behaviour]
    - avoid: Don’t punish {name} or use a steam cleaner, which sets the smell. Keep {them} off the spot until it is dry.

- id: living-outdoors
  species: dog
  strong_match:
    - sleep outside, live outside, stay outside, kept outside, outside all day, outside at night, outside overnight, outdoor kennel
    - sleep, live, keep, kept + in the yard, in the garden, outdoors, in the garage, dog outside
  openings:
    - Dogs are social and usually do best sleeping indoors. Puppies, seniors and small, thin-coated or flat-faced dogs shouldn’t be left out.
  facts:
    - text: Older and flat-faced dogs can get heatstroke just from being outside in hot weather.
      sources: [hall-2020-heat-illness-triggers]
  steps:
    - do: For time outdoors, provide a secure fence, shade, water and a dry, insulated shelter, and bring {name} in when it is hot or cold.

- id: senses
  strong_match:
    - colorblind, colourblind, colo* blind, see colo*, see in the dark, night vision, black and white + see, are, do, can, is
    - what colo* + see
  direct_answers:
    - asked: watch tv, see tv, see the tv, watch television
      text: Many dogs and cats can see and follow movement on a screen.
      selects_topic: true
  openings:
    - Dogs and cats see blues and yellows, but confuse red with green. They see better than we do in dim light, though not in total darkness, and hear much higher sounds.
  facts:
    - They rely on smell and movement more than on fine detail.
  steps:
    - call: See your vet if {name} bumps into things or becomes hesitant in the dark.

- id: toy-safety
  match:
    - toy, rope, squeak*, plush* + safe*, danger*, ok, harm*, hazard, swallow*
    - kong + safe, hazard, swallow*, size
  strong_match:
    - rope toy
  direct_answers:
    - asked: string, wool, yarn, ribbon, hair tie
      text: Don’t leave string, wool or ribbon out. If swallowed, it can cut through the gut and need emergency surgery.
    - asked: tug, tug of war
      text: Tug is a good game, and doesn’t make a dog aggressive. Teach a “drop” cue, pause if teeth touch skin, and be gentle with puppies.
      when: {species: dog}
      selects_topic: true
    - asked: laser
      text: Laser pointers aren’t a good game for dogs. Never catching the dot is frustrating, and can lead to compulsive chasing of lights and shadows.
      when: {species: dog}
      selects_topic: true
    - asked: kong, lick mat, lickimat + what can, what should, what to, ideas
      text: Fill it with some of {name}’s own food, soaked or wet, or a little plain yogurt, pumpkin or xylitol-free peanut butter. Freeze it to last longer.
      when: {species: dog}
      selects_topic: true
  openings:
    - Choose toys that are too big to swallow, and throw them out once they fray or crack.
  facts:
    - text: Swallowed string, wool or rope strands can be fatal, and are more dangerous than compact objects.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
  steps:
    - do: Supervise play with ropes, strings, squeakers and stuffing, and put them away afterward.
    - avoid: Skip hair ties, rubber bands and toys with small parts or batteries.
  go_now:
    - "{name} may have swallowed part of a toy, or is vomiting or off food."

- id: boarding
  match:
    - kennels, cattery, boarding, board him, board her, pet hotel, pet sitter, cat sitter, dog sitter
  strong_match:
    - cattery, kennels, pet sitter, cat sitter, dog sitter + best, better, or, which, recommend*, choose, first time, happier, safest
  openings:
    - text: Most cats are calmest at home with a daily sitter. A good cattery also works.
      when: {species: cat}
    - Most dogs cope well with a good kennel or sitter. Visit first, and try a single night before a long stay.
  facts:
    - text: Kennel cough (Bordetella) and canine flu vaccines are given according to risk, on top of the core vaccines.
      sources: [ellis-2022-aaha-canine-vaccination]
      when: {species: dog}
    - text: Every cat needs the core vaccines.
      sources: [stone-2020-aaha-aafp-feline-vaccination]
      when: {species: cat}
  steps:
    - do: Check which vaccines they require, and have them done at least two weeks ahead. Leave {name}’s usual food, familiar bedding, any medicine and your vet’s number.
    - do: Tell the carer about any health problems, and keep flea and worm treatment current.
    - do: Book early, and check that the place is clean, secure and licensed.

- id: lawn-damage
  species: dog
  strong_match:
    - lawn, grass + yellow, brown, burn*, kill*, dead, patch*, ruin* + pee*, wee*, urine
  openings:
    - Nitrogen in urine scorches grass. It is normal, and not a sign of illness.
  steps:
    - do: Pour water on the spot straight away, or teach {name} to use a gravel or mulch area.
    - avoid: Skip supplements that claim to change the urine, which can encourage bladder stones.

- id: finding-a-vet
  strong_match:
    - vet + near me, nearby, nearest, recommend a, find a, finding a, choose a, choosing a, pick a, second opinion, switch*, changing
  direct_answers:
    - asked: second opinion, switch*, changing
      text: Asking for a second opinion or a referral is normal. Have the records sent over, so that tests aren’t repeated.
  openings:
    - I can’t recommend a particular clinic. Look for a licensed one nearby, with clear prices, gentle handling and cover out of hours.
  steps:
    - do: Register before you need it, and save the nearest 24-hour clinic’s number. For urgent care now, use “Find emergency vet”.
    - call: In an emergency, phone ahead so that the clinic can prepare.
      sources: [linklater-2021-emergency-care]

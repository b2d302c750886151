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

- id: choosing-a-breeder
  strong_match:
    - breeder + health test*, choose, choosing, reputable, responsible, good, ask
    - puppy farm, puppy mill, kitten farm, backyard breeder
  openings:
    - A good breeder shows you the mother with the litter, and the parents’ health test certificates.
  facts:
    - The tests depend on the breed, and commonly cover hips, elbows, eyes, heart and DNA. Ask me what a specific breed is prone to.
    - text: Popular poodle crosses were neither healthier nor sicker overall than their parent breeds.
      sources: [bryson-2024-poodle-crosses]
      when: {species: dog}
    - text: A cat without a known gene variant can still develop heart disease.
      sources: [mary-2010-maine-coon-cardiomyopathy]
      when: {species: cat}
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

- id: collars
  match:
    - collar + wear, put, tight, safe, bell, need, fit, should
    - id tag, collar or harness, harness or collar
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
    - Dogs use their tails, ears and voice to communicate.
  steps:
    - call: If you are worried about injuries, ear infections or barking, ask your vet about other options.

- id: allergies-in-people
  strong_match:
    - hypoallergenic + breed, dog, cat, are, is there
    - im allergic, i am allergic, allergic to cats, allergic to dogs, allergic to the cat, allergic to the dog, allergic to my
    - boyfriend, girlfriend, partner, husband, wife, son, daughter, roommate, people, someone + is allergic, with allergies, has allergies
    - dander, allergy sufferer, makes me sneeze
  openings:
    - No breed is truly hypoallergenic, because the allergens are in skin flakes and saliva rather than the hair.
  facts:
    - text: Homes with “hypoallergenic” dogs had just as much allergen in the air.
      sources: [vredegoor-2012-hypoallergenic-dogs]
      when: {species: dog}
  steps:
    - do: Keep pets out of the bedroom, use a HEPA filter and vacuum, and wash your hands and their bedding often.
    - call: Ask a doctor about testing and treatment for the person affected.
    - do: Spend time with the individual animal before adopting, since reactions vary.

- id: grieving-pets
  strong_match:
    - other dog died, other cat died, brother died, sister died, companion died, passed away, grieve, grieving, mourn*  + depress*, sad, miss*, grie*, mourn*, looking for, lonely, dogs, cats
  openings:
    - I’m sorry for your loss. Pets can be quieter, clingier or off their food for some weeks after a companion dies.
  steps:
    - do: Keep routines steady, offer extra company and play, and don’t rush into getting another pet.
    - call: A change in behavior can also be the only sign of illness, so see your vet if it lasts.
      sources: [camps-2019-medical-behaviour]
    - call: Call sooner if {name} eats nothing for a day or is losing weight.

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

- id: stray-cats
  strong_match:
    - stray, feral + found, feed*, keep*, take in, taking in, visit*, what should
  openings:
    - Have a vet or shelter scan a found animal for a microchip first, and ask around locally, since many have an owner.
  facts:
    - text: Shelters found the owners of 74% of chipped stray dogs and 64% of chipped stray cats.
      sources: [lord-2009-microchips]
  steps:
    - do: Keep it apart from your own pets until a vet has checked it, treated parasites and, for a cat, tested for FeLV and FIV.
    - avoid: Don’t handle a frightened or feral animal. A rescue group can trap and neuter it.
    - do: Offer water, food and shelter meanwhile, but no cow’s milk. With tiny kittens, watch first for the mother to return.

- id: senses
  strong_match:
    - colorblind, colourblind, colo* blind, see colo*, see in the dark, night vision, black and white + see, are, do, can, is
    - what colo* + see
  openings:
    - Dogs and cats see blues and yellows, but confuse red with green. They see better than we do in dim light, though not in total darkness, and hear much higher sounds.
  facts:
    - They rely on smell and movement more than on fine detail.
  steps:
    - call: A change in behavior can be the only sign of illness, so see your vet if {name} bumps into things or becomes hesitant in the dark.
      sources: [camps-2019-medical-behaviour]

- id: toy-safety
  match:
    - toy, rope, squeak*, plush*, kong + safe*, danger*, ok, harm*, hazard, swallow*
  strong_match:
    - rope toy
  openings:
    - Choose toys that are too big to swallow, and throw them out once they fray or crack.
  facts:
    - text: Swallowed strands, like those of a rope or string toy, are more dangerous than compact objects.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
  steps:
    - do: Supervise play with ropes, strings, squeakers and stuffing, and put them away afterward.
    - avoid: Skip hair ties, rubber bands and toys with small parts or batteries.
  go_now:
    - "{name} may have swallowed part of a toy, or is vomiting or off food."

- id: boarding
  match:
    - kennels, cattery, boarding, board him, board her, pet hotel, pet sitter, cat sitter, dog sitter
  openings:
    - text: Most cats are calmest at home with a daily sitter. A good cattery also works.
      when: {species: cat}
    - Most dogs cope well with a good kennel or sitter. Visit first, and try a single night before a long stay.
  facts:
    - text: Kennel cough (Bordetella) and canine flu vaccines are given according to risk, on top of the core vaccines.
      sources: [ellis-2022-aaha-canine-vaccination]
      when: {species: dog}
    - text: Meeting a cat’s needs for space and company reduces stress.
      sources: [ellis-2013-feline-environmental-needs]
      when: {species: cat}
  steps:
    - do: Have vaccines up to date at least two weeks ahead. Leave {name}’s usual food, familiar bedding, any medicine and your vet’s number.
    - do: Tell the carer about any health problems, and keep flea and worm treatment current.

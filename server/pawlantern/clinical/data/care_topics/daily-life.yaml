- id: lost-pet
  strong_match:
    - gone missing, is missing, went missing, ran away, run away, hasnt come home, lost cat, lost dog + find, do, help, look
  openings:
    - Search close to home first, especially at dusk. A lost cat is usually hiding within a few houses.
  steps:
    - do: Report it to the microchip registry and check your number there. A wrong number is the most common reason that owners aren’t found.
      sources: [lord-2009-microchips]
    - do: Call local vets and shelters, ask neighbors to check sheds and garages, and post a clear photo locally.

- id: choosing-a-breeder
  strong_match:
    - breeder + health test*, choose, choosing, reputable, responsible, good, ask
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

- id: wound-licking
  strong_match:
    - lick* + wound, cut, incision, stitches, sore, saliva heal*
  openings:
    - Don’t let {name} lick a wound. Saliva doesn’t heal it, and licking brings infection and opens stitches.
  steps:
    - do: Use a cone or a recovery suit. If a cone rubs or stops {them} drinking, ask about an alternative.
      sources: [shenoda-2020-elizabethan-collars]
    - call: See your vet if the wound is deep, swollen, oozing or smelly.

- id: collars
  match:
    - collar + wear, put, tight, safe, bell, need, fit, should
  openings:
    - text: A collar with an ID tag is useful, as long as it is a quick-release (breakaway) one that opens if it snags.
      when: {species: cat}
    - A flat collar with an ID tag is useful, and a harness is kinder to the neck on walks.
  steps:
    - do: You should be able to fit two fingers under it. Check often while {name} is growing.
    - do: Back it up with a microchip. Shelters find the owners of most chipped strays.
      sources: [lord-2009-microchips]

- id: docking-and-cropping
  species: dog
  strong_match:
    - tail dock*, dock* _ tail, ear crop*, crop* _ ears, debark*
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
  openings:
    - No breed is truly hypoallergenic, because the allergens are in skin flakes and saliva rather than the hair.
  facts:
    - text: Homes with “hypoallergenic” dogs had just as much allergen in the air.
      sources: [vredegoor-2012-hypoallergenic-dogs]
      when: {species: dog}
  steps:
    - do: Keep pets out of the bedroom, use a HEPA filter and vacuum, and wash your hands and their bedding often.
    - call: Ask a doctor about testing and treatment for the person affected.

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
  openings:
    - Blot up what you can, soak the spot with an enzyme cleaner and let it air dry. Bleach and ammonia can draw a pet back to it.
  steps:
    - call: Accidents can have a medical cause, so see your vet if they are new or repeated.
      sources: [camps-2019-medical-behaviour]

- id: living-outdoors
  species: dog
  strong_match:
    - sleep outside, live outside, stay outside, kept outside, outside all day, outside at night, outside overnight, outdoor kennel
  openings:
    - Dogs are social and usually do best sleeping indoors. Puppies, seniors and small, thin-coated or flat-faced dogs shouldn’t be left out.
  facts:
    - text: Older and flat-faced dogs can get heatstroke just from being outside in hot weather.
      sources: [hall-2020-heat-illness-triggers]
  steps:
    - do: For time outdoors, provide a secure fence, shade, water and a dry, insulated shelter, and bring {name} in when it is hot or cold.

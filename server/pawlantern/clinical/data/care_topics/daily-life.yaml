- id: body-language
  species: dog
  match:
    - wag, wags, wagging, body language, lick* me, follow* me, roll* in, tilt* _ head, yawn*
  openings:
    - Read the whole dog. A loose, wiggly body means ease, while a stiff one means tension even if the tail is wagging.
  facts:
    - Licking you, following you and rolling in smelly things are normal. Yawning, lip licking and turning away often mean “give me space”.
  steps:
    - call: A change in behavior is often the only sign of illness, so mention anything new to your vet.
      sources: [camps-2019-medical-behaviour]

- id: cat-training
  species: cat
  strong_match:
    - spray bottle, squirt*, scruff*, punish*, discipline
    - counter, counters, worktop, table + off, jump*, stop
  openings:
    - Cats learn from rewards. Spraying water, shouting or scruffing only teaches them to fear you.
  facts:
    - text: Meeting a cat’s needs for space and social contact reduces unwanted behavior.
      sources: [ellis-2013-feline-environmental-needs]
  steps:
    - do: Offer a better option, such as a high perch near the counter, reward {name} for using it, and keep food put away.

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
    - do: Fit secure screens or netting.
  go_now:
    - "{name} has fallen from a height, even if {they} seems fine."

- id: smoke
  strong_match:
    - second hand, secondhand, smoking, smoker, i smoke, vaping + bad, safe, harm*, around, affect, near
  openings:
    - Smoke and vapor irritate pets’ airways, and residue settles on fur that they then lick.
  facts:
    - text: Cats living with a smoker had more than twice the risk of lymphoma in one study.
      sources: [bertone-2002-tobacco-smoke]
      when: {species: cat}
  steps:
    - do: Smoke or vape outdoors, and keep cigarettes, pouches and vape liquid locked away.
  go_now:
    - "{name} has swallowed anything containing nicotine or cannabis."

- id: lost-pet
  strong_match:
    - gone missing, is missing, went missing, ran away, run away, hasnt come home, lost cat, lost dog + find, do, help, look
  openings:
    - Search close to home first, especially at dusk. A lost cat is usually hiding within a few houses.
  steps:
    - do: Report it to the microchip registry and check your number there. A wrong number is the most common reason that owners aren’t found.
      sources: [lord-2009-microchips]
    - do: Call local vets and shelters, ask neighbors to check sheds and garages, and post a clear photo locally.

- id: grass-seeds
  strong_match:
    - foxtail, grass seed, grass awn
  openings:
    - Barbed grass seeds can work into paws, ears, eyes and the nose, and keep moving inward.
  steps:
    - do: Avoid long, dry grass in summer, and check between the toes and around the ears afterward.
    - call: See a vet the same day for sudden head shaking, sneezing fits, squinting or a swelling between the toes.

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

- id: disaster-plan
  strong_match:
    - hurricane, evacuat*, wildfire, earthquake, disaster, go bag
  openings:
    - Plan to take {name} with you, and find pet-friendly shelters ahead of time.
  steps:
    - do: Pack a week of food, water and medicine, a carrier or leash, vaccine records and a recent photo.
    - do: Keep the microchip details current. A wrong phone number is the most common reason that owners can’t be found.
      sources: [lord-2009-microchips]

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

- id: skin-folds
  strong_match:
    - wrinkle, skin fold, face fold, nose fold, tail pocket
  openings:
    - Skin folds trap moisture and get infected easily, so wipe them daily with a damp pad or pet wipe, then dry them well.
  facts:
    - text: Skin fold inflammation is one of the problems recorded in French Bulldogs.
      sources: [oneill-2018-french-bulldog]
      when: {species: dog}
  steps:
    - avoid: Don’t use baby wipes, alcohol, powders or human creams.
    - call: See your vet if a fold is red, smelly or sore.

- id: standing-water
  species: dog
  strong_match:
    - puddle, pond water, stagnant, toilet water, from the toilet, lake water, standing water + drink*, drank, lap*
  openings:
    - It’s best not to let {name} drink from puddles, ponds or toilets. They can hold Leptospira, Giardia, antifreeze or cleaners.
  facts:
    - text: Some blue-green algae can kill a dog that drinks the water.
      sources: [backer-2013-blue-green-algae]
  steps:
    - do: Carry fresh water on walks.
    - do: Keep the yearly leptospirosis vaccine current.
      sources: [sykes-2023-leptospirosis-consensus]

- id: adolescence
  species: dog
  strong_match:
    - forgot* _ training, stopped listening
    - calm down, settle down, mellow + age, when, ever, will
    - adolescen*, teenage
  openings:
    - Adolescence runs from about 6 to 18 months, and most dogs settle between 1 and 3 years, large and working breeds later.
  steps:
    - do: Keep up daily exercise, sniffing and food puzzles, make time for rest, and reward calm behavior.
    - avoid: Don’t turn to punishment when training slips. It can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]

- id: urine-sample
  strong_match:
    - urine sample, pee sample, wee sample, collect _ urine
  openings:
    - text: Use a clean, empty litter box with non-absorbent beads from your vet, then pour the urine into a clean container.
      when: {species: cat}
    - Catch the first urine of the morning, midstream, in a clean shallow dish, and pour it into a clean container.
  facts:
    - text: Protein in the urine is one of the things that vets use to assess kidney disease.
      sources: [iris-2019-kidney-disease-staging]
  steps:
    - do: Take it to the vet within a couple of hours, or refrigerate it for the same day.
  go_now:
    - "{name} strains and passes little or no urine."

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

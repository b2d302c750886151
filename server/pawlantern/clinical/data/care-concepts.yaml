# Word lists that the match rules of the care topics share. A rule names one as $id.
- id: allowed
  alternatives: >-
    can, cant, could, should, shouldnt, damage, deal with, share, help, work, safe*, unsafe, ok, okay, alright, fine, bad, good, better, healthy, toxic*, poison*,
    danger*, harm*, hurt, deadly, kill, allowed, give, giving, feed*, eat, use, risk*, avoid, worry,
    worried, dose, dosage, how much, how many, what is, whats, why, kill*, lethal, fatal, happen,
    side effect, expect, prescribed, will it, what does, how long, put on, a problem, an issue, treat, snack
- id: amount
  alternatives: how much, how many, amount, portion, quantity, enough, too much, cups, grams
- id: baby
  alternatives: baby, babies, newborn, toddler, infant, kid, child, children, grandkid, grandchild*
- id: flea
  alternatives: flea, flee, deflea*, defle*
- id: food
  alternatives: food, feed*, fed, kibble, diet, meal, biscuits, dinner, breakfast
- id: frequency
  alternatives: how often, how many times, how frequently, how regularly, schedule, routine
- id: medicine
  alternatives: medicine, medication, med, pill, tablet, capsule, antibiotic, drug, dose
- id: neuter
  alternatives: >-
    neuter*, nueter*, nuter*, spay*, spey*, castrat*, desex*, sterili*, get _ fixed, getting _ fixed,
    be fixed, got fixed, been fixed, the snip, snipped, get him done, get her done
- id: parasite_product
  alternatives: >-
    frontline, advantage, advocate, bravecto, nexgard, simparica, credelio, seresto, revolution,
    stronghold, capstar, $spot_on, isoxazoline
- id: pet
  alternatives: >-
    dog, puppy, puppies, pup, cat, kitten, kitty, pet, vet, he, hes, she, shes, him, his, her, paw,
    fur, tail, breed*, litter, leash, kibble, bark*, meow*, lab, labrador, bulldog, frenchie, pug,
    collie, spaniel, terrier, shepherd, retriever, husky, poodle, dachshund, chihuahua, beagle
- id: pet_care
  alternatives: >-
    safe, toxic, poisonous, side effect, $vaccine, $neuter, $flea, worm*, lead, collar, harness,
    groom*, treats, chew, disease, syndrome, infection, surgery, blood test, is _ ok, are _ ok
- id: prevent
  alternatives: prevent*, avoid*, protect*, stop, risk, reduce
- id: sign
  alternatives: >-
    sign, symptom, look like, looks like, how do i know, how would i know, how can i tell,
    how do i tell, how to tell, how do you tell, how do you know, watch for, look for, recogni*
- id: stop
  alternatives: stop, keeps, keep, why, train*, teach*, wont, always, constantly, help, how do i, how to, tip
- id: vaccine
  alternatives: >-
    vaccin*, vacin*, vax*, vacc, jab, shots, booster, immuni*, inoculat*, injections, dhpp, dapp,
    fvrcp, shot
- id: walk
  alternatives: walk, walking, walked, walkies, exercis*, excercis*, run, running, hike, hiking
- id: young
  alternatives: puppy, puppies, pup, kitten, week old, weeks old
- id: relative
  alternatives: >-
    my kid, my child, my son, my daughter, my toddler, my husband, my wife, my partner, my mom,
    my mum, my dad, my boyfriend, my girlfriend
- id: ailment
  alternatives: >-
    headache, migraine, fever, temperature, rash, cough, sore throat, chest pain, toothache,
    diarrhea, diarrhoea, stomach ache, back pain
- id: alone
  alternatives: >-
    alone, on his own, on her own, on their own, by himself, by herself, when left, be left, unattended
- id: away
  alternatives: >-
    going away, go away, were away, im away, away for, on holiday, on vacation, out of town, trip,
    weekend, nights
- id: furniture
  alternatives: >-
    sofa, couch, furniture, carpet, chair, armchair, curtain, door, wallpaper, rug, bed frame,
    mattress, skirting*, baseboard, table leg
- id: old
  alternatives: senior, elderly, older, old dog, old cat, ageing, aging, geriatric, mature
- id: stool
  alternatives: poo, poop, pooing, pooping, stool, feces, faeces, turd, shit
- id: teeth
  alternatives: teeth, tooth, plaque, tartar, gum
- id: spot_on
  alternatives: >-
    spot ons, spot on treatment, spot on flea, flea spot on, the spot on, his spot on, her spot on,
    or spot on, spot on or, after spot on, after a spot on, use a spot on, is spot on
- id: small_pet
  alternatives: rabbit, bunny, hamster, guinea pig, gerbil, budgie, parakeet, parrot, ferret
- id: parasite_preventive
  alternatives: $flea, $parasite_product, heartworm, heartgard, interceptor, wormer, dewormer, worming

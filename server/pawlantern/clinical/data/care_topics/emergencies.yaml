- id: emergency-signs
  match:
    - emergency vet, an emergency, pet emergency, emergencies, rush _ vet, out of hours, go to the er + when, what, $sign, count*
  openings:
    - Some signs mean going to a vet right away, at any hour.
  facts:
    - text: Poisoning, severe pain, heavy bleeding, trouble breathing, an eye injury or a suspected broken bone needs a vet immediately.
      sources: [linklater-2021-emergency-care]
  steps:
    - do: Save the number of your nearest 24-hour clinic, and phone on the way. If you aren’t sure, call and ask.
  go_now:
    - There is trouble breathing, collapse, a seizure, pale gums or heavy bleeding.
    - There is suspected poisoning, a swollen belly with retching, or straining with no urine.
    - There is major injury, heatstroke, sudden paralysis, an eye injury or repeated vomiting with weakness.

- id: first-aid-kit
  strong_match:
    - first aid kit, emergency kit, first aid box
    - first aid + kit, supplies, essentials, bag, keep
  openings:
    - Keep a small kit at home and in the car. First aid buys time, but doesn’t replace a vet.
  steps:
    - do: Pack gauze, non-stick dressings, self-adhesive bandage, blunt scissors, tweezers or a tick tool, saline, a digital thermometer, gloves, styptic powder, a towel and a muzzle.
    - do: Add the numbers of your vet, an emergency clinic and a poison line.
    - avoid: Leave out human painkillers. Pets tolerate very little ibuprofen.
      sources: [dunayer-2004-ibuprofen]
    - avoid: Never muzzle a pet that is vomiting or struggling to breathe.

- id: wound-care
  match:
    - clean*, treat, put on, disinfect*, bandage + wound, a cut, small cut, scrape, graze
  strong_match:
    - peroxide, alcohol, dettol, iodine + a cut, his cut, her cut, wound, scrape, graze
    - antiseptic, neosporin, savlon, sudocrem, germolene + cut, graze, scrape, wound, safe
    - bandage + how, paw, leg, tail, ear
  direct_answers:
    - asked: stitches + need, needs + cut, wound
      text: A cut that is deep, gaping, longer than about 2 cm (1 inch) or keeps bleeding needs a vet within a few hours.
      selects_topic: true
    - asked: bandage
      text: Pad the wound and between the toes, and wrap loosely, since a tight bandage cuts off the blood supply. Keep it dry, and have a vet check it within a day.
    - asked: neosporin, savlon, germolene, ointment, sudocrem
      text: Ask your vet before using a human ointment. It gets licked off, and some contain painkillers or zinc that are toxic.
    - asked: peroxide, alcohol, dettol
      text: Don’t put peroxide, alcohol or household disinfectant on a wound. They sting and damage healing tissue.
    - asked: bleed* + stop, first aid, how do i, what do i do
      text: Press a clean pad firmly on the wound for 5 to 10 minutes without lifting it, adding layers if it soaks through. Don’t use a tourniquet.
      selects_topic: true
  openings:
    - Rinse a small, shallow wound with saline or clean water, pat it dry and stop {name} from licking it.
  facts:
    - text: A bite easily gets infected, even if it looks small.
      sources: [davidson-1998-bite-wounds]
  steps:
    - do: If it bleeds, press firmly with a clean cloth.
    - avoid: Don’t use hydrogen peroxide, alcohol, tea tree oil or human creams. A tight bandage can cut off the blood supply.
    - call: See a vet the same day for a bite, puncture or gaping wound, or for swelling or pus.
  go_now:
    - Bleeding doesn’t stop after 10 minutes of firm pressure.

- id: poisoning-signs
  match:
    - poison*, something toxic + $sign, what do i do, what should i do, what to do, who do i call, number, hotline, control, line
    - something toxic, something poisonous + who, call, ring
  openings:
    - If you ever suspect poisoning, call a vet or a poison line at once, without waiting for signs.
  facts:
    - Signs include vomiting, diarrhea, drooling, weakness, pale gums, wobbliness, tremors and seizures, but some poisons take days to show.
    - text: A vet can do most before a poison is absorbed.
      sources: [hackett-2000-intoxications]
  steps:
    - do: Note what it was, how much and when, and take the package. Don’t make {name} vomit.
  go_now:
    - "{name} may have swallowed anything toxic."
  offers_poison_line: true

- id: seizure-first-aid
  strong_match:
    - seizure, epilep*, convuls*, has a fit, have a fit, having a fit
  direct_answers:
    - asked: epilep* + manag*, live, life, cure*, curable, diagnosed, treat*, medic*, trigger*
      text: Epilepsy is managed rather than cured. With daily medicine, given on time and never stopped suddenly, most pets live well.
      selects_topic: true
  openings:
    - During a seizure, stay calm, clear the space, dim the lights and time it. Don’t hold {name} down or put anything in {their} mouth.
  facts:
    - text: Most epileptic seizures are over within 2 to 3 minutes.
      sources: [berendt-2015-epilepsy-definitions]
    - text: Long or repeated seizures can kill, and get harder to stop the longer they go on.
      sources: [charalambous-2023-seizure-emergencies]
    - Epilepsy is often inherited, and is usually managed with daily medicine, which must never be stopped suddenly.
  steps:
    - do: Take a video if you can, keep {them} quiet afterward, and log the date and length for your vet.
  go_now:
    - "{name} has a seizure. It is most urgent if it nears five minutes, repeats within 24 hours or could be from poison."

- id: bloat
  species: dog
  strong_match:
    - $walk, play* + after _ dinner, after _ meal, after _ breakfast, after _ food, after eating, after feeding
    - bloat, gdv, twisted stomach, stomach twist*, stomach flip*, gastric torsion, gastropexy, raised bowl, elevated bowl, raised feeder
    - $walk + after eating, after a meal, after meals, after food, after dinner, before eating, after he eats, after she eats
    - stomach tacked, tack _ stomach
    - $walk, play*, fetch, swim* + after he eats, after she eats, after hes eaten, after shes eaten
  direct_answers:
    - asked: $prevent, lower
      text: Smaller meals, slower eating and rest around mealtimes may lower the risk. For high-risk breeds, surgery to tack the stomach (gastropexy) helps most.
    - asked: raised, elevated
      text: Raised bowls don’t prevent bloat, and may add to the risk.
    - asked: $sign
      text: The signs are a swollen or tight belly, retching with nothing coming up, drooling and restlessness. It is an emergency.
    - asked: after, before + $walk, play*, fetch
      text: Wait an hour or two after a meal before hard exercise, to lower the risk of bloat.
  openings:
    - In bloat (GDV), the stomach fills with gas and twists. It can kill within hours.
  facts:
    - text: Large, deep-chested breeds are most at risk, as are dogs with an affected close relative.
      sources: [evans-2010-gastric-dilatation-volvulus]
  steps:
    - do: Feed two or more smaller meals, slow down fast eating, and avoid hard exercise for an hour or two around meals. Raised bowls don’t prevent it and may add to the risk.
    - call: For a high-risk breed, ask your vet about preventive surgery (gastropexy).
  go_now:
    - The belly is swollen or tight, or {name} is retching with nothing coming up, drooling and restless.

- id: urinary-health
  match:
    - blocking, blockage + male, again, prone, bladder
  strong_match:
    - blocked bladder, urinary blockage, urinary obstruction, get blocked, gets blocked, getting blocked, blocked cat, cat is blocked, urethra*, flutd, cystitis, uti, urinary, bladder stone, crystals, bladder infection
  direct_answers:
    - asked: $food + stone, crystal, struvite, oxalate
      text: A prescription diet can dissolve struvite stones, and helps keep stones and crystals from returning. Oxalate stones have to be removed.
    - asked: cranberry + uti, urin*, bladder, infection
      text: Cranberry can’t cure a bladder infection, and there is little evidence that it prevents one.
      selects_topic: true
    - asked: stress*, idiopathic, fic
      text: Most cystitis in cats is linked to stress rather than infection, so antibiotics seldom help.
      when: {species: cat}
    - asked: $prevent
      text: More water, easy toilet access, a lean weight and less stress all lower the risk, as does any urinary diet that your vet prescribes.
  openings:
    - text: Bladder trouble shows as straining, frequent small urinations or blood. A full blockage can kill within a day or two, and mostly affects males.
      when: {species: cat}
    - Bladder trouble shows as straining, frequent small urinations or blood. A full blockage can kill within a day or two.
  facts:
    - text: Unexplained cystitis, stones and infection look alike, so tests are needed to tell them apart.
      sources: [taylor-2025-lower-urinary-tract-cats]
      when: {species: cat}
    - text: Bladder infections are a frequent reason for antibiotics, and repeat infections need a different approach.
      sources: [weese-2019-urinary-tract-infection]
      when: {species: dog}
  steps:
    - do: Wet food raises a cat’s water intake and dilutes the urine.
      sources: [buckley-2011-dietary-water-urine]
      when: {species: cat}
    - do: Provide plenty of water and toilet access, a lean weight and a calm routine.
    - call: Those signs need a vet and a urine test. Cranberry won’t cure them.
  go_now:
    - "{name} strains and passes little or no urine, or cries, vomits or hides."

- id: choking-first-aid
  strong_match:
    - heimlich, ever choke, to choke, choked, choking, chokes
  openings:
    - If a choking pet can still cough, let them, and head to a vet. If no air is moving, act at once.
  facts:
    - text: Struggling to breathe is an emergency, whatever the cause.
      sources: [rozanski-2005-respiratory-distress]
  steps:
    - do: Open the mouth and remove the object only if you can see and grasp it. Don’t sweep blindly.
    - do: Give up to five firm blows between the shoulder blades, then five quick thrusts inward and up just behind the ribs. Check the mouth and repeat.
  go_now:
    - text: "{name} has choked, even if it cleared. Fluid can build up in the lungs afterward."
      sources: [drobatz-1995-noncardiogenic-pulmonary-oedema]

- id: cpr
  strong_match:
    - cpr, resuscitat*, chest compression, stopped breathing, stops breathing
  openings:
    - Start CPR only if a pet is unresponsive and not breathing, while someone calls an emergency vet.
  steps:
    - do: Check the mouth and remove anything that you can see blocking it.
    - do: With the pet on its side, push on the chest at least 100 times a minute, by a third to half of its width.
      sources: [hopper-2012-basic-life-support]
    - do: Aim for no more than 120 a minute. Press over the heart in cats and small dogs, and the widest part in large dogs.
    - do: After every 30 pushes, hold the mouth shut and give two breaths into the nose. Keep going on the way to the vet.
      sources: [hopper-2012-basic-life-support]

- id: stings
  strong_match:
    - bee, wasp, hornet, sting, stung, anaphyla*, allergic reaction
  openings:
    - Most stings cause only brief pain and local swelling.
  facts:
    - text: A severe allergic reaction can kill within minutes, and can affect the gut, breathing and circulation as well as the skin.
      sources: [angelou-2020-anaphylaxis]
  steps:
    - do: Scrape out any stinger with a card, without squeezing it, hold a cold pack on the spot, and watch {name} for a few hours.
    - call: Call your vet now if the face swells or hives appear, and ask before giving any antihistamine.
  go_now:
    - There is vomiting, weakness or trouble breathing, or the sting is in the mouth.

- id: snake-bites
  strong_match:
    - snake bite, snakebite, rattlesnake, adder, copperhead, snakes, bitten by a snake
  direct_answers:
    - asked: $vaccine
      text: The rattlesnake vaccine has little evidence behind it, and a bite is still an emergency.
  openings:
    - Treat any snake bite as an emergency. Go to a vet at once.
  facts:
    - text: Rattlesnake bites can be fatal to cats.
      sources: [hoose-2013-rattlesnake-bite]
    - text: Heart trouble can show a day later, as it did in some dogs bitten by adders.
      sources: [lervik-2010-adder-bites]
      when: {species: dog}
  steps:
    - do: Keep {name} on a leash or indoors in snake country. After a bite, keep {them} still and carry {them} to the car.
    - avoid: Don’t cut, suck, ice or tie off the bite, or try to catch the snake.
  go_now:
    - "{name} may have been bitten, even with no signs yet."

- id: swallowed-objects
  match:
    - blockage, obstruction, foreign body, swallow* + $sign, danger*, what happens, how long, pass, if
    - string, thread, sock, rubber band + risk, danger*, safe, bad, play*
    - yarn, wool, hair tie, ribbon, tinsel, dental floss + safe, play*, hazard, danger*, ok
  openings:
    - Swallowed socks, toys, bones and string can block or cut the gut.
  facts:
    - text: String-like objects are more dangerous than compact ones, especially for cats, and delay raises the risk of death.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
  steps:
    - call: If one is swallowed, call a vet right away rather than waiting for it to pass. Early removal is simpler and safer.
    - do: Put string toys and small objects away when you aren’t watching.
    - avoid: Never pull on string from the mouth or bottom, or make {name} vomit.
  go_now:
    - "{name} may have swallowed something like this, or is vomiting, off food or sore in the belly."

- id: injury-first-aid
  strong_match:
    - hit by a car, run over, road accident, broken leg, broken bone, leg is broken, fracture, sprain* + what, how, if, should
    - carry, lift, move, transport + injured, hurt
    - bitten by another dog, bitten by a dog, dog bite, cat fight, attacked by + what, if, should
    - a burn, burned, burnt, scald* + what, if, first aid, treat
  direct_answers:
    - asked: burn*, scald*
      text: Cool a burn under cool running water for at least 10 minutes, then call a vet. Don’t use ice, butter or creams.
    - asked: bitten, bite, fight, attacked
      text: Any bite that breaks the skin needs a vet the same day. Small punctures can hide deep damage, and often get infected.
    - asked: broken, fracture, sprain*
      text: Only an exam and X-rays can tell a sprain from a break. A leg that won’t bear weight, or is swollen or crooked, needs a vet right away. Don’t splint it.
  openings:
    - After any accident, keep {name} still and warm, and phone a vet on the way, even if {they} seems fine.
  facts:
    - text: After a heavy impact, most dogs have several injuries, most often to the chest.
      sources: [simpson-2009-blunt-trauma]
      when: {species: dog}
    - text: Chest injuries in cats often give no outward sign.
      sources: [griffon-1994-cat-chest-injury]
      when: {species: cat}
  steps:
    - do: Press on any bleeding. Lift with the whole body supported, on a blanket or board or in a carrier.
    - avoid: Give no painkillers or food, and keep your face away, since any pet in pain may bite.
  go_now:
    - "{name} has been hit, has fallen from a height, is bleeding heavily or can’t stand."

- id: car-travel
  match:
    - seat belt, seatbelt, car seat, head out _ window, in the boot, long drive, long trip
    - car, road trip, driving, drive, long journey, travel* + $pet
    - road trip, car ride, car journey
  strong_match:
    - the car + scared, terrified, afraid, hates, drool*, anxious, nervous
    - car sick*, carsick*, motion sick*, travel sick*
    - sick, puke*, vomit*, throw* up, drool*, nause* + in the car, car ride, journey, travel*
    - front seat, passenger seat, truck bed, back of _ truck, back of _ pickup
    - without a carrier, loose + car
  direct_answers:
    - asked: front seat, passenger seat, on my lap, truck bed, pickup
      text: Don’t let {name} ride on a lap, in front of an airbag or in an open truck bed. Secure {them} in the back.
    - asked: sedat*, something to sleep, knock _ out, sleeping + drive, car, journey, trip, travel*
      text: Don’t give a human sedative. Ask your vet ahead of time about prescription medicine, and try it at home first.
      selects_topic: true
    - asked: on the train, by train, on a train, on the bus, public transport, on the tube, subway, the ferry
      text: Check the operator’s rules first. Use a leash or a secure carrier, start with short, quiet trips, and bring water.
      selects_topic: true
    - asked: sick*, carsick*, puke*, vomit*, throw* up, drool*, nause*
      text: Avoid a big meal before travel and keep the car cool. Your vet can prescribe an anti-nausea medicine that works well.
    - asked: secur*, seat belt, seatbelt, safest, loose
      text: Use a crash-tested harness, or a secured crate or carrier, in the back and away from airbags. Never let {name} ride loose.
    - asked: head + window
      text: Keep {name}’s head inside. Flying grit injures eyes, and pets do jump or fall out.
  openings:
    - Always secure {name} with a crate, carrier or harness.
  facts:
    - text: Dogs that get used to the car as puppies, and go to places other than the vet, have fewer problems.
      sources: [mariti-2012-travel-problems]
      when: {species: dog}
    - text: Reward-based carrier training lowers a cat’s stress in the car.
      sources: [pratsch-2018-carrier-training]
      when: {species: cat}
  steps:
    - do: Skip food for a few hours beforehand, keep the car cool, and stop every two to three hours for water and a toilet break.
    - call: For sickness or fear, ask your vet about prescription medicine rather than using a human one.
    - avoid: Never leave {name} in a parked car.
    - do: Keep the carrier shut and covered, and offer a litter box only with the car doors closed.
      when: {species: cat}
    - do: Build up with short, pleasant trips.
    - do: Bring water, the usual food and a leash or carrier, and check the ID tag and microchip.

- id: air-travel
  strong_match:
    - $vaccine, paperwork, need + france, spain, europe, the eu, canada, mexico, another country, ferry
    - flight, flying, plane, airline, airplane, abroad, cargo, overseas, fly + $pet
    - pet passport, health certificate
    - take, taking, bring*, travel*, moving + to france, to spain, to europe, to ireland, to italy, to germany, to portugal, to canada, to mexico, to australia, to the us, to the uk, to hawaii
  direct_answers:
    - asked: france, spain, europe, eu, ireland, italy, germany, portugal
      text: For the EU, {name} needs a microchip, a rabies vaccine at least 21 days before, and a health certificate or EU pet passport. Dogs need a vet’s tapeworm treatment one to five days before entering the UK or Ireland.
    - asked: sedat*, sleep, calm*, knock
      text: Sedation isn’t recommended for flying, because it can affect breathing and balance. Ask your vet about safer options.
  openings:
    - Check the current official rules months ahead, because each airline and country has its own.
  facts:
    - Most countries require a microchip, a rabies vaccine at least 21 days before travel, and a health certificate.
    - text: Extra vaccines may be needed, depending on the destination.
      sources: [squires-2024-wsava-vaccination]
  steps:
    - do: Get {name} used to the carrier for weeks beforehand, and choose the cabin and a direct flight if you can. Flat-faced pets risk breathing trouble and overheating, and shouldn’t fly in cargo.
    - avoid: Don’t sedate for a flight unless your vet prescribes it.
    - call: Book a vet visit early, to check fitness to fly and the paperwork.

- id: carrier-and-vet-visits
  strong_match:
    - into the box, in the box, into the basket, in the basket, into the cage, into the crate + vet
    - scared, hates, afraid, terrified, stress*, nervous, anxious, fear + the vet, the vets, vet visit
    - vet trip, vet visit, appointment + stress*, calm*, easier, hate*
    - vet + less scary, less stressful, less traumatic, freaks out at, panics at
    - vet, vets + be ok with, used to, ok at, okay at, calm at, less scared, less afraid
    - calm*, sedat*, relax* + for the vet, before the vet, at the vet
    - carrier, cat basket
  openings:
    - Make the carrier and the clinic predict good things, a little at a time.
  facts:
    - text: Six weeks of reward-based carrier training lowered cats’ stress and made exams quicker.
      sources: [pratsch-2018-carrier-training]
      when: {species: cat}
  steps:
    - do: Leave the carrier out as a bed and feed treats in it. On the day, add a familiar blanket and cover it with a towel.
      when: {species: cat}
    - do: Drop in at the clinic just for treats, and practice gentle handling at home.
      when: {species: dog}
    - call: If {name} panics, ask your vet about calming medicine to give before visits.
    - avoid: Don’t chase {name} or force {them} in. A sturdy carrier that opens at the top is easiest.
      when: {species: cat}
    - do: Bring favorite treats, and wait outside if the waiting room is too much.
      when: {species: dog}
    - avoid: Never force or scold. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
      when: {species: dog}

- id: moving-house
  strong_match:
    - moving flat, moving apartment, moving next, move next, moving house, moving home
    - moving house, move house, moving home, moving to a new, new house, new apartment, new flat, moved house, were moving, im moving, are moving + settle, stress*, help, tip, how, adjust*, easier, prepare
    - moving, the move, a move, relocat* + house, home, soon, next, day, week, month, apartment, flat, after, across + tip, help, how, easier, stress*, what, upset
  direct_answers:
    - asked: how long, keep _ in, let _ out
      text: Keep {name} indoors for at least three to four weeks after a move, then start with short, supervised outings before a meal.
      when: {species: cat}
  openings:
    - Keep routines the same, and start {name} off in one quiet room with familiar bedding, food and water.
  steps:
    - do: Keep {them} indoors for three to four weeks after the move.
      when: {species: cat}
    - do: Check the fences, and use a leash until {they} knows the area.
      when: {species: dog}
    - do: Update the microchip. A wrong phone number is the most common reason that owners can’t be found.
      sources: [lord-2009-microchips]
    - do: On moving day, keep {name} shut in a safe room or carrier. Expect a few weeks of settling in.
    - do: A pheromone diffuser may help. Open up the rest of the home gradually.
      when: {species: cat}

- id: time-alone
  match:
    - radio, tv, music, light + leave _ on, when im out, while im out
    - how long, hours, weekend, overnight, all day, days, full time + alone, leave him, leave her, be left, on his own, on her own, by himself, by herself, leave my cat, leave my dog
    - hours + too long
  strong_match:
    - work full time, full time job, at work all day, work all day, long hours, 9 to 5, 9 5 + dog, cat, puppy, kitten, cruel, fair, him, her
    - going away, go away, on holiday, on vacation, out of town, away for + leave, alone, feeder, extra food, sitter
    - $away + $alone, feeder, leave him, leave her, leave the cat, cat be ok, lots of food
    - radio, tv, music + left with, leave _ on, when im out, while im out
  direct_answers:
    - asked: radio, tv, music
      text: Quiet radio or music does no harm, and can mask outside noise, but it doesn’t replace company.
    - asked: $away, how long, days, hours, all day
      text: A young kitten should be left for only a few hours, and not overnight. From about 6 months, a working day is usually fine.
      when: {species: cat, under_age_months: 12}
    - asked: $away, days, week
      text: Don’t leave {name} unchecked for more than about 24 hours. Have someone visit at least daily for fresh food and water, clean litter and a check.
      when: {species: cat, min_age_months: 12}
    - asked: $away, days, overnight
      text: Dogs shouldn’t be left overnight or for days. Arrange a sitter or boarding.
      when: {species: dog}
  openings:
    - text: An adult cat can be left for a working day, and up to about 24 hours.
      when: {species: cat}
    - text: A puppy can be left for only about an hour per month of age, up to three or four hours.
      when: {species: dog, under_age_months: 12}
    - text: Most adult dogs can be left for about four to six hours. For longer, arrange a walker, sitter or daycare.
      when: {species: dog}
  facts:
    - text: Barking, destruction or accidents only while you are out point to separation anxiety.
      sources: [flannigan-2001-separation-anxiety]
      when: {species: dog}
    - text: Puzzle feeders and several food and water stations ease stress.
      sources: [sadek-2018-feline-feeding]
      when: {species: cat}
    - text: Longer spells bring a full bladder, boredom and distress.
      when: {species: dog}
  steps:
    - do: Build up gradually, and leave fresh water, a comfortable place and a food puzzle.
    - do: Give a walk and a toilet break before you go.
      when: {species: dog}
    - do: Leave clean litter. For longer trips, arrange a daily sitter or a cattery, since an automatic feeder can’t spot illness.
      when: {species: cat}

- id: microchips
  match:
    - chip + need, scan*, law, legal, hurt, track*, details, gps
  strong_match:
    - microchip*, micro chip*, chipped, chipping
  direct_answers:
    - asked: when, what age, how old
      text: Chipping can be done from about 6 to 8 weeks, often with the first vaccines or at neutering.
    - asked: gps, track*, locat*, find, where
      text: A microchip isn’t a tracker. It holds only an ID number, which a vet or shelter reads with a scanner.
    - asked: hurt, pain*
      text: It feels like a quick injection, and needs no anesthesia.
    - asked: updat*, chang*, moved, transfer*
      text: Update your details with the chip’s registry. Any vet can scan the chip for its number and tell you which registry that is.
    - asked: need, should, worth, have to
      text: Every dog and cat should be microchipped, including indoor ones.
  openings:
    - A microchip is a safe, permanent ID the size of a grain of rice, given like a vaccine. It isn’t a tracker, and holds only a number that a scanner reads.
  facts:
    - text: Shelters found the owners of 74% of chipped stray dogs and 64% of chipped stray cats.
      sources: [lord-2009-microchips]
    - Indoor pets escape too, and chips are required by law in many places. Complications, including tumors, are extremely rare.
  steps:
    - do: Register it and keep your phone number current. A wrong number is the most common reason that owners aren’t found.
      sources: [lord-2009-microchips]
    - do: It takes seconds and needs no anesthesia. Keep an ID tag on as well.

- id: new-pet
  match:
    - getting a puppy, getting a kitten, picking up _ puppy, picking up _ kitten, adopted, rescue, shelter + need, buy, prepare, tips, advice, settle, hiding, hides, checklist
    - new puppy, new kitten, first puppy, first kitten, first dog, first cat, just adopted, new rescue, settle in, settling in, puppy proof*, kitten proof*, bringing home, first night, first week
    - first time owner, first time cat, first time dog, bringing _ home
    - first few nights, first few days
  strong_match:
    - picking him up, picking her up, pick him up, pick her up, collecting him, collecting her, comes home, coming home, arrives + need, ready, prepare, buy
    - keep + new cat, new kitten + in, inside, indoors
  direct_answers:
    - asked: how long + keep
      text: Keep a new cat indoors for at least three to four weeks, and a kitten until neutered and vaccinated.
      when: {species: cat}
    - asked: 3 3 3, three three three
      text: "The 3-3-3 rule is a rough guide for rescues: about three days to unwind, three weeks to learn the routine and three months to feel at home."
      selects_topic: true
    - asked: before adopting, before i adopt, before we adopt, ask a rescue, ask the rescue, ask the shelter
      text: Ask about medical and behavior history, vaccines, neutering, and how the animal is with children, other pets and being left. Meet more than once.
      selects_topic: true
    - asked: hiding, hides, under the bed, wont come out + new, rescue, adopted, got her, got him, brought
      text: Hiding is normal for a new cat, sometimes for weeks. Don’t pull {name} out. Sit quietly nearby, and check that {they} eats and uses the litter box.
      when: {species: cat}
      selects_topic: true
    - asked: need, buy, checklist, shopping, supplies, ready
      text: Get a complete food for {name}’s age, bowls, a bed, a carrier or crate, toys and ID, plus a litter box and scratching post for a cat, or a harness and leash for a dog.
    - asked: proof*
      text: Put away medicines, cleaners, cords, string, small objects, toxic plants and foods such as chocolate and grapes. Secure windows, bins and fences.
    - asked: night
      text: Expect some crying at first. Let {name} sleep near you, keep things calm, and plan on a toilet trip or two.
      when: {species: dog}
  openings:
    - text: Start a new cat in one quiet room with a litter box, food, water and a hiding place. Settling in takes weeks, and hiding at first is normal.
      when: {species: cat}
    - Give a new dog a quiet place to rest, a steady routine and time. Settling in can take weeks.
  steps:
    - do: Register with a vet, and book a visit in the first week for vaccines, parasite control and a microchip.
    - do: Have a new cat tested for FeLV and FIV.
      sources: [little-2020-aafp-retrovirus]
      when: {species: cat}
    - do: Keep the same food at first, and make any change over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: Put medicines, cords, string, toxic plants and trash out of reach, and let {name} come to you.
    - call: Call your vet if {they} eats nothing for a day, or sooner for a puppy or kitten.
    - do: Keep {them} indoors for several weeks.
      when: {species: cat}
    - do: Keep {them} on a leash outdoors, with an ID tag, and introduce people and places slowly.
      when: {species: dog}

- id: cost-and-insurance
  match:
    - wellness plan, health plan, pet plan, vet fees, vet costs
    - cost, costs, afford, price, how expensive, vet bill + vet, $neuter, $vaccine, dental, surgery, dog, cat, pet
  strong_match:
    - insurance, insure, insured
    - insuring
  direct_answers:
    - asked: how much + dog cost, cat cost, puppy cost, kitten cost, to own, to keep a
      text: Costs vary widely with size and area. Budget for food, vaccines, parasite control, checkups, grooming and boarding, plus insurance or savings for emergencies.
      selects_topic: true
    - asked: how much, cost, price + $neuter, $vaccine, dental, surgery, visit, x ray, scan
      text: Prices vary widely by area and the pet’s size, so ask a few clinics for a written estimate. Charity and low-cost clinics can be much cheaper.
    - asked: pre existing, preexisting, already has
      text: Insurers almost always exclude conditions that began before the policy or during its waiting period.
  openings:
    - Insurance is worth considering if a sudden bill of thousands would be hard to pay. The alternative is a dedicated savings fund.
  facts:
    - text: Cost can decide treatment. In one small study, only uninsured dogs were put to sleep instead of having emergency stomach surgery.
      sources: [anderson-2021-pet-insurance]
      when: {species: dog}
  steps:
    - do: Buy early, since existing conditions are excluded. Compare lifetime cover, limits, deductibles (excess), waiting periods and dental cover.
    - do: Routine care usually isn’t covered, and premiums rise with age.
    - do: Charities, vet schools and payment plans can help. Prices vary by area, so ask for a written estimate.

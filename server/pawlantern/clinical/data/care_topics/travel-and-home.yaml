- id: car-travel
  match:
    - seat belt, seatbelt, car seat, head out _ window, in the boot, long drive, long trip
    - car, road trip, driving, drive, long journey, travel* + $pet
    - road trip, car ride, car journey
  strong_match:
    - the car + scared, terrified, afraid, hates, drool*, anxious, nervous
    - car sick*, carsick*, motion sick*, travel sick*
    - sick, puke*, vomit*, throw* up, drool*, nause* + in the car, car ride, journey, travel*
  direct_answers:
    - asked: sick*, carsick*, puke*, vomit*, throw* up, drool*, nause*
      text: Avoid a big meal before travel and keep the car cool. Your vet can prescribe an anti-nausea medicine that works well.
    - asked: secur*, seat belt, seatbelt, safest, loose
      text: Use a crash-tested harness, or a secured crate or carrier, in the back. Never let {name} ride loose.
    - asked: head + window
      text: Keep {name}’s head inside. Flying grit injures eyes, and pets do jump or fall out.
  openings:
    - Build up with short, pleasant trips, and always use a secured crate, carrier or harness.
  facts:
    - text: Dogs that get used to the car as puppies, and go to places other than the vet, have fewer problems.
      sources: [mariti-2012-travel-problems]
      when: {species: dog}
    - text: Reward-based carrier training lowers a cat’s stress in the car.
      sources: [pratsch-2018-carrier-training]
      when: {species: cat}
  steps:
    - do: Skip food for a few hours beforehand, keep the car cool, and stop every two to three hours to offer water.
    - call: For sickness or fear, ask your vet about prescription medicine rather than using a human one.
    - avoid: Never leave {name} in a parked car.
    - do: Keep the carrier shut and covered, and offer a litter box only with the car doors closed.
      when: {species: cat}

- id: air-travel
  strong_match:
    - $vaccine, paperwork, need + france, spain, europe, the eu, canada, mexico, another country, ferry
    - flight, flying, plane, airline, airplane, abroad, cargo, overseas, fly + $pet
    - pet passport, health certificate
  direct_answers:
    - asked: sedat*, sleep, calm*, knock
      text: Sedation isn’t recommended for flying, because it can affect breathing and balance. Ask your vet about safer options.
  openings:
    - Start months ahead, because each airline and country has its own rules.
  facts:
    - Most countries require a microchip, a rabies vaccine at least 21 days before travel, and a health certificate.
    - text: The vaccines a pet needs depend partly on where it travels.
      sources: [squires-2024-wsava-vaccination]
  steps:
    - do: Get {name} used to the carrier for weeks beforehand, and choose the cabin and a direct flight if you can. Flat-faced pets shouldn’t fly in cargo.
    - avoid: Don’t sedate for a flight unless your vet prescribes it.
    - call: Book a vet visit early, to check fitness to fly and the paperwork.

- id: carrier-and-vet-visits
  strong_match:
    - into the box, in the box, into the basket, in the basket, into the cage, into the crate + vet
    - carrier, cat basket
    - scared, hates, afraid, terrified, stress*, nervous, anxious, fear + the vet, the vets, vet visit
    - vet trip, vet visit, appointment + stress*, calm*, easier, hate*
    - vet + less scary, less stressful, less traumatic, freaks out at, panics at
  openings:
    - Make the carrier and the clinic predict good things, a little at a time.
  facts:
    - text: Six weeks of reward-based carrier training lowered cats’ stress and made exams quicker.
      sources: [pratsch-2018-carrier-training]
      when: {species: cat}
    - text: Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
      when: {species: dog}
  steps:
    - do: Leave the carrier out as a bed and feed treats in it. On the day, add a familiar blanket and cover it with a towel.
      when: {species: cat}
    - do: Drop in at the clinic just for treats, and practice gentle handling at home.
      when: {species: dog}
    - call: If {name} panics, ask your vet about calming medicine to give before visits.
    - avoid: Don’t chase {name} or force {them} in. A sturdy carrier that opens at the top is easiest.
      when: {species: cat}
    - do: Bring favorite treats, and wait outside if the waiting room is too much. Never force or scold.
      when: {species: dog}

- id: moving-house
  strong_match:
    - moving flat, moving apartment, moving next, move next, moving house, moving home
    - moving house, move house, moving home, moving to a new, new house, new apartment, new flat, moved house, were moving, im moving, are moving + settle, stress*, help, tip, how, adjust*, easier, prepare
    - moving, the move, a move, relocat* + house, home, soon, next, day, week, month, apartment, flat, after, across + tip, help, how, easier, stress*, what, upset
  openings:
    - Keep routines the same, and start {name} off in one quiet room with familiar bedding, food and water.
  facts:
    - text: A cat’s comfort in its surroundings is closely tied to its health and behavior.
      sources: [ellis-2013-feline-environmental-needs]
      when: {species: cat}
  steps:
    - do: Keep {them} indoors for three to four weeks after the move.
      when: {species: cat}
    - do: Check the fences, and use a leash until {they} knows the area.
      when: {species: dog}
    - do: Update the microchip. A wrong phone number is the most common reason that owners can’t be found.
      sources: [lord-2009-microchips]
    - do: On moving day, keep {name} shut in a safe room or carrier. Expect a few weeks of settling in.

- id: time-alone
  match:
    - radio, tv, music, light + leave _ on, when im out, while im out
    - how long, hours, weekend, overnight, all day, days, full time + alone, leave him, leave her, be left, on his own, on her own, by himself, by herself, leave my cat, leave my dog
    - hours + too long
  strong_match:
    - work full time, full time job, at work all day, work all day, long hours, 9 to 5, 9 5 + dog, cat, puppy, kitten, cruel, fair, him, her
    - going away, go away, on holiday, on vacation, out of town, away for + leave, alone, feeder, extra food, sitter
    - $away + $alone, feeder, leave him, leave her, leave the cat, cat be ok, lots of food
  direct_answers:
    - asked: $away, days, week
      text: No more than about 24 hours. For longer, have someone visit at least daily for fresh food and water, clean litter and a check.
      when: {species: cat}
    - asked: $away, days, overnight
      text: Dogs shouldn’t be left overnight or for days. Arrange a sitter or boarding.
      when: {species: dog}
  openings:
    - text: A puppy can be left for only about an hour per month of age, up to three or four hours.
      when: {species: dog, under_age_months: 12}
    - text: Most adult dogs can be left for about four to six hours. For longer, arrange a walker, sitter or daycare.
      when: {species: dog}
    - An adult cat can be left for a working day, and up to about 24 hours. For longer, have someone visit at least daily. Kittens need checking every few hours.
  facts:
    - text: Barking, destruction or accidents only while you are out point to separation anxiety.
      sources: [flannigan-2001-separation-anxiety]
      when: {species: dog}
    - text: Meeting a cat’s needs for space and company reduces stress.
      sources: [ellis-2013-feline-environmental-needs]
      when: {species: cat}
  steps:
    - do: Build up gradually, and leave fresh water, a comfortable place and a food puzzle.
    - do: Give a walk and a toilet break before you go.
      when: {species: dog}
    - do: Leave clean litter. An automatic feeder doesn’t replace a daily visit.
      when: {species: cat}

- id: microchips
  match:
    - chip + need, scan*, law, legal, hurt, track*, details, gps
  strong_match:
    - microchip*, micro chip*, chipped, chipping
  direct_answers:
    - asked: gps, track*, locat*, find
      text: A microchip isn’t a tracker. It holds only an ID number, which a vet or shelter reads with a scanner.
    - asked: need, should, worth, have to
      text: Every dog and cat should be microchipped, including indoor ones.
  openings:
    - A microchip is a safe, permanent ID the size of a grain of rice, given like a vaccine. It is not a GPS tracker.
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
  direct_answers:
    - asked: night
      text: Expect some crying at first. Let {name} sleep near you, keep things calm, and plan on a toilet trip or two.
      when: {species: dog}
  openings:
    - text: Start a new cat in one quiet room with a litter box, food, water and a hiding place. Settling in takes weeks, and hiding at first is normal.
      when: {species: cat}
    - Give a new dog a quiet place to rest, a steady routine and time. Settling in can take weeks.
  steps:
    - do: Book a vet visit in the first week for vaccines, parasite control and a microchip.
    - do: Have a new cat tested for FeLV and FIV.
      sources: [little-2020-aafp-retrovirus]
      when: {species: cat}
    - do: Keep the same food at first, and make any change over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: Put medicines, cords, string, toxic plants and trash out of reach, and let {name} come to you.
    - call: Call your vet if {they} eats nothing for a day, or sooner for a puppy or kitten.
    - do: Keep {them} indoors for several weeks.
      when: {species: cat}

- id: cost-and-insurance
  match:
    - wellness plan, health plan, pet plan, vet fees, vet costs
    - cost, costs, afford, price, how expensive, vet bill + vet, $neuter, $vaccine, dental, surgery, dog, cat, pet
  strong_match:
    - insurance, insure, insured
    - insuring
  openings:
    - Insurance is worth considering if a sudden bill of thousands would be hard to pay. The alternative is a dedicated savings fund.
  facts:
    - text: In one small study of emergency stomach surgery, 63% of uninsured dogs were put to sleep beforehand, and none of the insured ones.
      sources: [anderson-2021-pet-insurance]
      when: {species: dog}
  steps:
    - do: Buy early, since existing conditions are excluded. Compare limits, deductibles, waiting periods and dental cover.
    - do: Prices vary a lot by area, so ask for a written estimate. Charities, vet schools and payment plans can help.
    - do: Routine care usually isn’t covered, and premiums rise with age.

- id: zoonoses
  match:
    - shar* _ bed
  strong_match:
    - sleep* in _ bed, sleep* on _ bed, sleep* with me, sleep* with us + bad, ok, okay, safe, hygien*, should
    - can i catch, can humans, can people, can we catch, can kids catch, can i get _ from, give me worms, contagious to humans, contagious to people, pass _ to humans, spread to humans, zoono*, lick* my face, mouth is cleaner, sleep in my bed, sleep on my bed, sleep in our bed
    - kid, child, children, toddler, baby, son, daughter, we, i + catch, get, pick up + worm, parasite, anything, sick + from, off
  direct_answers:
    - asked: worm, parasite
      text: Some pet worms can infect people, especially children. Deworm {name} regularly, pick up stools promptly and wash hands.
    - asked: bed
      text: Sharing a bed is low risk for healthy adults if {name} is wormed and flea-free. Babies should never share one with a pet.
  openings:
    - A healthy, wormed and flea-free pet is a low risk to most people, though some infections do pass between us.
  facts:
    - text: Pets can pass on infections, and people at high risk often don’t know the precautions.
      sources: [stull-2015-pet-zoonoses]
    - Roundworms, ringworm, Giardia and Salmonella are the usual ones. Young children and anyone pregnant, elderly or immunocompromised need the most care.
  steps:
    - do: Wash your hands after handling stools, keep up parasite control, and don’t allow licking of mouths or wounds.
    - call: Wash any bite or scratch that breaks the skin, and see a doctor about a bite.

- id: human-colds
  strong_match:
    - catch my, catch flu, catch _ from people, catch _ from me, catch _ from us, give _ my cold, give _ my flu, covid, get colds, catch a cold, catch colds, bird flu
  direct_answers:
    - asked: cold + my, me, us, our
      text: "{name} can’t catch your cold."
  openings:
    - Pets don’t catch ordinary human colds, though they have their own. COVID-19 and flu can occasionally pass to them, usually mildly.
  facts:
    - text: Mild coughs and colds in pets usually need no antibiotics unless there is fever, lethargy or loss of appetite.
      sources: [lappin-2017-respiratory-antimicrobials]
  steps:
    - do: If you are ill, wash your hands and avoid face contact. To avoid bird flu, keep {name} from raw poultry, raw milk and dead birds.
    - avoid: Never give human cold medicine.
    - call: See your vet if {they} coughs, stops eating or sneezes for more than a few days.

- id: toxoplasmosis
  species: cat
  strong_match:
    - toxoplasm*, toxo
    - im pregnant, i am pregnant, wife is pregnant, partner is pregnant, were expecting, while pregnant, during pregnancy, weeks pregnant, pregnant wom* + litter, cat, rehome, safe, rid
    - cat poo*, litter + pregnan*, conceive, expecting
    - expecting a baby, conceive + rehome, risk, give up, rid
  openings:
    - There is no need to give up a cat because of pregnancy or toxoplasmosis. Undercooked meat and soil are more common sources.
  facts:
    - text: A cat is a risk only while shedding the parasite, usually for 3 to 10 days once in its life.
      sources: [hartmann-2013-toxoplasma]
  steps:
    - do: If you are pregnant or immunocompromised, have someone else scoop the litter daily, or wear gloves and wash your hands.
    - avoid: Don’t feed {name} raw meat or let {them} hunt. Wear gloves for gardening, and cook your own meat well.
    - call: Talk to your doctor or midwife about your own risk.

- id: children
  match:
    - $baby + introduc*, prepare, arriv*, due, expecting, safe, around, with the, coming, new, bringing, meet
  strong_match:
    - kid, child, children, toddler, son, daughter + hug*, pull*, climb*, grab*, ride*, bother*, pester*, chas*
    - sleep*, crib, cot, alone + newborn, baby, toddler, infant + $pet
    - introduc*, prepare + baby, newborn, toddler, kids, children + our, my, new, the
  direct_answers:
    - asked: prepar*, ready, due, expecting, introduc*, coming, used to
      text: Start months ahead. Introduce new routines, baby sounds and equipment gradually, with rewards, and keep first meetings calm.
  openings:
    - Never leave a pet alone with a baby or young child, however gentle the pet is.
  facts:
    - text: In one study, most dogs that bit a child had never done so before, and young children were most often bitten when the dog was guarding something.
      sources: [reisner-2007-bites-to-children]
      when: {species: dog}
    - text: A cat that feels secure in its surroundings shows less stress and unwanted behavior.
      sources: [ellis-2013-feline-environmental-needs]
      when: {species: cat}
  steps:
    - do: Change routines well before a baby arrives, give {name} a child-free retreat, and reward calm behavior. Keep pets out of the baby’s sleeping space.
    - do: Teach children not to hug or climb on a pet, and to leave it alone when it is eating, sleeping or walking away. Lip licking and turning away mean “stop”.

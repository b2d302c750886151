- id: vaccine-schedule
  match:
    - first injection, second injection, first course, primary course, fully covered, fully protected, over vaccinat*
    - $vaccine
    - $vaccine + how long, when, $frequency, due, need, which, what, every year, yearly, annual*, overdue, late, missed, lapsed, first, second, last, $young
    - titer, titre
  direct_answers:
    - asked: titer, titre
      text: A titer test measures antibodies, and can stand in for some core boosters, such as parvovirus and distemper. It can’t replace leptospirosis or legally required rabies vaccines.
      selects_topic: true
    - asked: every year, yearly, annual*, over vaccinat*
      text: Not every vaccine is yearly. Distemper and parvovirus usually last three years, while leptospirosis and kennel cough need a yearly booster.
      when: {species: dog, min_age_months: 12}
    - asked: $vaccine + $old, too old, at her age, at his age, still need
      text: Older pets still need vaccines, since immunity can fade with age. Your vet can tailor them to {name}’s health and lifestyle.
      selects_topic: true
    - asked: dhpp, dapp, da2 pp, dhlpp, dhppi, 5 in 1
      text: DHPP is the core combination vaccine for dogs. It covers distemper, hepatitis (adenovirus), parvovirus and parainfluenza.
      selects_topic: true
    - asked: fvrcp, 3 in 1
      text: FVRCP is the core combination vaccine for cats. It covers herpesvirus, calicivirus and panleukopenia.
      selects_topic: true
    - asked: $vaccine + unknown, no records, no history, no paperwork, dont know if, not sure if
      text: With no records, vets treat a pet as unvaccinated and start again. An extra dose is safe.
      selects_topic: true
    - asked: $vaccine + pregnant, sick, unwell, ill, has a cold
      text: Vaccines are usually put off while a pet is unwell or pregnant, so tell your vet before the visit.
      selects_topic: true
    - asked: $vaccine + myself, at home, feed store, tractor supply
      text: Have a vet give vaccines. Storage matters, reactions need prompt care, and a home rabies shot isn’t legally valid.
      selects_topic: true
    - asked: felv, leukemia, leukaemia + $vaccine
      text: The FeLV (leukemia) vaccine is advised for all kittens, and for adults that go outside or live with an infected cat.
      when: {species: cat}
      selects_topic: true
    - asked: overdue, late, missed, lapsed, behind
      text: Book a vet visit now. An overdue pet often needs only a booster, though some vaccines need a repeat course.
    - asked: outdoor*, goes out*, outside
      text: A cat that goes outside needs the core vaccines plus the leukemia virus (FeLV) vaccine.
      when: {species: cat}
  openings:
    - text: Kitten vaccines are a series from about 8 weeks, followed by a booster at 6 to 12 months. One injection is not full protection.
      when: {species: cat, under_age_months: 12}
    - text: Puppy vaccines start at about 6–8 weeks and repeat every 2–4 weeks until at least 16 weeks. One injection is not full protection.
      when: {species: dog, under_age_months: 12}
    - After the booster at about a year, core vaccines are usually repeated every three years, and some others yearly.
  facts:
    - text: Every dog needs distemper, adenovirus, parvovirus and rabies vaccines. Others depend on lifestyle and region.
      sources: [ellis-2022-aaha-canine-vaccination]
      when: {species: dog}
    - text: Leptospirosis vaccination is recommended for all dogs every year.
      sources: [sykes-2023-leptospirosis-consensus]
      when: {species: dog, min_age_months: 12}
    - text: The core vaccines are panleukopenia, the cat flu viruses (herpesvirus and calicivirus) and rabies, plus leukemia virus in the first year.
      sources: [stone-2020-aaha-aafp-feline-vaccination]
      when: {species: cat}
    - text: Kittens start at 6 weeks at the earliest, with a dose every 3 to 4 weeks until 16 to 20 weeks.
      sources: [stone-2020-aaha-aafp-feline-vaccination]
      when: {species: cat, under_age_months: 12}
    - text: The repeat doses are needed because antibodies from the mother can block the early ones.
      when: {under_age_months: 12}
  steps:
    - avoid: Avoid places used by unknown dogs until your vet says {they} is protected, usually one to two weeks after the last dose. Carry {them} out to see the world meanwhile.
      when: {species: dog, under_age_months: 6}
    - do: Keep {them} indoors until the series is finished.
      when: {species: cat, under_age_months: 6}
    - call: "Review vaccines with your vet every year. If one is overdue, book now: it seldom means starting over, and a titer test can check some."
      when: {min_age_months: 6}
    - do: A booster follows at about a year.
      when: {species: dog, under_age_months: 12}

- id: puppy-first-walks
  species: dog
  match:
    - go outside, go out, take _ outside, take _ out, first walk, go _ walk, start walk*, on the ground, meet other dogs, dog park, the park, in the garden, in the yard + $young, $vaccine, what age, how old, unvaccinated
  strong_match:
    - $young + vaccinated dog, unvaccinated dog, other dogs + meet, take, around, play, visit
    - $vaccine + go outside, go out, walk, walks, on the ground, meet other dogs
    - fully vaccinated, second vacc*, second jab, one jab, first jab, his shots, her shots, his jabs, her jabs + meet, walk*, out, outside, garden, yard, park
    - $young + take _ out, go outside, go out, dog park + when, safe, yet
    - $vaccine + how long until, how long before, how long after, how soon + walk, out, outside
    - if i carry, carry him, carry her, carrying him, carrying her + cafe, pub, shop, town, $vaccine
  direct_answers:
    - asked: carry*
      text: Carrying {name} out is safe before the vaccines are finished, and good for socialization. Keep {them} off the ground and away from unknown dogs.
    - asked: meet* + dog, dogs
      text: "{name} can meet healthy, fully vaccinated dogs at home now. Wait until one to two weeks after the last vaccine for unknown dogs."
  openings:
    - Wait for walks in public until your vet says the vaccines have taken effect, usually one to two weeks after the last puppy dose.
  facts:
    - Vaccines start at about 6–8 weeks and repeat every 2–4 weeks, often until 16 weeks. One injection is not full protection.
    - text: Parvovirus is very contagious and hits puppies under six months hardest.
      sources: [mylonakis-2016-parvovirus]
  steps:
    - avoid: Until then, avoid parks and other places used by unknown dogs.
    - do: Use your own yard, carry {name} out to see the world, and meet healthy, vaccinated dogs.
    - do: Puppy classes after the first vaccine did not raise the risk of parvovirus in one study.
      sources: [stepita-2013-puppy-socialisation]

- id: indoor-cat-prevention
  species: cat
  strong_match:
    - indoor*, inside only, never goes out*, doesnt go out*, house cat, stays inside + $vaccine, rabies
    - inside cat, never leaves, stays in, apartment cat, doesnt meet + $vaccine, rabies
  direct_answers:
    - asked: felv, leukemia, leukaemia
      text: The FeLV vaccine is advised for all kittens. An indoor adult that meets no other cats can usually stop it.
  openings:
    - Indoor cats still need their core vaccines.
  facts:
    - text: Panleukopenia, herpesvirus, calicivirus and rabies vaccines are core for every cat. Others depend on lifestyle.
      sources: [stone-2020-aaha-aafp-feline-vaccination]
    - Viruses come in on shoes and hands, cats escape, and rabies vaccination is the law in many places.
  steps:
    - do: After the first booster, the live panleukopenia, herpesvirus and calicivirus vaccine is repeated every three years.
      sources: [stone-2020-aaha-aafp-feline-vaccination]
    - call: Keep a yearly checkup, where your vet will set {name}’s boosters and parasite control.
    - do: Keep up flea and worm control too, since both get indoors.

- id: vaccine-side-effects
  strong_match:
    - $vaccine + side effect, reaction, react, safe, risk*, dangerous, sleepy, tired, sore, autism, cancer, expect after, normal after
  direct_answers:
    - asked: cancer, sarcoma, tumo*
      text: Cats can get a tumor at an injection site, but it is rare, and far less likely than the diseases that vaccines prevent.
      when: {species: cat}
    - asked: lump, bump + $vaccine, injection site
      text: A small, firm lump at the site is common, and should shrink within a few weeks. See your vet if it grows, is over 2 cm, or is still there after a month.
      selects_topic: true
    - asked: autism
      text: Vaccines don’t cause autism, in pets or in people.
  openings:
    - Being sleepy, sore or off food for a day or two after a vaccine is normal, and serious reactions are rare.
  facts:
    - text: About 38 in 10,000 dogs had a reaction recorded. Small dogs given several vaccines at once were most at risk.
      sources: [moore-2005-vaccine-reactions-dogs]
      when: {species: dog}
    - text: About 52 in 10,000 cats had a reaction recorded, most often lethargy.
      sources: [moore-2007-vaccine-reactions-cats]
      when: {species: cat}
    - text: Guidelines strongly advise vaccinating every dog and cat.
      sources: [squires-2024-wsava-vaccination]
  steps:
    - call: Call your vet now if the face swells or hives appear.
    - call: Also call if signs last over two days, or a lump at the site grows or remains after a month. Mention any reaction before the next vaccine.
    - do: Let {name} rest, and watch {them} for the first few hours. Don’t give human painkillers.
  go_now:
    - There is vomiting, weakness, trouble breathing or collapse.

- id: rabies
  strong_match:
    - rabies, rabid
  direct_answers:
    - asked: a bat, bats, raccoon + house, caught, found, room, contact
      text: Any contact with a bat or wild carnivore needs a call to your vet today, even if {name} is vaccinated. Don’t touch it, and ask your health department about testing it.
      selects_topic: true
    - asked: $frequency, how long + $vaccine
      text: After the first-year booster, rabies vaccine is repeated every one to three years, depending on the product and local law.
  openings:
    - Rabies is always fatal once signs begin, and vaccination prevents it.
  facts:
    - text: Rabies is a core vaccine.
      sources: [ellis-2022-aaha-canine-vaccination, stone-2020-aaha-aafp-feline-vaccination]
    - The first dose is given from about 12 weeks, with a booster a year later, then every one to three years as the product and local law require. Rabies-free countries need it only for travel.
    - text: Indoor cats need it too, since bats get inside and cats escape.
      when: {species: cat}
    - It can infect people, and the vaccine is required by law in many places.
  go_now:
    - "{name} has been bitten by, or has touched, a bat or other wild animal. A person who is bitten should wash the wound and call a doctor right away."

- id: leptospirosis
  species: dog
  strong_match:
    - lepto* + $vaccine + dangerous, safe, scary, need, worth
    - lepto*
    - lepto* + $vaccine
    - lepto* + people, human, catch
  direct_answers:
    - asked: $vaccine
      text: The leptospirosis vaccine is recommended for all dogs, above all those around fresh water or wildlife.
  openings:
    - Leptospirosis is a bacterial infection, spread in wildlife urine and standing water, that damages the kidneys and liver and can be fatal.
  facts:
    - text: It affects all kinds of dogs, including small city dogs, and people can catch it. Experts advise vaccinating every dog each year.
      sources: [sykes-2023-leptospirosis-consensus]
  steps:
    - do: The vaccine starts with two doses, two to four weeks apart, and serious reactions are rare. Keep {name} from drinking from puddles and ponds.
  go_now:
    - "{name} has fever, vomiting, yellow gums or a sudden change in thirst or urination."

- id: kennel-cough
  species: dog
  strong_match:
    - kennel cough, bordetella, canine flu, dog flu, canine influenza
    - $vaccine + boarding, kennels, daycare, day care
  direct_answers:
    - asked: still, even though, despite, anyway + $vaccine
      text: Vaccinated dogs can still catch it, since many germs cause it, but they are usually less ill.
    - asked: contagious, isolate, away from, other dogs
      text: Keep {name} away from other dogs while coughing and for one to two weeks after.
    - asked: need, necessary, worth, should + $vaccine, bordetella, thing
      text: The kennel cough vaccine is advised for dogs that board, go to daycare or groomers, or mix with many other dogs.
  openings:
    - Kennel cough is a contagious airway infection with a harsh, honking cough.
  facts:
    - text: Most dogs are only mildly ill and recover in about a week.
      sources: [reagan-2020-kennel-cough]
    - text: The vaccine (Bordetella) is given according to risk, on top of the core vaccines.
      sources: [ellis-2022-aaha-canine-vaccination]
    - It spreads through the air, close contact and shared bowls. Puppies, seniors and flat-faced dogs can get pneumonia.
  steps:
    - do: For boarding or daycare, check what they require and vaccinate two to three weeks ahead, then yearly. It reduces illness but can’t prevent every case.
    - do: Rest a coughing dog, use a harness, and stay away from other dogs until a week or two after it stops.
    - call: See your vet for fever, lethargy, loss of appetite or a cough lasting over 10 days.
      sources: [lappin-2017-respiratory-antimicrobials]
  go_now:
    - Breathing is fast or labored.

- id: parvovirus
  strong_match:
    - parvo*, panleuk*, distemper
  direct_answers:
    - asked: $sign
      text: Parvovirus causes vomiting, severe and often bloody diarrhea, listlessness and refusing food. It is an emergency.
  openings:
    - Parvovirus and distemper are life-threatening infections that vaccination prevents.
  facts:
    - text: Parvovirus is very contagious and is worst in puppies under six months. Few survive without treatment.
      sources: [mylonakis-2016-parvovirus]
      when: {species: dog}
    - text: Panleukopenia, the cat form of parvovirus, is covered by a core vaccine.
      sources: [stone-2020-aaha-aafp-feline-vaccination]
      when: {species: cat}
    - Parvovirus spreads in stool and survives for months on ground, shoes and bedding.
    - There is no home cure. It needs hospital care with fluids, as early as possible.
  steps:
    - do: Finish the whole vaccine series, and until then avoid places used by unknown animals.
    - do: After a case, isolate the pet and clean with diluted bleach, since most cleaners don’t kill it.
  go_now:
    - A young or unvaccinated pet is vomiting, listless or has bloody diarrhea. Phone ahead.

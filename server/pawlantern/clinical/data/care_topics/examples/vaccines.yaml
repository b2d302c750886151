- topic: vaccine-schedule
  questions:
    - what shots does a puppy need
    - are yearly boosters necessary
    - he's overdue his jabs, do we start again
    - when are kitten vaccinations due
    - which vaccines are core
    - can I titer instead
    - does an old dog still need vaccinating
    - which jabs does he need and when
    - how often are boosters
    - what's the kitten shot schedule
    - does she need shots every year
    - what vaccinations do kittens get
    - which shots are actually essential
    - do I need to keep up boosters
    - how many rounds of puppy shots are there
    - are titre tests an alternative to boosters
    - does an old dog still need jabs
    - what is in the dhpp
    - which jabs does she actually need
    - are annual boosters a scam
    - we missed last year's booster
    - when is the second vaccination
    - what shots does a puppy get

- topic: puppy-first-walks
  questions:
    - when can my puppy go outside
    - can she go in the garden before her jabs
    - how long after second vaccination can we walk
    - can he meet my mum's dog before he's fully vaccinated
    - is the dog park ok at 10 weeks
    - when can paws touch the ground
    - he's had one jab, can I walk him
    - when is it safe to take the pup out
    - how soon after her shots can she meet dogs
    - when is he allowed to mix with other dogs
    - at what age can she meet other dogs

- topic: indoor-cat-prevention
  questions:
    - do indoor cats need vaccines
    - he's a house cat, can we skip the jabs
    - why boosters if she never leaves the apartment
    - does an inside cat need rabies
    - she doesn't meet other cats so are shots pointless

- topic: vaccine-side-effects
  questions:
    - what's normal after vaccinations
    - are vaccines safe
    - can jabs cause cancer
    - will she be sleepy after her shots
    - what does a vaccine reaction look like
    - what side effects should I expect from his shots
    - is it normal to be tired the day after a booster

- topic: rabies
  questions:
    - how often is the rabies shot
    - is rabies vaccination required by law
    - what age for rabies
    - how do pets catch rabies
    - is the 3 year rabies different

- topic: leptospirosis
  questions:
    - is the lepto jab necessary
    - how do dogs catch leptospirosis
    - can people get lepto
    - is l4 safe
    - what's the disease from rat urine

- topic: kennel-cough
  questions:
    - does he need bordetella
    - how long is kennel cough contagious
    - which shots for boarding
    - can she get kennel cough if vaccinated
    - what's the vaccine up the nose for

- topic: parvovirus
  questions:
    - what is parvo
    - how long does parvo live in the yard
    - how do puppies catch parvovirus
    - signs of distemper
    - can vaccinated dogs get parvo

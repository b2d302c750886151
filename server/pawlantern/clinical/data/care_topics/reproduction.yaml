- id: neutering-dogs
  species: dog
  match:
    - his balls, the chop, intact, entire, unneutered, unspayed + keep*, leav*, should, need, risk*, better
    - $neuter
    - $neuter + when, age, should, pros, benefit, worth, wait, early, old, before, after, first heat, first season
    - bits off, balls off, balls removed
  strong_match:
    - be done, get done, getting done, have him done, have her done + he, she, him, her + what age, how old, when can, when should
    - $neuter + before, after + first heat, first season
  direct_answers:
    - asked: dont, not, never, benefit, pros, why + $neuter, intact
      text: Unspayed females risk pregnancy, womb infection and mammary tumors, so most vets advise spaying.
      when: {sex: female}
  openings:
    - "The best time depends on size: around 6 months for small dogs, and after growth ends, at 12 to 18 months or so, for large ones. Decide with your vet."
  facts:
    - text: In mixed-breed dogs of 20 kg (44 lb) or more, neutering before a year was linked to more joint disorders.
      sources: [hart-2020-neutering-age-mixed-breeds]
    - text: Spaying prevents pregnancy and womb infection, and lowers the risk of mammary tumors. There is no benefit in having a litter first.
      when: {sex: female}
    - text: Spayed dogs have about twice the odds of leaking urine.
      sources: [oneill-2017-urinary-incontinence]
      when: {sex: female}
    - text: Neutering prevents testicular cancer and reduces roaming, marking and prostate trouble. It won’t fix fear or replace training.
      when: {sex: male}
  steps:
    - do: Expect to feed less afterward, since neutered dogs need fewer calories.
      sources: [bermingham-2014-dog-energy-requirements]

- id: neutering-cats
  species: cat
  match:
    - his balls, the chop, intact, unneutered, unspayed, not done + keep*, leav*, should, need, risk*, better
    - $neuter
    - $neuter + when, age, should, pros, benefit, worth, wait, early, old, before, need
  strong_match:
    - be done, get done, getting done, have him done, have her done + age, when, old, should
  openings:
    - Cats are best spayed or neutered by 4 to 5 months, since they can breed from about 4 months. That goes for indoor cats too, and it is worthwhile at any age.
  facts:
    - text: Spaying before 6 months was linked to a 91% lower risk of mammary cancer, and having a litter made no difference.
      sources: [overley-2005-spaying-cats]
    - text: It prevents pregnancy, heats and womb infection.
      when: {sex: female}
    - text: It greatly reduces spraying, fighting and roaming, but he can stay fertile for several weeks afterward.
      when: {sex: male}
  steps:
    - do: Keep {name} indoors and away from unneutered cats until then, and feed a little less afterward.
    - do: It is routine day surgery, and recovery takes a few days to two weeks.

- id: litter-before-spaying
  strong_match:
    - one litter, a litter first, litter before, have a litter, have puppies, have kittens, breed her, breed him, breed from, breeding her, stud + should, better, first, before, want, thinking, good
    - have babies, being a mum, being a mom, breeding from, breed from + let, once, miss, thinking, should
  openings:
    - There is no health or emotional benefit in having a litter before being spayed. Spaying prevents pregnancy and womb infection.
  facts:
    - text: Having had kittens did not change a cat’s risk of mammary cancer, while early spaying was linked to a far lower one.
      sources: [overley-2005-spaying-cats]
      when: {species: cat}
    - text: Birth carries real risk. Nearly half of dogs taken to an emergency vet with a difficult birth needed a cesarean.
      sources: [oneill-2019-dystocia-outcomes]
      when: {species: dog}
  steps:
    - call: If you do plan to breed, see your vet first about inherited diseases, timing and cost.

- id: neutering-effects
  strong_match:
    - $neuter + hump*, mount*, roam*
    - $neuter + calm*, personality, behavio*, fat, gain weight, weight gain, aggress*, change
    - $neuter + chill*, mellow*, lazy, settle
  openings:
    - Neutering reduces hormone-driven behavior such as roaming, marking and mounting. It doesn’t change personality, cure fear or excitability, or replace training and exercise.
  facts:
    - text: Neutered dogs need fewer calories.
      sources: [bermingham-2014-dog-energy-requirements]
      when: {species: dog}
    - text: Preventing obesity is a main aim of care in young adult cats.
      sources: [quimby-2021-feline-life-stage]
      when: {species: cat}
  steps:
    - do: Weight gain is common but avoidable. Cut portions by about a fifth, keep up exercise and watch {name}’s waist.
    - call: For a fearful or aggressive pet, get behavior advice before deciding.
    - do: Keep up reward-based training. Behavior changes take weeks, and learned habits may stay.
      when: {species: dog}

- id: surgery-aftercare
  strong_match:
    - after _ spay*, after _ neuter*, after _ castrat*, after _ op, after _ operation, after _ surgery, post spay, post neuter, just been spayed, just been neutered, spayed yesterday, neutered yesterday + keep, can, rest, how long, when, calm, quiet, normal, should
    - $neuter, surgery, operation, op + recover*, aftercare, after care, heal*, stitch*, incision, how long after, jump*, look after, care for, post op, how long until, how long before
    - cone, buster collar, elizabethan, recovery suit, stitches
    - after + $neuter, surgery, operation + $walk, bath*, play*, expect
    - was spayed, was neutered, got spayed, got neutered, got fixed, had the snip + today, yesterday, this morning, days ago
    - incision + healing, look like
  direct_answers:
    - asked: cone, collar
      text: Keep the cone on for the full 10 to 14 days, including at night, unless your vet says otherwise.
  openings:
    - Plan on 10 to 14 days of rest after routine surgery such as neutering, or as long as your vet says.
  facts:
    - text: Wound infection is an important cause of illness after an operation, and prevention matters most.
      sources: [nelson-2011-surgical-site-infections]
  steps:
    - do: Keep the cone on the whole time, because licking can open a wound in minutes.
    - do: If the cone rubs or stops {name} drinking, ask about an alternative.
      sources: [shenoda-2020-elizabethan-collars]
    - avoid: Allow no running, jumping or baths, and only short leash walks. Give only the pain relief prescribed.
      when: {species: dog}
    - call: Check the wound daily. Call about redness, swelling, discharge or a day without eating.
    - avoid: Keep {them} indoors, with no jumping or baths. Give only the pain relief prescribed.
      when: {species: cat}
  go_now:
    - The wound opens or keeps bleeding, or {name} is weak or has pale gums.

- id: heat-cycle
  match:
    - season, heat + how long, $frequency, $sign, first, last, due, bleed*, nappy, nappies, diaper, pants + her, she, shes, female, bitch, girl
  strong_match:
    - in heat, on heat, in season, first heat, first season, heat cycle, into heat, into season, her heat, her season, her period, estrus, oestrus, have periods, get periods, menopause
    - a season, season last, heat last, a heat, seasons last, heats last + how long, $frequency, when, weeks
    - is this heat, is that heat, is it heat
  direct_answers:
    - asked: how long, last, $frequency
      text: A heat lasts about two to four weeks, and comes roughly twice a year.
      when: {species: dog}
    - asked: pregnant
      text: She can get pregnant on her very first heat.
  openings:
    - text: A dog’s first heat usually comes at 6 to 12 months, later in large breeds, with a swollen vulva and bloody discharge.
      when: {species: dog}
    - Cats come into heat from about 4 months old, for about a week every two to three weeks in the lighter months. They yowl and roll, but shouldn’t bleed.
  facts:
    - text: A heat lasts 2 to 3 weeks and commonly returns every 6 to 7 months.
      sources: [concannon-2011-canine-cycle]
      when: {species: dog}
    - text: A womb infection can follow in the four months after a heat, and needs early treatment.
      sources: [hagman-2018-pyometra]
  steps:
    - do: She can get pregnant on her first heat. Keep her on a leash and away from unneutered males for a full three to four weeks.
      when: {species: dog}
    - do: Keep her indoors and away from unneutered males, including relatives. Spaying stops the cycles.
      when: {species: cat}
    - call: Spaying is usually done two to three months after a heat.
      when: {species: dog}
  go_now:
    - She is listless, very thirsty, vomiting or has pus-like discharge after a heat.

- id: pregnancy
  match:
    - expecting puppies, expecting kittens, due date, nesting, morning after, got out _ male, tied with
    - pregnan*, gestation, whelp*, first litter, give birth, giving birth, in labor, in labour, mated, mating
    - shes expecting, signs of labor, signs of labour, the birth
  strong_match:
    - pregnant + feed, food, eat
  direct_answers:
    - asked: how long, how many weeks, how many days, gestation
      text: Pregnancy lasts about nine weeks, or 63 to 65 days.
    - asked: feed, food, eat
      text: Feed a complete puppy or kitten food, and more of it in late pregnancy and while she nurses.
  openings:
    - A vet can confirm a pregnancy by ultrasound from about four weeks into the nine.
  facts:
    - text: Flat-faced dogs are more likely to need a cesarean.
      sources: [oneill-2019-dystocia-outcomes]
      when: {species: dog}
    - text: Difficult births are far more frequent in purebred cats.
      sources: [holst-2015-dystocia-cats]
      when: {species: cat}
  steps:
    - do: Change gradually to a complete puppy or kitten food. Increase the amount in late pregnancy and while she nurses, in small, frequent meals. Don’t add calcium.
    - call: Ask your vet before any medicine, vaccine or flea product, and call soon after an unplanned mating.
    - do: Set up a quiet nest.
  go_now:
    - She strains for 30 minutes with no birth, over two hours pass between births, or there is heavy bleeding, green discharge before the first birth, or tremors.

- id: false-pregnancy
  species: dog
  strong_match:
    - false pregnan*, phantom pregnan*, pseudopregnan*, phantom
  openings:
    - A false pregnancy can bring nesting, mothering of toys and milk, one to two months after a heat. It usually passes in two to three weeks.
  facts:
    - text: After a heat, a dog’s hormones run much the same course whether or not she is pregnant.
      sources: [concannon-2011-canine-cycle]
  steps:
    - avoid: Don’t squeeze the teats or let her lick them, which makes more milk.
    - call: See your vet if she could be pregnant, is unwell, or has hot or painful glands. Spaying later prevents it.
    - do: Distract her with walks and play, and quietly remove the toys that she mothers.

- id: pyometra
  strong_match:
    - pyometra, pyo, womb infection, uterus infection, uterine infection
  openings:
    - Pyometra is a life-threatening womb infection of unspayed females. Spaying prevents it.
  facts:
    - text: It mainly affects middle-aged and older pets in the four months after a heat, and early surgery is the safest treatment.
      sources: [hagman-2018-pyometra]
  steps:
    - call: Don’t wait or treat it at home. It usually needs an emergency spay.
  go_now:
    - An unspayed female is listless, off food, very thirsty, vomiting, swollen in the belly or has discharge. There isn’t always discharge.

- id: newborn-care
  strong_match:
    - too young, too early, how young, youngest, what age, how old + left mum, left mom, left _ mother, leave mum, leave mom, leave _ mother, from _ mum, from _ mom, from _ mother, take home, bring _ home, rehome*
    - neonat*, open their eyes, bottle fe*, orphan*, newborn kitten, newborn pupp*, milk replacer, wean*, leave _ mother, leave _ mum, leave _ mom, kitten formula, puppy formula
    - tiny kitten, abandoned kitten, baby kitten, start solid*, eyes open + feed, when, found
    - weeks + too young, too early + take, home, leave, mum, mom, mother
  openings:
    - Puppies and kittens open their eyes at 1 to 2 weeks, start solid food at 3 to 4 weeks, and should stay with their mother until at least 8 weeks.
  facts:
    - text: Newborn puppies store very little sugar, so even a short time without feeding is dangerous.
      sources: [fuchs-2024-puppy-hypoglycaemia]
      when: {species: dog}
    - text: Kittens are extremely vulnerable until weaning and need careful monitoring.
      sources: [veronesi-2022-feline-neonatology]
      when: {species: cat}
  steps:
    - do: Warm an orphan first, then feed a puppy or kitten milk replacer every two to three hours, belly down. Wipe the bottom to prompt toileting, and weigh daily.
    - avoid: Don’t use cow’s milk, or feed one that is cold or on its back.
    - call: Have a vet see any orphan within a day.
  go_now:
    - A newborn is cold, limp, crying constantly or won’t suckle.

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
    - $neuter + downside, cons, disadvantage
  direct_answers:
    - asked: after _ season, after _ heat + $neuter + how long, when, how soon
      text: Spaying is best done two to three months after a heat, once her hormones have settled.
      selects_topic: true
    - asked: downside, risk, cons, disadvantage, side effect
      text: The downsides are a small anesthetic risk, easier weight gain, leaking urine in some females, and more joint disease if a large dog is neutered early.
    - asked: keyhole, laparoscop*, lap spay
      text: A keyhole spay removes the ovaries through smaller cuts, with less pain and a quicker recovery. It costs more, and gives the same protection.
      selects_topic: true
    - asked: chemical castrat*, suprelorin, castration implant, hormone implant
      text: An implant lowers testosterone temporarily, for about 6 to 12 months, and takes some weeks to work. It is a reversible way to see what neutering would change.
      selects_topic: true
    - asked: $neuter + too old, too late
      text: A healthy dog is never too old to be neutered. Your vet will advise an exam and blood tests first.
      selects_topic: true
    - asked: $neuter + while, during + season, heat
      text: Spaying during a heat carries more bleeding risk, so vets usually wait two to three months after it ends.
      selects_topic: true
    - asked: $neuter, $neuter + still + pregnant, fertile, mate
      text: A male can stay fertile for up to about six weeks after neutering.
      selects_topic: true
    - asked: first heat, first season
      text: Small dogs can be spayed before the first heat, which best lowers the risk of mammary tumors. Large breeds often do better waiting until after it.
      when: {sex: female}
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
    - do: It is routine day surgery under anesthesia, followed by 10 to 14 days of rest.

- id: neutering-cats
  species: cat
  match:
    - his balls, the chop, intact, unneutered, unspayed, not done + keep*, leav*, should, need, risk*, better
    - $neuter
    - $neuter + when, age, should, pros, benefit, worth, wait, early, old, before, need
  strong_match:
    - be done, get done, getting done, have him done, have her done + age, when, old, should
  direct_answers:
    - asked: $neuter + after + kittens, birth, litter
      text: She can be spayed once the kittens are weaned, at about 6 to 8 weeks. Keep her in until then, since she can get pregnant while nursing.
      selects_topic: true
    - asked: $neuter + while, during + season, heat, pregnant
      text: A cat can be spayed while in heat or in early pregnancy, with slightly more risk, so ask your vet rather than waiting.
      selects_topic: true
    - asked: brother, sibling, littermate, father, son + mate, pregnant, breed
      text: Related cats, including littermates, will mate, from about 4 months old. Have them neutered by then, or keep them apart.
      selects_topic: true
    - asked: indoor*, inside, never goes out*
      text: Indoor cats should be neutered too. It prevents spraying, noisy heats and escapes, and lowers the risk of some diseases.
  openings:
    - Cats are best spayed or neutered by 4 to 5 months, since they can breed from about 4 months. That goes for indoor cats too, and it is worthwhile at any age.
  facts:
    - text: Spaying before 6 months was linked to a 91% lower risk of mammary cancer, and having a litter made no difference.
      sources: [overley-2005-spaying-cats]
    - text: It prevents pregnancy, heats and womb infection.
      when: {sex: female}
    - text: It greatly reduces spraying, fighting and roaming, but he can stay fertile for several weeks afterward.
      when: {sex: male}
    - text: It also prevents unwanted litters, and lowers the risk of bite-borne infections such as FIV.
      when: {sex: male}
  steps:
    - do: Keep {name} indoors and away from unneutered cats until then, and feed a little less afterward.
    - do: It is routine day surgery, and recovery takes a few days to two weeks.

- id: litter-before-spaying
  strong_match:
    - one litter, a litter first, litter before, have a litter, have puppies, have kittens, breed her, breed him, breed from, breeding her, stud + should, better, first, before, want, thinking, good
    - have babies, being a mum, being a mom, breeding from, breed from + let, once, miss, thinking, should
  direct_answers:
    - asked: breed her, breed him, breed from, breeding, stud, mate her + what age, how old, when, old enough, first, thinking, want, love
      text: Wait until about 2 years old for a dog, and never breed on a first heat. Both parents need health tests beforehand.
      selects_topic: true
  openings:
    - There is no health or emotional benefit in having a litter before being spayed. Spaying prevents pregnancy and womb infection.
  facts:
    - text: Having had kittens did not change a cat’s risk of mammary cancer, while early spaying was linked to a far lower one.
      sources: [overley-2005-spaying-cats]
      when: {species: cat}
    - text: Birth carries real risk. Nearly half of dogs taken to an emergency vet with a difficult birth had a cesarean.
      sources: [oneill-2019-dystocia-outcomes]
      when: {species: dog}
    - text: Cats can get pregnant from about 4 months old, so spaying is best done by then.
      when: {species: cat}
  steps:
    - call: If you do plan to breed, first get a vet check and the breed’s health tests, such as hips, elbows, eyes, heart and DNA. Wait until about 2 years for a dog, and budget for an emergency cesarean.

- id: neutering-effects
  strong_match:
    - $neuter + hump*, mount*, roam*
    - $neuter + calm*, personality, behavio*, fat, gain weight, weight gain, aggress*, change
    - $neuter + chill*, mellow*, lazy, settle
    - been done, hes done, shes done, being done + fat, weight, calm*, change
  direct_answers:
    - asked: fat, weight
      text: Neutering lowers calorie needs, so pets gain weight unless you feed less.
  openings:
    - Neutering reduces hormone-driven behavior such as roaming, marking and mounting. It doesn’t change personality, cure fear or excitability, or replace training and exercise.
  facts:
    - text: Neutered dogs need fewer calories.
      sources: [bermingham-2014-dog-energy-requirements]
      when: {species: dog}
    - text: Extra weight can shorten life, so it is worth heading off.
      sources: [brooks-2014-aaha-weight-management]
      when: {species: cat}
    - It also prevents unwanted litters, and womb infection or testicular cancer.
  steps:
    - do: Weight gain is common but avoidable. Cut portions by about a fifth, keep up exercise and watch {name}’s waist.
    - call: For a fearful or aggressive pet, get behavior advice before deciding.
    - do: Keep up reward-based training. Behavior changes take weeks, and learned habits may stay.
      when: {species: dog}

- id: surgery-aftercare
  strong_match:
    - after _ spay*, after _ neuter*, after _ castrat*, after _ op, after _ operation, after _ surgery, post spay, post neuter, just been spayed, just been neutered, spayed yesterday, neutered yesterday + keep, can, rest, how long, when, calm, quiet, normal, should
    - $neuter, surgery, operation, op + recover*, aftercare, after care, heal*, stitch*, incision, how long after, jump*, look after, care for, post op, how long until, how long before
    - after + $neuter, surgery, operation + $walk, bath*, play*, expect
    - was spayed, was neutered, got spayed, got neutered, got fixed, had the snip + today, yesterday, this morning, days ago
    - incision + healing, look like
    - the cone, a cone, his cone, her cone, cone on, cone off, cone of shame, buster collar, elizabethan, recovery suit, stitches
  direct_answers:
    - asked: walk*, run*, jump*, exercis*, stairs, play*
      text: Keep {name} quiet for 10 to 14 days, then build up activity once your vet has checked the wound.
      when: {species: dog}
    - asked: balls, sac, scrotum + still + after + $neuter
      text: The scrotum is left in place, and often looks full for a week or two before it shrinks. Call your vet if it is large, hot or painful.
      selects_topic: true
    - asked: hates, alternative, instead, onesie, suit, donut, inflatable
      text: A recovery suit or inflatable collar can replace the cone, as long as {name} can’t reach the wound.
    - asked: bath*, swim*, wet
      text: Keep the wound dry, with no baths or swimming, for 10 to 14 days or until your vet has checked it.
    - asked: look like, healing, normal + incision, wound, scar, stitches
      text: A healing wound is closed and dry, with at most slight pinkness and swelling that fades day by day.
    - asked: cone, collar
      text: Keep the cone on for the full 10 to 14 days, including at night, unless your vet says otherwise.
  openings:
    - Plan on 10 to 14 days of rest after routine surgery such as neutering, or as long as your vet says.
  facts:
    - Sleepiness and a small appetite are normal for the first day. Never give human painkillers.
  steps:
    - do: Use a cone or recovery suit the whole time, because licking can open a wound in minutes.
    - do: If the cone rubs or stops {name} drinking, ask about an alternative.
      sources: [shenoda-2020-elizabethan-collars]
    - avoid: Allow no running, jumping or baths, and only short leash walks. Give only the pain relief prescribed.
      when: {species: dog}
    - call: Check the wound daily. Call about redness, swelling, discharge or a day without eating.
    - avoid: Keep {them} indoors, with no jumping or baths. Give only the pain relief prescribed.
      when: {species: cat}
  go_now:
    - The wound opens or keeps bleeding, or {name} is weak or has pale gums.

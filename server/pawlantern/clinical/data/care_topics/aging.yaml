- id: senior-care
  match:
    - considered old, count as old, counts as old, is he old, is she old, getting on a bit, golden years, grey muzzle, gray muzzle
    - senior, elderly, geriatric, getting old*, old age, aging, ageing, older dog, older cat, old dog, old cat, slowing down
    - getting on, getting older + anything, what should, differently, change
    - now hes, now shes, now that hes, now that shes + watch*, look out, keep an eye, different*
  direct_answers:
    - asked: watch*, look out, keep an eye, $sign
      text: Watch for changes in weight, thirst, appetite, movement and behavior, and don’t put them down to age.
  openings:
    - text: "{name} counts as a senior. Dogs do from about 7 in large breeds, and 10 or 11 in small ones."
      when: {species: dog, senior: true}
    - text: "{name} counts as a senior, as cats do from about 10 years old."
      when: {species: cat, senior: true}
    - text: "Dogs count as senior in the last quarter of their expected life: from about 7 in large breeds, and 10 or 11 in small ones."
      when: {species: dog}
    - Cats count as senior from about 10 years old.
  facts:
    - text: Decline shouldn’t be put down to age alone. Checkups and changes at home can improve quality of life.
      sources: [dhaliwal-2023-aaha-senior-care]
    - Arthritis, dental disease, kidney disease, lumps and dementia all become more common, and are easier to treat early.
  steps:
    - do: See the vet every six months, with blood, urine, blood pressure and dental checks. Keep {name} lean and gently active.
    - do: Add rugs, ramps, a warm soft bed and easy access to water and a toilet.
    - call: Report changes in thirst, weight, appetite, movement or behavior.

- id: life-span
  strong_match:
    - life expectancy, lifespan, life span, how long do _ live, how long will _ live, how long can _ live, live longer
  openings:
    - text: Most dogs live 10 to 13 years, and small breeds longer than giant ones.
      when: {species: dog}
    - Many cats live 12 to 16 years, and some reach 20. Indoor cats tend to live longer.
  facts:
    - text: Life expectancy at birth for UK dogs is 11.2 years, and varies widely by breed.
      sources: [teng-2022-dog-life-tables]
      when: {species: dog}
    - text: Labradors kept lean lived almost two years longer than their heavier companions.
      sources: [kealy-2002-diet-restriction-life-span]
      when: {species: dog}
    - text: Life expectancy at birth for UK cats is 11.7 years.
      sources: [teng-2024-cat-life-tables]
      when: {species: cat}
  steps:
    - do: A lean weight, dental care, vaccines and regular checkups give {name} the best odds.

- id: human-years
  strong_match:
    - human years, dog years, cat years, people years, how old is _ in human
    - dog year, people age, human age, if he was a person, if she was a person
  direct_answers:
    - asked: tell how old, guess _ age, estimate _ age, work out how old, find out how old
      text: A vet can estimate age from the teeth, eyes, coat and joints. It is fairly exact until the adult teeth are in at about 6 months, and only rough after that.
      selects_topic: true
  openings:
    - text: The “times seven” rule is a myth. A cat’s first year is roughly 15 human years, the second adds about 9, and each one after that adds 4.
      when: {species: cat}
    - The “times seven” rule is a myth. The first year is roughly 15 human years, the second adds about 9, and each one after that adds 4 to 5, or more in large dogs.
  estimate: human-years
  facts:
    - text: Cats are young adults from 1 to 6, mature from 7 to 10, and senior after that.
      sources: [quimby-2021-feline-life-stage]
      when: {species: cat}
    - text: A dog counts as senior in the last quarter of its expected life span.
      sources: [creevy-2019-canine-life-stage]
      when: {species: dog}
  steps:
    - do: "{name} is a senior now, so plan on a checkup every six months."
      when: {senior: true}

- id: dementia
  strong_match:
    - dementia, cognitive, senile, alzheimer*, sundown*
    - pac*, wander*, confused, restless, yowl*, howl* + night + $old
    - brain, mind + sharp, active, healthy, young
  direct_answers:
    - asked: sharp, active, $prevent
      text: Daily play, sniffing, food puzzles, short training games and gentle exercise help keep an aging brain active.
    - asked: selegiline, treat*, help, slow + dementia, cognitive
      text: Dementia can’t be cured, but routine, gentle enrichment, a special diet and medicine from your vet can slow it.
      selects_topic: true
  openings:
    - Older pets can develop dementia, with confusion, night waking, house-soiling and changes in how they interact.
  facts:
    - text: It is common in older dogs and often goes undiagnosed.
      sources: [salvin-2011-cognitive-dysfunction-dogs]
      when: {species: dog}
    - text: Other causes need ruling out first. Changes at home, diet and sometimes medicine can then help.
      sources: [sordo-2021-cognitive-dysfunction-cats]
      when: {species: cat}
    - Pacing, staring at walls, getting stuck in corners and crying at night are typical.
  steps:
    - call: See your vet, since pain and other illnesses look similar and treatment helps most when started early.
    - do: Keep routines and furniture the same, and add night lights and gentle play.
    - avoid: Don’t scold accidents or night waking. It can’t be cured, but it can often be slowed.

- id: quality-of-life
  match:
    - suffer* + decide, dont want, let
  strong_match:
    - kinder, kindest, selfish, keeping _ alive, keep _ going + old, suffer*, end, let, time, cancer
    - put to sleep, put him to sleep, put her to sleep, put him down, put her down, put my dog down, put my cat down, be put down, say goodbye, let him go, let her go, when its time + suffer*, know, time, decide, kinder, pain, cancer, right
    - euthan*, quality of life, hospice, end of life, palliative
    - put to sleep, putting _ to sleep, put him down, put her down, putting _ down + what happens, should, when, hurt, expect
  direct_answers:
    - asked: at home
      text: Many vets can come to your home for euthanasia, which is often calmer for everyone.
    - asked: cremat*, ashes, bury him, bury her, burial, her body, his body + sleep, down, die*, dead, euthan*, pet, home, garden, yard, options
      text: Your vet can arrange cremation, either shared or individual with the ashes returned. Home burial depends on local rules.
      selects_topic: true
    - asked: what happens, hurt, painful, feel, expect, be there, stay
      text: Euthanasia is painless. After a sedative, an overdose of anesthetic stops the heart within minutes. You can stay, and reflex twitches or breaths afterward are normal.
  openings:
    - I’m sorry that you’re facing this. It is one of the hardest decisions, and you don’t have to make it alone.
  facts:
    - text: Palliative and hospice care are options that your vet should discuss with you.
      sources: [dhaliwal-2023-aaha-senior-care]
  steps:
    - do: Think about pain, breathing, eating, drinking, staying clean, moving and still enjoying favorite things. Mark good and bad days on a calendar.
    - do: When bad days outnumber good ones, euthanasia can be a kindness. It is peaceful, usually starts with sedation, and can often be done at home.
    - call: Ask your vet for a quality-of-life visit.
  go_now:
    - "{name} is struggling to breathe, or in pain that can’t be eased."

- id: sight-and-hearing
  strong_match:
    - cataract, going blind, blind dog, blind cat, is blind, going deaf, deaf dog, deaf cat, is deaf, hearing loss, nuclear sclerosis
    - cloudy eye, eyes _ cloudy + old*, age, normal, senior
  direct_answers:
    - asked: white cat, blue eyes, dalmatian, merle + deaf*
      text: Deafness from birth is common in white, blue-eyed cats and in mostly white or double-merle dogs. Deaf pets live well, but shouldn’t roam.
      selects_topic: true
    - asked: hearing + test, check, tell, know
      text: To check hearing, make a sound out of sight, without vibration or a draft. A specialist can confirm deafness with a BAER test.
      selects_topic: true
    - asked: cataract + surgery, operation, fix*, treat*, drops
      text: Only surgery by an eye specialist restores sight lost to cataracts. Drops can’t dissolve them.
  openings:
    - Sight and hearing often fade with age, and most pets adapt well. A bluish haze in both eyes can be harmless aging, but only a vet can tell it from cataracts or glaucoma.
  facts:
    - text: In one study, nearly all diabetic dogs seen by eye specialists had cataracts.
      sources: [cantero-2023-diabetic-cataract]
      when: {species: dog}
    - text: Decline shouldn’t be put down to age alone.
      sources: [dhaliwal-2023-aaha-senior-care]
  steps:
    - do: Keep furniture in place, block stairs, use voice or hand cues, and keep {name} leashed or indoors.
    - call: Have any change checked, since some causes are painful or treatable.
  go_now:
    - Sight is lost suddenly, or an eye is red, painful or suddenly cloudy.

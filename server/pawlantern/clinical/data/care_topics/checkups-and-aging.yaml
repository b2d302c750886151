- id: checkups
  match:
    - see the vet, see a vet, vet visit, to the vet + every year, yearly, annual*, need, healthy, never, routine
    - $frequency + vet, checkup, check up, exam
    - checkup, check up, wellness exam, wellness visit, annual exam, first vet visit, health check
    - vet + been to, every year, once a year, yearly, annual*, healthy + need, bad, should, worth, years
    - yearly check, first appointment, first visit, get checked + worth, when, should, $frequency
  strong_match:
    - $frequency, when + $old + vet, check*, exam
  openings:
    - text: Puppies and kittens see the vet every three to four weeks until about 4 months old, then at least once a year.
      when: {under_age_months: 12}
    - text: An older pet should see the vet every six months, with blood and urine tests at least yearly.
      when: {senior: true}
    - A healthy adult should see the vet at least once a year, and a senior every six months.
  facts:
    - text: Screening found hidden disease in 21% of seemingly healthy cats aged 7 or older.
      sources: [mortier-2024-older-cat-screening]
      when: {species: cat}
    - text: Feeding, vaccines, parasite control, teeth and behavior should be reviewed at each life stage.
      sources: [creevy-2019-canine-life-stage]
      when: {species: dog}
    - Checkups matter even for an indoor pet that seems well, since pets hide illness.
  steps:
    - do: Expect a weight check and a nose-to-tail exam. Bring your questions and a list of foods and medicines.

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
  steps:
    - do: See the vet every six months, with blood and urine tests. Keep {name} lean and gently active.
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
  openings:
    - Older pets can develop dementia, with confusion, night waking, house-soiling and changes in how they interact.
  facts:
    - text: It is common in older dogs and often goes undiagnosed.
      sources: [salvin-2011-cognitive-dysfunction-dogs]
      when: {species: dog}
    - text: Other causes need ruling out first. Changes at home, diet and sometimes medicine can then help.
      sources: [sordo-2021-cognitive-dysfunction-cats]
      when: {species: cat}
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
  openings:
    - I’m sorry that you’re facing this. It is one of the hardest decisions, and you don’t have to make it alone.
  facts:
    - text: Palliative and hospice care are options that your vet should discuss with you.
      sources: [dhaliwal-2023-aaha-senior-care]
  steps:
    - do: Think about pain, breathing, eating, staying clean, moving and still enjoying favorite things. Mark good and bad days on a calendar.
    - do: When bad days outnumber good ones, euthanasia can be a kindness. It is peaceful, usually starts with sedation, and can often be done at home.
    - call: Ask your vet for a quality-of-life visit.
  go_now:
    - "{name} is struggling to breathe, or in pain that can’t be eased."

- id: signs-of-pain
  match:
    - in pain, uncomfortable + is he, is she, is my, whether
    - pain, hurting, suffering + $sign, hide, know, tell, show
    - discomfort, hurt, sore + $sign, show
  openings:
    - Pets hide pain, so look for changes in habits rather than crying.
  facts:
    - Signs include limping, stiffness, less jumping or grooming, hiding, irritability, restlessness and eating less.
    - text: In a cat, pain shows in the ears, narrowed eyes, a tense muzzle, the whiskers and how the head is held.
      sources: [evangelista-2019-feline-grimace-scale]
      when: {species: cat}
    - text: What you notice at home is especially important for judging long-term pain.
      sources: [gruen-2022-pain-guidelines]
    - text: Panting at rest, trembling or licking one spot can also mean pain.
      when: {species: dog}
  steps:
    - call: Take a video and see your vet.
    - avoid: Don’t give human painkillers. Pets tolerate very little ibuprofen.
      sources: [dunayer-2004-ibuprofen]

- id: temperature
  match:
    - temperature, temp, fever, thermometer
  strong_match:
    - dry nose, warm nose, wet nose, nose is dry, nose is warm, nose is wet
  direct_answers:
    - asked: nose
      text: The nose isn’t a reliable health sign. A healthy one can be wet, dry, warm or cool.
    - asked: normal, should, what counts
      text: A dog’s normal temperature is about 100 to 102.5 °F (37.8 to 39.2 °C).
      when: {species: dog}
    - asked: normal, should, what counts
      text: A cat’s normal temperature at the vet is about 100 to 102.5 °F (37.8 to 39.2 °C), and can be lower at rest at home.
      when: {species: cat}
  openings:
    - Appetite, energy and behavior are better guides than a warm or dry nose. Only a thermometer can show a fever.
  facts:
    - text: A normal rectal temperature for an adult dog is 37.7 to 39.5 °C (99.9 to 103.1 °F).
      sources: [dorn-2024-temperature-dogs]
      when: {species: dog}
    - text: A normal rectal temperature for an adult cat at rest indoors is 36.7 to 38.9 °C (98.1 to 102.1 °F).
      sources: [levy-2015-temperature-cats]
      when: {species: cat}
  steps:
    - do: Use a lubricated digital thermometer, about an inch into the rectum, and stop if {name} struggles.
    - call: Call your vet about a reading above that range, and don’t give human fever medicine.
  go_now:
    - It is 40 °C (104 °F) or more, or low with weakness.

- id: breathing-and-pulse
  strong_match:
    - breathing rate, respiratory rate, breaths per, breaths a minute, heart rate, pulse, vital sign, vitals, beats per, how fast should _ breathe, count _ breath*
  openings:
    - text: At rest, a cat takes about 15 to 30 breaths a minute, and the heart beats 140 to 220 times.
      when: {species: cat}
    - At rest, a dog takes about 15 to 30 breaths a minute. The heart beats 60 to 140 times, faster in puppies and small dogs.
  facts:
    - text: Even pets with well-controlled heart disease usually take fewer than 30 breaths a minute when asleep.
      sources: [porciello-2016-sleeping-respiratory-rate]
  steps:
    - do: Count chest rises for 30 seconds while {name} sleeps, and double it. Feel the heartbeat behind the left elbow.
    - call: Call your vet if the sleeping rate is repeatedly over 30.
  go_now:
    - Breathing takes effort or stays over 40 at rest.
    - text: "{name} breathes with {their} mouth open."
      when: {species: cat}

- id: gums-and-hydration
  strong_match:
    - gum colo*, pale gums, gums look, gums be, check _ gums, dehydrat*, capillary refill, colo* _ gums
  openings:
    - Healthy gums are pink and moist, and turn pink again within two seconds of a fingertip press. Black pigment patches are normal.
  facts:
    - Dry, tacky gums, sunken eyes or skin that stays tented suggest dehydration, which needs a vet the same day.
    - Pale gums can mean blood loss or anemia.
    - text: Some kinds of anemia can be fatal.
      sources: [garden-2019-immune-mediated-haemolytic-anaemia]
  steps:
    - do: To check hydration, lift the skin over the shoulders. It should spring straight back.
    - call: Red or bleeding gums, or a new raised dark patch, need a vet visit.
  go_now:
    - The gums are white, gray, blue, yellow or brick red, or {name} is weak.

- id: normal-stools
  match:
    - $frequency, normal, healthy, colo* + poop, poo, stool, pee, wee, urinate
    - constipat*
  direct_answers:
    - asked: constipat*
      text: Constipation shows as straining, small hard stools or none for two days. Straining can also be a blocked bladder, which is an emergency.
  openings:
    - Most pets pass a firm brown stool one to three times a day, and urinate two to five times. What matters is a change from {name}’s usual pattern.
  facts:
    - text: Constipation is more likely in older or overweight cats and those with kidney disease.
      sources: [benjamin-2020-constipation-cats]
      when: {species: cat}
    - text: Most simple bouts of diarrhea pass by themselves.
      sources: [marks-2011-enteropathogenic-bacteria]
      when: {species: dog}
    - Straining or urinating much more often than usual needs a vet.
  steps:
    - do: Water, wet food and exercise help keep things regular. Never use a human laxative or enema.
    - call: Call your vet about blood, black stools, or two days of diarrhea or no stool.
  go_now:
    - "{name} strains and passes little or no urine."

- id: sight-and-hearing
  strong_match:
    - cataract, going blind, blind dog, blind cat, is blind, going deaf, deaf dog, deaf cat, is deaf, hearing loss, nuclear sclerosis
    - cloudy eye, eyes _ cloudy + old*, age, normal, senior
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

- id: checkups
  match:
    - see the vet, see a vet, vet visit, to the vet + every year, yearly, annual*, need, healthy, never, routine
    - $frequency + vet, checkup, check up, exam
    - checkup, check up, wellness exam, wellness visit, annual exam, first vet visit, health check
    - vet + been to, every year, once a year, yearly, annual*, healthy + need, bad, should, worth, years
    - yearly check, first appointment, first visit, get checked + worth, when, should, $frequency
    - annual check, yearly check, annual visit
  strong_match:
    - $frequency, when + $old + vet, check*, exam
  direct_answers:
    - asked: first
      text: Book the first visit within a few days of bringing {name} home, for an exam, vaccines, parasite control and a microchip.
      when: {under_age_months: 12}
  openings:
    - text: Puppies and kittens see the vet every three to four weeks until about 4 months old, then at least once a year.
      when: {under_age_months: 12}
    - text: An older pet should see the vet every six months, with blood, urine and blood pressure checks at least yearly.
      when: {senior: true}
    - A healthy adult should see the vet at least once a year, and a senior every six months.
  facts:
    - text: Screening found hidden disease in 21% of seemingly healthy cats aged 7 or older.
      sources: [mortier-2024-older-cat-screening]
      when: {species: cat}
    - text: Feeding, vaccines, parasite control, teeth and behavior should be reviewed at each life stage.
      sources: [creevy-2019-canine-life-stage]
      when: {species: dog}
    - Checkups matter even for an indoor pet that seems well, since pets hide illness and early disease is easier to treat.
  steps:
    - do: Expect a weight check and a nose-to-tail exam. Bring your questions and a list of foods and medicines.
    - do: Use the visit to review vaccines, parasite control, teeth and weight.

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
      text: The nose isn’t a reliable health sign. A healthy one can be wet, dry, warm or cool, so go by appetite, energy and behavior.
  openings:
    - A normal temperature for a dog or cat is about 38 to 39.2 °C (100.5 to 102.5 °F). Only a thermometer can show a fever, not the nose or ears.
  facts:
    - text: Healthy dogs can read from 37.7 to 39.5 °C (99.9 to 103.1 °F).
      sources: [dorn-2024-temperature-dogs]
      when: {species: dog}
    - text: A cat resting at home can read lower, from 36.7 to 38.9 °C (98.1 to 102.1 °F).
      sources: [levy-2015-temperature-cats]
      when: {species: cat}
  steps:
    - do: The reliable way is a lubricated digital thermometer, about an inch into the rectum. Have someone help, and stop if {name} struggles.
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
  direct_answers:
    - asked: dehydrat*
      text: Dehydration shows as dry, tacky gums, sunken eyes, low energy and skin that stays tented when lifted. It needs a vet the same day.
  openings:
    - Healthy gums are pink and moist, and turn pink again within two seconds of a fingertip press. Black pigment patches are normal.
  facts:
    - Dry, tacky gums or sunken eyes suggest dehydration.
    - text: Anemia, which turns the gums pale, can be fatal.
      sources: [garden-2019-immune-mediated-haemolytic-anaemia]
  steps:
    - do: To check hydration, lift the skin over the shoulders. It should spring straight back.
    - call: Red or bleeding gums, or a new raised dark patch, need a vet visit.
  go_now:
    - The gums are white, gray, blue, yellow or brick red, or {name} is weak.

- id: normal-stools
  match:
    - $frequency, normal, healthy, colo* + poop, poo, stool, pee, wee, urinate
  direct_answers:
    - asked: colo*, black, green, yellow, orange, white
      text: Healthy stool is chocolate brown, and food can tint it. Black and tarry, bloody, or lastingly pale or yellow stool needs a vet.
  openings:
    - Most pets pass a firm brown stool one to three times a day, and urinate two to five times. What matters is a change from {name}’s usual pattern.
  facts:
    - Straining or urinating much more often than usual needs a vet.
    - text: Soft stools for a day or so usually pass with simple care.
      sources: [marks-2011-enteropathogenic-bacteria]
  steps:
    - do: Water, wet food and exercise help keep things regular. Never use a human laxative or enema.
    - call: Call your vet about blood, black stools, or two days of diarrhea or no stool.
  go_now:
    - "{name} strains and passes little or no urine."

- id: home-checks
  strong_match:
    - check him over, check her over, health check, once over, nose to tail + at home, myself, weekly, monthly, look for
  openings:
    - Once a week or so, check {name} from nose to tail, somewhere calm and with treats.
  facts:
    - Eyes should be clear, ears clean, gums pink and breath inoffensive. Feel for lumps, sore spots, parasites and the ribs, and look at the paws and nails.
    - text: Changes that you notice at home are especially important for spotting long-term pain.
      sources: [gruen-2022-pain-guidelines]
  steps:
    - call: Tell your vet about any new lump, or a change in weight, thirst, appetite, toileting or movement.

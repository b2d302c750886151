- id: going-without-food
  strong_match:
    - how long + without food, without eating, not eat*, go off food
    - fasting, fast him, fast her + danger*, safe, ok, why, good, should
    - fatty liver, hepatic lipidosis
  openings:
    - text: A cat should see a vet after 24 hours without food, and a kitten after about 12.
      when: {species: cat}
    - A healthy adult dog can miss a meal or two, but should see a vet after 24 to 48 hours. Don’t wait with a puppy, a toy breed or a diabetic dog.
  facts:
    - text: A cat that stops eating, especially an overweight one, can develop fatty liver disease, which is very serious without early care.
      sources: [webb-2018-hepatic-lipidosis]
      when: {species: cat}
    - text: Many different illnesses cause a loss of appetite.
      sources: [delaney-2006-anorexia]
      when: {species: dog}
  steps:
    - do: Offer warmed, strong-smelling food and keep water available. Don’t force-feed.
    - call: Go sooner if {name} seems unwell in any other way.
  go_now:
    - "{name} also won’t drink, or is vomiting, weak or yellow in the gums."

- id: vomiting
  match:
    - vomit*, throw up, throwing up, throws up, puke, puking, being sick, yellow bile
  strong_match:
    - vomit*, being sick, throwing up + emergency, when to worry, when should i worry, how often is normal
  direct_answers:
    - asked: yellow, bile + morning, empty stomach, before breakfast
      text: Bringing up yellow bile on an empty stomach is often eased by a small bedtime meal. See your vet if it continues.
      selects_topic: true
  openings:
    - Regular or repeated vomiting isn’t normal and needs a vet. One vomit in an otherwise bright pet is usually harmless.
  facts:
    - text: Vomiting can pass by itself or signal a serious disease.
      sources: [holzmann-2023-vomiting-dogs]
      when: {species: dog}
    - text: Repeated vomiting shouldn’t be written off as normal for a cat.
      sources: [norsworthy-2013-chronic-vomiting-cats]
      when: {species: cat}
    - Common causes are eating too fast, a change of food, scavenging, parasites and gut, kidney or thyroid disease.
  steps:
    - do: Offer water and small, bland meals. If it is happening now, tell me what you’re seeing and I’ll check how urgent it is.
    - call: See your vet if it lasts over a day or happens more than about once a month.
    - avoid: Don’t give human stomach medicines.
  go_now:
    - There is blood, a swollen or painful belly, weakness, repeated vomiting or a chance of poison.

- id: diarrhea
  match:
    - diarr*, diarh*, loose stool, soft stool, runny poo*, the runs
  strong_match:
    - diarr*, diarh* + emergency, when to worry, when should i worry, see a vet, how long
  openings:
    - Mild diarrhea in a bright adult usually settles in two or three days.
  facts:
    - text: Most simple bouts pass with supportive care, and needless antibiotics may do harm.
      sources: [marks-2011-enteropathogenic-bacteria]
    - A sudden change of food, scavenging, stress and parasites are the usual causes.
  steps:
    - do: Keep water available and feed small, bland meals, such as plain boiled chicken and rice, then return to the usual food gradually. Don’t give human diarrhea medicines.
    - call: See your vet after two days, or the same day for a puppy, kitten or frail pet.
  go_now:
    - There is a lot of blood, black stool, repeated vomiting or weakness.

- id: gas
  match:
    - fart*, gassy, flatulen*, passing gas
  openings:
    - Some gas is normal. A lot usually comes from gulping food, table scraps, dairy or a recent change of diet.
  steps:
    - do: Slow meals down and cut out scraps.
    - do: Spread any change of food over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - call: See your vet if it comes with diarrhea, vomiting or weight loss.
    - do: Try an easily digested complete food, and keep up exercise.
  go_now:
    - text: The belly is swollen or tight, or {name} retches with nothing coming up.
      when: {species: dog}

- id: panting
  match:
    - pant, pants, panting
  strong_match:
    - open mouth breath*, mouth breathing, breath* _ mouth open
  direct_answers:
    - asked: do dogs sweat, can dogs sweat, does he sweat, does she sweat
      text: Dogs sweat only a little, through their paws. They cool down mainly by panting, so they overheat easily.
      when: {species: dog}
      selects_topic: true
  openings:
    - text: Cats don’t normally pant. Beyond a minute or so after hard play, open-mouth breathing is an emergency.
      when: {species: cat}
    - Dogs pant to cool down, and when excited or anxious. It should settle within minutes of resting somewhere cool.
  facts:
    - text: In one study, two thirds of cats that were struggling to breathe had heart disease.
      sources: [dickson-2018-cat-dyspnoea]
      when: {species: cat}
    - text: Struggling to breathe is an emergency, whatever the cause.
      sources: [rozanski-2005-respiratory-distress]
      when: {species: dog}
  steps:
    - call: Panting at rest or at night can mean pain or illness, so see your vet.
      when: {species: dog}
  go_now:
    - Breathing takes effort, or the gums are blue, gray or pale.

- id: paw-licking
  match:
    - overgroom*, over groom*
    - lick*, chew*, nibbl* + paws, his paw, her paw, his feet, her feet
  openings:
    - A little licking is ordinary grooming. Constant licking usually means an itch or pain, rather than a habit.
  facts:
    - text: Three quarters of cats thought to over-groom from stress had a medical cause.
      sources: [waisglass-2006-overgrooming]
      when: {species: cat}
    - text: Vets rule out fleas and other look-alikes before diagnosing an allergy.
      sources: [hensel-2015-atopic-dermatitis]
      when: {species: dog}
    - Allergies are the most common cause, followed by parasites, infection, injury and stress.
  steps:
    - do: Check for seeds, cuts and redness, wipe the paws after time outside, and keep up flea control.
    - call: See your vet if it lasts more than a few days or the skin is sore. Don’t apply human creams.

- id: pica
  strong_match:
    - pica, eat* _ rocks, eat* _ stones, eat* _ dirt, eat* _ soil, eat* _ fabric, chew* _ plastic, eat* _ plastic, wool suck*, suck* _ blanket + why, what, stop, keeps, normal, always
  openings:
    - Eating things that aren’t food (pica) can come from boredom, stress or exploring, and sometimes from anemia or gut disease.
  facts:
    - text: A swallowed object can be fatal, especially a string-like one.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
  steps:
    - do: Put the targets out of reach, and offer play, safe chews and food puzzles.
    - call: Ask your vet to rule out a medical cause.
    - avoid: Don’t punish it, and never pull on string that hangs from the mouth or bottom.
  go_now:
    - "{name} may have swallowed an object, or is vomiting or off food."

- id: blood-clots
  species: cat
  strong_match:
    - saddle thromb*, blood clot, thromboembol*
  openings:
    - A saddle thrombus is a blood clot, usually from heart disease, that cuts off the supply to the back legs.
  facts:
    - text: It comes on suddenly and is very serious.
      sources: [borgeat-2014-arterial-thromboembolism]
  steps:
    - call: Ask your vet about clot-preventing medicine if {name} has heart disease.
  go_now:
    - A cat suddenly can’t use one or both back legs, or cries in pain with cold paws.

- id: stroke-and-balance
  strong_match:
    - a stroke, strokes, vestibular, head tilt
  openings:
    - Pets can have strokes, but a sudden head tilt and loss of balance is more often a problem of the inner ear’s balance system.
  facts:
    - text: The usual signs are a head tilt, flicking eyes and a wobbly walk, mostly in elderly dogs, and many improve within days.
      sources: [radulescu-2020-vestibular-disease]
      when: {species: dog}
    - text: In cats, ear disease is the most frequent cause.
      sources: [grapes-2021-vestibular-cats]
      when: {species: cat}
  steps:
    - do: Only a vet can tell them apart. Keep {name} away from stairs, and take a video.
  go_now:
    - "{name} suddenly can’t stand, circles, seems blind or is confused."

- id: toilet-breaks
  species: dog
  strong_match:
    - how long + hold _ bladder, hold _ pee, hold _ wee + adult, overnight, dogs
    - how long + without peeing, without weeing, without a wee, without a pee, without going, hold his, hold her
    - $frequency + let _ out, take _ out, toilet break, potty break
    - $frequency + go out, taken out, go outside + pee, wee, potty, toilet
  direct_answers:
    - asked: $frequency
      text: Take a young puppy out every hour or two, and after every sleep, meal and play session.
      when: {under_age_months: 5}
    - asked: how long + hold _ pee, hold _ bladder, hold _ wee, hold _ urine
      text: An adult dog shouldn’t have to wait more than six to eight hours to urinate.
      when: {min_age_months: 12}
      selects_topic: true
  openings:
    - Adult dogs need a toilet break at least every six to eight hours. A puppy can wait about an hour per month of age.
  facts:
    - text: Needing to go more often, with more drinking, can be a sign of kidney disease.
      sources: [oneill-2013-chronic-kidney-disease-dogs]
  steps:
    - do: Offer at least three to five trips a day, and more for a senior. On a long day, arrange a midday visit.
  go_now:
    - "{name} strains and passes little or no urine."

- id: retained-testicles
  strong_match:
    - balls, testicle, testes + drop*, descend*, only one, missing
    - cryptorchid*, undescended
    - one testicle, one ball, testes + only, down, both
  openings:
    - Both testicles usually descend by about 8 weeks, and almost always by 6 months.
  facts:
    - One that stays inside is more likely to twist or become cancerous.
    - text: An undescended one is most often in the groin, and is more common in dogs than in cats.
      sources: [yates-2003-cryptorchidism]
  steps:
    - call: If either is missing at 6 months, ask your vet about neutering. The trait is inherited, so don’t breed from him.

- id: thirst
  match:
    - excessive thirst, increased thirst, polydipsia, drinking more, drink more than + why, cause*, mean, worry, sign
  openings:
    - Heat, exercise and dry food raise thirst, but a lasting increase needs a vet, with blood and urine tests.
  facts:
    - Common causes are kidney disease, diabetes, thyroid or other hormone disorders and, in unspayed females, a womb infection.
    - text: Drinking and urinating more than usual can be a sign of kidney disease.
      sources: [oneill-2013-chronic-kidney-disease-dogs]
      when: {species: dog}
    - text: Kidney disease and an overactive thyroid are often found in older cats that seem well.
      sources: [mortier-2024-older-cat-screening]
      when: {species: cat}
  steps:
    - do: Measure what {name} drinks over a day, and never restrict water.
  go_now:
    - "{name} is also vomiting, weak or not eating."

- id: incontinence
  strong_match:
    - incontinen*, bladder control
    - leak* + spay*, urine, pee, wee + why, do, common, normal
  openings:
    - Leaking urine, often during sleep, is involuntary and usually very treatable with medicine.
  facts:
    - text: It is more likely in spayed, older and heavier female dogs.
      sources: [oneill-2017-urinary-incontinence]
      when: {species: dog}
    - text: Illness can lie behind toileting in the wrong place, so a medical cause should be looked for.
      sources: [carney-2014-house-soiling]
      when: {species: cat}
  steps:
    - call: See your vet with a urine sample, since infection, diabetes and kidney disease can look the same. It isn’t just old age.
    - avoid: Don’t scold {name} or restrict water. Change any diaper often.
  go_now:
    - "{name} strains and passes little or no urine."

- id: constipation
  strong_match:
    - constipat*, megacolon
    - constipat* + oil, pumpkin, laxative, miralax, milk, give, help, remed*
  direct_answers:
    - asked: megacolon
      text: In megacolon, the bowel is stretched and can’t push stool out, causing severe constipation. It needs lifelong diet and medicine, and sometimes surgery.
    - asked: oil, milk, butter
      text: Don’t give oil or milk for constipation. They upset the stomach, and oil can be inhaled.
  openings:
    - Constipation shows as straining, small hard stools or none for two days. More water, wet food and exercise help a mild case.
  facts:
    - text: It is more likely in older or overweight cats and those with kidney disease.
      sources: [benjamin-2020-constipation-cats]
      when: {species: cat}
    - text: The longer stool stays in the bowel, the harder it gets to pass. A change of diet usually works, but a severe case needs a vet’s treatment.
      sources: [collier-2025-constipation]
  steps:
    - do: A little plain canned pumpkin can add fiber.
    - avoid: Give a laxative only on your vet’s advice, and never a human enema, which can be fatal.
    - call: See your vet after two days with no stool, or if it keeps coming back.
  go_now:
    - "{name} strains and passes little or no urine, which looks similar, or is vomiting."

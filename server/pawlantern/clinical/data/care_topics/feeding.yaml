- id: feeding-amount
  match:
    - feed*, food + enough, too little, right amount
    - how much + he eat, she eat, they eat, dogs eat, cats eat, need to eat
    - $amount + feed*, food, kibble, fed, wet, pouch*, tin, cans, meal, dry, should _ eat, should _ be eating
    - calories, kcal, overfeed*, underfeed*, feeding guide, feeding chart, portion size
    - portion, how big _ meals, what amount
    - how much + should + eat, be eating
    - cup, cups, scoop, gram, tin, pouch, pouches, sachet, cans, a can, one can + a day, per day, daily, enough, too much
  strong_match:
    - bag says, packet says, label says, pack says, on the bag + g, gram, cup, lot, much, day
  openings:
    - text: Feed a complete puppy food, starting from the feeding guide on the bag for {their} age and weight.
      when: {species: dog, under_age_months: 12}
    - text: Feed a complete kitten food, starting from the feeding guide on the package for {their} age and weight.
      when: {species: cat, under_age_months: 12}
    - Start from the feeding guide on a complete food, then adjust to keep {name} lean.
  estimate: calories
  facts:
    - text: Weight alone is only a rough guide, so one pet may need noticeably more or less.
      sources: [bermingham-2014-dog-energy-requirements, bermingham-2010-cat-energy-requirements]
      when: {min_age_months: 12}
    - The right amount depends on the food’s calories, and on age, activity and neutering.
  steps:
    - do: Choose a large-breed puppy food, which keeps growth steady.
      when: {species: dog, under_age_months: 12, breed_groups: [large, giant]}
    - avoid: Don’t add calcium. Too much can disturb a puppy’s bone development.
      sources: [dobenecker-2011-excess-calcium-puppies]
      when: {species: dog, under_age_months: 12}
    - do: Split it into three or four meals a day, and raise the amount as {they} grows.
      when: {under_age_months: 6}
    - do: Split it into two or more meals a day.
      when: {min_age_months: 6}
    - do: Weigh portions, using the calories on the label, and keep treats to 10% of the total.
    - do: Recheck every few weeks. You should feel the ribs easily and see a waist.
    - call: With {name}’s condition, ask your vet before changing the amount.
      when: {conditions: [diabetes, kidney, liver, pancreatitis, urinary, heart]}

- id: meal-frequency
  match:
    - feed*, fed + pm, am, late, morning, evening, night, once, twice
    - breakfast, lunch, dinner + skip*, drop*, need, cut out
    - set times, leave it out, leave it down + feed*, food
    - what time, best time, late at night, before bed + feed*, dinner
    - $frequency, once a day, twice a day, one meal, two meals, three meals, times a day, how many meals, once daily + feed*, fed, meal, eat, eating
    - free feed*, free fed, left to graze, leave food out, leave _ food down, leave _ kibble out, leave _ food out, one meal a day, automatic feeder
  strong_match:
    - meals + to 2, to two, to 3, to three, down to, drop, cut down
    - how many meals, meals a day, meals per day
    - how many times + feed*, fed, eat
    - leave, leaving, left + food, kibble, biscuits + out all day, down all day, all the time
  direct_answers:
    - asked: same bowl, share a bowl, share food bowls, sharing a bowl
      text: Give each pet its own bowl, in a separate spot. It prevents squabbles, and shows who is eating what.
      selects_topic: true
    - asked: before bed, late, what time, best time
      text: The time of day matters little, as long as meals are regular. Leave a couple of hours before bed or hard exercise.
    - asked: free feed*, free fed, graze, leave _ out, leave _ down, left out
      text: Measured meals are better than a bowl that is always full, which often leads to weight gain.
    - asked: two cats, both cats, other cat, other dog, each other, one is + steal*, eats _ food, separate*, different food, on a diet
      text: Feed them in separate rooms at set times, or use microchip feeders, and pick up leftovers.
      selects_topic: true
  openings:
    - text: "Young animals need frequent meals: four a day until about 3 months, three until 6 months, then at least two."
      when: {under_age_months: 12}
    - text: Two meals a day is the usual advice, though many healthy adult dogs do fine on one. The total daily amount matters most.
      when: {species: dog}
    - Several small meals suit a cat best, and at least two a day. The total daily amount matters most.
  facts:
    - text: In a large survey, dogs fed once a day had no more illness than others, though that doesn’t prove one meal is better.
      sources: [bray-2022-feeding-frequency]
      when: {species: dog, min_age_months: 12}
    - text: Cats naturally eat small meals often, and puzzle feeders help prevent overeating.
      sources: [sadek-2018-feline-feeding]
      when: {species: cat}
    - text: Puppies, toy breeds, diabetic dogs and breeds prone to bloat should not be fed just once a day.
      when: {species: dog, min_age_months: 12}
  steps:
    - do: Measure the day’s food, going by the pack’s guide and {name}’s body shape. A bowl that is always topped up makes weight gain easy and a lost appetite hard to notice.
    - do: Feed a complete puppy food at regular times.
      when: {species: dog, under_age_months: 12}
    - do: Feed a complete kitten food at regular times.
      when: {species: cat, under_age_months: 12}

- id: treats
  match:
    - treat, treats + a day, per day, daily, too many, every day
    - scraps, from my plate, off my plate, our dinner
    - $amount, healthy, best, low calorie, good, which, what + treats, snack, dreamies, temptations, churu
    - table scrap, leftovers, human food, people food, training treat, treats
    - lick* _ plate, share my food, sharing my food, bits of _ dinner
  strong_match:
    - human food, people food + what, which + can, safe
    - how many + treats, dreamies, temptations, churu, dental sticks
    - fat off, fat from, fatty bits, the fat, gristle, drippings + steak, meat, roast, bacon, ham, chop, lamb, pork
    - from the table, off the table, table food, from our plates + give, giving, feed*, bad, harmless
  direct_answers:
    - asked: table, scraps, plate
      text: Table scraps add calories and teach begging. Fatty ones can trigger pancreatitis, and some hold onion or other toxic foods.
    - asked: dog treat, dog biscuit, dogs treats
      text: One dog treat won’t harm a cat, but they lack what cats need and some contain ingredients that aren’t safe for cats, so use cat treats.
      when: {species: cat}
      selects_topic: true
    - asked: train*
      text: For training, use pea-sized pieces of plain chicken, carrot or {name}’s own kibble.
    - asked: fat, fatty, gristle, drippings + steak, meat, roast, bacon, ham, chop, lamb, pork
      text: Don’t give fat trimmings. They upset the stomach and can trigger pancreatitis.
    - asked: human food, people food
      text: Plain cooked meat, fish, egg and many vegetables are fine in small amounts.
  openings:
    - Keep treats and extras to about 10% of {name}’s daily calories, with the rest from a complete food.
  estimate: treats
  facts:
    - text: Packaged dog treats are rich, averaging 332 calories per 100 g, and add up fastest in small dogs.
      sources: [morelli-2017-dog-treats]
      when: {species: dog}
    - Too many cause weight gain and unbalance the diet.
  steps:
    - do: Use tiny pieces of kibble, or plain cooked chicken, fish or egg. Carrot, green beans, pumpkin and blueberries are safe too.
    - avoid: Never share chocolate, grapes, raisins, onion, garlic or anything with xylitol.
      sources: [cortinovis-2016-toxic-foods]
    - do: Take treat calories out of meals, and skip fatty, salty or seasoned scraps.

- id: water
  match:
    - fountain
    - drink* + after _ run, after _ walk, after exercise, loads, lots, a lot, bottled, filtered, rain
    - drink* + tap, faucet, sink, glass
    - drink*, water + never, hardly, barely, doesnt, not much, rarely, encourage
    - $amount, normal + water, drink*
    - drink more, drink enough, water intake, water fountain, hydrat*, tap water, more water, water bowl, should water
  strong_match:
    - water + overnight, at night, take away, limit, restrict*
  direct_answers:
    - asked: bottled water, filtered water, distilled water, tap water
      text: Tap water that is safe for you is fine for {name}. Bottled or filtered water isn’t needed.
      selects_topic: true
    - asked: fountain
      text: A fountain encourages many pets to drink. Clean it at least weekly, and keep a bowl out too.
    - asked: tap, faucet, sink, running
      text: Many pets prefer fresh, moving water, and tap water is fine for them. A fountain often goes down well.
    - asked: water + next to, beside, near + food, litter
      text: Put water a little away from food, and well away from any litter box.
      selects_topic: true
    - asked: more, encourage, barely, hardly, never, hydrat*
      text: Wet food is the easiest way to get more water in. Add a fountain or several fresh bowls around the home.
    - asked: change _ water, replace _ water, refresh _ water, wash _ water bowl + $frequency
      text: Give fresh water at least once a day, and wash the bowl daily.
      selects_topic: true
    - asked: paw in _ water, paws at _ water, dips _ paw
      text: Pawing at water is normal play, or a way to find the surface. Try a wide, shallow bowl or a fountain.
      when: {species: cat}
      selects_topic: true
  openings:
    - Most pets need about 40–60 ml of water per kilogram (about 1 fl oz per pound) each day, and drink less when they eat wet food.
  estimate: water
  facts:
    - text: Cats take in about 40% more water in total on wet food than on dry.
      sources: [buckley-2011-dietary-water-urine]
      when: {species: cat}
    - text: Drinking and urinating more than usual can be a sign of kidney disease.
      sources: [oneill-2013-chronic-kidney-disease-dogs]
      when: {species: dog}
    - Heat, exercise and dry food all raise the need.
  steps:
    - do: Keep fresh water available at all times, and never restrict it.
    - do: After hard exercise, offer small drinks a few minutes apart rather than one huge one.
      when: {species: dog}
    - do: Offer wet food, a fountain, or wide bowls in several places away from food and litter.
      when: {species: cat}
    - call: See your vet if {name} is drinking clearly more than before. Diabetes and kidney disease are common causes.

- id: fussy-eating
  match:
    - fussy, picky, finicky, bored of _ food, bored with _ food
    - turn* _ nose up, holds out for, hand feed*, topper
  openings:
    - Fussiness is often learned, but rule out illness or dental pain first if it is new.
  facts:
    - text: Loss of appetite in a cat can come from illness, pain, nausea or stress.
      sources: [taylor-2022-inappetent-cat]
      when: {species: cat}
    - text: Many different illnesses cause a loss of appetite.
      sources: [delaney-2006-anorexia]
      when: {species: dog}
  steps:
    - do: Keep to one complete food at set times, cut out treats and scraps, and try warming it or adding a little wet food.
    - do: Take the bowl away after 15 to 20 minutes, without offering something tastier.
      when: {species: dog}
    - avoid: Never wait a cat out. Going without food can cause liver disease.
      sources: [webb-2018-hepatic-lipidosis]
      when: {species: cat}
    - call: Call your vet if {name} eats nothing for 24 hours or is losing weight.

- id: eating-fast
  match:
    - eat*, food, finishes + seconds, too quick
    - eat* _ fast, eat* _ quickly, slow feeder, slow _ down _ eating, gulp*, inhales, wolfs, scarf*, puzzle feeder
    - gobbl*, slow _ eating, hoover* _ food, bolts _ food
  strong_match:
    - eat* _ fast + bowl, slow
  direct_answers:
    - asked: throw* up, vomit*, regurgitat*, sick + eating fast, eating too fast, eats too fast, eats so fast + why
      text: Gulping a meal often brings it straight back up. Smaller, slower meals usually fix it.
      selects_topic: true
  openings:
    - Slow meals down, since gulping causes regurgitation and swallowed air.
  facts:
    - text: Small, frequent meals and puzzle feeders help prevent overeating in cats.
      sources: [sadek-2018-feline-feeding]
      when: {species: cat}
    - text: In bloat, the stomach fills rapidly with air, mostly in large, deep-chested breeds.
      sources: [evans-2010-gastric-dilatation-volvulus]
      when: {species: dog}
    - text: Food that comes straight back up undigested is often due to speed.
      when: {species: cat}
  steps:
    - do: Use a slow-feeder bowl or food puzzle, split food into smaller meals, and feed pets apart.
    - call: See your vet if {name} keeps bringing food up, loses weight or is newly ravenous.
  go_now:
    - text: The belly swells, or {name} retches with nothing coming up.
      when: {species: dog}

- id: begging
  match:
    - nick*, steal*, snatch*, stole, pinch* + food, counter, table, plate, bin, trash
    - starving, always seems hungry, always looks hungry, still hungry + $pet
    - always want* feeding, always want* food, obsessed with food, never full, hungry all the time
    - beg, begs, begging, always hungry, acts starving, constantly hungry, steal* food, counter surf*, food obsessed
    - pester*, never been fed + food, fed, acts
  direct_answers:
    - asked: steal*, counter surf*
      text: Stealing food rewards itself, so keep counters clear, block the kitchen when you’re out, and teach “leave it”.
  openings:
    - Begging is usually a habit that has been rewarded, rather than a sign of too little food.
  facts:
    - text: Giving in leads to extra weight, which can shorten life.
      sources: [brooks-2014-aaha-weight-management]
  steps:
    - do: Measure the daily ration, spread it over more meals or a food puzzle, and never feed from the table. Keep counters clear.
    - call: See your vet if the hunger is new, or comes with weight loss or more thirst. Diabetes, thyroid disease and worms can all cause it.
    - do: Ignore it every time, and have the whole household do the same. Check that you can feel {name}’s ribs.

- id: cat-eating-dog-food
  species: cat
  strong_match:
    - dog food, dogs food, dog kibble, dogs kibble, dog biscuits, dogs biscuits, puppy food, dogs dinner
    - eat the dogs, have the dogs, give him the dogs, give her the dogs, share the dogs + food, kibble, ran out, run out
  openings:
    - One meal of dog food won’t harm a cat, but it must not be the regular diet.
  facts:
    - Dog food has too little taurine, protein, vitamin A and arachidonic acid for a cat.
    - text: Too little taurine can make a cat’s heart muscle fail.
      sources: [pion-1987-taurine-cardiomyopathy]
    - Cats are obligate carnivores, and a lack of taurine can also blind them.
  steps:
    - do: Go back to a complete cat food as soon as you can. An inexpensive one is fine, and pet food banks can help with cost.
    - do: Feed your pets separately, and pick up leftovers.

- id: dog-eating-cat-food
  species: dog
  strong_match:
    - cat food, cats food, cat kibble, cats kibble, kitten food
    - cats dinner, cat biscuits, cats bowl
  openings:
    - A few stolen bites of cat food won’t harm a dog, but it shouldn’t be the regular diet.
  facts:
    - It is richer in fat and protein than a dog needs, so it causes weight gain and stomach upsets.
    - text: Some dogs get pancreatitis after fatty food.
      sources: [lem-2008-diet-pancreatitis]
  steps:
    - do: Keep {name} on a complete dog food, and feed the cat up high or behind a gate.
    - call: Call your vet about vomiting, a painful belly or lasting diarrhea.

- id: tuna-diet
  species: cat
  match:
    - tuna
  strong_match:
    - tuna + only, just, live on, every day, everyday, daily, instead, nothing but, addicted
  openings:
    - Tuna made for people is fine as an occasional treat, but it is not a complete diet.
  facts:
    - On its own it causes deficiencies of taurine, vitamin E and calcium, and mercury builds up.
    - text: Too little taurine can make a cat’s heart muscle fail.
      sources: [pion-1987-taurine-cardiomyopathy]
  steps:
    - do: Move gradually to a complete cat food, mixing in less tuna each week. A tuna-flavored one can help. Choose tuna in water, with no added salt.
    - avoid: Never starve a cat into switching. Days without food can cause fatty liver disease.
      sources: [webb-2018-hepatic-lipidosis]

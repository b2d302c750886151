- id: grain-free
  strong_match:
    - grain free, grainfree + heart, dcm, better, need, allerg*
    - grain free, grainfree, gluten, legume, are grains, is grain
    - without grains, no grains, corn _ filler
  direct_answers:
    - asked: heart, dcm
      text: There may be a link between some grain-free foods and heart disease in dogs, and it is still being studied.
      when: {species: dog}
  openings:
    - Most pets don’t need a grain-free food. Grains are digestible, and allergy to them is uncommon.
  facts:
    - text: Grain-free foods rich in peas or lentils have been linked with a heart disease (DCM) in dogs, though cause is not proven.
      sources: [freeman-2022-diet-dilated-cardiomyopathy]
      when: {species: dog}
    - text: The foods most often behind allergies in cats are beef, fish and chicken.
      sources: [mueller-2016-food-allergens]
      when: {species: cat}
  steps:
    - do: Choose a complete food from an established maker, change over about a week, and ask your vet before feeding grain-free long term.
    - call: If {name} eats grain-free and tires easily, coughs or faints, ask for a heart check.
      when: {species: dog}

- id: raw-diet
  strong_match:
    - raw diet, raw food, raw feed*, raw fed, barf, feed* raw, on raw, go raw, going raw, raw meat, is raw better, to raw
    - raw + breeder, switch*, swear*, freeze dried, healthier, daily, kibble, feeding
  openings:
    - Vets generally advise against raw feeding.
  facts:
    - text: There is no solid evidence for many of the benefits claimed, and raw diets can be unbalanced.
      sources: [davies-2019-raw-diets]
    - text: Raw meat carries bacteria such as Salmonella that can infect pets and the people they live with.
      sources: [davies-2019-raw-diets]
    - Freezing doesn’t make it safe. The risk is greatest around young children and anyone pregnant, elderly or immunocompromised.
    - text: A growing animal needs a complete and balanced diet, because mistakes can damage bones for life.
      when: {under_age_months: 12}
  steps:
    - do: A complete cooked food is safer. If you still choose raw, use a complete commercial product, and wash hands, bowls and surfaces after every meal.

- id: homemade-diet
  match:
    - homemade, home cook*, homecook*, cook for
  strong_match:
    - chicken and rice, chicken rice, just chicken, only chicken, meat and veg*, human food + forever, long term, permanently, every day, live on, all the time, instead of
    - home made, homemade, home cook*, homecook*, cook for, cooking for, make _ own food, cook _ food, cook _ meals + $food, recipe, dog, cat, him, her
    - cook*, make, making, prepar* + $food, meals + myself, from scratch, my own, at home, instead of
    - chicken, mince, beef, turkey, meat + rice, veg*, potato + enough, balanced, complete, daily, as his food, as her food
  direct_answers:
    - asked: chicken, mince, rice, meat
      text: Meat with rice or vegetables isn’t a complete diet. It is fine for a few days, but not long term.
  openings:
    - Home cooking is safe long term only with a recipe balanced by a veterinary nutritionist.
  facts:
    - text: Of 94 homemade cat food recipes analyzed, not one met all of a cat’s nutrient needs.
      sources: [wilson-2019-home-prepared-cat-diets]
      when: {species: cat}
    - Meat, rice and vegetables alone lack calcium and several vitamins and minerals.
    - text: A long shortage of one vitamin, thiamine, can be fatal.
      sources: [kritikos-2017-thiamine]
      when: {species: dog}
  steps:
    - do: Ask your vet for a referral, and follow the recipe and its supplement exactly. Leave out onion and garlic.
    - do: Until then, keep {name} on a complete commercial food.

- id: vegan-diet
  strong_match:
    - need meat, need to eat meat, without meat, obligate carnivore
    - vegan, vegetarian, plant based, meat free
    - go veggie, be veggie, dont eat meat, no meat, meatless
  openings:
    - text: Cats are obligate carnivores that need taurine and other nutrients from meat. A meat-free diet risks serious deficiencies, so vets don’t recommend it.
      when: {species: cat}
    - A dog can live on a meat-free diet, but only a properly formulated, complete one.
  facts:
    - text: Studies are few and small, so researchers urge caution. Taurine, vitamin B12 and folate are the main concerns.
      sources: [dominguez-oliva-2023-vegan-diets]
    - text: Too little taurine can make a cat’s heart muscle fail.
      sources: [pion-1987-taurine-cardiomyopathy]
      when: {species: cat}
  steps:
    - avoid: Don’t make it at home. Choose a commercial food labeled complete.
      when: {species: dog}
    - call: Talk to your vet first, and plan regular checkups.
    - do: Feed a complete, meat-based cat food.
      when: {species: cat}

- id: bones-and-chews
  species: dog
  match:
    - bone, tennis ball, throw* sticks, antler, rawhide, raw hide, hooves, bully stick, pig ear, pigs ear, nylabone, yak chew, chews, chew toy, sticks
    - chew + safe*, long lasting, best, which
  strong_match:
    - raw bone, marrow bone, antler, rawhide
    - tennis ball, nylabone, bone + $teeth
  direct_answers:
    - asked: cooked, roast, leftover
      text: Don’t give cooked bones. They splinter, and can pierce or block the gut.
    - asked: antler, hooves, nylabone
      text: Antlers, hooves and hard nylon chews are hard enough to break teeth, so they are best avoided.
    - asked: rawhide, raw hide
      text: Rawhide can choke a dog or block the gut if pieces are swallowed, so choose something safer or supervise closely.
    - asked: tennis ball
      text: Tennis balls are fine for supervised fetch, but constant chewing wears the teeth, and pieces can be swallowed.
    - asked: throw*, stick + stick
      text: Thrown sticks can impale the mouth or throat, so use a rubber toy instead.
    - asked: pig* ear, bully stick, pizzle
      text: These are fine now and then with supervision, but they are high in calories, can carry Salmonella, and the last piece can choke.
  openings:
    - Choose chews that bend or dent under your thumbnail and are too big to swallow.
  facts:
    - Bones, antlers, hooves and hard nylon can break teeth, and rawhide chunks can choke a dog or block the gut.
    - text: Bone was the object in 81% of dogs treated for something stuck in the esophagus.
      sources: [burton-2017-oesophageal-foreign-body]
  steps:
    - avoid: Never give cooked bones, which splinter. Raw ones carry bacteria and can still do damage.
    - do: Try rubber toys or VOHC-accepted dental chews. Supervise, and take away small pieces.
  go_now:
    - "{name} is choking, retching or vomiting repeatedly after a chew."

- id: toxic-foods
  match:
    - keep away from, off limits, no go + food, foods, eat
    - toxic, poison*, dangerous, bad for, avoid, not eat, cant eat, cannot eat, never, unsafe, harmful + foods, human food, what food, which food, people food
    - never eat, never have, never give, never feed, cant have + what, which, anything
  strong_match:
    - what cant _ eat, what shouldnt _ eat, foods _ avoid, foods _ toxic, foods _ poisonous
    - food, leftovers + toxic, poisonous, dangerous, keep away + what, which, list
  openings:
    - A handful of everyday foods are truly dangerous.
  facts:
    - text: Chocolate, grapes and raisins, onions and garlic, xylitol, macadamia nuts, alcohol and raw bread dough have all poisoned pets.
      sources: [cortinovis-2016-toxic-foods]
    - Also keep away coffee, moldy food, cooked bones, corn cobs and fatty scraps.
  steps:
    - do: Check labels for xylitol (birch sugar), which is in some gum, candy and peanut butter.
  go_now:
    - "{name} may have eaten any of these. Call a vet or a poison line without waiting for signs."

- id: food-allergy
  match:
    - food allerg*, food intoleran*, elimination diet, diet trial, food trial, hypoallergenic food, hydroly*, novel protein, sensitive stomach, limited ingredient
    - allerg* + $food, chicken, beef
  strong_match:
    - allergy test*, allergy blood test, elimination diet, intolerance test, sensitivity test
  openings:
    - A food allergy can be confirmed only by a strict elimination diet, guided by your vet.
  facts:
    - text: The usual culprits are beef, dairy, chicken and wheat in dogs, and beef, fish and chicken in cats.
      sources: [mueller-2016-food-allergens]
    - Mail-in hair and saliva tests can’t diagnose an allergy.
    - text: Blood tests for food allergy are unreliable.
      sources: [mueller-2017-food-allergy-tests]
    - It usually shows as year-round itching, ear infections or stomach upsets.
  steps:
    - do: Feed only the trial diet for at least 8 weeks.
      sources: [olivry-2015-elimination-diet-duration]
    - do: Ask about a hydrolyzed diet. Foods sold as “limited ingredient” often contain unlisted ingredients.
      sources: [olivry-2018-label-discrepancies]
    - avoid: Give no treats, scraps or flavored chews during the trial.

- id: bland-diet
  match:
    - bland diet, bland food, upset stomach, upset tummy
  strong_match:
    - pumpkin, rice + loose stool, diarr*, runny, upset
    - bland diet, bland food, chicken and rice, chicken rice, rice and chicken + upset, tummy, stomach, diarr*, how long, how much, sick
    - feed, food + tummy bug, stomach bug, dodgy tummy, upset tummy, upset stomach, after being sick
  openings:
    - For a mild stomach upset, small meals of plain boiled chicken and white rice, or a vet’s gut diet, are fine for two or three days.
  facts:
    - text: Most bouts of simple diarrhea pass with supportive care, and needless antibiotics may do harm.
      sources: [marks-2011-enteropathogenic-bacteria]
  steps:
    - do: Use no skin, bones, fat or seasoning. Keep water available, then mix the usual food back in, since this isn’t balanced long term.
    - avoid: Don’t fast a cat, a puppy or a diabetic pet, and don’t give human stomach medicines.
    - call: See your vet if it isn’t better in two days, or sooner for a young or frail pet.
  go_now:
    - There is repeated vomiting, blood, weakness or a painful belly.

- id: body-condition
  match:
    - weigh, weighs, weight + should, ideal, normal, right, average, ok, okay, healthy
    - feel _ ribs, see _ ribs, waist, belly pouch, saggy belly
    - too big, too small, too light, too much, normal, ok, okay, healthy + kg, kilo, lb, pound, weigh*
    - too big, too small + $pet
    - overweight, over weight, too fat, fat, obese, chubby, chonky, underweight, too thin, too skinny, skinny, ideal weight, healthy weight, right weight, normal weight, good weight, body condition, should _ weigh, too heavy
    - chunky, chonk, big boned, podgy, tubby, plump, porky, healthy size
  openings:
    - Body shape tells you more than the scale does.
  facts:
    - At a healthy weight you can feel the ribs easily, see a waist from above, and see the belly tuck up from the side.
    - text: Dogs that were overweight in middle age lived shorter lives in all 12 breeds studied.
      sources: [salt-2019-overweight-life-span]
      when: {species: dog}
    - text: Both thin cats and very obese cats live shorter lives.
      sources: [teng-2018-cat-body-condition-life-span]
      when: {species: cat}
    - Healthy weights vary widely, even within a breed.
  steps:
    - do: Ask your vet for a body condition score and a target weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: If the ribs are hard to find, measure meals and cut treats. Any weight loss must be gradual.

- id: weight-loss-plan
  match:
    - lose weight, lose _ weight, lose _ pounds, lose _ kg, lose _ lbs + $pet
    - losing weight safely, slim down, on a diet, weight loss food, weight loss plan, diet food, weight off, weight down + $pet
    - lose, shift, drop + a kilo, a pound, kg, kilos, lbs, pounds + $pet
  strong_match:
    - diet, slim*, slimm*, shed, shift + fat, chubby, overweight, obese, chonk*, tubby, podgy, pounds, kilos + $pet
    - needs to lose, need to lose, has to lose, should lose + kilo, kg, pound, lb, weight, bit + $pet
    - help, get, make, needs to, need to, how, has to + lose weight, lose _ weight, slim down, weight off, weight down + $pet
    - slim _ down, drop _ kilo, drop _ pound, pounds off, kilos off, rate of weight loss, to slim, safely slim
    - lose weight, weight loss, diet + how fast, how quickly, safe*, vet say*, vet said
  openings:
    - text: Aim for slow loss, of about 1 to 2% of body weight a week.
      when: {species: dog}
    - Aim for slow loss, of about 0.5 to 1% of body weight a week.
  facts:
    - text: A good plan combines fewer calories, a suitable food, exercise and changed habits.
      sources: [brooks-2014-aaha-weight-management]
  steps:
    - do: Ask your vet for a target weight, since calories are worked out from the ideal weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: Measure every meal, keep treats under 10% of calories, add daily walks or play, and weigh {name} every two to four weeks.
    - avoid: Never crash-diet a cat. An overweight cat that stops eating can develop fatty liver disease.
      sources: [webb-2018-hepatic-lipidosis]
      when: {species: cat}
    - avoid: Cut out table scraps and free feeding. A weight-loss food is safer than a big cut in portions.

- id: growth
  match:
    - how big will, full grown, fully grown, stop growing, adult size, adult weight, growth chart, how big _ get
    - full size, how big is _ going
  strong_match:
    - $young + should _ weigh, weigh
    - $young + gain, put on + week, month, how much
  openings:
    - text: Small dogs finish growing at about 9 to 12 months, medium ones by 15 months, and large and giant breeds at 18 to 24 months.
      when: {species: dog}
    - Most cats are fully grown at 12 to 18 months, though large breeds such as Maine Coons take up to four years.
  facts:
    - text: Growth charts for five size groups describe healthy growth from 12 weeks to 2 years.
      sources: [salt-2017-puppy-growth-standards]
      when: {species: dog}
    - text: A cat counts as a kitten until 1 year old.
      sources: [quimby-2021-feline-life-stage]
      when: {species: cat}
    - text: A healthy kitten gains about 100 g a week, or a pound a month, until 5 or 6 months.
      when: {species: cat, under_age_months: 12}
  steps:
    - do: Weigh {name} monthly. The gain should be steady, with ribs that stay easy to feel.
    - do: Feed a complete growth food until then, and see your vet if the weight stalls or drops.
      when: {under_age_months: 12}

- id: gaining-weight
  match:
    - gain weight, put weight on, put on weight, fatten, bulk up + how, help, best, need
    - weight loss, losing weight, get thin + cause*, old*, senior, normal
  openings:
    - Have a vet check a thin pet first. Unplanned weight loss isn’t normal, even in old age.
  facts:
    - Common causes include worms, dental pain, diabetes, and thyroid, kidney or gut disease.
    - text: In cats, weight loss can begin three years before kidney disease is diagnosed.
      sources: [freeman-2016-weight-loss-kidney-disease]
      when: {species: cat}
  steps:
    - do: Ask your vet for a body condition score and a target weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: Raise a complete food by about a tenth at a time, in small, frequent meals, rather than adding fatty scraps. Weigh {name} every two weeks.

- id: carbohydrates
  match:
    - carb, carbohydrate, all meat, only meat, just meat, carnivore, omnivore
  openings:
    - Meat alone isn’t a complete diet, since it lacks calcium and several vitamins. Cooked carbohydrates aren’t essential, but dogs and cats digest them well.
  steps:
    - do: Choose a complete food that suits {name} and keeps a healthy weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - call: Ask your vet about a low-carbohydrate diet only for a condition such as diabetes in a cat.

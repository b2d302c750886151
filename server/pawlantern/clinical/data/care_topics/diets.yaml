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
    - Grain-free isn’t healthier, and most food allergies are to an animal protein.
  steps:
    - do: Choose a complete food from an established maker, change over about a week, and ask your vet before feeding grain-free long term.
    - call: If {name} eats grain-free and tires easily, coughs or faints, ask for a heart check.
      when: {species: dog}

- id: raw-diet
  strong_match:
    - raw diet, raw food, raw feed*, raw fed, barf, feed* raw, on raw, go raw, going raw, raw meat, is raw better, to raw
    - raw + breeder, switch*, swear*, freeze dried, healthier, daily, kibble, feeding
    - feed, feeding + raw chicken, raw beef, raw mince + diet, daily, every day
  direct_answers:
    - asked: bird flu, avian flu, h5n1, h5 n1 + raw
      text: Raw poultry and raw milk have given cats fatal bird flu, and freezing or freeze-drying doesn’t kill the virus. Feed cooked food.
      when: {species: cat}
      selects_topic: true
    - asked: freez*, frozen
      text: Freezing or freeze-drying doesn’t kill bacteria such as Salmonella in raw meat.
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
    - Bones in it can break teeth or block the gut.
  steps:
    - do: Talk to your vet first, since a complete cooked food is safer. If you still choose raw, use a complete commercial product, and wash hands, bowls and surfaces after every meal.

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
    - text: Deficiencies build up unseen, and some, such as a lack of thiamine, can be fatal.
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
    - text: Cats also need vitamin A and arachidonic acid, which they can’t make from plants.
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
    - chicken neck, chicken feet, duck neck, turkey neck
  direct_answers:
    - asked: neck, feet
      text: Necks and feet contain bone that can choke a dog or block the gut, and raw ones carry bacteria. They don’t replace brushing.
    - asked: cooked, roast, leftover
      text: Never give cooked bones, which splinter and can pierce or block the gut.
    - asked: yak chew, himalayan, coffee wood, olive wood
      text: Very hard chews can break teeth, and the last piece can be swallowed. Supervise, and skip any that you can’t dent with a thumbnail.
      selects_topic: true
    - asked: raw bone, marrow
      text: Raw bones splinter less than cooked ones, but can still break teeth, get stuck or carry bacteria, so most vets advise against them.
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
    - do: Try rubber toys or VOHC-accepted dental chews. Supervise, and take away small pieces.
    - avoid: Raw bones carry bacteria and can still do damage. Never give cooked bones, which splinter and can pierce or block the gut.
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
  direct_answers:
    - asked: christmas, xmas, thanksgiving
      text: Keep away chocolate, anything with raisins (mince pies, Christmas pudding), onion stuffing and gravy, cooked bones and alcohol.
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
  offers_poison_line: true

- id: food-allergy
  match:
    - food allerg*, food intoleran*, elimination diet, diet trial, food trial, hypoallergenic food, hydroly*, novel protein, sensitive stomach, limited ingredient
    - allerg* + $food, chicken, beef
  strong_match:
    - allergy test*, allergy blood test, elimination diet, intolerance test, sensitivity test
  direct_answers:
    - asked: hair, saliva, mail, online, intolerance test
      text: Mail-in hair and saliva tests can’t diagnose an allergy.
    - asked: sensitive stomach, sensitive tummy + $food
      text: Choose one complete, easily digested food, change to it gradually and cut out scraps. See your vet if upsets keep coming back.
      selects_topic: true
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
    - do: Afterward, your vet will reintroduce the old food to see whether the signs return.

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
    - do: Use about one part chicken to two parts rice for a dog, and mostly chicken for a cat.
  go_now:
    - There is repeated vomiting, blood, weakness or a painful belly.

- id: carbohydrates
  match:
    - carb, carbohydrate, all meat, only meat, just meat, carnivore, omnivore
  openings:
    - Meat alone isn’t a complete diet, since it lacks calcium and several vitamins. Cooked carbohydrates aren’t essential, but dogs and cats digest them well.
  steps:
    - do: Choose a complete food that suits {name} and keeps a healthy weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - call: Ask your vet about a low-carbohydrate diet only for a condition such as diabetes in a cat.

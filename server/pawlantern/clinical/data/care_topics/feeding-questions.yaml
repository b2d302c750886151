- id: safe-fruit-and-vegetables
  strong_match:
    - fruit, vegetable, veggies, veg + what, which, any, list, best
  openings:
    - "Many plain fruits and vegetables make good treats: carrot, green beans, cucumber, cooked pumpkin, blueberries, banana, melon and cored apple."
  steps:
    - avoid: Never give grapes, raisins, onion, garlic, leeks or chives.
      sources: [cortinovis-2016-toxic-foods]
    - do: Remove pits, seeds and rinds, cut them small, and keep all treats to 10% of {name}’s calories.

- id: going-without-food
  strong_match:
    - how long + without food, without eating, not eat*, go off food
    - fasting, fast him, fast her + danger*, safe, ok, why, good, should
  openings:
    - text: A cat should see a vet after 24 hours without food, and a kitten after about 12.
      when: {species: cat}
    - A healthy adult dog can miss a meal or two, but should see a vet after 24 to 48 hours. Don’t wait with a puppy, a toy breed or a diabetic dog.
  facts:
    - text: A cat that stops eating, especially an overweight one, can develop fatty liver disease, which is very serious without early care.
      sources: [webb-2018-hepatic-lipidosis]
      when: {species: cat}
    - text: A poor appetite can be a sign of illness such as kidney disease.
      sources: [oneill-2013-chronic-kidney-disease-dogs]
      when: {species: dog}
  go_now:
    - "{name} also won’t drink, or is vomiting, weak or yellow in the gums."

- id: growth-food
  match:
    - kitten food, puppy food, special food + need, until, how long, why
    - $young + what _ feed, what _ eat
  openings:
    - "Until they finish growing, puppies and kittens need a complete food labeled for growth: about 12 months, or up to 24 for giant dogs."
  facts:
    - text: Too much or too little of a mineral can disturb a puppy’s bone development.
      sources: [dobenecker-2011-excess-calcium-puppies]
      when: {species: dog}
    - text: A cat counts as a kitten until 1 year old.
      sources: [quimby-2021-feline-life-stage]
      when: {species: cat}
  steps:
    - do: Choose a large-breed puppy food for a dog that will weigh over about 25 kg (55 lb).
      when: {species: dog}
    - do: Feed three or four meals a day until 6 months, following the guide on the package.

- id: storing-food
  strong_match:
    - wet food, canned food, opened, kibble, tin, pouch + fridge, refrigerat*, store, storing, stay out, sit out, left out, go bad, go off, expire*
  openings:
    - Opened wet food keeps for about three days, covered, in the fridge. Throw away any left in the bowl after about two hours.
  steps:
    - do: Keep dry food sealed in its own bag, somewhere cool, and use it within about six weeks of opening. Wash bowls daily.
    - avoid: Don’t feed anything moldy or rancid.

- id: protein
  strong_match:
    - high protein, too much protein, low protein, enough protein, more protein
  openings:
    - Protein doesn’t damage healthy kidneys, and older pets need plenty of it to keep their muscle.
  facts:
    - text: Pets that already have kidney disease do better on a prescription kidney diet.
      sources: [ross-2006-renal-diet-cats, jacob-2002-renal-diet-dogs]
  steps:
    - do: Any complete food for {name}’s life stage has enough. Ask your vet before restricting it.

- id: choosing-food
  match:
    - what + should i feed, do i feed, to feed, should he eat, should she eat
    - supermarket, store brand, own brand, cheap, budget, fresh + $food
    - best, which, what, good, recommend*, choose, brand, cheap, expensive, premium, quality + dog food, cat food, kibble, best diet, food should, puppy food, kitten food, food is best, food for, brand of food, should i feed
    - best diet, by product, byproduct, aafco, complete and balanced, royal canin, purina
    - food, kibble + quality, decent, any good
    - $food + is _ bad, is _ good, is _ ok, any good, rubbish, junk + bakers, pedigree, whiskas, felix, iams, hills, blue buffalo, friskies, fancy feast, meow mix, harringtons, wagg, kirkland, orijen, acana, go cat
  strong_match:
    - bakers, pedigree, whiskas, iams, blue buffalo, friskies, fancy feast, meow mix, harringtons, wagg, kirkland, orijen, acana, go cat + bad, good, ok, okay, rubbish, junk, healthy, decent
  direct_answers:
    - asked: label, ingredient* + read, understand, mean, look for + food, kibble, meal
      text: Look first for a “complete” statement for the right species and life stage, then the calories. The ingredient list says little about quality.
      selects_topic: true
    - asked: meat meal, chicken meal, meat and animal derivatives, animal derivatives
      text: Meat meal and animal derivatives are cooked, dried or mixed animal parts. They are legitimate sources of protein.
      selects_topic: true
    - asked: insect + $food, protein
      text: A complete insect-based food is an acceptable option, though long-term studies are few.
      selects_topic: true
    - asked: farmers dog, butternut box, fresh food, ollie, nom nom
      text: Gently cooked fresh foods are fine if they are complete and balanced, but there is no good evidence that they beat a good kibble.
      selects_topic: true
    - asked: complementary + $food, complete, mean*
      text: A “complete” food has every nutrient that a pet needs. A “complementary” one doesn’t, and is only a treat or topper.
      selects_topic: true
    - asked: breed specific
      text: Breed-specific foods aren’t necessary. Life stage and size matter more.
      selects_topic: true
    - asked: by product, byproduct
      text: By-products are nutritious organ meats, not filler or a sign of poor food.
  openings:
    - Choose a food labeled “complete and balanced” for {name}’s species and life stage. Price and marketing words say little about quality.
  facts:
    - text: No one brand is best. The right food meets the individual pet’s needs and keeps a healthy weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
  steps:
    - do: Look for an AAFCO or FEDIAF statement, from a maker that employs nutritionists and tests its foods. By-products are nutritious organ meats, not filler.
    - do: Use a puppy or kitten food until growth is finished.
      when: {under_age_months: 12}
    - do: Pick one made for large-breed puppies.
      when: {species: dog, under_age_months: 12, breed_groups: [large, giant]}
    - do: Change foods gradually, over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - call: With {name}’s condition, ask your vet whether a prescription diet is needed.
      when: {conditions: [diabetes, kidney, liver, pancreatitis, urinary, heart]}
    - do: Judge it by {name}’s weight, coat and stools, and ask your vet if you aren’t sure.

- id: changing-food
  match:
    - switch*, chang*, transition*, swap*, move, moving + $food, brand, flavor, flavour
    - new food
  strong_match:
    - transition*, switch*, swap*, chang*, get him onto, get her onto + dry to wet, wet to dry, to wet, to dry, onto wet
    - new kibble, new food, new bag, new brand + mix*, start, old, straight, how
  openings:
    - Change foods gradually, mixing the old and new over about a week.
  facts:
    - text: Spreading the change over 4 to 7 days may make a stomach upset less likely.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - A sudden switch can cause vomiting or diarrhea.
  steps:
    - do: Start with a quarter new food and three quarters old, then half and half, then three quarters new, for about two days each. Slow down if stools go soft.
    - avoid: Never starve a cat into accepting a new food, which risks liver disease.
      when: {species: cat}
    - call: Call your vet if vomiting or diarrhea lasts more than a day or two, or {name} won’t eat.

- id: adult-food
  strong_match:
    - still + kitten food, puppy food
    - adult food, adult kibble, adult dog food, adult cat food, off puppy food, off kitten food, stop _ puppy food, stop _ kitten food, stay on puppy food, stay on kitten food
    - grown up food, junior food
  direct_answers:
    - asked: $young + have adult, eat adult, eating adult, feed adult
      text: A meal of adult food won’t hurt, but {name} needs a complete growth food until fully grown.
      when: {under_age_months: 12}
      selects_topic: true
    - asked: adult, older, grown + eat* _ kitten food, eat* _ puppy food, have _ kitten food, have _ puppy food
      text: A few bites of growth food are harmless for an adult, but it is too rich as a regular diet.
      when: {min_age_months: 12}
      selects_topic: true
  openings:
    - text: "Move to adult food when growth is finished: about 12 months for small and medium dogs, and 15 to 24 months for large and giant breeds."
      when: {species: dog}
    - Move to adult food at about 12 months. Until then, a kitten needs a food labeled for growth.
  facts:
    - Growth foods are richer in calories and minerals, so they can make an adult overweight.
    - text: Switching too early can leave a growing animal short of energy and nutrients.
      when: {under_age_months: 12}
  steps:
    - do: Mix the new food in over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: Use the new food’s feeding guide, and adjust to keep {name} lean.

- id: senior-food
  strong_match:
    - senior food, senior diet, senior kibble, senior formula, senior dog food, senior cat food
    - $old + what _ eat, what _ feed, best diet, best food, formula
    - 9, 10, 11, 12, 13, 14, 15, 16, 17, 18 + year old, years old + be eating, should _ eat, feed, food
    - $old, old dogs, old cats + less food, more food, fewer calories
  direct_answers:
    - asked: less, more, how much, calories
      text: Older dogs often need fewer calories, while very old cats may need more. Go by body condition.
  openings:
    - A healthy older pet doesn’t have to change to a “senior” food. The term has no fixed nutritional meaning.
  facts:
    - text: Food should be chosen for the individual, checking both body fat and muscle at every life stage.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - Many older pets need fewer calories as they slow down, though very old cats may need more.
  steps:
    - do: Feed a complete food with good protein, adjust calories to hold a lean weight, and change only gradually.
    - call: Ask at the next checkup, since blood tests may show a need for a kidney or other prescription diet.
    - call: Weight loss or a poor appetite needs a vet, not just a new food.

- id: wet-or-dry
  match:
    - wet, canned, tinned + dry, kibble, biscuits
    - only eats dry, only eat dry, only eats kibble, only eats wet, wont eat wet, wont eat dry
    - wet food, dry food, canned food, tinned food, only kibble, just kibble, only dry, kibble + better, bad, ok, enough, need, worse, good, healthier
    - cans, pouch*, tins + or, vs, versus + kibble, biscuits, dry
    - wet food, dry food, canned food + should, kidney, true, urinary
  strong_match:
    - wet or dry, dry or wet, wet vs dry, dry vs wet, wet and dry, wet versus dry, mixed feeding
    - only feed, just feed, only eat, only on + biscuits, kibble, dry
    - dry food, kibble, biscuits + $teeth
  direct_answers:
    - asked: mix, mixing, combine + two, 2, different + kibble, brand, food
      text: You can mix two foods if both are complete. Add the new one gradually, and keep the total calories the same.
      selects_topic: true
    - asked: dry food, kibble + cause*, bad for + kidney*
      text: Dry food hasn’t been shown to cause kidney disease, though wet food does add water.
      when: {species: cat}
      selects_topic: true
    - asked: kibble, dry food, commercial + processed, junk, bad for, unhealthy, toxic, cause cancer
      text: Complete kibble is a safe, balanced diet. There is no good evidence that processing makes it harmful.
      selects_topic: true
    - asked: soak*, add water, adding water, moisten, soften, water to, water on + kibble, biscuits, dry food, food
      text: Adding warm water to kibble is fine. It softens it for young or sore mouths and adds fluid. Throw away leftovers within an hour or so.
      selects_topic: true
    - asked: $teeth
      text: Ordinary kibble does little to clean teeth, so that is no reason to choose it. Brushing works far better.
  openings:
    - Wet and dry foods are both fine if they are labeled complete, and you can mix them.
  facts:
    - text: Cats take in more water on wet food, which makes their urine more dilute.
      sources: [buckley-2011-dietary-water-urine]
      when: {species: cat}
    - text: Wet food is a good choice for a cat with urinary or kidney trouble or extra weight.
      when: {species: cat}
    - Wet food adds water, while dry food is cheaper and has more calories per bite. Ordinary kibble does little to clean teeth.
    - text: Either can suit, as long as it meets {name}’s needs and keeps a healthy weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
      when: {species: dog}
  steps:
    - do: If you mix them, reduce each so that the day’s calories stay the same. Keep fresh water available.
    - do: Make any change gradually, over about a week.
    - do: Measure dry food, and don’t leave wet food out for more than about two hours.

- id: safe-fruit-and-vegetables
  match:
    - fruit, vegetable, veggies, veg + need, can, good, ok, safe
    - fruit, vegetable, veggies, veg + have, eat, should, give
  strong_match:
    - fruit, vegetable, veggies, veg + what, which, any, list, best
  openings:
    - "Many plain fruits and vegetables make good treats: carrot, green beans, cucumber, cooked pumpkin, blueberries, banana, melon and cored apple."
  facts:
    - text: Cats don’t need them, so they are only an extra to a complete food.
      when: {species: cat}
  steps:
    - avoid: Never give grapes, raisins, onion, garlic, leeks or chives.
      sources: [cortinovis-2016-toxic-foods]
    - do: Serve them plain and cut small, without pits, seeds or rinds. Keep all treats to 10% of {name}’s calories.

- id: growth-food
  match:
    - kitten food, puppy food, special food + need, until, how long, why
    - $young + what _ feed, what _ eat
    - $young + what + be eating, should _ eat, to feed
  direct_answers:
    - asked: large breed + puppy food, formula, kibble
      text: Large-breed puppy food limits calories and calcium, so that bones grow steadily. It lowers the risk of joint disease.
      when: {species: dog}
      selects_topic: true
  openings:
    - text: Until about 12 months, a kitten needs a complete food labeled for growth. Adult food isn’t rich enough.
      when: {species: cat}
    - "Until growth ends, a puppy needs a complete food labeled for growth: about 12 months, or up to 24 for giant breeds."
  facts:
    - text: Too much or too little of a mineral can disturb a puppy’s bone development.
      sources: [dobenecker-2011-excess-calcium-puppies]
      when: {species: dog}
    - text: The kitten stage lasts until 1 year old.
      sources: [quimby-2021-feline-life-stage]
      when: {species: cat}
  steps:
    - do: Choose a large-breed puppy food for a dog that will weigh over about 25 kg (55 lb).
      when: {species: dog}
    - do: Feed three or four meals a day until 6 months, following the guide on the package.
    - avoid: Don’t add calcium, other supplements or milk.

- id: storing-food
  strong_match:
    - wet food, canned food, opened, kibble, tin, pouch + fridge, refrigerat*, store, storing, stay out, sit out, left out, go bad, go off, expire*
    - open can, open tin, opened can, dry food + fridge, store, keep fresh, keep for
  direct_answers:
    - asked: expire*, out of date, best before, past
      text: Don’t feed food that is well past its date or smells off. Fats turn rancid and vitamins fade.
    - asked: bowl + plastic, steel, ceramic, metal, wash*, clean*, material
      text: Stainless steel or ceramic bowls are best, washed daily. Scratched plastic holds bacteria and is linked to chin acne.
      selects_topic: true
  openings:
    - Opened wet food keeps for about three days, covered, in the fridge. Throw away any left in the bowl after about two hours.
  facts:
    - text: Warmth turns the fats in pet food rancid.
      sources: [morelli-2021-pet-food-storage]
    - Food left out grows bacteria, and spoils faster in warm weather.
  steps:
    - do: Keep dry food sealed in its own bag, somewhere cool, and use it within about six weeks of opening. Wash bowls daily.
    - avoid: Don’t feed anything moldy or rancid.
    - do: Let chilled food warm to room temperature before serving, and check the date on the package.

- id: protein
  strong_match:
    - high protein, too much protein, low protein, enough protein, more protein
    - protein + how much, less, kidney, hyper, $old
  openings:
    - Protein doesn’t damage healthy kidneys, and older pets need plenty of it to keep their muscle.
  facts:
    - text: Pets that already have kidney disease do better on a prescription kidney diet.
      sources: [ross-2006-renal-diet-cats, jacob-2002-renal-diet-dogs]
    - text: Cats need animal protein, and more of it than dogs do.
      when: {species: cat}
  steps:
    - do: Any complete food for {name}’s life stage has enough. Ask your vet before restricting it.

- id: out-of-food
  strong_match:
    - ran out of, run out of, out of dog food, out of cat food + food, kibble, give, feed + tonight, today, what can, what should, until, tomorrow
  openings:
    - For a meal or two, plain cooked chicken, white fish or egg is fine, with some plain rice for a dog. It isn’t balanced enough for longer.
  steps:
    - avoid: Use no onion, garlic, seasoning or bones. The onion family damages red blood cells.
      sources: [salgado-2011-onion-garlic]
    - do: Go back to {name}’s usual complete food as soon as you can.

- id: food-variety
  match:
    - rotat* + flavor, flavour, protein, brand
  strong_match:
    - same _ food, same _ kibble + forever, every day, whole life, always
    - same food, same kibble, rotate, rotating, variety + bored, life, every day, everyday, food, forever
  openings:
    - A complete food can be fed every day, and pets don’t need variety for their health.
  facts:
    - Rotating between complete foods is also fine, if {their} stomach tolerates it.
  steps:
    - do: Review the food as {name} moves through life stages, and spread any change over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]

- id: prescription-diets
  match:
    - prescription, veterinary, vet, special + diet, food, kibble + necessary, need, really, cheaper, stay on, for life, worth, swap, stop, other cat, other dog
  strong_match:
    - prescription diet, prescription food, prescription kibble, urinary food, urinary diet
  openings:
    - A prescription diet is part of the treatment, so don’t swap or stop it without asking your vet.
  facts:
    - Store foods with similar names aren’t equivalent, and treats or other foods can undo the benefit.
    - text: In trials, a prescription kidney diet meant fewer crises and fewer deaths from kidney disease.
      sources: [ross-2006-renal-diet-cats, jacob-2002-renal-diet-dogs]
  steps:
    - call: If cost or taste is the problem, ask about another brand, and whether your other pets can share it.
    - do: Introduce it over a week or two, feed nothing else, and tell your vet if {name} won’t eat it.

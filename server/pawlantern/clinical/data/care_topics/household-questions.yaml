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
  strong_match:
    - same food, same kibble, rotate, rotating, variety + bored, life, every day, everyday, food, forever
  openings:
    - A complete food can be fed every day, and pets don’t need variety for their health.
  steps:
    - do: Review the food as {name} moves through life stages, and spread any change over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]

- id: toilet-breaks
  species: dog
  strong_match:
    - how long + without peeing, without weeing, without a wee, without a pee, without going, hold his, hold her
    - $frequency + let _ out, take _ out, toilet break, potty break
  openings:
    - Adult dogs need a toilet break at least every six to eight hours. A puppy can wait about an hour per month of age.
  facts:
    - text: Needing to go more often, with more drinking, can be a sign of kidney disease.
      sources: [oneill-2013-chronic-kidney-disease-dogs]
  go_now:
    - "{name} strains and passes little or no urine."

- id: accident-cleanup
  strong_match:
    - pee smell, urine smell, smell of pee, smell of wee, smell of urine, urine stain, enzyme cleaner
  openings:
    - Blot up what you can, soak the spot with an enzyme cleaner and let it air dry. Bleach and ammonia can draw a pet back to it.
  steps:
    - call: Accidents can have a medical cause, so see your vet if they are new or repeated.
      sources: [camps-2019-medical-behaviour]

- id: chasing-cats
  species: dog
  strong_match:
    - chas* _ cat, chas* _ kitten, chas* squirrel*, chas* car*, chas* bike*, prey drive, leave _ cat alone
  openings:
    - Chasing rewards itself, so prevent it while you teach something else.
  steps:
    - do: Use a leash or gates, and give any cat high places and a dog-free room. Don’t leave them alone together.
    - do: Reward {name} for looking back at you, starting far enough away that {they} can stay calm.
    - avoid: Don’t punish. It can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]

- id: cat-body-language
  species: cat
  match:
    - happy, content, loves me, like me, body language, tail + $sign, know, mean, tell
    - pick _ up, picking up, hold a cat + how, best, way, hate
  openings:
    - A content cat eats, grooms, plays and rests in the open, and greets you with its tail up. Flattened ears, a lashing tail or hiding mean “give me space”.
  facts:
    - text: How comfortable a cat feels at home is closely tied to its health and behavior.
      sources: [ellis-2013-feline-environmental-needs]
  steps:
    - do: Let {name} choose when to be touched. To lift {them}, support the chest and hindquarters, and never use the scruff.

- id: whiskers
  strong_match:
    - whisker + trim*, cut, cutting, fall*, lose, losing, shed*
  openings:
    - Don’t trim whiskers. They are touch sensors that help a pet judge space.
  facts:
    - Finding a shed one now and then is normal, and cut ones grow back in two to three months.

- id: retained-testicles
  strong_match:
    - balls, testicle, testes + drop*, descend*, only one, missing
    - cryptorchid*, undescended
  openings:
    - Both testicles usually descend by about 8 weeks, and almost always by 6 months.
  facts:
    - One that stays inside is more likely to twist or become cancerous.
  steps:
    - call: If either is missing at 6 months, ask your vet about neutering. The trait is inherited, so don’t breed from him.

- id: christmas-tree
  strong_match:
    - christmas tree, xmas tree
  openings:
    - Anchor the tree, cover its water, and close the room when you’re out. The needles and water can upset the stomach.
  steps:
    - avoid: Skip tinsel and ribbon. Swallowed string-like things are especially dangerous for cats.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
    - do: Keep glass ornaments, chocolate and cords out of reach, and offer a better place to climb or chew.
  go_now:
    - "{name} may have swallowed tinsel, an ornament or chocolate, or has bitten a cord."

- id: living-outdoors
  species: dog
  strong_match:
    - sleep outside, live outside, stay outside, kept outside, outside all day, outside at night, outside overnight, outdoor kennel
  openings:
    - Dogs are social and usually do best sleeping indoors. Puppies, seniors and small, thin-coated or flat-faced dogs shouldn’t be left out.
  facts:
    - text: Older and flat-faced dogs can get heatstroke just from being outside in hot weather.
      sources: [hall-2020-heat-illness-triggers]
  steps:
    - do: For time outdoors, provide a secure fence, shade, water and a dry, insulated shelter, and bring {name} in when it is hot or cold.

- id: dna-tests
  strong_match:
    - dna test*, genetic test*, embark, wisdom panel, mdr1
  openings:
    - A DNA test can estimate breed and flag some inherited risks, but a risk variant is not a diagnosis.
  facts:
    - text: One useful result is the MDR1 fault, common in Collies and related breeds, which makes dogs sensitive to several medicines.
      sources: [gramer-2011-mdr1-breeds]
      when: {species: dog}
    - text: Many Maine Coons with a heart-disease variant have normal hearts, and a few without it have the disease.
      sources: [mary-2010-maine-coon-cardiomyopathy]
      when: {species: cat}
  steps:
    - call: Go through the results with your vet before changing anything.

- id: sharing-medicines
  strong_match:
    - dog wormer, dogs wormer, dog dewormer, dogs dewormer, cat wormer, cats wormer, dogs medicine, dogs medication, dogs tablets, dogs pills, dogs meds, cats medicine, cats medication, cats tablets, dog painkiller, cat flea treatment on + give, use, put, split, share
  openings:
    - Don’t share medicines between pets, and especially not between dogs and cats.
  facts:
    - Ingredients and strengths differ, and cats can’t break down many drugs that dogs can.
    - text: Even veterinary anti-inflammatories cause poisonings.
      sources: [khan-2012-nsaids]
  steps:
    - call: Ask your vet for a product made for {name}’s species and weight.
  go_now:
    - "{name} has already had another animal’s medicine."

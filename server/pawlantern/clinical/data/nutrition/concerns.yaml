# What about a pet changes how a food is rated. A concern applies if any one of its tests does.
#   when            a patient condition
#   profile_words   a regular expression for the profile's conditions
#   high_analytes   lab tests whose latest result is flagged high
#   weight_gain     an adult's gain within a year, as a fraction
#   finding         opens the reason of each rule for this concern
#   note            is said once for the whole food
- id: kidney
  when: {conditions: [kidney]}
  high_analytes: [creatinine, sdma]
  finding: '{name} has a kidney condition.'
  note:
    text: In trials, pets with kidney disease did better on a kidney diet than on ordinary food. Ask your vet whether {name} needs one.
    sources: [ross-2006-renal-diet-cats, jacob-2002-renal-diet-dogs]
- id: heart
  when: {conditions: [heart]}
  finding: '{name} has a heart condition.'
- id: diabetes
  when: {conditions: [diabetes]}
  finding: '{name} has diabetes.'
  note: A new food can change how much insulin {name} needs, so talk to your vet before switching.
- id: pancreatitis
  when: {conditions: [pancreatitis]}
  high_analytes: [triglycerides]
  finding: '{name} has had pancreatitis.'
  note: An ingredient list doesn’t show how much fat a food has. Check the fat percentage with your vet.
- id: liver
  when: {conditions: [liver]}
  high_analytes: [alt]
  finding: '{name} has a liver condition.'
- id: urinary
  when: {conditions: [urinary]}
  profile_words: stones?\b|oxalate|struvite|urolith
  finding: '{name} has a urinary condition.'
  note: If {name} is on a urinary diet, ask your vet before adding any other food.
- id: overweight
  profile_words: over ?weight|obes|chubby|\bfat\b|too heavy
  weight_gain: 0.1
  finding: '{name} is overweight.'
  note:
    text: Weight is best lost steadily, on a plan made for {name} with fewer calories and a suitable food.
    sources: [brooks-2014-aaha-weight-management]
- id: large-breed-puppy
  when: {species: dog, under_age_months: 15, breed_groups: [large, giant]}
  finding: '{name} is a large-breed puppy.'
- id: growing
  when: {under_age_months: 12}
  finding: '{name} is still growing.'
  note: '{name} is still growing, so a main food should say that it is complete for growth or for all life stages.'
- id: senior
  when: {senior: true}
  finding: '{name} is a senior.'

- id: pain-relief
  match:
    - painkiller, pain killer, pain relief, pain med*, for pain, for the pain, anti inflammator*, human med*, over the counter, otc, my own med*
  strong_match:
    - give, take + pain, sore, ache, aching, limp* + anything, something, what
    - what can i give + pain, limp*, sore, arthritis
  openings:
    - No human painkiller is safe to give {name} without a vet’s instruction, and I can’t give doses.
  facts:
    - text: Dogs and cats tolerate very little ibuprofen.
      sources: [dunayer-2004-ibuprofen]
    - text: No dose of acetaminophen (paracetamol) is safe for a cat, and too much damages a dog’s liver.
      sources: [richardson-2000-paracetamol-ibuprofen]
  steps:
    - call: Call your vet, who can prescribe pain relief made for pets. Keep {them} rested meanwhile.
  go_now:
    - "{name} has already had a human painkiller, or is in severe pain."

- id: giving-medicine
  match:
    - trick, way to give, trouble giving, get _ to take, hide, crush*, spit*, swallow, wont take, refuses + pill, tablet, capsule, liquid medicine, his medicine, her medicine, his meds, her meds
  strong_match:
    - get him to take, get her to take, wont take, spits out, how do i give, how to give + pill, tablet, capsule, medicine, medication, meds
    - pill, tablet, capsule, meds, medicine + into a cat, into a dog, into him, into her, down him, down her, down _ throat, crush*, give a cat, give a dog, hide, disguise
    - pilling, pill a cat, pill a dog, pill my cat, pill him, pill her, pill popper
  direct_answers:
    - asked: crush*
      text: Ask your vet or pharmacist before crushing it. Some tablets stop working, turn bitter or irritate the throat.
  openings:
    - Hide the pill in a small, soft treat, between two plain ones.
  facts:
    - text: In one survey, a third of dog owners found giving medicine hard, mostly because the dog resisted.
      sources: [odom-2024-medication-adherence]
      when: {species: dog}
    - text: Most cat owners have seen a tablet spat out, and liquids are rated easier.
      sources: [taylor-2022-medicating-cats]
      when: {species: cat}
  steps:
    - do: Check that it can go with food, and watch that it is swallowed.
    - do: If that fails, tip the head up, place it far back on the tongue, close the mouth and stroke the throat. Follow with a little water or food.
    - call: Ask your vet before crushing anything, and whether it comes as a liquid or flavored form.
    - do: Wrapping {name} in a towel helps. Never give a pill dry, since it can stick in the throat.
      when: {species: cat}
    - avoid: If you use peanut butter, check that it has no xylitol.
      when: {species: dog}

- id: prescription-changes
  strong_match:
    - stop, stopping, skip, reduce, lower, increase, halve, come off, wean off + $medicine, meds, insulin, steroid + normal, better, fine, early, now, can i, should i
    - quit, stop + the meds, his meds, her meds, the tablets, the pills, steroid
    - $medicine + forever, for life, rest of _ life
  openings:
    - Don’t stop or change a prescribed medicine without asking your vet, even if {name} seems better.
  facts:
    - Good results usually mean that the medicine is working. Thyroid, heart, seizure and diabetes medicines are often for life, and stopping some of them or a steroid suddenly is dangerous.
    - text: In one survey, nearly half of dog owners didn’t give medicine as prescribed.
      sources: [odom-2024-medication-adherence]
      when: {species: dog}
    - text: In one survey, a third of cat owners had failed to finish a course of medicine.
      sources: [taylor-2022-medicating-cats]
      when: {species: cat}
  steps:
    - call: Tell your vet about side effects, cost or trouble giving it. There is often an alternative.

- id: antibiotics
  strong_match:
    - antibiotic + leftover, left over, stop, finish, old, human, my own, early, need
    - leftover, left over, expired, my other dogs, my other cats + $medicine
    - finish the course, buy antibiotics
  openings:
    - Give only medicine prescribed for {name} for this illness, and for as long as your vet directed.
  facts:
    - text: Needless antibiotics may do more harm than good.
      sources: [marks-2011-enteropathogenic-bacteria]
  steps:
    - avoid: Don’t use leftovers, or another pet’s or a person’s medicine. The drug or dose may be wrong, and it can mask the problem.
    - call: Finish the course even if {they} seems better. Call your vet about vomiting, diarrhea, a rash or no improvement.

- id: making-a-pet-vomit
  strong_match:
    - induce vomit*, inducing vomit*, make _ vomit, make _ throw up, make him sick, make her sick, make him be sick, make her be sick, make _ puke, activated charcoal
    - peroxide, salt water + vomit*, throw up, sick
  openings:
    - Don’t try to make a pet vomit at home. Call a vet or a poison line first.
  facts:
    - Salt and hydrogen peroxide can do serious harm, and caustic or sharp things do more damage coming back up.
    - text: Even under professional direction, vomiting brings up only about half of what was swallowed.
      sources: [khan-2012-inducing-emesis]
      when: {species: dog}
    - text: With poisoning, quick treatment greatly improves the outlook.
      sources: [cortinovis-2016-toxic-foods]
      when: {species: cat}
  go_now:
    - "{name} may have swallowed something toxic. Take the package with you."

- id: anesthesia
  strong_match:
    - bloods, blood test, bloodwork, blood work + before + dental, surgery, operation, op, $neuter
    - anesthe*, anaesthe*, put under, go under, going under, sedation
    - fast*, eat, food + before surgery, before _ operation, before _ spay*, before _ neuter*
    - pre op, morning of _ op, morning of _ surgery, night before _ surgery, night before _ op, night before _ spay
  direct_answers:
    - asked: fast*, eat, food, water, breakfast
      text: Follow your clinic’s instructions. Usually that means no food after the evening before, with water allowed. Young and diabetic pets differ.
  openings:
    - Modern anesthesia is low risk for a healthy pet, and age alone is no reason to avoid it.
  facts:
    - text: The risk of death is about 1 in 1,850 for healthy dogs and 1 in 900 for healthy cats, and higher in sick pets.
      sources: [brodbelt-2008-anaesthetic-risk]
  steps:
    - do: Ask about blood tests beforehand and monitoring during it, and list every medicine {name} takes.
    - do: Follow the clinic’s fasting instructions, which differ for very young and diabetic pets.
    - do: Expect grogginess for about a day. Keep {them} warm, quiet and indoors, and offer a small meal.

- id: blood-tests
  match:
    - blood test, blood work, bloodwork, bloods, blood panel, cbc, lab result, urinalysis, urine test
    - senior panel, wellness panel, senior screen*
  direct_answers:
    - asked: $frequency
      text: Healthy adults benefit from a baseline, and seniors from blood and urine tests every 6 to 12 months.
  openings:
    - Routine blood and urine tests check the kidneys, liver, blood sugar and blood cells, and can find disease before it shows.
  facts:
    - text: Results outside the range are common in older dogs that seem well.
      sources: [willems-2016-senior-dog-screening]
      when: {species: dog}
    - text: Screening found hidden disease in 21% of seemingly healthy cats aged 7 or older.
      sources: [mortier-2024-older-cat-screening]
      when: {species: cat}
  steps:
    - do: One value is not a diagnosis, so go through the results with your vet. You can ask me about any value by name.
    - do: Ask the clinic whether {name} should fast first.

- id: kidney-values
  strong_match:
    - creatinine, sdma, bun, urea, kidney value, kidney number, kidney level, iris stage
  direct_answers:
    - asked: sdma
      text: SDMA is a marker of kidney function that often rises earlier than creatinine. Your vet reads it together with creatinine and a urine test.
    - asked: creatinine
      text: Creatinine is a marker of kidney function. Your vet reads it together with SDMA and a urine test.
  openings:
    - Creatinine, urea (BUN) and SDMA are waste products that rise when the kidneys filter less. Dehydration raises them too.
  facts:
    - text: One result can’t set a stage of kidney disease. The tests should be repeated when a pet is stable and well hydrated.
      sources: [iris-2019-kidney-disease-staging]
    - text: Urine protein and blood pressure are used to complete the picture.
      sources: [iris-2019-kidney-disease-staging]
  steps:
    - call: Ask your vet about a urine test and a recheck. Found early, kidney disease can often be slowed with diet.
  go_now:
    - "{name} is vomiting, not eating or passing no urine."

- id: liver-values
  strong_match:
    - liver enzyme, liver value, liver number, liver level, alt, alp, alkp, alk phos, alkaline phosphatase
  openings:
    - ALT rises when liver cells are irritated, and ALP with bile flow, steroids, Cushing’s disease or growing bone. Neither means liver failure by itself.
  facts:
    - text: About a quarter of older dogs that seem well have each of these raised.
      sources: [willems-2016-senior-dog-screening]
      when: {species: dog}
    - text: In cats, a rise deserves a closer look, and an overactive thyroid is one common cause.
      when: {species: cat}
    - text: The leading liver disorder of cats is fatty liver, which typically follows days of poor appetite.
      sources: [webb-2018-hepatic-lipidosis]
      when: {species: cat}
  steps:
    - call: Tell your vet about all medicines and supplements. A mild rise is often rechecked in a few weeks, and a large or lasting one calls for more tests.
  go_now:
    - The gums or eyes are yellow, or {name} is vomiting or not eating.

- id: hyperthyroidism
  species: cat
  strong_match:
    - t4, thyroid, hyperthyroid*, thyroxine
  direct_answers:
    - asked: forever, for life, stop
      text: Thyroid medicine is needed for life, unless the thyroid is cured by radioactive iodine or surgery.
  openings:
    - A high T4 usually means an overactive thyroid (hyperthyroidism). It is common in older cats and very treatable.
  facts:
    - It causes weight loss despite a good appetite, thirst, vomiting and restlessness.
    - text: Every affected cat should be treated, and kidney and heart disease may need managing alongside.
      sources: [carney-2016-hyperthyroidism]
    - text: A normal T4 doesn’t always rule it out.
      sources: [peterson-2001-thyroxine-cats]
  steps:
    - call: Ask your vet about daily medicine, radioactive iodine, a special diet or surgery. Follow-up blood tests check the thyroid and kidneys.

- id: hypothyroidism
  species: dog
  strong_match:
    - t4, thyroid, hypothyroid*, thyroxine
  openings:
    - Dogs usually get an underactive thyroid (hypothyroidism), shown by a low T4. It is well controlled with daily medicine for life.
  facts:
    - text: Typical signs are weight gain, low energy, hair loss and feeling the cold.
      sources: [oneill-2022-hypothyroidism]
    - Other illnesses and some medicines also lower T4, so vets confirm it with more tests.
  steps:
    - call: Ask your vet about a blood test, and about rechecks to set the dose. Don’t stop the medicine when {name} improves.

- id: urine-sample
  strong_match:
    - urine sample, pee sample, wee sample, collect _ urine
    - catch* urine, wants urine, wants a wee, collect* _ pee, collect* _ wee
  openings:
    - text: Use a clean, empty litter box with non-absorbent beads from your vet, then pour the urine into a clean container.
      when: {species: cat}
    - Catch the first urine of the morning, midstream, in a clean shallow dish, and pour it into a clean container.
  facts:
    - text: Protein in the urine is one of the things that vets use to assess kidney disease.
      sources: [iris-2019-kidney-disease-staging]
  steps:
    - do: Take it to the vet within a couple of hours, or refrigerate it for the same day.
    - do: A few spoonfuls are enough. If you can’t get one, your vet can collect it.
  go_now:
    - "{name} strains and passes little or no urine."

- id: dna-tests
  strong_match:
    - dna test*, genetic test*, embark, wisdom panel, mdr1
    - dna, gene test, what breeds _ is
  openings:
    - A DNA test can estimate breed and flag some inherited risks, but a risk variant is not a diagnosis.
  facts:
    - text: One useful result is the MDR1 fault, common in Collies and related breeds, which makes dogs sensitive to several medicines.
      sources: [gramer-2011-mdr1-breeds]
      when: {species: dog}
    - text: Many Maine Coons with a heart-disease variant have normal hearts, and a few without it have the disease.
      sources: [mary-2010-maine-coon-cardiomyopathy]
      when: {species: cat}
    - It usually takes a cheek swab. Accuracy varies by company, and a clear result doesn’t replace checkups.
  steps:
    - call: Go through the results with your vet before changing anything.

- id: sharing-medicines
  strong_match:
    - dog wormer, dogs wormer, dog dewormer, dogs dewormer, cat wormer, cats wormer, dogs medicine, dogs medication, dogs tablets, dogs pills, dogs meds, cats medicine, cats medication, cats tablets, dog painkiller, cat flea treatment on + give, use, put, split, share
    - dogs wormer, dog painkiller, cats drops, other dogs, other cats + have, give, use, ok + $medicine, wormer, painkiller, drops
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

- id: steroids
  strong_match:
    - steroid, prednis*, pred + side effect, long term, thirst*, hungry, expect, taper*, safe
  openings:
    - Steroids such as prednisone and prednisolone commonly cause thirst, more urine, hunger and panting, which ease as the dose comes down.
  facts:
    - Long-term use can bring infections, muscle loss and diabetes, so it needs regular checks.
    - text: Anti-inflammatory painkillers can poison pets too.
      sources: [khan-2012-nsaids]
  steps:
    - avoid: Never stop a steroid suddenly, combine it with an anti-inflammatory painkiller, or restrict water.
    - do: Give it as prescribed, usually with food, and allow extra toilet trips. Tell your vet if side effects are severe.
  go_now:
    - There is repeated vomiting, black stool or weakness.

- id: missed-medicine
  strong_match:
    - forg*, miss*, late, double up + $medicine + double, two, extra, what do i, what should, matter, if i
    - forgot, forget, missed, skipped + $medicine
    - give another, give it again, another dose, another shot, repeat + $medicine, insulin + not sure, went in, spat, spit, threw up, vomit*
  openings:
    - Don’t double up after a missed or doubtful dose. Check the label or ask your vet when to give the next one.
  facts:
    - text: In one survey, nearly half of dog owners didn’t give medicine as prescribed.
      sources: [odom-2024-medication-adherence]
      when: {species: dog}
    - text: In one survey, a third of cat owners had failed to finish a course of medicine.
      sources: [taylor-2022-medicating-cats]
      when: {species: cat}
  steps:
    - call: Call right away, even out of hours, if it is insulin, a steroid, or a seizure or heart medicine.
    - do: If {name} vomited or spat out a dose, ask your vet before repeating it. A reminder here can help you keep track.

- id: giving-drops
  strong_match:
    - ear drops, eye drops, eye ointment, ear ointment + how do i, how do you, how to, wont let, trick, get _ in
  openings:
    - Hold {name} gently from behind, work calmly, and give a treat after every dose.
  steps:
    - do: For an ear, lift the flap, put the drops in the opening and massage the base before letting {them} shake.
    - do: For an eye, tilt the head up and drop from above, without touching the eye with the tip.
    - avoid: Use only drops prescribed for this problem, and finish the course.
    - call: If it becomes a fight, ask your vet about another form. A third of dog owners in one survey found giving medicine hard.
      sources: [odom-2024-medication-adherence]
      when: {species: dog}
    - call: If it becomes a fight, ask your vet about another form. A third of cat owners in one survey had failed to finish a course of medicine.
      sources: [taylor-2022-medicating-cats]
      when: {species: cat}

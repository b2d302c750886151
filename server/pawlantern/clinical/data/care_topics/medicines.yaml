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
    - text: Naproxen and aspirin often poison pets too.
      sources: [khan-2012-nsaids]
    - They can cause stomach ulcers and kidney or liver failure.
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
    - asked: liquid, syringe + medicine, medication, med, antibiotic + how, give, giving
      text: Slip the syringe into the side of the mouth, behind the fang, and give it slowly with the head level, so that it isn’t inhaled.
      selects_topic: true
    - asked: crush*
      text: Ask your vet or pharmacist before crushing it. Some tablets stop working, turn bitter or irritate the throat.
  openings:
    - Hide the pill in a small, soft treat, between two plain ones.
  facts:
    - text: Many cats spit out tablets, and owners find liquids easier to give.
      sources: [taylor-2022-medicating-cats]
      when: {species: cat}
    - text: Many dogs resist medicine, so it is worth asking your vet team to show you how.
      sources: [odom-2024-medication-adherence]
      when: {species: dog}
  steps:
    - do: Check that it can go with food, and watch that it is swallowed.
    - do: If that fails, tip the head up, place it far back on the tongue, close the mouth and stroke the throat. Follow with a little water or food.
    - call: Ask your vet before crushing anything, and whether it comes in a flavored form.
    - do: Wrapping {name} in a towel helps. Never give a pill dry, since it can stick in the throat.
      when: {species: cat}
    - avoid: If you use peanut butter, check that it has no xylitol.
      when: {species: dog}
    - do: Stay calm, and reward {them} afterward.

- id: prescription-changes
  strong_match:
    - stop, stopping, skip, reduce, lower, increase, halve, come off, wean off + $medicine, meds, insulin, steroid + normal, better, fine, early, now, can i, should i
    - quit, stop + the meds, his meds, her meds, the tablets, the pills, steroid
    - $medicine + forever, for life, rest of _ life
  openings:
    - Don’t stop or change a prescribed medicine without asking your vet, even if {name} seems better.
  facts:
    - Good results usually mean that the medicine is working. Thyroid, heart, seizure and diabetes medicines are often for life, and stopping some of them or a steroid suddenly is dangerous.
  steps:
    - call: Tell your vet about side effects, cost or trouble giving it. There is often an alternative.

- id: antibiotics
  strong_match:
    - antibiotic + leftover, left over, stop, finish, old, human, my own, early, need
    - leftover, left over, expired, my other dogs, my other cats + $medicine
    - finish the course, buy antibiotics
  direct_answers:
    - asked: stop, finish, early, better
      text: Don’t stop antibiotics early without asking your vet, even if {name} seems better, since the infection can come back.
    - asked: leftover, left over, my own, human, expired, old
      text: Don’t give leftover or human antibiotics. {name} needs a vet’s exam, and the right drug at the right dose.
    - asked: you prescribe, you write _ prescription, without a prescription, without seeing a vet, without a vet, fish antibiotics, fish mox
      text: I can’t prescribe. Antibiotics and other prescription medicines need a vet’s exam, because the wrong one can do harm.
      selects_topic: true
  openings:
    - Give only medicine prescribed for {name} for this illness, and for as long as your vet directed.
  facts:
    - text: Needless antibiotics may do more harm than good.
      sources: [marks-2011-enteropathogenic-bacteria]
    - Misuse also breeds resistant bacteria, and antibiotics do nothing for viruses.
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
    - text: Making a pet vomit is best left to a vet.
      sources: [hackett-2000-intoxications]
  go_now:
    - "{name} may have swallowed something toxic. Take the package with you."
  offers_poison_line: true

- id: anesthesia
  strong_match:
    - bloods, blood test, bloodwork, blood work + before + dental, surgery, operation, op, $neuter
    - anesthe*, anaesthe*, put under, go under, going under, sedation
    - fast*, eat, food + before surgery, before _ operation, before _ spay*, before _ neuter*
    - pre op, morning of _ op, morning of _ surgery, night before _ surgery, night before _ op, night before _ spay
    - operat*, surgery + too old, year old, his age, her age, $old + worth, risk*, safe, should, fair
    - what happens, what to expect + day of + $neuter, surgery, op, operation
  direct_answers:
    - asked: old, older, senior, age, too old
      text: Age alone is no reason to avoid anesthesia. With an exam, blood tests and good monitoring, the risk for a healthy older pet is low.
    - asked: risk*, safe, danger*
      text: Flat-faced dogs are at higher risk, mainly while waking up, so ask how the airway will be watched.
      when: {breed_groups: [flat-faced], species: dog}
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

- id: sharing-medicines
  strong_match:
    - dog wormer, dogs wormer, dog dewormer, dogs dewormer, cat wormer, cats wormer, dogs medicine, dogs medication, dogs tablets, dogs pills, dogs meds, cats medicine, cats medication, cats tablets, dog painkiller, cat flea treatment on + give, use, put, split, share
    - dogs wormer, dog painkiller, cats drops, other dogs, other cats + have, give, use, ok + $medicine, wormer, painkiller, drops
    - cat flea, cats flea, cat spot on + on my dog, on the dog, on a dog, for my dog
    - cat flea, cats flea + on my dog, on the dog, on a dog, for my dog + use, put
  openings:
    - Don’t share medicines between pets, and especially not between dogs and cats.
  facts:
    - Ingredients and strengths differ, and cats can’t break down many drugs that dogs can.
    - text: Even a medicine made for pets, such as an anti-inflammatory, can poison them.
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
    - text: Vomiting and diarrhea are the next most frequent side effects.
      sources: [elkholly-2020-glucocorticoid-side-effects]
      when: {species: dog}
    - text: In one study, about one in ten cats on a high dose developed diabetes, mostly in the first three months.
      sources: [nerhagen-2021-prednisolone-diabetes]
      when: {species: cat}
  steps:
    - avoid: Never stop a steroid suddenly, combine it with an anti-inflammatory painkiller, or restrict water.
    - do: Give it as prescribed, usually with food, and allow extra toilet trips. Tell your vet if side effects are severe.
  go_now:
    - There is repeated vomiting, black stool or weakness.

- id: missed-medicine
  strong_match:
    - forg*, miss*, late, double up + $medicine + double, two, extra, what do i, what should, matter, if i
    - forgot, forget, missed, skipped + $medicine
    - give another, give it again, another dose, another shot, repeat + $medicine + not sure, went in, spat, spit, threw up, vomit*
  openings:
    - Don’t double up after a missed or doubtful dose. Check the label or ask your vet when to give the next one.
  facts:
    - text: An extra dose can be dangerous. With insulin, it can drop blood sugar without warning.
      sources: [whitley-1997-insulin-overdose]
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
    - call: If it becomes a fight, ask your vet about another form or a longer-acting one.
    - do: Ask your vet team to show you how. Many owners are never shown.
      sources: [odom-2024-medication-adherence]
      when: {species: dog}
    - do: Ask your vet team to show you how. Most owners find the advice useful.
      sources: [taylor-2022-medicating-cats]
      when: {species: cat}

- id: diabetes
  strong_match:
    - diabet*, blood sugar, high glucose, blood glucose
  direct_answers:
    - asked: cause*, get diabetes, $prevent
      text: Treats and sugar don’t cause diabetes directly, but extra weight raises the risk, above all in cats. Genes, pancreatitis and steroids also play a part.
    - asked: hypo, hypoglyc*, low blood sugar, sugar drop*, too much insulin
      text: Low blood sugar shows as weakness, wobbliness, trembling or seizures. Rub honey or syrup on the gums, give no more insulin and call a vet at once.
      selects_topic: true
    - asked: cure*, remission, reverse, forever, for life
      text: Dogs usually need insulin for life. Some cats go into remission with early treatment, a low-carbohydrate diet and weight loss.
    - asked: treat, snack
      text: Keep treats few and low in sugar, such as plain meat, or green beans for a dog, and give them at regular times.
    - asked: curve + glucose, sugar, diabet*
      text: A glucose curve is a day of readings that shows how well and how long the insulin works, so that your vet can adjust it.
      selects_topic: true
    - asked: good, normal, should, range + glucose, blood sugar
      text: Normal blood glucose is roughly 70 to 150 mg/dL (4 to 8 mmol/L). Your vet sets a higher target for a pet on insulin.
    - asked: $food, eat
      text: Feed the same measured meals at the same times each day, timed with insulin. Ask your vet which diet is best.
  openings:
    - Diabetes causes thirst, more urine and weight loss despite a good appetite. With treatment, most pets live well.
  facts:
    - text: Insulin is the core treatment, supported by diet.
      sources: [behrend-2018-diabetes]
    - text: Stress alone can raise a cat’s blood sugar, so one high reading isn’t a diagnosis.
      sources: [rand-2017-stress-hyperglycaemia]
      when: {species: cat}
    - text: Many cats on a low-carbohydrate canned food are able to come off insulin.
      sources: [bennett-2006-low-carbohydrate-diabetes]
      when: {species: cat}
  steps:
    - call: Blood and urine tests confirm it. Keep meals and insulin regular, and never change the dose or the food without your vet.
    - call: If {they} won’t eat, call before giving insulin.
  go_now:
    - A diabetic pet is weak, wobbly, vomiting or having a seizure. If {they} can swallow, rub syrup on the gums on the way.

- id: kidney-disease
  strong_match:
    - kidneys + failing, bad, support, protect*, early
    - kidney disease, kidney failure, ckd, renal, kidney diet, kidney food, kidney problem
    - kidney trouble, bad kidneys
    - renal, kidney + food, diet + worth, expensive, need, necessary, really
  direct_answers:
    - asked: wont eat, refus*, hates, doesnt like, not eating, wont touch
      text: Eating something matters more than eating the kidney food. Introduce it over weeks, warm it, try other brands, and ask your vet about nausea medicine or a phosphate binder.
    - asked: stage, iris
      text: Stages run from 1 (mild) to 4 (severe), from repeated creatinine and SDMA results. Many pets live for years at stages 1 and 2.
    - asked: how long, life expectancy, live
      text: Many pets live well for years with early kidney disease. The outlook depends on the stage.
    - asked: $food, eat, eating
      text: A prescription kidney diet, lower in phosphorus and moderate in protein, slows the disease and helps pets live longer.
  openings:
    - Chronic kidney disease is common in older pets. It can’t be cured, but it can often be slowed.
  facts:
    - Early signs are more thirst and urine, weight loss and a poor appetite. Blood and urine tests confirm it.
    - text: Weight loss can begin three years before diagnosis, so weigh a cat regularly.
      sources: [freeman-2016-weight-loss-kidney-disease]
      when: {species: cat}
    - text: In trials, a prescription kidney diet meant fewer crises and fewer deaths from kidney disease.
      sources: [ross-2006-renal-diet-cats, jacob-2002-renal-diet-dogs]
  steps:
    - do: Keep water always available, change diets slowly, and keep up blood, urine and blood pressure checks.
    - do: Ask your vet about a kidney diet, which is lower in phosphorus. Wet food adds water.
  go_now:
    - "{name} stops eating, keeps vomiting or passes no urine."

- id: arthritis
  match:
    - old, older, senior + stairs, jump*, getting up, slow on, slipping, comfortable
    - stiff*, joints, joint pain
  strong_match:
    - arthrit*, osteoarthritis, librela, solensia
    - $old, old girl, old boy + stairs, into the car, onto the bed + help
  direct_answers:
    - asked: stairs, into the car
      text: Use a ramp or a support harness, add non-slip treads, and block stairs when you can’t help.
    - asked: slip*, slid* + floor, laminate, tile, hardwood
      text: Rugs or non-slip runners help most, along with short nails and trimmed fur between the pads. Slipping often means sore joints or weakness.
      selects_topic: true
    - asked: hydrotherapy, physio*, underwater treadmill, physical therapy
      text: Hydrotherapy and physical therapy build muscle with little strain on the joints, and work best alongside pain relief. Ask your vet for a referral.
      selects_topic: true
    - asked: walk*, exercis*
      text: Keep {name} moving, with short, gentle, regular outings rather than occasional long ones.
    - asked: $old + groom*, matted, mats
      text: An older cat that stops grooming is often in pain from arthritis or dental disease. Brush gently, and have your vet check.
      when: {species: cat}
      selects_topic: true
    - asked: what can, what help*, help, treat*, comfortable
      text: Keeping {name} lean, gentle regular exercise and pain relief from your vet help the most.
  openings:
    - Arthritis is common and painful, but very manageable. Look for stiffness, slowing down and reluctance to jump or climb.
  facts:
    - text: It is more likely in dogs that are over 8 or heavy.
      sources: [anderson-2018-osteoarthritis-dogs]
      when: {species: dog}
    - text: In one study, X-rays showed it in 61% of cats aged 6 or older.
      sources: [slingerland-2011-osteoarthritis-cats]
      when: {species: cat}
    - text: Cats seldom limp with it. A low-sided litter box and steps to favorite spots help.
      when: {species: cat}
  steps:
    - do: Keep {name} lean, with regular gentle exercise, rugs, ramps and a soft bed.
    - call: Ask your vet about pain relief. Guidelines favor combining medicine with non-drug care.
      sources: [gruen-2022-pain-guidelines]
    - avoid: Don’t give human painkillers. Pets tolerate very little ibuprofen.
      sources: [dunayer-2004-ibuprofen]

- id: heart-disease
  strong_match:
    - murmur, heart disease, heart failure, cardiomyopathy, hcm, mitral, enlarged heart, heart problem
    - chf, congestive, echocardiogram, heart scan
  direct_answers:
    - asked: mitral, mvd, mmvd
      text: In mitral valve disease, a heart valve leaks. Medicine started once the heart enlarges can delay heart failure.
    - asked: walk*, exercis*, play*
      text: Gentle exercise at {name}’s own pace is usually fine. Avoid heat and hard exertion, stop if {they} tires or coughs, and ask your vet about limits.
    - asked: grade
      text: Murmurs are graded from 1 to 6 by loudness, which doesn’t always match how serious the cause is.
    - asked: murmur
      text: A soft murmur in a puppy or kitten is often innocent, and gone by about 4 to 5 months. A loud or lasting one needs a heart scan.
      when: {under_age_months: 12}
    - asked: hcm, hypertrophic
      text: In HCM, the heart muscle thickens, which can lead to heart failure or a blood clot. It can’t be cured, but can be monitored and treated.
    - asked: dcm, dilated cardiomyopathy
      text: In DCM, the heart muscle weakens and stretches. It is inherited in breeds such as Dobermans, and has been linked with some grain-free diets.
      selects_topic: true
    - asked: salt, sodium, $food
      text: Keep {name} on a complete food, avoid salty treats, and ask your vet before changing the diet.
  openings:
    - A murmur is the sound of turbulent blood flow. Some are harmless, and a heart ultrasound shows whether there is disease that needs treating.
  facts:
    - text: Valve disease becomes more common with age and in dogs under 20 kg (44 lb).
      sources: [mattin-2015-mitral-valve-disease]
      when: {species: dog}
    - text: Heart muscle disease is common in cats and can be present with no outward signs.
      sources: [luis-fuentes-2020-cardiomyopathy]
      when: {species: cat}
  steps:
    - do: Count {name}’s breaths during sleep. Pets whose heart disease is under control usually take fewer than 30 a minute.
      sources: [porciello-2016-sleeping-respiratory-rate]
    - call: Keep up rechecks and any medicine, and report coughing, tiring easily or a rising rate.
  go_now:
    - Breathing is fast or labored, {they} faints, or the back legs suddenly stop working.

- id: giving-insulin
  strong_match:
    - insulin + inject*, give, giving, shot, needle, syringe, store, storing, storage, fridge, shake, roll, left out, where, late, early, time, travel*
    - insulin
  direct_answers:
    - asked: store, storing, storage, fridge, shake, roll, left out, travel*
      text: Keep insulin upright in the fridge, never frozen or hot. Most kinds are rolled gently, though Vetsulin (Caninsulin) is shaken, so follow the label. Ask your vet before using any that was left out.
    - asked: not sure, went in, another, again, fur shot, missed, forgot
      text: Don’t double up, even if you aren’t sure that a dose went in. Wait for the next scheduled one, since too much insulin causes dangerously low blood sugar.
    - asked: wont eat, doesnt eat, not eat*, didnt eat, without food, skip*
      text: Call your vet before giving insulin to a pet that hasn’t eaten, since the usual dose can drop blood sugar dangerously.
    - asked: late, early, time, apart
      text: Insulin is usually given every 12 hours with a meal. An hour either way is usually fine, but never double up.
  openings:
    - Inject insulin under the skin, in a tent lifted over the shoulders or side, and vary the spot each time.
  facts:
    - text: Too much insulin can drop blood sugar dangerously, sometimes without warning signs.
      sources: [whitley-1997-insulin-overdose]
  steps:
    - do: Feed first, and use a new syringe that matches the insulin’s strength. Your vet team can show you.
    - avoid: Never change or repeat a dose without your vet.
  go_now:
    - "{name} is weak, wobbly, trembling or having a seizure. Rub syrup on the gums on the way."

- id: home-fluids
  strong_match:
    - sub q, subq, subcut*, sq fluids, fluids at home, fluids under _ skin
    - sub q, subq, subcut*, fluids + kidney, ckd, give, giving
  openings:
    - Fluids under the skin help a pet with kidney disease stay hydrated. Have your vet team show you first, and give only the amount prescribed.
  facts:
    - A soft pouch of fluid afterward is normal. It may sink toward the legs, and is absorbed within hours.
    - text: Most owners find it manageable, for themselves and for the cat.
      sources: [cooley-2018-subcutaneous-fluids]
      when: {species: cat}
  steps:
    - do: Warm the bag to body temperature, lift a tent of skin over the shoulders, and slide a new needle into its base. Offer treats throughout.
    - call: Ask your vet before the next session if the last fluid hasn’t been absorbed.
  go_now:
    - Breathing becomes fast or labored, which can mean too much fluid.

- id: cancer
  match:
    - cancer
  strong_match:
    - chemo, chemotherapy, radiotherapy, radiation, oncolog*, lymphoma, osteosarcoma, hemangiosarcoma, haemangiosarcoma
  direct_answers:
    - asked: chemo*
      text: Chemotherapy in pets aims at quality of life, so side effects are usually milder than in people. Most keep their fur, and some have a few days of stomach upset.
    - asked: $sign
      text: Warning signs include a growing lump, a sore that won’t heal, weight loss, lasting lameness, bleeding or a swollen belly. Each needs a vet.
  openings:
    - The outlook with cancer depends on its type and spread. Options include surgery, chemotherapy, radiation and comfort care.
  facts:
    - text: Palliative and hospice care are also options that your vet should discuss with you.
      sources: [dhaliwal-2023-aaha-senior-care]
  steps:
    - call: Ask your vet or an oncologist what each option offers in time, comfort and cost.
    - avoid: No diet or supplement cures cancer, so check before adding any.
  go_now:
    - "{name} collapses, has pale gums, or has a fever or repeated vomiting during chemotherapy."

- id: amputation
  strong_match:
    - amputat*, three leg*, 3 leg*, tripod, tripawd
  openings:
    - Most dogs and cats adapt very well to three legs, usually within a few weeks.
  steps:
    - do: Keep {name} lean, use rugs and ramps, and choose short, frequent exercise to protect the other joints.
    - call: Tell your vet about any limp or stiffness. What you notice at home is especially important for judging long-term pain.
      sources: [gruen-2022-pain-guidelines]

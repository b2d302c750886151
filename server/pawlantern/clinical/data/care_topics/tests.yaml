- id: blood-tests
  match:
    - blood test, blood work, bloodwork, bloods, blood panel, cbc, lab result, urinalysis, urine test
    - senior panel, wellness panel, senior screen*
  strong_match:
    - $frequency + bloods, blood test, bloodwork, blood work
  direct_answers:
    - asked: fast*, eat, food, breakfast
      text: Many clinics ask for 8 to 12 hours without food, with water allowed. Check first, above all for a young or diabetic pet.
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
    - They also give a baseline, and show whether anesthesia is safe.
  steps:
    - do: One value is not a diagnosis, so go through the results with your vet. You can ask me about any value by name.
    - do: Ask the clinic whether {name} should fast first.

- id: kidney-values
  strong_match:
    - creatinine, sdma, bun, urea, kidney value, kidney number, kidney level, iris stage
  direct_answers:
    - asked: normal, range + creatinine
      text: In dogs, creatinine is usually under about 1.4 mg/dL (125 µmol/L), though ranges vary by lab.
      when: {species: dog}
    - asked: normal, range + creatinine
      text: In cats, creatinine is usually under about 1.6 mg/dL (140 µmol/L), though ranges vary by lab.
      when: {species: cat}
    - asked: sdma
      text: SDMA is a marker of kidney function that often rises earlier than creatinine. Your vet reads it together with creatinine and a urine test.
    - asked: creatinine
      text: Your vet reads creatinine, a marker of kidney function, together with SDMA and a urine test.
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
  direct_answers:
    - asked: alt
      text: ALT is a liver enzyme that rises when liver cells are irritated or damaged. A mild rise has many causes.
    - asked: alp, alkp, alk phos, alkaline
      text: ALP is a liver enzyme. It also rises with steroids, Cushing’s disease, growing bone and age.
    - asked: shunt
      text: A liver shunt is a vessel that lets blood bypass the liver, causing poor growth and confusion after meals. It is treated with diet, medicine and often surgery.
      selects_topic: true
    - asked: milk thistle, denamarin, samylin
      text: Liver supplements are generally safe and may help, but the evidence is limited. Use one made for pets, on your vet’s advice.
      selects_topic: true
  openings:
    - Raised liver enzymes have many causes, inside and outside the liver, and don’t by themselves mean liver failure.
  facts:
    - text: ALT and ALP are each raised in about a quarter of older dogs that seem well.
      sources: [willems-2016-senior-dog-screening]
      when: {species: dog}
    - text: In cats, a rise deserves a closer look, and an overactive thyroid is one common cause.
      when: {species: cat}
    - text: After days of poor appetite, fatty liver disease is a leading cause.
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
    - asked: radioiodine, radioactive iodine, i 131, i131
      text: Radioactive iodine cures about 95% of cats with one treatment. It costs more up front, and needs a hospital stay.
      selects_topic: true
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
    - Untreated, it strains the heart and raises blood pressure.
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
  steps:
    - do: A few spoonfuls are enough. If there is a delay, refrigerate it and hand it in the same day. If you can’t get one, your vet can collect it.
    - do: Take it to the vet within an hour if you can, since crystals can form in stored urine.
      sources: [albasan-2003-urine-storage]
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
    - text: Many young Maine Coons with a heart-disease variant have normal hearts, and a few without it have the disease.
      sources: [mary-2010-maine-coon-cardiomyopathy]
      when: {species: cat}
    - It usually takes a cheek swab. Accuracy varies by company, and a clear result doesn’t replace checkups.
  steps:
    - call: Go through the results with your vet before changing anything.

- id: imaging
  strong_match:
    - x ray, xray, ultrasound, mri, ct scan, endoscop*
  openings:
    - X-rays show bones, the chest and swallowed objects, ultrasound shows soft organs, and CT or MRI gives fine detail of the head and spine.
  facts:
    - Ultrasound is painless, and needs a patch of fur clipped. X-rays often need sedation, and CT, MRI and endoscopy need anesthesia.
    - text: For a healthy pet, the risk of dying from sedation or anesthesia is very low.
      sources: [brodbelt-2008-anaesthetic-risk]
  steps:
    - call: Ask your vet what the scan could change, what it costs, and whether {name} should fast first.

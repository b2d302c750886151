- id: diabetes
  match:
    - insulin
  strong_match:
    - diabet*, blood sugar, high glucose, blood glucose
  direct_answers:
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
  direct_answers:
    - asked: how long, life expectancy, live
      text: Many pets live well for years with early kidney disease. The outlook depends on the stage.
    - asked: $food, eat, eating
      text: A prescription kidney diet, lower in phosphorus and moderate in protein, is the treatment with the best evidence.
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
  go_now:
    - "{name} stops eating, keeps vomiting or passes no urine."

- id: arthritis
  match:
    - old, older, senior + stairs, jump*, getting up, slow on, slipping, comfortable
    - stiff*, joints, joint pain
  strong_match:
    - arthrit*, osteoarthritis, librela, solensia
  direct_answers:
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

- id: joint-disorders
  species: dog
  strong_match:
    - hip dysplasia, elbow dysplasia, cruciate, acl, ccl, tplo, luxating patella, patella*, kneecap
  openings:
    - Hip dysplasia is an inherited loose hip, a cruciate tear is a ruptured knee ligament, and a luxating patella is a slipping kneecap. All cause limping and lead to arthritis.
  facts:
    - text: Two thirds of dogs with cruciate disease have surgery, and being heavy raises the risk.
      sources: [taylor-brown-2015-cruciate-ligament]
    - text: Dogs kept lean develop arthritis later.
      sources: [kealy-2002-diet-restriction-life-span]
  steps:
    - call: Your vet can tell them apart with an exam and X-rays. Mild cases may need only weight control, physical therapy and pain relief. Surgery needs two to three months of restricted activity.
    - do: Keep {name} lean, with steady leash walks rather than jumping or ball chasing.

- id: disc-disease
  species: dog
  match:
    - dachshund, sausage dog, doxie, corgi + back, spine, jump*, ramp, stairs, lift*
    - protect*, look after + his back, her back, spine
  strong_match:
    - ivdd, slipped disc, disc disease, back problem, herniated disc
  openings:
    - In disc disease (IVDD), a disc in the spine presses on the spinal cord, causing pain, wobbliness or paralysis.
  facts:
    - text: The risk is higher with a long back or extra weight, and highest in Miniature Dachshunds.
      sources: [packer-2013-dachshund-disc-extrusion]
  steps:
    - do: Keep {name} lean and fit, use a harness and ramps, and support the whole back when lifting.
    - call: For back or neck pain, confine {them} and see a vet the same day. Limit jumping off furniture.
  go_now:
    - The back legs are weak, wobbly or dragging, or {they} can’t urinate.

- id: heart-disease
  strong_match:
    - murmur, heart disease, heart failure, cardiomyopathy, hcm, mitral, enlarged heart, heart problem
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

- id: pancreatitis
  strong_match:
    - pancreatitis
  openings:
    - Pancreatitis is painful inflammation of the pancreas, causing vomiting, loss of appetite and lethargy. Often no cause is found.
  facts:
    - text: Some dogs fall ill with it after fatty food.
      sources: [lem-2008-diet-pancreatitis]
      when: {species: dog}
    - text: In cats it is often diagnosed, but hard to confirm.
      sources: [forman-2021-pancreatitis-cats]
      when: {species: cat}
  steps:
    - do: Avoid fatty scraps, keep {name} lean, and follow any diet your vet prescribes.
    - call: It needs prompt vet care, with fluids and relief for pain and nausea, and it can come back.
    - do: Dogs that have had it usually need low-fat food and treats long term.
      when: {species: dog}
  go_now:
    - There is repeated vomiting, a painful belly or weakness.

- id: skin-allergies
  match:
    - itch*, scratch* + always, constantly, spring, summer, season*, no fleas + $pet
    - allerg*, hay fever, hayfever, atop*, itchy skin, pollen, cytopoint, dry skin, dandruff
  strong_match:
    - itch*, dry skin + oatmeal, best thing, what can i, relief, help
  openings:
    - Allergies in pets mostly show as itchy skin, paw licking and ear infections. Fleas, pollen, dust mites and food are the usual causes.
  facts:
    - text: Vets rule out fleas and other look-alikes first, and year-round itching calls for a diet trial.
      sources: [hensel-2015-atopic-dermatitis]
      when: {species: dog}
    - text: Different causes of itching look alike in cats, and flea allergy was the most common in one study.
      sources: [hobi-2011-pruritus-cats]
      when: {species: cat}
    - Allergies are managed long term rather than cured, and food is a less common cause than fleas or pollen.
  steps:
    - do: Keep flea control going all year, and wipe the paws and coat after time outside.
    - call: Ask your vet about treatment before trying antihistamines or creams. Prescription options work much better.

- id: lumps
  match:
    - growth, mass, cyst, skin tag + skin, found, remov*, worry, check*, under
    - lump, bump, tumor, tumour, cancer, lipoma, mast cell, lymphoma, wart
  openings:
    - No one can tell what a lump is by look or feel. Many are harmless, but each new one should be checked.
  facts:
    - text: Fatty lumps are common in older dogs and often cause no trouble.
      sources: [oneill-2018-lipoma]
      when: {species: dog}
    - text: Most mammary lumps in cats are cancerous, and early treatment matters greatly.
      sources: [morris-2013-mammary-tumours-cats]
      when: {species: cat}
  steps:
    - call: Ask your vet for a needle sample, and go sooner if it grows, bleeds or hurts. Unexplained weight loss also needs a visit.
    - do: Feel {name} over monthly, and photograph any lump beside a ruler.

- id: cushings-and-addisons
  species: dog
  strong_match:
    - cushing*, addison*
  openings:
    - "Both are adrenal gland diseases: Cushing’s is too much cortisol and Addison’s too little. Both are managed with lifelong medicine and blood tests."
  facts:
    - text: Heavy drinking, a pot belly and hair loss point toward Cushing’s.
      sources: [schofield-2020-cushings]
    - text: Addison’s is rare and vague, usually with lethargy, poor appetite or vomiting.
      sources: [schofield-2021-addisons]
  steps:
    - avoid: Never stop or change the medicine without your vet.
  go_now:
    - A dog with either one is weak, vomiting or collapsed.

- id: flat-faced-breathing
  strong_match:
    - boas, brachycephal*, flat faced, flat face, snor*
    - pug, frenchie, bulldog, french bulldog + breathing problem, breathing issue
  openings:
    - Loud snoring, snorting and tiring quickly aren’t normal, even in flat-faced breeds. They can mean a narrowed airway.
  facts:
    - text: The risk climbs as the muzzle gets shorter, and obesity adds to it.
      sources: [packer-2015-brachycephalic-airway]
      when: {species: dog}
    - text: The flatter a cat’s face, the more breathing trouble it tends to have.
      sources: [farnworth-2016-flat-faced-cats]
      when: {species: cat}
  steps:
    - do: Keep {name} lean, avoid heat and hard exercise, and use a harness rather than a collar.
    - call: Ask your vet for an airway check, especially if the noise is new. Surgery can help.
  go_now:
    - Breathing is a struggle, the gums turn blue or {they} collapses.

- id: reverse-sneezing
  strong_match:
    - reverse sneez*, hiccup*, hiccough*
  openings:
    - Reverse sneezing, a sudden bout of inward snorting, and hiccups are both usually harmless.
  facts:
    - text: A bout of reverse sneezing usually lasts seconds, and healthy dogs have occasional ones.
      sources: [talavera-2022-reverse-sneezing]
      when: {species: dog}
    - text: In a cat, what looks like it may really be an asthma cough.
      when: {species: cat}
  steps:
    - do: Stay calm and gently stroke the throat.
    - call: Take a video and see your vet if it becomes frequent, or comes with discharge or coughing.
  go_now:
    - "{name} struggles to breathe between bouts."

- id: feline-viruses
  species: cat
  strong_match:
    - fiv, felv, feline leuk*, feline aids, leukemia, leukaemia
    - fiv, felv, feline aids + live, catch, contagious, people, human, other cat
  direct_answers:
    - asked: fiv, feline aids
      text: FIV is a virus that slowly weakens a cat’s immune system. People and dogs can’t catch it, and many cats with it live long lives.
    - asked: felv, leuk*
      text: FeLV is a virus that weakens a cat’s immune system and can cause cancer. A vaccine protects cats that go outside or meet others.
  openings:
    - FIV spreads mainly through deep bites, and FeLV through close contact such as grooming and shared bowls. Neither infects people.
  facts:
    - text: Infected cats, especially those with FIV, can live well for many years.
      sources: [little-2020-aafp-retrovirus]
    - text: Cats should be tested when they join a home, and a result may need confirming.
      sources: [little-2020-aafp-retrovirus]
  steps:
    - do: Keep an infected cat indoors and neutered, with checkups every six months. Ask about the FeLV vaccine for other cats.

- id: fip
  species: cat
  strong_match:
    - fip, infectious peritonitis
  openings:
    - FIP is a serious disease, mostly of young cats, that develops when a common gut coronavirus mutates. It was once always fatal, but antiviral treatment now saves most cats.
  facts:
    - text: Antiviral drugs can treat it, but unregulated products are of unknown composition.
      sources: [taylor-2023-fip-treatment]
    - Signs include a lasting fever, weight loss, a swollen belly, and eye or balance problems.
  steps:
    - call: See your vet quickly about those signs, and get the medicine through them.
  go_now:
    - Breathing is labored.

- id: cat-flu
  species: cat
  strong_match:
    - cat flu, herpes*, calici*, lysine, upper respiratory
  openings:
    - Cat flu is a viral infection that causes sneezing and runny eyes. It spreads between cats but not to people.
  facts:
    - text: Most cats carry the herpesvirus for life afterward, and stress can bring it back.
      sources: [thiry-2009-feline-herpesvirus]
    - text: Mild cases need no antibiotics unless there is fever, lethargy or loss of appetite.
      sources: [lappin-2017-respiratory-antimicrobials]
  steps:
    - do: Keep vaccines current, wipe the eyes and nose, and offer warmed wet food. Lysine hasn’t been shown to help.
    - call: Keep {name} apart from other cats, and see your vet if {they} stops eating, squints or is a kitten.
  go_now:
    - Breathing is labored or open-mouthed.

- id: asthma
  species: cat
  strong_match:
    - asthma*
  openings:
    - Feline asthma causes bouts of crouched coughing that are often mistaken for hairballs. Inhaled or oral medicine controls it well.
  facts:
    - text: In one study, 95% of cats with asthma coughed and 73% had labored breathing.
      sources: [grotheer-2019-feline-asthma]
  steps:
    - do: Avoid smoke, sprays, diffusers and dusty litter, and show your vet a video.
    - call: Any repeated cough needs a vet, usually with X-rays. Treatment is long term, so don’t stop it on your own.
  go_now:
    - Breathing is fast, labored or open-mouthed.

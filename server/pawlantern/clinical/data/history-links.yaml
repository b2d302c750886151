# How a new complaint is linked to a pet's history. Complaints in one group count as repeats of
# each other. `noun` completes "This is Luna’s third ...".
#   owner_words        a regular expression for the group in a question about the history
#   recurrence_raises  a third day within 30 days raises "wait" to "soon"
#   analytes           flagged lab values that are worth mentioning
#   conditions         a regular expression for the profile conditions that are worth mentioning
#   allergy_note       said when the pet has a known allergy; $allergies is the list
#   mentions_weight    a weight loss of 5% or more is mentioned
#   mentions_medication  current medication is mentioned
- noun: bout of vomiting
  owner_words: vomit|thr[eo]wn? up|throwing up|puk|hairball|been sick
  complaints: [single-vomit, persistent-vomiting, hairball, severe-gastrointestinal]
  recurrence_raises: true
  analytes: [creatinine, urea, sdma, alt, alp, bilirubin, lipase, pancreatic_lipase, total_t4]
  conditions: kidney|renal|ckd|liver|pancrea|thyroid|diabet|addison|bowel|ibd
  allergy_note: '{name} has a recorded allergy to $allergies, so check anything new that {they} has eaten.'
  mentions_weight: true
  mentions_medication: true
- noun: bowel upset
  owner_words: diarr|\bruns\b|loose (stool|poo)|upset (stomach|tummy)
  complaints: [mild-diarrhoea, persistent-diarrhoea, blood-in-stool, gas-tummy-noises]
  recurrence_raises: true
  analytes: [albumin, cobalamin, folate, pancreatic_lipase, total_t4]
  conditions: pancrea|thyroid|addison|bowel|ibd|colitis
  allergy_note: '{name} has a recorded allergy to $allergies, so check anything new that {they} has eaten.'
  mentions_weight: true
  mentions_medication: true
- noun: dip in appetite
  owner_words: appetite|off (his|her|their) food|(not|stop\w*) eating
  complaints: [skipped-meal, reduced-appetite, cat-not-eating, diabetic-not-eating]
  recurrence_raises: true
  analytes: [creatinine, urea, sdma, phosphorus, alt, alp, bilirubin, hematocrit, glucose]
  conditions: kidney|renal|ckd|liver|pancrea|diabet|addison|dental|heart
  mentions_weight: true
  mentions_medication: true
- noun: ear problem
  owner_words: \bears?\b
  complaints: [ear-infection]
  conditions: atop|allerg|otitis|hypothyroid
  allergy_note: '{their} allergy to $allergies may play a part, so mention it to the vet.'
- noun: skin problem
  owner_words: \bitch|scratch|\bskin\b|rash|hot ?spot
  complaints: [mild-itch, itchy-skin, skin-infection, hair-loss]
  recurrence_raises: true
  analytes: [eosinophils, total_t4, cortisol]
  conditions: atop|allerg|dermat|thyroid|cushing
  allergy_note: '{their} allergy to $allergies may play a part, so check {their} food and treats.'
- noun: allergic-looking reaction
  owner_words: hives|swollen face
  complaints: [facial-swelling-hives, anaphylaxis]
  allergy_note: '{name} has a recorded allergy to $allergies.'
  mentions_medication: true
- noun: limp or stiff spell
  owner_words: \blimp|\blame|stiff
  complaints: [mild-limp, lameness, arthritis-back-pain]
  recurrence_raises: true
  conditions: arthrit|dysplasia|cruciate|patella|ivdd|disc
  mentions_medication: true
- noun: urinary problem
  owner_words: urin|\b(uti|pee\w*|wee)\b|bladder
  complaints: [urinary-infection, urinary-blockage, house-soiling]
  analytes:
    [creatinine, urea, glucose, urine_specific_gravity, urine_blood, urine_crystals, urine_bacteria]
  conditions: urinary|bladder|cystitis|crystal|stone|flutd|kidney|renal|ckd|diabet|cushing
- noun: change in thirst or weight
  owner_words: thirst|drinking
  complaints: [thirst-weight-change, chronic-condition-review]
  analytes: [creatinine, urea, sdma, glucose, calcium, total_t4, alt, alp, urine_specific_gravity]
  conditions: kidney|renal|ckd|liver|diabet|thyroid|cushing
  mentions_weight: true
  mentions_medication: true
- noun: low-energy spell
  owner_words: letharg|tired|trembl
  complaints: [lethargy, behaviour-change, senior-confusion, trembling]
  analytes: [hematocrit, rbc, wbc, glucose, creatinine, urea, alt, alp, total_t4, potassium]
  conditions: kidney|renal|ckd|liver|diabet|thyroid|addison|heart|arthrit|an(a)?emia
  mentions_weight: true
  mentions_medication: true
- noun: cough
  owner_words: cough
  complaints: [cough]
  analytes: [probnp, wbc, eosinophils]
  conditions: heart|murmur|cardi|mitral|asthma|bronchitis|trachea
  mentions_medication: true
- noun: bout of sneezing
  owner_words: sneez
  complaints: [mild-sneezing, respiratory-infection]
  recurrence_raises: true
  conditions: herpes|rhinitis|\bfiv\b|felv
- noun: eye problem
  owner_words: \beyes?\b
  complaints: [eye-infection, eye-emergency]
  conditions: dry eye|kcs|glaucoma|cataract|herpes|diabet
- noun: seizure
  owner_words: seizure|\bfits?\b
  complaints: [seizure]
  analytes: [glucose, calcium, bile_acids]
- noun: collapse
  owner_words: collaps|faint
  complaints: [collapse]
  analytes: [glucose, hematocrit, potassium, probnp]
- noun: bout of constipation
  owner_words: constipat
  complaints: [constipation]
  analytes: [creatinine, calcium, potassium]
  conditions: kidney|renal|ckd|megacolon|arthrit
  mentions_medication: true
- noun: anal gland problem
  owner_words: gland|scoot
  complaints: [anal-glands]
- noun: mouth problem
  owner_words: teeth|tooth|dental
  complaints: [dental-disease]
  mentions_weight: true
- noun: report of a lump
  owner_words: lump
  complaints: [lump]
  conditions: cancer|tumou?r|mast cell|lipoma|lymphoma
  mentions_weight: true
- noun: problem with medication
  owner_words: side effect
  complaints: [missed-dose, vomited-dose, medication-side-effect]
  mentions_medication: true

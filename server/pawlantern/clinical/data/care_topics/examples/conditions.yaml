- topic: diabetes
  questions:
    - what are the signs of diabetes
    - just diagnosed diabetic, what now
    - can cats come off insulin
    - what should a diabetic dog eat
    - is diabetes manageable
    - how do insulin injections fit around meals
    - how do I know if a cat has diabetes
    - what does having a diabetic pet involve

- topic: kidney-disease
  questions:
    - what does stage 2 ckd mean
    - early signs of kidney trouble
    - does the renal food really help
    - how long can a cat live with kidney disease
    - can bad kidneys be cured
    - how do I protect her kidneys
    - diagnosed with kidney disease, what does it mean for her
    - what should a cat with bad kidneys eat

- topic: arthritis
  questions:
    - how can I help his arthritis
    - do cats get arthritis
    - what makes life easier for creaky joints
    - signs of osteoarthritis
    - should an arthritic dog still be walked
    - what is librela
    - what can I do for her stiff old joints
    - how do I keep an arthritic cat comfortable
    - vet says arthritis, what helps

- topic: joint-disorders
  questions:
    - what is hip dysplasia
    - does a torn cruciate always need surgery
    - vet says luxating patella, meaning?
    - can I prevent bad hips
    - how long is tplo recovery

- topic: disc-disease
  questions:
    - how do I protect my dachshund's back
    - what is ivdd
    - should a sausage dog jump off the sofa
    - signs of a slipped disc
    - do ramps prevent spine problems

- topic: heart-disease
  questions:
    - vet heard a murmur, how worried should I be
    - what does grade 3 murmur mean
    - signs of heart failure
    - what is hcm
    - does he need a heart scan

- topic: pancreatitis
  questions:
    - what causes pancreatitis
    - what can she eat after pancreatitis
    - can fatty food inflame the pancreas
    - will pancreatitis come back
    - symptoms of pancreatitis

- topic: skin-allergies
  questions:
    - can dogs get hay fever
    - what helps seasonal itching
    - how are skin allergies treated
    - could he be allergic to grass
    - what is atopic dermatitis
    - what's good for dandruff

- topic: lumps
  questions:
    - how do you tell a fatty lump from cancer
    - should every lump be tested
    - warning signs of cancer
    - what is a lipoma
    - what's a needle aspirate
    - are skin tags harmless

- topic: cushings-and-addisons
  questions:
    - what is cushings
    - signs of addison's disease
    - how is cushing's treated
    - what do the adrenal glands have to do with it
    - can a dog live normally with addisons

- topic: flat-faced-breathing
  questions:
    - is snoring normal for a pug
    - what is boas
    - does my frenchie need nostril surgery
    - why do bulldogs snort
    - do persians have airway problems

- topic: reverse-sneezing
  questions:
    - what is a reverse sneeze
    - why do puppies get hiccups
    - is backwards sneezing dangerous
    - how do you stop a reverse sneezing fit
    - are hiccups normal

- topic: feline-viruses
  questions:
    - can an fiv cat live with other cats
    - what's the difference between fiv and felv
    - is feline aids contagious to humans
    - should I test the stray for leukemia
    - how long do fiv positive cats live

- topic: fip
  questions:
    - what is fip
    - is fip curable now
    - can my other cat catch fip
    - signs of infectious peritonitis
    - how do kittens get fip

- topic: cat-flu
  questions:
    - what is cat flu
    - does feline herpes ever go away
    - does lysine work
    - can I catch calicivirus
    - how do cats catch respiratory infections

- topic: asthma
  questions:
    - can cats have asthma
    - how is feline asthma treated
    - asthma or hairball, how to tell
    - do cats use inhalers
    - what triggers asthma attacks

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
    - she slips on the wood floors
    - is hydrotherapy worth it
    - how can I help his stiff hips
    - what are the signs of arthritis in cats
    - would a ramp help
    - best bed for sore joints

- topic: heart-disease
  questions:
    - vet heard a murmur, how worried should I be
    - what does grade 3 murmur mean
    - signs of heart failure
    - what is hcm
    - does he need a heart scan

- topic: giving-insulin
  questions:
    - where do I inject insulin
    - does insulin need to be in the fridge
    - can I give his insulin an hour late
    - how do I give her insulin shots
    - can I reuse insulin needles

- topic: home-fluids
  questions:
    - how do I give subcutaneous fluids
    - tips for sub q fluids for my ckd cat
    - is the lump after fluids normal

- topic: cancer
  questions:
    - is chemo worth it for a dog
    - what are the signs of cancer in cats
    - he has lymphoma what are the options
    - do dogs get sick on chemo

- topic: amputation
  questions:
    - how do dogs cope with three legs
    - will my cat manage after an amputation
    - caring for a tripod

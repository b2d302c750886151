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

- topic: pancreatitis
  questions:
    - what causes pancreatitis
    - what can she eat after pancreatitis
    - can fatty food inflame the pancreas
    - will pancreatitis come back
    - symptoms of pancreatitis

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

- topic: asthma
  questions:
    - can cats have asthma
    - how is feline asthma treated
    - asthma or hairball, how to tell
    - do cats use inhalers
    - what triggers asthma attacks

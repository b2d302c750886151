- topic: joint-supplements
  questions:
    - is yumove worth it
    - do joint chews work
    - should I start chondroitin early
    - best supplement for hips
    - is green lipped mussel any good
    - is there a supplement for slowing down
    - anything I can add to his food for his joints
    - do mobility supplements help old dogs

- topic: fish-oil
  questions:
    - is salmon oil good for her
    - should I add omega 3
    - can he have my fish oil capsules
    - does fish oil help the coat
    - is cod liver oil ok

- topic: vitamins
  questions:
    - does she need a multivitamin
    - should I add supplements to his food
    - does a big puppy need extra calcium
    - can I give my own vitamins
    - do cats need added taurine

- topic: probiotics
  questions:
    - do probiotics work for dogs
    - is fortiflora worth it
    - should I give gut bacteria after antibiotics
    - can she have my probiotic
    - does he need a daily gut supplement

- topic: cbd
  questions:
    - does cbd help anxiety in dogs
    - is hemp oil ok for cats
    - can I give cbd for arthritis
    - are cbd treats legit
    - is cannabis oil good for pets

- topic: home-remedies
  questions:
    - is coconut oil good for dogs
    - does turmeric do anything
    - should I put apple cider vinegar in his water
    - does homeopathy work on pets
    - is colloidal silver safe
    - does acupuncture work

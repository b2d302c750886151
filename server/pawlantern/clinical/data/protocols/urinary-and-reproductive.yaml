# Urination, house soiling and reproductive complaints.
- complaint: urinary-infection
  title: Urinary problem
  level: soon
  window: 2 days
  related: [urinary-blockage, house-soiling]
  reasons:
    - Frequent, smelly or bloody pee means that the bladder is irritated, and a urine test can show why.
    - text: In cats, inflammation, stones and infection all look alike.
      sources: [taylor-2025-lower-urinary-tract-cats]
      when: { species: cat }
  steps:
    - do: Encourage drinking, and bring a fresh urine sample if you can.
    - do: Tell the vet if it’s the third time in a year, as repeat infections are handled differently.
      sources: [weese-2019-urinary-tract-infection]
      when: { species: dog }
    - avoid: Don’t give leftover antibiotics or human painkillers. Even a little ibuprofen can do harm.
      sources: [dunayer-2004-ibuprofen]
  red_flags: [no-urine, vomiting, womb]
  questions:
    - text: How much comes out when {name} pees?
      known_if: [normal amounts, good stream, normal stream]
      options:
        - label: A normal stream or puddle
        - label: Only drops, or nothing
          complaint: urinary-blockage
    - text: How is {name} otherwise?
      options:
        - label: Bright and eating
          phrases: [eating normally, eating fine, eating well, acting normal]
        - label: Quiet or off food
          phrases: [not eating, won't eat, off his food, off her food, lethargic]
          window: today
          reason:
            text: Being quiet or off food can be a sign of pain or illness.
            sources: [camps-2019-medical-behaviour, delaney-2006-anorexia]
  modifiers:
    - when: { species: cat }
      window: today
      reason:
        text: In a cat, bladder trouble is painful and can turn into a blockage.
        sources: [taylor-2025-lower-urinary-tract-cats]
    - when: { species: cat, sex: male }
      step:
        do: Check the litter box every few hours. Male cats block most easily.
    - when: { conditions: [diabetes, kidney] }
      window: today
      reason: With {their} condition, an infection can spread more easily.

- complaint: house-soiling
  title: Accidents or leaking
  level: soon
  window: 7 days
  related: [urinary-infection, thirst-weight-change]
  reasons:
    - text: A change in behavior like this can have a medical cause, so it’s best to rule that out first.
      sources: [camps-2019-medical-behaviour]
    - text: It isn’t spite. A medical, social or physical need is going unmet.
      sources: [carney-2014-house-soiling]
      when: { species: cat }
    - text: Leaking is more likely in spayed, older and heavier female dogs, and can be treated with medicine.
      sources: [oneill-2017-urinary-incontinence]
      when: { species: dog, sex: female }
  steps:
    - do: Bring a fresh urine sample, and note whether it happens awake or asleep.
    - do: Clean up with an enzyme cleaner, so that the smell doesn’t draw {them} back.
    - avoid: Don’t punish {name} or limit water.
  red_flags: [no-urine, paralysis]
  questions:
    - text: Has the pee itself changed?
      options:
        - label: No, it looks normal
        - label: Yes, small, frequent or pink
          complaint: urinary-infection
        - label: Yes, there’s much more of it
          complaint: thirst-weight-change

- complaint: reproductive-problem
  title: Reproductive concern
  level: soon
  window: 2 days
  related: [pyometra, labour]
  reasons:
    - Swelling, discharge or a change in the teats or genitals can be hormonal, an infection or a growth.
    - text: Womb infection usually strikes in the four months after a heat, and early treatment matters.
      sources: [hagman-2018-pyometra]
      when: { sex: female, neutered: false }
  steps:
    - do: Take a photo, and note the date of any heat, mating or birth.
    - avoid: Don’t squeeze the area, and stop any licking.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  red_flags: [womb, no-urine, fever]
  questions:
    - text: How is {name} otherwise?
      options:
        - label: Bright and eating
          phrases: [eating normally, eating fine, eating well, acting normal]
        - label: Quiet or off food
          phrases: [not eating, won't eat, off his food, off her food, lethargic]
          window: today
          reason:
            text: Being quiet or off food can be a sign of pain or illness.
            sources: [camps-2019-medical-behaviour, delaney-2006-anorexia]
    - text: Is {name} pregnant or nursing?
      when: { sex: female, neutered: false }
      options:
        - label: "No"
        - label: Yes, pregnant or nursing
          phrases: [pregnant, nursing]
          window: today
          reason: Problems in pregnancy or nursing can worsen quickly.

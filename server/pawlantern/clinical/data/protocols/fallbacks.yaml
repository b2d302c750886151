# Protocols for reports that no specific complaint covers.
- complaint: unrecognized
  title: Health concern
  level: soon
  window: 2 days
  reasons:
    - I can’t tell what’s behind this, so I can’t say that it’s safe to wait.
  steps:
    - call: Call your vet and describe what you’re seeing. They may want to see {name} sooner.
    - do: Take a photo or a short video, and note any change in eating, drinking or toileting.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  red_flags: [breathing, collapse, seizure, bloat, no-urine]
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

- complaint: unknown-ingestion
  title: Swallowed something
  level: soon
  window: today
  related: [foreign-body, harmless-ingestion]
  offers_poison_line: true
  reasons:
    - I can’t tell whether what {name} swallowed is safe, and some poisons take hours to show.
    - text: A vet can do most before a poison is absorbed, so don’t wait for signs.
      sources: [hackett-2000-intoxications]
  steps:
    - call: Call your vet or a poison line now, with the packet or a photo in hand.
    - avoid: Don’t try to make {them} vomit. Leave that to a vet, and give no home remedies.
      sources: [hackett-2000-intoxications]
  red_flags: [vomiting, seizure, collapse]
  questions:
    - text: What kind of thing was it?
      options:
        - label: Plain food or paper
          complaint: harmless-ingestion
        - label: A medicine or supplement
          complaint: toxin-medication
        - label: A chemical or pest bait
          complaint: toxin-chemical
        - label: A plant or mushroom
          complaint: toxin-plant
        - label: String, a battery, a toy or something sharp
          complaint: foreign-body

- complaint: unspecified-emergency
  title: Emergency signs
  level: emergency
  sign: Seriously unwell
  confirmation_question: Does {name} seem seriously unwell right now, such as very weak, in distress or getting worse fast?
  reasons:
    - What you describe could be serious, and it can’t be checked safely at home.
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Keep {name} calm and still, and carry {them} if you can.
    - do: Handle {them} with care, as any pet that’s hurt or in pain may bite.
      sources: [linklater-2021-emergency-care]
    - avoid: Give no food or medicine.
  tell_vet:
    - What you saw, and when it started.

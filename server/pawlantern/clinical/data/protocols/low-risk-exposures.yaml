# Things eaten or touched that are unlikely to do harm.
- complaint: harmless-ingestion
  title: Ate something low-risk
  level: wait
  related: [near-miss, foreign-body]
  reasons:
    - A small amount of this is unlikely to cause more than a mild stomach upset.
  steps:
    - do: Check that it had no chocolate, grapes, raisins, onion, garlic, macadamias or xylitol.
      sources: [cortinovis-2016-toxic-foods]
    - do: Feed as usual, and watch {name}’s appetite and stool for 2 days.
    - avoid: Don’t try to make {them} vomit.
  book_if:
    call: Book a visit if {they} vomits more than twice, goes off food or has diarrhea for 2 days.
  red_flags: [object, vomiting, bloat]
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
  modifiers:
    - when: { species: dog, conditions: [pancreatitis] }
      reason:
        text: Fatty food may set off pancreatitis, so call your vet if {they} vomits or seems sore.
        sources: [lem-2008-diet-pancreatitis]

- complaint: harmless-plant-exposure
  title: Chewed grass or a plant
  level: wait
  related: [toxin-plant, near-miss]
  reasons:
    - Nibbling grass or a non-toxic plant is rarely a problem.
    - text: Eating grass is common in healthy dogs.
      sources: [sueda-2008-plant-eating-dogs]
      when: { species: dog }
    - text: Cats that eat plants rarely seem unwell first, though some vomit afterward.
      sources: [hart-2021-plant-eating-cats]
      when: { species: cat }
  steps:
    - do: Double-check the plant’s name, and that it wasn’t sprayed.
  book_if:
    call: Book a visit if {name} vomits more than twice, drools a lot or goes off food.
  red_flags: [toxic-plant, vomiting]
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

- complaint: near-miss
  title: Near miss
  level: wait
  related: [harmless-ingestion, suspected-poisoning]
  reasons:
    - If {name} swallowed none of it, or only a harmless trace, there’s nothing to treat.
  steps:
    - do: Check that none is missing, and put it out of reach.
    - call: Call a vet now if it was even a lick of antifreeze, or of a lily or its pollen.
      when: { species: cat }
    - call: Call a vet now if it was even a lick of antifreeze.
      when: { species: dog }
    - do: Keep an eye on {them} today. With toxic foods, spotting signs early greatly improves the outlook.
      sources: [cortinovis-2016-toxic-foods]
  book_if:
    call: Call a vet right away if some turns out to be missing, or {they} vomits, drools or seems off.
  red_flags: [poison, vomiting, seizure]

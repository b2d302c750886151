# Changes in appetite, thirst, weight and energy.
- complaint: skipped-meal
  title: Skipped a meal
  level: wait
  related: [reduced-appetite]
  reasons:
    - One missed meal is rarely a worry in a pet that’s otherwise bright.
    - text: In cats, even stress can dent the appetite.
      sources: [taylor-2022-inappetent-cat]
      when: { species: cat }
  steps:
    - do: Offer the usual food at the next mealtime, somewhere quiet.
    - avoid: Don’t switch foods suddenly. A change is gentler when spread over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]
  book_if:
    call: Book a visit if {name} eats nothing for 24 hours, or stays picky for 3 days.
  red_flags: [collapse, bloat, vomiting, object]
  questions:
    - text: How long has {name} been eating less?
      unit: days
      known_if: [this morning, breakfast, tonight, one meal]
      options:
        - label: A meal or two
          minimum: 0
        - label: More than a day
          minimum: 1.5
          phrases: [for two days, for 2 days, for three days, for 3 days, for a week, for days]
          complaint: reduced-appetite
    - text: How is {name}’s energy?
      known_if: [playing, playful, acting normal, bright]
      options:
        - label: Same as usual
        - label: Quieter than usual
          phrases: [lethargic, hiding]
          complaint: reduced-appetite
          window: today
          reason: Being quiet as well as off food means it shouldn’t wait.
  modifiers:
    - when: { conditions: [diabetes] }
      complaint: diabetic-not-eating
    - when: { under_age_months: 3 }
      window: today
      reason: At {their} age, missing meals can drop blood sugar quickly.

- complaint: reduced-appetite
  title: Poor appetite
  level: soon
  window: 2 days
  related: [skipped-meal, cat-not-eating, lethargy]
  reasons:
    - text: A poor appetite is a common sign of many different illnesses, so it needs a cause found.
      sources: [delaney-2006-anorexia]
    - text: Cats that go off food for days can develop fatty liver disease.
      sources: [webb-2018-hepatic-lipidosis]
      when: { species: cat }
  steps:
    - do: Offer small, slightly warmed meals, and note how much {name} eats and drinks.
    - call: If {they} eats nothing for 24 hours, see a vet that day.
    - avoid: Don’t force food.
  red_flags: [vomiting, bloat, cat-fasting, womb]
  questions:
    - text: Is {name} eating anything at all?
      unit: days
      options:
        - label: Yes, but less than usual
          phrases: [eating less, eats a bit, half]
        - label: No, nothing for a day or more
          minimum: 1
          phrases: [nothing since, hasn't eaten]
          window: today
          reason: A full day without food shouldn’t wait.
  modifiers:
    - when: { conditions: [diabetes] }
      complaint: diabetic-not-eating
    - when: { under_age_months: 6 }
      window: today
      reason: At {their} age, missing meals can drop blood sugar quickly.
    - when: { conditions: [kidney, liver, addisons, pancreatitis, heart] }
      window: today
      reason: A poor appetite can mean that {their} known condition has changed.

- complaint: lethargy
  title: Low energy
  level: soon
  window: 2 days
  related: [reduced-appetite, behaviour-change]
  reasons:
    - text: A change in behavior, such as being quieter than usual, can be the only sign of pain or illness.
      sources: [camps-2019-medical-behaviour]
  steps:
    - do: Let {name} rest, and keep track of eating, drinking and toileting.
    - do: Check that the gums are their usual color, and that breathing is easy at rest.
  red_flags: [collapse, pale-gums, breathing, no-urine, womb]
  questions:
    - text: Is {name} eating and drinking?
      options:
        - label: Yes, as usual
          phrases: [eating normally, eating fine, eating well, still eating]
        - label: No, much less
          phrases: [not eating, won't eat, off his food, off her food]
          window: today
          reason: Low energy with a poor appetite shouldn’t wait.
  modifiers:
    - when: { under_age_months: 6 }
      window: today
      reason: A pet this young can go downhill quickly.
    - when: { conditions: [diabetes, addisons, heart, kidney] }
      window: today
      reason: Low energy can mean that {their} known condition has changed.

- complaint: thirst-weight-change
  title: Thirst or weight change
  level: soon
  window: 3 days
  related: [chronic-condition-review]
  reasons:
    - A change in thirst or weight is often the first sign of a treatable condition, and blood and urine tests can find it.
    - text: In dogs, kidney disease is one cause of drinking more and losing weight.
      sources: [oneill-2013-chronic-kidney-disease-dogs]
      when: { species: dog }
    - text: In cats, weight loss can be a sign of kidney disease or an overactive thyroid.
      sources: [freeman-2016-weight-loss-kidney-disease, carney-2016-hyperthyroidism]
      when: { species: cat }
  steps:
    - do: Measure a day’s drinking, and bring a fresh urine sample if you can.
    - avoid: Don’t limit water.
  red_flags: [vomiting, collapse, womb]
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
    - text: Was {name} in heat in the last 4 months?
      when: { sex: female, neutered: false }
      options:
        - label: "No"
        - label: "Yes"
          window: today
          reason: After a heat, extra thirst can be an early sign of a womb infection.
  modifiers:
    - when: { conditions: [diabetes] }
      window: 2 days
      reason: This can mean that {their} diabetes isn’t well controlled.
      step:
        avoid: Don’t change the insulin without your vet.

- complaint: trembling
  title: Trembling
  level: soon
  window: today
  related: [stress-mild]
  reasons:
    - Shaking can come from cold or fear, but also from pain, fever or nausea.
    - text: Poisoning is a leading cause of sudden whole-body tremors in dogs.
      sources: [liatis-2025-tremors]
      when: { species: dog }
  steps:
    - do: Keep {name} warm and calm, and film the shaking for the vet.
    - do: Check for anything chewed or missing, and for any new flea product.
    - call: If {they} is nursing or about to give birth, go now. Shaking can mean dangerously low calcium.
      when: { sex: female, neutered: false, min_age_months: 6 }
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  red_flags: [poison, seizure, balance]
  questions:
    - text: Does it stop once {name} is warm and relaxed?
      options:
        - label: Yes, and all else is normal
          complaint: stress-mild
        - label: No, it keeps going
          step:
            call: Shaking that won’t stop can be poisoning, so call now, even out of hours.
  modifiers:
    - when: { under_age_months: 4 }
      reason: At {their} age, shaking can be low blood sugar.
      step:
        do: Offer a meal now. If {they} is wobbly or drowsy, rub a little honey or sugar syrup on the gums and go.
    - when: { conditions: [diabetes] }
      complaint: diabetic-crisis

- complaint: diabetic-not-eating
  title: Diabetic and not eating
  level: soon
  window: today
  related: [diabetic-crisis, skipped-meal]
  reasons:
    - Insulin without a meal can drop {name}’s blood sugar too low.
    - text: Low blood sugar doesn’t always give clear warning signs.
      sources: [whitley-1997-insulin-overdose]
  steps:
    - call: Call your vet before the next insulin dose, or an emergency clinic if they’re closed. Don’t give it until you’ve spoken to one.
    - do: Offer a favorite food, and check the blood sugar if you have a meter.
    - do: Keep honey or sugar syrup handy. If {they} gets wobbly, rub a little on the gums and go.
  red_flags: [low-sugar, seizure]
  questions:
    - text: Has {name} had insulin since skipping the meal?
      options:
        - label: No, not yet
        - label: Yes, it’s been given
          step:
            call: As the insulin is already in, call now, even out of hours, and stay with {them}.

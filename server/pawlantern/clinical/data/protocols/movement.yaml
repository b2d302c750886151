# Limping, stiffness and back pain.
- complaint: mild-limp
  title: Slight limp
  level: wait
  related: [lameness]
  reasons:
    - text: A slight, new limp can be a bruise, strain or sprain that just needs rest.
      sources: [linklater-2021-minor-injuries]
  steps:
    - do: Check the paw for thorns, cuts or a torn nail.
    - do: Rest {name} for 2 days, with no running, jumping or stairs.
      sources: [linklater-2021-minor-injuries]
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  book_if:
    call: Book a visit if it’s no better in 2 days, gets worse or comes back.
  red_flags: [fracture, paralysis, trauma]
  questions:
    - text: Is {name} putting weight on the leg?
      known_if: [putting weight, bearing weight, puts weight, weight bearing]
      options:
        - label: Yes, with a slight limp
        - label: No, holding it up
          phrases: [holding it up, three legs, won't put weight]
          complaint: lameness
          window: today
          reason: Not using the leg at all can mean a more serious injury.
    - text: How long has it been going on?
      unit: days
      known_if: [today, this morning, yesterday, just now]
      options:
        - label: Under 2 days
          minimum: 0
        - label: Longer, or it keeps coming back
          minimum: 2
          phrases: [for a week, for weeks, keeps coming back]
          complaint: lameness

- complaint: lameness
  title: Limping
  level: soon
  window: 3 days
  related: [mild-limp, arthritis-back-pain, fracture]
  reasons:
    - A limp means that something hurts.
    - text: One that’s marked, or lasts more than a couple of days, needs an exam.
      sources: [linklater-2021-minor-injuries]
    - text: Arthritis is very common in cats over 6.
      sources: [slingerland-2011-osteoarthritis-cats]
      when: { species: cat, min_age_months: 72 }
  steps:
    - do: Rest {name}, with no running, jumping or stairs.
    - do: Check the paw for thorns, cuts or a torn nail, and film the limp.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  red_flags: [fracture, paralysis, trauma]
  questions:
    - text: Is {name} putting weight on the leg?
      known_if: [putting weight, bearing weight, puts weight, weight bearing]
      options:
        - label: Yes, but limping
        - label: No, holding it up
          phrases: [holding it up, three legs, won't put weight]
          window: today
          reason: Not using the leg at all can mean a more serious injury.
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
      step:
        do: Feel for a warm swelling, which can be a bite abscess.

- complaint: arthritis-back-pain
  title: Stiffness or back pain
  level: soon
  window: 7 days
  related: [lameness, paralysis]
  reasons:
    - Stiffness or reluctance to jump usually means pain, and treatment can make a real difference.
    - text: Arthritis is more likely in older and heavier dogs.
      sources: [anderson-2018-osteoarthritis-dogs]
      when: { species: dog }
    - text: Arthritis is very common in cats over 6, and shows as moving and grooming less.
      sources: [slingerland-2011-osteoarthritis-cats]
      when: { species: cat }
  steps:
    - do: Keep activity gentle, and add rugs, ramps and a soft bed.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  red_flags: [paralysis, pain]
  questions:
    - text: How did it start?
      known_if: [months, weeks, lately, gradually]
      options:
        - label: Slowly, over weeks
        - label: Suddenly, with yelping or a hunched back
          phrases: [yelped, yelping, hunched]
          window: today
          reason: Sudden back or neck pain can be a slipped disc.
          step:
            do: Keep {them} in a crate or small room until the visit.
  modifiers:
    - when: { breed_groups: [long-backed] }
      window: 2 days
      reason: With a long back, stiffness can be an early sign of a disc problem.

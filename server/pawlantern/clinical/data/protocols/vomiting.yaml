# Vomiting and hairballs.
- complaint: single-vomit
  title: Vomiting
  level: wait
  related: [persistent-vomiting, hairball]
  reasons:
    - Vomiting once or twice often passes by itself in a pet that’s otherwise bright.
    - text: It can also be the start of something more serious, so keep watch today.
      sources: [holzmann-2023-vomiting-dogs]
      when: { species: dog }
    - text: An occasional vomit in a healthy-looking cat rarely needs tests.
      sources: [gaschen-2008-vomiting-cat]
      when: { species: cat }
  steps:
    - do: Offer small drinks, then a small plain meal after 2 to 3 hours.
    - call: If {they} hasn’t finished {their} first vaccines, call your vet today, as it could be parvovirus.
      when: { under_age_months: 6 }
    - avoid: Skip treats, scraps and any human medicine.
  book_if:
    call: Book a visit if it happens again tomorrow, or {name} goes off food.
  red_flags: [vomiting, bloat, object, collapse]
  questions:
    - text: How many times has {name} vomited in the last day?
      unit: count
      known_if: [once, twice, one time]
      options:
        - label: Once or twice
          minimum: 0
        - label: Three times or more
          minimum: 3
          phrases: [three times, 3 times, four times, 4 times, five times, 5 times]
          complaint: persistent-vomiting
          window: today
          reason: Three or more vomits in a day can cause dehydration.
        - label: On and off for days
          phrases: [for days, for weeks, for a week]
          complaint: persistent-vomiting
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
    - when: { under_age_months: 3 }
      window: today
      reason: At {their} age, even a short stomach upset can cause dehydration and low blood sugar.
    - when: { conditions: [diabetes] }
      window: today
      reason: With diabetes, losing a meal can upset {their} blood sugar.
      step:
        call: Ask your vet before giving the next insulin dose.
    - when: { conditions: [addisons] }
      window: today
      reason: With Addison’s disease, vomiting can be the first sign of a crisis.
    - when: { conditions: [kidney] }
      reason: With {their} kidney disease, don’t wait if it happens again.

- complaint: persistent-vomiting
  title: Repeated vomiting
  level: soon
  window: 2 days
  related: [single-vomit, severe-gastrointestinal]
  reasons:
    - Vomiting that keeps coming back needs a cause found.
    - text: In dogs, the cause can lie outside the gut, such as in the kidneys.
      sources: [rose-2013-vomiting-causes-dogs]
      when: { species: dog }
    - text: It isn’t normal for a cat, and it can point to bowel disease.
      sources: [norsworthy-2013-chronic-vomiting-cats]
      when: { species: cat }
  steps:
    - do: Offer small, frequent meals and fresh water.
    - do: Note when it happens, and take a photo for the vet.
    - avoid: Give no human medicine.
  red_flags: [vomiting, bloat, object]
  questions:
    - text: How many times has {name} vomited in the last day?
      unit: count
      options:
        - label: Twice or less
          minimum: 0
          phrases: [once a day, twice a day, once a week, twice a week]
        - label: Three times or more
          minimum: 3
          phrases: [three times today, 3 times today, four times, 4 times, five times, 5 times]
          window: today
          reason: Three or more vomits in a day can cause dehydration.
        - label: Can’t keep water down
          complaint: severe-gastrointestinal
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
    - when: { under_age_months: 6 }
      window: today
      reason: At {their} age, vomiting can cause dehydration quickly.
    - when: { conditions: [diabetes] }
      window: today
      reason: With diabetes, vomiting can upset {their} blood sugar.
      step:
        call: Ask your vet before giving the next insulin dose.
    - when: { conditions: [kidney, addisons, liver, pancreatitis] }
      window: today
      reason: Vomiting can mean that {their} known condition is flaring.

- complaint: hairball
  title: Hairball
  level: wait
  related: [single-vomit, persistent-vomiting]
  reasons:
    - An occasional hairball is common, above all in shedding season.
    - text: Frequent ones in a short-haired cat usually have a cause, such as itchy skin or a gut problem.
      sources: [cannon-2013-hairballs]
      when: { species: cat }
  steps:
    - do: Brush {name} daily, and keep flea prevention up to date.
  book_if:
    call: Book a visit if it happens more than twice a month, or {name} hacks without bringing anything up.
  red_flags: [breathing, vomiting, object]
  questions:
    - text: How often does this happen?
      known_if: [first time]
      options:
        - label: Now and then
        - label: Every week or more
          phrases: [every week, every day, weekly]
          window: 7 days
          reason: Hairballs this often are worth looking into.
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

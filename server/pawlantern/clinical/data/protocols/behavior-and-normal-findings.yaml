# Behavior changes, and things that look worrying but are normal.
- complaint: behaviour-change
  title: Behavior change
  level: soon
  window: 7 days
  related: [stress-mild, senior-confusion, lethargy]
  reasons:
    - text: A change in behavior can be the only sign of pain or illness, so a check-up comes before training.
      sources: [camps-2019-medical-behaviour]
  steps:
    - do: Keep routines steady, and film or note what happens and when.
    - avoid: Don’t punish it. If {name} is snappy, give {them} space, especially from children.
  red_flags: [seizure, balance, no-urine]
  questions:
    - text: How did it start?
      known_if: [months, weeks, gradually]
      options:
        - label: Slowly, over weeks
        - label: In the last few days
          phrases: [suddenly]
          window: 2 days
          reason: A sudden change is more likely to be pain or illness.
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

- complaint: senior-confusion
  title: Confusion in old age
  level: soon
  window: 7 days
  related: [behaviour-change, acute-neurological]
  reasons:
    - Confusion in an older pet can often be eased once its cause is known.
    - text: Dementia is common in older dogs and often goes undiagnosed.
      sources: [salvin-2011-cognitive-dysfunction-dogs]
      when: { species: dog }
    - text: Cats can develop dementia, but other causes need ruling out first.
      sources: [sordo-2021-cognitive-dysfunction-cats]
      when: { species: cat }
  steps:
    - do: Keep routines and furniture the same, and add a night light.
    - do: Note what you see and when, for the vet.
  red_flags: [balance, seizure]
  questions:
    - text: How did it start?
      known_if: [months, weeks, gradually]
      options:
        - label: Slowly, over weeks or months
        - label: In the last day or two
          window: today
          reason: Sudden confusion isn’t just old age, and should be checked today.

- complaint: stress-mild
  title: Mild stress
  level: wait
  related: [behaviour-change, trembling]
  reasons:
    - Being unsettled by a noise, a visitor or a change is common, and usually passes in a few days.
    - text: Fear of noise is very common in dogs.
      sources: [salonen-2020-canine-anxiety]
      when: { species: dog }
    - text: A home that meets a cat’s needs helps to reduce stress.
      sources: [ellis-2013-feline-environmental-needs]
      when: { species: cat }
  steps:
    - do: Give {name} a quiet place to hide, and keep meals and routines the same.
    - avoid: Don’t force contact or give human calming medicine.
  book_if:
    call: Book a visit if it lasts more than a week, or {they} eats nothing for 24 hours.
  red_flags: [no-urine, seizure]
  questions:
    - text: Is {name} eating and toileting as usual?
      known_if: [eating well, eating fine, eating normally, takes treats]
      options:
        - label: "Yes"
        - label: No, not for a day or more
          window: today
          reason: A day without normal eating or toileting shouldn’t be put down to stress.

- complaint: dreaming
  title: Twitching in sleep
  level: wait
  related: [normal-behaviour]
  reasons:
    - Twitching, paddling and little noises during sleep are normal dreaming, if {name} wakes up normally.
    - text: "A seizure is different: it usually brings convulsions and loss of consciousness, often with drooling or wetting."
      sources: [berendt-2015-epilepsy-definitions]
  steps:
    - do: Let {them} sleep. If you’re unsure, call {their} name instead of touching {them}, and take a video.
  book_if:
    call: Book a visit if the movements are violent, or happen while {they} is awake.
  red_flags: [seizure]
  questions:
    - text: Does {name} wake easily and act normal afterward?
      known_if: [wakes up normally, wakes up fine, wakes when]
      options:
        - label: "Yes"
        - label: No, hard to wake or dazed
          complaint: seizure

- complaint: normal-behaviour
  title: Everyday behavior
  level: wait
  related: [behaviour-change]
  reasons:
    - This sounds like normal behavior in a {species} that’s otherwise well.
  steps:
    - do: Keep up regular play, exercise and routines.
    - do: Notice if it changes, as a shift in behavior can be the only sign of illness.
      sources: [camps-2019-medical-behaviour]
  book_if:
    call: Book a visit if it becomes constant, or comes with a change in appetite, thirst or toileting.
  red_flags: [seizure, no-urine]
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

- complaint: normal-anatomy
  title: Normal body feature
  level: wait
  related: [lump]
  reasons:
    - This sounds like a normal part of {name}’s body, especially if it’s painless and isn’t changing.
  steps:
    - do: Take a photo now, and compare it in a month.
    - do: Point it out at the next check-up, which every cat should have at least once a year.
      sources: [quimby-2021-feline-life-stage]
      when: { species: cat }
    - do: Point it out at the next check-up.
      when: { species: dog }
  book_if:
    call: Book a visit if it grows, changes color, bleeds or bothers {them}.
  red_flags: [bleeding, allergic]
  questions:
    - text: Is it new or changing?
      known_if: [always had, hasn't changed, for years]
      options:
        - label: No, it’s always been like this
        - label: Yes, it’s new or growing
          complaint: lump

- complaint: healthy-puppy-kitten
  title: Growing up
  level: wait
  related: [normal-behaviour, teething-shedding]
  reasons:
    - This sounds normal for a young {species} that’s eating, playing and growing.
    - text: Young puppies sleep more during the day than older dogs do.
      sources: [kinsman-2020-puppy-sleep]
      when: { species: dog }
  steps:
    - do: Keep meals, naps and play regular.
    - do: Keep vaccinations on schedule.
      sources: [squires-2024-wsava-vaccination]
  book_if:
    call: Book a visit if {name} misses two meals, stops gaining weight or has diarrhea for a day.
  red_flags: [collapse, vomiting, object]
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

- complaint: healthy-senior
  title: Getting older
  level: wait
  related: [arthritis-back-pain, senior-confusion]
  reasons:
    - Some graying and a calmer pace are a normal part of aging.
    - text: Regular check-ups and small changes at home can improve an older pet’s life.
      sources: [dhaliwal-2023-aaha-senior-care]
  steps:
    - do: Weigh {name} monthly, and keep up gentle daily activity.
  book_if:
    call: Plan a check-up every 6 months, and sooner for a change in thirst, weight, appetite or movement.
  red_flags: [collapse, breathing]

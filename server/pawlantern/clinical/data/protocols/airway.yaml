# Coughs, sneezes and panting.
- complaint: cough
  title: Cough
  level: soon
  window: 3 days
  related: [respiratory-infection, breathing-difficulty]
  reasons:
    - A cough can come from the throat, the lungs or the heart, so it’s worth having {name}’s chest listened to.
    - text: If it’s kennel cough, most dogs get better in about a week, but it spreads easily.
      sources: [reagan-2020-kennel-cough]
      when: { species: dog }
    - text: In cats, a cough can mean asthma or bronchitis.
      sources: [grotheer-2019-feline-asthma]
      when: { species: cat }
  steps:
    - do: Film the cough, and keep {name} away from smoke and sprays.
    - do: Use a harness, keep walks gentle and stay away from other dogs.
      when: { species: dog }
    - call: Go now if {they} breathes with an open mouth.
      when: { species: cat }
    - avoid: Don’t give human cough medicine.
  red_flags: [breathing, collapse, choking]
  questions:
    - text: How many breaths a minute does {name} take while asleep?
      unit: count
      options:
        - label: Under 30 a minute
          minimum: 0
        - label: 30 to 40 a minute
          minimum: 30
          window: today
          reason:
            text: That’s fast. Even pets with well-controlled heart disease usually stay under 30 while asleep.
            sources: [porciello-2016-sleeping-respiratory-rate]
        - label: Over 40 a minute
          minimum: 41
          complaint: breathing-difficulty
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
    - when: { conditions: [heart] }
      window: today
      reason: With {their} heart condition, a new cough can mean fluid on the lungs.
    - when: { under_age_months: 4 }
      window: today
      reason: At {their} age, a cough can turn into pneumonia quickly.

- complaint: mild-sneezing
  title: Sneezing
  level: wait
  related: [respiratory-infection, reverse-sneeze-hiccup]
  reasons:
    - A few sneezes usually come from dust or a mild cold.
    - text: A mild airway infection can be watched for up to 10 days, if {name} is bright, eating and has no fever.
      sources: [lappin-2017-respiratory-antimicrobials]
  steps:
    - do: Keep {them} away from smoke, sprays and dust, and wipe the nose with damp cotton.
    - avoid: Don’t give human cold medicine.
  book_if:
    call: Book a visit if it lasts 10 days, the discharge turns thick or bloody, or {they} eats less.
  red_flags: [breathing]
  questions:
    - text: Is anything coming from the nose?
      known_if: [no discharge, clear]
      options:
        - label: Nothing, or it’s clear
        - label: It’s thick, colored or bloody
          phrases: [green snot, yellow snot, green discharge, yellow discharge]
          complaint: respiratory-infection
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
    - when: { under_age_months: 2 }
      window: 2 days
      reason: At {their} age, a blocked nose can stop {them} from feeding.

- complaint: respiratory-infection
  title: Cold or runny nose
  level: soon
  window: 3 days
  related: [mild-sneezing, cough]
  reasons:
    - Thick or colored discharge is worth having checked.
    - text: An airway infection may need treatment if it worsens, lasts over 10 days or puts {name} off food.
      sources: [lappin-2017-respiratory-antimicrobials]
  steps:
    - do: Wipe the nose and eyes, and offer warmed, strong-smelling food.
    - do: Keep {name} away from other pets.
    - avoid: Don’t give human cold medicine.
  red_flags: [breathing, cat-fasting, fever]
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
    - when: { under_age_months: 4 }
      window: today
      reason: At {their} age, a cold can stop {them} from eating.

- complaint: reverse-sneeze-hiccup
  title: Reverse sneeze or hiccups
  level: wait
  related: [mild-sneezing, cough]
  reasons:
    - A brief bout of hiccups or snorting, with normal breathing afterward, is usually harmless.
    - text: Reverse sneezing usually lasts seconds, and healthy dogs do it now and then.
      sources: [talavera-2022-reverse-sneezing]
      when: { species: dog }
    - text: Crouching and hacking is different. That’s a cough.
      when: { species: cat }
    - text: In cats, a cough can mean asthma.
      sources: [grotheer-2019-feline-asthma]
      when: { species: cat }
  steps:
    - do: Stay calm and stroke the throat gently. Film it if it happens again.
  book_if:
    call: Book a visit if bouts get longer or more frequent.
  red_flags: [breathing, choking]
  questions:
    - text: How often does it happen?
      known_if: [first time, once]
      options:
        - label: Now and then
        - label: Many times a day
          phrases: [many times a day, all day]
          window: 7 days
          reason: Bouts this frequent can come from something irritating the airway.

- complaint: normal-exertion
  title: Tired after activity
  level: wait
  related: [heatstroke]
  reasons:
    - Panting or tiredness that eases soon after resting is normal after play.
    - text: A dog’s panting should settle within about 15 minutes.
      when: { species: dog }
    - text: Exercise is the main trigger of heat illness in dogs, so go easy on warm days.
      sources: [hall-2022-heat-illness-surveillance]
      when: { species: dog }
    - text: Cats rarely pant. If it lasts more than a couple of minutes, or happens at rest, go to a vet now.
      when: { species: cat }
    - text: Labored breathing in a cat needs prompt care.
      sources: [swift-2009-cat-dyspnoea]
      when: { species: cat }
  steps:
    - do: Let {name} rest somewhere cool, with fresh water.
  book_if:
    call: Book a visit if {they} tires sooner than before, or coughs after activity.
  red_flags: [heat, breathing, collapse]
  questions:
    - text: Is {name}’s breathing back to normal now?
      known_if: [settled, back to normal, fine now, recovered]
      options:
        - label: "Yes"
        - label: No, still fast after resting
          complaint: breathing-difficulty
  modifiers:
    - when: { conditions: [heart] }
      reason: With {their} heart condition, tell your vet if this is new.

# Diarrhea, constipation and other complaints of the bowel.
- complaint: mild-diarrhoea
  title: Soft stool
  level: wait
  related: [persistent-diarrhoea, blood-in-stool]
  reasons:
    - A short bout of loose stool usually settles in a day or two.
    - text: Even when bacteria are the cause, it mostly clears by itself.
      sources: [marks-2011-enteropathogenic-bacteria]
  steps:
    - do: Feed small, plain meals and offer plenty of water.
    - call: If {they} hasn’t finished {their} first vaccines, call your vet today, as it could be parvovirus.
      when: { under_age_months: 6 }
    - avoid: Skip treats, scraps and human diarrhea medicine.
  book_if:
    call: Book a visit if it lasts more than 2 days, or {name} goes off food.
  red_flags: [bloody-stool, vomiting, collapse]
  questions:
    - text: How long has it been going on?
      unit: days
      known_if: [this morning, today, one soft, once, since yesterday]
      options:
        - label: Two days or less
          minimum: 0
        - label: Longer than that
          minimum: 3
          phrases: [for three days, for 3 days, for four days, for 4 days, for a week, for weeks]
          complaint: persistent-diarrhoea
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
      reason: At {their} age, diarrhea can cause dehydration quickly.
    - when: { conditions: [addisons] }
      window: today
      reason: With Addison’s disease, diarrhea can be the first sign of a crisis.
    - when: { conditions: [diabetes, kidney] }
      reason: With {their} condition, call your vet sooner if {they} eats or drinks less.

- complaint: persistent-diarrhoea
  title: Ongoing diarrhea
  level: soon
  window: 2 days
  related: [mild-diarrhoea, blood-in-stool, severe-gastrointestinal]
  reasons:
    - Diarrhea that lasts or keeps coming back needs a cause found.
    - text: Parasites such as Giardia are one common possibility.
      sources: [bouzid-2015-giardia]
  steps:
    - do: Feed small, plain meals, offer plenty of water and bring a fresh stool sample.
    - do: Wash your hands with soap after cleaning up, as some gut bacteria spread to people.
      sources: [marks-2011-enteropathogenic-bacteria]
    - avoid: Don’t give human diarrhea medicine or leftover antibiotics.
  red_flags: [bloody-stool, vomiting, collapse]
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
    - when: { under_age_months: 6 }
      window: today
      reason: At {their} age, diarrhea can cause dehydration quickly.
    - when: { conditions: [diabetes, kidney, addisons] }
      window: today
      reason: With {their} condition, losing fluid matters more.

- complaint: blood-in-stool
  title: Blood in stool
  level: soon
  window: 2 days
  related: [mild-diarrhoea, persistent-diarrhoea, severe-gastrointestinal]
  reasons:
    - A streak of fresh blood in a bright pet usually comes from an irritated lower bowel.
  steps:
    - do: Feed small, plain meals. Take a photo, and bring a fresh stool sample.
    - do: Wash your hands with soap after cleaning up, as some gut bacteria spread to people.
      sources: [marks-2011-enteropathogenic-bacteria]
    - avoid: Give no painkillers until you’ve asked your vet, as some cause bleeding.
  red_flags: [bloody-stool, vomiting, pale-gums]
  questions:
    - text: How much blood is there?
      known_if: [streak, streaks, spot, spots, speck, specks]
      options:
        - label: A streak or a few spots
        - label: A lot, or the stool is black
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
      reason: In a pet this young, it can be an infection that worsens quickly.

- complaint: constipation
  title: Constipation
  level: soon
  window: 2 days
  reasons:
    - text: Hard or missing stools get more difficult to pass the longer they sit.
      sources: [collier-2025-constipation]
    - text: In cats, it’s more likely with age, extra weight or kidney disease.
      sources: [benjamin-2020-constipation-cats]
      when: { species: cat }
  steps:
    - do: Add water to meals or feed wet food, and encourage gentle exercise.
    - avoid: Don’t give a human laxative or enema. Some are dangerous to pets.
  red_flags: [no-urine, vomiting, bloat]
  questions:
    - text: Is {name} peeing normally?
      known_if: [peeing normally, peeing fine, weeing fine, weeing normally]
      options:
        - label: Yes, normal amounts
        - label: No, little or nothing comes out
          complaint: urinary-blockage
    - text: When did {name} last poop?
      unit: days
      options:
        - label: Within 2 days
          minimum: 0
        - label: Three days ago or more
          minimum: 3
          phrases: [three days, 3 days, four days, 4 days, five days, 5 days]
          window: today
          reason: After three days, it’s unlikely to clear without help.
  modifiers:
    - when: { species: cat, sex: male }
      step:
        do: Check for wet litter. Straining to pee looks like constipation, and is an emergency.

- complaint: gas-tummy-noises
  title: Gas or tummy noises
  level: wait
  related: [mild-diarrhoea]
  reasons:
    - Gas and gurgling are usually just digestion, often after new food, scraps or eating fast.
  steps:
    - do: Feed smaller, slower meals and skip the scraps.
    - do: Spread any change of food over 4 to 7 days.
      sources: [cline-2021-aaha-nutrition-guidelines]
  book_if:
    call: Book a visit if it lasts more than 2 weeks, or comes with diarrhea or weight loss.
  red_flags: [bloat, vomiting, pain]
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

- complaint: anal-glands
  title: Scooting or anal glands
  level: soon
  window: 3 days
  related: [parasites]
  reasons:
    - Scooting, licking or a fishy smell can mean blocked anal glands.
    - text: A vet can usually empty them by hand.
      sources: [corbee-2022-anal-sac-disease]
  steps:
    - do: Keep the area clean with warm water, and limit licking.
    - avoid: Don’t squeeze them yourself.
  red_flags: [pain, fever]
  questions:
    - text: Is there a swelling or sore beside the anus?
      options:
        - label: No, it looks normal
        - label: Yes, it’s swollen or oozing
          phrases: [abscess, burst, oozing]
          window: today
          reason: A swollen or oozing gland may be an abscess, which is painful.

- complaint: parasites
  title: Worms or fleas
  level: soon
  window: 7 days
  related: [itchy-skin, anal-glands]
  reasons:
    - Worms, fleas and mites are common and treatable, but each needs the right product.
    - text: Some worms can also infect people.
      sources: [mcnamara-2018-deworming]
  steps:
    - call: Ask your vet which treatment suits {name}’s weight. Bring a photo or a sample.
    - do: Wash bedding and your hands, and ask about treating your other pets.
    - avoid: Never use a dog flea product on a cat. Those with permethrin can kill cats.
      sources: [sutton-2007-permethrin]
  red_flags: [pale-gums, vomiting]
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
      window: 2 days
      reason: Parasites can weaken a pet this young quickly.

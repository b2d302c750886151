# Emergencies of the airway, heart, blood and body temperature.
- complaint: breathing-difficulty
  title: Trouble breathing
  level: emergency
  related: [cough]
  sign: Trouble breathing
  confirmation_question: Is {name} struggling to breathe, breathing fast at rest, or showing blue or gray gums?
  reasons:
    - text: Struggling to breathe is an emergency whatever the cause, and a vet needs to ease it quickly.
      sources: [rozanski-2005-respiratory-distress]
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Keep {name} cool and calm, in whatever position is easiest. Take off any collar.
    - avoid: Handle {them} as little as you can, and put nothing in {their} mouth.
    - &cpr
      do: "Only if {name} is unconscious, with no breaths or just the odd gasp: lay {them} on one side and push behind the elbow, or on the widest part of a large dog’s chest. Push a third to halfway down, 30 times, twice a second. Close the mouth, give 2 breaths into the nose and repeat."
      sources: [hopper-2012-basic-life-support]
  tell_vet:
    - When it started, and any cough, injury or time in the heat.
  modifiers:
    - when: { species: cat }
      reason:
        text: In cats, heart disease is a common cause.
        sources: [dickson-2018-cat-dyspnoea]
    - when: { species: dog, conditions: [heart] }
      reason: With {their} heart condition, this could be fluid on the lungs.

- complaint: choking
  title: Choking
  level: emergency
  sign: Choking
  confirmation_question: Does something seem stuck in {name}’s throat, with gagging, gasping or pawing at the mouth?
  reasons:
    - text: Choking is an emergency. Even once it clears, the lungs can fill with fluid later.
      sources: [rozanski-2005-respiratory-distress, drobatz-1995-noncardiogenic-pulmonary-oedema]
  steps:
    - do: If {name} can cough or breathe, go straight to the vet.
    - do: If {they} can’t breathe, open the mouth and remove the object only if you can see and grip it. Beware of bites.
    - do: If it’s still stuck, give 5 firm blows between the shoulder blades, then 5 quick thrusts in and up just behind the ribs. Be gentler with small pets. Check the mouth and repeat.
    - do: If {they} passes out, alternate 30 chest pushes with 2 breaths into the nose.
      sources: [hopper-2012-basic-life-support]
    - avoid: Don’t reach blindly down the throat or pull on a string.
    - call: Have someone phone the vet and drive while you keep trying.
  tell_vet:
    - What the object is, and whether it came out.

- complaint: collapse
  title: Collapse
  level: emergency
  related: [cardiac-crisis]
  sign: Collapsed or very weak
  confirmation_question: Has {name} collapsed or fainted, or is {they} too weak to stand or hard to wake?
  reasons:
    - text: Collapse or fainting can come from the heart, so it needs checking even if {name} seems to recover.
      sources: [miller-1999-dog-syncope, ferasin-2022-cat-syncope]
  steps:
    - *cpr
    - call: Phone ahead so the clinic is ready.
    - do: Keep {them} lying flat with the neck straight, and carry {them} on a blanket.
    - avoid: Don’t try to make {them} eat or drink.
  tell_vet:
    - What {they} was doing just before, and how long it lasted.
  modifiers:
    - when: { conditions: [diabetes] }
      reason:
        text: With diabetes, this could be low blood sugar from insulin.
        sources: [whitley-1997-insulin-overdose]
      step:
        do: Rub a little honey or sugar syrup on {their} gums now, and give no more insulin.
    - when: { conditions: [addisons] }
      reason: With Addison’s disease, this could be an adrenal crisis.
    - when: { under_age_months: 6 }
      reason: At {their} age, this could be low blood sugar.
      step:
        do: If {they} is breathing, rub a little honey or sugar syrup on {their} gums.

- complaint: cardiac-crisis
  title: Heart trouble
  level: emergency
  related: [collapse]
  sign: Fainting or a racing heart with weakness
  confirmation_question: Is {name} fainting, or weak with a very fast, slow or uneven heartbeat?
  reasons:
    - Weakness or fainting can come from a problem with the heart, and it can worsen suddenly.
    - text: An abnormal heart rhythm is a frequent cause of fainting in dogs.
      sources: [miller-1999-dog-syncope]
      when: { species: dog }
    - text: Heart muscle disease is common in cats and can lead to heart failure or a clot.
      sources: [luis-fuentes-2020-cardiomyopathy]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Carry {name}, and keep {them} cool and quiet.
    - avoid: Give no extra heart medicine unless a vet tells you to.
  tell_vet:
    - How many episodes there have been, and when any heart medicine was last given.

- complaint: pale-gums
  title: Pale gums
  level: emergency
  sign: Pale, white or yellow gums
  confirmation_question: Are {name}’s gums white, very pale or yellow instead of their usual color?
  reasons:
    - Pale or yellow gums can mean shock, internal bleeding or the loss of red blood cells.
    - text: Anemia can be fatal when the body is destroying its own red cells.
      sources: [garden-2019-immune-mediated-haemolytic-anaemia]
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Carry {name}, and keep {them} still and warm.
    - avoid: Don’t press on the belly, and give no food or medicine.
  tell_vet:
    - Any recent injury, black stool or access to rat poison.

- complaint: anaphylaxis
  title: Severe allergic reaction
  level: emergency
  related: [facial-swelling-hives]
  sign: Swelling with vomiting or weakness
  confirmation_question: After a sting, vaccine or medicine, is {name} vomiting, weak or struggling to breathe?
  reasons:
    - text: This may be a severe allergic reaction, which can turn life-threatening within minutes.
      sources: [angelou-2020-anaphylaxis]
  steps:
    - call: Leave now, and have someone phone the clinic on the way.
    - do: Take off any collar. Scrape out a stinger with a card if you can see one.
    - avoid: Don’t wait for an antihistamine to work, and give nothing by mouth.
  tell_vet:
    - Any sting, vaccine, new medicine or new food, and when.

- complaint: smoke-inhalation
  title: Smoke or fumes
  level: emergency
  sign: Breathed in smoke or fumes
  confirmation_question: Has {name} breathed in smoke, exhaust or other fumes in an enclosed space?
  reasons:
    - text: Smoke can harm both the lungs and the brain.
      sources: [drobatz-1999-smoke-exposure]
    - The damage from smoke or fumes can show hours later.
  steps:
    - do: Get yourself and {name} into fresh air. Never go back into a fire.
    - call: Phone ahead. If firefighters are there, ask them for oxygen.
      sources: [drobatz-1999-smoke-exposure]
    - do: Cool any burns with running water, which limits the damage.
      sources: [vaughn-2012-burn-treatment]
  tell_vet:
    - What was burning or leaking, and for how long.

- complaint: heatstroke
  title: Overheating
  level: emergency
  related: [normal-exertion]
  sign: Overheated and not recovering
  confirmation_question: After heat or exercise, is {name} panting without easing, wobbly, vomiting or unable to get up?
  reasons:
    - text: This may be heatstroke, which can be fatal. Start cooling before you travel.
      sources: [hall-2023-heatstroke-cooling]
    - text: Cats can get heat illness from hot surroundings alone.
      sources: [hall-2022-heat-illness-surveillance]
      when: { species: cat }
  steps:
    - do: Move {name} into shade, soak {them} from the neck down with cold water and fan {them}.
      sources: [hall-2023-heatstroke-cooling]
    - call: Phone the vet while you cool {them}, then drive with the air conditioning on. Stop cooling if {they} shivers.
    - avoid: Don’t wrap {them} in wet towels or force {them} to drink.
  tell_vet:
    - How long {they} was hot, and how you cooled {them}.

- complaint: high-fever
  title: High fever
  level: emergency
  sign: Very hot and listless
  confirmation_question: Is {name} listless, with a temperature of 104 °F (40 °C) or more or a wound that’s spreading fast?
  reasons:
    - A high fever with weakness can mean a serious infection that needs treatment quickly.
    - text: An adult dog’s normal temperature is 99.9–103.1 °F (37.7–39.5 °C).
      sources: [dorn-2024-temperature-dogs]
      when: { species: dog }
    - text: An adult cat’s normal temperature is 98.1–102.1 °F (36.7–38.9 °C), and infection is a leading cause of fever.
      sources: [levy-2015-temperature-cats, spencer-2017-pyrexia-cats]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Keep {name} somewhere cool, with water within reach.
    - avoid: Don’t give human fever medicine. Acetaminophen and ibuprofen can poison pets.
      sources: [richardson-2000-paracetamol-ibuprofen, dunayer-2004-ibuprofen]
  tell_vet:
    - The temperature, and any wound, tick or recent surgery.

- complaint: hypothermia-drowning
  title: Severe cold or near-drowning
  level: emergency
  sign: Very cold, or went under water
  confirmation_question: Has {name} gone under water, or become so cold that {they} is weak or slow to respond?
  reasons:
    - Severe cold or water in the lungs needs treatment, even if {name} seems to be recovering.
    - text: After a near-drowning, breathing trouble is the main threat to life.
      sources: [heffner-2008-drowning]
  steps:
    - *cpr
    - do: Pat {them} dry and wrap {them} in warm blankets.
    - avoid: Don’t rub hard, or use a heating pad, hair dryer or hot bath.
    - call: Phone ahead so the clinic is ready.
  tell_vet:
    - How long {they} was in the water or the cold.

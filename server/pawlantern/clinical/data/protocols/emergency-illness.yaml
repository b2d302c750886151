# Emergencies of the brain, belly, bladder and hormones.
- complaint: seizure
  title: Seizure
  level: emergency
  sign: A seizure
  confirmation_question: Has {name} had a seizure, with stiffness, jerking or paddling while not responding to you?
  reasons:
    - text: A long seizure, or several close together, can be life-threatening and gets harder to stop.
      sources: [charalambous-2023-seizure-emergencies]
    - text: Most epileptic seizures end within 2 to 3 minutes.
      sources: [berendt-2015-epilepsy-definitions]
  steps:
    - do: Time it. Move furniture away, block any stairs and dim the lights.
    - avoid: Don’t hold {name} down or put anything in {their} mouth.
    - call: Phone the vet now, and go once the jerking stops.
    - do: If it reaches 5 minutes or is the second in 24 hours, leave at once. Carry {them} in a blanket.
  tell_vet:
    - How long it lasted, how many there were, and anything toxic within reach.
  modifiers:
    - when: { conditions: [epilepsy] }
      reason: Even with known epilepsy, speak to a vet now. Over 5 minutes, or two in a day, needs hospital treatment.
      step:
        do: If your vet prescribed a rescue medicine, use it exactly as they directed.
    - when: { conditions: [diabetes] }
      reason:
        text: With diabetes, this could be low blood sugar from insulin.
        sources: [whitley-1997-insulin-overdose]
      step:
        do: Once the jerking stops, rub a little honey or sugar syrup on {their} gums. Give no more insulin.
    - when: { under_age_months: 6 }
      reason: At {their} age, this could be low blood sugar.
      step:
        do: Once the jerking stops, rub a little honey or sugar syrup on {their} gums.

- complaint: acute-neurological
  title: Sudden balance or brain signs
  level: emergency
  related: [mild-balance-hearing]
  sign: Falling over, circling or suddenly confused
  confirmation_question: Has {name} suddenly started falling over, circling, pressing {their} head on things or acting blind?
  reasons:
    - Sudden loss of balance or awareness can come from the inner ear, the brain or a poison. Only an exam can tell which.
    - text: If it’s a balance disorder, many dogs improve within days.
      sources: [radulescu-2020-vestibular-disease]
      when: { species: dog }
    - text: In cats, balance problems often start in the ear, but they can come from the brain.
      sources: [grapes-2021-vestibular-cats]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Keep {name} on the floor, away from stairs, and carry {them} to the car.
    - avoid: Don’t try to make {them} eat or drink.
  tell_vet:
    - When it started, and anything toxic within reach. Show a short video if you have one.
  modifiers:
    - when: { conditions: [diabetes] }
      reason:
        text: With diabetes, this could be low blood sugar from insulin.
        sources: [whitley-1997-insulin-overdose]
      step:
        do: Rub a little honey or sugar syrup on {their} gums now, and give no more insulin.

- complaint: paralysis
  title: Sudden leg weakness
  level: emergency
  related: [arthritis-back-pain]
  sign: Dragging a leg or can’t stand
  confirmation_question: Has {name} suddenly lost the use of one or more legs?
  reasons:
    - Suddenly losing the use of a leg can mean pressure on the spine or a blocked artery, and time matters.
    - text: In dogs, a slipped disc is the leading cause of sudden hind-leg weakness.
      sources: [olby-2022-disc-extrusion]
      when: { species: dog }
    - text: In cats, it can be a blood clot, which is very serious.
      sources: [borgeat-2014-arterial-thromboembolism]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Keep {name}’s back straight and carry {them} in a carrier or on a board.
      sources: [linklater-2020-first-aid-transport]
    - avoid: Don’t let {them} walk, and don’t rub the legs or give painkillers.
  tell_vet:
    - When it started, any fall or tick, and when {they} last peed.

- complaint: bloat
  title: Swollen belly
  level: emergency
  sign: Swollen belly or dry retching
  confirmation_question: Is {name}’s belly swollen or tight, or is {they} retching with nothing coming up?
  reasons:
    - A swollen belly or dry retching can quickly become life-threatening.
    - text: It can be a twisted stomach, which fills with air fast and often leads to shock.
      sources: [evans-2010-gastric-dilatation-volvulus]
      when: { species: dog }
    - text: In cats, it can mean fluid in the belly, or a blocked gut or bladder.
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - avoid: Give no food, water or medicine.
    - avoid: Don’t press on the belly or wait to see if it passes.
  tell_vet:
    - When it started, and when {they} last ate and peed.

- complaint: urinary-blockage
  title: Can’t pee
  level: emergency
  related: [urinary-infection]
  sign: Straining with little or no pee
  confirmation_question: Is {name} trying to pee with little or nothing coming out?
  reasons:
    - text: Straining with little or no urine can mean a blocked bladder, which is life-threatening.
      sources: [brown-2013-obstructive-uropathy, taylor-2025-lower-urinary-tract-cats]
  steps:
    - call: Phone ahead and say that {name} may be blocked. Don’t wait for morning.
    - do: Lift {them} gently, keeping your hands off the belly.
    - avoid: Don’t press on the bladder.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  tell_vet:
    - When {they} last passed a normal amount, and any blood or vomiting.
  modifiers:
    - when: { species: cat, sex: male }
      reason:
        text: In male cats, a blockage can raise blood potassium to dangerous levels.
        sources: [lee-2003-urethral-obstruction]

- complaint: severe-gastrointestinal
  title: Severe vomiting or diarrhea
  level: emergency
  related: [persistent-vomiting, persistent-diarrhoea, blood-in-stool]
  sign: Nonstop vomiting, or a lot of blood
  confirmation_question: Is {name} unable to keep water down, vomiting blood, or passing black or very bloody stool?
  reasons:
    - Nonstop vomiting or bleeding from the gut can cause dehydration and shock within hours.
    - text: Vomiting can signal a life-threatening illness, and it takes tests to tell.
      sources: [holzmann-2023-vomiting-dogs]
      when: { species: dog }
    - text: Frequent vomiting in a cat has many possible causes and needs a proper exam.
      sources: [gaschen-2008-vomiting-cat]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Take a photo of the vomit or stool, and keep {name} warm.
    - avoid: Give no food or medicine, and don’t force water.
  tell_vet:
    - How many times, since when, and anything {they} could have swallowed.
  modifiers:
    - when: { species: dog, under_age_months: 6 }
      reason:
        text: In a puppy this could be parvovirus, which few survive without treatment.
        sources: [mylonakis-2016-parvovirus]
      step:
        do: Wait in the car when you arrive, in case it’s contagious.

- complaint: foreign-body
  title: Swallowed object
  level: emergency
  sign: May have swallowed an object
  confirmation_question: Could {name} have swallowed string, a battery, a magnet, something sharp or an object that could get stuck?
  reasons:
    - A swallowed object can block or cut the gut.
    - text: String is especially dangerous, and the risk grows the longer signs go on.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]
  steps:
    - call: Phone ahead so the clinic is ready.
    - avoid: Never pull on string or thread that’s hanging from either end.
    - avoid: Don’t try to make {them} vomit, and give no food, oil or laxatives.
  tell_vet:
    - What it was, its size and when it happened. Bring a matching piece if you can.

- complaint: severe-pain
  title: Severe pain
  level: emergency
  sign: Crying out in pain
  confirmation_question: Is {name} crying out, unable to settle or refusing to be touched because of pain?
  reasons:
    - text: Pain this strong needs a vet right away.
      sources: [linklater-2021-emergency-care]
    - It can mean a problem in the spine, belly or bladder.
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Move {name} slowly, in a carrier or on a blanket. Any pet in pain may bite.
      sources: [linklater-2021-emergency-care, linklater-2020-first-aid-transport]
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  tell_vet:
    - Where it seems to hurt, when it started, and any fall or injury.

- complaint: diabetic-crisis
  title: Diabetic emergency
  level: emergency
  related: [diabetic-not-eating]
  sign: Diabetic and wobbly, weak or vomiting
  confirmation_question: Does {name} have diabetes and seem wobbly, shaky, very sleepy or sick to the stomach?
  reasons:
    - text: A diabetic pet’s blood sugar can fall too low from insulin, sometimes with little warning.
      sources: [whitley-1997-insulin-overdose]
    - Vomiting and weakness can also mean ketoacidosis, which needs hospital care.
  steps:
    - do: If {name} is wobbly, shaky or drowsy, rub a little honey or sugar syrup on {their} gums.
    - do: If {they} is alert, can swallow and isn’t vomiting, offer a small meal.
    - avoid: Give no more insulin until you’ve spoken to a vet, and never pour liquid into the mouth.
    - call: Phone the vet and go, even if {they} perks up.
  tell_vet:
    - The time and amount of the last insulin and meal, and any glucose reading.

- complaint: cat-not-eating
  title: Not eating for days
  level: emergency
  related: [reduced-appetite, skipped-meal]
  sign: No food for 2 days, or yellow gums
  confirmation_question: Has {name} eaten almost nothing for 2 days or more and become dull, or do {their} gums or eyes look yellow?
  reasons:
    - text: Many illnesses stop a pet from eating.
      sources: [delaney-2006-anorexia]
    - Days without food, with dullness or a yellow tinge, point to a serious one.
    - text: Cats that stop eating can develop fatty liver disease, and they do best when treated early.
      sources: [webb-2018-hepatic-lipidosis]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Keep {name} warm and quiet, with water within reach.
    - avoid: Don’t force food or water.
  tell_vet:
    - When {they} last ate a full meal and last peed, and any weight loss.

- complaint: pyometra
  title: Possible womb infection
  level: emergency
  related: [reproductive-problem]
  sign: Unspayed and unwell after a heat
  confirmation_question: Is {name} unspayed and unwell, with discharge from the vulva, a swollen belly or extra thirst?
  reasons:
    - text: In an unspayed female this may be a womb infection. It can lead to sepsis, and early treatment improves survival.
      sources: [hagman-2018-pyometra]
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Lift {name} gently, without pressing on the belly.
    - avoid: Give no food or medicine, in case surgery is needed.
  tell_vet:
    - When the last heat was, and any discharge or extra thirst.

- complaint: labour
  title: Difficult birth
  level: emergency
  sign: Trouble giving birth
  confirmation_question: Has {name} pushed for 30 minutes with no birth, gone 2 hours between births, passed green fluid before the first birth, or become weak or shaky?
  reasons:
    - Trouble during or just after a birth puts both the mother and her litter at risk.
    - text: About half of dogs seen for a difficult birth have a cesarean.
      sources: [oneill-2019-dystocia-outcomes]
      when: { species: dog }
    - text: More than half of cats seen for a difficult birth have a cesarean.
      sources: [holst-2015-dystocia-cats]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Bring any newborns in a separate box, warm and dry.
    - avoid: Don’t pull on a stuck baby or press on the belly, and give no medicine.
  tell_vet:
    - When labor started, how many have been born, and the color of any discharge.

- complaint: neonatal-weakness
  title: Weak puppy or kitten
  level: emergency
  sign: A very young pet that’s weak or not feeding
  confirmation_question: Is this a very young puppy or kitten that’s limp, cold or not feeding?
  reasons:
    - Very young animals can get cold, dehydrated and low on sugar within hours.
    - text: Newborn puppies store very little sugar, so even a short time without feeding is risky.
      sources: [fuchs-2024-puppy-hypoglycaemia]
      when: { species: dog }
    - text: Kittens are extremely vulnerable until they’re weaned.
      sources: [veronesi-2022-feline-neonatology]
      when: { species: cat }
  steps:
    - do: Warm {name} slowly against your body, or beside a warm bottle wrapped in a towel.
    - do: Rub a drop of honey or sugar syrup on the gums.
    - avoid: Don’t feed milk while {they} is cold or too weak to swallow.
    - call: Phone ahead so the clinic is ready.
  tell_vet:
    - When {they} last fed, any vomiting or diarrhea, and how any littermates are.

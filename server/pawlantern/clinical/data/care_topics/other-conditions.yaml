- id: cherry-eye
  species: dog
  strong_match:
    - cherry eye
  openings:
    - Cherry eye is a tear gland that has slipped out from behind the third eyelid. It usually needs surgery to put it back, rather than to remove it.
  facts:
    - text: It typically appears at 7 to 8 months old, and is far more common in flat-faced breeds.
      sources: [oneill-2022-cherry-eye]
  steps:
    - call: See your vet within a few days, or the same day for squinting. Don’t push it back yourself.
    - do: Stop {name} rubbing it, with a cone if needed. The other eye can be affected later.

- id: tracheal-collapse
  species: dog
  strong_match:
    - collaps* trachea, trachea* collapse, collaps* windpipe
  openings:
    - In tracheal collapse, the windpipe flattens and causes a honking cough, mostly in small dogs.
  facts:
    - text: In one study, 87% of cases improved with measures such as weight loss, changes at home and medicine.
      sources: [kim-2024-tracheal-collapse]
  steps:
    - do: Use a harness instead of a collar, keep {name} lean and cool, and avoid smoke.
    - call: See your vet to confirm it, since heart disease can sound similar. A video of the cough helps.
  go_now:
    - Breathing is a struggle, the gums turn blue or {they} faints.

- id: chronic-gut-disease
  strong_match:
    - ibd, inflammatory bowel, enteropathy, colitis
  direct_answers:
    - asked: ibd, inflammatory bowel, enteropathy
      text: Inflammatory bowel disease (IBD) is lasting inflammation of the gut. It is managed with a special diet, and sometimes steroids or vitamin B12.
    - asked: colitis
      text: Colitis is inflammation of the large bowel, with frequent, small stools and often mucus or fresh blood. Stress, diet and parasites are common causes.
    - asked: epi, pancreatic insufficiency
      text: In EPI, the pancreas makes too few digestive enzymes, causing weight loss despite hunger. Enzymes with every meal, for life, work well.
      selects_topic: true
    - asked: megaesophagus, megaoesophagus
      text: In megaesophagus, the gullet can’t push food down, so it comes back up. Feed small meals with {name} upright, and treat a cough or fever as urgent.
      selects_topic: true
  openings:
    - Long-term gut disease causes weeks of vomiting, diarrhea or weight loss. It is usually controlled rather than cured.
  facts:
    - text: Dogs that improve on a diet trial usually do well in the long run.
      sources: [dandrieux-2019-chronic-enteropathy]
      when: {species: dog}
    - text: Repeated vomiting shouldn’t be written off as normal for a cat.
      sources: [norsworthy-2013-chronic-vomiting-cats]
      when: {species: cat}
  steps:
    - call: Your vet will rule out parasites and other diseases first. Give nothing else to eat during a diet trial.

- id: anemia
  strong_match:
    - anemi*, anaemi*, imha
  openings:
    - Anemia is a shortage of red blood cells, from bleeding, their destruction or too few being made. It shows as tiredness and pale gums.
  facts:
    - text: Some kinds of anemia can be fatal.
      sources: [garden-2019-immune-mediated-haemolytic-anaemia]
  steps:
    - call: Your vet needs to find the cause. Don’t give iron, which seldom helps and can be toxic.
  go_now:
    - The gums are white or yellow, or {name} is weak or breathing fast.

- id: blood-pressure
  strong_match:
    - blood pressure, hypertension
  openings:
    - High blood pressure is common in older pets, often with kidney or thyroid disease. It has few signs, but can damage the eyes, kidneys, heart and brain.
  facts:
    - text: A reading is part of assessing any pet with kidney disease.
      sources: [iris-2019-kidney-disease-staging]
  steps:
    - call: Ask for a reading at senior checkups. It takes a small cuff on the leg or tail, and daily medicine controls it well.
  go_now:
    - "{name} suddenly seems blind, confused or unsteady."

- id: laryngeal-paralysis
  species: dog
  strong_match:
    - laryngeal, lar par, golpp
  openings:
    - In laryngeal paralysis, the voice box no longer opens fully, mostly in older large dogs. It causes noisy breathing, a hoarse bark and tiring easily.
  steps:
    - do: Use a harness, keep {name} lean, and avoid heat and hard exercise.
    - call: Ask your vet about tie-back surgery if it is severe.
  go_now:
    - text: Breathing is a struggle or the gums turn blue. That is always an emergency.
      sources: [rozanski-2005-respiratory-distress]

- id: degenerative-myelopathy
  species: dog
  strong_match:
    - myelopathy, cdrm
  openings:
    - Degenerative myelopathy is an inherited, painless disease of the spinal cord that slowly weakens the back legs of older dogs. It has no cure.
  facts:
    - text: Sudden weakness is different, and its leading cause is a slipped disc.
      sources: [olby-2022-disc-extrusion]
  steps:
    - do: Physical therapy, rugs, boots and a support harness or cart keep a dog mobile for longer.
    - call: Have your vet rule out treatable causes, such as arthritis and disc disease.

- id: hernias
  strong_match:
    - hernia
  openings:
    - A small, soft umbilical hernia is common in puppies and kittens and usually harmless. It is often repaired at neutering.
  steps:
    - call: Have your vet check it, since a larger hernia or one in the groin can trap the gut and needs surgery sooner.
  go_now:
    - The swelling turns hard, hot or painful, or {name} is vomiting.

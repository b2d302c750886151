- id: hot-spots
  species: dog
  strong_match:
    - hot spot, hotspot, wet eczema, moist dermatitis
  openings:
    - A hot spot is a wet, painful patch of skin that spreads fast with licking. Fleas, allergies, ear trouble and a damp coat can set it off.
  facts:
    - text: Bacteria grew from nearly all of those tested in one study.
      sources: [holm-2004-hot-spots]
  steps:
    - call: See your vet within a day or two, to have it clipped, cleaned and treated.
    - do: Use a cone to stop the licking, keep it clean and dry, and keep up flea control. Don’t apply human creams.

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
  openings:
    - Inflammatory bowel disease (IBD) causes weeks of vomiting, diarrhea or weight loss. It is usually controlled rather than cured, with diet and sometimes medicine.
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
    - text: Vets also use blood pressure to assess kidney disease.
      sources: [iris-2019-kidney-disease-staging]
  steps:
    - call: Ask for a reading at senior checkups. It takes a small cuff on the leg or tail, and daily medicine controls it well.
  go_now:
    - "{name} suddenly seems blind, confused or unsteady."

- id: chin-acne
  species: cat
  strong_match:
    - acne, blackhead
  openings:
    - Chin acne is blocked hair follicles that look like black specks. Mild cases are harmless.
  steps:
    - do: Use steel or ceramic bowls and wash them daily. Wipe the chin with a warm, damp cloth.
    - avoid: Don’t squeeze the spots or use human acne products.
    - call: See your vet if the chin is swollen, sore or bleeding.

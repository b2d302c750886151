- id: joint-disorders
  species: dog
  strong_match:
    - hip dysplasia, elbow dysplasia, cruciate, acl, ccl, tplo, luxating patella, patella*, kneecap
  direct_answers:
    - asked: dysplasia + $prevent
      text: Hip and elbow dysplasia are mostly inherited. Keeping a puppy lean, on a large-breed puppy food and away from hard exercise lowers the risk.
    - asked: dysplasia
      text: Hip or elbow dysplasia is an inherited, poorly fitting joint. It shows as stiffness, a swaying or bunny-hopping gait and reluctance to jump.
    - asked: cruciate, acl, ccl, tplo
      text: A cruciate tear is a ruptured knee ligament. Surgery gives the best result, above all in larger dogs, and the other knee often follows.
    - asked: patella*, kneecap
      text: A luxating patella is a kneecap that slips out of its groove, causing a skipping step. Mild grades are monitored, and severe or painful ones need surgery.
  openings:
    - Joint disorders like this cause limping and lead to arthritis, but most dogs do well with treatment.
  facts:
    - text: Dogs kept lean develop arthritis later.
      sources: [kealy-2002-diet-restriction-life-span]
  steps:
    - call: Your vet can confirm it with an exam and X-rays. Mild cases may need only weight control, physical therapy and pain relief. Surgery needs two to three months of restricted activity.
    - do: Keep {name} lean, with steady leash walks rather than jumping or ball chasing.

- id: disc-disease
  species: dog
  match:
    - dachshund, sausage dog, doxie, corgi + back, spine, jump*, ramp, stairs, lift*
    - protect*, look after + his back, her back, spine
  strong_match:
    - ivdd, slipped disc, disc disease, back problem, herniated disc
    - dachshund, sausage dog, doxie + pick* up, pick _ up, carry, hold
  direct_answers:
    - asked: protect*, $prevent, look after
      text: Keep {name} lean and fit, and use ramps to limit jumping on and off furniture.
  openings:
    - In disc disease (IVDD), a disc in the spine presses on the spinal cord, causing pain, wobbliness or paralysis.
  facts:
    - text: The risk is higher with a long back or extra weight, and highest in Miniature Dachshunds.
      sources: [packer-2013-dachshund-disc-extrusion]
  steps:
    - do: Keep {name} lean and fit, use a harness and ramps, and support the whole back when lifting.
    - call: For back or neck pain, confine {them} and see a vet the same day. Limit jumping off furniture.
  go_now:
    - The back legs are weak, wobbly or dragging, or {they} can’t urinate.

- id: pancreatitis
  strong_match:
    - pancreatitis
  direct_answers:
    - asked: $food, eat, treat, snack
      text: Feed a low-fat diet from your vet, in small meals, with no fatty treats or table scraps.
      when: {species: dog}
  openings:
    - Pancreatitis is painful inflammation of the pancreas, causing vomiting, loss of appetite and lethargy. Often no cause is found.
  facts:
    - text: Some dogs fall ill with it after fatty food.
      sources: [lem-2008-diet-pancreatitis]
      when: {species: dog}
    - text: In cats it is often diagnosed, but hard to confirm.
      sources: [forman-2021-pancreatitis-cats]
      when: {species: cat}
  steps:
    - do: Avoid fatty scraps, keep {name} lean, and follow any diet your vet prescribes.
    - call: It needs prompt vet care, with fluids and relief for pain and nausea, and it can come back.
    - do: Dogs that have had it usually need low-fat food and treats long term.
      when: {species: dog}
  go_now:
    - There is repeated vomiting, a painful belly or weakness.

- id: lumps
  match:
    - growth, mass, cyst, skin tag + skin, found, remov*, worry, check*, under
    - lump, bump, tumor, tumour, wart
  direct_answers:
    - asked: lipoma, fatty lump, fatty tumo*
      text: A lipoma is a benign fatty lump. Once a needle sample has confirmed it, it needs removing only if it grows fast or gets in the way.
      selects_topic: true
    - asked: mast cell
      text: A mast cell tumor is a skin cancer that can look like any lump. Surgery often cures low-grade ones, and the grade guides further treatment.
      selects_topic: true
    - asked: fine needle, fna, aspirate, biopsy
      text: A needle sample takes a few cells in seconds, usually without sedation. A biopsy takes a piece of tissue under anesthesia, and gives a surer answer.
      selects_topic: true
  openings:
    - No one can tell what a lump is by look or feel. Many are harmless, but each new one should be checked.
  facts:
    - text: Fatty lumps are common in older dogs and often cause no trouble.
      sources: [oneill-2018-lipoma]
      when: {species: dog}
    - text: Most mammary lumps in cats are cancerous, and early treatment matters greatly.
      sources: [morris-2013-mammary-tumours-cats]
      when: {species: cat}
    - Cancer is easier to treat while a lump is small, so don’t just watch and wait.
  steps:
    - call: Ask your vet for a needle sample, and go sooner if it grows, bleeds or hurts. Unexplained weight loss also needs a visit.
    - do: Feel {name} over monthly, and photograph any lump beside a ruler.

- id: cushings-and-addisons
  species: dog
  strong_match:
    - cushing*, addison*
  direct_answers:
    - asked: cushing*
      text: In Cushing’s disease, the body makes too much cortisol, causing thirst, hunger, panting, a pot belly and a thin coat.
    - asked: addison*
      text: In Addison’s disease, the body makes too little of its steroid hormones, so they must be replaced. Stress or a missed dose can bring on a crisis.
  openings:
    - This adrenal gland disease is managed with lifelong medicine and regular blood tests, and most dogs do well.
  facts:
    - text: Heavy drinking, a pot belly and hair loss point toward Cushing’s.
      sources: [schofield-2020-cushings]
    - text: Addison’s is rare and vague, usually with lethargy, poor appetite or vomiting.
      sources: [schofield-2021-addisons]
  steps:
    - avoid: Never stop or change the medicine without your vet.
  go_now:
    - A dog with either one is weak, vomiting or collapsed.

- id: flat-faced-breathing
  strong_match:
    - boas, brachycephal*, flat faced, flat face, snor*
    - pug, frenchie, bulldog, french bulldog + breathing problem, breathing issue
  direct_answers:
    - asked: snore, snores + normal
      text: Light snoring in some sleeping positions is common. If it is loud, new or heard when awake, it needs a vet.
  openings:
    - Loud snoring, snorting and tiring quickly aren’t normal, even in flat-faced breeds. They can mean a narrowed airway.
  facts:
    - text: The risk climbs as the muzzle gets shorter, and obesity adds to it.
      sources: [packer-2015-brachycephalic-airway]
      when: {species: dog}
    - text: The flatter a cat’s face, the more breathing trouble it tends to have.
      sources: [farnworth-2016-flat-faced-cats]
      when: {species: cat}
  steps:
    - do: Keep {name} lean, avoid heat and hard exercise, and use a harness rather than a collar.
    - call: Ask your vet for an airway check, especially if the noise is new. Surgery can help.
  go_now:
    - Breathing is a struggle, the gums turn blue or {they} collapses.

- id: reverse-sneezing
  strong_match:
    - reverse sneez*, hiccup*, hiccough*
  direct_answers:
    - asked: hiccup*, hiccough*
      text: Hiccups are common and harmless, above all in puppies after eating or excitement, and most grow out of them.
  openings:
    - Reverse sneezing, a sudden bout of inward snorting, and hiccups are both usually harmless.
  facts:
    - text: A bout of reverse sneezing usually lasts seconds, and healthy dogs have occasional ones.
      sources: [talavera-2022-reverse-sneezing]
      when: {species: dog}
    - text: In a cat, what looks like it may really be an asthma cough.
      when: {species: cat}
  steps:
    - do: Stay calm, and gently stroke the throat. Slower eating helps with hiccups.
    - call: Take a video and see your vet if it becomes frequent, or comes with discharge or coughing.
  go_now:
    - "{name} struggles to breathe between bouts."

- id: asthma
  species: cat
  strong_match:
    - asthma*
  openings:
    - Feline asthma causes bouts of crouched coughing that are often mistaken for hairballs. Inhaled or oral medicine controls it well.
  facts:
    - text: In one study, 95% of cats with asthma coughed and 73% had labored breathing.
      sources: [grotheer-2019-feline-asthma]
  steps:
    - do: Avoid smoke, sprays, diffusers and dusty litter, and show your vet a video.
    - call: Any repeated cough needs a vet, usually with X-rays. Treatment is long term, so don’t stop it on your own.
  go_now:
    - Breathing is fast, labored or open-mouthed.

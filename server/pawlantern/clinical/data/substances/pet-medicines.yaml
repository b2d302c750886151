- id: veterinary-anti-inflammatories
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - text: This anti-inflammatory painkiller can poison a pet just as human ones can, so give only what was prescribed for {name}.
      sources: [khan-2012-nsaids]
    - Give it with food. Never combine it with a steroid or another anti-inflammatory. Stop and call your vet if you see vomiting, black stools or loss of appetite.
    - Long-term use is common, with regular blood tests of the kidneys and liver.
  substances: ["carprofen, rimadyl, novox, vetprofen, carprieve, carprodyl", "meloxicam, metacam, loxicom, meloxidyl, rheumocam, inflacam", "grapiprant, galliprant", "firocoxib, previcox, deracoxib, deramaxx", "robenacoxib, onsior"]
- id: gabapentin
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This is prescribed for pain and for fear of vet visits. Drowsiness and wobbliness are common and wear off. Some liquids made for people contain xylitol.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["gabapentin, neurontin", "pregabalin, lyrica, bonqat"]
- id: sedatives
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This is prescribed to calm a pet or help it rest. It commonly causes drowsiness and wobbliness, and occasionally agitation, which your vet should hear about.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["trazodone", "diazepam, valium, alprazolam", "acepromazine, sileo, clonidine"]
- id: behavior-medicines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This is prescribed for anxiety and other behavior problems, together with training. It takes four to eight weeks to work, can dull the appetite at first, and must not be stopped suddenly.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["fluoxetine, prozac", "clomipramine, clomicalm", "amitriptyline", "selegiline, selgian, anipryl"]
- id: prescribed-painkillers
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This is a prescription painkiller. It can cause drowsiness or odd behavior, and can interact with other medicines.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["tramadol", "buprenorphine, buprenex, vetergesic", "amantadine"]
- id: corticosteroids
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This steroid commonly causes thirst, hunger and panting. It must not be stopped suddenly or combined with an anti-inflammatory painkiller.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["prednisone, prednisolone", "dexamethasone, methylprednisolone, medrone"]
- id: seizure-medicines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This controls seizures, usually for life, and must never be skipped or stopped suddenly. It can cause drowsiness, wobbliness, thirst and hunger, and needs regular checks or blood tests.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["phenobarbital, phenobarb, epiphen", "levetiracetam, keppra", "zonisamide, potassium bromide, imepitoin, pexion"]
- id: hormone-medicines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This controls a hormone disorder rather than curing it, so it is usually given for life, with blood tests to adjust the dose. Tell your vet promptly about vomiting, lethargy or a poor appetite.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["levothyroxine, synthroid, thyforon, soloxine", "methimazole, felimazole, thyronorm, carbimazole, vidalta, thiamazole", "trilostane, vetoryl"]
- id: insulin
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - Insulin lowers blood sugar, and too much causes weakness, wobbliness and seizures.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["insulin, vetsulin, caninsulin, prozinc, lantus"]
- id: heart-medicines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This treats heart disease or high blood pressure, usually for life. Don’t skip or stop it, and tell your vet about weakness, a poor appetite or faster breathing.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["pimobendan, vetmedin, cardisure", "amlodipine, amodip, benazepril, fortekor, cardalis, enalapril, telmisartan, semintra", "atenolol, sotalol, diltiazem, digoxin", "clopidogrel, plavix", "spironolactone", "sildenafil, viagra"]
- id: diuretics
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This diuretic clears fluid from the lungs in heart failure. It causes more thirst and urine, so never restrict water or stop it, and keep up kidney blood tests.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["furosemide, frusemide, lasix", "torasemide, torsemide, upcard"]
- id: itch-medicines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This eases allergic itching by damping part of the immune system. Most pets tolerate it, but it can cause vomiting, diarrhea or infections, so long-term use needs checkups.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["oclacitinib, apoquel", "ilunocitinib, zenrelia", "cyclosporine, ciclosporin, atopica"]
- id: antibiotics
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This antibiotic should be given only when prescribed, for the full course. It can cause vomiting or diarrhea, so ask whether to give it with food.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["amoxicillin, clavamox, synulox, augmentin, co amoxiclav, kesium", "doxycycline", "metronidazole, flagyl", "cephalexin, cefalexin, keflex", "clindamycin, antirobe", "enrofloxacin, baytril, marbofloxacin"]
- id: stomach-medicines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This is prescribed for nausea or a poor appetite. It doesn’t treat the cause, so tell your vet if the problem continues.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["maropitant, cerenia", "ondansetron, zofran, metoclopramide", "mirtazapine, mirataz", "capromorelin, entyce, elura"]
- id: incontinence-medicines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This tightens the bladder’s outlet to stop leaks, and is usually given for life. It can cause restlessness or raise blood pressure.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["phenylpropanolamine, proin, propalin"]
- id: ivermectin
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - This parasite medicine is safe in a prescribed heartworm preventive, but larger amounts are toxic to the brain, above all in Collies and related breeds.
    - The dose is set for one animal. Too much, or another pet’s or person’s supply, can be dangerous.
  substances: ["ivermectin"]

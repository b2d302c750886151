- id: acetaminophen
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - text: Too much acetaminophen (paracetamol) damages a dog’s liver and stops the blood carrying oxygen.
      sources: [richardson-2000-paracetamol-ibuprofen]
      when: {species: dog}
    - text: No dose of acetaminophen (paracetamol) is safe for a cat.
      sources: [richardson-2000-paracetamol-ibuprofen]
      when: {species: cat}
    - {text: "It destroys the blood’s ability to carry oxygen, and even a small amount can kill a cat.", when: {species: cat}}
    - Never give acetaminophen on your own. Ask a vet for pain relief made for pets.
  substances:
    - acetaminophen, paracetamol, tylenol, panadol, calpol, paracetemol, acetominophen, tylenal
    - combination painkillers, excedrin, co codamol, cocodamol, midol, solpadeine, percocet, vicodin, norco
    - cold and flu medicine, nyquil, dayquil, lemsip, theraflu, night nurse, beechams, cold medicine
- id: ibuprofen
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - text: Dogs and cats tolerate very little ibuprofen. It can cause vomiting, stomach ulcers and kidney failure.
      sources: [dunayer-2004-ibuprofen]
  substances: ["ibuprofen, advil, motrin, nurofen, brufen, calprofen, ibuprofin, ibuprophen, ibruprofen, neurofen"]
- id: human-anti-inflammatories
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - text: Anti-inflammatory painkillers like this are a frequent cause of poisoning in pets.
      sources: [khan-2012-nsaids]
    - They can cause stomach ulcers and kidney failure, above all when combined with another anti-inflammatory or a steroid.
  substances: ["aspirin, asprin, baby aspirin, disprin, anadin, alka seltzer, bayer aspirin", "naproxen, aleve, naprosyn", "diclofenac, voltaren, voltarol", "celecoxib, celebrex", "indomethacin, flurbiprofen, etodolac, mefenamic acid, ketorolac", "ibuprofen gel, ibuleve"]
- id: ssri
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - text: SSRI antidepressants can make a dog drowsy or overactive and can affect the gut and heart. The outlook is excellent with veterinary care.
      sources: [thomas-2012-ssri-antidepressants]
      when: {species: dog}
    - An overdose of an antidepressant can cause agitation, tremors and seizures.
  substances: ["sertraline, zoloft", "citalopram, escitalopram, lexapro, celexa, cipralex, cipramil", "fluvoxamine, vortioxetine, trintellix", "paroxetine, paxil, seroxat", "antidepressants, antidepressant, anti depressant, ssri"]
- id: stimulants
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - text: Amphetamine medicines for ADHD can cause overheating, a racing heart, tremors and seizures, and can be life-threatening.
      sources: [fitzgerald-2013-amphetamine]
  substances: ["amphetamines, amphetamine, adderall, adderal, vyvanse, elvanse, dexedrine", "ADHD medicine, adhd med, adhd medication, adhd pill, ritalin, concerta, methylphenidate, focalin, atomoxetine, strattera, guanfacine", "phentermine, modafinil"]
- id: dangerous-human-medicines
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - A dose meant for a person can seriously affect a pet’s heart, brain, blood sugar or other organs, sometimes after a single pill.
  substances:
    - decongestants, decongestant, pseudoephedrine, sudafed, phenylephrine, claritin d, zyrtec d, allegra d, mucinex
    - venlafaxine, effexor, duloxetine, cymbalta, desvenlafaxine, pristiq
    - nortriptyline, imipramine, dosulepin
    - bupropion, wellbutrin
    - sleeping pills, sleeping pill, sleeping tablet, zolpidem, ambien, zopiclone, lunesta, eszopiclone, sleep aid, unisom, doxylamine
    - benzodiazepines, benzodiazepine, xanax, klonopin, clonazepam, ativan, lorazepam, temazepam
    - opioids, opioid, oxycodone, oxycontin, morphine, codeine, fentanyl, fentanyl patch, methadone, suboxone, oramorph, dihydrocodeine, hydromorphone, tapentadol
    - beta blockers, beta blocker, metoprolol, propranolol, bisoprolol, carvedilol, nebivolol, labetalol
    - blood pressure pills, blood pressure pill, blood pressure tablet, blood pressure med, blood pressure medication, lisinopril, ramipril, losartan, verapamil, nifedipine, valsartan, candesartan, irbesartan, olmesartan, perindopril, felodipine, lercanidipine, doxazosin, indapamide, bendroflumethiazide
    - diabetes pills, metformin, glipizide, gliclazide, glyburide, glimepiride, ozempic, wegovy, mounjaro, semaglutide, jardiance
    - blood thinners, blood thinner, warfarin, eliquis, apixaban, xarelto
    - baclofen, muscle relaxer, muscle relaxant, cyclobenzaprine, flexeril, tizanidine
    - antipsychotics, antipsychotic, quetiapine, seroquel, olanzapine, lamotrigine, lamictal, risperidone, aripiprazole, abilify, carbamazepine, valproate
    - albuterol, salbutamol, ventolin
    - methotrexate, colchicine, isoniazid
    - phenazopyridine, pyridium
    - nasal decongestant spray, oxymetazoline, xylometazoline, afrin, otrivine, visine
    - phosphate enemas, phosphate enema, fleet enema
    - 5-HTP
- id: dangerous-supplements
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - Supplements made for people can hold enough to damage a pet’s kidneys, liver or gut.
  substances: ["vitamin D, vitamin d3, vit d", "iron pills, iron pill, iron tablet, iron supplement, prenatal vitamin, prenatals", alpha lipoic acid]
- id: dangerous-creams
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - Even licking this from skin, a pillow or the tube can be fatal to a pet.
  substances: ["minoxidil, rogaine, regaine", "fluorouracil, efudex, efudix, 5 fu", "psoriasis cream, calcipotriene, calcipotriol, dovonex, dovobet"]
- id: over-the-counter
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - Vets sometimes use this, but whether it is safe, and how much, depends on {name}’s weight, health and other medicines. Some versions add a decongestant, a painkiller or xylitol, which are toxic.
  substances: ["famotidine, pepcid", "omeprazole, prilosec, esomeprazole, nexium, lansoprazole", "antacids, antacid, tums, rennie, gaviscon", "laxatives, laxative, miralax, lactulose, senna, dulcolax, movicol, stool softener", "psyllium, metamucil, fybogel", "rehydration drinks, pedialyte, dioralyte", "nytol, zzzquil, phenergan, promethazine", "buscopan", melatonin, "motion sickness pills, dramamine, meclizine", "simethicone, gas x", "cough syrup, cough medicine, robitussin, cough drop", "multivitamins, multivitamin, gummy vitamin, human vitamin"]
- id: antihistamines
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - Vets sometimes use plain antihistamines, at a dose set by weight and health. Versions with a decongestant, a painkiller or xylitol are toxic.
    - They can cause drowsiness, and often do little for itching.
  substances: ["diphenhydramine, benadryl, benedryl", "cetirizine, zyrtec, piriteze", "loratadine, claritin, clarityn", "chlorpheniramine, chlorphenamine, piriton, antihistamine", "fexofenadine, allegra"]
- id: loperamide
  kind: medicine
  dog: caution
  cat: toxic
  complaint: toxin-medication
  statements:
    - It can cause severe sedation and can make an infection or poisoning worse.
    - text: Collies, Shelties and Australian Shepherds often carry a gene fault that makes them sensitive to several medicines.
      sources: [gramer-2011-mdr1-breeds]
      when: {species: dog}
  substances: ["loperamide, imodium, immodium"]
- id: bismuth
  kind: medicine
  dog: caution
  cat: toxic
  complaint: toxin-medication
  statements:
    - It contains a relative of aspirin, which is toxic to cats and can cause stomach bleeding in dogs.
  substances: ["Pepto-Bismol, pepto, kaopectate, bismuth"]
- id: skin-products
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - Pets lick off whatever is put on their skin. A lick usually causes only an upset stomach, but a larger amount can be toxic, especially with zinc, camphor or a painkiller in it.
  substances: ["antibiotic ointment, neosporin, polysporin, savlon, germolene", "zinc cream, sudocrem, desitin, diaper cream, nappy cream, zinc oxide, calamine", "hydrocortisone cream, hydrocortisone, cortisone cream", "vapor rub, vicks, vaporub, tiger balm, icy hot, deep heat", "lidocaine, orajel, bonjela", "antifungal cream, canesten, clotrimazole, daktarin, monistat, lotrimin", "bepanthen, aquaphor, preparation h, anusol", "estrogen cream, estrogen gel, oestrogel, hrt gel, hrt patch"]
- id: low-risk-pills
  kind: medicine
  dog: caution
  cat: caution
  complaint: toxin-medication
  statements:
    - One or two rarely do harm, but a vet or poison line should check the exact product and amount.
  substances: ["birth control pills, birth control, contraceptive pill", "statins, statin, atorvastatin, lipitor, simvastatin, rosuvastatin, crestor", "montelukast, singulair", "folic acid, vitamin c, vitamin b12"]
- id: livestock-wormers
  kind: medicine
  dog: toxic
  cat: toxic
  complaint: toxin-medication
  statements:
    - Wormers for horses and livestock are so concentrated that a spilled blob can cause blindness, tremors or a coma.
  substances: ["horse wormer, horse dewormer, horse worming paste, ivermectin paste, sheep drench"]
- id: cannabis
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-recreational
  statements:
    - text: Cannabis is toxic to pets, causing wobbliness, drowsiness, confusion and dribbling urine. Edibles are the usual source.
      sources: [amissah-2022-cannabis]
  substances:
    - cannabis, marijuana, weed, thc, hashish, spliff, delta 8, half a joint
    - cannabis edibles, edibles, an edible, my edible, weed gummy, thc gummy, pot brownie, weed brownie, cannabutter
- id: nicotine
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-recreational
  statements:
    - Nicotine is toxic and acts within an hour, causing vomiting, a racing heart, tremors and seizures.
  substances: ["tobacco, cigarette, cigarette butt", "nicotine, nicotine gum, nicorette, nicotine patch, nicotine pouch, zyn, snus", "vape liquid, vape juice, e liquid, vape, vape pod, e cig, e cigarette, elf bar, geek bar, lost mary, juul"]
- id: street-drugs
  kind: chemical
  dog: toxic
  cat: toxic
  complaint: toxin-recreational
  statements:
    - Even a trace can cause seizures, overheating or stopped breathing. Tell the vet exactly what it was, because their only concern is treating {name}.
  substances: [cocaine, "methamphetamine, meth", "MDMA, ecstasy", heroin, ketamine, "LSD", "magic mushrooms, magic mushroom, shroom, psilocybin"]

# Cited health risks by breed. A triage answer shows the first note linked to its complaint.
- breeds: [Basset Hound, Shar Pei, Labradoodle, Beagle, Golden Retriever]
  complaints: [ear-infection]
  text: "{breeds} are prone to ear inflammation."
  sources: [oneill-2021-otitis-externa]

- breeds: [Labrador Retriever]
  complaints: [ear-infection]
  text: Ear disease is one of the most common problems in {breeds}, along with excess weight and joint disease.
  sources: [mcgreevy-2018-labrador-retriever]

- breeds: [French Bulldog]
  complaints: [ear-infection]
  text: Ear infections are the most common problem in {breeds}.
  sources: [oneill-2018-french-bulldog]

- breeds: [Bulldog]
  complaints: [ear-infection, skin-infection]
  text: Ear and skin infections are the most common problems in {breeds}.
  sources: [oneill-2019-english-bulldog]

- breeds: [German Shepherd]
  complaints: [ear-infection]
  text: Ear infections are the most common problem in {breeds}.
  sources: [oneill-2017-german-shepherd]

- breeds: [Cocker Spaniel]
  complaints: [ear-infection, eye-infection]
  text: "{breeds} are prone to ear discharge and dry eye."
  sources: [engdahl-2024-english-cocker-spaniel]

- breeds: [Boxer]
  complaints: [ear-infection]
  text: Ear inflammation is the problem recorded most in {breeds}.
  sources: [oneill-2023-boxer]

- breeds: [Pug]
  complaints: [ear-infection]
  text: Ear infections are among the most common problems in {breeds}.
  sources: [oneill-2016-pug]

- breeds: [Rottweiler]
  complaints: [ear-infection, arthritis-back-pain]
  text: Ear infections and arthritis are among the most common problems in {breeds}.
  sources: [oneill-2017-rottweiler]

- breeds: [Bull Terrier, Saint Bernard, French Bulldog]
  text: "{breeds} are prone to blood-filled swellings of the ear flap."
  sources: [oneill-2021-aural-haematoma]

- breeds: [Great Dane, Akita, Dogue de Bordeaux]
  complaints: [bloat]
  text: "{breeds} are at high risk of a twisted stomach."
  sources: [oneill-2017-gastric-dilatation-volvulus]

- breeds: [Bloodhound, Otterhound, Irish Setter, Weimaraner, German Longhaired Pointer, Neapolitan Mastiff]
  complaints: [bloat]
  text: "{breeds} are at high risk of a bloated or twisted stomach."
  sources: [evans-2010-gastric-dilatation-volvulus]

- breeds: [Collie, Irish Wolfhound, Newfoundland, Rottweiler, Saint Bernard, Standard Poodle]
  complaints: [bloat]
  text: Large and giant breeds such as {breeds} can get a twisted stomach, more often as they age.
  sources: [glickman-2000-bloat-large-breeds]

- breeds: [Dachshund, Miniature Dachshund, Basset Hound, Pekingese]
  complaints: [paralysis, arthritis-back-pain, severe-pain]
  text: "{breeds} are prone to slipped discs."
  sources: [packer-2013-dachshund-disc-extrusion]

- breeds: [Bulldog, Pug, French Bulldog]
  complaints: [breathing-difficulty, cough, reverse-sneeze-hiccup, normal-exertion]
  text: The short muzzle of {breeds} raises their risk of airway obstruction.
  sources: [packer-2015-brachycephalic-airway]

- breeds: [Maltese, Pomeranian, Toy Poodle, Miniature Poodle, Chihuahua]
  complaints: [cough]
  text: "{breeds} are among the breeds seen most with a collapsing windpipe."
  sources: [kim-2024-tracheal-collapse]

- breeds: [Cavalier King Charles Spaniel]
  complaints: [cardiac-crisis, breathing-difficulty, cough, collapse]
  text: Heart valve disease is common in {breeds}.
  sources: [summers-2015-cavalier]

- breeds: [Chihuahua]
  complaints: [cardiac-crisis]
  text: Heart disease is a leading concern in {breeds}.
  sources: [oneill-2020-chihuahua]

- breeds: [Maine Coon]
  complaints: [cardiac-crisis, breathing-difficulty, paralysis, collapse]
  text: Many {breeds} carry a gene variant linked to heart muscle disease.
  sources: [mary-2010-maine-coon-cardiomyopathy]

- breeds: [Ragdoll]
  complaints: [cardiac-crisis, breathing-difficulty, paralysis, collapse]
  text: Many {breeds} carry a gene variant linked to heart muscle disease.
  sources: [casamian-sorrosal-2014-ragdoll-mybpc3]

- breeds: [Sphynx]
  complaints: [cardiac-crisis, breathing-difficulty, paralysis, collapse]
  text: Heart disease is common in {breeds}.
  sources: [chetboul-2012-sphynx-heart-disease]

- breeds: [Scottish Fold]
  complaints: [arthritis-back-pain, lameness, mild-limp]
  text: The gene that folds the ears of {breeds} also affects their joints.
  sources: [rorden-2021-scottish-fold]

- breeds: [Persian]
  complaints: [eye-infection, eye-ear-normal, dental-disease, skunk-dirt-grooming]
  text: Coat problems, gum disease and runny eyes are common in {breeds}.
  sources: [oneill-2019-persian]

- breeds: [Persian]
  complaints: [thirst-weight-change]
  text: Kidney disease is a leading concern in {breeds}.
  sources: [oneill-2019-persian]

- breeds: [Siamese, Oriental Shorthair]
  complaints: [lump]
  text: "{breeds} may be at extra risk of mammary tumors."
  sources: [morris-2013-mammary-tumours-cats]

- breeds: [Doberman Pinscher, Tibetan Terrier, Boxer]
  complaints: [hair-loss, lethargy, thirst-weight-change]
  text: "{breeds} are prone to an underactive thyroid, which causes weight gain, low energy and hair loss."
  sources: [oneill-2022-hypothyroidism]

- breeds: [Irish Setter, Doberman Pinscher]
  complaints: [house-soiling]
  text: Female {breeds} are prone to leaking urine.
  sources: [oneill-2017-urinary-incontinence]

- breeds: [Rottweiler, German Shepherd, Golden Retriever]
  complaints: [skin-infection]
  text: "{breeds} are among the breeds seen most with hot spots."
  sources: [holm-2004-hot-spots]

- breeds: [West Highland White Terrier]
  complaints: [itchy-skin, skin-infection, mild-itch, ear-infection]
  text: Skin problems and ear infections are common in {breeds}.
  sources: [oneill-2019-west-highland-white-terrier]

- breeds: [Boxer, Golden Retriever, Pug, Staffordshire Bull Terrier]
  complaints: [lump]
  text: "{breeds} are more prone than most to mast cell tumors, so any new lump is worth testing."
  sources: [shoop-2015-mast-cell-tumours]

- breeds: [Weimaraner, Doberman Pinscher, German Shorthaired Pointer, English Springer Spaniel, Labrador Retriever]
  complaints: [lump]
  text: "{breeds} are prone to fatty lumps, which often cause no trouble."
  sources: [oneill-2018-lipoma]

- breeds: [Pug, Boxer, Shih Tzu]
  complaints: [eye-infection, eye-emergency]
  text: "{breeds} are prone to ulcers on the surface of the eye."
  sources: [oneill-2017-corneal-ulcer]

- breeds: [American Cocker Spaniel, Bulldog, Pug, Lhasa Apso]
  complaints: [eye-infection]
  text: "{breeds} are prone to dry eye."
  sources: [oneill-2021-dry-eye]

- breeds: [Neapolitan Mastiff, Bulldog, Cane Corso, Lhasa Apso, American Cocker Spaniel]
  complaints: [eye-infection]
  text: "{breeds} are prone to cherry eye, a pink bulge at the inner corner."
  sources: [oneill-2022-cherry-eye]

- breeds: [Toy Poodle, King Charles Spaniel, Greyhound, Cavalier King Charles Spaniel]
  complaints: [dental-disease]
  text: "{breeds} are prone to gum disease."
  sources: [oneill-2021-periodontal-disease]

- breeds: [Yorkshire Terrier]
  complaints: [dental-disease, teething-shedding]
  text: "{breeds} are prone to gum disease and to baby teeth that don’t fall out."
  sources: [oneill-2025-yorkshire-terrier]

- breeds: [Chihuahua]
  complaints: [dental-disease, teething-shedding]
  text: Gum disease and baby teeth that don’t fall out are common in {breeds}.
  sources: [oneill-2020-chihuahua]

- breeds: [Miniature Schnauzer]
  complaints: [dental-disease, anal-glands]
  text: Gum disease and blocked anal sacs are among the most common problems in {breeds}.
  sources: [oneill-2019-miniature-schnauzer]

- breeds: [Shih Tzu]
  complaints: [dental-disease, anal-glands]
  text: Gum disease and blocked anal sacs are the most common problems in {breeds}.
  sources: [dale-2024-shih-tzu]

- breeds: [Beagle]
  complaints: [dental-disease, anal-glands]
  text: Obesity, gum disease and blocked anal sacs are all common in {breeds}.
  sources: [oneill-2025-beagle]

- breeds: [Rottweiler, West Highland White Terrier, Golden Retriever, Yorkshire Terrier, Staffordshire Bull Terrier]
  complaints: [lameness]
  text: "{breeds} are prone to cruciate ligament disease of the knee."
  sources: [taylor-brown-2015-cruciate-ligament]

- breeds: [Pomeranian, Chihuahua, Yorkshire Terrier, French Bulldog]
  complaints: [lameness, mild-limp]
  text: "{breeds} are prone to a slipping kneecap."
  sources: [oneill-2016-patellar-luxation]

- breeds: [Labrador Retriever, Golden Retriever]
  complaints: [arthritis-back-pain, lameness]
  text: "{breeds} are prone to arthritis."
  sources: [anderson-2018-osteoarthritis-dogs]

- breeds: [German Shepherd]
  complaints: [arthritis-back-pain, lameness]
  text: Arthritis is one of the most common problems in {breeds}.
  sources: [oneill-2017-german-shepherd]

- breeds: [French Bulldog]
  complaints: [labour]
  text: "{breeds} are at very high risk of a difficult birth."
  sources: [oneill-2017-dystocia-risk]

- breeds: [Bulldog]
  complaints: [labour]
  text: "{breeds} with a difficult birth often need a cesarean."
  sources: [oneill-2019-dystocia-outcomes]

- breeds: [French Bulldog, Bulldog, King Charles Spaniel, Cavalier King Charles Spaniel, English Springer Spaniel]
  complaints: [acute-neurological, mild-balance-hearing]
  text: "{breeds} are prone to balance disorders."
  sources: [radulescu-2020-vestibular-disease]

- breeds: [Yorkshire Terrier, Miniature Pinscher, Miniature Schnauzer, Maltese]
  complaints: [severe-gastrointestinal, blood-in-stool]
  text: "{breeds} are at higher risk of sudden bloody diarrhea."
  sources: [mortier-2015-haemorrhagic-diarrhoea]

- breeds: [Cocker Spaniel, Cavalier King Charles Spaniel]
  complaints: [thirst-weight-change]
  text: "{breeds} are at higher risk of kidney disease."
  sources: [oneill-2013-chronic-kidney-disease-dogs]

- breeds: [Collie, Shetland Sheepdog, Australian Shepherd, Miniature American Shepherd]
  complaints: [toxin-medication, doubled-dose, medication-side-effect]
  text: Many {breeds} carry the MDR1 gene fault, which makes them sensitive to several medicines.
  sources: [gramer-2011-mdr1-breeds]

- breeds: [Golden Retriever]
  text: Cancer is a leading concern in {breeds}.
  sources: [kent-2018-golden-retriever-cancer]

- breeds: [Cockapoo, Labradoodle, Cavapoo]
  text: "{breeds} are neither healthier nor sicker overall than their parent breeds."
  sources: [bryson-2024-poodle-crosses]

- breeds: [British Shorthair, Oriental Shorthair, Birman, Ragdoll, Abyssinian]
  complaints: [labour]
  text: "{breeds} are at higher risk of a difficult birth."
  sources: [holst-2015-dystocia-cats]

# Lab analytes with the names that reports print for them.
# The explanations are model-written, and no veterinarian has reviewed them.

- id: glucose
  name: Glucose
  aliases: [GLU, Gluc, Blood glucose, BG, Glukose]
  description: The sugar that fuels the body’s cells.
  high: Can follow stress or a meal, or go with diabetes.
  low: Can come from a delayed sample, too much insulin, or liver trouble.

- id: fructosamine
  name: Fructosamine
  aliases: [FRU, Fruc, Fructosamin]
  description: Reflects average blood sugar over the last couple of weeks.
  high: Can mean blood sugar has stayed high.
  low: Can go with low blood protein, an overactive thyroid, or low blood sugar.

- id: creatinine
  name: Creatinine
  aliases: [CREA, Creat, CRE, Kreatinin, Creatinin]
  description: A muscle waste product that the kidneys clear.
  high: Can go with dehydration, reduced kidney function, or a urinary blockage.
  low: Often reflects low muscle mass.

- id: urea
  name: Urea (BUN)
  aliases: [BUN, Urea, Urea nitrogen, Blood urea nitrogen, Harnstoff, Ureum, Uree]
  description: A waste product of protein that the kidneys clear.
  high: Can go with dehydration, a high-protein meal, or reduced kidney function.
  low: Can go with a low-protein diet, heavy drinking, or liver trouble.

- id: bun_creatinine_ratio
  name: BUN/creatinine ratio
  aliases: [BUN/CREA, BUN/Creat ratio, BUN/Creatinine, B/C ratio, Urea/creatinine ratio]
  description: Compares two waste products that the kidneys clear.
  high: Can go with dehydration or bleeding in the gut.

- id: sdma
  name: SDMA
  aliases: [IDEXX SDMA, Symmetric dimethylarginine]
  description: An early marker of how well the kidneys filter.
  high: Can mean the kidneys are filtering less, including from dehydration.

- id: phosphorus
  name: Phosphorus
  aliases: [PHOS, Phosphate, Inorganic phosphate, Inorganic phosphorus, IP, Phosphat, Fosfaat]
  description: A mineral for bones and energy that the kidneys keep in balance.
  high: Is normal in growing pets, and can go with reduced kidney function.
  low: Can go with poor appetite or hormone changes.

- id: calcium
  name: Calcium
  aliases: [CA, Total calcium, Calcium total, Kalzium]
  description: A mineral for bones, nerves and muscles.
  high: Can be normal in young pets, or go with hormone, kidney or other illness.
  low: Can go with low albumin, nursing, or hormone changes.

- id: ionized_calcium
  name: Ionized calcium
  aliases: [iCa, Ionised calcium]
  description: The active part of the calcium in blood.
  high: Can go with hormone or other illness, and is usually rechecked.
  low: Can go with nursing, or with pancreas, kidney or hormone trouble.

- id: magnesium
  name: Magnesium
  aliases: [MG]
  description: A mineral for nerves and muscles.
  high: Can go with reduced kidney function.
  low: Can go with poor appetite or losses through the gut or kidneys.

- id: total_protein
  name: Total protein
  aliases: [TP, Protein total, Total proteins, T Protein, Protein, TPRO, Gesamteiweiss, Totaal eiwit]
  description: All the protein in blood, mainly albumin and globulins.
  high: Can go with dehydration or inflammation.
  low: Can go with blood loss, or with gut, kidney or liver trouble.

- id: albumin
  name: Albumin
  aliases: [ALB, Albumine]
  description: A protein made by the liver that keeps fluid in the blood vessels.
  high: Usually reflects dehydration.
  low: Can go with inflammation, or with gut, kidney or liver trouble.

- id: globulin
  name: Globulin
  aliases: [GLOB, Globulins, Globuline]
  description: A group of blood proteins that includes antibodies.
  high: Can go with inflammation, infection or dehydration.
  low: Can be normal in the very young, or go with protein loss.

- id: albumin_globulin_ratio
  name: Albumin/globulin ratio
  aliases: [ALB/GLOB, Albumin/globulin, A/G ratio, A/G, Alb/Glob ratio]
  description: Compares the two main groups of blood protein.
  low: Can go with inflammation or loss of albumin.

- id: alt
  name: ALT
  aliases: [Alanine aminotransferase, Alanine transaminase, SGPT, GPT, ALAT]
  description: An enzyme found mostly in liver cells.
  high: Can mean liver cells are irritated, from illness, injury or some medicines.

- id: ast
  name: AST
  aliases: [Aspartate aminotransferase, SGOT, GOT, ASAT]
  description: An enzyme found in liver and muscle cells.
  high: Can go with liver or muscle irritation.

- id: alp
  name: ALP
  aliases: [ALKP, Alk Phos, Alk Phosphatase, Alkaline phosphatase, AP, Alkalische Phosphatase]
  description: An enzyme from the liver and bones.
  high: Is normal in growing pets, and can go with steroids, or liver or hormone trouble.

- id: ggt
  name: GGT
  aliases: [GGTP, Gamma GT, Gamma glutamyl transferase]
  description: An enzyme from the bile ducts.
  high: Can go with slowed bile flow or steroid medicines.

- id: bilirubin
  name: Total bilirubin
  aliases: [TBIL, Bilirubin, Bilirubin total, T Bili, Bilirubine]
  description: A yellow pigment from old red cells that the liver clears.
  high: Can go with liver or gallbladder trouble, or breakdown of red cells.

- id: bile_acids
  name: Bile acids
  aliases: [BA, Bile acid, Total bile acids, Fasting bile acids]
  description: Digestive compounds that show how well the liver is working.
  high: Can go with reduced liver function, or changes in its blood or bile flow.

- id: cholesterol
  name: Cholesterol
  aliases: [CHOL, TCHO, Total cholesterol, Cholesterin]
  description: A fat used to build cells and hormones.
  high: Can follow a meal, or go with hormone, liver or kidney trouble.
  low: Can go with gut or liver trouble.

- id: triglycerides
  name: Triglycerides
  aliases: [TRIG, Triglyceride]
  description: The main fat carried in blood.
  high: Often follows a meal, and can go with hormone or pancreas trouble.

- id: amylase
  name: Amylase
  aliases: [AMYL, AMY]
  description: An enzyme that digests starch.
  high: Can go with pancreas, gut or kidney trouble, and says little alone.

- id: lipase
  name: Lipase
  aliases: [LIPA, LIP, DGGR lipase, Precision PSL]
  description: An enzyme that digests fat.
  high: Can go with an inflamed pancreas, or with gut or kidney trouble.

- id: pancreatic_lipase
  name: Pancreatic lipase
  aliases: [Spec cPL, Spec fPL, cPL, fPL, cPLI, fPLI]
  description: A digestive enzyme made only by the pancreas.
  high: Can go with an inflamed pancreas.

- id: creatine_kinase
  name: Creatine kinase
  aliases: [CK, CPK]
  description: An enzyme found in muscle.
  high: Can follow exercise, an injection or a muscle injury.

- id: sodium
  name: Sodium
  aliases: [Na, Natrium]
  description: A salt that controls the body’s water balance.
  high: Usually reflects water loss.
  low: Can go with vomiting, diarrhea, or kidney or adrenal trouble.

- id: potassium
  name: Potassium
  aliases: [K, Kalium]
  description: A salt that the heart, nerves and muscles depend on.
  high: Can come from sample handling, or from kidney, urinary or adrenal trouble.
  low: Can go with vomiting, poor appetite or kidney trouble.

- id: sodium_potassium_ratio
  name: Sodium/potassium ratio
  aliases: [Na/K, Na/K ratio]
  description: Compares the two main salts in blood.
  low: Can go with adrenal, kidney or gut trouble.

- id: chloride
  name: Chloride
  aliases: [Cl, Chlorid]
  description: A salt that works with sodium to balance fluids.
  high: Can go with dehydration or diarrhea.
  low: Can go with vomiting or water pills.

- id: bicarbonate
  name: Bicarbonate
  aliases: [TCO2, HCO3, Total CO2]
  description: Helps keep the blood’s acidity steady.
  high: Can go with vomiting.
  low: Can go with diarrhea, kidney trouble or a buildup of acid.

- id: anion_gap
  name: Anion gap
  description: A calculation that checks the blood’s acid balance.
  high: Can mean acids are building up.
  low: Often reflects low albumin.

- id: total_t4
  name: Total T4
  aliases: [T4, TT4, Thyroxine, Total thyroxine]
  description: The main thyroid hormone, which sets the pace of metabolism.
  high: Can go with an overactive thyroid or thyroid medicine.
  low: Can go with an underactive thyroid, other illness or some medicines.

- id: free_t4
  name: Free T4
  aliases: [fT4, Free thyroxine]
  description: The active part of the main thyroid hormone.
  high: Can go with an overactive thyroid or other illness.
  low: Can go with an underactive thyroid.

- id: tsh
  name: TSH
  aliases: [cTSH, Canine TSH, Thyroid stimulating hormone]
  description: The hormone that tells the thyroid to work.
  high: Can go with an underactive thyroid.
  low: Can go with an overactive thyroid in cats.

- id: cortisol
  name: Cortisol
  aliases: [Basal cortisol, Resting cortisol, Baseline cortisol]
  description: A stress hormone from the adrenal glands.
  high: Can go with stress, illness or overactive adrenal glands.
  low: Can be normal, or go with steroid medicines or underactive adrenal glands.

- id: cobalamin
  name: Vitamin B12
  aliases: [Cobalamin, B12]
  description: A vitamin absorbed at the end of the small intestine.
  high: Often follows supplements.
  low: Can go with gut or pancreas trouble.

- id: folate
  name: Folate
  aliases: [Folic acid]
  description: A vitamin absorbed at the start of the small intestine.
  high: Can go with diet or a change in gut bacteria.
  low: Can go with poor absorption in the gut.

- id: crp
  name: C-reactive protein
  aliases: [CRP]
  description: A protein that rises with inflammation.
  high: Points to inflammation somewhere in the body.

- id: probnp
  name: NT-proBNP
  aliases: [proBNP, Cardiopet proBNP]
  description: A marker released when heart muscle is stretched.
  high: Can go with heart strain, high blood pressure or kidney trouble.

- id: gldh
  name: GLDH
  aliases: [Glutamate dehydrogenase]
  description: An enzyme found in liver cells.
  high: Can mean liver cells are irritated or damaged.

- id: ldh
  name: LDH
  aliases: [Lactate dehydrogenase]
  description: An enzyme found in muscle, liver and red blood cells.
  high: Can follow tissue damage, or cells that broke in the sample.

- id: direct_bilirubin
  name: Direct bilirubin
  aliases: [DBIL, Conjugated bilirubin, Bilirubin conjugated]
  description: The part of bilirubin that the liver has already processed.
  high: Can go with liver disease or slowed bile flow.

- id: ammonia
  name: Ammonia
  aliases: [NH3]
  description: A waste product that the liver clears from the blood.
  high: Can mean the liver is not clearing it well, or the sample was delayed.

- id: lactate
  name: Lactate
  aliases: [LAC, Lactic acid]
  description: Builds up when tissues are short of oxygen or working hard.
  high: Can follow struggling or exercise, or go with poor circulation.

- id: iron
  name: Iron
  aliases: [Fe]
  description: A mineral needed to make red blood cells.
  low: Can go with long-term blood loss or inflammation.

- id: osmolality
  name: Osmolality
  aliases: [OSM, Osm calc]
  description: How concentrated the blood is.
  high: Can go with dehydration, or high sodium or sugar.
  low: Can go with low sodium.

- id: pco2
  name: pCO2
  description: The carbon dioxide in the blood, which breathing controls.
  high: Can mean slow or shallow breathing.
  low: Can follow panting or fast breathing.

- id: insulin
  name: Insulin
  description: The hormone that lowers blood sugar. It is read together with glucose.

- id: progesterone
  name: Progesterone
  description: A hormone that rises around ovulation and in pregnancy.

- id: tli
  name: TLI
  aliases: [cTLI, fTLI, Trypsin-like immunoreactivity]
  description: Reflects how much digestive enzyme the pancreas makes.
  high: Can go with an inflamed pancreas or reduced kidney function.
  low: Can mean the pancreas makes too little digestive enzyme.

- id: prothrombin_time
  name: Prothrombin time
  aliases: [PT]
  description: How long the blood takes to clot.
  high: Can mean a clotting problem.

- id: aptt
  name: aPTT
  aliases: [PTT, Activated partial thromboplastin time, Partial thromboplastin time]
  description: How long the blood takes to clot by a second pathway.
  high: Can mean a clotting problem.

- id: fibrinogen
  name: Fibrinogen
  aliases: [FIB]
  description: A protein that forms blood clots.
  high: Can go with inflammation.
  low: Can go with liver or clotting problems.

- id: rbc
  name: Red blood cells
  aliases: [RBC, Red cell count, Red blood cell count, Red cells, Erythrocytes, Erythrozyten]
  description: The cells that carry oxygen.
  high: Usually reflects dehydration.
  low: Can mean anemia, which has many causes.

- id: hemoglobin
  name: Hemoglobin
  aliases: [HGB, Hb, Haemoglobin]
  description: The oxygen-carrying protein in red cells.
  high: Usually reflects dehydration.
  low: Can mean anemia, which has many causes.

- id: hematocrit
  name: Hematocrit
  aliases: [HCT, PCV, Haematocrit, Packed cell volume, Hamatokrit]
  description: The share of blood that is red cells.
  high: Usually reflects dehydration, and is normal in some breeds.
  low: Can mean anemia, which has many causes.

- id: mcv
  name: MCV
  aliases: [Mean cell volume, Mean corpuscular volume]
  description: The average size of red cells.
  high: Can mean many young red cells, or an older sample.
  low: Can go with low iron or liver trouble, and is normal in some breeds.

- id: mch
  name: MCH
  aliases: [Mean corpuscular hemoglobin]
  description: The average amount of hemoglobin in a red cell.
  high: Often comes from sample handling.
  low: Can go with low iron.

- id: mchc
  name: MCHC
  description: How concentrated hemoglobin is in red cells.
  high: Usually comes from sample handling or fat in the blood.
  low: Can go with young red cells or low iron.

- id: rdw
  name: RDW
  aliases: [Red cell distribution width]
  description: How much red cells vary in size.
  high: Can mean the body is making new red cells.

- id: reticulocytes
  name: Reticulocytes
  aliases: [RETIC, Retics, Reticulocyte count]
  description: Young red cells.
  high: Can mean the body is replacing red cells.

- id: wbc
  name: White blood cells
  aliases: [WBC, White cell count, White blood cell count, White cells, Leukocytes, Leucocytes, Leukozyten]
  description: The cells that fight infection.
  high: Can go with stress, inflammation or infection.
  low: Can go with some infections, medicines or bone marrow trouble.

- id: neutrophils
  name: Neutrophils
  aliases: [NEU, Neut, Segmented neutrophils, Segs, Neutrophile]
  description: White cells that respond first to bacteria.
  high: Can go with stress, inflammation or infection.
  low: Can go with severe infection, some medicines or bone marrow trouble.

- id: band_neutrophils
  name: Band neutrophils
  aliases: [Bands]
  description: Young neutrophils.
  high: Can go with active inflammation or infection.

- id: lymphocytes
  name: Lymphocytes
  aliases: [LYM, Lymph, Lymphs, Lymphozyten]
  description: White cells that make antibodies and fight viruses.
  high: Can go with excitement, youth or an active immune system.
  low: Often reflects stress or steroid medicines.

- id: monocytes
  name: Monocytes
  aliases: [MONO, MON, Monos, Monozyten]
  description: White cells that clear away germs and damaged tissue.
  high: Can go with stress or ongoing inflammation.

- id: eosinophils
  name: Eosinophils
  aliases: [EOS, Eosinophile]
  description: White cells involved in allergies and parasites.
  high: Can go with allergies or parasites.
  low: Often reflects stress or steroid medicines.

- id: basophils
  name: Basophils
  aliases: [BASO, BAS, Basos]
  description: Uncommon white cells involved in allergic responses.
  high: Can go with allergies or parasites.

- id: platelets
  name: Platelets
  aliases: [PLT, Platelet count, Thrombocytes, Thrombozyten]
  description: Cell fragments that help blood clot.
  high: Can go with excitement, inflammation or steroid medicines.
  low: Can come from clumping in the sample, or from infection or immune illness.

- id: mpv
  name: MPV
  aliases: [Mean platelet volume]
  description: The average size of platelets.
  high: Can mean the body is making new platelets.

- id: urine_specific_gravity
  name: Urine specific gravity
  is_urine: true
  aliases: [Specific gravity, USG, SG, Sp Gr]
  description: How concentrated the urine is.
  high: Can go with drinking little or dehydration.
  low: Can go with heavy drinking, or kidney or hormone trouble.

- id: urine_ph
  name: Urine pH
  is_urine: true
  aliases: [pH]
  description: How acidic or alkaline the urine is.
  high: Can follow a meal, or go with a urinary infection.
  low: Often reflects a meat-rich diet.

- id: urine_protein
  name: Urine protein
  is_urine: true
  aliases: [Protein, PRO]
  description: Protein that has passed into the urine.
  high: Can go with bladder inflammation, concentrated urine or kidney trouble.

- id: urine_protein_creatinine_ratio
  name: Urine protein/creatinine ratio
  is_urine: true
  aliases: [UPC, UPCR, UPC ratio, Protein/creatinine ratio]
  description: Measures how much protein is lost in urine.
  high: Can go with kidney trouble or urinary inflammation.

- id: urine_glucose
  name: Urine glucose
  is_urine: true
  aliases: [Glucose, GLU]
  description: Sugar in the urine, which is normally absent.
  high: Can go with diabetes, stress in cats, or kidney trouble.

- id: urine_ketones
  name: Urine ketones
  is_urine: true
  aliases: [Ketones, Ketone, KET]
  description: Products of burning fat, which are normally absent.
  high: Can go with uncontrolled diabetes or not eating.

- id: urine_bilirubin
  name: Urine bilirubin
  is_urine: true
  aliases: [Bilirubin, BIL]
  description: A bile pigment. A little is normal in dogs, but not in cats.
  high: Can go with liver trouble or breakdown of red cells.

- id: urine_blood
  name: Urine blood
  is_urine: true
  aliases: [Blood, Occult blood, BLD, Blood/hemoglobin]
  description: A chemical test for blood in the urine.
  high: Can come from collecting the sample, or from inflammation or stones.

- id: urine_wbc
  name: Urine white cells
  is_urine: true
  aliases: [WBC, White blood cells, Leukocytes]
  description: White blood cells in the urine.
  high: Can go with urinary inflammation or infection.

- id: urine_rbc
  name: Urine red cells
  is_urine: true
  aliases: [RBC, Red blood cells, Erythrocytes]
  description: Red blood cells in the urine.
  high: Can come from collecting the sample, or from inflammation or stones.

- id: urine_crystals
  name: Urine crystals
  is_urine: true
  aliases: [Crystals, Struvite crystals, Calcium oxalate crystals]
  description: Tiny mineral particles. A few are common in healthy pets.
  high: Can form as a sample cools, or go with infection or stones.

- id: urine_bacteria
  name: Urine bacteria
  is_urine: true
  aliases: [Bacteria]
  description: Bacteria seen in the urine.
  high: Can mean an infection, or a sample that picked up germs.

- id: phenobarbital
  name: Phenobarbital level
  aliases: [Phenobarbital, Phenobarbitone, PHBR]
  description: How much of this seizure medicine is in the blood.
  high: Can make side effects more likely. Only a vet should change the dose.
  low: Can mean less seizure control. Only a vet should change the dose.

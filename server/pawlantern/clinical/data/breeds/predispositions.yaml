# What each breed is widely held to be prone to. These have no source, and are general guidance.
- breeds: [Labrador Retriever, Goldador]
  problems: hip and elbow dysplasia, cruciate tears, obesity and ear infections

- breeds: [Golden Retriever, Flat-Coated Retriever]
  problems: cancer, hip and elbow dysplasia, skin allergies and ear infections

- breeds: [German Shepherd, White Swiss Shepherd]
  problems: hip and elbow dysplasia, bloat, degenerative myelopathy and digestive disease

- breeds: [French Bulldog, Boston Terrier]
  problems: breathing trouble (BOAS), overheating, spinal disease, eye ulcers and skin and ear problems

- breeds: [Bulldog, Olde English Bulldogge, American Bully]
  problems: breathing trouble (BOAS), overheating, skin fold infections, eye problems and hip dysplasia

- breeds: [Pug, Pekingese]
  problems: breathing trouble (BOAS), overheating, eye ulcers, skin fold infections and obesity

- breeds: [Shih Tzu, Lhasa Apso]
  problems: eye ulcers and dry eye, breathing trouble, dental disease and ear infections

- breeds: [Dachshund, Miniature Dachshund]
  problems: slipped discs (IVDD), obesity and dental disease

- breeds: [Cavalier King Charles Spaniel, King Charles Spaniel]
  problems: mitral valve heart disease, a painful spinal cord disorder (syringomyelia), and ear and eye problems

- breeds: [Cocker Spaniel, American Cocker Spaniel, English Springer Spaniel, Sprocker]
  problems: ear infections, eye disease and hip dysplasia

- breeds: [Boxer]
  problems: cancer, heart disease, eye ulcers, overheating and bloat

- breeds: [Doberman Pinscher]
  problems: heart muscle disease (DCM), a bleeding disorder (von Willebrand disease), bloat and neck disease

- breeds: [Great Dane, Irish Wolfhound, Scottish Deerhound]
  problems: bloat, heart muscle disease (DCM), bone cancer and joint disease

- breeds: [Rottweiler]
  problems: hip and elbow dysplasia, cruciate tears, bone cancer and obesity

- breeds: [Bernese Mountain Dog]
  problems: cancer, hip and elbow dysplasia and bloat

- breeds: [Newfoundland, Saint Bernard, Mastiff, Bullmastiff, Cane Corso, Dogue de Bordeaux, Leonberger, Great Pyrenees]
  problems: hip and elbow dysplasia, bloat, heart disease and eyelid problems

- breeds: [Border Collie, Australian Shepherd, Miniature American Shepherd]
  problems: hip dysplasia, epilepsy, inherited eye disease and sensitivity to some medicines (MDR1)

- breeds: [Collie, Shetland Sheepdog]
  problems: inherited eye disease and sensitivity to some medicines (MDR1)

- breeds: [Beagle, Basset Hound]
  problems: obesity, ear infections, disc disease and eye problems

- breeds: [Poodle, Standard Poodle]
  problems: bloat, Addison’s disease, hip dysplasia, ear infections and inherited eye disease

- breeds: [Toy Poodle, Miniature Poodle, Bichon Frise, Havanese]
  problems: dental disease, slipping kneecaps, eye disease and ear infections

- breeds: [Chihuahua, Pomeranian, Yorkshire Terrier, Maltese, Maltipoo]
  problems: dental disease, slipping kneecaps, a collapsing windpipe, heart valve disease and low blood sugar as puppies

- breeds: [Miniature Schnauzer]
  problems: pancreatitis, bladder stones, diabetes and dental disease

- breeds: [West Highland White Terrier]
  problems: skin allergies, ear infections, dry eye and lung fibrosis

- breeds: [Jack Russell Terrier, Parson Russell Terrier]
  problems: slipping kneecaps, dental disease and a displaced lens in the eye

- breeds: [Staffordshire Bull Terrier, American Pit Bull Terrier, American Staffordshire Terrier]
  problems: skin allergies, mast cell tumors, cruciate tears and hip dysplasia

- breeds: [Siberian Husky, Alaskan Malamute, Samoyed]
  problems: inherited eye disease, hip dysplasia and overheating

- breeds: [Pembroke Welsh Corgi, Cardigan Welsh Corgi]
  problems: obesity, disc disease, hip dysplasia and degenerative myelopathy

- breeds: [Greyhound, Lurcher, Whippet]
  problems: dental disease, skin tears, corns, feeling the cold and sensitivity to some anesthetics

- breeds: [Dalmatian]
  problems: deafness, urate bladder stones and skin allergies

- breeds: [Shar Pei, Chow Chow]
  problems: in-turned eyelids, skin and ear infections and joint disease

- breeds: [Weimaraner, German Shorthaired Pointer, Irish Setter, Akita]
  problems: bloat and hip dysplasia

- breeds: [Shiba Inu]
  problems: skin allergies, slipping kneecaps and glaucoma

- breeds: [Cockapoo]
  problems: ear infections, skin allergies, slipping kneecaps, inherited eye disease and matting

- breeds: [Cavapoo, Cavachon]
  problems: mitral valve heart disease, ear infections, slipping kneecaps and matting

- breeds: [Labradoodle, Goldendoodle, Bernedoodle]
  problems: hip and elbow dysplasia, ear infections, skin allergies and matting

- breeds: [Maine Coon, Norwegian Forest Cat]
  problems: heart muscle disease (hypertrophic cardiomyopathy, or HCM) and hip dysplasia

- breeds: [Ragdoll, Siberian]
  problems: heart muscle disease (hypertrophic cardiomyopathy, or HCM) and obesity

- breeds: [Persian, Himalayan, Exotic Shorthair]
  problems: polycystic kidney disease, breathing trouble, watery eyes, dental disease and matting

- breeds: [British Shorthair, British Longhair]
  problems: heart muscle disease (HCM), polycystic kidney disease and obesity

- breeds: [Siamese, Oriental Shorthair, Balinese]
  problems: asthma, dental disease, inherited eye disease and eating fabric

- breeds: [Bengal]
  problems: heart muscle disease (HCM), inherited eye disease and slipping kneecaps

- breeds: [Sphynx, Devon Rex]
  problems: heart muscle disease (HCM), skin problems, dental disease and feeling the cold

- breeds: [Scottish Fold]
  problems: painful, lifelong arthritis, caused by the same gene that folds the ears

- breeds: [Burmese]
  problems: diabetes and low blood potassium

- breeds: [Abyssinian, Somali]
  problems: inherited eye disease, an inherited anemia and dental disease

- breeds: [Manx]
  problems: spinal defects, with constipation or incontinence

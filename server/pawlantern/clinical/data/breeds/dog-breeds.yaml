# Dog breeds. Aliases match whatever their case, spacing, hyphens and accents.
- name: Affenpinscher
  species: dog
  groups: [toy, flat-faced]
- name: Afghan Hound
  species: dog
  aliases: [afghan]
  groups: [large, deep-chested, long-haired]
- name: Airedale Terrier
  species: dog
  aliases: [airedale]
  groups: [large]
- name: Akita
  species: dog
  aliases: [akita inu, japanese akita, american akita]
  groups: [large, deep-chested]
- name: Alaskan Klee Kai
  species: dog
  aliases: [klee kai]
  groups: [small]
- name: Alaskan Malamute
  species: dog
  aliases: [malamute]
  groups: [large]
- name: American Bulldog
  species: dog
  aliases: [ambull]
  groups: [large, flat-faced]
- name: American Bully
  species: dog
  plural: American Bullies
  aliases: [xl bully, pocket bully, bully xl]
  groups: [large]
- name: American Cocker Spaniel
  species: dog
  aliases: [american cocker]
  groups: [medium]
- name: American Eskimo Dog
  species: dog
  aliases: [american eskimo, eskie]
  groups: [small]
- name: American Foxhound
  species: dog
  groups: [large]
- name: American Hairless Terrier
  species: dog
  groups: [small]
- name: American Pit Bull Terrier
  species: dog
  aliases: [pit bull, pit bull terrier, pittie, pitty, apbt, american pit bull, pit mix, pibble]
  groups: [medium]
- name: American Staffordshire Terrier
  species: dog
  aliases: [amstaff, american staffy, american staffordshire]
  groups: [medium]
- name: Anatolian Shepherd
  species: dog
  aliases: [anatolian]
  groups: [giant]
- name: Australian Cattle Dog
  species: dog
  aliases: [blue heeler, red heeler, heeler, cattle dog, acd, queensland heeler]
  groups: [medium]
- name: Australian Kelpie
  species: dog
  aliases: [kelpie]
  groups: [medium]
- name: Australian Shepherd
  species: dog
  aliases: [aussie, aussie shepherd]
  groups: [medium]
- name: Australian Terrier
  species: dog
  groups: [small]
- name: Azawakh
  species: dog
  groups: [medium, deep-chested]
- name: Barbet
  species: dog
  groups: [medium]
- name: Basenji
  species: dog
  groups: [small]
- name: Basset Fauve de Bretagne
  species: dog
  plural: Basset Fauves
  aliases: [basset fauve]
  groups: [medium, long-backed]
- name: Basset Hound
  species: dog
  aliases: [basset, bassett, bassett hound]
  groups: [medium, deep-chested, long-backed]
- name: Beagle
  species: dog
  groups: [medium]
- name: Bearded Collie
  species: dog
  groups: [medium, long-haired]
- name: Beauceron
  species: dog
  groups: [large]
- name: Bedlington Terrier
  species: dog
  aliases: [bedlington]
  groups: [small]
- name: Belgian Malinois
  species: dog
  plural: Belgian Malinois
  aliases: [malinois, belgian mal]
  groups: [large]
- name: Belgian Shepherd
  species: dog
  aliases: [belgian sheepdog, groenendael]
  groups: [large]
- name: Belgian Tervuren
  species: dog
  aliases: [tervuren, tervueren]
  groups: [large]
- name: Bernese Mountain Dog
  species: dog
  aliases: [bernese, berner, bmd]
  groups: [giant, deep-chested, long-haired]
- name: Bichon Frise
  species: dog
  aliases: [bichon]
  groups: [small]
- name: Biewer Terrier
  species: dog
  aliases: [biewer]
  groups: [toy, long-haired]
- name: Black and Tan Coonhound
  species: dog
  groups: [large]
- name: Black Mouth Cur
  species: dog
  groups: [large]
- name: Black Russian Terrier
  species: dog
  groups: [giant]
- name: Bloodhound
  species: dog
  groups: [large, deep-chested]
- name: Bluetick Coonhound
  species: dog
  aliases: [bluetick]
  groups: [large]
- name: Boerboel
  species: dog
  groups: [giant]
- name: Bolognese
  species: dog
  plural: Bolognese
  groups: [toy]
- name: Border Collie
  species: dog
  groups: [medium]
- name: Border Terrier
  species: dog
  groups: [small]
- name: Borzoi
  species: dog
  aliases: [russian wolfhound]
  groups: [large, deep-chested, long-haired]
- name: Boston Terrier
  species: dog
  aliases: [boston bull]
  groups: [small, flat-faced]
- name: Bouvier des Flandres
  species: dog
  plural: Bouviers
  aliases: [bouvier]
  groups: [large]
- name: Boxer
  species: dog
  groups: [large, flat-faced, deep-chested]
- name: Boykin Spaniel
  species: dog
  aliases: [boykin]
  groups: [medium]
- name: Bracco Italiano
  species: dog
  aliases: [bracco]
  groups: [large, deep-chested]
- name: Briard
  species: dog
  groups: [large, deep-chested, long-haired]
- name: Brittany Spaniel
  species: dog
  aliases: [brittany]
  groups: [medium]
- name: Brussels Griffon
  species: dog
  aliases: [griffon bruxellois]
  groups: [toy, flat-faced]
- name: Bull Arab
  species: dog
  groups: [large]
- name: Bull Terrier
  species: dog
  aliases: [english bull terrier, ebt]
  groups: [medium]
- name: Bulldog
  species: dog
  aliases: [english bulldog, british bulldog]
  groups: [medium, flat-faced]
- name: Bullmastiff
  species: dog
  groups: [giant, flat-faced, deep-chested]
- name: Cairn Terrier
  species: dog
  aliases: [cairn]
  groups: [small]
- name: Canaan Dog
  species: dog
  groups: [medium]
- name: Cane Corso
  species: dog
  aliases: [corso, italian mastiff]
  groups: [giant, deep-chested]
- name: Cardigan Welsh Corgi
  species: dog
  aliases: [cardigan corgi]
  groups: [medium, long-backed]
- name: Carolina Dog
  species: dog
  groups: [medium]
- name: Catahoula Leopard Dog
  species: dog
  aliases: [catahoula]
  groups: [large]
- name: Caucasian Shepherd
  species: dog
  aliases: [caucasian ovcharka]
  groups: [giant]
- name: Cavalier King Charles Spaniel
  species: dog
  aliases: [cavalier, cav, cavvie, ckcs, cavalier king charles, king charles cavalier, cavalier spaniel]
  groups: [small, flat-faced]
- name: Chesapeake Bay Retriever
  species: dog
  aliases: [chessie, chesapeake]
  groups: [large]
- name: Chihuahua
  species: dog
  aliases: [chi, chiwawa, chihuaha, chihuahau]
  groups: [toy]
- name: Chinese Crested
  species: dog
  groups: [toy]
- name: Chow Chow
  species: dog
  aliases: [chow]
  groups: [medium, deep-chested, long-haired]
- name: Clumber Spaniel
  species: dog
  aliases: [clumber]
  groups: [large, long-backed]
- name: Cocker Spaniel
  species: dog
  aliases: [cocker, english cocker, english cocker spaniel, working cocker, show cocker]
  groups: [medium]
- name: Collie
  species: dog
  aliases: [rough collie, smooth collie]
  groups: [large, deep-chested, long-haired]
- name: Coonhound
  species: dog
  groups: [large]
- name: Coton de Tulear
  species: dog
  plural: Cotons de Tulear
  aliases: [coton]
  groups: [small, long-haired]
- name: Curly-Coated Retriever
  species: dog
  groups: [large, deep-chested]
- name: Dachshund
  species: dog
  aliases: [doxie, daxie, dachsie, sausage dog, wiener dog, weiner dog, dashund, daschund, dachsund, teckel]
  groups: [small, long-backed]
- name: Dalmatian
  species: dog
  aliases: [dalmation]
  groups: [large]
- name: Dandie Dinmont Terrier
  species: dog
  aliases: [dandie dinmont]
  groups: [small, long-backed]
- name: Doberman Pinscher
  species: dog
  aliases: [doberman, dobermann, dobie]
  groups: [large, deep-chested]
- name: Dogo Argentino
  species: dog
  aliases: [dogo]
  groups: [large]
- name: Dogue de Bordeaux
  species: dog
  plural: Dogues de Bordeaux
  aliases: [french mastiff]
  groups: [giant, flat-faced, deep-chested]
- name: Dutch Shepherd
  species: dog
  aliases: [dutchie]
  groups: [large]
- name: English Foxhound
  species: dog
  aliases: [foxhound]
  groups: [large]
- name: English Setter
  species: dog
  groups: [large, deep-chested]
- name: English Springer Spaniel
  species: dog
  aliases: [springer, springer spaniel, english springer]
  groups: [medium]
- name: Field Spaniel
  species: dog
  groups: [medium]
- name: Finnish Lapphund
  species: dog
  aliases: [lapphund]
  groups: [medium, long-haired]
- name: Finnish Spitz
  species: dog
  plural: Finnish Spitz dogs
  groups: [medium]
- name: Flat-Coated Retriever
  species: dog
  aliases: [flatcoat, flat coat retriever, flattie]
  groups: [large, deep-chested]
- name: Fox Terrier
  species: dog
  aliases: [wire fox terrier, smooth fox terrier]
  groups: [small]
- name: French Bulldog
  species: dog
  aliases: [frenchie, frenchy, french bull]
  groups: [small, flat-faced]
- name: German Longhaired Pointer
  species: dog
  groups: [large, deep-chested]
- name: German Pinscher
  species: dog
  groups: [medium]
- name: German Shepherd
  species: dog
  aliases: [gsd, german shepherd dog, alsatian, alsation, german shepard, german shephard]
  groups: [large, deep-chested]
- name: German Shorthaired Pointer
  species: dog
  aliases: [gsp, german pointer, german shorthair, german shorthair pointer]
  groups: [large, deep-chested]
- name: German Spitz
  species: dog
  plural: German Spitz dogs
  groups: [small, long-haired]
- name: German Wirehaired Pointer
  species: dog
  aliases: [gwp]
  groups: [large, deep-chested]
- name: Giant Schnauzer
  species: dog
  groups: [large, deep-chested]
- name: Glen of Imaal Terrier
  species: dog
  aliases: [glen of imaal]
  groups: [medium, long-backed]
- name: Golden Retriever
  species: dog
  aliases: [golden, goldie, golden retreiver]
  groups: [large]
- name: Gordon Setter
  species: dog
  groups: [large, deep-chested]
- name: Great Dane
  species: dog
  aliases: [dane]
  groups: [giant, deep-chested]
- name: Great Pyrenees
  species: dog
  plural: Great Pyrenees
  aliases: [pyrenees, pyr, pyrenean mountain dog]
  groups: [giant, deep-chested, long-haired]
- name: Greater Swiss Mountain Dog
  species: dog
  aliases: [swissy, greater swiss]
  groups: [giant, deep-chested]
- name: Greyhound
  species: dog
  groups: [large, deep-chested]
- name: Harrier
  species: dog
  groups: [medium]
- name: Havanese
  species: dog
  plural: Havanese
  groups: [small, long-haired]
- name: Huntaway
  species: dog
  groups: [large]
- name: Ibizan Hound
  species: dog
  groups: [medium]
- name: Icelandic Sheepdog
  species: dog
  groups: [medium]
- name: Irish Setter
  species: dog
  aliases: [red setter]
  groups: [large, deep-chested]
- name: Irish Terrier
  species: dog
  groups: [medium]
- name: Irish Water Spaniel
  species: dog
  groups: [large]
- name: Irish Wolfhound
  species: dog
  aliases: [wolfhound]
  groups: [giant, deep-chested]
- name: Italian Greyhound
  species: dog
  aliases: [iggy]
  groups: [toy]
- name: Jack Russell Terrier
  species: dog
  aliases: [jack russell, jack russel, jrt]
  groups: [small]
- name: Japanese Chin
  species: dog
  groups: [toy, flat-faced, long-haired]
- name: Japanese Spitz
  species: dog
  plural: Japanese Spitz dogs
  groups: [small, long-haired]
- name: Jindo
  species: dog
  aliases: [korean jindo]
  groups: [medium]
- name: Kangal
  species: dog
  aliases: [kangal shepherd]
  groups: [giant]
- name: Keeshond
  species: dog
  groups: [medium, long-haired]
- name: Kerry Blue Terrier
  species: dog
  aliases: [kerry blue]
  groups: [medium]
- name: King Charles Spaniel
  species: dog
  aliases: [english toy spaniel, king charles]
  groups: [small, flat-faced]
- name: Komondor
  species: dog
  groups: [giant, deep-chested, long-haired]
- name: Kooikerhondje
  species: dog
  aliases: [kooiker]
  groups: [small]
- name: Kuvasz
  species: dog
  plural: Kuvaszok
  groups: [giant, deep-chested]
- name: Labrador Retriever
  species: dog
  aliases: [labrador, lab, labs, labradors, labrador retreiver, black lab, yellow lab, chocolate lab, choc lab, golden lab, golden labrador]
  groups: [large]
- name: Lagotto Romagnolo
  species: dog
  aliases: [lagotto]
  groups: [medium]
- name: Lakeland Terrier
  species: dog
  groups: [small]
- name: Lancashire Heeler
  species: dog
  groups: [small]
- name: Leonberger
  species: dog
  groups: [giant, deep-chested, long-haired]
- name: Lhasa Apso
  species: dog
  aliases: [lhasa]
  groups: [small, flat-faced, long-haired]
- name: Löwchen
  species: dog
  groups: [small, long-haired]
- name: Lurcher
  species: dog
  groups: [large, deep-chested]
- name: Maltese
  species: dog
  plural: Maltese
  aliases: [maltese terrier]
  groups: [toy, long-haired]
- name: Manchester Terrier
  species: dog
  groups: [small]
- name: Maremma Sheepdog
  species: dog
  aliases: [maremma]
  groups: [large, long-haired]
- name: Mastiff
  species: dog
  aliases: [english mastiff]
  groups: [giant, deep-chested]
- name: Miniature American Shepherd
  species: dog
  aliases: [mini aussie, miniature australian shepherd, mini australian shepherd]
  groups: [medium]
- name: Miniature Bull Terrier
  species: dog
  aliases: [mini bull terrier]
  groups: [medium]
- name: Miniature Dachshund
  species: dog
  aliases: [mini dachshund, mini doxie, mini daxie, mini sausage dog]
  groups: [toy, long-backed]
- name: Miniature Pinscher
  species: dog
  aliases: [min pin, mini pinscher]
  groups: [toy]
- name: Miniature Poodle
  species: dog
  aliases: [mini poodle]
  groups: [small]
- name: Miniature Schnauzer
  species: dog
  aliases: [mini schnauzer]
  groups: [small]
- name: Mountain Cur
  species: dog
  groups: [medium]
- name: Neapolitan Mastiff
  species: dog
  aliases: [neo mastiff]
  groups: [giant, deep-chested]
- name: Newfoundland
  species: dog
  aliases: [newfie, newf]
  groups: [giant, deep-chested, long-haired]
- name: Norfolk Terrier
  species: dog
  groups: [small]
- name: Norwegian Elkhound
  species: dog
  aliases: [elkhound]
  groups: [medium]
- name: Norwich Terrier
  species: dog
  groups: [small]
- name: Nova Scotia Duck Tolling Retriever
  species: dog
  aliases: [toller, duck toller]
  groups: [medium]
- name: Old English Sheepdog
  species: dog
  aliases: [oes]
  groups: [large, deep-chested, long-haired]
- name: Olde English Bulldogge
  species: dog
  aliases: [old english bulldog]
  groups: [large, flat-faced]
- name: Otterhound
  species: dog
  groups: [large, deep-chested]
- name: Papillon
  species: dog
  groups: [toy, long-haired]
- name: Parson Russell Terrier
  species: dog
  aliases: [parson russell, parson jack russell]
  groups: [small]
- name: Patterdale Terrier
  species: dog
  aliases: [patterdale]
  groups: [small]
- name: Pekingese
  species: dog
  plural: Pekingese
  aliases: [peke, pekinese]
  groups: [toy, flat-faced, long-backed, long-haired]
- name: Pembroke Welsh Corgi
  species: dog
  aliases: [corgi, welsh corgi, pembroke corgi]
  groups: [medium, long-backed]
- name: Petit Basset Griffon Vendéen
  species: dog
  aliases: [pbgv]
  groups: [medium, long-backed]
- name: Pharaoh Hound
  species: dog
  groups: [medium]
- name: Plott Hound
  species: dog
  aliases: [plott]
  groups: [large]
- name: Podenco
  species: dog
  groups: [medium]
- name: Pointer
  species: dog
  aliases: [english pointer]
  groups: [large, deep-chested]
- name: Pomeranian
  species: dog
  aliases: [pom]
  groups: [toy, long-haired]
- name: Poodle
  species: dog
  groups: [medium]
- name: Portuguese Water Dog
  species: dog
  aliases: [portie]
  groups: [medium]
- name: Presa Canario
  species: dog
  groups: [giant]
- name: Pug
  species: dog
  groups: [small, flat-faced]
- name: Puli
  species: dog
  groups: [medium, long-haired]
- name: Rat Terrier
  species: dog
  groups: [small]
- name: Redbone Coonhound
  species: dog
  aliases: [redbone]
  groups: [large]
- name: Rhodesian Ridgeback
  species: dog
  aliases: [ridgeback]
  groups: [large, deep-chested]
- name: Rottweiler
  species: dog
  aliases: [rottie, rotty, rott, rotweiler, rottweiller]
  groups: [large, deep-chested]
- name: Saint Bernard
  species: dog
  aliases: [st bernard]
  groups: [giant, deep-chested]
- name: Saluki
  species: dog
  groups: [medium, deep-chested]
- name: Samoyed
  species: dog
  groups: [medium, long-haired]
- name: Schipperke
  species: dog
  groups: [small]
- name: Schnauzer
  species: dog
  aliases: [standard schnauzer]
  groups: [medium]
- name: Scottish Deerhound
  species: dog
  aliases: [deerhound]
  groups: [giant, deep-chested]
- name: Scottish Terrier
  species: dog
  aliases: [scottie, scotty dog]
  groups: [small]
- name: Sealyham Terrier
  species: dog
  aliases: [sealyham]
  groups: [small, long-backed]
- name: Shar Pei
  species: dog
  aliases: [chinese shar pei]
  groups: [medium, deep-chested]
- name: Shetland Sheepdog
  species: dog
  aliases: [sheltie]
  groups: [small, long-haired]
- name: Shiba Inu
  species: dog
  aliases: [shiba]
  groups: [small]
- name: Shih Tzu
  species: dog
  aliases: [shitzu, shih tsu, shi tzu]
  groups: [small, flat-faced, long-backed, long-haired]
- name: Siberian Husky
  species: dog
  plural: Siberian Huskies
  aliases: [husky, huskie, huskies]
  groups: [medium]
- name: Silky Terrier
  species: dog
  aliases: [australian silky terrier]
  groups: [toy, long-haired]
- name: Skye Terrier
  species: dog
  groups: [medium, long-backed, long-haired]
- name: Soft Coated Wheaten Terrier
  species: dog
  aliases: [wheaten, wheaten terrier]
  groups: [medium]
- name: Spanish Greyhound
  species: dog
  aliases: [galgo]
  groups: [large, deep-chested]
- name: Spanish Water Dog
  species: dog
  groups: [medium]
- name: Spinone Italiano
  species: dog
  aliases: [spinone, italian spinone]
  groups: [large, deep-chested]
- name: Staffordshire Bull Terrier
  species: dog
  aliases: [staffy, staffie, sbt, staffordshire, english staffy, staffordshire terrier]
  groups: [medium]
- name: Standard Poodle
  species: dog
  aliases: [spoo]
  groups: [large, deep-chested]
- name: Sussex Spaniel
  species: dog
  groups: [medium, long-backed]
- name: Swedish Vallhund
  species: dog
  aliases: [vallhund]
  groups: [small, long-backed]
- name: Tibetan Mastiff
  species: dog
  groups: [giant, long-haired]
- name: Tibetan Spaniel
  species: dog
  groups: [small, flat-faced, long-haired]
- name: Tibetan Terrier
  species: dog
  groups: [medium, long-haired]
- name: Toy Fox Terrier
  species: dog
  groups: [toy]
- name: Toy Poodle
  species: dog
  aliases: [teacup poodle]
  groups: [toy]
- name: Treeing Walker Coonhound
  species: dog
  aliases: [treeing walker, walker hound]
  groups: [large]
- name: Vizsla
  species: dog
  aliases: [hungarian vizsla, viszla, wirehaired vizsla]
  groups: [medium, deep-chested]
- name: Weimaraner
  species: dog
  aliases: [weim, weimeraner]
  groups: [large, deep-chested]
- name: Welsh Springer Spaniel
  species: dog
  aliases: [welsh springer]
  groups: [medium]
- name: Welsh Terrier
  species: dog
  groups: [small]
- name: West Highland White Terrier
  species: dog
  aliases: [westie, westy, west highland terrier, whwt, west highland]
  groups: [small]
- name: Whippet
  species: dog
  groups: [medium]
- name: White Swiss Shepherd
  species: dog
  aliases: [swiss shepherd, berger blanc suisse]
  groups: [large, deep-chested]
- name: Wirehaired Pointing Griffon
  species: dog
  groups: [large]
- name: Xoloitzcuintli
  species: dog
  aliases: [xolo, mexican hairless]
  groups: [medium]
- name: Yorkshire Terrier
  species: dog
  aliases: [yorkie, yorky]
  groups: [toy, long-haired]

# Common crosses
- name: Aussiedoodle
  species: dog
  groups: [medium]
- name: Bernedoodle
  species: dog
  groups: [large, deep-chested]
- name: Cavachon
  species: dog
  groups: [small]
- name: Cavapoo
  species: dog
  aliases: [cavoodle]
  groups: [small]
- name: Chiweenie
  species: dog
  groups: [toy, long-backed]
- name: Chorkie
  species: dog
  groups: [toy]
- name: Cockapoo
  species: dog
  aliases: [cockerpoo, spoodle]
  groups: [medium]
- name: Goldador
  species: dog
  groups: [large]
- name: Goldendoodle
  species: dog
  aliases: [groodle]
  groups: [large]
- name: Jackapoo
  species: dog
  groups: [small]
- name: Labradoodle
  species: dog
  aliases: [australian labradoodle]
  groups: [large]
- name: Maltipoo
  species: dog
  aliases: [moodle]
  groups: [toy]
- name: Morkie
  species: dog
  groups: [toy]
- name: Pomchi
  species: dog
  groups: [toy]
- name: Pomsky
  species: dog
  plural: Pomskies
  groups: [medium]
- name: Poochon
  species: dog
  aliases: [bichpoo]
  groups: [small]
- name: Puggle
  species: dog
  groups: [small]
- name: Schnoodle
  species: dog
  groups: [small]
- name: Sheepadoodle
  species: dog
  groups: [large]
- name: Shih-Poo
  species: dog
  groups: [small]
- name: Shorkie
  species: dog
  groups: [toy]
- name: Sprocker
  species: dog
  aliases: [sprocker spaniel]
  groups: [medium]
- name: Springador
  species: dog
  groups: [large]
- name: Yorkipoo
  species: dog
  aliases: [yorkie poo]
  groups: [toy]
- name: Zuchon
  species: dog
  aliases: [shichon]
  groups: [small]

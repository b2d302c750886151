# Words that the add-pet dialog recognizes. Breeds are in the breed files.
- id: dog
  words: >-
    dog, dogs, doggy, doggie, doggo, dogo, dgo, puppy, pupy, pup, pupper, pooch, canine, k9,
    bitch, mutt, mongrel, heinz 57
# Types of dog that are not one breed.
- id: dog-types
  words: >-
    terrier, spaniel, hound, retriever, shepherd, shepard, shephard, setter, sheepdog, doodle, spitz,
    sighthound
- id: cat
  words: >-
    cat, kat, cats, kitten, kitty, kitteh, feline, pussycat, puss, tomcat, tom, queen, tabby, tortie,
    torbie, tortoiseshell, calico, tuxedo, tuxie, moggy, moggie, housecat, void
- id: other-species
  words: >-
    rabbit, hamster, guinea pig, gerbil, rat, ferret, chinchilla, hedgehog, parrot, budgie,
    budgerigar, parakeet, cockatiel, cockatoo, canary, macaw, conure, lovebird, finch, african grey,
    bearded dragon, gecko, iguana, chameleon, lizard, snake, python, boa, tortoise, axolotl, frog,
    goldfish, betta, horse, donkey, goat, sheep, alpaca, llama, tarantula, sugar glider, degu, hen,
    reptile, holland lop, mini lop, netherland dwarf, cow
# Other species only after "a" or "my": they are also names and foods.
- id: other-species-or-name
  words: >-
    bunny, bird, mouse, goose, duck, chicken, pig, piglet, pony, fish, turtle, pigeon, spider, fox,
    squirrel, monkey, dove, lamb
# Names when they open a message, although they also describe an animal.
- id: descriptive-names
  words: >-
    kitty, puss, tom, queen, tabby, goldie, dane, jack, rex, ginger, blue, red, gray, grey, silver,
    gold, sable, merle, smoke, tiny, chocolate, cream, apricot, bunny, mouse, goose, duck, bird,
    pigeon, turtle, fish, fox, monkey, lady, happy, lucky, baby, buddy, sweetie, fluffy, scruffy,
    chunky, may, april, june, august, seven, six, pom, chi, finch, boss, will, angel, princess, love,
    iggy, brittany, savannah, munchkin, scottie, chessie, aby, pudding, dumpling, sterling,
    lightning, darling, stirling, cricket
- id: non-names
  words: >-
    a, about, actually, add, adding, adopt, adopted, adorable, adult, afternoon, again, age, aged,
    ago, all, allergies, allergy, almost, already, also, always, am, an, and, animal, another, anxious,
    any, anything, approx, approximately, apricot, are, around, as, at, ate, baby, back, bad,
    barely, barn, be, beautiful, because, been, before, best, big, bit, birthday, black, bleeding,
    blind, blonde, blood, bloated, blue, born, both, breathe, breathing, breed, breeder, brindle,
    brown, bud, but, by, call, called, came, can, can't, cannot, cant, cheers, chipped, choking,
    chocolate, chonky, chubby, chunky, clue, coat, collapse, collapsed, color, colour, constipated,
    cool, cough, coughing, could, crazy, cream, cross, currently, cute, dad, daughter, days, deaf,
    did, didn't, diarrhea, diarrhoea, do, dob, does, doesn't, don't, dont, drinking, dunno, dying,
    ear, ears, eat, eating, elderly, emergency, energetic, er, erm, evening, ex, eye, eyes, family,
    fat, fawn, feral, fever, fine, first, fleas, fluffy, for, foster, found, friend, friendly, from,
    full, fur, gender, get, giant, ginger, go, gold, golden, good, gorgeous, got, gray, great, grey, guess,
    guessed, guy, ha, had, haha, hair, haired, half, handsome, has, have, having, he, he's, healthy, hello,
    help, her, here, here's, hes, hey, hi, him, his, hiya, hmm, home, house, how, huge, hurt, husband, i,
    i'd, i'm, i've, idea, idk, if, ill, im, in, indoor, indoors, is, ish, isn't, it, it's, itching,
    itchy, its, ive, just, keep, keeps, kind, know, large, last, lazy, leg, let, lethargic, lets, let's, like, likes,
    limp, limping, little, liver, lol, long, longhair, longhaired, look, looks, lots, love, lovely, loves,
    lump, maybe, me, medium, meet, merle, microchipped, middle, mine, mini, miniature, mix, mixed, mom,
    month, months, morning, mostly, much, mum, my, n/a, name, named, names, nearly, need, needs,
    nervous, never, new, next, no, none, nope, not, nothing, now, of, off, oh, ok, okay, old, older, omg,
    on, one, only, oops, or, orange, other, our, out, outdoor, over, overweight, own, pain, panting, partner, paw,
    pedigree, pee, peeing, pet, pets, playful, please, pls, point, poisoned, poop, poorly, pound, pretty, probably, profile,
    puking, pure, purebred, question, quite, racing, rash, really, recently, red, register, rescue, rescued, retired, right,
    roan, roughly, sable, said, says, scratching, scruffy, seal, second, seems, seizure, seizures, senior,
    sex, shaking, she, she's, shelter, shes, short, shorthair, shorthaired, should, shy, sick,
    silver, since, size, sized, skinny, skip, small, smoke, sneezing, so, some, something, son, soon, sore, sorry, sort,
    species, standard, start, status, still, stray, super, sure, sweet, sweetest, swollen, tan, test, thank, thanks,
    that, that's, thats, the, their, them, then, there, they, thing, think, thinks, this, tho, though, threw,
    throwing, thx, tiny, to, today, too, total, toy, tri, tricolor, tricolour, turned, turning, turns, type, uh,
    um, umm, unknown, unsure, unwell, up, urgent, us, vaccinated, very, vet, vets, vomit, vomited, vomiting,
    wait, want, was, we, we've, wee, week, weeks, weigh, weighed, weighs, weight, well, were, what, what's, when, where, which,
    white, who, who's, why, wife, will, with, won't, wont, working, worms, worried, would, wrong, yeah, year,
    years, yellow, yep, yes, yesterday, yet, yo, you, young, your, yup
# Signs of illness, which an owner may type before the pet has been added.
- id: symptoms
  words: >-
    abscess, bitten, bloat, bloody, breath, broke, broken, burn, burned, chewed, cold, confused,
    cries, cut, dead, dizzy, drank, drool, drowsy, eaten, fainted, fell, fit, fits, floppy, gas, hit, hives,
    hot, hurts, infected, infection, injured, injury, lame, listless, nausea, pale, paralysed,
    paralyzed, poison, puke, puked, quiet, runny, scab, shaky, sneeze, stiff, stomach, stool,
    stuck, stung, swallowed, tick, ticks, tired, tummy, unconscious, unresponsive, upset, weak,
    wobbly, wound
- id: conditions
  words: >-
    diabetes, diabetic, epilepsy, epileptic, arthritis, arthritic, osteoarthritis, asthma, asthmatic,
    kidney disease, kidney failure, renal disease, ckd, heart disease, heart failure, heart murmur,
    liver disease, hyperthyroidism, hyperthyroid, hypothyroidism, hypothyroid, overactive thyroid,
    underactive thyroid, cushing's, cushings, addison's, addisons, pancreatitis, ibd, ivdd,
    hip dysplasia, elbow dysplasia, luxating patella, fiv, felv, hcm, cancer, lymphoma, cataracts,
    glaucoma, dry eye, collapsing trachea, bladder stones, atopic dermatitis, dementia, deaf, blind
# Misspellings of these words are corrected.
- id: keywords
  words: >-
    female, neutered, unneutered, spayed, unspayed, castrated, desexed, sterilized, sterilised,
    intact, kitten, called, named, weighs, allergic
# An allergy or a condition that consists only of these words is not one.
- id: filler
  words: >-
    a, actually, all, any, anything, bad, else, fine, good, has, he, he's, healthy, her, his, i,
    is, it, know, lol, no, none, nope, not, nothing, of, oh, ok, okay, old, otherwise, she, she's,
    sorry, thank, thanks, that, that's, the, wait, way, by, weighs, what, you

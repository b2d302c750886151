- id: introducing-pets
  match:
    - accept, get along, get on, meet* + new one, newcomer, a cat, a kitten
    - second cat, another cat, second dog, another dog
  strong_match:
    - get, getting, adopt* + friend, companion, playmate, sibling + him, her, puppy, kitten
    - new cat, new kitten, new dog, new puppy, new pup + older, resident, existing, other cat, other dog, hiss*, get along, get on, meet, accept*, hates, jealous
    - two kittens, two puppies, two cats + get, adopt, better
    - get _ a friend, need a friend, needs a friend, get _ a buddy
    - introduc* + cat, kitten, dog, puppy, pup, them, pets, resident
    - second cat, another cat, second dog, another dog, a companion, a playmate + get, getting, adopt*, should, need, bring*
    - bring*, get* + puppy, kitten + with a cat, with a dog, have a cat, have a dog, already have
    - getting a puppy, getting a kitten, getting a dog, getting a cat + the cat, the dog, my cat, my dog, our cat, our dog
    - puppy, pup, kitten + old dog, older dog, senior dog, old cat, older cat, senior cat + get, getting, fair, add
  direct_answers:
    - asked: $old + puppy, pup
      text: An older dog may find a puppy exhausting. Give the older one a puppy-free retreat, and keep play short.
      when: {species: dog}
    - asked: should, good idea, lonely, need, would + friend, companion, company, second, another, buddy
      text: A second dog isn’t always the answer to loneliness or behavior problems. It works best if {name} enjoys other dogs, and you have time and money for both.
      when: {species: dog}
    - asked: cat, kitten
      text: Keep {name} on a leash for early meetings, reward calm, and give the cat high escape routes and a dog-free room.
      when: {species: dog}
    - asked: two male, two female, two boys, two girls, same sex, 2 male, 2 female
      text: Dogs of the same sex can live together, though opposite-sex pairs tend to clash less. Temperament matters more.
      when: {species: dog}
      selects_topic: true
    - asked: two kittens, 2 kittens, pair of kittens + one, get, adopt, better, should
      text: Two kittens, ideally littermates, keep each other company and burn off energy together. Have both neutered by about 4 months.
      selects_topic: true
    - asked: two puppies, 2 puppies, littermate syndrome, sibling puppies
      text: One puppy at a time is usually best. Littermates can become over-dependent or fight, and each needs separate training and time alone.
      when: {species: dog}
      selects_topic: true
    - asked: $small_pet + introduc*, live with, safe, get along, get on, around, together + dog, cat, puppy, kitten, he, she
      text: Dogs and cats are predators, so never leave {name} loose with a small pet. Keep its enclosure secure and in a separate room.
      selects_topic: true
    - asked: should, good idea, lonely, need, would + friend, companion, company, second, another, buddy
      text: Many cats prefer to live alone, so a second one won’t always help. If you do add one, introduce them slowly.
      when: {species: cat}
    - asked: dog, puppy
      text: Keep the dog on a leash for early meetings, and give {name} high escape routes and a dog-free room.
      when: {species: cat}
  openings:
    - Go slowly, over days to weeks, and keep them separate at first.
  facts:
    - text: Half of households saw fights when a new cat arrived, and a bad first meeting was linked to lasting conflict.
      sources: [levine-2005-introducing-cats]
      when: {species: cat}
  steps:
    - do: Give the newcomer its own room, and swap bedding so that they learn each other’s scent.
    - do: Let two dogs first meet on neutral ground, walking side by side. With a cat, keep the dog leashed and give the cat high escape routes.
      when: {species: dog}
    - do: Move on to glimpses through a gate, then short supervised meetings with treats. Keep separate bowls, beds and litter boxes.
    - avoid: Never let them fight it out. Go back a step if there is hissing or growling.
    - do: Put toys and chews away at first, and separate them when you’re out.
      when: {species: dog}
    - avoid: Don’t punish growling. Punishment can harm a dog’s mental health, so reward calm behavior instead.
      sources: [ziv-2017-aversive-training]
      when: {species: dog}

- id: cats-fighting
  species: cat
  match:
    - cats, each other, other cat + fight*, hiss*, get along, bully*, bullies, dont get on, attack*, chas*
    - each other, the other, other one + hate*, hiss*, bull*, fight*, chas*
    - playing or fighting, fight it out
  direct_answers:
    - asked: back from the vet, home from the vet, after the vet + hiss*, attack*, fight*, other cat
      text: A cat back from the vet smells different, and may be treated as a stranger. Separate them for a day or so and swap bedding.
      selects_topic: true
  openings:
    - Cats seldom settle disputes by fighting it out, so reduce the competition between them.
  facts:
    - text: Cats prefer to eat alone, and several food and water stations ease stress.
      sources: [sadek-2018-feline-feeding]
  steps:
    - do: Give each cat its own bowls, litter box and high resting places. Play is quiet and takes turns, while hissing and yowling mean conflict.
    - do: After a real fight, separate them with a barrier, not your hands, and reintroduce slowly.
    - call: If it started suddenly, have a vet look for pain or illness.
      sources: [camps-2019-medical-behaviour]
    - avoid: Don’t punish either cat, which adds to the tension.

- id: allergies-in-people
  strong_match:
    - hypoallergenic + breed, dog, cat, are, is there
    - im allergic, i am allergic, allergic to cats, allergic to dogs, allergic to the cat, allergic to the dog, allergic to my
    - boyfriend, girlfriend, partner, husband, wife, son, daughter, roommate, people, someone + is allergic, with allergies, has allergies
    - dander, allergy sufferer, makes me sneeze
  openings:
    - No breed is truly hypoallergenic, because the allergens are in skin flakes and saliva rather than the hair.
  facts:
    - text: Homes with “hypoallergenic” dogs had just as much allergen in the air.
      sources: [vredegoor-2012-hypoallergenic-dogs]
      when: {species: dog}
  steps:
    - do: Keep pets out of the bedroom, use a HEPA filter and vacuum, and wash your hands and their bedding often.
    - call: Ask a doctor about testing and treatment for the person affected.
    - do: Spend time with the individual animal before adopting, since reactions vary.

- id: grieving-pets
  strong_match:
    - other dog died, other cat died, brother died, sister died, companion died, passed away, grieve, grieving, mourn*  + depress*, sad, miss*, grie*, mourn*, looking for, lonely, dogs, cats
    - other dog, other cat + after + dies, died, death, passes, put to sleep
  openings:
    - I’m sorry for your loss. Pets can be quieter, clingier or off their food for some weeks after a companion dies.
  steps:
    - do: Keep routines steady, offer extra company and play, and don’t rush into getting another pet.
    - call: A change in behavior can also be the only sign of illness, so see your vet if it lasts.
      sources: [camps-2019-medical-behaviour]
    - call: Call sooner if {name} eats nothing for a day or is losing weight.

- id: stray-cats
  strong_match:
    - stray, feral + find, found, feed*, keep*, take in, taking in, visit*, what should
    - find, found + lost dog, lost cat, loose dog
  openings:
    - Have a vet or shelter scan a found animal for a microchip first, and ask around locally, since many have an owner.
  facts:
    - text: Shelters found the owners of 74% of chipped stray dogs and 64% of chipped stray cats.
      sources: [lord-2009-microchips]
  steps:
    - do: Keep it apart from your own pets until a vet has checked it, treated parasites and, for a cat, tested for FeLV and FIV.
    - avoid: Don’t handle a frightened or feral animal. A rescue group can trap and neuter it.
    - do: Offer water, food and shelter meanwhile, but no cow’s milk. With tiny kittens, watch first for the mother to return.
    - do: Try a paper collar with your number, and a “found” notice.

- id: children
  match:
    - $baby + introduc*, prepare, arriv*, due, expecting, safe, around, with the, coming, new, bringing, meet
  strong_match:
    - kid, child, children, toddler, son, daughter + hug*, pull*, climb*, grab*, ride*, bother*, pester*, chas*
    - sleep*, crib, cot, alone + newborn, baby, toddler, infant + $pet
    - introduc*, prepare + baby, newborn, toddler, kids, children + our, my, new, the
    - suffocat*, smother* + baby, newborn
  direct_answers:
    - asked: crib, cot, smother*, suffocat*, steal* _ breath, bassinet
      text: Keep {name} out of the room where a baby sleeps, since a warm cat could settle against the face.
      when: {species: cat}
    - asked: prepar*, ready, due, expecting, introduc*, coming, used to
      text: Start months ahead. Introduce new routines, baby sounds and equipment gradually, with rewards, and keep first meetings calm.
  openings:
    - Never leave a pet alone with a baby or young child, however gentle the pet is.
  facts:
    - text: In one study, most dogs that bit a child had never done so before, and young children were most often bitten when the dog was guarding something.
      sources: [reisner-2007-bites-to-children]
      when: {species: dog}
    - text: Pets can pass infections to people, so wash hands and keep litter out of reach.
      sources: [stull-2015-pet-zoonoses]
      when: {species: cat}
  steps:
    - do: Change routines well before a baby arrives, give {name} a child-free retreat, and reward calm behavior. Keep pets out of the baby’s sleeping space.
    - do: Teach children not to hug or climb on a pet, and to leave it alone when it is eating, sleeping or walking away. Lip licking and turning away mean “stop”.
    - do: Supervise actively, and never punish a growl or hiss, which is a warning.

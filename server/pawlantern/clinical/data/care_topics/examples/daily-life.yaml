- topic: lost-pet
  questions:
    - she got out and hasn't come back
    - how do I find a missing cat
    - he slipped his lead and ran off, what now
    - what to do if my dog gets lost
    - been gone two days, where do I look

- topic: choosing-a-breeder
  questions:
    - how do I spot a puppy farm
    - what should I ask a breeder
    - what health tests should the parents have
    - how do I find a responsible breeder
    - red flags when buying a kitten
    - is it ok to breed two merles
    - are mutts healthier than purebreds

- topic: wound-licking
  questions:
    - does dog saliva heal cuts
    - should I let him lick a graze
    - is licking good for wounds
    - how do I keep her from licking a sore
    - is it true their spit is antiseptic

- topic: collars
  questions:
    - should a cat wear a collar
    - how tight should his collar be
    - collar or harness, which is better
    - is a bell annoying for her
    - does he need an id tag
    - are retractable leads bad
    - should I get an airtag for her collar

- topic: docking-and-cropping
  questions:
    - should I get his ears cropped
    - is tail docking cruel
    - does docking hurt puppies
    - is debarking ok
    - any health reason to crop ears

- topic: accident-cleanup
  questions:
    - how do I get pee smell out of carpet
    - best cleaner for accidents
    - can I use bleach on urine
    - getting wee out of a mattress
    - what removes the odor so she doesn't go there again

- topic: living-outdoors
  questions:
    - can he sleep in the yard
    - is it ok to keep a dog outside
    - can a husky live outdoors all year
    - is a kennel in the garden fine overnight
    - can she stay out back while I work

- topic: senses
  questions:
    - are dogs colorblind
    - can cats see in the dark
    - what colours can he see
    - how good is a dog's hearing
    - can she see the tv

- topic: toy-safety
  questions:
    - are rope toys safe
    - is it dangerous if he rips out the squeaker
    - which toys are safe to leave her with
    - he pulls the stuffing out of everything, does it matter
    - are cheap plastic toys ok
    - is tug of war bad
    - are laser pointers ok for dogs

- topic: boarding
  questions:
    - will she be ok in kennels for a fortnight
    - how do I pick a good boarding place
    - first time at the cattery, what should I send
    - is a sitter better than boarding
    - what do I need before he stays at a dog hotel

- topic: lawn-damage
  questions:
    - how do I stop her wee killing the grass
    - yellow patches on the lawn from dog pee

- topic: finding-a-vet
  questions:
    - can you recommend a vet near me
    - how do I choose a good vet
    - is it rude to get a second opinion

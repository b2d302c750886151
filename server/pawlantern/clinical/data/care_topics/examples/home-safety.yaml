- topic: holiday-hazards
  questions:
    - what should I watch out for at christmas
    - thanksgiving dangers for dogs
    - how do I keep her safe at halloween
    - easter hazards
    - festive things that are bad for pets

- topic: toxic-plants
  questions:
    - what plants are safe with a cat
    - which flowers are poisonous
    - planning the garden, what shouldn't I plant
    - pet friendly houseplants
    - what bouquets can I have in the house
    - are any of my plants bad for her
    - what flowers can't I have with a cat
    - which garden plants are toxic to dogs
    - which indoor plants are ok for cats
    - are there flowers I shouldn't bring home

- topic: household-hazards
  questions:
    - which cleaning products are pet safe
    - is it ok to paint with her in the house
    - exterminator is coming, precautions?
    - what around the home is dangerous
    - can he walk on the floor after mopping
    - is there a pet safe mouse poison
    - is a flea bomb safe with cats

- topic: falls
  questions:
    - is my balcony safe for her
    - do cats always land on their feet
    - can I leave windows open on the 5th floor
    - would he jump from a height
    - how do I cat proof a balcony

- topic: smoke
  questions:
    - is my smoking bad for her
    - can I vape around the dog
    - does secondhand smoke affect pets
    - roommate smokes indoors, is that harmful
    - do cigarettes fumes hurt cats

- topic: grass-seeds
  questions:
    - what are foxtails
    - why are grass seeds dangerous
    - how do I check for grass awns
    - is long dry grass risky
    - foxtail season tips

- topic: disaster-plan
  questions:
    - how do I prepare pets for a hurricane
    - what goes in an evacuation bag
    - wildfire plan with two cats
    - what if we have to evacuate
    - earthquake prep for dogs

- topic: standing-water
  questions:
    - is puddle water bad for him
    - can she drink from the pond
    - he drinks out of the toilet, is that ok
    - is stream water safe to drink on hikes
    - what can they catch from stagnant water

- topic: christmas-tree
  questions:
    - how do I keep the cat out of the tree
    - are pine needles harmful
    - is a real christmas tree safe
    - is the tree water toxic
    - pet proofing the xmas tree

- topic: essential-oils
  questions:
    - can I use a diffuser with a cat
    - are essential oils safe for dogs
    - are scented candles bad for her
    - is lavender oil ok to calm him
    - are plug in air fresheners harmful
    - can I burn incense near him

- topic: cord-chewing
  questions:
    - she chews my phone charger
    - how do I stop him biting wires
    - why do cats chew cords
    - puppy proofing electrical cables
    - he keeps gnawing the lamp cable

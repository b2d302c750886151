- topic: car-travel
  questions:
    - how do I stop him being sick in the car
    - tips for a long drive with a cat
    - safest way for her to ride
    - she drools on every journey, what helps
    - does he need a seat belt
    - 8 hour road trip advice
    - he pukes every car ride, any tips
    - how do I help travel sickness
    - how should she be secured in the car
    - can he stick his head out the window
    - is it ok for her to ride on my lap
    - does she need a crate in the car
    - can I take him on the train
    - can he ride in the front seat
    - does she need a seatbelt
    - driving ten hours with the cat
    - how do I get him used to the car

- topic: air-travel
  questions:
    - how do I fly with my cat
    - should I sedate him for the plane
    - what do I need to take her abroad
    - is cargo safe for a pug
    - paperwork for going to france with the dog
    - taking her on a plane, what should I know
    - can I give him something to sleep on the flight
    - is the hold safe for dogs
    - what paperwork do I need to fly with her
    - moving overseas with two cats

- topic: carrier-and-vet-visits
  questions:
    - how do I get her into the carrier
    - he's terrified of the vet
    - making vet trips less stressful
    - she vanishes when the basket comes out
    - can he have something to calm him before appointments
    - he shakes the whole time at the vets, how can I make it easier
    - she has to be muzzled at the vet
    - getting the cat in her box is a war
    - how do I get him used to the vet

- topic: moving-house
  questions:
    - how do I settle him into a new home
    - moving soon, tips for the cat
    - how long to keep her in after a move
    - we're relocating, will it upset him
    - what to do with pets on moving day
    - we move house in two weeks, how do I help her
    - how do I make the move less stressful

- topic: time-alone
  questions:
    - how long can I leave him on his own
    - is a weekend alone ok for a cat
    - can I have a dog if I work 9 to 5
    - cattery or sitter
    - away 3 nights, is an auto feeder enough
    - is 8 hours too long for a puppy
    - can she be left overnight
    - how many hours can he be home alone
    - going away for the weekend, will the cat be ok
    - is 8 hours too long on his own
    - can the cats manage a weekend
    - how long can a puppy be left
    - is it ok to leave her overnight

- topic: microchips
  questions:
    - does chipping hurt
    - can I track her with the chip
    - does an indoor cat need a microchip
    - how do I update the chip details
    - how does a microchip work
    - is a chip the same as a tracker
    - should I get her chipped
    - is microchipping safe
    - do I legally have to chip him
    - what do I do with the chip when we move
    - is chipping compulsory
    - does the chip hurt
    - we moved, do I need to update the chip
    - can the chip be used to find him
    - does an indoor cat need a chip

- topic: new-pet
  questions:
    - picking up our puppy saturday, what do I need
    - new rescue is hiding, how long till she settles
    - first time cat owner, any tips
    - how do I kitten proof
    - what to do the first week home
    - just adopted him, how do I help him settle
    - what do I need for a new kitten
    - bringing a rescue home tomorrow
    - what do I need to buy for a puppy
    - how long does a rescue take to settle
    - new cat won't come out from under the bed, day two
    - collecting our pup on saturday what should I have ready
    - what do I need to buy for a kitten
    - just adopted a greyhound, first week advice
    - how long does a rescue take to settle
    - new cat won't come out from under the bed
    - how do I puppy proof the house
    - what should I ask before adopting

- topic: cost-and-insurance
  questions:
    - is pet insurance worth it
    - how much does a spay cost
    - should I just save instead of insuring
    - does insurance cover pre existing conditions
    - what does a dog cost a year
    - should I get insurance for her
    - is cover worth paying for

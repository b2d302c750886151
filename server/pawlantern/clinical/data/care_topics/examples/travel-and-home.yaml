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

- topic: air-travel
  questions:
    - how do I fly with my cat
    - should I sedate him for the plane
    - what do I need to take her abroad
    - is cargo safe for a pug
    - paperwork for going to france with the dog
    - taking her on a plane, what should I know
    - can I give him something to sleep on the flight

- topic: carrier-and-vet-visits
  questions:
    - how do I get her into the carrier
    - he's terrified of the vet
    - making vet trips less stressful
    - she vanishes when the basket comes out
    - can he have something to calm him before appointments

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

- topic: cost-and-insurance
  questions:
    - is pet insurance worth it
    - how much does a spay cost
    - should I just save instead of insuring
    - does insurance cover pre existing conditions
    - what does a dog cost a year
    - should I get insurance for her
    - is cover worth paying for

- topic: zoonoses
  questions:
    - can I get worms from my dog
    - is it ok if he licks my face
    - what diseases can people catch from cats
    - is sharing my bed with her unhygienic
    - could the baby pick up parasites from him
    - is a dog's mouth cleaner than ours
    - can we catch anything from her
    - can my toddler get worms off the puppy
    - can humans catch things from dogs
    - can I get sick from cat scratches
    - is it safe to kiss my dog
    - can dogs give you worms

- topic: human-colds
  questions:
    - can I give her my flu
    - I've got covid, can the cat get it
    - do dogs catch colds from us
    - I'm sick, should I stay away from him
    - can cats get bird flu

- topic: toxoplasmosis
  questions:
    - can I change the litter while pregnant
    - expecting a baby, do I need to rehome the cat
    - what is toxoplasmosis
    - is cat poop dangerous in pregnancy
    - trying to conceive, is the cat a risk

- topic: children
  questions:
    - how do I prepare him for our newborn
    - is the cat safe around the baby
    - toddler keeps grabbing her
    - how to introduce the dog to a baby
    - will a cat smother a baby
    - rules for kids around dogs
    - we're expecting, how do I get her used to a baby
    - can I leave him with the baby for a minute
    - newborn coming home soon, what about the dog

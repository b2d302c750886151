- topic: neutering-dogs
  questions:
    - when should I get him neutered
    - spay before or after the first heat
    - pros and cons of castration
    - is it bad to leave him intact
    - best age to get her fixed
    - is 7 too old to be spayed
    - when should he have his bits off
    - what age should she be spayed
    - do I have to neuter him
    - when's the right time for the snip
    - what are the benefits of spaying
    - what if I never get her spayed
    - should a big breed wait to be neutered
    - what is a keyhole spay
    - is he too old to be neutered
    - what is chemical castration
    - do I have to get him done
    - is it wrong to leave him entire
    - what age for a spay
    - should I wait for her first season

- topic: neutering-cats
  questions:
    - what age do kittens get fixed
    - does an indoor cat need spaying
    - should I get him done
    - is 4 months too young to neuter
    - why bother neutering a tom
    - when can she have the op so no kittens
    - how old before she can be spayed
    - when do I get him neutered
    - does he need the snip if he stays in
    - can brother and sister cats mate

- topic: litter-before-spaying
  questions:
    - should she have one litter first
    - is it healthier to let her have babies once
    - thinking of breeding from her
    - will she miss being a mum
    - should I stud him out
    - we'd love puppies from her
    - thinking of putting him to stud
    - is it kinder to let her be a mum once

- topic: neutering-effects
  questions:
    - will neutering calm him down
    - does spaying make them fat
    - will his personality change after the snip
    - does castration fix aggression
    - will getting him fixed stop the roaming
    - will he get fat after being neutered
    - will the snip chill him out
    - does spaying change them

- topic: surgery-aftercare
  questions:
    - how long does the cone stay on
    - when can she go for walks after her spay
    - how do I keep him quiet after the op
    - what should a healing incision look like
    - can I take the cone off at night
    - when can he have a bath after surgery
    - she was spayed today, what do I need to do
    - how long before he can run after neutering
    - does she really need the cone
    - how long is recovery after a spay
    - when do the stitches come out
    - can he jump on the sofa after neutering
    - when can he go for walks after the snip
    - can I take the cone off at night
    - how do I keep her quiet after her op
    - when do stitches come out

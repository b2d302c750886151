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

- topic: litter-before-spaying
  questions:
    - should she have one litter first
    - is it healthier to let her have babies once
    - thinking of breeding from her
    - will she miss being a mum
    - should I stud him out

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

- topic: heat-cycle
  questions:
    - how long is a dog in heat
    - when will she have her first season
    - how often do cats come into heat
    - do dogs get periods
    - can I walk her while she's on heat
    - how do I know she's in season
    - how many weeks does the bleeding go on in a heat
    - how long does heat last
    - how often will she have a season
    - what age do they first go into heat
    - can she get pregnant on her first heat
    - is this what heat looks like
    - she's rolling and calling, is she in heat
    - what are the signs of a first season
    - how long do I keep her away from males
    - how often do seasons come round

- topic: pregnancy
  questions:
    - how long is a dog pregnant
    - how can I tell if she's expecting
    - what do I feed a pregnant cat
    - how do I prepare for the birth
    - what are the signs of labor
    - the neighbour's dog got to her, now what
    - how many weeks are dogs pregnant for
    - what's a cat's gestation
    - I think she's pregnant, what should I do

- topic: false-pregnancy
  questions:
    - what is a phantom pregnancy
    - why is she mothering her toys after her season
    - how long do false pregnancies last
    - can dogs make milk without puppies
    - will spaying stop phantoms

- topic: pyometra
  questions:
    - what is pyometra
    - signs of a womb infection
    - how likely is pyo if she's not spayed
    - can cats get pyometra
    - how do I prevent uterus infections

- topic: newborn-care
  questions:
    - when can kittens leave their mum
    - found a tiny kitten, what do I feed it
    - is 6 weeks too young to take a puppy home
    - when do they start solid food
    - how often to bottle feed
    - when do their eyes open

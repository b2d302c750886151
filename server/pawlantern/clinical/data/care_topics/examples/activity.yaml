- topic: exercise-dogs
  questions:
    - how long should his walks be
    - is one walk a day enough
    - how much exercise does a collie need
    - how far can a 4 month old walk
    - is it bad if we skip a walk now and then
    - ways to wear her out on a rainy day
    - am I walking him too much
    - is 20 mins round the block enough for a spaniel
    - how much activity should she get daily
    - we only manage two short walks, ok?
    - how long should I walk my puppy
    - how many walks does she need
    - is the garden enough exercise
    - how much should an old dog walk
    - how do I tire out a high energy dog
    - is one long walk better than two short ones
    - does he need walking every single day
    - can he use a treadmill
    - how long should her walks be
    - is 20 minutes a day enough
    - can you over walk a puppy
    - how much exercise does a collie need
    - how do I tire him out when it's raining
    - is it ok to miss a walk

- topic: running-with-dogs
  questions:
    - when can I start jogging with her
    - is he old enough to run beside my bike
    - can a puppy do stairs
    - I run 5k most mornings, could he join me
    - what age can she begin agility
    - are long hikes bad for growing joints
    - training for a 10k, can the pup come
    - how old before he can go jogging
    - is ball chasing bad for a young dog's joints

- topic: cat-enrichment
  questions:
    - how do I keep her entertained in a small flat
    - is he bored while I'm at work
    - how much playtime does a cat need
    - are laser pointers cruel
    - best toys for an indoor cat
    - ideas to get a lazy cat moving
    - she just stares at the wall, does she need more to do
    - how do I keep an indoor cat happy
    - how long should I play with him each day
    - how do I stop him getting bored
    - what games do cats like
    - does she need a cat tree
    - how tall should a cat tree be
    - how do I get my overweight cat to move more
    - how to exercise a cat
    - how much playtime does she need
    - what toys do cats like best
    - he seems bored in the flat

- topic: outdoor-access
  questions:
    - is it cruel to keep him inside
    - when can the kitten go out in the garden
    - indoor or outdoor, which is better
    - should I let her roam
    - can you walk a cat on a harness
    - do outdoor cats die younger
    - he cries at the door, should I let him out
    - is she missing out being indoors only
    - what age can he start going outside
    - how do I teach her to use the cat flap
    - is it mean to keep her inside
    - should he be an indoor or outdoor cat
    - should I shut her in at night
    - how do I let him out for the first time
    - is a catio a good idea

- topic: swimming
  questions:
    - can all dogs swim
    - is the chlorine pool ok for him
    - does she need a life vest on the boat
    - anything to know before taking him to the beach
    - is it safe to let her in the lake
    - is swimming in the sea alright

- topic: camping
  questions:
    - taking him camping what should I know
    - what to pack for hiking with a dog

- topic: training-methods
  questions:
    - are e-collars ok
    - do I need to be the alpha
    - how do I teach sit and stay
    - what's the best way to train a dog
    - is it ok to smack him when he's bad
    - does clicker training work
    - can an old dog learn new things
    - how do I start training him
    - do treats work better than telling off
    - is a prong collar ok
    - how do I get him to sleep in his own bed

- topic: leash-pulling
  questions:
    - he drags me down the street
    - how do I teach loose lead walking
    - best no pull harness
    - would a choke chain stop the pulling
    - walks are a tug of war
    - my arm is coming out of its socket on walks
    - she pulls so hard on walks
    - how do I get him to walk nicely
    - is a slip lead ok for a puller
    - my shoulder is killing me from walking him
    - what's the best no pull harness
    - how do I teach heel
    - is a head collar ok

- topic: house-training
  questions:
    - how do I toilet train a puppy
    - she still has accidents indoors at 4 months
    - are pee pads a good idea
    - how long does housebreaking take
    - should I rub his nose in it
    - how often does a pup need to go out
    - puppy keeps peeing inside, how do I teach him
    - how do I get her to go outside to wee
    - how long till he's clean in the house
    - how do I stop accidents in the house
    - toilet training is going nowhere
    - can I litter train a puppy
    - why does my puppy wee when she's excited
    - should I set an alarm to take him out at night
    - she goes outside then comes in and wees
    - how long does housebreaking take
    - he still has accidents at 5 months
    - should I use puppy pads

- topic: crate-training
  questions:
    - is a crate cruel
    - he screams in his crate at night
    - how long can she be crated
    - where should the puppy sleep
    - should I let him cry it out
    - how do I get her to like her cage
    - first night in the crate, tips?
    - how many hours can he stay in the crate
    - she hates the crate
    - is crating cruel
    - what size crate
    - he screams in his crate
    - when can he stop sleeping in the crate

- topic: socialization
  questions:
    - how do I socialise my puppy
    - when is the socialization window
    - are puppy classes worth it
    - is it too late to get him used to people
    - how do I raise a friendly kitten
    - should I wait for all his shots before socialising
    - how do I get her used to the world
    - what should a puppy be exposed to
    - how do I get him used to other dogs and people
    - what age should socializing start
    - how do I socialise him before his jabs
    - is it too late to socialise a 1 year old
    - what should a puppy be exposed to

- topic: body-language
  questions:
    - does a wagging tail always mean happy
    - why does he lick me so much
    - why does she roll in fox poo
    - why does he follow me to the bathroom
    - what does yawning mean in dogs
    - why do dogs tilt their heads
    - why does he circle before lying down
    - do dogs feel guilty
    - why does he chase his tail
    - why does she lick my feet

- topic: adolescence
  questions:
    - he's 9 months and forgot everything
    - when do labs calm down
    - is there a teenage phase
    - she's suddenly ignoring commands at 8 months
    - will he ever mellow out
    - why is he such a nightmare at 9 months
    - she's turned into a brat, is it her age
    - my teenage dog won't listen anymore

- topic: chasing-cats
  questions:
    - how do I stop him chasing the cat
    - she bolts after squirrels
    - he goes after bikes and joggers
    - can prey drive be trained out
    - dog won't leave the kitten alone

- topic: recall
  questions:
    - how do I get him to come back
    - she ignores me off lead
    - when can I let him off the leash
    - tips for a reliable recall
    - he runs off at the park and won't return
    - he won't come when I call
    - how do I train recall
    - can she be trusted off leash

- topic: jumping-up
  questions:
    - how do I stop her jumping on guests
    - he leaps at everyone who comes in
    - she knocks people over saying hello
    - teach calm greetings
    - muddy paws all over visitors, help

- topic: digging
  questions:
    - why does he dig up the garden
    - how do I stop the holes in my lawn
    - she digs under the fence
    - my flowerbeds are craters
    - is digging normal

- topic: muzzles
  questions:
    - is a muzzle cruel
    - how do I muzzle train
    - what type of muzzle is best
    - can he drink with a muzzle on
    - how long can she wear a muzzle

- topic: reluctant-walking
  questions:
    - he refuses to walk and sits down
    - puppy plants herself on walks
    - she won't go out in the rain
    - should I let him sniff on walks

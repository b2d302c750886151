- topic: body-condition
  questions:
    - is she overweight
    - how do I know if he's a healthy size
    - should I be able to feel ribs
    - is 6kg too heavy for a cat
    - people say he's too skinny
    - what should a beagle weigh
    - is she fluffy or chunky
    - is my cat fat
    - how can I tell if she's the right weight
    - is he a bit chunky or is that normal
    - what's a healthy weight for him
    - is he too thin
    - how do I check her body condition
    - the vet said she's a 7 out of 9, what's that mean
    - how do I weigh my dog at home
    - what is the saggy bit under her belly
    - is 6kg a lot for a cat
    - people keep saying he looks thin
    - what should a beagle weigh
    - should I be able to see her ribs

- topic: weight-loss-plan
  questions:
    - how do I slim him down
    - she needs to drop 2 kilos, how
    - safe rate of weight loss
    - best way to put a fat cat on a diet
    - vet says he's obese, where do I start
    - how to get the pounds off without starving her
    - how do I help him lose weight
    - she has to shed a few pounds
    - how quickly can a cat safely slim
    - diet tips for a chubby lab
    - my cat is a chonker, what do I do
    - how much less should I feed to lose weight
    - are green beans good for a dieting dog
    - the vet says she's obese, where do I start
    - he's put on 3kg since being neutered
    - how quickly can a cat safely lose weight
    - how do I slim down a lab who's always hungry

- topic: growth
  questions:
    - when will he stop growing
    - how big is she going to get
    - at what age are cats full size
    - how much should a kitten gain each week
    - do big paws mean a big dog
    - when is she fully grown
    - how can I guess his adult weight

- topic: gaining-weight
  questions:
    - how do I put weight on him
    - how to fatten up a skinny rescue
    - is it normal for old cats to get thin
    - what causes weight loss in seniors
    - best way to help her gain

- topic: feeding-amount
  questions:
    - how much should I be feeding
    - how many calories does she need
    - is 2 cups a day right
    - how many pouches a day
    - what portion for his size
    - how many grams of kibble
    - am I overfeeding
    - how much food does he need a day
    - how much do I feed a kitten
    - no idea what amount to give her
    - how big should his meals be
    - how much should a 10kg dog eat
    - how much wet food for a 4kg cat
    - is half a cup enough
    - how do I work out her portions
    - how many cups should he get
    - am I feeding her too much
    - is one pouch a day enough
    - the bag says 300g, is that right
    - how many calories does she need

- topic: meal-frequency
  questions:
    - how many meals a day
    - is once a day feeding ok
    - can I leave food down all the time
    - when do puppies drop to two meals
    - what times should I feed
    - free feeding or set meals
    - how often should I feed her
    - one meal or two
    - how many times a day does a puppy eat
    - can I just keep her bowl topped up
    - when do I go from three meals to two
    - one meal or two
    - what time should dinner be
    - is grazing bad for cats

- topic: treats
  questions:
    - how many treats is too many
    - what are healthy snacks
    - are table scraps ok
    - good low calorie training rewards
    - is a churu every day fine
    - how many biscuits can he have a day
    - can she have a treat every day
    - what can I use as healthy treats
    - is it bad to let him lick my plate
    - can she have bits of our dinner
    - is sharing my food with him ok
    - are dental sticks fattening
    - how many treats a day is ok
    - what are healthy snacks for him
    - can she have bits off my plate
    - low calorie rewards for training

- topic: water
  questions:
    - how much should he be drinking
    - she barely touches her water bowl, tips?
    - are fountains worth it
    - is tap water ok
    - should I take the water up at night
    - how can I keep a cat hydrated
    - how do I get her to drink more
    - how much water is normal
    - I never see him drink, how do I encourage it
    - how much water does she need a day
    - how many ml should he drink
    - she doesn't seem to drink much, how to encourage
    - how much should she be drinking
    - are fountains worth it
    - should I take his water up at night
    - is tap water ok

- topic: fussy-eating
  questions:
    - how do I deal with a picky eater
    - he holds out for something tastier
    - she turns her nose up at every brand
    - should I add toppers for a fussy dog
    - he only eats if I hand feed, how do I break the habit
    - she sniffs her food and walks away but takes treats
    - how do I get a picky dog to eat kibble
    - should I keep changing flavours for her

- topic: eating-fast
  questions:
    - he inhales his dinner
    - how do I slow her eating
    - do slow feeder bowls work
    - food's gone in ten seconds, is that bad
    - she gobbles without chewing

- topic: begging
  questions:
    - he acts like he's never been fed
    - how do I stop begging at the table
    - she steals food off the counter
    - why is my lab always hungry
    - pesters me for food all day

- topic: cat-eating-dog-food
  questions:
    - can cats eat dog food
    - she pinches the dog's kibble, does it matter
    - could I feed both of them the dog's food
    - is puppy food ok for a kitten
    - why can't cats live on dog food

- topic: dog-eating-cat-food
  questions:
    - is cat food bad for dogs
    - he sneaks the cat's dinner
    - can I give him cat biscuits
    - how do I keep the dog out of the cat's bowl
    - will kitten food hurt a dog

- topic: tuna-diet
  questions:
    - can she have tuna every day
    - is canned tuna ok for cats
    - he'll only eat tuna
    - how much tuna is too much
    - is tinned fish enough as a meal

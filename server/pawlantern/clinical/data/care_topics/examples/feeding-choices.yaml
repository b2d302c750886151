- topic: choosing-food
  questions:
    - what's the best food for her
    - is expensive kibble worth it
    - how do I pick a good brand
    - are by-products bad
    - what should I look for on the label
    - is supermarket own brand alright
    - what food should I buy
    - which kibble do vets recommend
    - how do I know if his food is any good
    - is bakers bad
    - is the farmers dog worth it
    - what does complementary food mean
    - how do I read a pet food label
    - what does meat meal mean

- topic: changing-food
  questions:
    - how do I move him onto a different brand
    - can I swap foods straight away
    - how long should a food transition take
    - bought a new kibble, do I mix it with the old
    - how do I get her from dry onto wet
    - changing his food, how slowly
    - can I just start the new bag tomorrow
    - best way to switch kibble without upsetting her stomach
    - how do I switch him to a new food
    - how do I change over to different kibble
    - do I have to transition slowly
    - can I swap brands overnight
    - what's the best way to move her onto a new kibble
    - do I mix the old with the new

- topic: adult-food
  questions:
    - when do I stop puppy food
    - what age for adult kibble
    - she's 1, still on kitten food, ok?
    - when does a large breed go onto grown up food
    - is it time to come off junior food
    - when should he go on adult food
    - how long does she stay on kitten food
    - when are they no longer a puppy for feeding
    - when do kittens move to normal cat food
    - at what age do I change to regular dog food

- topic: senior-food
  questions:
    - does he need senior food now
    - when to switch to a mature formula
    - what should an old cat eat
    - is senior kibble a gimmick
    - best diet for an ageing dog
    - what should an elderly cat eat
    - does he need different food now he's older
    - when do I switch to senior kibble

- topic: wet-or-dry
  questions:
    - cans or kibble
    - is dry food only ok for a cat
    - can I mix wet and dry
    - does she need wet food
    - is kibble better for teeth
    - pouches vs biscuits
    - is kibble bad for cats
    - should I give wet as well as dry
    - is tinned healthier than biscuits
    - should I soak his kibble
    - is kibble alone enough
    - do cats need wet food
    - can I mix wet and dry
    - is tinned food bad for teeth

- topic: safe-fruit-and-vegetables
  questions:
    - which vegetables can dogs eat
    - what fruits are safe
    - any veg I can use as snacks
    - does he need greens
    - what can she have from the fruit bowl
    - what veggies are good for him
    - which fruit is ok and which isn't

- topic: growth-food
  questions:
    - what should I feed an 8 week old
    - does a kitten need special food
    - is large breed puppy food necessary
    - can a puppy eat adult food
    - what do kittens eat
    - what should a 10 week old kitten eat
    - what do I feed a 3 month old puppy

- topic: storing-food
  questions:
    - how long can wet food sit out
    - does kibble go off
    - how long does an open can keep in the fridge
    - best way to store dry food
    - how often should I wash the bowls
    - are plastic bowls bad
    - how often should I wash his bowl

- topic: protein
  questions:
    - is high protein bad for kidneys
    - how much protein does he need
    - should seniors eat less protein
    - can they get too much protein
    - does protein make dogs hyper

- topic: out-of-food
  questions:
    - ran out of kibble, what can he have tonight
    - shops are shut and no cat food left
    - what can I feed from the cupboard in a pinch
    - emergency dinner for a dog
    - food delivery is late, what do I give her

- topic: food-variety
  questions:
    - does she get bored of the same food
    - should I rotate flavours
    - is one kibble for life ok
    - do dogs need variety
    - is it mean to feed the same thing daily

- topic: prescription-diets
  questions:
    - is prescription food really necessary
    - can I swap the vet diet for something cheaper
    - does he have to stay on urinary food for life
    - can my other cat eat the prescription kibble
    - can she have treats on the vet diet

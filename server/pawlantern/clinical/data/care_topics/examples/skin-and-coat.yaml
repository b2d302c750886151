- topic: skin-allergies
  questions:
    - can dogs get hay fever
    - what helps seasonal itching
    - how are skin allergies treated
    - could he be allergic to grass
    - what is atopic dermatitis
    - what's good for dandruff

- topic: bathing
  questions:
    - how often does she need a wash
    - can I use my shampoo on him
    - do cats need baths
    - is a weekly bath too much
    - is baby shampoo ok
    - when can a puppy have a first bath
    - how often can I bathe him
    - is dish soap ok to wash her
    - should I bath my cat
    - when can my puppy have a first bath
    - how often should I wash his bed
    - is it safe to dye her fur
    - can I wash him every week
    - what shampoo should I use
    - he stinks, how often can I bath him
    - should I ever wash my cat

- topic: coat-care
  questions:
    - how do I cut down the shedding
    - how often should I brush her
    - how to get mats out
    - there's fur all over my house
    - how often does a doodle need the groomer
    - what makes a coat shiny
    - he's moulting like crazy, what helps
    - can I cut out a mat with scissors
    - how much brushing does a long haired cat need
    - why does she shed so much
    - what brush should I use
    - do I need to take him to a groomer
    - what brush should I use
    - how often does a doodle need the groomer
    - there's hair all over the house
    - how do I stop her getting tangles

- topic: shaving
  questions:
    - should I shave my husky in summer
    - will clipping him keep him cooler
    - is a lion cut ok for the heat
    - does a double coat grow back
    - groomer suggested shaving her down

- topic: skunk
  questions:
    - how do I get skunk smell off
    - he got skunked
    - does tomato juice work on skunk
    - is skunk spray harmful
    - deskunking tips

- topic: skin-folds
  questions:
    - how do I clean his wrinkles
    - do bulldog folds need wiping
    - what's a tail pocket
    - how to keep face creases from smelling
    - nose rope care

- topic: whiskers
  questions:
    - can I trim her whiskers
    - do whiskers grow back
    - found a whisker on the floor, is that normal
    - what are whiskers for
    - the groomer cut his whiskers, does it matter

- topic: hot-spots
  questions:
    - what is a hot spot
    - what causes hot spots
    - how are hot spots treated
    - is wet eczema contagious
    - how do I prevent moist dermatitis

- topic: chin-acne
  questions:
    - what is feline acne
    - do plastic bowls cause chin spots
    - what are blackheads on a cat's chin
    - how do you treat chin acne
    - which bowl material is best

- topic: paw-and-nose-care
  questions:
    - what can I put on his dry paw pads
    - why is his nose turning pink
    - is paw balm worth it

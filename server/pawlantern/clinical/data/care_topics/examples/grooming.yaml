- topic: tooth-brushing
  questions:
    - how often should I brush his teeth
    - do cats need their teeth brushed
    - can I use my own toothpaste
    - how do I keep her teeth clean
    - he won't let me near his mouth with a brush
    - how to prevent tartar
    - is brushing really necessary
    - how do I start cleaning his teeth
    - is human toothpaste ok for dogs
    - what's the best way to look after his teeth
    - can I use baking soda to brush
    - how do I get tartar off

- topic: dental-cleaning
  questions:
    - does she really need a dental
    - is a scale and polish under anaesthetic worth it
    - groomer offers awake teeth scaling, any good?
    - how will he eat after extractions
    - how often do they need a professional clean
    - vet quoted 800 for a dental, is it needed
    - can they clean teeth without putting her under
    - non anesthetic dental, yes or no

- topic: dental-chews
  questions:
    - do dentastix work
    - are greenies enough instead of brushing
    - do water additives clean teeth
    - is seaweed powder any good for plaque
    - best chew for teeth

- topic: bad-breath
  questions:
    - is dog breath normal
    - what can I do about stinky breath
    - why do cats get fishy breath
    - how do I freshen his breath
    - what causes halitosis

- topic: teething
  questions:
    - when do puppies lose their teeth
    - found a tiny tooth on the floor, normal?
    - what helps with teething
    - do kittens teethe
    - when are the adult teeth all in
    - how long does teething last
    - what can a teething pup chew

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

- topic: shaving
  questions:
    - should I shave my husky in summer
    - will clipping him keep him cooler
    - is a lion cut ok for the heat
    - does a double coat grow back
    - groomer suggested shaving her down

- topic: nail-trimming
  questions:
    - how do I clip his nails
    - how short can I go on black claws
    - do cats need claws trimmed
    - she hates nail trims
    - what if I hit the quick
    - his nails click on the floor, too long?
    - how often should I cut her nails
    - scared of making his claw bleed
    - do I have to trim an indoor cat's claws
    - when do nails need clipping
    - how do I avoid the quick
    - clippers or grinder

- topic: ear-care
  questions:
    - how do I clean her ears
    - can I use q-tips
    - how often should ears be cleaned
    - how to prevent ear infections
    - is vinegar ok as ear cleaner
    - should ear hair be plucked
    - do I need to clean his ears
    - what do I use to clean ears
    - can I use cotton buds in her ears
    - what's the right way to clean dog ears
    - how do I dry his ears after swimming

- topic: eye-care
  questions:
    - how do I get rid of tear stains
    - is a bit of sleep in the eyes normal
    - can I use my eye drops on him
    - best way to wipe her eyes
    - what are the brown marks under his eyes

- topic: anal-glands
  questions:
    - do anal glands need emptying
    - why do dogs scoot
    - should the groomer express his glands
    - can I squeeze the glands myself
    - what's the fishy smell from dogs' bums

- topic: hairballs
  questions:
    - how many hairballs is normal
    - what prevents furballs
    - does hairball paste work
    - is butter ok for hairballs
    - how do I reduce hair balls in a long haired cat
    - anything I can do about hairballs
    - is a hairball a week normal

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

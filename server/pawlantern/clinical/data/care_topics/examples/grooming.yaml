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
    - what are dewclaws for
    - how often do claws need doing
    - I'm scared of cutting too far
    - clippers or grinder
    - do indoor cats need their nails cut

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
    - what is an aural haematoma
    - should I pluck his ear hair

- topic: eye-care
  questions:
    - how do I get rid of tear stains
    - is a bit of sleep in the eyes normal
    - can I use my eye drops on him
    - best way to wipe her eyes
    - what are the brown marks under his eyes
    - what is dry eye
    - what is entropion

- topic: anal-glands
  questions:
    - do anal glands need emptying
    - why do dogs scoot
    - should the groomer express his glands
    - can I squeeze the glands myself
    - what's the fishy smell from dogs' bums
    - does she need her glands emptied
    - should the groomer do his glands
    - why does he drag his bum on the carpet
    - what's that fishy smell from her back end

- topic: hairballs
  questions:
    - how many hairballs is normal
    - what prevents furballs
    - does hairball paste work
    - is butter ok for hairballs
    - how do I reduce hair balls in a long haired cat
    - anything I can do about hairballs
    - is a hairball a week normal

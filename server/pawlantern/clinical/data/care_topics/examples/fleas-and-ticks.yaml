- topic: flea-prevention
  questions:
    - what's the best flea treatment
    - does an indoor cat need flea stuff
    - how often do I do the spot on
    - do I need flea meds in winter
    - how can I check for fleas
    - when can a kitten be treated for fleas
    - do flea collars work
    - she never goes out, does she need flea treatment
    - how often for flea stuff
    - should I treat for fleas all year
    - which flea product should I get
    - is it ok to stop flea treatment over winter
    - do I treat even if there's no fleas
    - what's the best flea treatment
    - how often do I put the drops on
    - does she need flea stuff if she's indoors
    - tablets or spot on for fleas

- topic: flea-infestation
  questions:
    - treated her and there are still fleas
    - how do I get fleas out of the house
    - can I redo the spot on early
    - fleas keep coming back
    - frontline did nothing
    - we're getting bitten in the carpet
    - house is crawling with fleas
    - why isn't the flea treatment working
    - how do I get rid of fleas for good
    - used the spot on last week and still see fleas, do I do another
    - how long until the fleas are gone
    - do I need to treat the house for fleas
    - we have fleas in the carpet help
    - why does he still have fleas after treatment
    - do I need to spray the house
    - how long does it take to get rid of fleas

- topic: natural-flea-remedies
  questions:
    - any chemical free way to keep fleas off
    - does vinegar repel fleas
    - is diatomaceous earth effective
    - do amber collars stop ticks
    - essential oils for fleas?
    - herbal tick repellent any good

- topic: dog-flea-product-on-cat
  questions:
    - can I put dog flea drops on the cat
    - is a small dog pipette ok for a big cat
    - can I split one spot on between dog and cat
    - why is permethrin bad for cats
    - only have the dog's advantix, will it do for her

- topic: flea-product-safety
  questions:
    - is bravecto safe
    - does nexgard cause seizures
    - how soon can he swim after a spot on
    - are seresto collars dangerous
    - side effects of flea tablets

- topic: tick-removal
  questions:
    - how do I remove a tick
    - what if the head stays in
    - should I twist or pull a tick
    - does vaseline make ticks let go
    - right way to take out a tick with tweezers
    - how do I get a tick out
    - can I burn a tick off
    - safest way to pull a tick

- topic: tick-prevention
  questions:
    - how do I keep ticks off him
    - are ticks around in winter
    - what is lyme disease
    - does she need the lyme vaccine
    - best tick protection for woodland walks
    - how do I prevent ticks
    - should I check him for ticks after walks
    - is tick medicine necessary
    - he tested positive for anaplasma
    - how do I keep ticks off him
    - we walk in woods a lot, what about ticks
    - do cats get ticks

- topic: ear-mites
  questions:
    - how do cats get ear mites
    - is mange contagious
    - does olive oil kill ear mites
    - can the dog catch mites from the kitten
    - how are mites treated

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
    - what is tooth resorption
    - what is stomatitis
    - how do I start brushing his teeth
    - how often should teeth be brushed
    - is it too late to start brushing at 7
    - what toothpaste is safe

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
    - how do I keep his teeth clean without a toothbrush
    - do dental sticks work
    - is plaque off any good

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
    - when do adult teeth come in
    - found a little tooth on the floor
    - what can she chew while teething

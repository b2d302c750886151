- topic: hot-spots
  questions:
    - what is a hot spot
    - what causes hot spots
    - how are hot spots treated
    - is wet eczema contagious
    - how do I prevent moist dermatitis

- topic: cherry-eye
  questions:
    - what is cherry eye
    - does cherry eye need surgery
    - will a cherry eye go back by itself
    - why do bulldogs get a prolapsed third eyelid
    - should the gland be removed or tacked

- topic: tracheal-collapse
  questions:
    - what is a collapsing trachea
    - should a yorkie with windpipe trouble wear a harness
    - can tracheal collapse be treated
    - why do small dogs get a goose honk
    - how do I manage a weak windpipe

- topic: chronic-gut-disease
  questions:
    - what is ibd
    - can diet fix inflammatory bowel disease
    - what is chronic enteropathy
    - is ibd curable in cats
    - what is colitis

- topic: anemia
  questions:
    - what does anemia mean
    - what causes low red cells
    - should I give iron for anaemia
    - what is imha
    - signs of anemia

- topic: blood-pressure
  questions:
    - can cats get high blood pressure
    - why does the vet want to check her bp
    - signs of hypertension
    - how is blood pressure measured in pets
    - is hypertension treatable

- topic: chin-acne
  questions:
    - what is feline acne
    - do plastic bowls cause chin spots
    - what are blackheads on a cat's chin
    - how do you treat chin acne
    - which bowl material is best

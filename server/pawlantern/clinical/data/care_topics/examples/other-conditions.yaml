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
    - what is epi
    - what is megaesophagus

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

- topic: laryngeal-paralysis
  questions:
    - what is laryngeal paralysis
    - is tie back surgery worth it

- topic: degenerative-myelopathy
  questions:
    - what is degenerative myelopathy
    - is there a cure for dm in shepherds

- topic: hernias
  questions:
    - does an umbilical hernia need fixing
    - my puppy has a hernia what now

- topic: heat-cycle
  questions:
    - how long is a dog in heat
    - when will she have her first season
    - how often do cats come into heat
    - do dogs get periods
    - can I walk her while she's on heat
    - how do I know she's in season
    - how many weeks does the bleeding go on in a heat
    - how long does heat last
    - how often will she have a season
    - what age do they first go into heat
    - can she get pregnant on her first heat
    - is this what heat looks like
    - she's rolling and calling, is she in heat
    - what are the signs of a first season
    - how long do I keep her away from males
    - how often do seasons come round
    - how do I know she's coming into season
    - can I walk her while she's on heat
    - how do I deal with the bleeding
    - when can she get pregnant

- topic: pregnancy
  questions:
    - how long is a dog pregnant
    - how can I tell if she's expecting
    - what do I feed a pregnant cat
    - how do I prepare for the birth
    - what are the signs of labor
    - the neighbour's dog got to her, now what
    - how many weeks are dogs pregnant for
    - what's a cat's gestation
    - I think she's pregnant, what should I do
    - is there a morning after pill for dogs
    - what should a nursing mother eat
    - how many weeks are dogs pregnant
    - I think the cat might be expecting
    - how do I prepare for the birth
    - when should I call the vet during labour

- topic: false-pregnancy
  questions:
    - what is a phantom pregnancy
    - why is she mothering her toys after her season
    - how long do false pregnancies last
    - can dogs make milk without puppies
    - will spaying stop phantoms

- topic: pyometra
  questions:
    - what is pyometra
    - signs of a womb infection
    - how likely is pyo if she's not spayed
    - can cats get pyometra
    - how do I prevent uterus infections

- topic: newborn-care
  questions:
    - when can kittens leave their mum
    - found a tiny kitten, what do I feed it
    - is 6 weeks too young to take a puppy home
    - when do they start solid food
    - how often to bottle feed
    - when do their eyes open
    - is my kitten a boy or a girl
    - when do kittens eyes change colour

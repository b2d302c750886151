- topic: checkups
  questions:
    - how often does he need to see the vet
    - are yearly checks worth it if she seems fine
    - what happens at an annual exam
    - he hasn't been to a vet in 4 years, is that bad
    - when should a new kitten have her first appointment
    - how frequently should a senior get checked
    - does she need a yearly vet visit
    - how often are check ups for an old dog
    - do healthy indoor cats need the vet

- topic: signs-of-pain
  questions:
    - how can I tell if she's hurting
    - do cats hide pain
    - what does pain look like in a dog
    - would I know if he was suffering
    - subtle signs of discomfort to look for
    - how do you know if a cat is in pain
    - is he sore? he never cries
    - how do dogs show they hurt

- topic: temperature
  questions:
    - what should a cat's temp be
    - how do I check for a fever
    - does a dry nose mean he's ill
    - can I use a human thermometer
    - what counts as a fever in dogs
    - how do you take a dog's temperature
    - is 101.5 a fever
    - warm nose, does that mean a temperature
    - what's normal body temp for her

- topic: breathing-and-pulse
  questions:
    - how many breaths a minute is normal
    - what's a normal heart rate
    - how do I take his pulse
    - how do I count resting respiration
    - what should her sleeping breathing rate be

- topic: gums-and-hydration
  questions:
    - what color should gums be
    - how do I check for dehydration
    - are black spots on the gums normal
    - what's the skin pinch test
    - how would I know he's dehydrated

- topic: normal-stools
  questions:
    - how many times a day should he poop
    - what does healthy poo look like
    - how often should a cat pee
    - is three poos a day normal

- topic: home-checks
  questions:
    - what should I look for when I check him over
    - how do I do a health check at home

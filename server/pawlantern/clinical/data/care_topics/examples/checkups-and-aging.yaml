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

- topic: senior-care
  questions:
    - at what age is a dog a senior
    - she's turning 12, what should I do differently
    - tips for looking after an elderly cat
    - how do I keep my old boy comfortable
    - is 9 old for a lab
    - what changes as they age
    - he's getting on, anything I should change
    - when is a cat considered old
    - what does an older dog need
    - what should I look out for now he's 10
    - she's 14, what do I need to keep an eye on
    - anything special for an old cat
    - caring for an aging dog

- topic: life-span
  questions:
    - how long do indoor cats live
    - what's the average lifespan of a beagle
    - how many years might I have with him
    - how can I help her live longer
    - what age do big dogs usually reach

- topic: human-years
  questions:
    - how old is she in human years
    - is one dog year really seven
    - what's 14 in cat years
    - convert his age to people age
    - how old would he be if he was a person

- topic: dementia
  questions:
    - can dogs get dementia
    - what are the signs of a cat going senile
    - is there anything for doggy alzheimers
    - how do you care for a pet with cognitive decline
    - do old pets lose their memory

- topic: quality-of-life
  questions:
    - how do you know when it's time
    - am I keeping him going for my own sake
    - what happens when they're put to sleep
    - does euthanasia hurt
    - how do I judge her quality of life
    - when is it kinder to say goodbye
    - is it time to put her down
    - I don't want him to suffer, how do I decide
    - how do I know when to let him go
    - how do we decide about putting him to sleep
    - is she still enjoying life
    - what should I expect at euthanasia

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
    - what helps prevent constipation
    - is three poos a day normal

- topic: sight-and-hearing
  questions:
    - are cloudy eyes normal in old dogs
    - can a blind cat be happy
    - how do I tell if he's going deaf
    - what are cataracts
    - tips for living with a deaf dog

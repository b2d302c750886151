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
    - she's 11 now, anything I should be doing differently
    - how do I keep an old cat comfortable
    - when is a dog classed as senior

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
    - is it normal for old dogs to pace at night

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
    - how will I know when it's time
    - am I keeping her going for me
    - can it be done at home
    - should my other dog be there when she's put to sleep

- topic: sight-and-hearing
  questions:
    - are cloudy eyes normal in old dogs
    - can a blind cat be happy
    - how do I tell if he's going deaf
    - what are cataracts
    - tips for living with a deaf dog
    - are white cats with blue eyes deaf

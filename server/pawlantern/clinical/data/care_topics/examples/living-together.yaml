- topic: introducing-pets
  questions:
    - how do I introduce a kitten to my older cat
    - getting a second dog, how should they meet
    - does she need a friend
    - bringing a puppy home to a house with a cat
    - how long till the two of them accept each other
    - best way to do the first meeting with the new one
    - new kitten arrives friday, how do I do it with the resident cat
    - can I just put them in a room together
    - will my dog accept a cat
    - is a second cat a good idea
    - would he like a companion
    - we're getting a puppy, how will the cat cope
    - adding another dog to the family
    - how do I stop the new puppy bothering the cat
    - how do I introduce a puppy to my older dog
    - will my cat accept a dog
    - moving in with my partner who has a cat
    - would she like a friend

- topic: cats-fighting
  questions:
    - my two cats hate each other
    - are they playing or fighting
    - one cat bullies the other, what can I do
    - they used to get on and now they hiss
    - should I let them sort it out themselves

- topic: allergies-in-people
  questions:
    - my boyfriend is allergic to her, what helps
    - are doodles really hypoallergenic
    - which breed is best for allergy sufferers
    - the cat makes me sneeze
    - how do I cut down dander

- topic: grieving-pets
  questions:
    - do dogs grieve
    - her brother died and she keeps looking for him
    - how do I help him after we lost our other dog
    - do cats mourn each other
    - should we get another after her companion passed

- topic: stray-cats
  questions:
    - a stray keeps visiting, what should I do
    - found a cat, can I keep it
    - should I feed a feral
    - how do I find out if this cat has an owner
    - taking in a street cat safely

- topic: children
  questions:
    - how do I prepare him for our newborn
    - is the cat safe around the baby
    - toddler keeps grabbing her
    - how to introduce the dog to a baby
    - will a cat smother a baby
    - rules for kids around dogs
    - we're expecting, how do I get her used to a baby
    - can I leave him with the baby for a minute
    - newborn coming home soon, what about the dog
    - how do I keep the toddler and dog safe together
    - will the cat be ok with a newborn
    - teaching kids to be gentle with the puppy

- topic: feline-viruses
  questions:
    - can an fiv cat live with other cats
    - what's the difference between fiv and felv
    - is feline aids contagious to humans
    - should I test the stray for leukemia
    - how long do fiv positive cats live

- topic: fip
  questions:
    - what is fip
    - is fip curable now
    - can my other cat catch fip
    - signs of infectious peritonitis
    - how do kittens get fip

- topic: cat-flu
  questions:
    - what is cat flu
    - does feline herpes ever go away
    - does lysine work
    - can I catch calicivirus
    - how do cats catch respiratory infections

- topic: ringworm
  questions:
    - is ringworm a worm
    - can my kids get ringworm from the kitten
    - how long is ringworm contagious
    - how do you treat ringworm
    - cleaning the house after ringworm

- topic: zoonoses
  questions:
    - can I get worms from my dog
    - is it ok if he licks my face
    - what diseases can people catch from cats
    - is sharing my bed with her unhygienic
    - could the baby pick up parasites from him
    - is a dog's mouth cleaner than ours
    - can we catch anything from her
    - can my toddler get worms off the puppy
    - can humans catch things from dogs
    - can I get sick from cat scratches
    - is it safe to kiss my dog
    - can dogs give you worms
    - did my daughter get threadworms from the dog
    - can the dog catch head lice
    - what is cat scratch disease
    - my cat bit me should I see a doctor
    - I'm on chemo can I keep my dog

- topic: human-colds
  questions:
    - can I give her my flu
    - I've got covid, can the cat get it
    - do dogs catch colds from us
    - I'm sick, should I stay away from him
    - can cats get bird flu
    - can my dog catch norovirus from me
    - can my cat catch kennel cough

- topic: toxoplasmosis
  questions:
    - can I change the litter while pregnant
    - expecting a baby, do I need to rehome the cat
    - what is toxoplasmosis
    - is cat poop dangerous in pregnancy
    - trying to conceive, is the cat a risk

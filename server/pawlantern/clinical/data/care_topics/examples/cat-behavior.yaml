- topic: declawing
  questions:
    - should I have him declawed
    - is declawing really that bad
    - landlord wants her claws taken out
    - what does declaw surgery involve
    - is laser declawing more humane

- topic: furniture-scratching
  questions:
    - how do I save my couch from her claws
    - he's ripping up the carpet
    - why won't she use the scratching post
    - stop cat clawing the armchair
    - what kind of scratcher is best
    - my new sofa is in shreds, help
    - she scratches everything except the post
    - how do I stop him destroying the furniture
    - he claws the bed frame every morning
    - the couch is getting destroyed by her claws
    - how do I get him to use the scratcher
    - stop scratching the stairs carpet

- topic: litter-box
  questions:
    - how many trays do three cats need
    - how often do I change the litter
    - covered or open box
    - where should the litter tray go
    - which litter is best
    - how do I teach a kitten to use the tray
    - how often should I scoop
    - do I really need two litter boxes
    - how often should the tray be cleaned out
    - scented litter ok?
    - can two cats share a box
    - how deep should the litter be
    - is it ok to put the tray by the food
    - what size litter box
    - do I need one tray or two

- topic: house-soiling
  questions:
    - why would a cat pee on the bed
    - is she weeing on my clothes out of spite
    - he poops next to the box instead of in it, why
    - how do I get her back to using the tray
    - why do cats go outside the litter box

- topic: urine-marking
  questions:
    - how do I stop him spraying the walls
    - do neutered cats still spray
    - why does he mark the curtains
    - he lifts his leg on the furniture, how to stop it
    - will the territory marking ever end
    - tom cat sprays the front door
    - how to stop spraying in the house
    - why is he backing up to things and squirting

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

- topic: cats-fighting
  questions:
    - my two cats hate each other
    - are they playing or fighting
    - one cat bullies the other, what can I do
    - they used to get on and now they hiss
    - should I let them sort it out themselves

- topic: cat-biting
  questions:
    - why does she nip when I stroke her
    - he ambushes my ankles
    - kitten attacks my hands all the time
    - purring one second and biting the next, why
    - how to stop rough play with teeth and claws
    - why does he grab my arm and kick
    - he asks for fuss then bites me
    - why does she attack my feet
    - how do I stop the kitten biting

- topic: night-activity
  questions:
    - she wakes us up at 5 every morning
    - how do I get him to sleep through the night
    - why does she meow so much
    - he yells for breakfast at dawn, help
    - cat scratches at the bedroom door all night
    - 3am singing is killing me
    - he wont let me sleep
    - screams at 4am for food every day
    - how do I stop her waking me up
    - she's up all night playing
    - he's my 5am alarm clock
    - wakes me every morning wanting food
    - why is she so loud at night
    - how to stop early morning meowing

- topic: normal-cat-habits
  questions:
    - why does she knead me
    - what does purring mean
    - why does he chatter at birds
    - why does she bring me dead mice
    - why does he bump his head on me
    - why do cats push stuff off tables
    - what's the slow blinking about
    - why does she make biscuits on the blanket
    - do cats only purr when happy
    - why does he rub his face on everything

- topic: zoomies
  questions:
    - why does she sprint round the house after pooping
    - are zoomies normal
    - he goes bonkers every evening running laps
    - when will my kitten calm down
    - what's with the sudden mad dashes

- topic: grass-eating
  questions:
    - why does he eat grass
    - is it ok that she grazes on the lawn
    - does eating grass mean he feels sick
    - should I stop her chewing grass on walks
    - why do cats munch grass

- topic: sleep
  questions:
    - how many hours should a puppy sleep
    - is it normal for a cat to sleep all day
    - do dogs dream
    - why do her legs twitch when she's asleep
    - is 16 hours of napping too much
    - how much should a kitten sleep
    - she sleeps 18 hours, normal?

- topic: cat-training
  questions:
    - how do I keep him off the kitchen counters
    - is a water spray ok for discipline
    - can you train a cat
    - how do I teach her no
    - is it ok to scruff him when he's naughty
    - how do I stop her jumping on the stove
    - he's always on the dining table
    - how to keep a cat off the worktops
    - how do I discipline a cat

- topic: cat-body-language
  questions:
    - how do I know if she's happy
    - what does a flicking tail mean
    - does my cat love me
    - right way to pick up a cat
    - what do flat ears mean

- topic: hunting
  questions:
    - how do I stop him killing birds
    - can she get sick from eating mice
    - do bells reduce hunting
    - he catches something every day
    - how to protect wildlife from my cat

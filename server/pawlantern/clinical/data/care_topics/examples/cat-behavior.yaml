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
    - how do I get her to let me sleep
    - he yowls outside the bedroom door
    - she goes mad at 3am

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
    - why does he suck on my blanket
    - why does she put her butt in my face
    - why does he dribble when he's purring
    - why does she try to bury her food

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
    - should I stop him eating grass
    - does eating grass mean she feels sick

- topic: sleep
  questions:
    - how many hours should a puppy sleep
    - is it normal for a cat to sleep all day
    - do dogs dream
    - why do her legs twitch when she's asleep
    - is 16 hours of napping too much
    - how much should a kitten sleep
    - she sleeps 18 hours, normal?
    - is 18 hours of sleep normal
    - why does he twitch in his sleep
    - should I wake her from a dream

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
    - how do I stop her climbing the curtains
    - how do you tell a cat off
    - he keeps jumping on the kitchen counters
    - can you train a cat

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

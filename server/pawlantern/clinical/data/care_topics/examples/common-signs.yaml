- topic: going-without-food
  questions:
    - how long can a cat go without eating
    - is it ok to fast a dog for a day
    - how many missed meals before I should worry
    - why is it dangerous for cats to stop eating
    - what is fatty liver disease

- topic: vomiting
  questions:
    - how often is it normal for a cat to throw up
    - why do dogs bring up yellow foam
    - when is vomiting serious
    - what's the difference between vomit and regurgitation
    - what causes sickness in dogs

- topic: diarrhea
  questions:
    - what usually causes diarrhea
    - how long do the runs normally last
    - when does loose poo need a vet
    - can stress give dogs diarrhoea
    - what do you do for mild diarrhea in general

- topic: gas
  questions:
    - why does he fart so much
    - what helps with smelly wind
    - is it normal for dogs to be gassy
    - her farts clear the room, is it the food
    - how to reduce flatulence

- topic: panting
  questions:
    - why do dogs pant
    - is it ever normal for a cat to pant
    - how long should panting last after a run
    - do dogs sweat
    - does panting always mean hot

- topic: paw-licking
  questions:
    - why do dogs lick their feet
    - is paw chewing a habit or allergies
    - what causes overgrooming
    - how much licking is too much
    - why do cats lick themselves bald

- topic: pica
  questions:
    - why does she chew plastic bags
    - what makes dogs eat dirt
    - how do I stop him picking up stones
    - why does my cat suck wool
    - what is pica

- topic: blood-clots
  questions:
    - what is a saddle thrombus
    - can cats get blood clots
    - signs of a clot in cats
    - what causes aortic thromboembolism
    - can clots be prevented with hcm

- topic: stroke-and-balance
  questions:
    - can dogs have strokes
    - what is vestibular disease
    - do they recover from old dog syndrome
    - what would a stroke look like in a cat
    - what causes a head tilt

- topic: toilet-breaks
  questions:
    - how long can an adult dog hold it
    - how often does she need letting out
    - can he go 10 hours without a wee
    - how many potty breaks a day
    - is overnight too long to hold his bladder

- topic: retained-testicles
  questions:
    - when do the balls drop
    - he only has one testicle, does it matter
    - what is cryptorchidism
    - what age should both testes be down
    - undescended testicle, does it need surgery

- topic: thirst
  questions:
    - why would an old cat drink more
    - what causes excessive thirst
    - when is drinking a lot a worry
    - what does increased thirst mean
    - which illnesses make dogs drink loads

- topic: incontinence
  questions:
    - why do spayed dogs leak
    - is incontinence treatable
    - do old dogs lose bladder control
    - what is spay incontinence
    - are diapers ok for a leaky dog

- topic: constipation
  questions:
    - what helps a constipated cat
    - is pumpkin good for constipation
    - how do I know if he's constipated
    - natural laxative for dogs
    - what is megacolon

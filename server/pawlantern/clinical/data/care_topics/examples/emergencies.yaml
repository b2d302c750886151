- topic: emergency-signs
  questions:
    - what counts as an emergency
    - when should I go to the out of hours vet
    - which symptoms can't wait till morning
    - red flags every owner should know
    - how do I know if it's urgent or not
    - when do I need an emergency vet
    - what should make me rush him in

- topic: first-aid-kit
  questions:
    - what supplies should I keep for emergencies
    - pet first aid kit list
    - what to pack in a medical kit for hiking with him
    - what should be in my pet medicine cabinet
    - first aid essentials

- topic: wound-care
  questions:
    - how do you clean a small cut
    - is peroxide ok on a scrape
    - can I put neosporin on a graze
    - what antiseptic is pet safe
    - how to look after a minor scratch at home

- topic: poisoning-signs
  questions:
    - what are the signs of poisoning
    - who do I ring if she ever eats something toxic
    - what's the poison helpline number
    - how fast do poisons show
    - what would I do if he got poisoned

- topic: seizure-first-aid
  questions:
    - what should I do if he ever has a fit
    - what does a seizure look like
    - can epilepsy be controlled
    - can they swallow their tongue in a seizure
    - what causes epilepsy

- topic: bloat
  questions:
    - what is gdv
    - how do I prevent a twisted stomach
    - how long after dinner can we walk
    - are raised bowls good or bad
    - signs of bloat to watch for
    - should my dane have his stomach tacked
    - how do I avoid bloat
    - is it bad to exercise him after eating
    - what does bloat look like
    - how long after eating can he play
    - can she run straight after a meal
    - should I rest him after food

- topic: urinary-health
  questions:
    - how do I prevent him blocking again
    - what causes crystals in urine
    - signs of a uti
    - why are male cats prone to blockages
    - does cranberry help bladders
    - what is stress cystitis
    - what food prevents crystals
    - how would I spot a blocked bladder
    - how would I know if he's blocked
    - are boy cats more likely to get blockages
    - how do I stop her cystitis coming back
    - can dogs get utis

- topic: choking-first-aid
  questions:
    - how do you do the heimlich on a dog
    - what do I do if she ever chokes
    - first aid for choking
    - how would I get a ball out of his throat
    - choking steps for cats

- topic: cpr
  questions:
    - how do I do cpr on a dog
    - can you give a cat mouth to mouth
    - how many chest compressions
    - how to resuscitate a pet
    - what if his heart ever stops

- topic: stings
  questions:
    - what do I do if he gets stung
    - are bee stings dangerous for dogs
    - she snaps at wasps, should I worry
    - signs of anaphylaxis
    - first aid for a sting

- topic: snake-bites
  questions:
    - what to do if a snake bites him
    - is the rattlesnake vaccine worth it
    - how do I keep her safe from adders
    - we hike in snake country, any advice
    - can dogs survive copperhead bites

- topic: swallowed-objects
  questions:
    - what are the signs of a blockage
    - is yarn safe to play with
    - why is string dangerous for cats
    - how long do things take to pass through a dog
    - are hair ties a hazard

- topic: injury-first-aid
  questions:
    - what do I do if he's hit by a car
    - how do I move an injured dog
    - how can I tell a sprain from a break
    - first aid for a burn
    - what should I do after a dog bite

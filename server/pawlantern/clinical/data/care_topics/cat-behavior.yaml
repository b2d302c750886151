- id: cat-biting
  species: cat
  match:
    - bite, bites, biting, attack*, pounc*, ambush*, aggress*, swat* + me, hand, ankle, feet, pet, petting, strok*, play*, stop, leg
    - nip*, bit*, grab* + strok*, petting, petted, fuss, cuddl*, purr*, arm, belly rub
    - rough play, plays rough, play* too rough
  strong_match:
    - bite, biting, nip*, attack* + strok*, petting, petted, pet him, pet her, fuss, cuddl*
  direct_answers:
    - asked: kitten, play*, hand, ankle, feet
      text: Kittens bite as hunting play. Redirect to toys every time, and never use hands as playthings.
      when: {under_age_months: 12}
    - asked: strok*, pet, petting, petted, fuss, cuddl*, purr*
      text: "{name} is probably overstimulated. Keep petting short, and stop at the first tail flick or skin twitch."
  openings:
    - Most biting is misdirected play, or a way of saying that petting has gone on long enough.
  steps:
    - do: Play with wand toys every day, never with hands. If {name} bites, go still and end the game.
    - do: Stop stroking when the tail twitches or the ears turn back.
    - avoid: Don’t shout, scruff or spray water, which adds fear.
    - call: Sudden aggression can mean pain, so see your vet.
      sources: [camps-2019-medical-behaviour]
    - call: See a doctor promptly about any cat bite that breaks the skin.
    - do: Offer a kicker toy to bite instead, and reward gentle play.

- id: night-activity
  species: cat
  match:
    - all night, at night, middle of the night, early, dawn + wake*, awake, noisy, running, crazy, scratch* _ door
    - meow*, miaow*, yowl*, wake* me, waking me, wakes us, vocal, cry, cries, crying + night, morning, am, much, constantly, all the time, stop
    - am, dawn, all night, every morning, through the night + wake*, yell*, scream*, singing, howl*, meow*, playing
    - wont let me sleep, keeps me awake, keeps us awake, keeps me up, keeping me up
  direct_answers:
    - asked: wake*, waking, am, dawn, early
      text: Don’t reward the waking with food or attention, even a telling-off. It may get worse for a week or two before it fades.
  openings:
    - Cats are naturally active at dawn and dusk, and meowing grows if it earns food or attention.
  facts:
    - text: Small, frequent meals and puzzle feeders suit a cat’s natural rhythm.
      sources: [sadek-2018-feline-feeding]
    - text: In an older cat, crying out and disturbed sleep can be signs of dementia.
      sources: [sordo-2021-cognitive-dysfunction-cats]
  steps:
    - do: Play before bed and then feed, use a timed feeder for the early morning, and don’t get up to respond.
    - call: See your vet if it is new, since thyroid disease, high blood pressure and pain can cause it.
    - do: Add play and food puzzles by day, and have an unneutered cat neutered.

- id: normal-cat-habits
  species: cat
  match:
    - paw*, pad* + blanket
    - sleep* on my, sit* on my, follow* me, lick* me, stare* at me, boxes, show* _ belly + why
    - knead*, making biscuits, purr*, head butt*, headbutt*, slow blink*, chatter*, chirp*, knock* things, bring* _ mice, bring* _ birds, bring* _ dead, hunting, hunts
    - mak* biscuits, bump* _ head, rub* _ face, push* _ off + why
    - knock*, push*, bat, bats, swat* + off the, off my, over + why
  strong_match:
    - knock*, push* + things off, stuff off + why
  direct_answers:
    - asked: suckl*, suck* + blanket, jumper, sweater, ear, finger, clothes, shirt, me
      text: Suckling is a comfort habit left over from nursing, and often fades with age. It is harmless unless fabric is swallowed.
      selects_topic: true
    - asked: bum, butt, bottom + my face
      text: Presenting the rear with the tail up is a friendly cat greeting.
      selects_topic: true
    - asked: drool*, dribbl* + strok*, petting, petted, pet her, pet him, purr*, cuddl*, happy
      text: Some cats drool when relaxed and content. Drooling at other times can mean dental disease or nausea, and needs a vet.
      selects_topic: true
    - asked: head butt*, headbutt*, bump*, rub*, bunt*
      text: Head bumps and cheek rubs are affection, and mark you with a familiar scent.
    - asked: chatter*, chirp*
      text: Chattering at birds is normal hunting excitement.
    - asked: blink*, stare*
      text: A soft stare or slow blink is friendly, and you can blink back.
    - asked: lick* me, groom* me
      text: Licking you is social grooming, and a sign of affection.
    - asked: sleep*, sit*, follow* + me, my
      text: Staying close to you offers warmth, security and company.
    - asked: bury, burying, buries, cover*, scratch* around, paw* around + food, bowl
      text: Scraping around the bowl is a normal instinct to hide leftover food.
      selects_topic: true
    - asked: mouth open, funny face, stinky face + sniff*, smell*
      text: That open-mouthed look after sniffing is the flehmen response, a normal way to analyze a scent.
      selects_topic: true
    - asked: knead*, biscuits
      text: Kneading is a normal comfort habit left over from nursing as a kitten.
    - asked: purr*
      text: Purring usually means contentment, but cats also purr to soothe themselves when stressed or in pain.
    - asked: bring*, gift, present
      text: Bringing home prey is normal hunting behavior. Don’t punish it.
    - asked: knock*, push*
      text: Knocking things off is normal play, and a good way to get attention. Put them away, and add more play.
  openings:
    - Habits like this are normal cat behavior, and need no correcting.
  steps:
    - do: Give {name} daily play and places to climb and hide.
    - call: See your vet if a habit is new or constant, or comes with hiding or not eating. A change in behavior is often the only sign of illness.
      sources: [camps-2019-medical-behaviour]

- id: zoomies
  match:
    - calm down, settle down, hyper, crazy + kitten
    - sprint*, bonkers, mad dash*, running laps, races around, tears around
  strong_match:
    - zoomies, mad half hour, runs around like crazy
  openings:
    - Zoomies are a normal burst of pent-up energy, most common in young pets. Most settle by about 2 years old.
  steps:
    - do: Keep {name} away from stairs, slippery floors and roads, and add regular play.
    - call: A sudden change in behavior can be a sign of illness, so mention it to your vet if it is new in an older pet.
      sources: [camps-2019-medical-behaviour]
    - avoid: Don’t chase or punish. Let it run its course somewhere safe.

- id: grass-eating
  strong_match:
    - eat* grass, eat* _ grass, grass eating, munch* _ grass
    - graz*, chew*, nibbl* + grass, lawn
  openings:
    - Eating grass is common and usually harmless, and doesn’t usually mean that {name} feels sick or lacks something.
  facts:
    - text: It is common in healthy dogs.
      sources: [sueda-2008-plant-eating-dogs]
      when: {species: dog}
    - text: Cats rarely seem unwell before eating plants, though about a third often vomit afterward.
      sources: [hart-2021-plant-eating-cats]
      when: {species: cat}
  steps:
    - avoid: Avoid lawns treated with chemicals, and keep toxic plants out of reach.
    - call: See your vet if it is sudden or frantic, or comes with repeated vomiting or a poor appetite.
    - do: A pot of cat grass is a safe way to offer it.
      when: {species: cat}
    - do: Keep worming up to date, since grass can carry parasites.

- id: sleep
  match:
    - $amount, normal, all day, so much, a lot, hours + sleep*, nap
    - twitch*, paddl*, whimper* + asleep, sleep*
    - napping + hours, too much
    - dream, dreaming, twitch* _ sleep + he, she, do dogs, do cats, normal, wake
  openings:
    - text: Kittens often sleep 16 to 20 hours a day, and need undisturbed naps.
      when: {species: cat, under_age_months: 12}
    - text: Puppies often sleep 16 to 20 hours a day, and need undisturbed naps.
      when: {species: dog, under_age_months: 12}
    - text: Adult dogs sleep about 10 to 14 hours a day, and seniors more.
      when: {species: dog}
    - Adult cats sleep about 12 to 16 hours a day, and seniors more.
  facts:
    - Twitching and little noises during sleep are normal dreaming. Unlike in a seizure, {name} wakes normally when called.
    - Plenty of sleep is fine if {name} wakes easily, eats well and is lively in between.
  steps:
    - call: A change in behavior can be the only sign of illness, so see your vet if {name} sleeps much more than usual.
      sources: [camps-2019-medical-behaviour]

- id: cat-training
  species: cat
  match:
    - stove, hob, cooker, shelf, shelves, kitchen side + off, jump*, climb*, stop
  strong_match:
    - lemon, citrus, vinegar, foil, deterrent, spray + keep _ off, keep _ away, deter*
    - spray bottle, squirt* him, squirt* her, squirt bottle, squirt gun, scruff*, punish*, discipline
    - counter, counters, worktop, table + off, jump*, stop, getting on
    - train*, teach* + cat, kitten + trick, sit, come, name, clicker, possible
    - climb* + curtain, blind, tv, my legs, screen
  direct_answers:
    - asked: spray bottle, squirt*, spray* him, spray* her, spray* _ water
      text: A spray bottle isn’t recommended. It causes stress, and doesn’t teach {name} what to do instead.
  openings:
    - Cats learn from rewards. Spraying water, shouting or scruffing only teaches them to fear you.
  steps:
    - avoid: Don’t use essential oils or citrus sprays as deterrents, since they can harm a cat.
    - do: Offer a better option, such as a high perch near the counter, reward {name} for using it, and keep food put away.
    - do: To teach a cue or trick, use a clicker and tiny treats. Cats of any age can learn in five-minute sessions.
      sources: [kogan-2017-clicker-training-cats]

- id: cat-body-language
  species: cat
  match:
    - happy, content, loves me, like me, body language, tail + $sign, know, mean, tell
    - pick _ up, picking up, hold a cat + how, best, way, hate
  direct_answers:
    - asked: why + hiss*
      text: Hissing is a warning that {name} feels afraid, cornered or sore. Back off calmly, and never punish it.
      selects_topic: true
  openings:
    - A content cat eats, grooms, plays and rests in the open, and greets you with its tail up. Flattened ears, a lashing tail or hiding mean “give me space”.
  facts:
    - text: How comfortable a cat feels at home is closely tied to its health and behavior.
      sources: [ellis-2013-feline-environmental-needs]
    - A slow blink is friendly. Showing the belly is a sign of trust, not a request to rub it.
  steps:
    - do: Let {name} choose when to be touched. To lift {them}, support the chest and hindquarters, and never use the scruff.
    - call: See your vet about new hiding or irritability, which can mean pain.

- id: hunting
  species: cat
  match:
    - kill*, catch*, hunt*, eat* + bird, mice, mouse, wildlife, prey
  strong_match:
    - stop, reduce + kill* birds, catch* birds, hunting, kill* mice
    - bring* + mice, birds, mouse, prey + stop
  openings:
    - Hunting is instinct rather than hunger or spite, so punishment won’t stop it.
  facts:
    - text: Roaming lets cats hunt, but raises the risk of disease, parasites and poisoning.
      sources: [tan-2020-outdoor-cats]
  steps:
    - do: Play with a wand toy daily, keep {name} in at dawn and dusk, and try a bell on a quick-release collar.
    - do: Worm a hunting cat more often, usually monthly, and keep up flea control.
    - do: Remove any prey calmly, and wear gloves.
  go_now:
    - "{name} may have eaten a poisoned rodent."

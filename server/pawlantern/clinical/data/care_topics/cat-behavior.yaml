- id: declawing
  species: cat
  strong_match:
    - declaw*, de claw*, claws removed, remove _ claws
    - declaw* + sofa, couch, furniture, scratch*
    - claws + taken out, taken off, removed, pulled
  openings:
    - Declawing amputates the last bone of each toe. Vets advise against it, and it is illegal in many places.
  facts:
    - text: Declawed cats are more likely to have back pain, to bite and to avoid the litter box.
      sources: [martell-moran-2018-declawing]
  steps:
    - do: Put tall, sturdy scratching posts beside the things {name} scratches, and reward {them} for using them.
    - do: Scratching is a normal need. Trim the claw tips every few weeks, and cover furniture or try soft nail caps.

- id: furniture-scratching
  species: cat
  match:
    - scratcher, nail caps, soft paws, claw caps
    - scratch*, claw*, shred*, wreck*, ruin*, destroy* + sofa, couch, furniture, carpet, chair, curtain, door, wallpaper, rug
    - scratch*, claw*, rip*, tear*, shred* + $furniture, the post
  strong_match:
    - scratching post, scratch post
    - scratch*, claw*, shred* + couch, sofa, furniture, armchair
  openings:
    - Scratching is a normal need, so redirect it rather than trying to stop it.
  facts:
    - text: Declawed cats are more likely to have back pain, to bite and to avoid the litter box.
      sources: [martell-moran-2018-declawing]
  steps:
    - do: Put a tall, sturdy post or a flat scratcher right beside the target, and reward {name} for using it.
    - do: Cover the spot with a throw or double-sided tape, and trim the claw tips every few weeks.
    - avoid: Don’t punish, spray water or declaw.

- id: litter-box
  species: cat
  match:
    - litter + clump*, scented, crystal, wood, pellet, deep, covered, hooded, scoop*, flush*, kick*
    - tray, trays, one box + share, cats, how many, enough
    - litter box*, litter tray, litterbox*, litter
    - how many, $frequency, best, which, what, where, train*, clean*, chang* + litter box*, litter tray, litterbox*, litter, tray
    - scoop* + $frequency
    - box, tray + share, covered, hooded, use the
  direct_answers:
    - asked: two cats, 2 cats, both cats
      text: Two cats need three litter boxes, in separate places.
    - asked: three cats, 3 cats
      text: Three cats need four litter boxes, in separate places.
    - asked: $frequency
      text: Scoop at least once a day, and empty and wash the box every week or two.
    - asked: which litter, what litter, best litter, scented, covered, hooded
      text: Most cats prefer fine, unscented, clumping litter in a large, open box.
  openings:
    - Provide one litter box per cat, plus one extra, in separate quiet places away from food.
  facts:
    - text: Most house-soiling can be prevented or managed, starting with a good litter box setup.
      sources: [carney-2014-house-soiling]
  steps:
    - do: Choose large boxes and fine, unscented litter. Scoop daily, and wash with mild soap every week or two.
    - do: Use a low-sided box and non-clumping litter for a small kitten, and place {them} in it after meals and naps.
      when: {under_age_months: 12}
    - call: See your vet if {name} starts going outside the box or much more often.
  go_now:
    - "{name} strains in the box and passes little or no urine."

- id: house-soiling
  species: cat
  strong_match:
    - pee*, wee*, urinat*, poo*, toilet* + on the bed, on my bed, on the sofa, on the couch, on the carpet, in the bath, on my clothes, on the rug, on the floor, in the house
    - outside _ litter*, outside _ box, outside _ tray, not using _ litter*, wont use _ litter*, stopped using _ litter*, peeing on, pees on, peed on, weeing on, wees on, pooping on, pooing on
    - $stool, pee*, wee* + next to the box, next to the tray, beside the box, beside the tray, on the laundry, on my stuff
  direct_answers:
    - asked: spite, revenge, on purpose, angry, mad at, get back
      text: It isn’t spite. It usually means a medical problem, stress or a litter box that {name} dislikes.
  openings:
    - Have a vet check first, because bladder problems, kidney disease and arthritis often cause this.
  facts:
    - text: A medical, social or physical need is going unmet.
      sources: [carney-2014-house-soiling]
  steps:
    - do: Provide one large, clean box per cat plus one, with unscented litter. Clean accidents with an enzyme cleaner, and reduce stress.
    - avoid: Don’t punish, which makes it worse.
  go_now:
    - text: "{name} strains and passes little or no urine. A blockage is life-threatening."
      sources: [taylor-2025-lower-urinary-tract-cats]

- id: urine-marking
  match:
    - mark, marking + wall, $furniture, house
  strong_match:
    - cock* _ leg, lift* _ leg + indoor*, inside, house, sofa, furniture
    - spray + after, male, stop, cats, urine, house
    - spraying, he sprays, she sprays, cat sprays, urine marking, marking territory, marking in, marks in, marking his, territory marking
  openings:
    - Urine marking is communication, driven by hormones or stress rather than spite. Neutering stops or reduces most of it.
  facts:
    - text: Marking is more common in homes with several cats or a cat flap.
      sources: [barcelos-2018-urine-marking]
      when: {species: cat}
    - text: Illness can cause behavior problems, so have a vet rule it out.
      sources: [camps-2019-medical-behaviour]
  steps:
    - do: Clean with an enzyme cleaner, block the view of outside animals, and give each pet its own bowls and resting places.
    - avoid: Don’t punish, since stress makes marking worse.
  go_now:
    - "{name} strains and passes little or no urine."

- id: introducing-pets
  match:
    - accept, get along, get on, meet* + new one, newcomer, a cat, a kitten
    - second cat, another cat, second dog, another dog
  strong_match:
    - get, getting, adopt* + friend, companion, playmate, sibling + him, her, puppy, kitten
    - new cat, new kitten, new dog, new puppy, new pup + older, resident, existing, other cat, other dog, hiss*, get along, get on, meet, accept*, hates, jealous
    - two kittens, two puppies, two cats + get, adopt, better
    - get _ a friend, need a friend, needs a friend, get _ a buddy
    - introduc* + cat, kitten, dog, puppy, pup, them, pets, resident
    - second cat, another cat, second dog, another dog, a companion, a playmate + get, getting, adopt*, should, need, bring*
    - bring*, get* + puppy, kitten + with a cat, with a dog, have a cat, have a dog, already have
    - getting a puppy, getting a kitten, getting a dog, getting a cat + the cat, the dog, my cat, my dog, our cat, our dog
  direct_answers:
    - asked: should, good idea, lonely, need, would + friend, companion, company, second, another, buddy
      text: Many cats prefer to live alone, so a second one won’t always help. If you do add one, introduce them slowly.
      when: {species: cat}
    - asked: dog, puppy
      text: Keep the dog on a leash for early meetings, and give {name} high escape routes and a dog-free room.
      when: {species: cat}
  openings:
    - Go slowly, over days to weeks, and keep them separate at first.
  facts:
    - text: Half of households saw fights when a new cat arrived, and a bad first meeting was linked to lasting conflict.
      sources: [levine-2005-introducing-cats]
      when: {species: cat}
    - text: Punishment can harm a dog’s mental health, so reward calm behavior instead.
      sources: [ziv-2017-aversive-training]
      when: {species: dog}
  steps:
    - do: Give the newcomer its own room, and swap bedding so that they learn each other’s scent.
    - do: Let two dogs first meet on neutral ground, walking side by side. With a cat, keep the dog leashed and give the cat high escape routes.
      when: {species: dog}
    - do: Move on to glimpses through a gate, then short supervised meetings with treats. Keep separate bowls, beds and litter boxes.
    - avoid: Never let them fight it out. Go back a step if there is hissing or growling.
    - do: Put toys and chews away at first, and separate them when you’re out.
      when: {species: dog}

- id: cats-fighting
  species: cat
  match:
    - cats, each other, other cat + fight*, hiss*, get along, bully*, bullies, dont get on, attack*, chas*
    - each other, the other, other one + hate*, hiss*, bull*, fight*, chas*
    - playing or fighting, fight it out
  openings:
    - Cats seldom settle disputes by fighting it out, so reduce the competition between them.
  facts:
    - text: Cats prefer to eat alone, and several food and water stations ease stress.
      sources: [sadek-2018-feline-feeding]
  steps:
    - do: Give each cat its own bowls, litter box and high resting places. Play is quiet and takes turns, while hissing and yowling mean conflict.
    - do: After a real fight, separate them with a barrier, not your hands, and reintroduce slowly.
    - call: If it started suddenly, have a vet look for pain or illness.
      sources: [camps-2019-medical-behaviour]
    - avoid: Don’t punish either cat, which adds to the tension.

- id: cat-biting
  species: cat
  match:
    - bite, bites, biting, attack*, pounc*, ambush*, aggress*, swat* + me, hand, ankle, feet, pet, petting, strok*, play*, stop, leg
    - nip*, bit*, grab* + strok*, petting, petted, fuss, cuddl*, purr*, arm, belly rub
    - rough play, plays rough, play* too rough
  strong_match:
    - bite, biting, nip*, attack* + strok*, petting, petted, pet him, pet her, fuss, cuddl*
  direct_answers:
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
    - asked: knead*, biscuits
      text: Kneading is a normal comfort habit left over from nursing as a kitten.
    - asked: purr*
      text: Purring usually means contentment, but cats also purr to soothe themselves when stressed or in pain.
    - asked: bring*, gift, present
      text: Bringing home prey is normal hunting behavior. Don’t punish it.
    - asked: knock*, push*
      text: Knocking things off is normal play, and a good way to get attention. Put them away, and add more play.
  openings:
    - Kneading, purring, head bumps and slow blinks usually show contentment, and chattering, pouncing and bringing home prey come from the hunting instinct. All are normal.
  facts:
    - text: Many pet cats have a strong instinct to hunt.
      sources: [sadek-2018-feline-feeding]
  steps:
    - do: Daily play with a wand toy gives it an outlet. A cat that catches prey needs regular worming.
    - call: Cats also purr when in pain, so see your vet if it comes with hiding or not eating.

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
    - Eating grass is normal, and doesn’t usually mean that {name} feels sick or lacks something.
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

- id: sleep
  match:
    - $amount, normal, all day, so much, a lot, hours + sleep*, nap
    - dream*, twitch* _ sleep
    - twitch*, paddl*, whimper* + asleep, sleep*
    - napping + hours, too much
  openings:
    - text: Kittens often sleep 16 to 20 hours a day, and need undisturbed naps.
      when: {species: cat, under_age_months: 12}
    - text: Puppies often sleep 16 to 20 hours a day, and need undisturbed naps.
      when: {species: dog, under_age_months: 12}
    - text: Adult dogs sleep about 10 to 14 hours a day, and seniors more.
      when: {species: dog}
    - Adult cats sleep about 12 to 16 hours a day, and seniors more.
  facts:
    - Twitching and little noises during sleep are normal dreaming.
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
  openings:
    - Cats learn from rewards. Spraying water, shouting or scruffing only teaches them to fear you.
  facts:
    - text: Meeting a cat’s needs for space and social contact reduces unwanted behavior.
      sources: [ellis-2013-feline-environmental-needs]
  steps:
    - avoid: Don’t use essential oils or citrus sprays as deterrents, since they can harm a cat.
    - do: Offer a better option, such as a high perch near the counter, reward {name} for using it, and keep food put away.
    - do: To teach a cue or trick, use tiny treats in sessions of a few minutes.

- id: cat-body-language
  species: cat
  match:
    - happy, content, loves me, like me, body language, tail + $sign, know, mean, tell
    - pick _ up, picking up, hold a cat + how, best, way, hate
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
  go_now:
    - "{name} may have eaten a poisoned rodent."

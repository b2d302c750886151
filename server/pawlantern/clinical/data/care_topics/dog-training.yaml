- id: training-methods
  species: dog
  match:
    - sit, stay, come, lie down, heel, tricks + teach*, train*, learn*
    - wont listen, doesnt listen, ignores me, clicker
    - obedience, teach him, teach her, teach my dog, teach my pup*
    - train him, train her, train my, train a, to train, training, trainer + $pet
  strong_match:
    - shock collar, electric collar, prong collar, choke chain, bark collar, alpha, dominan*, pack leader, boss, top dog, punish*, smack*, spank*, discipline
    - e collar + train*, ok, cruel, recall, shock
    - the boss, whos boss, who is boss, top dog
  direct_answers:
    - asked: own bed, off the bed, off the sofa, off the couch, off the furniture + sleep, get, teach*, train*, keep
      text: Make {name}’s own bed the best place, with treats and chews there. Guide {them} back calmly each time, reward it, and keep the rule consistent.
      selects_topic: true
    - asked: old dog, too old, too late, older
      text: It is never too late. Older dogs learn well with short, reward-based sessions.
    - asked: when, what age, start
      text: Start as soon as {name} comes home, from about 8 weeks, with a few minutes of reward-based training at a time.
      when: {under_age_months: 12}
    - asked: shock, prong, choke, e collar, electric
      text: Shock, prong and choke collars aren’t recommended. They work through pain, and can cause fear and aggression.
    - asked: alpha, dominan*, pack leader, boss, top dog
      text: You don’t need to be the “alpha”. Dominance theory is outdated, and forcing a dog down causes fear.
    - asked: teach* + sit
      text: Hold a treat at {name}’s nose and move it slowly up and back. Reward as {they} sits, and add the word once it is reliable. Don’t push {them} down.
  openings:
    - Reward the behavior you want, and prevent or ignore the rest. Dogs aren’t trying to dominate us.
  facts:
    - text: Punishment-based training can harm a dog’s physical and mental health, and works no better than rewards.
      sources: [ziv-2017-aversive-training]
  steps:
    - do: Teach what to do instead, such as sitting to greet, and reward it at once. Keep sessions to a few minutes, and add distractions slowly.
    - do: Start at any age, be consistent, and choose a reward-based trainer if you need help.
    - avoid: Avoid shock, prong and choke collars, hitting and pinning.

- id: leash-pulling
  species: dog
  match:
    - pull, pulls, pulling + leash, lead, $walk, stop
    - loose leash, loose lead, harness
  strong_match:
    - walk nicely, walk properly, walk to heel, walk on a lead, walk on a leash, drags me
    - pulls, pulling + prong, choke chain, leash, lead
    - drag*, pull*, yank* + down the street, down the road, on walks, my arm, like a train
  direct_answers:
    - asked: harness + best, which, what, type
      text: Choose a well-fitted, Y-shaped harness that leaves the shoulders free. It spares the neck, which matters most for flat-faced dogs.
    - asked: head collar, halti, gentle leader, headcollar
      text: A head collar can help with a strong dog if it is introduced slowly with treats and never jerked. It doesn’t replace training.
      selects_topic: true
    - asked: prong, choke, shock, slip lead
      text: Prong, choke and shock collars aren’t recommended. Use rewards and a well-fitted harness.
  openings:
    - Dogs pull because it gets them where they want to go, so make a loose leash pay better.
  steps:
    - do: Stop when the leash tightens, move on when it slackens, and reward {name} often for being beside you.
    - do: A well-fitted harness with a front clip helps, and spares the neck.
    - do: Practice somewhere quiet first, and keep to the same rule on every walk.
    - avoid: Prong, choke and shock collars aren’t recommended.
    - avoid: Don’t jerk the leash or punish, which can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]

- id: house-training
  species: dog
  match:
    - $young + accidents, peeing in, pees in, weeing in, pooping in, pooing in
    - clean in the house, go outside to wee, go outside to pee
  strong_match:
    - pee, wee, poo, poop, toilet + in the house, indoors, inside + stop, how
    - rub* _ nose in
    - pees inside, wees inside, poos inside, pees indoors, poops inside, toilets inside, ask to go out, go potty
    - wee, wees, weeing, pee, pees, peeing, poo, poos, poops, pooping, accident + in the house, indoors, inside, on the floor, on the carpet + $young, month old, still, train*
    - potty train*, house train*, housetrain*, toilet train*, housebreak*, house break*, pee pad, puppy pad, hold _ bladder, hold _ pee, hold it
    - wake, waking, alarm + pee, wee, toilet, potty + night, him, her, puppy
  direct_answers:
    - asked: pee*, wee*, urinat*, piddl*, dribbl* + excit*, greet*, say hello, visitors, submissive, come home
      text: Excitement or submissive urination is involuntary, and most puppies outgrow it. Keep greetings calm and low, ideally outside, and don’t scold.
      selects_topic: true
    - asked: overnight, through the night, at night
      text: Most puppies can last the night by about 4 to 5 months. Until then, plan one or two quiet toilet trips.
    - asked: pad
      text: Pads can slow house-training, since they teach a puppy to go indoors. If you use them, move them gradually toward the door and then outside.
    - asked: nose
      text: Punishing accidents only teaches fear, and makes a puppy hide them.
  openings:
    - Take {name} out after waking, eating and playing, and every hour or two, and reward right on the spot.
  facts:
    - A puppy can hold on for about an hour per month of age, and most are reliable by around 6 months.
  steps:
    - do: Supervise indoors, watch for sniffing or circling, and clean accidents with an enzyme cleaner. Expect night trips at first.
    - avoid: Never scold or rub {their} nose in it. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - call: See your vet if a trained dog starts having accidents, or there is straining or blood.
    - do: Keep to regular mealtimes and the same toilet spot, and take {them} out last thing at night.

- id: crate-training
  species: dog
  match:
    - where + should _ sleep
    - playpen, puppy pen
    - cage + like, sleep, night, cruel, how long
  strong_match:
    - crate, crated, crating
    - $young + cries at night, crying at night, cry at night, through the night, whining at night, all night
  direct_answers:
    - asked: cruel, mean, unkind
      text: A crate isn’t cruel if it is introduced gently and used for short spells.
    - asked: work, 8 hour*, eight hour*, all day, 9 hour*, full time
      text: A working day is too long in a crate. Arrange a sitter, walker or daycare, since a young puppy needs a break every two to three hours.
    - asked: crate rest, cage rest, strict rest
      text: On crate rest, allow only short leashed toilet trips. Ease boredom with food puzzles, chews and company, and feed a little less.
      selects_topic: true
    - asked: how long, hours
      text: Limit crating by day to three or four hours for an adult, and about an hour per month of age for a puppy.
    - asked: cry*, cries, whin*, scream*, ignore
      text: Don’t leave {name} to cry it out. Move the crate beside your bed, offer a calm toilet trip, and build up more slowly.
  openings:
    - Introduce a crate slowly, as a comfortable den, and never as a punishment.
  steps:
    - avoid: Don’t leave {name} to cry in distress, or crate for more than three to four hours by day, and less for a young puppy.
    - do: Choose one big enough to stand, turn and stretch out in.
    - do: Feed meals in it with the door open, then close it for slowly longer spells, with a chew. Expect night-time toilet trips at first.
    - do: Keep it by your bed to begin with, since most puppies prefer to sleep near people.
      sources: [kinsman-2020-puppy-sleep]
    - do: Add soft bedding, and take off the collar first.

- id: socialization
  strong_match:
    - sociali*, puppy class*
  openings:
    - text: The key time for kittens is about 2 to 9 weeks, but gentle, positive experiences help at any age.
      when: {species: cat}
    - The key time for puppies is about 3 to 14 weeks, so start before vaccines are finished.
  facts:
    - text: Puppies that went to classes after one vaccination had no extra risk of parvovirus.
      sources: [stepita-2013-puppy-socialisation]
      when: {species: dog}
    - text: Experiences in those weeks are critical to how a cat’s behavior develops.
      sources: [graham-2024-kitten-socialisation]
      when: {species: cat}
    - Missing out makes fear and aggression more likely later. Keep every meeting positive, and never force one.
  steps:
    - do: Offer short, happy meetings, with treats, with people, places, sounds, handling and healthy vaccinated animals. Let {name} set the pace, at any age.
    - avoid: Avoid dog parks and unknown dogs until the vaccines are complete. Carry {them} in public meanwhile.
      when: {species: dog, under_age_months: 12}

- id: body-language
  species: dog
  match:
    - wag, wags, wagging, body language, lick* me, follow* me, roll* in, tilt* _ head, yawn*
  direct_answers:
    - asked: tilt* _ head + why, cute
      text: A brief head tilt while listening is normal. One that stays can mean ear or balance trouble, and needs a vet.
      selects_topic: true
    - asked: follow* me, follows, shadow
      text: Following you is normal for a social animal. It is a problem only if {name} panics when left.
    - asked: spin*, circl*, turn* around, scratch*, dig* + before lying, before laying, before he lies, before she lies, his bed, her bed, before poo*
      text: Circling or scratching before settling is a normal nesting instinct.
      selects_topic: true
    - asked: guilt*
      text: The “guilty look” is a response to your tone, not remorse. A dog can’t link a telling-off to something done earlier.
      selects_topic: true
    - asked: chas* _ tail, tail chasing, chas* shadows, chas* lights
      text: Occasional tail chasing is play. If it is frequent or hard to interrupt, it can be compulsive or a sign of itch or pain, and needs a vet.
      selects_topic: true
    - asked: lick* + my feet, my hands, my legs, me so much, me all the time
      text: Licking you is normal. It is a greeting, gets attention and tastes salty. Don’t let {name} lick wounds or skin creams.
      selects_topic: true
    - asked: roll* in
      text: Rolling in smelly things is a normal instinct. Use a leash or a good recall near temptation, and wash with a dog shampoo.
      selects_topic: true
    - asked: kick* + after poo*, after he poo*, after she poo*, after pee*, after wee*, grass after
      text: Kicking up the ground afterward is normal scent marking.
      selects_topic: true
    - asked: wag*
      text: A wag means arousal, not always friendliness. Wide, loose wags are relaxed, and high, stiff ones are a warning.
    - asked: bury, buries, burying + treat, bone, toy, chew, food
      text: Burying food or toys is a normal instinct to save them for later. Offer a little less, and remove anything that will spoil.
      selects_topic: true
    - asked: way to pick up a, how to pick up a, how to lift a, way to lift a + dog, puppy
      text: Lift with one arm under the chest and the other under the hindquarters, keeping the back level. Never lift by the legs, collar or scruff.
      selects_topic: true
  openings:
    - Read the whole dog. A loose, wiggly body means ease, while a stiff one means tension even if the tail is wagging.
  facts:
    - Yawning, lip licking and turning away often mean “give me space”.
  steps:
    - call: A change in behavior is often the only sign of illness, so mention anything new to your vet.
      sources: [camps-2019-medical-behaviour]
    - do: Give {name} room when you see those signs, and never punish a growl.

- id: adolescence
  species: dog
  match:
    - brat*, naughty, nightmare, rebel*, stubborn + months
  strong_match:
    - forgot* _ training, stopped listening
    - calm down, settle down, mellow + age, when, ever, will
    - adolescen*, teenage
    - ignor*, stopped listening, naughty, regress*, forgot* + 7 months, 8 months, 9 months, 10 months, 11 months
  openings:
    - Adolescence runs from about 6 to 18 months, and most dogs settle between 1 and 3 years, large and working breeds later.
  facts:
    - Lapses in training are normal and pass. Neutering doesn’t replace training or exercise.
  steps:
    - do: Keep up daily exercise, sniffing and food puzzles, make time for rest, and reward calm behavior.
    - avoid: Don’t turn to punishment when training slips. It can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - do: Go back to basics with short, rewarding sessions, and use a long line if recall slips.

- id: chasing-cats
  species: dog
  strong_match:
    - chas* _ cat, chas* _ kitten, chas* squirrel*, chas* car*, chas* bike*, prey drive, leave _ cat alone
  openings:
    - Chasing rewards itself, so prevent it while you teach something else.
  steps:
    - do: Use a leash or gates, and give any cat high places and a dog-free room. Don’t leave them alone together.
    - do: Reward {name} for looking back at you, starting far enough away that {they} can stay calm.
    - avoid: Don’t punish. It can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - call: Get a qualified behaviorist’s help if {they} stalks, fixates or has hurt an animal.

- id: recall
  species: dog
  match:
    - recall, come when called, come back when, wont come back, off lead, off leash, off the lead, off the leash, runs off
    - come back, comes back + call*, park, get him, get her, teach*, train*
  openings:
    - Make coming back the best thing that happens on a walk, and keep {name} on a long line until it is reliable.
  steps:
    - do: Start indoors with one cheerful cue and a tasty reward every time. Then practice in a fenced space, adding distance and distractions slowly.
    - do: Often call, reward and let {them} go again, so that it doesn’t always end the fun.
    - avoid: Never scold a slow return or use a shock collar. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - do: Let {them} off only in a safe place away from roads and livestock, with an ID tag and microchip.

- id: jumping-up
  species: dog
  match:
    - jump*, leap* + visitors, guests, people, strangers, me, everyone, kids
    - jumping up, jumps up, jump up
  openings:
    - Dogs jump up because it gets attention, so turn away quietly and reward four paws on the floor.
  steps:
    - do: Teach {name} to sit for greetings, use a leash or gate when visitors arrive, and ask everyone to follow the same rule.
    - avoid: Don’t knee, push or shout. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]

- id: digging
  species: dog
  match:
    - dig, digging + garden, yard, lawn, hole, fence, stop, why, flower*
    - digging, digs, holes in _ lawn, holes in _ garden, holes in _ yard
  openings:
    - Digging is normal, and grows with boredom, heat or a wish to escape.
  steps:
    - do: Give {name} a spot where digging is allowed, with buried toys, and fence off the rest. Add exercise, food puzzles and shade, and supervise time outside.
    - avoid: Don’t punish it. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]

- id: muzzles
  species: dog
  strong_match:
    - muzzle + train*, cruel, wear*, type, best, basket, need
  openings:
    - A well-fitted basket muzzle isn’t cruel. It lets a dog pant, drink and take treats.
  steps:
    - do: Introduce it over days, letting {name} eat treats from it before you fasten it.
    - avoid: Don’t use a fabric muzzle for walks, since it stops panting, or any muzzle to stop barking or while {they} is alone.
    - call: A muzzle doesn’t treat aggression. Pain or illness can be the cause, so see your vet.
      sources: [camps-2019-medical-behaviour]

- id: reluctant-walking
  species: dog
  strong_match:
    - refus*, wont, doesnt want, stops, sits down, lies down, plants + walk, walks, go out, go outside + how, why, tips, help
    - sniff* + on walks, on the walk, everything
  direct_answers:
    - asked: sniff*
      text: Let {name} sniff. It is good mental exercise, and calming.
    - asked: rain*
      text: Many dogs dislike rain. Go out with {name}, try a coat or a sheltered spot, keep it short and reward at once.
  openings:
    - A dog that stops on walks is usually afraid, sore, hot or tired rather than stubborn.
  steps:
    - do: Let {them} pause, reward moving on, and try a quieter route and a comfortable harness. Never drag or scold.
    - call: If it is new, see your vet. A change in behavior is often the only sign of pain.
      sources: [camps-2019-medical-behaviour]

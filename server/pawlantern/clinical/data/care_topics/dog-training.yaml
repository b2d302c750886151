- id: training-methods
  species: dog
  match:
    - jump* + visitors, guests, people, strangers, me, everyone
    - sit, stay, come, lie down, drop it, leave it, heel, tricks + teach*, train*, learn*
    - wont listen, doesnt listen, ignores me, clicker, jump* at, jump* up
    - off lead, off leash, off the lead, off the leash
    - train, training, trainer + $pet
    - obedience, recall, come when called, come back when, jumping up, jumps up, jump up, jumping on, teach him, teach her, teach my dog, teach my pup*, digging, digs
  strong_match:
    - shock collar, prong collar, choke chain, bark collar, alpha, dominan*, pack leader, punish*, smack*, spank*, discipline
  openings:
    - Reward the behavior you want, and prevent or ignore the rest. Dogs aren’t trying to dominate us.
  facts:
    - text: Punishment-based training can harm a dog’s physical and mental health, and works no better than rewards.
      sources: [ziv-2017-aversive-training]
  steps:
    - do: Teach what to do instead, such as sitting to greet. Keep sessions to a few minutes, and add distractions slowly.
    - do: For recall, practice on a long line and always reward coming back.
    - avoid: Avoid shock, prong and choke collars, hitting and pinning.

- id: leash-pulling
  species: dog
  match:
    - pull, pulls, pulling + leash, lead, $walk, stop
    - loose leash, loose lead, harness
  strong_match:
    - walk nicely, walk properly, walk to heel, walk on a lead, walk on a leash, drags me
    - pulls, pulling + prong, choke chain, leash, lead
  openings:
    - Dogs pull because it gets them where they want to go, so make a loose leash pay better.
  steps:
    - do: Stop when the leash tightens, move on when it slackens, and reward {name} often for being beside you.
    - do: A well-fitted harness with a front clip helps, and spares the neck.
    - avoid: Avoid choke, prong and shock collars. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]

- id: house-training
  species: dog
  match:
    - $young + accidents, peeing in, pees in, weeing in, pooping in, pooing in
  strong_match:
    - pee, wee, poo, poop, toilet + in the house, indoors, inside + stop, how
    - rub* _ nose in
    - pees inside, wees inside, poos inside, pees indoors, poops inside, toilets inside, ask to go out, go potty
    - wee, wees, weeing, pee, pees, peeing, poo, poos, poops, pooping, accident + in the house, indoors, inside, on the floor, on the carpet + $young, month old, still, train*
    - potty train*, house train*, housetrain*, toilet train*, housebreak*, house break*, pee pad, puppy pad, hold _ bladder, hold _ pee, hold it
  openings:
    - Take {name} out after waking, eating and playing, and every hour or two, and reward right on the spot.
  facts:
    - A puppy can hold on for about an hour per month of age, and most are reliable by around 6 months.
  steps:
    - do: Supervise indoors, and clean accidents with an enzyme cleaner.
    - avoid: Never scold or rub {their} nose in it. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - call: See your vet if a trained dog starts having accidents, or there is straining or blood.

- id: crate-training
  species: dog
  match:
    - where + should _ sleep
    - playpen, puppy pen
  strong_match:
    - crate*
    - $young + cries at night, crying at night, cry at night, through the night, whining at night, all night
  openings:
    - Introduce a crate slowly, as a comfortable den, and never as a punishment.
  facts:
    - text: Most puppies choose to sleep near people when they can.
      sources: [kinsman-2020-puppy-sleep]
  steps:
    - do: Feed meals in it with the door open, then close it for slowly longer spells. At night, keep it by your bed at first and expect toilet trips.
    - avoid: Don’t leave {name} to cry in distress, or crate for more than three to four hours by day, and less for a young puppy.

- id: socialization
  strong_match:
    - sociali*, puppy class*
  openings:
    - The key time is about 3 to 14 weeks for puppies and 2 to 9 weeks for kittens, so start before vaccines are finished.
  facts:
    - text: Puppies that went to classes after one vaccination had no extra risk of parvovirus.
      sources: [stepita-2013-puppy-socialisation]
      when: {species: dog}
    - text: Meeting a cat’s needs for social contact reduces stress and unwanted behavior.
      sources: [ellis-2013-feline-environmental-needs]
      when: {species: cat}
  steps:
    - do: Offer short, happy meetings with people, sounds, handling and healthy vaccinated animals. Let {name} set the pace, at any age.
    - avoid: Avoid dog parks and unknown dogs until the vaccines are complete.
      when: {species: dog, under_age_months: 12}

- id: body-language
  species: dog
  match:
    - wag, wags, wagging, body language, lick* me, follow* me, roll* in, tilt* _ head, yawn*
  openings:
    - Read the whole dog. A loose, wiggly body means ease, while a stiff one means tension even if the tail is wagging.
  facts:
    - Licking you, following you and rolling in smelly things are normal. Yawning, lip licking and turning away often mean “give me space”.
  steps:
    - call: A change in behavior is often the only sign of illness, so mention anything new to your vet.
      sources: [camps-2019-medical-behaviour]

- id: adolescence
  species: dog
  strong_match:
    - forgot* _ training, stopped listening
    - calm down, settle down, mellow + age, when, ever, will
    - adolescen*, teenage
  openings:
    - Adolescence runs from about 6 to 18 months, and most dogs settle between 1 and 3 years, large and working breeds later.
  steps:
    - do: Keep up daily exercise, sniffing and food puzzles, make time for rest, and reward calm behavior.
    - avoid: Don’t turn to punishment when training slips. It can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]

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

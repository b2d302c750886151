- id: separation-anxiety
  strong_match:
    - alone, on his own, on her own, by himself, by herself + hates, cant be, cant cope, wont be, used to being, teach*, train*, upset, anxious, distress*
    - velcro dog, clingy + leave, alone
    - separation anxiety, seperation anxiety, separation
    - howl*, bark*, cries, cry, crying, whin*, destroy*, shred*, chew*, panic*, destruct*, wreck*, scream* + alone, we go, i go, we leave, i leave, im out, were out, im gone, were gone, im at work, left, go to work, the office
    - freak*, panic*, trash*, cries, crying, howl*, lose* it + when left, whenever i leave, my keys, without me, leave the house, go out
  direct_answers:
    - asked: second dog, another dog, companion
      text: A second dog seldom cures separation anxiety, because the distress is about being apart from you.
  openings:
    - Howling, destruction or accidents when left alone suggest separation anxiety. It is distress, not spite.
  facts:
    - text: Typical signs are barking, destruction or toileting only while the owner is out, and spoiling a dog has not been linked to it.
      sources: [flannigan-2001-separation-anxiety]
      when: {species: dog}
    - text: Illness can cause the same signs, so start with a vet check.
      sources: [camps-2019-medical-behaviour]
      when: {species: cat}
  steps:
    - do: Build up time alone gradually, from seconds, staying below the point of panic. Use a camera to check, and a sitter or daycare meanwhile.
    - avoid: Don’t punish or use an anti-bark collar. Punishment can harm a dog’s mental health.
      sources: [ziv-2017-aversive-training]
      when: {species: dog}
    - call: Ask your vet or a qualified behaviorist for a plan. Medicine can help.
    - do: Exercise or play first, leave a food toy, and keep departures and returns low-key.
    - avoid: Don’t punish, which adds to the distress.
      when: {species: cat}

- id: puppy-biting
  species: dog
  match:
    - bite, bites, biting, nip, nips, nipping, mouthing, mouthy + $young, hand, ankle, feet, play*, finger, stop, clothes
    - mouthing, nipping, piranha
    - mouth, chew* + my fingers, my hands, my toes, my sleeves
  strong_match:
    - land shark, landshark, needle teeth, sharp teeth, bite inhibition, bitey
  direct_answers:
    - asked: when + stop*, grow out
      text: Puppy biting usually eases by about 6 months, once teething is over.
  openings:
    - text: Mouthing and nipping are normal in puppies, and fade with consistent, gentle training.
      when: {under_age_months: 12}
    - Playful mouthing can be trained away. Biting with growling or a stiff body is different, and needs professional help.
  facts:
    - text: Puppies explore with their mouths, and teethe until about 6 months old.
      when: {under_age_months: 12}
  steps:
    - do: Redirect to a toy, and never play with bare hands. If teeth touch skin, pause play for a moment, then reward calm behavior.
    - do: Provide chews and plenty of naps, since overtired puppies bite more.
      when: {under_age_months: 12}
    - avoid: Don’t hit, hold the muzzle shut or pin {them} down. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - call: See a vet or qualified behaviorist if bites break the skin or come with guarding or fear.

- id: dog-aggression
  species: dog
  match:
    - other dogs, strangers, visitors, men + hates, barks at, goes for, lunges, doesnt like, snaps
    - aggress*, growl*, snaps, snapped, snapping, snap at, reactive, reactivity, lunge*, lunging, snarl*, bit someone
  strong_match:
    - resource guard*, guards, guarding, food aggress*, possessive
    - growl*, snap*, snarl* + bowl, his food, her food, eating + near, take, touch
  direct_answers:
    - asked: breed + aggressive, dangerous, vicious
      text: Breed says little about an individual dog. Genes, early experience, health and training all shape behavior.
      selects_topic: true
    - asked: bowl, food + growl*, guard*, aggress*, snap*
      text: Don’t take the bowl away to teach a lesson, which makes guarding worse. Give {name} space to eat, and toss treats as you pass.
    - asked: guard*, possessive + toy, bone, chew, sofa, couch, bed, things
      text: Don’t grab things from {name} or confront {them}, which makes guarding worse. Trade for something better, and put away what {they} guards.
    - asked: break up, separate, stop + dog fight, dogs fighting, a fight, dogfight
      text: Keep your hands away from their heads and collars. Use a loud noise, water or a barrier, then keep them apart and have a vet check any bite.
      selects_topic: true
    - asked: reactive, reactivity, lung*, other dogs
      text: Stay far enough from other dogs that {name} can stay calm, and reward {them} for looking at them and back at you. Close the distance over weeks.
  openings:
    - Growling and snapping usually come from fear, pain or guarding, not dominance.
  facts:
    - text: A change in behavior is often the only sign of pain or illness.
      sources: [camps-2019-medical-behaviour]
  steps:
    - call: Start with a vet check, then see a qualified, reward-based behaviorist.
    - do: "Keep everyone safe meanwhile: keep your distance from triggers, let {name} eat undisturbed, trade treats for objects, and keep children away."
    - avoid: Never punish a growl, which is a warning. Punishment can harm a dog’s mental health.
      sources: [ziv-2017-aversive-training]

- id: barking
  species: dog
  match:
    - yap*, howl*, whin*, woof* + stop, why, always, constantly, neighbo*
    - postman, mailman, doorbell, delivery driver
    - bark, barks, barking
    - yap*, be quiet, so vocal
    - ballistic, berserk, goes mad, goes nuts, goes crazy, kicks off + door, mailman, postman, deliver*, amazon, window, knock*
  strong_match:
    - citronella, anti bark, bark collar + bark*, collar
  direct_answers:
    - asked: collar
      text: Anti-bark collars, whether shock or citronella, aren’t recommended. They punish the barking without fixing its cause, and can add fear.
    - asked: howl* + siren, music, ambulance, singing
      text: Howling at sirens or music is a normal instinct to answer a similar sound.
      selects_topic: true
    - asked: whin*
      text: Whining can mean a need, anxiety or pain, so rule those out first. If it is for attention, wait for quiet and reward that.
    - asked: doorbell, door bell, knock*
      text: Play the doorbell sound quietly and reward calm, then teach {name} to go to a mat for a treat when it rings.
  openings:
    - Find out why {name} barks, whether from alarm, boredom, fear or a wish for attention, and deal with that.
  steps:
    - do: Block the view of triggers, add exercise and food puzzles, and reward quiet moments. Don’t respond to barking for attention.
    - avoid: Don’t shout or use a shock or spray collar. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - call: Ask your vet if it is new, or happens only when {they} is alone.
    - do: Teach a “quiet” cue with treats, and have everyone respond the same way.

- id: destructive-chewing
  species: dog
  match:
    - chew, chewing, chews, destroy*, shred* + furniture, shoe, everything, sofa, couch, stop, table, wall, cord, cable, sock
    - chew*, gnaw*, destroy* + $furniture, shoe, slipper, every toy, things
  openings:
    - Chewing is normal, especially in young or bored dogs, so give it a safe outlet.
  facts:
    - text: Destruction that happens only while you are out may be separation anxiety.
      sources: [flannigan-2001-separation-anxiety]
    - text: Teething adds to it until about 6 months old.
      when: {under_age_months: 12}
  steps:
    - do: Put tempting things away, offer stuffed rubber toys, and praise {name} for using them. Add exercise and sniffing games.
    - avoid: Don’t punish after the fact. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
    - do: Use a pen or a safe room when you can’t supervise, and trade a toy for anything {they} takes.
  go_now:
    - "{name} may have swallowed fabric, string or a piece of a toy."

- id: stool-eating
  species: dog
  strong_match:
    - coprophag*, eat* _ poo*, eat* _ feces, eat* _ faeces, eat* _ stool
    - $stool eating, raid* _ litter*
  openings:
    - Eating stools is a common, if unpleasant, dog habit. It rarely means that something is missing from the diet.
  facts:
    - text: About 16% of dogs do it often, with no link to diet, and owners report that commercial deterrents hardly ever work.
      sources: [hart-2018-coprophagy]
  steps:
    - do: It can spread worms, so pick up stools right away, block access to litter boxes, reward coming away, and keep worming up to date.
    - call: See your vet if it is new, or comes with weight loss, diarrhea or great hunger.
    - avoid: Don’t punish it or chase {name}, which teaches gulping.

- id: mounting
  strong_match:
    - hump*, mounting, mounts
  openings:
    - Humping is normal in both sexes, neutered or not, and is more often excitement or stress than sex or dominance.
  facts:
    - text: A change in behavior can be a sign of illness, so see your vet if it starts suddenly.
      sources: [camps-2019-medical-behaviour]
  steps:
    - do: Calmly interrupt and redirect to a toy or a short break. Neutering reduces it in some males, but doesn’t replace training.
    - avoid: Don’t punish it. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
      when: {species: dog}

- id: noise-fear
  strong_match:
    - vacuum, hoover, bangs, gunshot*, sirens + scared, afraid, terrified, fear, hates
    - firework, thunder*, bonfire night, loud noise, fourth of july, 4 th of july, new years eve, noise phobia, storms
    - july 4 th, july 4, diwali, guy fawkes, bangs
  direct_answers:
    - asked: vacuum, hoover
      text: Let {name} leave the room, and never chase {them} with it. Pair the vacuum with treats, first switched off and then running at a distance.
  openings:
    - Keep {name} indoors with a cozy hiding place, closed curtains and background sound. It is fine to comfort {them}.
  facts:
    - text: Pairing noises with food or play is one of the most effective treatments, while most herbal and pheromone products are too weak for real fear.
      sources: [riemer-2023-noise-fears]
      when: {species: dog}
    - text: Cats frightened by fireworks tend to hide and cower.
      sources: [dale-2010-firework-fear]
      when: {species: cat}
  steps:
    - do: Get outings done before dark, shut doors and windows, and check ID tags and the microchip. Between events, pair quiet recordings with treats.
    - call: For panic, ask your vet well ahead about prescription medicine. Don’t give human sedatives, and never punish.
    - do: Let {name} stay hidden, lock the cat flap and put a litter box nearby.
      when: {species: cat}

- id: anxiety
  match:
    - hides, hiding, under the bed + visitors, guests, people, strangers, new
    - anxious, anxiety, nervous, stress, stressed, scared, fearful, afraid, terrified, frightened, shy, timid + $pet
    - calming, feliway, adaptil, thundershirt, skittish
    - nervous rescue, confidence
  strong_match:
    - jealous + boyfriend, girlfriend, partner, husband, wife, baby, new
    - shy, timid, scared, nervous + trust, bond, come round
  direct_answers:
    - asked: feliway, adaptil, pheromone, thundershirt
      text: It is safe to try and helps some pets a little, but works best alongside changes at home and training.
    - asked: jealous
      text: What looks like jealousy is usually insecurity about a change. Keep {name}’s routine, and have the new person give meals, treats and play.
    - asked: $sign, tell
      text: Stress shows as hiding, over-grooming, eating less, toileting outside the box or new aggression.
      when: {species: cat}
    - asked: $sign, tell
      text: Stress shows as lip licking, yawning, panting, pacing, a tucked tail or hiding.
      when: {species: dog}
    - asked: get depressed, be depressed, get depression, get sad
      text: Pets can become withdrawn after a loss or a change, but pain and illness look the same, so see your vet first.
      selects_topic: true
    - asked: hide, hides, hiding + visitor, guest, stranger
      text: Hiding from visitors is normal. Give {name} a quiet room with food, water and a litter box, and ask guests to let {them} approach first.
      when: {species: cat}
      selects_topic: true
  openings:
    - Give {name} a predictable routine, a safe retreat and the choice to move away from what is frightening.
  facts:
    - text: Pain or illness can lie behind a change in behavior.
      sources: [camps-2019-medical-behaviour]
    - text: A home that meets a cat’s needs reduces stress and stress-related illness.
      sources: [ellis-2013-feline-environmental-needs]
      when: {species: cat}
    - Confidence builds over weeks to months, so go at {their} pace.
  steps:
    - do: Pair mild versions of the trigger with treats, and never force or punish. Pheromones and calming aids help only a little.
    - call: If it is new, severe or not improving, see your vet about a behaviorist and medicine.
    - do: Keep up daily play or exercise, and let {name} approach new people in {their} own time.

- id: dog-parks
  species: dog
  match:
    - dog park, rough play, play fight*, playing or fighting, too rough
    - daycare, day care
  direct_answers:
    - asked: daycare, day care
      text: Daycare suits some sociable dogs, but every day can be exhausting. Build in rest days, and watch for reluctance or irritability.
  openings:
    - Dog parks and group play suit sociable, fully vaccinated dogs, but not every dog enjoys or needs them.
  facts:
    - Good play is loose and bouncy, with pauses and turn-taking. Stiff bodies, pinning or one dog trying to leave mean that it is time for a break.
    - text: Vaccines beyond the core ones are chosen by a dog’s lifestyle and risk.
      sources: [ellis-2022-aaha-canine-vaccination]
  steps:
    - do: Supervise closely, keep parasite control current, and leave if {name} seems uneasy.
    - avoid: Skip them with a young puppy, or a dog that is in heat, unwell or fearful.

- id: scavenging
  species: dog
  match:
    - scaveng*, off the ground, off the street, off the pavement, off the sidewalk, raid* _ bin, raid* _ trash
    - drop it, leave it + teach*, train*, learn*, command, cue
  strong_match:
    - drop things, drop stuff, let go of, give things back, give it back + get, teach*, train*
  openings:
    - Teach “leave it” and “drop it” by trading for something better, every time.
  steps:
    - do: Start at home with dull objects, and reward {name} for looking up at you on walks. Use a leash, or a basket muzzle for a determined scavenger, and secure the trash.
    - avoid: Don’t chase or pry things away, which teaches gulping and guarding. Punishment can do harm and works no better than rewards.
      sources: [ziv-2017-aversive-training]
  go_now:
    - "{name} may have swallowed bait, mushrooms, moldy food or an object."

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
  direct_answers:
    - asked: nail cap, claw cap, soft paws
      text: Soft nail caps are safe for indoor cats if fitted well, and are replaced every four to six weeks. {name} still needs a scratching post.
      selects_topic: true
  openings:
    - Scratching is a normal need, so redirect it rather than trying to stop it.
  facts:
    - It keeps the claws in shape, stretches the body and marks territory.
  steps:
    - do: Put a tall, sturdy post or a flat scratcher right beside the target, and reward {name} for using it.
    - do: Cover the spot with a throw or double-sided tape, and trim the claw tips every few weeks.
    - avoid: Don’t punish or spray water.
    - avoid: Don’t declaw, which is linked to back pain, biting and litter box problems.
      sources: [martell-moran-2018-declawing]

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
    - asked: automatic, self cleaning, robot
      text: Self-cleaning boxes suit some cats, but can scare others and hide changes in urine or stool. Keep an ordinary box too.
    - asked: where should, where do, where to, where is, location, next to
      text: Put litter boxes somewhere quiet and easy to reach, away from food, water and noisy appliances.
    - asked: which litter, what litter, best litter, kind of litter, type of litter, scented, covered, hooded
      text: Choose fine, unscented, clumping litter and a large, open box, which most cats prefer.
    - asked: $frequency
      text: Scoop at least once a day, and empty and wash the box every week or two.
    - asked: train*, teach*
      text: Most kittens use a box by instinct. Keep one close by, and never punish accidents.
      when: {under_age_months: 12}
    - asked: clump*
      text: Use a non-clumping litter until about 4 months old, since small kittens may swallow it.
      when: {under_age_months: 12}
    - asked: litter + chang*, switch*, swap* + type, brand, different, new, wood, pellet, crystal
      text: Change litter gradually over a week or two, mixing in more of the new kind, or offer both side by side.
      selects_topic: true
    - asked: litter, $stool + flush*
      text: Don’t flush litter or cat stool. It blocks pipes and can spread Toxoplasma, so bag it and put it in the trash.
      selects_topic: true
    - asked: toilet train*, use the toilet, use the human toilet
      text: Training a cat to use the toilet isn’t recommended. It prevents digging, gets hard with age and hides changes in the urine.
      selects_topic: true
    - asked: two cats, 2 cats, both cats
      text: Two cats need three litter boxes, in separate places.
    - asked: three cats, 3 cats
      text: Three cats need four litter boxes, in separate places.
    - asked: kick*, scatter*, track*, fling* + litter
      text: Digging is normal. A larger, high-sided box with a mat outside keeps the litter in.
    - asked: smell*, odor, odour, stink*
      text: To control the smell, scoop once or twice a day and wash the box weekly. Skip scented litter and air fresheners, which put cats off.
  openings:
    - Provide one litter box per cat, plus one extra, in separate quiet places away from food.
  facts:
    - text: A good setup prevents most toileting outside the box.
      sources: [carney-2014-house-soiling]
  steps:
    - do: Use a low-sided box and non-clumping litter for a small kitten, and place {them} in it after meals and naps.
      when: {under_age_months: 12}
    - call: See your vet if {name} starts going outside the box or much more often.
    - do: Choose boxes about one and a half times {name}’s length, and unscented litter. Cats may avoid a dirty or shared one.
    - do: Scoop daily, and wash the box every week or two with mild soap.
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
    - do: Scoop daily, and put the boxes in quiet places away from food.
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
    - do: Provide one litter box per cat plus one, and try a pheromone diffuser.
      when: {species: cat}
  go_now:
    - "{name} strains and passes little or no urine."

- id: exercise-dogs
  species: dog
  match:
    - $walk + a day, per day, daily, every day, skip*, miss*, enough, too much, minutes, miles, km, hour
    - $amount, how long, how far, $frequency, need + $walk
    - exercis*, mental stimulation, tire _ out, is bored, seems bored, boredom, enrichment, hyper
    - wear _ out, tire him, tire her, burn off energy, how much activity, round the block, around the block
  strong_match:
    - 5 minute rule, five minute rule
  direct_answers:
    - asked: $young, how long, how far, how much + walk*, exercis*
      text: Keep walks short and frequent, at {their} own pace. Five minutes per month of age, once or twice a day, is a rough guide.
      when: {under_age_months: 12}
    - asked: treadmill
      text: A treadmill can add exercise if {name} is introduced slowly, never tied on and always supervised. It doesn’t replace sniffing on walks.
      selects_topic: true
    - asked: rain*, indoor*, inside, mental*
      text: Training games, food puzzles and hiding treats to sniff out will tire {name} indoors.
    - asked: dog in a flat, dog in an apartment, live in a flat, live in an apartment + ok, okay, cruel, fair, happy
      text: Most dogs can live happily in an apartment, with enough walks, toilet trips, play and company.
      selects_topic: true
  openings:
    - text: Growing joints are easily overloaded, so free play suits a puppy better than long walks. About five minutes of walking per month of age is a rough guide.
      when: {under_age_months: 12}
    - text: Most older dogs do best with two or three shorter, gentle walks every day.
      when: {senior: true}
    - Most adult dogs need 30 minutes to two hours of activity a day, with working breeds at the top of that range.
  facts:
    - text: Exercise is the most common trigger of heatstroke, so ease off in warm weather.
      sources: [hall-2020-heat-illness-triggers]
    - text: Flat-faced dogs are at greater risk of overheating.
      sources: [hall-2020-heat-illness-triggers]
      when: {breed_groups: [flat-faced]}
  steps:
    - avoid: Avoid jogging, long hikes and repeated jumping until growth ends, at 12 to 18 months.
      when: {under_age_months: 12}
    - do: Add sniffing time, training games and food puzzles, and build up distance gradually.
    - call: Stop and see your vet if {name} limps, coughs, lags behind or is stiff afterward.
    - do: Split it into at least two walks a day, and adjust it to {their} breed, age and health.
      when: {min_age_months: 12}

- id: running-with-dogs
  species: dog
  strong_match:
    - stairs, steps, jump* off, jump* on, agility, fetch, frisbee + breeder, till, until, joints, hips, growth plate, months
    - jog*, run with, running with, canicross, agility, stairs, long hike + $young, when, age, old, start, can
    - run, running, jog*, 5 k, 10 k, bike, cycling, hike, hiking + with me, join me, come, beside, old enough, growing, too young, yet
    - hike, hiking, run, running, jog* + 4 months, 5 months, 6 months, 7 months, 8 months, 9 months, 10 months, month old
  direct_answers:
    - asked: ball launcher, ball thrower, chuckit, fetch + bad, joints, too much, ok
      text: Fetch is fine in moderation, but repeated sprints, leaps and sudden stops strain joints. Warm up first, keep throws low and few, and skip it in heat or with arthritis.
      selects_topic: true
    - asked: run*, jog*, bike, hik*
      text: Not yet. Keep to short walks and free play for now.
      when: {under_age_months: 12}
    - asked: stair*, steps
      text: Carry a small puppy on long flights of stairs until about 3 to 4 months, then allow slow, supervised use. Limit jumping off furniture.
      when: {under_age_months: 12}
    - asked: run*, jog*, bike, hik*
      text: A healthy adult can run with you, if you build up gradually and avoid the heat. Flat-faced dogs shouldn’t.
      when: {min_age_months: 18}
  openings:
    - Wait until growth is finished, at about 12 months for small dogs and 18 months for large ones, before running, long hikes or repeated jumping.
  facts:
    - Repeated impact can harm growing joints. Free play is fine, and a small puppy is best carried on long flights of stairs.
    - text: Exercise is the most common trigger of heatstroke, and flat-faced dogs are at greater risk.
      sources: [hall-2020-heat-illness-triggers]
  steps:
    - do: Get your vet’s go-ahead, build up over weeks on soft ground, and go in the cool of the day.
    - do: Bring water, and stop if {name} lags, limps or pants heavily.

- id: cat-enrichment
  species: cat
  match:
    - cat tree, window perch, small flat, small apartment, studio, catnip toy
    - bored, boredom, enrich*, exercis*, play, playtime, toy, entertain*, stimulat*, lonely, keep _ happy
  strong_match:
    - laser
    - exercis*, move more, more active + fat, lazy, overweight, get
  direct_answers:
    - asked: laser
      text: Lasers are fine for short games if you end with a toy or treat to catch. Never aim at the eyes.
    - asked: lonely
      text: Cats can get bored or lonely, though many prefer to be the only cat. Daily play and attention matter more than a companion.
  openings:
    - Give {name} two or three play sessions of 10 to 15 minutes a day, plus places to climb, hide and scratch.
  facts:
    - text: Meeting a cat’s needs for space and social contact reduces stress, illness and unwanted behavior.
      sources: [ellis-2013-feline-environmental-needs]
    - Boredom shows as overeating, over-grooming, pestering or rough play.
  steps:
    - do: Offer small meals in puzzle feeders.
      sources: [sadek-2018-feline-feeding]
    - do: Use wand toys and let {them} catch the “prey”. End laser games with a toy or treat, and never aim at the eyes.
    - do: Add a window perch and boxes, and rotate toys to keep them interesting.
    - do: Supervise play with string toys.
    - avoid: Put string toys away afterward. Swallowed string is especially dangerous for cats.
      sources: [hayes-2009-gastrointestinal-foreign-bodies]

- id: outdoor-access
  species: cat
  match:
    - outside, outdoors, indoors, go out, catio, harness, leash, cat flap + let, keep, cruel, should, when, safe, better, ok, walk, can
    - indoor, inside + cruel, versus, vs, outdoor
    - roam*, indoors only, indoor only, outdoor cat, inside only + should, let, miss*, die, cruel, fair, safe*, happy
  strong_match:
    - lead, leash, harness + walk*, train*, outside, take
    - let* him out, let* her out, let* them out, let* _ kitten out, let* _ cat out
  direct_answers:
    - asked: neighbour*, neighbor* + going to, goes to, feeding, visits, house
      text: Ask the neighbor not to feed {name} or let {them} in, and check that nothing at home, such as another pet, is driving {them} away.
      selects_topic: true
    - asked: neighbours cat, neighbors cat, other cats, strange cat, another cat + flap, cat door, coming in, getting in, comes in
      text: Fit a microchip cat flap that opens only for {name}, and keep food away from it.
      selects_topic: true
    - asked: lead, leash, harness
      text: Many cats can learn to walk on a well-fitted harness, never a collar. Start indoors with treats, over weeks, and let {name} set the pace.
    - asked: cat flap, catflap, cat door + teach*, train*, use, using, wont
      text: Prop the flap open and lure {name} through with treats, lowering it a little each day. Never push {them} through.
      selects_topic: true
    - asked: when, what age, how old, first time
      text: Wait until {name} is neutered, fully vaccinated and microchipped, usually at about 6 months, and start with short, supervised outings in daylight.
  openings:
    - Cats can live happily indoors if they have enough to do, and are safer there.
  facts:
    - text: Roaming gives exercise and stimulation, but adds risks from traffic, disease, poisons and getting lost.
      sources: [tan-2020-outdoor-cats]
  steps:
    - do: Provide daily play, climbing space and scratching posts. A catio, or a harness introduced slowly indoors, gives safe time outside.
    - do: In a new home, wait three to four weeks. Keep {them} in at night, with flea and worm control up to date.
    - do: "{name} should be neutered, vaccinated and microchipped before any roaming, usually at about 6 months."

- id: swimming
  species: dog
  match:
    - swim*, lake, pool, beach, life jacket
  strong_match:
    - lake, pond, river, reservoir + swim*, paddl*
  direct_answers:
    - asked: lake, pond, river, reservoir
      text: Check for warning signs, and keep {name} out of water with green scum or a strong current. Don’t let {them} drink it.
    - asked: pool, chlorine
      text: A well-kept pool is safe for a supervised swim. Show {name} the way out, don’t let {them} drink it, and rinse off afterward.
    - asked: green, algae, scum
      text: Keep {name} out of green or scummy water. Toxic algae can kill within hours.
  openings:
    - Swimming is good exercise, but not every dog can swim, so always supervise.
  facts:
    - text: Some blue-green algae can kill dogs that swim in or drink the water.
      sources: [backer-2013-blue-green-algae]
  steps:
    - do: Start in shallow water, and never throw {them} in. Use a life jacket for a flat-faced, short-legged or new swimmer. Bring fresh water and take breaks, since swallowing a lot while playing is dangerous, then rinse the coat and dry the ears.
    - avoid: Don’t let {name} drink sea or pool water, or go near water with scum on it.
  go_now:
    - "{name} coughs, vomits, or is wobbly or breathing hard after swimming."

- id: camping
  species: dog
  match:
    - hike, hiking, trail + bring, pack, need, tips, know
  strong_match:
    - camping, campsite, backpacking, caravan
  openings:
    - Before a trip outdoors, update {name}’s tick prevention, vaccines, ID tag and microchip details.
  facts:
    - text: Some blue-green algae can kill a dog that swims in or drinks the water.
      sources: [backer-2013-blue-green-algae]
  steps:
    - do: Bring water, the usual food and a first-aid kit, and note the nearest emergency vet. Check for ticks and sore paws daily.
    - avoid: Keep {them} leashed near wildlife and fires, and never leave {them} in a hot tent or car.

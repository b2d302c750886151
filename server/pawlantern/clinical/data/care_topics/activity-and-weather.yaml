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

- id: running-with-dogs
  species: dog
  strong_match:
    - stairs, steps, jump* off, jump* on, agility, fetch, frisbee + breeder, till, until, joints, hips, growth plate, months
    - jog*, run with, running with, canicross, agility, stairs, long hike + $young, when, age, old, start, can
    - run, running, jog*, 5 k, 10 k, bike, cycling, hike, hiking + with me, join me, come, beside, old enough, growing, too young, yet
  direct_answers:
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
  openings:
    - Give {name} two or three short play sessions a day, plus places to climb, hide and scratch.
  facts:
    - text: Meeting a cat’s needs for space and social contact reduces stress, illness and unwanted behavior.
      sources: [ellis-2013-feline-environmental-needs]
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

- id: hot-weather
  match:
    - hot, warm, humid, sunny + out, outside, today, day, weather, flat, apartment, room + $pet
    - cooling mat, cooling vest, air con*, paddling pool, fan on
    - summer, pavement, the heat + $pet
    - too hot, hot weather, heatwave, heat wave, hot day, keep _ cool, cool _ down, hot pavement, hot asphalt, hot outside
    - too hot, how hot, degrees, heat, hot + $walk
  strong_match:
    - heatstroke, heat stroke, overheat*, heat exhaustion
    - overheat* + flat faced
    - pavement, asphalt, tarmac, sidewalk + hot, burn*, temperature
    - too warm, too hot, how hot, what temp* + $walk, walkies, outside, out
  direct_answers:
    - asked: ice bath, wet towel, cold water + cool*, overheat*, heatstroke, hot
      text: Cold water is safe and best for cooling an overheated dog. Pour it over the body and fan, rather than covering {them} with a wet towel.
      when: {species: dog}
      selects_topic: true
    - asked: $sign
      text: Heatstroke shows as heavy panting, drooling, red gums, vomiting, wobbling and collapse. It is an emergency.
    - asked: pavement, sidewalk, asphalt, tarmac, paw
      text: Hold the back of your hand on the ground for seven seconds. If it is too hot for you, it will burn paws.
    - asked: cool
      text: Offer shade, cold water, a fan and something damp to lie on, and rest during the heat of the day.
  openings:
    - text: Heatstroke can kill within an hour. Take care above about 20 °C (68 °F), and skip exercise above about 27 °C (80 °F).
      when: {species: dog}
    - Cats cope with heat if they can get away from it, so provide shade, airflow and plenty of water.
  facts:
    - text: Exercise triggers about three quarters of cases, and flat-faced and older dogs are at extra risk.
      sources: [hall-2020-heat-illness-triggers]
      when: {species: dog}
    - text: In cats, the trigger is hot surroundings.
      sources: [hall-2022-heat-illness-surveillance]
      when: {species: cat}
  steps:
    - do: Walk early or late, keep to the shade and bring water. If the pavement is too hot for your hand, it is too hot for paws.
      when: {species: dog}
    - avoid: Never leave {name} in a parked car, shed or sunroom.
    - do: If {they} overheats, cool first with cold water and moving air, then go to the vet.
      sources: [hall-2023-heatstroke-cooling]
      when: {species: dog}
    - do: If {they} overheats, wet the coat with cool water and fan {them} on the way to the vet.
      when: {species: cat}
  go_now:
    - There is heavy panting, drooling, vomiting, wobbling or collapse.

- id: parked-car
  strong_match:
    - in the car, in my car + while i, while we, minutes, mins, window
    - leave, left, leaving, wait, stay + in the car, in a car, in my car, parked car, hot car
    - truck, van, car + windows down, windows cracked, window cracked, windows open, while i shop, while i run, while i pop
  openings:
    - Don’t leave {name} in a parked car, even briefly or with the windows cracked.
  facts:
    - A car can become deadly within minutes on a mild day.
    - text: Any dog can get heatstroke in a hot car, and flat-faced breeds most easily.
      sources: [hall-2020-heat-illness-triggers]
      when: {species: dog}
    - text: Hot surroundings are the usual trigger of heat illness in cats.
      sources: [hall-2022-heat-illness-surveillance]
      when: {species: cat}
  steps:
    - do: Leave {them} at home instead. If you see a pet in distress in a car, call the police.
  go_now:
    - There is heavy panting, drooling, wobbling or collapse. Cool with cold water first.

- id: cold-weather
  match:
    - cold + night, sleep*, outside, walk*, weather + $pet
    - heating on, heated bed, heat pad
    - feel the cold, get cold, gets cold, in the cold, is he cold, is she cold, keep _ warm
    - too cold, how cold, cold weather, frostbite, hypothermia, need a coat, wear a coat
    - too cold, how cold, snow + $walk, outside
    - need, wear + jumper, sweater, jacket
    - minus, below zero, below freezing, in the snow + go out, walk*, play, outside
    - winter, snow, freezing + $pet
    - sweater, jumper, jacket, coat + wear*, winter, cold, buy, put
  direct_answers:
    - asked: eat* snow, eat* _ snow
      text: A little clean snow is harmless, but a lot upsets the stomach, and it can hide road salt or antifreeze.
      selects_topic: true
    - asked: coat, jumper, sweater, jacket
      text: Small, lean, thin-coated, very young and old dogs benefit from a coat in the cold. Thick-coated breeds rarely need one.
      when: {species: dog}
  openings:
    - Small, thin-coated, very young and old pets feel the cold below about 7 °C (45 °F). Below about −7 °C (20 °F), keep any outing short.
  steps:
    - do: Use a coat for a small or short-haired dog, dry {them} off afterward, and stay off frozen ponds.
      when: {species: dog}
    - do: Provide a warm place to sleep indoors, and head in if {name} shivers or lifts {their} paws. Wipe salt and grit off paws after time outside.
    - do: Keep {them} in on freezing nights, and check under the car before starting it.
      when: {species: cat}
    - avoid: Clean up antifreeze spills, since a few licks can kill.
      when: {species: dog}
    - avoid: Clean up antifreeze spills. A cat that swallows any needs the antidote within about three hours.
      sources: [connally-2010-ethylene-glycol]
      when: {species: cat}
  go_now:
    - "{name} is cold and weak, confused or no longer shivering."

- id: road-salt
  match:
    - booties, boots + $pet
  strong_match:
    - road salt, ice melt, rock salt, grit, gritted, de icer, deicer, sidewalk salt
    - salt + paw, pavement, sidewalk, road
  openings:
    - Road salt and ice melt can irritate and crack paws, and make {name} ill if licked off.
  facts:
    - text: Salt poisoning can cause vomiting, diarrhea, drooling and an abnormal walk.
      sources: [gulersoy-2021-salt]
      when: {species: dog}
  steps:
    - do: Rinse or wipe the paws and belly after every outing, and dry between the toes.
    - do: Use boots or a paw balm, and a pet-safer product at home.
    - avoid: Don’t let {them} lick {their} paws clean or drink from slush.
  go_now:
    - "{name} is vomiting, wobbly or trembling, or may have licked antifreeze."

- id: sunburn
  strong_match:
    - sunburn*, sun burn*, sunscreen, sun cream, sunblock, suncream
    - spf, sun lotion, sunbath*
  openings:
    - Pets can get sunburned, especially on white ears, pink noses and thinly furred skin. Over time it can cause skin cancer.
  steps:
    - do: Keep {name} out of the midday sun, and put a sunscreen labeled for {their} species on the ear tips and nose.
    - avoid: Avoid human sunscreens with zinc oxide or salicylates, which are toxic if licked.
    - call: Have any crusty or non-healing patch checked.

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
    - do: Use a life jacket for a flat-faced, short-legged or new swimmer. Bring fresh water and take breaks, since swallowing a lot while playing is dangerous, then rinse the coat and dry the ears.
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

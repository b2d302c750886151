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
    - asked: too hot, how hot, walk*
      text: A flat-faced dog can overheat even on a mildly warm day, so walk only when it is cool.
      when: {species: dog, breed_groups: [flat-faced]}
    - asked: ice bath, wet towel, cold water + cool*, overheat*, heatstroke, hot
      text: Cold water is safe and best for cooling an overheated dog. Pour it over the body and fan, rather than covering {them} with a wet towel.
      when: {species: dog}
      selects_topic: true
    - asked: $sign
      text: Heatstroke shows as heavy panting, drooling, red gums, vomiting, wobbling and collapse. It is an emergency.
    - asked: pavement, sidewalk, asphalt, tarmac, paw
      text: Hold the back of your hand on the pavement for seven seconds. If it is too hot for you, it will burn paws.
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
    - do: Close the blinds, add water bowls and wet food, and offer a cool floor or damp towel to lie on.
      when: {species: cat}
  go_now:
    - There is heavy panting, drooling, vomiting, wobbling or collapse.

- id: parked-car
  strong_match:
    - in the car, in my car + while i, while we, minutes, mins, window
    - leave, left, leaving, wait, stay + in the car, in a car, in my car, parked car, hot car
    - truck, van, car + windows down, windows cracked, window cracked, windows open, while i shop, while i run, while i pop
  direct_answers:
    - asked: winter, cold
      text: A parked car isn’t safe in winter either. It quickly gets dangerously cold, or hot in the sun.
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
    - At 21 °C (70 °F) outside, the inside can pass 38 °C (100 °F) in about 20 minutes.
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
  strong_match:
    - frostbite, hypothermia
  direct_answers:
    - asked: frostbite
      text: Frostbite affects ear tips, paws and the tail, which turn pale, cold and then sore. Warm them with lukewarm water, don’t rub, and see a vet.
    - asked: temperature, heating, thermostat + house, home, room, indoors
      text: Most pets are comfortable at about 18 to 24 °C (65 to 75 °F). Very young, old and thin-coated ones need a warm bed.
      selects_topic: true
    - asked: eat* snow, eat* _ snow
      text: A little clean snow is harmless, but a lot upsets the stomach, and it can hide road salt or antifreeze.
      selects_topic: true
    - asked: coat, jumper, sweater, jacket
      text: Small, lean, thin-coated, very young and old dogs benefit from a coat in the cold. Thick-coated breeds rarely need one.
      when: {species: dog}
  openings:
    - Small, thin-coated, very young and old pets feel the cold below about 7 °C (45 °F). Below about −7 °C (20 °F), keep any outing short.
  facts:
    - Long exposure risks hypothermia and frostbite.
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
    - boots, booties + snow, ice, winter, salt
  direct_answers:
    - asked: boots, booties
      text: Most dogs manage without boots, but they protect against salt, ice balls and extreme cold.
  openings:
    - Road salt and ice melt can irritate and crack paws, and make {name} ill if licked off.
  facts:
    - text: Salt poisoning can cause vomiting, diarrhea, drooling and an abnormal walk.
      sources: [gulersoy-2021-salt]
      when: {species: dog}
    - text: Antifreeze is the greater winter danger. A cat that swallows any needs the antidote within about three hours.
      sources: [connally-2010-ethylene-glycol]
      when: {species: cat}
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

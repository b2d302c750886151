- topic: hot-weather
  questions:
    - what temperature is too warm for walkies
    - how do I keep her cool in a heatwave
    - signs of heatstroke
    - will the sidewalk burn his paws
    - its 32 degrees, ok to take him out?
    - no AC in my apartment, will she cope this summer
    - is it too warm out for her today
    - how do I stop him overheating
    - 90 degrees here, can we still walk
    - how can I tell if the pavement is too hot
    - how do I cool her down
    - best time to walk in summer
    - is a fan enough on hot days
    - is 25 degrees too hot for a walk
    - how do I know if the pavement is too hot
    - are cooling coats any good
    - how do I keep the cat cool in summer

- topic: parked-car
  questions:
    - can he wait in the car while I pop into the shop
    - ok to leave her in the truck with the windows down
    - how long can a dog stay in a parked car
    - is 10 mins in the car alone fine if its cloudy
    - can she stay in the car while we eat lunch
    - just running into the store, can I leave him in the car
    - windows cracked, is she ok in the car for a bit

- topic: cold-weather
  questions:
    - how cold is too cold for a walk
    - does he need a coat in winter
    - should I leave the heating on for her
    - do dogs feel the cold
    - is it ok to play in the snow for long
    - does a whippet need a jumper
    - its minus 5, can we still go out
    - does she need a sweater in the snow
    - what temp is too cold for him outside
    - can she stay out in freezing weather
    - how do I keep him warm in winter
    - is snow bad for paws
    - does a whippet need a jumper
    - is it too cold for her to be out overnight
    - how long can he play in the snow

- topic: road-salt
  questions:
    - is the grit on the pavements bad for paws
    - how do I protect her feet from ice melt
    - does he need boots in winter
    - they salted the sidewalks, should I wash his feet
    - is de-icer harmful to walk on

- topic: sunburn
  questions:
    - can dogs get sunburnt
    - does my white cat need sunscreen on her ears
    - can I put my spf on his nose
    - she sunbathes all day, is that risky
    - which sun lotion is pet safe

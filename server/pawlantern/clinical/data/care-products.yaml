# Products that owners name in questions. A description completes the sentence "Frontline is ...".
- names: [Frontline]
  description: a flea and tick treatment with separate versions for dogs and cats.
- names: [Stronghold, Revolution]
  description: a prescription spot-on for fleas and some other parasites, with separate versions for dogs and cats.
- names: [Advantix]
  description: a flea and tick spot-on for dogs only. Its permethrin can kill a cat.
- names: [Bravecto, NexGard, Simparica, Credelio]
  description: a prescription flea and tick medicine of the isoxazoline class.
- names: [Simparica Trio, NexGard Plus, NexGard Spectra]
  description: a monthly tablet that covers heartworm and some gut worms as well as fleas and ticks.
- names: [Advocate, Advantage Multi]
  description: a monthly prescription spot-on for fleas, mites and several worms. It doesn’t cover ticks or tapeworms.
- names: [Seresto]
  description: a flea and tick collar. Fakes are common, so buy it from a vet or an authorized seller.
- names: [Capstar]
  description: a tablet that kills adult fleas for about a day, with no lasting protection.
- names: [Heartgard, Interceptor]
  description: a monthly prescription heartworm preventive. It doesn’t cover fleas or ticks.
- names: [Drontal, Milbemax, Panacur]
  description: a wormer that is dosed by species and weight.
- names: [Librela]
  description: a monthly injection for arthritis pain in dogs. Ask your vet about its reported side effects, which include wobbliness and weakness.
- names: [Solensia]
  description: a monthly injection for arthritis pain in cats.
- names: [Cytopoint]
  description: an injection that eases allergic itching in dogs for about four to eight weeks.
- names: [YuMOVE, Cosequin, Dasuquin]
  description: a joint supplement, not a pain medicine.
- names: [Feliway, Adaptil]
  description: a synthetic pheromone. It is safe, but the evidence that it helps is mixed.
- names: [ThunderShirt]
  description: a snug wrap. It may ease mild fear a little, but isn’t enough for panic.
- names: [Dentastix, Greenies]
  description: a brand of dental chew.
- names: [PlaqueOff]
  description: a seaweed powder sold to reduce plaque.
- names: [FortiFlora, Pro-Kolin]
  description: a probiotic made for pets.
- names: [Colgate, Sensodyne]
  description: a human toothpaste, which pets must not swallow.
- names: [Dreamies, Temptations, Churu]
  description: a brand of treat, not a meal.
- names: [Royal Canin, Purina]
  description: an established maker that employs veterinary nutritionists.
- names: [Embark, Wisdom Panel]
  description: a cheek-swab DNA test.

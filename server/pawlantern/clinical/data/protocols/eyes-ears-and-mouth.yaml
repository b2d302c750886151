# Complaints of the eyes, ears and teeth.
- complaint: ear-infection
  title: Ear problem
  level: soon
  window: 2 days
  related: [eye-ear-normal, mild-balance-hearing]
  reasons:
    - A smelly or itchy ear may be inflamed.
    - text: Ear inflammation is common and often painful.
      sources: [oneill-2021-otitis-externa]
    - text: In cats, a waxy ear doesn’t always mean mites, so it needs a look before any treatment.
      sources: [tyler-2019-ear-mites]
      when: { species: cat }
  steps:
    - do: Keep the ear dry.
    - avoid: Don’t use drops, swabs or home remedies until a vet has seen the eardrum.
  red_flags: [balance, pain]
  questions:
    - text: How sore does the ear seem?
      options:
        - label: Itchy, but fine to touch
        - label: Very sore, or the flap is puffed up
          phrases: [yelps, very sore, very painful]
          window: today
          reason: An ear this sore needs pain relief today.

- complaint: eye-infection
  title: Eye problem
  level: soon
  window: 2 days
  related: [eye-ear-normal, eye-emergency]
  reasons:
    - text: Minor and serious eye problems look alike, so a vet should rule out an ulcer, glaucoma and dry eye before any drops.
      sources: [wynne-2020-ocular-emergencies]
    - text: In cats, infections such as herpesvirus and chlamydia are frequent causes.
      sources: [thiry-2009-feline-herpesvirus, gruffydd-jones-2009-chlamydia-conjunctivitis]
      when: { species: cat }
  steps:
    - do: Wipe away discharge with damp cotton, and stop any rubbing.
    - avoid: Don’t use human or leftover eye drops.
  red_flags: [eye]
  questions:
    - text: Is {name} squinting or pawing at the eye?
      options:
        - label: No, it’s wide open
        - label: Yes, squinting or pawing
          phrases: [squinting, squinty, pawing]
          window: today
          reason: Squinting means that the eye hurts, so it shouldn’t wait.
  modifiers:
    - when: { breed_groups: [flat-faced] }
      window: today
      reason: A flat face leaves the eyes exposed, and ulcers can deepen quickly.

- complaint: eye-ear-normal
  title: Mild eye or ear change
  level: wait
  related: [eye-infection, ear-infection]
  reasons:
    - A little clear tearing, a crumb of sleep, light wax or a brief head shake is usually normal.
    - text: In cats, ear wax doesn’t have to mean mites.
      sources: [tyler-2019-ear-mites]
      when: { species: cat }
  steps:
    - do: Wipe gently with damp cotton, on the outside only.
    - avoid: Don’t use swabs or human drops.
    - do: Check the ears weekly. Ear inflammation is common in dogs, especially those with hanging ears.
      sources: [oneill-2021-otitis-externa]
      when: { species: dog }
  book_if:
    call: Book a visit for redness, squinting, colored discharge, a smell or constant scratching.
  red_flags: [eye, balance]
  questions:
    - text: Do you see any of these?
      options:
        - label: Looks clear and comfortable
        - label: A smelly, red or itchy ear
          complaint: ear-infection
        - label: A red, goopy or squinting eye
          complaint: eye-infection

- complaint: dental-disease
  title: Teeth or gums
  level: soon
  window: 7 days
  related: [teething-shedding]
  reasons:
    - Bad breath, red gums or a damaged tooth often mean dental disease, even if {name} still eats.
    - text: Gum disease is painful, and a vet can treat it.
      sources: [bellows-2019-aaha-dental-care]
  steps:
    - do: Offer soft food, and put hard chews away for now.
    - avoid: Don’t brush sore gums, or use human toothpaste or painkillers.
  red_flags: [bleeding, choking]
  questions:
    - text: Is {name} managing to eat?
      options:
        - label: Yes, as usual
          phrases: [eating normally, eating fine, eating well]
        - label: Yes, but dropping food or chewing on one side
          phrases: [dropping food, one side]
          window: 3 days
          reason: Trouble chewing means that it hurts.
        - label: No, or the face is swollen
          window: today
          reason: Not eating or a swollen face can mean an abscess.

- complaint: mild-balance-hearing
  title: Balance or hearing change
  level: soon
  window: 7 days
  related: [acute-neurological, ear-infection]
  reasons:
    - A gradual change in hearing or balance can come from the ears, the joints or the nerves.
    - text: Even in an older pet, it shouldn’t simply be put down to age, as treatment can help.
      sources: [dhaliwal-2023-aaha-senior-care]
  steps:
    - do: Film it for the vet, add rugs for grip and block steep stairs.
    - do: Keep {name} on a leash or indoors, away from traffic.
  red_flags: [balance, paralysis, seizure]
  questions:
    - text: How did it start?
      known_if: [months, weeks, gradually]
      options:
        - label: Slowly, over weeks
        - label: Over the last few days
          window: today
          reason: A change this quick should be checked today.

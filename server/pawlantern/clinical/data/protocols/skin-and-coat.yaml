# Itching, sores, hair loss and lumps.
- complaint: mild-itch
  title: Mild itching
  level: wait
  related: [itchy-skin]
  reasons:
    - A little scratching with healthy-looking skin can be watched at home.
    - text: Fleas are worth ruling out, as they turn up all year round.
      sources: [farrell-2023-fleas]
  steps:
    - do: Comb for fleas or black specks, and check that prevention is up to date.
    - avoid: Don’t use human creams or essential oils.
  book_if:
    call: Book a visit if it lasts more than a week, or the skin gets red, bald or sore.
  red_flags: [allergic]
  questions:
    - text: How does the skin look?
      known_if: [skin looks fine, skin looks normal, skin is fine]
      options:
        - label: It looks healthy
        - label: Red, sore or losing hair
          phrases: [raw, scabs, scabby, bald]
          complaint: itchy-skin

- complaint: itchy-skin
  title: Itchy skin
  level: soon
  window: 7 days
  related: [mild-itch, skin-infection, hair-loss]
  reasons:
    - Itching like this rarely settles until its cause is treated.
    - text: Vets rule out fleas and other look-alikes before calling it an allergy.
      sources: [hensel-2015-atopic-dermatitis]
      when: { species: dog }
    - text: In cats, fleas, food and other allergies are the usual causes, and they look alike.
      sources: [hobi-2011-pruritus-cats]
      when: { species: cat }
  steps:
    - do: Check that flea prevention is up to date for every pet at home.
    - do: Use a cone or a T-shirt to protect sore spots.
    - avoid: Don’t use human creams or home remedies. Undiluted tea tree oil can poison pets.
      sources: [khan-2014-tea-tree-oil]
  red_flags: [allergic]
  questions:
    - text: Is the skin broken?
      options:
        - label: No, just itchy or pink
        - label: Yes, raw or oozing
          phrases: [raw, oozing, weeping]
          window: 2 days
          reason: Broken skin gets infected easily.

- complaint: skin-infection
  title: Skin sore or infection
  level: soon
  window: 2 days
  related: [itchy-skin, abscess-minor-wound]
  reasons:
    - A sore, oozing or crusty patch is often infected, and licking makes it spread.
    - text: Hot spots in dogs usually involve bacteria, and most have a trigger to find.
      sources: [holm-2004-hot-spots]
      when: { species: dog }
  steps:
    - do: Rinse it with saline or lukewarm water, pat it dry and stop the licking with a cone.
    - avoid: Don’t use peroxide or human creams. Undiluted tea tree oil can poison pets.
      sources: [khan-2014-tea-tree-oil]
  red_flags: [fever]
  questions:
    - text: Is it spreading quickly or very painful?
      options:
        - label: "No"
        - label: Yes, spreading or painful
          phrases: [spreading fast, spreading quickly]
          window: today
          reason: A sore that spreads quickly needs treatment today.

- complaint: hair-loss
  title: Hair loss
  level: soon
  window: 7 days
  related: [itchy-skin]
  reasons:
    - Bald patches can come from parasites, allergies, hormones or ringworm.
    - text: In one study, most cats that licked their fur off had a medical cause, not just stress.
      sources: [waisglass-2006-overgrooming]
      when: { species: cat }
  steps:
    - do: Take a photo, and check that flea prevention is up to date.
    - do: Wash your hands after touching it, as people can catch ringworm.
      sources: [moriello-2017-ringworm]
  red_flags: [allergic]
  questions:
    - text: How does the skin under it look?
      options:
        - label: Smooth or a bit flaky
        - label: Raw or oozing
          phrases: [raw, oozing, weeping]
          complaint: skin-infection

- complaint: nose-skin-lesion
  title: Sore on nose, lip or pads
  level: soon
  window: 7 days
  related: [skin-infection]
  reasons:
    - A crust, crack or swelling that doesn’t heal can be an infection, an immune problem or a growth, so it needs a look.
  steps:
    - do: Take a photo every few days, and keep {name} out of strong sun.
    - avoid: Don’t pick at it or use human creams. Undiluted tea tree oil can poison pets.
      sources: [khan-2014-tea-tree-oil]
  red_flags: [bleeding, allergic]
  questions:
    - text: How is {name} otherwise?
      options:
        - label: Bright and eating
          phrases: [eating normally, eating fine, eating well, acting normal]
        - label: Quiet or off food
          phrases: [not eating, won't eat, off his food, off her food, lethargic]
          window: today
          reason:
            text: Being quiet or off food can be a sign of pain or illness.
            sources: [camps-2019-medical-behaviour, delaney-2006-anorexia]

- complaint: lump
  title: Lump
  level: soon
  window: 7 days
  related: [abscess-minor-wound, normal-anatomy]
  reasons:
    - Many lumps are harmless, but only a vet’s test can tell which.
    - text: Fatty lumps, which often cause no trouble, get much more common as dogs age.
      sources: [oneill-2018-lipoma]
      when: { species: dog }
    - text: In cats, a lump near the nipples is often serious, so finding it early matters.
      sources: [morris-2013-mammary-tumours-cats]
      when: { species: cat }
  steps:
    - do: Photograph it next to a coin, so that you can track its size.
    - avoid: Don’t squeeze it or let {name} lick it.
  red_flags: [bleeding, allergic]
  questions:
    - text: Is it changing?
      options:
        - label: No, it’s staying the same
          phrases: [hasn't changed, same size]
        - label: Yes, it’s growing fast, red or oozing
          phrases: [growing fast, growing quickly, doubled, oozing]
          window: 2 days
          reason: A lump that’s changing quickly should be seen sooner.

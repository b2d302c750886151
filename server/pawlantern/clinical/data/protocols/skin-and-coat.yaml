# Skin, coat, nails, lumps and bites.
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
        - label: Normal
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
    - avoid: Don’t use human creams or tea tree oil, which can poison pets.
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
    - avoid: Don’t use peroxide, human creams or tea tree oil, which can poison pets.
      sources: [khan-2014-tea-tree-oil]
  red_flags: [fever]
  questions:
    - text: Is it spreading quickly or very painful?
      options:
        - label: "No"
        - label: "Yes"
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
    - text: Cats that lick their fur off usually have a medical cause, not just stress.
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
    - avoid: Don’t pick at it or use human creams. Tea tree oil can poison pets.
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
          reason: Being quiet or off food as well means it shouldn’t wait.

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

- complaint: abscess-minor-wound
  title: Wound or abscess
  level: soon
  window: today
  related: [minor-scrape, animal-attack]
  reasons:
    - Bites and punctures trap bacteria under the skin, and usually need cleaning and medicine from a vet.
    - text: After a bite, ask about testing for feline leukemia and FIV.
      sources: [goldkamp-2008-bite-wounds]
      when: { species: cat }
  steps:
    - do: Bathe it gently with saline or lukewarm water, and stop any licking.
    - avoid: Don’t squeeze it or use peroxide.
    - avoid: Don’t give human painkillers. Dogs and cats tolerate very little ibuprofen.
      sources: [dunayer-2004-ibuprofen]
      when: { species: dog }
  red_flags: [fever, bleeding]

- complaint: minor-scrape
  title: Minor scrape
  level: wait
  related: [abscess-minor-wound, broken-nail]
  reasons:
    - A shallow scrape or nick usually heals by itself within a week.
  steps:
    - do: Rinse it with saline or lukewarm water twice a day, and stop any licking.
    - avoid: Don’t use peroxide, human creams or tea tree oil, which can poison pets.
      sources: [khan-2014-tea-tree-oil]
  book_if:
    call: Book a visit if it swells, oozes or smells, or isn’t healing in 3 days.
  red_flags: [bleeding, trauma]
  questions:
    - text: What kind of wound is it?
      known_if: [scratch, graze, grazed, scrape, scraped, nick, quicked, dry]
      options:
        - label: Shallow, or just dry skin
        - label: A puncture, bite or gaping cut
          phrases: [puncture, gaping]
          complaint: abscess-minor-wound

- complaint: broken-nail
  title: Broken nail
  level: soon
  window: 2 days
  related: [minor-scrape, lameness]
  reasons:
    - A split or dangling nail is painful and can get infected. A vet can remove the loose part quickly.
  steps:
    - do: If it bleeds, press on it for 5 to 10 minutes with cornstarch or a clean cloth.
    - do: Keep it clean and dry, and stop any licking.
    - avoid: Don’t pull it off.
    - avoid: Don’t give human painkillers. Dogs and cats tolerate very little ibuprofen.
      sources: [dunayer-2004-ibuprofen]
  red_flags: [bleeding, fracture]

- complaint: insect-bite-mild
  title: Insect bite or sting
  level: wait
  related: [facial-swelling-hives, tick-bite]
  reasons:
    - A small bump from a bite or sting usually fades in a day or two.
    - text: Severe allergic reactions affect more than the skin, such as the gut or breathing.
      sources: [angelou-2020-anaphylaxis]
  steps:
    - do: Scrape out any stinger with a card, and hold a cool, damp cloth on the spot for 10 minutes.
    - do: Stay with {name} for the next few hours. Ask a vet before giving an antihistamine.
  book_if:
    call: Book a visit if it’s still growing tomorrow, or turns sore or oozy.
  red_flags: [allergic, breathing, snake]
  questions:
    - text: Where is the swelling?
      options:
        - label: Just at the bite, or there’s none
          phrases: [small bump, little bump, tiny bump]
        - label: Across the face, or in bumps all over
          phrases: [hives]
          complaint: facial-swelling-hives

- complaint: facial-swelling-hives
  title: Swollen face or hives
  level: soon
  window: today
  related: [insect-bite-mild, anaphylaxis]
  reasons:
    - Hives or a puffy face are usually an allergic reaction, and a vet can settle it quickly.
    - text: It becomes an emergency if it reaches the gut, circulation or breathing.
      sources: [angelou-2020-anaphylaxis]
  steps:
    - call: Call your vet now, and ask before giving any antihistamine.
    - do: Use a cool, damp cloth, loosen the collar and stay with {name}.
  red_flags: [allergic, breathing, snake]

- complaint: tick-bite
  title: Tick bite
  level: soon
  window: 3 days
  related: [insect-bite-mild]
  reasons:
    - Ticks can leave a sore spot, and some carry infections that show up weeks later.
    - text: Lyme disease is one, and it can be tested for and treated.
      sources: [littman-2018-lyme-borreliosis]
  steps:
    - do: If it’s still attached, grip it at the skin with fine tweezers or a tick hook and ease it out. Keep it for the vet.
    - avoid: Don’t burn it, crush it or smother it with oil.
  red_flags: [paralysis, breathing, pale-gums]
  questions:
    - text: How is {name} otherwise?
      options:
        - label: Bright and moving normally
        - label: Stiff, quiet or off food
          phrases: [stiff, lethargic, not eating]
          window: today
          reason: Feeling unwell after a tick should be checked today.
        - label: Wobbly, or the voice has changed
          complaint: toxin-animal

- complaint: skunk-dirt-grooming
  title: Something on the coat
  level: wait
  related: [harmless-ingestion]
  reasons:
    - Mud, sap, burrs or skunk spray on healthy skin can be cleaned up at home.
  steps:
    - do: Loosen anything sticky with a little cooking oil, then wash with pet shampoo. Keep it out of the eyes.
    - avoid: Don’t use scissors, solvents or tea tree oil, which can poison pets.
      sources: [khan-2014-tea-tree-oil]
  book_if:
    call: Book a visit if the skin or eyes turn red or sore, or a mat is tight against the skin.
  red_flags: [eye, vomiting]
  questions:
    - text: Could it be paint, fuel, antifreeze or another chemical?
      known_if: [skunk, skunked, mud, sap, burrs, seeds, honey, poo, poop]
      options:
        - label: "No"
        - label: "Yes"
          complaint: toxin-chemical

- complaint: teething-shedding
  title: Teething or shedding
  level: wait
  related: [healthy-puppy-kitten, hair-loss]
  reasons:
    - Baby teeth fall out from about 3 to 7 months, sometimes with a spot of blood. Shedding with healthy skin is normal at any age.
  steps:
    - do: Offer soft chew toys for sore gums, and brush out loose fur.
      when: { under_age_months: 12 }
    - do: Brush {name} regularly, and look over the skin as you go.
      when: { min_age_months: 12 }
    - do: Look after the teeth from early on, as gum disease is painful and prevention matters.
      sources: [bellows-2019-aaha-dental-care]
  book_if:
    call: Book a visit for bald patches, a broken tooth, or baby teeth still there at 7 months.
  red_flags: [bleeding, choking]

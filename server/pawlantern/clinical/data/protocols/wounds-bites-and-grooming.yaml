# Minor wounds, nails, bites, stings and coat care.
- complaint: abscess-minor-wound
  title: Wound or abscess
  level: soon
  window: today
  related: [minor-scrape, animal-attack]
  reasons:
    - text: A bite carries bacteria under the skin and easily gets infected, even if it looks small.
      sources: [davidson-1998-bite-wounds]
    - Punctures and abscesses usually need cleaning and medicine from a vet.
    - text: After a bite, ask about testing for feline leukemia and FIV.
      sources: [goldkamp-2008-bite-wounds]
      when: { species: cat }
  steps:
    - do: Bathe it gently with saline or lukewarm water, and stop any licking.
    - call: If a bat or other wild animal could have caused it, wear gloves and call now about rabies.
    - avoid: Don’t squeeze it or use peroxide.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  red_flags: [fever, bleeding]

- complaint: minor-scrape
  title: Minor scrape
  level: wait
  related: [abscess-minor-wound, broken-nail]
  reasons:
    - A shallow scrape or nick usually heals by itself within a week.
  steps:
    - do: Rinse it with saline or lukewarm water twice a day, and stop any licking.
    - avoid: Don’t use peroxide or human creams. Undiluted tea tree oil can poison pets.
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
    - text: A split or dangling nail can be very painful, and a vet can remove the loose part.
      sources: [linklater-2021-minor-injuries]
  steps:
    - do: If it bleeds, press on it with a clean cloth or cornstarch until it stops.
      sources: [linklater-2021-minor-injuries]
    - do: Keep it clean and dry, and stop any licking.
    - avoid: Don’t pull it off.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  red_flags: [bleeding, fracture]

- complaint: insect-bite-mild
  title: Insect bite or sting
  level: wait
  related: [facial-swelling-hives, tick-bite]
  reasons:
    - A small bump from a bite or sting usually fades in a day or two.
    - text: "A severe allergic reaction is different: it can also affect the gut or breathing."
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
      when: { species: dog }
    - text: In Australia, some ticks cause a paralysis that starts suddenly and moves up a cat’s body.
      sources: [leister-2018-tick-paralysis]
      when: { species: cat }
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
    - avoid: Don’t use scissors, solvents or essential oils. Undiluted tea tree oil can poison pets.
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
    - do: Offer soft chew toys for sore gums.
      when: { under_age_months: 12 }
    - do: Brush out loose fur, and look over the skin as you go.
    - do: Look after the teeth from early on, as gum disease is painful and prevention matters.
      sources: [bellows-2019-aaha-dental-care]
  book_if:
    call: Book a visit for bald patches, a broken tooth, or baby teeth still there at 7 months.
  red_flags: [bleeding, choking]

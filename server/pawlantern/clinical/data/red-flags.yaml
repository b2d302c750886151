# Emergency signs that protocols list by id, for their checklist and their "go now if" lines.
- id: breathing
  complaint: breathing-difficulty
  label: Trouble breathing
  sign: "{they} struggles to breathe, or breathes fast at rest."

- id: collapse
  complaint: collapse
  label: Collapsed or very weak
  sign: "{they} collapses, or is very weak or hard to wake."

- id: poison
  complaint: suspected-poisoning
  label: May have eaten something toxic
  sign: "{they} may have eaten something toxic."

- id: pale-gums
  complaint: pale-gums
  label: Pale or white gums
  sign: "{they} has pale or white gums."

- id: bloat
  complaint: bloat
  label: Swollen belly, or retching with nothing coming up
  sign: "{they} has a swollen belly, or retches and nothing comes up."

- id: vomiting
  complaint: severe-gastrointestinal
  label: Vomiting nonstop, or vomiting blood
  sign: "{they} vomits blood or can’t keep water down."

- id: bloody-stool
  complaint: severe-gastrointestinal
  label: Black stool, or a lot of blood
  sign: "{they} passes black or very bloody stool."

- id: object
  complaint: foreign-body
  label: May have swallowed string, a toy or a bone
  sign: "{they} may have swallowed string, a toy or a bone."

- id: no-urine
  complaint: urinary-blockage
  label: Straining with little or no pee
  sign: "{they} strains to pee and little or nothing comes out."

- id: seizure
  complaint: seizure
  label: A seizure
  sign: "{they} has a seizure."

- id: pain
  complaint: severe-pain
  label: Crying out in pain
  sign: "{they} keeps crying out or can’t settle from pain."

- id: paralysis
  complaint: paralysis
  label: Dragging a leg or can’t stand
  sign: "{they} drags a leg or can’t stand."

- id: fracture
  complaint: fracture
  label: Leg dangling or at an odd angle
  sign: A leg dangles or sits at an odd angle.

- id: trauma
  complaint: major-trauma
  label: Hit by a car, or had a bad fall
  sign: "{they} may have been hit by a car or had a bad fall."

- id: bleeding
  complaint: severe-bleeding
  label: Bleeding that won’t stop
  sign: Any bleeding goes on after 10 minutes of firm pressure.

- id: eye
  complaint: eye-emergency
  label: Eye bulging, injured or suddenly cloudy
  sign: An eye bulges, clouds over suddenly or looks injured.

- id: balance
  complaint: acute-neurological
  label: Falling over, circling or a sudden head tilt
  sign: "{they} suddenly tilts {their} head, circles or falls over."

- id: allergic
  complaint: anaphylaxis
  label: Swelling with vomiting or weakness
  sign: Any swelling reaches the throat, or comes with vomiting or weakness.

- id: fever
  complaint: high-fever
  label: Very hot and listless
  sign: "{they} is listless with a temperature of 104 °F (40 °C) or more."

- id: heat
  complaint: heatstroke
  label: Overheated, with panting that won’t ease
  sign: "{they} got hot and the panting doesn’t ease with rest and shade."

- id: open-wound
  complaint: wound-breakdown-prolapse
  label: Wound open, or tissue poking out
  sign: A wound splits open or tissue pokes out.

- id: choking
  complaint: choking
  label: Choking or pawing at the mouth in panic
  sign: "{they} chokes, or paws at {their} mouth in a panic."

- id: low-sugar
  complaint: diabetic-crisis
  label: Wobbly, trembling or vomiting
  sign: "{they} is wobbly, trembling, very sleepy or vomiting."

- id: cat-fasting
  complaint: cat-not-eating
  label: No food for 2 days, or yellow gums
  sign: "{they} eats nothing for 2 days, or {their} gums look yellow."
  when: {species: cat}

- id: womb
  complaint: pyometra
  label: Unwell, with pus from the vulva
  sign: "{they} seems unwell and has pus coming from the vulva."
  when: {sex: female, neutered: false}

- id: snake
  complaint: snake-bite
  label: May have been bitten by a snake
  sign: "{they} may have been bitten by a snake."

- id: toxic-plant
  complaint: toxin-plant
  label: It may be a lily, sago palm or other toxic plant
  sign: The plant could be a lily, a sago palm or another toxic kind.

# Where Live Check asks the owner to point the camera. A body part that the owner names outranks
# the complaint, and an earlier entry outranks a later one. Emergencies get no aim.
#   owner_words  a regular expression for the body part in the owner's description
#   complaints   the protocols that aim here when no body part is named
#   part         completes "the left ..." and "the same ... as in November"; only for paired parts
#   hint         the text on the viewfinder; `sided_hint` replaces it when the side is known
#   guidance     how to look and what to look for; the first statement that applies is spoken
#   allows_torch false where a bright light would dazzle the pet
- owner_words: \bears?\b
  complaints: [ear-infection, mild-balance-hearing]
  part: ear
  hint: Move closer to the ear
  sided_hint: Move closer to the $side ear
  guidance:
    - Lift the flap gently, and look for redness, swelling or discharge.

- owner_words: \beye(s|lids?)?\b
  complaints: [eye-infection]
  part: eye
  hint: Show both eyes, in soft light
  sided_hint: Move closer to the $side eye
  allows_torch: false
  guidance:
    - Without touching it, compare it with the other eye. Look for redness, cloudiness or squinting.

- owner_words: \b(teeth|tooth|gums?|mouth|lips?|tongue)\b
  complaints: [dental-disease]
  hint: Show the teeth and gums
  guidance:
    - If {name} allows it, lift the lip, and look for red gums, bleeding or a broken tooth.

- owner_words: \b(nose|nostrils?)\b
  complaints: [mild-sneezing, respiratory-infection, nose-skin-lesion]
  hint: Move closer to the nose
  allows_torch: false
  guidance:
    - Look for crusts, sores or discharge, and whether it’s on one side or both.

- owner_words: \b(face|muzzle)\b
  complaints: [facial-swelling-hives]
  hint: Show the face from the front
  allows_torch: false
  guidance:
    - Compare both sides, and look for puffiness around the eyes, lips and throat.

- owner_words: \b(paws?|foot|feet|pads?|toes?|nails?|claws?|dewclaws?)\b
  complaints: [broken-nail]
  part: paw
  hint: Move closer to the paw
  sided_hint: Move closer to the $side paw
  guidance:
    - Look between the pads and at each nail for a cut, a swelling or something stuck. Stop if it hurts.

- owner_words: \b(lumps?|bumps?|growth|mass)\b
  complaints: [lump]
  hint: Show the lump beside a coin
  guidance:
    - Part the fur, and hold a coin next to it for scale. Look for redness or broken skin, and don’t squeeze.

- owner_words: \b(wound|cut|scrape|incision|stitches|abscess)\b
  complaints: [abscess-minor-wound, minor-scrape, post-operative-check, healing-progress]
  hint: Move closer to the wound
  guidance:
    - Without touching it, look for gaping edges, swelling or pus.

- owner_words: \b(tick|sting|stung)\b
  complaints: [tick-bite, insect-bite-mild]
  hint: Move closer to the bite
  guidance:
    - Part the fur, and look for spreading redness, swelling or anything left in the skin.

- owner_words: \b(rash|hot ?spots?|bald|scabs?)\b
  complaints: [mild-itch, itchy-skin, skin-infection, hair-loss, parasites, skunk-dirt-grooming]
  hint: Part the fur and move closer
  guidance:
    - Part the fur where it’s worst, and look for redness, scabs, damp patches or black specks.

- owner_words: \blegs?\b
  complaints: [mild-limp, lameness, arthritis-back-pain]
  part: leg
  hint: Step back to show all four legs
  sided_hint: Step back to show the $side leg
  guidance:
    - Let {name} stand or walk freely. Look for swelling, or a leg that takes less weight.

- complaints: [anal-glands]
  hint: Show the area under the tail
  guidance:
    - Lift the tail gently, and look for swelling, redness or a sore.

- complaints: [cough, reverse-sneeze-hiccup, normal-exertion]
  hint: Show the chest from the side
  allows_torch: false
  guidance:
    - text: While {name} rests, watch the chest. Look for effort, or breathing with an open mouth.
      when: { species: cat }
    - While {name} rests, watch the chest. Look for effort, or the belly pushing with each breath.

- complaints:
    - single-vomit
    - persistent-vomiting
    - hairball
    - mild-diarrhoea
    - persistent-diarrhoea
    - blood-in-stool
    - constipation
    - gas-tummy-noises
  hint: Show the belly from the side
  guidance:
    - Without pressing, look for a swollen belly or a hunched back.

- complaints: [lethargy, reduced-appetite, skipped-meal, trembling, thirst-weight-change]
  hint: Show the gums
  guidance:
    - If {name} allows it, lift the lip. The gums should be pink and moist, not pale or yellow.

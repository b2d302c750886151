- id: skin-allergies
  match:
    - itch*, scratch* + always, constantly, spring, summer, season*, no fleas + $pet
    - allerg*, hay fever, hayfever, atop*, itchy skin, pollen, cytopoint, dry skin, dandruff
  strong_match:
    - itch*, dry skin + oatmeal, best thing, what can i, relief, help
  direct_answers:
    - asked: oatmeal, bath*, shampoo
      text: A lukewarm bath with an oatmeal pet shampoo can ease itching for a while, but doesn’t treat the cause.
      when: {species: dog}
  openings:
    - Allergies in pets mostly show as itchy skin, paw licking and ear infections. Fleas, pollen, dust mites and food are the usual causes.
  facts:
    - text: Vets rule out fleas and other look-alikes first, and year-round itching calls for a diet trial.
      sources: [hensel-2015-atopic-dermatitis]
      when: {species: dog}
    - text: Different causes of itching look alike in cats, and flea allergy was the most common in one study.
      sources: [hobi-2011-pruritus-cats]
      when: {species: cat}
    - Allergies are managed long term rather than cured, and food is a less common cause than fleas or pollen.
  steps:
    - do: Keep flea control going all year, and wipe the paws and coat after time outside.
    - call: Ask your vet about treatment before trying antihistamines or creams. Prescription options work much better.
    - do: See your vet promptly for sore, smelly or broken skin, which may be infected.

- id: bathing
  match:
    - smell*, stink*, muddy, dirty, rolled in + wash*, clean*, get rid, get _ out, what can
    - baby wipes, wet wipes, dry shampoo, conditioner
    - bath, bathe, bathing, bathed, shampoo, wash him, wash my dog, wash my cat
    - $frequency + bath*, wash him, wash her, wash my dog
    - need a wash, wash her
  strong_match:
    - dish soap, dawn, washing up liquid, baby shampoo, human shampoo, my shampoo + wash, bath*, use
  direct_answers:
    - asked: hairdryer, hair dryer, blow dry*
      text: A hair dryer is fine on a cool or low setting, kept moving and away from the face. Towel dry instead if {name} is frightened.
      selects_topic: true
    - asked: dog shampoo, dogs shampoo, puppy shampoo
      text: Don’t use dog shampoo on a cat. Some contain permethrin or essential oils, which are toxic to cats.
      when: {species: cat}
      selects_topic: true
    - asked: first bath, old enough, what age, how old, when can
      text: Wait until at least 8 weeks old. Use a mild puppy or kitten shampoo, and keep {name} warm until fully dry.
      when: {under_age_months: 12}
    - asked: dye, dyeing, hair colo* + fur, dog, cat, coat, him, her
      text: Never use human hair dye, which can burn the skin and is toxic if licked. Even pet-safe dye is best skipped for a nervous pet or any cat.
      selects_topic: true
    - asked: wash*, clean* + his bed, her bed, bedding, dog bed, cat bed, blankets
      text: Wash bedding about once a week, hot, with an unscented detergent, and dry it fully.
      selects_topic: true
    - asked: sphynx, hairless + bath*, wash*, skin, care
      text: Hairless cats need a gentle bath every week or two, ear and claw cleaning, warmth and protection from the sun.
      when: {species: cat}
      selects_topic: true
    - asked: human shampoo, my shampoo, baby shampoo, our shampoo, dish soap, dawn, washing up liquid
      text: Use a pet shampoo instead. Human shampoo and dish soap dry and irritate a pet’s skin.
    - asked: wipes
      text: Use wipes made for pets, or a damp cloth. Baby wipes can hold ingredients that aren’t safe to lick.
    - asked: why + smell so bad, smell bad, stink, so smelly
      text: A strong smell usually comes from the teeth, ears, skin or anal glands. Have your vet find the cause if it returns soon after a bath.
      when: {species: dog}
      selects_topic: true
  openings:
    - text: Most dogs need a bath only when dirty or smelly, about every one to three months.
      when: {species: dog}
    - Most cats never need a bath, unless they are hairless or have something on their coat.
  facts:
    - text: Very frequent washing with detergent disturbs the skin’s healthy bacteria.
      sources: [discepolo-2023-repeated-bathing]
      when: {species: dog}
    - text: Cats keep themselves clean, and most find baths stressful. Regular brushing is usually enough.
      when: {species: cat}
  steps:
    - do: Use lukewarm water and a shampoo made for {their} species. Keep it out of the eyes and ears, rinse well and dry fully.
    - call: A lasting smell or itch needs a vet rather than more baths.
    - avoid: Never use a dog flea shampoo on a cat.
      when: {species: cat}
    - avoid: Don’t bathe too often, which dries the skin. Don’t use human shampoo, which is made for a different skin pH and can irritate.

- id: coat-care
  match:
    - fur, hair, coat + everywhere, falling out, losing, shiny, dull, trim*, clip*, comb*
    - groomer
    - brush*, groom*, shed, shedding, moult*, molt*, haircut, deshed*, furminator, fur everywhere, hair everywhere
    - fur all over, hair all over
  strong_match:
    - matt, mat, knot + fur, coat, hair
    - matted, matting, mats, knots, tangle
    - mat + scissors, cut out
  direct_answers:
    - asked: mat, matt*, knot, scissors
      text: Tease out small mats with a comb, and leave tight ones to a groomer or vet.
    - asked: dandruff, flak*, dull coat
      text: Mild dandruff often improves with regular brushing, a complete diet and flea control. With itching, hair loss or weight gain, it needs a vet.
      selects_topic: true
    - asked: first groom, first haircut, first trim
      text: Book a short first groom once the vaccines are finished, at about 12 to 16 weeks, and practice handling at home before then.
      selects_topic: true
    - asked: shed*, moult*, molt*, everywhere, all over
      text: Shedding can’t be stopped, but regular brushing, a complete diet and flea control keep it down.
  openings:
    - Brush a short coat weekly, and a long or curly one daily. Shedding is normal, and heavier in spring and fall.
  facts:
    - text: Neglected mats can tighten enough to cause wounds.
      sources: [mcdonald-2022-grooming]
  steps:
    - do: Comb down to the skin in short sessions, with treats. Curly coats need a groomer every six to eight weeks.
      when: {species: dog}
    - do: Comb down to the skin in short sessions, with treats. It also cuts down on hairballs.
      when: {species: cat}
    - call: See your vet about bald patches, itching, sore skin or a coat that has become unkempt.
    - avoid: Don’t use scissors on mats, since they easily catch the skin. Leave tight ones to a groomer or vet.
    - do: A complete diet and flea control keep the coat healthy. Brush more often in shedding season.

- id: shaving
  strong_match:
    - shave, shaving, shaved + summer, heat, hot, cool, coat, fur, husky, double coat*, shed*
    - lion cut, shav* _ down, double coat, clip* _ cool*
  openings:
    - text: Cats don’t need shaving to stay cool. Clipping is for severe mats, and is a job for a groomer or vet.
      when: {species: cat}
    - Don’t shave a double coat for summer. It insulates against heat, protects from sunburn, and may not grow back properly.
  facts:
    - text: Mats need dealing with either way, since they can tighten and cause wounds.
      sources: [mcdonald-2022-grooming]
  steps:
    - do: Brush out the undercoat instead, and provide shade, water and exercise in the cool of the day. Coats that keep growing, like a Poodle’s, can be trimmed.
      when: {species: dog}
    - do: Brush regularly instead, and provide shade and water.
      when: {species: cat}

- id: skunk
  species: dog
  strong_match:
    - skunk*
  openings:
    - Skunk spray smells awful but is rarely dangerous.
  steps:
    - do: Rinse the eyes with plain water, then wash the coat outdoors with a skunk shampoo, keeping it off the face.
    - call: Call your vet if the eyes stay red, and check that {name}’s rabies vaccine is current.
  go_now:
    - "{name} was bitten, since skunks can carry rabies, or is squinting, weak or vomiting."

- id: skin-folds
  strong_match:
    - wrinkle, skin fold, face fold, nose fold, tail pocket
    - fold, crease + wip*, clean*, smell*
  openings:
    - Skin folds trap moisture and get infected easily, so wipe them daily with a damp pad or pet wipe, then dry them well.
  facts:
    - text: Skin fold inflammation is one of the problems recorded in French Bulldogs.
      sources: [oneill-2018-french-bulldog]
      when: {species: dog}
  steps:
    - avoid: Don’t use baby wipes, alcohol, powders or human creams.
    - call: See your vet if a fold is red, smelly or sore.

- id: whiskers
  match:
    - whisker
  strong_match:
    - whisker + trim*, cut, cutting, fall*, lose, losing, shed*
  direct_answers:
    - asked: whisker fatigue, whisker stress
      text: There is little evidence for whisker fatigue, but some cats prefer a wide, shallow dish, which is harmless to try.
      selects_topic: true
  openings:
    - Don’t trim whiskers. They are touch sensors that help a pet judge space.
  facts:
    - Finding a shed one now and then is normal, and cut ones grow back in two to three months.
    - text: In one study, a “whisker-friendly” dish didn’t change how cats ate, though some preferred it.
      sources: [slovak-2021-whisker-stress]
      when: {species: cat}
  steps:
    - call: See your vet if many fall out at once, or the skin is sore.

- id: hot-spots
  species: dog
  strong_match:
    - hot spot, hotspot, wet eczema, moist dermatitis
  openings:
    - A hot spot is a wet, painful patch of skin that spreads fast with licking. Fleas, allergies, ear trouble and a damp coat can set it off.
  facts:
    - text: Bacteria grew from nearly all of those tested in one study.
      sources: [holm-2004-hot-spots]
  steps:
    - call: See your vet within a day or two, to have it clipped, cleaned and treated.
    - do: Use a cone to stop the licking, keep it clean and dry, and keep up flea control. Don’t apply human creams.

- id: chin-acne
  species: cat
  strong_match:
    - acne, blackhead
  openings:
    - Chin acne is blocked hair follicles that look like black specks. Mild cases are harmless.
  facts:
    - text: It can also bring hair loss, crusts and redness, and bacteria were found in almost half of the cats in one study.
      sources: [jazic-2006-feline-acne]
  steps:
    - do: Use steel or ceramic bowls and wash them daily. Wipe the chin with a warm, damp cloth.
    - avoid: Don’t squeeze the spots or use human acne products.
    - call: See your vet if the chin is swollen, sore or bleeding.

- id: paw-and-nose-care
  strong_match:
    - paw pad, pads, paws + dry, crack*, rough, balm, moistur*, vaseline
    - nose + pink, colo*, pigment, crusty, cracked, balm + winter, turn*, going, losing, chang*, put on
    - paw balm, snow nose, elbow callus*
  direct_answers:
    - asked: nose + pink, colo*, pigment, snow
      text: A dark nose often fades in winter or with age. This “snow nose” is harmless if the surface keeps its normal texture.
  openings:
    - A pet-safe balm softens dry pads, noses and calluses. Apply a thin layer, and distract {name} while it soaks in.
  steps:
    - avoid: Avoid human creams, which get licked off, and hot or salted pavements.
    - call: See your vet for deep cracks, sores, crusts, bleeding or limping.

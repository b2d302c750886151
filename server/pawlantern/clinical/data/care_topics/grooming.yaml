- id: tooth-brushing
  match:
    - brown teeth, yellow teeth, teeth clean, mouth healthy, oral hygiene, oral care, finger brush
    - teeth, tooth, dental, toothbrush, plaque, tartar, gum disease, gingivitis
    - brush*, clean* + teeth, tooth
  strong_match:
    - toothpaste
    - brush* _ teeth
    - colgate, sensodyne, toothpaste, baking soda + $teeth, brush*, my
  direct_answers:
    - asked: toothpaste, colgate, sensodyne, baking soda
      text: Don’t use human toothpaste or baking soda. Use a toothpaste made for pets, which is safe to swallow.
    - asked: tartar, gunk, get _ off, brown
      text: Hard tartar needs a professional cleaning at the vet. Don’t scrape it off yourself.
  openings:
    - Brushing every day is the best way to keep {name}’s teeth and gums healthy.
  facts:
    - text: In a trial in dogs, daily cleaning reduced plaque and gum inflammation, whether with a brush or a finger cloth.
      sources: [olsen-2021-tooth-brushing]
      when: {species: dog}
    - text: Gum disease is the problem that vets record most often in cats.
      sources: [oneill-2023-common-disorders-cats]
      when: {species: cat}
  steps:
    - do: Start by letting {them} lick pet toothpaste from your finger. Over a few weeks, build up to a soft brush on the outer surfaces, with rewards.
    - avoid: Never use human toothpaste, which can contain fluoride or xylitol.
    - call: Have the teeth checked yearly, or sooner for bad breath or red gums. Hard tartar needs a professional cleaning.

- id: dental-cleaning
  strong_match:
    - his dental, her dental, a dental, the dental, teeth out, tooth out, descale
    - a dental + necessary, need, worth, want
    - teeth, dental, tooth + anesthe*, anaesthe*, professional*, scale, scaling, extract*, pulled, removed, awake, cleaned
    - dental cleaning, teeth cleaning, need a dental
    - scale and polish, extraction, professional clean
    - $teeth, dental, scaling + anesthesia free, anaesthesia free, anesthetic free, anaesthetic free, non anesthetic, awake, without _ under, without anes*, without anaes*, no anes*
  direct_answers:
    - asked: free, awake, without, non, groomer
      text: Cleaning without anesthesia is only cosmetic. It can’t clean or examine below the gumline, where the disease is.
    - asked: $frequency
      text: Have the teeth checked every year. Many pets need a cleaning every one to two years, and small dogs more often.
  openings:
    - A proper dental cleaning needs anesthesia, so that the vet can take X-rays and clean below the gumline.
  facts:
    - text: Gum disease is painful, and guidelines call for anesthesia and pain relief to treat it safely.
      sources: [bellows-2019-aaha-dental-care]
    - Blood tests beforehand lower the risk, and age alone is no barrier. Pets eat well after diseased teeth are removed.
    - text: The risk of dying from anesthesia is about 1 in 1,850 for a healthy dog and 1 in 900 for a healthy cat.
      sources: [brodbelt-2008-anaesthetic-risk]
  steps:
    - do: Ask at each yearly exam whether one is due, and brush daily in between.

- id: dental-chews
  strong_match:
    - dental kibble, dental chew, dental stick, dentastix, greenies, dental treat, water additive, plaque off, plaqueoff, dental food
    - chew, powder, seaweed, stick, additive + for $teeth, clean* _ teeth, instead of brushing
  openings:
    - Dental chews and additives can reduce plaque a little, but they don’t replace brushing or professional cleaning.
  facts:
    - text: Daily brushing is the gold standard for preventing gum disease.
      sources: [olsen-2021-tooth-brushing]
      when: {species: dog}
    - text: Gum disease is painful, so prevention matters.
      sources: [bellows-2019-aaha-dental-care]
      when: {species: cat}
  steps:
    - do: Choose products with the VOHC seal in the right size, supervise chewing, and count the calories.
    - avoid: Avoid bones, antlers and anything too hard to dent with a thumbnail, which can break teeth.
      when: {species: dog}

- id: bad-breath
  strong_match:
    - bad breath, breath smell*, breath stink*, smelly breath, stinky breath, halitosis, fishy breath, dog breath
  openings:
    - Bad breath isn’t normal. It usually means dental disease.
  facts:
    - text: Gum disease is painful and lowers quality of life.
      sources: [bellows-2019-aaha-dental-care]
    - text: It can also go with kidney disease, along with thirst and weight loss.
      sources: [oneill-2013-chronic-kidney-disease-dogs]
      when: {species: dog}
  steps:
    - call: Book a dental check, then brush daily with pet toothpaste. Fresheners only hide the smell.
    - call: Go sooner if {name} drools, drops food, drinks more or is losing weight.

- id: teething
  strong_match:
    - teething, baby teeth, baby tooth, puppy teeth, kitten teeth, milk teeth, adult teeth, lose _ teeth
    - teethe, tiny tooth, losing _ teeth, lost a tooth
  openings:
    - Baby teeth fall out from about 3 months, and the adult set is in by 6 to 7 months. Chewing and a spot of blood are normal.
  facts:
    - text: Baby teeth that fail to fall out are common in some small breeds, such as Chihuahuas.
      sources: [oneill-2020-chihuahua]
      when: {species: dog}
    - Most baby teeth are swallowed, which is harmless.
    - text: Gum disease is the problem that vets record most often in cats.
      sources: [oneill-2023-common-disorders-cats]
      when: {species: cat}
  steps:
    - do: Offer soft rubber toys or a chilled damp cloth, and avoid very hard chews.
    - avoid: Don’t use human teething gels or painkillers.
    - call: See your vet if a baby tooth is still there beside its adult tooth, or {name} stops eating.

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
    - asked: human shampoo, my shampoo, baby shampoo, our shampoo, dish soap, dawn, washing up liquid
      text: Use a pet shampoo instead. Human shampoo and dish soap dry and irritate a pet’s skin.
    - asked: wipes
      text: Use wipes made for pets, or a damp cloth. Baby wipes can hold ingredients that aren’t safe to lick.
  openings:
    - text: Most dogs need a bath only when dirty or smelly, about every one to three months.
      when: {species: dog}
    - Most cats never need a bath, unless they are hairless or have something on their coat.
  facts:
    - text: Regular grooming is essential to the health of many pets.
      sources: [mcdonald-2022-grooming]
  steps:
    - do: Use lukewarm water and a shampoo made for {their} species. Keep it out of the eyes and ears, rinse well and dry fully.
    - avoid: Don’t use human shampoo or bathe too often, since both dry the skin.
    - call: A lasting smell or itch needs a vet rather than more baths.
    - avoid: Never use a dog flea shampoo on a cat.
      when: {species: cat}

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
      text: Tease out small mats with a comb. Don’t use scissors, and leave tight ones to a groomer or vet.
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
    - avoid: Don’t cut mats out with scissors, which easily catch the skin. Have tight ones clipped by a groomer or vet.
    - call: See your vet about bald patches, itching, sore skin or a coat that has become unkempt.

- id: shaving
  strong_match:
    - shave, shaving, shaved + summer, heat, hot, cool, coat, fur, husky, double coat*, shed*
    - lion cut, shav* _ down, double coat, clip* _ cool*
  openings:
    - text: Cats don’t need shaving to stay cool. Clipping is for severe mats, and is a job for a groomer or vet.
      when: {species: cat}
    - Don’t shave a double coat for summer. It protects from sunburn, and may not grow back properly.
  facts:
    - text: Regular grooming is essential for many pets, since mats can cause wounds.
      sources: [mcdonald-2022-grooming]
  steps:
    - do: Brush out the undercoat instead, and provide shade, water and exercise in the cool of the day. Coats that keep growing, like a Poodle’s, can be trimmed.
      when: {species: dog}
    - do: Brush regularly instead, and provide shade and water.
      when: {species: cat}

- id: nail-trimming
  match:
    - the quick, cut the quick, nails
    - nail, claw, dewclaw, toenail
    - trim*, cut, cutting, clip*, grind*, dremel + nail, claw, dewclaw, toenail
  direct_answers:
    - asked: bleed*, hit the quick, cut the quick, too short
      text: If a nail bleeds, press styptic powder or cornstarch on it for a few minutes. Call your vet if it doesn’t stop.
  openings:
    - Trim nails about every three to four weeks, taking just the tip.
  facts:
    - text: Overgrown or ingrown nails are the most frequent medical reason for dogs to have them clipped at the vet.
      sources: [ahmed-2025-nail-clipping]
      when: {species: dog}
    - text: Grooming is an essential part of a pet’s health care.
      sources: [mcdonald-2022-grooming]
      when: {species: cat}
    - text: Nails that click on the floor are due for a trim.
      when: {species: dog}
    - text: Press the pad gently to show the claw. Older cats’ claws can grow into the pad.
      when: {species: cat}
  steps:
    - do: Use pet clippers, and stay clear of the pink quick, which hurts and bleeds. On dark nails take thin slivers, and don’t forget the dewclaws.
    - do: Do one or two at a time, with treats, and stop before {name} struggles. A vet or groomer can show you.
    - do: If one bleeds, press on styptic powder or cornstarch for a few minutes.

- id: ear-care
  match:
    - ears, ear + smell*, dirty, gunk, brown, drops, cleaner, q tip, cotton bud
    - ear, ears + clean*, wash*, wax, pluck*, infection, wipe
    - q tip, cotton bud, cotton swab
  direct_answers:
    - asked: q tip, qtip, bud, swab
      text: Don’t put cotton swabs in the ear canal. They push wax deeper and can hurt the eardrum.
  openings:
    - Healthy ears need little cleaning. Check them weekly, and clean only if they are waxy or your vet advises it.
  facts:
    - text: Dogs with hanging ears are more prone to ear inflammation, and allergies add to the risk.
      sources: [oneill-2021-otitis-externa]
      when: {species: dog}
    - text: In one study of cats’ ears, yeast was far more common than mites.
      sources: [tyler-2019-ear-mites]
      when: {species: cat}
  steps:
    - do: Use a pet ear cleaner, massage the base, and wipe what you can see with cotton wool. Dry the ears after swimming.
    - avoid: Don’t use cotton swabs, peroxide, alcohol, vinegar or leftover drops.
    - call: Redness, a smell, discharge or head shaking needs a vet.

- id: eye-care
  strong_match:
    - tear stain*, eye gunk, eye booger, eye drops, eye crust*
    - clean*, wipe + eyes, eye
  openings:
    - A little clear or brown crust at the corner of the eye is normal. Wipe it away with cotton wool and warm water.
  facts:
    - text: Flat-faced dogs are far more prone to painful eye ulcers.
      sources: [oneill-2017-corneal-ulcer]
      when: {species: dog}
    - text: Red, sore eyes in cats often come from an infection that needs prescription treatment.
      sources: [gruffydd-jones-2009-chlamydia-conjunctivitis]
      when: {species: cat}
    - Tear stains are usually cosmetic. Wipe and dry daily with a fresh pad for each eye, and have constant watering checked.
  steps:
    - avoid: Don’t use human eye drops, leftover drops or stain removers near the eye.
    - call: See a vet the same day for squinting, redness, cloudiness or yellow discharge.

- id: anal-glands
  strong_match:
    - drag* _ bum, drag* _ butt, drag* _ bottom, drag* _ rear
    - anal gland, anal sac, scoot*, glands expressed, express _ glands
  openings:
    - Anal glands normally empty on their own, so routine expressing isn’t needed unless they cause trouble.
  facts:
    - text: Problems are common in dogs and rare in cats. Diarrhea and skin problems raise the risk.
      sources: [corbee-2022-anal-sac-disease]
  steps:
    - call: Scooting, licking or a fishy smell calls for a vet, who can empty them and look for the cause. Go the same day for swelling or pain.
    - do: Firm stools and a lean weight help. Keep worming up to date, and don’t squeeze the glands yourself unless your vet has shown you.

- id: hairballs
  species: cat
  strong_match:
    - hairball, hair ball, furball, fur ball
  direct_answers:
    - asked: $prevent, keep _ down, help, get rid
      text: Regular brushing is the best way to cut down hairballs.
  openings:
    - An occasional hairball is normal, but more than one or two a month is not.
  facts:
    - text: Frequent hairballs usually point to a problem, such as itchy skin, fleas or food intolerance.
      sources: [cannon-2013-hairballs]
  steps:
    - do: Brush {name} regularly. A hairball diet or paste may help, but don’t give butter or oil.
    - call: See your vet about frequent vomiting, or hacking with no hairball, which can be asthma.
  go_now:
    - "{name} keeps retching, can’t keep food down or stops eating."

- id: skunk
  species: dog
  strong_match:
    - skunk*
  openings:
    - Skunk spray smells awful but is rarely dangerous.
  facts:
    - text: Rabies is a core vaccine for every dog.
      sources: [ellis-2022-aaha-canine-vaccination]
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
  openings:
    - Don’t trim whiskers. They are touch sensors that help a pet judge space.
  facts:
    - Finding a shed one now and then is normal, and cut ones grow back in two to three months.
  steps:
    - call: See your vet if many fall out at once, or the skin is sore.

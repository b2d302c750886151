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
    - asked: toothache, dental disease, gum disease, dental pain, tooth pain, bad teeth + $sign, tell
      text: Signs of dental disease are bad breath, red gums, drooling, dropping food, chewing on one side or pawing at the mouth. Most pets keep eating despite the pain.
      selects_topic: true
    - asked: toothpaste, colgate, sensodyne, baking soda
      text: Never use human toothpaste, which can contain fluoride or xylitol, or baking soda. Pet toothpaste is safe to swallow.
    - asked: resorp*, forl
      text: In tooth resorption, the body breaks down a tooth. It is common in cats and painful, and the tooth usually has to be extracted.
      selects_topic: true
    - asked: stomatitis
      text: Stomatitis is severe, painful inflammation of the mouth. Extracting most or all of the teeth helps most cats, and they eat well afterward.
      selects_topic: true
    - asked: broken tooth, chipped tooth, cracked tooth, fractured tooth
      text: A broken tooth needs a vet even if {name} still eats, since an exposed pulp is painful and gets infected.
      selects_topic: true
    - asked: wont let, hates, refuses
      text: Go back to tiny steps with a tasty pet toothpaste. If brushing stays impossible, VOHC-accepted wipes, chews or diets help a little.
    - asked: tartar, gunk, get _ off, brown
      text: Hard tartar needs a professional cleaning at the vet. Don’t scrape it off yourself.
  openings:
    - Brushing every day is the best way to keep {name}’s teeth and gums healthy. Aim for at least three times a week.
  facts:
    - text: In a trial in dogs, daily cleaning reduced plaque and gum inflammation, whether with a brush or a finger cloth.
      sources: [olsen-2021-tooth-brushing]
      when: {species: dog}
    - text: Gum disease is the problem that vets record most often in cats.
      sources: [oneill-2023-common-disorders-cats]
      when: {species: cat}
    - Plaque hardens into tartar within days, and leads to painful gum disease and tooth loss.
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
    - Left untreated, dental disease brings infection and tooth loss. Bad breath, tartar or red gums mean that a check is due.
  steps:
    - do: Ask at each yearly exam whether one is due, and brush daily in between.

- id: dental-chews
  strong_match:
    - dental kibble, dental chew, dental stick, dentastix, greenies, dental treat, water additive, plaque off, plaqueoff, dental food
    - chew, powder, seaweed, stick, additive + for $teeth, clean* _ teeth, instead of brushing
    - without brushing, instead of brushing, wont let me brush, alternative to brushing + $teeth
  direct_answers:
    - asked: carrot, bone, antler, apple
      text: Crunchy foods do little for teeth, and bones or antlers can break them.
  openings:
    - Dental chews and additives can reduce plaque a little, but they don’t replace daily brushing with pet toothpaste, or professional cleaning.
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
    - avoid: Don’t use human toothpaste or mouthwash.

- id: teething
  strong_match:
    - teething, baby teeth, baby tooth, puppy teeth, kitten teeth, milk teeth, adult teeth, lose _ teeth
    - teethe, tiny tooth, losing _ teeth, lost a tooth
  direct_answers:
    - asked: double teeth, two sets of, double fang*, retained + teeth, tooth, fang, canine
      text: A baby tooth still in place beside its adult tooth should be removed by your vet, often at neutering, since it traps plaque and crowds the bite.
      selects_topic: true
  openings:
    - Baby teeth fall out from about 3 months, and the adult set is in by 6 to 7 months. Chewing and a spot of blood are normal.
  facts:
    - text: Baby teeth that fail to fall out are common in some small breeds, such as Chihuahuas.
      sources: [oneill-2020-chihuahua]
      when: {species: dog}
    - Most baby teeth are swallowed, which is harmless.
  steps:
    - do: Offer soft rubber toys or a chilled damp cloth, and avoid very hard chews.
    - avoid: Don’t use human teething gels or painkillers.
    - call: See your vet if a baby tooth is still there beside its adult tooth, or {name} stops eating.
    - do: Redirect chewing to toys, put cords and shoes away, and start gentle tooth brushing once the gums aren’t sore.

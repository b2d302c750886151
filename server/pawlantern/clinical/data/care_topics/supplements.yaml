- id: joint-supplements
  strong_match:
    - supplement + joint, hips, arthrit*, stiff*
    - glucosamine, chondroitin, joint supplement, yumove, cosequin, dasuquin, green lipped mussel, collagen, joint chew
    - supplement + slowing down, mobility, old*
  direct_answers:
    - asked: glucosamine, chondroitin
      text: The evidence for glucosamine and chondroitin is weak.
  openings:
    - Most joint supplements are safe, but little proves that they work.
  facts:
    - text: Across 72 trials, omega-3 fats eased arthritis pain, while glucosamine with chondroitin had no effect.
      sources: [barbeau-gregoire-2022-joint-supplements]
    - They don’t cure or prevent arthritis, and any effect takes weeks to show.
  steps:
    - do: Keeping {name} lean, with regular gentle exercise, does more for joints than any supplement.
    - call: If {they} is stiff or sore, see your vet for pain relief that works.
    - do: If you try one, choose a pet product, since human ones can contain xylitol.

- id: fish-oil
  strong_match:
    - fish oil, salmon oil, omega 3, omega3, omega, cod liver oil, krill oil
  openings:
    - Fish oil is safe for most pets, and can help joints and skin a little.
  facts:
    - text: Omega-3 supplements and diets eased arthritis pain in trials.
      sources: [barbeau-gregoire-2022-joint-supplements]
    - Too much causes diarrhea and weight gain. Cod liver oil can overload vitamins A and D.
    - A complete food already covers a healthy pet’s needs.
  steps:
    - call: Use a product made for pets, and ask your vet for the amount, especially after pancreatitis or before surgery.

- id: vitamins
  match:
    - vitamin, multivitamin, supplement, taurine, calcium
  strong_match:
    - need, should, give, add + calcium supplement, multivitamin, taurine, vitamins, extra calcium
  direct_answers:
    - asked: calcium
      text: Don’t add calcium to a complete food, above all for a growing large-breed puppy.
  openings:
    - A healthy pet on a complete food doesn’t need vitamins or other supplements.
  facts:
    - text: Too much calcium can disturb a puppy’s bone development.
      sources: [dobenecker-2011-excess-calcium-puppies]
      when: {species: dog}
    - text: Cats need taurine for their heart.
      sources: [pion-1987-taurine-cardiomyopathy]
      when: {species: cat}
    - text: Complete cat foods already contain enough of it.
      when: {species: cat}
    - Extra can do harm, above all calcium and vitamins A and D.
  steps:
    - avoid: Don’t give human vitamins. The iron, vitamin D or xylitol in them can be toxic.
    - call: Ask your vet before adding anything, especially to a homemade diet.

- id: probiotics
  strong_match:
    - probiotic, fortiflora, prebiotic, pro kolin
  openings:
    - Probiotics made for pets are safe, but their benefit is modest at best.
  facts:
    - text: In dogs with sudden, simple diarrhea, gut supplements made no measurable difference to recovery.
      sources: [pegram-2023-acute-diarrhoea]
      when: {species: dog}
    - text: Most simple bouts of diarrhea pass by themselves with supportive care.
      sources: [marks-2011-enteropathogenic-bacteria]
      when: {species: cat}
  steps:
    - do: A healthy pet doesn’t need one. If you try one, use a veterinary product rather than yogurt or a human one.
    - call: See your vet for diarrhea that lasts more than two days or keeps coming back.

- id: cbd
  strong_match:
    - cbd, hemp oil, cannabidiol
    - cbd + arthrit*, anxiety, pain, seizure
  openings:
    - Talk to your vet before trying CBD. The evidence is limited, and products are poorly regulated.
  facts:
    - text: It eased arthritis pain somewhat in trials, less than omega-3 fats did.
      sources: [barbeau-gregoire-2022-joint-supplements]
    - There is little evidence for anxiety. It can affect the liver and interact with other medicines, and doesn’t replace proven treatment.
    - text: It has barely been studied in cats.
      when: {species: cat}
  steps:
    - avoid: Never use a product with THC, which is toxic. Cannabis poisons pets, causing wobbliness and drowsiness.
      sources: [amissah-2022-cannabis]

- id: home-remedies
  match:
    - home remed*, natural remed*, herbal
  strong_match:
    - turmeric, coconut oil, apple cider vinegar, golden paste + good, help, work, for
    - coconut oil, apple cider vinegar, acv, turmeric, golden paste, colloidal silver, homeopath*
    - turmeric, golden paste, coconut oil + arthrit*, skin, joints
  direct_answers:
    - asked: acupuncture, chiropract*, reiki, laser therapy
      text: The evidence for this is limited. It may be an add-on for pain, from a qualified vet, but doesn’t replace proven treatment.
      selects_topic: true
    - asked: homeopath*, nosode
      text: Homeopathy has no effect beyond placebo, and can’t replace vaccines or treatment.
    - asked: rescue remedy, valerian, chamomile, zylkene, calming chew, calming treat
      text: Most calming supplements are safe in pet versions, but the evidence is weak, and they aren’t enough for real fear. Check for xylitol and alcohol.
      selects_topic: true
  openings:
    - Most home remedies have no good evidence behind them in pets, and “natural” doesn’t mean safe.
  facts:
    - Coconut oil and turmeric paste are fatty and can upset the stomach. Vinegar stings sore skin and ears. None of them treats fleas, worms or infections.
    - text: Undiluted tea tree oil has poisoned hundreds of pets, mostly when used on purpose.
      sources: [khan-2014-tea-tree-oil]
  steps:
    - call: Check with your vet before trying one, so that a treatable problem isn’t left to get worse.

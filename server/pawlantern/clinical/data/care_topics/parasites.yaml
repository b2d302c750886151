- id: worming
  match:
    - parasite + $prevent, treatment, $frequency, need
    - worming, wormer, deworm*, de worm*, wormed, worm, roundworm, hookworm, whipworm, drontal, milbemax, panacur, fecal test, stool sample
    - $frequency + worm*, deworm*
  strong_match:
    - worm him, worm her, worm my, worm a, worm them
    - get worms, have worms, has worms, catch worms
    - worming, deworm*, wormer, wormed + $frequency, indoor*, need
  direct_answers:
    - asked: indoor*, inside, never goes out*
      text: Indoor pets can still get worms, from fleas, prey or eggs carried in on shoes, though they may need treating less often.
    - asked: $sign
      text: Worms often cause no signs, so only a stool test can tell. Look for a pot belly, diarrhea, weight loss or worms in the stool.
  openings:
    - text: Young animals are usually wormed every two weeks until about 12 weeks old, then monthly until six months.
      when: {under_age_months: 12}
    - Most adults need worming at least every three months, or regular stool tests. Monthly is advised for those that hunt, eat raw food or live with young children.
  facts:
    - text: At least four treatments a year are needed to cut the shedding of roundworm eggs, which can infect people.
      sources: [mcnamara-2018-deworming]
    - Don’t wait to see worms before treating.
  steps:
    - do: Use a product that your vet recommends, dosed for {name}’s species and current weight. A hunter needs one that covers tapeworms too.
    - do: Pick up stools promptly, wash your hands and keep up flea control.

- id: tapeworm
  strong_match:
    - tapeworm, tape worm
    - like rice, rice like, grains of rice + worm, bum, poo*, tail
  openings:
    - Tapeworms show up as segments like grains of rice near the tail. Pets get them by swallowing fleas or prey.
  facts:
    - text: Controlling fleas prevents the common tapeworm.
      sources: [rust-2017-cat-fleas]
  steps:
    - call: Ask your vet for a wormer that covers tapeworms, since many don’t, and treat every pet for fleas at the same time.
    - do: Wash bedding and your hands. It comes back unless the fleas or hunting stop.

- id: heartworm
  strong_match:
    - heartworm + skip, stop, missed, late + winter, pill, tablet, med, dose
    - heartworm, heart worm, heartgard
  direct_answers:
    - asked: winter, all year, year round, skip, really need*, necessary
      text: Keep heartworm prevention going all year wherever heartworm occurs, including in winter.
    - asked: test*
      text: A yearly test is recommended even on prevention, since a missed or spat-out dose can let an infection in.
      when: {species: dog}
  openings:
    - Heartworm is spread by mosquitoes and can be fatal. It is far easier to prevent than to treat.
  facts:
    - text: Experts recommend year-round prevention and regular testing.
      sources: [drake-2018-heartworm-incidence]
      when: {species: dog}
    - text: It damages a cat’s lungs even with no signs, and treatment options are limited, so prevention matters.
      sources: [alberigi-2022-feline-heartworm]
      when: {species: cat}
    - text: Mosquitoes get inside, so indoor cats are at risk too.
      when: {species: cat}
  steps:
    - do: Where it occurs, use a prescription preventive all year, starting by 8 weeks old.
    - call: If a dose is late, call your vet. Don’t double up, and ask whether a test is needed.
    - do: Test before starting an adult dog on it, and then yearly.
      when: {species: dog}

- id: lungworm
  strong_match:
    - lungworm, lung worm
    - slug, snail + eat*, lick*, danger*
  openings:
    - Pets can catch lungworm by eating slugs or snails. It can cause coughing, breathing trouble and bleeding.
  facts:
    - text: Contact with snails or prey is one of the risk factors that guidelines weigh when advising monthly worming.
      sources: [mcnamara-2018-deworming]
  steps:
    - do: Ask your vet whether it occurs locally. Only some wormers cover it. Bring in toys and water bowls overnight.
    - call: If {name} has eaten one or is coughing, call your vet. It is treatable when caught early.
  go_now:
    - "{name} has trouble breathing or unexplained bleeding."

- id: flea-prevention
  match:
    - flea and tick, flea and worm, spot on, pipette
    - $flea, $parasite_product
    - $flea + $prevent, treatment, $frequency, winter, year round, indoor*, best, collar, recommend*, tablet, $young, $sign
  strong_match:
    - $flea + skip, stop + winter, tablet, treatment
    - $flea + indoor*, never goes out* + need, still
  direct_answers:
    - asked: indoor*, inside, never goes out*, house cat
      text: Indoor pets can still get fleas, which come in on people and other animals.
    - asked: collar
      text: Store-bought flea collars often work poorly. Ask your vet which product works in your area.
  openings:
    - Use a vet-recommended flea product on every pet in the home, all year, including indoor ones.
  facts:
    - text: Fleas turn up in every season, and are most common in pets under a year old.
      sources: [farrell-2023-fleas]
  steps:
    - do: Fleas come indoors on shoes, visitors and other pets. Match the product to {name}’s species, age and weight, and repeat it as the label says, often monthly. Many aren’t safe under 8 weeks old.
    - do: To check, comb over damp white paper. Black specks that turn red are flea dirt.
    - avoid: Never use a dog product on a cat. Permethrin in it can kill them.
      sources: [sutton-2007-permethrin]

- id: flea-infestation
  strong_match:
    - $flea + still, again, not working, isnt working, didnt work, doesnt work, keep coming, another, reapply, get rid, getting rid, infest*, house, home, carpet, everywhere
    - $flea, $parasite_product + did nothing, isnt _ working, not _ working, crawling, redo, for good
  openings:
    - Seeing fleas after a treatment is common, because about 95% of them live in the home as eggs, larvae and pupae.
  facts:
    - text: Control has to target the home as well as the pet, and can take several months.
      sources: [halos-2014-flea-control]
  steps:
    - avoid: Don’t repeat the dose early or add a second product without your vet’s advice.
    - do: Treat every pet on schedule for at least three months, each with a product for its own species.
    - do: Vacuum often, wash bedding hot, and use a household flea spray as labeled, away from cats and fish.
    - call: If it isn’t improving, ask your vet about a different product.

- id: natural-flea-remedies
  strong_match:
    - $flea, tick + garlic, natural*, essential oil, tea tree, vinegar, diatomaceous, brewers yeast, coconut oil, home remed*, chemical free, lavender, herbal, dish soap, dawn, amber, ultrasonic
    - $flea, tick + garlic, tea tree, essential oil, coconut oil, vinegar + work, natural*, good, use, help, repel*, safe
    - diatomaceous
  openings:
    - Natural remedies such as garlic, vinegar and essential oils don’t control fleas or ticks, and some are dangerous.
  facts:
    - text: Garlic is toxic. It damages red blood cells.
      sources: [salgado-2011-onion-garlic]
    - text: Undiluted tea tree oil can poison a pet through the skin.
      sources: [khan-2014-tea-tree-oil]
  steps:
    - do: Use a flea product that your vet recommends for {name}’s species and weight.
    - do: Flea combing, vacuuming and hot-washing bedding are safe extras.

- id: dog-flea-product-on-cat
  strong_match:
    - dog, dogs + $parasite_product, advantix + on the cat, on my cat, on a cat, for the cat, for my cat, on the kitten
    - dog flea, dogs flea, dog spot on, dogs spot on, dog frontline, dogs frontline, for dogs on, dog tick, dogs nexgard, dogs advantix + cat, kitten, use, put, split, him, her
    - dog flea, dogs flea, dog spot on, dogs spot on + cat, kitten + use, put, split
    - pipette, spot on, flea drops, flea stuff, flea treatment + dog + on the cat, on my cat, for a _ cat, split, share
    - permethrin + cat
  openings:
    - Never use a dog’s flea or tick product on a cat, even a small amount.
  facts:
    - text: Some contain permethrin. In reported cases of exposure, 97% of cats became ill, most had tremors or seizures, and about one in ten died.
      sources: [sutton-2007-permethrin]
  steps:
    - do: Use only a product labeled for cats, and keep cats away from a treated dog until it has dried.
  go_now:
    - Any has touched a cat. Wash it off with dish soap and lukewarm water, and go without waiting for signs.

- id: flea-product-safety
  strong_match:
    - $flea + get wet, getting wet, rain, swim*, bath after, bathe after
    - $parasite_product, flea treatment, flea medicine, flea med, flea collar, flea tablet + safe, side effect, seizure, dangerous, bath*, swim*
  openings:
    - Licensed flea and tick products are safe for most pets when used as labeled.
  facts:
    - Side effects are usually mild, such as skin irritation or vomiting. Isoxazolines (Bravecto, NexGard, Simparica, Credelio) occasionally cause tremors or seizures, so tell your vet about any seizure history.
    - text: A treatment that seems to fail has often been used the wrong way.
      sources: [halos-2014-flea-control]
  steps:
    - do: Use only one made for {name}’s species and weight. Put spot-ons on the skin where {they} can’t lick, and avoid baths and swimming for two days either side.
    - avoid: Don’t split doses or combine products, and keep pets apart until a spot-on dries.
  go_now:
    - "{name} trembles, drools heavily or has a seizure after a dose."

- id: tick-removal
  strong_match:
    - get _ tick out, get _ tick off, take _ tick out, take _ tick off
    - tick + remov*, pull*, get _ off, get _ out, take _ off, take _ out, find, found, attached, head, burn, vaseline, tweezers
  direct_answers:
    - asked: head, mouthpart
      text: A leftover mouthpart usually works its way out. Don’t dig for it, and see your vet if the spot gets infected.
  openings:
    - Remove a tick promptly, with fine tweezers or a tick tool.
  facts:
    - text: Most dogs exposed to Lyme bacteria never become ill. When they do, it usually affects the joints or kidneys.
      sources: [littman-2006-lyme-disease]
      when: {species: dog}
    - text: In Australia, paralysis ticks cause sudden weakness that moves up the body.
      sources: [leister-2018-tick-paralysis]
      when: {species: cat}
  steps:
    - do: Grip it close to the skin and ease it out steadily, without squeezing its body. Clean the spot, check for more, and use a tick preventive.
    - avoid: Don’t burn it or smother it with petroleum jelly or alcohol.
    - call: See your vet for a sore bite site, or fever, limping, tiredness or poor appetite in the next weeks.
  go_now:
    - "{name} becomes wobbly or weak, or has trouble breathing."

- id: tick-prevention
  match:
    - tick
    - tick + $prevent, collar, tablet, winter, season, treatment
  strong_match:
    - tick + skip, stop + winter, tablet, treatment
    - lyme, paralysis tick
  direct_answers:
    - asked: lyme + $vaccine
      text: The Lyme vaccine is optional, for dogs in areas where the disease is common. It doesn’t replace tick prevention.
      when: {species: dog}
    - asked: lyme
      text: Lyme disease is a bacterial infection spread by ticks. It can cause fever, shifting lameness and tiredness.
  openings:
    - Use a vet-recommended tick preventive, and check {name}’s coat after time in grass or woods.
  facts:
    - text: Vets generally advise flea and tick prevention all year round.
      sources: [lavan-2017-flea-tick-prevention]
      when: {species: dog}
    - Ticks can be active on any day above freezing, and spread infections such as Lyme disease. Tablets, spot-ons and prescription collars all work.
    - text: Most dogs that test positive for Lyme never get sick. When they do, it usually affects the joints or kidneys.
      sources: [littman-2006-lyme-disease]
      when: {species: dog}
  steps:
    - avoid: Never use a dog product on a cat. Permethrin in it can kill them.
      sources: [sutton-2007-permethrin]
    - do: Check the ears, neck, armpits and toes, and remove any tick promptly with a tick tool.
  go_now:
    - "{name} becomes wobbly or weak, or has a changed voice or trouble breathing."

- id: ear-mites
  match:
    - mange, mites
  strong_match:
    - ear mite
  openings:
    - Mites cause intense itching and spread between pets, but other problems look much the same.
  facts:
    - text: A waxy ear doesn’t necessarily mean mites. In one study, yeast was far more common.
      sources: [tyler-2019-ear-mites]
      when: {species: cat}
    - text: Vets use skin samples to tell parasites from allergies.
      sources: [hensel-2015-atopic-dermatitis]
      when: {species: dog}
    - Ear mites leave dark debris like coffee grounds, but so can an infection.
  steps:
    - call: Have your vet confirm it. Prescription treatments work well, and every pet in the home may need one.
    - avoid: Don’t put oil, vinegar or over-the-counter drops in the ear.

- id: giardia
  strong_match:
    - giardia, coccidia
    - giardia + catch, people, human, contagious
  openings:
    - Giardia and coccidia are gut parasites that spread through stool and dirty water, and cause diarrhea.
  facts:
    - text: Giardia is most common under 6 months of age. Pets can pass it to people, though the size of that risk is unclear.
      sources: [bouzid-2015-giardia]
  steps:
    - do: Finish the treatment your vet prescribes, pick up stools at once, wash bedding and bathe {name} at the end. Wash your hands well.
    - call: A stool test confirms it. Reinfection is common, so ask about a retest if diarrhea continues.

- id: ringworm
  strong_match:
    - ringworm, ring worm
  direct_answers:
    - asked: catch, contagious, people, human, kid, me
      text: People can catch ringworm from pets, so wash your hands after handling {name}, and start treatment promptly.
  openings:
    - Ringworm is a fungus, not a worm. It causes round, scaly patches of hair loss.
  facts:
    - text: It is contagious, and people can catch it, though it very rarely harms them seriously.
      sources: [moriello-2017-ringworm]
  steps:
    - do: Clearing it takes antifungal medicine by mouth, treatment of the coat and thorough cleaning of the home.
      sources: [moriello-2017-ringworm]
    - call: See your vet to confirm it, wash your hands after handling, and see a doctor about any rash of your own.
    - do: Treatment takes weeks. Keep {name} apart from children and other pets, and have those pets checked.

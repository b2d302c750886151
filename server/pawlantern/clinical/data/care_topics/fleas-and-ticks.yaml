- id: flea-prevention
  match:
    - flea and tick, flea and worm, pipette
    - $flea, $parasite_product
    - $flea + $prevent, treatment, $frequency, winter, year round, indoor*, best, collar, recommend*, tablet, $young, $sign
  strong_match:
    - $flea + skip, stop + winter, tablet, treatment
    - $flea + indoor*, never goes out* + need, still
  direct_answers:
    - asked: $flea + bite me, bite us, bite people, bite human*, live on human*, live on people, can i get, can i catch, in my hair
      text: Fleas bite people, usually on the ankles, but don’t live on us. Treating every pet and the home stops the bites.
      selects_topic: true
    - asked: $flea, $parasite_product + worm*, deworm* + same day, same time, together
      text: Many flea and worm products can be given together, but some overlap, so check the pair with your vet first.
      selects_topic: true
    - asked: $flea, $parasite_product + start, old enough, too young, what age, how old
      text: Most flea products can start at 8 weeks, above a minimum weight. Before that, use a flea comb and ask your vet.
      when: {under_age_months: 12}
      selects_topic: true
    - asked: winter, year round, all year
      text: Keep flea treatment going in winter, because fleas thrive in heated homes.
    - asked: $sign, check
      text: To check, comb {name} over damp white paper. Black specks that turn red are flea dirt, even if you see no fleas.
    - asked: $parasite_product + vs, versus, difference, better, or + $parasite_product
      text: These products differ in which parasites they cover and for how long, so ask your vet which fits {name}’s risks.
      selects_topic: true
    - asked: $flea, $parasite_product + missed, late, forgot, overdue
      text: Give the late dose now, without doubling up, and restart the schedule from today.
      selects_topic: true
    - asked: indoor*, inside, never goes out*, house cat
      text: Indoor pets can still get fleas, which come in on people and other animals.
    - asked: collar
      text: Store-bought flea collars often work poorly. Ask your vet which product works in your area.
    - asked: $frequency
      text: Most flea treatments are repeated monthly, though some last three months or more, so follow the label.
  openings:
    - Use a vet-recommended flea product on every pet in the home, all year, including indoor ones.
  facts:
    - text: Fleas turn up in every season, and are most common in pets under a year old.
      sources: [farrell-2023-fleas]
    - text: Flea control also prevents tapeworms and flea allergy.
      sources: [rust-2017-cat-fleas]
  steps:
    - do: Fleas come indoors on shoes, visitors and other pets. Match the product to {name}’s species, age and weight, and repeat it as the label says, often monthly. Many aren’t safe under 8 weeks old.
    - do: To check, comb over damp white paper. Black specks that turn red are flea dirt.
    - avoid: Never use a dog product on a cat. Permethrin in it can kill them.
      sources: [sutton-2007-permethrin]

- id: flea-infestation
  strong_match:
    - $flea + still, again, not working, isnt working, didnt work, doesnt work, keep coming, another, reapply, get rid, getting rid, infest*, house, home, carpet, everywhere
    - $flea, $parasite_product + did nothing, isnt _ working, not _ working, crawling, redo, for good
  direct_answers:
    - asked: $flea + live, survive + without, empty, how long, carpet
      text: Flea pupae can wait in carpets for months, even with no pet in the home.
      selects_topic: true
  openings:
    - Seeing fleas after a treatment is common, because about 95% of them live in the home as eggs, larvae and pupae.
  facts:
    - text: Control has to target the home as well as the pet, and can take several months.
      sources: [halos-2014-flea-control]
  steps:
    - avoid: Don’t repeat the dose early or add a second product without your vet’s advice.
    - do: Treat every pet on schedule for at least three months, each with a product for its own species.
    - do: Vacuum carpets and furniture often and empty the vacuum outside, wash bedding hot, and use a household flea spray as labeled, away from cats and fish.
    - call: If it isn’t improving, ask your vet about a different product.
    - do: Use a vet-recommended product, and worm for tapeworms, which fleas carry.
    - avoid: Never use a dog product on a cat. Permethrin in it can kill them.
      sources: [sutton-2007-permethrin]

- id: natural-flea-remedies
  strong_match:
    - $flea, tick + garlic, natural*, essential oil, tea tree, vinegar, diatomaceous, brewers yeast, coconut oil, home remed*, chemical free, lavender, herbal, dish soap, dawn, amber, ultrasonic
    - $flea, tick + garlic, tea tree, essential oil, coconut oil, vinegar + work, natural*, good, use, help, repel*, safe
    - diatomaceous
  direct_answers:
    - asked: $flea + dawn, dish soap, washing up liquid + kitten, puppy, bath*
      text: A dish soap bath removes some fleas, but gives no lasting protection and can chill a young animal. Use a flea comb, and ask your vet for a product for {their} age.
      selects_topic: true
  openings:
    - Natural remedies such as garlic, vinegar and essential oils don’t control fleas or ticks, and some are dangerous.
  facts:
    - text: Garlic is toxic. It damages red blood cells.
      sources: [salgado-2011-onion-garlic]
    - text: Undiluted tea tree oil can poison a pet through the skin.
      sources: [khan-2014-tea-tree-oil]
    - text: Cats are especially sensitive to garlic and essential oils.
      when: {species: cat}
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
  direct_answers:
    - asked: split*, half, halve, divide, share + $parasite_product, flea tablet, flea treatment, flea chew, pipette + dogs, two, between, large, big
      text: Don’t split a flea or tick dose. The medicine may be spread unevenly, so each pet needs the size labeled for its weight.
      selects_topic: true
    - asked: bath*, swim*, wet, rain
      text: Avoid baths and swimming for about two days before and after a spot-on. Tablets aren’t affected by water.
    - asked: $parasite_product, flea treatment + touch*, pet him, pet her, stroke, cuddle, kids, children, bed, go near, apart
      text: Don’t touch the spot until it is dry, usually within a day, and keep children and other pets away from it until then.
      selects_topic: true
  openings:
    - Licensed flea and tick products are safe for most pets when used as labeled.
  facts:
    - Side effects are usually mild, such as skin irritation or vomiting.
    - text: Isoxazolines (Bravecto, NexGard, Simparica, Credelio) occasionally cause tremors or seizures, so tell your vet about any seizure history.
      sources: [gupta-2022-isoxazoline-toxicosis]
  steps:
    - do: Use only one made for {name}’s species and weight. Put spot-ons on the skin where {they} can’t lick, and avoid baths and swimming for two days either side.
    - avoid: Don’t split doses or combine products, and keep pets apart until a spot-on dries.
    - avoid: Never use a dog product on a cat. Permethrin in it can kill them.
      sources: [sutton-2007-permethrin]
  go_now:
    - "{name} trembles, drools heavily or has a seizure after a dose."

- id: tick-removal
  strong_match:
    - get _ tick out, get _ tick off, take _ tick out, take _ tick off
    - tick + remov*, pull*, get _ off, get _ out, take _ off, take _ out, find, found, attached, head, burn, vaseline, tweezers
  direct_answers:
    - asked: vaseline, burn*, match, alcohol, nail polish, oil
      text: Don’t smother or burn a tick, which can make it release more germs. Remove it with a tick tool or fine tweezers.
    - asked: tick + nipple, skin tag, wart, or a
      text: A tick has tiny legs where it meets the skin, and grows over days. If you can’t see legs, don’t pull, and ask your vet.
      selects_topic: true
    - asked: head, mouthpart
      text: A leftover mouthpart usually works its way out. Don’t dig for it, and see your vet if the spot gets infected.
  openings:
    - Remove a tick promptly. Twist it out with a tick hook, or pull straight up with fine tweezers.
  facts:
    - text: Most dogs exposed to Lyme bacteria never become ill. When they do, it usually affects the joints or kidneys.
      sources: [littman-2006-lyme-disease]
      when: {species: dog}
    - text: In Australia, some ticks cause a sudden, spreading paralysis that can kill a cat.
      sources: [leister-2018-tick-paralysis]
      when: {species: cat}
    - The longer it stays attached, the more likely it is to pass on an infection.
  steps:
    - do: Grip it close to the skin and ease it out steadily, without squeezing its body. Check that the head is out, clean the spot and your hands, look for more, and use a tick preventive.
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
    - asked: winter, cold, frost
      text: Ticks stay active on mild winter days, so prevention is best kept up all year.
    - asked: tick + look like, looks like
      text: A tick looks like a small brown or gray wart, from a pinhead to a pea in size, with legs where it meets the skin.
      selects_topic: true
    - asked: anaplasm*, ehrlich*, lyme, 4 dx, snap test + positive
      text: A positive test shows exposure to a tick-borne infection, not always illness. A pet with no signs often needs no treatment, but your vet may check blood and urine.
      selects_topic: true
    - asked: anaplasm*, ehrlich*, babesi*
      text: This infection is spread by ticks, and can cause fever, tiredness, lameness or bleeding. It needs a vet’s treatment.
      selects_topic: true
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
    - mange, scabies, demodex
  direct_answers:
    - asked: mange + human, people, me, us, catch
      text: Sarcoptic mange can give people a temporary itchy rash. Demodectic mange isn’t contagious.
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
    - Look for head shaking and ear scratching. People very rarely catch ear mites.
  steps:
    - call: Have your vet confirm it. Prescription treatments work well, and every pet in the home may need one.
    - avoid: Don’t put oil, vinegar or over-the-counter drops in the ear.

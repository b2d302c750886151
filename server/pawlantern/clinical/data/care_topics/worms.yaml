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
    - asked: indoor*, inside, never been out*, never goes out*
      text: Puppies and kittens catch roundworms from their mother, so they need worming even if they have never been outside.
      when: {under_age_months: 12}
    - asked: indoor*, inside, never goes out*
      text: Indoor pets can still get worms, from fleas, prey or eggs carried in on shoes, though they may need treating less often.
      when: {min_age_months: 12}
    - asked: pregnant + worm*, deworm*
      text: Worming during pregnancy helps protect the litter, but only some products are safe, so ask your vet which to use.
      selects_topic: true
    - asked: after + worming, wormer, dewormer, deworming, wormed + worms, normal, poo*, diarr*
      text: Passing dead worms or a soft stool for a day or two after worming is normal. Call your vet about repeated vomiting or lethargy.
      selects_topic: true
    - asked: worm* + pumpkin seed, natural*, garlic, herbal, carrot, diatomaceous
      text: Natural remedies don’t clear worms, and garlic is toxic. Use a licensed wormer.
      selects_topic: true
    - asked: wormer, dewormer, worming + supermarket, over the counter, shop, store, pet shop, online, bob martin
      text: Store-bought wormers often cover fewer kinds of worm, so ask your vet which one {name} needs.
      selects_topic: true
    - asked: stool sample, poo sample, poop sample, fecal sample, faecal sample, fecal test
      text: A stool test finds parasites that you can’t see. Collect a fresh, walnut-sized piece in a clean container, and keep it cool until you hand it in that day.
      selects_topic: true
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
    - Signs can include a pot belly, diarrhea, weight loss or scooting.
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
    - People rarely catch the common kind, and only by swallowing a flea.
  steps:
    - call: Ask your vet for a wormer that covers tapeworms, since many don’t, and treat every pet for fleas at the same time.
    - do: Wash bedding and your hands. It comes back unless the fleas or hunting stop.

- id: heartworm
  strong_match:
    - heartworm + skip, stop, missed, late + winter, pill, tablet, med, dose
    - heartworm, heart worm, heartgard
  direct_answers:
    - asked: heartworm, heartgard, interceptor + missed, late, forgot, skipped
      text: Give the missed dose now and carry on monthly, without doubling up. Tell your vet, and call first if the gap is over two months. A test may be needed in six months.
      selects_topic: true
    - asked: heartworm + positive, treatment, diagnosed + rest, treat*, positive, expect, cure*
      text: Heartworm is treatable in dogs, with injections over several months. Strict rest throughout is essential, because dying worms can block the lungs.
      when: {species: dog}
      selects_topic: true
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
    - text: The worms damage the heart and lungs, causing coughing and tiredness. Treatment is long, costly and risky.
      when: {species: dog}
    - text: No drug is approved to clear it in cats.
      when: {species: cat}
  steps:
    - do: Where it occurs, use a prescription preventive all year, starting by 8 weeks old.
    - do: Test before starting an adult dog on it, and then yearly.
      when: {species: dog}
    - call: After a missed dose, tell your vet, without doubling up.

- id: lungworm
  strong_match:
    - lungworm, lung worm
    - slug, snail + eat*, lick*, danger*
  openings:
    - Pets can catch lungworm by eating slugs or snails. It causes coughing, breathing trouble and bleeding, and can be fatal.
  facts:
    - text: Contact with snails or prey is one of the risk factors that guidelines weigh when advising monthly worming.
      sources: [mcnamara-2018-deworming]
  steps:
    - do: Ask your vet whether it occurs locally. Only some wormers cover it, and prevention must be given monthly. Bring in toys and water bowls overnight.
    - call: If {name} has eaten one or is coughing, call your vet. It is treatable when caught early.
  go_now:
    - "{name} has trouble breathing or unexplained bleeding."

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
    - do: Disinfect floors and bowls, and keep {them} from drinking from puddles.

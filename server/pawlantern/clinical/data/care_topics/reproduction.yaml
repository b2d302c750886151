- id: heat-cycle
  match:
    - season, heat + how long, $frequency, $sign, first, last, due, bleed*, nappy, nappies, diaper, pants + her, she, shes, female, bitch, girl
  strong_match:
    - in heat, on heat, in season, first heat, first season, heat cycle, into heat, into season, her heat, her season, her period, estrus, oestrus, have periods, get periods, menopause
    - a season, season last, heat last, a heat, seasons last, heats last + how long, $frequency, when, weeks
    - is this heat, is that heat, is it heat
  direct_answers:
    - asked: mood*, clingy, grumpy, behavio*
      text: Hormones often make her clingy, restless or off her food around a heat. That is normal if she is otherwise well.
    - asked: fertile, when can she get, most likely
      text: She is most fertile in the second week, often as the bleeding lightens, so keep her from males for the whole heat.
      when: {species: dog}
    - asked: diaper, nappy, nappies, pants, mess
      text: Dog diapers help with the mess if you change them often, but they don’t prevent mating.
      when: {species: dog}
    - asked: how long, last, $frequency
      text: A heat lasts about two to four weeks, and comes roughly every six months.
      when: {species: dog}
    - asked: spayed + still + period, season, heat, bleed*
      text: A spayed pet has no heats and shouldn’t bleed. If she does, see your vet, since infection or leftover ovary tissue can cause it.
      selects_topic: true
    - asked: menopause, too old, stop having
      text: Dogs and cats have no menopause. Heats continue for life, and the risk of womb infection rises with age.
    - asked: walk*, park, take her out
      text: You can walk her on a leash, at quiet times and away from other dogs. Never let her off it, or leave her alone in the yard.
      when: {species: dog}
    - asked: calm*, yowl*, help, noisy, stop
      text: Play, warmth and attention may settle her a little, but only spaying stops the heats.
      when: {species: cat}
    - asked: pregnant
      text: She can get pregnant on her very first heat.
  openings:
    - text: A dog’s first heat usually comes at 6 to 12 months, later in large breeds, with a swollen vulva and bloody discharge. It lasts two to four weeks, about every six months.
      when: {species: dog}
    - Cats come into heat from about 4 months old, for about a week every two to three weeks in the lighter months. They yowl and roll, but shouldn’t bleed.
  facts:
    - text: A womb infection can follow in the four months after a heat, and needs early treatment.
      sources: [hagman-2018-pyometra]
    - text: The gap between heats ranges from 5 to 12 months.
      sources: [concannon-2011-canine-cycle]
      when: {species: dog}
  steps:
    - do: She can get pregnant on her first heat. Keep her on a leash and away from unneutered males for a full three to four weeks.
      when: {species: dog}
    - do: Keep her indoors and away from unneutered males, including relatives. Spaying stops the cycles.
      when: {species: cat}
    - call: Spaying is usually done two to three months after a heat.
      when: {species: dog}
  go_now:
    - She is listless, very thirsty, vomiting or has pus-like discharge after a heat.

- id: pregnancy
  match:
    - expecting puppies, expecting kittens, due date, nesting, morning after, got out _ male, tied with
    - pregnan*, gestation, whelp*, first litter, give birth, giving birth, in labor, in labour, mated, mating
    - shes expecting, signs of labor, signs of labour, the birth
  strong_match:
    - pregnant + feed*, food, eat*
    - nursing, lactating, feeding _ kittens, feeding _ puppies + mum, mom, mother, she, her + feed*, food, eat*
  direct_answers:
    - asked: how many + puppies, pups, kittens + litter, have, having
      text: Cats average about four kittens, and dogs from two or three puppies in small breeds to eight or more in large ones. An X-ray in the last week gives the best count.
      selects_topic: true
    - asked: morning after, mismat*, accidental* mat*, got to her, got at her, unwanted pregnancy, abort*, terminate
      text: Call your vet in the next day or two. Injections or spaying can end an unplanned pregnancy. Never give a human morning-after pill.
      selects_topic: true
    - asked: $sign + pregnan*
      text: Signs from about three to four weeks are larger, pinker nipples, then weight gain and a rounder belly. Human pregnancy tests don’t work.
    - asked: labor, labour, about to, close to + $sign, when
      text: In the last day she may nest, pant and refuse food, and her temperature often drops by about 1 °C (2 °F).
    - asked: whelp*, prepare, need for, get ready
      text: Set up a warm, quiet box two weeks ahead, with clean towels, scales, milk replacer and your emergency vet’s number.
    - asked: how long, how many weeks, how many days, gestation
      text: Pregnancy lasts about nine weeks, or 63 to 65 days.
    - asked: feed*, food, eat*
      text: Feed a complete puppy or kitten food, and more of it in late pregnancy and while she nurses.
  openings:
    - Pregnancy lasts about 63 to 65 days, and a vet can confirm it by ultrasound from about four weeks.
  facts:
    - text: When a birth is difficult, flat-faced dogs are more likely to have a cesarean.
      sources: [oneill-2019-dystocia-outcomes]
      when: {species: dog}
    - text: Difficult births are far more frequent in purebred cats.
      sources: [holst-2015-dystocia-cats]
      when: {species: cat}
  steps:
    - do: Change gradually to a complete puppy or kitten food. Increase the amount in late pregnancy and while she nurses, in small, frequent meals. Don’t add calcium.
    - call: Ask your vet before any medicine, vaccine or flea product, and call soon after an unplanned mating.
  go_now:
    - She strains for 30 minutes with no birth, over two hours pass between births, or there is heavy bleeding, green discharge before the first birth, or tremors.

- id: false-pregnancy
  species: dog
  strong_match:
    - false pregnan*, phantom pregnan*, pseudopregnan*, phantom
  openings:
    - A false pregnancy can bring nesting, mothering of toys and milk, one to two months after a heat. It usually passes in two to three weeks.
  facts:
    - text: After a heat, a dog’s hormones run much the same course whether or not she is pregnant.
      sources: [concannon-2011-canine-cycle]
  steps:
    - avoid: Don’t squeeze the teats or let her lick them, which makes more milk.
    - call: See your vet if she could be pregnant, is unwell, or has hot or painful glands. Spaying later prevents it.
    - do: Distract her with walks and play, and quietly remove the toys that she mothers.

- id: pyometra
  strong_match:
    - pyometra, pyo, womb infection, uterus infection, uterine infection
  openings:
    - Pyometra is a life-threatening womb infection of unspayed females. Spaying prevents it.
  facts:
    - text: It mainly affects middle-aged and older pets in the four months after a heat, and early surgery is the safest treatment.
      sources: [hagman-2018-pyometra]
  steps:
    - call: Don’t wait or treat it at home. It usually needs an emergency spay.
  go_now:
    - An unspayed female is listless, off food, very thirsty, vomiting, swollen in the belly or has discharge. There isn’t always discharge.

- id: newborn-care
  strong_match:
    - too young, too early, how young, youngest, what age, how old + left mum, left mom, left _ mother, leave mum, leave mom, leave _ mother, from _ mum, from _ mom, from _ mother, take home, bring _ home, rehome*
    - neonat*, open their eyes, bottle fe*, orphan*, newborn kitten, newborn pupp*, milk replacer, wean*, leave _ mother, leave _ mum, leave _ mom, kitten formula, puppy formula
    - tiny kitten, abandoned kitten, baby kitten, start solid*, eyes open + feed, when, found
    - weeks + too young, too early + take, home, leave, mum, mom, mother
    - take him, take her, take them, collect, pick _ up, come home, leave + 4 weeks, 5 weeks, 6 weeks, 7 weeks, four weeks, five weeks, six weeks, seven weeks + old enough, too young, too early, too soon, ok, okay, breeder, lady, seller
  direct_answers:
    - asked: boy or a girl, boy or girl, male or female, sex a kitten, sex of, gender
      text: Look under the tail. In a male kitten the two openings are farther apart and round, like a colon. In a female they are close, and the lower one is a slit.
      selects_topic: true
    - asked: eyes + chang* colo*, stay blue
      text: Kittens and puppies are born with blue eyes. The adult color comes in from about 6 to 12 weeks.
      selects_topic: true
    - asked: leave, left, take, collect, bring, rehome*, too young, too early, too soon, old enough
      text: Puppies and kittens should stay with their mother and litter until at least 8 weeks. Leaving earlier raises the risk of illness and behavior problems.
    - asked: wean*, solid*
      text: Start weaning at 3 to 4 weeks, with a mush of puppy or kitten food and warm water. It is usually complete by 7 to 8 weeks.
  openings:
    - Puppies and kittens open their eyes at 1 to 2 weeks, start solid food at 3 to 4 weeks, and should stay with their mother until at least 8 weeks.
  facts:
    - text: Newborn puppies store very little sugar, so even a short time without feeding is dangerous.
      sources: [fuchs-2024-puppy-hypoglycaemia]
      when: {species: dog}
    - text: Kittens are extremely vulnerable until weaning and need careful monitoring.
      sources: [veronesi-2022-feline-neonatology]
      when: {species: cat}
  steps:
    - do: Warm an orphan first, then feed a puppy or kitten milk replacer every two to three hours, belly down. Wipe the bottom to prompt toileting, and weigh daily.
    - avoid: Don’t use cow’s milk, or feed one that is cold or on its back.
    - call: Have a vet see any orphan within a day.
  go_now:
    - A newborn is cold, limp, crying constantly or won’t suckle.

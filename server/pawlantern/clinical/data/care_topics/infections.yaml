- id: feline-viruses
  species: cat
  strong_match:
    - fiv, felv, feline leuk*, feline aids, leukemia, leukaemia
    - fiv, felv, feline aids + live, catch, contagious, people, human, other cat
  direct_answers:
    - asked: fiv + live with, other cat, another cat, together, share
      text: A neutered cat with FIV can usually live with others if they don’t fight, since it spreads mainly through deep bites.
    - asked: fiv, feline aids
      text: FIV is a virus that slowly weakens a cat’s immune system. People and dogs can’t catch it, and many cats with it live long lives.
    - asked: felv, leuk*
      text: FeLV is a virus that weakens a cat’s immune system and can cause cancer. A vaccine protects cats that go outside or meet others.
  openings:
    - FIV spreads mainly through deep bites, and FeLV through close contact such as grooming and shared bowls. Neither infects people.
  facts:
    - text: Infected cats, especially those with FIV, can live well for many years.
      sources: [little-2020-aafp-retrovirus]
    - text: Cats should be tested when they join a home, and a result may need confirming.
      sources: [little-2020-aafp-retrovirus]
  steps:
    - do: Keep an infected cat indoors and neutered, with checkups every six months. Ask about the FeLV vaccine for other cats.

- id: fip
  species: cat
  strong_match:
    - fip, infectious peritonitis
  openings:
    - FIP is a serious disease, mostly of young cats, that develops when a common gut coronavirus mutates. It was once always fatal, but antiviral treatment now saves most cats.
  facts:
    - text: Antiviral drugs can treat it, but unregulated products are of unknown composition.
      sources: [taylor-2023-fip-treatment]
    - Signs include a lasting fever, weight loss, a swollen belly, and eye or balance problems.
  steps:
    - call: See your vet quickly about those signs, and get the medicine through them.
  go_now:
    - Breathing is labored.

- id: cat-flu
  species: cat
  strong_match:
    - cat flu, herpes*, calici*, lysine, upper respiratory
  openings:
    - Cat flu is a viral infection that causes sneezing and runny eyes. It spreads between cats but not to people.
  facts:
    - text: Most cats carry the herpesvirus for life afterward, and stress can bring it back.
      sources: [thiry-2009-feline-herpesvirus]
    - text: Mild cases need no antibiotics unless there is fever, lethargy or loss of appetite.
      sources: [lappin-2017-respiratory-antimicrobials]
  steps:
    - do: Keep vaccines current, wipe the eyes and nose, and offer warmed wet food. Lysine hasn’t been shown to help.
    - call: Keep {name} apart from other cats, and see your vet if {they} stops eating, squints or is a kitten.
    - do: Steam from a hot shower helps clear the nose. Never give human cold medicine.
  go_now:
    - Breathing is labored or open-mouthed.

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

- id: zoonoses
  match:
    - shar* _ bed
  strong_match:
    - sleep* in _ bed, sleep* on _ bed, sleep* with me, sleep* with us + bad, ok, okay, safe, hygien*, should
    - can i catch, can humans, can people, can we catch, can kids catch, can i get _ from, give me worms, contagious to humans, contagious to people, pass _ to humans, spread to humans, zoono*, lick* my face, mouth is cleaner, sleep in my bed, sleep on my bed, sleep in our bed
    - kid, child, children, toddler, baby, son, daughter, we, i + catch, get, pick up + worm, parasite, anything, sick + from, off
    - im, i am, husband, wife, mum, mom, dad + chemo, chemotherapy + safe, keep, around, rehome, risk
    - $stool + dangerous, harmful, risk*, make _ ill, blind + $baby, people, human
  direct_answers:
    - asked: lyme + can i, can we, can people, can humans, from my, from the dog, from him, from her
      text: You can’t catch Lyme disease directly from a pet, but the same ticks can bite you, so check yourself too.
      selects_topic: true
    - asked: $stool
      text: Stools can carry roundworm eggs and bacteria that infect people, above all young children.
    - asked: mouth is cleaner, mouth cleaner, mouths are cleaner
      text: A pet’s mouth isn’t cleaner than ours. It carries different bacteria, some of which can infect people.
    - asked: threadworm, pinworm, head lice, nits, headlice
      text: Threadworms (pinworms) and head lice live only on people. Pets don’t catch or spread them, so {name} needs no treatment. Ask a pharmacist about treating the family.
      selects_topic: true
    - asked: cat scratch disease, cat scratch fever, bartonell*
      text: Cat scratch disease is a bacterial infection (Bartonella) that cats get from fleas. Wash scratches, keep up flea control, and see a doctor about fever or swollen glands.
      selects_topic: true
    - asked: bit me, bit my, bitten me, scratched me, scratched my, i got bit*, i was bit* + doctor, puffy, swollen, red, infect*, tetanus, antibiotic, blood, skin, gp
      text: Wash it well with soap and running water, and see a doctor today if a bite broke the skin or anything is red or swollen. Cat bites in particular get infected fast.
      selects_topic: true
    - asked: immunocompromised, immunosuppress*, weak immune, transplant, im starting chemo, is on chemo, is having chemo, im on chemo, im having chemo, my chemo, i start chemo
      text: Most people with a weak immune system can keep their pet. Let someone else handle stools and litter, feed no raw food, avoid bites and scratches, and talk to your doctor.
      selects_topic: true
    - asked: lick* + my face, my mouth, babys face, kids face, my wound, my cut
      text: Face licking is a normal greeting, and low risk for healthy adults, but mouths carry bacteria. Keep it away from mouths, wounds, babies and anyone with a weak immune system.
      selects_topic: true
    - asked: worm, parasite
      text: Some pet worms can infect people, especially children. Deworm {name} regularly, pick up stools promptly and wash hands.
    - asked: bed
      text: Sharing a bed is low risk for healthy adults if {name} is wormed and flea-free. Babies should never share one with a pet.
  openings:
    - A healthy, wormed and flea-free pet is a low risk to most people, though some infections do pass between us.
  facts:
    - Roundworms, ringworm, Giardia and Salmonella are the usual ones. Young children and anyone pregnant, elderly or immunocompromised need the most care.
    - text: Close contact, such as face licking and sharing a bed, is one way that pets pass on infections.
      sources: [stull-2015-pet-zoonoses]
  steps:
    - do: Wash your hands after handling stools, keep up parasite control, and don’t allow licking of mouths or wounds.
    - call: Wash any bite or scratch that breaks the skin, and see a doctor about a bite.

- id: human-colds
  strong_match:
    - catch my, catch flu, catch _ from people, catch _ from me, catch _ from us, give _ my cold, give _ my flu, covid, get colds, catch a cold, catch colds, bird flu
  direct_answers:
    - asked: norovirus, stomach bug, stomach flu, chickenpox, chicken pox, strep, cold sore, hand foot and mouth + from me, from us, my, catch, give, get
      text: Pets rarely if ever catch this from people. Wash your hands, and keep {name} away from vomit and your medicines.
      selects_topic: true
    - asked: kennel cough, bordetella
      text: Cats occasionally catch Bordetella, one cause of kennel cough, from dogs. Keep them apart while the dog is coughing, above all a kitten.
      when: {species: cat}
      selects_topic: true
    - asked: bird flu, avian
      text: Bird flu can be fatal in cats, and occasionally infects dogs. They catch it from raw poultry, raw milk and sick or dead birds.
    - asked: cold + my, me, us, our
      text: "{name} can’t catch your cold."
  openings:
    - Pets don’t catch ordinary human colds, though they have their own. COVID-19 and flu can occasionally pass to them, usually mildly.
  facts:
    - text: Mild coughs and colds in pets usually need no antibiotics unless there is fever, lethargy or loss of appetite.
      sources: [lappin-2017-respiratory-antimicrobials]
  steps:
    - do: If you are ill, wash your hands and avoid face contact. To avoid bird flu, keep {name} from raw poultry, raw milk and dead birds.
    - avoid: Never give human cold medicine.
    - call: See your vet if {they} coughs, stops eating or sneezes for more than a few days.

- id: toxoplasmosis
  species: cat
  strong_match:
    - toxoplasm*, toxo
    - im pregnant, i am pregnant, wife is pregnant, partner is pregnant, were expecting, while pregnant, during pregnancy, weeks pregnant, pregnant wom* + litter, cat, rehome, safe, rid
    - cat poo*, litter + pregnan*, conceive, expecting
    - expecting a baby, conceive + rehome, risk, give up, rid
  openings:
    - Cats can pass on toxoplasmosis in their stool, but there is no need to give one up, even in pregnancy. Undercooked meat and soil are more common sources.
  facts:
    - text: A cat is a risk only while shedding the parasite, usually for 3 to 10 days once in its life.
      sources: [hartmann-2013-toxoplasma]
    - It can harm an unborn baby. Stool takes at least a day to become infectious, so daily scooping works.
  steps:
    - do: If you are pregnant or immunocompromised, have someone else scoop the litter daily, or wear gloves and wash your hands.
    - avoid: Don’t feed {name} raw meat or let {them} hunt. Wear gloves for gardening, and cook your own meat well.
    - call: Talk to your doctor or midwife about your own risk.

# The 360° Check. Each area starts at 10 and loses `points` for every "Yes", down to 0.
#   2  minor on its own      3  a common sign of disease      4-5  likely to be painful or serious
# The points are this product's own weighting, not a validated scale.
#   complaint  the protocol that gives the time window. If it is an emergency protocol, the
#              question is a red flag: it has no points, and "Yes" scores the area 0.
#   finding    completes "Luna has ..."
#   note       background for a "Yes". A source is cited only for the species that it covers.
#   when       limits a question or an instruction to some pets
- area: noseMouth
  title: Nose and mouth
  topic: nose and mouth
  photo_hint: Show the side teeth and gums
  instructions:
    - text: Look at the nose, then gently lift {name}’s lip to see the gums and back teeth.
      when: {species: dog}
    - text: Look at the nose, then steady {name}’s head from behind and ease up one lip.
      when: {species: cat}
  questions:
    - id: paleGums
      text: Are the gums pale, white or yellow?
      hint: Healthy gums are pink. Dark patches that have always been there are normal.
      finding: pale or yellow gums
      complaint: pale-gums
    - id: laboredBreathing
      text: Is {name} struggling to breathe, or is the tongue turning blue?
      finding: trouble breathing
      complaint: breathing-difficulty
      when: {species: dog}
    - id: openMouthBreathing
      text: Is {name} breathing with an open mouth, or struggling to breathe?
      finding: open-mouth or labored breathing
      complaint: breathing-difficulty
      when: {species: cat}
    - id: soreGums
      text: Are the gums red or bleeding, or is a tooth broken or loose?
      finding: sore gums or a bad tooth
      points: 4
      complaint: dental-disease
      note:
        text: Gum disease is painful, and a vet can treat it.
        sources: [bellows-2019-aaha-dental-care]
    - id: tartar
      text: Is there brown buildup on the teeth, or very bad breath?
      finding: tartar or bad breath
      points: 2
      complaint: dental-disease
      note:
        text: Cleaning the teeth every day reduces plaque and gum inflammation.
        sources: [olsen-2021-tooth-brushing]
    - id: nasalDischarge
      text: Is there thick, yellow or green discharge from the nose?
      finding: thick discharge from the nose
      points: 3
      complaint: respiratory-infection

- area: eyes
  title: Eyes
  topic: eye
  photo_hint: Show both eyes, without flash
  instructions:
    - Face {name} toward a window or lamp, and compare one eye with the other.
  questions:
    - id: injuredEye
      text: Is an eye bulging, injured or suddenly cloudy?
      hint: A haze that came on slowly in both eyes of an older pet doesn’t count.
      finding: a bulging, injured or suddenly cloudy eye
      complaint: eye-emergency
    - id: squinting
      text: Is {name} squinting, or pawing at an eye?
      finding: a squinting, sore eye
      points: 5
      complaint: eye-infection
      window: today
      note:
        text: One cause is an ulcer on the surface of the eye, which can hurt and affect sight.
        sources: [oneill-2017-corneal-ulcer]
    - id: redEye
      text: Is an eye red, or is there yellow or green discharge?
      finding: a red eye or eye discharge
      points: 3
      complaint: eye-infection
    - id: cherryEye
      text: Is there a pink lump in the inner corner of an eye?
      finding: a pink lump in the corner of an eye
      points: 3
      complaint: eye-infection
      when: {species: dog}
      note:
        text: This can be cherry eye, a displaced gland of the third eyelid.
        sources: [oneill-2022-cherry-eye]
    - id: thirdEyelid
      text: Does a pale inner eyelid cover part of an eye while {name} is wide awake?
      finding: an inner eyelid showing
      points: 3
      complaint: eye-infection
      when: {species: cat}

- area: ears
  title: Ears
  topic: ear
  photo_hint: Show the inside of one ear
  instructions:
    - text: Lift each ear flap, look inside and have a sniff. Don’t put anything in the ear.
      when: {species: dog}
    - text: Gently fold each ear back and look inside. Don’t put anything in the ear.
      when: {species: cat}
  questions:
    - id: lostBalance
      text: Has {name} suddenly started tilting {their} head, circling or falling over?
      finding: a sudden head tilt or loss of balance
      complaint: acute-neurological
    - id: soreEar
      text: Is an ear red, swollen or sore to touch?
      finding: a red or sore ear
      points: 4
      complaint: ear-infection
      note:
        text: An inflamed ear canal is often painful.
        sources: [oneill-2021-otitis-externa]
    - id: earOdor
      text: Does an ear smell bad, or have brown or yellow discharge?
      finding: a smelly ear or ear discharge
      points: 3
      complaint: ear-infection
      when: {species: dog}
    - id: earDebris
      text: Is there a bad smell, or dark debris like coffee grounds?
      finding: a smelly ear or dark debris in an ear
      points: 3
      complaint: ear-infection
      when: {species: cat}
    - id: earScratching
      text: Does {name} keep scratching an ear or shaking {their} head?
      finding: an itchy ear
      points: 2
      complaint: ear-infection

- area: skinCoat
  title: Skin and coat
  topic: skin
  photo_hint: Part the fur, or show any patch you found
  instructions:
    - Run your hands over {name} from neck to hips and under the belly, parting the fur as you go.
  questions:
    - id: swollenBelly
      text: Has the belly suddenly become swollen and hard?
      finding: a swollen, hard belly
      complaint: bloat
    - id: lump
      text: Is there a new lump, or one that has changed?
      finding: a new or changing lump
      points: 4
      complaint: lump
    - id: skinSores
      text: Are there sores, scabs or red patches?
      finding: sores or red patches on the skin
      points: 3
      complaint: skin-infection
    - id: itching
      text: Is {name} scratching a lot, or losing fur in patches?
      finding: itchy skin or patchy fur
      points: 3
      complaint: itchy-skin
      when: {species: dog}
    - id: overgrooming
      text: Is {name} scratching a lot, or licking fur off in patches?
      finding: itchy skin or licked-off fur
      points: 3
      complaint: itchy-skin
      when: {species: cat}
      note:
        text: In one study, most cats that licked their fur off had a medical cause of itching.
        sources: [waisglass-2006-overgrooming]
    - id: fleas
      text: Can you see fleas, or black specks in the fur?
      finding: fleas or flea dirt
      points: 2
      complaint: parasites
      note:
        text: Getting rid of fleas means treating the home too, and can take several months.
        sources: [halos-2014-flea-control]

- area: limbsPaws
  title: Limbs and paws
  topic: leg and paw
  photo_hint: Show the pads and nails of one paw
  instructions:
    - text: Watch {name} walk a few steps, then check each paw and between the toes.
      when: {species: dog}
    - text: Watch {name} walk a few steps, then press each paw softly to see the claws.
      when: {species: cat}
  questions:
    - id: draggingLeg
      text: Has {name} suddenly started dragging a leg, or become unable to stand?
      finding: a dragging leg or trouble standing
      complaint: paralysis
    - id: limping
      text: Is {name} limping?
      finding: a limp
      points: 4
      complaint: lameness
    - id: stiffness
      text: Is {name} stiff after rest, or slow on stairs?
      finding: stiff legs after rest
      points: 3
      complaint: arthritis-back-pain
      when: {species: dog}
      note:
        text: Arthritis is more likely in dogs over 8 and in heavier dogs.
        sources: [anderson-2018-osteoarthritis-dogs]
    - id: jumpingLess
      text: Is {name} stiff, or jumping up less than before?
      finding: stiff legs or trouble jumping
      points: 3
      complaint: arthritis-back-pain
      when: {species: cat}
      note:
        text: Arthritis is common in cats aged 6 or older, and shows as moving and grooming less.
        sources: [slingerland-2011-osteoarthritis-cats]
    - id: sorePaw
      text: Is a paw cut or swollen?
      finding: a cut or swollen paw
      points: 3
      complaint: abscess-minor-wound
    - id: brokenNail
      text: Is a nail broken, or curling into the pad?
      finding: a broken or ingrown nail
      points: 2
      complaint: broken-nail

- area: tailRear
  title: Tail and rear
  topic: rear-end
  photo_hint: Show the base of the tail
  instructions:
    - text: Feel along the tail, then lift it gently and look underneath.
      when: {species: dog}
    - text: Stroke along the tail and look underneath as it lifts. Think of the litter box too.
      when: {species: cat}
  questions:
    - id: straining
      text: Is {name} straining to pee, with little or nothing coming out?
      finding: trouble passing urine
      complaint: urinary-blockage
    - id: prolapse
      text: Is red tissue sticking out of the anus?
      finding: tissue sticking out of the anus
      complaint: wound-breakdown-prolapse
    - id: scooting
      text: Is {name} scooting, or is the area red or swollen?
      finding: a sore rear end or scooting
      points: 3
      complaint: anal-glands
      note:
        text: Anal sac problems are common in dogs, and a vet can usually empty the sacs by hand.
        sources: [corbee-2022-anal-sac-disease]
        when: {species: dog}
    - id: worms
      text: Can you see worms, or bits like grains of rice?
      finding: signs of worms
      points: 3
      complaint: parasites
      note:
        text: Controlling fleas also prevents tapeworms.
        sources: [rust-2017-cat-fleas]
    - id: soreTail
      text: Is the tail newly drooping, or sore to touch?
      finding: a drooping or sore tail
      points: 4
      complaint: arthritis-back-pain
      window: today

- id: nail-trimming
  match:
    - the quick, cut the quick, nails
    - nail, claw, dewclaw, toenail
    - trim*, cut, cutting, clip*, grind*, dremel + nail, claw, dewclaw, toenail
  direct_answers:
    - asked: outside, outdoor*
      text: Outdoor cats usually wear their claws down, and need them for climbing. Indoor and older cats need trims.
      when: {species: cat}
    - asked: sedat*, knock _ out
      text: Don’t give a sedative unless your vet prescribes it. They can supply a safe one, or do the trim.
    - asked: dewclaw, dew claw + remov*, what are, for
      text: Dewclaws are a pet’s thumbs, and help with grip. They need removing only if loose or repeatedly injured, but do need trimming.
      selects_topic: true
    - asked: black, dark
      text: On dark nails, trim thin slivers and stop when a dark dot appears in the cut surface, which means the quick is close.
    - asked: hates, wont let, scared, terrified, freaks, fights
      text: Build up over weeks, pairing paw handling and the clippers with treats. Don’t hold {name} down, and ask your vet about calming medicine if needed.
    - asked: bleed*, hit the quick, cut the quick, too short
      text: If a nail bleeds, press styptic powder or cornstarch on it for a few minutes. Call your vet if it doesn’t stop.
  openings:
    - Trim nails about every three to four weeks, taking just the tip.
  facts:
    - text: Nails that click on the floor are due for a trim.
      when: {species: dog}
    - text: Press the pad gently to show the claw. Older cats’ claws can grow into the pad.
      when: {species: cat}
    - text: Overgrown or ingrown nails are a common reason for a trim at the vet.
      sources: [ahmed-2025-nail-clipping]
      when: {species: dog}
    - text: Long nails can split, and make walking painful.
      when: {species: dog}
  steps:
    - do: Use pet clippers, and stay clear of the pink quick, which hurts and bleeds. On dark nails take thin slivers, and don’t forget the dewclaws.
    - do: Do one or two at a time, with treats, and stop before {name} struggles. A vet or groomer can show you.
    - do: If one bleeds, press on styptic powder or cornstarch for a few minutes.
      sources: [linklater-2021-minor-injuries]

- id: ear-care
  match:
    - ears, ear + smell*, dirty, gunk, brown, drops, cleaner, q tip, cotton bud
    - ear, ears + clean*, wash*, wax, pluck*, infection, wipe
    - q tip, cotton bud, cotton swab
  direct_answers:
    - asked: pluck* + ear
      text: Routine ear plucking isn’t recommended, since it inflames the canal. Do it only if your vet advises it.
      selects_topic: true
    - asked: ear infection + recurr*, keeps, keep getting, again, always, $prevent, cause*, why
      text: Repeated ear infections usually have an underlying cause, most often an allergy. Ask your vet to look for it, and keep the ears dry.
      selects_topic: true
    - asked: ear, ears + vinegar, peroxide, olive oil, coconut oil, home remed*, witch hazel
      text: Don’t put home remedies in the ear. They sting, and can do damage if the eardrum is torn. An infection needs a vet’s exam and prescription drops.
      selects_topic: true
    - asked: hematoma, haematoma
      text: An aural hematoma is a blood-filled swelling of the ear flap, usually from shaking an itchy ear. Your vet needs to drain it and treat the cause.
      selects_topic: true
    - asked: q tip, qtip, bud, swab
      text: Don’t put cotton swabs in the ear canal. They push wax deeper and can hurt the eardrum.
    - asked: how do i clean, how to clean, how should i clean
      text: Fill the canal with a pet ear cleaner, massage the base, let {name} shake, then wipe only what you can see.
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
    - call: Redness, a smell, discharge or head shaking needs a vet.
    - avoid: Don’t use peroxide, alcohol, vinegar or leftover drops. Don’t put cotton swabs in the ear canal.

- id: eye-care
  strong_match:
    - tear stain*, eye gunk, eye booger, eye drops, eye crust*
    - clean*, wipe + eyes, eye
  direct_answers:
    - asked: my eye drops, human eye drops, visine, optrex
      text: Don’t use human eye drops unless your vet says so. Redness-relief and steroid drops can do serious harm, though plain sterile saline is safe for rinsing.
      selects_topic: true
    - asked: dry eye, kcs
      text: In dry eye, too few tears are made, causing sticky discharge and soreness. It needs prescription drops, usually for life, to protect sight.
      selects_topic: true
    - asked: entropion
      text: In entropion, the eyelid rolls inward and rubs the eye. It is painful, and usually corrected by surgery.
      selects_topic: true
    - asked: glaucoma
      text: Glaucoma is high pressure in the eye. It is painful and can blind within hours, so a red, cloudy or bulging eye is an emergency.
      selects_topic: true
    - asked: third eyelid
      text: The third eyelid is a normal membrane that shows when a pet is sleepy. If it stays up, see your vet.
      selects_topic: true
    - asked: tear stain*
      text: Tear stains are usually cosmetic. Wipe and dry the fur daily with a fresh pad for each eye, and have constant watering checked.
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
    - glands + done, emptied, squeez*, express*, empty, his, her
  direct_answers:
    - asked: scoot*, drag*
      text: Scooting usually means full or irritated anal glands, and sometimes worms or itchy skin.
  openings:
    - Anal glands normally empty on their own, so routine expressing isn’t needed unless they cause trouble.
  facts:
    - text: Problems are common in dogs and rare in cats. Diarrhea and skin problems raise the risk.
      sources: [corbee-2022-anal-sac-disease]
  steps:
    - call: Scooting, licking or a fishy smell calls for a vet, who can empty them and look for the cause. Go the same day for swelling or pain.
    - do: Firm stools and a lean weight help. Keep worming up to date, and don’t squeeze the glands yourself unless your vet has shown you.
    - do: More fiber in the diet may help, so ask your vet.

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
    - text: In a short-haired cat, frequent hairballs usually point to a problem, such as itchy skin, fleas or food intolerance.
      sources: [cannon-2013-hairballs]
    - They form from fur swallowed during grooming, most of all in long-haired cats.
  steps:
    - do: Brush {name} regularly. A hairball diet or paste may help, but don’t give butter or oil.
    - call: See your vet about frequent vomiting, or hacking with no hairball, which can be asthma.
  go_now:
    - "{name} keeps retching, can’t keep food down or stops eating."

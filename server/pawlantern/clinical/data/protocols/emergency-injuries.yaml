# Emergencies caused by injury.
- complaint: major-trauma
  title: Serious accident
  level: emergency
  sign: Hit by a car, or had a bad fall
  confirmation_question: Was {name} hit by a vehicle or crushed, or did {they} fall from a height?
  reasons:
    - text: A heavy impact often injures the chest, so {name} needs an exam even if {they} is walking.
      sources: [simpson-2009-blunt-trauma, griffon-1994-cat-chest-injury]
  steps:
    - do: Make sure you’re safe first. Approach slowly, as any hurt pet may bite.
      sources: [linklater-2021-emergency-care]
    - do: Slide {them} onto a board or blanket, or into a carrier, keeping the back straight.
      sources: [linklater-2020-first-aid-transport]
    - do: Press firmly on any bleeding with a clean cloth.
    - call: Phone ahead, and give no food or medicine.
  tell_vet:
    - What happened and when, and whether {they} passed out.

- complaint: fracture
  title: Possible broken bone
  level: emergency
  related: [lameness]
  sign: Leg dangling or at an odd angle
  confirmation_question: Is a leg dangling or bent at an odd angle, or does a bone look broken?
  reasons:
    - text: This may be a broken bone, which needs a vet right away.
      sources: [linklater-2021-emergency-care]
    - A break or dislocation is very painful, and moving can make it worse.
    - text: Cats with a broken bone can have a hidden chest injury too.
      sources: [griffon-1994-cat-chest-injury]
      when: { species: cat }
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Carry {name} in a carrier or on a blanket. Cover any wound with a clean, damp cloth.
    - avoid: Don’t straighten or splint it.
    - avoid: Don’t give human painkillers. Ibuprofen and acetaminophen can both poison pets.
      sources: [dunayer-2004-ibuprofen, richardson-2000-paracetamol-ibuprofen]
  tell_vet:
    - How and when it happened.

- complaint: severe-bleeding
  title: Heavy bleeding
  level: emergency
  related: [minor-scrape]
  sign: Bleeding that won’t stop
  confirmation_question: Is blood spurting, soaking through cloths or still flowing after 10 minutes of pressure?
  reasons:
    - text: Heavy bleeding, or bleeding that won’t stop, needs a vet right away.
      sources: [linklater-2021-emergency-care]
    - text: If there’s no injury to explain it, rat poison is one possible cause, as it stops blood from clotting.
      sources: [valchev-2008-anticoagulant-rodenticides]
  steps:
    - do: Press a clean cloth firmly on the wound and keep pressing. If it soaks through, add another on top.
    - do: For a nosebleed, keep {name} calm and hold a cold pack on the bridge of the nose.
    - avoid: Don’t pull out anything that’s stuck in the wound, and don’t tie a tourniquet.
    - call: Have someone phone ahead and drive while you keep up the pressure.
  tell_vet:
    - What caused it, and how long it has been bleeding.

- complaint: animal-attack
  title: Animal attack
  level: emergency
  related: [abscess-minor-wound]
  sign: Attacked, shaken or deeply bitten
  confirmation_question: Was {name} shaken by another animal, or bitten deeply or on the neck, chest or belly?
  reasons:
    - text: Bites can do far more damage than shows on the skin.
      sources: [davidson-1998-bite-wounds]
    - text: A chest bite can injure a pet that’s breathing normally.
      sources: [cabon-2015-chest-bite-wounds]
  steps:
    - do: Press a clean cloth on any bleeding, and loosely cover a chest or belly wound.
    - do: Carry {name} gently, keeping the back straight. Any hurt pet may bite.
      sources: [linklater-2021-emergency-care, linklater-2020-first-aid-transport]
    - avoid: Don’t probe the wounds or give painkillers.
    - call: Phone ahead so the clinic is ready.
  tell_vet:
    - What kind of animal it was, and whether both are vaccinated for rabies.

- complaint: snake-bite
  title: Snake or venomous bite
  level: emergency
  sign: Bitten by a snake, spider or scorpion
  confirmation_question: Could a snake, scorpion or venomous spider have bitten or stung {name}?
  reasons:
    - Venom can keep spreading for hours, even when the bite looks small.
    - text: Heart trouble can show a day later, as it did in some dogs bitten by adders.
      sources: [lervik-2010-adder-bites]
      when: { species: dog }
    - text: Some snake bites, such as a rattlesnake’s, can kill a cat.
      sources: [hoose-2013-rattlesnake-bite]
      when: { species: cat }
  steps:
    - do: Carry {name} and keep {them} as still as you can. Take off any collar.
    - call: Phone ahead and ask whether the clinic has antivenom.
    - avoid: Don’t cut, suck or ice the bite, and don’t tie a tourniquet.
    - avoid: Don’t try to catch the snake.
  tell_vet:
    - When and where it happened, and what the animal looked like.

- complaint: burn-electrocution
  title: Burn or electric shock
  level: emergency
  sign: Burned, or had an electric shock
  confirmation_question: Has {name} been burned, scalded or given an electric shock?
  reasons:
    - text: A burn can be worse than it looks, and some stay hidden for up to two days.
      sources: [vaughn-2012-burn-treatment]
    - text: After an electric shock, fluid can build up in the lungs hours later.
      sources: [drobatz-1995-noncardiogenic-pulmonary-oedema]
  steps:
    - do: If it was a shock, switch off the power before you touch {name}.
    - do: Cool a burn at once, which limits the damage.
      sources: [vaughn-2012-burn-treatment]
    - do: Run cool water over it for 10 to 20 minutes, keeping the rest of the body warm.
    - avoid: Don’t use ice, butter or creams.
    - call: Phone ahead so the clinic is ready.
  tell_vet:
    - What caused it, and when.

- complaint: eye-emergency
  title: Eye emergency
  level: emergency
  related: [eye-infection]
  sign: Eye bulging, injured or suddenly cloudy
  confirmation_question: Is an eye bulging, cut, suddenly cloudy or clamped shut, or has {name} suddenly lost {their} sight?
  reasons:
    - text: An injured, bulging or suddenly cloudy eye can lose its sight without prompt care.
      sources: [wynne-2020-ocular-emergencies, linklater-2021-emergency-care]
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Stop {name} from rubbing it. Keep a bulging eye moist with saline or clean water.
    - do: If a chemical got in, rinse the eye with lukewarm water for 15 minutes.
    - avoid: Don’t push the eye back, pull anything out of it or use old drops.
  tell_vet:
    - What happened, and when.

- complaint: wound-breakdown-prolapse
  title: Open wound or prolapse
  level: emergency
  related: [post-operative-check]
  sign: Wound open, or tissue poking out
  confirmation_question: Has a wound split open, or is tissue poking out of {name}’s body and staying out?
  reasons:
    - Exposed tissue dries out and is easily damaged or infected.
    - text: If it’s a surgical wound, an infection can make {name} ill and needs treatment.
      sources: [nelson-2011-surgical-site-infections]
  steps:
    - do: Cover it with a clean cloth dampened with saline or water.
    - do: Stop {name} from licking or chewing it, with a cone if you have one.
    - avoid: Don’t push anything back in, and give no food or medicine.
    - call: Phone ahead so the clinic is ready.
  tell_vet:
    - When you first saw it, and the date of any surgery.

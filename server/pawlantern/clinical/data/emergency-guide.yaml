# The "go now" signs of the emergency screen. Each shows the first aid of its complaint's protocol.
- complaint: breathing-difficulty
  title: Trouble breathing
  description: Gasping, fast or labored breaths at rest, blue gums, or a cat breathing through its mouth.

- complaint: choking
  title: Choking
  description: Gagging, gasping or pawing at the mouth in a panic.

- complaint: collapse
  title: Collapsed or won’t wake
  description: Fainted, limp, too weak to stand, or weak with white gums.

- complaint: seizure
  title: Seizure
  description: Stiff, jerking or paddling, and not responding to you.

- complaint: suspected-poisoning
  title: Ate something toxic
  description: Medicine, chocolate, grapes, xylitol, lilies, antifreeze or bait, even with no signs yet.

- complaint: bloat
  title: Swollen belly or dry retching
  description: A tight belly, pacing and drooling, or trying to vomit with nothing coming up.

- complaint: urinary-blockage
  title: Can’t pee
  description: Straining with little or nothing coming out, above all in a male cat.

- complaint: severe-bleeding
  title: Heavy bleeding
  description: Spurting, soaking through cloths or still flowing after 10 minutes.

- complaint: major-trauma
  title: Hit by a car or a bad fall
  description: Any heavy impact, even if your pet gets up and seems fine.

- complaint: heatstroke
  title: Overheating
  description: Panting that won’t ease, wobbling or vomiting after heat or exercise.

- complaint: anaphylaxis
  title: Severe allergic reaction
  description: Swelling, vomiting or weakness after a sting, vaccine or medicine.

- complaint: paralysis
  title: Can’t use their legs
  description: Suddenly dragging a leg, or the back end giving way.

- complaint: severe-gastrointestinal
  title: Nonstop vomiting or blood
  description: Can’t keep water down, vomiting blood, or black or very bloody stool.

- complaint: foreign-body
  title: Swallowed an object
  description: String, a battery, a magnet, a sock or anything sharp.

- complaint: eye-emergency
  title: Eye injury
  description: An eye that’s bulging, cut, suddenly cloudy or clamped shut.

- complaint: diabetic-crisis
  title: Diabetic and wobbly
  description: Shaky, drowsy, weak or vomiting, in a pet with diabetes.

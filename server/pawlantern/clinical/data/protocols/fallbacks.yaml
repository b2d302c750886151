# Protocols for reports that no specific complaint covers.
- complaint: unrecognized
  title: Health concern
  level: soon
  window: 2 days
  reasons:
    - I can’t tell what’s behind this, so I can’t say that it’s safe to wait.
  steps:
    - call: Call your vet and describe what you’re seeing. They may want to see {name} sooner.
    - do: Take a photo or a short video, and note any change in eating, drinking or toileting.
    - avoid: Don’t give human painkillers. Dogs and cats tolerate very little ibuprofen.
      sources: [dunayer-2004-ibuprofen]
  red_flags: [breathing, collapse, seizure, bloat, no-urine]
  questions:
    - text: How is {name} otherwise?
      options:
        - label: Bright and eating
          phrases: [acting normal, eating normally, eating fine]
        - label: Quiet or off food
          phrases: [not eating, off food, lethargic]
          window: today
          reason: Being quiet or off food as well means it shouldn’t wait.

- complaint: unspecified-emergency
  title: Emergency signs
  level: emergency
  confirmation_question: Does {name} seem seriously unwell right now, such as very weak, in distress or getting worse fast?
  reasons:
    - What you describe could be serious, and it can’t be checked safely at home.
  steps:
    - call: Phone ahead so the clinic is ready.
    - do: Keep {name} calm and still, and carry {them} if you can.
    - avoid: Give no food or medicine. Even a little ibuprofen can do harm.
      sources: [dunayer-2004-ibuprofen]
  tell_vet:
    - What you saw, and when it started.

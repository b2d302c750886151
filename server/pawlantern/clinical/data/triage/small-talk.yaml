# Replies to messages that report no symptom. The first entry of the topic that matches is used,
# and an entry with no patterns always matches.
- topic: small-talk
  patterns: who/what are you, what can/do you do, are you a/an/real, how does this work
  reply: >-
    I’m Pawlantern, a health assistant for dogs and cats. I can check a symptom, answer care
    questions and look things up in {name}’s history. I’m not a vet, and I don’t replace one.
- topic: small-talk
  patterns: thanks/thank/thankyou/thx/ty/cheers/appreciate/appreciated
  reply: You’re welcome. I’m here if anything changes with {name}.
- topic: small-talk
  patterns: bye/goodbye/goodnight/night, see you
  reply: Take care. I’m here at any hour if {name} needs anything.
- topic: small-talk
  patterns: hi/hello/hey/hiya/howdy/morning/afternoon/evening, how are you, you there
  reply: Hello! How is {name} doing? Tell me what you’ve noticed, or ask me anything about {their} care.
- topic: small-talk
  patterns: help/question/worried/scared
  reply: I’m here. Tell me what you’re seeing with {name}, and when it started.
- topic: small-talk
  reply: Okay. If you notice anything new with {name}, just tell me.

- topic: care-note
  reply: Thanks for the update. If {name} seems different afterward, tell me what you see.

- topic: not-health
  patterns: DEATH
  reply: >-
    I’m so sorry. Losing an animal you love is very hard, and your vet can point you to a pet loss
    support line if talking would help. I’m here for any health question, whenever you’re ready.
- topic: not-health
  patterns: OTHER_ANIMAL
  reply: >-
    I’m sorry, I only know about dogs and cats. If another animal seems unwell, please call a vet
    who treats that species. Small pets can get worse quickly.
- topic: not-health
  reply: >-
    That’s outside what I can help with, since I stick to the health and care of dogs and cats.
    If something about {name}’s health is worrying you, tell me what you’re seeing.

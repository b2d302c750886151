- topic: worming
  questions:
    - how often should I deworm
    - does an indoor cat need worming
    - how would I know if he has worms
    - what wormer should I use
    - worming schedule for a pup
    - do I need to worm if I never see any
    - how often does he need worming
    - when do I deworm a kitten
    - do adult dogs need worm tablets
    - how regularly should she be wormed
    - is monthly deworming needed
    - what are the signs of worms
    - does he need deworming if I've never seen worms
    - which wormer is best
    - when's a kitten's first worm dose
    - is monthly worming overkill
    - can I do a worm count instead

- topic: tapeworm
  questions:
    - how do cats get tapeworms
    - what do tapeworm segments look like
    - do fleas give them worms
    - what kills tapeworm
    - are rice like bits a type of worm

- topic: heartworm
  questions:
    - does he need heartworm pills all year
    - how do dogs get heartworm
    - why test yearly if she's on prevention
    - can cats get heartworm
    - forgot last month's heartgard
    - is heartworm prevention a scam
    - can I skip heartworm meds over winter
    - is the heartworm tablet necessary
    - does an indoor cat need heartworm prevention

- topic: lungworm
  questions:
    - are slugs dangerous to dogs
    - what is lungworm
    - does his wormer cover lungworm
    - can snails make her ill
    - signs of lungworm

- topic: giardia
  questions:
    - what is giardia
    - can I catch giardia from my puppy
    - how do I stop giardia coming back
    - stool test showed coccidia
    - how do they pick up giardia

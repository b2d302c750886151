# Animal poison lines for owners. Each number appears on at least two independent sites, named
# above it. Ireland is absent because no line for its owners could be confirmed.

# adoptapet.com, uoguelph.ca, chedokeanimalhospital.ca
- name: ASPCA Animal Poison Control
  phone: 1-888-426-4435
  regions: [US, CA]
  note: Open 24 hours. A consultation fee may apply.

# petful.com, ourcommunitynow.com, uoguelph.ca
- name: Pet Poison Helpline
  phone: 1-855-764-7661
  regions: [US, CA]
  note: Open 24 hours. There’s a fee for each case.

# wangfordvetclinic.com, propetfirstaid.co.uk
- name: Animal PoisonLine
  phone: 01202 509 000
  regions: [GB]
  note: Open 24 hours. There’s a fee for each call, paid by card.

# animalpoisons.com.au, begadistrictnews.com.au
- name: Animal Poisons Helpline
  phone: 1300 869 738
  regions: [AU]
  note: A fee may apply. If there’s no answer, call a vet.

# animalpoisons.com.au, voofla.com
- name: Animal Poisons Helpline
  phone: 0800 869 738
  regions: [NZ]
  note: A fee may apply. If there’s no answer, call a vet.

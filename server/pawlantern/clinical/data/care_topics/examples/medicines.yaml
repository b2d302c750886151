- topic: pain-relief
  questions:
    - what painkillers can dogs have
    - anything over the counter for aches
    - is there a human pain med that's safe for cats
    - what can I keep at home for pain
    - what do vets give for pain
    - what can I give him for pain
    - is there any pain relief I can buy at the pharmacy
    - which human painkillers are ok
    - is there a safe painkiller I can give at home
    - what can dogs take for soreness

- topic: giving-medicine
  questions:
    - how do I get a tablet down her
    - he spits out every pill
    - can I crush it into food
    - tricks for giving liquid medicine
    - pilling a cat without losing a finger
    - what can I hide his meds in
    - she won't take her pills
    - any trick for getting meds into him
    - how do you give a cat a tablet
    - how to syringe medicine into a cat
    - can I hide the tablet in cheese
    - he eats the cheese and spits the tablet
    - can I crush it in her food
    - how do I get a worming pill down a cat

- topic: prescription-changes
  questions:
    - he seems better, can I stop the tablets
    - can I halve her dose
    - does she have to stay on these forever
    - is it ok to stop steroids suddenly
    - his levels are normal now so can we quit the meds
    - will he need these pills for life
    - can I give a lower dose to make them last
    - do I have to keep giving it if she's fine

- topic: antibiotics
  questions:
    - can I use leftover antibiotics
    - do I have to finish the course
    - can he take my amoxicillin
    - are expired meds ok
    - can I buy antibiotics without a vet
    - can you prescribe antibiotics

- topic: making-a-pet-vomit
  questions:
    - how do you make a dog throw up
    - should I keep peroxide to induce vomiting
    - does salt water make them sick safely
    - should I have activated charcoal at home
    - is it ever right to make a cat vomit

- topic: anesthesia
  questions:
    - is he too old to be put under
    - how risky is anaesthetic
    - does she need to fast before surgery
    - are pre-op bloods worth it
    - nervous about sedation tomorrow
    - can he have water the morning of his op
    - is anesthesia safe at her age
    - scared about him going under
    - can she eat before her operation

- topic: sharing-medicines
  questions:
    - can the cat have the dog's wormer
    - can I give him my other dog's tablets
    - can they share the same medication
    - is dog painkiller ok for a cat in a smaller dose
    - can I use the cat's drops on the dog

- topic: steroids
  questions:
    - what are the side effects of prednisone
    - do steroids make dogs thirsty
    - is long term prednisolone safe
    - what should I expect on pred
    - why do steroids have to be tapered

- topic: missed-medicine
  questions:
    - what do I do if I ever forget a dose
    - should I double up after a missed pill
    - does it matter if his tablet is a few hours late
    - forgot her meds, give two next time?
    - is it ok to give a dose late

- topic: giving-drops
  questions:
    - how do I give eye drops
    - she won't let me put the ear drops in
    - any trick for eye ointment
    - how do I get drops into his ear
    - best way to do eye drops on a cat

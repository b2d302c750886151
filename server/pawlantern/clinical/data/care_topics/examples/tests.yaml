- topic: blood-tests
  questions:
    - what does routine bloodwork check
    - is a senior panel worth the money
    - what's a cbc
    - why does the vet want bloods when she's fine
    - does he need to fast for a blood test

- topic: kidney-values
  questions:
    - what does high creatinine mean
    - her bun is up, what is that
    - explain sdma
    - kidney numbers slightly raised, how bad
    - what is iris staging

- topic: liver-values
  questions:
    - what does raised alt mean
    - his alp is high
    - liver enzymes came back elevated
    - what makes alk phos go up
    - should I worry about liver numbers
    - what is a liver shunt

- topic: hyperthyroidism
  questions:
    - what does high t4 mean
    - signs of an overactive thyroid
    - radioactive iodine or tablets
    - is hyperthyroidism treatable
    - what's methimazole for

- topic: hypothyroidism
  questions:
    - what does low t4 mean
    - signs of an underactive thyroid
    - is thyroid medication for life
    - can thyroid make a dog fat
    - how is hypothyroidism diagnosed

- topic: urine-sample
  questions:
    - how do I collect a pee sample
    - vet wants urine, how on earth
    - how fresh does the wee need to be
    - can I keep the sample in the fridge
    - catching urine from a cat

- topic: dna-tests
  questions:
    - are dna kits accurate
    - is embark worth it
    - how do I find out what breeds he is
    - what is mdr1
    - gene test says at risk, now what

- topic: imaging
  questions:
    - does he need sedating for an x ray
    - what's the difference between an ultrasound and an xray
    - why does she need an mri

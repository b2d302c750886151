# Medicines, vaccines, surgery and known conditions.
- complaint: missed-dose
  title: Missed a dose
  level: soon
  window: today
  related: [vomited-dose]
  reasons:
    - What to do after a missed dose depends on the medicine, and a phone call is usually all it takes.
    - text: "You’re not alone: many owners find it hard to give medicine exactly as prescribed."
      sources: [odom-2024-medication-adherence, taylor-2022-medicating-cats]
  steps:
    - call: Ask your vet or pharmacist when to give the next one.
    - avoid: Don’t double up or give extra to make up for it.
  red_flags: [seizure, breathing, collapse]
  questions:
    - text: What is the medicine for?
      options:
        - label: Fleas, worms or a supplement
          complaint: missed-routine-dose
        - label: Pain, infection, skin or thyroid
        - label: Epilepsy, diabetes, the heart or a steroid
          phrases: [insulin, phenobarbital, keppra, levetiracetam, pimobendan, vetmedin, furosemide, prednisone, prednisolone]
          step:
            call: Timing matters with this kind of medicine, so call now, even out of hours.

- complaint: missed-routine-dose
  title: Missed a preventive or supplement
  level: wait
  related: [missed-dose]
  reasons:
    - A late flea treatment, wormer or supplement is rarely urgent.
    - text: Many owners find it hard to give medicine exactly as prescribed.
      sources: [odom-2024-medication-adherence, taylor-2022-medicating-cats]
  steps:
    - do: Check the label for what to do about a late dose, and set a reminder for the next one.
    - avoid: Don’t double up or give extra to make up for it.
  book_if:
    call: Call your vet this week if it was a heartworm preventive, or the label doesn’t say.
  red_flags: [seizure, collapse]

- complaint: vomited-dose
  title: Vomited a dose
  level: soon
  window: today
  related: [missed-dose, single-vomit]
  reasons:
    - There’s no way to tell how much of the medicine was absorbed, so repeating it could mean too much.
  steps:
    - call: Ask your vet what to do about this dose and the next. Say how long after the dose it happened.
    - avoid: Don’t repeat the dose unless they tell you to.
    - avoid: If it’s an anti-inflammatory painkiller, give no more until they’ve answered. Vomiting can be a sign of stomach damage.
  red_flags: [vomiting, seizure, collapse]
  questions:
    - text: How is {name} otherwise?
      options:
        - label: Bright and eating
          phrases: [eating normally, eating fine, eating well, acting normal]
        - label: Quiet or off food
          phrases: [not eating, won't eat, off his food, off her food, lethargic]
          window: today
          reason:
            text: Being quiet or off food can be a sign of pain or illness.
            sources: [camps-2019-medical-behaviour, delaney-2006-anorexia]
  modifiers:
    - when: { conditions: [epilepsy, diabetes, heart, addisons] }
      step:
        call: Timing matters with {their} condition, so call now, even out of hours.

- complaint: medication-side-effect
  title: Possible side effect
  level: soon
  window: today
  related: [vaccine-reaction-mild]
  reasons:
    - New signs after starting a medicine may be a side effect, and your vet can often adjust or swap it.
  steps:
    - call: Call the vet who prescribed it before the next dose is due.
    - avoid: Don’t change the dose yourself. Some medicines are unsafe to stop suddenly.
    - avoid: Don’t add any human medicine. Even a little ibuprofen can do harm.
      sources: [dunayer-2004-ibuprofen]
  red_flags: [allergic, vomiting, bloody-stool, collapse]
  questions:
    - text: Is it an anti-inflammatory painkiller, such as meloxicam or carprofen?
      options:
        - label: "No"
        - label: Yes, a painkiller
          phrases: [meloxicam, metacam, loxicom, carprofen, rimadyl, galliprant, previcox, onsior]
          step:
            avoid: If there’s vomiting, diarrhea or a poor appetite, give no more until your vet has answered.

- complaint: vaccine-reaction-mild
  title: Quiet after a vaccine
  level: wait
  related: [facial-swelling-hives]
  reasons:
    - Being sleepy or a little sore for a day or two after a vaccine is usually harmless.
    - text: Recorded reactions are uncommon in dogs, at about 4 in 1,000.
      sources: [moore-2005-vaccine-reactions-dogs]
      when: { species: dog }
    - text: In cats, sleepiness is the most frequent reaction.
      sources: [moore-2007-vaccine-reactions-cats]
      when: { species: cat }
  steps:
    - do: Let {name} rest, and leave the injection site alone.
    - avoid: Give no human painkillers.
  book_if:
    call: Book a visit if it lasts more than 2 days, or a lump grows or is still there in a month.
  red_flags: [allergic, breathing, collapse]
  questions:
    - text: When was the vaccine?
      unit: days
      known_if: [today, this morning, yesterday, this afternoon]
      options:
        - label: In the last 2 days
          minimum: 0
        - label: Longer ago, and no better
          minimum: 3
          window: 2 days
          reason: By now, a normal reaction should be wearing off.

- complaint: post-operative-check
  title: Concern after surgery
  level: soon
  window: today
  related: [healing-progress, wound-breakdown-prolapse]
  reasons:
    - New swelling, redness or discharge after surgery should be checked.
    - text: Surgical wounds can get infected, and then need a vet’s treatment.
      sources: [nelson-2011-surgical-site-infections]
  steps:
    - call: Call the clinic that did the surgery, and send a photo if you can.
    - do: Keep the cone on, the wound dry and activity low.
    - avoid: Don’t put creams or peroxide on it.
    - do: If a bandage is wet, smelly or tight, tell them. It needs changing today.
  red_flags: [open-wound, bleeding, pale-gums, no-urine]

- complaint: chronic-condition-review
  title: Change in a known condition
  level: soon
  window: 3 days
  related: [thirst-weight-change]
  reasons:
    - When a long-term condition changes, the treatment may need adjusting.
  steps:
    - do: Write down what has changed and since when. Ask the vet to check weight and diet too.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - avoid: Don’t stop a medicine or change a dose yourself.
  red_flags: [breathing, collapse, vomiting]
  questions:
    - text: How is {name} otherwise?
      options:
        - label: Bright and eating
          phrases: [eating normally, eating fine, eating well, acting normal]
        - label: Quiet or off food
          phrases: [not eating, won't eat, off his food, off her food, lethargic]
          window: today
          reason:
            text: Being quiet or off food can be a sign of pain or illness.
            sources: [camps-2019-medical-behaviour, delaney-2006-anorexia]
  modifiers:
    - when: { conditions: [heart] }
      window: 2 days
      reason: With a heart condition, changes are best checked early.
      step:
        do: Count breaths while {name} sleeps, and call today if it’s over 30 a minute. Well-controlled pets usually stay under that.
        sources: [porciello-2016-sleeping-respiratory-rate]
    - when: { conditions: [diabetes] }
      window: 2 days
      reason:
        text: With diabetes, signs that come back can mean that it’s no longer well controlled.
        sources: [behrend-2018-diabetes]

- complaint: healing-progress
  title: Getting better
  level: wait
  related: [post-operative-check, past-event-resolved]
  reasons:
    - Steady improvement is a good sign that {name} is on the mend.
  steps:
    - do: Finish any medicine as prescribed, and keep any recheck.
    - do: If giving it is a struggle, ask your vet about an easier form.
      sources: [odom-2024-medication-adherence, taylor-2022-medicating-cats]
  book_if:
    call: Book a visit if progress stalls for 2 days, or the signs come back.
  red_flags: [open-wound, fever]

- complaint: past-event-resolved
  title: Past problem, now resolved
  level: wait
  related: [healing-progress]
  reasons:
    - If {name} has been back to normal since, there’s nothing you need to do now.
  steps:
    - do: Mention it at the next check-up, so that it’s on record.
  book_if:
    call: Book a visit if it comes back, or if a vet never checked a fainting spell, seizure or poisoning.
  red_flags: [collapse, breathing]

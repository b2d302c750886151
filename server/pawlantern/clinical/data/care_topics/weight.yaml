- id: body-condition
  match:
    - weigh, weighs, weight + should, ideal, normal, right, average, ok, okay, healthy
    - feel _ ribs, see _ ribs, waist, belly pouch, saggy belly
    - too big, too small, too light, too much, normal, ok, okay, healthy + kg, kilo, lb, pound, weigh*
    - too big, too small + $pet
    - overweight, over weight, too fat, fat, obese, chubby, chonky, underweight, too thin, too skinny, skinny, ideal weight, healthy weight, right weight, normal weight, good weight, body condition, should _ weigh, too heavy
    - chunky, chonk, big boned, podgy, tubby, plump, porky, healthy size
  strong_match:
    - $frequency + weigh
  direct_answers:
    - asked: $frequency + weigh
      text: Weigh an adult about once a month, and tell your vet about an unplanned change of more than 5%.
    - asked: indoor*
      text: Indoor cats gain weight easily, so measure meals and add daily play.
      when: {species: cat}
    - asked: weigh + at home, how do i, how can i, how to, scales + my, him, her, a
      text: Weigh yourself holding {name}, then subtract your own weight. Baby scales are more accurate for a small pet, and most clinics let you use theirs.
      selects_topic: true
    - asked: primordial pouch, saggy belly, belly pouch, belly flap, loose skin, swinging belly, saggy tummy
      text: A loose flap of skin along a cat’s belly is the primordial pouch. It is normal, and doesn’t mean that {name} is overweight.
      when: {species: cat}
      selects_topic: true
    - asked: healthy weight, ideal weight, normal weight, average weight, should _ weigh
      text: Most adult cats weigh about 3.5 to 5 kg (8 to 11 lb), and large breeds more.
      when: {species: cat, min_age_months: 12}
  openings:
    - Body shape tells you more than the scale does.
  facts:
    - At a healthy weight you can feel the ribs easily, see a waist from above, and see the belly tuck up from the side.
    - text: Dogs that were overweight in middle age lived shorter lives in all 12 breeds studied.
      sources: [salt-2019-overweight-life-span]
      when: {species: dog}
    - text: Both thin cats and very obese cats live shorter lives.
      sources: [teng-2018-cat-body-condition-life-span]
      when: {species: cat}
    - Healthy weights vary widely, even within a breed.
    - text: Extra weight raises the risk of diabetes and of breathing, skin and kidney problems.
      sources: [brooks-2014-aaha-weight-management]
    - The ideal is 4 to 5 on the 9-point body condition scale. Extra weight also strains the joints.
  steps:
    - do: Ask your vet for a body condition score and a target weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: If the ribs are hard to find, measure meals and cut treats. Any weight loss must be gradual.

- id: weight-loss-plan
  match:
    - lose weight, lose _ weight, lose _ pounds, lose _ kg, lose _ lbs + $pet
    - losing weight safely, slim down, on a diet, weight loss food, weight loss plan, diet food, weight off, weight down + $pet
    - lose, shift, drop + a kilo, a pound, kg, kilos, lbs, pounds + $pet
  strong_match:
    - diet, slim*, slimm*, shed, shift + fat, chubby, overweight, obese, chonk*, tubby, podgy, pounds, kilos + $pet
    - needs to lose, need to lose, has to lose, should lose + kilo, kg, pound, lb, weight, bit + $pet
    - help, get, make, needs to, need to, how, has to + lose weight, lose _ weight, slim down, weight off, weight down + $pet
    - slim _ down, drop _ kilo, drop _ pound, pounds off, kilos off, rate of weight loss, to slim, safely slim
    - lose weight, weight loss, diet + how fast, how quickly, safe*, vet say*, vet said
  openings:
    - text: Feed measured, smaller portions and build up exercise, aiming for a slow loss of about 1 to 2% of body weight a week.
      when: {species: dog}
    - Feed measured, smaller portions and add play, aiming for a slow loss of about 0.5 to 1% of body weight a week.
  facts:
    - text: A good plan combines fewer calories, a suitable food, exercise and changed habits.
      sources: [brooks-2014-aaha-weight-management]
  steps:
    - do: Ask your vet for a target weight, since calories are worked out from the ideal weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: Measure every meal, keep treats under 10% of calories, add daily walks or play, and weigh {name} every two to four weeks.
    - avoid: Never crash-diet a cat. An overweight cat that stops eating can develop fatty liver disease.
      sources: [webb-2018-hepatic-lipidosis]
      when: {species: cat}
    - avoid: Cut out table scraps and free feeding. A weight-loss food is safer than a big cut in portions.
    - do: Swap treats for carrot or green beans, and build up exercise gradually.
      when: {species: dog}
    - do: Use puzzle feeders and several small meals, and feed other pets separately.
      when: {species: cat}

- id: growth
  match:
    - how big will, full grown, fully grown, stop growing, adult size, adult weight, growth chart, how big _ get
    - full size, how big is _ going
  strong_match:
    - $young + should _ weigh, weigh
    - $young + gain, put on + week, month, how much
  direct_answers:
    - asked: ears + stand up, go up, prick up, floppy + when, will
      text: In upright-eared breeds, the ears usually stand by about 4 to 7 months, and often flop during teething. Don’t tape them without your vet’s advice.
      selects_topic: true
    - asked: cock* _ leg, lift* _ leg + when, start, age, still squat*
      text: Most males start lifting a leg at 6 to 12 months, and some never do. Both are normal.
      when: {species: dog}
      selects_topic: true
  openings:
    - text: Small dogs finish growing at about 9 to 12 months, medium ones by 15 months, and large and giant breeds at 18 to 24 months.
      when: {species: dog}
    - Most cats are fully grown at 12 to 18 months, though large breeds such as Maine Coons take up to four years.
  facts:
    - text: Growth charts for five size groups describe healthy growth from 12 weeks to 2 years.
      sources: [salt-2017-puppy-growth-standards]
      when: {species: dog}
    - text: A healthy kitten gains about 100 g a week, or a pound a month, until 5 or 6 months.
      when: {species: cat, under_age_months: 12}
    - text: Kittenhood lasts until 1 year old.
      sources: [quimby-2021-feline-life-stage]
      when: {species: cat}
  steps:
    - do: Weigh {name} monthly. The gain should be steady, with ribs that stay easy to feel.
    - do: Feed a complete growth food until then, and see your vet if the weight stalls or drops.
      when: {under_age_months: 12}

- id: gaining-weight
  match:
    - gain weight, put weight on, put on weight, fatten, bulk up + how, help, best, need
    - weight loss, losing weight, get thin + cause*, old*, senior, normal
  openings:
    - Have a vet check a thin pet first. Unplanned weight loss isn’t normal, even in old age.
  facts:
    - Common causes include worms, dental pain, diabetes, and thyroid, kidney or gut disease.
    - text: In cats, weight loss can begin three years before kidney disease is diagnosed.
      sources: [freeman-2016-weight-loss-kidney-disease]
      when: {species: cat}
  steps:
    - do: Ask your vet for a body condition score and a target weight.
      sources: [cline-2021-aaha-nutrition-guidelines]
    - do: Raise a complete food by about a tenth at a time, in small, frequent meals, rather than adding fatty scraps. Weigh {name} every two weeks.

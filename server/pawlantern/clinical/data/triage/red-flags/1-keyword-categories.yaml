# The six categories that are an emergency on any mention, unless its scope plainly excludes it.
# When several rules fire, the classifier chooses the first aid among them.

- complaint: breathing-difficulty
  is_keyword_category: true
  signs: >-
    STRUGGLING breathe/breathing/breath/air, UNABLE breathe/breath/breathing, not/stopped/stops breathing,
    UNABLE/STRUGGLING catch/catching/get/getting/take/draw THEIR/a/enough/any? breath/air,
    BREATH difficult*/trouble/problem/problems/issue/issues/distress/effort, respiratory distress,
    BREATH LINK? LINK? VERY? VERY? LABOURED, BREATH loud/loudly/noisily and LABOURED,
    LABOURED and? LABOURED? breathing/breaths/respiration*,
    BREATH LINK? not right/normal/good, short/shortness/out of breath, breathless*/dyspn*/suffocat*/cyanosis,
    gasping/gasps, gulping/gasp for? air, open mouth/mouthed BREATH/panting, mouth breathing,
    BREATH .. mouth .. open, BREATH .. open mouth, BREATH through/from THEIR mouth/belly/stomach/abdomen,
    belly/abdominal/stomach breathing, sides/flanks/chest/ribs .. heaving/pumping/sucking,
    GUMS LINK? LINK? VERY? a? funny/bit? BLUE, BLUE GUMS, turning/going/gone/turned blue,
    each/every breath .. effort/struggle, STRUGGLING each/every breath, STRUGGLING inhale, BREATH with THEIR? belly,
    neck .. stretched/extended & BREATH/PANTING, asthma attack, FAST_RESTING_RATE,
    IS_BARE_KEYWORD & BREATH, hyperventilat*,
    IS_CAT & panting like a dog, IS_CAT & PANTING + mouth + open

- complaint: seizure
  is_keyword_category: true
  signs: >-
    seizure/seizures/seizing/seizuring/seized/seizer/seizers/seisure/ceasure/convuls*,
    cluster seizure*/started, a small/little/short/big fit, for a fit to,
    epileptic fit/fits/episode/attack, grand mal,
    had/having/has/have/in a/another/COUNT big/small/little/bad/short/long? fit/fits, having fits,
    COUNT/second/third/fourth/more/another fit/fits today/tonight/since/in, some sort/kind of fit,
    is/was/started/been/keeps/stop/still fitting, status epilepticus,
    IS_BARE_KEYWORD & fit/fits/fitting,
    JERKING & FOAMING, paddling/thrashing/jerking/flailing & UNAWARE/BARELY_RESPONSIVE, went/gone/going stiff/rigid & JERKING & UNAWARE

- complaint: collapse
  is_keyword_category: true
  signs: >-
    collapse/collapsed/collapses/collapsing/unconscious/unresponsive/comatose/syncope/lifeless,
    fainted/fainting/faints, he/she/dog/cat faint, UNABLE feel/find a/THEIR pulse/heartbeat,
    passed/passing/passes/blacked/blacking out, keeled/keeling/keels over,
    lost/losing/loses/loss of? consciousness, went/gone/goes/going/is/was/lying/lay/laying VERY? limp/floppy, like a rag doll,
    limp/floppy and cold/not/weak, UNABLE/REFUSING wake/rouse him/her/up, not waking up,
    UNABLE responsive/conscious/responding/alive, not responsive/conscious, not respond* at all,
    UNABLE stand, UNABLE get up, UNABLE/REFUSING lift/hold/raise up? THEIR head, no pulse/heartbeat,
    UNABLE get back up, UNABLE hold himself/herself up, was/is out cold, pass out, not respond* to anything,
    FELL_OVER & BARELY_RESPONSIVE/WEAK, floppy & BARELY_RESPONSIVE,
    in THEIR own pee/urine/poop/filth/mess/feces & NOT_EATING/WEAK

- complaint: bloat
  is_keyword_category: true
  signs: >-
    bloat/bloated/bloating/gdv, gastric torsion/dilat*/volvulus, twisted stomach/gut,
    stomach/gut has/is? twisted/flipped/torsion, BELLY LINK? LINK? VERY? VERY? DISTENDED,
    swollen/distended/inflated/rigid/tight/hard/enlarged and? hard/tight/swollen? BELLY,
    BELLY LINK LINK? VERY? hard/tight, BELLY .. like a drum/barrel/balloon/basketball,
    IS_DOG & RETCHING ... NOTHING_PRODUCED & RESTLESS/DROOLING/REPEATEDLY/PANTING,
    SWOLLEN_BELLY/distended & RETCHING, IS_DOG & dry heav*/retch* & RESTLESS/DROOLING/REPEATEDLY/PANTING, unproductive retch*/vomit*

- complaint: urinary-blockage
  is_keyword_category: true
  signs: >-
    IS_CAT & strain*/STRUGGLING/pushing to/when/while/during? URINATE,
    IS_CAT & strain* in/at/on .. LITTER_BOX, IS_CAT & URINATE + straining,
    IS_CAT & CRYING when/while/as .. URINATE, IS_CAT & CRYING in .. LITTER_BOX,
    IS_CAT & FREQUENT_LITTER_VISITS & NOTHING_PRODUCED/CRYING, IS_CAT & IS_MALE & FREQUENT_LITTER_VISITS,
    IS_CAT & REPEATEDLY trying/tries to URINATE, IS_CAT & squat*/crouch* ... NOTHING_PRODUCED,
    IS_CAT & STRAINING & NO_URINE, strain*/pushing & NO_URINE, IS_CAT & IS_BARE_KEYWORD & straining,
    IS_CAT & STRAINING & TINY_URINE,
    UNABLE get .. pee/wee/urine out, IS_CAT & CRYING & LITTER_BOX & NO_URINE,
    UNABLE pee/wee/urinate, UNABLE pass any? urine/water, UNABLE empty THEIR bladder,
    trying/tries/tried/straining to URINATE ... NOTHING_PRODUCED, trying/tries to URINATE .. can not,
    not peed/weed/urinated .. since yesterday, not peed/weed/urinated .. 24/36/48/two/2 hours/hrs/days,
    blocked bladder/urethra/cat/tom, urinary/urethral/bladder block*/obstruct*, bladder is? blocked,
    IS_CAT & he is/be blocked, IS_CAT & blocked again, days without peeing/weeing/urinating

# Suspected poisoning: a named substance that is toxic to the species, then unnamed ones.
- is_keyword_category: true
  signs: >-
    MOUTHED ... TOXIN, TOXIN ... MOUTHED it/them/some/one/all/most/half, TOXIN poisoning/toxicity/overdose,
    he/she/dog/cat/puppy/kitten has/is/just? had/got a/an/some/COUNT/half .. TOXIN,
    GIVEN .. him/her/them/CAT_WORD/DOG_WORD .. TOXIN, TOXIN + EMPTIED, eating/drinking .. TOXIN,
    got/had .. CONTAINER of .. TOXIN, GIVEN/feeding ... TOXIN .. to him/her/THEIR,
    TOXIN ingestion, TOXIN & RAIDED_CONTAINER, MOUTHED .. CONTAINER/piece/pieces/stick of .. gum,
    IS_CAT & put/applied/used/sprayed .. TOXIN .. on

- complaint: suspected-poisoning
  is_keyword_category: true
  signs: >-
    poisoned/poisoning, IS_BARE_KEYWORD & poison,
    suspect*/possible/maybe poison, MOUTHED ... something toxic/poisonous

- complaint: toxin-food
  is_keyword_category: true
  signs: SWALLOWED .. moldy/mouldy

- complaint: toxin-chemical
  is_keyword_category: true
  signs: >-
    MOUTHED ... POISON, POISON ... and .. SWALLOWED, POISON ... MOUTHED it/them/some/one, exposed/exposure to .. POISON,
    POISON & RAIDED_CONTAINER

- complaint: toxin-medication
  is_keyword_category: true
  signs: >-
    overdos*, MEDICINE ingestion, stole/stolen/raided/devoured/scoffed .. PET_MEDICINE, got/gotten into .. MEDICINE,
    MOUTHED .. my/our/human/dad/mom/mum/husband/wife/grandma/nan .. MEDICINE,
    MOUTHED/got .. CONTAINER of .. MEDICINE, GIVEN .. my own MEDICINE,
    PET_MEDICINE & CHEWED_CONTAINER, MOUTHED .. PILL_CONTAINER, PILL_CONTAINER & chewed/mangled/punctured/destroyed/shredded/crunched,
    SWALLOWED a/an/some/COUNT unknown/random/dropped/stray? pill/pills/tablets/capsules

- complaint: toxin-plant
  is_keyword_category: true
  signs: >-
    IS_CAT & lily/lilies/lilly/lillies/lilys/stargazer* & pollen,
    IS_CAT & lilies/lillies/stargazer*/daylil*/asiatic & MOUTHED,
    MOUTHED .. mushroom/mushrooms/fungus/fungi & yard/garden/woods/lawn/walk/park/forest/outside/growing/tree/grass/field/log/mulch

- complaint: toxin-animal
  is_keyword_category: true
  signs: >-
    MOUTHED/bit/caught/grabbed .. toad, toad in THEIR mouth, ALGAL_BLOOM & swam/swim/swimming/SWALLOWED/drink/paddl*/waded,
    IS_CAT & put/used/applied/gave .. dog/dogs .. flea/spot/advantix, paralysis tick

# Plain emergencies beyond the six keyword categories.

# A cat does not pant at rest.
- complaint: breathing-difficulty
  signs: IS_ONLY_CAT & panting

- complaint: choking
  signs: >-
    choking/strangled/strangling, stuck/lodged/wedged/caught in/down THEIR throat/windpipe/airway

- complaint: pale-gums
  signs: >-
    ANAEMIA & LETHARGIC/WEAK/BREATHING_EFFORT, gums/tongue LINK? LINK? VERY/nearly/almost? VERY? PALE,
    PALE looking? gums/tongue, gums have no colour/color

- complaint: major-trauma
  signs: >-
    hit/struck/clipped/knocked/dragged over/down? by .. VEHICLE, got/was/been/is/CAT_WORD/DOG_WORD/LEG run over, got/was/been ran over,
    VEHICLE hit/struck/clipped/knocked him/her/my/our, ran/run/reversed/backed/drove over him/her/my/our,
    hit/ran/backed into/over? him/her/my/our & driveway/reversing/backing & accident*/VEHICLE,
    hit him/her/my/our .. with .. VEHICLE, car/road/traffic accident/crash, kicked/trampled .. by .. horse/cow, impaled/gunshot, been/was/got shot,
    someone/somebody/neighbor/neighbour/farmer shot him/her/my/our,
    SPIKE ... still/stuck/embedded/lodged/sticking in/out of? THEIR CHEST/BELLY/HEAD_OR_NECK/groin/side/armpit,
    hole in THEIR CHEST/BELLY,
    fell/fallen/jumped/leapt off/from/out .. balcony/roof/cliff,
    fell/fallen/jumped/leapt ... second/third/fourth/fifth/sixth/upstairs/nd/rd/th floor/story/storey/window,
    fell/fallen .. COUNT floors/stories/storeys, in/inside the tumble/washing? dryer/drier/washer/machine & running/ran/cycle/min*/spin*/thump*

- complaint: animal-attack
  signs: >-
    mauled/savaged, attacked/grabbed/taken by .. coyote/fox/bobcat/hawk/owl/bear/badger/raccoon/boar,
    grabbed/picked/attacked/had ... shook/shaken him/her, attacked/bitten & deep/gaping/flap .. WOUND/skin

- complaint: severe-bleeding
  signs: >-
    bleeding VERY? heavily/badly/profusely/everywhere, heavy/severe/profuse/uncontrolled bleeding,
    bleeding a lot, will/can/not not? stop/stopped/stopping the? bleeding, bleeding .. not stop/stopping,
    BLOOD + gushing/spurting/pouring/pumping/squirting, pool/pools/puddle of blood, so much blood,
    losing/lost a? lot/lots of blood, soaked/soaking through & BLOOD/WOUND, hemorrhaging/haemorrhaging,
    cough* up? bright/fresh? red? blood, arterial, hit/cut/severed/nicked an artery,
    BRUISING & gums/nose/mouth + BLOOD/oozing, covered in BRUISING,
    gushing & WOUND/BLOOD, it is spurting/gushing

- complaint: fracture
  signs: >-
    compound/open fracture, broken/broke/fractured/snapped THEIR/a? front/back/hind/left/right? BONE,
    BONE/paw LINK? LINK? broken/fractured/dangling/crooked, bone .. sticking/poking/protruding/exposed,
    LEG .. bent/twisted wrong/backward*/sideways/round/around, LEG + wrong/odd/weird/funny/unnatural angle

- complaint: paralysis
  signs: >-
    paralys*/paralyz*, drag/drags/dragging/dragged both? THEIR? back/hind/rear legs/end/half/limbs,
    HIND_LEGS .. dragging/trailing/dead/useless, UNABLE/REFUSING move/use/feel/using/moving THEIR? HIND_LEGS,
    HIND_LEGS .. not/stopped work/working/moving, lost .. use/feeling/control of/in .. HIND_LEGS

- complaint: acute-neurological
  signs: >-
    had/having a stroke, head pressing, pressing THEIR head against/into the/a wall/corner,
    SUDDENLY .. blind, blind overnight, SUDDENLY + UNABLE see/walk/balance, walking/acting like a? drunk,
    walking like he/she is drunk, pupils + huge/dilated/enormous/unequal & bumping/UNSTEADY/TREMBLING

- complaint: heatstroke
  signs: >-
    heatstroke/sunstroke/hyperthermia, heat/sun stroke/exhaustion, left/locked/trapped/shut in .. hot car,
    HEAT_EXPOSURE/overheat* & PANTING & UNSTEADY/WEAK/VOMITING

- complaint: high-fever
  signs: temp/temperature/fever .. 105/106/107/108/41/42

- complaint: hypothermia-drowning
  signs: >-
    drowned/hypotherm*, near/he/she/dog/cat/puppy/kitten is/was? drowning, fell/fallen through the ice, bottom of the swimming? pool,
    shut/stuck/locked/trapped in the chest? freezer

- complaint: burn-electrocution
  signs: >-
    electrocut*, electric/electrical shock, caught fire, caught on fire, got/was/been scalded, scalded by/with/his/her/himself/herself, boiling/scalding water/oil + on/over,
    chewed/bit/bitten .. cord/cable/wire & shock/shocked/zapped/spark*/burn/burnt/burned

- complaint: smoke-inhalation
  signs: smoke inhalation, house/kitchen/apartment fire, housefire, carbon monoxide

- complaint: snake-bite
  signs: >-
    bitten/bit/struck/stung .. by .. SNAKE, SNAKE bite/bit/bitten/struck, snakebite, fang marks,
    black widow & bit/bite/bitten

- complaint: anaphylaxis
  signs: >-
    anaphyla*, throat/tongue LINK? LINK? VERY? SWOLLEN, throat is? closing, swollen tongue,
    FACE + SWOLLEN & STUNG/INJECTED/hives & VOMITING/WEAK/UNSTEADY/wheez*, STUNG & WEAK/UNSTEADY/PALE

- complaint: eye-emergency
  signs: >-
    eye/eyeball .. popped/popping/hanging/came/come out, out of THEIR socket, proptos*,
    eye/eyeball LINK? LINK? VERY? bulging/ruptured/burst/punctured, bulging eye/eyeball,
    stuck/sticking/embedded in/out of? THEIR eye/eyeball, bleeding from THEIR eye, blood inside THEIR eye

- complaint: foreign-body
  signs: >-
    SWALLOWED .. DANGEROUS_OBJECT, SWALLOWED .. of .. DANGEROUS_OBJECT, chewed/bit/punctured/crunched .. battery/batteries,
    ate/eaten/swallowed .. STRING,
    ate/eaten/swallowed a/an/my/his/her/COUNT whole/used/dirty? BULKY_OBJECT,
    STRING .. hanging/sticking/coming/dangling .. mouth/bum/butt/bottom/anus,
    STRING .. under/around THEIR tongue, SWALLOWED_OBJECT & FREQUENT_VOMITING,
    SWALLOWED_OBJECT & VOMITING & NOT_EATING/NO_STOOL/LETHARGIC

- complaint: severe-gastrointestinal
  signs: >-
    VOMITING up? bright/dark/fresh? red? blood, VOMITING + coffee grounds,
    VOMITING & blood in it, blood in THEIR? vomit/puke/sick, bloody vomit, pure blood, raspberry jam,
    VOMITING non stop, VOMITING nonstop, can/will not stop VOMITING, UNABLE keep .. water down,
    bloody DIARRHOEA & VOMITING & LETHARGIC/WEAK, DARK_STOOL & WEAK/PALE, parvo & VOMITING/DIARRHOEA & LETHARGIC/WEAK/BLOOD,
    has/have/got parvo/parvovirus/panleuk*, positive for parvo/parvovirus/panleuk*,
    VOMITING up? clots, VOMITING smells/smelling/smelled? like/of STOOL,
    IS_INFANT & VOMITING & DIARRHOEA & LETHARGIC/WEAK/NOT_EATING

- complaint: severe-pain
  signs: >-
    screaming/screams/howling/writhing in/with pain/agony, in agony, excruciating,
    in extreme/severe/terrible/horrible/unbearable/intense pain, in so much pain

- complaint: diabetic-crisis
  signs: >-
    DIABETES/HAS_DIABETES & WEAK/UNSTEADY/TREMBLING, DIABETES/HAS_DIABETES & VOMITING & NOT_EATING/LETHARGIC,
    hypoglyc*/ketoacidosis/dka

- complaint: doubled-dose
  signs: >-
    double dose/dosed/dosing, GIVEN .. too much/many .. MEDICINE/DIABETES,
    both GIVEN/injected & MEDICINE/DIABETES, doubled up on,
    two/2/three/3/five/5/ten/10 times the/his/her .. MEDICINE,
    accident*/mistake* & GIVEN ... MEDICINE/DIABETES .. twice,
    DIABETES & PERSON did/gave/injected .. too/also/again, DIABETES & PERSON did/gave/injected .. as well,
    DIABETES & accident*/mistake*/mix/mixup/realiz*/realis* & REPEAT_DOSE

- complaint: cardiac-crisis
  signs: >-
    having/had a heart attack, saddle thrombus, HEART_DISEASE/HAS_HEART_DISEASE & COUGHING/PANTING & RESTLESS/WEAK/FOAMING

- complaint: labour
  signs: >-
    BABY_ANIMAL is/seems? stuck & PREGNANT/birth/labor/labour/halfway, dystocia/eclampsia,
    green discharge & PREGNANT/born, PREGNANT & pushing/straining/contractions ... hour/hours, NURSING & TREMBLING/UNSTEADY/stiff

- complaint: pyometra
  signs: >-
    pyometra/pyo, womb/uterus/uterine infection,
    UNSPAYED/IS_INTACT_FEMALE & pus/discharge + vulva/vagina*/privates & LETHARGIC/NOT_EATING/THIRSTY/VOMITING

- complaint: neonatal-weakness
  signs: >-
    NEWBORN & REFUSING nurse/nursing/latch*/suck*/feed/feeding/eat/eating, NEWBORN & WEAK/cold/fading,
    IS_INFANT & WEAK/UNSTEADY & NOT_EATING/LETHARGIC/TREMBLING, fading kitten/puppy,
    IS_INFANT/YOUNG_ANIMAL & NOT_DRINKING & NOT_EATING

- complaint: cat-not-eating
  signs: >-
    IS_CAT & NOT_EATING ... FOR_DAYS & LETHARGIC/HIDING/WEAK/NOT_DRINKING,
    IS_ONLY_CAT & not eaten ... in/for days,
    JAUNDICE & NOT_EATING/LETHARGIC/VOMITING

- complaint: wound-breakdown-prolapse
  signs: >-
    prolaps*/maggots/flystrike, intestine*/guts/insides/organs/rectum .. hanging/sticking/coming/come out,
    intestines/guts are? showing/visible/exposed, INCISION .. burst/gaping, INCISION .. split/ripped/torn/wide open

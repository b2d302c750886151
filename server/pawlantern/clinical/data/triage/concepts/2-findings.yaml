# Findings that are no emergency alone. Red-flag rules combine them, and the classifier reads them.

- name: VOMITING
  patterns: >-
    vomit*/puk*/barf*/spew*/regurgitat*/upchuck*, throw/throws/threw/thrown/throwing/sicked/chucked up,
    been/being/be sick, his/her/the sick is/was/smells/smelled/looks/looked/had/has, brought/bringing/brings .. up/back, keep/keeping anything/nothing/food/water down
- name: RETCHING
  patterns: >-
    retch*/wretch*/gagging/heaving/heaves, trying/tries/tried/attempting to vomit/puke,
    trying/tries/tried/attempting to be sick, trying/tries/tried/attempting to throw up
- name: NOTHING_PRODUCED
  patterns: >-
    nothing is/will/really? comes/coming/came/come/happens/happening, but/and/with nothing,
    not a drop, only/just a? few/couple/tiny/little? of? drop/drops/dribble*/drip/drips,
    without producing/bringing/result/success, producing/produces/produced nothing,
    barely/hardly any/anything, unproductive*/unsuccessful*, non productive, no luck/success,
    tiny/few drops/dribbles/drips, brings/bringing nothing
- name: DIARRHOEA
  patterns: diarrh*/diarh*, runny/loose/watery/liquid/soft/sloppy/mushy STOOL, the runs/squits
- name: NOT_EATING
  patterns: >-
    REFUSING/UNABLE eat/eating/eaten/ate/food, not been/had eating/food, off THEIR? food/dinner,
    REFUSING touch/touched/touching .. food/dinner/breakfast/tea/kibble/meal*, no/lost/poor THEIR? appetite,
    no food, no/not interest/interested in food/eating, eaten nothing, loss of appetite,
    not seen him/her eat, not .. take/taken a bite, nothing eaten, hardly/barely eaten/eating/eats/ate, turning/turns/turned THEIR nose up,
    REFUSING THEIR dinner/breakfast/food/meals
- name: LETHARGIC
  patterns: >-
    letharg*/listless/sluggish/dull/depressed/withdrawn/lifeless, no energy, VERY flat/quiet/sleepy/tired,
    not himself/herself, quieter than normal/usual, just lying/laying/lies/lays, not/barely/hardly moving/move/moved
- name: WEAK
  patterns: weak/weaker/weakness/floppy, UNABLE STAND, will/would not stand, will/would not get up
- name: UNSTEADY
  patterns: >-
    wobbly/wobbling/stagger*/stumbl*/swaying/unsteady/uncoordinated/ataxi*/disorient*/dazed,
    like a drunk, acting/seems/looks/walking drunk, like he/she is drunk, keeps falling/toppling over
- name: TREMBLING
  patterns: trembl*/shaking/shaky/shakes/shiver*/tremor*/twitch*/quiver*
- name: JERKING
  patterns: >-
    jerk*/paddling/thrashing/flailing/spasm*/juddering/chomping/twitching, went/gone/going stiff/rigid,
    shaking/shook violently/uncontrollably, violent*/uncontrollabl* shaking
- name: UNAWARE
  patterns: >-
    unaware/unresponsive/glazed/vacant, not respond*, not with it, eyes .. rolled/rolling,
    fell/fallen/falls/dropped/keeled over/down, on/onto THEIR side, wet/peed/pooped himself/herself
- name: FELL_OVER
  patterns: >-
    crumpl*/toppl*/buckl*/slumped/sprawled/conked, fell/fallen/falls/falling/tipped/tipping over,
    sank/sinks/dropped/went to the floor/ground, legs .. gave/give/giving/given way/out, flat out, out cold
- name: BARELY_RESPONSIVE
  patterns: >-
    not/barely/hardly/no respond*/react*/response, barely/hardly opens/lifts/moves, out of it, nobody home,
    staring/stares at/into nothing/space, head .. lolled/lolling/hangs/flops, dead weight, groggy/delirious,
    cold to the? touch, is/feels VERY? cold, is/be dying
- name: IMMOBILE
  patterns: >-
    REFUSING/UNABLE move/moving/moved/moves, REFUSING get up, in THEIR own pee/urine/poop/filth/mess/feces/vomit,
    in the? same/one spot/position/place
- name: NOT_DRINKING
  patterns: REFUSING/UNABLE drink/drinking/drunk/drank, REFUSING eat/eating/eaten or/nor drink/drinking/drunk/drank
- name: ANAEMIA
  patterns: anemi*/anaemi*/imha, GUMS + PALE
- name: BRUISING
  patterns: bruis*/petechia*, purple/red blotches
- name: FOAMING
  patterns: foaming/frothing/foam/froth
- name: DROOLING
  patterns: drool*/dribbling/salivat*/slobber*, dripping spit/saliva
- name: PANTING
  patterns: panting/pants/huffing
- name: BREATHING_EFFORT
  patterns: >-
    BREATH + LABOURED/effort/work/struggl*/grunt*/noisy/loud/mouth, wheez*/winded/puffing/stridor/gurgl*,
    CHEST/BELLY + heaving/pumping/sucking/caving, for/enough/gulping/pulling/sucking air/oxygen,
    mouth .. open, neck .. stretched/extended, nostrils flaring, NUMBER breaths, resp/respiratory/breathing rate
- name: BREATHING_NORMALLY
  patterns: BREATH LINK? VERY? fine/normal/normally/ok/okay/calm/easy/steady, normal breathing
- name: PINK_GUMS
  patterns: GUMS + pink
- name: SWOLLEN_BELLY
  patterns: BELLY + DISTENDED/hard/tight/solid/firm/bigger, swallowed a beach? ball/balloon/football/basketball
- name: FAST_RESTING_RATE
  patterns: >-
    HIGH_COUNT breaths, breaths/BREATH ... HIGH_COUNT a/per/every min*, resp/respiratory/breathing rate .. HIGH_COUNT,
    breaths a/per min* ... HIGH_COUNT
- name: JAUNDICE
  patterns: jaundic*, GUMS/EAR/skin/eyes LINK LINK? VERY? a? yellow/yellowish/mustard, yellow GUMS/eyes/skin/ears
- name: DEFORMED_LEG
  patterns: >-
    LEG + bent/twisted/crooked/dangling/dangles/swings/flops/flopping/deformed, heard a snap/crack
- name: REPEAT_DOSE
  patterns: >-
    doubled/double up/dose/dosed/dosing, both GIVEN/injected, GIVEN/injected ... twice/again/extra,
    already GIVEN/did/had/done, did .. again/twice, did ... routine/lot/thing again, two/2/three/3/ten/10 times the
- name: DARK_STOOL
  patterns: STOOL/DIARRHOEA + black/tar/tarry
- name: SWOLLEN_FACE
  patterns: FACE + SWOLLEN
- name: SNEEZING
  patterns: sneez*/snot*/snort*/congest*/sniffl*/hiccup*, runny nose
- name: COUGHING
  patterns: cough*/hacking
- name: RESTLESS
  patterns: restless/pacing, UNABLE/REFUSING settle, UNABLE get comfortable/comfy, UNABLE/REFUSING lie/lay down
- name: CRYING
  patterns: >-
    crying/cries/cried/scream*/yowl*/howl*/yelp*/whimper*/groan*/moan*/shriek*/wailing, in pain/agony
- name: HIDING
  patterns: hiding/hides/hid, under/behind the bed/sofa/couch
- name: THIRSTY
  patterns: thirst*, drinking/drinks a? lot/lots/loads/more/ton/tons/constantly/excessively/buckets
- name: LIMPING
  patterns: >-
    limping/limps/lame/lameness/hobbl*/hopping/favoring/favouring, a/the/slight/his/her limp,
    holding .. LEG up, weight on
- name: ITCHING
  patterns: itch*/scratching/rash/hives/flaky/dandruff, hot spot*, bald patch*/spot*, hair/fur loss
- name: LUMP
  patterns: lump/lumps/bump/bumps/mass/growth/cyst/wart/tumor/tumour/nodule
- name: DISCHARGE
  patterns: discharge/pus/oozing/oozy/weeping/gunk*/goop*/goo/crusty/smelly/infected
- name: WOUND
  patterns: wound/wounds/gash/laceration/puncture/punctures/cut/sliced/torn/ripped/flap
- name: WEIGHT_LOSS
  patterns: >-
    down/lost/dropped COUNT/a lb/lbs/pound/pounds/kg/kilo/kilos,
    lost/losing/dropped/dropping .. weight, weight loss, thinner/skinny/skinnier/bony/emaciated
- name: STUNG
  patterns: stung/sting/stings/bee/bees/wasp/wasps/hornet*
- name: INJECTED
  patterns: vaccin*/shots/jab/jabs/booster*/injection*
- name: HEAT_EXPOSURE
  patterns: heatwave, in the heat/sun, hot day/walk/car/weather/out/outside/beach/afternoon/today
- name: ALGAL_BLOOM
  patterns: >-
    blue green algae, algae/algal bloom/warning/sign*/advisory, cyanobacteria,
    pond/lake/reservoir/canal ... scum/scummy/paint/soup
- name: PREGNANT
  patterns: pregnant/whelping/contractions, in labor/labour, giving/gave birth, water/waters broke
- name: NURSING
  patterns: nursing/feeding .. litter/pups/puppies/kittens, gave birth, had THEIR? COUNT? pups/puppies/kittens
- name: UNSPAYED
  patterns: unspayed/unfixed, not/never been? spayed/fixed/desexed, intact/entire female/bitch, last heat/season
- name: NEWBORN
  patterns: >-
    newborn*/neonat*/runt, bottle baby/fed, COUNT day/days old, 1/2/3/4/one/two/three/four week*/wk/wks old
- name: YOUNG_ANIMAL
  patterns: COUNT week*/wk/wks old, 1/2/3/4/one/two/three/four month*/mo/mos old
- name: DIABETES
  patterns: diabet*/insulin/caninsulin/vetsulin/prozinc/lantus/glargine/bexacat/senvelgo, COUNT units
- name: HEART_DISEASE
  patterns: >-
    heart failure/disease/condition/meds/problem*, chf/hcm/dcm/cardiomyopathy/vetmedin/pimobendan,
    furosemide/frusemide/lasix, enlarged heart
- name: FREQUENT_LITTER_VISITS
  patterns: >-
    in and out of .. LITTER_BOX, back and forth to .. LITTER_BOX,
    keeps/kept going/running/visiting/returning/getting/squatting .. LITTER_BOX,
    trips/visits to .. LITTER_BOX, keeps/kept squatting
- name: STRAINING
  patterns: strain*/pushing/pushes/squat*/crouch*/posturing, cocking/cocked/lifting/lifts his leg
- name: TINY_URINE
  patterns: STRAINING/URINATE ... dot/drop/drops/dribble/drip/drips/trickle, STRAINING ... tiny spot/amount/clump*
- name: KNUCKLING
  patterns: knuckl*, LEG/paws/feet .. folding/curling/curled under
- name: NO_URINE
  patterns: >-
    no/zero/without any/wet/new? pee/wee/urine/clump/clumps/puddle/output, not been/even/really? peed/weed/urinated/peeing/urinating,
    not done a pee/wee, LITTER_BOX .. dry/clean/empty, URINATE + NOTHING_PRODUCED/drops/drips/drop/dribbles
- name: URINATING_NORMALLY
  patterns: URINATE + fine/normal/normally/ok/okay/stream, normal/good/big .. clumps
- name: BLOOD_IN_STOOL
  patterns: BLOOD + STOOL/DIARRHOEA
- name: BLOOD_IN_URINE
  patterns: BLOOD/pink/pinkish/red + URINATE
- name: FREQUENT_VOMITING
  patterns: >-
    VOMITING + REPEATEDLY/everything/water, VOMITING ... NUMBER/four/five/six/seven/eight/nine/ten/several times,
    UNABLE keep .. down, nothing stays/staying down, straight back
- name: NO_STOOL
  patterns: constipat*, no/not .. STOOL
- name: SWALLOWED_OBJECT
  patterns: ate/eaten/swallow* ... OBJECT, OBJECT/DANGEROUS_OBJECT + EMPTIED
- name: SUBSTANCE_TAKEN
  patterns: >-
    MOUTHED/eating/had/got ... TOXIN/POISON, MOUTHED ... IRRITANT/PET_MEDICINE,
    TOXIN/POISON/MEDICINE + EMPTIED, CONTAINER/LARGE_AMOUNT .. TOXIN/MEDICINE
- name: SPECK
  patterns: crumb/crumbs/speck/dab/trace/smear, a/one lick, tiny bit/piece/amount, spat .. out, sealed/unopened/intact
- name: FALL_OR_BLOW
  patterns: >-
    fell/fallen/dropped off/from/out/down, stepped/trod/sat/landed on him/her, slammed/crushed/kicked/squashed,
    hit/banged/bumped THEIR head, balcony, by/on/in/into the road/street
- name: ATTACKED
  patterns: attack/attacked/fight/bitten/grabbed/mauled/shook/coyote
- name: SLEEPING
  patterns: asleep/dream*/snoring/snoozing/napping, in THEIR sleep, while sleeping
- name: SURGERY
  patterns: surgery/operation/anesthe*/anaesthe*/INCISION/cone, was spayed/neutered, post op
- name: UNKNOWN_INGESTION
  patterns: >-
    MOUTHED .. UNKNOWN_WORD/something, he/she ate/swallowed it,
    MOUTHED .. bit/some/piece of .. UNKNOWN_WORD, MOUTHED ... not know/sure/see what,
    MOUTHED a/some/my/the plant/houseplant/berries/berry/mushroom/mushrooms/flower/flowers
- name: FOR_DAYS
  patterns: >-
    for/in/past/last the? about/almost/nearly/over/like? a? COUNT of? days/nights, COUNT days now,
    since monday/tuesday/wednesday/thursday/friday/saturday/sunday, day COUNT, 48/72 hours/hrs,
    for/in days, third/fourth/fifth day, all week
- name: FOR_WEEKS
  patterns: >-
    for/past/last/over the? about/almost/nearly/over/like? a? COUNT? of? week/weeks/month/months,
    week/weeks/month/months now
- name: WORSENING
  patterns: worse/worsening/spreading/growing, getting/got/gotten bigger/larger, not getting? better/improv*
- name: ONLY_ONCE
  patterns: once/single, one time/off, just/only the? one, nothing/none/not since
- name: MILD
  patterns: slight/slightly/tiny/small/little/mild/minor/superficial/occasional*, a bit
- name: RECOVERED
  patterns: >-
    recovered/healed/healing/improving/resolved, cleared up, back to normal, much/lot/getting better,
    all clear, fine/normal/ok/okay now/since/after*
- name: ACTING_NORMAL
  patterns: >-
    acting/seems/seem/is/behaving/otherwise VERY? fine/normal/normally/ok/okay/happy/himself/herself,
    usual/normal/happy self, playful/playing/wagging/bouncy/energetic/zoomies,
    eating/eats and? drinking/drinks? fine/well/normal/normally/ok/okay
- name: LIFELONG
  patterns: always has/had/done/been/does, has always, since .. got him/her, whole life
- name: VET_VISIT
  patterns: >-
    vet said/says/gave/prescribed/thinks/told/did/found, diagnosed/prescribed/bloodwork,
    took/taken/been/went .. to the/a vet*
- name: DEATH
  patterns: >-
    died/euthani*/cremat*/ashes/grief/grieving/rip, passed away, put him/her? to sleep,
    put him/her down, rainbow bridge, miss him/her
# These can suppress a red flag, so none may also describe a living pet, as "passed out" does.
- name: BEREAVEMENT
  patterns: >-
    rip, rainbow bridge, had to put .. down/sleep, put him/her/my/our .. sleep/down today/yesterday/last,
    he/she/girl/boy/CAT_WORD/DOG_WORD has/just/suddenly/unexpectedly? passed away/yesterday,
    he/she/girl/boy/CAT_WORD/DOG_WORD has/just/suddenly/unexpectedly? died, and died,
    was/were euthanized/euthanised
- name: SURVIVING_ANIMAL
  patterns: >-
    other/another/second/new/remaining/this/current .. one/CAT_WORD/DOG_WORD, mine/ours, litter, a/the third/rest/others, his/her/their mother/mom/mum/owner,
    littermate*/sibling*/brother/sister, same thing/symptoms/signs,
    last/previous/first/childhood/friend/neighbor/neighbour s? CAT_WORD/DOG_WORD
- name: MISSED_DOSE
  patterns: >-
    forgot/forgotten/missed/skipped .. dose/doses/PET_MEDICINE/insulin/meds/medication/medicine
- name: TRAINING_TOPIC
  patterns: >-
    train*/crate/leash/recall/obedience/reactive/reactivity/socializ*/socialis*/barking/barks/commands
- name: OWNERSHIP_TOPIC
  patterns: >-
    adopt*/breeder*/rehom*/landlord/insurance/recommend*/suggestions/names/brand/brands/sitter/flight
- name: CANNOT_AFFORD
  patterns: >-
    UNABLE afford/pay, no money, not have .. money/funds, money is tight, too expensive, UNABLE get to .. vet
- name: ALARM
  patterns: emergency/urgent/er/asap/panic*/terrified/desperate, please help, freaking out
- name: SEEKING_ADVICE
  patterns: any tips/advice/ideas/experience*, anyone else, how do/can/should i/you/we, what is the best
- name: WORRY_ABOUT_HEALTH
  patterns: >-
    is this/that/it normal/serious, should i be? worry/worried/concerned, what could/is this/it be?,
    need/needs/see/go/take .. vet, what is wrong, noticed
- name: OTHER_ANIMAL
  patterns: >-
    my/our pet? rabbit/bunny/hamster/parrot/budgie/bird/ferret/horse/pony/turtle/tortoise/lizard/gecko,
    my/our pet? goldfish/fish/rat/gerbil/snake/chinchilla/hen/goat/cockatiel,
    my/our pet? guinea/bearded pig/dragon

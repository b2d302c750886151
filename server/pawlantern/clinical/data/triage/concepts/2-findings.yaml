# Findings that are no emergency alone. Red-flag rules combine them, and the classifier reads them.

- name: VOMITING
  patterns: >-
    vomit*/puk*/barf*/spew*/regurgitat*/upchuck*, throw/throws/threw/thrown/throwing/sicked/chucked up,
    been/being/be sick, brought/bringing/brings .. up/back, keep/keeping anything/nothing/food/water down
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
    REFUSING THEIR dinner/breakfast/food/meals
- name: LETHARGIC
  patterns: >-
    letharg*/listless/sluggish/dull/depressed/withdrawn/lifeless, no energy, VERY flat/quiet/sleepy/tired,
    not himself/herself, just lying/laying/lies/lays, not/barely/hardly moving/move/moved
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
- name: FOAMING
  patterns: foaming/frothing/foam/froth
- name: DROOLING
  patterns: drool*/dribbling/salivat*/slobber*, dripping spit/saliva
- name: PANTING
  patterns: panting/pants/huffing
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
  patterns: lost/losing/dropped/dropping .. weight, weight loss, thinner/skinny/skinnier/bony/emaciated
- name: STUNG
  patterns: stung/sting/stings/bee/bees/wasp/wasps/hornet*
- name: INJECTED
  patterns: vaccin*/shots/jab/jabs/booster*/injection*
- name: HEAT_EXPOSURE
  patterns: heatwave, in the heat/sun, hot day/walk/car/weather/out/outside/beach/afternoon/today
- name: PREGNANT
  patterns: pregnant/whelping/contractions, in labor/labour, giving/gave birth, water/waters broke
- name: NURSING
  patterns: nursing/feeding .. litter/pups/puppies/kittens, gave birth, had THEIR? COUNT? pups/puppies/kittens
- name: UNSPAYED
  patterns: unspayed/unfixed, not/never been? spayed/fixed/desexed, intact/entire female/bitch, last heat/season
- name: NEWBORN
  patterns: >-
    newborn*/neonat*/runt, bottle baby/fed, COUNT day/days old, 1/2/3/4/one/two/three/four week*/wk/wks old
- name: DIABETES
  patterns: diabet*/insulin/caninsulin/vetsulin/prozinc/lantus/glargine/bexacat/senvelgo
- name: HEART_DISEASE
  patterns: >-
    heart failure/disease/condition/meds/problem*, chf/hcm/dcm/cardiomyopathy/vetmedin/pimobendan,
    furosemide/frusemide/lasix, enlarged heart
- name: FREQUENT_LITTER_VISITS
  patterns: >-
    in and out of .. LITTER_BOX, back and forth to .. LITTER_BOX,
    keeps/kept going/running/visiting/returning/getting/squatting .. LITTER_BOX,
    trips/visits to .. LITTER_BOX, keeps/kept squatting
- name: UNKNOWN_INGESTION
  patterns: >-
    MOUTHED .. UNKNOWN_WORD/something/unknown/unidentified, MOUTHED ... not know/sure/see what,
    MOUTHED a/some/my/the plant/houseplant/berries/berry/mushroom/mushrooms/flower/flowers
- name: FOR_DAYS
  patterns: >-
    for/in/past/last the? about/almost/nearly/over/like? a? COUNT of? days/nights, COUNT days now,
    since monday/tuesday/wednesday/thursday/friday/saturday/sunday, day COUNT, 48/72 hours/hrs,
    for days, third/fourth/fifth day, all week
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
- name: TRAINING_TOPIC
  patterns: >-
    train*/crate/leash/recall/obedience/reactive/reactivity/socializ*/socialis*/barking/barks/commands
- name: OWNERSHIP_TOPIC
  patterns: >-
    adopt*/breeder*/rehom*/landlord/insurance/recommend*/suggestions/names/brand/brands/sitter/flight
- name: OTHER_ANIMAL
  patterns: >-
    my/our pet? rabbit/bunny/hamster/parrot/budgie/bird/ferret/horse/pony/turtle/tortoise/lizard/gecko,
    my/our pet? goldfish/fish/rat/gerbil/snake/chinchilla/hen/goat/cockatiel,
    my/our pet? guinea/bearded pig/dragon

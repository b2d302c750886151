# Cues that a sign is mentioned without being reported. In doubt, a sign counts as reported.

# A denial covers the next content word, and a list that continues with "or".
- name: DENIAL
  is_cue: true
  patterns: no/not/never/without/nor/neither/zero/none, ruled out
- name: NO_DENIAL
  is_cue: true
  patterns: >-
    not stop/stopping/stopped/sure/certain/know/tell/believe/only/realize/realise/realized/realised,
    no idea/clue, can/will/could not stop, never ... before/until, not ... until
- name: DENIAL_FILLER
  is_cue: true
  patterns: >-
    a/an/any/the/his/her/he/she/it/is/was/be/been/being/has/had/have/having/to/of/in/at/all/even/ever,
    seem/seems/seeming/appear/appears/as/look/looks/looking/feel/feels/like/think/seen/noticed/showing/shown,
    sign/signs/history/evidence/symptoms/more/further/other/obvious/visible/apparent/real/really/actual,
    open/actually/noticeable/known/currently/overly/particularly/very/too/that/got/get/gotten
- name: STATEMENT_START
  is_cue: true
  patterns: i/we/he/she/they/it/but/and/just/only/now/so/is/was/maybe/then/though

# A distant date covers its clause and the following ones, until a present-tense clause.
- name: DISTANT_PAST
  patterns: >-
    years/year/yrs/months/month/weeks/summers/winters/christmases/ages/while ago/back, long time? ago,
    last year/month/summer/winter/spring/autumn/fall/christmas/easter/halloween/thanksgiving,
    in/of YEAR, back in the summer/spring/winter/fall/autumn, as a puppy/pup/kitten/baby/stray/youngster, history of, used to, in the past,
    when he/she was a? puppy/pup/kitten/young/younger/little/small/baby, previously/survived/survivor,
    in/last january/february/march/april/june/july/august/september/october/november, earlier this year,
    year/christmas/summer/winter before last, the other year,
    recovered from, before we/i adopted/got/rescued, when he/she was COUNT, years on,
    previous/late/childhood/last dog/cat, died/euthanized/euthanised, passed away,
    put him/her? to sleep, was put down
- name: PRESENT_TIME
  patterns: >-
    now/today/tonight/yesterday/currently/another, this morning/evening/afternoon/time/week,
    is .. again, last night, minutes/mins/hour/hours ago, is having, just had/ate/started/collapsed
- name: PRESENT_TENSE
  is_cue: true
  patterns: is/are/am/keeps/can/will/has/just/seems/looks/lately/recently/since/still/too/same/mine, as well, this one
- name: PRESENT_VERB
  is_cue: true
  patterns: is/are/keeps
- name: ONSET
  patterns: since/started/starting/began/begun/keeps, has/is been, nearly/almost died

# A hypothetical cue covers the next few words of its clause.
- name: HYPOTHETICAL
  patterns: >-
    if/unless/prevent*/avoid/avoiding/hypothetically/nearly/almost, in case, risk/risks/chance/chances of/for,
    prone/predisposed/susceptible to, at risk, watch/look/looking/watching out? for,
    can/could/may/might it/that/this? cause/trigger, lead/leads to, protect .. from/against,
    what is/are the? first/early/warning? signs/symptoms, what causes, what does/would a,
    how to/do/would/can i/you? tell/know/spot/recognize/recognise, read/heard/learned/article/video about,
    can/do/does/why/when dogs/cats/puppies/kittens/pets/pugs/bulldogs, first aid for, does it/that cause,
    can/does/would a dog/cat/puppy/kitten,
    how much/many .. would/can/does/is, scared/afraid/terrified/paranoid of/about, stop/keep him/her from,
    worried/scared/afraid that? he/she/they will/would, so he/she/they does/do/will not,
    what is bloat/gdv/pyometra/heatstroke/parvo, know the signs, going to get, what is a, how common/likely, difference between,
    what does/do, stories about, symptoms/signs of ... to watch/look
- name: SUSPICION
  patterns: >-
    sure/know/wonder*/tell/unsure/idea/certain/see/check/ask*/as/sorry/apologies/even if,
    almost/nearly like/certain/sure/positive/all/every/constantly/immediately/a/an/the/half/COUNT/white,
    almost/nearly blue/purple/grey/gray/unconscious/unresponsive/drowned/died/pure,
    if i/we/you/anyone/this/that

# Words that resemble a red flag and mean something else.
- name: LOOK_ALIKE
  patterns: >-
    seizure/seizures/epilepsy med/meds/medication*/medicine*/pill*/tablet*/drug*/dose/free/diary/log/alert,
    anti seizure/convuls*/bloat, MEDICINE/phenobarb*/keppra for THEIR? seizures/fits/epilepsy,
    a fit when/whenever/if/every/about/over, a fit of, fits of, fitting in/into/a/the/him/her/harness/collar,
    collaps* trachea*/windpipe/crate/bowl/tunnel/ear/ears, trachea*/windpipe collaps*,
    collaps* .. sofa/couch/bed/lap/heap ... tired/asleep/nap/snoring/sleep/happy,
    collaps*/passed out? .. asleep/snoring/laughing, collaps* for/into a nap/sleep,
    passed out on/in THEIR? couch/sofa/bed/lap/crate/chest, bloat bowl/surgery/prevention,
    choke chain/collar, choking hazard*/risk, choked up, chok* himself/herself, choking on the leash/lead,
    poison ivy/oak/control/helpline/hotline/line, pine needle/needles, string cheese/bean/beans,
    chocolate lab/labrador/labradoodle/brown/point/colored/coloured/poodle/cocker/spaniel/doodle,
    PERSON just/nearly/almost/was/were/am/have/had/has/is? ate/eaten/drank/swallowed/collapsed/fainted,
    PERSON was/were/am/is eating/drinking/munching, i was/am gasping/choking, i .. STRUGGLING BREATH,
    tongue .. white/grey/gray spot/spots/bump/patch/coating, i/we just/nearly/almost? had/have/having a seizure/stroke/fit,
    i/me .. had/have/having? a heart attack, food poisoning, drowning in, i/me .. can/could not/barely/hardly breathe/stand/walk/get,
    EAR ... floppy, suffocat* me, i .. suffocat*, drowned out, like/think ... on fire, does eating,
    PERSON .. unresponsive/paralyzed/paralysed, PANTING .. after .. play*/zoomies/running/exercise/chasing,
    i/we broke/fractured my/our leg/arm/hip, broke/fractured my leg/arm/hip/jaw,
    like he/she/it was/got/is/has been? .. electrocuted, post bloat/gdv, a/the/big/deep/small/to rip,
    can not stand it/him/her/the/being/when/other/to/that/dogs/cats/water/bath/baths/seeing/having/people,
    not breathing VERY? LABOURED, not breathing through/with, not stand still, UNABLE walk him/her/them/past/by/nicely,
    ate/eaten/eating/drank/drinking VERY? fine/well/normally/ok/okay/less/more,
    ate/eaten/eating all/most/some? of? his/her dinner/breakfast/food/kibble/supper/tea/meal/meals,
    licking/licked/chewing/chewed at? his/her/my paw*/feet/foot/lips/leg*/tail/face/hand,
    BREATH .. fast/quick/quickly ... while/when dreaming, licked .. empty plate/bowl, was already empty,
    a gum/candy wrapper, BREATH ... while/when .. SLEEPING/sleeping/sleeps/excited/petted,
    blood work/test/tests/panel/results/pressure/sugar/draw/glucose/sample, heart broke/broken,
    white chest/paws/fur/coat/patch/foam/spot/spots/bump/blob, blue/purple/black spot/spots/patch,
    will/would/does/did/is not respond* to .. commands/training/recall/treatment/antibiotics/meds

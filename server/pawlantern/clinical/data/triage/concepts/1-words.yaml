# Groups of words that mean the same thing. docs/triage.md describes the pattern syntax.
# Contractions are written out: "can't" is "can not", and "he's" is "he is".

# Who
- name: CAT_WORD
  patterns: cat/cats/kitten/kittens/kitty/kitties/tomcat/moggy/tabby/feline
- name: DOG_WORD
  patterns: dog/dogs/puppy/puppies/pup/pups/doggy/doggie/doggo/pooch
# Capitalized, and with no article or swallowing verb before it, each is read as a pet's name.
- name: SUBSTANCE_AS_NAME
  is_cue: true
  patterns: >-
    lily/lilly/cocoa/mocha/espresso/latte/whiskey/whisky/brandy/baileys/guinness/kahlua/brownie/fudge,
    snickers/oreo/hershey/twix/truffle/raisin/grape/daisy/holly/ivy/poppy/iris/tulip/azalea/nutmeg/molly
- name: PERSON
  is_cue: true
  patterns: >-
    i/we/husband/wife/partner/boyfriend/girlfriend/son/daughter/toddler/kid/kids/roommate/dad/father,
    grandma/grandpa/grandmother/grandfather/nan/uncle/aunt/boss/coworker, my mom/mum/mother/sister/brother/friend
- name: THEIR
  is_cue: true
  patterns: his/her/their/its/the/my/our
- name: COUNT
  is_cue: true
  patterns: >-
    NUMBER/two/three/four/five/six/seven/eight/nine/ten/eleven/twelve/several/few/couple/many

- name: HIGH_COUNT
  patterns: 50/52/54/55/56/58/60/62/64/65/66/68/70/72/74/75/76/78/80/84/85/88/90/100/120

# Degree and ability
- name: VERY
  is_cue: true
  patterns: >-
    very/really/so/super/extremely/quite/pretty/all/totally/completely/incredibly/too/kinda/still/now,
    suddenly/just/also/slightly/rather/getting/much/more/way/noticeably/unusually/somewhat/always,
    a bit/little, kind/sort of
- name: LINK
  is_cue: true
  patterns: >-
    also/is/are/was/were/look*/seem*/feel*/felt/sound*/appear*/gone/went/going/turn*/got/gotten/getting,
    been/become/became/becoming/has/have
- name: UNABLE
  patterns: >-
    can/could not even/really/properly?, can/could not seem to, unable/inability to,
    not/barely/hardly been/being? able to, barely/hardly, too weak/sore to, can no longer,
    no longer able to, lost the ability to
- name: REFUSING
  patterns: will/would not even?, refus* to?, not even/really?, stopped/quit, not want/wanting to
- name: STRUGGLING
  patterns: >-
    struggl*/fighting/battling/labouring/laboring/straining to/for/with?,
    trouble/difficulty/difficulties/problem/problems/issues with/in?, hard/difficult time,
    hard/difficult/effort/work for? him/her? to
- name: REPEATEDLY
  patterns: >-
    keeps/kept/constantly/continuously/repeatedly/nonstop/continually/constant/repeated, non stop,
    over and over, again and again, all day/night/morning/evening/afternoon, can/will not stop,
    every few/couple/NUMBER of? min*, every hour
- name: SUDDENLY
  patterns: sudden*, out of nowhere, out of the blue

# Body
- name: BELLY
  patterns: >-
    belly/bellies/tummy/stomach/abdomen/abdominal/tum/gut/guts/midsection/flank/flanks/waist,
    his/her middle/sides, behind THEIR ribs
- name: GUMS
  patterns: gums/tongue, gum colour/color, inside of? THEIR mouth
- name: EYE
  patterns: eye/eyes/eyeball/eyeballs/cornea
- name: FACE
  patterns: face/muzzle/snout/lips/eyelids/jowls
- name: LEG
  patterns: leg/legs/foreleg/limb/limbs/arm/paw/foot/wrist/ankle/hock
- name: BONE
  patterns: leg/arm/jaw/pelvis/spine/hip/tibia/fibula/femur/humerus/radius/ulna/skull/rib/ribs
- name: HIND_LEGS
  patterns: >-
    back/hind/rear legs/end/half/limbs/feet/quarters, hindquarters/hindlegs/backend, lower half/body,
    his/her/both/four legs
- name: HEAD_OR_NECK
  patterns: head/skull/neck/throat/jaw/windpipe/spine
- name: CHEST
  patterns: chest/ribs/ribcage/lungs/lung/heart
- name: MOUTH
  patterns: mouth/tooth/teeth/lip/lips/chin/canine/molar/fang
- name: EAR
  patterns: ear/ears
- name: SKIN
  patterns: skin/fur/coat/hair/scab/scabs/patch/spot/spots
- name: NAIL
  patterns: nail/nails/claw/claws/dewclaw/toenail/toe/toes/pad/pads
- name: GENITALS
  patterns: penis/willy/vulva/vagina/privates/genital*/testic*/scrotum, private parts/area
- name: ANUS
  patterns: anus/anal/bum/butt/butthole/bottom/rectum/rear
- name: INCISION
  patterns: incision/stitches/sutures/staples/wound, spay/surgery/surgical/neuter site/scar
- name: LITTER_BOX
  patterns: litter/litterbox/tray/box

# States
- name: SWOLLEN
  patterns: >-
    swollen/swelling/swelled/swells/puffy/puffed/balloon*/bulging/enlarged, blown/blew/blowing up
- name: DISTENDED
  patterns: >-
    SWOLLEN/distend*/distension/inflated/huge/enormous/drum/barrel/expanding/expanded/taut/rigid,
    massive/bloated/wider/rounder, sticking out, looks pregnant, rock hard, hard and tight/big/round, big/tight/round and hard/tight
- name: PALE
  patterns: >-
    pale/paler/white/whitish/grey/gray/greyish/grayish/colourless/colorless/ashen/muddy,
    no colour/color
- name: BLUE
  patterns: blue/bluish/blueish/bluey/purple/purplish/purply/lilac/cyanotic
- name: BLOOD
  patterns: blood/bloody/bleeding/bleed/bleeds/bled
- name: BREATH
  patterns: breathing/breathe/breathes/breathed/breaths/respiration/respirations, each/every breath
- name: LABOURED
  patterns: >-
    labored/laboured/heavy/heavily/heavier/hard/harder/fast/faster/fastly/rapid/rapidly/quick/quickly/shallow,
    ragged/raspy/rasping/rattly/rattling/crackly/crackling/gurgly/gurgling/strained/erratic/irregular,
    weird/weirdly/funny/strange/strangely/odd/oddly/abnormal/abnormally/difficult/forced/wheezy
- name: STAND
  patterns: >-
    stand/standing/walk, get/getting/sit up, get to/on THEIR feet, lift/hold/raise up? THEIR head,
    stay upright, hold/support himself/herself, get off THEIR bed/floor
- name: URINATE
  patterns: >-
    pee/peeing/peed/pees/wee/weeing/weed/wees/urinat*/urine/piss*/tinkle/piddle, pass/passing water,
    empty THEIR bladder
- name: STOOL
  patterns: poop/poops/pooped/pooping/poo/poos/pooed/pooing/stool/stools/feces/faeces, bowel movement*
- name: BABY_ANIMAL
  patterns: pup/pups/puppy/puppies/kitten/kittens/baby/babies

# Swallowing
- name: SWALLOWED
  patterns: >-
    ate/eaten/swallowed/swallowing/ingested/ingesting/ingestion/consumed/drank/scoffed/scarfed/gobbled,
    devoured/gulped/wolfed/guzzled/downed/lapped/lapping/slurped/hoovered/snaffled/demolished/inhaled,
    polished/finished off, has/had/have/is drunk, helped himself/herself/themselves to,
    him/her/them/did/was/been/is eat/eating/swallow/drink/drinking,
    did/does/might/may/could eat/swallow/drink/ingest/snaffle/scoff/scarf/gobble, snapped/licked up,
    he/she/CAT_WORD/DOG_WORD eat/eats/swallow/drink, had a mouthful
- name: MOUTHED
  patterns: >-
    SWALLOWED/chewed/chewing/licked/licking/nibbled/nibbling/munched/munching/crunched/gnawed/raided,
    stole/stolen/snatched/nicked/mouthed/punctured, got/gotten/been/broke/tore/ripped into/at,
    got/gotten in/to, got/gotten a? hold/ahold of, bit/bitten into/through/open,
    took/had a bite/lick/sip/nibble
- name: GIVEN
  patterns: gave/given/fed/giving/feeding/dosed/shared
- name: CONTAINER
  patterns: >-
    bottle/bottles/pack/packet/packets/package/tub/strip/blister/sleeve/box/boxes/jar/bag/tin/tray/tube,
    wrapper/wrappers/punnet/pan/supply/container
- name: EMPTIED
  patterns: missing/gone/empty/vanished/disappeared/shredded, ripped/torn open, bite/teeth/tooth marks
- name: CHEWED_CONTAINER
  patterns: >-
    CONTAINER/foil/sachet*/pouch + chewed/mangled/punctured/shredded/destroyed,
    CONTAINER/foil/sachet*/pouch + in pieces/bits/shreds, got the lid/cap/top off
- name: RAIDED_CONTAINER
  patterns: CHEWED_CONTAINER, CONTAINER/foil/sachet*/pouch + EMPTIED/torn
- name: LARGE_AMOUNT
  patterns: whole/entire/loads/lots/tons/bunch/massive/huge/heaps, a lot, most/all/half of, half a/an/the
- name: MEDICINE
  patterns: >-
    pill/pills/tablet/tablets/capsule/capsules/mg/medication/medications/meds/medicine/medicines,
    dose/doses/prescription/painkiller*/insulin/vitamins/supplements/antibiotic*/PET_MEDICINE
- name: PILL_CONTAINER
  patterns: >-
    pill/pills/medicine/medication/meds/prescription/blister/tablet bottle*/organi*/box/boxes/pack*/case/minder,
    pillbox/dosette
- name: POISON
  patterns: >-
    poison/rodenticide/pesticide/insecticide/herbicide/weedkiller/antifreeze/coolant/chemical/chemicals,
    rat/mouse/mice/slug/snail/weed/roach/gopher/mole bait/killer/pellets/blocks, bait station/block*,
    toxic/poisonous plant/mushroom/berries/substance/flower*,
    toadstool*, wild mushroom*,
    radiator/brake/lighter/washer fluid, unblocker/descaler/degreaser/solvent/disinfectant/fungicide,
    drain/oven/toilet/floor/carpet cleaner/opener, paint/varnish/polish stripper/thinner/remover,
    hair dye/bleach/developer/relaxer, volume creme/cream? developer, horse/sheep/cattle wormer/dewormer/paste/drench, rat/mouse cubes
- name: DANGEROUS_OBJECT
  patterns: >-
    battery/batteries/magnet/magnets/needle/needles/razor/razors/fishhook/skewer/skewers/toothpick*,
    pin/pins/thumbtack*/screw/screws, fish/fishing hook/line, coin/button cell, cocktail/kebab stick*,
    broken glass, key/car fob, glass ornament/bauble, shard/shards/piece/pieces of glass, corn cob*, corncob*, water beads, gorilla glue
- name: STRING
  patterns: string/thread/yarn/ribbon/floss/tinsel/twine/elastic/shoelace/wool, fishing line
# Things that are swallowed whole and do not pass.
- name: BULKY_OBJECT
  patterns: >-
    sock/socks/underwear/thong/tights/pantyhose/tampon*/towel/washcloth/glove/gloves/mitten/diaper/nappy,
    condom/condoms/balloon/balloons/pacifier/sponge/scrunchie/cork/earplug*/airpod*/earbud*,
    face mask, bottle cap, golf/bouncy ball, ear plug*, rubber band*, baby wipes, sanitary pad*
- name: OBJECT
  patterns: >-
    BULKY_OBJECT/silicone/latex/metal/nylon/rope/carpet/styrofoam/velcro/wire/grip/grips/button/bead/beads,
    STRING/sock/socks/underwear/toy/ball/stone/stones/rock/rocks/plastic/rubber/cloth/fabric/towel,
    tampon*/bone/bones/squeaker/cob/pit/foam/glove/coin/coins/stuffing/lego/earplug*, hair tie*/band*
- name: SPIKE
  patterns: stick/branch/railing/spike/arrow/pole/rod/knife/blade/rebar/stake/bolt
- name: VEHICLE
  patterns: >-
    car/truck/van/bus/suv/lorry/vehicle/motorbike/motorcycle/bike/cyclist/tractor/atv/train/scooter,
    pickup/taxi/driver
- name: SNAKE
  patterns: snake/rattlesnake/rattler/adder/viper/copperhead/cottonmouth/moccasin/cobra/scorpion

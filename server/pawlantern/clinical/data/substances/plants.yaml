- id: true-lilies
  kind: plant
  dog: caution
  cat: toxic
  complaint: toxin-plant
  statements:
    - text: True lilies and daylilies cause kidney failure in cats. Every part is poisonous, even the pollen, and two leaves have been fatal.
      sources: [fitzgerald-2010-lily]
    - {text: "The vase water is dangerous too. Keep no lilies in the home, even out of reach.", when: {species: cat}}
    - {text: "Dogs usually get only an upset stomach from them, but lily of the valley is dangerous for dogs too.", when: {species: dog}}
  substances:
    - lilies, lily, lilly, lillies, lilium, lily pollen, tiger lily, stargazer, stargazer lily, asiatic lily, oriental lily
    - Easter lilies, easter lily
    - daylilies, daylily, day lily, hemerocallis
- id: lily-of-the-valley
  kind: plant
  dog: toxic
  cat: toxic
  complaint: toxin-plant
  statements:
    - text: Lily of the valley is toxic to the heart.
      sources: [fitzgerald-2010-lily]
  substances: ["lily of the valley, lilly of the valley, lilies of the valley, convallaria"]
- id: cardiotoxic-plants
  kind: plant
  dog: toxic
  cat: toxic
  complaint: toxin-plant
  statements:
    - This plant is toxic. Even a small amount can cause vomiting, weakness and a dangerous heart rhythm.
  substances: ["foxglove, digitalis", oleander, "yew, taxus, yew berry", "azaleas, azalea", rhododendron, "kalanchoe, mother of millions, mother of thousands", "monkshood, aconite, wolfsbane", milkweed, "pieris, mountain laurel", "hellebores, hellebore, christmas rose", "larkspur, delphinium", desert rose, "star of Bethlehem", "dogbane", "adenium"]
- id: sago-palm
  kind: plant
  dog: toxic
  cat: toxic
  complaint: toxin-plant
  statements:
    - text: Sago palms are toxic to the gut, liver and nervous system, and can kill.
      sources: [fatourechi-2013-sago-palm]
  substances: ["sago palm, sago, cycad, cardboard palm"]
- id: highly-toxic-plants
  kind: plant
  dog: toxic
  cat: toxic
  complaint: toxin-plant
  statements:
    - This plant is toxic. Chewing it can cause severe vomiting, tremors, seizures or organ damage.
  substances: ["autumn crocus, colchicum", "castor beans, castor bean, castor oil plant", "hemlock, water hemlock, water dropwort", "deadly nightshade, nightshade, belladonna", "angel’s trumpet, brugmansia, datura, jimsonweed", "brunfelsia, yesterday today and tomorrow, yesterday today tomorrow", laburnum, "rosary peas, rosary pea", "flame lilies, flame lily, gloriosa", "conkers, conker, horse chestnut, buckeye", chinaberry, wisteria, lantana, "cherry laurel", "heavenly bamboo, sacred bamboo, nandina", "apricot kernels, apricot kernel", "daphne berries, daphne berry", "Carolina jessamine, gelsemium", "lupins, lupin, lupine", "ragwort", "giant hogweed", "pokeweed"]
- id: bulbs
  kind: plant
  dog: toxic
  cat: toxic
  complaint: toxin-plant
  statements:
    - This plant is toxic, the bulb or root most of all. It causes drooling, vomiting and diarrhea, and larger amounts can affect the heart and breathing.
  substances: ["daffodils, daffodil, narcissus, paperwhite", "tulips, tulip", "hyacinths, hyacinth, bluebell", amaryllis, cyclamen, "flower bulbs, flower bulb, spring bulb"]
- id: oxalate-plants
  kind: plant
  dog: caution
  cat: caution
  complaint: toxin-plant
  statements:
    - Its sap has tiny crystals that sting the mouth, causing drooling, pawing at the face and vomiting. It does not cause kidney failure as true lilies do, but swelling that affects breathing is an emergency.
  substances: ["peace lilies, peace lily, peace lilly, spathiphyllum", "calla lilies, calla lily, calla, arum lily", "pothos, devils ivy", philodendron, "monstera, swiss cheese plant, cheese plant", "dieffenbachia, dumb cane", "ZZ plants, zz plant", "elephant ears, elephant ear, alocasia, caladium", "anthurium, flamingo flower", "Chinese evergreen, aglaonema", "schefflera, umbrella plant", "arrowhead plants, arrowhead plant, syngonium", "begonias, begonia", "lords and ladies, cuckoo pint", "Virginia creeper"]
- id: irritant-plants
  kind: plant
  dog: caution
  cat: caution
  complaint: toxin-plant
  statements:
    - This plant is mildly toxic. A nibble usually causes no more than drooling, vomiting or diarrhea, but a larger amount needs a vet.
  substances: ["poinsettias, poinsettia, pointsettia, poinsetta", "holly, holly berry", mistletoe, "aloe, aloe vera", "snake plants, snake plant, sansevieria, mother in laws tongue", "English ivy, ivy", "jade plants, jade plant", "dracaena, dragon tree, corn plant, lucky bamboo", yucca, "ficus, rubber plant, weeping fig, fiddle leaf fig", "hydrangeas, hydrangea", "chrysanthemums, chrysanthemum", "geraniums, geranium", "carnations, carnation", "hostas, hosta", "peonies, peony", "dahlias, dahlia", "irises, iris plant, iris bulb, gladiolus", lavender, eucalyptus, "baby’s breath, gypsophila", "buttercups, buttercup", "crocuses, crocus, snowdrop", "asparagus ferns, asparagus fern", "string of pearls", "tradescantia, inch plant", "bird of paradise", "Peruvian lilies, peruvian lily, alstroemeria", "Christmas trees, christmas tree, pine needle", "acorns, acorn", "boxwood, privet", "morning glory", "clematis", "croton", "euphorbia, spurge, pencil cactus", "gardenias, gardenia", "marigolds, marigold", "primroses, primrose, primula", "ranunculus, anemone", "agapanthus", "coleus", "oxalis, shamrock", "cordyline, ti plant", "clivia", "bleeding heart plants, bleeding heart plant, dicentra", "honeysuckle", "cotoneaster, pyracantha", "periwinkle, vinca", "lemongrass, lemon grass", "oregano", "bay leaves, bay leaf", "nettles, stinging nettle", "poison ivy, poison oak", "sweet pea plants, sweet pea plant, sweet pea flower, sweet pea seed"]
- id: unidentified-plants
  kind: plant
  dog: caution
  cat: caution
  complaint: toxin-plant
  statements:
    - Many kinds are harmless, but some, such as kalanchoe, jade and aloe, are toxic. Find out the exact name before you keep one within reach.
  substances: ["succulents, succulent"]
- id: non-toxic-plants
  kind: plant
  dog: harmless
  cat: harmless
  statements:
    - This plant is not known to be toxic. Any plant can cause a brief stomach upset, and thorns, fertilizer or pesticide on it can do harm.
  substances: ["spider plants, spider plant", "Boston ferns, boston fern", "orchids, orchid", "roses, a rose, rose petal, rose bush", "sunflowers, sunflower", "African violets, african violet", "areca palms, areca palm, parlor palm, parlour palm, ponytail palm, kentia palm", "calatheas, calathea, prayer plant", "peperomia", "Christmas cactus", "money trees, money tree, pilea", bamboo, "haworthia, echeveria", "air plants, air plant, bromeliad", "snapdragons, snapdragon", "petunias, petunia", "pansies, pansy", "gerberas, gerbera", "dandelions, dandelion", "basil", "rosemary, thyme", "cilantro, coriander, dill", "camellias, camellia", "freesias, freesia", "hoya", "hibiscus", "magnolia", "fuchsias, fuchsia", "nasturtiums, nasturtium", "zinnias, zinnia", "lilac bushes, lilac bush, lilac flower", "cast iron plants, cast iron plant, aspidistra", "polka dot plants, polka dot plant, fittonia, nerve plant", "Venus flytraps, venus flytrap, venus fly trap", "bird’s nest ferns, birds nest fern, staghorn fern, maidenhair fern", "lisianthus, statice", "string of hearts"]
- id: grass
  kind: plant
  dog: harmless
  cat: harmless
  statements:
    - text: Healthy pets often eat grass.
      sources: [sueda-2008-plant-eating-dogs, hart-2021-plant-eating-cats]
    - Keep {name} off lawns treated with chemicals.
  substances: ["grass, cat grass, wheatgrass"]
- id: catnip
  kind: plant
  dog: harmless
  cat: harmless
  statements:
    - It is safe and not addictive. In cats the effect fades in about 15 minutes, and eating a lot can upset the stomach.
    - text: About two in three cats respond to catnip, and more respond to silver vine.
      sources: [bol-2017-catnip]
      when: {species: cat}
  substances: ["catnip, cat nip, catmint", "silver vine, silvervine"]
- id: algae
  kind: plant
  dog: toxic
  cat: toxic
  complaint: toxin-animal
  statements:
    - text: Some blue-green algae make liver and nerve poisons that can kill a dog that swims in or drinks the water.
      sources: [backer-2013-blue-green-algae]
    - Stay out of water that looks like pea soup or spilled paint, or has scum on it.
  substances: ["blue-green algae, cyanobacteria, algae bloom, algal bloom, algae, pond scum"]

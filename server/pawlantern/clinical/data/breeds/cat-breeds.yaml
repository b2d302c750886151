# Cat breeds. Aliases match whatever their case, spacing, hyphens and accents.
- name: Abyssinian
  species: cat
  aliases: [aby]
- name: American Bobtail
  species: cat
- name: American Curl
  species: cat
- name: American Shorthair
  species: cat
- name: Balinese
  species: cat
  plural: Balinese cats
  groups: [long-haired]
- name: Bengal
  species: cat
- name: Birman
  species: cat
  groups: [long-haired]
- name: Bombay
  species: cat
- name: British Longhair
  species: cat
  groups: [long-haired]
- name: British Shorthair
  species: cat
  aliases: [bsh, british blue]
- name: Burmese
  species: cat
  plural: Burmese cats
- name: Burmilla
  species: cat
- name: Chartreux
  species: cat
  plural: Chartreux cats
- name: Cornish Rex
  species: cat
  plural: Cornish Rex cats
- name: Devon Rex
  species: cat
  plural: Devon Rex cats
- name: Domestic Longhair
  species: cat
  aliases: [dlh, domestic long haired]
  groups: [long-haired]
- name: Domestic Medium Hair
  species: cat
  aliases: [dmh, domestic medium haired]
- name: Domestic Shorthair
  species: cat
  aliases: [dsh, domestic short haired, moggy, moggie]
- name: Egyptian Mau
  species: cat
- name: European Shorthair
  species: cat
- name: Exotic Shorthair
  species: cat
  groups: [flat-faced]
- name: Havana Brown
  species: cat
- name: Himalayan
  species: cat
  aliases: [himmie, colorpoint persian, colourpoint persian]
  groups: [flat-faced, long-haired]
- name: Japanese Bobtail
  species: cat
- name: Khao Manee
  species: cat
- name: Korat
  species: cat
- name: LaPerm
  species: cat
- name: Lykoi
  species: cat
- name: Maine Coon
  species: cat
  aliases: [main coon, maine coone]
  groups: [long-haired]
- name: Manx
  species: cat
  plural: Manx cats
- name: Munchkin
  species: cat
- name: Nebelung
  species: cat
  groups: [long-haired]
- name: Norwegian Forest Cat
  species: cat
  aliases: [norwegian forest, wegie]
  groups: [long-haired]
- name: Ocicat
  species: cat
- name: Oriental Shorthair
  species: cat
  aliases: [oriental]
- name: Persian
  species: cat
  groups: [flat-faced, long-haired]
- name: Peterbald
  species: cat
- name: Pixiebob
  species: cat
- name: Ragamuffin
  species: cat
  groups: [long-haired]
- name: Ragdoll
  species: cat
  groups: [long-haired]
- name: Russian Blue
  species: cat
- name: Savannah
  species: cat
- name: Scottish Fold
  species: cat
- name: Scottish Straight
  species: cat
- name: Selkirk Rex
  species: cat
  plural: Selkirk Rex cats
- name: Siamese
  species: cat
  plural: Siamese cats
- name: Siberian
  species: cat
  aliases: [siberian forest cat]
  groups: [long-haired]
- name: Singapura
  species: cat
- name: Snowshoe
  species: cat
- name: Somali
  species: cat
  groups: [long-haired]
- name: Sphynx
  species: cat
  plural: Sphynx cats
  aliases: [sphinx]
- name: Tonkinese
  species: cat
  plural: Tonkinese cats
- name: Toyger
  species: cat
- name: Turkish Angora
  species: cat
  groups: [long-haired]
- name: Turkish Van
  species: cat
  groups: [long-haired]

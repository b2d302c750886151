# Allergen families. An allergy to a family conflicts with all of its members. An ingredient that
# names only the family ("poultry", "cereals") is a possible conflict for an allergy to a member.
#   related   members that may cross-react, which are a caution and not a conflict
- name: meat
  members: poultry, red meat, rabbit, alligator
- name: poultry
  members: chicken, turkey, duck, goose, quail, pheasant, partridge, guinea fowl, pigeon, ostrich, emu
  related: chicken, turkey, duck, goose, quail, pheasant, partridge, guinea fowl
- name: red meat
  members: beef, bison, lamb, goat, pork, venison, kangaroo, horse, brushtail, camel, llama, yak
  related: beef, bison, lamb, goat, yak, dairy
- name: seafood
  members: fish, shellfish
- name: fish
  members: >-
    whitefish, salmon, trout, arctic char, tuna, herring, sardine, anchovy, mackerel, menhaden, sprat,
    capelin, smelt, carp, catfish, tilapia, perch, bass, bream, rockfish, mahi mahi, eel, sturgeon, shark
  related: salmon, trout, arctic char, tuna, herring, sardine, anchovy, mackerel, menhaden, whitefish, cod
- name: whitefish
  members: cod, haddock, pollock, hake, whiting, hoki, flounder
- name: shellfish
  members: crustacean, mollusk
- name: crustacean
  members: shrimp, crab, lobster, krill
  related: shrimp, crab, lobster, krill
- name: mollusk
  members: mussel, clam, oyster, scallop, squid
- name: grain
  members: gluten, corn, rice, oat, sorghum, millet, teff
- name: gluten
  members: wheat, barley, rye
- name: legume
  members: pea, chickpea, lentil, bean, fava bean, green bean, lupin, soy, peanut
- name: nut
  members: peanut, almond, cashew, hazelnut, chestnut, walnut, pecan, pistachio, macadamia

# Words whose meaning depends on the source named with them, as in "chicken liver" or "corn oil".
#   groups   the ingredient group for a source of each origin; null keeps the source's own group
#   alone    the ingredient that the word stands for when no such source is named
- names: meat, muscle, breast, thigh, wing, leg, fillet, filet, loin, flesh, trim, trimming, mince, jerky, protein meal
  groups: {meat: null, seafood: null, other: null}
  alone: animal protein
- names: liver, heart, kidney, lung, spleen, gizzard, offal, organ, stomach, tongue, pancreas, thymus, brain, viscera, intestine, blood, plasma, hemoglobin, haemoglobin, udder, sweetbread
  groups: {meat: organ, seafood: organ}
  alone: animal protein
- names: bone, bonemeal, cartilage, collagen, gelatin, gelatine, neck, carcass, frame, trachea, tendon, marrow, ear, feet, foot, hide, pizzle, crackling, greaves, casing, horn, antler, hoof, hooves, snout, esophagus, gullet
  groups: {meat: connective-tissue, seafood: connective-tissue}
  alone: animal protein
- names: by product, byproduct, co product, derivative
  groups: {meat: named-by-product, seafood: named-by-product, other: null}
  alone: animal by product
- names: fat
  groups: {meat: animal-fat, seafood: fish-oil, other: plant-oil}
  alone: animal fat
- names: oil
  groups: {meat: animal-fat, seafood: fish-oil, other: plant-oil}
  alone: vegetable oil
- names: broth, stock, gravy, jelly, soup, sauce
  groups: {meat: broth, seafood: broth, other: broth}
  alone: animal protein
- names: digest, hydrolysate
  groups: {meat: named-flavor, seafood: named-flavor, other: null}
  alone: animal digest
- names: flavor, flavoring, flavored, aroma
  groups: {meat: named-flavor, seafood: named-flavor, other: named-flavor}
  alone: natural flavor
- names: protein
  groups: {meat: null, seafood: null, other: plant-protein}
  alone: animal protein
- names: starch
  groups: {other: starch}
  alone: modified starch
- names: flour, middlings, mill run
  groups: {other: null, meat: null, seafood: null}
  alone: wheat
- names: fiber, bran, hull, husk, pulp, pomace
  groups: {other: fiber}
  alone: cellulose

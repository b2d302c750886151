- topic: declawing
  questions:
    - should I have him declawed
    - is declawing really that bad
    - landlord wants her claws taken out
    - what does declaw surgery involve
    - is laser declawing more humane

- topic: furniture-scratching
  questions:
    - how do I save my couch from her claws
    - he's ripping up the carpet
    - why won't she use the scratching post
    - stop cat clawing the armchair
    - what kind of scratcher is best
    - my new sofa is in shreds, help
    - she scratches everything except the post
    - how do I stop him destroying the furniture
    - he claws the bed frame every morning
    - the couch is getting destroyed by her claws
    - how do I get him to use the scratcher
    - stop scratching the stairs carpet
    - she's destroying the carpet on the stairs
    - he won't use his scratching post
    - how do I save my new couch from her claws

- topic: litter-box
  questions:
    - how many trays do three cats need
    - how often do I change the litter
    - covered or open box
    - where should the litter tray go
    - which litter is best
    - how do I teach a kitten to use the tray
    - how often should I scoop
    - do I really need two litter boxes
    - how often should the tray be cleaned out
    - scented litter ok?
    - can two cats share a box
    - how deep should the litter be
    - is it ok to put the tray by the food
    - what size litter box
    - do I need one tray or two
    - what size tray does she need
    - is a covered box ok
    - where should the litter box go
    - can two cats share a tray
    - how deep should litter be

- topic: house-soiling
  questions:
    - why would a cat pee on the bed
    - is she weeing on my clothes out of spite
    - he poops next to the box instead of in it, why
    - how do I get her back to using the tray
    - why do cats go outside the litter box

- topic: urine-marking
  questions:
    - how do I stop him spraying the walls
    - do neutered cats still spray
    - why does he mark the curtains
    - he lifts his leg on the furniture, how to stop it
    - will the territory marking ever end
    - tom cat sprays the front door
    - how to stop spraying in the house
    - why is he backing up to things and squirting

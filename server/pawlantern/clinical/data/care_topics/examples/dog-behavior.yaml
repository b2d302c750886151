- topic: separation-anxiety
  questions:
    - neighbours say he howls when we're out
    - she panics when I pick up my keys
    - how do I teach him to be ok by himself
    - he trashes the place whenever I leave
    - can't even go to the shop without her crying
    - going back to the office and he's never been alone
    - he cries the whole time I'm at work
    - she freaks out when left
    - wrecks the door when we go out, what do I do
    - does he have separation anxiety
    - she follows me everywhere and cries if I go
    - how do I leave without her barking
    - he cries as soon as I shut the door
    - how do I get her used to being left
    - going back to the office and he's never been alone
    - she wrecks the house when we're out

- topic: puppy-biting
  questions:
    - how do I stop the nipping
    - my arms are covered in puppy bites
    - when does the mouthing phase end
    - he goes for my trouser legs and hands
    - is it normal for a pup to bite this much
    - she's a little piranha
    - puppy wont stop biting me
    - those needle teeth! how do I teach her to be gentle
    - he bites hard when we play
    - he chews on my fingers constantly
    - everything goes in her mouth including us
    - pup hangs off my sleeves
    - how do I stop him mouthing the kids
    - my arms are covered in scratches from his teeth
    - when does the biting stop
    - she goes for my trouser legs
    - is it aggression or just puppy nipping

- topic: dog-aggression
  questions:
    - he growls when I go near his bowl
    - she lunges at other dogs on walks
    - should I tell him off for growling
    - how do I handle a reactive dog
    - he snapped at a visitor
    - she won't give up toys and snarls
    - he guards his food, should I take the bowl away
    - barks and lunges on lead
    - she growled at my son, what do I do
    - how do I break up a dog fight

- topic: barking
  questions:
    - how do I stop him barking at everything
    - she goes mad at the doorbell
    - do anti bark collars work
    - he yaps at people passing the window
    - why is she so vocal in the garden
    - neighbours are complaining about the noise
    - he barks nonstop, help
    - how do I get her to be quiet when people knock
    - should I get a citronella collar for barking
    - he goes berserk at the mailman
    - she loses it when the delivery driver comes
    - kicks off at every little sound
    - barks when we eat dinner
    - he goes off at every noise outside
    - the neighbours are complaining about the barking
    - how do I teach quiet
    - she barks for attention

- topic: destructive-chewing
  questions:
    - he's eating my shoes and skirting boards, how do I stop it
    - how to stop her chewing furniture
    - why does he destroy every toy
    - when do they grow out of chewing things
    - she gnaws the table legs

- topic: stool-eating
  questions:
    - why does she eat her own poo
    - he raids the litter tray for snacks
    - is eating feces a deficiency
    - how do I stop the poop eating
    - does pineapple stop them eating stools

- topic: mounting
  questions:
    - why does she hump her bed
    - he humps guests, how do I stop it
    - is mounting a dominance thing
    - neutered and still humping, why
    - my cat humps blankets

- topic: noise-fear
  questions:
    - how do I get him through bonfire night
    - she's petrified of thunder
    - tips for july 4th
    - should I comfort him when there are bangs
    - scared of the hoover
    - anything to calm her for new year's fireworks
    - fireworks next week and he shakes like a leaf
    - what helps with storms
    - she hides when it thunders, what can I do
    - what can I do for him on new year's eve
    - she hides in the bath during storms
    - should I comfort him when he's scared of bangs

- topic: anxiety
  questions:
    - how do I help a nervous rescue
    - do calming treats work
    - is feliway worth it
    - signs a cat is stressed
    - she's scared of strangers
    - how to build confidence in a timid dog
    - he's frightened of everything, how do I help
    - she's scared of men
    - my cat hides from visitors
    - natural ways to calm an anxious dog
    - how do I get a shy cat to trust me
    - he's scared of strangers
    - how do I build her confidence
    - he's jealous of my partner

- topic: dog-parks
  questions:
    - are dog parks safe
    - how do I know if play is too rough
    - does he need dog friends
    - is daycare good for her
    - are the dogs playing or fighting

- topic: scavenging
  questions:
    - how do I stop him eating things off the street
    - she hoovers up everything on walks
    - how do I teach leave it
    - he keeps getting in the bin
    - how to teach drop it

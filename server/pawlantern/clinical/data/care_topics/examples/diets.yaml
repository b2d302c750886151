- topic: grain-free
  questions:
    - is grain free better
    - does grain free cause heart problems
    - are grains bad for dogs
    - is corn just filler
    - should I avoid gluten for her
    - are peas and lentils in kibble a worry
    - pet store said go grain free, should I
    - heard grain free kibble is linked to dcm
    - does she need a food without grains

- topic: raw-diet
  questions:
    - thinking of going raw, thoughts?
    - is barf healthier than kibble
    - risks of feeding uncooked meat
    - breeder swears by raw, should I continue
    - is freeze dried raw safe
    - can I feed raw with a toddler at home
    - is a raw diet better for him
    - everyone on facebook says feed raw
    - is raw chicken mince a good daily diet

- topic: homemade-diet
  questions:
    - can I make her meals myself
    - is home cooking healthier than kibble
    - would mince and vegetables be balanced
    - need a recipe for homemade dog food
    - can he live on chicken and rice
    - I'd rather prepare his food from scratch
    - I want to cook for her instead of kibble
    - is boiled chicken and veggies a complete diet
    - can I just feed what we eat
    - making my own cat food, what do I need

- topic: vegan-diet
  questions:
    - can dogs be vegetarian
    - we don't eat meat, does the cat have to
    - is plant based kibble ok
    - could he go vegan with me
    - do cats really need meat
    - is a meat free diet safe for her
    - can my cat go veggie
    - is vegan dog food any good

- topic: bones-and-chews
  questions:
    - are antlers safe
    - is rawhide bad
    - what's a safe long lasting chew
    - can he have a marrow bone from the butcher
    - are bully sticks alright
    - is throwing sticks dangerous
    - what bones can he have
    - are raw bones good for teeth
    - which chews won't break her teeth

- topic: toxic-foods
  questions:
    - what foods are poisonous to dogs
    - what must she never eat
    - list of human foods to keep away
    - which things in my kitchen could kill a cat
    - what people food is dangerous
    - anything he absolutely can't have
    - what can't dogs eat
    - which foods are toxic for cats
    - foods to avoid giving him
    - what leftovers are dangerous
    - what's on the do not feed list
    - which foods can kill a dog
    - what should I tell the grandparents not to feed him

- topic: food-allergy
  questions:
    - how do I find out if she's allergic to chicken
    - how does an elimination diet work
    - are those hair and saliva intolerance kits legit
    - most common food allergens
    - how long does a food trial take
    - what is hydrolysed food

- topic: bland-diet
  questions:
    - what do I feed after a tummy bug
    - how long can he stay on chicken and rice for his stomach
    - what's a bland diet
    - does pumpkin firm up poo
    - gentle food for a dodgy tummy

- topic: carbohydrates
  questions:
    - do dogs need carbs
    - can he eat only meat
    - are carbs bad for cats
    - are dogs carnivores or omnivores
    - is an all meat diet healthy

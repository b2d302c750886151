# Phrases that contain the name of a substance but do not mean it.
- phrases: >-
    chocolate lab, chocolate labrador, chocolate labradoodle, chocolate cocker, chocolate spaniel,
    chocolate poodle, chocolate dachshund, chocolate brown, chocolate point, chocolate colored,
    chocolate coloured, chocolate coat, choc lab, ginger cat, ginger tom, ginger tabby, ginger kitten,
    ginger boy, ginger girl, orange cat, orange tabby, orange boy, orange kitten, orange girl,
    sausage dog, salt and pepper, coffee colored, coffee coloured, cream colored, cream coloured
- phrases: >-
    gums, gum disease, gum line, gum infection, gum color, gum colour, gum tissue, his gum, her gum,
    gum is, gum looks, gum pressing, gum check, gum test, gum above, gum bled, upper gum, lower gum, swollen gum, cherry eye, cherry red, liver disease,
    liver failure, liver enzyme, liver value, liver problem, liver damage, liver shunt, liver test,
    liver level, his liver, her liver, the liver, blood sugar, low sugar, broken bone, bone cancer,
    hip bone, leg bone, skin and bone, coffee ground vomit, like coffee, toe bean, fatty lump,
    fatty liver, egg sized, pea sized, grape sized, marble sized, size of a pea, size of a grape,
    size of an egg, size of a marble, size of a raisin, size of a walnut, size of a coin,
    like a grape, like a raisin, like rice, grain of rice, grains of rice, flea egg, worm egg,
    smells like fish, going nuts, goes nuts, go nuts, went nuts,
    me nuts, us nuts, his nuts, going bananas, insulin resistance
- phrases: >-
    coffee table, coffee shop, tea towel, tea time, wine glass, ice pack, lily pad, weeds, grass seed,
    grass awn, date of birth, due date, up to date, out of date, potato bug, apple watch, poop bag,
    rose up, rose to, paper trained, egg shaped, fish tank, fish bowl, chicken coop, hops up, hops on,
    hops around, hops off, bunny hops, he hops, she hops, and hops, cookie jar, root beer, ginger beer,
    ginger ale, beer garden, beer belly, tide came, high tide, low tide, dog chocolate,
    doggy chocolate, has weed, hasnt weed, not weed, like a weed, milk or dark, oatmeal bath, oatmeal shampoo, sticky weed, pond weed, duck weed, phone battery,
    low battery, beer mat, coffee machine, cocktail napkin, like nail polish remover

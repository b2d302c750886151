"""The allergens that are recognized by name. Others need a label or a phrase that marks them."""

import re

from pawlantern.clinical.nutrition.table import load_families

_FOODS = sorted(
    {name for family in load_families() for name in (family.name, *family.members)}
    | {"egg", "dairy", "milk", "lactose", "casein", "whey", "cheese", "soya", "soybean", "maize"}
    | {"potato", "potatoes", "carrot", "tomato", "yeast", "flax", "flaxseed", "beet", "mutton"}
    | {"white fish", "liver", "rawhide", "tapioca", "pumpkin", "apple", "kelp", "coconut"},
    key=len,
    reverse=True,
)
_ENVIRONMENT = (
    r"pollen|grass(?:es)?|ragweed|weed|tree|(?:dust ?)?mite|dust|mou?ld|flea|bee|wasp|hornet|latex"
    r"|mosquito|cockroach|dander|wool|feather|birch|oak|cedar|maple|elm|ash|pine|mugwort|plantain"
    r"|nettle|sorrel|dock|timothy|bermuda|ryegrass|bluegrass|fescue|alternaria|aspergillus"
    r"|cladosporium|malassezia|dermatophagoides|adhesive|insect"
)
_DRUGS = (
    r"\w+(?:cill?in|m[iy]cin|floxacin|cycline|profen|oxicam|azole|caine|ectin|laner|coxib|morphone"
    r"|phanol|orphine|tomidine|azepam|olone|asone|quantel|sporine?|citinib|vetmab|prant|pril)"
    r"|ce(?:f|ph)(?:a[lzd]|[optu]|ix)\w+|sul(?:f|ph)(?:a\w*|onamide)|trimethoprim|tmp-?sm[xz]"
    r"|(?:co-)?amoxiclav|clavulan(?:ate|ic acid)|beta-?lactam|(?:fluoro)?quinolone|nsaid|opioid"
    r"|opiate|clavamox|convenia|rimadyl|metacam|loxicom|synulox|baytril|apoquel|cytopoint|cerenia"
    r"|bravecto|nexgard|simparica|frontline|previcox|onsior|morphine|methadone|fentanyl|tramadol"
    r"|chlorhexidine|iodine|ketamine|propofol|alfaxalone|acepromazine|gabapentin|trazodone|aspirin"
    r"|maropitant|prednisone|phenobarbital|fipronil|permethrin|pyrethrin|diphenhydramine|pcn"
)
_VACCINES = r"(?:rabies|lepto\w*|lyme|bordetella|distemper|d[ah]\w?pp|fvrcp|felv) vacc\w+"
_MODIFIERS = (
    r"(?:cow|goat)['’]?s?|house|storage|sweet|brewer['’]?s|white|green|cat|fire|johnson|orchard"
    r"|meadow|kentucky|english|sheep|red|yellow|potentiated"
)
_HEADS = (
    r"pollen|grass(?:es)?|(?:dust )?mite|sting|venom|saliva|bite|spore|tree|mix|meat|gluten|oil"
    r"|white|yolk|drug|tape|butter|clavulanate|clavulanic acid|sul(?:f|ph)a\w*"
)
KNOWN_ALLERGEN = (
    rf"(?:(?:{_MODIFIERS}) )*(?:{_VACCINES}|{_DRUGS}|{'|'.join(_FOODS)}|{_ENVIRONMENT})s?"
    rf"(?:[ -](?:{_HEADS})s?|/(?:clav\w*(?: acid)?|sul(?:f|ph)a\w*))*"
)
_KNOWN_ALLERGEN = re.compile(rf"(?<![^\W\d])(?:{KNOWN_ALLERGEN})(?![^\W\d])", re.IGNORECASE)


def find_known_allergens(text: str) -> list[re.Match[str]]:
    return list(_KNOWN_ALLERGEN.finditer(text))


def starts_with_known_allergen(text: str) -> bool:
    return bool(_KNOWN_ALLERGEN.match(text))

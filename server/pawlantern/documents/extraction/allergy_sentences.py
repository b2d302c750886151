"""Finds the allergies that running text or a banner states as a fact about this pet."""

import re
from collections.abc import Iterator, Sequence

from pawlantern.documents.extraction.allergen_lexicon import KNOWN_ALLERGEN
from pawlantern.documents.extraction.allergen_names import DENIAL, SUSPICION, split_allergen_names
from pawlantern.documents.extraction.patterns import LIST_MARKER, compile_words
from pawlantern.documents.layout import Row

_KNOWN_NAMES = (
    rf"\b(?P<names>(?:(?:{KNOWN_ALLERGEN})(?:,? and |, | ?[/&] ?))*(?:{KNOWN_ALLERGEN}))\b"
)
_TOPIC = re.compile(r"(?i)allerg|react|hypersens|anaphyl|positive")
# After these phrases, any short name is an allergen.
_OPEN_CUE = re.compile(
    r"\b(?:allergic(?: reactions?| rxn| response)?|allerg(?:y|ies)|hypersensitiv\w+(?: reaction)?"
    r"|anaphyla\w+(?: reaction)?|adverse (?:\w+ )?reactions?) ?(?:to\b(?: the following[\w ]*)?:?"
    r"|(?<=allergies )include\b|(?=other than|except|apart from))\s*(?=(?P<names>[^.;:!]+))",
    re.IGNORECASE,
)
# These phrases also describe other things, so their names must be known allergens.
_CLOSED_CUES = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"{_KNOWN_NAMES}(?: protein| food| drug)?[ -]?(?:allerg(?:y|ies)|hypersensitivity)\b"
        r"(?! (?:panel|test|screen|diet|to (?!her|his|the)|dermatitis|serology|profile))",
        rf"{_KNOWN_NAMES}-allergic\b(?! \w)",
        r"\ballerg(?:y|ies)(?: \(| [-–—] | (?:is|are) |, (?:namely|specifically) )"
        r"(?=(?P<names>[^.;:!]+))",
        r"\b(?:(?:previous|prior|past|severe|known|documented|history of|had an?|showed \w+) "
        r"(?!good|positive)(?:\w+ )?reactions?|react(?:s|ed)(?: badly)?"
        r"|known to react) to (?=(?P<names>[^.;:!]+))",
        r"\b(?:allergy|ige|intradermal|serum|skin) (?:test\w*|panel|serology)[\w ]{0,25}? "
        r"positives? (?:for|to) (?=(?P<names>[^.;:!]+))",
        rf"\b(?:confirmed|identified|recorded|listed) {_KNOWN_NAMES} as (?:\w+ ){{0,3}}allerg\w+",
        r"^\W*reactions? to (?=(?P<names>[^.;:!]+))",
    )
]
_ALERT = re.compile(r"(?i)\b(?:alerts?|warnings?|caution):(?:.*[,;])? (?P<names>\w+) allergy\W*$")
# The allergen comes first and the verdict last, as in "Avoid beef: allergic".
_TRAILING_VERDICT = re.compile(
    r"(?:^\W*|\b(?:avoid|(?:not|never|cannot) (?:be )?(?:given?|fee?d|use|administer|have)|no"
    rf"|after(?: \w+)??):? (?:all |any )?){_KNOWN_NAMES}(?:(?: must be avoided| products)?\W+"
    r"(?:(?:because|as|since|due to|of|an?|to which|his|her) )*"
    r"(?:s?he is |confirmed |known |previous )?(?:allerg(?:y|ies|ic(?: reaction)?)|anaphylaxis)\W*$"
    r"|(?P<link>[^.]{0,60}?) (?:allergic to (?:it|them|this)|(?:true|as an?) (?:drug )?allergy))",
    re.IGNORECASE,
)
_GENERAL_STATEMENT = compile_words(
    r"if|whether|unless|can|watch|monitor|signs of|risk|common\w*|some|many|pets|dogs|cats|animals"
    r"|patients|people|persons?|anyone|those|cases of|in case|test(?:ed|ing)? for|check for|such as"
    r"|contra-?indicat\w+|rare\w*|occasional\w*|sometimes|discuss\w*|asked|should s?he|is your"
    r"|has your|does your|to (?:prevent|determine|confirm)|ask|tell your|your pet|suitable for"
    r"|approved for|event of"
)
_OTHER_SUBJECT = re.compile(
    r"(?i)\b(?:son|daughter|child|husband|wife|partner|littermate|sibling|brother|sister|housemate"
    r"|mother|father|dam|sire|other (?:dog|cat|pet)|family history)\b(?!.*\b(?:says|reports"
    r"|that)\b)"
    r"|\b(?:owner|client|mrs?\.? \w+|ms\.? \w+|i)(?: \w+self)?(?: is| am| has| have)?(?: an?"
    r"| \w+ly)? $"
)
_CLAUSE_BOUNDARY = re.compile(
    r"\b(?:but|however|although|though|because|while|whereas)\b(?! of)"
    r"|\b(?:as|since) (?=\w+ (?:is|has)\b)|\b(?:tell (?:\w+ ){1,3}|remember |note )that\b"
    r"|\band (?=(?:s?he )?(?:is|has)\b|an?\b|no\b)|, (?=s?he\b|no\b|allergic to)",
    re.IGNORECASE,
)
_RETRACTION = re.compile(
    r"\?|\b(?:is|was|has|were) not|^\W*(?:no|none|negative)\W*$"
    r"|\b(?:is|are) (?:\w+ ){0,2}(?:common|uncommon|rare|frequent|usual)|\b(?:occurs?|includes?"
    r"|can|season|peaks?)\b",
    re.IGNORECASE,
)
_DOUBT = re.compile(r"(?i)possibl|suspect|\bmay\b(?! \d)|might|rather than|\?")
_PREDICATE_END = re.compile(r"[,(]|\b(?:and (?:possibl|prob|susp|may|perh)|so |which |avoid)")


def iterate_sentence_allergens(rows: Sequence[Row]) -> Iterator[str]:
    heading = ""
    for row in rows:
        # A heading such as "Differentials" casts its doubt on the list below it.
        is_entry = LIST_MARKER.match(row.text)
        is_doubted = is_entry and len(heading.split()) < 5 and SUSPICION.search(heading)
        heading = heading if is_entry else row.text
        for previous, cell in zip([None, *row.cells], row.cells, strict=False):
            is_label = previous and len(previous.words) < 4 and SUSPICION.search(previous.text)
            if _TOPIC.search(cell.text) and not (is_doubted or is_label):
                yield from _read_paragraph(cell.text)


def _read_paragraph(text: str) -> Iterator[str]:
    for sentence in re.split(
        r"(?<!\bMr\.)(?<!\bMrs\.)(?<!\bMs\.)(?<=[.!?])\s(?!ALLERGIC\W*$)|\|", text
    ):
        for match in _TRAILING_VERDICT.finditer(sentence):
            is_general = _GENERAL_STATEMENT.search(sentence[: match.end()])
            is_doubted = DENIAL.search(match["link"] or "") or _DOUBT.search(sentence)
            # "No beef allergy" is a denial, and "No beef (allergy)" is an instruction.
            is_compound = re.match(r" allerg", sentence[match.end("names") :].lower())
            if not (is_general or is_doubted or is_compound):
                yield from split_allergen_names(match["names"], accepts_unknown=False)
        if alert := _ALERT.search(sentence):
            yield from split_allergen_names(alert["names"])
        for part in sentence.split(";"):
            for clause in _CLAUSE_BOUNDARY.split(part):
                yield from _read_clause(clause)


def _read_clause(clause: str) -> Iterator[str]:
    for cue in (_OPEN_CUE, *_CLOSED_CUES):
        for match in cue.finditer(clause):
            names = match["names"]
            if re.match(r"other than|except|apart from", names):
                yield from split_allergen_names(f"none {names}")
            elif clause.startswith("allergic reaction"):
                # The start of this sentence, and any "if" in it, was lost to the layout.
                continue
            elif _is_finding(clause[: match.start()], clause[match.end() :]):
                yield from split_allergen_names(names, accepts_unknown=cue is _OPEN_CUE)


def _is_finding(before: str, after: str) -> bool:
    """Tell whether the words around a mention leave it a fact about this pet."""
    predicate = _PREDICATE_END.split(after)[0]
    is_retracted = (
        SUSPICION.search(predicate)
        or _RETRACTION.search(predicate)
        or (after.startswith(" (") and SUSPICION.search(after.split(")")[0]))
    )
    label, _, subject = before.rpartition(": ")
    subject = subject if DENIAL.search(label) else before
    is_doubted = any(words.search(subject) for words in (DENIAL, SUSPICION, _GENERAL_STATEMENT))
    return not (
        is_doubted
        or is_retracted
        or _OTHER_SUBJECT.search(before)
        or re.search(r"\?\w* ?$", before)
    )

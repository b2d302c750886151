"""Whether the words of a match report something that is happening, or only mention it."""

from collections import defaultdict
from enum import StrEnum

from pawlantern.clinical.triage.patterns import Match, MatchIndex

MAX_LIST_ITEM_LENGTH = 3
MAX_HYPOTHETICAL_DISTANCE = 7
LIST_CONJUNCTIONS = ("or", "nor")


class Scope(StrEnum):
    AFFIRMED = "affirmed"
    PAST = "past"
    HYPOTHETICAL = "hypothetical"
    DENIED = "denied"
    LOOK_ALIKE = "look-alike"


class ScopeResolver:
    """Resolves the scope of matches from the cue concepts in `data/triage/concepts`."""

    def __init__(self, index: MatchIndex) -> None:
        self._index = index
        self._tokens = index.tokens
        self._look_alikes = self._collect_indexes("LOOK_ALIKE")
        self._fillers = self._collect_indexes("DENIAL_FILLER")
        self._denials = self._find_denials()
        self._past_clauses = self._find_past_clauses()
        self._resumed_present = self._find_resumed_present()
        self._hypotheticals = self._find_hypotheticals()

    def get_scope(self, match: Match) -> Scope:
        if not self._look_alikes.isdisjoint(match):
            return Scope.LOOK_ALIKE
        # A negation that the pattern itself matched, as in "not breathing", denies nothing.
        if any(self._denials.get(index, index) not in match for index in match):
            return Scope.DENIED
        if match[0] in self._hypotheticals:
            return Scope.HYPOTHETICAL
        is_dated = self._tokens[match[-1]].clause in self._past_clauses
        if is_dated and match[-1] not in self._resumed_present:
            return Scope.PAST
        return Scope.AFFIRMED

    def _collect_indexes(self, concept: str) -> set[int]:
        return {index for match in self._index.matches.get(concept, ()) for index in match}

    def _collect_clauses(self, concept: str) -> set[int]:
        return {self._tokens[index].clause for index in self._collect_indexes(concept)}

    def _find_denials(self) -> dict[int, int]:
        """Map the index of each denied token to the index of its negation."""
        denials = {}
        for negation in sorted(
            self._collect_indexes("DENIAL") - self._collect_indexes("NO_DENIAL")
        ):
            head = self._find_head(negation)
            end = self._find_list_end(head)
            denials.update(dict.fromkeys(range(negation + 1, end + 1), negation))
        return denials

    def _find_head(self, index: int) -> int:
        """Return the index of the first content word after `index` in its clause."""
        clause = self._tokens[index].clause
        while index + 1 < len(self._tokens) and self._tokens[index + 1].clause == clause:
            index += 1
            if index not in self._fillers:
                break
        return index

    def _find_list_end(self, head: int) -> int:
        """Extend `head` over a list such as "vomiting, loose stool or seizures"."""
        end = head
        item_length = 1
        statement_starts = self._collect_indexes("STATEMENT_START")
        for index in range(head + 1, len(self._tokens)):
            token, previous = self._tokens[index], self._tokens[index - 1]
            if index <= end:
                continue
            if token.sentence != previous.sentence or index in statement_starts:
                break
            if token.word in LIST_CONJUNCTIONS:
                end, item_length = self._find_head(index), 1
                continue
            item_length = item_length + 1 if token.clause == previous.clause else 1
            if item_length > MAX_LIST_ITEM_LENGTH:
                break
        return end

    def _find_past_clauses(self) -> set[int]:
        """Find the clauses that a cue such as "years ago" dates, up to a present-tense clause."""
        present_clauses = self._collect_clauses("PRESENT_TIME")
        dated_clauses = self._collect_clauses("DISTANT_PAST") - present_clauses
        dated_clauses -= self._collect_clauses("ONSET")
        ending_clauses = present_clauses | self._collect_clauses("PRESENT_TENSE")
        clauses_by_sentence: dict[int, dict[int, None]] = defaultdict(dict)
        for token in self._tokens:
            clauses_by_sentence[token.sentence][token.clause] = None
        past_clauses = set()
        for clauses in clauses_by_sentence.values():
            is_past = False
            for clause in clauses:
                is_past = clause in dated_clauses or (is_past and clause not in ending_clauses)
                if is_past:
                    past_clauses.add(clause)
        return past_clauses

    def _find_resumed_present(self) -> set[int]:
        """Find the tokens from a present-tense verb on, as in "one died and a third is gasping"."""
        past_cues = self._collect_indexes("DISTANT_PAST")
        verbs = self._collect_indexes("PRESENT_VERB")
        indexes = set()
        dated_clause = present_clause = None
        for index, token in enumerate(self._tokens):
            if index in past_cues:
                dated_clause, present_clause = token.clause, None
            elif index in verbs and token.clause == dated_clause:
                present_clause = token.clause
            if token.clause == present_clause:
                indexes.add(index)
        return indexes

    def _find_hypotheticals(self) -> set[int]:
        """Find the tokens that follow a cue such as "in case" or "can dogs" in its clause."""
        indexes = set()
        suspicions = self._collect_indexes("SUSPICION")
        for cue in self._index.matches.get("HYPOTHETICAL", ()):
            if suspicions.isdisjoint(cue):
                clause = self._tokens[cue[-1]].clause
                end = min(cue[-1] + MAX_HYPOTHETICAL_DISTANCE + 1, len(self._tokens))
                indexes |= {i for i in range(cue[0], end) if self._tokens[i].clause == clause}
        return indexes

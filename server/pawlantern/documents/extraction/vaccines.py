"""Turns the entries of a document into doses, each with the date on which the next is due."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import replace
from datetime import date

from rapidfuzz import fuzz, utils

from pawlantern.documents.extraction.date_labels import DateRole
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention, choose_record_date
from pawlantern.documents.extraction.doses import Dose, choose_due_date, is_anniversary, pair_dates
from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.extraction.vaccine_blocks import attach_loose_dates
from pawlantern.documents.extraction.vaccine_entries import Entry, build_entries, get_position
from pawlantern.documents.extraction.vaccine_mentions import (
    Status,
    VaccineMention,
    find_vaccine_mentions,
)
from pawlantern.documents.extraction.vaccine_names import (
    VACCINE_WORDS,
    has_brand,
    identify_diseases,
    mentions_vaccination,
)
from pawlantern.documents.layout import Row, Word, join_text

_TITLE_WORDS = compile_words(r"certificates?|records?|proof|history|card")
_APPOINTMENT = compile_words(r"appointment|re-?check|follow-?up|visit|return|exam\w*|payment")
_COMPLETED = compile_words(r"completed|received")
_DOSE_ROLES = (DateRole.GIVEN, DateRole.VALID_FROM)
_MIN_NAME_SIMILARITY = 85


def find_doses(
    rows: Sequence[Row],
    mentions: Sequence[DateMention],
    today: date,
    *,
    charges: Mapping[Word, str],
    is_vaccine_record: bool,
) -> list[Dose]:
    """Return the doses given. `charges` is as for `find_vaccine_mentions`."""
    if not (charges or mentions_vaccination(join_text(rows))):
        return []
    dates = [mention for mention in mentions if _may_concern_vaccine(rows, mention)]
    dates = _relabel_lot_column(dates)
    names = find_vaccine_mentions(rows, charges)
    if dose := _read_form(rows, names, dates, today):
        return [dose]
    names = [name for name in names if not _TITLE_WORDS.search(name.name)]
    entries, loose_dates = build_entries(rows, names, dates)
    shared = attach_loose_dates(rows, entries, loose_dates, dates)
    past = [m for m in shared if m.role not in FUTURE_ROLES and m.value <= today]
    if charges:
        past = [mention for mention in past if not mention.is_last_done]
    certified = (m for role in _DOSE_ROLES for m in past if m.role is role)
    visit = choose_record_date(mentions, today)
    default_date = next(certified, None) or visit
    headings = _select_heading_dates(past)
    doses: list[Dose] = []
    reminders: list[tuple[str, DateMention]] = []
    for entry in entries:
        for name in (name for name in entry.names if name.status is not Status.EXCLUDED):
            own_doses = list(pair_dates(name.name, entry.dates, today))
            given = _find_heading_date(name, headings) or default_date
            if given and _may_share_date(name, entry, entries, given):
                due = choose_due_date(given, entry.dates)
                if _is_dose_on(name, given, due, given in headings, is_vaccine_record):
                    own_doses = [Dose(name.name, given, due, has_own_date=False)]
            if charges and visit:
                own_doses = [dose for dose in own_doses if not _is_from_earlier_visit(dose, visit)]
            doses += own_doses
            reminders += [] if own_doses else [(name.name, mention) for mention in entry.dates]
    doses = _merge_duplicates(doses)
    _apply_reminders(doses, reminders)
    _apply_shared_due_date(rows, doses, shared, is_vaccine_record)
    return doses


def _is_from_earlier_visit(dose: Dose, visit: DateMention) -> bool:
    """Detect a dose that an invoice only quotes, in the "Last done" column of its reminders."""
    return dose.given.is_last_done and dose.given.value < visit.value


def _may_concern_vaccine(rows: Sequence[Row], mention: DateMention) -> bool:
    if mention.role is DateRole.DUE and _APPOINTMENT.search(mention.label.text):
        text = rows[mention.row_index].text
        return mention.label.is_column_header or bool(
            VACCINE_WORDS.search(text) or identify_diseases(text)
        )
    if mention.role in (DateRole.RECEIVED, DateRole.ISSUED):
        return mention.label.is_column_header or bool(_COMPLETED.search(mention.label.text))
    return mention.role is not DateRole.UNRELATED


def _relabel_lot_column(dates: Sequence[DateMention]) -> list[DateMention]:
    """Beside a column of due dates, an "Expires" column holds the expiry of the lot."""
    if not any(m.role is DateRole.DUE and m.label.is_column_header for m in dates):
        return list(dates)
    return [
        replace(m, label=replace(m.label, role=DateRole.LOT_EXPIRY))
        if m.role is DateRole.EXPIRY and m.label.is_column_header
        else m
        for m in dates
    ]


def _read_form(
    rows: Sequence[Row], names: Sequence[VaccineMention], dates: Sequence[DateMention], today: date
) -> Dose | None:
    """Read a certificate for one dose, whose title names it and whose fields can be anywhere."""
    cells = (cell.text for row in rows for cell in row.cells if len(cell.words) < 9)
    titles = (text for text in cells if _TITLE_WORDS.search(text))
    diseases = next(filter(None, map(identify_diseases, titles)), frozenset())
    if len(diseases) != 1 or diseases & {"canine_core", "feline_core"}:
        return None
    disease = next(iter(diseases)).capitalize()
    doses = list(pair_dates(disease, dates, today))
    labeled = {dose.given.value for dose in doses if dose.given.role is DateRole.GIVEN}
    listed = [name.name for name in names if name.status in (Status.LISTED, Status.GIVEN)]
    if not doses or len(labeled) > 1 or any(identify_diseases(n) - diseases for n in listed):
        return None
    # A product's name, such as "Imrab 3 TF", tells an owner little.
    fields = (n for n in listed if disease in n and n != disease and not _TITLE_WORDS.search(n))
    given = next((dose.given for dose in doses if dose.given.value in labeled), doses[0].given)
    return Dose(next(fields, disease), given, choose_due_date(given, dates))


def _select_heading_dates(dates: Sequence[DateMention]) -> list[DateMention]:
    """Return the dates that say "given", and those that start the visits of a history."""
    row_indexes = {m.row_index for m in dates if m.offset <= len(m.label.text) + 2}
    leading = [mention for mention in dates if mention.row_index in row_indexes]
    role_counts = Counter(mention.role for mention in leading)
    return [m for m in dates if m.role in _DOSE_ROLES or (m in leading and role_counts[m.role] > 1)]


def _find_heading_date(name: VaccineMention, headings: Sequence[DateMention]) -> DateMention | None:
    """Return the nearest heading above `name`. Of cards side by side, return its own card's."""
    above = [mention for mention in headings if get_position(mention) < get_position(name)]
    in_row = [mention for mention in above if mention.row_index == above[-1].row_index]
    return min(in_row, key=lambda mention: abs(mention.cell.left - name.cell.left), default=None)


def _may_share_date(
    name: VaccineMention, entry: Entry, entries: Sequence[Entry], given: DateMention
) -> bool:
    """Rule out a reminder, and a row that is blank where its neighbors have dates."""
    neighbor_dates = (
        mention
        for other in entries
        if abs(other.head.row_index - name.row_index) <= 3 and other.head.status is name.status
        for mention in other.dose_dates
    )
    is_blank_row = any(m.label.is_column_header and m.role in _DOSE_ROLES for m in neighbor_dates)
    is_taken = name.status is Status.LISTED and any(given in other.dates for other in entries)
    is_overdue = any(m.role is DateRole.DUE and m.value <= given.value for m in entry.dates)
    is_reminder = name.status is Status.MENTIONED or is_overdue
    return not (is_reminder or entry.dose_dates or is_blank_row or is_taken)


def _is_dose_on(
    name: VaccineMention,
    given: DateMention,
    due: DateMention | None,
    is_heading: bool,
    is_vaccine_record: bool,
) -> bool:
    """Tell whether a vaccine with no date of its own was given on a date that it shares."""
    if name.status is Status.GIVEN or given.role in _DOSE_ROLES:
        return True
    if due:
        return is_heading or (is_vaccine_record and is_anniversary(given, due))
    is_adjacent = 0 < name.row_index - given.row_index <= 3
    return is_vaccine_record and (is_heading or is_adjacent or given.role is DateRole.VISIT)


def _measure_similarity(first: str, second: str) -> float:
    """Return 0 for different vaccines, else how alike the two names are, from 1 to 101."""
    similarity = fuzz.token_set_ratio(first, second, processor=utils.default_process)
    diseases = identify_diseases(first), identify_diseases(second)
    is_same = diseases[0] & diseases[1] if all(diseases) else similarity >= _MIN_NAME_SIMILARITY
    return 1 + similarity if is_same else 0


def _merge_duplicates(doses: Sequence[Dose]) -> list[Dose]:
    """Merge the mentions of one dose, such as an invoice's line and its row in the reminders."""
    merged: list[Dose] = []
    for dose in doses:
        for other in merged:
            if _is_same_dose(dose, other):
                other.due = other.due or dose.due
                # "Date of Rabies Vaccination" and "against distemper" are the less exact names.
                is_label = other.given.label.text.lower().startswith("date of")
                is_disease = other.name.islower() and other.name != "rabies"
                if (is_label and dose.has_own_date) or (is_disease and has_brand(dose.name)):
                    other.name = dose.name
                break
        else:
            merged.append(dose)
    return merged


def _is_same_dose(first: Dose, second: Dose) -> bool:
    """Keep "Distemper" and "Parvovirus" apart where a list gives them one after the other."""
    similarity = _measure_similarity(first.name, second.name)
    if first.given.value != second.given.value or not similarity:
        return False
    if first.given is second.given:
        return similarity > _MIN_NAME_SIMILARITY or has_brand(first.name) != has_brand(second.name)
    has_own_rows = first.has_own_date and second.has_own_date
    return similarity > 100 or not (has_own_rows and first.given.role is second.given.role)


def _apply_reminders(doses: Sequence[Dose], reminders: Sequence[tuple[str, DateMention]]) -> None:
    """Give the latest dose of each vaccine the due date of the reminder most like its name."""
    for dose in doses:
        is_superseded = any(
            other.given.value > dose.given.value and _measure_similarity(dose.name, other.name)
            for other in doses
        )
        if dose.due or is_superseded:
            continue
        ranked = sorted(reminders, key=lambda r: -_measure_similarity(dose.name, r[0]))
        dues = (
            choose_due_date(dose.given, [m]) for n, m in ranked if _measure_similarity(dose.name, n)
        )
        dose.due = next(filter(None, dues), None)


def _apply_shared_due_date(
    rows: Sequence[Row], doses: Sequence[Dose], shared: Sequence[DateMention], is_record: bool
) -> None:
    """Give a date such as "Next vaccination due" to the doses of the latest visit."""
    latest = max((dose.given.value for dose in doses), default=None)
    for dose in (dose for dose in doses if dose.due is None):
        if dose.given.value != latest:
            regular = [
                m for m in shared if m.role is DateRole.DUE and is_anniversary(dose.given, m)
            ]
            dose.due = None if dose.has_own_date else next(iter(regular), None)
            continue
        candidates = [
            mention
            for mention in shared
            if VACCINE_WORDS.search(rows[mention.row_index].text)
            or (
                mention.role in FUTURE_ROLES
                and not mention.label.is_column_header
                and (is_record or is_anniversary(dose.given, mention))
            )
        ]
        dose.due = choose_due_date(dose.given, candidates)

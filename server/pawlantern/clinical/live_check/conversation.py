"""A Live Check's conversation: the chat engine's turns, with aiming and spoken wording."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import timedelta

from pawlantern.clinical.answers import Answer, FollowUp
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.conversation import compose_turn, finish_turn, is_urgent
from pawlantern.clinical.live_check.aiming import (
    Aim,
    EarlierReport,
    choose_aim,
    find_target,
    format_past_date,
)
from pawlantern.clinical.live_check.speech import (
    format_spoken_options,
    match_spoken_option,
    split_content_words,
    summarize_answer,
)
from pawlantern.clinical.protocols import UNSPECIFIED_EMERGENCY, get_protocol
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.questioning import (
    add_preface,
    advance_dialog,
    ask_for_description,
    get_chosen_options,
)
from pawlantern.clinical.triage.results import create_follow_up, finish_as_emergency, finish_dialog
from pawlantern.clinical.triage.state import Dialog, Step
from pawlantern.clinical.turns import OwnerMessage, Turn

NO_VISION_NOTICE = "I can’t interpret pictures, so I’ll tell you what to look for."
UNFINISHED_NOTICE = "We didn’t finish the questions, so I can’t say that it’s safe to wait."
DESCRIPTION_REQUEST = "Tell me what you’re noticing, and I’ll guide you from there."
SOMETHING_NEW = "Something new"
# A whole utterance that only points at the camera picture.
LOOK_REQUEST = re.compile(
    r"((what|how) )?((can|do|does) (you|it|this|that) )?(take a |have a )?(see|look)"
    r"( at)?( (it|this|that|here|anything|okay|ok|normal|bad))?\W*",
    re.IGNORECASE,
)
RECENT_REPORT_PERIOD = timedelta(days=90)
RECURRENCE_WORDS = frozenset({"yes", "yeah", "yep", "same", "again"})
NEUTRAL_WORDS = frozenset({"left", "right", "thing", "problem"})


@dataclass(frozen=True)
class Reply:
    answer: Answer
    caption: str
    # The caption, then the options that the screen shows as buttons.
    speech: str


class LiveConversation:
    def __init__(self, context: PetContext, earlier_reports: Sequence[EarlierReport]) -> None:
        self.context = context
        self.aim: Aim | None = None
        self._earlier_reports = earlier_reports
        self._recent_report = self._find_recent_report()
        # The last turn that still expects a reply.
        self._question: Turn | None = None
        # The dialog about this pet that has no result yet.
        self._open_dialog: Dialog | None = None
        self._observation: str | None = None

    def start_conversation(self, *, has_vision: bool) -> Reply:
        turn = ask_for_description(Dialog(), self.context.patient)
        labels = _list_labels(turn.answer.follow_up)
        text = f"What’s going on with {self.context.patient.name}?"
        if report := self._recent_report:
            when = format_past_date(report.reported_on, self.context.today)
            text = f"Is it the same as {when} ({report.title.lower()}), or something new?"
            labels = [_format_recurrence(report), SOMETHING_NEW]
        turn = replace(turn, answer=Answer(text, follow_up=create_follow_up(labels)))
        return self.accept_turn(turn if has_vision else add_preface(turn, NO_VISION_NOTICE))

    def compose_turn(self, text: str) -> Turn:
        """Return the built-in answer to `text`. Nothing changes until `accept_turn`."""
        state = self._question.state if self._question else None
        turn = compose_turn(OwnerMessage(text, is_symptom_check=True), self.context, state)
        if LOOK_REQUEST.fullmatch(text):
            return Turn(Answer(DESCRIPTION_REQUEST))
        if self._question is None:
            return turn
        labels = [] if is_urgent(turn) else _list_labels(self._question.answer.follow_up)
        label = match_spoken_option(text, labels)
        if label == SOMETHING_NEW:
            return ask_for_description(Dialog(), self.context.patient)
        report = self._recent_report
        if report and _is_recurrence(label or text, report):
            description = label or f"{_format_recurrence(report)}. {text}"
            dialog = Dialog(description=description, complaint=report.complaint)
            return advance_dialog(dialog, self.context)
        return compose_turn(OwnerMessage(label), self.context, state) if label else turn

    def accept_turn(self, turn: Turn) -> Reply:
        """Make `turn` the current one, and word it for the caption and the voice."""
        dialog = Dialog.model_validate(turn.state) if turn.state else None
        if dialog and dialog.step is Step.RESULT:
            dialog = None
        is_about_pet = turn.answer.other_species is None
        sentences = [self._take_observation(turn.answer)]
        if dialog and is_about_pet and not is_urgent(turn):
            sentences.append(self._update_aim(dialog))
        sentences.append(summarize_answer(turn.answer))

        answer = turn.answer
        if dialog or answer.triage:
            if self._question is not None:
                self._recent_report = None
            self._question = turn if dialog else None
            if is_about_pet:
                self._open_dialog = None if answer.triage else dialog
        elif self._question and self._open_dialog and self._open_dialog.description:
            # A remark or a general question does not end the dialog.
            sentences.append(self._open_dialog.question)
            answer = self._question.answer

        caption = " ".join(filter(None, sentences))
        options = (
            format_spoken_options(answer.follow_up)
            if answer.follow_up and not answer.triage
            else ""
        )
        return Reply(answer, caption, f"{caption} {options}".strip())

    def conclude_open_dialog(self) -> Turn | None:
        """Return a result for the unfinished dialog. It is never "wait"."""
        dialog, self._open_dialog = self._open_dialog, None
        if dialog is None or not dialog.description:
            return None
        if dialog.step is Step.CONFIRMATION:
            # As in chat, only a denial rules out a suspected emergency.
            complaint = dialog.possible_emergency or UNSPECIFIED_EMERGENCY
            turn = finish_as_emergency(dialog, complaint, self.context)
        else:
            options = get_chosen_options(dialog, self.context.patient)
            dialog = dialog.update(minimum_level=TriageLevel.SOON)
            turn = finish_dialog(dialog, options, self.context)
        answer = replace(
            turn.answer,
            offers_emergency_vet=dialog.possible_emergency is not None,
            photo_observation=self._observation,
        )
        turn = finish_turn(replace(turn, answer=answer), OwnerMessage(""), self.context)
        return add_preface(turn, UNFINISHED_NOTICE)

    def _find_recent_report(self) -> EarlierReport | None:
        """Return the latest report if it is recent, can be shown, and was no emergency."""
        for report in self._earlier_reports[:1]:
            if (
                self.context.today - report.reported_on <= RECENT_REPORT_PERIOD
                and get_protocol(report.complaint).level is not TriageLevel.EMERGENCY
                and find_target(report.complaint, report.description)
            ):
                return report
        return None

    def _take_observation(self, answer: Answer) -> str | None:
        """Return the vision model's observation, unless it has been said already."""
        if answer.photo_observation in (None, self._observation):
            return None
        self._observation = answer.photo_observation
        return self._observation

    def _update_aim(self, dialog: Dialog) -> str | None:
        """Aim for `dialog`, and return the guidance if the target is new."""
        previous_aim = self.aim
        owner_words = " ".join([dialog.description, *(item.reply for item in dialog.replies)])
        is_same_subject = self._open_dialog and self._open_dialog.description == dialog.description
        # A reply can name the side, but an option's label must not move the camera.
        description = owner_words if is_same_subject else dialog.description
        aim = choose_aim(dialog.complaint, description, self._earlier_reports, self.context)
        if is_same_subject and previous_aim:
            if aim and aim.target is previous_aim.target:
                self.aim = aim
            return None
        self.aim = aim
        return aim.guidance if aim else None


def _list_labels(follow_up: FollowUp | None) -> list[str]:
    return [option.label for option in follow_up.options] if follow_up else []


def _format_recurrence(report: EarlierReport) -> str:
    return f"{report.title} again"


def _is_recurrence(text: str, report: EarlierReport) -> bool:
    """Whether `text` says no more than that `report` is back, as in "the left one again"."""
    words = split_content_words(text)
    allowed_words = RECURRENCE_WORDS | NEUTRAL_WORDS | split_content_words(report.title)
    return bool(words & RECURRENCE_WORDS) and words <= allowed_words

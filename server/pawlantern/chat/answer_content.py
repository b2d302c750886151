"""Conversion of the engine's `Answer` to the stored and served `AnswerContent`."""

from pawlantern.chat.schemas import (
    AnswerContent,
    AnswerSection,
    AnswerStatement,
    Citation,
    CitationKind,
    PublicationDetails,
)
from pawlantern.clinical.answers import Answer, SectionKind, Statement
from pawlantern.clinical.context import RecordSource
from pawlantern.clinical.literature import load_publications
from pawlantern.clinical.terms import TriageLevel

PLAIN_TEXT_HEADINGS = {
    SectionKind.FIRST_AID: "Now and on the way:",
    SectionKind.NEXT_STEPS: "What to do now:",
    SectionKind.GO_NOW: "Go now if:",
    SectionKind.TELL_VET: "Tell the vet:",
}


def build_citation(index: int, source: str | RecordSource) -> Citation:
    if isinstance(source, RecordSource):
        return Citation(
            index=index,
            kind=CitationKind.RECORD,
            label=f"{source.title}, {source.recorded_on:%b} {source.recorded_on.day}",
            title=source.title,
            source_ref=source.record_id,
            excerpt=source.excerpt,
        )
    publication = load_publications()[source]
    return Citation(
        index=index,
        kind=CitationKind.LITERATURE,
        label=publication.short_label,
        title=publication.title,
        source_ref=publication.id,
        excerpt=publication.summary,
        publication=PublicationDetails.model_validate(publication),
    )


class CitationList:
    """Numbers sources in the order of their first use."""

    def __init__(self) -> None:
        self._citations: dict[str, Citation] = {}

    @property
    def citations(self) -> list[Citation]:
        return list(self._citations.values())

    def cite_source(self, source: str | RecordSource) -> int:
        source_ref = source.record_id if isinstance(source, RecordSource) else source
        if source_ref not in self._citations:
            self._citations[source_ref] = build_citation(len(self._citations) + 1, source)
        return self._citations[source_ref].index

    def cite_statement(self, statement: Statement) -> AnswerStatement:
        indexes = sorted({self.cite_source(source) for source in statement.sources})
        return AnswerStatement(text=statement.text, tone=statement.tone, citation_indexes=indexes)


def format_plain_text(answer: Answer) -> str:
    paragraphs = [answer.photo_observation, answer.text]
    for section in answer.sections:
        sentences = [statement.text for statement in section.statements]
        heading = PLAIN_TEXT_HEADINGS.get(section.kind)
        paragraphs.append("\n- ".join([heading, *sentences]) if heading else " ".join(sentences))
    return "\n\n".join(filter(None, paragraphs))


def build_answer_content(answer: Answer) -> AnswerContent:
    citation_list = CitationList()
    sections = [
        AnswerSection(
            kind=section.kind,
            statements=[citation_list.cite_statement(item) for item in section.statements],
        )
        for section in answer.sections
        if section.statements
    ]
    is_health_advice = answer.is_health_advice or answer.triage is not None
    return AnswerContent(
        text=format_plain_text(answer),
        lead_text=answer.text,
        photo_observation=answer.photo_observation,
        sections=sections,
        citations=citation_list.citations,
        triage=answer.triage,
        time_window=answer.time_window,
        follow_up=answer.follow_up,
        trigger_quote=answer.trigger_quote,
        is_general_guidance=is_health_advice and not citation_list.citations,
        offers_emergency_vet=answer.offers_emergency_vet or answer.triage is TriageLevel.EMERGENCY,
        offers_poison_line=answer.offers_poison_line,
        other_species=answer.other_species,
        profile_suggestions=list(answer.profile_suggestions),
    )

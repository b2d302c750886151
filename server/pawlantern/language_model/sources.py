"""The sources that the model is given, which are the only ones that it may cite."""

from functools import cache

from sklearn.feature_extraction.text import TfidfVectorizer

from pawlantern.clinical.answers import Answer
from pawlantern.clinical.context import PetContext, RecordSource
from pawlantern.clinical.literature import Publication, load_publications

RETRIEVED_PUBLICATION_COUNT = 4
MINIMUM_SIMILARITY = 0.1


class PublicationIndex:
    def __init__(self, publications: list[Publication]) -> None:
        self._publications = publications
        self._vectorizer = TfidfVectorizer(stop_words="english", sublinear_tf=True)
        self._vectors = self._vectorizer.fit_transform(
            f"{publication.title} {publication.summary}" for publication in publications
        )

    def search_publications(self, query: str) -> list[Publication]:
        """Return the publications that resemble `query`, best first."""
        scores = (self._vectors @ self._vectorizer.transform([query]).T).toarray().ravel()
        return [
            self._publications[index]
            for index in scores.argsort()[::-1]
            if scores[index] >= MINIMUM_SIMILARITY
        ]


@cache
def build_publication_index() -> PublicationIndex:
    return PublicationIndex(list(load_publications().values()))


def retrieve_sources(
    text: str, draft: Answer, context: PetContext
) -> dict[str, str | RecordSource]:
    """Return by id the draft's sources, the pet's records and the nearest publications."""
    species = draft.other_species or context.patient.species
    nearest_ids = [
        publication.id
        for publication in build_publication_index().search_publications(text)
        if species in publication.species
    ]
    sources: list[str | RecordSource] = [
        *(
            source
            for section in draft.sections
            for statement in section.statements
            for source in statement.sources
        ),
        *(allergy.source for allergy in context.recorded_allergies),
        *(result.source for result in context.lab_results),
        *(vaccination.source for vaccination in context.vaccinations),
        *nearest_ids[:RETRIEVED_PUBLICATION_COUNT],
    ]
    return {item.record_id if isinstance(item, RecordSource) else item: item for item in sources}

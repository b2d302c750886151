"""The bibliography that answers cite."""

from functools import cache
from typing import Annotated

from pydantic import AfterValidator, BaseModel

from pawlantern.clinical.data_files import load_entries
from pawlantern.clinical.terms import Species


class Publication(BaseModel):
    id: str
    title: str
    authors: list[str]
    authors_complete: bool
    journal: str
    year: int
    doi: str | None
    pmid: str | None
    species: list[Species]
    summary: str

    @property
    def short_label(self) -> str:
        """The first author's surname and the year, as in "O'Neill 2021"."""
        words = self.authors[0].split() if self.authors else [self.journal]
        has_initials = len(words) > 1 and words[-1].replace("-", "").isupper()
        return f"{' '.join(words[:-1] if has_initials else words)} {self.year}"

    @property
    def url(self) -> str | None:
        if self.doi:
            return f"https://doi.org/{self.doi}"
        return f"https://pubmed.ncbi.nlm.nih.gov/{self.pmid}/" if self.pmid else None


@cache
def load_publications() -> dict[str, Publication]:
    return {entry.id: entry for entry in load_entries("literature/*.json", Publication)}


def check_publication_id(publication_id: str) -> str:
    if publication_id not in load_publications():
        raise ValueError(f"publication_id {publication_id!r} is not in the bibliography")
    return publication_id


PublicationId = Annotated[str, AfterValidator(check_publication_id)]

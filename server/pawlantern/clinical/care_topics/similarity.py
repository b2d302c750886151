"""How closely the wording of a long message resembles each care topic."""

import re
from functools import cache

from scipy.sparse import csr_matrix
from sklearn.feature_extraction.text import ENGLISH_STOP_WORDS, TfidfVectorizer

from pawlantern.clinical.care_topics.terms import STEM_LENGTH
from pawlantern.clinical.care_topics.topics import CareTopic, load_topics


def split_stems(text: str) -> list[str]:
    words = re.findall(r"[a-z]{3,}", text.lower())
    return [word.rstrip("s")[:STEM_LENGTH] for word in words if word not in ENGLISH_STOP_WORDS]


def get_rule_text(topic: CareTopic) -> str:
    return " ".join([topic.id, *topic.match, *topic.strong_rules])


def get_topic_text(topic: CareTopic) -> str:
    statements = (*topic.openings, *topic.facts, *topic.steps, *topic.go_now)
    texts = [item.text for item in statements] + [item.text for item in topic.direct_answers]
    return " ".join([get_rule_text(topic), *texts])


@cache
def index_topics() -> tuple[TfidfVectorizer, csr_matrix]:
    vectorizer = TfidfVectorizer(analyzer=split_stems, sublinear_tf=True)
    return vectorizer, vectorizer.fit_transform(map(get_topic_text, load_topics()))


def compute_similarities(text: str) -> dict[str, float]:
    """Return the TF-IDF cosine similarity of `text` to each topic, by topic id."""
    vectorizer, topic_vectors = index_topics()
    similarities = (topic_vectors @ vectorizer.transform([text]).T).toarray().ravel()
    return {topic.id: value for topic, value in zip(load_topics(), similarities, strict=True)}

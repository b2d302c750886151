"""Articles on everyday care, and the rules that choose one for an owner's question."""

from pawlantern.clinical.care_topics.matching import TopicMatch, find_topic
from pawlantern.clinical.care_topics.topics import CareTopic, build_topic_answer, load_topics

__all__ = ["CareTopic", "TopicMatch", "build_topic_answer", "find_topic", "load_topics"]

EAR_PROBLEM = "her ear smells and she keeps shaking her head"
LEFT_EAR_PROBLEM = "her left ear smells and she keeps shaking her head"
SEIZURE = "she is having a seizure"
SINGLE_VOMIT = "she threw up once this morning but is playing and eating normally"


def get_history_text(answer):
    sections = [section for section in answer["sections"] if section["kind"] == "history"]
    return " ".join(item["text"] for section in sections for item in section["statements"])

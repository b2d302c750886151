from pawlantern.documents.extraction.wrapped_cells import join_wrapped_cells
from pawlantern.documents.layout import Word, build_rows


def join_rows(*words):
    boxes = [Word(text, left, left + 6 * len(text), baseline, 7) for text, left, baseline in words]
    return [row.text for row in join_wrapped_cells(build_rows(boxes, 0))]


def test_second_line_of_a_full_cell_joins_its_row():
    rows = join_rows(("Pancreatic", 0, 0), ("310", 90, 0), ("U/L", 150, 0), ("lipase", 0, 13))
    assert rows == ["Pancreatic lipase  310  U/L"]


def test_line_that_would_fit_in_the_cell_above_stays_a_row():
    rows = join_rows(("ALT", 0, 0), ("310", 90, 0), ("U/L", 150, 0), ("Lipemic", 0, 13))
    assert rows == ["ALT  310  U/L", "Lipemic"]


def test_two_lines_around_vertically_centered_values_join_their_row():
    rows = join_rows(("Pancreatic", 0, 0), ("310", 90, 7), ("U/L", 150, 7), ("lipase", 0, 14))
    assert rows == ["Pancreatic lipase  310  U/L"]

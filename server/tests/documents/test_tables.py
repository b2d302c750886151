import pytest

from pawlantern.documents.extraction.table_lines import join_lines
from pawlantern.documents.extraction.tables import find_tables
from pawlantern.documents.layout import Word, build_rows


def build_page(*cells, page_index=0):
    """Each cell is (text, left, baseline), or has a font height as well."""
    words = []
    for text, left, baseline, *height in cells:
        for word in text.split():
            words.append(Word(word, left, left + 6 * len(word), baseline, *(height or [7])))
            left += 6 * len(word) + 3
    return build_rows(words, page_index)


def is_header(row, _following):
    return row.text.startswith("Item")


def get_columns(rows):
    tables = find_tables(rows, is_header)
    return [[(c.label_text, [cell.text for cell in c.cells.values()]) for c in t] for t in tables]


def test_rows_with_no_header_form_columns():
    rows = build_page(("Exam", 0, 0), ("5.00", 200, 0), ("Swab", 0, 14), ("9.00", 200, 14))
    assert get_columns(rows) == [[("", ["Exam", "Swab"]), ("", ["5.00", "9.00"])]]


def test_centered_label_belongs_to_the_right_aligned_column_after_it():
    header = [("Item", 0, 0), ("Tax", 170, 0), ("Total", 240, 0)]
    rows = build_page(*header, ("Exam", 0, 20), ("1.00", 210, 20), ("6.00", 300, 20))
    assert get_columns(rows)[0][1:] == [("Tax", ["1.00"]), ("Total", ["6.00"])]


def test_label_on_two_lines_is_one_label():
    header = [("Line", 200, 0), ("Item", 0, 12), ("total", 200, 12)]
    rows = build_page(*header, ("Exam", 0, 30), ("6.00", 200, 30))
    assert get_columns(rows)[0][1] == ("Line total", ["6.00"])


def test_table_continues_on_the_next_page_without_its_header():
    first = build_page(("Item", 0, 0), ("Total", 200, 0), ("Exam", 0, 20), ("6.00", 200, 20))
    second = build_page(("Swab", 0, 0), ("9.00", 200, 0), page_index=1)
    assert get_columns(first + second)[0][1] == ("Total", ["6.00", "9.00"])


def test_narrow_gutter_separates_columns():
    rows = build_page(("Ear swab", 0, 0), ("Nail trim", 53, 0), ("Eye drops here", 0, 50))
    assert [texts[0] for _, texts in get_columns(rows)[0]] == ["Ear swab", "Nail trim"]


@pytest.fixture
def join_names():
    def join_first_column(*cells):
        (table,) = find_tables(build_page(("Swab", 0, -24), ("9.00", 130, -24), *cells), is_header)
        names = join_lines(table, table[0], table[1].cells)
        return [name.text for name in names.values()][1:]

    return join_first_column


@pytest.mark.parametrize("amount_baseline", [0, 6, 12], ids=["top", "middle", "bottom"])
def test_wrapped_name_is_joined_however_its_row_is_aligned(join_names, amount_baseline):
    lines = [("Abdominal Contrast", 0, 0), ("Ultrasound", 0, 12)]
    assert join_names(*lines, ("80.00", 130, amount_baseline)) == ["Abdominal Contrast Ultrasound"]


def test_note_in_a_smaller_font_is_not_part_of_the_name(join_names):
    lines = [("Abdominal Contrast", 0, 0), ("Under sedation", 0, 11, 5.5)]
    assert join_names(*lines, ("80.00", 130, 8)) == ["Abdominal Contrast"]


def test_heading_after_a_long_name_is_not_part_of_it(join_names):
    lines = [("Abdominal Contrast", 0, 0), ("Medicines", 0, 24)]
    assert join_names(*lines, ("80.00", 130, 0)) == ["Abdominal Contrast"]

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from pawlantern.documents.layout import Word
from pawlantern.documents.ocr.number_columns import reread_number_cells
from pawlantern.documents.ocr.segments import find_segments


def reread_column(printed_texts, ocr_texts):
    page = Image.new("L", (300, 300), "white")
    font = ImageFont.load_default(32)
    ImageDraw.Draw(page).text((60, 40), "\n".join(printed_texts), font=font, spacing=30)
    segments = sorted(find_segments(np.asarray(page)), key=lambda segment: segment.top)
    words = {
        segment: [Word(text, segment.left, segment.right, segment.baseline, segment.height, 90)]
        for segment, text in zip(segments, ocr_texts, strict=True)
    }
    reread_number_cells(words)
    return [run[0].text for run in words.values()]


def test_letters_among_numbers_are_read_again_as_digits():
    assert reread_column(["64", "38", "98"], ["64", "Se", "98"]) == ["64", "38", "98"]


def test_word_among_numbers_is_kept():
    assert reread_column(["64", "NEG", "98"], ["64", "NEG", "98"]) == ["64", "NEG", "98"]


def test_number_with_a_point_is_read_again_with_its_point():
    assert reread_column(["6.4", "7.7", "9.8"], ["6.4", "tuk", "9.8"]) == ["6.4", "7.7", "9.8"]


def test_titer_among_numbers_is_kept():
    assert reread_column(["64", "1:64", "98"], ["64", "1:64", "98"]) == ["64", "1:64", "98"]

"""Whole files, through the real PDFium and Tesseract."""

import shutil
from datetime import date

import cv2
import numpy as np
import pypdfium2
import pytest
from fpdf import FPDF
from PIL import Image, ImageDraw, ImageFont

from evaluation.record_generator.capture import save_photo, save_scan
from evaluation.records import Score, score_document
from pawlantern.documents.errors import DocumentError, FailureCause
from pawlantern.documents.reader import read_document, read_text


def list_mistakes(path, today):
    score = Score()
    score_document(score, path, read_document(path, today=today))
    return score.mistakes


@pytest.mark.parametrize(
    "name", ["allergy-panel.png", "chemistry.pdf", "invoice.pdf", "vaccination-history.pdf"]
)
def test_fixture_is_read_without_mistakes(fixture_directory, today, name):
    assert list_mistakes(fixture_directory / name, today) == []


@pytest.mark.parametrize(("save_capture", "suffix"), [(save_photo, ".jpg"), (save_scan, ".pdf")])
def test_photo_or_scan_gives_the_same_fields_as_the_text_pdf(
    fixture_directory, tmp_path, today, save_capture, suffix
):
    stem = tmp_path / "invoice"
    save_capture((fixture_directory / "invoice.pdf").read_bytes(), stem, np.random.default_rng(1))
    shutil.copy(fixture_directory / "invoice.json", tmp_path)
    assert list_mistakes(stem.with_suffix(suffix), today) == []


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_rotated_image_is_read(fixture_directory, tmp_path, today, degrees):
    path = tmp_path / "rotated.png"
    Image.open(fixture_directory / "allergy-panel.png").rotate(degrees, expand=True).save(path)
    assert [a.name for a in read_document(path, today=today).allergies] == ["chicken", "wheat"]


@pytest.mark.parametrize("matrix", [(0, 1, -1, 0, 800, 0), (0, -1, 1, 0, 0, 600)])
def test_sideways_text_layer_is_read(fixture_directory, tmp_path, today, matrix):
    document = pypdfium2.PdfDocument(fixture_directory / "invoice.pdf")
    page = document[0]
    pypdfium2.raw.FPDFPage_TransFormWithClip(page, pypdfium2.PdfMatrix(*matrix).to_raw(), None)
    page.set_mediabox(-50, 0, 850, 600)
    document.save(tmp_path / "invoice.pdf")
    shutil.copy(fixture_directory / "invoice.json", tmp_path)
    assert list_mistakes(tmp_path / "invoice.pdf", today) == []


def test_scan_with_a_stamp_in_its_text_layer_is_read_by_ocr(fixture_directory, tmp_path, today):
    pdf = FPDF()
    pdf.add_page()
    pdf.image(fixture_directory / "allergy-panel.png", 0, 0, pdf.w)
    pdf.set_font("helvetica", size=8)
    pdf.text(10, 290, "Scanned with a phone")
    pdf.output(tmp_path / "scan.pdf")
    assert read_document(tmp_path / "scan.pdf", today=today).title == "Allergy panel"


def test_handwritten_dates_are_read(fixture_directory, today):
    reading = read_document(fixture_directory / "handwritten-card.jpg", today=today)
    assert [(vaccine.given_on, vaccine.due_on) for vaccine in reading.vaccines] == [
        (date(2025, 5, 6), date(2026, 5, 6)),
        (date(2025, 6, 3), date(2026, 6, 3)),
        (date(2025, 9, 17), date(2026, 9, 17)),
        (date(2026, 5, 11), date(2029, 5, 11)),
    ]


@pytest.mark.parametrize("name", ["blank.png", "blank.pdf"])
def test_blank_page_fails(tmp_path, today, name):
    Image.new("RGB", (800, 1000), "white").save(tmp_path / name)
    with pytest.raises(DocumentError) as raised:
        read_document(tmp_path / name, today=today)
    assert raised.value.cause is FailureCause.BLANK


def test_picture_with_a_fur_like_texture_has_no_text(tmp_path, today):
    noise = np.random.default_rng(0).normal(0, 1, (900, 1200))
    fur = np.clip(130 + 350 * cv2.GaussianBlur(noise, (0, 0), 1.5, sigmaY=4), 0, 255)
    Image.fromarray(fur.astype(np.uint8)).save(tmp_path / "pet.jpg")
    assert not read_document(tmp_path / "pet.jpg", today=today).has_text


@pytest.mark.parametrize(("paper", "ink"), [("wheat", "black"), ("darkred", "white")])
def test_food_label_text_is_read(tmp_path, paper, ink):
    text = "Ingredients: Chicken, brown rice, barley,\npea protein, salmon oil, dried beet pulp"
    image = Image.new("RGB", (1200, 600), paper)
    ImageDraw.Draw(image).text((80, 200), text, ink, ImageFont.load_default(44), spacing=14)
    image.save(tmp_path / "label.jpg")
    assert read_text(tmp_path / "label.jpg").split() == text.split()


@pytest.mark.parametrize("other_name", ["vaccination-history.pdf", "invoice.pdf", "chemistry.pdf"])
def test_allergy_panel_is_read_after_another_document(fixture_directory, today, other_name):
    paths = [fixture_directory / other_name, fixture_directory / "allergy-panel.png"]
    allergies = read_document(*paths, today=today).allergies
    assert {allergy.name for allergy in allergies} >= {"chicken", "wheat"}


def test_vaccines_are_read_after_a_lab_report(fixture_directory, today):
    card_path = fixture_directory / "vaccination-history.pdf"
    reading = read_document(fixture_directory / "chemistry.pdf", card_path, today=today)
    assert reading.vaccines == read_document(card_path, today=today).vaccines != ()


def test_allergy_panel_is_read_after_a_vaccine_card_in_one_pdf(fixture_directory, tmp_path, today):
    panel = FPDF()
    panel.add_page()
    panel.image(fixture_directory / "allergy-panel.png", 0, 0, panel.w)
    document = pypdfium2.PdfDocument(fixture_directory / "vaccination-history.pdf")
    document.import_pages(pypdfium2.PdfDocument(bytes(panel.output())))
    document.save(tmp_path / "mixed.pdf")
    reading = read_document(tmp_path / "mixed.pdf", today=today)
    assert reading.vaccines
    assert {allergy.name for allergy in reading.allergies} >= {"chicken", "wheat"}

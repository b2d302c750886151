import io
import subprocess
import sys

import pytest
from fpdf import FPDF
from PIL import ExifTags, Image

from pawlantern.documents.errors import DocumentError, FailureCause
from pawlantern.documents.files import FileType, count_pages, detect_file_type, render_page_jpeg


def write_pdf(path, page_count, password=None):
    pdf = FPDF()
    if password:
        pdf.set_encryption(owner_password=password, user_password=password)
    for _ in range(page_count):
        pdf.add_page()
    pdf.output(path)
    return path


def get_failure_cause(action, path):
    with pytest.raises(DocumentError) as raised:
        action(path)
    return raised.value.cause


@pytest.fixture
def path(tmp_path):
    return tmp_path / "upload"


@pytest.fixture(params=["JPEG", "HEIF"])
def sideways_photo(request, path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    Image.new("RGB", (200, 100)).save(path, request.param, exif=exif.tobytes())
    return path


@pytest.mark.parametrize(
    ("image_format", "expected"),
    [
        ("JPEG", FileType.JPEG),
        ("PNG", FileType.PNG),
        ("HEIF", FileType.HEIC),
        ("PDF", FileType.PDF),
        ("GIF", None),
    ],
)
def test_file_type_is_detected_by_content(path, image_format, expected):
    Image.new("RGB", (64, 64)).save(path, image_format)
    assert detect_file_type(path.read_bytes()) is expected


def test_video_in_the_same_container_as_heic_is_not_accepted():
    assert detect_file_type(b"\0\0\0\x18ftypmp42\0\0\0\0mp42isom") is None


def test_pdf_at_the_page_limit_is_counted(path):
    assert count_pages(write_pdf(path, 50)) == 50


def test_pdf_over_the_page_limit_fails(path):
    assert get_failure_cause(count_pages, write_pdf(path, 51)) is FailureCause.TOO_MANY_PAGES


def test_encrypted_pdf_fails(path):
    write_pdf(path, 1, password="secret")
    assert get_failure_cause(count_pages, path) is FailureCause.ENCRYPTED


@pytest.mark.parametrize("side", [7800, 14000])
def test_image_over_the_pixel_limit_fails(path, side):
    Image.new("1", (side, side)).save(path, "PNG")
    assert get_failure_cause(count_pages, path) is FailureCause.TOO_MANY_PIXELS


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "PDF"])
def test_truncated_file_fails_as_corrupt(path, image_format):
    Image.effect_noise((256, 256), 60).convert("RGB").save(path, image_format)
    path.write_bytes(path.read_bytes()[:2000])
    assert get_failure_cause(render_page_jpeg, path) is FailureCause.CORRUPT


def test_page_image_is_upright(sideways_photo):
    assert Image.open(io.BytesIO(render_page_jpeg(sideways_photo))).size == (100, 200)


def test_page_image_has_no_metadata(sideways_photo):
    assert not Image.open(io.BytesIO(render_page_jpeg(sideways_photo))).getexif()


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
def test_transparent_pixels_become_white(path, mode):
    Image.new(mode, (16, 16)).save(path, "PNG")
    assert Image.open(io.BytesIO(render_page_jpeg(path))).getpixel((8, 8)) == (255, 255, 255)


def test_pdf_page_is_rendered_at_the_requested_size(fixture_directory):
    jpeg = render_page_jpeg(fixture_directory / "chemistry.pdf", max_side=396)
    assert Image.open(io.BytesIO(jpeg)).size == (306, 396)


def test_modules_for_the_api_process_do_not_import_opencv(request):
    code = (
        "import sys, pawlantern.documents.files, pawlantern.documents.reading,"
        " pawlantern.clinical.lab_values; sys.exit('cv2' in sys.modules)"
    )
    assert subprocess.run([sys.executable, "-c", code], cwd=request.config.rootpath).returncode == 0

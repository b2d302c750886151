import pytest
from PIL import Image, ImageFilter
from sklearn.datasets import load_sample_image

from evaluation.photo_quality import VARIANTS, change_exposure, simulate_capture
from pawlantern.media.image_quality import measure_image_quality
from tests.support.files import build_jpeg


@pytest.fixture(scope="module")
def photo():
    return Image.fromarray(load_sample_image("china.jpg"))


def find_problem(image):
    return measure_image_quality(simulate_capture(image)).problem


@pytest.mark.parametrize(
    ("variant", "expected_problem"),
    [
        ("unchanged", None),
        ("2 stops darker", None),
        ("defocused", "blurred"),
        ("shaken", "blurred"),
        ("6 stops darker", "dark"),
        ("4 stops brighter", "overexposed"),
        ("glare", "glare"),
    ],
)
def test_problem_names_the_degradation(photo, variant, expected_problem):
    assert find_problem(VARIANTS[variant](photo)) == expected_problem


def test_sharp_subject_on_a_blurred_background_is_accepted(photo):
    image = photo.filter(ImageFilter.GaussianBlur(8))
    image.paste(photo.crop((160, 106, 480, 320)), (160, 106))
    assert find_problem(image) is None


def test_dark_subject_in_good_light_is_accepted(photo):
    image = photo.copy()
    image.paste(change_exposure(photo, -6).crop((0, 60, 640, 427)), (0, 60))
    assert find_problem(image) is None


def test_small_frame_of_a_sharp_photo_is_accepted(photo):
    assert find_problem(photo.resize((320, 214))) is None


def test_featureless_image_is_blurred():
    assert find_problem(Image.new("RGB", (640, 480), "gray")) == "blurred"


async def test_route_reports_the_problem_of_an_upload(owner):
    media = await owner.upload_file(build_jpeg(color="black"))
    assert await owner.get_json(f"{media['path']}/quality") == {"problem": "dark"}


async def test_route_refuses_an_upload_that_is_not_an_image(owner):
    media = await owner.upload_file(b"%PDF-1.7")
    assert await owner.request_error_code("GET", f"{media['path']}/quality") == "file_unreadable"

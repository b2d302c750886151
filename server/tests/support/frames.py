from io import BytesIO

from PIL import Image
from sklearn.datasets import load_sample_image

from evaluation.photo_quality import VARIANTS


def build_frame(variant="unchanged"):
    """Return a sample photo as a JPEG, degraded by one of `VARIANTS`."""
    buffer = BytesIO()
    VARIANTS[variant](Image.fromarray(load_sample_image("china.jpg"))).save(buffer, "JPEG")
    return buffer.getvalue()

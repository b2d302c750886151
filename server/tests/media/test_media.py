from io import BytesIO
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image

from pawlantern.media.file_deletion import delete_scheduled_files
from pawlantern.media.jobs import delete_unattached_uploads
from pawlantern.media.service import MAX_FILE_BYTES
from tests.support.files import build_jpeg


def build_sideways_photo_with_location():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    return build_jpeg((64, 48), exif=exif)


async def fetch_thumbnail(owner, content):
    media = await owner.upload_file(content)
    return Image.open(
        BytesIO((await owner.send_request("GET", f"{media['path']}/thumbnail")).content)
    )


async def test_type_is_detected_from_content(owner):
    assert (await owner.upload_file(build_jpeg(), "report.pdf"))["mime"] == "image/jpeg"


async def test_unsupported_content_is_refused_whatever_its_name(owner):
    files = {"file": ("photo.jpg", b"<html></html>")}
    assert await owner.request_error_code("POST", "/media", files=files) == "file_type_unsupported"


async def test_original_is_kept_unchanged(owner):
    content = build_sideways_photo_with_location()
    media = await owner.upload_file(content)
    assert (await owner.send_request("GET", media["path"])).content == content


async def test_thumbnail_is_upright(owner):
    assert (await fetch_thumbnail(owner, build_sideways_photo_with_location())).size == (48, 64)


async def test_thumbnail_has_no_metadata(owner):
    assert not (await fetch_thumbnail(owner, build_sideways_photo_with_location())).getexif()


async def test_file_of_exactly_the_limit_is_accepted(owner):
    media = await owner.upload_file(build_jpeg().ljust(MAX_FILE_BYTES, b"\0"))
    assert media["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 25 * 2**20])
async def test_file_over_the_limit_is_refused(owner, size_bytes):
    files = {"file": b"%PDF-1.7".ljust(size_bytes)}
    assert await owner.request_error_code("POST", "/media", files=files) == "file_too_large"


async def test_chunked_upload_is_not_read_past_the_limit(owner):
    sent_megabytes = 0

    async def stream_body():
        nonlocal sent_megabytes
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for sent_megabytes in range(1, 50):  # noqa: B007
            yield bytes(2**20)

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await owner.send_request("POST", "/media", content=stream_body(), headers=headers)
    assert (response.status_code, sent_megabytes) == (413, 21)


async def test_free_plan_hides_a_file_outside_its_window(owner, clock, change_plan):
    media = await owner.upload_file(build_jpeg())
    await change_plan("free")
    clock.advance_time(days=31)
    assert await owner.request_error_code("GET", media["path"]) == "outside_history_window"


async def test_free_plan_shows_an_old_profile_photo(owner, pet, clock, change_plan):
    media = await owner.upload_file(build_jpeg())
    await owner.request_json("PATCH", f"/pets/{pet['id']}", {"photoId": media["id"]})
    await change_plan("free")
    clock.advance_time(days=31)
    assert (await owner.send_request("GET", media["path"])).status_code == 200


async def test_only_unattached_uploads_expire(owner, pet, services, clock, media_directory):
    await owner.upload_file(build_jpeg())
    attached = await owner.upload_file(build_jpeg())
    await owner.send_message(pet, "", attachmentIds=[attached["id"]])
    clock.advance_time(days=8)
    await delete_unattached_uploads(services)
    assert [path.name for path in media_directory.glob("*/*")] == [attached["id"]]


async def test_failed_file_deletion_is_retried(owner, pet, services, media_directory):
    media = await owner.upload_file(build_jpeg())
    await owner.send_message(pet, "", attachmentIds=[media["id"]])
    with patch("shutil.rmtree", side_effect=PermissionError):
        await owner.request_json("DELETE", f"/pets/{pet['id']}")
    await delete_scheduled_files(services)
    assert list(media_directory.glob("*/*")) == []

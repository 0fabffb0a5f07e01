from datetime import timedelta

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from inkloom.body_limit import MAX_UPLOAD_BYTES
from inkloom.media.models import Upload
from inkloom.media.signing import sign_url
from inkloom.media.tasks import delete_expired_uploads
from tests.fixtures.designs import encode_image

PHOTO = Image.new("RGB", (64, 48), "teal")


@pytest.fixture
def run_cleanup_after(resources, run_queued_tasks):
    async def run_cleanup(age):
        async with resources.begin_transaction() as session:
            await session.execute(update(Upload).values(created_at=Upload.created_at - age))
        await delete_expired_uploads(resources)
        await run_queued_tasks()

    return run_cleanup


@pytest.mark.parametrize(
    ("image_format", "content_type"),
    [
        ("HEIF", "image/jpeg"),
        ("JPEG", "image/jpg"),
        ("WEBP", "image/webp"),
        ("AVIF", "image/avif"),
        ("GIF", "image/gif"),
    ],
)
async def test_format_comes_from_the_content(owner_client, image_format, content_type):
    file = ("photo.jpg", encode_image(PHOTO, image_format), content_type)

    media = (await owner_client.post("/media", files={"file": file})).json()

    assert (media["width"], media["height"]) == (64, 48)


async def test_unusable_file_gets_a_message_that_names_the_cause(owner_client):
    response = await owner_client.post("/media", files={"file": b"%PDF-1.7"})

    assert response.status_code == 422
    assert "isn't a picture" in response.json()["message"]


@pytest.mark.parametrize("byte_count", [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES])
async def test_file_over_10_mb_is_refused(owner_client, byte_count):
    response = await owner_client.post("/media", files={"file": bytes(byte_count)})

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


async def test_no_stored_file_holds_the_location(owner_client, upload_image, resources):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "LOCATION"
    content = encode_image(PHOTO, "JPEG", exif=exif, xmp=b'<x exif:GPSLatitude="LOCATION"/>')
    assert content.count(b"LOCATION") == 2

    upload = await upload_image(owner_client, content)
    await owner_client.patch("/users/me", json={"avatarId": upload["id"]})

    keys = await resources.storage.list_keys(f"uploads/{upload['id']}")
    files = await resources.storage.read_files(keys)
    assert [b"LOCATION" in file for file in files.values()] == [False] * 3


async def test_upload_is_not_served_without_its_signature(owner_client, upload_image):
    upload = await upload_image(owner_client)

    assert (await owner_client.get(upload["url"].partition("?")[0])).status_code == 404


async def test_signature_of_one_upload_does_not_open_another(owner_client, upload_image):
    first, second = [await upload_image(owner_client) for _ in range(2)]

    response = await owner_client.get(first["url"].replace(first["id"], second["id"]))

    assert response.status_code == 404


async def test_expired_url_is_refused(owner_client, upload_image, settings):
    upload = await upload_image(owner_client)
    expired_settings = settings.model_copy(update={"signed_url_lifetime": timedelta(hours=-2)})

    response = await owner_client.get(sign_url(expired_settings, upload["url"].partition("?")[0]))

    assert response.status_code == 404


async def test_cleanup_erases_an_old_unreferenced_upload(
    owner_client, upload_image, resources, run_cleanup_after
):
    upload = await upload_image(owner_client)

    await run_cleanup_after(timedelta(days=2))

    assert await resources.storage.list_keys(f"uploads/{upload['id']}") == []


async def test_cleanup_keeps_a_recent_upload(owner_client, upload_image, run_cleanup_after):
    upload = await upload_image(owner_client)

    await run_cleanup_after(timedelta(hours=1))

    assert (await owner_client.get(upload["url"])).status_code == 200


async def test_cleanup_keeps_the_upload_of_a_design(owner_client, upload_design, run_cleanup_after):
    await run_cleanup_after(timedelta(days=2))

    image_url = upload_design["front"]["layers"][0]["imageUrl"]
    assert (await owner_client.get(image_url)).status_code == 200

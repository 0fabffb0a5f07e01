from io import BytesIO

import pytest
from PIL import ExifTags, Image

from inkloom.catalogue.importing.service import import_catalogue, import_photo_pack
from inkloom.errors import InvalidInputError
from inkloom.media.images import EDITOR_LONG_SIDE
from tests.fixtures.catalogue import create_photo_row, edit_row, write_photo_pack
from tests.fixtures.designs import create_image_layer

pytestmark = pytest.mark.usefixtures("restored_catalogue")

STARTER_PHOTO_ID = "titan"
LARGER_SIZE = (2500, 2500)


@pytest.fixture
def pack(tmp_path):
    return write_photo_pack(tmp_path / "pack", create_photo_row("fox"), create_photo_row("owl"))


@pytest.fixture
def get_served_photo(guest_client, get_catalogue_entries):
    async def download_photo(photo_id):
        url = (await get_catalogue_entries("stockPhotos"))[photo_id]["url"]
        return Image.open(BytesIO((await guest_client.get(url)).content))

    return download_photo


async def test_pack_is_added_to_the_starter_photos(resources, pack, get_catalogue_entries):
    starter_ids = set(await get_catalogue_entries("stockPhotos"))

    await import_photo_pack(resources, pack)

    assert set(await get_catalogue_entries("stockPhotos")) == starter_ids | {"fox", "owl"}


async def test_repeated_pack_import_changes_nothing(resources, pack):
    await import_photo_pack(resources, pack)

    changes = await import_photo_pack(resources, pack)

    assert (changes.added_count, changes.updated_count, changes.unchanged_count) == (0, 0, 2)


async def test_photo_removed_from_its_manifest_leaves_the_library(
    resources, pack, get_catalogue_entries
):
    await import_photo_pack(resources, pack)

    await import_photo_pack(resources, write_photo_pack(pack, create_photo_row("fox")))

    assert "owl" not in await get_catalogue_entries("stockPhotos")


async def test_catalogue_import_keeps_other_packs(
    resources, pack, catalogue_copy, get_catalogue_entries
):
    await import_photo_pack(resources, pack)

    await import_catalogue(resources, catalogue_copy)

    assert "fox" in await get_catalogue_entries("stockPhotos")


async def test_catalogue_import_keeps_the_larger_file_of_another_pack(
    resources, pack, catalogue_copy, get_catalogue_entries
):
    write_photo_pack(pack, create_photo_row(STARTER_PHOTO_ID, file="a.jpg"), size=LARGER_SIZE)
    await import_photo_pack(resources, pack)

    await import_catalogue(resources, catalogue_copy)

    photo = (await get_catalogue_entries("stockPhotos"))[STARTER_PHOTO_ID]
    assert (photo["width"], photo["height"]) == LARGER_SIZE


async def test_smaller_file_does_not_replace_another_pack(resources, pack, get_catalogue_entries):
    expected_photo = (await get_catalogue_entries("stockPhotos"))[STARTER_PHOTO_ID]

    await import_photo_pack(resources, write_photo_pack(pack, create_photo_row(STARTER_PHOTO_ID)))

    assert (await get_catalogue_entries("stockPhotos"))[STARTER_PHOTO_ID] == expected_photo


async def test_large_photo_is_served_at_editor_size(resources, pack, get_served_photo):
    await import_photo_pack(
        resources, write_photo_pack(pack, create_photo_row("fox"), size=(2000, 50))
    )

    assert (await get_served_photo("fox")).width == EDITOR_LONG_SIDE


async def test_photo_is_served_upright_without_exif(resources, pack, get_served_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (60, 40)).save(pack / "fox.webp", "JPEG", exif=exif)

    await import_photo_pack(resources, pack)

    image = await get_served_photo("fox")
    assert (image.size, dict(image.getexif())) == ((40, 60), {})


async def test_transparency_is_kept(resources, pack, get_served_photo):
    Image.new("RGBA", (60, 40)).save(pack / "fox.webp", "PNG")

    await import_photo_pack(resources, pack)

    assert (await get_served_photo("fox")).getpixel((0, 0))[3] == 0


async def test_license_typed_in_words_is_credited_on_designs(
    resources, pack, owner_client, create_design
):
    edit_row(pack / "manifest.csv", 2, license="cc by 4.0")
    await import_photo_pack(resources, pack)

    design = await create_design(
        owner_client, front={"layers": [create_image_layer(imageId="fox")]}
    )

    assert [credit["license"] for credit in design["photoCredits"]] == ["CC-BY-4.0"]


@pytest.mark.parametrize("byte_count", [0, 40])
async def test_damaged_photo_is_named(resources, pack, byte_count):
    (pack / "owl.webp").write_bytes((pack / "owl.webp").read_bytes()[:byte_count])

    with pytest.raises(InvalidInputError, match=r"manifest\.csv, row 3, field file: "):
        await import_photo_pack(resources, pack)


@pytest.mark.parametrize("path", ["../fox.webp", "/photos/fox.webp", r"C:\photos\fox.webp"])
async def test_file_outside_the_pack_is_rejected(resources, pack, path):
    edit_row(pack / "manifest.csv", 2, file=path)

    with pytest.raises(InvalidInputError, match="expected a path inside"):
        await import_photo_pack(resources, pack)

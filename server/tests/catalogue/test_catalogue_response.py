import pytest
from PIL import Image
from sqlalchemy import event
from sqlalchemy.exc import IntegrityError

from dev.settings import CATALOGUE_DIRECTORY
from inkloom.catalogue.importing.service import EXTENDED_LIST_PATH, import_photo_pack
from tests.fixtures.catalogue import read_rows, write_rows
from tests.fixtures.designs import STYLE_ID

MAX_COMPRESSED_BYTES = 100_000


@pytest.mark.parametrize(
    ("collection", "expected_count"),
    [
        ("brands", 9),
        ("styles", 46),
        ("fonts", 77),
        ("fallbackFonts", 9),
        ("effects", 212),
        ("filters", 8),
        ("stockPhotos", 85),
    ],
)
async def test_catalogue_has_the_advertised_content(
    get_catalogue_entries, collection, expected_count
):
    assert len(await get_catalogue_entries(collection)) == expected_count


async def test_first_style_is_the_default_shirt(get_catalogue_entries):
    assert next(iter(await get_catalogue_entries("styles"))) == STYLE_ID


async def test_catalogue_with_both_photo_packs_is_at_most_100_kb(
    guest_client, resources, restored_catalogue, tmp_path
):
    rows = read_rows(CATALOGUE_DIRECTORY / EXTENDED_LIST_PATH)
    write_rows(tmp_path / "manifest.csv", rows)
    for index, row in enumerate(rows):
        Image.new("RGB", (1000 + index, 1)).save(tmp_path / row["file"])
    await import_photo_pack(resources, tmp_path)

    response = await guest_client.get("/catalogue", headers={"Accept-Encoding": "gzip"})

    assert len(response.json()["stockPhotos"]) == 361
    assert response.num_bytes_downloaded <= MAX_COMPRESSED_BYTES


async def test_client_without_gzip_gets_plain_json(guest_client):
    response = await guest_client.get("/catalogue", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert response.json()["brands"]


async def test_unchanged_catalogue_answers_304(guest_client):
    etag = (await guest_client.get("/catalogue")).headers["ETag"]

    response = await guest_client.get("/catalogue", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_unchanged_catalogue_costs_one_query(guest_client, resources):
    await guest_client.get("/catalogue")
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(resources.engine.sync_engine, "before_cursor_execute", record_statement)
    await guest_client.get("/catalogue")
    event.remove(resources.engine.sync_engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1


async def test_sql_change_reaches_a_client_with_the_old_etag(guest_client, execute_catalogue_sql):
    etag = (await guest_client.get("/catalogue")).headers["ETag"]
    await execute_catalogue_sql(f"UPDATE styles SET base_price = 1999 WHERE id = '{STYLE_ID}'")

    response = await guest_client.get("/catalogue", headers={"If-None-Match": etag})

    assert response.json()["styles"][0]["basePrice"] == 1999


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE styles SET gender = 'unisex'",
        "UPDATE styles SET base_price = 0",
        "UPDATE style_colors SET hex = 'red'",
        "UPDATE filters SET matrix = '{1}'",
    ],
)
async def test_database_rejects_an_invalid_sql_change(execute_catalogue_sql, statement):
    with pytest.raises(IntegrityError):
        await execute_catalogue_sql(statement)

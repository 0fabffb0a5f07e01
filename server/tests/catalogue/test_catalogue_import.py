import json

import pytest

from dev.settings import CATALOGUE_DIRECTORY
from inkloom.catalogue.importing.service import import_catalogue
from inkloom.catalogue.queries import get_revision
from inkloom.errors import InvalidInputError
from tests.fixtures.catalogue import delete_rows, edit_row, read_rows, write_rows
from tests.fixtures.designs import STYLE_ID, create_image_layer, create_text_layer

LOBSTER_FILE = "@expo-google-fonts/lobster/400Regular/Lobster_400Regular.ttf"


def write_template(directory, **overrides):
    template = {
        "id": "letter",
        "position": 0,
        "title": "Letter",
        "category": "Type",
        "styleId": STYLE_ID,
        "colorId": f"{STYLE_ID}-white",
        "front": {"layers": [create_text_layer()]},
        "back": {"layers": []},
    }
    (directory / "templates").mkdir()
    (directory / "templates/letter.json").write_text(json.dumps(template | overrides))


@pytest.fixture
def get_import_error(resources, catalogue_copy):
    async def import_invalid_copy():
        with pytest.raises(InvalidInputError) as error:
            await import_catalogue(resources, catalogue_copy)
        return error.value.body.message

    return import_invalid_copy


async def read_revision(resources):
    async with resources.begin_transaction() as session:
        return await get_revision(session)


async def test_repeated_import_writes_nothing(resources):
    revision = await read_revision(resources)

    await import_catalogue(resources, CATALOGUE_DIRECTORY)

    assert await read_revision(resources) == revision


async def test_edited_price_is_served(resources, catalogue_copy, get_catalogue_entries):
    edit_row(catalogue_copy / "styles.csv", 2, base_price="2650")

    await import_catalogue(resources, catalogue_copy)

    assert (await get_catalogue_entries("styles"))[STYLE_ID]["basePrice"] == 2650


async def test_row_order_is_display_order(resources, catalogue_copy, get_catalogue_entries):
    rows = read_rows(catalogue_copy / "filters.csv")[::-1]
    write_rows(catalogue_copy / "filters.csv", rows)

    await import_catalogue(resources, catalogue_copy)

    assert list(await get_catalogue_entries("filters")) == [row["id"] for row in rows]


async def test_missing_row_is_deactivated(resources, catalogue_copy, get_catalogue_entries):
    delete_rows(catalogue_copy / "fonts.csv", "id", "lobster")

    await import_catalogue(resources, catalogue_copy)

    assert (await get_catalogue_entries("fonts"))["lobster"]["active"] is False


async def test_import_overwrites_a_sql_change(
    resources, catalogue_copy, execute_catalogue_sql, get_catalogue_entries
):
    await execute_catalogue_sql("UPDATE fonts SET active = false WHERE id = 'lobster'")

    await import_catalogue(resources, catalogue_copy)

    assert (await get_catalogue_entries("fonts"))["lobster"]["active"] is True


async def test_print_area_has_the_physical_size_of_the_row(get_catalogue_entries):
    style = (await get_catalogue_entries("styles"))[STYLE_ID]

    size_cm = [style["printArea"]["back"][name] / style["pixelsPerCm"] for name in "wh"]

    assert size_cm == pytest.approx([30.48, 40.64])


@pytest.mark.parametrize(
    ("file_name", "field", "value"),
    [
        ("styles.csv", "brand_id", "unknown"),
        ("styles.csv", "gender", "pets"),
        ("styles.csv", "base_price", "24.00"),
        ("styles.csv", "base_price", "0"),
        ("styles.csv", "currency", "EUR"),
        ("styles.csv", "front_print_width_cm", "150"),
        ("styles.csv", "back_print_top_cm", "NaN"),
        ("sizes.csv", "chest_cm", "#REF!"),
        ("colors.csv", "hex", "red"),
        ("colors.csv", "style_id", "unknown"),
        ("effects.csv", "params", "1 2 3"),
        ("effects.csv", "shader_id", "unknown"),
        ("filters.csv", "matrix", "1 " * 20),
        ("fonts.csv", "file", "missing.ttf"),
        ("shipping_zones.csv", "max_delivery_days", "1"),
        ("shipping_zones.csv", "first_item_price", "-500"),
        ("shipping_countries.csv", "id", "UK"),
        ("shipping_countries.csv", "zone_id", "unknown"),
        ("photos/starter/manifest.csv", "file", "missing.webp"),
    ],
)
async def test_error_names_the_file_row_and_field(
    catalogue_copy, get_import_error, file_name, field, value
):
    edit_row(catalogue_copy / file_name, 3, **{field: value})

    assert f"{file_name}, row 3, field {field}: " in await get_import_error()


async def test_error_in_the_last_step_changes_nothing(resources, catalogue_copy, get_import_error):
    revision = await read_revision(resources)
    edit_row(catalogue_copy / "styles.csv", 2, base_price="2650")
    write_template(catalogue_copy, colorId="unknown")

    await get_import_error()

    assert await read_revision(resources) == revision


async def test_style_without_sizes_is_rejected(catalogue_copy, get_import_error):
    delete_rows(catalogue_copy / "sizes.csv", "style_id", STYLE_ID)

    assert f"{STYLE_ID!r} has no row in sizes.csv" in await get_import_error()


async def test_catalogue_without_an_active_style_is_rejected(catalogue_copy, get_import_error):
    path = catalogue_copy / "brands.csv"
    write_rows(path, [row | {"active": "false"} for row in read_rows(path)])

    assert "at least one style must be active" in await get_import_error()


async def test_missing_table_is_named(catalogue_copy, get_import_error):
    (catalogue_copy / "colors.csv").unlink()

    assert "colors.csv: No such file" in await get_import_error()


@pytest.mark.parametrize("file_name", ["shaders/tritone.sksl", "shaders/common.sksl"])
async def test_compile_error_names_the_shader_and_its_line(
    catalogue_copy, get_import_error, file_name
):
    (catalogue_copy / file_name).write_text("\nhalf4 getInk() { return x; }\n")

    assert f"{file_name}, line 2: unknown identifier" in await get_import_error()


async def test_font_id_cannot_get_another_file(catalogue_copy, get_import_error):
    edit_row(catalogue_copy / "fonts.csv", 2, file=LOBSTER_FILE)

    assert "give the new file a new id" in await get_import_error()


async def test_truncated_font_is_rejected(catalogue_copy, get_import_error):
    content = (catalogue_copy.parent / "node_modules" / LOBSTER_FILE).read_bytes()
    (catalogue_copy / "own.ttf").write_bytes(content[:5000])
    edit_row(catalogue_copy / "fonts.csv", 2, id="own", file="own.ttf")

    assert "row 2, field file: 'own.ttf' is not a complete" in await get_import_error()


async def test_template_gets_its_measured_ink_size(
    resources, catalogue_copy, get_catalogue_entries
):
    write_template(catalogue_copy)

    await import_catalogue(resources, catalogue_copy)

    [layer] = (await get_catalogue_entries("templates"))["letter"]["front"]["layers"]
    assert 0 < layer["inkWidth"] < layer["inkHeight"] < layer["fontSize"]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"id": "other"}, "id"),
        ({"styleId": "unknown"}, "styleId"),
        ({"front": {"layers": []}}, "front.layers"),
        ({"front": {"layers": [create_text_layer(fontSize=7)]}}, "front.layers.0.text.fontSize"),
        ({"front": {"layers": [create_text_layer(x=-50)]}}, "front"),
        ({"back": {"layers": [create_image_layer(imageId="unknown")]}}, "back"),
    ],
)
async def test_invalid_template_names_its_field(
    catalogue_copy, get_import_error, overrides, expected_field
):
    write_template(catalogue_copy, **overrides)

    assert f"letter.json, field {expected_field}: " in await get_import_error()

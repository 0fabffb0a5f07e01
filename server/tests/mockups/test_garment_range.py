from collections import Counter

from dev.settings import CATALOGUE_DIRECTORY
from inkloom.catalogue.importing.garments import read_garment_tables
from tools.mockups.measurements import read_measurements

TABLES = read_garment_tables(CATALOGUE_DIRECTORY)
MEASUREMENTS = read_measurements(CATALOGUE_DIRECTORY / "measurements.csv")


def test_range_has_at_least_46_styles_from_9_brands():
    assert len(TABLES.styles) >= 46
    assert len({style.brand_id for style in TABLES.styles}) >= 9


def test_each_gender_has_at_least_10_styles():
    style_counts = Counter(style.gender for style in TABLES.styles)

    assert min(style_counts[gender] for gender in ("men", "women", "kids")) >= 10


def test_each_style_has_at_least_8_colors():
    color_counts = Counter(color.style_id for color in TABLES.colors)

    assert min(color_counts[style.id] for style in TABLES.styles) >= 8


def test_each_style_has_a_heather_color():
    assert {color.style_id for color in TABLES.colors if color.heather} == set(MEASUREMENTS)


def test_trim_colors_belong_to_the_styles_with_trim_parts():
    expected_ids = {style.style_id for style in MEASUREMENTS.values() if style.trim_parts}

    assert {color.style_id for color in TABLES.colors if color.trim_hex} == expected_ids


def test_each_style_has_its_own_measurements():
    excluded_fields = {"style_id", "fold_seed"}
    rows = {style.model_dump_json(exclude=excluded_fields) for style in MEASUREMENTS.values()}

    assert len(rows) == len(TABLES.styles)


def test_each_style_has_its_own_fold_seed():
    assert len({style.fold_seed for style in MEASUREMENTS.values()}) == len(TABLES.styles)


def test_each_mockup_shows_a_size_from_its_size_chart():
    chart_widths = {(size.style_id, size.chest_cm) for size in TABLES.sizes}

    assert {(style.style_id, style.chest_width) for style in MEASUREMENTS.values()} <= chart_widths

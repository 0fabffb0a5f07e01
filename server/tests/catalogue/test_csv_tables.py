import re

import pytest

from inkloom.catalogue.importing.effects import EffectRow
from inkloom.catalogue.importing.garments import BrandRow, SizeRow
from inkloom.catalogue.importing.shipping import CountryRow
from inkloom.catalogue.importing.tables import read_table
from inkloom.errors import InvalidInputError

SIZES = "style_id,size,chest_cm,length_cm\ntee,S,46.5,71\ntee,M,50,73.5\n"
SAVED_FORMS = {
    "byte order mark": "\ufeff" + SIZES,
    "CRLF": SIZES.replace("\n", "\r\n"),
    "CR": SIZES.replace("\n", "\r"),
    "semicolons and decimal commas": SIZES.replace(",", ";").replace(".", ","),
    "tabs": SIZES.replace(",", "\t"),
    "separator line": "sep=;\n" + SIZES.replace(",", ";"),
    "title rows": "Size chart, spring\n\n" + SIZES,
    "empty rows": SIZES.replace("\n", "\n,,,\n  \n\n"),
    "trailing separators": SIZES.replace("\n", ",,\n"),
    "padded cells": SIZES.replace(",", "\u00a0, "),
    "header in words": SIZES.replace("style_id,size,chest_cm", "Style ID,SIZE,Chest (cm)"),
    "extra column": SIZES.replace("\n", ",note\n"),
    "other column order": "size,length_cm,style_id,chest_cm\nS,71,tee,46.5\nM,73.5,tee,50",
}


@pytest.fixture
def read_text_table(tmp_path):
    def read_text(text, row_type, encoding="utf-8"):
        path = tmp_path / "table.csv"
        path.write_bytes(text.encode(encoding))
        return [row.model_dump() for row in read_table(path, row_type)]

    return read_text


@pytest.mark.parametrize("text", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_reads_like_the_clean_file(read_text_table, text):
    assert read_text_table(text, SizeRow) == [
        {"style_id": "tee", "size": "S", "chest_cm": 46.5, "length_cm": 71},
        {"style_id": "tee", "size": "M", "chest_cm": 50, "length_cm": 73.5},
    ]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("TRUE", True), ("", True), ("FALSE", False), ("No", False), ("0", False)],
)
def test_boolean_spellings_are_read(read_text_table, cell, expected):
    [row] = read_text_table(f"id,name,description,active\na,A,,{cell}", BrandRow)

    assert row["active"] is expected


def test_country_code_is_upper_cased(read_text_table):
    [row] = read_text_table("id,zone_id\nna,africa", CountryRow)

    assert row["id"] == "NA"


def test_category_takes_its_most_frequent_spelling(read_text_table):
    text = (
        "id,name,category,kind,shader_id,params\na,A,FILM,shader\nb,B,Film,shader\nc,C,Film,shader"
    )

    assert {row["category"] for row in read_text_table(text, EffectRow)} == {"Film"}


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "row 1, field id: the column is missing"),
        ("id,name,description", "there are no rows below the header"),
        ("id,description\na,b", "row 1, field name: the column is missing"),
        ("id,name,Name,description\na,A,B,", "row 1, field name: the column appears more"),
        ("id,name,description,actve\na,A,,false", "field active: .* rename 'actve'"),
        ("id,name,description\n\na,,", "row 3, field name: a value is required"),
        ("id,name,description\na,A,Soft, warm", "row 2, field description: more cells follow"),
        ('id,name,description\na,A,\nb,"B,\nc,C,', "row 3: invalid CSV"),
        ("id,name,description\na,A,\na,B,", "row 3, field id: 'a' is already in row 2"),
        ('id,name,description\na,A,"Two\nlines"\nb c,B,', "row 3, field id: .* got 'b c'"),
    ],
)
def test_malformed_table_is_rejected_with_its_location(read_text_table, text, expected_message):
    with pytest.raises(InvalidInputError) as error:
        read_text_table(text, BrandRow)

    assert re.search(expected_message, error.value.body.message)


def test_other_encoding_is_rejected_with_the_remedy(read_text_table):
    with pytest.raises(InvalidInputError, match=r"row 2: not UTF-8; save the file as"):
        read_text_table("id,name,description\na,Café,", BrandRow, encoding="cp1252")


def test_long_problem_list_is_truncated(read_text_table):
    with pytest.raises(InvalidInputError, match="and 5 more"):
        read_text_table("id,name,description\n" + "a,,\n" * 25, BrandRow)

from tests.fixtures.catalogue import create_photo_row, edit_row, write_photo_pack


async def test_catalogue_import_reports_its_changes(run_cli, catalogue_copy):
    edit_row(catalogue_copy / "filters.csv", 2, name="Bold")
    edit_row(catalogue_copy / "filters.csv", 3, active="FALSE")

    result = await run_cli("catalogue", "import", catalogue_copy)

    assert "filters: 0 added, 1 updated, 1 deactivated, 6 unchanged" in result.output


async def test_invalid_catalogue_exits_with_its_problem(run_cli, catalogue_copy):
    edit_row(catalogue_copy / "brands.csv", 2, name="")

    result = await run_cli("catalogue", "import", catalogue_copy)

    assert result.exit_code == 1
    assert result.stderr.splitlines() == [
        f"{catalogue_copy / 'brands.csv'}, row 2, field name: a value is required",
        "Nothing was changed.",
    ]


async def test_photos_import_reports_its_changes(run_cli, restored_catalogue, tmp_path):
    result = await run_cli("photos", "import", write_photo_pack(tmp_path, create_photo_row("fox")))

    assert "stock_photos: 1 added" in result.output

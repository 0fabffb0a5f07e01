import pytest
from PIL import Image

from inkloom.catalogue.models import StockPhoto
from tests.fixtures.orders import list_statuses, place_order, post_payment, reload_order


async def test_list_filters_by_status(run_cli, buyer_client, public_design, paid_order):
    await place_order(buyer_client, public_design)

    result = await run_cli("orders", "list", "--status", "paid")

    assert [row.split()[0] for row in result.stdout.splitlines()[1:]] == [str(paid_order["number"])]


@pytest.mark.parametrize("reference_field", ["number", "id"])
async def test_show_prints_the_address_and_pending_jobs(run_cli, paid_order, reference_field):
    result = await run_cli("orders", "show", paid_order[reference_field])

    assert "PORTLAND, OR 97205" in result.stdout
    assert "paid  pending: mail, print_files" in result.stdout


@pytest.mark.parametrize("reference", ["1", "9" * 30, "latest"])
async def test_unknown_order_is_reported(app, run_cli, reference):
    result = await run_cli("orders", "show", reference)

    assert (result.exit_code, result.stderr) == (
        1,
        f"No order has the number or id '{reference}'\n",
    )


async def test_set_status_updates_the_buyers_order(run_cli, buyer_client, paid_order):
    await run_cli("orders", "set-status", paid_order["number"], "in_production")
    await run_cli(
        "orders", "set-status", paid_order["number"], "shipped", "--tracking-number", " IL48 "
    )

    order = await reload_order(buyer_client, paid_order)
    assert list_statuses(order) == ["pending_payment", "paid", "in_production", "shipped"]
    assert order["trackingNumber"] == "IL48"


async def test_illegal_transition_is_reported_in_one_line(run_cli, paid_order):
    result = await run_cli("orders", "set-status", paid_order["number"], "delivered")

    assert result.exit_code == 1
    assert result.stderr == f"Order {paid_order['number']} cannot change from paid to delivered\n"


async def test_export_writes_a_300_dpi_print_file(run_cli, paid_order, tmp_path):
    await run_cli("orders", "export", paid_order["number"], tmp_path)

    with Image.open(tmp_path / str(paid_order["number"]) / "front.png") as image:
        assert image.size == (3600, 4800)
        assert image.info["dpi"] == pytest.approx((300, 300), abs=0.01)


async def test_job_sheet_describes_the_job(
    run_cli, owner_client, create_design, change_catalogue_row, tmp_path
):
    await change_catalogue_row(StockPhoto, "river-otters", license="CC-BY-4.0", author="A. Lutra")
    order = await place_order(owner_client, await create_design(owner_client, title="{{ 1 }} <b>"))
    await post_payment(owner_client, order)

    await run_cli("orders", "export", order["number"], tmp_path)

    job_sheet = (tmp_path / str(order["number"]) / "job-sheet.txt").read_text()
    for expected_text in (
        "Design:    {{ 1 }} <b>",
        "(harbour-mill-classic-tee)",
        f"Colour:    {order['designSnapshot']['colorName']} (#",
        "Size:      M\nQuantity:  2",
        "Front: front.png, 30.48 x 40.64 cm, on the centre line",
        "Back: not printed",
        "418 Alder Row",
        "by A. Lutra, CC-BY-4.0",
    ):
        assert expected_text in job_sheet


async def test_unpaid_order_is_not_exported(run_cli, unpaid_order, tmp_path):
    result = await run_cli("orders", "export", unpaid_order["number"], tmp_path)

    assert result.exit_code == 1
    assert "must not be printed" in result.stderr

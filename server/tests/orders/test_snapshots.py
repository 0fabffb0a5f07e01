from datetime import timedelta

import pytest

from dev.payment_gateway import DECLINED_CARD
from inkloom.catalogue.models import Effect, Filter, Style
from inkloom.media.tasks import delete_expired_uploads
from inkloom.orders import tasks
from tests.fixtures.designs import STYLE_ID, create_image_layer, create_text_layer
from tests.fixtures.orders import (
    execute_sql,
    list_print_files,
    place_order,
    post_payment,
    read_print_file,
    reload_order,
)


async def download_preview(client, order):
    snapshot = (await reload_order(client, order))["designSnapshot"]
    return (await client.get(snapshot["previewFrontUrl"])).raise_for_status().content


async def test_buyer_receives_no_layers_of_another_users_design(unpaid_order):
    assert unpaid_order["designSnapshot"]["front"] is None
    assert unpaid_order["designSnapshot"]["back"] is None


async def test_designer_receives_the_layers_of_their_own_order(owner_client, public_design):
    order = await place_order(owner_client, public_design)

    assert order["designSnapshot"]["front"] == public_design["front"]


async def test_preview_needs_its_signature(buyer_client, unpaid_order):
    path = unpaid_order["designSnapshot"]["previewFrontUrl"].partition("?")[0]

    assert (await buyer_client.get(path)).status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_preview_outlives_a_change_to_the_design(
    owner_client, buyer_client, unpaid_order, design_input, run_queued_tasks, method
):
    expected_preview = await download_preview(buyer_client, unpaid_order)
    edit = design_input | {"front": {"layers": [create_text_layer()]}}

    response = await owner_client.request(method, f"/designs/{unpaid_order['designId']}", json=edit)
    await run_queued_tasks()

    assert response.is_success
    assert await download_preview(buyer_client, unpaid_order) == expected_preview


async def test_catalogue_change_does_not_alter_the_print_file(
    resources, owner_client, create_design, change_catalogue_row, run_queued_tasks
):
    filter_id = (await execute_sql(resources, "SELECT min(id) FROM filters")).scalar()
    front = {"filterId": filter_id, "layers": [create_image_layer(effectId="punch", scale=0.3)]}
    design = await create_design(owner_client, front=front)
    first, second = [await place_order(owner_client, design) for _ in range(2)]
    await post_payment(owner_client, first)
    await run_queued_tasks()

    await change_catalogue_row(Effect, "punch", params=[0] * 20)
    await change_catalogue_row(Filter, filter_id, matrix=[0] * 20)
    await change_catalogue_row(Style, STYLE_ID, pixels_per_cm=50)
    await post_payment(owner_client, second)
    await run_queued_tasks()

    assert await read_print_file(resources, second) == await read_print_file(resources, first)


async def test_order_is_printed_after_its_designer_deletes_their_account(
    resources, owner_client, buyer_client, upload_design, run_periodic_tasks, run_queued_tasks
):
    order = await place_order(buyer_client, upload_design)
    await post_payment(buyer_client, order)
    resources.celery_app.control.purge()

    (await owner_client.delete("/users/me")).raise_for_status()
    await execute_sql(resources, "UPDATE uploads SET created_at = now() - interval '1 year'")
    await delete_expired_uploads(resources)
    await run_queued_tasks()
    await run_periodic_tasks()

    assert await list_print_files(resources, order) == ["front.png"]


async def test_jobs_finish_after_the_buyer_deletes_their_account(
    resources, buyer_client, paid_order, run_queued_tasks
):
    (await buyer_client.delete("/users/me")).raise_for_status()

    await run_queued_tasks()

    assert await list_print_files(resources, paid_order) == ["front.png"]
    assert (
        await execute_sql(resources, "SELECT unnest(pending_jobs) FROM order_events")
    ).all() == []


async def test_only_the_uncharged_orders_of_a_deleted_account_are_erased(
    resources, owner_client, buyer_client, public_design, paid_order, monkeypatch
):
    monkeypatch.setattr(tasks, "LATE_CHARGE_WINDOW", timedelta(0))
    await post_payment(buyer_client, await place_order(buyer_client, public_design), DECLINED_CARD)
    other_users_order = await place_order(owner_client, public_design)
    await buyer_client.delete("/users/me")

    await tasks.delete_orphaned_orders(resources)

    numbers = await execute_sql(resources, "SELECT number FROM orders ORDER BY number")
    assert numbers.scalars().all() == [paid_order["number"], other_users_order["number"]]

"""200 concurrent users on two API processes, with PostgreSQL restarted part-way."""

import asyncio
from collections import Counter
from dataclasses import dataclass, field
from random import Random
from uuid import uuid4

import pytest

from tests.faults.polling import wait_for_print_file
from tests.fixtures.designs import create_text_layer
from tests.fixtures.orders import execute_sql, get_key_header, post_order, post_payment

pytestmark = pytest.mark.faults

USER_COUNT = 200
SEED_DESIGN_COUNT = 4
# One user in this many saves a design, and another orders and pays.
ROLE_COUNT = 5
RESPONSE_COUNT_BEFORE_RESTART = 400
RETRY_DELAY_SECONDS = 1
LOAD_TIMEOUT_SECONDS = 600
COUNTER_MISMATCHES = """
    SELECT id FROM designs
    WHERE like_count <> (SELECT count(*) FROM likes WHERE design_id = designs.id)
    UNION ALL
    SELECT id FROM users
    WHERE follower_count <> (SELECT count(*) FROM follows WHERE followee_id = users.id)
        OR following_count <> (SELECT count(*) FROM follows WHERE follower_id = users.id)
"""


@dataclass
class Workload:
    design_input: dict
    seed_designs: list
    status_counts: Counter = field(default_factory=Counter)
    restart_due: asyncio.Event = field(default_factory=asyncio.Event)
    saved_designs: list = field(default_factory=list)
    paid_orders: list = field(default_factory=list)

    async def send_with_retry(self, send_request, *arguments, **options):
        while True:
            response = await send_request(*arguments, **options)
            self.status_counts[response.status_code] += 1
            if self.status_counts.total() == RESPONSE_COUNT_BEFORE_RESTART:
                self.restart_due.set()
            if response.status_code < 500:
                return response.json()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def read_feed(self, client, design):
        await self.send_with_retry(client.get, "/feed")

    async def toggle_like(self, client, design):
        for method in ("POST", "DELETE", "POST"):
            await self.send_with_retry(client.request, method, f"/designs/{design['id']}/like")

    async def follow_owner(self, client, design):
        await self.send_with_retry(client.post, f"/users/{design['ownerId']}/follow")

    async def save_design(self, client, design):
        self.saved_designs.append(
            await self.send_with_retry(
                client.post, "/designs", json=self.design_input, headers=get_key_header("save")
            )
        )

    async def buy_shirt(self, client, design):
        order = await self.send_with_retry(post_order, client, design, "order")
        while True:
            result = await self.send_with_retry(
                post_payment, client, order, idempotency_key=uuid4().hex
            )
            while result.get("paymentPending"):
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                result = await self.send_with_retry(client.get, f"/orders/{order['id']}")
            if result.get("status") == "paid":
                self.paid_orders.append(result)
                return

    async def run_user(self, client, user_index):
        random = Random(user_index)
        role_actions = {0: [self.save_design], 1: [self.buy_shirt]}.get(user_index % ROLE_COUNT, [])
        actions = [self.read_feed, self.toggle_like, self.follow_owner, *role_actions]
        for action in random.sample(actions, len(actions)):
            await action(client, random.choice(self.seed_designs))


async def select_ids(resources, query):
    return set(map(str, (await execute_sql(resources, query)).scalars()))


async def test_postgres_restart_under_load_loses_nothing(
    deployment, resources, gateway, create_user_client, create_design, design_input
):
    front = {"layers": [create_text_layer()]}
    seed_designs = [
        await create_design(await create_user_client(), front=front)
        for _ in range(SEED_DESIGN_COUNT)
    ]
    workload = Workload(design_input | {"front": front}, seed_designs)
    clients = [await create_user_client() for _ in range(USER_COUNT)]

    async with asyncio.timeout(LOAD_TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
        for index, client in enumerate(clients):
            client.base_url = deployment.apis[index % 2].url
            task_group.create_task(workload.run_user(client, index))
        await workload.restart_due.wait()
        await asyncio.to_thread(deployment.postgres.process.restart)

    print(f"Responses by status: {dict(workload.status_counts)}")
    assert set(workload.status_counts) == {200, 201, 503}
    assert await select_ids(resources, COUNTER_MISMATCHES) == set()
    like_counts = [
        (await clients[0].get(f"/designs/{design['id']}")).json()["likeCount"]
        for design in seed_designs
    ]
    assert sum(like_counts) == USER_COUNT
    design_ids = await select_ids(resources, "SELECT id FROM designs")
    assert {design["id"] for design in workload.saved_designs} <= design_ids
    paid_order_ids = await select_ids(resources, "SELECT id FROM orders WHERE status = 'paid'")
    assert {order["id"] for order in workload.paid_orders} <= paid_order_ids
    assert await gateway.list_charged_amounts() == [
        order["total"] for order in workload.paid_orders
    ]
    for order in workload.paid_orders:
        await wait_for_print_file(resources, order)

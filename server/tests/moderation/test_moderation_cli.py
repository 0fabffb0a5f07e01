from uuid import uuid4

import pytest

from tests.social.support import insert_designs, list_feed_titles


@pytest.fixture
async def design_id(resources, owner_client):
    [design_id] = await insert_designs(resources, owner_client, "River Club")
    return design_id


@pytest.fixture
def send_report(other_client, design_id):
    async def post_report(details=""):
        body = {"targetType": "design", "targetId": design_id, "reason": "spam", "details": details}
        return (await other_client.post("/reports", json=body)).json()["id"]

    return post_report


async def test_report_lists_the_ids_that_commands_take(
    run_cli, send_report, owner_client, design_id
):
    report_id = await send_report("Sells followers")

    output = (await run_cli("moderation", "reports")).output

    for expected in (report_id, design_id, owner_client.user_id, "River Club", "Sells followers"):
        assert expected in output


async def test_user_text_stays_inert_in_the_terminal(
    resources, run_cli, owner_client, other_client
):
    [design_id] = await insert_designs(resources, owner_client, "\x1b[2J[red]Title")
    details = "One\nReport      two \u202eeerht"
    body = {"targetType": "design", "targetId": design_id, "reason": "spam", "details": details}
    await other_client.post("/reports", json=body)

    output = (await run_cli("moderation", "reports")).output

    assert r"'\x1b[2J[red]Title'" in output
    assert r"'One\nReport      two \u202eeerht'" in output


async def test_truncated_list_says_so(run_cli, send_report, owner_client, other_client):
    body = {"targetType": "user", "targetId": owner_client.user_id, "reason": "hate"}
    await other_client.post("/reports", json=body)
    newer_report_id = await send_report()

    output = (await run_cli("moderation", "reports", "--limit", "1")).output

    assert newer_report_id not in output
    assert "raise --limit" in output


async def test_resolve_moves_a_report_to_the_resolved_list(run_cli, send_report):
    await run_cli("moderation", "resolve", await send_report(), "--note", "Original work")

    assert (await run_cli("moderation", "reports")).output == "No reports.\n"
    assert "Original work" in (await run_cli("moderation", "reports", "--resolved")).output


async def test_removed_design_leaves_the_feed(run_cli, guest_client, design_id):
    await run_cli("moderation", "remove-design", design_id)

    assert await list_feed_titles(guest_client) == []


async def test_remove_design_resolves_its_reports(run_cli, send_report, design_id):
    await send_report()

    assert "Reports resolved: 1" in (await run_cli("moderation", "remove-design", design_id)).output


async def test_suspend_resolves_reports_of_the_users_designs(run_cli, send_report, owner_client):
    await send_report()

    assert (
        "Reports resolved: 1"
        in (await run_cli("moderation", "suspend", owner_client.user_id)).output
    )


@pytest.mark.usefixtures("design_id")
async def test_designs_are_hidden_until_reinstatement(run_cli, owner_client, guest_client):
    await run_cli("moderation", "suspend", owner_client.user_id)
    assert await list_feed_titles(guest_client) == []

    await run_cli("moderation", "reinstate", owner_client.user_id)
    assert await list_feed_titles(guest_client) == ["River Club"]


async def test_suspension_ends_sessions_permanently(run_cli, owner_client):
    await run_cli("moderation", "suspend", owner_client.user_id)
    await run_cli("moderation", "reinstate", owner_client.user_id)

    assert (await owner_client.get("/users/me")).status_code == 401


@pytest.mark.parametrize("command", ["resolve", "remove-design", "suspend", "reinstate"])
async def test_unknown_id_exits_with_one_line(run_cli, command):
    unknown_id = str(uuid4())

    result = await run_cli("moderation", command, unknown_id)

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert unknown_id in line

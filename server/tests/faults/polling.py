import asyncio

from tests.fixtures.orders import list_print_files

TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(get_condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        # The condition changes in another process, so there is no event to await.
        while not await get_condition():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_print_file(resources, order, file_name="front.png"):
    async def has_print_file():
        return file_name in await list_print_files(resources, order)

    await wait_until(has_print_file)

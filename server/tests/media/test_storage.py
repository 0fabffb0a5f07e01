import httpx2
import pytest
from moto.server import ThreadedMotoServer

from dev.processes import find_free_port
from inkloom.media.storage import Storage


@pytest.fixture(scope="module")
def s3_endpoint():
    port = find_free_port()
    server = ThreadedMotoServer("127.0.0.1", port, verbose=False)
    server.start()
    httpx2.put(f"http://127.0.0.1:{port}/media").raise_for_status()
    yield f"http://127.0.0.1:{port}"
    server.stop()


@pytest.fixture(params=["file", "s3"])
def storage(request, s3_endpoint, tmp_path, monkeypatch):
    monkeypatch.setenv("AWS_ENDPOINT_URL", s3_endpoint)
    monkeypatch.setenv("AWS_ALLOW_HTTP", "true")
    monkeypatch.setenv("AWS_REGION", "us-east-1")
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    return Storage(tmp_path.as_uri() if request.param == "file" else f"s3://media/{tmp_path.name}")


async def test_written_file_is_read_back(storage):
    await storage.write_file("uploads/a/original", b"content")

    assert await storage.read_file("uploads/a/original") == b"content"


async def test_missing_file_raises(storage):
    with pytest.raises(FileNotFoundError):
        await storage.read_file("uploads/missing")


async def test_deleting_a_prefix_keeps_a_longer_name(storage):
    await storage.write_file("uploads/a/original", b"")
    await storage.write_file("uploads/ab/original", b"")

    await storage.delete_prefix("uploads/a")

    assert await storage.list_keys("uploads") == ["uploads/ab/original"]


async def test_deleting_a_prefix_again_has_no_effect(storage):
    await storage.write_file("uploads/a/original", b"")

    for _ in range(2):
        await storage.delete_prefix("uploads/a")

    assert await storage.list_keys("uploads") == []

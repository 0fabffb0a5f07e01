from hashlib import sha256
from http.server import BaseHTTPRequestHandler

import pytest
from PIL import Image
from typer.testing import CliRunner

from dev.settings import CATALOGUE_DIRECTORY
from inkloom.catalogue.importing.photo_download import DownloadRow
from inkloom.catalogue.importing.service import EXTENDED_LIST_PATH, import_photo_pack
from inkloom.catalogue.importing.tables import read_table
from inkloom.cli.main import app as cli
from tests.fixtures.catalogue import create_photo_row, read_rows, write_rows
from tests.fixtures.designs import encode_image
from tests.fixtures.http_server import run_http_server

ORIGINAL = encode_image(Image.radial_gradient("L"), "JPEG")
INTERRUPTION_OFFSET = 1000


class PublisherHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        server = self.server
        requested_range = self.headers["Range"]
        server.requests.append((self.path, requested_range))
        if self.path not in server.files:
            return self.send_error(404)
        is_partial = requested_range and server.supports_ranges
        offset = int(requested_range.removeprefix("bytes=").rstrip("-")) if is_partial else 0
        content = server.files[self.path][offset:]
        self.send_response(206 if is_partial else 200)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content[: server.max_byte_count])

    def log_message(self, *arguments):
        pass


@pytest.fixture
def publisher():
    """A loopback server with two photos."""
    with run_http_server(PublisherHandler) as server:
        server.files = {"/fox.jpg": ORIGINAL, "/owl.jpg": ORIGINAL}
        server.requests = []
        server.supports_ranges = True
        server.max_byte_count = None
        yield server


@pytest.fixture
def pack(tmp_path):
    return tmp_path / "pack"


@pytest.fixture
def run_download(publisher, pack, tmp_path, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    list_path = tmp_path / "list.csv"
    rows = [
        create_photo_row(
            photo_id,
            original_url=f"http://127.0.0.1:{publisher.server_port}/{photo_id}.jpg",
            original_sha256=sha256(ORIGINAL).hexdigest(),
        )
        for photo_id in ("fox", "owl")
    ]
    write_rows(list_path, rows)
    arguments = ["photos", "download", "--list", str(list_path), "--output", str(pack)]
    return lambda: CliRunner().invoke(cli, arguments, catch_exceptions=False)


@pytest.fixture
def interrupted_download(publisher, run_download):
    publisher.max_byte_count = INTERRUPTION_OFFSET
    assert run_download().exit_code == 1
    publisher.max_byte_count = None
    publisher.requests.clear()


def test_committed_list_is_valid():
    assert len(read_table(CATALOGUE_DIRECTORY / EXTENDED_LIST_PATH, DownloadRow)) == 315


async def test_downloaded_pack_can_be_imported(resources, restored_catalogue, run_download, pack):
    run_download()

    assert (await import_photo_pack(resources, pack)).added_count == 2


def test_download_shows_its_progress(run_download):
    assert "2/2" in run_download().output


def test_finished_photos_are_not_requested_again(publisher, run_download):
    run_download()
    publisher.requests.clear()

    assert run_download().exit_code == 0
    assert publisher.requests == []


def test_interrupted_file_resumes_at_its_offset(publisher, interrupted_download, run_download):
    assert run_download().exit_code == 0
    assert {header for _, header in publisher.requests} == {f"bytes={INTERRUPTION_OFFSET}-"}


def test_download_restarts_if_the_server_ignores_ranges(
    publisher, interrupted_download, run_download
):
    publisher.supports_ranges = False

    assert run_download().exit_code == 0


def test_corrupt_partial_file_is_downloaded_again(interrupted_download, run_download, pack):
    (pack / "fox.webp.partial").write_bytes(b"corrupt")

    assert run_download().exit_code == 0


def test_file_with_another_checksum_is_discarded(publisher, run_download, pack):
    publisher.files["/owl.jpg"] = encode_image(Image.new("RGB", (8, 8)), "JPEG")

    result = run_download()

    assert "row 3, field original_url: the file's SHA-256 differs" in result.output
    assert list(pack.glob("owl*")) == []


def test_failed_photo_is_left_out_of_the_manifest(publisher, run_download, pack):
    del publisher.files["/fox.jpg"]

    assert run_download().exit_code == 1
    assert [row["id"] for row in read_rows(pack / "manifest.csv")] == ["owl"]

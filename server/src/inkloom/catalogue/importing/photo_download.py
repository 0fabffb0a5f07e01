"""Builds a photo pack from a list of publishers' files. A later run continues an earlier one."""

import csv
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, as_completed
from dataclasses import dataclass
from hashlib import sha256
from pathlib import Path
from typing import Annotated

import httpx2
from pydantic import Field, HttpUrl

from inkloom.catalogue.importing.cells import LOWER_CASE
from inkloom.catalogue.importing.photos import MANIFEST_NAME, PhotoRow
from inkloom.errors import InvalidInputError
from inkloom.media.images import decode_image, normalize_image

CONNECTION_COUNT = 4
TIMEOUT_SECONDS = 30
MAX_FILE_BYTES = 100 * 1024 * 1024
MAX_CONNECTION_FAILURE_COUNT = 8


@dataclass(frozen=True)
class DownloadResult:
    photo_count: int
    problems: list[str]


class DownloadRow(PhotoRow):
    original_url: HttpUrl
    original_sha256: Annotated[str, Field(pattern=r"^[0-9a-f]{64}$"), LOWER_CASE]


def has_checksum(path: Path, expected_sha256: str) -> bool:
    return sha256(path.read_bytes()).hexdigest() == expected_sha256


def download_remainder(client: httpx2.Client, url: str, partial_path: Path) -> None:
    """Append the missing bytes, or replace the file if the server ignores `Range`."""
    offset = partial_path.stat().st_size if partial_path.exists() else 0
    headers = {"Range": f"bytes={offset}-"} if offset else {}
    with client.stream("GET", url, headers=headers) as response:
        if offset and response.status_code == httpx2.codes.RANGE_NOT_SATISFIABLE:
            return
        if not response.is_success:
            raise ValueError(f"the server returned status {response.status_code}")
        is_remainder = response.status_code == httpx2.codes.PARTIAL_CONTENT
        with partial_path.open("ab" if is_remainder else "wb") as file:
            for chunk in response.iter_bytes():
                file.write(chunk)
                if file.tell() > MAX_FILE_BYTES:
                    partial_path.unlink()
                    raise ValueError(f"the file is larger than {MAX_FILE_BYTES} bytes")


def download_original(client: httpx2.Client, row: DownloadRow, partial_path: Path) -> None:
    is_resumed = partial_path.exists()
    download_remainder(client, str(row.original_url), partial_path)
    if has_checksum(partial_path, row.original_sha256):
        return
    partial_path.unlink()
    if not is_resumed:
        raise ValueError("the file's SHA-256 differs from original_sha256")
    download_original(client, row, partial_path)


def download_photo(client: httpx2.Client, row: DownloadRow, output_directory: Path) -> None:
    """Create `row.file` atomically, so that its presence means that it passed the checksum."""
    path = output_directory / row.file
    if path.exists():
        return
    path.parent.mkdir(parents=True, exist_ok=True)
    partial_path = path.with_name(f"{path.name}.partial")
    download_original(client, row, partial_path)
    temporary_path = path.with_name(f".{path.name}")
    image = normalize_image(decode_image(partial_path.read_bytes()))
    image.save(temporary_path, quality=90, method=2)
    temporary_path.replace(path)
    partial_path.unlink()


def write_manifest(path: Path, rows: list[DownloadRow]) -> None:
    records = [row.model_dump(exclude={"active"}) | {"tags": ";".join(row.tags)} for row in rows]
    temporary_path = path.with_name(f".{path.name}")
    with temporary_path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, fieldnames=records[0])
        writer.writeheader()
        writer.writerows(records)
    temporary_path.replace(path)


def download_photo_pack(
    rows: list[DownloadRow], output_directory: Path, advance_progress: Callable[[], None]
) -> DownloadResult:
    """Download what is missing. The manifest lists the photos that are present at the end."""
    problems = []
    connection_failure_count = 0
    # A byte offset refers to the unencoded file.
    headers = {"Accept-Encoding": "identity"}
    with httpx2.Client(headers=headers, timeout=TIMEOUT_SECONDS, follow_redirects=True) as client:
        executor = ThreadPoolExecutor(CONNECTION_COUNT)
        jobs = {executor.submit(download_photo, client, row, output_directory): row for row in rows}
        try:
            for job in as_completed(jobs):
                advance_progress()
                if error := job.exception():
                    problems.append(describe_failure(jobs[job], error))
                    connection_failure_count += isinstance(error, httpx2.TransportError)
                if connection_failure_count >= MAX_CONNECTION_FAILURE_COUNT:
                    break
        finally:
            executor.shutdown(cancel_futures=True)
    if present_rows := [row for row in rows if (output_directory / row.file).exists()]:
        write_manifest(output_directory / MANIFEST_NAME, present_rows)
    return DownloadResult(len(present_rows), problems)


def describe_failure(row: DownloadRow, error: BaseException) -> str:
    reason = error.body.message if isinstance(error, InvalidInputError) else str(error)
    return row.location.describe_problem("original_url", reason or type(error).__name__)

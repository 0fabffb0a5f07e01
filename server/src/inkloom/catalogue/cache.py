"""What an API process keeps of the catalogue between requests."""

import asyncio
import gzip
from dataclasses import dataclass
from uuid import UUID

from inkloom.catalogue.builder import CatalogueBuilder
from inkloom.catalogue.files import compute_digest
from inkloom.catalogue.queries import get_revision
from inkloom.catalogue.render_jobs import RenderJob, run_render_job
from inkloom.resources import Resources


@dataclass(frozen=True)
class CatalogueSnapshot:
    revision: UUID
    etag: str
    body: bytes
    gzip_body: bytes
    render_jobs: dict[str, RenderJob]


async def build_snapshot(resources: Resources) -> CatalogueSnapshot:
    async with resources.begin_transaction() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        revision = await get_revision(session)
        builder = CatalogueBuilder(session, resources.settings)
        body = (await builder.build_catalogue()).model_dump_json().encode()
    return CatalogueSnapshot(
        revision=revision,
        etag=f'"{compute_digest(body)}"',
        body=body,
        gzip_body=await asyncio.to_thread(gzip.compress, body),
        render_jobs=builder.render_jobs,
    )


class CatalogueCache:
    def __init__(self) -> None:
        self._snapshot: CatalogueSnapshot | None = None
        self._build_lock = asyncio.Lock()
        self._running_jobs: dict[str, asyncio.Task[dict[str, bytes]]] = {}

    async def get_snapshot(self, resources: Resources) -> CatalogueSnapshot:
        """Return the current catalogue. While it is unchanged, this costs one single-row query."""
        async with resources.begin_transaction() as session:
            revision = await get_revision(session)
        async with self._build_lock:
            if self._snapshot is None or self._snapshot.revision != revision:
                self._snapshot = await build_snapshot(resources)
            return self._snapshot

    async def render_image(self, resources: Resources, key: str) -> bytes | None:
        """Render `key` once for all concurrent callers, unless the catalogue has no such image."""
        job = (await self.get_snapshot(resources)).render_jobs.get(key)
        if job is None:
            return None
        job_id = job.output_keys[0]
        if job_id not in self._running_jobs:
            task = asyncio.create_task(run_render_job(resources, job))
            task.add_done_callback(lambda _: self._running_jobs.pop(job_id))
            self._running_jobs[job_id] = task
        return (await asyncio.shield(self._running_jobs[job_id]))[key]

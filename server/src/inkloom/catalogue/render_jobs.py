"""Images that are rendered on first use and then cached in storage."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass

from pydantic_core import to_json

from inkloom.catalogue.files import compute_digest
from inkloom.rendering.scene import Assets
from inkloom.resources import Resources

RENDERED_PREFIX = "catalogue/rendered"
# Increase this when the same inputs produce other pixels, so that every URL changes.
RENDERER_VERSION = 1


@dataclass(frozen=True)
class RenderJob:
    """`render` is picklable and returns the content of each of `output_keys`."""

    output_keys: Sequence[str]
    asset_keys: Collection[str]
    render: Callable[[Assets], Sequence[bytes]]


def get_rendered_key(inputs: object, *labels: str) -> str:
    """`inputs` and `labels` together determine the image's pixels.

    Digests do not compress, so related images share `inputs` and differ in `labels`.
    """
    digest = compute_digest(to_json([RENDERER_VERSION, inputs]))
    return f"{RENDERED_PREFIX}/{'-'.join([digest, *labels])}.webp"


async def run_render_job(resources: Resources, job: RenderJob) -> dict[str, bytes]:
    assets = await resources.storage.read_files(job.asset_keys)
    contents = await resources.process_pool.run_function(job.render, assets)
    outputs = dict(zip(job.output_keys, contents, strict=True))
    for key, content in outputs.items():
        await resources.storage.write_file(key, content)
    return outputs

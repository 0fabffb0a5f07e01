import asyncio
from collections.abc import Collection, Iterable, Iterator, Mapping

from obstore.store import ObjectStore, from_url


class LazyFiles(Mapping[str, bytes]):
    """Reads a file at each lookup, blocking, and keeps none in memory."""

    def __init__(self, store: ObjectStore, keys: Collection[str]) -> None:
        self._store = store
        self._keys = keys

    def __getitem__(self, key: str) -> bytes:
        if key not in self._keys:
            raise KeyError(key)
        return bytes(self._store.get(key).bytes())

    def __iter__(self) -> Iterator[str]:
        return iter(self._keys)

    def __len__(self) -> int:
        return len(self._keys)


class Storage:
    """Files by key, in a local directory (`file://`) or an S3-compatible store (`s3://`)."""

    def __init__(self, url: str) -> None:
        self._store: ObjectStore = (
            from_url(url, mkdir=True, automatic_cleanup=True)
            if url.startswith("file:")
            else from_url(url)
        )

    async def read_file(self, key: str) -> bytes:
        """Raise `FileNotFoundError` if `key` does not exist."""
        result = await self._store.get_async(key)
        return bytes(await result.bytes_async())

    async def read_files(self, keys: Iterable[str]) -> dict[str, bytes]:
        unique_keys = list(set(keys))
        contents = await asyncio.gather(*map(self.read_file, unique_keys))
        return dict(zip(unique_keys, contents, strict=True))

    def map_files(self, keys: Collection[str]) -> LazyFiles:
        """For workers, whose files may not fit in memory together."""
        return LazyFiles(self._store, keys)

    async def write_file(self, key: str, content: bytes) -> None:
        """Write atomically: a reader sees the whole file or none."""
        await self._store.put_async(key, content)

    async def list_keys(self, prefix: str) -> list[str]:
        """List the keys under `prefix`, which is a whole number of path segments."""
        return [entry["path"] for entry in await self._store.list(prefix).collect_async()]

    async def delete_prefix(self, prefix: str) -> None:
        await self._store.delete_async(await self.list_keys(prefix))

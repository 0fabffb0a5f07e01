from typing import Self

from inkloom.catalogue.files import FILE_PREFIX, get_file_key
from inkloom.media.storage import Storage


class FileStore:
    """Writes the catalogue files that storage does not have yet.

    A failed import can leave files behind. No row refers to them, and the next import reuses them.
    """

    def __init__(self, storage: Storage, keys: set[str]) -> None:
        self._storage = storage
        self._keys = keys

    @classmethod
    async def from_storage(cls, storage: Storage) -> Self:
        return cls(storage, set(await storage.list_keys(FILE_PREFIX)))

    def __contains__(self, key: str) -> bool:
        return key in self._keys

    async def write_file(self, key: str, content: bytes) -> None:
        if key not in self._keys:
            await self._storage.write_file(key, content)
            self._keys.add(key)

    async def add_content(self, content: bytes, extension: str) -> str:
        """Store `content` under its digest and return the key."""
        key = get_file_key(content, extension)
        await self.write_file(key, content)
        return key

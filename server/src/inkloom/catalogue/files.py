"""Catalogue files are public, content-addressed and immutable."""

from hashlib import sha256

FILE_PREFIX = "catalogue/files"
DIGEST_LENGTH = 20


def get_file_key(content: bytes, extension: str) -> str:
    return f"{FILE_PREFIX}/{sha256(content).hexdigest()[:DIGEST_LENGTH]}.{extension}"


def get_file_url(key: str) -> str:
    return f"/{key}"

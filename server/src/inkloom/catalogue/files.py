"""Catalogue files are public, content-addressed and immutable."""

from hashlib import sha256

FILE_PREFIX = "catalogue/files"
DIGEST_LENGTH = 16


def compute_digest(content: bytes) -> str:
    return sha256(content).hexdigest()[:DIGEST_LENGTH]


def get_file_key(content: bytes, extension: str) -> str:
    return f"{FILE_PREFIX}/{compute_digest(content)}.{extension}"


def get_file_url(key: str) -> str:
    return f"/{key}"

import asyncio
import unicodedata

from passlib.context import CryptContext

# Plain bcrypt reads only the first 72 bytes of a password.
PASSWORD_CONTEXT = CryptContext(["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_CONTEXT.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for a null `password_hash`, after the time that a real check takes."""
    return await asyncio.to_thread(
        PASSWORD_CONTEXT.verify, normalize_password(password), password_hash
    )

import asyncio

from passlib.context import CryptContext

# Plain bcrypt reads only the first 72 bytes of a password.
PASSWORD_CONTEXT = CryptContext(["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_CONTEXT.hash, password)

"""A local OpenID provider that stands in for both Google and Apple."""

import logging
import warnings
from collections.abc import Iterator
from contextlib import contextmanager

# The package imports a deprecated Authlib module.
with warnings.catch_warnings(record=True):
    from oidc_provider_mock import User, run_server_in_thread

DEMO_IDENTITY = User(sub="sam", claims={"email": "sam@example.com", "name": "Sam Okafor"})


@contextmanager
def run_openid_server(port: int) -> Iterator[None]:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with run_server_in_thread(port, require_nonce=True, user_claims=[DEMO_IDENTITY]):
        yield

"""A local OpenID provider that stands in for both Google and Apple."""

import warnings
from contextlib import AbstractContextManager

# The package imports a deprecated Authlib module.
with warnings.catch_warnings(record=True):
    from oidc_provider_mock import User, run_server_in_thread

DEMO_IDENTITY = User(sub="sam", claims={"email": "sam@example.com", "name": "Sam Okafor"})


def run_openid_server(port: int) -> AbstractContextManager[object]:
    return run_server_in_thread(port, require_nonce=True, user_claims=[DEMO_IDENTITY])

pytest_plugins = [
    "tests.fixtures.server",
    "tests.fixtures.social_sign_in",
    "tests.fixtures.accounts",
    "tests.fixtures.catalogue",
    "tests.fixtures.designs",
    "tests.fixtures.orders",
]

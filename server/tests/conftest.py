pytest_plugins = [
    "tests.fixtures.server",
    "tests.fixtures.accounts",
    "tests.fixtures.catalogue",
    "tests.fixtures.designs",
    "tests.fixtures.orders",
]

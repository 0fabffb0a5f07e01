pytest_plugins = [
    "tests.fixtures.server",
    "tests.fixtures.accounts",
    "tests.fixtures.designs",
    "tests.fixtures.orders",
]

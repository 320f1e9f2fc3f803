pytest_plugins = [
    "tests.fixtures.database",
    "tests.fixtures.application",
    "tests.fixtures.family",
    "tests.fixtures.bookings",
    "tests.fixtures.commands",
    "tests.fixtures.logbook",
    "tests.fixtures.network",
    "tests.fixtures.production",
]

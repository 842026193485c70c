pytest_plugins = [
    "tests.events.fixtures",
    "tests.geo.fixtures",
    "tests.support.application",
    "tests.support.clients",
    "tests.support.commands",
    "tests.support.mailbox",
    "tests.support.sockets",
]

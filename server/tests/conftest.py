pytest_plugins = [
    "tests.support.application",
    "tests.support.clients",
    "tests.support.commands",
    "tests.support.sockets",
]

"""The operator CLI on the development database: `python -m dev.cli --help`."""

from dev.environment import apply_dev_defaults
from stoopsweep.cli import app

if __name__ == "__main__":
    apply_dev_defaults()
    app()

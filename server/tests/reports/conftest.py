import pytest

from tests.reports.factories import submit_report


@pytest.fixture
async def report(client, campaign):
    """An open report by the user of `client`."""
    return await submit_report(client, campaign)

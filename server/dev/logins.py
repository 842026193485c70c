"""Accounts of the demo data that the preview offers as test logins."""

from stoopsweep.core.schemas import ApiModel


class DemoLogin(ApiModel):
    label: str
    identifier: str
    display_name: str


VOLUNTEER_LOGIN = DemoLogin(label="Volunteer", identifier="volunteer@example.org", display_name="Sam Rivera")
ORGANIZER_LOGIN = DemoLogin(label="Organizer", identifier="organizer@example.org", display_name="Maya Okafor")
STAFF_LOGIN = DemoLogin(label="Partner staff", identifier="staff@example.org", display_name="Theo Marchetti")
DEMO_LOGINS = [VOLUNTEER_LOGIN, ORGANIZER_LOGIN, STAFF_LOGIN]

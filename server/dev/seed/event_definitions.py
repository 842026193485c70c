from dataclasses import dataclass
from datetime import time

from dateutil.relativedelta import SA, SU, WE, relativedelta

from stoopsweep.events.models import RepeatRule
from stoopsweep.events.schemas import EventRepeat


@dataclass(frozen=True)
class DemoEvent:
    title: str
    group_name: str
    position: tuple[float, float]
    meeting_point: str
    # The date, relative to today. None makes the event live.
    date_offset: relativedelta | None
    rsvp_count: int
    start_time: time = time(10)
    description: str = "We bring bags, gloves and grabbers. Wear closed shoes. Kids are welcome."
    capacity: int | None = None
    repeat: EventRepeat | None = None
    includes_volunteer_login: bool = False


NEXT_SATURDAY = relativedelta(days=1, weekday=SA)
NEXT_SUNDAY = relativedelta(days=1, weekday=SU)
LAST_SUNDAY = relativedelta(days=-1, weekday=SU(-1))

DEMO_EVENTS = [
    DemoEvent(
        "3rd Street monthly sweep",
        "3rd Street Block Club",
        (40.6716, -73.9811),
        "Corner of 6th Ave",
        relativedelta(days=-35, weekday=SA(-1)),
        rsvp_count=14,
        start_time=time(9, 30),
        description="We work up one side of the street and down the other, then have bagels on Maya's stoop.",
        repeat=EventRepeat(rule=RepeatRule.MONTHLY, count=6),
        includes_volunteer_login=True,
    ),
    DemoEvent(
        "After-school litter walk",
        "Eco Club",
        (40.6697, -73.9790),
        "School steps on 7th Ave",
        relativedelta(days=-1, weekday=WE(-1)),
        rsvp_count=6,
        start_time=time(15, 30),
        description="Counts for two service hours. Check in with the code on the steps.",
        repeat=EventRepeat(rule=RepeatRule.WEEKLY, count=2),
    ),
    DemoEvent(
        "Carroll Street Bridge cleanup", "Canal Keepers", (40.6780, -73.9888), "", LAST_SUNDAY, rsvp_count=9
    ),
    DemoEvent(
        "Gowanus Canal banks",
        "Canal Keepers",
        (40.6755, -73.9897),
        "3rd Street Bridge",
        NEXT_SUNDAY,
        rsvp_count=16,
        start_time=time(9),
        description="We clear the street ends before rain washes them into the canal. Wear boots.",
        includes_volunteer_login=True,
    ),
    DemoEvent(
        "Lakeside path cleanup",
        "Park Regulars",
        (40.6565, -73.9730),
        "Vanderbilt Playground",
        NEXT_SATURDAY,
        rsvp_count=17,
        capacity=24,
    ),
    DemoEvent(
        "4th Ave tree pits",
        "Canal Keepers",
        (40.6775, -73.9831),
        "Union St station",
        relativedelta(days=1, weekday=SU(2)),
        rsvp_count=8,
        start_time=time(11),
        description="Weeding and mulching. We have tools for eight.",
        capacity=8,
    ),
    DemoEvent(
        "Sunday morning sweep",
        "Vanderbilt Avenue Sweepers",
        (40.6787, -73.9683),
        "Vanderbilt Ave & St Marks Ave",
        NEXT_SUNDAY,
        rsvp_count=5,
        start_time=time(8, 30),
        repeat=EventRepeat(rule=RepeatRule.WEEKLY, count=3),
    ),
    DemoEvent(
        "Limpieza en Sunset Park",
        "Jardín Limpio",
        (40.6480, -74.0040),
        "The pool",
        NEXT_SATURDAY,
        rsvp_count=6,
    ),
    DemoEvent(
        "Astoria Park shoreline",
        "Astoria Litter League",
        (40.7790, -73.9230),
        "Under the Hell Gate Bridge",
        NEXT_SATURDAY,
        rsvp_count=4,
    ),
    DemoEvent(
        "Bleecker Street sweep",
        "Village Tidy Society",
        (40.7363, -74.0053),
        "Bleecker Playground",
        NEXT_SUNDAY,
        rsvp_count=7,
    ),
    DemoEvent(
        "St. Mary's Park cleanup",
        "Mott Haven Green Team",
        (40.8116, -73.9138),
        "Recreation center",
        NEXT_SATURDAY,
        rsvp_count=9,
    ),
    DemoEvent(
        "North Shore esplanade",
        "North Shore Crew",
        (40.6447, -74.0757),
        "Ferry terminal steps",
        NEXT_SUNDAY,
        rsvp_count=5,
    ),
    DemoEvent(
        "Washington Park sweep",
        "3rd Street Block Club",
        (40.6732, -73.9846),
        "Playground gate",
        None,
        rsvp_count=16,
        capacity=40,
        includes_volunteer_login=True,
    ),
]

"""Formats the records that commands print."""

from collections.abc import Mapping
from datetime import datetime
from zoneinfo import ZoneInfo


def format_record(title: str, fields: Mapping[str, object]) -> str:
    return "\n".join([title, *(f"  {label + ':':<13}{value}" for label, value in fields.items())])


def format_local_time(time: datetime | None, time_zone: str) -> str:
    return f"{time.astimezone(ZoneInfo(time_zone)):%a %Y-%m-%d %H:%M %Z}" if time else "none"

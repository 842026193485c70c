"""Commands that list what awaits an operator's decision, and what has had one."""

from collections.abc import Sequence

import typer

from stoopsweep.commands.execution import run_with_context
from stoopsweep.commands.output import format_local_time, format_record
from stoopsweep.core.context import Context
from stoopsweep.moderation.flags import list_flags_by_target
from stoopsweep.moderation.models import Flag
from stoopsweep.moderation.targets import (
    Target,
    get_target_details,
    list_hidden_targets,
    list_photo_urls,
    list_series_targets,
)
from stoopsweep.users.models import DEFAULT_DISPLAY_NAME, User

app = typer.Typer()


@app.command("list-flags")
def list_flags() -> None:
    """List flagged content and users, the longest waiting first."""

    async def describe_flagged_targets(context: Context) -> list[str]:
        flags_by_target = await list_flags_by_target(context)
        return [await _describe_target(context, target, flags) for target, flags in flags_by_target.items()]

    typer.echo("\n\n".join(run_with_context(describe_flagged_targets)) or "No open flags.")


@app.command("list-hidden")
def list_hidden() -> None:
    """List hidden content and suspended users."""

    async def describe_hidden_targets(context: Context) -> list[str]:
        return [await _describe_target(context, target) for target in await list_hidden_targets(context)]

    typer.echo("\n\n".join(run_with_context(describe_hidden_targets)) or "Nothing is hidden or suspended.")


async def _describe_target(context: Context, target: Target, flags: Sequence[Flag] = ()) -> str:
    """Users' text is printed with `repr`, which escapes line breaks and terminal control characters."""
    details = await get_target_details(context, target=target)
    fields: dict[str, object] = {"Status": details.status}
    if details.texts:
        fields["Content"] = " | ".join(repr(text) for text in details.texts if text)
    if (date_count := len(await list_series_targets(context, target=target))) > 1:
        fields["Series"] = f"{date_count} dates"
    if details.author_id is not None:
        author = await context.session.get_one(User, details.author_id)
        fields["Author"] = f"{author.display_name or DEFAULT_DISPLAY_NAME!r} (user {author.id})"
        public_url = str(context.settings.public_url).rstrip("/")
        photo_urls = await list_photo_urls(context, target=target, author_id=author.id)
        fields |= {f"Photo {number}": public_url + url for number, url in enumerate(photo_urls, 1)}
    fields |= {f"Flag {number}": _describe_flag(flag) for number, flag in enumerate(flags, 1)}
    return format_record(str(target), fields)


def _describe_flag(flag: Flag) -> str:
    flagger = f"user {flag.flagger_id}" if flag.flagger_id else "a deleted account"
    note = f" {flag.note!r}" if flag.note else ""
    return f"{flag.reason}{note}, {format_local_time(flag.created_at, 'UTC')}, by {flagger}"

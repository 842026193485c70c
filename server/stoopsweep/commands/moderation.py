"""Commands that act on content and accounts."""

from collections.abc import Awaitable, Sequence
from typing import Annotated, Protocol

import typer

from stoopsweep.commands.execution import run_with_context
from stoopsweep.core.context import Context, open_context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.moderation import accounts
from stoopsweep.moderation.content import hide_content, require_content, restore_content
from stoopsweep.moderation.flags import close_flags
from stoopsweep.moderation.models import TargetKind
from stoopsweep.moderation.references import resolve_reference
from stoopsweep.moderation.targets import (
    Target,
    get_target_details,
    list_authored_targets,
    list_series_targets,
)

KindArgument = Annotated[TargetKind, typer.Argument(case_sensitive=False, help="Kind of the targets.")]
ReferencesArgument = Annotated[
    list[str],
    typer.Argument(metavar="ID...", help="Ids as list-flags prints them, share links or photo URLs."),
]
UserArgument = Annotated[str, typer.Argument(metavar="USER", help="Id, e-mail address or phone number.")]
SeriesOption = Annotated[bool, typer.Option("--series", help="Include every date of a repeating event.")]

app = typer.Typer()


class ContentChange(Protocol):
    def __call__(self, context: Context, *, target: Target) -> Awaitable[None]: ...


@app.command("hide")
def hide_targets(
    kind: KindArgument, references: ReferencesArgument, include_series: SeriesOption = False
) -> None:
    """Remove content from the app and from every total, and close its flags."""
    _apply_change(hide_content, _find_content(kind, references, include_series=include_series))


@app.command("restore")
def restore_targets(
    kind: KindArgument, references: ReferencesArgument, include_series: SeriesOption = False
) -> None:
    """Make hidden content visible again, with its points."""
    _apply_change(restore_content, _find_content(kind, references, include_series=include_series))


@app.command("dismiss")
def dismiss_flags(kind: KindArgument, references: ReferencesArgument) -> None:
    """Close the flags on content or a user without any other change."""

    async def close_target_flags(context: Context) -> int:
        total_count = 0
        for reference in references:
            target = await resolve_reference(context, kind=kind, reference=reference)
            flag_count = await close_flags(context, target=target)
            if flag_count == 0:
                raise NotFoundError(f"Target {target} has no open flags")
            total_count += flag_count
        return total_count

    typer.echo(f"Flags dismissed: {run_with_context(close_target_flags)}")


@app.command("suspend")
def suspend_user(
    reference: UserArgument,
    should_hide_content: Annotated[
        bool, typer.Option("--hide-content", help="Also hide all of the user's cleanups and reports.")
    ] = False,
) -> None:
    """Sign a user out everywhere and refuse further sign-ins."""
    user = _find_user(reference)
    run_with_context(lambda context: accounts.suspend_user(context, user_id=user.id))
    typer.echo(f"{user} is suspended")
    if should_hide_content:
        targets = run_with_context(lambda context: list_authored_targets(context, user_id=user.id))
        _apply_change(hide_content, targets)


@app.command("reinstate")
def reinstate_user(reference: UserArgument) -> None:
    """Let a suspended user sign in again. Hidden content stays hidden."""
    user = _find_user(reference)
    run_with_context(lambda context: accounts.reinstate_user(context, user_id=user.id))
    typer.echo(f"{user} can sign in")


@app.command("reset-profile")
def reset_profile(reference: UserArgument) -> None:
    """Replace a user's display name with the default and delete their avatar."""
    user = _find_user(reference)
    run_with_context(lambda context: accounts.reset_profile(context, user_id=user.id))
    typer.echo(f"{user} has the default name and no avatar")


def _find_user(reference: str) -> Target:
    return run_with_context(
        lambda context: resolve_reference(context, kind=TargetKind.USER, reference=reference)
    )


def _find_content(kind: TargetKind, references: Sequence[str], *, include_series: bool) -> list[Target]:
    """Resolve every reference before the first change, so that a mistyped one changes nothing."""

    async def resolve_references(context: Context) -> list[Target]:
        targets = []
        for reference in references:
            target = await resolve_reference(context, kind=kind, reference=reference)
            await require_content(context, target=target)
            targets += await list_series_targets(context, target=target) if include_series else [target]
        return targets

    return run_with_context(resolve_references)


def _apply_change(change: ContentChange, targets: Sequence[Target]) -> None:
    """Commit each target separately: the rollup rows of several cleanups have no common lock order."""

    async def change_targets(command_context: Context) -> None:
        for number, target in enumerate(targets, 1):
            async with open_context(command_context.runtime) as context:
                await change(context, target=target)
                details = await get_target_details(context, target=target)
            typer.echo(f"[{number}/{len(targets)}] {target} is {details.status}")

    run_with_context(change_targets)

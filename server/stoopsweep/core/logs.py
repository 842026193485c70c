"""JSON logs of the production processes.

Values that no one has reviewed never reach a log: exception messages and the arguments of libraries'
records can quote rows, addresses and query strings, so both are omitted instead of being scanned.
"""

import logging
import sys
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import EventDict, Processor

UVICORN_LOGGER_NAMES = ("uvicorn", "uvicorn.error", "uvicorn.access", "uvicorn.asgi")


def configure_logging(level: str) -> None:
    """Write the application's events from `level` up, and libraries' warnings and errors, to stdout."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _replace_exception_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setLevel(logging.WARNING)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            structlog.processors.JSONRenderer(),
            foreign_pre_chain=[structlog.stdlib.add_logger_name, _keep_first_line, *shared_processors],
            # The event is the record's format string, without its arguments.
            use_get_message=False,
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    for name in UVICORN_LOGGER_NAMES:
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.propagate = True


def _keep_first_line(_: object, __: str, event: EventDict) -> EventDict:
    """asyncio and `warnings` append object representations on further lines."""
    event["event"] = event["event"].strip().partition("\n")[0]
    return event


def _replace_exception_info(_: object, __: str, event: EventDict) -> EventDict:
    """Describe the exception and its causes by type and stack alone."""
    exception_info = event.pop("exc_info", None)
    if exception_info is True:
        exception_info = sys.exc_info()
    error = exception_info[1] if isinstance(exception_info, tuple) else exception_info
    if isinstance(error, BaseException):
        event["exceptions"] = [_describe_exception(cause) for cause in _walk_causes(error)]
    return event


def _walk_causes(error: BaseException | None) -> Iterator[BaseException]:
    visited_ids = set()
    while error is not None and id(error) not in visited_ids:
        visited_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


def _describe_exception(error: BaseException) -> dict[str, object]:
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }

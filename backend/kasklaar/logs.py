"""One JSON object per line on stdout, for this package, uvicorn and every library."""

import logging
import re
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor

SENSITIVE_TEXT = re.compile(
    r"""
    (?<![^\s"<(]) [^\s"<(@]* (?:@|%40) [^\s">)]+  # e-mail address
    | eyJ[\w.-]+                                  # token
    | \b\d{6}\b                                   # sign-in code
    | \?[^\s"]+                                   # query string
    """,
    re.VERBOSE,
)


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.ExceptionRenderer(_describe_exceptions),
                _redact_values,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # RequestLogMiddleware and the scheduler write these records instead.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("apscheduler").setLevel(logging.WARNING)


def _describe_exceptions(exc_info: ExcInfo) -> list[dict[str, object]]:
    """List the exception and its causes without their messages, which can quote any input."""
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "frames": [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(error.__traceback__)
            ],
        }
        for error in errors
    ]


def _redact_values(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    return {
        key: SENSITIVE_TEXT.sub("[redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }

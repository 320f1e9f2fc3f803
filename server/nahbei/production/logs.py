"""Logging that cannot leak what a user entered."""

import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Prints the types and stack frames of exceptions. Their messages may quote input."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the full text of the exception here.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        lines = []
        error = exception_info[1]
        while error is not None:
            lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
            lines.extend(traceback.format_tb(error.__traceback__))
            error = error.__cause__
        return "".join(lines).rstrip()


def configure_logging() -> None:
    """Send all warnings and errors, including uvicorn's, through `RedactingFormatter`."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    handler.setLevel(logging.WARNING)
    logging.basicConfig(handlers=[handler], force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
    # Access log lines hold IP addresses, search terms and the tokens of links.
    logging.getLogger("uvicorn.access").disabled = True

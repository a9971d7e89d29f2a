"""JSON logs that hold no URL, request text, purchase proof or client address."""

import logging

import structlog


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ]
    )
    # The access log prints client addresses. The HTTP client's loggers print URLs, and a Google
    # Play URL contains the purchase token.
    logging.getLogger("uvicorn.access").disabled = True
    for logger_name in ("httpx", "httpcore"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)

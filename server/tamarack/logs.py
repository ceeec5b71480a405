"""Logging that never contains a visitor's address or push token."""

import logging
from typing import Any


class WebSocketAccessFilter(logging.Filter):
    """Drops uvicorn's WebSocket access lines, which `access_log=False` does not cover."""

    def filter(self, record: logging.LogRecord) -> bool:
        message = str(record.msg)
        return '"WebSocket ' not in message and not message.startswith("connection ")


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "filters": {"websocket_access": {"()": WebSocketAccessFilter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    # Libraries stay at WARNING: at INFO, HTTP clients log URLs that contain push tokens.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "tamarack": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO", "filters": ["websocket_access"]},
    },
}

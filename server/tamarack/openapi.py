"""Write `openapi.json`: `python -m tamarack.openapi`. Needs no database and no settings."""

import json
from pathlib import Path

from tamarack.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")

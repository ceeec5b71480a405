"""Creates the development keys: `python -m dev.push.keys DIRECTORY`. Existing ones are kept."""

from contextlib import suppress
from pathlib import Path

import typer

from tamarack.push.keys import create_key_file

APNS_KEY_NAME = "apns.p8"
VAPID_KEY_NAME = "vapid.pem"


def create_development_keys(directory: Path) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    for name in (APNS_KEY_NAME, VAPID_KEY_NAME):
        with suppress(FileExistsError):
            create_key_file(directory / name)


if __name__ == "__main__":
    typer.run(create_development_keys)

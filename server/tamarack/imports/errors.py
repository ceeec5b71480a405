"""Import failures. Messages are shown to staff word for word."""


class FileError(Exception):
    """The whole file cannot be imported. `option` names the setting that may fix that."""

    def __init__(self, message: str, option: str | None = None) -> None:
        super().__init__(message)
        self.option = option


class RowError(Exception):
    """One row is rejected because of `field`, which is None if no single field is at fault."""

    def __init__(self, field: str | None, message: str, option: str | None = None) -> None:
        super().__init__(message)
        self.field = field
        self.option = option

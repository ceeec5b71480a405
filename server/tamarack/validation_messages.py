"""Translates pydantic's validation errors into messages for staff."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic.alias_generators import to_camel

MAX_FIELD_ERRORS = 50

REQUIRED_MESSAGE = "This is required."

# Keys are pydantic error types. Placeholders come from the error's `ctx`.
MESSAGES = {
    "missing": REQUIRED_MESSAGE,
    "value_error": "{error}",
    "json_invalid": "The request is not valid JSON.",
    "string_too_short": "Use at least {min_length:,} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_unicode": "This contains a character that can’t be saved. Retype it.",
    "too_short": "Add at least {min_length:,}.",
    "too_long": "The limit is {max_length:,}.",
    "greater_than_equal": "Enter {ge:,.0f} or more.",
    "less_than_equal": "Enter {le:,.0f} or less.",
    "enum": "Choose one of {expected}.",
    "literal_error": "Choose one of {expected}.",
    "finite_number": "Enter a number.",
    "timezone_aware": "Include the time zone, such as 2027-07-03T18:00:00Z.",
}

# Keys are the first word of an error type, such as `float` in `float_parsing`.
TYPE_MESSAGES = {
    "bool": "Choose yes or no.",
    "date": "Enter a valid date.",
    "datetime": "Enter a valid date and time.",
    "float": "Enter a number.",
    "int": "Enter a whole number.",
}


def describe_validation_error(error: Mapping[str, Any]) -> str:
    error_type, context = error["type"], error.get("ctx", {})
    is_blank = error.get("input") in (None, "")
    if error_type == "string_too_short" and context["min_length"] == 1:
        return REQUIRED_MESSAGE
    if is_blank and error_type not in ("value_error", "json_invalid"):
        return REQUIRED_MESSAGE
    if error_type == "value_error" and "error" not in context:
        # `EmailStr` reports this type with a `reason` instead.
        return str(error["msg"])
    if error_type in MESSAGES:
        return MESSAGES[error_type].format(**context)
    return TYPE_MESSAGES.get(error_type.partition("_")[0], "This value isn’t valid.")


def get_field_path(error: Mapping[str, Any]) -> str:
    """Return `hours.0.open` for the location `("body", "hours", 0, "open")`."""
    source, *path = error["loc"]
    if not path or error["type"] == "json_invalid":
        return str(source)
    # An error in a validated default carries the attribute's name instead of its alias.
    return ".".join(to_camel(str(part)) for part in path)


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> dict[str, str]:
    return {
        get_field_path(error): describe_validation_error(error)
        for error in errors[:MAX_FIELD_ERRORS]
    }

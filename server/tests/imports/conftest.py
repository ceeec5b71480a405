import pytest

from tests.factories import create_property


@pytest.fixture
def park():
    """Cedar Falls State Park, at latitude 42 and longitude -74, in New York's time zone."""
    return create_property()

import pytest

from tests.editing.kinds import KINDS


@pytest.fixture(params=KINDS, ids=lambda kind: kind.collection)
def kind(request):
    """Runs a test once for each kind of content."""
    return request.param

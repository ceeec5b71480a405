from contextlib import ExitStack

import pytest

from tests.faults.support import run_server


@pytest.fixture
def start_server(tmp_path):
    """Starts a server with additional environment variables. It stops when the test ends."""
    with ExitStack() as stack:
        yield lambda **variables: stack.enter_context(run_server(tmp_path, **variables))

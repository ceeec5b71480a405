"""Schemathesis generates valid and invalid requests for every operation. None may give a 5xx."""

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from passlib.hash import bcrypt_sha256
from schemathesis import GenerationMode

from tamarack.accounts.models import Role, User
from tamarack.database import open_transaction
from tamarack.openapi import OPENAPI_PATH
from tests import factories

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
EXAMPLES_PER_OPERATION = 12

# Every record has this id, so that a request can get past "not found".
EXISTING_ID = "existing"
EXISTING_REFERENCES = {
    "id": EXISTING_ID,
    "regionId": EXISTING_ID,
    "propertyId": EXISTING_ID,
    "propertyIds": [EXISTING_ID],
    "amenityIds": [EXISTING_ID],
    "version": 1,
}
CREDENTIALS = {"email": "admin@example.org", "password": "a long test password"}


@pytest.fixture
def admin_client(client):
    password_hash = bcrypt_sha256.using(rounds=4).hash(CREDENTIALS["password"])
    with open_transaction() as session:
        session.add(
            User(
                name="Admin",
                email=CREDENTIALS["email"],
                role=Role.ADMIN,
                password_hash=password_hash,
            )
        )
    client.post("/admin/auth/login", json=CREDENTIALS).raise_for_status()
    return client


@pytest.fixture
def existing_content():
    factories.create_region(id=EXISTING_ID)
    factories.create_amenity(id=EXISTING_ID)
    factories.create_shop_category(id=EXISTING_ID)
    factories.create_property(id=EXISTING_ID, region_id=EXISTING_ID)
    factories.create_trail(id=EXISTING_ID, property_id=EXISTING_ID)
    factories.create_map_feature(id=EXISTING_ID, property_id=EXISTING_ID)
    factories.create_must_see(id=EXISTING_ID, property_id=EXISTING_ID)
    factories.create_event(id=EXISTING_ID, property_id=EXISTING_ID)
    factories.create_alert_group(id=EXISTING_ID, property_ids=[EXISTING_ID])


def use_existing_references(case):
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update(
                {key: EXISTING_REFERENCES[key] for key in values if key in EXISTING_REFERENCES}
            )


def send_case(client, case):
    """Schemathesis describes requests for the `requests` library, so that encodes them."""
    arguments = case.as_transport_kwargs(base_url=str(client.base_url))
    # A generated cookie would replace the login.
    request = requests.Request(**arguments | {"cookies": None}).prepare()
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    return client.request(request.method, request.url, headers=headers, content=request.body)


@pytest.mark.usefixtures("existing_content")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_request_causes_a_server_error(admin_client, operation):
    cases = st.one_of(operation.as_strategy(mode) for mode in GenerationMode)

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases, refers_to_existing=st.booleans())
    def check_case(case, refers_to_existing):
        if refers_to_existing:
            use_existing_references(case)
        assert send_case(admin_client, case).status_code < 500

    check_case()

    # Whatever was accepted must also be publishable.
    assert admin_client.get("/content").status_code == 200

from tests.push.support import PLATFORMS, get_counts, post_alert, wait_until


def test_a_database_restart_mid_send_loses_nothing(
    gateway, editor_client, park, start_worker, database_proxy, monkeypatch
):
    phone_ids = [gateway.register_phone(platform, park.id) for platform in PLATFORMS]
    for platform in PLATFORMS:
        gateway.set_fault(platform)
    with monkeypatch.context() as environment:
        environment.setenv("DATABASE_URL", database_proxy.database_url)
        start_worker()
    interrupted_group = post_alert(editor_client, park.id)
    wait_until(lambda: len(gateway.get_notifications()) == 2)

    database_proxy.start_outage()
    gateway.release_responses()
    later_group = post_alert(editor_client, park.id)
    wait_until(lambda: database_proxy.refusal_count > 5)
    database_proxy.end_outage()

    for group in (interrupted_group, later_group):
        wait_until(lambda group=group: get_counts(editor_client, group)["sent"] == 2)
    received = {
        (item["phoneId"], item["notification"]["groupId"]) for item in gateway.get_requests()
    }
    assert received == {
        (phone_id, group["id"])
        for phone_id in phone_ids
        for group in (interrupted_group, later_group)
    }

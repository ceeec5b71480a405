"""`tamarack worker` as a real process."""

from collections import Counter

import pytest

from tamarack.push.dispatch import BATCH_SIZE
from tests.push.support import PLATFORMS, expand_entries, get_counts, post_alert, wait_until


def wait_until_sent(editor_client, group, count):
    expected = {"queued": 0, "sent": count, "failed": 0}
    wait_until(lambda: get_counts(editor_client, group) == expected)


def test_a_worker_killed_mid_send_loses_nothing_and_repeats_collapse(
    gateway, editor_client, park, platform, start_worker
):
    phone_ids = gateway.register_phones(platform, [park.id], 20)
    gateway.set_fault(platform, count=20)
    group = post_alert(editor_client, park.id)
    worker = start_worker()
    wait_until(gateway.get_notifications)

    worker.kill()
    worker.wait()
    gateway.release_responses()
    start_worker()
    wait_until_sent(editor_client, group, 20)

    notified_ids = gateway.get_notified_phone_ids()
    assert set(notified_ids) == set(phone_ids)
    assert len(notified_ids) > 20
    assert {item["groupId"] for item in gateway.get_notifications()} == {group["id"]}


def test_sigterm_finishes_the_batch_in_progress(gateway, editor_client, park, start_worker):
    gateway.register_phone("webpush", park.id)
    gateway.set_fault("webpush")
    group = post_alert(editor_client, park.id)
    worker = start_worker()
    wait_until(gateway.get_notifications)

    worker.terminate()
    gateway.release_responses()

    assert worker.wait() == 0
    assert get_counts(editor_client, group) == {"queued": 0, "sent": 1, "failed": 0}


def test_two_workers_share_the_queue_and_send_nothing_twice(
    gateway, editor_client, park, start_worker
):
    count = 5 * BATCH_SIZE
    phone_ids = gateway.register_phones("webpush", [park.id], count)
    gateway.set_fault("webpush", count=count)
    start_worker()
    start_worker()

    group = post_alert(editor_client, park.id)
    # One worker holds two batches at most, so four prove that both are sending.
    wait_until(lambda: len(gateway.get_notifications()) == 4 * BATCH_SIZE)
    gateway.release_responses()
    wait_until_sent(editor_client, group, count)

    assert Counter(gateway.get_notified_phone_ids()) == Counter(phone_ids)


@pytest.mark.parametrize(("stalled", "healthy"), [PLATFORMS, PLATFORMS[::-1]])
def test_a_stalled_platform_does_not_delay_the_other(
    gateway, editor_client, park, start_worker, stalled, healthy
):
    stalled_count = 2 * BATCH_SIZE + 1
    gateway.register_phones(stalled, [park.id], stalled_count)
    gateway.set_fault(stalled, count=10 * stalled_count)
    post_alert(editor_client, park.id)
    worker = start_worker()
    wait_until(gateway.get_requests)

    gateway.register_phone(healthy, park.id)
    group = post_alert(editor_client, park.id)
    wait_until(lambda: get_counts(editor_client, group)["sent"] == 1)

    assert "Timeout" not in worker.read_log()


def test_sending_resumes_after_every_request_timed_out(
    gateway, editor_client, park, platform, start_worker, monkeypatch
):
    monkeypatch.setenv("PUSH_TIMEOUT_SECONDS", "4")
    gateway.register_phones(platform, [park.id], BATCH_SIZE)
    # These responses are never released.
    gateway.set_fault(platform, count=BATCH_SIZE)
    start_worker()

    group = post_alert(editor_client, park.id)

    wait_until_sent(editor_client, group, BATCH_SIZE)


def test_the_log_names_failures_but_no_token(gateway, editor_client, park, start_worker):
    phone_ids = [gateway.register_phone(platform, park.id) for platform in PLATFORMS]
    gateway.set_fault("apns", status=500, body={"reason": "InternalServerError"})
    gateway.set_fault("webpush", status=429)
    worker = start_worker()

    wait_until_sent(editor_client, post_alert(editor_client, park.id), 2)

    log = worker.read_log()
    assert "apns: 1 × HTTP 500 InternalServerError" in log
    assert "webpush: 1 × HTTP 429" in log
    assert not any(secret in log for secret in [*phone_ids, "webpush.", "127.0.0.1"])


@pytest.mark.usefixtures("without_credentials")
def test_a_worker_without_credentials_runs_and_says_so(start_worker):
    worker = start_worker()

    worker.terminate()

    assert worker.wait() == 0
    assert "Push is not set up" in worker.read_log()


@pytest.mark.usefixtures("without_apns")
def test_a_platform_without_credentials_gets_no_deliveries(gateway, editor_client, park):
    for platform in PLATFORMS:
        gateway.register_phone(platform, park.id)
    group = post_alert(editor_client, park.id)

    expand_entries()

    assert get_counts(editor_client, group) == {"queued": 1, "sent": 0, "failed": 0}

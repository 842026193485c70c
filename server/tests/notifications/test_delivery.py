import pytest
from sqlalchemy import select

from stoopsweep.core.worker import run_job
from stoopsweep.notifications import tasks
from stoopsweep.notifications.models import NotificationKind
from stoopsweep.users.models import User
from tests.notifications.steps import send_notification
from tests.support.fakes import SentMessage, raise_connection_error
from tests.users.factories import create_block, create_user

CANCELLATION = {"kind": NotificationKind.EVENT_CANCELLED, "title": "Cancelled", "body": "No sweep today."}
CANCELLATION_TEXT = (
    "Cancelled\nNo sweep today.\n"
    "https://stoopsweep.example.org/share/events/00000000-0000-4000-8000-000000000001"
)


async def test_notification_is_pushed_to_its_recipient(runtime, push_sender):
    user = await create_user(runtime)

    await send_notification(runtime, user)

    assert [(message.user_id, message.title, message.body) for message in push_sender.messages] == [
        (user.id, "New event", "Park sweep on Saturday")
    ]


async def test_excluded_user_is_not_notified(runtime, push_sender):
    user = await create_user(runtime)

    await send_notification(runtime, user, excluded_user_id=user.id)

    assert push_sender.messages == []


async def test_deleted_account_is_not_notified(runtime, clock, push_sender):
    user = await create_user(runtime, identifier=None, deletion_requested_at=clock.now)

    await send_notification(runtime, user)

    assert push_sender.messages == []


async def test_recipient_who_blocked_the_mentioned_user_is_not_notified(runtime, push_sender):
    user, blocked_user = await create_user(runtime), await create_user(runtime)
    await create_block(runtime, blocker=user, blocked=blocked_user)

    await send_notification(runtime, user, mentioned_user_id=blocked_user.id)

    assert push_sender.messages == []


async def test_cancellation_is_also_sent_by_email(runtime, email_sender):
    user = await create_user(runtime, identifier="ada@example.org")

    await send_notification(runtime, user, **CANCELLATION)

    assert email_sender.messages == [
        SentMessage(recipient="ada@example.org", subject="Cancelled", body=CANCELLATION_TEXT)
    ]


async def test_cancellation_is_also_sent_by_sms(runtime, sms_sender):
    user = await create_user(runtime, identifier="+12125550123")

    await send_notification(runtime, user, **CANCELLATION)

    assert sms_sender.messages == [SentMessage(recipient="+12125550123", body=CANCELLATION_TEXT)]


async def test_new_event_is_not_sent_by_email(runtime, email_sender):
    await send_notification(runtime, await create_user(runtime))

    assert email_sender.messages == []


async def test_repeated_delivery_job_sends_nothing_twice(runtime, push_sender):
    await send_notification(runtime, await create_user(runtime))

    await run_job(runtime, tasks.deliver_notifications, {})

    assert len(push_sender.messages) == 1


async def test_delivery_continues_past_one_batch(runtime, push_sender, monkeypatch):
    monkeypatch.setattr(tasks, "DELIVERY_BATCH_SIZE", 2)
    for _ in range(5):
        await create_user(runtime)

    await send_notification(runtime, user_ids=select(User.id))

    assert len({message.user_id for message in push_sender.messages}) == 5


async def test_periodic_job_delivers_after_broker_outage(runtime, push_sender, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.job_queue, "enqueue_job", raise_connection_error)
        await send_notification(runtime, await create_user(runtime))

    await run_job(runtime, tasks.deliver_notifications, {})

    assert [message.title for message in push_sender.messages] == ["New event"]


async def test_email_is_sent_after_the_broker_lost_its_job(runtime, clock, email_sender, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.job_queue, "enqueue_job", raise_connection_error)
        await send_notification(runtime, await create_user(runtime), **CANCELLATION)
        await run_job(runtime, tasks.deliver_notifications, {})

    clock.advance_time(minutes=10)
    await run_job(runtime, tasks.deliver_notifications, {})

    assert [message.subject for message in email_sender.messages] == ["Cancelled"]


@pytest.mark.parametrize(("outage_hours", "expected_count"), [(71, 1), (72, 0)])
async def test_failed_email_is_retried_for_three_days(
    runtime, clock, email_sender, monkeypatch, outage_hours, expected_count
):
    with monkeypatch.context() as patch:
        patch.setattr(email_sender, "send_email", raise_connection_error)
        await send_notification(runtime, await create_user(runtime), **CANCELLATION)

    clock.advance_time(hours=outage_hours)
    await run_job(runtime, tasks.deliver_notifications, {})

    assert len(email_sender.messages) == expected_count


async def test_sent_email_is_not_repeated(runtime, clock, email_sender):
    await send_notification(runtime, await create_user(runtime), **CANCELLATION)

    clock.advance_time(hours=1)
    await run_job(runtime, tasks.deliver_notifications, {})

    assert len(email_sender.messages) == 1

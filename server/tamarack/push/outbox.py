from sqlalchemy.orm import Session

from tamarack.alerts.models import AlertGroup


def enqueue_alert_push(session: Session, group: AlertGroup) -> None:
    """Queue a push for `group`, which is flushed, in the caller's transaction.

    Called on posting, on escalation to closure, and when an edit adds properties.
    """

import { useStore } from 'zustand';
import './notificationTray.css';
import type { PreviewPush } from './previewPush';

/** Draws what the phone's system would: one banner per notification, over the app. */
export function NotificationTray({ push }: { push: PreviewPush }) {
  const notifications = useStore(push.tray);
  if (notifications.length === 0) {
    return null;
  }
  return (
    <ul className="notification-tray" aria-label="Notifications">
      {notifications.map(notification => (
        <li key={notification.groupId} className="notification">
          <button
            type="button"
            className="notification-content"
            onClick={() => {
              push.dismissNotification(notification.groupId);
              push.emitOpen(notification);
            }}
          >
            <i className="notification-icon" />
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
          </button>
          <button
            type="button"
            className="notification-dismiss"
            onClick={() => push.dismissNotification(notification.groupId)}
          >
            Clear
          </button>
        </li>
      ))}
    </ul>
  );
}

import { notifications } from '@mantine/notifications';

export function notifySuccess(message: string) {
  notifications.show({ message, role: 'status' });
}

export function notifyError({ message }: { message: string }) {
  notifications.show({ message, color: 'closure', autoClose: false });
}

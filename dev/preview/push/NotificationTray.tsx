import type { FakePush } from '../../fakes/fakePush';

export function NotificationTray(_props: { push: FakePush }) {
  return null;
}

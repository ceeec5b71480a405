export function PushDeliveryCounts(_: { groupId: string }) {
  return null;
}

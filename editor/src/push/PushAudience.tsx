export function PushAudience(_: { propertyIds: string[] }) {
  return null;
}

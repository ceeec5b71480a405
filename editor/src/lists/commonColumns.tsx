import { Age } from '../time/Age';

export const UPDATED_COLUMN = {
  header: 'Updated',
  sort: 'updatedAt',
  isSecondary: true,
  render: ({ updatedAt }: { updatedAt: string }) => <Age instant={updatedAt} />,
} as const;

export const PROPERTY_COLUMN = {
  header: 'Property',
  sort: 'propertyName',
  render: ({ propertyName }: { propertyName: string }) => propertyName,
} as const;

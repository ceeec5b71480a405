import type { Schemas } from '../api/client';

export const ROLE_LABELS: Record<Schemas['Role'], string> = {
  editor: 'Editor',
  admin: 'Admin',
};

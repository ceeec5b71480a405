import { Button } from '@mantine/core';
import { Plus } from 'lucide-react';
import { Link } from 'react-router';

export function AddButton({ to, children }: { to: string; children: string }) {
  return (
    <Button component={Link} to={to} leftSection={<Plus size={18} />}>
      {children}
    </Button>
  );
}

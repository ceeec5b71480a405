import { Group, Text } from '@mantine/core';

import logoUrl from '../../../src/assets/logo.svg';

export function LogoMark({ size }: { size: number }) {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}

export function Logo() {
  return (
    <Group gap="xs" wrap="nowrap">
      <LogoMark size={36} />
      <Text component="span" ff="heading" fw={700} size="lg">
        Tamarack
      </Text>
    </Group>
  );
}

import { Center } from '@mantine/core';

import { LogoMark } from '../components/Logo';

export function SplashScreen() {
  return (
    <Center h="100dvh" role="status" aria-label="Loading">
      <title>Tamarack</title>
      <LogoMark size={72} />
    </Center>
  );
}

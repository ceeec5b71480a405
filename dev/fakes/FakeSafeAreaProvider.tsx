import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

/** A phone with a notch and a home bar. */
const SIMULATED_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

export function FakeSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={SIMULATED_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

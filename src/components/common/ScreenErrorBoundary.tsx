import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { ILLUSTRATIONS } from '../../styles/illustrations';
import { EmptyState } from './EmptyState';
import { Screen, screenStyles } from './Screen';
import { ScreenHeader } from './ScreenHeader';

function CrashedScreen({ resetErrorBoundary }: FallbackProps) {
  const isStackScreen = useNavigation().getState()?.type === 'stack';
  return (
    <Screen>
      {isStackScreen && <ScreenHeader title="" />}
      <ScrollView contentContainerStyle={screenStyles.content}>
        <EmptyState
          illustration={ILLUSTRATIONS.lakeDusk}
          title="Something went wrong"
          message="This screen ran into a problem. Your passes and favorites are safe."
          actionLabel="Try again"
          onAction={resetErrorBoundary}
        />
      </ScrollView>
    </Screen>
  );
}

/** Confines a crash to one screen, so the wallet stays reachable. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>
  );
}

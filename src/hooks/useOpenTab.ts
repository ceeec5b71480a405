import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParamList } from '../navigation/routes';

/** Returns a function that closes the stack's screens and shows a tab. */
export function useOpenTab(): (
  target: NavigatorScreenParams<TabParamList>,
) => void {
  const navigation = useNavigation();
  return useCallback(
    target => navigation.navigate('Tabs', target, { pop: true }),
    [navigation],
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/AppContext';
import { useIsForeground } from './useDevice';

/** Keeps the display bright and awake while the calling screen is visible. */
export function useFullBrightness(): void {
  const { brightness } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isFocused && isForeground) {
      brightness.maximizeBrightness();
      return () => brightness.restoreBrightness();
    }
  }, [brightness, isFocused, isForeground]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` and does not leave the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}

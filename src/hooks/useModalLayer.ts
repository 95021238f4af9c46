import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { countModalLayer } from '../overlays';

/** For a dialog or sheet: it takes Android's back button, and screen readers skip the screen beneath it. */
export function useModalLayer(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    Keyboard.dismiss();
    countModalLayer(1);
    const backButton =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            goBack();
            return true;
          })
        : null;
    return () => {
      countModalLayer(-1);
      backButton?.remove();
    };
  }, []);
}

import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { addModalLayer } from '../overlays';

/** For a dialog or sheet: it takes Android's back button, and screen readers skip the screen beneath it. */
export function useModalLayer(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    Keyboard.dismiss();
    const removeLayer = addModalLayer(() => goBack());
    const backButton =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            goBack();
            return true;
          })
        : null;
    return () => {
      removeLayer();
      backButton?.remove();
    };
  }, []);
}

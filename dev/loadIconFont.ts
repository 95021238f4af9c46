import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';

/** On a phone the font is part of the native project. */
export const loadIconFont = (): Promise<void> => loadAsync({ MaterialDesignIcons: iconFont });

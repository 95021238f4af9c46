import { Platform } from 'react-native';

/** VoiceOver says nothing for the tab role. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

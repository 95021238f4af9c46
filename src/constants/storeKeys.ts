/** Every key that the app keeps in AsyncStorage. */
export const storeKeys = {
  settings: 'duskstride.settings',
} as const;

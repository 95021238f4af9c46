/** Every key that the app keeps in AsyncStorage. */
export const storeKeys = {
  settings: 'duskstride.settings',
  backupStatus: 'duskstride.backupStatus',
  analyticsQueue: 'duskstride.analyticsQueue',
  notificationsAsked: 'duskstride.notificationsAsked',
} as const;

import type { Translate } from '../i18n/translations';
import { isBuiltinId } from './builtins';
import type { ActivityType } from './types';

export const activityName = ({ id, name, builtin }: ActivityType, t: Translate): string =>
  builtin && isBuiltinId(id) ? t(`activityNames.${id}`) : name;

import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';
import { setArchived } from '../../activities/actions';
import { drawableIcon } from '../../activities/icons';
import type { ActivityType } from '../../activities/types';
import { IconButton, Row } from '../../components';
import { colors, layouts } from '../../constants/theme';
import { useAttempt, useCore, useLocale } from '../../hooks';
import { showToast } from '../../overlays';

interface Props {
  type: ActivityType;
}

const ActivityTypeRow: FC<Props> = ({ type: { id, name, icon, builtin, archived } }) => {
  const navigation = useNavigation();
  const core = useCore();
  const { t } = useLocale();
  const attempt = useAttempt();

  const toggleArchived = async (): Promise<void> => {
    await setArchived(core, id, !archived);
    showToast({
      message: t(archived ? 'activities.nowUnarchived' : 'activities.nowArchived', { name }),
      undo: () => setArchived(core, id, archived),
    });
  };

  return (
    <View style={layouts.row}>
      <View style={layouts.fill}>
        <Row
          icon={drawableIcon(icon)}
          label={name}
          onPress={builtin ? undefined : () => navigation.navigate('ActivityTypeForm', { id })}
        />
      </View>
      <IconButton
        icon={archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline'}
        size={20}
        color={archived ? colors.accentText : colors.faintText}
        label={t(archived ? 'activities.unarchiveNamed' : 'activities.archiveNamed', { name })}
        onPress={() => attempt(toggleArchived)}
      />
    </View>
  );
};

export default ActivityTypeRow;

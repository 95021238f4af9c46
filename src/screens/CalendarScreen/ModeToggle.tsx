import { memo } from 'react';
import { View } from 'react-native';
import { CALENDAR_MODES, type CalendarMode } from '../../calendar/types';
import { Chip, type IconName } from '../../components';
import { useLocale } from '../../hooks';
import { styles } from './styles';

interface Props {
  mode: CalendarMode;
  onChange: (mode: CalendarMode) => void;
}

const ICONS: Record<CalendarMode, IconName> = {
  sleep: 'weather-night',
  workouts: 'run',
  combined: 'view-grid-outline',
};

const ModeToggle = ({ mode, onChange }: Props) => {
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('calendar.show')} style={styles.modes}>
      {CALENDAR_MODES.map((choice) => (
        <Chip
          key={choice}
          icon={ICONS[choice]}
          label={t(choice === 'combined' ? 'calendar.combined' : `common.${choice}`)}
          isSelected={choice === mode}
          onPress={() => onChange(choice)}
          style={styles.mode}
        />
      ))}
    </View>
  );
};

export default memo(ModeToggle);

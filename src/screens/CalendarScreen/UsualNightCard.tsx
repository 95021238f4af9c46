import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { Button, IconButton } from '../../components';
import { colors, typography } from '../../constants/theme';
import { useAttempt, useCore, useLocale, useToday } from '../../hooks';
import { showToast } from '../../overlays';
import { logTodaysNight } from '../../sleep/actions';
import { describeTimes } from '../../sleep/describe';
import type { SleepTimes } from '../../sleep/types';
import { styles } from './styles';

interface Props {
  times: SleepTimes;
}

const UsualNightCard = ({ times }: Props) => {
  const navigation = useNavigation();
  const core = useCore();
  const { t, format } = useLocale();
  const today = useToday();
  const attempt = useAttempt();

  const log = async (): Promise<void> => {
    const logged = await logTodaysNight(core, times);
    if (logged) {
      core.services.analytics.track('night-logged-in-one-tap');
      const duration = format.duration(logged.night.durationMin);
      showToast({ message: t('calendar.nightLogged', { duration }), undo: logged.undo });
    }
  };

  return (
    <View style={styles.usualNight}>
      <View accessible style={styles.usualNightTexts}>
        <Text style={typography.label}>{t('calendar.usualNight')}</Text>
        <Text style={typography.caption}>{describeTimes(times, format)}</Text>
      </View>
      <IconButton
        icon="pencil-outline"
        size={20}
        color={colors.accentText}
        label={t('calendar.otherTimes')}
        onPress={() => navigation.navigate('SleepForm', { date: today })}
      />
      <Button isCompact label={t('calendar.logUsualNight')} onPress={() => attempt(log)} />
    </View>
  );
};

export default memo(UsualNightCard);

import type { FC } from 'react';
import { Text, View } from 'react-native';
import { Card, IconBadge } from '../../components';
import { colors, typography } from '../../constants/theme';
import type { ImportOffer } from '../../csv/importOffer';
import { addedRange, countAdded } from '../../csv/summary';
import { useLocale } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { styles } from './styles';

const ICONS = { sleepEntries: 'weather-night', workouts: 'run', indicatorValues: 'chart-line' } as const;

const Summary: FC<ImportOffer> = ({ plan, fileName }) => {
  const { t, format } = useLocale();
  const { source, subject, isOwn } = plan.file.format;
  const count = countAdded(plan);
  return (
    <Card>
      <View style={styles.source}>
        <IconBadge icon={ICONS[subject]} color={colors.accentText} />
        <View style={styles.texts}>
          <Text style={typography.heading}>
            {isOwn && plan.file.headers.id === undefined ? t('historyImport.spreadsheet') : source}
          </Text>
          <Text style={typography.detail}>
            {joinDetails(fileName, t('historyImport.rowCount', { count: plan.file.rows.length }))}
          </Text>
        </View>
      </View>
      <View accessible aria-live="polite" style={styles.outcome}>
        <Text style={typography.screenTitle}>
          {count > 0 ? t(`historyImport.toAdd.${subject}`, { count }) : t('historyImport.nothingNew')}
        </Text>
        {count > 0 && <Text style={typography.body}>{format.range(addedRange(plan))}</Text>}
      </View>
      <Text style={styles.explanation}>
        {subject === 'sleepEntries' && `${t('historyImport.nightRule')} `}
        {t('historyImport.keepsRecords')}
      </Text>
    </Card>
  );
};

export default Summary;

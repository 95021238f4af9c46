import { type FC, useState } from 'react';
import { Text, View } from 'react-native';
import { Icon, type IconName, Tappable } from '../../components';
import { colors, typography } from '../../constants/theme';
import { listRuns } from '../../csv/summary';
import { useLocale } from '../../hooks';
import { styles } from './styles';

const RUNS_AT_FIRST = 6;
const RUNS_PER_TAP = 200;

interface Props {
  icon: IconName;
  iconColor?: string;
  label: string;
  detail?: string;
  rows: readonly number[];
}

/** What became of some of the file's rows, how many they are, and which. */
const RowNumbers: FC<Props> = ({ icon, iconColor = colors.accentText, label, detail, rows }) => {
  const { t, format } = useLocale();
  const [shown, setShown] = useState(RUNS_AT_FIRST);
  const runs = listRuns(rows);
  const hasMore = runs.length > shown;
  const list = `${runs.slice(0, shown).join(', ')}${hasMore ? '…' : ''}`;
  const content = (
    <>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <View style={styles.groupTitle}>
          <Text style={styles.groupLabel}>{label}</Text>
          <Text style={typography.heading}>{format.number(rows.length)}</Text>
        </View>
        {detail !== undefined && <Text style={typography.detail}>{detail}</Text>}
        <Text style={typography.detail}>
          {t(rows.length === 1 ? 'historyImport.row' : 'historyImport.rows', { list })}
          {hasMore && <Text style={styles.more}> {t('historyImport.showMore')}</Text>}
        </Text>
      </View>
    </>
  );
  return hasMore ? (
    <Tappable onPress={() => setShown(shown + RUNS_PER_TAP)} style={styles.group}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.group}>
      {content}
    </View>
  );
};

export default RowNumbers;

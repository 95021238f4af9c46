import { useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { HEADER_HEIGHT, layouts, spacing, TOUCH_TARGET, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import IconButton from '../IconButton';

interface Props {
  title: string;
  /** A form closes; a detail goes back. */
  exit: 'close' | 'back';
  action?: ReactNode;
}

/** For the screens that open above the tabs. */
const ScreenHeader: FC<Props> = ({ title, exit, action }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'close' ? 'close' : 'arrow-left'}
        label={t(`common.${exit}`)}
        onPress={navigation.goBack}
      />
      <Text role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { ...layouts.row, minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.small },
  title: { ...typography.title, flex: 1, minWidth: 0, textAlign: 'center' },
  action: { ...layouts.row, minWidth: TOUCH_TARGET },
});

export default ScreenHeader;

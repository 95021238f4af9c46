import type { FC } from 'react';
import { Text, View } from 'react-native';
import { Icon, type IconName } from '../../../components';
import { colors, COMPACT_FONT_SCALE, typography } from '../../../constants/theme';
import type { Format } from '../../../i18n/createFormat';
import type { Template } from '../../../templates/types';
import { describeEffort } from '../../../workouts/describe';
import { activityIcon, type Catalog } from '../../../workouts/naming';
import { styles } from './styles';

interface Props {
  icon: IconName;
  title: string;
  details: string;
}

export const faceOf = (template: Template, catalog: Catalog, format: Format): Props => ({
  icon: activityIcon(template, catalog),
  title: template.name,
  details: describeEffort(template, format),
});

const ChipFace: FC<Props> = ({ icon, title, details }) => (
  <>
    <Icon name={icon} color={colors.accentText} />
    <View style={styles.chipTexts}>
      <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={typography.label}>
        {title}
      </Text>
      <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={typography.caption}>
        {details}
      </Text>
    </View>
  </>
);

export default ChipFace;

import type { FC } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import Icon from '../Icon';
import Tappable from '../Tappable';
import RowContent, { rowStyles, type RowTexts } from './RowContent';

interface Props extends RowTexts {
  /** Without it the row only informs. */
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

const Row: FC<Props> = ({ onPress, disabled, testID, ...texts }) =>
  onPress ? (
    <Tappable testID={testID} disabled={disabled} onPress={() => onPress()} style={rowStyles.row}>
      <RowContent {...texts} />
      <Icon name="chevron-right" size={20} color={colors.faintText} />
    </Tappable>
  ) : (
    <View accessible testID={testID} style={rowStyles.row}>
      <RowContent {...texts} />
    </View>
  );

export default Row;

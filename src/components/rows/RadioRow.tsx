import type { FC } from 'react';
import { colors } from '../../constants/theme';
import Icon from '../Icon';
import Tappable from '../Tappable';
import RowContent, { rowStyles, type RowTexts } from './RowContent';

interface Props extends RowTexts {
  isSelected: boolean;
  onPress: () => void;
}

const RadioRow: FC<Props> = ({ isSelected, onPress, ...texts }) => (
  <Tappable role="radio" aria-checked={isSelected} onPress={onPress} style={rowStyles.row}>
    <RowContent {...texts} />
    {isSelected && <Icon name="check" color={colors.accentText} />}
  </Tappable>
);

export default RadioRow;

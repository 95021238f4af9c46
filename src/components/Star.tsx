import type { FC } from 'react';
import { colors } from '../constants/theme';
import Icon from './Icon';

interface Props {
  isLit: boolean;
  size: number;
}

const Star: FC<Props> = ({ isLit, size }) => (
  <Icon name={isLit ? 'star' : 'star-outline'} size={size} color={isLit ? colors.star : colors.faintText} />
);

export default Star;

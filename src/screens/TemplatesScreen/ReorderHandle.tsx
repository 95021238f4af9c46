import { type FC, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon, Row, Sheet, Tappable } from '../../components';
import { colors } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { styles } from './styles';

interface Props {
  name: string;
  gesture: PanGesture;
  index: number;
  count: number;
  onMove: (to: number) => void;
}

const movesFrom = (index: number, count: number) =>
  (
    [
      { name: 'moveFirst', icon: 'arrow-collapse-up', to: 0, isPossible: index > 1 },
      { name: 'moveUp', icon: 'arrow-up', to: index - 1, isPossible: index > 0 },
      { name: 'moveDown', icon: 'arrow-down', to: index + 1, isPossible: index < count - 1 },
      { name: 'moveLast', icon: 'arrow-collapse-down', to: count - 1, isPossible: index < count - 2 },
    ] as const
  ).filter((move) => move.isPossible);

/** Dragged, it moves the row. The same moves are accessibility actions, and a tap offers them in a sheet. */
const ReorderHandle: FC<Props> = ({ name, gesture, index, count, onMove }) => {
  const { t } = useLocale();
  const [isOffering, setIsOffering] = useState(false);
  const moves = movesFrom(index, count);

  const make = (moveName: string): void => {
    setIsOffering(false);
    moves.filter((move) => move.name === moveName).forEach(({ to }) => onMove(to));
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <Tappable
            aria-label={t('templates.reorder', { name })}
            disabled={moves.length === 0}
            accessibilityActions={moves.map((move) => ({ name: move.name, label: t(`templates.${move.name}`) }))}
            onAccessibilityAction={({ nativeEvent }) => make(nativeEvent.actionName)}
            onPress={() => setIsOffering(true)}
            style={styles.handle}
          >
            <Icon name="drag-horizontal-variant" color={colors.secondaryText} />
          </Tappable>
        </View>
      </GestureDetector>
      {isOffering && (
        <Sheet title={name} onClose={() => setIsOffering(false)}>
          {moves.map((move) => (
            <Row key={move.name} icon={move.icon} label={t(`templates.${move.name}`)} onPress={() => make(move.name)} />
          ))}
        </Sheet>
      )}
    </>
  );
};

export default ReorderHandle;

import { Children, type FC, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';

const NARROWEST_FIELD = 132;

/** Two fields side by side, or one above the other when large text needs the room. */
const FieldPair: FC<PropsWithChildren> = ({ children }) => {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={[styles.half, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium, rowGap: spacing.gutter },
  half: { flexGrow: 1, flexShrink: 1 },
});

export default FieldPair;

import { Children, type FC, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, surfaces } from '../../constants/theme';

/** A card of rows with a line between them. */
const RowGroup: FC<PropsWithChildren> = ({ children }) => (
  <View style={styles.group}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  group: { ...surfaces.card, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});

export default RowGroup;

import { StyleSheet } from 'react-native';
import { colors, layouts, radii, surfaces } from '../../constants/theme';

export const styles = StyleSheet.create({
  icons: { ...surfaces.card, flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  icon: { ...layouts.centered, width: '16.66%', height: 52, borderRadius: radii.tile },
  chosenIcon: { backgroundColor: colors.accentFill },
});

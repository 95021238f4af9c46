import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

/** Holds a screen's main button beneath its scrolling content. */
const Footer: FC<PropsWithChildren> = ({ children }) => <View style={styles.footer}>{children}</View>;

const styles = StyleSheet.create({
  footer: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingVertical: spacing.medium },
});

export default Footer;

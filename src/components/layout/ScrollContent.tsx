import type { FC, PropsWithChildren, Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';

interface Props extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling column of cards. It can take focus, so that a keyboard can scroll it. */
const ScrollContent: FC<Props> = ({ style, ref, children }) => (
  <ScrollView
    ref={ref}
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.content, style]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.medium, padding: spacing.gutter, paddingTop: spacing.tight },
});

export default ScrollContent;

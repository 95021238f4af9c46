import type { FC, PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layouts } from '../../constants/theme';

interface Props extends PropsWithChildren {
  /** The tab bar then keeps clear of the home bar, in place of the screen. */
  isTab?: boolean;
}

/** Keeps its content clear of the system bars and the keyboard. */
const Screen: FC<Props> = ({ isTab, children }) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: isTab ? 0 : bottom, paddingLeft: left };
  return (
    <View style={[styles.screen, insets]}>
      <KeyboardAvoidingView behavior={isTab ? undefined : 'padding'} style={styles.column}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...layouts.column, flex: 1 },
});

export default Screen;

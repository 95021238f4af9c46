import { type FC, type PropsWithChildren, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { type EditorActions, useLocale } from '../../hooks';
import Button from '../Button';
import ErrorMessage from '../ErrorMessage';
import IconButton from '../IconButton';
import Footer from '../layout/Footer';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import ScrollContent from '../layout/ScrollContent';

interface Props extends PropsWithChildren {
  title: string;
  editor: EditorActions;
  saveLabel?: string;
  /** Asks, deletes, and resolves to whether it did. */
  onDelete?: () => Promise<boolean>;
}

const LABEL_ROOM = 32;

const FormScreen: FC<Props> = ({ title, editor, saveLabel, onDelete, children }) => {
  const { t } = useLocale();
  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);

  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () => {
      if (fields.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(fields.current, (_left, top) =>
          scroller.current?.scrollTo({ y: Math.max(0, top - LABEL_ROOM) }),
        );
      }
    });
    return () => keyboard.remove();
  }, []);

  return (
    <Screen>
      <ScreenHeader
        title={title}
        exit="close"
        action={
          onDelete && (
            <IconButton
              icon="trash-can-outline"
              color={colors.error}
              label={t('common.delete')}
              onPress={() => editor.finishWith(onDelete)}
            />
          )
        }
      />
      <ScrollContent ref={scroller}>
        <View ref={fields} collapsable={false} style={styles.fields}>
          {children}
        </View>
      </ScrollContent>
      <Footer>
        {editor.hasFailed && <ErrorMessage message={t('failures.write')} />}
        <Button testID="form-save" label={saveLabel ?? t('common.save')} onPress={editor.submit} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.gutter },
});

export default FormScreen;

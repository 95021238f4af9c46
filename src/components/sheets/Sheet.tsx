import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layouts, spacing, typography } from '../../constants/theme';
import { useLocale, useModalLayer } from '../../hooks';
import IconButton from '../IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

const SLIDE = { duration: 220 };

/** Open for as long as it is mounted. It is drawn outside its screen, and text fields do not belong in it. */
const Sheet: FC<Props> = ({ title, onClose, children }) => {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  useModalLayer(onClose);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.layer}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          topInset={insets.top + spacing.large}
          enablePanDownToClose
          overDragResistanceFactor={0}
          // Otherwise turning a picker's wheel would drag the sheet.
          enableContentPanningGesture={false}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[layouts.column, { paddingBottom: insets.bottom + spacing.medium }]}>
              <View style={styles.header}>
                <Text role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  layer: layouts.cover,
  header: { ...layouts.row, paddingLeft: spacing.gutter, paddingRight: spacing.tight },
  title: { ...typography.title, flex: 1, minWidth: 0 },
});

export default Sheet;

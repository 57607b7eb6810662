import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, RADIUS, usePalette } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Stacks';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Left out while work that can't be stopped is under way. */
  onClose?(): void;
  children: ReactNode;
}

/** A browser scrolls the library's hidden overflow to show a focused button, which pushes a rising sheet too far. */
const CLIPS_ITSELF = Platform.OS === 'web';
const OPENING = { duration: 180 };

function Ground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.ground, { backgroundColor: usePalette().card }]} />;
}

function Grip(): ReactElement {
  return <View style={[styles.grip, { backgroundColor: usePalette().inputBorder }]} />;
}

/** A bottom sheet as tall as its content. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={() => onClose?.()}>
      <View style={[styles.column, CLIPS_ITSELF && { overflow: 'clip' as 'hidden' }]}>
        <BottomSheet
          topInset={top + 24}
          detached={CLIPS_ITSELF}
          animationConfigs={OPENING}
          enablePanDownToClose={onClose !== undefined}
          enableContentPanningGesture={false}
          onClose={onClose}
          backgroundComponent={Ground}
          handleComponent={Grip}
          // By default the whole sheet is one slider to a screen reader.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}
          >
            <Row style={styles.header}>
              <Text variant="heading" role="heading" aria-level={2} grow>
                {title}
              </Text>
              {onClose && <IconButton icon="close" ink="muted" label={t('common.close')} onPress={onClose} />}
            </Row>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
  ground: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  grip: { alignSelf: 'center', width: 36, height: 4, marginVertical: 8, borderRadius: RADIUS.pill },
  header: { minHeight: 44, marginRight: -12, marginBottom: -4 },
  content: { gap: 12, paddingHorizontal: GUTTER },
});

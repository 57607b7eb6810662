import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GUTTER, usePalette } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { t } from '@/locales/i18n';
import { ADD_CLEARANCE, AddButton, IconButton } from './Button';
import { EmptyBox, Skeleton } from './Notice';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { MOST_SCALE, MostScaleContext } from './text-scale';
import { VirtualList, type VirtualListProps } from './VirtualList';

export interface FrameProps {
  title: string;
  /** A tab has no back button, and the tab bar keeps it clear of the home bar. */
  kind?: 'tab' | 'pushed' | 'alone';
  onBack?(): void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** The floating add button. */
  add?: { label: string; onPress(): void };
  children?: ReactNode;
}

/** The header and safe areas, around content that scrolls itself. */
export function Frame({
  title,
  kind = 'pushed',
  onBack = goBack,
  actions,
  pinned,
  footer,
  add,
  children,
}: FrameProps): ReactElement {
  const theme = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: theme.page,
          paddingTop: top,
          paddingBottom: kind === 'tab' ? 0 : bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.column]}>
        <MostScaleContext value={MOST_SCALE.bar}>
          <Row gap={0} style={[styles.header, kind === 'pushed' && styles.headerWithBack]}>
            {kind === 'pushed' && <IconButton icon="angle-left" label={t('common.back')} onPress={onBack} />}
            <Text variant="title" role="heading" aria-level={1} numberOfLines={2} grow>
              {title}
            </Text>
            {actions}
          </Row>
          {pinned ? (
            <Column gap={4} style={styles.pinned}>
              {pinned}
            </Column>
          ) : null}
        </MostScaleContext>
        <View style={styles.fill}>
          {children}
          {add && <AddButton {...add} />}
        </View>
        {footer ? (
          <Column gap={8} style={[styles.footer, { borderColor: theme.border }]}>
            <MostScaleContext value={MOST_SCALE.bar}>{footer}</MostScaleContext>
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Screen({ children, ...frame }: FrameProps): ReactElement {
  return (
    <Frame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[styles.content, styles.spaced, frame.add && styles.clearOfAdd]}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

/** For a record that is still loading (undefined) or does not exist (null). */
export function AbsentScreen({ title, record }: { title: string; record: null | undefined }): ReactElement {
  return (
    <Screen title={title}>
      {record === null ? (
        <EmptyBox text={t('problem.notFound')} action={{ label: t('common.goBack'), onPress: goBack }} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

interface LongListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached' | 'testID'
> {
  header?: ReactNode;
  footer?: ReactNode;
}

/** Draws only the rows in view. It goes inside a `Frame`. */
export function LongList<Item>({ header, footer, ...list }: LongListProps<Item>): ReactElement {
  return (
    <VirtualList
      {...list}
      keyboardShouldPersistTaps="handled"

      onEndReachedThreshold={1}

      contentContainerStyle={LIST_CONTENT}
      ListHeaderComponent={header ? <Column style={styles.listHeader}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.listFooter}>{footer}</Column> : null}
    />
  );
}

const LIST_CONTENT = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: ADD_CLEARANCE };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { minHeight: 56, paddingVertical: 6, paddingLeft: GUTTER, paddingRight: 8 },
  headerWithBack: { paddingLeft: 0 },
  pinned: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  content: { padding: GUTTER, paddingTop: 4 },
  spaced: { gap: 12 },
  clearOfAdd: { paddingBottom: ADD_CLEARANCE },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1 },
  listHeader: { paddingBottom: 8 },
  listFooter: { paddingTop: 12 },
});

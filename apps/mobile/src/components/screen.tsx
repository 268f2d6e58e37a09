import { useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidths, space, useColors, useLayout } from '@/theme';
import { ScreenHeader, type HeaderProps } from './screen-header';

interface Props extends HeaderProps {
  width?: keyof typeof contentWidths;
  /** Turns on pull to refresh; the spinner stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Stays under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** The frame of every screen: header, insets, width cap and a scroll that clears the keyboard. */
export function Screen({
  width = 'list',
  onRefresh,
  footer,
  scrollRef,
  children,
  ...header
}: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { wide, twoColumns } = useLayout();
  const [refreshing, setRefreshing] = useState(false);
  const [scrolled, setScrolled] = useState(false);

  const cap = contentWidths[width === 'dashboard' && !twoColumns ? 'list' : width];
  const column = [styles.column, { maxWidth: cap }];
  const frame = {
    backgroundColor: colors.canvas,
    paddingTop: insets.top + (wide ? space.lg : space.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function refresh() {
    const stop = () => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(stop, stop);
  }

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, frame]}>
      <View style={[styles.header, { borderColor: scrolled ? colors.divider : colors.canvas }]}>
        <View style={column}>
          <ScreenHeader {...header} />
        </View>
      </View>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        style={styles.scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={(event) => setScrolled(event.nativeEvent.contentOffset.y > 0)}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={colors.textSecondary}
            />
          )
        }
        contentContainerStyle={[
          column,
          styles.content,
          { paddingBottom: footer ? space.lg : space.end + insets.bottom },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View style={[column, styles.footer, { paddingBottom: space.md + insets.bottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroll: { flex: 1, outlineOffset: -2 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm },
  footer: { gap: space.sm, paddingTop: space.md },
});

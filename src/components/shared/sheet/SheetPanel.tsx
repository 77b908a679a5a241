import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useScrollBorder } from '../../../hooks/useScrollBorder';
import { radii, spacing, useTheme } from '../../../theme';
import { SLIDE_TIMING } from '../../../theme/motion';
import { Backdrop } from '../Backdrop';
import { SheetContext } from './SheetContext';
import { SheetHeader } from './SheetHeader';
import type { SheetEntry } from './sheetStore';
import { useSheetTransition } from './useSheetTransition';

/** Replaces the library's background, which screen readers announce as a slider. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

export const SheetPanel = memo(function SheetPanelContent(
  entry: SheetEntry,
): ReactElement {
  const { options } = entry;
  const {
    title,
    toolbar,
    footer,
    size = 'content',
    body = 'scroll',
    isBodyDraggable = false,
    scrollRef,
    children,
    onRequestClose,
  } = options;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // The sheet rests on the open keyboard, which covers the navigation bar.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const { sheetRef, backdropOpacity, handleAnimate, handleClose } =
    useSheetTransition(entry);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: backdropOpacity.get(),
  }));

  // The library's dynamic sizing measures only the scroll content, not the fixed parts around it.
  const [headerHeight, setHeaderHeight] = useState(0);
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const { borderStyle, handleScroll } = useScrollBorder();
  const topInset = insets.top + spacing.xl;
  const maxHeight = frame.height - topInset;
  const naturalHeight = Math.ceil(
    headerHeight +
      toolbarHeight +
      borderStyle.borderTopWidth +
      contentHeight +
      footerHeight,
  );
  const height =
    size === 'tall' || body === 'list'
      ? maxHeight
      : Math.min(naturalHeight, maxHeight);
  // A snap point must be positive, also before the first layout.
  const snapPoints = useMemo(() => [Math.max(height, 1)], [height]);
  const context = useMemo(
    () => ({ options, onHeaderHeightChange: setHeaderHeight }),
    [options],
  );
  const BodyScrollView = isBodyDraggable ? BottomSheetScrollView : ScrollView;

  return (
    <SheetContext value={context}>
      <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Backdrop onPress={onRequestClose} />
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          topInset={topInset}
          enableDynamicSizing={false}
          enableOverDrag={false}
          enablePanDownToClose
          enableContentPanningGesture={isBodyDraggable}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          android_keyboardInputMode="adjustPan"
          animationConfigs={SLIDE_TIMING}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHeader}
          backgroundComponent={SheetBackground}
          onAnimate={handleAnimate}
          onClose={handleClose}
        >
          <View
            onLayout={event =>
              setToolbarHeight(event.nativeEvent.layout.height)
            }
          >
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
          </View>
          {body === 'list' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <BodyScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              onScroll={handleScroll}
              scrollEventThrottle={16}
              style={[styles.fill, borderStyle]}
            >
              <View
                onLayout={event =>
                  setContentHeight(event.nativeEvent.layout.height)
                }
                style={styles.content}
              >
                {children}
              </View>
            </BodyScrollView>
          )}
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={{ paddingBottom: bottomInset }}
          >
            {footer ? (
              <View style={[styles.footer, { borderColor: colors.border }]}>
                {footer}
              </View>
            ) : null}
          </View>
        </BottomSheet>
      </View>
    </SheetContext>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});

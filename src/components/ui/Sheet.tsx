import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

import { QueuedModal, runAfterModals } from './QueuedModal';
import { Text } from './Text';

const SLIDE_DURATION_MS = 220;
const SLIDE_TIMING = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Shown as the heading, and read by screen readers. */
  title: string;
  isTitleHidden?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is on screen. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? <SheetModal isOpen={isOpen} {...props} /> : null;
}

function SheetModal({ isOpen, onClose, title, isTitleHidden = false, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const offsetY = useSharedValue(windowHeight);

  useEffect(() => {
    offsetY.set(withTiming(isOpen ? 0 : windowHeight, SLIDE_TIMING));
  }, [isOpen, offsetY, windowHeight]);

  const createDragGesture = () =>
    Gesture.Pan()
      .activeOffsetY(8)
      .onUpdate(({ translationY }) => {
        'worklet';
        offsetY.set(Math.max(0, translationY));
      })
      .onEnd(({ translationY, velocityY }) => {
        'worklet';
        const isClosing = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
        offsetY.set(withTiming(isClosing ? windowHeight : 0, SLIDE_TIMING));
        if (isClosing) scheduleOnRN(onClose);
      });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / windowHeight }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <QueuedModal transparent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />

        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
          <GestureDetector gesture={createDragGesture()}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {!isTitleHidden && (
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {/* Dragging the content closes the sheet unless the content needs to scroll. */}
            <GestureDetector
              gesture={createDragGesture().enabled(contentHeight <= viewportHeight + 1)}
            >
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
                {children}
              </View>
            </GestureDetector>
          </ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </QueuedModal>
  );
}

/** The open state of a sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    /** Runs `action` once the sheet is gone: iOS presents no picker or modal over a closing one. */
    closeAndRun: (action: () => void) => {
      setIsOpen(false);
      runAfterModals(action);
    },
  };
}

export type SheetState = ReturnType<typeof useSheet>;

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: 10, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: 20 },
}));

import { useEffect, useState, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useLayout, useReducedMotion } from '@/lib/theme/use-theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { View } from './View';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Takes most of the screen and leaves scrolling to the children: for a searchable list. */
  tall?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Rises from the bottom on a phone; a centred dialog on a tablet. Its content exists only while it shows. */
export function Sheet(props: SheetProps) {
  const [shown, setShown] = useState(props.visible);
  if (props.visible && !shown) setShown(true);
  return shown ? <ShownSheet {...props} setShown={setShown} /> : null;
}

function ShownSheet({
  visible,
  title,
  onClose,
  children,
  footer,
  tall,
  scrollRef,
  setShown,
}: SheetProps & { setShown(shown: boolean): void }) {
  const t = useStrings(commonStrings);
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const move = Animated.timing(progress, {
      toValue: visible ? 1 : 0,
      duration: still ? 0 : visible ? 280 : 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    move.start(({ finished }) => finished && !visible && setShown(false));
    return () => move.stop();
  }, [progress, setShown, still, visible]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [isTablet ? 16 : 240, 0] });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <View
          className="flex-1 bg-black/45"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          { justifyContent: isTablet ? 'center' : 'flex-end', marginTop: insets.top + 12 },
        ]}
      >
        <Animated.View
          style={[
            { opacity: progress, transform: [{ translateY }], width: isTablet ? 420 : '100%', flexShrink: 1 },
            tall && styles.tall,
            !visible && styles.leaving,
          ]}
        >
          <View
            className="shrink grow rounded-t-2xl border border-hairline bg-page md:rounded-2xl"
            onAccessibilityEscape={onClose}
            style={{ paddingBottom: isTablet ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center justify-between gap-2 pb-1.5 pl-[18px] pr-2 pt-2.5">
              <Text variant="heading" level={2} className="shrink">
                {title}
              </Text>
              <IconButton label={t.close} icon="close-outline" onPress={onClose} />
            </View>
            {tall ? (
              <View className="flex-1 gap-3 px-4 pb-4">{children}</View>
            ) : (
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-4"
              >
                {children}
              </ScrollView>
            )}
            {footer && <View className="gap-2 px-4 pb-4 pt-1">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  tall: { height: 640 },
  // A second tap on a closing sheet must not act again.
  leaving: { pointerEvents: 'none' },
});

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** Asks before something is lost. */
export function ConfirmSheet({ message, confirmLabel, cancelLabel, onConfirm, ...sheet }: ConfirmSheetProps) {
  const t = useStrings(commonStrings);
  return (
    <Sheet {...sheet}>
      <Text tone="soft">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel ?? t.cancel} onPress={sheet.onClose} />
    </Sheet>
  );
}

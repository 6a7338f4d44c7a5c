import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, spacing } from '../../constants/spacing';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useSingleCall } from '../../hooks/useSingleCall';
import { createStylesHook } from '../../hooks/useTheme';
import { ToastContext } from '../../hooks/useToast';
import type { ShowToast, Toast } from '../../hooks/useToast';
import { AppText } from '../AppText';
import { TextButton } from '../Button';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Flex';

const TOAST_DURATION_MS = 4000;
const UNDO_TOAST_DURATION_MS = 8000;
// Clears the raised tab button and a screen's footer.
const BOTTOM_CLEARANCE = 88;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'onSummaryAccent' },
  info: { name: 'information-circle', color: 'onSummaryMuted' },
  error: { name: 'alert-circle', color: 'onSummaryWarning' },
} as const;

function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const { isLargeText } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, 0);
  useAnnouncement(toast.onUndo ? `${toast.message}, ${t('common.undo')}` : toast.message);
  const undoAction = useSingleCall(() => {
    onHide();
    toast.onUndo?.();
  });
  const undoButton = toast.onUndo && (
    <TextButton label={t('common.undo')} color="onSummaryAccent" onPress={undoAction} />
  );

  return (
    <View
      pointerEvents="box-none"
      style={[styles.container, { bottom: bottom + BOTTOM_CLEARANCE }]}
    >
      <Animated.View
        role="alert"
        pointerEvents={toast.onUndo ? 'auto' : 'none'}
        style={[styles.toast, { opacity }]}
      >
        <Row>
          <Icon {...TONE_ICONS[toast.tone]} />
          <AppText
            variant="label"
            color="onSummary"
            maxFontSizeMultiplier={1.6}
            style={[layoutStyles.fill, styles.message]}
          >
            {toast.message}
          </AppText>
          {!isLargeText && undoButton}
        </Row>
        {isLargeText && undoButton}
      </Animated.View>
    </View>
  );
}

/** Shows one toast at a time; a new one replaces the last. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [activeToast, setActiveToast] = useState<{ key: number; toast: Toast } | null>(null);
  const [showToast] = useState(
    (): ShowToast => toast => setActiveToast(current => ({ key: (current?.key ?? 0) + 1, toast })),
  );

  useEffect(() => {
    if (!activeToast) return;
    const timer = setTimeout(
      () => setActiveToast(null),
      activeToast.toast.onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [activeToast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {activeToast && (
        <ToastView
          key={activeToast.key}
          toast={activeToast.toast}
          onHide={() => setActiveToast(null)}
        />
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.toastSurface,
    boxShadow: shadows.floating,
  },
  message: { paddingVertical: 13 },
}));

import { useEffect, useEffectEvent } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFormatter } from '../hooks/useFormatter';
import { useOverlay } from '../hooks/useOverlay';
import { useColors } from '../hooks/useTheme';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { flushWrites } from '../store/thunks/dataThunks';
import { TextButton } from './Button';
import { Notice } from './Notice';
import { MessageDialog } from './overlay/MessageDialog';
import { layoutStyles } from './layoutStyles';

interface StorageAlertsProps {
  hasInvalidValues: boolean;
  children: ReactNode;
}

/** Reports damaged data once at launch, and shows a banner above `children` while a write fails. */
export function StorageAlerts({ hasInvalidValues, children }: StorageAlertsProps): ReactElement {
  const colors = useColors();
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { openOverlay } = useOverlay();
  const hasWriteFailed = useAppSelector(state => state.session.hasWriteFailed);
  useAnnouncement(hasWriteFailed ? t('errors.writeFailed') : null);

  const reportInvalidValues = useEffectEvent(() =>
    openOverlay(
      <MessageDialog
        title={t('errors.invalidValuesTitle')}
        message={t('errors.invalidValuesMessage')}
      />,
    ),
  );
  useEffect(() => {
    if (hasInvalidValues) reportInvalidValues();
  }, [hasInvalidValues]);

  return (
    <View style={layoutStyles.fill}>
      {hasWriteFailed && (
        <View style={{ paddingTop: insets.top, backgroundColor: colors.dangerSurface }}>
          <Notice tone="danger" message={t('errors.writeFailed')}>
            <TextButton
              label={t('common.retry')}
              color="danger"
              onPress={() => void dispatch(flushWrites())}
            />
          </Notice>
        </View>
      )}
      <SafeAreaInsetsContext value={hasWriteFailed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

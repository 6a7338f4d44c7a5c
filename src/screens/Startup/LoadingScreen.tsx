import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { layoutStyles, Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../hooks/useTheme';

export function LoadingScreen(): ReactElement {
  const colors = useColors();
  const { t } = useFormatter();
  return (
    <Screen isFullBleed>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t('common.loading')}
        style={layoutStyles.fill}
      />
    </Screen>
  );
}

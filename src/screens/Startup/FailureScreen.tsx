import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CenteredScrollView } from '../../components/CenteredScrollView';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';

const ICONS = {
  crash: 'bandage-outline',
  unreadable: 'file-tray-outline',
  newerVersion: 'arrow-up-circle-outline',
} as const;

interface FailureScreenProps {
  failure: keyof typeof ICONS;
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen>
      <CenteredScrollView>
        <EmptyState
          icon={ICONS[failure]}
          tone="warning"
          title={t(`errors.${failure}Title`)}
          message={t(`errors.${failure}Message`)}
        >
          <Button
            label={failure === 'crash' ? t('errors.restart') : t('common.retry')}
            icon="refresh"
            onPress={onRetry}
          />
        </EmptyState>
      </CenteredScrollView>
    </Screen>
  );
}

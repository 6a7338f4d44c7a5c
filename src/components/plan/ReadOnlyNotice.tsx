import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { TextButton } from '../Button';
import { Notice } from '../Notice';

export function ReadOnlyNotice(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Notice icon="lock-closed-outline" message={t('pro.readOnly')}>
      <TextButton
        label={t('pro.renew')}
        color="warning"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}

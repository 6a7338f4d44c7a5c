import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectHasSubscribed } from '../../store/selectors/sessionSelectors';
import { TextButton } from '../Button';
import { Notice } from '../Notice';

/** A plan can also come from a backup, on a phone that has not seen the subscription yet. */
export function ReadOnlyNotice(): ReactElement {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const hasSubscribed = useAppSelector(selectHasSubscribed);
  return (
    <Notice
      icon="lock-closed-outline"
      message={hasSubscribed ? t('pro.readOnly') : t('pro.required')}
    >
      <TextButton
        label={hasSubscribed ? t('pro.renew') : t('pro.get')}
        color="warning"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}

import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectHasSubscribed, selectIsPro } from '../../store/selectors/sessionSelectors';

/** Names no date: on Android, `expiresAt` is a lease and not the renewal date. */
export function useSubscriptionStatus(): string {
  const { t } = useFormatter();
  const isPro = useAppSelector(selectIsPro);
  const hasSubscribed = useAppSelector(selectHasSubscribed);
  if (isPro) return t('pro.name');
  return hasSubscribed ? t('me.statusExpired') : t('me.statusFree');
}

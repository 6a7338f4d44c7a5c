import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { TodayAnswerSheet } from '../components/plan/TodayAnswerSheet';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useOverlay } from '../hooks/useOverlay';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { updateCurrentTime } from '../store/thunks/timeThunks';
import { parseDeepLink } from './parseDeepLink';

/** Opens every link that arrives while the app runs, and optionally the link that launched it. */
export function useDeepLinks(shouldOpenLaunchLink: boolean): void {
  const { links } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { openOverlay, dismissOverlay } = useOverlay();
  const isOnboarded = useAppSelector(state => state.settings.onboarded);

  const openUrl = useEffectEvent((url: string | null) => {
    const link = url === null ? null : parseDeepLink(url);
    if (link?.kind === 'today') {
      // A link can arrive before the foreground event that refreshes today's date.
      dispatch(updateCurrentTime());
      openOverlay(<TodayAnswerSheet />);
    } else if (link?.kind === 'meal' && isOnboarded) {
      dismissOverlay();
      navigation.dispatch(StackActions.push('MealDetail', { recipeId: link.recipeId }));
    }
  });

  useEffect(() => {
    if (shouldOpenLaunchLink) void links.getInitialUrl().then(url => openUrl(url));
    return links.subscribeToUrls(url => openUrl(url));
  }, [shouldOpenLaunchLink, links]);
}

import { millisecondsInMinute } from 'date-fns/constants';
import type { Services, Unsubscribe } from '../services/types';
import type { AppStore } from './createAppStore';
import { refreshEntitlement } from './thunks/billingThunks';
import { cancelWriteRetry, flushWrites } from './thunks/dataThunks';
import { updateCurrentTime } from './thunks/timeThunks';
import { saveVoiceAnswers } from './voiceAnswers';

/** Reads the clock at the start of every minute, which catches midnight and expiry. */
function startMinuteTimer(store: AppStore, { clock }: Services): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleUpdate = (): void => {
    const delayMs = millisecondsInMinute - (clock.getNow().getTime() % millisecondsInMinute);
    timer = setTimeout(() => {
      store.dispatch(updateCurrentTime());
      scheduleUpdate();
    }, delayMs);
  };
  scheduleUpdate();
  return () => clearTimeout(timer);
}

/** Keeps the date, the entitlement and the assistant's answers current while the app runs. */
export function startBackgroundTasks(store: AppStore, services: Services): Unsubscribe {
  const startEntitlementRefresh = (): void => void store.dispatch(refreshEntitlement());
  const subscriptions = [
    startMinuteTimer(store, services),
    services.billing.subscribeToChanges(startEntitlementRefresh),
    services.device.subscribeToForeground(() => {
      store.dispatch(updateCurrentTime());
      void store.dispatch(flushWrites());
      startEntitlementRefresh();
    }),
  ];
  startEntitlementRefresh();
  saveVoiceAnswers(store.getState(), services.voiceAssistant);
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    // JavaScript outlives an Android activity, so a late retry would overwrite a newer store's data.
    store.dispatch(cancelWriteRetry());
  };
}

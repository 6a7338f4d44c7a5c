import type { Language } from '../../../src/domain/language';
import { PRODUCT_IDS } from '../../../src/services/billing';
import { setLanguage } from '../../../src/store/slices/settingsSlice';
import { purchaseProduct } from '../../../src/store/thunks/billingThunks';
import { setTimeZone } from '../../timeZone';
import { getMonday, MILLISECONDS_PER_DAY } from '../reference/calendar';
import { isPro, setTime } from '../reference/model';
import { launchApp } from '../simulation';
import type { Simulation, Step } from '../simulation';
import { pickInteger, pickItem } from './randomValues';

const MILLISECONDS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 1440;

/** From UTC−11 to UTC+14, with clock changes at midnight (Santiago) and of 30 minutes (Lord Howe). */
export const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** The model caches the subscription that a reachable store lists, and ignores other responses. */
function applyStoreResponse({ model, services }: Simulation): void {
  const { mode, subscription } = services.billing.state;
  if (mode === 'unreachable' || !subscription) return;
  if (Date.parse(subscription.expiresAt) >= model.nowMs) model.cachedEntitlement = subscription;
}

function advanceClock(simulation: Simulation, minuteCount: number, timeZone: string): void {
  const { model, services } = simulation;
  services.clock.advanceBy(minuteCount * MILLISECONDS_PER_MINUTE);
  setTime(model, model.nowMs + minuteCount * MILLISECONDS_PER_MINUTE, timeZone);
  simulation.undo = null;
}

function resumeApp(simulation: Simulation): void {
  simulation.services.device.emitForeground();
  applyStoreResponse(simulation);
}

function isStoreReachable({ services }: Simulation): boolean {
  return services.billing.state.mode !== 'unreachable';
}

/** What happens between the user's actions. A subscription expires whenever no renewal comes. */
export const EVENTS: Record<string, Step> = {
  restart: {
    weight: 6,
    async runStep(simulation) {
      const { model, services } = simulation;
      simulation.stopBackgroundTasks();
      advanceClock(simulation, pickInteger(simulation, 0, 600), model.timeZone);
      Object.assign(simulation, await launchApp(services));
      model.selectedWeek = getMonday(model.today);
      applyStoreResponse(simulation);
    },
  },
  // Only the app's minute timer detects this midnight, and an expiry before it.
  stayOpenPastMidnight: {
    weight: 5,
    runStep(simulation) {
      const { today, timeZone } = simulation.model;
      while (simulation.model.today === today) advanceClock(simulation, 120, timeZone);
      jest.advanceTimersByTime(MILLISECONDS_PER_MINUTE);
    },
  },
  resumeAfterDelay: {
    weight: 4,
    runStep(simulation) {
      const maxDayCount = pickItem(simulation, [1, 1, 1, 5]);
      const minuteCount = pickInteger(simulation, 1, maxDayCount * MINUTES_PER_DAY);
      advanceClock(simulation, minuteCount, simulation.model.timeZone);
      resumeApp(simulation);
    },
  },
  changeTimeZone: {
    weight: 3,
    runStep(simulation) {
      const timeZone = pickItem(simulation, TIME_ZONES);
      setTimeZone(timeZone);
      advanceClock(simulation, pickInteger(simulation, 0, 60), timeZone);
      resumeApp(simulation);
    },
  },
  changeLanguage: {
    weight: 2,
    runStep(simulation) {
      const language = pickItem<Language>(simulation, ['en', 'fr', 'es', 'de']);
      simulation.store.dispatch(setLanguage(language));
      simulation.model.facts.settings.language = language;
    },
  },
  subscribe: {
    weight: 15,
    isAvailable: simulation => !isPro(simulation.model) && isStoreReachable(simulation),
    async runStep(simulation) {
      // The yearly plan's trial is 7 days, and the monthly plan a month.
      const { isTrialEligible } = simulation.services.billing.state;
      const productId = isTrialEligible ? PRODUCT_IDS.yearly : PRODUCT_IDS.monthly;
      expect(await simulation.store.dispatch(purchaseProduct(productId))).toBe('active');
      applyStoreResponse(simulation);
    },
  },
  // The app detects the renewal at its next launch or return to the foreground.
  renewInStore: {
    weight: 1,
    runStep(simulation) {
      const expiryMs =
        simulation.model.nowMs + pickInteger(simulation, 1, 5) * MILLISECONDS_PER_DAY;
      simulation.services.billing.state.subscription = {
        isPro: true,
        productId: PRODUCT_IDS.monthly,
        expiresAt: new Date(expiryMs).toISOString(),
      };
    },
  },
  refund: {
    weight: 0.3,
    runStep(simulation) {
      simulation.services.billing.refundSubscription();
      applyStoreResponse(simulation);
    },
  },
  disconnectStore: {
    weight: 1,
    isAvailable: isStoreReachable,
    runStep({ services }) {
      services.billing.state.mode = 'unreachable';
    },
  },
  reconnectStore: {
    weight: 5,
    isAvailable: simulation => !isStoreReachable(simulation),
    runStep({ services }) {
      services.billing.state.mode = 'succeed';
    },
  },
};

import { findSupportedLanguage } from '../../src/domain/language';
import { createSeededRandom } from '../../src/domain/random';
import type { StoredData } from '../../src/domain/userData';
import { subscribeToForeground } from '../../src/services/system';
import type { Clock, Services } from '../../src/services/types';
import { createFakeBilling } from '../billing.fake';
import { buildScenario } from '../scenarios';
import { browserFilePicker, createBrowserPhotoCache, downloadJsonFile } from './browserFiles';
import { injectServiceFault } from './injectServiceFault';
import { showOutput } from './previewControls';
import type { PreviewControls } from './previewControls';
import type { PreviewOptions } from './previewOptions';
import { createLocalStorage, createScenarioStorage } from './previewStorage';

/** A running clock that starts at `start`, or the real time when `start` is null. */
function createOffsetClock(start: Date | null): Clock & Pick<PreviewControls, 'advanceClock'> {
  let offsetMs = start ? start.getTime() - Date.now() : 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceClock(durationMs) {
      offsetMs += durationMs;
    },
  };
}

function buildScenarioData(
  { scenario, theme }: PreviewOptions,
  now: Date,
  localeTags: string[],
): StoredData | null {
  if (!scenario) return null;
  const data = buildScenario(scenario, now, findSupportedLanguage(localeTags));
  return { ...data, settings: { ...data.settings, theme: theme ?? data.settings.theme } };
}

export function createPreviewServices(
  options: PreviewOptions,
  mediaBaseUrl: string,
): { services: Services; controls: PreviewControls } {
  const clock = createOffsetClock(options.now);
  const localeTags = options.language ? [options.language] : [...navigator.languages];
  const scenarioData = buildScenarioData(options, clock.getNow(), localeTags);
  const keyValueStorage = scenarioData
    ? createScenarioStorage(scenarioData, options.storageFault)
    : createLocalStorage();
  const billing = createFakeBilling(clock, {
    mode: options.billingMode,
    delayMs: options.billingDelayMs,
    isTrialEligible: options.isTrialEligible && !scenarioData?.entitlement,
    subscription: scenarioData?.entitlement ?? null,
  });
  const urlListeners = new Set<(url: string) => void>();

  const controls: PreviewControls = {
    billing,
    sharedTexts: [],
    emitUrl: url => urlListeners.forEach(listener => listener(url)),
    advanceClock: durationMs => clock.advanceClock(durationMs),
  };

  const services: Services = {
    billing,
    clock,
    keyValueStorage,
    filePicker: browserFilePicker,
    photoCache: createBrowserPhotoCache(mediaBaseUrl, options.arePhotosOffline),
    getRandomNumber: options.seed === null ? Math.random : createSeededRandom(options.seed),
    device: {
      getLocaleTags: () => localeTags,
      setKeepAwake: () => undefined,
      setTheme: () => undefined,
      vibrate: () => showOutput('Vibration'),
      subscribeToForeground,
    },
    links: {
      getInitialUrl: () => Promise.resolve(options.link),
      subscribeToUrls(listener) {
        urlListeners.add(listener);
        return () => urlListeners.delete(listener);
      },
      openUrl(url) {
        showOutput(`Opened: ${url}`);
        return Promise.resolve();
      },
    },
    sharing: {
      shareText(text) {
        controls.sharedTexts.push(text);
        showOutput(`Shared:\n${text}`);
        return Promise.resolve();
      },
      deleteSharedFiles: () => Promise.resolve(),
      shareJsonFile(fileName, contents) {
        downloadJsonFile(fileName, contents);
        return Promise.resolve();
      },
    },
    speaker: {
      speak(text, language) {
        showOutput(`Spoken: ${text}`);
        speechSynthesis.cancel();
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(text), { lang: language }),
        );
        return Promise.resolve();
      },
      stop: () => speechSynthesis.cancel(),
    },
    voiceAssistant: { saveAnswers: () => undefined },
  };

  return { services: injectServiceFault(services, options.failingService), controls };
}

import { useEffect, useState } from 'react';
import { findSupportedLanguage } from '../domain/language';
import type { Language } from '../domain/language';
import type { Services } from '../services/types';
import { loadStoredData } from '../storage/loadStoredData';
import { createAppStore } from '../store/createAppStore';
import type { AppStore } from '../store/createAppStore';
import { startBackgroundTasks } from '../store/startBackgroundTasks';

type Startup =
  | { status: 'loading' | 'unreadable' | 'newerVersion' }
  | { status: 'loaded'; store: AppStore; hasInvalidValues: boolean };

export interface AppStartup {
  startup: Startup;
  deviceLanguage: Language;
  retryLoad: () => void;
}

/** Loads the stored data and only then creates the store, so a failed read is never overwritten. */
export function useAppStartup(services: Services): AppStartup {
  const [deviceLanguage] = useState(() => findSupportedLanguage(services.device.getLocaleTags()));
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  useEffect(() => {
    if (startup.status === 'loaded') return startBackgroundTasks(startup.store, services);
    if (startup.status !== 'loading') return;
    void loadStoredData(services.keyValueStorage, deviceLanguage).then(result => {
      if (result.status !== 'loaded') return setStartup(result);
      const store = createAppStore(services, result.data);
      setStartup({ status: 'loaded', store, hasInvalidValues: result.hasInvalidValues });
    });
  }, [deviceLanguage, services, startup]);

  return { startup, deviceLanguage, retryLoad: () => setStartup({ status: 'loading' }) };
}

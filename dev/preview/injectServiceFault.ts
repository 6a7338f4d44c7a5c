import type { Services } from '../../src/services/types';
import type { FailingService } from './previewOptions';

/** Returns `services` with the calls of `failingService` replaced by calls that fail. */
export function injectServiceFault(
  services: Services,
  failingService: FailingService | null,
): Services {
  const createError = (): Error => new Error(`Injected failure of service "${failingService}"`);
  const rejectCall = (): Promise<never> => Promise.reject(createError());
  const throwError = (): never => {
    throw createError();
  };

  switch (failingService) {
    case 'sharing':
      return {
        ...services,
        sharing: {
          shareText: rejectCall,
          shareJsonFile: rejectCall,
          deleteSharedFiles: rejectCall,
        },
      };
    case 'speaker':
      return { ...services, speaker: { ...services.speaker, speak: rejectCall } };
    case 'links':
      return { ...services, links: { ...services.links, openUrl: rejectCall } };
    case 'file-picker':
      return { ...services, filePicker: { pickFile: rejectCall } };
    case 'photo-cache':
      return { ...services, photoCache: { ...services.photoCache, getLastUri: throwError } };
    case null:
      return services;
  }
}

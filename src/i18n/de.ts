import { en } from './en';
import type { Translation } from './translation';

export const de: Translation = en;

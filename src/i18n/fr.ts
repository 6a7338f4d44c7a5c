import { en } from './en';
import type { Translation } from './translation';

export const fr: Translation = en;

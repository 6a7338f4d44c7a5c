import { buildHistory, TEN_YEARS_IN_WEEKS } from '../../dev/scenarios';
import type { StoredData } from '../../src/domain/userData';
import { DEFAULT_NOW } from '../fakes';

export const HISTORIES: { history: string; buildData: () => StoredData }[] = [
  { history: 'one week', buildData: () => buildHistory(DEFAULT_NOW, 1) },
  { history: 'ten years', buildData: () => buildHistory(DEFAULT_NOW, TEN_YEARS_IN_WEEKS) },
];

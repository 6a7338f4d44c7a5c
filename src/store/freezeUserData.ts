import { freeze } from '@reduxjs/toolkit';
import type { PeriodMap } from '../domain/periodMap';
import type { UserData } from '../domain/userData';

/**
 * Immer would otherwise freeze the whole history during the first tap. It does not descend into a
 * frozen object, so each week and month is frozen without its content.
 */
export function freezeUserData<Data extends UserData>(data: Data): Data {
  const sections: PeriodMap<object>[] = [data.plan, data.weights, data.cookLog];
  for (const year of sections.flatMap(section => Object.values(section))) {
    Object.values(year).forEach(period => Object.freeze(period));
  }
  return freeze(data, true);
}

import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Pill } from '../Pill';

export function DietConflictLabel(): ReactElement {
  const { t } = useFormatter();
  return (
    <Pill
      icon="alert-circle-outline"
      text={t('meal.dietConflict')}
      color="warning"
      background="warningSurface"
    />
  );
}

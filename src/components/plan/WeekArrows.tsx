import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { IconButton } from '../IconButton';

export function WeekArrows({ onShift }: { onShift: (weekCount: number) => void }): ReactElement {
  const { t } = useFormatter();
  return (
    <>
      <IconButton icon="chevron-back" label={t('week.showPrevious')} onPress={() => onShift(-1)} />
      <IconButton icon="chevron-forward" label={t('week.showNext')} onPress={() => onShift(1)} />
    </>
  );
}

import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { Button } from '../Button';
import { Dialog } from './Dialog';

/** A warning that the user only acknowledges. */
export function MessageDialog({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  const { t } = useFormatter();
  const { closeOverlay } = useOverlay();
  return (
    <Dialog icon="alert-circle-outline" tone="warning" title={title} message={message}>
      <Button label={t('common.ok')} onPress={closeOverlay} />
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { countUserData } from '../../domain/dataCounts';
import { formatDateKey } from '../../domain/dates';
import type { UserData } from '../../domain/userData';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useSingleCall } from '../../hooks/useSingleCall';
import { useToast } from '../../hooks/useToast';
import { getFormatter } from '../../i18n/getFormatter';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { importBackup } from '../../store/thunks/dataThunks';
import { Button } from '../Button';
import { Dialog } from '../overlay/Dialog';
import { CountComparison } from './CountComparison';

/** Shows what a valid backup holds and what it replaces, and imports it on confirmation. */
export function ImportDialog({
  data,
  exportedAt,
}: {
  data: UserData;
  exportedAt: string;
}): ReactElement {
  const { t, formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { closeOverlay } = useOverlay();
  const currentCounts = useAppSelector(countUserData, shallowEqual);
  const backupCounts = countUserData(data);

  const confirmImport = useSingleCall(() => {
    closeOverlay();
    // When the write fails, the failed-write banner shows in place of this toast.
    void dispatch(importBackup(data)).then(isSaved => {
      if (isSaved)
        showToast({
          message: getFormatter(data.settings.language).t('backup.imported'),
          tone: 'success',
        });
    });
  });

  return (
    <Dialog
      icon="download-outline"
      tone="warning"
      title={t('backup.confirmTitle')}
      message={t('backup.confirmMessage', {
        date: formatDate(formatDateKey(new Date(exportedAt))),
      })}
      details={<CountComparison currentCounts={currentCounts} backupCounts={backupCounts} />}
    >
      <Button label={t('common.cancel')} variant="secondary" onPress={closeOverlay} />
      <Button label={t('backup.confirm')} onPress={confirmImport} />
    </Dialog>
  );
}

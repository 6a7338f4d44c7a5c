import { useState } from 'react';
import type { ReactElement } from 'react';
import { useBackupImport } from '../../components/backup/useBackupImport';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Footnote';
import { Dialog } from '../../components/overlay/Dialog';
import { Section } from '../../components/Section';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData, exportBackup } from '../../store/thunks/dataThunks';

function DeleteAllDialog(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { closeOverlay } = useOverlay();
  const showToast = useToast();
  const confirmDeletion = (): void => {
    closeOverlay();
    // Also replaces an earlier toast, whose Undo would bring deleted data back.
    showToast({ message: t('backup.deleted'), tone: 'success' });
    dispatch(deleteAllData()).catch(() =>
      showToast({ message: t('backup.deleteFailed'), tone: 'error' }),
    );
  };
  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t('backup.deleteAllTitle')}
      message={t('backup.deleteAllMessage')}
    >
      <Button variant="secondary" label={t('common.cancel')} onPress={closeOverlay} />
      <Button variant="danger" label={t('common.delete')} onPress={confirmDeletion} />
    </Dialog>
  );
}

export function DataSection(): ReactElement {
  const { t } = useFormatter();
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlay();
  const showToast = useToast();
  const { isReading, startImport } = useBackupImport();
  const [isExporting, setIsExporting] = useState(false);

  const startExport = (): void => {
    setIsExporting(true);
    dispatch(exportBackup())
      .catch(() => showToast({ message: t('common.shareFailed'), tone: 'error' }))
      .finally(() => setIsExporting(false));
  };

  return (
    <Section title={t('me.data')}>
      <ListGroup>
        <ListRow
          icon="share-outline"
          label={t('backup.export')}
          isLoading={isExporting}
          onPress={startExport}
        />
        <ListRow
          icon="download-outline"
          label={t('backup.import')}
          isLoading={isReading}
          onPress={startImport}
        />
        <ListRow
          icon="trash-outline"
          label={t('backup.deleteAll')}
          isDestructive
          onPress={() => openOverlay(<DeleteAllDialog />)}
        />
      </ListGroup>
      <Footnote icon="phone-portrait-outline" message={t('backup.hint')} />
    </Section>
  );
}

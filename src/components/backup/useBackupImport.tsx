import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useServices';
import type { Formatter } from '../../i18n/getFormatter';
import { readBackupFile } from '../../storage/backup';
import type { BackupError, BackupResult } from '../../storage/backup';
import type { FilePicker } from '../../services/types';
import { MessageDialog } from '../overlay/MessageDialog';
import { ImportDialog } from './ImportDialog';

/** Resolves to null when the user cancels. */
async function pickBackup(filePicker: FilePicker): Promise<BackupResult | null> {
  try {
    const file = await filePicker.pickFile();
    return file && (await readBackupFile(file));
  } catch {
    return { status: 'invalid', reason: 'unreadable' };
  }
}

function describeError(error: BackupError, { t, formatDate }: Formatter): string {
  if (error.reason !== 'invalidValue') return t(`backup.errors.${error.reason}`);
  const sectionName = t(`backup.sections.${error.section}`);
  const section = error.date === null ? sectionName : `${sectionName}, ${formatDate(error.date)}`;
  return t('backup.errors.invalidValue', { section });
}

export interface BackupImport {
  isReading: boolean;
  /** Opens the file picker, then the confirmation or the reason why the file is refused. */
  startImport: () => void;
}

export function useBackupImport(): BackupImport {
  const formatter = useFormatter();
  const { t } = formatter;
  const { filePicker } = useServices();
  const { openOverlay } = useOverlay();
  const [isReading, setIsReading] = useState(false);

  const runImport = async (): Promise<void> => {
    setIsReading(true);
    const result = await pickBackup(filePicker);
    setIsReading(false);
    if (result?.status === 'valid') {
      openOverlay(<ImportDialog data={result.data} exportedAt={result.exportedAt} />);
    } else if (result) {
      const message = `${describeError(result, formatter)} ${t('backup.unchanged')}`;
      openOverlay(<MessageDialog title={t('backup.failedTitle')} message={message} />);
    }
  };

  return { isReading, startImport: () => void runImport() };
}

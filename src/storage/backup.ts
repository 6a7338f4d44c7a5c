import type { DateKey } from '../domain/dates';
import type { UserData } from '../domain/userData';
import type { PickedFile } from '../services/types';
import { flattenUserData } from './flattenUserData';
import { parseUserData } from './parseUserData';
import { encodeStoredData, FORMAT_VERSION, isNewerVersion } from './storageFormat';
import { isInstant, isRecord, parseJson } from './validation/primitives';

export const MAX_BACKUP_BYTES = 20_000_000;

const APP_ID = 'app.gramwise';
const JSON_OBJECT_START = /^\{\s*("|$)/;
// Android saves a value over 1 MB and then fails to read it. A UTF-16 unit takes up to 3 bytes.
const MAX_STORED_VALUE_LENGTH = 300_000;

/** `truncated` also covers other damage to the JSON syntax or to the header of a backup. */
export type BackupError =
  | {
      status: 'invalid';
      reason: 'tooLarge' | 'unreadable' | 'empty' | 'truncated' | 'foreign' | 'newerVersion';
    }
  | { status: 'invalid'; reason: 'invalidValue'; section: keyof UserData; date: DateKey | null };

export type BackupResult = { status: 'valid'; data: UserData; exportedAt: string } | BackupError;

export function getBackupFileName(today: DateKey): string {
  return `gramwise-backup-${today}.json`;
}

export function serializeBackup(data: UserData, exportedAt: Date): string {
  const header = {
    app: APP_ID,
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
  };
  return `${JSON.stringify({ ...header, ...flattenUserData(data) }, null, 2)}\n`;
}

function isStorable(data: UserData): boolean {
  const values = Object.values(encodeStoredData({ ...data, entitlement: null }));
  return values.every(value => value.length <= MAX_STORED_VALUE_LENGTH);
}

function parseBackup(fileText: string): BackupResult {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { status: 'invalid', reason: 'empty' };

  const backup = parseJson(text);
  if (backup === undefined && (JSON_OBJECT_START.test(text) || text.includes(`"${APP_ID}"`))) {
    return { status: 'invalid', reason: 'truncated' };
  }
  if (!isRecord(backup) || backup.app !== APP_ID) return { status: 'invalid', reason: 'foreign' };
  if (isNewerVersion(backup.formatVersion)) return { status: 'invalid', reason: 'newerVersion' };
  if (backup.formatVersion !== FORMAT_VERSION || !isInstant(backup.exportedAt)) {
    return { status: 'invalid', reason: 'truncated' };
  }

  let firstError: BackupError | undefined;
  const data = parseUserData(backup, (section, date) => {
    firstError ??= { status: 'invalid', reason: 'invalidValue', section, date };
  });
  if (firstError) return firstError;
  if (!isStorable(data)) return { status: 'invalid', reason: 'tooLarge' };
  return { status: 'valid', data, exportedAt: backup.exportedAt };
}

/** Validates the whole of `file`, and reports its first invalid value. Never rejects. */
export async function readBackupFile(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return { status: 'invalid', reason: 'tooLarge' };
  let text: string;
  try {
    text = await file.readText();
  } catch {
    return { status: 'invalid', reason: 'unreadable' };
  }
  return parseBackup(text);
}

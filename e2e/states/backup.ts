import { buildScenario } from '../../dev/scenarios';
import type { Language } from '../../src/domain/language';
import { MAX_BACKUP_BYTES, serializeBackup } from '../../src/storage/backup';
import { START_TIME, WILDCARD } from '../support/AppDriver';
import { expectText, tapButton, tapTab } from './steps';
import type { AppState, Step } from './types';

const exportedAt = new Date(START_TIME);

function createBackup(language: Language): string {
  return serializeBackup(buildScenario('pro-full-week', exportedAt, language), exportedAt);
}

/** Picks a valid backup in the app's language, after `editBackup` has changed its text. */
function importBackup(editBackup = (text: string) => text): Step {
  return app =>
    app.pickFile(app.t('backup.import'), editBackup(createBackup(app.formatter.language)));
}

export const BACKUP_STATES: AppState[] = [
  {
    name: 'import-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup()],
    getReadyIndicator: expectText('backup.confirmTitle'),
    scrollFractions: [1],
  },
  {
    name: 'import-done-toast',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup(), tapButton('backup.confirm')],
    getReadyIndicator: expectText('backup.imported'),
  },
  {
    name: 'import-without-pro-read-only-plan',
    parameters: { scenario: 'free' },
    tab: 'me',
    steps: [importBackup(), tapButton('backup.confirm'), tapTab('tabs.plan')],
    getReadyIndicator: expectText('pro.required'),
  },
  {
    name: 'import-empty-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup(() => '')],
    getReadyIndicator: expectText('backup.errors.empty'),
  },
  {
    name: 'import-too-large-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup(text => text.padEnd(MAX_BACKUP_BYTES + 1))],
    getReadyIndicator: expectText('backup.errors.tooLarge'),
  },
  {
    name: 'import-unreadable-dialog',
    parameters: { scenario: 'pro-empty', failing: 'file-picker' },
    tab: 'me',
    steps: [tapButton('backup.import')],
    getReadyIndicator: expectText('backup.errors.unreadable'),
  },
  {
    name: 'import-truncated-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup(text => text.slice(0, 500))],
    getReadyIndicator: expectText('backup.errors.truncated'),
  },
  {
    name: 'import-foreign-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup(() => '[]')],
    getReadyIndicator: expectText('backup.errors.foreign'),
  },
  {
    name: 'import-newer-version-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup(text => text.replace(/"formatVersion": \d+/, '"formatVersion": 999'))],
    getReadyIndicator: expectText('backup.errors.newerVersion'),
  },
  {
    name: 'import-invalid-value-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [importBackup(text => text.replace(/"kg": [\d.]+/, '"kg": -1'))],
    getReadyIndicator: expectText('backup.errors.invalidValue', { section: WILDCARD }),
  },
  {
    name: 'delete-all-dialog',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [tapButton('backup.deleteAll')],
    getReadyIndicator: expectText('backup.deleteAllTitle'),
  },
  {
    name: 'delete-all-toast',
    parameters: { scenario: 'pro-empty' },
    tab: 'me',
    steps: [tapButton('backup.deleteAll'), tapButton('common.delete')],
    getReadyIndicator: expectText('backup.deleted'),
  },
  {
    name: 'delete-all-failed-toast',
    parameters: { scenario: 'pro-empty', failing: 'sharing' },
    tab: 'me',
    steps: [tapButton('backup.deleteAll'), tapButton('common.delete')],
    getReadyIndicator: expectText('backup.deleteFailed'),
  },
];

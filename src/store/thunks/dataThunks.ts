import { createEmptyUserData } from '../../domain/userData';
import type { UserData } from '../../domain/userData';
import { getBackupFileName, serializeBackup } from '../../storage/backup';
import { replaceUserData } from '../rootReducer';
import { selectLanguage, selectToday } from '../selectors/sessionSelectors';
import type { AppThunk } from '../types';

/** Writes pending changes now. Resolves to whether everything is saved. */
export const flushWrites =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { dataWriter }) =>
    dataWriter.flushWrites();

export const cancelWriteRetry =
  (): AppThunk =>
  (_dispatch, _getState, { dataWriter }) =>
    dataWriter.cancelRetry();

export const exportBackup =
  (): AppThunk<Promise<void>> =>
  (_dispatch, getState, { clock, sharing }) =>
    sharing.shareJsonFile(
      getBackupFileName(selectToday(getState())),
      serializeBackup(getState(), clock.getNow()),
    );

/** Resolves to whether the imported data is saved. */
export const importBackup =
  (data: UserData): AppThunk<Promise<boolean>> =>
  dispatch => {
    dispatch(replaceUserData(data));
    return dispatch(flushWrites());
  };

/** Keeps the language, and the cached entitlement, which belongs to the store account. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { dataWriter, sharing }) => {
    dispatch(replaceUserData(createEmptyUserData(selectLanguage(getState()))));
    await Promise.all([dataWriter.deleteInvalidValues(), sharing.deleteSharedFiles()]);
  };

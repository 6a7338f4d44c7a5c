import { readBackupFile } from '../../../src/storage/backup';
import { exportBackup, importBackup } from '../../../src/store/thunks/dataThunks';
import { toggleFavourite } from '../../../src/store/thunks/favouriteThunks';
import { createPickedFile } from '../../fakes';
import { cloneFacts, toggleMember } from '../reference/model';
import type { Step } from '../simulation';
import { COMMON_RECIPES, pickItem } from './randomValues';

export const DATA_ACTIONS: Record<string, Step> = {
  toggleFavourite: {
    weight: 3,
    runStep(simulation) {
      const { facts } = simulation.model;
      const { id } = pickItem(simulation, COMMON_RECIPES);
      simulation.store.dispatch(toggleFavourite(id));
      facts.favouriteIds = toggleMember(facts.favouriteIds, id);
    },
  },
  exportBackup: {
    weight: 2,
    async runStep(simulation) {
      await simulation.store.dispatch(exportBackup());
      const [file] = simulation.services.sharing.sharedFiles.splice(0);
      simulation.backup = { text: file.contents, facts: cloneFacts(simulation.model.facts) };
    },
  },
  importBackup: {
    weight: 0.5,
    isAvailable: ({ backup }) => backup !== null,
    async runStep(simulation) {
      const { backup, model, store } = simulation;
      if (!backup) throw new Error('simulation.backup is null');
      const result = await readBackupFile(createPickedFile(backup.text));
      if (result.status !== 'valid')
        throw new Error(`readBackupFile returned ${JSON.stringify(result)}`);

      expect(await store.dispatch(importBackup(result.data))).toBe(true);
      model.facts = cloneFacts(backup.facts);
      // The import's own toast replaces the one with Undo.
      simulation.undo = null;
    },
  },
};

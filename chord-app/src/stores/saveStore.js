import isEqual from 'fast-deep-equal';
import { create } from 'zustand';

import StorageService from '../services/storage/StorageService';

/** `failed` holds from a failed write until all is written. `unsavedIds` are its progressions. */
export const useSaveStore = create(() => ({ failed: false, unsavedIds: [] }));

StorageService.onSaved((result) => {
  if (!isEqual(result, useSaveStore.getState())) useSaveStore.setState(result);
});

/** Tries again whatever could not be written. */
export const retrySave = () => StorageService.retry();

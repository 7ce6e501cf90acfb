import isEqual from 'fast-deep-equal';
import { create } from 'zustand';

import StorageService from '../services/storage/StorageService';
import { retryEntitlementSave } from './entitlementStore';

/** `failed` holds from a failed write until all is written. `unsavedIds` are its progressions. */
export const useSaveStore = create(() => ({ failed: false, unsavedIds: [] }));

StorageService.onSaved((result) => {
  if (!isEqual(result, useSaveStore.getState())) useSaveStore.setState(result);
});

/** Tries again whatever could not be written, Pro first. */
export const retrySave = () => retryEntitlementSave().then(StorageService.retry);

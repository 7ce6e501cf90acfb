import { create } from 'zustand';

import StorageService from '../services/storage/StorageService';

/** `failed` holds from a failed write until everything has been written. */
export const useSaveStore = create(() => ({ failed: false }));

export async function watchSave(saving) {
  useSaveStore.setState({ failed: !(await saving) });
}

export const retrySave = () => watchSave(StorageService.retry());

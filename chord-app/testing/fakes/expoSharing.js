// expo-sharing. As on a phone, the promise resolves alike whether the user shares or cancels.
import { fakeDisk } from './expoFileSystem';

const coded = (code, message) => Object.assign(new Error(message), { code });

export const fakeShareSheet = {
  /** `{ fileName, bytes, options }` for each time that the sheet has opened. */
  offers: [],
  isBroken: false,
  /** When set, the sheet stays up until `dismiss` is called. */
  staysOpen: false,
  dismiss: null,
  reset() {
    Object.assign(this, { offers: [], isBroken: false, staysOpen: false, dismiss: null });
  },
};

export async function shareAsync(uri, options = {}) {
  if (fakeShareSheet.dismiss) {
    throw coded('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
  }
  const bytes = fakeDisk.read(uri);
  if (!bytes) throw coded('ERR_FILE_PERMISSION', "You don't have access to the provided file");
  if (fakeShareSheet.isBroken) throw coded('ERR_SHARING_FAILED', 'Failed to share the file');

  const fileName = decodeURIComponent(uri.split('/').pop());
  fakeShareSheet.offers.push({ fileName, bytes, options });
  if (!fakeShareSheet.staysOpen) return;
  await new Promise((resolve) => (fakeShareSheet.dismiss = resolve));
  fakeShareSheet.dismiss = null;
}

/** The text of the file that was last offered. */
export const sharedText = () => Buffer.from(fakeShareSheet.offers.at(-1).bytes).toString();

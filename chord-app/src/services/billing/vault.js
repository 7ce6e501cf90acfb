import * as v from 'valibot';

import Billing from '.';
import { readEntitlement } from './readEntitlement';
import secureStorage from './secureStorage';

const ENTITLEMENT_KEY = 'entitlement';
// A key of its own, so that an unsigned note can never overwrite Pro.
const UNFINISHED_KEY = 'unfinishedPurchase';

const UNFINISHED = v.object({ status: v.picklist(['started', 'pending']), sinceMs: v.number() });

// A locked phone or a damaged record reads as nothing for now, and is left as it is.
const readJson = (key) =>
  secureStorage
    .read(key)
    .then(JSON.parse)
    .catch(() => null);

const succeeds = (write) =>
  write.then(
    () => true,
    () => false
  );

const writeJson = (key, value) => succeeds(secureStorage.write(key, JSON.stringify(value)));

/** What the device keeps about Pro. Nothing here rejects: writes resolve to whether they worked. */
const vault = {
  loadEntitlement: async () => readEntitlement(await readJson(ENTITLEMENT_KEY), Billing.publicKey),
  saveEntitlement: (entitlement) => writeJson(ENTITLEMENT_KEY, entitlement),

  async loadUnfinished() {
    const note = await readJson(UNFINISHED_KEY);
    return v.is(UNFINISHED, note) ? note : null;
  },
  saveUnfinished: (status) => writeJson(UNFINISHED_KEY, { status, sinceMs: Date.now() }),
  clearUnfinished: () => succeeds(secureStorage.remove(UNFINISHED_KEY)),
};

export default vault;

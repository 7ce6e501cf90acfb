import * as v from 'valibot';

import Billing from '.';
import { readEntitlement, salvageCode } from './readEntitlement';
import secureStorage from './secureStorage';

const ENTITLEMENT_KEY = 'entitlement';
// A key of its own, so that an unsigned note can never overwrite Pro.
const UNFINISHED_KEY = 'unfinishedPurchase';
// Android's word for an item that is there but cannot be decrypted.
const UNDECRYPTABLE = 'ERR_DECRYPT';

const JSON_TEXT = v.pipe(v.string(), v.parseJson());
const UNFINISHED = v.pipe(
  JSON_TEXT,
  v.object({ status: v.picklist(['started', 'pending', 'paid']), sinceMs: v.number() })
);

const parse = (schema, text) => v.parse(v.fallback(schema, null), text);

// A locked phone reads as nothing for now. No record is erased for being unreadable.
const read = (key) =>
  secureStorage.read(key).catch((error) => (error.code === UNDECRYPTABLE ? '' : null));

const write = (key, value) =>
  (value ? secureStorage.write(key, JSON.stringify(value)) : secureStorage.remove(key)).then(
    () => true,
    () => false
  );

/** What the device keeps about Pro. Nothing here rejects: writes resolve to whether they worked. */
const vault = {
  /** Gives `{ entitlement, damaged }`, of which at most one is not null. */
  async loadEntitlement() {
    const text = await read(ENTITLEMENT_KEY);
    const entitlement = readEntitlement(parse(JSON_TEXT, text), Billing.publicKey);
    const isDamaged = text !== null && !entitlement;
    return { entitlement, damaged: isDamaged ? { purchaseCode: salvageCode(text) } : null };
  },
  saveEntitlement: (entitlement) => write(ENTITLEMENT_KEY, entitlement),

  loadUnfinished: async () => parse(UNFINISHED, await read(UNFINISHED_KEY)),
  saveUnfinished: (note) => write(UNFINISHED_KEY, note),
};

export default vault;

/**
 * A purchase or restore that ended without an entitlement. `notice` names what to tell the user.
 * `unfinished` is set if it may yet give one: 'pending' at the store, or 'paid' but unconfirmed.
 */
export default class BillingError extends Error {
  constructor(notice, { cause, unfinished } = {}) {
    super(notice, { cause });
    this.notice = notice;
    this.unfinished = unfinished;
  }
}

export const noticeOf = (error) => error.notice ?? 'storeError';

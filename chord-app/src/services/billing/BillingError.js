/** A purchase or restore that ended without an entitlement. `notice` names what to tell the user. */
export default class BillingError extends Error {
  constructor(notice, options) {
    super(notice, options);
    this.notice = notice;
  }
}

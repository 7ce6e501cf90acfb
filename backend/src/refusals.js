/**
 * A reply other than 200. Its message is sent and may be logged, so it never quotes a request.
 * `reason` tells the app which kind of 503 it is.
 */
export class Refusal extends Error {
  constructor(status, message, reason) {
    super(message);
    this.status = status;
    this.reason = reason;
  }
}

export const unknownCode = () => new Refusal(404, 'Code not recognised');
export const notOurPurchase = () => new Refusal(403, 'Not a purchase of this product');
export const storeUnavailable = (message) => new Refusal(503, message, 'store');
export const paymentPending = () => new Refusal(503, 'The payment is pending', 'pending');

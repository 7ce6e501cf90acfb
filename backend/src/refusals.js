/** A reply other than 200. Its message is sent and may be logged, so it never quotes a request. */
export class Refusal extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export const unknownCode = () => new Refusal(404, 'Code not recognised');
export const notOurPurchase = () => new Refusal(403, 'Not a purchase of this product');
export const storeUnavailable = (reason) => new Refusal(503, reason);

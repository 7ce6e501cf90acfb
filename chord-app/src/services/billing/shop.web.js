import BillingError from './BillingError';

const refuse = (notice) => () => Promise.reject(new BillingError(notice));

/** The web has no store: Pro is bought on a phone, and restored here by its code. */
const shop = {
  getPrice: async () => null,
  buy: refuse('buyOnPhone'),
  restore: refuse('nothingToRestore'),
  findPurchase: refuse('nothingToRestore'),
  onLatePurchase() {},
};

export default shop;

/** `{ price: '4.99', currency: 'USD' }` → '$4.99', in the device's number format. */
export const formatPrice = ({ price, currency }) =>
  new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(Number(price));

import phoneShop from './shop.js';
import webShop from './shop.web';

test('the web twin offers all that the phones do', () => {
  expect(Object.keys(webShop).sort()).toEqual(Object.keys(phoneShop).sort());
});

test('the web has no price, nothing to buy and nothing to restore without a code', async () => {
  expect(await webShop.getPrice()).toBeNull();
  await expect(webShop.buy()).rejects.toMatchObject({ notice: 'buyOnPhone' });
  await expect(webShop.restore()).rejects.toMatchObject({ notice: 'nothingToRestore' });
});

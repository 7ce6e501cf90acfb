import { fakeDisk } from '../../../testing/fakes/expoFileSystem';
import { fakeShareSheet } from '../../../testing/fakes/expoSharing';
import phone from './SharingService.js';
import web from './SharingService.web';

const bytes = Uint8Array.of(0x4d, 0x54, 0x68, 0x64);
let downloads;

beforeEach(() => {
  jest.useFakeTimers();
  [fakeDisk, fakeShareSheet].forEach((fake) => fake.reset());
  downloads = [];
  const blobs = new Map();
  global.Blob = require('node:buffer').Blob;
  URL.createObjectURL = (blob) => blobs.set(`blob:${blobs.size}`, blob) && `blob:${blobs.size - 1}`;
  URL.revokeObjectURL = jest.fn();
  global.document = {
    createElement: () => ({
      click() {
        downloads.push({ fileName: this.download, blob: blobs.get(this.href) });
      },
    }),
  };
});

const lastDownload = async ({ fileName, blob } = downloads.at(-1)) => ({
  fileName,
  bytes: new Uint8Array(await blob.arrayBuffer()),
});

describe.each([
  ['phone', phone, () => fakeShareSheet.offers.at(-1)],
  ['web', web, lastDownload],
])('%s', (_, service, received) => {
  test.each(['F#m 100%.mid', '%41.mid', 'Take [2] {b}^.mid', '夜の曲 🎹.mid'])(
    '%s reaches the user with its name and bytes',
    async (fileName) => {
      await service.shareMidi({ fileName, bytes });
      expect(await received()).toMatchObject({ fileName, bytes });
    }
  );
});

test('a phone keeps only the latest export', async () => {
  await phone.shareMidi({ fileName: 'one.mid', bytes });
  await phone.shareMidi({ fileName: 'two.mid', bytes });
  expect(fakeDisk.pathsUnder('export')).toEqual(['/app/cache/export/two.mid']);
});

test('a second tap and a cancelled sheet both resolve', async () => {
  fakeShareSheet.staysOpen = true;
  const first = phone.shareMidi({ fileName: 'one.mid', bytes });
  await phone.shareMidi({ fileName: 'one.mid', bytes });
  fakeShareSheet.dismiss();
  await expect(first).resolves.toBeUndefined();
  expect(fakeShareSheet.offers).toHaveLength(1);
});

test('a sheet that fails, or a full disk, rejects', async () => {
  fakeShareSheet.isBroken = true;
  await expect(phone.shareMidi({ fileName: 'one.mid', bytes })).rejects.toThrow('Failed to share');
  fakeDisk.isFull = true;
  await expect(phone.shareMidi({ fileName: 'one.mid', bytes })).rejects.toThrow('No space');
});

test('the web frees the Blob, but not before the browser can read it', async () => {
  await web.shareMidi({ fileName: 'one.mid', bytes });
  expect(URL.revokeObjectURL).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(URL.revokeObjectURL).toHaveBeenCalledWith('blob:0');
});

// Cuts the bundled fonts down to Latin and the chord signs. Other scripts use the system's fonts.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const FONTS = {
  'Inter-Regular': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter-Bold': '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  DejaVuSans: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  'DejaVuSans-Bold': 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
};
const LATIN = String.fromCodePoint(...Array.from({ length: 0x160 }, (_, index) => 0x20 + index));
const SIGNS = '♭♮♯Δ△–—−‘’‚“”„…•→€';

const { resolve } = createRequire(import.meta.url);
for (const [name, source] of Object.entries(FONTS)) {
  const font = await subsetFont(await readFile(resolve(source)), LATIN + SIGNS, {
    targetFormat: 'sfnt',
    noLayoutClosure: true,
  });
  await writeFile(new URL(`../assets/fonts/${name}.ttf`, import.meta.url), font);
}

// Release builds for the tests, in .test-build/ or $TEST_BUILD_DIR. `--platform web` makes one.
import { chosenPlatforms } from './lib/expo.mjs';
import { exportForTests } from './lib/testBuild.mjs';

for (const platform of chosenPlatforms()) exportForTests(platform);

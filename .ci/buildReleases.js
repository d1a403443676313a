// Builds what the operations tests deploy, into `RELEASE_DIR` and `FIRST_RELEASE_DIR`.
import { buildFirstRelease, buildRelease } from '../e2e/operations/releases';

await buildRelease();
await buildFirstRelease();
console.log('Fresh clones of the last commit and of 1.0 install and build.');

// Makes the production iOS, Android and web exports, and fails if one holds anything from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const NOT_FOR_RELEASE = /^[./]*(dev|e2e|bench|mobile\/jest)\//;
const PHONE_ONLY = /\/node_modules\/react-native-background-actions\//;

const output = path.resolve('mobile/dist/checked');
const options = ['--platform', 'all', '--no-bytecode', '--source-maps', '--output-dir', output];
execFileSync('npx', ['expo', 'export', ...options], {
  cwd: 'mobile',
  stdio: ['ignore', 'ignore', 'inherit'],
});

function sourcesOf(platform) {
  const folder = path.join(output, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = sourcesOf(platform);
  // If paths were spelt another way, the search below would pass by finding nothing.
  if (!sources.includes('/mobile/src/App.tsx'))
    throw new Error(`The ${platform} export has no App`);
  const strays = sources.filter(
    (source) => NOT_FOR_RELEASE.test(source) || (platform === 'web' && PHONE_ONLY.test(source)),
  );
  if (strays.length > 0) throw new Error(`The ${platform} export holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

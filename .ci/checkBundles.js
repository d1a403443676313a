// Makes the production iOS, Android and web exports. It fails if one holds anything from dev/, if a
// browser would load a large library before Welcome, or if Hermes cannot compile a phone's.
import { execFile, execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const PLATFORMS = ['ios', 'android', 'web'];
const NOT_FOR_RELEASE = /^[./]*(dev|e2e|bench|mobile\/jest)\//;
const PHONE_ONLY = /\/node_modules\/react-native-background-actions\//;
const AFTER_WELCOME =
  /\/node_modules\/(react-native-(reanimated|gesture-handler)|@react-navigation|@cantoo)\//;
const HERMESC = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
}[`${process.platform}-${process.arch}`];

const outputOf = (platform) =>
  path.resolve('mobile/dist/checked', platform === 'web' ? 'web' : 'phones');

function exportFor(platforms, ...flags) {
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputOf(platforms[0])];
  for (const platform of platforms) options.push('--platform', platform);
  execFileSync('npx', ['expo', 'export', ...options, ...flags], {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

// Minifying is two fifths of the time, and a phone's release skips it too.
exportFor(['ios', 'android'], '--no-minify');
exportFor(['web']);

function filesOf(platform, ending) {
  const folder = path.join(outputOf(platform), '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => path.join(folder, name));
}

const sourcesIn = (maps) => maps.flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);

/** Expo would optimise too, which takes most of the time and refuses no more. */
async function compile(platform) {
  const [bundle] = filesOf(platform, '.js');
  const flags = ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle];
  await promisify(execFile)(`node_modules/hermes-compiler/hermesc/${HERMESC}`, flags);
  console.log(`${platform}: Hermes compiles it`);
}

for (const platform of PLATFORMS) {
  const sources = sourcesIn(filesOf(platform, '.map'));
  // If paths were spelt another way, the search below would pass by finding nothing.
  if (!sources.includes('/mobile/src/App.tsx'))
    throw new Error(`The ${platform} export has no App`);
  const strays = sources.filter(
    (source) => NOT_FOR_RELEASE.test(source) || (platform === 'web' && PHONE_ONLY.test(source)),
  );
  if (strays.length > 0) throw new Error(`The ${platform} export holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const page = readFileSync(path.join(outputOf('web'), 'index.html'), 'utf8');
const firstScripts = filesOf('web', '.map').filter((map) =>
  page.includes(path.basename(map, '.map')),
);
if (firstScripts.length === 0) throw new Error('The page names none of the scripts');
const tooEarly = sourcesIn(firstScripts).find((source) => AFTER_WELCOME.test(source));
if (tooEarly) throw new Error(`A browser would load ${tooEarly} before Welcome`);

if (HERMESC) await Promise.all(['ios', 'android'].map(compile));
else console.log('Hermes has no compiler for this machine, so neither bundle was compiled.');

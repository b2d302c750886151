// Exports the production iOS and Android bundles, and fails if either holds a development module.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH = /^\/?(dev|tests|e2e)\//;

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformArguments, '--source-maps'], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));

  if (!sources.some((source) => /^\/?src\/registerApp\.tsx$/.test(source))) {
    throw new Error(`${mapPath} does not list src/registerApp.tsx, so its paths cannot be checked`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_PATH.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(', ')}`);
  }
  const megabytes = (statSync(mapPath.replace(/\.map$/, '')).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, none from dev/, ${megabytes} MB`);
}

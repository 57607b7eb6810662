// Runs Expo for the app: `start`, `web [folder]` or `phones`.
import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const APP = resolve('apps/mobile');
const [command, ...rest] = process.argv.slice(2);

function expo(...args) {
  // The app needs nothing from Expo's servers, so neither does building it.
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    ...process.env,
  };
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, ...args], { cwd: APP, env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/** With a page at every route, reloading works on any static server. Records are named in the query for that reason. */
function copyPageToRoutes(folder) {
  for (const file of readdirSync(join(APP, 'app'), { recursive: true })) {
    const route = file.replace(/\(\w+\)[\\/]/g, '').replace(/(index)?\.tsx$/, '');
    if (file.endsWith('.tsx') && route && !/[_+]/.test(route))
      cpSync(join(folder, 'index.html'), join(folder, route, 'index.html'));
  }
  // Most static servers answer any other address with this one.
  cpSync(join(folder, 'index.html'), join(folder, '404.html'));
}

if (command === 'web') {
  const folder = resolve(rest[0] ?? 'dist/web');
  expo('export', '--platform', 'web', '--output-dir', folder);
  copyPageToRoutes(folder);
} else if (command === 'phones') {
  // Hermes's compiler has no Linux build for Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', resolve('dist/phones'), ...bytecode);
} else {
  expo(command, ...rest);
}

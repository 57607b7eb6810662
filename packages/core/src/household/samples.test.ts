import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { samplePath, sampleText } from '../../testing/fixture';

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

function inspect(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/inspect.ts', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });
}

/** `upcoming` may come in any order. */
function figuresIn(json: string) {
  const figures = JSON.parse(json);
  const keyOf = ({ date, recurringId }: Record<string, string>) => `${date} ${recurringId}`;
  figures.upcoming.sort((a: never, b: never) => keyOf(a).localeCompare(keyOf(b)));
  return figures;
}

test.each([
  ['starter', '2026-01-20'],
  ['six-months', '2026-06-24'],
] as const)('inspect prints the expected figures of %s', (name, today) => {
  const { status, stdout, stderr } = inspect(samplePath(name), '--today', today);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  expect(figuresIn(stdout)).toEqual(figuresIn(sampleText(`${name}.expected`)));
});

test('inspect gives a refused file’s message and place on stderr, with status 1', () => {
  const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = JSON.parse(sampleText('starter'));
  file.transactions[3].accountId = 'nowhere';
  writeFileSync(join(folder, 'broken.json'), JSON.stringify(file));
  expect(inspect(join(folder, 'broken.json'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^transactions\[3\]\.accountId: .*"nowhere".*\n$/),
  });
});

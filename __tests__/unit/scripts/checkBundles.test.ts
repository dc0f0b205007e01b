import {DEV_PASSWORD} from '../../../dev/seed/accounts';
import {
  MAX_BYTECODE_BYTES,
  type ReleaseBundle,
} from '../../../scripts/bundles/buildReleaseBundle';
import {findBundleProblems} from '../../../scripts/bundles/findBundleProblems';

const CLEAN_BUNDLE: ReleaseBundle = {
  code: 'render();',
  modulePaths: ['App.tsx', 'node_modules/library/dev/index.js'],
  bytecodeBytes: MAX_BYTECODE_BYTES,
};

test('a bundle of app and library modules within the size limit passes', () => {
  expect(findBundleProblems(CLEAN_BUNDLE)).toEqual([]);
});

test.each<[string, Partial<ReleaseBundle>, string]>([
  [
    'a module from dev/',
    {modulePaths: ['App.tsx', 'dev/fakes/player.ts']},
    'dev/fakes/player.ts',
  ],
  ['the test password', {code: `signIn("${DEV_PASSWORD}")`}, DEV_PASSWORD],
  ['a test e-mail', {code: '"staff@riverside.example"'}, 'staff@riverside'],
  ['the emulator project', {code: '{projectId: "demo-maju"}'}, 'demo-maju'],
  ['too much bytecode', {bytecodeBytes: MAX_BYTECODE_BYTES + 1}, 'exceeds'],
  ['unrecognized module paths', {modulePaths: ['../App.tsx']}, 'source map'],
])('a bundle with %s fails', (_name, changes, expectedProblem) => {
  expect(findBundleProblems({...CLEAN_BUNDLE, ...changes})).toEqual([
    expect.stringContaining(expectedProblem),
  ]);
});

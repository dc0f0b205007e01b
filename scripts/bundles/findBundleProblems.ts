import {PROJECT_ID} from '../../dev/emulators/emulatorConfig';
import {ACCOUNTS, DEV_PASSWORD} from '../../dev/seed/accounts';
import {MAX_BYTECODE_BYTES, type ReleaseBundle} from './buildReleaseBundle';

const DEV_MODULE_PATTERN = /^(dev|__tests__|benchmarks|scripts)\//;

const DEV_VALUES = [
  PROJECT_ID,
  DEV_PASSWORD,
  ...Object.values(ACCOUNTS).map(account => account.email),
];

export function findBundleProblems(bundle: ReleaseBundle): string[] {
  const problems = [
    ...bundle.modulePaths
      .filter(modulePath => DEV_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `contains the development module ${modulePath}`),
    ...DEV_VALUES.filter(value => bundle.code.includes(value)).map(
      value => `contains the development value "${value}"`,
    ),
  ];
  // Guards the check above against a change in the source map's path format.
  if (!bundle.modulePaths.includes('App.tsx')) {
    problems.push('the source map does not list App.tsx');
  }
  if (bundle.bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `bytecode size ${bundle.bytecodeBytes} exceeds ${MAX_BYTECODE_BYTES} bytes`,
    );
  }
  return problems;
}

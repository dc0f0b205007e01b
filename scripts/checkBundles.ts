import {buildReleaseBundle} from './bundles/buildReleaseBundle';
import {findBundleProblems} from './bundles/findBundleProblems';
import {PLATFORMS, runCheck} from './project';

runCheck(async () => {
  const problems: string[] = [];
  for (const platform of PLATFORMS) {
    const bundle = await buildReleaseBundle(platform);
    const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(2);
    console.log(
      `${platform}: ${megabytes} MB of Hermes bytecode, ${bundle.modulePaths.length} modules`,
    );
    problems.push(
      ...findBundleProblems(bundle).map(problem => `${platform}: ${problem}`),
    );
  }
  return problems;
});

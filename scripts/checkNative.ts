import {checkAutolinking} from './native/autolinking';
import {checkProjectFiles} from './native/checkProjectFiles';
import {checkCodegen} from './native/codegen';
import {ProjectFiles} from './native/projectFiles';
import {PLATFORMS, PROJECT_ROOT, runCheck} from './project';

runCheck(async () => {
  const files = new ProjectFiles(PROJECT_ROOT);
  const problems = checkProjectFiles(files);
  for (const platform of PLATFORMS) {
    problems.push(
      ...(await checkAutolinking(files, platform)),
      ...(await checkCodegen(platform)),
    );
  }
  console.log(`Native projects: ${problems.length} problems`);
  return problems;
});

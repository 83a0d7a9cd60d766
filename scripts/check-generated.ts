// Fails if generation changes a file, which means that a source was edited without `npm run generate`.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATH = /\.gen\.(go|ts)$|\/internal\/db\/|\/generated\/|openapi\.yaml$/;

function readGeneratedFiles(): Map<string, string> {
  const paths = execSync('git ls-files --cached --others --exclude-standard', { encoding: 'utf8' }).split('\n');
  return new Map(paths.filter((path) => GENERATED_PATH.test(path)).map((path) => [path, readFileSync(path, 'utf8')]));
}

const filesBefore = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const outdatedPaths = [...readGeneratedFiles()]
  .filter(([path, content]) => filesBefore.get(path) !== content)
  .map(([path]) => path);
if (outdatedPaths.length > 0) throw new Error(`generated files were out of date:\n${outdatedPaths.join('\n')}`);

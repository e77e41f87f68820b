/** Regenerates the generated files, and fails if any of them was out of date. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/models/apiSchema.d.ts',
  'src/db/migrations/statements.json',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate:api && npm run generate:migrations', { stdio: 'inherit' });
execSync('poetry -C server run pytest -q tests/test_migrations.py', { stdio: 'inherit' });

const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);
if (outdatedPaths.length > 0) {
  console.error(`Out of date and now regenerated: ${outdatedPaths.join(', ')}`);
  process.exitCode = 1;
}

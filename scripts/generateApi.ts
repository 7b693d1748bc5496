import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const openApiDocument = execFileSync('.venv/bin/python', ['-m', 'app.api'], { cwd: 'server' });
writeFileSync('server/openapi.json', openApiDocument);
execFileSync('npx', ['openapi-ts'], { stdio: 'inherit' });

import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

rmSync('dist', { recursive: true, force: true });
execFileSync('tsc', ['--project', 'tsconfig.build.json'], { stdio: 'inherit' });
// Templates, fonts and data files are read relative to the module that uses them.
cpSync('src', 'dist/src', { recursive: true, filter: (filePath) => !filePath.endsWith('.ts') });

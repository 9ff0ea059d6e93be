import {findPython, findRuff, quit, run, runNode} from './lib/programs.mjs';
import {setUp} from './lib/setup.mjs';

setUp('libraries', 'mypy', 'ruff');

const fix = process.argv.includes('--fix');
const fixFlag = fix ? ['--fix'] : [];

const CHECKS = {
    ESLint: () => runNode(['node_modules/eslint/bin/eslint.js', '--ext', '.js,.mjs', '--max-warnings', '0', ...fixFlag, '.']),
    Prettier: () => runNode(['node_modules/prettier/bin/prettier.cjs', fix ? '--write' : '--check', '--log-level', 'warn', '**/*.{js,mjs,css,html}']),
    Ruff: () => run(findRuff(), ['check', '--quiet', ...fixFlag]),
    'Ruff format': () => run(findRuff(), ['format', '--quiet', ...(fix ? [] : ['--check'])]),
    mypy: () => run(findPython(), ['-m', 'mypy', '--no-error-summary']),
};

const failed = Object.keys(CHECKS).filter((name) => {
    console.log(`${name}…`);

    return !CHECKS[name]();
});

if (failed.length > 0) {
    quit(`Lint failed: ${failed.join(', ')}`);
}

console.log('Lint passed');

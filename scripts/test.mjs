import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';
import {findPython, quit, ROOT, run, runNode} from './lib/programs.mjs';
import {setUp, setUpCompanion} from './lib/setup.mjs';

// An end-to-end file keeps a Blender and a browser busy, and also spends much of its time waiting.
const END_TO_END_CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 2));

const numberIn = (text, pattern) => Number(pattern.exec(text)?.[1] ?? 0);

const SUITES = [
    {
        name: 'App',
        folder: '__tests__',
        pattern: /\.test\.js$/,
        prepare: () => setUp(),
        run: (files, report) => runNode(['node_modules/jest/bin/jest.js', '--json', '--outputFile', report, '--runTestsByPath', ...files]),
        count: (report) => {
            const {numPassedTests, numFailedTests, numRuntimeErrorTestSuites, numPendingTests} = JSON.parse(report);

            return {passed: numPassedTests, failed: numFailedTests + numRuntimeErrorTestSuites, skipped: numPendingTests};
        },
    },
    {
        name: 'Companion',
        folder: 'companion/tests',
        pattern: /\/test_[^/]*\.py$/,
        prepare: () => setUpCompanion('pytest', 'ffmpeg'),
        run: (files, report) => run(findPython(), ['-m', 'pytest', '-q', '-rfEs', '--junitxml', report, ...files]),
        count: (report) => {
            const [tests, failures, errors, skipped] = ['tests', 'failures', 'errors', 'skipped'].map((name) => numberIn(report, RegExp(` ${name}="(\\d+)"`)));

            return {passed: tests - failures - errors - skipped, failed: failures + errors, skipped};
        },
    },
    {
        name: 'End to end',
        folder: 'e2e',
        pattern: /\.test\.mjs$/,
        prepare: () => setUpCompanion('browser', 'ffmpeg'),
        run: (files, report) =>
            runNode([
                '--test',
                `--test-concurrency=${END_TO_END_CONCURRENCY}`,
                ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
                ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
                ...files,
            ]),
        count: (report) => {
            const [passed, fail, cancelled, skipped] = ['pass', 'fail', 'cancelled', 'skipped'].map((name) =>
                numberIn(report, RegExp(`^# ${name} (\\d+)$`, 'm')),
            );

            return {passed, failed: fail + cancelled, skipped};
        },
    },
];

const withSlashes = (file) => path.normalize(file).replaceAll(path.sep, '/');
const filters = process.argv.slice(2).map((filter) => withSlashes(filter).toLowerCase());

const filesOf = ({folder, pattern}) =>
    readdirSync(path.join(ROOT, folder), {recursive: true})
        .map((file) => withSlashes(path.join(folder, file)))
        .filter((file) => pattern.test(file) && (filters.length === 0 || filters.some((filter) => file.toLowerCase().includes(filter))))
        .sort();

const runSuite = (suite) => {
    const scratch = mkdtempSync(path.join(tmpdir(), 'camera-remote-report-'));
    const report = path.join(scratch, 'report');

    console.log(`\n${suite.name}\n`);

    const succeeded = suite.run(suite.files, report);
    const counts = existsSync(report) ? suite.count(readFileSync(report, 'utf8')) : {passed: 0, failed: 0, skipped: 0};

    rmSync(scratch, {recursive: true});

    // A runner that crashed may have counted no failure.
    return {name: suite.name, ...counts, failed: succeeded ? counts.failed : Math.max(1, counts.failed)};
};

const summarise = (results) => {
    const total = (key) => results.reduce((sum, result) => sum + result[key], 0);

    return `${total('passed')} passed, ${total('failed')} failed${total('skipped') > 0 ? `, ${total('skipped')} skipped` : ''}`;
};

const suites = SUITES.map((suite) => ({...suite, files: filesOf(suite)})).filter(({files}) => files.length > 0);

if (suites.length === 0) {
    quit(`No test file has ${filters.join(' or ')} in its path.`);
}

suites.forEach((suite) => suite.prepare());

const results = suites.map(runSuite);

console.log(['', ...results.map((result) => `${result.name}: ${summarise([result])}`), summarise(results)].join('\n'));
process.exitCode = results.some(({failed}) => failed > 0) ? 1 : 0;

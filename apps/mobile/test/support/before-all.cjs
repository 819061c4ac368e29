const { execFile, fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { promisify } = require('node:util');

const APP = path.join(__dirname, '../..');

/** Starts the real server, and compiles the app's classes as a phone build does. */
module.exports = async () => {
  globalThis.server = fork('dev/server/forked.ts', {
    cwd: path.join(APP, '../..'),
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
  const [[url], { stdout: css }] = await Promise.all([
    Promise.race([once(globalThis.server, 'message'), once(globalThis.server, 'exit')]),
    promisify(execFile)(
      process.execPath,
      [
        require.resolve('tailwindcss/lib/cli'),
        '--no-autoprefixer',
        '--input',
        'src/theme/global.css',
      ],
      { cwd: APP, env: { ...process.env, NATIVEWIND_OS: 'android' } },
    ),
  ]);
  if (typeof url !== 'string') throw new Error('The server did not start');
  Object.assign(process.env, { TEST_API_URL: url, TEST_CSS: css });
};

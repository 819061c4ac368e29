import { defineConfig } from 'rolldown';

export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  tsconfig: '../../tsconfig.json',
  // Packages load from node_modules, but for our own TypeScript and the decorator helpers.
  external: /^(?!\.|\/|[A-Za-z]:|\0|@jorakhata\/|@oxc-project\/)/,
  output: { dir: 'dist', sourcemap: true, cleanDir: true },
});

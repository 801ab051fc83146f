import { APP, run } from './checkout.js';

// React Native's Hermes compiler for Linux is an x86-64 program.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler) console.log('No Hermes compiler runs here, so the bundles stay JavaScript.');

const bytecode = hasCompiler ? '' : '--no-bytecode';
run(
  `npx expo export --platform android --platform ios ${bytecode} --max-workers 2 --output-dir .expo/native`,
  APP,
);

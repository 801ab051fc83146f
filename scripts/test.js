import { APP, ensureInstalled, run } from './checkout.js';

ensureInstalled();

console.log('Testing the rules, the server and sync.');
run('npx vitest run');

console.log("Testing the app's screens, with Jest's iOS and Android presets.");
run('npx jest', APP);

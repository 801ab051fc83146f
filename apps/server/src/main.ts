#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../package.json';
import { serve } from './cli/serve';
import { describeSettings, readSettings } from './cli/settings';

const program = new Command('small-business-cashier')
  .description('The server of a till and bookkeeping app. With no command, it serves.')
  .version(version)
  .addHelpText('after', describeSettings());

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(() => serve(readSettings(process.env)));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

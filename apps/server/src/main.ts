#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { backUp, restore } from './backup/backups';
import { checkAllBooks, resetPassword } from './cli/maintenance';
import { serve } from './cli/serve';
import { describeSettings, readSettings } from './cli/settings';

const program = new Command('small-business-cashier')
  .description('The server of a till and bookkeeping app. With no command, it serves.')
  .version(manifest.version)
  .addHelpText('after', describeSettings());

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(() => serve(readSettings(process.env)));

program
  .command('backup <file>')
  .description('copy all the data into one file, also while the server runs')
  .action(async (file: string) => {
    await backUp(readSettings(process.env), file);
    console.log(`Backed up to ${file}`);
  });

program
  .command('restore <file>')
  .description('replace all the data with a backup; stop the server first')
  .action(async (file: string) => {
    const { replaced, accountsKept } = await restore(readSettings(process.env), file, Date.now());
    console.log(`Restored from ${file}`);
    console.log(
      accountsKept
        ? 'Passwords, staff, sign-ins and deletions are as they were just before the restore.'
        : "The replaced database could not say who may sign in. Passwords are the backup's, " +
            'everyone must sign in again, and each owner must confirm their staff in the app.',
    );
    if (replaced) {
      console.log(`The data that it replaced is in ${replaced}. Delete that once all is well.`);
    }
  });

program
  .command('reset-password <identity>')
  .description('give an account a new password and recovery code')
  .action((identity: string) => resetPassword(readSettings(process.env), identity));

program
  .command('check-books')
  .description('recount balances and totals from the records, and report any difference')
  .option('--rebuild', 'replace the figures that differ')
  .action(async ({ rebuild = false }: { rebuild?: boolean }) => {
    if (!(await checkAllBooks(readSettings(process.env), rebuild))) process.exitCode = 1;
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

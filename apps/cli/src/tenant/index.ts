// `traffic tenant`: what nobody can do from the console, because nobody is signed in yet.
import { nameSchema } from '@traffic/contract/common';
import { emailSchema } from '@traffic/contract/identity';
import { createTenantOffline, resetAccountOffline } from '@traffic/server';
import type { Command } from 'commander';
import { dataOption, parsedBy } from '../shared';

function printCode(email: string, { code, expiresAt }: { code: string; expiresAt: string }): void {
  console.log(`Invitation code for ${email}: ${code}`);
  console.log(`On the console's sign-in page, choose "I have an invitation or reset code".`);
  console.log(`It works once, until ${expiresAt.slice(0, 16).replace('T', ' ')} UTC.`);
}

export function addTenantCommand(program: Command): void {
  const tenant = program.command('tenant').description('manage municipalities');

  tenant
    .command('create')
    .description('add a municipality and invite its first supervisor')
    .requiredOption('--name <name>', 'the municipality', parsedBy(nameSchema))
    .requiredOption('--timezone <zone>', 'such as Europe/Istanbul')
    .requiredOption('--supervisor <email>', 'the first supervisor', parsedBy(emailSchema))
    .addOption(dataOption())
    .action(async (options: { name: string; timezone: string; supervisor: string; data: string }) => {
      const { name, timezone, supervisor: supervisorEmail, data: dataDir } = options;
      const location = { dataDir, environment: process.env };
      const created = await createTenantOffline(location, { name, timezone, supervisorEmail });
      console.log(`Created ${created.tenant.name} (${created.tenant.id})`);
      printCode(supervisorEmail, created);
      console.log('"traffic serve" starts the console and prints its address.');
    });

  tenant
    .command('reset-password')
    .description('issue a new code for a supervisor who is locked out')
    .argument('<email>', 'the account', parsedBy(emailSchema))
    .addOption(dataOption())
    .action(async (email: string, { data: dataDir }: { data: string }) => {
      printCode(email, await resetAccountOffline({ dataDir, environment: process.env }, email));
    });
}

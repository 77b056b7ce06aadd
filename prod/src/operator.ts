import { program } from 'commander';
import { generateVAPIDKeys } from 'web-push';
import { checkDeployment } from './commands/check.ts';
import { exitOnProblem } from './problem.ts';
import { loadSettings } from './settings.ts';

program.name('npm run operator').description('Commands for whoever runs this service');

program
  .command('check')
  .description('check the settings against the database and the providers, changing nothing')
  .action(async () => {
    for (const { subject, problems } of await checkDeployment(loadSettings())) {
      console.log(`${subject}: ${problems.length > 0 ? 'NOT READY' : 'ok'}`);
      for (const problem of problems) console.log(`  - ${problem}`);
      if (problems.length > 0) process.exitCode = 1;
    }
  });

program
  .command('new-push-key')
  .description('print a new value for WEB_PUSH_PRIVATE_KEY')
  .action(() => console.log(`WEB_PUSH_PRIVATE_KEY=${generateVAPIDKeys().privateKey}`));

await program.parseAsync().catch(exitOnProblem);

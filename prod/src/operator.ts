import { program } from 'commander';
import { generateVAPIDKeys } from 'web-push';
import { makeRestoreSafe } from './commands/after-restore.ts';
import { attachToBusiness } from './commands/attach-number.ts';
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
  .command('attach-number')
  .description('give a business a number that the Twilio account has, or its Messaging Service')
  .argument('<owner>', "the e-mail address of one of the business's owners")
  .argument('<number>', 'its present number, or another such as a ported one')
  .argument('[service]', "the SID of the Messaging Service that holds the business's registration")
  .option('--replace', "release the business's present number for good")
  .action(
    async (
      ownerEmail: string,
      number: string,
      serviceId: string | undefined,
      { replace }: { replace?: boolean },
    ) => {
      console.log(
        await attachToBusiness(loadSettings(), { ownerEmail, number, serviceId, replace }),
      );
    },
  );

program
  .command('after-restore')
  .description(
    'make a restored database safe to serve: signs everyone out, and fails waiting texts',
  )
  .action(async () => console.log(await makeRestoreSafe(loadSettings())));

program
  .command('new-push-key')
  .description('print a new value for WEB_PUSH_PRIVATE_KEY')
  .action(() => console.log(`WEB_PUSH_PRIVATE_KEY=${generateVAPIDKeys().privateKey}`));

await program.parseAsync().catch(exitOnProblem);

import { EXIT, verify } from './verify.js';

export const commands = [
  program =>
    program
      .command('verify')
      .description(
        'check a ledger as an outsider, with no settings or database',
      )
      .argument(
        '<source>',
        "a campaign's share or API address, a receipt's address, or a saved ledger.csv",
      )
      .option('--head <hash>', 'a hash seen earlier, which must still be in it')
      .addHelpText(
        'after',
        '\nExits 0 if the ledger is sound, 1 on a fault, and 2 if it could not be checked.',
      )
      .action(async (source, options) => {
        const { exitCode, report } = await verify(source, options);
        console[exitCode === EXIT.unchecked ? 'error' : 'log'](report);
        process.exitCode = exitCode;
      }),
];

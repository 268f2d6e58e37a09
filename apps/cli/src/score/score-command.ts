import { Command } from 'commander';

export const scoreCommand = new Command('score')
  .description('Score a health file (JSON) or an Apple Health export (zip or XML).')
  .argument('<file>', 'the file to score')
  .option('--json', 'print every figure and its inputs as JSON')
  .option('--now <time>', 'score as at this ISO 8601 time (default: the last end in the file)')
  .option('--birth-year <year>', "the member's year of birth (default: the one in the file)")
  .option('--zone <zone>', 'the IANA time zone or UTC offset to use if the file names none')
  .action(async (file: string, options: object) => {
    const { score } = await import('./score');
    await score(file, options);
  });

import { Command } from 'commander';

const load = new Command('load')
  .description('add foods from USDA FoodData Central, Open Food Facts or a plain table')
  .argument('<file...>', 'CSV or TSV files, which may be gzipped, or a zip or folder of them')
  .option(
    '--data <folder>',
    'folder of the embedded database (default: DATA_DIR, or your user data)',
  )
  .action(async (paths, options) => (await import('./foods')).loadFoodFiles(paths, options));

export const foodsCommand = new Command('foods')
  .description('manage the foods that the server offers')
  .addCommand(load);

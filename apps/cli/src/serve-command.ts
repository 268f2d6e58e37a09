import { Command } from 'commander';

export const serveCommand = new Command('serve')
  .description('serve the web app and its API')
  .option('--port <number>', 'port to listen on, or 0 for any free one (default: PORT, or 8787)')
  .option(
    '--data <folder>',
    'folder of the embedded database (default: DATA_DIR, or your user data)',
  )
  .action(async (options) => (await import('./serve')).serve(options));

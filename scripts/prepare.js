// npm runs this for `npm pack` and for an install from a git URL, which both need dist/.
// pnpm runs it on every install of a checkout, which does not.
import { execSync } from 'node:child_process';

if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  execSync('npm run build', { stdio: ['ignore', 2, 2], env: { ...process.env, CI: '1' } });
}

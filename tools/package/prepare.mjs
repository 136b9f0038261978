// npm runs this before it packs the project, or installs it from a git address.
import { execSync } from 'node:child_process';

// pnpm runs it too, in the midst of the set-up that the build would start.
if (!process.env.npm_config_user_agent?.startsWith('pnpm/')) {
  // The settings of the npm that called us, such as --global, must not reach the build's own installs.
  const outer = /^npm_config_(global|prefix|location|omit|local_prefix)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !outer.test(name)));
  execSync('npm run -s build:package', { env, stdio: ['ignore', 2, 2] });
}

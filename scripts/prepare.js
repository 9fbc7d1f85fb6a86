// npm runs this after every install in the checkout, and also when another folder installs this one from
// git, where it skips `prepack`. Only the second needs a build. Plain JavaScript, as nothing is installed yet.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const installingInto = realpathSync(process.env.npm_config_local_prefix ?? '.');

if (installingInto !== realpathSync('.')) {
  // The outer install's `--global` and `--prefix` would send the build's own npm calls elsewhere.
  const env = Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(global|prefix|location)$/i.test(name),
  );
  execSync('npm run build', { stdio: 'inherit', env: Object.fromEntries(env) });
}

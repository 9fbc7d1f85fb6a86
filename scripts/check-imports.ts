import { join } from 'node:path';
import { cruise, type IRegularForbiddenRuleType as Rule } from 'dependency-cruiser';
import { ROOT } from './lib/run';

// The import directions of docs/architecture.md. In each list, a tier imports only the tiers after it.

const SERVER = 'apps/server/src';
const APP = 'apps/mobile';

const SERVER_LAYERS = ['demo', 'commands', 'operations', 'features', 'platform'];
const SERVER_FEATURES = [
  'accounts|members',
  'roulette|draw|receipts|reservations|redemptions|tills',
  'quests|vouchers',
  'ledger|stores|news|chain|office',
];
const APP_LAYERS = ['app', 'src/screens', 'components|src/hooks', 'src/services', 'api', 'src/state', 'lib'];
const APP_COMPONENTS = ['templates', 'organisms', 'molecules', 'atoms', 'ui'];

const rule = (name: string, from: Rule['from'], to: Rule['to']): Rule => ({
  name,
  severity: 'error',
  from,
  to,
});

/** Forbids each folder to import the tiers before its own, and its neighbours in that tier. */
const downwardsOnly = (root: string, tiers: string[]): Rule[] =>
  tiers.map((tier, index) =>
    rule(
      `downwards-only in ${root}`,
      { path: `^${root}/(${tier})/`, pathNot: '\\.test\\.' },
      { path: `^${root}/(${tiers.slice(0, index + 1).join('|')})/`, pathNot: `^${root}/$1/` },
    ),
  );

const forbidden = [
  rule('no-cycles', {}, { circular: true }),
  rule('resolves', { pathNot: '\\.d\\.ts$' }, { couldNotResolve: true }),
  rule(
    'apps-speak-only-http',
    { path: '^apps/([^/]+)/', pathNot: '[/.]test[/.]' },
    { path: '^apps/', pathNot: '^apps/$1/' },
  ),
  rule('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
  ...downwardsOnly('packages', ['contract', 'rules|theme']),
  ...downwardsOnly(SERVER, SERVER_LAYERS),
  ...downwardsOnly(`${SERVER}/features`, SERVER_FEATURES),
  rule(
    'every-feature-has-a-tier',
    { path: `^${SERVER}/features/all` },
    { path: `^${SERVER}/features/`, pathNot: `/(${SERVER_FEATURES.join('|')})/` },
  ),
  ...downwardsOnly(APP, APP_LAYERS),
  ...downwardsOnly(`${APP}/components`, APP_COMPONENTS),
  rule(
    'components-take-props',
    { path: `^${APP}/components/` },
    { path: [`^${APP}/(src|api)/`, '@react-navigation', '@tanstack/react-query'] },
  ),
  rule('services-know-no-react', { path: `^${APP}/src/services/` }, { path: 'node_modules/react/' }),
  rule(
    'console-stays-in-the-console',
    { path: '^apps/web/src/', pathNot: '^apps/web/src/office/' },
    { path: '^apps/web/src/office/' },
  ),
];

/** Each app has its own meaning of `@/`, so each is checked apart. */
async function check(sources: string[], aliasRoot: string): Promise<void> {
  const { output, exitCode } = await cruise(
    sources,
    {
      validate: true,
      ruleSet: { forbidden },
      outputType: 'err',
      doNotFollow: 'node_modules',
      tsPreCompilationDeps: true,
    },
    {
      alias: { '@': join(ROOT, aliasRoot) },
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
      bustTheCache: true,
    },
  );
  console.log(String(output).trim());
  if (exitCode !== 0) process.exitCode = 1;
}

await check([SERVER, 'packages/contract/src', 'packages/rules/src', 'packages/theme/src'], SERVER);
await check(['apps/web/src'], 'apps/web/src');
await check(
  ['app', 'api', 'components', 'lib', 'src'].map((folder) => `${APP}/${folder}`),
  APP,
);

import { Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { Route, Switch } from 'wouter';
import type { ConsolePage } from '../consolePage';
import { StoreDetail } from './StoreDetail';
import { StoreImport } from './StoreImport';
import { StoreList } from './StoreList';

function Stores(): ReactNode {
  return (
    <Switch>
      <Route path="/stores/import" component={StoreImport} />
      <Route path="/stores/:id">{({ id }) => <StoreDetail id={id} />}</Route>
      <Route component={StoreList} />
    </Switch>
  );
}

export const storesPage: ConsolePage = {
  path: '/stores',
  title: { ja: '店舗', en: 'Branches' },
  icon: Store,
  group: 'groupBranches',
  component: Stores,
};

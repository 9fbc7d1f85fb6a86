import { Route, Switch } from 'wouter';
import { mount } from '@/lib/mount';
import { BookingPage } from './BookingPage';
import { ManagePage } from './ManagePage';

mount(
  <Switch>
    <Route path="/book/:code/:token">{({ token }) => <ManagePage token={token} />}</Route>
    <Route path="/book/:code?">{({ code = '' }) => <BookingPage code={code} />}</Route>
  </Switch>,
);

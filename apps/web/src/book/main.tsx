import { Route, Switch } from 'wouter';
import { mount } from '@/lib/mount';
import { BookingPage } from './BookingPage';
import { ManagePage } from './ManagePage';

// The router leaves reserved characters, such as the # or & of a branch's code, encoded.
mount(
  <Switch>
    <Route path="/book/:code/:token">{({ token }) => <ManagePage token={token} />}</Route>
    <Route>{() => <BookingPage code={decodeURIComponent(location.pathname.split('/')[2] ?? '')} />}</Route>
  </Switch>,
);

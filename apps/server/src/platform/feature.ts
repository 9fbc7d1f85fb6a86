import type { Context } from './context';
import type { Api } from './http/api';
import type { Job } from './jobs';

export interface Feature {
  routes(api: Api, context: Context): void;
  jobs?: Job[];
}

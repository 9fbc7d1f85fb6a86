import { get, set } from 'idb-keyval';

// IndexedDB, since filling localStorage's 5 MB would make every other save fail.

export const readBulk = async (name: string): Promise<string> =>
  (await get<string>(name)) ?? Promise.reject(new Error(`${name} has not been saved.`));

export const writeBulk = (name: string, text: string): Promise<void> => set(name, text);

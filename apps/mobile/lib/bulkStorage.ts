import { File, Paths } from 'expo-file-system';

// For text too large for `storage`: Android cannot read back an AsyncStorage value over about 2 MB.

const fileNamed = (name: string): File => new File(Paths.document, name);

/** Rejects when nothing has been saved. */
export const readBulk = async (name: string): Promise<string> => fileNamed(name).text();

export const writeBulk = async (name: string, text: string): Promise<void> => fileNamed(name).write(text);

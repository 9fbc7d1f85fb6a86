import fs from 'node:fs';
import { dirname } from 'node:path';

/** Forces a file, or a folder's list of names, onto the disk. */
export function syncPath(path: string): void {
  // Windows cannot open a folder, and syncs only what is open for writing.
  const isFolder = fs.statSync(path).isDirectory();
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives finished work its real name, so that even after a power cut it is either whole or absent. */
export function publish(unfinished: string, path: string): void {
  syncPath(unfinished);
  fs.renameSync(unfinished, path);
  syncPath(dirname(path));
}

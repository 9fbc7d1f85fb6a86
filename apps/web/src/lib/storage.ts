/** With cookies blocked, a browser throws at any use of its storage. A diner must still be able to book. */
export const storage = {
  read(key: string): string | null {
    try {
      return localStorage.getItem(key);
    } catch {
      return null;
    }
  },
  write(key: string, value: string): void {
    try {
      localStorage.setItem(key, value);
    } catch {
      // Only a convenience is lost.
    }
  },
};

import pg from 'pg';

const sqlState = (error: unknown): string => (error instanceof pg.DatabaseError ? (error.code ?? '') : '');

export const isUniqueViolation = (error: unknown): boolean => sqlState(error) === '23505';

/** Bad data, a broken constraint or a deadlock: the statement certainly changed nothing. */
export const wasRolledBack = (error: unknown): boolean => /^(22|23|40)/.test(sqlState(error));

/** The database is down or restarting. A write that fails this way may or may not have been committed. */
export function isUnreachable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // pg gives its own connection errors no code.
  const lostByDriver = /^(Connection terminated|timeout exceeded when|Client has encountered a connection)/;
  const { code } = error as NodeJS.ErrnoException;
  return (
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH)/.test(code ?? '') || lostByDriver.test(error.message)
  );
}

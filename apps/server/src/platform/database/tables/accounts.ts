export interface AccountTables {
  giftsGranted: { mailboxHash: string; gift: 'welcome' | 'birthday'; year: number };
  mailCodes: { addressHash: string; codeHash: string; tries: number; expiresAt: string };
}

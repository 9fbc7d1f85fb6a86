import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { email as emailField, password as passwordField } from '@loyalty/contract/fields';
import { Command, InvalidArgumentError, Option } from 'commander';
import { addUser, removeUser, setPassword } from '../features/office/edit-users';
import { listUsers } from '../features/office/users';
import { findStore } from '../features/stores/load';
import type { Author } from '../platform/changes';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { readSettings } from '../platform/settings';
import { SetupError } from '../platform/setup-error';
import { commandLineAuthor, withContext, withExistingDatabase } from './run';

interface Options {
  passwordStdin?: boolean;
  branch?: string;
}

function readEmail(typed: string): string {
  const { data } = emailField.safeParse(typed);
  if (!data) throw new InvalidArgumentError('That is not an email address.');
  return data;
}

// Never an argument, which the shell's history and the process list would show.
const passwordOption = new Option(
  '--password-stdin',
  'read the password from standard input, instead of printing a random one',
);

async function choosePassword({ passwordStdin }: Options): Promise<string> {
  if (!passwordStdin) return randomBytes(12).toString('base64url');
  const { data } = passwordField.safeParse((await text(process.stdin)).replace(/\r?\n$/, ''));
  if (!data) throw new SetupError('The password must have 8 to 128 characters.');
  return data;
}

const change = (work: (context: Context, author: Author) => Promise<unknown>): Promise<void> =>
  withContext(async (context) => {
    await work(context, commandLineAuthor(context)).catch((error: unknown) => {
      throw error instanceof Refusal ? new SetupError(error.message) : error;
    });
  });

async function idOfUser({ db }: Context, email: string): Promise<string> {
  const user = (await listUsers(db)).find((each) => each.email === email);
  if (!user) throw new SetupError(`There is no user ${email}.`);
  return user.id;
}

async function idOfBranch({ db, clock }: Context, code: string): Promise<string> {
  const store = await findStore(db, { code }, clock());
  if (!store) throw new SetupError(`There is no branch with the code ${code}.`);
  return store.id;
}

export const usersCommand = new Command('users').description(
  "manage head office's users and the branches' sign-ins",
);

usersCommand
  .command('list')
  .description('print each address, and the branch if it has one')
  .action(async () => {
    for (const { email, storeName } of await withExistingDatabase(readSettings(process.env), listUsers))
      console.log(`${email}\t${storeName ?? 'head office'}`);
  });

usersCommand
  .command('add')
  .description('add a head-office user, or a sign-in for one branch')
  .argument('<email>', 'the address to sign in with', readEmail)
  .option('--branch <code>', "limit it to this branch's day sheet and redemptions")
  .addOption(passwordOption)
  .action(async (email: string, options: Options) => {
    const password = await choosePassword(options);
    await change(async (context, author) => {
      const storeId = options.branch === undefined ? null : await idOfBranch(context, options.branch);
      await addUser(context, author, { email, password, storeId });
    });
    console.log(`Added ${email}.`);
    if (!options.passwordStdin) console.log(`Password: ${password}`);
  });

usersCommand
  .command('reset-password')
  .description('replace a password, and sign that user out everywhere')
  .argument('<email>', "the user's address", readEmail)
  .addOption(passwordOption)
  .action(async (email: string, options: Options) => {
    const password = await choosePassword(options);
    await change(async (context, author) =>
      setPassword(context, author, await idOfUser(context, email), password),
    );
    console.log(`Reset the password of ${email}.`);
    if (!options.passwordStdin) console.log(`Password: ${password}`);
  });

usersCommand
  .command('remove')
  .description('remove a user, unless they are the last of head office')
  .argument('<email>', "the user's address", readEmail)
  .action(async (email: string) => {
    await change(async (context, author) => removeUser(context, author, await idOfUser(context, email)));
    console.log(`Removed ${email}.`);
  });

// The admin command's process: arguments, the database and the exit code. It needs only DATABASE_URL.
import { parseArgs } from 'node:util';
import { adminCommands } from './accounts/adminCommands';
import { askPassword } from './accounts/askPassword';
import { connect } from './db/connection';
import { migrate } from './db/migrate';
import { databaseSettings, readSettings } from './settings';
import { exitWith, StartError } from './StartError';

const USAGE = `Usage: npm run admin -- COMMAND USERNAME

  create-operator  Make a central control account. Takes --name, --unit and --phone.
  reset-password   Set a new password, and log the account out everywhere.
  disable          Log the account out, refuse its logins and hide it from control.
  enable           Undo disable, and forget wrong guesses at the account's password.

A password is asked for, or read from standard input.`;

function readArguments() {
  const text = { type: 'string' } as const;
  try {
    return parseArgs({
      allowPositionals: true,
      options: { name: text, unit: text, phone: text, help: { type: 'boolean', short: 'h' } },
    });
  } catch (error) {
    throw new StartError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function run(): Promise<string> {
  const { values, positionals } = readArguments();
  if (values.help) return USAGE;
  const [name = '', username, ...extra] = positionals;
  const command = adminCommands.get(name);
  const strayOptions = name !== 'create-operator' && Object.keys(values).length > 0;
  if (!command || !username || extra.length > 0 || strayOptions) throw new StartError(USAGE);

  const { db } = await connect(readSettings(databaseSettings, process.env).DATABASE_URL, 1);
  try {
    // The first operator may be made before the server has ever started.
    await migrate(db);
    const details = { fullName: values.name, unit: values.unit, phone: values.phone };
    return await command({ db, username, details, askPassword });
  } finally {
    await db.destroy();
  }
}

await run().then(console.log, exitWith);

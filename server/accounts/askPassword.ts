// A password is never an argument, which the shell's history and the process list would keep.
import { createInterface } from 'node:readline';
import { StartError } from '../StartError';

/** Asks twice at a terminal, showing nothing. Otherwise takes the first line of standard input. */
export async function askPassword(): Promise<string> {
  const terminal = Boolean(process.stdin.isTTY);
  // With no output stream, readline echoes nothing.
  const reader = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(prompt: string): Promise<string> {
    if (terminal) process.stderr.write(prompt);
    const line = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (line.done) throw new StartError('No password was given.');
    // Windows puts a byte order mark at the start of a file.
    return line.value.replace(/^\ufeff/, '');
  }

  try {
    const password = await ask('Password: ');
    if (terminal && password !== (await ask('Again: '))) throw new StartError('The two passwords differ.');
    return password;
  } finally {
    reader.close();
  }
}

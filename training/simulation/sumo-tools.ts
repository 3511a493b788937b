// Runs SUMO's programs and writes the XML that they read.
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

type Attributes = Record<string, string | number | boolean>;

export async function runSumoTool(program: 'sumo' | 'netconvert', folder: string, options: Attributes): Promise<void> {
  const quiet = { 'xml-validation': 'never', 'no-warnings': true };
  const args = Object.entries({ ...quiet, ...options }).flatMap(([name, value]) => [`--${name}`, String(value)]);
  await promisify(execFile)(program, args, { cwd: folder, maxBuffer: 1 << 28 }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new Error(`Training needs ${program}. On Debian: apt-get install sumo`) : error;
    },
  );
}

export function element(name: string, attributes: Attributes, children: string[] = []): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>\n`;
}

export const writeXml = (file: string, root: string, children: string[]) =>
  writeFile(file, element(root, {}, children));

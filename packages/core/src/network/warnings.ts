// Gathers warnings by kind, so that ten thousand alike read as one line with a count and a few examples.
import type { Phrase } from '../text';
import { summarised, warningMessages } from './messages';

const EXAMPLES = 3;

export class Warnings {
  private readonly byKind = new Map<keyof typeof warningMessages, { count: number; examples: Phrase[] }>();

  add(kind: keyof typeof warningMessages, example: Phrase): void {
    const found = this.byKind.get(kind) ?? { count: 0, examples: [] };
    this.byKind.set(kind, found);
    if (found.count++ < EXAMPLES) found.examples.push(example);
  }

  list(): Phrase[] {
    return [...this.byKind].map(([kind, { count, examples }]) => summarised(warningMessages[kind], count, examples));
  }
}

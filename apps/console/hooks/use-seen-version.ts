import { useState } from 'react';

/**
 * The version of a record that a sheet or form was opened on, so that a colleague's change meanwhile is refused rather
 * than overwritten. Once that refusal has been shown, trying again goes by the record as it is then.
 */
export function useSeenVersion(version: number) {
  const [seen, setSeen] = useState<number | undefined>(version);
  return async (attempt: (version: number) => Promise<unknown>): Promise<void> => {
    await attempt(seen ?? version);
    setSeen(undefined);
  };
}

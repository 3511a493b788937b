// One import, from choosing the file to storing it.
import { useQueryClient } from '@tanstack/react-query';
import {
  importEndpoints,
  MAX_NETWORK_FILE_BYTES,
  networkEndpoints,
  type ImportMode,
  type NetworkImport,
} from '@traffic/contract/network';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { feedback } from '@/services/feedback';
import { pickFile } from '@/services/files/pick-file';
import { useAction } from './use-action';
import { useRead } from './use-read';

const PROGRESS_EVERY_MS = 500;
export const FILE_LIMIT_MB = MAX_NETWORK_FILE_BYTES / 2 ** 20;

const paceOf = (latest?: NetworkImport) =>
  latest?.state === 'reading' || latest?.state === 'saving' ? PROGRESS_EVERY_MS : undefined;

export function useNetworkImport() {
  const { t } = useTranslation('network');
  const cache = useQueryClient();
  const [fileName, setFileName] = useState<string>();
  const [id, setId] = useState<string>();
  const params = { id: id ?? '' };
  const read = useRead(
    importEndpoints.get,
    { params },
    { enabled: id !== undefined, everyMs: paceOf, transient: true },
  );
  const upload = useAction(importEndpoints.start, { onDone: (started) => setId(started.id) });
  const confirm = useAction(importEndpoints.confirm);
  const cancel = useAction(importEndpoints.cancel, { silent: true });

  const done = read.data?.state === 'done';
  useEffect(() => {
    if (done) void cache.invalidateQueries({ queryKey: [networkEndpoints.summary.topic] });
  }, [cache, done]);

  async function choose(mode: ImportMode) {
    const file = await pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_NETWORK_FILE_BYTES) return feedback.error(t('import.tooLarge', { limit: FILE_LIMIT_MB }));
    setId(undefined);
    setFileName(file.name);
    await upload.run({ file: await file.read(), query: { mode } });
  }

  function drop() {
    void cancel.run({ params });
    setId(undefined);
  }

  return {
    fileName,
    read: id === undefined ? undefined : read,
    upload,
    choose,
    confirm,
    save: () => confirm.run({ params }),
    drop,
  };
}

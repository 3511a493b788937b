import { urlOf } from '@traffic/contract/client';
import type { CallOutput } from '@traffic/contract/endpoint';
import { feedEndpoints } from '@traffic/contract/feed';
import { keyEndpoints } from '@traffic/contract/identity';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, SecretSheet, Sheet, Text, TextField } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useZodForm } from '@/hooks/use-zod-form';
import { useSession } from '@/stores/session';

const { issue: issueEndpoint } = keyEndpoints;
const opens = { feed: feedEndpoints.deliver, detector: incidentEndpoints.detect };

/** Asks what the key is for, and then shows it once. */
export function IssueKeySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('network');
  const serverUrl = useSession((session) => session.serverUrl);
  const [issued, setIssued] = useState<CallOutput<typeof issueEndpoint>>();
  const form = useZodForm(issueEndpoint.body, { kind: 'feed', name: '' });
  const issue = useAction(issueEndpoint, { form, onDone: setIssued });
  const submit = form.handleSubmit((body) => issue.run({ body }));
  const kinds = issueEndpoint.body.shape.kind.options.map((value) => ({ value, label: t(`keys.kinds.${value}`) }));

  if (issued) {
    const values = [
      { label: t('keys.secret'), value: issued.secret },
      { label: t('keys.address'), value: urlOf(serverUrl, opens[issued.kind]) },
    ];
    return (
      <SecretSheet title={issued.name} values={values} onClose={onClose}>
        <Text variant="secondary">{t('keys.howToSend')}</Text>
      </SecretSheet>
    );
  }
  return (
    <Sheet
      open
      title={t('keys.issue')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      actions={<Button label={t('keys.issue')} action={issue} onPress={submit} />}
    >
      <ChoiceField control={form.control} name="kind" label={t('keys.kind')} options={kinds} />
      <TextField
        control={form.control}
        name="name"
        label={t('keys.name')}
        hint={t('keys.nameHint')}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}

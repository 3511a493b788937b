import { userEndpoints, type User } from '@traffic/contract/identity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ConfirmSheet, Divider, Sheet, Text } from '@/components/shared';
import { space } from '@/constants/theme';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useZodForm } from '@/hooks/use-zod-form';
import { CodeSheet, type IssuedCode } from './code-sheet';
import { UserFields } from './user-fields';

const schema = userEndpoints.update.body.omit({ active: true }).required();

/** Everything that a supervisor can do to one user. A question or a code takes the sheet's place. */
export function UserSheet({ user, onClose }: { user: User; onClose(): void }) {
  const { t } = useTranslation(['users', 'common']);
  const isOwn = useAccount().user.id === user.id;
  const [asking, setAsking] = useState<'deactivate' | 'remove'>();
  const [issued, setIssued] = useState<IssuedCode>();
  const [opened] = useState({ displayName: user.displayName, role: user.role });
  const form = useZodForm(schema, opened);
  const update = useAction(userEndpoints.update, { form, success: t('common:saved'), onDone: onClose });
  const setActive = useAction(userEndpoints.update, { success: t('common:saved'), onDone: onClose });
  const issueCode = useAction(userEndpoints.issueCode, { onDone: setIssued });
  const remove = useAction(userEndpoints.unassign, { success: t('removed'), onDone: onClose });
  const params = { id: user.id };

  if (issued) return <CodeSheet issued={issued} onClose={onClose} />;
  if (asking) {
    return (
      <ConfirmSheet
        open
        onClose={() => setAsking(undefined)}
        title={t(`${asking}Title`, { name: user.displayName })}
        message={t(`${asking}Hint`)}
        confirmLabel={t(asking)}
        tone="danger"
        action={asking === 'remove' ? remove : setActive}
        onConfirm={() =>
          asking === 'remove' ? remove.run({ params }) : setActive.run({ params, body: { active: false } })
        }
      />
    );
  }
  // Only what was changed here is sent, so that it cannot undo what another supervisor did meanwhile.
  const submit = form.handleSubmit(({ displayName, role }) =>
    update.run({
      params,
      body: { ...(displayName !== opened.displayName && { displayName }), ...(role !== opened.role && { role }) },
    }),
  );
  const save = <Button label={t('common:save')} action={update} onPress={submit} />;
  return (
    <Sheet open title={user.displayName} dirty={form.formState.isDirty} onClose={onClose} actions={save}>
      <Text variant="secondary" centered>
        {user.email}
      </Text>
      <UserFields control={form.control} />
      {!isOwn && (
        <Column gap={space.gutter} style={{ paddingBottom: space.between }}>
          <Divider />
          {user.active ? (
            <>
              <Button
                variant="link"
                icon="key-outline"
                label={t(user.invited ? 'newInvitation' : 'resetCode')}
                action={issueCode}
                onPress={() => issueCode.run({ params })}
              />
              <Button
                variant="link"
                tone="danger"
                icon="pause-circle-outline"
                label={t('deactivate')}
                action={setActive}
                onPress={() => setAsking('deactivate')}
              />
            </>
          ) : (
            <Button
              variant="link"
              icon="play-circle-outline"
              label={t('reactivate')}
              action={setActive}
              onPress={() => setActive.run({ params, body: { active: true } })}
            />
          )}
          <Button
            variant="link"
            tone="danger"
            icon="person-remove-outline"
            label={t('remove')}
            action={remove}
            onPress={() => setAsking('remove')}
          />
        </Column>
      )}
    </Sheet>
  );
}

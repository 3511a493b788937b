// Asks before a form's screen is left with typing that is not saved.
import {
  NavigationRouteContext,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isDetail } from '@/app/navigation/routes';
import { useIsDesk } from '@/hooks/use-theme';
import { askBeforeOpening, leaving } from '@/stores/leaving';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

function Question({ inDeskPanel }: { inDeskPanel: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldMove, setHeldMove] = useState<NavigationAction>();
  const replaceable = useIsFocused() && inDeskPanel;
  const stay = () => setHeldMove(undefined);

  usePreventRemove(true, ({ data }) =>
    leaving.afterSuccess ? navigation.dispatch(data.action) : setHeldMove(data.action),
  );
  useEffect(() => (replaceable ? askBeforeOpening(setHeldMove) : undefined), [replaceable]);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const letBrowserAsk = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', letBrowserAsk);
    return () => removeEventListener('beforeunload', letBrowserAsk);
  }, []);

  function discard() {
    stay();
    navigation.dispatch(heldMove!);
  }
  return (
    <Sheet
      open={heldMove !== undefined}
      onClose={stay}
      title={t('unsaved.title')}
      closeLabel={t('unsaved.stay')}
      actions={<Button tone="danger" label={t('unsaved.discard')} onPress={discard} />}
    >
      <Text tone="quiet" centered>
        {t('unsaved.message')}
      </Text>
    </Sheet>
  );
}

interface LeaveGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Work that the form does not hold, such as points drawn on the map. */
  alsoUnsaved?: boolean;
}

/** It lets through whatever an action's `onDone` opens. A form that stays after saving must reset itself. */
export function LeaveGuard<Values extends FieldValues, Output>({
  control,
  alsoUnsaved,
}: LeaveGuardProps<Values, Output>) {
  // react-hook-form changes `dirtyFields` in place, which the React Compiler would take for no change.
  'use no memo';
  const route = use(NavigationRouteContext);
  const isDesk = useIsDesk();
  const { dirtyFields } = useFormState({ control });
  // Not `isDirty`, which a field without a default value sets merely by appearing.
  const unsaved = alsoUnsaved || hasChange(dirtyFields);
  return route && unsaved ? <Question inDeskPanel={isDesk && isDetail(route.name)} /> : null;
}

const hasChange = (marks: unknown): boolean =>
  typeof marks === 'object' && marks !== null ? Object.values(marks).some(hasChange) : marks === true;

import { corridorEndpoints, corridorInputSchema, type CorridorDetail } from '@traffic/contract/corridors';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { distanceM } from '@traffic/core/geo';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '@/components/map/map-props';
import { MapWithPanel } from '@/components/network/map-with-panel';
import {
  Button,
  ChoiceSheet,
  ConfirmSheet,
  FieldFrame,
  LeaveGuard,
  Notice,
  NumberField,
  TextField,
} from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { go, goBack, goInstead } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { useSeenVersion } from '@/hooks/use-seen-version';
import { useZodForm } from '@/hooks/use-zod-form';
import { junctionRings } from '@/utils/junction-rings';
import { MemberList } from './member-list';

const NEAR_PIXELS = 30;

/** With no corridor, it adds one. */
export function CorridorEditor({ corridor }: { corridor?: CorridorDetail }) {
  const { t } = useTranslation(['corridors', 'common']);
  const format = useFormat();
  const junctions = useRead(junctionEndpoints.list).data ?? [];
  const form = useZodForm(corridorInputSchema, {
    name: corridor?.name ?? '',
    junctionIds: corridor?.junctionIds ?? [],
    baselineTravelSec: corridor && !corridor.baselineIsFreeFlow ? corridor.baselineTravelSec : null,
  });
  const { control } = form;
  const {
    field: { ref, value: ids, onChange: setIds },
    fieldState,
  } = useController({ control, name: 'junctionIds' });
  const [sheet, setSheet] = useState<'add' | 'delete'>();
  const [focus, setFocus] = useState(corridor?.path);
  const close = () => setSheet(undefined);
  const withVersion = useSeenVersion(corridor?.version ?? 0);
  const saved = { form, success: t('common:saved') };
  const create = useAction(corridorEndpoints.create, {
    ...saved,
    // One that follows no road is most often listed against a one-way street, which the form then points out.
    onDone: ({ id, segmentIds }) => goInstead(segmentIds.length > 0 ? 'Corridor' : 'CorridorSetup', { id }),
  });
  const update = useAction(corridorEndpoints.update, { ...saved, onDone: goBack });
  const remove = useAction(corridorEndpoints.remove, { success: t('setup.deleted'), onDone: () => go('Corridors') });

  const junctionsOf = (chosen: string[]) =>
    chosen.flatMap((id) => junctions.find((junction) => junction.id === id) ?? []);
  const members = junctionsOf(ids);
  const others = junctions.filter(({ id }) => !ids.includes(id));
  const lastPlace = members.at(-1)?.location;
  const add = (id: string) => setIds([...ids, id]);
  const followsNoRoad = corridor?.segmentIds.length === 0 && String(ids) === String(corridor.junctionIds);
  const nearestTo = (from = lastPlace) =>
    others
      .map((junction) => ({ ...junction, awayM: from ? distanceM(from, junction.location) : 0 }))
      .sort((one, other) => one.awayM - other.awayM);
  const save = form.handleSubmit((body) =>
    corridor
      ? withVersion((version) => update.run({ params: { id: corridor.id }, body: { ...body, version } }))
      : create.run({ body }),
  );

  return (
    <MapWithPanel
      map={{
        label: t('setup.map'),
        focus,
        lines:
          members.length > 1 ? [{ points: members.map(({ location }) => location), tone: 'info', dashed: true }] : [],
        markers: [
          ...junctionRings(others, lastPlace, add),
          ...members.map(({ id, name, location }, index): MapMarker => ({
            id,
            position: location,
            label: name,
            text: String(index + 1),
            tone: 'info',
          })),
        ],
        onTap({ position, metresPerPixel }) {
          const [nearest] = nearestTo(position);
          if (nearest && nearest.awayM <= NEAR_PIXELS * metresPerPixel) add(nearest.id);
        },
      }}
    >
      <TextField control={control} name="name" label={t('setup.name')} />
      <FieldFrame
        label={t('setup.junctions')}
        hint={t('setup.junctionsHint')}
        fieldRef={ref}
        error={fieldState.error?.message}
      >
        {members.length > 0 && <MemberList members={members} onChange={setIds} />}
      </FieldFrame>
      {followsNoRoad && <Notice text={t('setup.noRoad')} />}
      <Button variant="outline" icon="add" label={t('setup.addJunction')} onPress={() => setSheet('add')} />
      <NumberField
        control={control}
        name="baselineTravelSec"
        blank={null}
        label={t('setup.baseline')}
        hint={t('setup.baselineHint')}
      />
      <Button label={t('common:save')} action={corridor ? update : create} onPress={save} />
      {corridor && (
        <Button
          variant="outline"
          tone="danger"
          label={t('setup.delete')}
          action={remove}
          onPress={() => setSheet('delete')}
        />
      )}
      <ChoiceSheet
        open={sheet === 'add'}
        onClose={close}
        label={t('setup.addJunction')}
        options={nearestTo().map(({ id, name, awayM }) => ({
          value: id,
          label: name,
          detail: awayM ? t('setup.away', { distance: format.distance(awayM) }) : undefined,
        }))}
        value={undefined}
        onChange={(id: string) => {
          add(id);
          setFocus(junctionsOf([...ids, id]).map(({ location }) => location));
        }}
      />
      {corridor && (
        <ConfirmSheet
          open={sheet === 'delete'}
          onClose={close}
          title={t('setup.delete')}
          message={t('setup.deleteHint', { name: corridor.name })}
          confirmLabel={t('common:delete')}
          tone="danger"
          action={remove}
          onConfirm={() => remove.run({ params: { id: corridor.id } })}
        />
      )}
      <LeaveGuard control={control} />
    </MapWithPanel>
  );
}

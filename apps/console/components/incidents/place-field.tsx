// A form field that holds a segment's id, chosen on the map or by a road's name.
import type { LonLat } from '@traffic/core/graph';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityMap } from '@/components/map/city-map';
import { InsetMap } from '@/components/map/inset-map';
import type { CityMapProps } from '@/components/map/map-props';
import { useMapStyles } from '@/components/map/styles/map.styles';
import { Chip, Chips, FieldFrame, Row, SearchBox, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { usePlacePicker } from '@/hooks/use-place-picker';
import { failureMessage } from '@/services/api/call';
import { placeLine } from '@/utils/incident-look';

const MAP_HEIGHT = 240;

interface PlaceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  startAt?: LonLat;
  /** On the desk, use the live map beside the screen. A sheet covers that map, so it keeps one of its own. */
  besideMap?: boolean;
}

export function PlaceField<Values extends FieldValues, Output>({
  control,
  name,
  startAt,
  besideMap,
}: PlaceFieldProps<Values, Output>) {
  const { t } = useTranslation(['incidents', 'common']);
  const format = useFormat();
  const styles = useMapStyles();
  const { field, fieldState } = useController({ control, name });
  // An empty text, since react-hook-form would answer undefined with the default.
  const picker = usePlacePicker(field.value, (segmentId) => field.onChange(segmentId ?? ''), startAt);
  const { point, places, chosen, roads } = picker;

  const map: CityMapProps = {
    label: t('form.map'),
    focus: picker.focus && [picker.focus],
    segmentIds: chosen?.segmentIds,
    markers: point && [
      { id: 'place', position: chosen?.location ?? point, label: t('form.place'), icon: 'location', tone: 'accent' },
    ],
    onTap: ({ position }) => picker.pick(position),
  };
  const hint =
    places?.length === 0 ? t('form.noRoad') : places?.length && !chosen ? t('form.chooseDirection') : t('form.tapMap');
  const error = picker.error ? failureMessage(picker.error) : fieldState.error && hint;

  return (
    <>
      {besideMap ? (
        <InsetMap {...map} height={MAP_HEIGHT} />
      ) : (
        <View style={[styles.inset, { height: MAP_HEIGHT }]}>
          <CityMap {...map} />
        </View>
      )}
      <FieldFrame label={t('form.place')} hint={chosen ? undefined : hint} fieldRef={field.ref} error={error}>
        <SearchBox label={t('form.searchRoad')} value={picker.search} onChange={picker.setSearch} />
        {roads?.length === 0 && <Text variant="secondary">{t('common:noMatches')}</Text>}
        {roads ? (
          <Row wrap>
            {roads.map((road) => (
              <Chip key={road.segmentId} label={road.name} onPress={() => picker.pickRoad(road.location)} />
            ))}
          </Row>
        ) : (
          places && (
            <Chips
              label={t('form.place')}
              options={places.map((place) => ({ value: place.segmentIds[0], label: placeLine(place, format) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )
        )}
      </FieldFrame>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Column, Icon, IconButton, Row, Text } from '@/components/shared';
import { space } from '@/constants/theme';
import { useCorridorStyles } from './styles/corridor.styles';

interface MemberListProps {
  members: { id: string; name: string }[];
  onChange(junctionIds: string[]): void;
}

/** Reordered by dragging a row's handle, or with its buttons by keyboard and screen reader. */
export function MemberList({ members, onChange }: MemberListProps) {
  const { t } = useTranslation('corridors');
  const styles = useCorridorStyles();
  const ids = members.map(({ id }) => id);

  function move(id: string, by: number) {
    const moved = ids.filter((other) => other !== id);
    // It wraps round at either end, so the button that has the keyboard's focus is never disabled under it.
    moved.splice((ids.indexOf(id) + by + ids.length) % ids.length, 0, id);
    onChange(moved);
  }

  return (
    <Sortable.Grid
      columns={1}
      rowGap={space.small}
      customHandle
      dragActivationDelay={0}
      // A drag starts on the frame after the press. By default it is dropped if a quick hand has moved by then.
      dragActivationFailOffset={Infinity}
      activeItemScale={1.02}
      data={members}
      onDragEnd={({ data }) => onChange(data.map(({ id }) => id))}
      renderItem={({ item: { id, name } }) => (
        <Row gap={space.tight} style={styles.member}>
          <Sortable.Handle>
            <View style={styles.handle} testID={`handle-${id}`}>
              <Icon name="reorder-three-outline" tone="quiet" />
            </View>
          </Sortable.Handle>
          <Column grow>
            <Text variant="strong">{`${ids.indexOf(id) + 1} · ${name}`}</Text>
          </Column>
          <IconButton icon="arrow-up" label={t('setup.up', { name })} onPress={() => move(id, -1)} />
          <IconButton icon="arrow-down" label={t('setup.down', { name })} onPress={() => move(id, 1)} />
          <IconButton
            icon="close"
            tone="danger"
            label={t('setup.takeOut', { name })}
            onPress={() => onChange(ids.filter((other) => other !== id))}
          />
        </Row>
      )}
    />
  );
}

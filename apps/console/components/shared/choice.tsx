// Picking one of many from a sheet.
import { searchKey } from '@traffic/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, type OneOfProps } from './chips';
import { Icon } from './icon';
import { Column } from './layout';
import { SearchBox } from './search-box';
import { Sheet } from './sheet';
import { useFieldStyles } from './styles/field.styles';
import { Text } from './text';
import { Touchable } from './touchable';

const SEARCH_FROM = 9;
const MOST_SHOWN = 50;

export function ChoiceSheet<Value>(props: OneOfProps<Value> & { open: boolean; onClose(): void }) {
  const { label, options, value, onChange, open, onClose } = props;
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => searchKey(option.label).includes(searchKey(search)));

  function choose(chosen: Value) {
    onClose();
    setSearch('');
    onChange(chosen);
  }

  return (
    <Sheet title={label} open={open} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchBox label={t('search')} value={search} onChange={setSearch} />}
      <View role="radiogroup" aria-label={label}>
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            disabled={option.disabled}
            onPress={() => choose(option.value)}
            style={styles.option}
          >
            <Column grow gap={0}>
              <Text variant="strong">{option.label}</Text>
              {option.detail ? <Text variant="secondary">{option.detail}</Text> : null}
            </Column>
            <Icon name={option.value === value ? 'checkmark-circle' : 'ellipse-outline'} tone="accent" />
          </Touchable>
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="secondary" centered>
          {t('noMatches')}
        </Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text variant="secondary" centered>
          {t('searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}

/** Looks like a field, and opens the options. */
export function Choice<Value>(props: OneOfProps<Value>) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = props.options.find((option) => option.value === props.value);
  const shown = chosen?.label ?? t('choose');
  return (
    <>
      <Touchable
        label={`${props.label}: ${shown}`}
        disabled={props.disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.choice]}
      >
        <Text tone={chosen ? 'text' : 'quiet'}>{shown}</Text>
        <Icon name="chevron-down" size={16} tone="quiet" />
      </Touchable>
      <ChoiceSheet {...props} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

/** A filter chip that opens the options. While the value is undefined it shows its label. */
export function ChoiceChip<Value>(props: OneOfProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = props.value === undefined ? undefined : props.options.find((option) => option.value === props.value);
  return (
    <>
      <Chip
        label={chosen?.label ?? props.label}
        selected={Boolean(chosen)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet {...props} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

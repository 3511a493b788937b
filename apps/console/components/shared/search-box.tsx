import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/use-theme';
import { Icon } from './icon';
import { useFieldStyles } from './styles/field.styles';
import { Touchable } from './touchable';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(text: string): void;
  /** Enter, or the keyboard's search key. */
  onSubmit?(): void;
  autoFocus?: boolean;
}

/** Compare what it holds through core's `searchKey`, so that "inonu" finds "İnönü". */
export function SearchBox({ label, value, onChange, onSubmit, autoFocus }: SearchBoxProps) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const palette = usePalette();
  return (
    <View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quiet}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={[styles.box, styles.input, styles.search]}
      />
      <View style={styles.leading}>
        <Icon name="search-outline" size={18} tone="quiet" />
      </View>
      {value !== '' && (
        <Touchable label={t('clearSearch')} onPress={() => onChange('')} style={styles.trailing}>
          <Icon name="close-circle" size={18} tone="quiet" />
        </Touchable>
      )}
    </View>
  );
}

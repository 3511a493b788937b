import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { feedback } from '@/services/feedback';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Notice } from './notice';
import { Sheet, type SheetProps } from './sheet';
import { useFieldStyles } from './styles/field.styles';
import { Text } from './text';

interface Copyable {
  label: string;
  value: string;
}

export function CopyableValue({ label, value }: Copyable) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const copy = async () => (await setStringAsync(value)) && feedback.success(t('copied'));
  return (
    <Column gap={space.tight}>
      <Text variant="control">{label}</Text>
      <Row>
        <Text selectable style={styles.code}>
          {value}
        </Text>
        <IconButton icon="copy-outline" tone="accent" label={`${t('copy')}: ${label}`} onPress={copy} />
      </Row>
    </Column>
  );
}

interface SecretSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  /** The secret and whatever goes with it. Undefined keeps the sheet closed. */
  values: Copyable[] | undefined;
}

/** Shows a secret that the server will never give out again. */
export function SecretSheet({ values, children, ...sheet }: SecretSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} open={values !== undefined} dirty closeLabel={t('done')}>
      <Notice icon="key-outline" text={t('shownOnce')} />
      {children}
      {values?.map((copyable) => (
        <CopyableValue key={copyable.label} {...copyable} />
      ))}
    </Sheet>
  );
}

// A top-level screen: the teal header, over a surface with rounded top corners.
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/use-account';
import { useIsDesk, useIsSmallPhone } from '@/hooks/use-theme';
import { useTopInset } from '@/hooks/use-top-inset';
import { useWayBack } from '@/hooks/use-go';
import { IconButton } from './button';
import { Column } from './layout';
import { PageBody, type PageBodyProps } from './page-body';
import { usePageStyles } from './styles/page.styles';
import { Text } from './text';

/** More letters than this do not fit a phone's header at full size. */
const LONG_TITLE = { usual: 14, smallPhone: 10 };

interface PageProps extends PageBodyProps {
  title: string;
  /** The mint line above the title. The municipality's name, unless given. */
  eyebrow?: string;
  /** At the right of the header: `<IconButton onHeader>`. */
  actions?: ReactNode;
}

export function Page({ title, eyebrow, actions, ...body }: PageProps) {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const { tenant } = useAccount();
  const isDesk = useIsDesk();
  const longTitle = LONG_TITLE[useIsSmallPhone() ? 'smallPhone' : 'usual'];
  const { back } = useWayBack();
  return (
    <View style={[styles.page, { paddingTop: useTopInset() }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        {back && <IconButton onHeader icon="chevron-back" label={t('back')} onPress={back} />}
        <Column grow gap={0}>
          <Text variant="strong" tone="onHeaderQuiet" numberOfLines={1}>
            {eyebrow ?? tenant.name}
          </Text>
          <Text
            variant="pageTitle"
            tone="onHeader"
            role="heading"
            style={!isDesk && title.length > longTitle && styles.longTitle}
          >
            {title}
          </Text>
        </Column>
        {actions}
      </View>
      <View style={[styles.surface, isDesk && styles.surfaceOnDesk]}>
        <PageBody {...body} />
      </View>
    </View>
  );
}

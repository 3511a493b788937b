// One record: a whole screen on the phone, and the panel at the right on the desk.
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTopInset } from '@/hooks/use-top-inset';
import { useWayBack } from '@/hooks/use-go';
import { Badge, type BadgeProps } from './badge';
import { IconButton } from './button';
import { Row } from './layout';
import { PageBody, type PageBodyProps } from './page-body';
import { usePageStyles } from './styles/page.styles';
import { Text } from './text';

interface DetailPageProps extends PageBodyProps {
  title: string;
  badges?: BadgeProps[];
  /** An IconButton. */
  actions?: ReactNode;
}

export function DetailPage({ title, badges = [], actions, ...body }: DetailPageProps) {
  const { t } = useTranslation();
  const styles = usePageStyles();
  const { back, close } = useWayBack();
  return (
    <View style={[styles.detail, { paddingTop: useTopInset() }]}>
      {back && <StatusBar style="auto" />}
      <View style={styles.detailHeader}>
        {back && <IconButton icon="chevron-back" label={t('back')} onPress={back} />}
        <Row grow wrap spread gap={4}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Row gap={6}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        </Row>
        {actions}
        {close && <IconButton icon="close" label={t('close')} onPress={close} />}
      </View>
      <PageBody {...body} />
    </View>
  );
}

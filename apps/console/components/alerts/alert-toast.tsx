import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, Row, Text } from '@/components/shared';
import { space } from '@/constants/theme';
import { feedback } from '@/services/feedback';
import type { SystemNotice } from '@/services/push/notifier.types';

export function AlertToast({ id, title, body, urgent, onOpen }: SystemNotice) {
  const { t } = useTranslation('alerts');
  function open() {
    feedback.dismiss(id);
    onOpen();
  }
  return (
    <Row gap={space.between} align="flex-start">
      <Icon name={urgent ? 'warning' : 'notifications'} tone={urgent ? 'danger' : 'accent'} />
      <Column grow gap={space.small}>
        <Column gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{body}</Text>
        </Column>
        <Row>
          <Button label={t('open')} onPress={open} />
        </Row>
      </Column>
    </Row>
  );
}

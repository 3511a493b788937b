import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Button, DetailPage, Empty } from '@/components/shared';

/** Keeps a fault in one screen from taking the map and the alerts down with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <DetailPage title={t('appName')}>
        <Empty icon="bug-outline" tone="danger" title={t('crashed')}>
          <Button variant="outline" label={t('tryAgain')} onPress={() => this.setState({ crashed: false })} />
        </Empty>
      </DetailPage>
    );
  }
}

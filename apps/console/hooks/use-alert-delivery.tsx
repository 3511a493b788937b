// Brings new alerts to the operator's attention, whichever screen is open.
import { useQuery } from '@tanstack/react-query';
import { alertEndpoints, type OperatorAlert } from '@traffic/contract/alerts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { AlertToast } from '@/components/alerts/alert-toast';
import { openAlert } from '@/components/alerts/open-alert';
import { feedback } from '@/services/feedback';
import { notifier } from '@/services/push/notifier';
import { pushChannel, raiseLocally } from '@/services/push/push-channel';
import { askForPush, usePushPermission } from '@/stores/push-permission';
import { serverNow } from '@/stores/session';
import { useMayCall } from './use-account';
import { useAction } from './use-action';
import { useFormat } from './use-format';
import { useOpenRecordId } from './use-go';
import { useRead } from './use-read';

/** After a long outage the newest few are announced, and the rest wait in the list. */
const MOST_AT_ONCE = 3;

/** The others, such as each granted priority, are announced only while the console is out of sight. */
const interrupts = ({ urgent, kind }: OperatorAlert) =>
  urgent || kind === 'incident_detected' || kind === 'incident_worsened';

function usePushRegistration() {
  const receivesAlerts = useMayCall(alertEndpoints.list);
  const granted = usePushPermission((permission) => permission.granted);
  useEffect(() => {
    if (receivesAlerts) void askForPush();
  }, [receivesAlerts]);
  // As a query, so that it is tried again when the server comes back.
  useQuery({
    queryKey: ['push-token'],
    queryFn: pushChannel.registerToken,
    enabled: receivesAlerts && granted === true,
    staleTime: Infinity,
    meta: { transient: true },
  });
}

export function useAlertDelivery(): void {
  const format = useFormat();
  const openRecordId = useOpenRecordId();
  const alerts = useRead(alertEndpoints.list, undefined, { inBackground: true }).data?.items;
  const markRead = useAction(alertEndpoints.markRead, { silent: true });
  const [startedAtMs] = useState(serverNow);
  const announcedUpTo = useRef(0);
  usePushRegistration();

  const announce = useEffectEvent((alert: OperatorAlert) => {
    const notice = {
      id: alert.id,
      urgent: alert.urgent,
      title: format.phrase(alert.title),
      body: format.phrase(alert.detail),
      onOpen: () => openAlert(alert),
    };
    if (interrupts(alert) || AppState.currentState !== 'active') void notifier.show(notice);
    if (interrupts(alert) && alert.refId !== openRecordId) feedback.alert(<AlertToast {...notice} />, alert.id);
  });
  useEffect(() => pushChannel.onAlert((alert) => announce(alert)), []);

  useEffect(() => {
    const fresh = (alerts ?? []).filter(
      ({ sequence, read, createdAt }) =>
        sequence > announcedUpTo.current && !read && Date.parse(createdAt) >= startedAtMs,
    );
    announcedUpTo.current = fresh[0]?.sequence ?? announcedUpTo.current;
    const worstFirst = fresh.sort((a, b) => Number(interrupts(b)) - Number(interrupts(a)));
    worstFirst.slice(0, MOST_AT_ONCE).reverse().forEach(raiseLocally);
  }, [alerts, startedAtMs]);

  // Opening a record, from anywhere, is reading the alerts about it.
  const newestUnreadId = alerts?.find(({ refId, read }) => refId === openRecordId && !read)?.id;
  const markOpenRecordRead = useEffectEvent(() => void markRead.run({ body: { refId: openRecordId! } }));
  useEffect(() => {
    if (newestUnreadId) markOpenRecordRead();
  }, [newestUnreadId]);
}

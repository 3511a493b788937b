export interface SystemNotice {
  id: string;
  title: string;
  body: string;
  /** Worth a sound. */
  urgent: boolean;
  onOpen(): void;
}

/** The system's own notifications. */
export interface Notifier {
  requestPermission(): Promise<boolean>;
  /** After a refusal, only the user can turn them on: opens the place for that, where there is one. */
  openSettings?(): Promise<void>;
  show(notice: SystemNotice): Promise<void>;
}

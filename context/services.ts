import type { ComponentType } from 'react';

import type { Billing } from '@/lib/access/billing';
import type { ReceiptCheck } from '@/lib/access/entitlement';
import type { Reminders } from '@/lib/breeding/reminders';
import type { DeviceCalendar } from '@/lib/calendar/device-calendar';
import type { Camera, MediaStore } from '@/lib/photos/media';
import type { Printer, ReportPreviewProps } from '@/lib/reports/printer';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { Cloud, SecretStore } from '@/lib/sync/cloud';
import type { Day } from '@/lib/time/day';
import type { Files } from '@/lib/transfer/files';

export interface DateInputProps {
  label: string;
  value: Day | undefined;
  onChange(day: Day): void;
  invalid?: boolean;
}

/** Everything outside the app, handed in by an entry. A feature whose service is missing fails closed. */
export interface Services {
  storage: KeyValueStore;
  secrets: SecretStore;
  files: Files;
  camera: Camera;
  printer: Printer;
  deviceCalendar: DeviceCalendar;
  reminders: Reminders;
  DateInput: ComponentType<DateInputProps>;
  ReportPreview: ComponentType<ReportPreviewProps>;
  media?: MediaStore;
  billing?: Billing;
  cloud?: Cloud;
  receiptCheck?: ReceiptCheck;
  /** Replaces the system's text size, for a host that does not report it to React Native. */
  fontScale?: number;
  /** One more screen under More. */
  extraScreen?: { title: string; Screen: ComponentType };
}

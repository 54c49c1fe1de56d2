import type { ReportRequest } from '@/lib/reports/request';

export function HeaderPrint(_props: { request: ReportRequest }) {
  return null;
}

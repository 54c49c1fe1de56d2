import { Banner } from '@/components/ui/banner';
import { useWording } from '@/hooks/use-wording';
import { formatShare } from '@/lib/genetics/labels';
import type { Risk } from '@/lib/genetics/risks';

export function RiskBanners({ risks }: { risks: readonly Risk[] }) {
  const wording = useWording();
  return risks.map(({ id, severity, share }) => (
    <Banner
      key={id}
      tint={severity === 'minor' ? 'info' : 'danger'}
      text={wording.t(`genetics.risks.${id}`, { percent: formatShare(share, wording) })}
    />
  ));
}

import { Banner } from '@/components/ui/banner';
import { useWording } from '@/hooks/use-wording';
import { formatShare } from '@/lib/genetics/labels';
import type { Risk } from '@/lib/genetics/risks';

export function RiskBanners({ risks }: { risks: readonly Risk[] }) {
  const wording = useWording();
  return risks.map(({ id, severity, share }) => {
    const warning = wording.t(`genetics.risks.${id}`, { percent: formatShare(share, wording) });
    return (
      <Banner
        key={id}
        tint={severity === 'minor' ? 'info' : 'danger'}
        text={severity === 'lethal' ? `${warning} ${wording.t('genetics.results.survivorsOnly')}` : warning}
      />
    );
  });
}

import { useEdit } from '@/components/editing/use-edit';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { useSetting } from '@/hooks/use-setting';
import { useWording } from '@/hooks/use-wording';
import { languageSetting, THEMES, themeSetting } from '@/lib/settings';

// Each in its own language, so that it is found from the other.
const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;

export function DisplaySettings() {
  const { t, language } = useWording();
  const { setSetting } = useEdit();
  return (
    <>
      <Section title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(next) => setSetting(languageSetting, next)}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={useSetting(themeSetting)}
          onChange={(next) => setSetting(themeSetting, next)}
        />
      </Section>
    </>
  );
}

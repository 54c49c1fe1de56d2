import { wordingIn } from '@/lib/text/wording';
import { LANGUAGES } from '@/locales';

import { expect, test } from './fixtures';
import { swipe, tap } from '../support/touch';

for (const language of LANGUAGES) {
  test(`a fresh install leads from the trial to a youngster in Top birds (${language})`, async ({
    phone,
  }) => {
    const { t } = wordingIn(language);
    const ringLabel = t('birds.fields.ringNumber');
    await phone.start({ access: 'none', settings: { language, gesturesTaught: false } });

    await phone.press(t('birds.add'), t('access.startTrial', { days: 14 }));
    await phone.choose(t('sex.cock'));
    await phone.fill({ [ringLabel]: 'AB 1' });
    await phone.press(t('common.saveAndNext'));
    await expect(phone.input(ringLabel)).toHaveValue('AB 2');
    await phone.choose(t('sex.hen'));
    await phone.press(t('common.save'));

    await phone.tab(t('tabs.pairs'), t('pairs.add'));
    await phone.pick(t('sex.cock'), 'AB 1');
    await phone.pick(t('sex.hen'), 'AB 2');
    await phone.press(t('common.save'));

    await phone.tab(t('tabs.broods'), t('broods.add'));
    await phone.fill({ [t('broods.layDate')]: '2026-05-01' });
    await phone.press(t('common.save'));
    await phone.page.getByTestId('brood-card').tap();
    await phone.press(t('broods.addYoung'));
    await phone.fill({ [ringLabel]: 'AB 3' });
    await phone.press(t('common.save'), t('broods.raise.agree', { hatched: 1 }));

    await phone.tab(t('tabs.birds'));
    const ring = phone.row('AB 3').getByTestId('ring');
    const getRingX = async () => (await ring.boundingBox()).x;
    const initialX = await getRingX();
    await swipe(phone.row('AB 3'), -120);
    // The row slides back after the swipe.
    await expect.poll(getRingX).toBe(initialX);
    await tap(ring);
    await expect(phone.row('AB 3').getByTestId('bird-marked')).toBeVisible();
    await phone.tab(t('tabs.more'), t('birds.top.title'));
    await expect(phone.role('heading')).toContainText([t('birds.groups.young'), t('birds.groups.hen')]);
    await expect(phone.role('button', /AB 3/)).toBeVisible();
  });
}

import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useApp } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { message, reasonOf, type Message } from '@/lib/text/message';

const RESTORES = ['restore', 'restoreLegacy'] as const;

export function RestoreButtons() {
  const { access } = useApp();
  const { t, say } = useWording();
  const [refusal, setRefusal] = useState<Message>();

  function restore(kind: (typeof RESTORES)[number]) {
    setRefusal(undefined);
    return access[kind]().then(
      (found) =>
        found ? showToast({ text: t('access.restored') }) : setRefusal(message(`access.notFound.${kind}`)),
      (error: unknown) => setRefusal(reasonOf(error)),
    );
  }

  return (
    <View className="gap-2">
      {refusal && <Banner tint="danger" text={say(refusal)} />}
      {RESTORES.map((kind) => (
        <Button key={kind} variant="secondary" label={t(`access.${kind}`)} onPress={() => restore(kind)} />
      ))}
    </View>
  );
}

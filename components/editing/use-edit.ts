import type { ReactNode } from 'react';

import { openPaywall } from '@/components/access/paywall';
import { ask } from '@/components/ui/sheet';
import { showSheet } from '@/components/ui/sheet-stack';
import { showFailure, showToast, type ToastAction } from '@/components/ui/toast';
import { useApp, type App } from '@/context/app-context';
import { useWording } from '@/hooks/use-wording';
import { NeedsConsent, NeedsFullAccess, type Action, type Question } from '@/lib/loft/action';
import type { CommitOptions } from '@/lib/loft/store';
import type { Saved } from '@/lib/loft/undo';
import type { Setting } from '@/lib/storage/device-store';
import { Refusal } from '@/lib/text/message';
import type { Wording } from '@/lib/text/wording';

export interface Done {
  text: string;
  /** Shown as a warning. */
  alert?: boolean;
  /** A second button, beside Undo. */
  action?: ToastAction;
}

interface EditOptions extends Omit<CommitOptions, 'agreed'> {
  /** The toast with Undo. Without it the change is silent. */
  done?: string | ((saved: Saved) => Done);
  /** Shows a refusal in place of the usual toast. */
  onRefusal?(refusal: Refusal): void;
}

function createEditing({ store, access, device }: App, { t, say }: Wording) {
  const hasAccess = async () => access.canEdit() || (await openPaywall()) === true;

  const put = ({ title, body, agree, destructive, instead }: Question) =>
    ask<'agree' | 'instead'>({
      title: say(title),
      body: body.map(say),
      answers: [
        ...(instead ? [{ value: 'instead' as const, label: say(instead.label) }] : []),
        { value: 'agree', label: say(agree), variant: destructive ? 'destructive' : 'primary' },
      ],
    });

  async function undo(saved: Saved): Promise<boolean> {
    const count = (await hasAccess()) ? await store.undo(saved).catch(showFailure) : undefined;
    if (count === undefined) return false;
    showToast(
      count ? { text: t('common.undoSkipped', { count }), alert: true } : { text: t('common.undone') },
    );
    return true;
  }

  function report(saved: Saved, { text, alert, action }: Done) {
    const undoing = saved.revisions.length ? [{ label: t('common.undo'), onPress: () => undo(saved) }] : [];
    showToast({ text, alert, actions: action ? [action, ...undoing] : undoing });
  }

  async function attempt(action: Action, options: EditOptions, agreed: string[]): Promise<Saved | undefined> {
    const { done, onRefusal, ...how } = options;
    try {
      const saved = await store.commit(action, {
        ...how,
        agreed: (asked) => agreed.includes(JSON.stringify(asked)),
      });
      if (done) report(saved, typeof done === 'string' ? { text: done } : done(saved));
      return saved;
    } catch (error) {
      if (error instanceof NeedsFullAccess)
        return (await hasAccess()) ? attempt(action, options, agreed) : undefined;
      if (error instanceof NeedsConsent) {
        const { question } = error;
        const answer = await put(question);
        if (answer === 'agree') return attempt(action, options, [...agreed, JSON.stringify(question)]);
        return (
          answer &&
          question.instead &&
          attempt(question.instead.action, { done: say(question.instead.done) }, [])
        );
      }
      if (!(error instanceof Refusal && onRefusal)) return showFailure(error);
      onRefusal(error);
    }
  }

  /** Asks for Full Access first, so that nobody fills in a form in vain, and goes on after a purchase. */
  function gated(begin: () => unknown): void {
    void store
      .whenOpen()
      .then(async () => (await hasAccess()) && begin())
      .catch(showFailure);
  }

  return {
    /**
     * Saves an action, by way of the paywall and the action's questions. It never rejects: when nothing
     * was saved it resolves to nothing, and the user has been told why.
     */
    commit: (action: Action, options: EditOptions = {}) => attempt(action, options, []),
    undo,
    gated,
    openForm: (form: ReactNode) => gated(() => showSheet(form)),
    /** Lets the user pick one of a few outcomes and saves it. The first is the likeliest. */
    commitOneOf: (title: string, choices: { label: string; action: Action }[]) =>
      gated(async () => {
        const answers = choices.map((value, index) => ({
          value,
          label: value.label,
          variant: index === 0 && choices.length > 1 ? undefined : ('secondary' as const),
        }));
        const chosen = await ask({ title, body: [], answers });
        if (chosen) await attempt(chosen.action, { done: t('common.recorded', { what: chosen.label }) }, []);
      }),
    /** Device settings are free at all times. */
    setSetting: <Value>(setting: Setting<Value>, value: NoInfer<Value>) =>
      device.set(setting, value).catch(showFailure),
  };
}

/** How screens change things. */
export function useEdit() {
  const app = useApp();
  const wording = useWording();
  return createEditing(app, wording);
}

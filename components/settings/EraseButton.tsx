import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useStrings } from '@/lib/i18n/use-i18n';
import { useRuntime } from '@/lib/runtime/runtime';
import { settingsStrings } from '@/lib/settings/strings';

export function EraseButton() {
  const t = useStrings(settingsStrings);
  const { eraseAll } = useRuntime();
  const [step, setStep] = useState<'asking' | 'erasing'>();
  function erase() {
    setStep('erasing');
    void eraseAll();
  }
  return (
    <>
      <Button
        variant="quiet-danger"
        icon="trash-outline"
        label={t.erase}
        busy={step === 'erasing'}
        className="mt-3"
        onPress={() => setStep('asking')}
      />
      <ConfirmSheet
        visible={step === 'asking'}
        title={t.eraseTitle}
        message={t.eraseWarning}
        confirmLabel={t.eraseConfirm}
        onConfirm={erase}
        onClose={() => setStep(undefined)}
      />
    </>
  );
}

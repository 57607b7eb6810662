import { useState, type ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { t } from '@/locales/i18n';

/** A button that works only once ERASE has been typed. */
export function TypedConfirmation({ label, onConfirm }: { label: string; onConfirm(): void }): ReactElement {
  const [typed, setTyped] = useState('');
  const word = t('settings.eraseWord');
  const prompt = t('settings.typeToConfirm', { word });
  return (
    <>
      <FieldFrame label={prompt}>
        <Input
          aria-label={prompt}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      </FieldFrame>
      <Button look="destroy" label={label} disabled={typed.trim() !== word} onPress={onConfirm} />
    </>
  );
}

import type { Child } from '@pagesprout/domain/child';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { HeroButton } from '../../../components/HeroButton';
import { useHasPassword } from '../../../hooks/accounts/useHasPassword';
import { usePlayHere } from '../../../hooks/childMode/useDevices';
import { SetPasswordSheet } from '../account/SetPasswordSheet';

const MODAL_DISMISSAL_MS = 500;

interface PlayHereButtonProps {
  child: Child;
  /** `hero` is for a `HeroSurface`. */
  variant?: 'hero' | 'text';
  label?: string;
}

/** Hands this phone to the child, after a confirmation or after setting the missing password. */
export function PlayHereButton({
  child,
  variant = 'hero',
  label,
}: PlayHereButtonProps): ReactElement {
  const { t } = useTranslation();
  const hasPassword = useHasPassword();
  const playHere = usePlayHere(child.id);
  const [prompt, setPrompt] = useState<'password' | 'confirmation' | null>(null);
  const buttonProps = {
    label: label ?? t('pairing.playHere.button'),
    icon: 'play',
    onPress: () => setPrompt(hasPassword ? 'confirmation' : 'password'),
    testID: 'play-here',
  } as const;

  function closePrompt(): void {
    playHere.clearError();
    setPrompt(null);
  }

  return (
    <>
      {variant === 'hero' ? (
        <HeroButton {...buttonProps} variant="translucent" />
      ) : (
        <Button {...buttonProps} variant="text" />
      )}
      {prompt === 'password' && (
        // iOS cannot present the dialog while the sheet is still closing.
        <SetPasswordSheet
          onDone={() => {
            closePrompt();
            setTimeout(() => setPrompt('confirmation'), MODAL_DISMISSAL_MS);
          }}
          onClose={closePrompt}
        />
      )}
      {prompt === 'confirmation' && (
        <Dialog
          icon="play"
          title={t('pairing.playHere.title', { name: child.name })}
          message={t('pairing.playHere.message')}
          confirmLabel={t('pairing.playHere.confirm')}
          isConfirming={playHere.isRunning}
          errorCode={playHere.errorCode}
          onConfirm={playHere.run}
          onCancel={closePrompt}
        />
      )}
    </>
  );
}

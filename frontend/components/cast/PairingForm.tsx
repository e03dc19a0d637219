import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAIRING_CODE_LENGTH, TV_PAGE_PATH } from '../../../backend/src/rules/cast';
import { resolveFileUrl } from '../../services/apiClient';
import { castWithCode } from '../../services/castSession';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Button, TextField } from '../ui';
import { NumberedSteps } from './NumberedSteps';

export function PairingForm({ onPaired }: { onPaired: () => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const pairing = useMutation({ mutationFn: castWithCode, onSuccess: onPaired });
  const code = text.replace(/\D/g, '');
  const canSubmit = code.length === PAIRING_CODE_LENGTH && !pairing.isPending;
  const address = resolveFileUrl(TV_PAGE_PATH).replace(/^https?:\/\//, '');

  return (
    <>
      <NumberedSteps steps={[t('cast.browser.openStep', { address }), t('cast.browser.codeStep')]} />
      <TextField
        label={t('cast.browser.code')}
        hint={t('cast.browser.codeHint', { length: PAIRING_CODE_LENGTH })}
        value={text}
        onChangeText={(value) => {
          setText(value);
          if (pairing.isError) pairing.reset();
        }}
        error={pairing.error ? getErrorMessage(pairing.error) : undefined}
        inputMode="numeric"
        autoComplete="off"
        // The TV shows the code with a space in the middle.
        maxLength={PAIRING_CODE_LENGTH + 1}
        returnKeyType="done"
        onSubmitEditing={() => canSubmit && pairing.mutate(code)}
      />
      <Button
        label={t('cast.browser.connect')}
        isDisabled={code.length !== PAIRING_CODE_LENGTH}
        isLoading={pairing.isPending}
        onPress={() => pairing.mutate(code)}
      />
    </>
  );
}

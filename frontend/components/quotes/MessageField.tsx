import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countCharacters, MAX_QUOTE_MESSAGE_LENGTH } from '../../../backend/src/rules/quote';
import type { QuoteFormValues } from '../../services/quotes/quoteForm';
import { ControlledField } from '../account/ControlledField';
import { AppText } from '../ui';

/** Has no maxLength, which would silently cut pasted text. The counter turns red instead. */
export function MessageField({ control }: { control: Control<QuoteFormValues> }): ReactElement {
  const { t } = useTranslation();
  const characterCount = countCharacters(useWatch({ control, name: 'message' }));
  return (
    <View>
      <ControlledField
        control={control}
        name="message"
        label={t('quotes.form.message')}
        placeholder={t('quotes.form.messagePlaceholder')}
        multiline
      />
      <AppText
        variant="caption"
        color={characterCount > MAX_QUOTE_MESSAGE_LENGTH ? 'danger' : 'textSecondary'}
        isTabular
        style={styles.counter}
      >
        {`${characterCount}/${MAX_QUOTE_MESSAGE_LENGTH}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', top: 1, right: 0 } });

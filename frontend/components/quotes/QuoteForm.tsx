import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CURRENT_CONSENT_TEXT_VERSION, MAX_QUOTE_REGION_LENGTH } from '../../../backend/src/rules/quote';
import { useProjectSummaryText } from '../../hooks/quotes/useProjectSummaryText';
import { useQuoteForm, type QuoteFormInput } from '../../hooks/quotes/useQuoteForm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getConsentText } from '../../services/quotes/consentText';
import { toProjectSummary } from '../../services/quotes/quoteForm';
import { getErrorMessage } from '../../utils/getErrorMessage';
import {
  ControlledField,
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from '../account/ControlledField';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import {
  AppText,
  Button,
  Card,
  Checkbox,
  Header,
  Notice,
  OfflineBanner,
  Screen,
  Section,
  spacing,
} from '../ui';
import { MessageField } from './MessageField';
import { QuotedModelCard } from './QuotedModelCard';
import { RegionSuggestions } from './RegionSuggestions';
import { StartMonthField } from './StartMonthField';

export function QuoteForm(input: QuoteFormInput): ReactElement {
  const { model, project } = input;
  const { t } = useTranslation();
  const getProjectSummaryText = useProjectSummaryText();
  const state = useQuoteForm(input);
  const { control, setValue, setFocus } = state.form;
  const [isRegionFocused, setIsRegionFocused] = useState(false);
  // The delay lets a press on a suggestion finish when that press takes the focus from the field.
  const isEditingRegion = useDebouncedValue(isRegionFocused);
  const names = { company: model.company.name, model: model.name };
  const consentText = getConsentText(t, {
    consentTextVersion: CURRENT_CONSENT_TEXT_VERSION,
    companyName: model.company.name,
    hasProjectSummaryConsent: state.isProjectShared,
  });

  function selectRegion(regionLabel: string): void {
    setValue('regionLabel', regionLabel, { shouldValidate: true });
    Keyboard.dismiss();
  }

  const sendControls = (
    <>
      {state.error && <Notice tone="danger" message={getErrorMessage(state.error)} />}
      <Button
        label={t('quotes.form.send')}
        icon="paper-plane"
        isDisabled={!state.hasConsent}
        isLoading={state.isSending}
        onPress={state.submitForm}
      />
      {!state.hasConsent && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('quotes.form.consentNeeded')}
        </AppText>
      )}
    </>
  );

  // In the footer, the suggestions sit above the keyboard; under the field, the keyboard would cover them.
  const footer =
    isEditingRegion && state.regionSuggestions.length > 0 ? (
      <RegionSuggestions places={state.regionSuggestions} onSelect={selectRegion} />
    ) : (
      sendControls
    );

  return (
    <Screen header={<Header title={t('quotes.form.title')} />} footer={footer}>
      <OfflineBanner message={t('quotes.form.offline')} />
      <SessionExpiredNotice />
      <QuotedModelCard model={model} />
      {state.openRequest && (
        <Notice tone="warning" icon="repeat" message={t('quotes.repeated.message', names)} />
      )}

      <View style={styles.sections}>
        <Section title={t('quotes.form.contactTitle')}>
          <ControlledField
            control={control}
            name="name"
            label={t('account.fields.name')}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('email')}
            {...NAME_INPUT_PROPS}
          />
          <ControlledField
            control={control}
            name="email"
            label={t('account.fields.email')}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('phone')}
            {...EMAIL_INPUT_PROPS}
          />
          <ControlledField
            control={control}
            name="phone"
            label={t('account.fields.phone')}
            {...PHONE_INPUT_PROPS}
          />
        </Section>

        <Section title={t('quotes.form.planTitle')}>
          <ControlledField
            control={control}
            name="regionLabel"
            label={t('quotes.form.region')}
            placeholder={t('quotes.form.regionPlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_QUOTE_REGION_LENGTH}
            onFocus={() => setIsRegionFocused(true)}
            onBlur={() => setIsRegionFocused(false)}
          />
          {state.isOutOfArea && !isEditingRegion && (
            <Notice tone="warning" icon="map" message={t('quotes.outOfArea.message', names)} />
          )}
          <StartMonthField control={control} />
          <MessageField control={control} />
        </Section>

        <Section title={t('quotes.form.sharingTitle')}>
          <Card style={styles.consent}>
            {project && (
              <Checkbox
                label={t('quotes.form.shareProject', { project: project.name })}
                description={`${getProjectSummaryText(toProjectSummary(project))}. ${t('quotes.form.shareProjectHint')}`}
                isChecked={state.isProjectShared}
                onChange={state.setProjectShared}
              />
            )}
            <Checkbox
              label={consentText.statement}
              description={consentText.details}
              isChecked={state.hasConsent}
              onChange={state.setConsent}
            />
          </Card>
        </Section>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, marginTop: spacing.sm },
  consent: { gap: 0, paddingVertical: spacing.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPEC_RANGES } from '../../../backend/src/rules/console';
import { showErrorToast } from '../../utils/showErrorToast';
import { AppText, Button, Icon, Row } from '../ui';
import type { StepProps } from './stepProps';

const NUMBER_NAMES = Object.keys(SPEC_RANGES) as (keyof typeof SPEC_RANGES)[];

const STATUS_ICONS = {
  saved: 'cloud-done-outline',
  saving: 'cloud-upload-outline',
  failed: 'cloud-offline-outline',
  invalid: 'alert-circle-outline',
} as const;

export function SaveStatus({ model, draft }: Pick<StepProps, 'model' | 'draft'>): ReactElement {
  const { t } = useTranslation();
  const { status } = draft;
  const color = status === 'failed' || status === 'invalid' ? 'danger' : 'textSecondary';
  const invalidName = NUMBER_NAMES.find((name) => Number.isNaN(draft.specs[name]));
  const publishedKey = model.hasUnpublishedChanges ? 'savedUnpublished' : 'unchanged';
  return (
    <Row gap="xs" style={styles.status}>
      <Icon name={STATUS_ICONS[status]} size={16} color={color} />
      <AppText
        variant="caption"
        color={color}
        role={color === 'danger' ? 'alert' : undefined}
        style={styles.text}
      >
        {t(`editor.saveStatus.${status === 'saved' && model.status !== 'draft' ? publishedKey : status}`, {
          field: invalidName && t(`editor.fields.${invalidName}`),
        })}
      </AppText>
      {status === 'failed' && (
        <Button
          variant="plain"
          size="small"
          label={t('common.retry')}
          onPress={() => draft.saveSpecs().catch(showErrorToast)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'center' }, text: { flexShrink: 1 } });

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLOT_SIDE_LIMITS_M } from '../../../backend/src/rules/project';
import type { ProjectDetails } from '../../types/project';
import { createProjectDetailsSchema } from '../../utils/projectDetailsSchema';
import { Button, Notice, Row, spacing, TextField } from '../ui';
import { NumberField } from '../ui/NumberField';

interface SaveProjectFormProps {
  defaultValues: ProjectDetails;
  isSaving: boolean;
  hasFailed: boolean;
  onSubmit: (details: ProjectDetails) => void;
  /** Receives the unvalidated values after each edit. */
  onDraftChange?: (draft: ProjectDetails) => void;
  /** Defaults to "Save project". */
  submitLabel?: string;
  /** Shown between the fields and the button. */
  children?: ReactNode;
}

export function SaveProjectForm({
  defaultValues,
  isSaving,
  hasFailed,
  onSubmit,
  onDraftChange,
  submitLabel,
  children,
}: SaveProjectFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues,
    resolver: standardSchemaResolver(createProjectDetailsSchema(t)),
  });

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => onDraftChange?.({ ...values }) }),
    [subscribe, onDraftChange],
  );

  return (
    <View style={styles.form}>
      {(['name', 'plotLabel'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t(`projects.form.${name}`)}
              placeholder={name === 'plotLabel' ? t('projects.form.plotLabelPlaceholder') : undefined}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              error={fieldState.error?.message}
              autoComplete="off"
              returnKeyType="done"
            />
          )}
        />
      ))}
      <Row gap="md" style={styles.sides}>
        {(['plotWidthM', 'plotDepthM'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <NumberField
                label={t(`projects.form.${name}`)}
                suffix="m"
                value={field.value}
                onChange={field.onChange}
                range={PLOT_SIDE_LIMITS_M}
                error={fieldState.error?.message}
                containerStyle={styles.side}
              />
            )}
          />
        ))}
      </Row>
      {children}
      {hasFailed && <Notice tone="danger" message={t('projects.form.saveFailed')} />}
      <Button
        label={submitLabel ?? t('projects.form.save')}
        isLoading={isSaving}
        onPress={() => void handleSubmit((details) => onSubmit(details))()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  sides: { alignItems: 'flex-start' },
  side: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorMutation } from '../../hooks/console/useEditorModel';
import { requestApi } from '../../services/apiClient';
import { showToast } from '../../stores/toastStore';
import { isStepComplete } from '../../utils/editorSteps';
import { Button } from '../ui';
import type { StepProps } from './stepProps';

export function PublishButton({
  model,
  draft,
  isUploading,
}: Pick<StepProps, 'model' | 'draft'> & { isUploading: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const publish = useEditorMutation(async () => {
    const publishedModel = await requestApi('post', '/company/models/{id}/publication', {
      path: { id: model.id },
    });
    // The catalog on this phone must show the change too.
    void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.isPersisted === true });
    showToast(t('editor.review.published'));
    return publishedModel;
  });

  if (
    isStepComplete(model, 'review') &&
    draft.status === 'saved' &&
    !model.problems.includes('companyNotListed')
  ) {
    return (
      <Button
        variant="secondary"
        icon="eye-outline"
        label={t('editor.review.view')}
        onPress={() => navigation.navigate('ModelDetail', { modelId: model.id })}
      />
    );
  }
  return (
    <Button
      label={t(model.status === 'published' ? 'editor.review.publishChanges' : 'editor.review.publish')}
      isDisabled={model.problems.length > 0 || draft.status !== 'saved' || isUploading}
      isLoading={publish.isPending}
      onPress={publish.mutate}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../components/console/QueryScreen';
import { ModelEditor } from '../components/editor/ModelEditor';
import { useEditorModel } from '../hooks/console/useEditorModel';
import type { ScreenProps } from '../navigation/routes';

export function ModelEditorScreen({ route }: ScreenProps<'ModelEditor'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('editor.title')}
      query={useEditorModel(route.params.modelId)}
      skeletonHeights={[44, 60, 76, 76, 130]}
      notFoundMessage={t('editor.notFound')}
    >
      {(model) => <ModelEditor key={model.id} model={model} />}
    </QueryScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../components/console/QueryScreen';
import { TerraceForm } from '../components/editor/TerraceForm';
import { Header, Notice, Screen } from '../components/ui';
import { useEditorModel } from '../hooks/console/useEditorModel';
import type { ScreenProps } from '../navigation/routes';

export function TerraceEditorScreen({ route }: ScreenProps<'TerraceEditor'>): ReactElement {
  const { t } = useTranslation();
  const title = t('editor.terrace.title');
  return (
    <QueryScreen
      title={title}
      query={useEditorModel(route.params.modelId)}
      skeletonHeights={[44, 358, 70]}
      notFoundMessage={t('editor.notFound')}
    >
      {(model) =>
        model.version ? (
          <TerraceForm model={model} version={model.version} />
        ) : (
          <Screen header={<Header title={title} />}>
            <Notice message={t('editor.plan.needsFile')} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

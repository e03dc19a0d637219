import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Header, Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation();
  const { title, sections } = t(`articles.${route.params.topic}`, { returnObjects: true });
  return (
    <Screen header={<Header title={title} />}>
      {sections.map(({ heading, text }) => (
        <Card key={heading}>
          <AppText role="heading" variant="subheading">
            {heading}
          </AppText>
          <AppText color="textSecondary" selectable>
            {text}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

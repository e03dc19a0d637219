import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConsoleCompany } from '../../types/console';
import { Icon, ListGroup, ListRow } from '../ui';

/** Shown until the company has published its first model. */
export function SetupChecklist({ company }: { company: ConsoleCompany }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = [
    { key: 'logo', isDone: company.logoUrl !== null, route: 'ConsoleProfile' },
    { key: 'regions', isDone: company.regionCount > 0, route: 'ConsoleRegions' },
    { key: 'model', isDone: false, route: 'ConsoleModels' },
  ] as const;
  return (
    <ListGroup title={t('console.setup.title')}>
      {tasks.map(({ key, isDone, route }) => (
        <ListRow
          key={key}
          leading={
            <Icon
              name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isDone ? 'success' : 'outline'}
            />
          }
          title={t(`console.setup.${key}`)}
          value={isDone ? t('common.done') : undefined}
          onPress={isDone ? undefined : () => navigation.navigate(route)}
        />
      ))}
    </ListGroup>
  );
}

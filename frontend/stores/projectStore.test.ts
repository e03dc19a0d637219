import { renderHook } from '@testing-library/react-native';
import type { User } from '../types/account';
import type { Project } from '../types/project';
import { useProjects, useProjectStore } from './projectStore';
import { useSessionStore } from './sessionStore';

it("lists the phone's own projects and the account's, but not another account's", () => {
  const projects = [
    { id: 'local', sync: null },
    { id: 'own', sync: { accountId: 'ana' } },
    { id: 'foreign', sync: { accountId: 'ben' } },
  ] as Project[];
  useProjectStore.setState({ projects });
  useSessionStore.setState({ user: { id: 'ana' } as User });
  expect(renderHook(useProjects).result.current.map(({ id }) => id)).toEqual(['local', 'own']);
});

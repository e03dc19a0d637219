import { useMemo } from 'react';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { createProjectActions, type ProjectActions } from '../../services/projects/projectActions';

export function useProjectActions(): ProjectActions {
  const { files } = useDeviceAdapters();
  return useMemo(() => createProjectActions(files), [files]);
}

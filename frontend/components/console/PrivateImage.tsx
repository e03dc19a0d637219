import { memo, useMemo, type ComponentProps, type ReactElement } from 'react';
import { getAuthHeaders } from '../../services/apiClient';
import { useSessionStore } from '../../stores/sessionStore';
import { RemoteImage } from '../ui';

/** A draft's images and plans are served only with a member's session. Memoized: a new source loads them again. */
export const PrivateImage = memo(function PrivateImage(
  props: ComponentProps<typeof RemoteImage>,
): ReactElement {
  const token = useSessionStore((session) => session.token);
  const headers = useMemo(() => getAuthHeaders(token), [token]);
  return <RemoteImage {...props} headers={headers} />;
});

import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../adapters/camera';

/** Android reports a first refusal and an expired "Only this time" as denied, yet shows its dialog again. */
export function toCurrentStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

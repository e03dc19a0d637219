import { isARSupportedOnDevice } from '@reactvision/react-viro';
import { withTimeout } from '../../../utils/withTimeout';

const TIMEOUT_MS = 5000;
const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 400;

/** Android rejects instead of resolving false, and with UNKNOWN or TRANSIENT while it asks Play services. */
export async function checkViroSupport(attemptCount = 1): Promise<boolean> {
  try {
    return (await withTimeout(isARSupportedOnDevice(), TIMEOUT_MS, 'isARSupportedOnDevice')).isARSupported;
  } catch (error) {
    if (error instanceof Error && error.message === 'UNSUPPORTED') return false;
    if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return checkViroSupport(attemptCount + 1);
  }
}

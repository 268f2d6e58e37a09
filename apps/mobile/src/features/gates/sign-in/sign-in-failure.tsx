import { Notice } from '@/components/notice';
import { ApiError } from '@/platform/api';

export function SignInFailure({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (!error) return null;
  const unanswered = error instanceof ApiError && error.status === undefined;
  return unanswered ? (
    <Notice tone="offline" message={error.message} action={{ label: 'Retry', onPress: onRetry }} />
  ) : (
    <Notice tone="error" message={error.message} />
  );
}

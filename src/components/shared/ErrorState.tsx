import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  retryLabel?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = t('common.errorTitle'),
  message,
  retryLabel = t('common.retry'),
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title}
      message={message}
      action={{ label: retryLabel, icon: RotateCw, onPress: onRetry }}
    />
  );
}

import type { ReactElement } from 'react';
import { t } from '../../i18n';
import type {
  KeyStatus,
  ProviderState,
} from '../../storage/ai/providerKeyRepository';
import type { Tone } from '../../theme';
import { StatusChip } from '../shared';

export type DisplayedKeyStatus = KeyStatus | 'testing' | 'refused';

const STATUS_TONES: Record<DisplayedKeyStatus, Tone> = {
  missing: 'muted',
  unreadable: 'warning',
  unverified: 'warning',
  verified: 'success',
  testing: 'primary',
  refused: 'error',
};

export function KeyStatusChip({
  status,
}: {
  status: DisplayedKeyStatus;
}): ReactElement {
  return (
    <StatusChip
      label={t(`ai.settings.status.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}

export function describeKey({ keyStatus, keySuffix }: ProviderState): string {
  if (keyStatus === 'missing') {
    return t('ai.settings.noKey');
  }
  if (keyStatus === 'unreadable') {
    return t('ai.settings.keyUnreadable');
  }
  return keySuffix
    ? t('ai.settings.keySuffix', { suffix: keySuffix })
    : t('ai.settings.keySaved');
}

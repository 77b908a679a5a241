import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { SecretUsage } from '../../nodes/web/secretUsage';
import { showErrorToast } from '../../store/showErrorToast';
import { ListRow, StatusChip } from '../shared';
import { describeUses } from './describeUses';

interface SecretRowProps {
  usage: SecretUsage;
  onPress(): void;
}

export function SecretRow({ usage, onPress }: SecretRowProps): ReactElement {
  const { secrets } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const needsValue = usage.isMissing || isUnreadable;

  useEffect(() => {
    secrets
      .readValue(usage)
      .then(value => setIsUnreadable(value === null))
      .catch(showErrorToast);
  }, [secrets, usage]);

  return (
    <ListRow
      icon={LockKeyhole}
      tone={needsValue ? 'warning' : 'web'}
      title={usage.name}
      subtitle={[usage.host, describeUses(usage)].filter(Boolean).join('\n')}
      footer={
        needsValue && (
          <StatusChip tone="warning" label={t('web.secrets.needsValue')} />
        )
      }
      maxLineCount={0}
      hasChevron
      onPress={onPress}
    />
  );
}

import type { ReactElement } from 'react';
import { openTab } from '../../hooks/editorNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { getProviderName } from '../../model/aiProvider';
import type { RecoveryAction } from '../../model/appError';
import { Button } from '../shared';

/** Opens the screen that resolves a step's failure. */
export function RecoveryActionButton({
  action,
}: {
  action: RecoveryAction;
}): ReactElement {
  const navigation = useAppNavigation();

  function openScreen(): void {
    switch (action.kind) {
      case 'providerSettings':
        return navigation.navigate('ProviderSettings', {
          provider: action.provider,
        });
      case 'permission':
        return navigation.navigate('Permission', {
          permission: action.permission,
        });
      case 'secrets':
        return navigation.navigate('Secrets');
      case 'settings':
        return openTab(navigation, 'Settings');
    }
  }

  const label =
    action.kind === 'providerSettings'
      ? t('runs.recovery.providerSettings', {
          provider: getProviderName(action.provider),
        })
      : t(`runs.recovery.${action.kind}`);
  return <Button variant="outline" label={label} onPress={openScreen} />;
}

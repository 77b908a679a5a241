import type { ReactNode } from 'react';
import {
  BottomActionBar,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../components/layout';
import { PermissionExplainer } from '../../components/permissions/PermissionExplainer';
import { RequestPermissionButton } from '../../components/permissions/RequestPermissionButton';
import { useIsGranted } from '../../components/permissions/useIsGranted';
import { Button } from '../../components/shared';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';

export function PermissionScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { permission } = useRouteParams<'Permission'>();
  const isGranted = useIsGranted(permission);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`permissions.${permission}.title`)}
          subtitle={t(
            isGranted ? 'permissions.granted' : 'permissions.notGranted',
          )}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollBody>
        <PermissionExplainer permission={permission} />
      </ScrollBody>
      <BottomActionBar>
        {isGranted ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <RequestPermissionButton permission={permission} />
        )}
      </BottomActionBar>
    </Screen>
  );
}

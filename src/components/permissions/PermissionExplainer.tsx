import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Permission } from '../../platform/device';
import { showErrorToast } from '../../store/showErrorToast';
import { spacing } from '../../theme';
import { AppText, IconBadge, ListGroup, ListRow } from '../shared';
import { PERMISSION_DETAILS } from './permissionDetails';
import { useIsGranted } from './useIsGranted';

/** Android 13 restricts notification access for an app installed from a file. */
const RESTRICTED_SETTINGS_API_LEVEL = 33;
/** Android 15 hides text that looks like a one-time code. */
const HIDDEN_TEXT_API_LEVEL = 35;
const GRANTED_BADGE = { icon: Check, tone: 'success' } as const;

function NotificationAccessNotes({
  isGranted,
}: {
  isGranted: boolean;
}): ReactNode {
  const { permissions, deviceInfo } = useServices().platform;
  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        tone="success"
        maxLineCount={0}
        {...t('permissions.notes.privacy', { returnObjects: true })}
      />
      {!isGranted && deviceInfo.apiLevel >= RESTRICTED_SETTINGS_API_LEVEL && (
        <ListRow
          icon={LockKeyhole}
          tone="warning"
          maxLineCount={0}
          hasChevron
          {...t('permissions.notes.restricted', { returnObjects: true })}
          onPress={() => permissions.openAppSettings().catch(showErrorToast)}
        />
      )}
      {deviceInfo.apiLevel >= HIDDEN_TEXT_API_LEVEL && (
        <ListRow
          icon={EyeOff}
          tone="muted"
          maxLineCount={0}
          {...t('permissions.notes.hiddenText', { returnObjects: true })}
        />
      )}
    </ListGroup>
  );
}

/** What `permission` is for, and how to grant it. The parent spaces the parts and adds the button. */
export function PermissionExplainer({
  permission,
}: {
  permission: Permission;
}): ReactNode {
  const isGranted = useIsGranted(permission);
  const { icon, tone } = isGranted
    ? GRANTED_BADGE
    : PERMISSION_DETAILS[permission];
  return (
    <>
      <View style={styles.introduction}>
        <IconBadge icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="title" style={styles.centered}>
          {t(`permissions.${permission}.${isGranted ? 'done' : 'question'}`)}
        </AppText>
        <AppText tone="muted" style={styles.centered}>
          {t(`permissions.${permission}.explanation`)}
        </AppText>
        {!isGranted && (
          <AppText variant="bodyStrong" style={styles.centered}>
            {t(`permissions.${permission}.instruction`)}
          </AppText>
        )}
      </View>
      {permission === 'notificationAccess' && (
        <NotificationAccessNotes isGranted={isGranted} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  centered: { maxWidth: 320, textAlign: 'center' },
});

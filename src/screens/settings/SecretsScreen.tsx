import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  BottomActionBar,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../components/layout';
import {
  AppText,
  Button,
  EmptyState,
  ListGroup,
} from '../../components/shared';
import { SecretFormSheet } from '../../components/web/SecretFormSheet';
import { SecretMenuSheet } from '../../components/web/SecretMenuSheet';
import { SecretRow } from '../../components/web/SecretRow';
import { useSecretUsages } from '../../components/web/useSecretUsages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import type { Secret } from '../../model/secret';
import type { SecretUsage } from '../../nodes/web/secretUsage';

export function SecretsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const usages = useSecretUsages();
  const [selectedUsage, setSelectedUsage] = useState<SecretUsage | null>(null);
  /** The secret in the form; a new one has no name or host. */
  const [editedSecret, setEditedSecret] = useState<Partial<Secret> | null>(
    null,
  );
  const addAction = {
    icon: Plus,
    label: t('web.secrets.new'),
    onPress: () => setEditedSecret({}),
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('web.secrets.title')}
          subtitle={t('web.secrets.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      {usages.length === 0 ? (
        <EmptyState
          icon={LockKeyhole}
          tone="web"
          title={t('web.secrets.emptyTitle')}
          message={t('web.secrets.emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          <ScrollBody>
            <ListGroup>
              {usages.map(usage => (
                <SecretRow
                  key={usage.name}
                  usage={usage}
                  onPress={() =>
                    usage.isMissing
                      ? setEditedSecret(usage)
                      : setSelectedUsage(usage)
                  }
                />
              ))}
            </ListGroup>
            <AppText variant="caption" tone="muted">
              {t('web.secrets.explanation')}
            </AppText>
          </ScrollBody>
          <BottomActionBar>
            <Button {...addAction} />
          </BottomActionBar>
        </>
      )}
      {selectedUsage && (
        <SecretMenuSheet
          usage={selectedUsage}
          onReplace={() => setEditedSecret(selectedUsage)}
          onClose={() => setSelectedUsage(null)}
        />
      )}
      {editedSecret && (
        <SecretFormSheet
          name={editedSecret.name}
          initialHost={editedSecret.host ?? ''}
          onClose={() => setEditedSecret(null)}
        />
      )}
    </Screen>
  );
}

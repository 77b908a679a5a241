import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { getSecretHost } from '../../../nodes/web/typedCredentials';
import { spacing } from '../../../theme';
import { Button } from '../../shared';
import { SecretFormSheet } from '../../web/SecretFormSheet';

interface MissingSecretButtonProps {
  name: string;
  urlTemplate: string | undefined;
}

/** Asks for the value of a secret that a token names and this phone lacks. */
export function MissingSecretButton({
  name,
  urlTemplate,
}: MissingSecretButtonProps): ReactElement {
  const { secrets } = useServices();
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon={LockKeyhole}
        label={t('forms.tokens.enterSecret', { name })}
        onPress={() => setIsFormOpen(true)}
        style={styles.button}
      />
      {isFormOpen && (
        <SecretFormSheet
          name={name}
          initialHost={getSecretHost(urlTemplate ?? '', secrets) ?? ''}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });

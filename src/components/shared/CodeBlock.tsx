import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

interface CodeBlockProps {
  code: string;
  /** Adds a copy button. The caller writes to the clipboard and confirms. */
  onCopy?: (code: string) => void;
  /** The copy button's accessible name. */
  copyLabel?: string;
}

export function CodeBlock({
  code,
  onCopy,
  copyLabel = t('common.copy'),
}: CodeBlockProps): ReactElement {
  return (
    <Card variant="inset" style={styles.block}>
      <AppText
        variant="mono"
        selectable
        style={[styles.code, onCopy && styles.codeBesideButton]}
      >
        {code}
      </AppText>
      {onCopy && (
        <IconButton
          variant="plain"
          tone="muted"
          icon={Copy}
          label={copyLabel}
          onPress={() => onCopy(code)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', padding: 0, borderRadius: radii.control },
  code: { flex: 1, minWidth: 0, alignSelf: 'center', padding: spacing.md },
  codeBesideButton: { paddingRight: 0 },
});

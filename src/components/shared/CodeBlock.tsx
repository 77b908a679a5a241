import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

interface CodeBlockProps {
  code: string;
  /** The caller writes to the clipboard and confirms. */
  onCopy: (code: string) => void;
  /** The copy button's accessible name. */
  copyLabel: string;
}

export function CodeBlock({
  code,
  onCopy,
  copyLabel,
}: CodeBlockProps): ReactElement {
  return (
    <Card variant="inset" style={styles.block}>
      <AppText variant="mono" selectable style={styles.code}>
        {code}
      </AppText>
      <IconButton
        variant="plain"
        tone="muted"
        icon={Copy}
        label={copyLabel}
        onPress={() => onCopy(code)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row', padding: 0, borderRadius: radii.control },
  code: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'center',
    padding: spacing.md,
    paddingRight: 0,
  },
});

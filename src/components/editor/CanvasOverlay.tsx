import Maximize from 'lucide-react-native/icons/maximize';
import Network from 'lucide-react-native/icons/network';
import Search from 'lucide-react-native/icons/search';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { getTint, radii, spacing, useTheme } from '../../theme';
import { MIN_FINDABLE_NODE_COUNT } from '../canvas/geometry/workflowFit';
import { AppText, IconBadge, IconButton } from '../shared';
import type { EditorCommands } from './editorCommands';

interface CanvasOverlayProps {
  nodeCount: number;
  bottomInset: number;
  commands: EditorCommands;
  onFindNode(): void;
}

/** The view's buttons or, on an empty canvas, the first step. */
export function CanvasOverlay({
  nodeCount,
  bottomInset,
  commands,
  onFindNode,
}: CanvasOverlayProps): ReactElement {
  const { colors } = useTheme();
  if (nodeCount > 0) {
    return (
      <View style={styles.buttons}>
        <IconButton
          icon={Maximize}
          label={t('canvas.fitToScreen')}
          onPress={commands.fitToScreen}
        />
        <IconButton
          icon={Network}
          label={t('canvas.tidyUp')}
          onPress={commands.tidyUp}
        />
        {nodeCount >= MIN_FINDABLE_NODE_COUNT && (
          <IconButton
            icon={Search}
            label={t('canvas.findNode')}
            onPress={onFindNode}
          />
        )}
      </View>
    );
  }
  return (
    <View style={[styles.hintArea, { bottom: bottomInset }]}>
      <Pressable
        role="button"
        aria-label={t('canvas.hint.title')}
        accessibilityHint={t('canvas.hint.message')}
        onPress={() =>
          commands.openPalette({ kind: 'center', category: 'trigger' })
        }
        style={({ pressed }) => [
          styles.hint,
          { backgroundColor: colors.surface, borderColor: colors.trigger },
          pressed && getTint(colors.trigger),
        ]}
      >
        <IconBadge icon={Zap} tone="trigger" size={56} />
        <AppText variant="heading" style={styles.hintTitle}>
          {t('canvas.hint.title')}
        </AppText>
        <AppText tone="muted" style={styles.hintMessage}>
          {t('canvas.hint.message')}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  hintArea: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: {
    width: 264,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.floating,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  hintTitle: { marginTop: spacing.sm },
  hintMessage: { textAlign: 'center' },
});

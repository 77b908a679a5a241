import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import type { EditorStore } from '../../store/editorStore';
import {
  DISABLED_OPACITY,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { AppText, Button } from '../shared';

interface EditorToolbarProps {
  store: EditorStore;
  isSaving: boolean;
  onAddNode(): void;
  onTestRun(): void;
  onSave(): void;
}

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  tone?: 'primary' | 'text';
  isDisabled?: boolean;
  onPress(): void;
}

export const TOOLBAR_HEIGHT = 66;
/** Five labels share one row. */
const MAX_FONT_SCALE = 1.15;

function ToolbarButton({
  icon: Icon,
  label,
  tone = 'text',
  isDisabled = false,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && { backgroundColor: colors.pressed },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={20} color={colors[tone]} />
      <AppText
        variant="captionStrong"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

export function EditorToolbar({
  store,
  isSaving,
  onAddNode,
  onTestRun,
  onSave,
}: EditorToolbarProps): ReactElement {
  const { colors, shadows } = useTheme();
  // With enlarged labels, the row has no width left for Save's icon or spinner.
  const hasSaveIcon = useWindowDimensions().fontScale <= 1;
  const { undoStack, redoStack, undo, redo } = useStore(store);
  return (
    <View
      role="toolbar"
      style={[
        styles.toolbar,
        {
          backgroundColor: colors.bar,
          borderColor: colors.border,
          boxShadow: shadows.floating,
        },
      ]}
    >
      <ToolbarButton
        icon={Plus}
        label={t('canvas.addNode')}
        tone="primary"
        onPress={onAddNode}
      />
      <ToolbarButton
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={undoStack.length === 0}
        onPress={undo}
      />
      <ToolbarButton
        icon={Redo2}
        label={t('canvas.redo')}
        isDisabled={redoStack.length === 0}
        onPress={redo}
      />
      <ToolbarButton
        icon={Play}
        label={t('canvas.testRun')}
        onPress={onTestRun}
      />
      <Button
        icon={hasSaveIcon ? Check : undefined}
        label={t('common.save')}
        isLoading={isSaving && hasSaveIcon}
        isDisabled={isSaving && !hasSaveIcon}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.floating,
    borderWidth: 1,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  save: { marginLeft: spacing.xs, paddingHorizontal: spacing.md, gap: 6 },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  PRESSED_OPACITY,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';

interface CollapsibleSectionProps {
  /** Defaults to "More options". */
  title?: string;
  /** Shown beside the title while collapsed. */
  summary?: string;
  /** Expands the section whenever it becomes true. */
  shouldExpand?: boolean;
  /** Keeps an expanded section from collapsing, as while a field inside has an error. */
  isLocked?: boolean;
  children: ReactNode;
}

export function CollapsibleSection({
  title = t('common.moreOptions'),
  summary,
  shouldExpand = false,
  isLocked = false,
  children,
}: CollapsibleSectionProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(shouldExpand);
  const [previousShouldExpand, setPreviousShouldExpand] =
    useState(shouldExpand);
  if (shouldExpand !== previousShouldExpand) {
    setPreviousShouldExpand(shouldExpand);
    setIsExpanded(isExpanded || shouldExpand);
  }
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(isLocked || !isExpanded)}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={styles.summary}
        >
          {isExpanded ? null : summary}
        </AppText>
        <Chevron size={18} color={colors.muted} />
      </Pressable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flexShrink: 1 },
  summary: { flex: 1, textAlign: 'right' },
  content: { gap: spacing.lg },
  pressed: { opacity: PRESSED_OPACITY },
});

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import { formatPath, type Path } from '../../model/path';
import { truncateText } from '../../model/text';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { AppText, IconButton } from '../shared';
import { JsonChildren } from './JsonChildren';
import {
  formatEntryCount,
  hasEntries,
  isInitiallyExpanded,
  type JsonNodeProps,
} from './jsonEntries';
import { JsonKey, JsonLiteral } from './JsonText';

const MAX_PREVIEW_LENGTH = 120;

interface SelectableJsonNodeProps extends JsonNodeProps {
  onSelectPath(path: Path): void;
}

/** One value of a picker's tree. A container's row expands it, and its button selects it. */
export function SelectableJsonNode({
  onSelectPath,
  ...props
}: SelectableJsonNodeProps): ReactElement {
  const { value, path, rowBudget } = props;
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded(props));
  const selectLabel = t('forms.json.usePath', {
    path: formatPath(path) || t('forms.json.wholeValue'),
  });
  const pressedStyle = { backgroundColor: colors.pressed };

  if (!hasEntries(value)) {
    return (
      <Pressable
        role="button"
        aria-label={selectLabel}
        accessibilityHint={truncateText(formatValue(value), MAX_PREVIEW_LENGTH)}
        onPress={() => onSelectPath(path)}
        style={({ pressed }) => [styles.row, pressed && pressedStyle]}
      >
        <AppText variant="mono" numberOfLines={2} style={styles.value}>
          <JsonKey path={path} />
          <JsonLiteral value={value} maxLength={MAX_PREVIEW_LENGTH} />
        </AppText>
        <View style={styles.icon}>
          <Plus size={20} color={colors.primary} />
        </View>
      </Pressable>
    );
  }
  const isRoot = path.length === 0;
  const Chevron = isExpanded ? ChevronDown : ChevronRight;

  return (
    <View>
      {!isRoot && (
        <View style={styles.row}>
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={({ pressed }) => [
              styles.row,
              styles.fill,
              pressed && pressedStyle,
            ]}
          >
            <AppText variant="mono" numberOfLines={2} style={styles.label}>
              <JsonKey path={path} />
              <AppText variant="mono" tone="muted">
                {formatEntryCount(value)}
              </AppText>
            </AppText>
            <Chevron size={16} color={colors.muted} />
          </Pressable>
          <IconButton
            variant="plain"
            tone="primary"
            icon={Plus}
            label={selectLabel}
            onPress={() => onSelectPath(path)}
          />
        </View>
      )}
      {(isRoot || isExpanded) && (
        <JsonChildren
          container={value}
          path={path}
          rowBudget={rowBudget}
          isIndented={!isRoot}
          renderChild={child => (
            <SelectableJsonNode {...child} onSelectPath={onSelectPath} />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  fill: { flex: 1 },
  value: { flex: 1, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
  icon: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
});

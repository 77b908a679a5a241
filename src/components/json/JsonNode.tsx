import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { AppText } from '../shared';
import { JsonChildren } from './JsonChildren';
import {
  formatEntryCount,
  hasEntries,
  isInitiallyExpanded,
  type JsonNodeProps,
} from './jsonEntries';
import { JsonKey, JsonLiteral } from './JsonText';
import { ShowMoreButton } from './ShowMoreButton';

const FIRST_TEXT_LENGTH = 300;
const TEXT_PAGE_LENGTH = 4000;

function JsonLeaf({ value, path }: JsonNodeProps): ReactElement {
  const [maxLength, setMaxLength] = useState(FIRST_TEXT_LENGTH);
  const remainingLength =
    typeof value === 'string' ? value.length - maxLength : 0;
  return (
    <View>
      <AppText variant="mono" selectable style={styles.line}>
        <JsonKey path={path} />
        <JsonLiteral value={value} maxLength={maxLength} />
      </AppText>
      {remainingLength > 0 && (
        <ShowMoreButton
          label={t('forms.json.showMoreText', {
            value: remainingLength.toLocaleString(),
          })}
          onPress={() => setMaxLength(maxLength + TEXT_PAGE_LENGTH)}
        />
      )}
    </View>
  );
}

/** One value of a read-only tree, with its descendants. */
export function JsonNode(props: JsonNodeProps): ReactElement {
  const { value, path, rowBudget } = props;
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded(props));
  if (!hasEntries(value)) {
    return <JsonLeaf {...props} />;
  }
  const [opening, closing] = Array.isArray(value) ? '[]' : '{}';
  const Chevron = isExpanded ? ChevronDown : ChevronRight;

  return (
    <View>
      {path.length === 0 ? (
        <AppText variant="mono" style={styles.line}>
          {opening}
        </AppText>
      ) : (
        <Pressable
          role="button"
          aria-label={`${path.at(-1)?.slice(0, FIRST_TEXT_LENGTH)}, ${formatEntryCount(value)}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [
            styles.toggle,
            pressed && { backgroundColor: colors.pressed },
          ]}
        >
          <AppText variant="mono" style={styles.toggleText}>
            <JsonKey path={path} />
            {opening}
            {!isExpanded && (
              <>
                <AppText variant="mono" tone="muted">
                  {` ${formatEntryCount(value)} `}
                </AppText>
                {closing}
              </>
            )}
          </AppText>
          <Chevron size={14} color={colors.muted} />
        </Pressable>
      )}
      {(path.length === 0 || isExpanded) && (
        <>
          <JsonChildren
            container={value}
            path={path}
            rowBudget={rowBudget}
            renderChild={child => <JsonNode {...child} />}
          />
          <AppText variant="mono" style={styles.line}>
            {closing}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 3 },
  toggle: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  toggleText: { flexShrink: 1 },
});

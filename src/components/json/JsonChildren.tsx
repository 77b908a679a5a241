import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { Path } from '../../model/path';
import { spacing } from '../../theme';
import {
  FIRST_PAGE_SIZE,
  getEntryCount,
  listChildren,
  type JsonContainer,
  type JsonNodeProps,
} from './jsonEntries';
import { ShowMoreButton } from './ShowMoreButton';

const PAGE_SIZE = 50;
// Deeper levels keep this indentation, so that their text still has room.
const MAX_INDENTED_DEPTH = 8;

interface JsonChildrenProps {
  container: JsonContainer;
  path: Path;
  rowBudget: number;
  isIndented?: boolean;
  renderChild(child: JsonNodeProps): ReactElement;
}

/** The entries of a list or an object, one page at a time. */
export function JsonChildren({
  container,
  path,
  rowBudget,
  isIndented = true,
  renderChild,
}: JsonChildrenProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const remainingCount = getEntryCount(container) - visibleCount;
  return (
    <View
      style={isIndented && path.length < MAX_INDENTED_DEPTH && styles.indented}
    >
      {listChildren(container, { path, rowBudget }, visibleCount).map(child => (
        <Fragment key={child.path.at(-1)}>{renderChild(child)}</Fragment>
      ))}
      {remainingCount > 0 && (
        <ShowMoreButton
          label={t('forms.json.showMore', {
            value: remainingCount.toLocaleString(),
          })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ indented: { paddingLeft: spacing.lg } });

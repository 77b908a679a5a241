import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { JsonValue } from '../../model/json';
import type { Path } from '../../model/path';
import { JsonNode } from './JsonNode';
import { SelectableJsonNode } from './SelectableJsonNode';

const ROW_BUDGET = 60;
const SELECTABLE_ROW_BUDGET = 30;

interface JsonTreeProps {
  value: JsonValue;
  /** Makes each value tappable, for the token picker and the JSON path picker. */
  onSelectPath?(path: Path): void;
}

/**
 * A collapsible view of `value`. It has no scroll view of its own, and mounts
 * a bounded number of rows until the user expands more.
 */
export function JsonTree({ value, onSelectPath }: JsonTreeProps): ReactElement {
  return (
    <View>
      {onSelectPath ? (
        <SelectableJsonNode
          value={value}
          path={[]}
          rowBudget={SELECTABLE_ROW_BUDGET}
          onSelectPath={onSelectPath}
        />
      ) : (
        <JsonNode value={value} path={[]} rowBudget={ROW_BUDGET} />
      )}
    </View>
  );
}

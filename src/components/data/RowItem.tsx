import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DataRow } from '../../storage/tables/tableRecords';
import { AppText, ListRow, type RowPosition } from '../shared';
import { describeRow } from './describeRow';

interface RowItemProps {
  row: DataRow;
  position: RowPosition;
  amountColumnName: string | undefined;
  onPress(row: DataRow): void;
}

export const RowItem = memo(function TableRowItem({
  row,
  position,
  amountColumnName,
  onPress,
}: RowItemProps): ReactElement {
  const { title, subtitle, amount } = describeRow(row, amountColumnName);
  return (
    <ListRow
      testID="table-row"
      title={title}
      subtitle={subtitle}
      maxLineCount={1}
      position={position}
      trailing={
        <AppText variant="mono" numberOfLines={1} style={styles.amount}>
          {amount}
        </AppText>
      }
      onPress={() => onPress(row)}
    />
  );
});

const styles = StyleSheet.create({
  amount: { maxWidth: '45%', fontSize: 14, lineHeight: 20 },
});

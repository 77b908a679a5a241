import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { formatValue, type JsonObject } from '../../../model/json';
import { spacing } from '../../../theme';
import { AppText, Divider } from '../../shared';

/** One row per field, with its name and value. */
export function ExtractedFields({
  fields,
}: {
  fields: JsonObject;
}): ReactElement {
  return (
    <>
      {Object.entries(fields).map(([name, value]) => (
        <Fragment key={name}>
          <Divider />
          <View accessible style={styles.row}>
            <AppText variant="mono" tone="ai" style={styles.name}>
              {name}
            </AppText>
            <AppText
              variant={value === null ? 'body' : 'bodyStrong'}
              tone={value === null ? 'muted' : 'text'}
              style={styles.value}
            >
              {value === null ? t('forms.tryIt.notFound') : formatValue(value)}
            </AppText>
          </View>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});

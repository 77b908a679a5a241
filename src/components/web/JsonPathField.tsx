import Braces from 'lucide-react-native/icons/braces';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatValue, type JsonValue } from '../../model/json';
import { formatPath, parsePath, readPath, type Path } from '../../model/path';
import { formatLine } from '../../nodes/summaryText';
import { parseSource } from '../../nodes/web/parseJson';
import { spacing } from '../../theme';
import type { FieldProps } from '../fields/fieldProps';
import { formatExample } from '../fields/formatExample';
import { JsonTree } from '../json/JsonTree';
import { AppText, Button, Card, Sheet, TextField } from '../shared';

/** Returns `null` unless `source` is, or parses to, an object or list with entries. */
function parseSample(source: JsonValue): JsonValue {
  try {
    const sample = parseSource(source);
    return typeof sample === 'object' && Object.keys(sample ?? {}).length > 0
      ? sample
      : null;
  } catch {
    return null;
  }
}

export function JsonPathField({
  field,
  value,
  error,
  config,
  onChange,
  resolveSample,
}: FieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const source = resolveSample(formatValue(config.source));
  const sample = useMemo(() => parseSample(source), [source]);
  const text = formatValue(value);
  const path = parsePath(text);

  function selectPath(selectedPath: Path): void {
    onChange(formatPath(selectedPath));
    setIsPicking(false);
  }

  return (
    <View style={styles.field}>
      <TextField
        isMono
        label={field.label}
        hint={sample ? field.hint : t('web.parse.noSampleHint')}
        error={error}
        placeholder={formatExample('items[0].price')}
        value={text}
        onChangeText={onChange}
      />
      {sample && (
        <>
          {path && path.length > 0 && (
            <SampleValue value={readPath(sample, path)} />
          )}
          <Button
            variant="outline"
            icon={ListTree}
            label={t('web.parse.pick')}
            onPress={() => setIsPicking(true)}
          />
          <Sheet
            isOpen={isPicking}
            title={t('web.parse.pickTitle')}
            subtitle={t('web.parse.pickSubtitle')}
            icon={Braces}
            tone="web"
            onRequestClose={() => setIsPicking(false)}
          >
            <Card variant="inset" style={styles.tree}>
              <JsonTree value={sample} onSelectPath={selectPath} />
            </Card>
          </Sheet>
        </>
      )}
    </View>
  );
}

function SampleValue({
  value,
}: {
  value: JsonValue | undefined;
}): ReactElement {
  return (
    <Card variant="inset" style={styles.sample}>
      <AppText variant="caps" tone="muted">
        {t('web.parse.sampleValue')}
      </AppText>
      {value === undefined ? (
        <AppText variant="caption" tone="warning">
          {t('web.parse.notInSample')}
        </AppText>
      ) : (
        <AppText variant="mono" numberOfLines={3}>
          {formatLine(JSON.stringify(value))}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  tree: { padding: 0, paddingLeft: spacing.md },
  sample: { gap: spacing.xs },
});

import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ExportFormat } from '../../services/tables/tableExport';
import type { DataTable } from '../../storage/tables/tableRecords';
import { showToast } from '../../store/toasts';
import {
  Banner,
  Button,
  ButtonRow,
  Field,
  ProgressBar,
  SegmentedControl,
  Sheet,
} from '../shared';

const FORMATS = ['csv', 'json'] as const;

interface TableExportSheetProps {
  table: DataTable;
  onClose(): void;
}

/** Closing the sheet cancels an export in progress. */
export function TableExportSheet({
  table,
  onClose,
}: TableExportSheetProps): ReactElement {
  const { tables, platform } = useServices();
  const [format, setFormat] = useState<ExportFormat>('csv');
  // `null` while no export is in progress.
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportRows(destination: 'share' | 'save'): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    setError(null);
    try {
      const textDocument = await tables.exportTable(table, format, {
        signal,
        onProgress: setProgress,
      });
      if (destination === 'share') {
        await platform.documentStorage.shareDocument(textDocument);
        onClose();
      } else if (await platform.documentStorage.saveDocument(textDocument)) {
        showToast({ message: t('data.export.saved') });
        onClose();
      }
    } catch (exportError) {
      setError(signal.aborted ? null : getErrorMessage(exportError));
    } finally {
      setProgress(null);
    }
  }

  const footer =
    progress === null ? (
      <ButtonRow>
        <Button
          variant="outline"
          icon={Download}
          label={t('data.export.save')}
          onPress={() => exportRows('save')}
        />
        <Button
          icon={Share2}
          label={t('data.export.share')}
          onPress={() => exportRows('share')}
        />
      </ButtonRow>
    ) : (
      <Button
        variant="outline"
        label={t('common.cancel')}
        onPress={() => controllerRef.current?.abort()}
      />
    );

  return (
    <Sheet
      isOpen
      onRequestClose={onClose}
      title={t('data.export.title', { table: table.name })}
      subtitle={t('data.rowCount', { count: table.rowCount })}
      icon={Share2}
      tone="data"
      footer={footer}
    >
      {progress === null ? (
        <Field
          label={t('data.export.format')}
          hint={t(`data.export.formats.${format}.hint`)}
        >
          <SegmentedControl
            label={t('data.export.format')}
            options={FORMATS.map(value => ({
              value,
              label: t(`data.export.formats.${value}.label`),
            }))}
            value={format}
            onValueChange={setFormat}
          />
        </Field>
      ) : (
        <Field label={t('data.export.progress')}>
          <ProgressBar
            label={t('data.export.progress')}
            progress={progress}
            tone="data"
          />
        </Field>
      )}
      {error && <Banner tone="error" text={error} />}
    </Sheet>
  );
}

import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorMessage } from '../../nodes/getErrorMessage';
import {
  pickImportFile,
  type ImportReview,
} from '../../services/transfer/importWorkflows';
import { showDialog } from '../../store/dialogs';
import { ListRow } from '../shared';
import { ImportReviewSheet } from './ImportReviewSheet';

export function ImportRow(): ReactElement {
  const services = useServices();
  const [review, setReview] = useState<ImportReview | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function reviewFile(): Promise<void> {
    setIsReading(true);
    try {
      setReview(await pickImportFile(services));
    } catch (error) {
      void showDialog({
        title: t('transfer.import.refused'),
        message: getErrorMessage(error),
        actions: [{ id: 'ok', label: t('common.ok'), variant: 'primary' }],
      });
    }
    setIsReading(false);
  }

  return (
    <>
      <ListRow
        icon={Download}
        tone="data"
        title={t('transfer.import.row')}
        subtitle={t('transfer.import.rowDescription')}
        hasChevron
        isDisabled={isReading}
        onPress={reviewFile}
      />
      {review && (
        <ImportReviewSheet
          review={review}
          onRequestClose={() => setReview(null)}
        />
      )}
    </>
  );
}

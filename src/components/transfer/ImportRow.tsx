import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import {
  pickImportFile,
  type ImportReview,
} from '../../services/transfer/importWorkflows';
import { showNotice } from '../../store/dialogs';
import { ListRow } from '../shared';
import { ImportReviewSheet } from './ImportReviewSheet';

export function ImportRow(): ReactElement {
  const services = useServices();
  const [review, setReview] = useState<ImportReview | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [checkedPercent, setCheckedPercent] = useState<number | null>(null);

  async function reviewFile(): Promise<void> {
    setIsReading(true);
    try {
      setReview(
        await pickImportFile(services, fraction =>
          setCheckedPercent(Math.floor(fraction * 100)),
        ),
      );
    } catch (error) {
      void showNotice(t('transfer.import.refused'), getErrorMessage(error));
    }
    setIsReading(false);
    setCheckedPercent(null);
  }

  return (
    <>
      <ListRow
        icon={Download}
        tone="data"
        title={t('transfer.import.row')}
        subtitle={
          checkedPercent === null
            ? t('transfer.import.rowDescription')
            : t('transfer.import.progress', { percent: checkedPercent })
        }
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

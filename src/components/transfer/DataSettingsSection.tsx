import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { ClearDataRow } from '../settings/ClearDataRow';
import { RunsKeptRow } from '../settings/RunsKeptRow';
import { ListGroup, Section } from '../shared';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';

export function DataSettingsSection(): ReactElement {
  return (
    <Section title={t('settings.data')}>
      <ListGroup>
        <ExportRow />
        <ImportRow />
        <RunsKeptRow />
        <ClearDataRow />
      </ListGroup>
    </Section>
  );
}

import Spline from 'lucide-react-native/icons/spline';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import type { Workflow } from '../../model/workflow';
import { listPortEdges, type EdgeSource } from '../../workflow/edits/edgeEdits';
import { getNode } from '../../workflow/edits/nodeEdits';
import { formatSource } from './edgeNames';
import { NextActionButton } from './NextActionButton';
import { NodeListSheet } from './NodeListSheet';

interface ConnectAfterButtonProps {
  workflow: Workflow;
  nodeId: string;
  sources: EdgeSource[];
  onConnect(source: EdgeSource, toNodeId: string): void;
}

/** The order in which the sheet lists the ports. */
const PORT_STATES = ['freePort', 'errorPort', 'usedPort'] as const;

/** Offers the ports that an unconnected step can follow. */
export function ConnectAfterButton({
  workflow,
  nodeId,
  sources,
  onConnect,
}: ConnectAfterButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getPortState(source: EdgeSource): (typeof PORT_STATES)[number] {
    if (source.fromPort === 'error') {
      return 'errorPort';
    }
    return listPortEdges(workflow, source).length > 0 ? 'usedPort' : 'freePort';
  }

  const freeSources = sources.filter(
    source => getPortState(source) === 'freePort',
  );
  const soleSource = freeSources.length === 1 ? freeSources[0] : undefined;
  return (
    <>
      <NextActionButton
        icon={Spline}
        label={
          soleSource
            ? t('canvas.connect.after', {
                source: formatSource(workflow, soleSource),
              })
            : t('canvas.connect.afterChoice')
        }
        onPress={() =>
          soleSource ? onConnect(soleSource, nodeId) : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <NodeListSheet
          subtitle={t('canvas.connect.sourceTitle')}
          title={getNode(workflow, nodeId).label}
          onClose={() => setIsSheetOpen(false)}
          items={PORT_STATES.flatMap(state =>
            sources
              .filter(source => getPortState(source) === state)
              .map(source => ({
                node: getNode(workflow, source.fromNodeId),
                title: formatSource(workflow, source),
                description: t(`canvas.connect.${state}`),
                onPress: () => onConnect(source, nodeId),
              })),
          )}
        />
      )}
    </>
  );
}

import type { Workflow } from '../../model/workflow';

function hasSameItems(first: object[], second: object[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (item, index) =>
        item === second[index] ||
        JSON.stringify(item) === JSON.stringify(second[index]),
    )
  );
}

/** Compares what the editor can change: the name, the nodes and the edges. */
export function hasSameContent(first: Workflow, second: Workflow): boolean {
  return (
    first.name === second.name &&
    hasSameItems(first.nodes, second.nodes) &&
    hasSameItems(first.edges, second.edges)
  );
}

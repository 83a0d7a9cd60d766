import type { Bom, BomLine } from '@/services/generated';

export interface TreeRow {
  /** The ids of the lines from the top to this one. A subassembly can appear in several places. */
  path: string;
  line: BomLine;
  /** For each level below the top, whether the branch at that level continues after this row. */
  branches: boolean[];
  isExpandable: boolean;
  isExpanded: boolean;
}

/** Flattens the levels of a BOM into the rows that are visible while expandedPaths are open. */
export function listTreeRows(bom: Pick<Bom, 'lines' | 'subassemblies'>, expandedPaths: string[]): TreeRow[] {
  const linesByBomId = new Map(bom.subassemblies.map(({ bom_id: bomId, lines }) => [bomId, lines]));

  const listLevel = (lines: BomLine[], parent?: TreeRow): TreeRow[] =>
    lines.flatMap((line, index) => {
      const path = `${parent?.path ?? ''}/${line.id}`;
      const childLines = (line.bom_id ? linesByBomId.get(line.bom_id) : undefined) ?? [];
      const row = {
        path,
        line,
        branches: parent ? [...parent.branches, index < lines.length - 1] : [],
        isExpandable: childLines.length > 0,
        isExpanded: expandedPaths.includes(path),
      };
      return row.isExpanded ? [row, ...listLevel(childLines, row)] : [row];
    });

  return listLevel(bom.lines);
}

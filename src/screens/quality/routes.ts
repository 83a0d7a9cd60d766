import type { ScreenTable } from '@/navigation/screen-table';

import { InspectionScreen } from './inspection-screen';
import { InspectionsScreen } from './inspections-screen';
import { LotSearchScreen } from './lot-search-screen';
import { LotTraceScreen } from './lot-trace-screen';
import { NonConformanceEditorScreen } from './non-conformance-editor-screen';
import { NonConformanceScreen } from './non-conformance-screen';
import { NonConformancesScreen } from './non-conformances-screen';
import { TemplateEditorScreen } from './template-editor-screen';
import { TemplatesScreen } from './templates-screen';

export type QualityRoutes = {
  Inspections: undefined;
  Inspection: { id: string };
  InspectionTemplates: undefined;
  InspectionTemplate: { itemId: string };
  NonConformances: { status?: 'open' } | undefined;
  NonConformance: { id: string };
  NonConformanceEditor: { itemId?: string; lot?: string } | undefined;
  LotSearch: undefined;
  LotTrace: { itemId: string; lot: string };
};

export const qualityScreens: ScreenTable<QualityRoutes> = {
  Inspections: { getComponent: () => InspectionsScreen, hasTabBar: true },
  Inspection: { getComponent: () => InspectionScreen },
  InspectionTemplates: { getComponent: () => TemplatesScreen, hasTabBar: true },
  InspectionTemplate: { getComponent: () => TemplateEditorScreen },
  NonConformances: { getComponent: () => NonConformancesScreen, hasTabBar: true },
  NonConformance: { getComponent: () => NonConformanceScreen },
  NonConformanceEditor: { getComponent: () => NonConformanceEditorScreen },
  LotSearch: { getComponent: () => LotSearchScreen, hasTabBar: true },
  LotTrace: { getComponent: () => LotTraceScreen },
};

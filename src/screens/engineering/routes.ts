import type { ScreenTable } from '@/navigation/screen-table';

import { BomDifferencesScreen } from './bom-differences-screen';
import { BomEditorScreen } from './bom-editor-screen';
import { BomRevisionsScreen } from './bom-revisions-screen';
import { BomScreen } from './bom-screen';
import { BomsScreen } from './boms-screen';
import { WhereUsedScreen } from './where-used-screen';
import { WorkCentreEditorScreen } from './work-centre-editor-screen';
import { WorkCentreScreen } from './work-centre-screen';
import { WorkCentresScreen } from './work-centres-screen';

export type EngineeringRoutes = {
  Boms: undefined;
  Bom: { id: string };
  /** id edits a draft, or starts the next revision from any other; itemId starts an item's BOM. */
  BomEditor: { id?: string; itemId?: string } | undefined;
  BomRevisions: { itemId: string };
  BomDifferences: { id: string };
  WhereUsed: { itemId: string };
  WorkCentres: undefined;
  WorkCentre: { id: string };
  WorkCentreEditor: { id?: string } | undefined;
};

export const engineeringScreens: ScreenTable<EngineeringRoutes> = {
  Boms: { getComponent: () => BomsScreen, hasTabBar: true },
  Bom: { getComponent: () => BomScreen },
  BomEditor: { getComponent: () => BomEditorScreen },
  BomRevisions: { getComponent: () => BomRevisionsScreen },
  BomDifferences: { getComponent: () => BomDifferencesScreen },
  WhereUsed: { getComponent: () => WhereUsedScreen },
  WorkCentres: { getComponent: () => WorkCentresScreen, hasTabBar: true },
  WorkCentre: { getComponent: () => WorkCentreScreen },
  WorkCentreEditor: { getComponent: () => WorkCentreEditorScreen },
};

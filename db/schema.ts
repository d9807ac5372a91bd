import type { Kysely } from 'kysely';

import type { ActivityTables } from './activity/tables';
import type { AssignmentTables } from './assignments/tables';
import type { BadgeTables } from './badges/tables';
import type { BibleTables } from './bible/tables';
import type { CongregationTables } from './congregation/tables';
import type { GoalTables } from './goals/tables';
import type { ImageTables } from './images/tables';
import type { ReportTables } from './reports/tables';
import type { SettingTables } from './settings/tables';
import type { TerritoryTables } from './territories/tables';
import type { VacuumTables } from './vacuum/tables';
import type { VisitTables } from './visits/tables';
import type { WitnessingTables } from './witnessing/tables';

/**
 * Two name prefixes keep a table out of backups: `derived` tables are maintained by triggers from
 * other tables, and `device` tables describe this installation.
 */
export interface Schema
  extends
    ActivityTables,
    AssignmentTables,
    BadgeTables,
    BibleTables,
    CongregationTables,
    GoalTables,
    ImageTables,
    ReportTables,
    SettingTables,
    TerritoryTables,
    VacuumTables,
    VisitTables,
    WitnessingTables {}

/** The connection, or a transaction on it. */
export type Database = Kysely<Schema>;

import { ACTIVITY_SQL } from './activity';
import { ASSIGNMENTS_SQL } from './assignments';
import { BADGES_SQL } from './badges';
import { BIBLE_SQL } from './bible';
import { CONGREGATION_SQL } from './congregation';
import { GOALS_SQL } from './goals';
import { IMAGES_SQL } from './images';
import { REPORTS_SQL } from './reports';
import { SETTINGS_SQL } from './settings';
import { TERRITORIES_SQL } from './territories';
import { TOTALS_SQL } from './totals';
import { VACUUM_SQL } from './vacuum';
import { VISITS_SQL } from './visits';
import { WITNESSING_SQL } from './witnessing';

export const INITIAL_MIGRATION = [
  SETTINGS_SQL,
  ACTIVITY_SQL,
  VISITS_SQL,
  REPORTS_SQL,
  TOTALS_SQL,
  GOALS_SQL,
  BADGES_SQL,
  CONGREGATION_SQL,
  ASSIGNMENTS_SQL,
  BIBLE_SQL,
  IMAGES_SQL,
  TERRITORIES_SQL,
  WITNESSING_SQL,
  VACUUM_SQL,
].join('\n');

import type { AccountsTables } from './accounts';
import type { CampusesTables } from './campuses';
import type { ChatTables } from './chat';
import type { CommonTables } from './common';
import type { ListingsTables } from './listings';
import type { NotificationsTables } from './notifications';
import type { PhotosTables } from './photos';
import type { PlacesTables } from './places';
import type { RoommatesTables } from './roommates';
import type { SafetyTables } from './safety';
import type { SavedTables } from './saved';
import type { SearchTables } from './search';

/** Columns are camelCase in PostgreSQL too, so a field has one name from screen to column. */
export interface Tables
  extends
    AccountsTables,
    CampusesTables,
    ChatTables,
    CommonTables,
    ListingsTables,
    NotificationsTables,
    PhotosTables,
    PlacesTables,
    RoommatesTables,
    SafetyTables,
    SavedTables,
    SearchTables {}

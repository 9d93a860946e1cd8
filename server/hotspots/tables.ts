export type HotspotTables = object;

interface SettingRow {
  key: string;
  /** A JSON object. */
  value: string;
}

export interface SettingTables {
  settings: SettingRow;
  deviceSettings: SettingRow;
}

export interface VacuumTables {
  /** Has one row from the commit that deletes or updates a record until the VACUUM after it has finished. */
  devicePendingVacuum: { id: 1 };
}

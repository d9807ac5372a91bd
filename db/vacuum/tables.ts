export interface VacuumTables {
  /** Has one row from the commit of a change until the VACUUM after it has finished. */
  devicePendingVacuum: { id: 1 };
}

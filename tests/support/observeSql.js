/** Calls `onExecuted` with the SQL of each statement or script that succeeds on a database opened from now on. */
export function observeSql({ sql }, onExecuted) {
  const { openEncrypted } = sql;

  async function reportExecution(source, execution) {
    const result = await execution;
    onExecuted(source);
    return result;
  }

  sql.openEncrypted = async (...args) => {
    const connection = await openEncrypted(...args);
    return {
      ...connection,
      executeScript: (source) => reportExecution(source, connection.executeScript(source)),
      async prepare(source) {
        const statement = await connection.prepare(source);
        return {
          ...statement,
          execute: (parameters) => reportExecution(source, statement.execute(parameters)),
        };
      },
    };
  };
}

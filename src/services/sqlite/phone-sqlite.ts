import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from './sqlite.types';

export const phoneSqlite: Sqlite = {
  async open() {
    // Android shares one handle between opens by default, and releasing either closes both.
    const database = await openDatabaseAsync('daymark.db', { useNewConnection: true });
    return {
      exec: (statements) => database.execAsync(statements),
      run: async (statement, values = []) => (await database.runAsync(statement, values)).changes,
      all: (statement, values = []) => database.getAllAsync(statement, values),
      close: () => database.closeAsync(),
    };
  },
};

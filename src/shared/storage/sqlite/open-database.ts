import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite'

import generated from './migrations/migrations'

const FILE_NAME = 'grocery-list.db'
const MIGRATIONS: string[] = Object.values(generated.migrations)

export class NewerDatabaseError extends Error {}

async function migrate(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version')
  const version = row?.user_version ?? 0
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Format version ${version}`)
  if (version === MIGRATIONS.length) return
  await database.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await database.execAsync(migration)
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`)
  })
}

/** Writes nothing to a file that it cannot read or whose format is newer. */
export async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(FILE_NAME)
  try {
    await migrate(database)
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON')
    return database
  } catch (error) {
    await database.closeAsync()
    throw error
  }
}

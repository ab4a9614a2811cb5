import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import type { SQLiteDatabase } from 'expo-sqlite'

export type Drizzle = SqliteRemoteDatabase

// Drizzle's own Expo driver is synchronous: it would block taps, and it corrupts rows on the web.
export function bridgeToDrizzle(database: SQLiteDatabase): Drizzle {
  return drizzle(async (query, params, method) => {
    const statement = await database.prepareAsync(query)
    try {
      const result = await statement.executeForRawResultAsync(params)
      return { rows: method === 'run' ? [] : await result.getAllAsync() }
    } finally {
      // Finalizing repeats a failed statement's error without its cause.
      await statement.finalizeAsync().catch(() => undefined)
    }
  })
}

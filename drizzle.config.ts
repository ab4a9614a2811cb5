import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/shared/storage/sqlite/schema.ts',
  out: './src/shared/storage/sqlite/migrations',
})

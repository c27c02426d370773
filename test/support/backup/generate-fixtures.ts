/**
 * Writes a database and a backup in the current format to the directory given as the first argument.
 * Never regenerate the fixtures of a released format: they represent files that users already have.
 */
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createArchive } from './archives';
import { openPopulatedApp } from './populate-tables';

async function generateFixtures(outputDirectory) {
  if (!outputDirectory) throw new Error('Usage: npm run fixtures -- OUTPUT_DIRECTORY');
  let idCount = 0;
  const newId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  const app = await openPopulatedApp({ newId });
  const databasePath = join(outputDirectory, 'daymark.db');
  mkdirSync(outputDirectory, { recursive: true });
  rmSync(databasePath, { force: true });
  await app.core.db.read((sql) => sql.run('VACUUM INTO ?', [databasePath]));
  writeFileSync(join(outputDirectory, 'backup.zip'), await createArchive(app));
  console.log(`Wrote daymark.db and backup.zip to ${outputDirectory}`);
}

void generateFixtures(process.argv[2]);

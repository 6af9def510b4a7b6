/** Knex wants a way down from each migration. Ours would drop a ledger, so there is none. */
export function down() {
  throw new Error('Migrations only go forward. To go back, restore a backup.');
}

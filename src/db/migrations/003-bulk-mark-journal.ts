export const BULK_MARK_JOURNAL: readonly string[] = [`alter table bulkMarks add column unappliedScope text`];

export const UNVERIFIED_UNREAD_MARKS: readonly string[] = [
  `create table unverifiedUnreadMarks (
    articleId integer primary key references articles on delete cascade
  )`,
  `alter table articleDetails rename column contentHash to detailsHash`,
];

export { changesIn, toChange } from './changes';
export { dateOf, formatPeriod, periodOfDays } from './days';
export { BookSheet } from './form/book-sheet';
export { JobRow, openJob } from './job-row';
export { JobScreen, StatusButton, type JobSlots } from './job/job-screen';
export { customerOf } from './names';
export { useJob, useJobs } from './use-jobs';

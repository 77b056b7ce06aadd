export function promotePath(jobId: string): string {
  return `/schedule/promote/${jobId}`;
}

/** Campaign detail, without leaving the Schedule. */
export function offerPath(offerId: string): string {
  return `/schedule/offers/${offerId}`;
}

/** Providers report out of order and twice, so a status is taken only if it stands later in `order`. */
export function movesForward<Status>(order: Status[], from: Status, to: Status): boolean {
  return order.indexOf(to) > order.indexOf(from);
}

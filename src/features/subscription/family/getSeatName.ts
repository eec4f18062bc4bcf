/** The owner is person 1. */
export function getSeatName(seatIndex: number): string {
  return `Person ${seatIndex + 1}`;
}

export function LatestBadgeCard() {
  return null;
}

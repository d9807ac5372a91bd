export function HomeGoalProgress() {
  return null;
}
